"""What the plant's own data says about a work order."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from django.db.models import Case, When
from django.utils import timezone

from gaugewalk.procedures.models import Step
from gaugewalk.telemetry.models import DataType, Tag
from gaugewalk.telemetry.selectors import get_number_at
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.selectors import get_work_period, get_work_tags

MIN_TREND_MARGIN = timedelta(minutes=15)
MAX_TREND_TAG_COUNT = 12


@dataclass(frozen=True)
class TagComparison:
    tag: Tag
    value_at_start: float | None
    value_at_completion: float | None


@dataclass(frozen=True)
class WorkTrends:
    start_time: datetime
    end_time: datetime
    tags: list[TagComparison]


def exceeds_tolerance(value: str | None, sensor_value: float | None, *, step: Step) -> bool:
    if value is None or sensor_value is None or step.tolerance is None:
        return False
    # In binary floating point, 6.4 - 6.1 exceeds a tolerance of 0.3.
    return abs(Decimal(value) - Decimal(str(sensor_value))) > Decimal(str(step.tolerance))


def get_work_trends(work_order: WorkOrder) -> WorkTrends:
    """Compare the tags of a completed order: the linked alarm's first, then the steps', then the device's."""
    started_at, completed_at = get_work_period(work_order)
    alarm_tag_ids = [work_order.alarm_event.tag_id] if work_order.alarm_event else []
    step_tag_ids = work_order.procedure_version.steps.values("tag_id")
    rank = Case(When(id__in=alarm_tag_ids, then=0), When(id__in=step_tag_ids, then=1), default=2)
    tags = get_work_tags(work_order) | Tag.objects.filter(id__in=alarm_tag_ids)
    charted_tags = tags.filter(archived_at=None).exclude(data_type=DataType.STRING)
    margin = max(completed_at - started_at, MIN_TREND_MARGIN)
    return WorkTrends(
        start_time=started_at - margin,
        end_time=min(completed_at + margin, max(completed_at, timezone.now())),
        tags=[
            TagComparison(tag, get_number_at(tag, started_at), get_number_at(tag, completed_at))
            for tag in charted_tags.order_by(rank, "name", "id")[:MAX_TREND_TAG_COUNT]
        ],
    )
