"""Groups points into as few read requests as a device accepts."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from gaugewalk.telemetry.drivers.base import MonitoredTag
from gaugewalk.telemetry.drivers.modbus.points import BIT_TABLES, Point, parse_point

MAX_REGISTER_COUNT = 125
MAX_BIT_COUNT = 2000
# Reading across a few unused addresses costs less than another request.
MAX_GAP = 16

TagPoint = tuple[MonitoredTag, Point]


@dataclass(eq=False)
class Block:
    unit_id: int
    table: str
    # In address order.
    tag_points: list[TagPoint]
    last_words: list[int] | None = None
    next_read_time: float = 0
    address: int = field(init=False)
    end_address: int = field(init=False)

    def __post_init__(self) -> None:
        self.address = self.tag_points[0][1].address
        self.end_address = max(point.end_address for _, point in self.tag_points)

    def split(self) -> list["Block"]:
        """Return two halves, or nothing if every point has the same addresses."""
        spans = sorted({(point.address, point.end_address) for _, point in self.tag_points})
        if len(spans) == 1:
            return []
        first_spans = set(spans[: len(spans) // 2])
        split_index = sum((point.address, point.end_address) in first_spans for _, point in self.tag_points)
        halves = self.tag_points[:split_index], self.tag_points[split_index:]
        return [Block(self.unit_id, self.table, half) for half in halves]


def plan_blocks(tags: Iterable[MonitoredTag], default_unit_id: int) -> list[Block]:
    def get_table_key(point: Point) -> tuple[int, str]:
        return default_unit_id if point.unit_id is None else point.unit_id, point.table

    tag_points = sorted(
        ((tag, parse_point(tag.node_id)) for tag in tags),
        key=lambda pair: (get_table_key(pair[1]), pair[1].address, pair[1].end_address),
    )
    blocks: list[Block] = []
    for tag, point in tag_points:
        block = blocks[-1] if blocks else None
        max_count = MAX_BIT_COUNT if point.table in BIT_TABLES else MAX_REGISTER_COUNT
        if (
            block is not None
            and (block.unit_id, block.table) == get_table_key(point)
            and point.address - block.end_address <= MAX_GAP
            and point.end_address - block.address <= max_count
        ):
            block.tag_points.append((tag, point))
            block.end_address = max(block.end_address, point.end_address)
        else:
            blocks.append(Block(*get_table_key(point), [(tag, point)]))
    return blocks
