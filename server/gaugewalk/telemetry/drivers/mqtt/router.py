"""Turns messages into readings of the tags on their topics, and times out silent tags."""

import time
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from gaugewalk.telemetry.drivers.base import MonitoredTag, Reading, ReadingSink
from gaugewalk.telemetry.drivers.mqtt.connection import Message
from gaugewalk.telemetry.drivers.mqtt.node_ids import parse_topic_field
from gaugewalk.telemetry.drivers.mqtt.payloads import Absent, extract_value, parse_document
from gaugewalk.telemetry.samples import BAD, GOOD, UNCERTAIN, SampleValue


@dataclass(slots=True)
class TagState:
    tag: MonitoredTag
    keys: tuple[str, ...]
    last_update_time: float
    # Since the connection opened.
    has_reading: bool = False
    # These two outlive a connection.
    last_value: SampleValue = None
    retained_value: SampleValue = None


class MessageRouter:
    def __init__(self, sink: ReadingSink) -> None:
        self._sink = sink
        self._states_by_topic: dict[str, list[TagState]] = {}

    def replace_tags(self, tags: Sequence[MonitoredTag]) -> set[str]:
        """Return the topics that have a tag without a reading."""
        current_states = {state.tag.id: state for state in self._list_states()}
        states_by_topic = defaultdict(list)
        for tag in tags:
            field = parse_topic_field(tag.node_id)
            state = current_states.get(tag.id)
            if state is not None and state.tag.node_id != tag.node_id:
                # The last value came from another topic, and the new one may stay silent.
                self._sink.add_readings([(tag.id, None, None, BAD)])
                state = None
            state = state or TagState(tag, field.keys, time.monotonic())
            state.tag = tag
            states_by_topic[field.topic].append(state)
        self._states_by_topic = dict(states_by_topic)
        return {topic for topic, states in states_by_topic.items() if not all(s.has_reading for s in states)}

    def get_topics(self) -> set[str]:
        return set(self._states_by_topic)

    def reset_readings(self) -> None:
        for state in self._list_states():
            state.has_reading = False
            state.last_update_time = time.monotonic()

    def reject_topics(self, topics: Iterable[str]) -> None:
        tag_ids = [state.tag.id for topic in topics for state in self._states_by_topic[topic]]
        self._sink.reject_tags(tag_ids, "access_denied")

    def reject_stale_tags(self) -> None:
        now = time.monotonic()
        stale_ids = [
            state.tag.id
            for state in self._list_states()
            if 0 < state.tag.stale_after_seconds < now - state.last_update_time
            and self._sink.error_codes.get(state.tag.id) != "access_denied"
        ]
        self._sink.reject_tags(stale_ids, "stale")

    def handle_messages(self, messages: list[Message]) -> None:
        now = time.monotonic()
        readings: list[Reading] = []
        for topic, payload, is_retained in messages:
            document = parse_document(payload)
            for state in self._states_by_topic.get(topic, ()):
                value = extract_value(document, state.keys, state.tag.data_type)
                if isinstance(value, Absent) or (is_retained and not _accept_retained_value(state, value)):
                    continue
                state.has_reading, state.last_value, state.last_update_time = True, value, now
                # A retained message can be of any age.
                quality = BAD if value is None else UNCERTAIN if is_retained else GOOD
                readings.append((state.tag.id, None, value, quality))
        self._sink.add_readings(readings)
        unreadable_ids = {tag_id: value is None for tag_id, _, value, _ in readings}
        self._sink.error_codes.update(
            (tag_id, "payload_invalid") for tag_id, is_unreadable in unreadable_ids.items() if is_unreadable
        )

    def _list_states(self) -> list[TagState]:
        return [state for states in self._states_by_topic.values() for state in states]


def _accept_retained_value(state: TagState, value: SampleValue) -> bool:
    """A broker resends its retained message at each subscription, even after newer, unretained ones."""
    is_superseded = value == state.retained_value and value != state.last_value
    state.retained_value = value
    return not state.has_reading and not is_superseded
