"""Aligns instants to the periods of rollups and partitions."""

from datetime import UTC, datetime, timedelta

MINUTE = timedelta(minutes=1)
QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)
WEEK = timedelta(weeks=1)
# Finest first. Each period is a multiple of the previous one, and is computed from it.
ROLLUP_PERIODS = (MINUTE, QUARTER_HOUR, HOUR)

# A Monday, so that weeks start on Mondays.
PERIOD_ORIGIN = datetime(2001, 1, 1, tzinfo=UTC)


def floor_time(instant: datetime, period: timedelta) -> datetime:
    return PERIOD_ORIGIN + (instant - PERIOD_ORIGIN) // period * period


def ceil_time(instant: datetime, period: timedelta) -> datetime:
    return PERIOD_ORIGIN - (PERIOD_ORIGIN - instant) // period * period
