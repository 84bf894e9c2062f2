"""The three tables of a completed work order. Their rows are read lazily.

A result and a sample have two time columns: local time, which Excel reads as a date, and `timestamp`,
an exact ISO 8601 instant that stays unambiguous when clocks go back.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.db import models
from django.db.models import Q, QuerySet

from gaugewalk.alarms.export import FIELDS_BY_HEADER, iterate_event_rows
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.spreadsheets import Cell
from gaugewalk.procedures.models import Step
from gaugewalk.telemetry.samples import TIMESTAMP_RESOLUTION
from gaugewalk.telemetry.selectors import iterate_samples
from gaugewalk.work_orders.models import StepResult, WorkOrder
from gaugewalk.work_orders.selectors import get_effective_results, get_work_period, get_work_tags

Row = Sequence[Cell]

STEP_HEADER = ["work_order", "procedure", "version", "step", "type", "text", "required", "min", "max", "unit"]
RESULT_HEADER = ["done", "value", "out_of_range", "note", "photo", "recorded_by", "recorded_at", "timestamp"]
VERIFICATION_HEADER = ["gate", "tag", "tolerance", "sensor_value", "sensor_mismatch"]
SAMPLE_HEADER = ["tag", "device", "value", "unit", "quality", "time", "timestamp"]


class TableKind(models.TextChoices):
    STEP_RESULTS = "step-results"
    TAG_SAMPLES = "tag-samples"
    ALARM_LOG = "alarm-log"


@dataclass(frozen=True)
class Table:
    file_stem: str
    header: Sequence[str]
    rows: Iterator[Row]


def build_table(work_order: WorkOrder, kind: TableKind) -> Table:
    match kind:
        case TableKind.STEP_RESULTS:
            header, rows = STEP_HEADER + RESULT_HEADER + VERIFICATION_HEADER, _iterate_step_rows(work_order)
        case TableKind.TAG_SAMPLES:
            header, rows = SAMPLE_HEADER, _iterate_sample_rows(work_order)
        case TableKind.ALARM_LOG:
            header, rows = list(FIELDS_BY_HEADER), iterate_event_rows(_get_alarm_events(work_order))
    return Table(f"{work_order.reference}-{kind}", header, rows)


def _iterate_step_rows(work_order: WorkOrder) -> Iterator[Row]:
    version = work_order.procedure_version
    results = get_effective_results(work_order)
    for step in version.steps.select_related("tag"):
        result = results.get(step.id)
        yield (
            *(work_order.reference, version.title, version.number),
            *(step.index + 1, step.type, step.text, step.required, step.min, step.max, step.unit),
            *_get_result_cells(step, result),
            *(step.is_gate, step.tag.name if step.tag else None, step.tolerance),
            *((result.sensor_value, result.has_sensor_mismatch) if result else (None, None)),
        )


def _get_result_cells(step: Step, result: StepResult | None) -> Row:
    if result is None:
        return (False, *[None] * (len(RESULT_HEADER) - 1))
    return (
        True,
        Decimal(result.value) if step.is_numeric and result.value is not None else result.value,
        result.out_of_range,
        result.note,
        result.photo.name if result.photo else None,
        result.recorded_by.display_name,
        result.recorded_at,
        result.recorded_at.isoformat(),
    )


def _iterate_sample_rows(work_order: WorkOrder) -> Iterator[Row]:
    start_time, end_time = get_work_period(work_order)
    for tag in get_work_tags(work_order).select_related("device").order_by("name", "id"):
        device_name = tag.device.name if tag.device else None
        for _, ts, value, quality in iterate_samples(tag, start_time, end_time + TIMESTAMP_RESOLUTION):
            yield tag.name, device_name, value, tag.unit, quality, ts, ts.isoformat()


def _get_alarm_events(work_order: WorkOrder) -> QuerySet[AlarmEvent]:
    """Return every event that was active at some time during the work."""
    start_time, end_time = get_work_period(work_order)
    return AlarmEvent.objects.filter(
        Q(cleared_at=None) | Q(cleared_at__gte=start_time),
        tag__in=get_work_tags(work_order),
        triggered_at__lte=end_time,
    )
