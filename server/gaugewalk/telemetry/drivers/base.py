"""The interface between the collector and a plant protocol. Drivers only read."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from gaugewalk.telemetry.samples import SampleValue

# tag_id, source timestamp if the protocol has one, value, quality.
Reading = tuple[UUID, datetime | None, SampleValue, str]
ReadingHandler = Callable[[list[Reading]], None]


class SourceError(Exception):
    """A source cannot be reached or read. The app translates `code`."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


@dataclass(frozen=True)
class MonitoredTag:
    id: UUID
    node_id: str
    data_type: str
    has_alarm: bool


@dataclass(frozen=True)
class BrowsedNode:
    node_id: str
    name: str
    # None for a node whose value cannot be imported as a tag.
    data_type: str | None
    has_children: bool
    unit: str = ""


class Driver(Protocol):
    """One connection to a source. Every method but `disconnect` raises `SourceError` on failure."""

    async def connect(self) -> None: ...

    async def disconnect(self) -> None: ...

    async def browse_nodes(self, parent_node_id: str | None) -> list[BrowsedNode]: ...

    async def monitor_tags(self, tags: Sequence[MonitoredTag], handle_readings: ReadingHandler) -> None:
        """Replace the set of tags whose changes are passed to `handle_readings`."""

    def check_connection(self) -> None:
        """Raise if the connection has failed since `connect`."""
