from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.utils import timezone

from gaugewalk.telemetry.live_values import publish_samples
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory
from testing.waiting import wait_until


@pytest.fixture
def tag(organization):
    return TagFactory(organization=organization)


def test_subscriber_gets_the_stored_value_at_once(connect_socket, tech, tag):
    store_samples([Sample(tag.id, timezone.now(), 65.0, "good")])
    socket = connect_socket(tech)

    socket.call("tag:subscribe", {"tag_ids": [str(tag.id)]})

    [[update]] = wait_until(lambda: socket.events["tag:update"])
    assert (update["tag_id"], update["value"]) == (str(tag.id), 65)


def test_subscription_replaces_the_previous_one(connect_socket, background_loop, tech, tag):
    other_tag = TagFactory(organization=tag.organization)
    socket = connect_socket(tech)
    socket.call("tag:subscribe", {"tag_ids": [str(tag.id)]})
    socket.call("tag:subscribe", {"tag_ids": [str(other_tag.id)]})

    background_loop.run(
        publish_samples(Sample(row.id, timezone.now(), 1.0, "good") for row in (tag, other_tag))
    )

    [updates] = wait_until(lambda: socket.events["tag:update"])
    assert [update["tag_id"] for update in updates] == [str(other_tag.id)]


@pytest.mark.parametrize("user_fixture", ["contractor", "outsider"])
def test_user_cannot_subscribe_to_a_tag_that_they_may_not_see(connect_socket, request, tag, user_fixture):
    socket = connect_socket(request.getfixturevalue(user_fixture))

    assert socket.call("tag:subscribe", {"tag_ids": [str(tag.id)]}) == {"tag_ids": []}


def test_malformed_subscription_is_answered_with_an_error(connect_socket, tech):
    assert connect_socket(tech).call("tag:subscribe", {"tag_ids": "all"})["field"] == "tag_ids"


def test_subscription_reports_a_database_outage(connect_socket, tech, monkeypatch):
    socket = connect_socket(tech)
    monkeypatch.setattr("gaugewalk.telemetry.sockets._load_visible_tags", Mock(side_effect=OperationalError))

    assert socket.call("tag:subscribe", {"tag_ids": []})["code"] == "database_unavailable"
