"""Publishes to the relay of every web process, over the Channels layer. There is no replay."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

import orjson
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from gaugewalk.accounts.roles import RoleSet

BUS_GROUP = "relay"

# `type` selects the handler registered with `register_bus_handler`. Values must be msgpack types.
BusMessage = dict[str, Any]

_current_batch: ContextVar[list[BusMessage] | None] = ContextVar("current_batch", default=None)


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def get_role_room(organization_id: UUID, role: str) -> str:
    return f"role:{organization_id}:{role}"


async def publish_message(message: BusMessage) -> None:
    await get_channel_layer().group_send(BUS_GROUP, message)


def publish_on_commit(message: BusMessage) -> None:
    """Publish after the transaction commits. A failure is logged; clients refetch on reconnection."""
    batch = _current_batch.get()
    if batch is None:
        transaction.on_commit(lambda: async_to_sync(publish_message)(message), robust=True)
    else:
        batch.append(message)


@contextmanager
def batch_publications() -> Iterator[None]:
    """Publish the block's messages in one call into the event loop; each such call costs milliseconds."""
    messages: list[BusMessage] = []
    token = _current_batch.set(messages)
    try:
        yield
    finally:
        _current_batch.reset(token)
    if messages:
        transaction.on_commit(lambda: async_to_sync(_publish_messages)(messages), robust=True)


async def _publish_messages(messages: list[BusMessage]) -> None:
    for message in messages:
        await publish_message(message)


def emit_to_users(event: str, payload: object, *, user_ids: Iterable[UUID]) -> None:
    _emit_to_rooms(event, payload, [get_user_room(user_id) for user_id in user_ids])


def emit_to_roles(event: str, payload: object, *, organization_id: UUID, roles: RoleSet) -> None:
    _emit_to_rooms(event, payload, [get_role_room(organization_id, role) for role in roles])


def _emit_to_rooms(event: str, payload: object, rooms: list[str]) -> None:
    if rooms:  # python-socketio treats an empty room list as a broadcast to every socket.
        publish_on_commit(build_emit_message(event, payload, rooms))


def build_emit_message(event: str, payload: object, rooms: list[str]) -> BusMessage:
    return {"type": "emit", "event": event, "rooms": rooms, "payload": orjson.dumps(payload)}
