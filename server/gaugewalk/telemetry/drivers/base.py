"""The interface between the collector and a plant protocol. Drivers only read."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID

from gaugewalk.telemetry.drivers.certificates import CertificateSummary, KeyPair
from gaugewalk.telemetry.samples import BAD, SampleValue

MAX_TEXT_LENGTH = 1000

# tag_id, source timestamp if the protocol has one, value, quality.
Reading = tuple[UUID, datetime | None, SampleValue, str]


class SourceError(Exception):
    """A source cannot be reached or read. The app translates `code`."""

    def __init__(self, code: str, message: str, *, certificate: CertificateSummary | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.certificate = certificate


class NodeIdError(ValueError):
    """A node id does not follow the syntax of its protocol."""

    def __init__(self, message: str, *, code: str = "node_id_invalid") -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class ConnectionSettings:
    """Everything whose change needs a new connection."""

    kind: str
    endpoint: str
    security_mode: str = "none"
    sampling_interval_ms: int = 250
    username: str = ""
    password: str = field(default="", repr=False)
    server_fingerprint: str = ""
    client_key_pair: KeyPair | None = None
    topic_filters: tuple[str, ...] = ()
    unit_id: int = 1


@dataclass(frozen=True)
class ServerInfo:
    namespace_uris: tuple[str, ...] = ()
    clock_skew_seconds: int | None = None


@dataclass(frozen=True)
class MonitoredTag:
    id: UUID
    node_id: str
    data_type: str
    has_alarm: bool = False
    stale_after_seconds: int = 0


@dataclass(frozen=True)
class BrowsedNode:
    node_id: str
    name: str
    # None for a node whose value cannot be imported as a tag.
    data_type: str | None = None
    has_children: bool = False
    unit: str = ""
    value: SampleValue = None
    unsupported_reason: str | None = None


@dataclass(frozen=True)
class BrowsePage:
    nodes: list[BrowsedNode]
    next_cursor: str | None = None


class ReadingSink:
    """Receives a driver's readings, and remembers why each unreadable tag is unreadable."""

    def __init__(self, handle_readings: Callable[[list[Reading]], None]) -> None:
        self._handle_readings = handle_readings
        self.error_codes: dict[UUID, str] = {}

    def add_readings(self, readings: list[Reading]) -> None:
        if self.error_codes:
            for reading in readings:
                self.error_codes.pop(reading[0], None)
        if readings:
            self._handle_readings(readings)

    def reject_tags(self, tag_ids: Iterable[UUID], error_code: str) -> None:
        """Add a bad reading for each of `tag_ids` that is not already rejected with `error_code`."""
        new_ids = [tag_id for tag_id in tag_ids if self.error_codes.get(tag_id) != error_code]
        self.add_readings([(tag_id, None, None, BAD) for tag_id in new_ids])
        self.error_codes.update(dict.fromkeys(new_ids, error_code))


class Driver(Protocol):
    """The connection to one source. It can connect again after `disconnect`, but never does so by itself.

    Every method but `disconnect` raises `SourceError` on failure.
    """

    server_info: ServerInfo

    async def connect(self) -> None: ...

    async def disconnect(self) -> None: ...

    async def browse_nodes(self, parent_node_id: str | None, cursor: str, page_size: int) -> BrowsePage:
        """`cursor` is empty or a page's `next_cursor`. Raise `NodeIdError` if either is malformed."""

    async def monitor_tags(self, tags: Sequence[MonitoredTag], sink: ReadingSink) -> None:
        """Replace the set of tags whose readings go to `sink`."""

    async def maintain_connection(self) -> None:
        """Raise if the connection has failed, and do the work that is due. Called several times a second."""


def sanitize_text(text: str) -> str:
    """PostgreSQL text holds neither NUL nor the surrogates that stand for undecodable bytes."""
    return text[:MAX_TEXT_LENGTH].replace("\0", "").encode(errors="replace").decode()


def parse_offset_cursor(cursor: str) -> int:
    if cursor and not (cursor.isascii() and cursor.isdigit() and len(cursor) < 10):
        raise NodeIdError(f"cursor {cursor!r} is not an offset.", code="cursor_invalid")
    return int(cursor or 0)
