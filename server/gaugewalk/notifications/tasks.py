from gaugewalk.common.scheduling import periodic_task
from gaugewalk.notifications import inbox, services
from gaugewalk.notifications.models import Notification


@periodic_task(interval_seconds=5)
def push_pending_notifications() -> None:
    """Push the notifications whose process died between commit and push."""
    services.push_notifications(Notification.objects.all())


@periodic_task(interval_seconds=2)
def queue_due_emails() -> None:
    services.queue_due_emails()


@periodic_task(interval_seconds=3600)
def delete_expired_notifications() -> None:
    inbox.delete_expired_notifications()
