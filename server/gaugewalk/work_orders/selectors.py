from datetime import datetime
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef
from django.db.models.functions import JSONObject

from gaugewalk.accounts.models import ScopedQuerySet, User
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, StepResult, WorkOrder


def get_work_orders() -> ScopedQuerySet[WorkOrder]:
    """Return work orders with the related rows that `WorkOrderSummarySerializer` reads."""
    # A subquery, because prefetching builds a queryset and model instances for every row of a page.
    assignees = User.objects.filter(work_orders=OuterRef("id")).order_by("display_name", "id")
    summaries = ArraySubquery(assignees.values(summary=JSONObject(id="id", display_name="display_name")))
    return WorkOrder.objects.select_related("procedure_version").annotate(
        assignee_summaries=summaries, device_name=F("device__name")
    )


def get_open_assignments(user: User) -> ScopedQuerySet[WorkOrder]:
    return WorkOrder.objects.visible_to(user).filter(OPEN_WORK_ORDER_FILTER, assignees=user)


def get_visible_results(work_order: WorkOrder, user: User) -> list[StepResult]:
    """Return the results that `user` may see, in ascending order of precedence."""
    results = StepResult.objects.visible_to(user).filter(work_order=work_order)
    return sorted(results.select_related("recorded_by", "photo"), key=_get_precedence)


def get_effective_results(work_order: WorkOrder) -> dict[UUID, StepResult]:
    """Return, by step id, the result that counts: the latest one that is not late."""
    results = work_order.results.filter(late_reason=None).select_related("recorded_by", "photo")
    return {result.step_id: result for result in sorted(results, key=_get_precedence)}


def _get_precedence(result: StepResult) -> tuple[datetime, datetime]:
    """Order a result from a clock that ran ahead by its receipt, so that a correction can replace it."""
    return result.created_at if result.has_time_anomaly else result.recorded_at, result.created_at
