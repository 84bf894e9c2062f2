from gaugewalk.common import mail
from gaugewalk.common.scheduling import periodic_task


@periodic_task(interval_seconds=10)
def send_due_emails() -> None:
    mail.send_due_emails()
