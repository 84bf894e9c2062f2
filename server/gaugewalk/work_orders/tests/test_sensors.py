from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.procedures.tests.factories import PRESSURE_STEP
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.telemetry.models import CollectorLease
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error, post_result

START_TIME = timezone.now().replace(microsecond=0) - timedelta(days=1)


def add_minutes(minutes):
    return START_TIME + timedelta(minutes=minutes)


@pytest.fixture
def tag(organization):
    """Reads 6.1 from minute 0, 9 from minute 10, and is bad from minute 20."""
    tag = TagFactory(organization=organization, name="Pressure", unit="bar")
    samples = [(0, 6.1, "good"), (10, 9.0, "good"), (20, None, "bad")]
    store_samples([Sample(tag.id, add_minutes(minute), value, quality) for minute, value, quality in samples])
    return tag


@pytest.fixture
def contractor(organization):
    return UserFactory(organization=organization, role="contractor")


@pytest.fixture
def bound_order(organization, tech, contractor, tag):
    steps = [{**PRESSURE_STEP, "tag": tag, "tolerance": 0.3}]
    return WorkOrderFactory(organization=organization, assignees=[tech, contractor], procedure__steps=steps)


@pytest.mark.parametrize(("minute", "expected"), [(-1, None), (0, 6.1), (9, 6.1), (10, 9.0), (21, None)])
def test_sensor_value_is_the_one_at_the_results_time(create_client, tech, bound_order, minute, expected):
    result = post_result(create_client(tech), bound_order, recorded_at=add_minutes(minute)).json()

    assert result["sensor_value"] == expected


@pytest.mark.parametrize(
    ("value", "expected"), [("6.4", False), ("5.8", False), ("6.41", True), ("5.79", True)]
)
def test_only_a_difference_beyond_the_tolerance_is_flagged(create_client, tech, bound_order, value, expected):
    result = post_result(create_client(tech), bound_order, value=value, recorded_at=add_minutes(5)).json()

    assert result["has_sensor_mismatch"] is expected


def test_no_sensor_value_is_recorded_after_collection_stopped(create_client, tech, bound_order, tag):
    CollectorLease.objects.create(
        source=tag.source, collected_until=add_minutes(2), expires_at=add_minutes(3)
    )

    result = post_result(create_client(tech), bound_order, recorded_at=add_minutes(5)).json()

    assert (result["sensor_value"], result["has_sensor_mismatch"]) == (None, False)


def test_adding_a_note_keeps_the_sensor_value_of_the_reading(create_client, tech, bound_order):
    client = create_client(tech)
    post_result(client, bound_order, value="6.2", recorded_at=add_minutes(5))

    result = post_result(client, bound_order, value="6.2", note="Steady", recorded_at=add_minutes(15)).json()

    assert (result["sensor_value"], result["has_sensor_mismatch"]) == (6.1, False)


def test_contractor_sees_no_sensor_value_although_it_is_recorded(create_client, contractor, bound_order):
    client = create_client(contractor)

    result = post_result(client, bound_order, value="8", recorded_at=add_minutes(5)).json()

    order = client.get(f"/work-orders/{bound_order.id}").json()
    assert (result["sensor_value"], result["has_sensor_mismatch"]) == (None, False)
    assert order["results"] == [result]
    assert list(bound_order.results.values_list("sensor_value", "has_sensor_mismatch")) == [(6.1, True)]


def test_contractor_sees_no_trend(create_client, organization, contractor):
    order = CompletedWorkOrderFactory(organization=organization, assignees=[contractor])

    assert create_client(contractor).get(f"/work-orders/{order.id}/trends").status_code == 403


def test_contractor_sees_no_linked_alarm(create_client, organization, contractor):
    event = AlarmEventFactory(organization=organization)
    order = WorkOrderFactory(organization=organization, assignees=[contractor], alarm_event=event)

    assert create_client(contractor).get(f"/work-orders/{order.id}").json()["linked_alarm"] is None


def test_trends_compare_start_with_completion_and_list_the_alarms_tag_first(
    create_client, organization, tech, tag
):
    device = DeviceFactory(organization=organization)
    TagFactory(organization=organization, device=device, name="Flow")
    TagFactory(organization=organization, device=device, name="Mode", data_type="string")
    order = CompletedWorkOrderFactory(
        organization=organization,
        device=device,
        alarm_event=AlarmEventFactory(organization=organization, alarm__tag=tag),
        started_at=add_minutes(5),
        completed_at=add_minutes(15),
    )

    trends = create_client(tech).get(f"/work-orders/{order.id}/trends").json()

    rows = [(row["name"], row["value_at_start"], row["value_at_completion"]) for row in trends["tags"]]
    assert rows == [("Pressure", 6.1, 9.0), ("Flow", None, None)]
    assert datetime.fromisoformat(trends["start_time"]) == add_minutes(-10)
    assert datetime.fromisoformat(trends["end_time"]) == add_minutes(30)


def test_open_order_has_no_trends(create_client, tech, work_order):
    response = create_client(tech).get(f"/work-orders/{work_order.id}/trends")

    assert get_error(response) == (409, "work_order_not_completed")


@pytest.mark.parametrize("has_later_event", [False, True])
def test_cleared_alarm_is_active_only_if_it_triggered_again(
    create_client, organization, tech, has_later_event
):
    event = AlarmEventFactory(organization=organization, cleared_at=timezone.now(), clear_reason="recovered")
    if has_later_event:
        AlarmEventFactory(organization=organization, alarm=event.alarm)
    order = WorkOrderFactory(organization=organization, alarm_event=event)

    linked_alarm = create_client(tech).get(f"/work-orders/{order.id}").json()["linked_alarm"]

    assert linked_alarm["is_active"] is has_later_event
