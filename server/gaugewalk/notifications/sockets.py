"""The Socket.IO server of one web process, and the authentication of its connections."""

from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import Error as DatabaseError

from gaugewalk.accounts.models import Session, User
from gaugewalk.accounts.tokens import get_session
from gaugewalk.common.errors import UnauthenticatedError
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.bus import get_role_room, get_user_room

MAX_MESSAGE_BYTES = 100_000
MAX_QUEUED_PACKET_COUNT = 16

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    cors_allowed_origins=settings.SOCKET_ALLOWED_ORIGINS,
    max_http_buffer_size=MAX_MESSAGE_BYTES,
    # A client's events are handled in the order that it sent them.
    async_handlers=False,
    ping_interval=10,
    ping_timeout=10,
)

# Called with the socket id of each connection that closes.
disconnect_listeners: list[Callable[[str], None]] = []

_sessions_by_socket_id: dict[str, Session] = {}


def get_socket_user(socket_id: str) -> User:
    return _sessions_by_socket_id[socket_id].user


def is_socket_congested(socket_id: str) -> bool:
    """Return whether the socket's client reads more slowly than the server writes."""
    transport = socket_server.eio.sockets.get(socket_server.manager.eio_sid_from_sid(socket_id, "/"))
    return transport is not None and bool(transport.queue.qsize() >= MAX_QUEUED_PACKET_COUNT)


def get_connected_user_ids() -> set[UUID]:
    return {session.user_id for session in _sessions_by_socket_id.values()}


@socket_server.on("connect")
async def authenticate_socket(socket_id: str, environ: dict[str, Any], auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token:
        raise socketio.exceptions.ConnectionRefusedError("token_invalid")
    try:
        session = await run_in_database_thread(get_session, token)
    except UnauthenticatedError as error:
        raise socketio.exceptions.ConnectionRefusedError(error.code) from error
    except DatabaseError as error:
        # python-socketio answers no other exception, and the client would wait for an answer indefinitely.
        raise socketio.exceptions.ConnectionRefusedError("database_unavailable") from error
    user = session.user
    await socket_server.enter_room(socket_id, get_user_room(user.id))
    await socket_server.enter_room(socket_id, get_role_room(user.organization_id, user.role))
    _sessions_by_socket_id[socket_id] = session


@socket_server.on("disconnect")
async def remove_socket(socket_id: str, reason: str) -> None:
    _sessions_by_socket_id.pop(socket_id, None)
    for listener in disconnect_listeners:
        listener(socket_id)


async def revalidate_sockets(user_id: str | None = None) -> None:
    """Disconnect each socket, of `user_id` or of anyone, whose session ended or whose role changed."""
    sessions = {
        socket_id: session
        for socket_id, session in _sessions_by_socket_id.items()
        if user_id in (None, str(session.user_id))
    }
    if not sessions:
        return
    current_roles = await run_in_database_thread(_get_current_roles, sessions.values())
    for socket_id, session in sessions.items():
        if current_roles.get(session.id) != session.user.role:
            await socket_server.disconnect(socket_id)


def _get_current_roles(sessions: Iterable[Session]) -> dict[Any, str]:
    valid_sessions = Session.objects.filter(id__in=[session.id for session in sessions], user__is_active=True)
    return dict(valid_sessions.values_list("id", "user__role"))
