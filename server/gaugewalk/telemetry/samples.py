"""The in-memory form of a sample, shared by the collector, storage and live updates."""

from datetime import datetime
from typing import Final, NamedTuple
from uuid import UUID

GOOD: Final = "good"
UNCERTAIN: Final = "uncertain"
BAD: Final = "bad"
QUALITIES = (GOOD, UNCERTAIN, BAD)

# None exactly when the quality is bad. A float is always finite.
SampleValue = float | bool | str | None


class Sample(NamedTuple):
    tag_id: UUID
    ts: datetime
    value: SampleValue
    quality: str
