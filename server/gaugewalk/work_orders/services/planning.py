"""Creating, editing, assigning and cancelling work orders."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from gaugewalk.accounts.models import Organization, User
from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.procedures.models import Procedure, ProcedureVersion
from gaugewalk.work_orders.models import CLOSED_STATES, ActivityKind, WorkOrder, WorkOrderState
from gaugewalk.work_orders.services import notifying
from gaugewalk.work_orders.services.changes import lock_work_order, save_work_order


@transaction.atomic
def create_work_order(
    *,
    actor: User,
    procedure: Procedure,
    assignees: Sequence[User] = (),
    is_draft: bool = False,
    **fields: Any,
) -> WorkOrder:
    """Create a work order on the current version of `procedure`. Without `assignees` it is a draft."""
    state = WorkOrderState.ASSIGNED if assignees and not is_draft else WorkOrderState.DRAFT
    work_order = _insert_work_order(
        actor, assignees, procedure_version=procedure.current_version, state=state, **fields
    )
    if state == WorkOrderState.ASSIGNED:
        notifying.notify_assignees(
            set(assignees), notifying.ASSIGNED_BODY, work_order=work_order, actor=actor
        )
    return work_order


@transaction.atomic
def create_training_run(
    *, id: UUID, actor: User, procedure_version: ProcedureVersion, started_at: datetime
) -> WorkOrder:
    return _insert_work_order(
        actor,
        [actor],
        id=id,
        procedure_version=procedure_version,
        state=WorkOrderState.IN_PROGRESS,
        is_training_run=True,
        due_at=started_at,
        started_at=started_at,
    )


@transaction.atomic
def update_work_order(*, work_order_id: UUID, actor: User, changes: Mapping[str, Any]) -> None:
    work_order = lock_work_order(work_order_id)
    fields = dict(changes)
    previous_assignees = set(work_order.assignees.all())
    assignees = set(fields.pop("assignees", previous_assignees))
    procedure = fields.pop("procedure", None)
    if procedure and procedure.id != work_order.procedure_version.procedure_id:
        fields["procedure_version"] = procedure.current_version
    changed_names = {name for name, value in fields.items() if getattr(work_order, name) != value}
    is_reassigned = assignees != previous_assignees
    if not changed_names and not is_reassigned:
        return
    _check_editable(work_order, changed_names | ({"assignees"} if is_reassigned else set()))

    for name in changed_names:
        setattr(work_order, name, fields[name])
    work_order.assignees.set(assignees)
    if work_order.state != WorkOrderState.DRAFT:
        if is_reassigned:
            _record_reassignment(work_order, actor, previous_assignees, assignees)
        if changed_names - {"rate_per_hour"}:  # Assignees do not see the rate.
            notifying.notify_assignees(
                assignees & previous_assignees, notifying.CHANGED_BODY, work_order=work_order, actor=actor
            )
        if changed_names:
            work_order.activities.create(kind=ActivityKind.EDITED, actor=actor)
    save_work_order(work_order)


@transaction.atomic
def assign_work_order(*, work_order_id: UUID, actor: User) -> None:
    """Release a draft to its assignees."""
    work_order = lock_work_order(work_order_id)
    if work_order.state != WorkOrderState.DRAFT:
        raise build_state_conflict(work_order)
    work_order.state = WorkOrderState.ASSIGNED
    _record_reassignment(work_order, actor, set(), set(work_order.assignees.all()))
    save_work_order(work_order)


@transaction.atomic
def cancel_work_order(*, work_order_id: UUID, actor: User, reason: str = "") -> None:
    work_order = lock_work_order(work_order_id)
    if work_order.state in CLOSED_STATES:
        raise build_state_conflict(work_order)
    if work_order.state == WorkOrderState.DRAFT:
        work_order.assignees.clear()  # They were never told of it, so it must not appear in their lists.
    work_order.state = WorkOrderState.CANCELLED
    work_order.activities.create(kind=ActivityKind.CANCELLED, actor=actor, note=reason)
    notifying.notify_assignees(
        work_order.assignees.all(), notifying.CANCELLED_BODY, work_order=work_order, actor=actor
    )
    save_work_order(work_order)


def build_state_conflict(work_order: WorkOrder) -> ConflictError:
    message = f"Work order {work_order.id} has state {work_order.state}."
    return ConflictError(f"work_order_{work_order.state}", message)


def check_not_invoiced(work_order: WorkOrder) -> None:
    if work_order.invoiced_at:
        raise ConflictError("work_order_invoiced", f"Work order {work_order.id} has an invoice.")


def _insert_work_order(actor: User, assignees: Sequence[User], **fields: Any) -> WorkOrder:
    # Locking the organization serializes the allocation of numbers.
    organization = Organization.objects.select_for_update(no_key=True).get(id=actor.organization_id)
    last_number = WorkOrder.objects.filter(organization=organization).aggregate(last=Max("number"))["last"]
    work_order = WorkOrder.objects.create(
        organization=organization, number=(last_number or 0) + 1, created_by=actor, **fields
    )
    work_order.assignees.set(assignees)
    work_order.activities.create(kind=ActivityKind.CREATED, actor=actor, occurred_at=work_order.created_at)
    save_work_order(work_order)
    return work_order


def _check_editable(work_order: WorkOrder, changed_names: set[str]) -> None:
    is_rate_correction = work_order.state == WorkOrderState.COMPLETED and changed_names == {"rate_per_hour"}
    if is_rate_correction:
        check_not_invoiced(work_order)
    elif work_order.state in CLOSED_STATES:
        raise build_state_conflict(work_order)
    elif "procedure_version" in changed_names and work_order.state != WorkOrderState.DRAFT:
        message = "procedure_id can change only while the work order is a draft."
        raise ConflictError("procedure_locked", message, field="procedure_id")


def _record_reassignment(
    work_order: WorkOrder, actor: User, previous_assignees: set[User], assignees: set[User]
) -> None:
    if not assignees:
        message = "A work order that is not a draft needs at least one id in assignee_ids."
        raise InvalidInputError("assignee_required", message, field="assignee_ids")
    added, removed = assignees - previous_assignees, previous_assignees - assignees
    work_order.former_assignees.add(*removed)
    work_order.former_assignees.remove(*added)
    names = ", ".join(sorted(user.display_name for user in assignees))
    work_order.activities.create(kind=ActivityKind.ASSIGNED, actor=actor, note=names)
    notifying.notify_assignees(added, notifying.ASSIGNED_BODY, work_order=work_order, actor=actor)
    notifying.notify_assignees(removed, notifying.UNASSIGNED_BODY, work_order=work_order, actor=actor)
