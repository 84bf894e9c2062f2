import asyncio
import time
from collections.abc import Sequence

from gaugewalk.telemetry.drivers.base import (
    BrowsePage,
    ConnectionSettings,
    MonitoredTag,
    NodeIdError,
    ReadingSink,
    ServerInfo,
)
from gaugewalk.telemetry.drivers.endpoints import resolve_endpoint
from gaugewalk.telemetry.drivers.mqtt.browsing import TopicListing
from gaugewalk.telemetry.drivers.mqtt.connection import Message, MqttConnection
from gaugewalk.telemetry.drivers.mqtt.node_ids import validate_topic_filter
from gaugewalk.telemetry.drivers.mqtt.router import MessageRouter

LISTEN_SECONDS = 3
STALENESS_CHECK_INTERVAL_SECONDS = 0.5


class MqttDriver:
    """Subscribes to the exact topic of each tag, so that no message arrives twice through two filters."""

    def __init__(self, settings: ConnectionSettings) -> None:
        self.server_info = ServerInfo()
        self._settings = settings
        self._connection: MqttConnection | None = None
        self._router: MessageRouter | None = None
        self._listing: TopicListing | None = None
        self._next_staleness_check_time = 0.0

    async def connect(self) -> None:
        if self._router is not None:
            self._router.reset_readings()
        endpoint = await resolve_endpoint(self._settings)
        self._connection = MqttConnection(self._settings, endpoint, self._handle_messages)
        await self._connection.open()

    async def disconnect(self) -> None:
        if self._connection is not None:
            self._connection.close()
        self._connection = None

    async def browse_nodes(self, parent_node_id: str | None, cursor: str, page_size: int) -> BrowsePage:
        """`parent_node_id` is a topic filter to listen to in place of those of the source."""
        topic_filters = [parent_node_id] if parent_node_id else list(self._settings.topic_filters or ["#"])
        for topic_filter in topic_filters:
            validate_topic_filter(topic_filter)
        self._listing = TopicListing(cursor, page_size)
        if await self._get_connection().subscribe(topic_filters) == set(topic_filters):
            message = (
                f"The broker denies {', '.join(topic_filters)}. Use a topic filter that this login may read."
            )
            raise NodeIdError(message, code="access_denied")
        await asyncio.sleep(LISTEN_SECONDS)
        self._get_connection().check_connection()
        return self._listing.build_page()

    async def monitor_tags(self, tags: Sequence[MonitoredTag], sink: ReadingSink) -> None:
        self._router = self._router or MessageRouter(sink)
        previous_topics = self._router.get_topics()
        # Subscribing again is harmless, and makes the broker send a new tag the retained message.
        unread_topics = self._router.replace_tags(tags)
        self._get_connection().unsubscribe(sorted(previous_topics - self._router.get_topics()))
        self._router.reject_topics(await self._get_connection().subscribe(sorted(unread_topics)))

    async def maintain_connection(self) -> None:
        self._get_connection().check_connection()
        if self._router is not None and time.monotonic() >= self._next_staleness_check_time:
            self._next_staleness_check_time = time.monotonic() + STALENESS_CHECK_INTERVAL_SECONDS
            self._router.reject_stale_tags()

    def _handle_messages(self, messages: list[Message]) -> None:
        for handler in (self._router, self._listing):
            if handler is not None:
                handler.handle_messages(messages)

    def _get_connection(self) -> MqttConnection:
        if self._connection is None:
            raise RuntimeError("connect() has not been called")
        return self._connection
