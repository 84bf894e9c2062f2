"""What every write to a work order shares."""

from uuid import UUID

from django.utils import timezone

from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.common.errors import ConflictError
from gaugewalk.notifications.bus import emit_to_roles, emit_to_users
from gaugewalk.work_orders.models import WorkOrder, WorkOrderState

UPDATE_EVENT = "work_order:update"


def lock_work_order(work_order_id: UUID) -> WorkOrder:
    return WorkOrder.objects.select_for_update(no_key=True).get(id=work_order_id)


def require_completed(work_order: WorkOrder) -> None:
    if work_order.state != WorkOrderState.COMPLETED:
        raise ConflictError("work_order_not_completed", f"{work_order.reference} is {work_order.state}.")


def save_work_order(work_order: WorkOrder) -> None:
    """Save `work_order`, and tell the apps that may show it to fetch it again."""
    work_order.updated_at = timezone.now()
    work_order.save()
    payload = {"id": work_order.id}
    participants = work_order.assignees.all() | work_order.former_assignees.all()
    other_user_ids = set(participants.exclude(role__in=RESPONDER_ROLES).values_list("id", flat=True))
    emit_to_roles(UPDATE_EVENT, payload, organization_id=work_order.organization_id, roles=RESPONDER_ROLES)
    emit_to_users(UPDATE_EVENT, payload, user_ids=other_user_ids)
