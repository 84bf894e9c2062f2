from unittest.mock import Mock

import pytest
from django.db import OperationalError
from socketio.exceptions import ConnectionError as SocketConnectionError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from gaugewalk.accounts.services.sessions import end_all_sessions
from gaugewalk.notifications.bus import emit_to_users
from gaugewalk.notifications.sockets import authenticate_socket, revalidate_sockets
from testing.waiting import wait_until


@pytest.mark.parametrize("token", [None, "", "not-a-token"])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(token=token)


def test_socket_is_refused_during_a_database_outage(db, background_loop, monkeypatch):
    monkeypatch.setattr("gaugewalk.notifications.sockets.get_session", Mock(side_effect=OperationalError))

    with pytest.raises(SocketRefusedError, match="database_unavailable"):
        background_loop.run(authenticate_socket("socket-id", {}, {"token": "token"}))


def test_event_reaches_only_its_user(connect_socket, tech, manager):
    tech_socket, manager_socket = connect_socket(tech), connect_socket(manager)

    emit_to_users("probe", "for nobody", user_ids=[])
    emit_to_users("probe", "for tech", user_ids=[tech.id])
    emit_to_users("probe", "for manager", user_ids=[manager.id])

    assert wait_until(lambda: tech_socket.events["probe"]) == ["for tech"]
    assert wait_until(lambda: manager_socket.events["probe"]) == ["for manager"]


def test_ending_sessions_drops_the_socket(connect_socket, tech):
    socket = connect_socket(tech)

    end_all_sessions(user=tech)

    assert wait_until(lambda: not socket.client.connected)


def test_periodic_check_drops_a_deactivated_users_socket(connect_socket, background_loop, tech):
    socket = connect_socket(tech)
    tech.is_active = False
    tech.save()

    background_loop.run(revalidate_sockets())

    assert wait_until(lambda: not socket.client.connected)
