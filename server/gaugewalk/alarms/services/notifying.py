from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.alarms.selectors import get_events, get_recipients
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.models import NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.telemetry.models import DataType

LOW_PRIORITY_NOTIFICATION_DELAY = timedelta(minutes=5)

TITLE = LocalizedText(en="{alarm_name}", ar="{alarm_name}")
VALUE_BODY = LocalizedText(
    en="Priority {priority} · {subject} · {value}", ar="الأولوية {priority} · {subject} · {value}"
)
BAD_QUALITY_BODY = LocalizedText(
    en="Priority {priority} · {subject} · Bad signal", ar="الأولوية {priority} · {subject} · إشارة سيئة"
)


def notify_recipients(*, event: AlarmEvent) -> None:
    tag = event.tag
    notify_users(
        users=get_recipients(Alarm.objects.filter(id=event.alarm_id)),
        kind=NotificationKind.ALARM,
        target_id=event.id,
        title=TITLE,
        body=BAD_QUALITY_BODY if event.value is None else VALUE_BODY,
        text_values={
            "alarm_name": event.alarm.name,
            "priority": event.priority,
            "subject": tag.device.name if tag.device else tag.name,
            "value": _format_value(event),
        },
        is_urgent=event.is_urgent,
    )


@transaction.atomic
def notify_due_events() -> None:
    """Notify the recipients of each low-priority event that has stayed active for the delay."""
    due_events = get_events().filter(notify_at__lte=timezone.now())
    for event in due_events.select_for_update(skip_locked=True, of=["self"]):
        notify_recipients(event=event)
        event.notify_at = None
        event.save(update_fields=["notify_at"])


def _format_value(event: AlarmEvent) -> str:
    if event.value is None:
        return ""
    if event.tag.data_type == DataType.BOOL:
        return "ON" if event.value else "OFF"
    return f"{event.value:.7g} {event.tag.unit}".strip()
