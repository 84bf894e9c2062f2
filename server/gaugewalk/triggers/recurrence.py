"""Calendar arithmetic in wall-clock time."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from gaugewalk.triggers.models import IntervalUnit


@dataclass(frozen=True)
class Recurrence:
    starts_at: datetime
    interval: int
    unit: str
    time_zone: ZoneInfo

    def get_occurrence(self, index: int) -> datetime:
        """Return occurrence `index` in UTC. It derives from `starts_at`, so a short month causes no drift."""
        start = self.starts_at.astimezone(self.time_zone)
        unit_count = index * self.interval
        if self.unit == IntervalUnit.MONTHS:
            year, month_index = divmod(start.year * 12 + start.month - 1 + unit_count, 12)
            day = min(start.day, monthrange(year, month_index + 1)[1])
            return start.replace(year=year, month=month_index + 1, day=day).astimezone(UTC)
        day_count = unit_count * 7 if self.unit == IntervalUnit.WEEKS else unit_count
        return (start + timedelta(days=day_count)).astimezone(UTC)

    def find_index_after(self, instant: datetime) -> int:
        return next(index for index in count() if self.get_occurrence(index) > instant)
