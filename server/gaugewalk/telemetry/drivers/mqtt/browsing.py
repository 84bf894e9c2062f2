"""MQTT has no directory, so browsing lists what was heard while listening."""

import heapq
from collections.abc import Iterator
from itertools import islice

from gaugewalk.telemetry.drivers.base import BrowsedNode, BrowsePage
from gaugewalk.telemetry.drivers.mqtt.connection import Message
from gaugewalk.telemetry.drivers.mqtt.node_ids import CONTROL_CHARACTER_PATTERN, SPARKPLUG_PREFIX, TopicField
from gaugewalk.telemetry.drivers.mqtt.payloads import (
    convert_value,
    infer_data_type,
    list_fields,
    parse_document,
)

MAX_FIELDS_PER_MESSAGE = 2000
MAX_NODE_ID_LENGTH = 1000


class TopicListing:
    """Keeps the first `page_size` fields after `cursor`, in node id order, however busy the broker is."""

    def __init__(self, cursor: str, page_size: int) -> None:
        self._cursor = cursor
        self._page_size = page_size
        self._nodes: dict[str, BrowsedNode] = {}

    def handle_messages(self, messages: list[Message]) -> None:
        for message in messages:
            for node in _describe_message(message):
                is_importable = len(node.node_id) <= MAX_NODE_ID_LENGTH
                if (
                    node.node_id > self._cursor
                    and is_importable
                    and not CONTROL_CHARACTER_PATTERN.search(node.node_id)
                ):
                    self._nodes[node.node_id] = node
        if len(self._nodes) > 10 * self._page_size:
            self._nodes = {node.node_id: node for node in self._list_first_nodes()}

    def build_page(self) -> BrowsePage:
        nodes = self._list_first_nodes()
        page = nodes[: self._page_size]
        return BrowsePage(page, page[-1].node_id if len(nodes) > len(page) else None)

    def _list_first_nodes(self) -> list[BrowsedNode]:
        return heapq.nsmallest(self._page_size + 1, self._nodes.values(), key=lambda node: node.node_id)


def _describe_message(message: Message) -> Iterator[BrowsedNode]:
    topic = message.topic
    last_level = topic.rstrip("/").rpartition("/")[2] or topic
    if topic.startswith(SPARKPLUG_PREFIX):
        yield BrowsedNode(topic, last_level, unsupported_reason="sparkplug")
        return
    document = parse_document(message.payload)
    if document is None:
        yield BrowsedNode(topic, last_level, unsupported_reason="binary")
        return
    for keys, value in islice(list_fields(document), MAX_FIELDS_PER_MESSAGE):
        if value != "":
            data_type = infer_data_type(value)
            node_id = TopicField(topic, keys).format_node_id()
            name = " ".join((last_level, *keys))
            yield BrowsedNode(node_id, name, data_type, value=convert_value(value, data_type))
