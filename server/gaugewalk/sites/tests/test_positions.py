from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.sites.models import UserPosition
from gaugewalk.sites.services.positions import record_position
from gaugewalk.sites.tasks import delete_expired_positions
from gaugewalk.sites.tests.factories import SiteFactory, UserPositionFactory
from testing.waiting import wait_until


@pytest.fixture
def position(organization):
    return {"site_id": str(SiteFactory(organization=organization).id), "x": 3, "y": 4}


def test_position_reaches_colleagues_under_the_senders_id(connect_socket, tech, manager, position):
    manager_socket = connect_socket(manager)

    connect_socket(tech).call("position:update", {**position, "user_id": str(manager.id)})

    (update,) = wait_until(lambda: manager_socket.events["position:update"])
    assert (update["user_id"], update["x"], update["y"]) == (str(tech.id), 3, 4)


def test_contractor_receives_only_their_own_position(connect_socket, tech, contractor, position):
    contractor_socket = connect_socket(contractor)

    connect_socket(tech).call("position:update", position)
    contractor_socket.call("position:update", position)

    updates = wait_until(lambda: contractor_socket.events["position:update"])
    assert [update["user_id"] for update in updates] == [str(contractor.id)]


def test_invalid_positions_are_refused(connect_socket, tech, position):
    socket, foreign_site_id = connect_socket(tech), str(SiteFactory().id)

    answers = [
        socket.call("position:update", payload)
        for payload in ("text", {**position, "x": "NaN"}, {**position, "site_id": foreign_site_id})
    ]

    assert [answer["code"] for answer in answers] == ["invalid", "invalid", "does_not_exist"]
    assert not UserPosition.objects.exists()


def test_earlier_position_does_not_replace_a_later_one(tech, position):
    record_position(user=tech, **position)

    record_position(user=tech, **{**position, "x": 9}, recorded_at=timezone.now() - timedelta(minutes=1))

    assert UserPosition.objects.get().x == 3


def test_time_from_a_fast_clock_is_capped(tech, position):
    record_position(user=tech, **position, recorded_at=timezone.now() + timedelta(days=1))

    assert UserPosition.objects.get().recorded_at <= timezone.now()


def test_user_removes_their_own_position(create_client, tech, organization):
    UserPositionFactory(organization=organization, user=tech)
    other_position = UserPositionFactory(organization=organization)

    create_client(tech).delete("/position")

    assert UserPosition.objects.get() == other_position


def test_deactivation_removes_the_position(client, tech, organization):
    UserPositionFactory(organization=organization, user=tech)

    client.patch(f"/users/{tech.id}", {"active": False})

    assert not UserPosition.objects.exists()


def test_expired_position_is_deleted(db):
    UserPositionFactory(recorded_at=timezone.now() - timedelta(minutes=31))
    current_position = UserPositionFactory(recorded_at=timezone.now() - timedelta(minutes=29))

    delete_expired_positions()

    assert UserPosition.objects.get() == current_position
