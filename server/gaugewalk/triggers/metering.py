"""Turns a tag's samples into usage: run hours or counts."""

from datetime import datetime, timedelta
from typing import NamedTuple

from gaugewalk.telemetry.samples import GOOD, Sample
from gaugewalk.triggers.models import IntervalUnit

# A counter that falls below this fraction of its last value was reset. A smaller fall is a correction.
RESET_FRACTION = 0.5


class MeterReading(NamedTuple):
    """The cumulative `usage` at the sample with timestamp `ts`."""

    ts: datetime
    value: float | None
    usage: float


def apply_sample(reading: MeterReading, sample: Sample, unit: str | None) -> MeterReading:
    value = float(sample.value) if isinstance(sample.value, int | float) else None
    if unit == IntervalUnit.RUN_HOURS:
        return MeterReading(sample.ts, value, get_usage_at(reading, sample.ts, unit))
    if value is None or sample.quality != GOOD:
        # The counter keeps counting during an outage, so the last good value stays the baseline.
        return reading._replace(ts=sample.ts)
    return MeterReading(sample.ts, value, reading.usage + _get_counter_increase(reading.value, value))


def get_usage_at(reading: MeterReading, instant: datetime, unit: str | None) -> float:
    """Return the usage at `instant`, given that the tag has not changed since `reading`."""
    if unit != IntervalUnit.RUN_HOURS or not reading.value:
        return reading.usage
    return reading.usage + max((instant - reading.ts) / timedelta(hours=1), 0)


def _get_counter_increase(previous_value: float | None, value: float) -> float:
    if previous_value is None:
        return 0
    is_reset = value < previous_value * RESET_FRACTION
    return max(value if is_reset else value - previous_value, 0)
