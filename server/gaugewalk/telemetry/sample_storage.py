"""Writes samples by binary COPY into weekly partitions."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta

from django.db import IntegrityError, connection, transaction
from django.db.backends.utils import CursorWrapper
from psycopg import sql

from gaugewalk.telemetry.samples import Sample

PARTITION_DURATION = timedelta(weeks=1)


def store_samples(samples: Sequence[Sample]) -> None:
    """Store `samples`. Those that are already stored are skipped, so a batch can be retried."""
    if not samples:
        return
    timestamps = [sample.ts for sample in samples]
    create_partitions(min(timestamps), max(timestamps))
    try:
        with transaction.atomic(), connection.cursor() as cursor:
            _copy_samples(cursor, "telemetry_sample", samples)
    except IntegrityError:
        _store_new_samples(samples)


def create_partitions(start_time: datetime, end_time: datetime) -> None:
    start_date = start_time.astimezone(UTC).date()
    partition_start = datetime.combine(start_date - timedelta(days=start_date.weekday()), time.min, UTC)
    while partition_start <= end_time:
        _create_partition(partition_start)
        partition_start += PARTITION_DURATION


@transaction.atomic
def _create_partition(start_time: datetime) -> None:
    table_name = f"telemetry_sample_{start_time:%Y%m%d}"
    with connection.cursor() as cursor:
        cursor.execute("SELECT to_regclass(%s) IS NOT NULL", [table_name])
        if cursor.fetchone()[0]:
            return
        # Two collectors reach a new week at the same instant.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [table_name])
        statement = sql.SQL(
            "CREATE TABLE IF NOT EXISTS {} PARTITION OF telemetry_sample FOR VALUES FROM ({}) TO ({})"
        )
        cursor.execute(
            statement.format(sql.Identifier(table_name), start_time, start_time + PARTITION_DURATION)
        )


@transaction.atomic
def _store_new_samples(samples: Sequence[Sample]) -> None:
    """COPY aborts on one duplicate, so a replayed batch goes through a staging table."""
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMPORARY TABLE staged_sample (LIKE telemetry_sample)")
        _copy_samples(cursor, "staged_sample", samples)
        cursor.execute("INSERT INTO telemetry_sample SELECT * FROM staged_sample ON CONFLICT DO NOTHING")
        cursor.execute("DROP TABLE staged_sample")


def _copy_samples(cursor: CursorWrapper, table_name: str, samples: Sequence[Sample]) -> None:
    statement = sql.SQL("COPY {} (tag_id, ts, number_value, text_value, quality) FROM STDIN (FORMAT BINARY)")
    with connection.wrap_database_errors, cursor.copy(statement.format(sql.Identifier(table_name))) as copy:
        copy.set_types(["uuid", "timestamptz", "float8", "text", "text"])
        for tag_id, ts, value, quality in samples:
            if isinstance(value, str):
                copy.write_row((tag_id, ts, None, value, quality))
            else:
                copy.write_row((tag_id, ts, None if value is None else float(value), None, quality))
