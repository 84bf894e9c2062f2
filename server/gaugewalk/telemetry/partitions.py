"""The weekly partitions of the sample and rollup tables."""

from datetime import UTC, datetime

from django.db import connection, transaction
from psycopg import sql

from gaugewalk.telemetry.periods import WEEK, floor_time

PARTITIONED_TABLE_NAMES = ("telemetry_sample", "telemetry_rollup")
SUFFIX_FORMAT = "%Y%m%d"


def create_partitions(start_time: datetime, end_time: datetime) -> None:
    week_start = floor_time(start_time, WEEK)
    while week_start <= end_time:
        for table_name in PARTITIONED_TABLE_NAMES:
            _create_partition(table_name, week_start)
        week_start += WEEK


def drop_partitions(*, end_time: datetime) -> None:
    """Drop each partition that ends at or before `end_time`."""
    for partition_name in get_partition_sizes():
        week_start = datetime.strptime(partition_name.rpartition("_")[2], SUFFIX_FORMAT).replace(tzinfo=UTC)
        if week_start + WEEK <= end_time:
            with transaction.atomic(), connection.cursor() as cursor:
                # Every sample write queues behind a DROP that waits for its lock.
                cursor.execute("SET LOCAL lock_timeout = '2s'")
                cursor.execute(sql.SQL("DROP TABLE IF EXISTS {}").format(sql.Identifier(partition_name)))


def get_partition_sizes() -> dict[str, int]:
    """Return the bytes on disk of each partition, indexes included, by name."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT inhrelid::regclass::text, coalesce(pg_total_relation_size(inhrelid), 0) "
            "FROM pg_inherits WHERE inhparent = ANY(%s::regclass[])",
            [list(PARTITIONED_TABLE_NAMES)],
        )
        return dict(cursor.fetchall())


def _create_partition(table_name: str, week_start: datetime) -> None:
    partition_name = f"{table_name}_{week_start.strftime(SUFFIX_FORMAT)}"
    with connection.cursor() as cursor:
        cursor.execute("SELECT to_regclass(%s) IS NOT NULL", [partition_name])
        if cursor.fetchone()[0]:
            return
        with transaction.atomic():
            # Two collectors reach a new week at the same instant.
            cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [partition_name])
            statement = sql.SQL("CREATE TABLE IF NOT EXISTS {} PARTITION OF {} FOR VALUES FROM ({}) TO ({})")
            identifiers = sql.Identifier(partition_name), sql.Identifier(table_name)
            cursor.execute(statement.format(*identifiers, week_start, week_start + WEEK))
