from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.overview import site_map
from gaugewalk.procedures.tests.factories import StepFactory
from gaugewalk.sites.anchors import Anchor
from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory, UserPositionFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


@pytest.fixture
def site(organization):
    return SiteFactory(organization=organization)


@pytest.fixture
def pump(organization, site):
    return DeviceFactory(organization=organization, site=site, x=17, y=24, pinned=True)


@pytest.fixture
def get_map(create_client, site):
    return lambda user: create_client(user).get(f"/sites/{site.id}/map").json()


def list_positions(layer):
    return [(item["id"], item["x"], item["y"]) for item in layer]


def test_alarm_and_work_order_appear_at_their_device(get_map, organization, tech, pump):
    event = AlarmEventFactory(organization=organization, alarm__tag__device=pump)
    work_order = WorkOrderFactory(organization=organization, device=pump)

    layers = get_map(tech)

    assert list_positions(layers["alarms"]) == [(str(event.id), 17, 24)]
    assert list_positions(layers["work_orders"]) == [(str(work_order.id), 17, 24)]
    assert layers["devices"][0]["tag"]["id"] == str(event.tag_id)


def test_cleared_alarm_and_cancelled_work_order_leave_the_map(get_map, organization, tech, pump):
    AlarmEventFactory(organization=organization, alarm__tag__device=pump, cleared_at=timezone.now())
    work_order = WorkOrderFactory(organization=organization, device=pump)
    work_order.state = "cancelled"
    work_order.save()

    layers = get_map(tech)

    assert (layers["alarms"], layers["work_orders"]) == ([], [])


def test_device_layer_holds_only_pinned_devices_with_a_position(get_map, organization, tech, site, pump):
    DeviceFactory(organization=organization, site=site, x=1, y=1)
    DeviceFactory(organization=organization, site=site, pinned=True)

    assert list_positions(get_map(tech)["devices"]) == [(str(pump.id), 17, 24)]


def test_person_leaves_the_map_after_30_minutes(get_map, organization, site, tech, manager):
    for user, minutes in ((tech, 29), (manager, 31)):
        recorded_at = timezone.now() - timedelta(minutes=minutes)
        UserPositionFactory(organization=organization, site=site, user=user, recorded_at=recorded_at)

    assert list_positions(get_map(manager)["user_positions"]) == [(str(tech.id), 3, 4)]


def test_contractor_sees_only_their_own_position_and_work(
    get_map, organization, site, pump, contractor, tech
):
    AlarmEventFactory(organization=organization, alarm__tag__device=pump)
    WorkOrderFactory(organization=organization, device=pump, assignees=[tech])
    own_work_order = WorkOrderFactory(organization=organization, device=pump, assignees=[contractor])
    for user in (tech, contractor):
        UserPositionFactory(organization=organization, site=site, user=user)

    layers = get_map(contractor)

    assert {name: [item["id"] for item in items] for name, items in layers.items() if items} == {
        "user_positions": [str(contractor.id)],
        "work_orders": [str(own_work_order.id)],
    }


def test_full_layer_keeps_its_worst_alarms_and_says_so(get_map, organization, tech, pump, monkeypatch):
    monkeypatch.setattr(site_map, "MAX_LAYER_ITEM_COUNT", 1)
    for priority in (3, 1, 2):
        AlarmEventFactory(organization=organization, alarm__tag__device=pump, alarm__priority=priority)

    layers = get_map(tech)

    assert ([alarm["priority"] for alarm in layers["alarms"]], layers["truncated_layers"]) == (
        [1],
        ["alarms"],
    )


def test_anchored_steps_of_visible_work_appear_at_their_anchors(get_map, organization, site, contractor):
    own_work_order = WorkOrderFactory(organization=organization, assignees=[contractor])
    for work_order in (own_work_order, WorkOrderFactory(organization=organization)):
        for anchor in (Anchor(site.id, x=1, y=2), None, Anchor(site.id, x=5, y=6)):
            StepFactory(version=work_order.procedure_version, anchor=anchor)

    work_order_id = str(own_work_order.id)
    assert list_positions(get_map(contractor)["work_steps"]) == [(work_order_id, 1, 2), (work_order_id, 5, 6)]


def test_items_have_exactly_their_documented_fields(get_map, organization, site, tech, pump):
    AlarmEventFactory(organization=organization, alarm__tag__device=pump)
    WorkOrderFactory(organization=organization, device=pump)
    UserPositionFactory(organization=organization, site=site)

    layers = get_map(tech)

    assert layers == site_map.SiteMapSerializer(layers).data
