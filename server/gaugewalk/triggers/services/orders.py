"""Creates a trigger's work orders. Callers hold the trigger's row lock, so none is created twice."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import QuerySet

from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.work_orders.models import CLOSED_STATES
from gaugewalk.work_orders.services.planning import create_work_order
from gaugewalk.work_orders.services.raising import get_alarm_fields


def lock_triggers() -> QuerySet[WorkOrderTrigger]:
    return WorkOrderTrigger.objects.select_for_update(no_key=True).order_by("id")


def create_alarm_orders(*, event: AlarmEvent) -> None:
    # All locks are taken before the first order locks the organization.
    for trigger in list(lock_triggers().filter(alarm_id=event.alarm_id)):
        if not trigger.work_orders.exclude(state__in=CLOSED_STATES).exists():
            create_triggered_order(trigger=trigger, triggered_at=event.triggered_at, event=event)


def create_triggered_order(
    *, trigger: WorkOrderTrigger, triggered_at: datetime, event: AlarmEvent | None = None
) -> None:
    """Create an order unless `trigger` is disabled or blocked. Without an active assignee it is a draft."""
    if not trigger.enabled or trigger.blocker:
        return
    fields: dict[str, Any] = get_alarm_fields(event) if event else {"priority": trigger.priority}
    if trigger.device and not trigger.device.archived_at:
        fields["device"] = trigger.device
    elif trigger.tag:
        fields["device"] = trigger.tag.device
    work_order = create_work_order(
        actor=trigger.created_by,
        procedure=trigger.procedure,
        assignees=[user for user in trigger.assignees.all() if user.is_active],
        due_at=triggered_at + timedelta(hours=trigger.due_after_hours),
        rate_per_hour=trigger.rate_per_hour,
        **fields,
    )
    trigger.work_orders.add(work_order)
