"""The in-memory form of a sample, shared by the collector, storage and live updates."""

from datetime import datetime, timedelta
from typing import Final, NamedTuple
from uuid import UUID

GOOD: Final = "good"
UNCERTAIN: Final = "uncertain"
BAD: Final = "bad"
QUALITIES = (GOOD, UNCERTAIN, BAD)

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)

# None exactly when the quality is bad. A float is always finite.
SampleValue = float | bool | str | None


class Sample(NamedTuple):
    tag_id: UUID
    ts: datetime
    value: SampleValue
    quality: str

    @property
    def is_stale(self) -> bool:
        return False


class StaleSample(Sample):
    """Stands in for the value of a tag that no collector reads: bad, since the collector stopped at `ts`."""

    @property
    def is_stale(self) -> bool:
        return True
