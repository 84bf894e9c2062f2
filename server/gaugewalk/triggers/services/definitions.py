from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from gaugewalk.accounts.models import User
from gaugewalk.triggers.models import TriggerKind, WorkOrderTrigger
from gaugewalk.triggers.services.calendars import reset_calendar
from gaugewalk.triggers.services.meters import reset_meter
from gaugewalk.triggers.services.orders import lock_triggers

# A change to one of these fields invalidates the stored state. A meter keeps its usage under a new interval.
RESETTING_FIELDS: Mapping[str, set[str]] = {
    TriggerKind.ALARM: set(),
    TriggerKind.CALENDAR: {"starts_at", "interval", "interval_unit"},
    TriggerKind.METER: {"tag", "interval_unit"},
}


@transaction.atomic
def create_trigger(*, actor: User, assignees: Sequence[User], **fields: Any) -> WorkOrderTrigger:
    trigger = WorkOrderTrigger(organization_id=actor.organization_id, created_by=actor, **fields)
    _reset_state(trigger)
    trigger.save(force_insert=True)
    trigger.assignees.set(assignees)
    return trigger


@transaction.atomic
def update_trigger(*, trigger_id: UUID, changes: Mapping[str, Any]) -> None:
    trigger = lock_triggers().get(id=trigger_id)
    fields = dict(changes)
    if "assignees" in fields:
        trigger.assignees.set(fields.pop("assignees"))
    changed_names = {name for name, value in fields.items() if getattr(trigger, name) != value}
    for name in changed_names:
        setattr(trigger, name, fields[name])
    if changed_names & RESETTING_FIELDS[trigger.kind]:
        _reset_state(trigger)
    trigger.save()


def _reset_state(trigger: WorkOrderTrigger) -> None:
    if trigger.kind == TriggerKind.CALENDAR:
        reset_calendar(trigger)
    elif trigger.kind == TriggerKind.METER:
        reset_meter(trigger)
