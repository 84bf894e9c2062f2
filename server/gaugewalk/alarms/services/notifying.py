"""Tells people about alarm events, and summarizes the lower priorities during a flood."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta

from django.db import transaction
from django.db.models import Count
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import HIGHEST_PRIORITY, Alarm, AlarmDelivery, AlarmEvent
from gaugewalk.alarms.selectors import get_recipients
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.models import Notification, NotificationKind
from gaugewalk.notifications.services import build_notifications, notify_users, store_notifications
from gaugewalk.telemetry.models import DataType

# A flood is more than FLOOD_THRESHOLD notifications for one recipient within FLOOD_WINDOW.
FLOOD_THRESHOLD = 10
FLOOD_WINDOW = timedelta(minutes=10)
SUMMARY_DELAY = timedelta(minutes=1)
MAX_SUMMARY_NAME_COUNT = 3

TRIGGER_TITLE = LocalizedText(en="{alarm_name}", ar="{alarm_name}")
ESCALATION_TITLE = LocalizedText(en="Not acknowledged: {alarm_name}", ar="لم يتم الإقرار: {alarm_name}")
UNSHELVED_TITLE = LocalizedText(
    en="Still in alarm after shelving: {alarm_name}", ar="الإنذار مستمر بعد انتهاء التعليق: {alarm_name}"
)
BODY_PREFIX = LocalizedText(en="Priority {priority} · {subject} · ", ar="الأولوية {priority} · {subject} · ")
NUMBER_TEXT = LocalizedText(en="{value:.7g} {unit}", ar="{value:.7g} {unit}")
ON_TEXT = LocalizedText(en="On", ar="تشغيل")
OFF_TEXT = LocalizedText(en="Off", ar="إيقاف")
BAD_QUALITY_TEXT = LocalizedText(en="Bad signal", ar="إشارة سيئة")
SUMMARY_TITLE = LocalizedText(en="Alarm flood: {event_count} more", ar="سيل إنذارات: {event_count} أخرى")
SUMMARY_BODY = LocalizedText(
    en="Highest priority {priority} · {alarm_names}", ar="أعلى أولوية {priority} · {alarm_names}"
)


def notify_recipients(*, event: AlarmEvent, title: LocalizedText = TRIGGER_TITLE) -> None:
    """Notify the alarm's recipients, and start the escalation timer. The caller saves `event`."""
    alarm = event.alarm
    notify_of_event(users=get_recipients(Alarm.objects.filter(id=alarm.id)), event=event, title=title)
    event.notify_at = None
    if alarm.escalation_group_id is not None and event.ack_at is None:
        event.escalate_at = timezone.now() + timedelta(minutes=alarm.escalation_delay_minutes)


def notify_of_event(*, users: Iterable[User], event: AlarmEvent, title: LocalizedText) -> None:
    """Notify each of `users` now, or in a summary if they are in a flood and the priority is not 1."""
    users = list(users)
    flooded_user_ids = set() if event.priority == HIGHEST_PRIORITY else _get_flooded_user_ids(users)
    AlarmDelivery.objects.bulk_create(
        AlarmDelivery(user=user, event=event, is_deferred=user.id in flooded_user_ids) for user in users
    )
    unflooded_users = [user for user in users if user.id not in flooded_user_ids]
    store_notifications(build_event_notifications(users=unflooded_users, event=event, title=title))


def build_event_notifications(
    *, users: Iterable[User], event: AlarmEvent, title: LocalizedText = TRIGGER_TITLE
) -> list[Notification]:
    tag = event.tag
    return build_notifications(
        users=users,
        kind=NotificationKind.ALARM,
        target_id=event.id,
        title=title,
        body=_build_body(event),
        text_values={
            "alarm_name": event.alarm.name,
            "priority": event.priority,
            "subject": tag.device.name if tag.device else tag.name,
            "value": event.value,
            "unit": tag.unit,
        },
        # No acknowledgement will follow to cancel the e-mail of an event that already has one.
        is_urgent=event.is_urgent and event.ack_at is None,
    )


@transaction.atomic
def send_flood_summaries() -> None:
    """Send one notification for all that was deferred for a user, once the oldest is `SUMMARY_DELAY` old."""
    now = timezone.now()
    deferred = AlarmDelivery.objects.filter(is_deferred=True)
    due_user_ids = deferred.filter(created_at__lte=now - SUMMARY_DELAY).values("user_id")
    deliveries = list(
        deferred.filter(user_id__in=due_user_ids)
        .select_related("user", "event__alarm")
        .select_for_update(skip_locked=True, of=["self"])
    )
    events_by_user = defaultdict(set)
    for delivery in deliveries:
        if delivery.event.ack_at is None and not delivery.event.is_shelved:
            events_by_user[delivery.user].add(delivery.event)
    for user, events in events_by_user.items():
        _send_summary(user, sorted(events, key=lambda event: (event.priority, event.triggered_at)))
    deferred.filter(id__in=[delivery.id for delivery in deliveries]).update(is_deferred=False)
    AlarmDelivery.objects.filter(is_deferred=False, created_at__lte=now - FLOOD_WINDOW).delete()


def _get_flooded_user_ids(users: list[User]) -> set[object]:
    recent = AlarmDelivery.objects.filter(user__in=users, created_at__gt=timezone.now() - FLOOD_WINDOW)
    counts = recent.values("user_id").annotate(delivery_count=Count("id"))
    return set(counts.filter(delivery_count__gte=FLOOD_THRESHOLD).values_list("user_id", flat=True))


def _send_summary(user: User, events: list[AlarmEvent]) -> None:
    names = list(dict.fromkeys(event.alarm.name for event in events))
    ellipsis = ", …" if len(names) > MAX_SUMMARY_NAME_COUNT else ""
    notify_users(
        users=[user],
        kind=NotificationKind.ALARM,
        target_id=events[0].id,
        title=SUMMARY_TITLE,
        body=SUMMARY_BODY,
        text_values={
            "event_count": len(events),
            "priority": events[0].priority,
            "alarm_names": ", ".join(names[:MAX_SUMMARY_NAME_COUNT]) + ellipsis,
        },
        is_urgent=events[0].is_urgent,
    )


def _build_body(event: AlarmEvent) -> LocalizedText:
    if event.value is None:
        value_text = BAD_QUALITY_TEXT
    elif event.tag.data_type == DataType.BOOL:
        value_text = ON_TEXT if event.value else OFF_TEXT
    else:
        value_text = NUMBER_TEXT
    return LocalizedText(en=BODY_PREFIX.en + value_text.en, ar=BODY_PREFIX.ar + value_text.ar)
