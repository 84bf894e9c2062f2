import time
from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime

from asyncua import ua

from gaugewalk.telemetry.drivers.base import (
    BrowsePage,
    ConnectionSettings,
    MonitoredTag,
    NodeIdError,
    ReadingSink,
    ServerInfo,
    SourceError,
    parse_offset_cursor,
    sanitize_text,
)
from gaugewalk.telemetry.drivers.endpoints import resolve_endpoint
from gaugewalk.telemetry.drivers.opcua.browsing import browse_children
from gaugewalk.telemetry.drivers.opcua.client import OpcUaClient
from gaugewalk.telemetry.drivers.opcua.errors import translate_errors
from gaugewalk.telemetry.drivers.opcua.node_ids import convert_to_index_form, parse_node_id
from gaugewalk.telemetry.drivers.opcua.subscription import OpcUaSubscription

# A starting server accepts sessions before it has loaded all its nodes, so the first retries come soon.
FIRST_RETRY_DELAY_SECONDS = 1
MAX_RETRY_DELAY_SECONDS = 30


class OpcUaDriver:
    """Reconnection belongs to the collector: asyncua's own can report success while delivering nothing."""

    def __init__(self, settings: ConnectionSettings) -> None:
        self.server_info = ServerInfo()
        self._settings = settings
        self._client: OpcUaClient | None = None
        self._orphaned_client: OpcUaClient | None = None
        self._subscription: OpcUaSubscription | None = None
        self._tags: Sequence[MonitoredTag] = ()
        self._retry_delay = FIRST_RETRY_DELAY_SECONDS
        self._next_retry_time = 0.0

    async def connect(self) -> None:
        client = self._client = OpcUaClient(self._settings, await resolve_endpoint(self._settings))
        with translate_errors():
            await client.select_security()
            if self._orphaned_client is not None:
                await self._orphaned_client.close_orphaned_session()
                self._orphaned_client = None
            await client.connect()
            self.server_info = ServerInfo(await self._read_namespace_uris(), await self._read_clock_skew())

    async def disconnect(self) -> None:
        client, self._client = self._client, None
        subscription, self._subscription = self._subscription, None
        if client is not None and not await client.close() and subscription is not None:
            self._orphaned_client = client

    async def browse_nodes(self, parent_node_id: str | None, cursor: str, page_size: int) -> BrowsePage:
        node_id = parent_node_id or f"i={ua.ObjectIds.ObjectsFolder}"
        parent = parse_node_id(convert_to_index_form(node_id, self.server_info.namespace_uris))
        if parent is None:
            raise NodeIdError(f"The server lacks the namespace of node_id {node_id!r}.")
        with translate_errors():
            return await browse_children(self._get_client(), parent, parse_offset_cursor(cursor), page_size)

    async def monitor_tags(self, tags: Sequence[MonitoredTag], sink: ReadingSink) -> None:
        self._tags = tags
        self._retry_delay = FIRST_RETRY_DELAY_SECONDS
        with translate_errors():
            if self._subscription is None:
                interval_ms = self._settings.sampling_interval_ms
                self._subscription = OpcUaSubscription(self._get_client(), interval_ms, sink)
                await self._subscription.start()
            await self._apply_tags(self._subscription)

    async def maintain_connection(self) -> None:
        if not self._get_client().is_connected:
            raise SourceError("connection_lost", "The connection was lost.")
        if self._subscription is None:
            return
        self._subscription.check_activity()
        if self._subscription.item_count < len(self._tags) and time.monotonic() >= self._next_retry_time:
            self._retry_delay = min(2 * self._retry_delay, MAX_RETRY_DELAY_SECONDS)
            with translate_errors():
                await self._apply_tags(self._subscription)

    async def _apply_tags(self, subscription: OpcUaSubscription) -> None:
        namespace_uris = await self._read_namespace_uris()
        self.server_info = replace(self.server_info, namespace_uris=namespace_uris)
        await subscription.replace_tags(
            [replace(tag, node_id=convert_to_index_form(tag.node_id, namespace_uris)) for tag in self._tags]
        )
        self._next_retry_time = time.monotonic() + self._retry_delay

    async def _read_namespace_uris(self) -> tuple[str, ...]:
        return tuple(sanitize_text(uri or "") for uri in await self._get_client().get_namespace_array())

    async def _read_clock_skew(self) -> int | None:
        clock_node = self._get_client().get_node(ua.ObjectIds.Server_ServerStatus_CurrentTime)
        variant = (await clock_node.read_data_value(raise_on_bad_status=False)).Value
        if variant is None or not isinstance(variant.Value, datetime):
            return None
        return round((variant.Value - datetime.now(UTC)).total_seconds())

    def _get_client(self) -> OpcUaClient:
        if self._client is None:
            raise RuntimeError("connect() has not been called")
        return self._client
