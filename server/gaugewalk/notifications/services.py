import logging
from collections.abc import Iterable, Mapping
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.common.localization import LocalizedText
from gaugewalk.common.mail import queue_email
from gaugewalk.notifications.bus import batch_publications
from gaugewalk.notifications.models import Notification, NotificationKind
from gaugewalk.notifications.push import get_push_service
from gaugewalk.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

EMAIL_FALLBACK_DELAY = timedelta(seconds=30)

EMAIL_BODY = LocalizedText(
    en="{title}\n{body}\n\nOpen Gaugewalk to see the details.",
    ar="{title}\n{body}\n\nافتح Gaugewalk لعرض التفاصيل.",
)


def notify_users(
    *,
    users: Iterable[User],
    kind: NotificationKind,
    target_id: UUID | None,
    title: LocalizedText,
    body: LocalizedText,
    text_values: Mapping[str, object],
    is_urgent: bool = False,
) -> None:
    """Store a notification for each of `users` in their language, and push it on commit."""
    store_notifications(
        build_notifications(
            users=users,
            kind=kind,
            target_id=target_id,
            title=title,
            body=body,
            text_values=text_values,
            is_urgent=is_urgent,
        )
    )


def build_notifications(
    *,
    users: Iterable[User],
    kind: NotificationKind,
    target_id: UUID | None,
    title: LocalizedText,
    body: LocalizedText,
    text_values: Mapping[str, object],
    is_urgent: bool = False,
) -> list[Notification]:
    email_due_at = None if kind == NotificationKind.MESSAGE else timezone.now() + EMAIL_FALLBACK_DELAY
    return [
        Notification(
            organization_id=user.organization_id,
            user=user,
            kind=kind,
            target_id=target_id,
            title=title.format(user.language, **text_values),
            body=body.format(user.language, **text_values),
            is_urgent=is_urgent,
            email_due_at=email_due_at,
        )
        for user in users
    ]


def store_notifications(notifications: list[Notification]) -> None:
    Notification.objects.bulk_create(notifications)
    created = Notification.objects.filter(id__in=[notification.id for notification in notifications])
    transaction.on_commit(lambda: push_notifications(created), robust=True)


@transaction.atomic
def push_notifications(notifications: QuerySet[Notification]) -> None:
    """Push those of `notifications` that no process has pushed or is pushing."""
    claimed = list(notifications.filter(pushed_at=None).select_for_update(skip_locked=True))
    push_service = get_push_service()
    payloads = NotificationSerializer(claimed, many=True).data
    with batch_publications():
        for notification, payload in zip(claimed, payloads, strict=True):
            try:
                push_service.send(notification.user_id, payload)
            except Exception:
                # One failure must not block or repeat the other pushes; the e-mail fallback covers it.
                logger.exception("Push of notification %s failed", notification.id)
    Notification.objects.filter(id__in=[row.id for row in claimed]).update(pushed_at=timezone.now())


def record_receipt(*, notification: Notification) -> None:
    """Record that a phone displayed `notification`."""
    rows = Notification.objects.filter(id=notification.id)
    rows.filter(received_at=None).update(received_at=timezone.now())
    rows.filter(is_urgent=False).update(email_due_at=None)


def cancel_emails(*, target_id: UUID) -> None:
    Notification.objects.filter(target_id=target_id, email_due_at__isnull=False).update(email_due_at=None)


@transaction.atomic
def queue_due_emails() -> None:
    due_notifications = (
        Notification.objects.filter(email_due_at__lte=timezone.now())
        .select_related("user")
        .select_for_update(skip_locked=True, of=["self"])
    )
    for notification in due_notifications:
        user = notification.user
        if user.is_active and Notification.objects.visible_to(user).contains(notification):
            body = EMAIL_BODY.format(user.language, title=notification.title, body=notification.body)
            queue_email(recipients=[user.email], subject=notification.title, body=body)
        notification.email_due_at = None
        notification.save(update_fields=["email_due_at"])
