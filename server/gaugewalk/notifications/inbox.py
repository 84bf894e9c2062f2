from datetime import timedelta

from django.db.models import QuerySet, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.notifications.bus import emit_to_users
from gaugewalk.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


def get_unread_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.visible_to(user).filter(read_at=None)


def mark_notifications_read(*, user: User, **conditions: object) -> None:
    """Mark as read those of `user`'s notifications that meet `conditions`. Reading counts as a receipt."""
    notifications = get_unread_notifications(user).filter(**conditions)
    notifications.filter(is_urgent=False, email_due_at__isnull=False).update(email_due_at=None)
    now = timezone.now()
    if notifications.update(read_at=now, received_at=Coalesce("received_at", Value(now))):
        emit_to_users("notification:read", {}, user_ids=[user.id])


def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
