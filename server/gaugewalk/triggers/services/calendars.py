from datetime import datetime
from typing import cast

from django.utils import timezone

from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.triggers.recurrence import Recurrence
from gaugewalk.triggers.services.orders import create_triggered_order


def reset_calendar(trigger: WorkOrderTrigger) -> None:
    """Move `trigger` to its first future occurrence, so that a past `starts_at` creates no backlog."""
    _set_next_occurrence(trigger, _build_recurrence(trigger).find_index_after(timezone.now()))


def advance_calendar(trigger: WorkOrderTrigger) -> None:
    """Create one order for each occurrence that has passed."""
    while trigger.next_occurrence_at and trigger.next_occurrence_at <= timezone.now():
        create_triggered_order(trigger=trigger, triggered_at=trigger.next_occurrence_at)
        _set_next_occurrence(trigger, trigger.next_occurrence_index + 1)


def _set_next_occurrence(trigger: WorkOrderTrigger, index: int) -> None:
    trigger.next_occurrence_index = index
    trigger.next_occurrence_at = _build_recurrence(trigger).get_occurrence(index)


def _build_recurrence(trigger: WorkOrderTrigger) -> Recurrence:
    return Recurrence(
        starts_at=cast(datetime, trigger.starts_at),
        interval=cast(int, trigger.interval),
        unit=cast(str, trigger.interval_unit),
        time_zone=trigger.organization.get_time_zone(),
    )
