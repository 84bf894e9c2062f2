from datetime import datetime
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet
from django.db.models.functions import JSONObject

from gaugewalk.accounts.models import ScopedQuerySet, User
from gaugewalk.telemetry.models import Tag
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


def get_effective_results(work_order: WorkOrder, *, until: datetime | None = None) -> dict[UUID, StepResult]:
    """Return, by step id, the result that counts: the latest one that is not late."""
    results = work_order.results.filter(late_reason=None).select_related("recorded_by", "photo")
    if until:
        results = results.filter(recorded_at__lte=until)
    return {result.step_id: result for result in sorted(results, key=_get_precedence)}


def get_work_tags(work_order: WorkOrder) -> QuerySet[Tag]:
    """Return the tags of the device and of the steps."""
    step_tag_ids = work_order.procedure_version.steps.exclude(tag=None).values_list("tag_id", flat=True)
    is_on_device = Q(device_id=work_order.device_id) if work_order.device_id else Q()
    return Tag.objects.filter(Q(id__in=list(step_tag_ids)) | is_on_device)


def get_work_period(work_order: WorkOrder) -> tuple[datetime, datetime]:
    """Return the start and the completion in ascending order: a phone's clock can reverse them."""
    times = [time for time in (work_order.started_at, work_order.completed_at) if time is not None]
    return min(times), max(times)


def _get_precedence(result: StepResult) -> tuple[datetime, datetime]:
    """Order a result from a clock that ran ahead by its receipt, so that a correction can replace it."""
    return result.created_at if result.has_time_anomaly else result.recorded_at, result.created_at
