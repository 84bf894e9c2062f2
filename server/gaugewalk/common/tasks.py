from gaugewalk.common import heartbeats, mail
from gaugewalk.common.scheduling import periodic_task


@periodic_task(interval_seconds=10)
def send_due_emails() -> None:
    mail.send_due_emails()


@periodic_task(interval_seconds=heartbeats.HEARTBEAT_INTERVAL_SECONDS)
def record_worker_heartbeat() -> None:
    heartbeats.record_heartbeat(heartbeats.WORKER)
