from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone


@dataclass(frozen=True)
class ReportPeriod:
    """The last `day_count` calendar days in `time_zone`, up to now."""

    dates: list[date]
    start_time: datetime
    end_time: datetime
    time_zone: ZoneInfo


def create_period(day_count: int, time_zone: ZoneInfo) -> ReportPeriod:
    now = timezone.now()
    today = now.astimezone(time_zone).date()
    dates = [today - timedelta(days=age) for age in reversed(range(day_count))]
    return ReportPeriod(dates, datetime.combine(dates[0], time.min, time_zone), now, time_zone)
