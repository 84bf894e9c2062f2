"""Creates and edits alarms. The collector evaluates each change against the tag's latest sample."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.alarms.models import Alarm, ClearReason
from gaugewalk.alarms.services.events import clear_event
from gaugewalk.telemetry.services.sources import increment_source_revision

RECIPIENT_FIELDS = ("recipients", "groups")
CONDITION_FIELDS = frozenset({"tag", "condition", "threshold", "enabled", "archived_at"})
# The fields that the collector holds in memory.
RULE_FIELDS = CONDITION_FIELDS | {"deadband", "on_delay_seconds", "priority"}


@transaction.atomic
def create_alarm(*, organization_id: UUID, values: Mapping[str, Any]) -> Alarm:
    alarm = Alarm(organization_id=organization_id)
    _save_values(alarm, values)
    increment_source_revision(source_id=alarm.tag.source_id)
    return alarm


@transaction.atomic
def update_alarm(*, alarm: Alarm, changes: Mapping[str, Any]) -> None:
    # Sources are locked before alarms everywhere, so that concurrent edits cannot deadlock.
    for source_id in sorted({alarm.tag.source_id, changes.get("tag", alarm.tag).source_id}):
        increment_source_revision(source_id=source_id)
    alarm.refresh_from_db(from_queryset=Alarm.objects.select_for_update(no_key=True))
    changed_fields = {name for name in RULE_FIELDS & changes.keys() if getattr(alarm, name) != changes[name]}
    if changed_fields:
        alarm.revision += 1
    if changed_fields & CONDITION_FIELDS:
        alarm.pending_since = None
    _save_values(alarm, changes)
    reason = _get_clear_reason(alarm, changed_fields)
    if reason is not None:
        clear_event(alarm_id=alarm.id, reason=reason, cleared_at=timezone.now())


def archive_alarm(*, alarm: Alarm) -> None:
    update_alarm(alarm=alarm, changes={"archived_at": timezone.now()})


def _save_values(alarm: Alarm, values: Mapping[str, Any]) -> None:
    for field_name in values.keys() - RECIPIENT_FIELDS:
        setattr(alarm, field_name, values[field_name])
    alarm.save()
    for field_name in values.keys() & RECIPIENT_FIELDS:
        getattr(alarm, field_name).set(values[field_name])


def _get_clear_reason(alarm: Alarm, changed_fields: set[str]) -> ClearReason | None:
    if alarm.archived_at:
        return ClearReason.ARCHIVED
    if not alarm.enabled:
        return ClearReason.DISABLED
    return ClearReason.CONDITION_CHANGED if changed_fields & {"tag", "condition"} else None
