"""Running a work order. Each call may arrive days after the fact, and more than once."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.common.errors import ConflictError, ForbiddenError, InvalidInputError
from gaugewalk.media.models import Media
from gaugewalk.procedures.models import Step, StepType
from gaugewalk.telemetry.selectors import get_number_at
from gaugewalk.work_orders.gates import find_closed_gate
from gaugewalk.work_orders.models import (
    CLOSED_STATES,
    OPEN_STATES,
    Activity,
    ActivityKind,
    LateReason,
    StepResult,
    WorkOrder,
    WorkOrderState,
)
from gaugewalk.work_orders.readings import parse_reading
from gaugewalk.work_orders.selectors import get_effective_results
from gaugewalk.work_orders.sensors import exceeds_tolerance
from gaugewalk.work_orders.services.changes import lock_work_order, save_work_order
from gaugewalk.work_orders.services.planning import build_state_conflict, check_not_invoiced
from gaugewalk.work_orders.signals import work_order_completed

MAX_CLOCK_SKEW = timedelta(minutes=10)


@transaction.atomic
def start_work_order(*, id: UUID, work_order_id: UUID, actor: User, started_at: datetime) -> None:
    """Record a start. Of several assignees' starts, the earliest counts."""
    work_order = lock_work_order(work_order_id)
    if not _record_activity(
        work_order, id=id, kind=ActivityKind.STARTED, actor=actor, occurred_at=started_at
    ):
        return
    work_order.state = WorkOrderState.IN_PROGRESS
    work_order.started_at = min(started_at, work_order.started_at or started_at)
    work_order.has_time_anomaly = _is_in_future(work_order.started_at)
    save_work_order(work_order)


@transaction.atomic
def complete_work_order(*, id: UUID, work_order_id: UUID, actor: User, completed_at: datetime) -> None:
    work_order = lock_work_order(work_order_id)
    if not _record_activity(
        work_order, id=id, kind=ActivityKind.COMPLETED, actor=actor, occurred_at=completed_at
    ):
        return
    required_steps = work_order.procedure_version.steps.filter(required=True)
    missing_steps = required_steps.exclude(id__in=work_order.completed_step_ids)
    if step_numbers := [step.index + 1 for step in missing_steps]:
        raise ConflictError("required_steps_missing", f"Required steps {step_numbers} have no result.")
    step_count = work_order.procedure_version.step_count
    if gate := find_closed_gate(work_order, before_index=step_count, occurred_at=completed_at):
        raise ConflictError("gate_closed", f"Step {gate.index + 1} is a gate that has not passed.")
    work_order.state = WorkOrderState.COMPLETED
    work_order.started_at = work_order.started_at or completed_at
    work_order.completed_at = completed_at
    work_order.completed_by = actor
    work_order.has_time_anomaly |= completed_at < work_order.started_at or _is_in_future(completed_at)
    save_work_order(work_order)
    if not work_order.is_training_run:
        work_order_completed.send(WorkOrder, work_order=work_order)


@transaction.atomic
def record_result(
    *,
    id: UUID,
    work_order_id: UUID,
    actor: User,
    step_id: UUID,
    recorded_at: datetime,
    value: str | None = None,
    note: str = "",
    photo: Media | None = None,
    signature: str = "",
) -> tuple[StepResult, bool]:
    """Return the result with `id`, and whether this call created it."""
    work_order = lock_work_order(work_order_id)
    late_reason = _get_late_reason(work_order, actor)
    if stored_result := StepResult.objects.filter(id=id).first():
        if (stored_result.work_order_id, stored_result.recorded_by_id) != (work_order.id, actor.id):
            raise _build_id_conflict(id)
        return stored_result, False

    step = work_order.procedure_version.steps.filter(id=step_id).first()
    if step is None:
        message = f"step_id {step_id} is not a step of work order {work_order.id}."
        raise InvalidInputError("does_not_exist", message, field="step_id")
    if step.type == StepType.PHOTO and photo is None:
        raise InvalidInputError(
            "required", f"Step {step.id} of type photo needs a photo_id.", field="photo_id"
        )
    if step.type == StepType.SIGNATURE and not signature:
        message = f"Step {step.id} of type signature needs a signature."
        raise InvalidInputError("required", message, field="signature")
    reading = parse_reading(value or "", step=step)
    sensor_value = _get_sensor_value(
        work_order, step, value=reading.value, note=note, recorded_at=recorded_at
    )
    if late_reason is None and find_closed_gate(work_order, before_index=step.index, occurred_at=recorded_at):
        late_reason = LateReason.GATE_CLOSED
    result = StepResult.objects.create(
        id=id,
        organization_id=work_order.organization_id,
        work_order=work_order,
        step=step,
        value=reading.value,
        out_of_range=reading.out_of_range,
        sensor_value=sensor_value,
        has_sensor_mismatch=exceeds_tolerance(reading.value, sensor_value, step=step),
        signature=signature,
        note=note,
        photo=photo,
        recorded_by=actor,
        recorded_at=recorded_at,
        has_time_anomaly=_is_in_future(recorded_at),
        late_reason=late_reason,
    )
    if late_reason is None:
        work_order.state = WorkOrderState.IN_PROGRESS
        work_order.started_at = work_order.started_at or recorded_at
        if step.id not in work_order.completed_step_ids:
            work_order.completed_step_ids.append(step.id)
    save_work_order(work_order)
    return result, True


@transaction.atomic
def correct_times(
    *, work_order_id: UUID, actor: User, started_at: datetime, completed_at: datetime, reason: str = ""
) -> None:
    work_order = lock_work_order(work_order_id)
    if work_order.state != WorkOrderState.COMPLETED:
        raise build_state_conflict(work_order)
    check_not_invoiced(work_order)
    if completed_at < started_at:
        raise InvalidInputError("times_reversed", "completed_at precedes started_at.", field="completed_at")
    if _is_in_future(completed_at):
        raise InvalidInputError("time_in_future", "completed_at is in the future.", field="completed_at")
    work_order.activities.create(
        kind=ActivityKind.TIMES_CORRECTED,
        actor=actor,
        note=reason,
        previous_times={"started_at": work_order.started_at, "completed_at": work_order.completed_at},
    )
    work_order.started_at, work_order.completed_at = started_at, completed_at
    work_order.has_time_anomaly = False
    save_work_order(work_order)


def _record_activity(
    work_order: WorkOrder, *, id: UUID, kind: ActivityKind, actor: User, occurred_at: datetime
) -> bool:
    """Store a start or a completion of an open work order. Return False for a replay of `id`."""
    if _get_late_reason(work_order, actor) == LateReason.REASSIGNED:
        raise ConflictError("work_order_reassigned", f"User {actor.id} is no longer an assignee.")
    if stored_activity := Activity.objects.filter(id=id).first():
        if (stored_activity.work_order_id, stored_activity.kind) != (work_order.id, kind):
            raise _build_id_conflict(id)
        return False
    if work_order.state not in OPEN_STATES:
        raise build_state_conflict(work_order)
    work_order.activities.create(id=id, kind=kind, actor=actor, occurred_at=occurred_at)
    return True


def _get_late_reason(work_order: WorkOrder, actor: User) -> LateReason | None:
    """Return why the work of `actor` no longer counts. Raise if they could never run `work_order`."""
    if work_order.state == WorkOrderState.DRAFT:
        raise build_state_conflict(work_order)
    if actor.role not in MANAGEMENT_ROLES and not work_order.assignees.contains(actor):
        if not work_order.former_assignees.contains(actor):
            raise ForbiddenError("not_assigned", f"User {actor.id} is not assigned to {work_order.id}.")
        return LateReason.REASSIGNED
    return LateReason(work_order.state) if work_order.state in CLOSED_STATES else None


def _get_sensor_value(
    work_order: WorkOrder, step: Step, *, value: str | None, note: str, recorded_at: datetime
) -> float | None:
    """A result that only changes the note is no new reading, so it keeps the earlier sensor value."""
    if step.type != StepType.DATA or step.tag is None:
        return None
    previous_result = get_effective_results(work_order, until=recorded_at).get(step.id)
    if previous_result and previous_result.value == value and previous_result.note != note:
        return previous_result.sensor_value
    return get_number_at(step.tag, recorded_at)


def _is_in_future(instant: datetime) -> bool:
    return instant > timezone.now() + MAX_CLOCK_SKEW


def _build_id_conflict(id: UUID) -> ConflictError:
    return ConflictError("id_taken", f"id {id} belongs to another object.", field="id")
