from gaugewalk.alarms.services import notifying
from gaugewalk.common.scheduling import periodic_task


@periodic_task(interval_seconds=2)
def notify_due_events() -> None:
    notifying.notify_due_events()
