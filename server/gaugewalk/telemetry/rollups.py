"""Maintains the rollups of every source. The ORM has no INSERT ... SELECT, so the aggregation is SQL."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Min, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Least
from django.utils import timezone

from gaugewalk.telemetry.models import DataSource, RollupProgress, StoredSample, Tag
from gaugewalk.telemetry.periods import HOUR, MINUTE, PERIOD_ORIGIN, QUARTER_HOUR, ROLLUP_PERIODS, floor_time

# A minute is rolled up once it is this old: a source's timestamps may trail the server's clock by 60 s.
ROLLUP_DELAY = timedelta(seconds=120)
# A sample that is older than this when it is stored may have missed its rollup.
LATE_SAMPLE_AGE = timedelta(seconds=90)
# PostgreSQL raises an error when a sum overflows, and a misread float64 register can be near 1e308.
MAX_SUMMED_MAGNITUDE = 1e290

UPSERT_TEMPLATE = """
    INSERT INTO telemetry_rollup (
        tag_id, period_seconds, ts, min_value, max_value, value_sum, last_value,
        row_count, value_count, bad_count, uncertain_count
    )
    SELECT tag.id, %(period_seconds)s, period.*
    FROM telemetry_tag AS tag CROSS JOIN LATERAL (
        SELECT date_bin(%(period)s, ts, %(origin)s), {selection}
        AND tag_id = tag.id AND ts >= %(start_time)s AND ts < %(end_time)s
        GROUP BY 1
    ) AS period
    WHERE tag.source_id = %(source_id)s
    ON CONFLICT (tag_id, period_seconds, ts) DO UPDATE SET
        min_value = excluded.min_value, max_value = excluded.max_value, value_sum = excluded.value_sum,
        last_value = excluded.last_value, row_count = excluded.row_count, value_count = excluded.value_count,
        bad_count = excluded.bad_count, uncertain_count = excluded.uncertain_count
"""
UPSERT_FROM_SAMPLES = UPSERT_TEMPLATE.format(
    selection="""
        min(number_value), max(number_value),
        sum(least(greatest(number_value, -%(max_magnitude)s), %(max_magnitude)s))
            FILTER (WHERE number_value IS NOT NULL),
        (array_agg(number_value ORDER BY ts DESC))[1], count(*), count(number_value),
        count(*) FILTER (WHERE quality = 'bad'), count(*) FILTER (WHERE quality = 'uncertain')
        FROM telemetry_sample WHERE true
    """
)
UPSERT_FROM_ROLLUPS = UPSERT_TEMPLATE.format(
    selection="""
        min(min_value), max(max_value), sum(value_sum), (array_agg(last_value ORDER BY ts DESC))[1],
        sum(row_count), sum(value_count), sum(bad_count), sum(uncertain_count)
        FROM telemetry_rollup WHERE period_seconds = %(finer_period_seconds)s
    """
)
UPSERT_VOLUMES = """
    INSERT INTO telemetry_samplevolume (source_id, ts, row_count)
    SELECT tag.source_id, rollup.ts, sum(rollup.row_count)
    FROM telemetry_tag AS tag JOIN telemetry_rollup AS rollup ON rollup.tag_id = tag.id
    WHERE tag.source_id = %(source_id)s AND period_seconds = %(period_seconds)s
        AND ts >= %(start_time)s AND ts < %(end_time)s
    GROUP BY 1, 2
    ON CONFLICT (source_id, ts) DO UPDATE SET row_count = excluded.row_count
"""


def update_rollups() -> None:
    end_time = floor_time(timezone.now() - ROLLUP_DELAY, MINUTE)
    _create_missing_progress(DataSource.objects.all())
    for source_id in RollupProgress.objects.values_list("source_id", flat=True):
        while _roll_up_next_hour(source_id, end_time):
            pass


def invalidate_rollups(*, tag_ids: Iterable[UUID], start_time: datetime) -> None:
    """Have the rollups from `start_time` recomputed, if they can exist. Call it in the transaction that
    stores the samples: the row lock then orders that transaction against a concurrent rollup."""
    if start_time > timezone.now() - LATE_SAMPLE_AGE:
        return
    sources = DataSource.objects.filter(id__in=Tag.objects.filter(id__in=set(tag_ids)).values("source_id"))
    _create_missing_progress(sources)
    RollupProgress.objects.filter(source__in=sources).update(
        rolled_up_until=Least("rolled_up_until", Value(floor_time(start_time, MINUTE)))
    )


def write_rollups(*, source_id: UUID, start_time: datetime, end_time: datetime) -> None:
    """Compute every period that ends after `start_time` and not after `end_time`."""
    statements = [(UPSERT_FROM_SAMPLES, MINUTE, MINUTE)]
    statements += [(UPSERT_FROM_ROLLUPS, period, finer) for finer, period in pairwise(ROLLUP_PERIODS)]
    statements += [(UPSERT_VOLUMES, QUARTER_HOUR, QUARTER_HOUR)]
    with connection.cursor() as cursor:
        for statement, period, finer_period in statements:
            period_start, period_end = floor_time(start_time, period), floor_time(end_time, period)
            if period_start == period_end:
                continue
            parameters = {
                "source_id": source_id,
                "start_time": period_start,
                "end_time": period_end,
                "origin": PERIOD_ORIGIN,
                "period": period,
                "period_seconds": period.seconds,
                "finer_period_seconds": finer_period.seconds,
                "max_magnitude": MAX_SUMMED_MAGNITUDE,
            }
            cursor.execute(statement, parameters)  # type: ignore[arg-type]  # The stubs omit timedelta.


def get_rolled_up_until(tag: Tag) -> datetime:
    progress = RollupProgress.objects.filter(source_id=tag.source_id).first()
    return progress.rolled_up_until if progress else PERIOD_ORIGIN


def _create_missing_progress(sources: QuerySet[DataSource]) -> None:
    RollupProgress.objects.bulk_create(
        [
            RollupProgress(
                source=source, rolled_up_until=floor_time(source.created_at - ROLLUP_DELAY, MINUTE)
            )
            for source in sources.filter(rollup_progress=None).only("created_at")
        ],
        ignore_conflicts=True,
    )


@transaction.atomic
def _roll_up_next_hour(source_id: UUID, end_time: datetime) -> bool:
    """Roll up through the next hour that has a sample. Return False if there was nothing to do."""
    progress = (
        RollupProgress.objects.select_for_update(skip_locked=True)
        .filter(source_id=source_id, rolled_up_until__lt=end_time)
        .first()
    )
    if progress is None:
        return False
    start_time = progress.rolled_up_until
    if end_time - start_time > HOUR:
        next_sample_time = _get_next_sample_time(source_id, start_time) or end_time
        end_time = min(end_time, floor_time(next_sample_time, HOUR) + HOUR)
    write_rollups(source_id=source_id, start_time=start_time, end_time=end_time)
    progress.rolled_up_until = end_time
    progress.save()
    return True


def _get_next_sample_time(source_id: UUID, start_time: datetime) -> datetime | None:
    later_samples = StoredSample.objects.filter(tag_id=OuterRef("id"), ts__gte=start_time).order_by("ts")
    aggregates = Tag.objects.filter(source_id=source_id).aggregate(
        ts=Min(Subquery(later_samples.values("ts")[:1]))
    )
    next_sample_time: datetime | None = aggregates["ts"]
    return next_sample_time
