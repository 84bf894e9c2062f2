"""`tag:subscribe` and `tag:update`."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.common.serializers import Serializer
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.bus import BusMessage
from gaugewalk.notifications.relay import register_bus_handler
from gaugewalk.notifications.sockets import disconnect_listeners, get_socket_user, socket_server
from gaugewalk.telemetry import live_values
from gaugewalk.telemetry.live_values import EncodedSample, build_tag_update
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.selectors import get_latest_samples_by_id

MAX_SUBSCRIBED_TAG_COUNT = 1000

_socket_ids_by_tag_id: defaultdict[str, set[str]] = defaultdict(set)
_tag_ids_by_socket_id: dict[str, set[str]] = {}
# Storage trails the bus by one flush, so a new subscriber's first value can be here and not yet stored.
_relayed_samples: dict[str, EncodedSample] = {}


class SubscriptionSerializer(Serializer):
    tag_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_SUBSCRIBED_TAG_COUNT)


@socket_server.on("tag:subscribe")
async def subscribe_to_tags(socket_id: str, data: object = None) -> dict[str, Any]:
    """Replace the socket's tags with those of `tag_ids` that its user may see, and send their values."""
    serializer = SubscriptionSerializer(data=data)
    if not serializer.is_valid():
        message = f"tag_ids must be a list of at most {MAX_SUBSCRIBED_TAG_COUNT} uuids."
        return {"code": "invalid", "message": message, "field": "tag_ids"}
    user = get_socket_user(socket_id)
    tag_ids, stored_samples = await run_in_database_thread(
        _load_tags, user, serializer.validated_data["tag_ids"]
    )
    if not socket_server.manager.is_connected(socket_id, "/"):
        return {"tag_ids": []}
    _remove_subscription(socket_id)
    _tag_ids_by_socket_id[socket_id] = tag_ids
    for tag_id in tag_ids:
        _socket_ids_by_tag_id[tag_id].add(socket_id)
    relayed_samples = [_relayed_samples[tag_id] for tag_id in tag_ids if tag_id in _relayed_samples]
    samples = sorted(
        [*stored_samples, *relayed_samples], key=lambda sample: datetime.fromisoformat(sample[1])
    )
    latest_updates = {sample[0]: build_tag_update(sample) for sample in samples}
    if latest_updates:
        await socket_server.emit("tag:update", list(latest_updates.values()), to=socket_id)
    return {"tag_ids": sorted(tag_ids)}


@register_bus_handler(live_values.BUS_MESSAGE_TYPE)
async def relay_live_values(message: BusMessage) -> None:
    updates_by_socket_id = defaultdict(list)
    for sample in live_values.parse_bus_message(message):
        _relayed_samples[sample[0]] = sample
        for socket_id in _socket_ids_by_tag_id.get(sample[0], ()):
            updates_by_socket_id[socket_id].append(build_tag_update(sample))
    for socket_id, updates in updates_by_socket_id.items():
        await socket_server.emit("tag:update", updates, to=socket_id)


def _load_tags(user: User, tag_ids: list[UUID]) -> tuple[set[str], list[EncodedSample]]:
    visible_ids = list(Tag.objects.visible_to(user).filter(id__in=tag_ids).values_list("id", flat=True))
    message = live_values.build_bus_message(get_latest_samples_by_id(visible_ids).values())
    return set(map(str, visible_ids)), live_values.parse_bus_message(message)


def _remove_subscription(socket_id: str) -> None:
    for tag_id in _tag_ids_by_socket_id.pop(socket_id, ()):
        _socket_ids_by_tag_id[tag_id].discard(socket_id)


disconnect_listeners.append(_remove_subscription)
