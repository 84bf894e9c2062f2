"""Shelving suppresses an alarm's annunciation for a limited time. Its events are still recorded."""

from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.models import AuditAction, User
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.alarms.services.events import emit_event, lock_events, send_trigger_signal
from gaugewalk.alarms.services.notifying import UNSHELVED_TITLE, notify_recipients
from gaugewalk.notifications.bus import emit_to_roles
from gaugewalk.notifications.services import cancel_emails

SHELVING_FIELDS = ("shelved_at", "shelved_until", "shelved_by", "shelve_reason")


@transaction.atomic
def shelve_alarm(*, alarm: Alarm, actor: User, duration: timedelta, reason: str) -> None:
    """Shelve `alarm` for `duration` from now, replacing any current shelving."""
    alarm.refresh_from_db(from_queryset=_lock_alarms())
    now = timezone.now()
    alarm.shelved_at = alarm.shelved_at or now
    alarm.shelved_until, alarm.shelved_by, alarm.shelve_reason = now + duration, actor, reason
    alarm.save(update_fields=SHELVING_FIELDS)
    alarm.events.exclude(escalate_at=None).update(escalate_at=None)
    if event := lock_events().filter(alarm=alarm, cleared_at=None).first():
        event.is_shelved, event.notify_at = True, None
        event.save(update_fields=["is_shelved", "notify_at"])
        cancel_emails(target_id=event.id)
        emit_event(event)
    details = {"shelved_until": alarm.shelved_until, "shelve_reason": reason}
    record_audit_entry(actor=actor, action=AuditAction.SHELVED, target=alarm, after=details)
    _emit_shelving(alarm)


@transaction.atomic
def unshelve_alarm(*, alarm: Alarm, actor: User | None) -> None:
    """End the shelving of `alarm`, and notify its recipients if it is still in alarm.

    `actor` is None when the shelving has expired.
    """
    alarm.refresh_from_db(from_queryset=_lock_alarms())
    shelved_at = alarm.shelved_at
    if shelved_at is None:
        return
    alarm.shelved_at = alarm.shelved_until = alarm.shelved_by = None
    alarm.shelve_reason = ""
    alarm.save(update_fields=SHELVING_FIELDS)
    if event := lock_events().filter(alarm=alarm, cleared_at=None, is_shelved=True).first():
        event.is_shelved = False
        notify_recipients(event=event, title=UNSHELVED_TITLE)
        event.save(update_fields=["is_shelved", "escalate_at"])
        emit_event(event)
        if event.created_at >= shelved_at:
            send_trigger_signal(event)
    if actor is not None:
        record_audit_entry(actor=actor, action=AuditAction.UNSHELVED, target=alarm)
    _emit_shelving(alarm)


def unshelve_expired_alarms() -> None:
    expired_alarms = Alarm.objects.filter(shelved_until__lte=timezone.now())
    for alarm_id in expired_alarms.values_list("id", flat=True):
        with transaction.atomic():
            # Checked again under the lock: somebody can extend the shelving meanwhile.
            if alarm := expired_alarms.select_for_update(no_key=True).filter(id=alarm_id).first():
                unshelve_alarm(alarm=alarm, actor=None)


def _lock_alarms() -> QuerySet[Alarm]:
    return Alarm.objects.select_for_update(no_key=True)


def _emit_shelving(alarm: Alarm) -> None:
    payload = {"id": alarm.id, "shelved_until": alarm.shelved_until}
    emit_to_roles(
        "alarm:shelving", payload, organization_id=alarm.organization_id, roles=AlarmEvent.reader_roles
    )
