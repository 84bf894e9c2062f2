from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.notifications.models import Notification
from gaugewalk.telemetry.history import get_history
from gaugewalk.telemetry.models import CollectorLease
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.services.leases import acquire_lease, renew_leases
from gaugewalk.telemetry.sockets import reconcile_silent_tags
from gaugewalk.telemetry.tasks import report_uncollected_sources
from gaugewalk.telemetry.tests.factories import TagFactory
from testing.waiting import wait_until


@pytest.fixture
def tag(organization):
    """A tag that has been steady at 65 for an hour, and that a collector reads."""
    tag = TagFactory(organization=organization)
    acquire_lease(source_id=tag.source_id)
    store_samples([Sample(tag.id, timezone.now() - timedelta(hours=1), 65.0, "good")])
    return tag


def stop_collector(age=timedelta(minutes=25)):
    stop_time = timezone.now() - age
    CollectorLease.objects.update(collected_until=stop_time, expires_at=stop_time)


def list_charted_minutes(tag):
    """Return the start of each 10-minute bucket with a value, counted from 40 minutes ago."""
    start_time = timezone.now() - timedelta(minutes=40)
    history = get_history(
        tag=tag, start_time=start_time, end_time=start_time + timedelta(minutes=40), bucket_count=4
    )
    return [(bucket.ts - start_time).seconds // 60 for bucket in history.buckets]


@pytest.fixture
def wait_for_update(connect_socket, background_loop, tech, tag):
    socket = connect_socket(tech)
    socket.call("tag:subscribe", {"tag_ids": [str(tag.id)]})

    def wait_for_update(value):
        background_loop.run(reconcile_silent_tags())
        wait_until(lambda: [updates[0]["value"] for updates in socket.events["tag:update"][-1:]] == [value])
        return socket.events["tag:update"][-1][0]

    return wait_for_update


def test_steady_value_of_a_collected_tag_is_live(create_client, tech, tag):
    sample = create_client(tech).get(f"/tags/{tag.id}").json()["latest_sample"]

    assert (sample["value"], sample["is_stale"]) == (65, False)


def test_value_is_stale_without_a_collector(create_client, tech, tag):
    stop_collector()

    sample = create_client(tech).get(f"/tags/{tag.id}").json()["latest_sample"]

    assert (sample["value"], sample["quality"], sample["is_stale"]) == (None, "bad", True)


def test_chart_ends_where_the_collector_stopped(tag):
    stop_collector()

    assert list_charted_minutes(tag) == [0, 10]


def test_gap_remains_after_the_collector_returns(tag):
    stop_collector()

    acquire_lease(source_id=tag.source_id)

    assert list_charted_minutes(tag) == [0]


def test_subscriber_is_told_that_the_value_is_stale(wait_for_update):
    stop_collector()

    assert wait_for_update(None)["is_stale"]


def test_subscriber_gets_a_steady_value_back_when_the_lease_is_renewed(tag, wait_for_update):
    stop_collector()
    wait_for_update(None)

    renew_leases(source_ids=[tag.source_id], collected_until=timezone.now())

    assert wait_for_update(65)["quality"] == "good"


def test_subscriber_gets_a_value_that_the_bus_lost(tag, wait_for_update):
    store_samples([Sample(tag.id, timezone.now(), 70.0, "good")])

    assert wait_for_update(70)["quality"] == "good"


def test_admin_is_told_once_that_no_collector_runs(admin, tag):
    stop_collector()

    report_uncollected_sources()
    report_uncollected_sources()

    tag.source.refresh_from_db()
    assert (tag.source.last_error_code, Notification.objects.get().user) == ("collector_down", admin)


def test_quick_restart_notifies_nobody(admin, tag):
    stop_collector(age=timedelta(seconds=5))

    report_uncollected_sources()

    assert not Notification.objects.exists()
