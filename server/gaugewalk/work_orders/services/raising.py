"""Who may create which work order, and what an order inherits from its alarm event."""

from collections.abc import Sequence
from typing import Any

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES, MANAGEMENT_ROLES
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.services.planning import create_work_order


def raise_work_order(*, actor: User, assignees: Sequence[User] = (), **fields: Any) -> WorkOrder:
    """Create a work order at the request of `actor`. A technician is its default assignee."""
    if actor.role not in MANAGEMENT_ROLES:
        _check_technician_request(assignees, fields)
        assignees = assignees or [actor]
    if event := fields.get("alarm_event"):
        fields = {**get_alarm_fields(event), **fields}
    return create_work_order(actor=actor, assignees=assignees, **fields)


def get_alarm_fields(event: AlarmEvent) -> dict[str, Any]:
    """Return what an order inherits from `event`. It has no text of the alarm: contractors read orders."""
    return {"alarm_event": event, "device": event.tag.device, "priority": event.priority}


def _check_technician_request(assignees: Sequence[User], fields: dict[str, Any]) -> None:
    if not fields.get("alarm_event"):
        raise ForbiddenError("permission_denied", "A technician's work order needs alarm_event_id.")
    if fields.get("is_draft") or fields.get("rate_per_hour") is not None:
        raise ForbiddenError("permission_denied", "A technician may not set is_draft or rate_per_hour.")
    if any(user.role not in EMPLOYEE_ROLES for user in assignees):
        raise ForbiddenError("permission_denied", "A technician may not assign a contractor.")
