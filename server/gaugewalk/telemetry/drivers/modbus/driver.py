import asyncio
from collections.abc import Sequence

from gaugewalk.telemetry.drivers.base import (
    BrowsePage,
    ConnectionSettings,
    MonitoredTag,
    ReadingSink,
    ServerInfo,
)
from gaugewalk.telemetry.drivers.endpoints import resolve_endpoint
from gaugewalk.telemetry.drivers.modbus.browsing import browse_children
from gaugewalk.telemetry.drivers.modbus.connection import ModbusConnection
from gaugewalk.telemetry.drivers.modbus.poller import ModbusPoller


class ModbusDriver:
    def __init__(self, settings: ConnectionSettings) -> None:
        self.server_info = ServerInfo()
        self._settings = settings
        self._connection: ModbusConnection | None = None
        self._polling: tuple[ModbusPoller, asyncio.Task[None]] | None = None

    async def connect(self) -> None:
        self._connection = ModbusConnection(await resolve_endpoint(self._settings))
        await self._connection.open()

    async def disconnect(self) -> None:
        connection, self._connection = self._connection, None
        polling, self._polling = self._polling, None
        if connection is not None:
            connection.close()
        if polling is not None:
            _, task = polling
            task.cancel()
            await asyncio.gather(task, return_exceptions=True)

    async def browse_nodes(self, parent_node_id: str | None, cursor: str, page_size: int) -> BrowsePage:
        unit_id = self._settings.unit_id
        return await browse_children(self._get_connection(), unit_id, parent_node_id, cursor, page_size)

    async def monitor_tags(self, tags: Sequence[MonitoredTag], sink: ReadingSink) -> None:
        """Return once a unit has answered: a gateway accepts connections with nothing behind it."""
        if self._polling is None:
            poller = ModbusPoller(self._get_connection(), self._settings, sink)
            self._polling = poller, asyncio.create_task(poller.run())
        poller, _ = self._polling
        poller.replace_tags(tags)
        while not poller.has_answer:
            await asyncio.sleep(0.01)
            await self.maintain_connection()

    async def maintain_connection(self) -> None:
        if self._polling is not None and self._polling[1].done():
            await self._polling[1]

    def _get_connection(self) -> ModbusConnection:
        if self._connection is None:
            raise RuntimeError("connect() has not been called")
        return self._connection
