"""Reads blocks over and over, and reports what has changed."""

import asyncio
import time
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from gaugewalk.telemetry.drivers.base import ConnectionSettings, MonitoredTag, Reading, ReadingSink
from gaugewalk.telemetry.drivers.modbus.blocks import Block, plan_blocks
from gaugewalk.telemetry.drivers.modbus.connection import ModbusConnection, ReadRefusedError, UnitSilentError
from gaugewalk.telemetry.models import DataType
from gaugewalk.telemetry.samples import BAD, GOOD, SampleValue

MIN_INTERVAL_SECONDS = 0.02
DEFAULT_RETRY_DELAY_SECONDS = 5
# A request that gets no answer holds up every other block for the request timeout.
RETRY_DELAYS_BY_ERROR_CODE = {"device_busy": 0, "read_ignored": 30, "unit_not_responding": 30}


class ModbusPoller:
    def __init__(self, connection: ModbusConnection, settings: ConnectionSettings, sink: ReadingSink) -> None:
        self._connection = connection
        self._settings = settings
        self._sink = sink
        self._blocks: list[Block] = []
        self._reported_values: dict[UUID, SampleValue] = {}
        self._silent_unit_ids: set[int] = set()
        self._has_new_tags = asyncio.Event()
        self.has_answer = False

    def replace_tags(self, tags: Sequence[MonitoredTag]) -> None:
        self._blocks = plan_blocks(tags, self._settings.unit_id)
        # A removed tag is recorded as bad, so it needs a reading when it returns, even of the same value.
        for tag_id in self._reported_values.keys() - {tag.id for tag in tags}:
            del self._reported_values[tag_id]
        self._silent_unit_ids.clear()
        self._has_new_tags.set()

    async def run(self) -> None:
        """Poll until the connection fails or every unit is silent, then raise `SourceError`."""
        interval = max(self._settings.sampling_interval_ms / 1000, MIN_INTERVAL_SECONDS)
        while True:
            self._has_new_tags.clear()
            start_time = time.monotonic()
            await (self._poll_blocks() if self._blocks else self._probe_unit())
            try:
                async with asyncio.timeout(max(start_time + interval - time.monotonic(), 0.001)):
                    await self._has_new_tags.wait()
            except TimeoutError:
                continue

    async def _probe_unit(self) -> None:
        with suppress(ReadRefusedError):  # A refusal proves the unit alive as well as data does.
            await self._connection.read_block(self._settings.unit_id, "holding", 0, 1)
        self.has_answer = True

    async def _poll_blocks(self) -> None:
        blocks = self._blocks
        index = 0
        while index < len(blocks) and blocks is self._blocks:
            block = blocks[index]
            if block.next_read_time <= time.monotonic() and (halves := await self._poll_block(block)):
                blocks[index : index + 1] = halves
            else:
                index += 1

    async def _poll_block(self, block: Block) -> list[Block]:
        """Return the halves that replace `block` if the device refuses to read it whole."""
        try:
            words = await self._read_block(block)
        except UnitSilentError:
            self._silent_unit_ids.add(block.unit_id)
            if all(other.unit_id in self._silent_unit_ids for other in self._blocks):
                raise
            for other in self._blocks:
                if other.unit_id == block.unit_id:
                    self._reject_block(other, "unit_not_responding")
            return []
        except ReadRefusedError as error:
            self.has_answer = True
            self._silent_unit_ids.discard(block.unit_id)
            halves = [] if error.code == "device_busy" else block.split()
            if not halves:
                self._reject_block(block, error.code)
            return halves
        self.has_answer = True
        self._silent_unit_ids.discard(block.unit_id)
        # A block that `replace_tags` has dropped during the request would decode with old settings.
        if words != block.last_words and block in self._blocks:
            self._report_changes(block, words)
        return []

    async def _read_block(self, block: Block) -> list[int]:
        try:
            return await self._request_block(block)
        except UnitSilentError:
            # Some devices ignore a request for an address that they lack. Another block tells which it is.
            others = [
                other for other in self._blocks if other.unit_id == block.unit_id and other is not block
            ]
            if not others:
                raise
            with suppress(ReadRefusedError):
                await self._request_block(max(others, key=lambda other: other.last_words is not None))
            raise ReadRefusedError("read_ignored") from None

    async def _request_block(self, block: Block) -> list[int]:
        count = block.end_address - block.address
        return await self._connection.read_block(block.unit_id, block.table, block.address, count)

    def _reject_block(self, block: Block, error_code: str) -> None:
        block.last_words = None
        block.next_read_time = time.monotonic() + RETRY_DELAYS_BY_ERROR_CODE.get(
            error_code, DEFAULT_RETRY_DELAY_SECONDS
        )
        for tag, _ in block.tag_points:
            self._reported_values.pop(tag.id, None)
        self._sink.reject_tags([tag.id for tag, _ in block.tag_points], error_code)

    def _report_changes(self, block: Block, words: list[int]) -> None:
        readings: list[Reading] = []
        for tag, point in block.tag_points:
            span = slice(point.address - block.address, point.end_address - block.address)
            if block.last_words is not None and words[span] == block.last_words[span]:
                continue
            value = point.decode_value(words[span])
            if value is not None:
                value = bool(value) if tag.data_type == DataType.BOOL else float(value)
            if tag.id not in self._reported_values or self._reported_values[tag.id] != value:
                self._reported_values[tag.id] = value
                readings.append((tag.id, None, value, BAD if value is None else GOOD))
        block.last_words = words
        self._sink.add_readings(readings)
