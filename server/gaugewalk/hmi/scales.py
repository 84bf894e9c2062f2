"""Derives a widget's scale from a tag's recent history and its alarms."""

import math
from dataclasses import dataclass
from datetime import timedelta

import numpy as np
from django.utils import timezone

from gaugewalk.alarms.models import Condition
from gaugewalk.telemetry.history import get_history
from gaugewalk.telemetry.models import DataType, Tag

HISTORY_DURATION = timedelta(days=7)
BUCKET_COUNT = 7 * 24
# Ignores the most extreme hours, so that one sensor glitch does not flatten the scale.
OUTLIER_PERCENT = 1
MARGIN_RATIO = 0.15
TICK_COUNT = 5
MAX_MAGNITUDE = 1e15
MAX_PRECISION = 6


@dataclass(frozen=True)
class Scale:
    min: float = 0
    max: float = 100
    normal_min: float | None = None
    normal_max: float | None = None
    unit: str = ""
    precision: int = 1


def compute_default_scale(tag: Tag) -> Scale:
    if tag.data_type != DataType.NUMBER:
        return Scale(max=1, precision=0)
    rules = tag.alarms.filter(
        archived_at=None, enabled=True, threshold__range=(-MAX_MAGNITUDE, MAX_MAGNITUDE)
    )
    low_limits = [rule.threshold for rule in rules if rule.condition == Condition.LESS_THAN]
    high_limits = [rule.threshold for rule in rules if rule.condition == Condition.GREATER_THAN]
    values = [*_get_observed_range(tag), *low_limits, *high_limits]
    is_percentage = tag.unit == "%" and all(0 <= value <= 100 for value in values)
    minimum, maximum = (0, 100) if is_percentage or not values else round_range(min(values), max(values))
    normal_min, normal_max = max(low_limits, default=None), min(high_limits, default=None)
    if normal_min is not None and normal_max is not None and normal_min >= normal_max:
        normal_min = normal_max = None
    # About three significant digits across the scale.
    precision = min(max(3 - math.ceil(math.log10((maximum - minimum) / 2.5)), 0), MAX_PRECISION)
    return Scale(minimum, maximum, normal_min, normal_max, tag.unit, precision)


def round_range(low: float, high: float) -> tuple[float, float]:
    """Widen the range to round numbers. It starts at 0 unless the values are far from 0 for their spread."""
    span = max(high - low, abs(high) * 0.01) or 1
    if 0 <= low < 10 * span:
        low, span = 0, high or 1
    magnitude = 10.0 ** math.floor(math.log10(max(span / TICK_COUNT, 10**-MAX_PRECISION)))
    step = next((factor * magnitude for factor in (1, 2, 5) if factor * magnitude * TICK_COUNT >= span), None)
    step = step or 10 * magnitude
    margin = max(span * MARGIN_RATIO, step / 10)
    minimum = 0 if low == 0 else math.floor((low - margin) / step) * step
    return round(minimum, MAX_PRECISION), round(math.ceil((high + margin) / step) * step, MAX_PRECISION)


def _get_observed_range(tag: Tag) -> list[float]:
    end_time = timezone.now()
    start_time = end_time - HISTORY_DURATION
    buckets = get_history(
        tag=tag, start_time=start_time, end_time=end_time, bucket_count=BUCKET_COUNT
    ).buckets
    if not buckets:
        return []
    low = np.percentile([bucket.min for bucket in buckets], OUTLIER_PERCENT, method="higher")
    high = np.percentile([bucket.max for bucket in buckets], 100 - OUTLIER_PERCENT, method="lower")
    return [float(value) for value in (low, high) if abs(value) <= MAX_MAGNITUDE / 10]
