"""`message:new`. Each reader gets their own rendering, with their own media links and cards."""

import asyncio
import logging
from typing import Any
from uuid import UUID

import orjson

from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.messaging.message_serializers import serialize_messages
from gaugewalk.messaging.selectors import get_members, get_messages
from gaugewalk.messaging.services.sending import BUS_MESSAGE_TYPE
from gaugewalk.notifications.bus import BusMessage, get_user_room
from gaugewalk.notifications.relay import register_bus_handler
from gaugewalk.notifications.sockets import get_connected_user_ids, socket_server

logger = logging.getLogger(__name__)

# Waiters acquire it first in, first out, which keeps the messages in order.
_delivery_lock = asyncio.Lock()
_delivery_tasks: set[asyncio.Task[None]] = set()


@register_bus_handler(BUS_MESSAGE_TYPE)
async def schedule_delivery(bus_message: BusMessage) -> None:
    """Deliver in a task of its own, so that alarms on the bus do not wait for the database."""
    task = asyncio.create_task(_deliver_message(bus_message["message_id"]))
    _delivery_tasks.add(task)
    task.add_done_callback(_delivery_tasks.discard)


async def _deliver_message(message_id: str) -> None:
    try:
        async with _delivery_lock:
            payloads = await run_in_database_thread(_render_payloads, message_id, get_connected_user_ids())
            for user_id, payload in payloads.items():
                await socket_server.emit("message:new", payload, to=get_user_room(user_id))
    except Exception:
        logger.exception("Delivery of message %s failed", message_id)


def _render_payloads(message_id: str, connected_user_ids: set[UUID]) -> dict[UUID, Any]:
    if not connected_user_ids:
        return {}
    message = get_messages().select_related("conversation").get(id=message_id)
    return {
        # The round trip turns uuids into the strings that Socket.IO can encode.
        reader.id: orjson.loads(orjson.dumps(serialize_messages([message], reader)[0]))
        for reader in get_members(message.conversation).filter(id__in=connected_user_ids)
    }
