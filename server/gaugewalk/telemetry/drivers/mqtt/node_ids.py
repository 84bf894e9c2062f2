"""An MQTT node id: a topic, and for a JSON payload `#` and a JSON Pointer, as in `plant/p101#/motor/temp`."""

import re
from dataclasses import dataclass

from gaugewalk.telemetry.drivers.base import NodeIdError

SPARKPLUG_PREFIX = "spBv1.0/"
# Brokers close the connection of a client that subscribes with a control character.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")


@dataclass(frozen=True)
class TopicField:
    topic: str
    # Empty for a payload that is the value itself.
    keys: tuple[str, ...] = ()

    def format_node_id(self) -> str:
        pointer = "".join("/" + key.replace("~", "~0").replace("/", "~1") for key in self.keys)
        return f"{self.topic}#{pointer}" if pointer else self.topic


def parse_topic_field(node_id: str) -> TopicField:
    topic, separator, pointer = node_id.partition("#")
    if topic.startswith(SPARKPLUG_PREFIX):
        message = "Sparkplug B is not supported. Publish the metric as plain text or JSON on another topic."
        raise NodeIdError(message, code="sparkplug_unsupported")
    if not topic or "+" in topic or CONTROL_CHARACTER_PATTERN.search(node_id):
        raise NodeIdError(f"node_id {node_id!r} must start with one topic, without wildcards.")
    if separator and not pointer.startswith("/"):
        raise NodeIdError(
            f"In node_id {node_id!r}, # must be followed by a JSON Pointer such as /motor/temp."
        )
    keys = (key.replace("~1", "/").replace("~0", "~") for key in pointer.split("/")[1:])
    return TopicField(topic, tuple(keys))


def validate_topic_filter(topic_filter: str) -> None:
    levels = topic_filter.split("/")
    has_partial_wildcard = any(len(level) > 1 and ("+" in level or "#" in level) for level in levels)
    has_control_character = CONTROL_CHARACTER_PATTERN.search(topic_filter)
    if not topic_filter or has_partial_wildcard or "#" in levels[:-1] or has_control_character:
        message = f"Topic filter {topic_filter!r} is malformed: + stands for one level, and # for the last."
        raise NodeIdError(message, code="topic_filter_invalid")
