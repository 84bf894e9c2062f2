"""The life cycle of an alarm event: trigger, notify, escalate, acknowledge, clear."""

import logging
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import Alarm, AlarmEvent, ClearReason
from gaugewalk.alarms.selectors import get_escalation_recipients, get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer
from gaugewalk.alarms.services.notifying import ESCALATION_TITLE, notify_of_event, notify_recipients
from gaugewalk.alarms.signals import alarm_triggered
from gaugewalk.notifications.bus import emit_to_roles
from gaugewalk.notifications.services import cancel_emails

logger = logging.getLogger(__name__)

LOW_PRIORITY_NOTIFICATION_DELAY = timedelta(minutes=5)


def record_pending(*, alarm_id: UUID, revision: int, pending_since: datetime) -> None:
    """Store the start of the on-delay, so that it survives a restart of the collector."""
    Alarm.objects.filter(id=alarm_id, revision=revision).update(pending_since=pending_since)


def build_event(alarm: Alarm, *, event_id: UUID, value: float | None, triggered_at: datetime) -> AlarmEvent:
    return AlarmEvent(
        id=event_id,
        organization_id=alarm.organization_id,
        alarm=alarm,
        tag=alarm.tag,
        condition=alarm.condition,
        threshold=alarm.threshold,
        deadband=alarm.deadband,
        priority=alarm.priority,
        value=value,
        triggered_at=triggered_at,
        is_shelved=alarm.is_shelved,
    )


@transaction.atomic
def trigger_alarm(
    *,
    alarm_id: UUID,
    revision: int,
    value: float | None,
    triggered_at: datetime,
    event_id: UUID | None = None,
) -> None:
    """Create an event, unless the alarm has an uncleared one or its rule is no longer at `revision`."""
    alarm = _end_on_delay(alarm_id, revision)
    if alarm is None or alarm.events.filter(cleared_at=None).exists():
        return
    event = build_event(alarm, event_id=event_id or uuid4(), value=value, triggered_at=triggered_at)
    event.save()
    emit_event(event)
    if event.is_shelved:
        return
    if event.is_urgent:
        notify_recipients(event=event)
    else:
        event.notify_at = triggered_at + LOW_PRIORITY_NOTIFICATION_DELAY
    event.save(update_fields=["notify_at", "escalate_at"])
    send_trigger_signal(event)


@transaction.atomic
def record_recovery(*, alarm_id: UUID, revision: int, cleared_at: datetime) -> None:
    if _end_on_delay(alarm_id, revision) is not None:
        clear_event(alarm_id=alarm_id, reason=ClearReason.RECOVERED, cleared_at=cleared_at)


@transaction.atomic
def clear_event(*, alarm_id: UUID, reason: ClearReason, cleared_at: datetime) -> None:
    event = lock_events().filter(alarm_id=alarm_id, cleared_at=None).first()
    if event is None:
        return
    event.cleared_at = cleared_at
    event.clear_reason = reason
    event.notify_at = None
    # An urgent excursion that nobody has seen still escalates after the value recovers.
    if not (event.is_urgent and reason == ClearReason.RECOVERED):
        event.escalate_at = None
    event.save(update_fields=["cleared_at", "clear_reason", "notify_at", "escalate_at"])
    emit_event(event)


@transaction.atomic
def acknowledge_events(*, event_ids: Collection[UUID], actor: User, note: str = "") -> list[AlarmEvent]:
    """Record `actor` as the acknowledger. The first acknowledgement wins; later ones change nothing."""
    events = list(lock_events().filter(id__in=event_ids).order_by("id"))
    for event in events:
        if event.ack_at is None:
            event.ack_by, event.ack_at, event.ack_note = actor, timezone.now(), note
            event.escalate_at = None
            event.save(update_fields=["ack_by", "ack_at", "ack_note", "escalate_at"])
            cancel_emails(target_id=event.id)
            emit_event(event)
    return events


@transaction.atomic
def notify_due_events() -> None:
    """Notify the recipients of each low-priority event that has stayed active for the delay."""
    for event in lock_events(skip_locked=True).filter(notify_at__lte=timezone.now()).order_by("priority"):
        notify_recipients(event=event)
        event.save(update_fields=["notify_at", "escalate_at"])


@transaction.atomic
def escalate_due_events() -> None:
    """Notify the escalation group of each event that has stayed unacknowledged for the alarm's delay."""
    for event in lock_events(skip_locked=True).filter(escalate_at__lte=timezone.now()).order_by("priority"):
        event.escalate_at = None
        if users := get_escalation_recipients(event.alarm):
            notify_of_event(users=users, event=event, title=ESCALATION_TITLE)
            event.escalated_at = timezone.now()
            emit_event(event)
        event.save(update_fields=["escalate_at", "escalated_at"])


def lock_events(*, skip_locked: bool = False) -> QuerySet[AlarmEvent]:
    return get_events().select_for_update(of=["self"], no_key=True, skip_locked=skip_locked)


def emit_event(event: AlarmEvent) -> None:
    payload = AlarmEventSerializer(event).data
    emit_to_roles(
        "alarm:event", payload, organization_id=event.organization_id, roles=AlarmEvent.reader_roles
    )


def send_trigger_signal(event: AlarmEvent) -> None:
    """Send `alarm_triggered` in a savepoint, so that a receiver's failure cannot roll back the event."""
    try:
        with transaction.atomic():
            alarm_triggered.send(sender=AlarmEvent, event=event)
    except Exception:
        logger.exception("A receiver of alarm_triggered failed for event %s", event.id)


def _end_on_delay(alarm_id: UUID, revision: int) -> Alarm | None:
    """Lock the alarm and stop its on-delay timer. Return None if its rule is no longer at `revision`."""
    alarms = Alarm.objects.select_related("tag__device").select_for_update(of=["self"], no_key=True)
    alarm = alarms.filter(id=alarm_id, revision=revision).first()
    if alarm is not None and alarm.pending_since is not None:
        alarm.pending_since = None
        alarm.save(update_fields=["pending_since"])
    return alarm
