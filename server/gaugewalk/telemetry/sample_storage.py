"""Writes samples by binary COPY."""

from collections.abc import Sequence

from django.db import IntegrityError, connection, transaction
from django.db.backends.utils import CursorWrapper
from psycopg import sql

from gaugewalk.telemetry.partitions import create_partitions
from gaugewalk.telemetry.rollups import invalidate_rollups
from gaugewalk.telemetry.samples import Sample


def store_samples(samples: Sequence[Sample]) -> None:
    """Store `samples`. Those that are already stored are skipped, so a batch can be retried."""
    if not samples:
        return
    timestamps = [sample.ts for sample in samples]
    start_time = min(timestamps)
    create_partitions(start_time, max(timestamps))
    with transaction.atomic(), connection.cursor() as cursor:
        try:
            with transaction.atomic():
                _copy_samples(cursor, "telemetry_sample", samples)
        except IntegrityError:
            _copy_new_samples(cursor, samples)
        invalidate_rollups(tag_ids=(sample.tag_id for sample in samples), start_time=start_time)


def _copy_new_samples(cursor: CursorWrapper, samples: Sequence[Sample]) -> None:
    """COPY aborts on one duplicate, so a replayed batch goes through a staging table."""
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
