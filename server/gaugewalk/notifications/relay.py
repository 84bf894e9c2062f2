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
PeriodicJob = Callable[[], Awaitable[None]]

_handlers: dict[str, BusHandler] = {}
_job_intervals: dict[PeriodicJob, float] = {revalidate_sockets: REVALIDATION_INTERVAL_SECONDS}
_tasks: list[asyncio.Task[None]] = []


def register_bus_handler(message_type: str) -> Callable[[BusHandler], BusHandler]:
    def register_handler(handler: BusHandler) -> BusHandler:
        _handlers[message_type] = handler
        return handler

    return register_handler


def register_periodic_job(*, interval_seconds: float) -> Callable[[PeriodicJob], PeriodicJob]:
    """Run the decorated coroutine function every `interval_seconds` in each web process."""

    def register_job(job: PeriodicJob) -> PeriodicJob:
        _job_intervals[job] = interval_seconds
        return job

    return register_job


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
    _tasks.extend(asyncio.create_task(_run_periodically(*entry)) for entry in _job_intervals.items())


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


async def _run_periodically(job: PeriodicJob, interval_seconds: float) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await job()
        except Exception:
            logger.exception("The periodic job %s failed", job.__name__)


socket_application = socketio.ASGIApp(socket_server, on_startup=_start_relay, on_shutdown=_stop_relay)
