import asyncio
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from urllib.parse import urlsplit

from asyncua import Client, ua

from gaugewalk.telemetry.drivers.base import BrowsedNode, MonitoredTag, ReadingHandler, SourceError
from gaugewalk.telemetry.drivers.endpoints import resolve_endpoint
from gaugewalk.telemetry.drivers.opcua_browsing import browse_children
from gaugewalk.telemetry.drivers.opcua_subscription import OpcUaSubscription
from gaugewalk.telemetry.models import DataSource

REQUEST_TIMEOUT_SECONDS = 5
DISCONNECT_TIMEOUT_SECONDS = 1
# A PLC allows few sessions and keeps that of a dropped link until this expires.
SESSION_TIMEOUT_MS = 30_000


def validate_node_id(node_id: str) -> None:
    try:
        ua.NodeId.from_string(node_id)
    except ua.UaError as error:
        raise SourceError("node_id_invalid", f"node_id {node_id!r} is not an OPC UA node id.") from error


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except TimeoutError as error:
        raise SourceError("timeout", f"No answer within {REQUEST_TIMEOUT_SECONDS} s.") from error
    except ConnectionRefusedError as error:
        raise SourceError("connection_refused", "The host refused the connection.") from error
    except OSError as error:
        raise SourceError("connection_lost", f"The connection failed: {error}") from error
    except ua.UaError as error:
        raise SourceError("protocol_error", f"The server rejected the request: {error}") from error


class OpcUaDriver:
    """Reconnection belongs to the collector: asyncua's own can report success while delivering nothing."""

    def __init__(self, source: DataSource) -> None:
        self._source = source
        self._client: Client | None = None
        self._subscription: OpcUaSubscription | None = None
        self._connection_error: Exception | None = None

    async def connect(self) -> None:
        endpoint = await asyncio.to_thread(resolve_endpoint, self._source.endpoint)
        host = f"[{endpoint.ip_address}]" if ":" in endpoint.ip_address else endpoint.ip_address
        url = urlsplit(self._source.endpoint)._replace(netloc=f"{host}:{endpoint.port}").geturl()
        client = Client(url, timeout=REQUEST_TIMEOUT_SECONDS, watchdog_intervall=REQUEST_TIMEOUT_SECONDS)
        client.name = client.description = "Gaugewalk"
        client.session_timeout = SESSION_TIMEOUT_MS
        client.connection_lost_callback = self._record_connection_error
        with translate_errors():
            await client.connect()
        self._client = client

    async def disconnect(self) -> None:
        if self._client is None:
            return
        try:
            await asyncio.wait_for(self._client.disconnect(), DISCONNECT_TIMEOUT_SECONDS)
        except TimeoutError:
            self._client.disconnect_socket()

    async def browse_nodes(self, parent_node_id: str | None) -> list[BrowsedNode]:
        client = self._get_client()
        with translate_errors():
            parent = client.nodes.objects if parent_node_id is None else client.get_node(parent_node_id)
            return await browse_children(client, parent)

    async def monitor_tags(self, tags: Sequence[MonitoredTag], handle_readings: ReadingHandler) -> None:
        with translate_errors():
            if self._subscription is None:
                subscription = OpcUaSubscription(
                    self._get_client(), self._source.sampling_interval_ms, handle_readings
                )
                await subscription.start()
                self._subscription = subscription
            await self._subscription.replace_tags(tags)

    def check_connection(self) -> None:
        if self._connection_error is not None:
            raise SourceError("connection_lost", "The connection was lost.") from self._connection_error
        if self._subscription is not None:
            self._subscription.check_activity()

    def _get_client(self) -> Client:
        if self._client is None:
            raise RuntimeError("connect() has not been called")
        return self._client

    async def _record_connection_error(self, error: Exception) -> None:
        self._connection_error = error
