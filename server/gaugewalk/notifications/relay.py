"""Forwards bus messages to the sockets of this web process."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

import orjson
import socketio
from channels.layers import get_channel_layer

from gaugewalk.notifications.bus import BUS_GROUP, BusMessage
from gaugewalk.notifications.sockets import revalidate_sockets, socket_server

logger = logging.getLogger(__name__)

# The bus has no replay, so a missed deactivation is caught by this periodic check.
REVALIDATION_INTERVAL_SECONDS = 15

BusHandler = Callable[[BusMessage], Awaitable[None]]

_handlers: dict[str, BusHandler] = {}
_tasks: list[asyncio.Task[None]] = []


def register_bus_handler(message_type: str) -> Callable[[BusHandler], BusHandler]:
    def register_handler(handler: BusHandler) -> BusHandler:
        _handlers[message_type] = handler
        return handler

    return register_handler


@register_bus_handler("emit")
async def _emit_event(message: BusMessage) -> None:
    await socket_server.emit(message["event"], orjson.loads(message["payload"]), to=message["rooms"])


@register_bus_handler("revalidate_sockets")
async def _revalidate_user_sockets(message: BusMessage) -> None:
    await revalidate_sockets(message["user_id"])


async def _start_relay() -> None:
    layer = get_channel_layer()
    channel_name = await layer.new_channel()
    await layer.group_add(BUS_GROUP, channel_name)
    _tasks.append(asyncio.create_task(_relay_messages(channel_name)))
    _tasks.append(asyncio.create_task(_revalidate_periodically()))


async def _stop_relay() -> None:
    while _tasks:
        _tasks.pop().cancel()


async def _relay_messages(channel_name: str) -> None:
    while True:
        message = await get_channel_layer().receive(channel_name)
        try:
            await _handlers[message["type"]](message)
        except Exception:
            logger.exception("The handler of bus message type %s failed", message["type"])


async def _revalidate_periodically() -> None:
    while True:
        await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
        try:
            await revalidate_sockets()
        except Exception:
            logger.exception("Socket revalidation failed")


socket_application = socketio.ASGIApp(socket_server, on_startup=_start_relay, on_shutdown=_stop_relay)
