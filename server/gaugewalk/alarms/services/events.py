"""The life cycle of an alarm event: trigger, acknowledge, clear."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import Alarm, AlarmEvent, ClearReason
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer
from gaugewalk.alarms.services.notifying import LOW_PRIORITY_NOTIFICATION_DELAY, notify_recipients
from gaugewalk.alarms.signals import alarm_triggered
from gaugewalk.notifications.bus import emit_to_roles
from gaugewalk.notifications.services import cancel_emails


@transaction.atomic
def trigger_alarm(*, alarm_id: UUID, revision: int, value: float | None, triggered_at: datetime) -> None:
    """Create an event, unless the alarm has an uncleared one or its rule is no longer at `revision`."""
    alarm = _lock_alarm(alarm_id, revision)
    if alarm is None or alarm.events.filter(cleared_at=None).exists():
        return
    event = AlarmEvent(
        organization_id=alarm.organization_id,
        alarm=alarm,
        tag=alarm.tag,
        condition=alarm.condition,
        threshold=alarm.threshold,
        deadband=alarm.deadband,
        priority=alarm.priority,
        value=value,
        triggered_at=triggered_at,
    )
    if not event.is_urgent:
        event.notify_at = triggered_at + LOW_PRIORITY_NOTIFICATION_DELAY
    event.save()
    emit_event(event)
    if event.is_urgent:
        notify_recipients(event=event)
    alarm_triggered.send(sender=AlarmEvent, event=event)


@transaction.atomic
def record_recovery(*, alarm_id: UUID, revision: int, cleared_at: datetime) -> None:
    if _lock_alarm(alarm_id, revision) is not None:
        clear_event(alarm_id=alarm_id, reason=ClearReason.RECOVERED, cleared_at=cleared_at)


@transaction.atomic
def clear_event(*, alarm_id: UUID, reason: ClearReason, cleared_at: datetime) -> None:
    event = get_events().select_for_update(of=["self"]).filter(alarm_id=alarm_id, cleared_at=None).first()
    if event is None:
        return
    event.cleared_at = cleared_at
    event.clear_reason = reason
    event.notify_at = None
    event.save(update_fields=["cleared_at", "clear_reason", "notify_at"])
    emit_event(event)


@transaction.atomic
def acknowledge_event(*, event_id: UUID, actor: User) -> AlarmEvent:
    """Record `actor` as the acknowledger. The first acknowledgement wins; later ones change nothing."""
    event = get_events().select_for_update(of=["self"]).get(id=event_id)
    if event.ack_at is None:
        event.ack_by = actor
        event.ack_at = timezone.now()
        event.save(update_fields=["ack_by", "ack_at"])
        cancel_emails(target_id=event.id)
        emit_event(event)
    return event


def emit_event(event: AlarmEvent) -> None:
    payload = AlarmEventSerializer(event).data
    emit_to_roles(
        "alarm:event", payload, organization_id=event.organization_id, roles=AlarmEvent.reader_roles
    )


def _lock_alarm(alarm_id: UUID, revision: int) -> Alarm | None:
    alarms = Alarm.objects.select_related("tag__device").select_for_update(of=["self"], no_key=True)
    return alarms.filter(id=alarm_id, revision=revision).first()
