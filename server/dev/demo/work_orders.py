from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from django.utils import timezone

from dev.demo import procedures
from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Organization, User
from gaugewalk.accounts.roles import Role
from gaugewalk.notifications.models import Notification
from gaugewalk.procedures.models import Procedure, StepType
from gaugewalk.sites.models import Device
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrder
from gaugewalk.work_orders.services import execution, planning

STEP_DURATION = timedelta(minutes=11)
SIGNATURE_PATH = "M90 250L150 90L170 240L230 160L250 230L300 170L320 225L390 150L520 180M110 280L480 255"


def seed_work_orders(organization: Organization) -> None:
    admin, manager, tech, trainee, contractor = (get_demo_user(role) for role in Role)
    pump_check = procedures.seed_pump_check(manager)
    seal_replacement = procedures.seed_seal_replacement(manager)
    boiler_round = procedures.seed_boiler_round(manager)
    induction = procedures.seed_induction(manager)
    now = timezone.now().replace(minute=0, second=0, microsecond=0)

    def plan_work(
        procedure: Procedure, device_name: str, due_in_hours: int, *assignees: User, **fields: Any
    ) -> WorkOrder:
        due_at = now + timedelta(hours=due_in_hours)
        return planning.create_work_order(
            actor=manager,
            procedure=procedure,
            assignees=assignees,
            device=Device.objects.get(organization=organization, name=device_name),
            due_at=due_at,
            rate_per_hour=Decimal(85),
            created_at=min(due_at, now) - timedelta(days=2),
            **fields,
        )

    last_check = plan_work(pump_check, "Feed pump P-101", -160, tech)
    _run_steps(last_check, tech, ["", "", "83.5", "6.4", "41", "", ""], now - timedelta(hours=163))
    last_round = plan_work(boiler_round, "Boiler B-1", -2, tech)
    _run_steps(last_round, tech, ["", "9.4", "184", ""], now - timedelta(hours=4))
    description = "The seal drips about twice a minute. A spare is in store bin 14."
    plan_work(seal_replacement, "Mixer M-3", -24, admin, tech, priority=2, description=description)
    current_check = plan_work(pump_check, "Pump P-102", 3, admin, manager, tech)
    _run_steps(current_check, tech, ["", "", "58"], now - timedelta(hours=1))
    plan_work(boiler_round, "Boiler B-1", 26, tech, trainee)
    plan_work(seal_replacement, "Feed pump P-101", 72, contractor)
    plan_work(pump_check, "Feed pump P-101", 200, is_draft=True, priority=4)

    started_at = now - timedelta(days=3)
    training_run = planning.create_training_run(
        id=uuid4(), actor=trainee, procedure_version=induction.versions.get(), started_at=started_at
    )
    _run_steps(training_run, trainee, ["", "", "57", ""], started_at)

    coupling_inspection = procedures.seed_coupling_inspection(manager)
    last_inspection = plan_work(coupling_inspection, "Pump P-102", -6, tech)
    _run_steps(last_inspection, tech, ["pass", tech.display_name, "fail", "", "71"], now - timedelta(hours=8))
    plan_work(coupling_inspection, "Pump P-102", 96, tech)

    notifications = Notification.objects.filter(organization=organization, kind="work_order")
    notifications.exclude(target_id__in=WorkOrder.objects.filter(OPEN_WORK_ORDER_FILTER)).delete()
    notifications.update(email_due_at=None, pushed_at=now)


def _run_steps(work_order: WorkOrder, actor: User, values: Sequence[str], started_at: datetime) -> None:
    """Record `values` for the first steps. With a value for every step, complete the order."""
    call: dict[str, Any] = {"work_order_id": work_order.id, "actor": actor}
    execution.start_work_order(id=uuid4(), started_at=started_at, **call)
    for step, value in zip(work_order.procedure_version.steps.all(), values, strict=False):
        photo = procedures.store_gauge_picture(actor) if step.type == StepType.PHOTO else None
        signature = SIGNATURE_PATH if step.type == StepType.SIGNATURE else ""
        recorded_at = started_at + (step.index + 1) * STEP_DURATION
        execution.record_result(
            id=uuid4(),
            step_id=step.id,
            value=value,
            photo=photo,
            signature=signature,
            recorded_at=recorded_at,
            **call,
        )
    if len(values) == work_order.procedure_version.step_count:
        execution.complete_work_order(
            id=uuid4(), completed_at=started_at + len(values) * STEP_DURATION, **call
        )
