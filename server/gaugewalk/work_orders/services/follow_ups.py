from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.localization import LocalizedText
from gaugewalk.work_orders.models import StepResult, WorkOrder
from gaugewalk.work_orders.services.changes import lock_work_order, save_work_order
from gaugewalk.work_orders.services.notifying import notify_assignees
from gaugewalk.work_orders.services.planning import create_work_order

FOLLOW_UP_LEAD_TIME = timedelta(days=1)
FOLLOW_UP_PRIORITY = 2
FOLLOW_UP_BODY = LocalizedText(
    en="{actor_name} raised follow-up {reference}, which needs assigning",
    ar="أنشأ {actor_name} أمر المتابعة {reference}، وهو بحاجة إلى إسناد",
)


@transaction.atomic
def raise_follow_up(*, work_order_id: UUID, actor: User, result_id: UUID, description: str = "") -> None:
    """Create a draft for the managers to plan. A step has at most one, so a replay changes nothing."""
    work_order = lock_work_order(work_order_id)
    results = StepResult.objects.visible_to(actor).filter(work_order=work_order, out_of_range=True)
    result = results.filter(id=result_id, work_order__is_training_run=False).first()
    if result is None:
        message = f"result_id {result_id} is not an out-of-range result of {work_order.reference}."
        raise InvalidInputError("does_not_exist", message, field="result_id")
    if WorkOrder.objects.filter(
        source_result__work_order=work_order, source_result__step_id=result.step_id
    ).exists():
        return
    follow_up = create_work_order(
        actor=actor,
        procedure=work_order.procedure,
        device=work_order.device,
        source_result=result,
        description=description,
        priority=min(work_order.priority, FOLLOW_UP_PRIORITY),
        due_at=timezone.now() + FOLLOW_UP_LEAD_TIME,
    )
    managers = User.objects.filter(organization_id=actor.organization_id, role__in=MANAGEMENT_ROLES)
    notify_assignees(managers.exclude(id=actor.id), FOLLOW_UP_BODY, work_order=follow_up, actor=actor)
    save_work_order(work_order)
