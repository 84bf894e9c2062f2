from gaugewalk.alarms.services import events, notifying, shelving
from gaugewalk.common.scheduling import periodic_task


@periodic_task(interval_seconds=2)
def notify_due_events() -> None:
    events.notify_due_events()


@periodic_task(interval_seconds=5)
def escalate_due_events() -> None:
    events.escalate_due_events()


@periodic_task(interval_seconds=5)
def unshelve_expired_alarms() -> None:
    shelving.unshelve_expired_alarms()


@periodic_task(interval_seconds=5)
def send_flood_summaries() -> None:
    notifying.send_flood_summaries()
