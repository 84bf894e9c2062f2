"""Aggregates a tag's samples into equal buckets for charts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Avg, Count, DateTimeField, Func, Max, Min, Value
from django.utils import timezone

from gaugewalk.telemetry.models import StoredSample


@dataclass(frozen=True)
class Bucket:
    ts: datetime
    min: float
    max: float
    mean: float
    sample_count: int


@dataclass(frozen=True)
class History:
    bucket_seconds: float
    buckets: list[Bucket]


def get_history(*, tag_id: UUID, start_time: datetime, end_time: datetime, bucket_count: int) -> History:
    """Return the buckets that have a value. Sources report changes only, so a bucket without samples
    repeats the previous value with `sample_count` 0; after a bad sample it is omitted."""
    bucket_duration = timedelta(
        microseconds=-((start_time - end_time) // timedelta(microseconds=1) // bucket_count)
    )
    samples = StoredSample.objects.filter(tag_id=tag_id)
    bucket_start = Func(
        Value(bucket_duration), "ts", Value(start_time), function="date_bin", output_field=DateTimeField()
    )
    aggregates = list(
        samples.filter(ts__gte=start_time, ts__lt=end_time)
        .values(bucket_start=bucket_start)
        .annotate(
            min=Min("number_value"),
            max=Max("number_value"),
            mean=Avg("number_value"),
            sample_count=Count("number_value"),
            last_ts=Max("ts"),
        )
    )
    aggregates_by_start = {row["bucket_start"]: row for row in aggregates}
    last_samples = samples.filter(ts__in=[row["last_ts"] for row in aggregates])
    values_by_ts = dict(last_samples.values_list("ts", "number_value"))

    held_value = (
        samples.filter(ts__lt=start_time).order_by("-ts").values_list("number_value", flat=True).first()
    )
    buckets = []
    for index in range(bucket_count):
        ts = start_time + index * bucket_duration
        row = aggregates_by_start.get(ts)
        if row is not None and row["sample_count"]:
            buckets.append(Bucket(ts, row["min"], row["max"], row["mean"], row["sample_count"]))
        elif row is None and held_value is not None and ts <= timezone.now():
            buckets.append(Bucket(ts, held_value, held_value, held_value, 0))
        if row is not None:
            held_value = values_by_ts[row["last_ts"]]
    return History(bucket_duration.total_seconds(), buckets)
