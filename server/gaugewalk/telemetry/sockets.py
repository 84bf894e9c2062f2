"""`tag:subscribe` and `tag:update`."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import Error as DatabaseError
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.common.serializers import Serializer
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.bus import BusMessage
from gaugewalk.notifications.relay import register_bus_handler, register_periodic_job
from gaugewalk.notifications.sockets import (
    disconnect_listeners,
    get_socket_user,
    is_socket_congested,
    socket_server,
)
from gaugewalk.telemetry import live_values
from gaugewalk.telemetry.live_values import STALE, EncodedSample, build_tag_update, encode_sample
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.selectors import get_latest_samples_by_id

MAX_SUBSCRIBED_TAG_COUNT = 1000
RECONCILIATION_INTERVAL_SECONDS = 5
CONGESTION_CHECK_INTERVAL_SECONDS = 0.1

_socket_ids_by_tag_id: defaultdict[str, set[str]] = defaultdict(set)
_tag_ids_by_socket_id: dict[str, set[str]] = {}
# Storage trails the bus by one flush, so a new subscriber's first value can be here and not yet stored.
_known_samples: dict[str, EncodedSample] = {}
# The tags that the bus has carried since the last reconciliation.
_relayed_tag_ids: set[str] = set()
# These get no updates until their queue drains, and then only the latest value of each tag.
_congested_socket_ids: set[str] = set()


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
    try:
        tag_ids, stored_samples = await run_in_database_thread(
            _load_visible_tags, user, serializer.validated_data["tag_ids"]
        )
    except DatabaseError:
        return {"code": "database_unavailable", "message": "PostgreSQL does not answer.", "field": None}
    await _emit_samples(_select_unknown_samples(stored_samples))
    if not socket_server.manager.is_connected(socket_id, "/"):
        return {"tag_ids": []}
    _remove_subscription(socket_id)
    _tag_ids_by_socket_id[socket_id] = tag_ids
    for tag_id in tag_ids:
        _socket_ids_by_tag_id[tag_id].add(socket_id)
    await _emit_latest_values(socket_id)
    return {"tag_ids": sorted(tag_ids)}


@register_bus_handler(live_values.BUS_MESSAGE_TYPE)
async def relay_live_values(message: BusMessage) -> None:
    samples = live_values.parse_bus_message(message)
    _relayed_tag_ids.update(sample[0] for sample in samples)
    await _emit_samples(samples)


@register_periodic_job(interval_seconds=RECONCILIATION_INTERVAL_SECONDS)
async def reconcile_silent_tags() -> None:
    """Check each watched tag that the bus has not carried lately against the database.

    Silence means a steady value, a collector that has stopped, or a bus that loses messages.
    """
    silent_tag_ids = [UUID(tag_id) for tag_id in _socket_ids_by_tag_id.keys() - _relayed_tag_ids]
    _relayed_tag_ids.clear()
    if silent_tag_ids:
        stored_samples = await run_in_database_thread(_load_samples, silent_tag_ids)
        await _emit_samples(_select_unknown_samples(stored_samples))


@register_periodic_job(interval_seconds=CONGESTION_CHECK_INTERVAL_SECONDS)
async def resume_congested_sockets() -> None:
    for socket_id in [socket_id for socket_id in _congested_socket_ids if not is_socket_congested(socket_id)]:
        _congested_socket_ids.discard(socket_id)
        await _emit_latest_values(socket_id)


def _select_unknown_samples(stored_samples: list[EncodedSample]) -> list[EncodedSample]:
    return [sample for sample in stored_samples if _is_replacement(sample, _known_samples.get(sample[0]))]


def _is_replacement(stored_sample: EncodedSample, known_sample: EncodedSample | None) -> bool:
    if known_sample is None or (stored_sample[3] == STALE) != (known_sample[3] == STALE):
        return True
    return datetime.fromisoformat(stored_sample[1]) > datetime.fromisoformat(known_sample[1])


async def _emit_samples(samples: Iterable[EncodedSample]) -> None:
    updates_by_socket_id = defaultdict(list)
    for sample in samples:
        _known_samples[sample[0]] = sample
        for socket_id in _socket_ids_by_tag_id.get(sample[0], ()):
            updates_by_socket_id[socket_id].append(build_tag_update(sample))
    for socket_id, updates in updates_by_socket_id.items():
        if socket_id in _congested_socket_ids or is_socket_congested(socket_id):
            _congested_socket_ids.add(socket_id)
        else:
            await socket_server.emit("tag:update", updates, to=socket_id)


async def _emit_latest_values(socket_id: str) -> None:
    tag_ids = _tag_ids_by_socket_id.get(socket_id, ())
    if updates := [
        build_tag_update(_known_samples[tag_id]) for tag_id in tag_ids if tag_id in _known_samples
    ]:
        await socket_server.emit("tag:update", updates, to=socket_id)


def _load_visible_tags(user: User, tag_ids: list[UUID]) -> tuple[set[str], list[EncodedSample]]:
    visible_ids = list(Tag.objects.visible_to(user).filter(id__in=tag_ids).values_list("id", flat=True))
    return set(map(str, visible_ids)), _load_samples(visible_ids)


def _load_samples(tag_ids: list[UUID]) -> list[EncodedSample]:
    return [encode_sample(sample) for sample in get_latest_samples_by_id(tag_ids).values()]


def _remove_subscription(socket_id: str) -> None:
    for tag_id in _tag_ids_by_socket_id.pop(socket_id, ()):
        _socket_ids_by_tag_id[tag_id].discard(socket_id)
        if not _socket_ids_by_tag_id[tag_id]:
            del _socket_ids_by_tag_id[tag_id]


disconnect_listeners.append(_remove_subscription)
