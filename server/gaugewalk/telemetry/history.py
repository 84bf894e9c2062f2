"""Aggregates a tag's history into equal buckets for charts, from rollups wherever they exist."""

import operator
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import reduce
from typing import NamedTuple

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, DateTimeField, FloatField, Func, Max, Min, Q, Sum, Value
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from gaugewalk.telemetry.models import CollectorLease, Rollup, StoredSample, Tag
from gaugewalk.telemetry.periods import ROLLUP_PERIODS, ceil_time, floor_time
from gaugewalk.telemetry.rollups import MAX_SUMMED_MAGNITUDE, get_rolled_up_until
from gaugewalk.telemetry.samples import BAD, TIMESTAMP_RESOLUTION


@dataclass(frozen=True)
class Bucket:
    ts: datetime
    min: float
    max: float
    mean: float
    sample_count: int
    has_gap: bool = False


@dataclass(frozen=True)
class History:
    bucket_seconds: float
    buckets: list[Bucket]


class Segment(NamedTuple):
    """A time range that is read from the rollups of `period`, or from samples if that is None."""

    period: timedelta | None
    start_time: datetime
    end_time: datetime


class Aggregate(NamedTuple):
    """The part of one bucket that one table holds. The values are meaningless if `sample_count` is 0."""

    bucket_start: datetime
    last_ts: datetime
    last: float | None
    min: float
    max: float
    sum: float
    sample_count: int
    bad_sample_count: int


def get_history(*, tag: Tag, start_time: datetime, end_time: datetime, bucket_count: int) -> History:
    """Return the buckets that have a value.

    Sources report changes only, so a bucket without samples repeats the previous value with `sample_count`
    0. It is omitted after a bad sample, and while no collector reads the source. A rollup counts in the
    bucket where it starts, which moves a spike by one bucket at most.
    """
    bucket_duration = (
        -((start_time - end_time) // TIMESTAMP_RESOLUTION // bucket_count) * TIMESTAMP_RESOLUTION
    )
    periods = [period for period in ROLLUP_PERIODS if period <= bucket_duration]
    segments = list(split_time_range(start_time, end_time, periods, get_rolled_up_until(tag)))
    bucket_start = Func(
        Value(bucket_duration), "ts", Value(start_time), function="date_bin", output_field=DateTimeField()
    )
    aggregates_by_start = defaultdict(list)
    for aggregate in _aggregate_rollups(tag, segments, bucket_start) + _aggregate_samples(
        tag, segments, bucket_start
    ):
        aggregates_by_start[aggregate.bucket_start].append(aggregate)

    earlier_samples = StoredSample.objects.filter(tag_id=tag.id, ts__lt=start_time).order_by("-ts")
    held_value = earlier_samples.values_list("number_value", flat=True).first()
    held_until = _get_collection_end_time(tag)
    buckets = []
    for index in range(bucket_count):
        ts = start_time + index * bucket_duration
        if aggregates := aggregates_by_start.get(ts):
            if bucket := _merge_aggregates(aggregates):
                buckets.append(bucket)
            held_value = max(aggregates, key=lambda aggregate: aggregate.last_ts).last
        elif held_value is not None and ts <= held_until:
            buckets.append(Bucket(ts, held_value, held_value, held_value, 0))
    return History(bucket_duration.total_seconds(), buckets)


def split_time_range(
    start_time: datetime, end_time: datetime, periods: Sequence[timedelta], rolled_up_until: datetime
) -> Iterator[Segment]:
    """Cover the range exactly, in order, with the coarsest of `periods` that fits at each instant."""
    if start_time >= end_time:
        return
    if not periods:
        yield Segment(None, start_time, end_time)
        return
    *finer_periods, period = periods
    inner_start, inner_end = ceil_time(start_time, period), floor_time(min(end_time, rolled_up_until), period)
    if inner_start >= inner_end:
        yield from split_time_range(start_time, end_time, finer_periods, rolled_up_until)
        return
    yield from split_time_range(start_time, inner_start, finer_periods, rolled_up_until)
    yield Segment(period, inner_start, inner_end)
    yield from split_time_range(inner_end, end_time, finer_periods, rolled_up_until)


def _aggregate_rollups(tag: Tag, segments: list[Segment], bucket_start: Func) -> list[Aggregate]:
    ranges = [
        Q(period_seconds=period.seconds, ts__gte=start_time, ts__lt=end_time)
        for period, start_time, end_time in segments
        if period
    ]
    if not ranges:
        return []
    rollups = Rollup.objects.filter(reduce(operator.or_, ranges), tag_id=tag.id)
    rows = rollups.values(bucket_start=bucket_start).annotate(
        last_ts=Max("ts"),
        last=_build_last_value("last_value"),
        min=Min("min_value"),
        max=Max("max_value"),
        sum=Sum("value_sum"),
        sample_count=Sum("value_count"),
        bad_sample_count=Sum("bad_count"),
    )
    return [Aggregate(**row) for row in rows]


def _aggregate_samples(tag: Tag, segments: list[Segment], bucket_start: Func) -> list[Aggregate]:
    ranges = [
        Q(ts__gte=start_time, ts__lt=end_time) for period, start_time, end_time in segments if not period
    ]
    if not ranges:
        return []
    samples = StoredSample.objects.filter(reduce(operator.or_, ranges), tag_id=tag.id)
    clamped_value = Least(Greatest("number_value", -MAX_SUMMED_MAGNITUDE), MAX_SUMMED_MAGNITUDE)
    rows = samples.values(bucket_start=bucket_start).annotate(
        last_ts=Max("ts"),
        last=_build_last_value("number_value"),
        min=Min("number_value"),
        max=Max("number_value"),
        sum=Sum(clamped_value, filter=Q(number_value__isnull=False)),
        sample_count=Count("number_value"),
        bad_sample_count=Count("ts", filter=Q(quality=BAD)),
    )
    return [Aggregate(**row) for row in rows]


def _build_last_value(field_name: str) -> Func:
    return Func(
        ArrayAgg(field_name, order_by="-ts"), template="(%(expressions)s)[1]", output_field=FloatField()
    )


def _merge_aggregates(aggregates: list[Aggregate]) -> Bucket | None:
    parts = [aggregate for aggregate in aggregates if aggregate.sample_count]
    if not parts:
        return None
    min_value, max_value = min(part.min for part in parts), max(part.max for part in parts)
    value_count = sum(part.sample_count for part in parts)
    # Rounding can put the mean of equal values outside their range.
    mean = min(max(sum(part.sum for part in parts) / value_count, min_value), max_value)
    has_gap = any(aggregate.bad_sample_count for aggregate in aggregates)
    return Bucket(parts[0].bucket_start, min_value, max_value, mean, value_count, has_gap)


def _get_collection_end_time(tag: Tag) -> datetime:
    lease = CollectorLease.objects.filter(source_id=tag.source_id).first()
    return lease.collected_until if lease else timezone.now()
