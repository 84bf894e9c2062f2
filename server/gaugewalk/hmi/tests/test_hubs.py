import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from gaugewalk.accounts.tests.factories import GroupFactory
from gaugewalk.hmi.models import Widget
from gaugewalk.hmi.tests.factories import HubFactory, WidgetFactory
from gaugewalk.sites.anchors import Anchor
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.telemetry.tests.factories import TagFactory


def list_ids(items):
    return [item["id"] for item in items]


def test_hub_is_private_until_shared(create_client, admin, hub):
    assert create_client(admin).get(f"/hubs/{hub.id}").status_code == 404


def test_shared_user_sees_the_widgets(create_client, tech_client, organization, trainee, hub):
    widget = WidgetFactory(organization=organization, hub=hub)
    tech_client.patch(f"/hubs/{hub.id}", {"shared_user_ids": [trainee.id]})

    widgets = create_client(trainee).get(f"/hubs/{hub.id}").json()["widgets"]

    assert [(item["id"], item["can_edit"]) for item in widgets] == [(str(widget.id), False)]


def test_hub_shared_twice_is_listed_once(create_client, organization, manager, hub):
    group = GroupFactory(organization=organization)
    group.members.add(manager)
    hub.shared_users.add(manager)
    hub.shared_groups.add(group)

    assert list_ids(create_client(manager).get("/hubs").json()["results"]) == [str(hub.id)]


def test_sharing_is_view_only(create_client, organization, admin, hub):
    widget = WidgetFactory(organization=organization, hub=hub)
    hub.shared_users.add(admin)
    client = create_client(admin)

    responses = [
        client.patch(f"/hubs/{hub.id}", {"name": "Mine"}),
        client.delete(f"/hubs/{hub.id}"),
        client.post("/widgets", {"kind": "gauge", "hub_id": hub.id}),
        client.patch(f"/widgets/{widget.id}", {"config": {"max": 5}}),
        client.delete(f"/widgets/{widget.id}"),
    ]

    assert [response.status_code for response in responses] == [403] * 5


def test_revoking_hides_the_hub_and_its_widgets(create_client, tech_client, organization, manager, hub):
    widget = WidgetFactory(organization=organization, hub=hub)
    hub.shared_users.add(manager)

    tech_client.patch(f"/hubs/{hub.id}", {"shared_user_ids": []})

    client = create_client(manager)
    assert [client.get(url).status_code for url in (f"/hubs/{hub.id}", f"/widgets/{widget.id}")] == [404, 404]


@pytest.mark.parametrize("route", ["user", "group", "anchor"])
def test_contractor_gets_no_widget(create_client, organization, contractor, hub, tag, site, route):
    widget = WidgetFactory(organization=organization, hub=hub, tag=tag)
    if route == "user":
        hub.shared_users.add(contractor)
    elif route == "group":
        hub.shared_groups.add(GroupFactory(organization=organization))
        hub.shared_groups.get().members.add(contractor)
    else:
        widget.anchor = Anchor(site.id, x=1, y=1)
        widget.save()
    urls = ["/hubs", f"/hubs/{hub.id}", "/widgets", f"/widgets/{widget.id}", f"/sites/{site.id}/map"]

    bodies = "".join(create_client(contractor).get(url).text for url in urls)

    assert [row for row in (hub, widget, tag) if str(row.id) in bodies] == []


def test_hub_from_a_device_has_a_fitting_widget_for_each_tag(tech_client, organization):
    device = DeviceFactory(organization=organization)
    for values in ({"unit": "bar"}, {"unit": "%"}, {"data_type": "bool"}):
        TagFactory(organization=organization, device=device, **values)

    hub = tech_client.post("/hubs", {"name": device.name, "device_id": device.id}).json()

    assert [widget["kind"] for widget in hub["widgets"]] == ["gauge", "meter", "model3d"]


def test_hubs_are_listed_in_the_users_order_with_new_ones_last(tech_client, organization, tech):
    first, second, third = HubFactory.create_batch(3, organization=organization, owner=tech)

    tech_client.post("/hubs/order", {"hub_ids": [third.id, second.id]})

    assert list_ids(tech_client.get("/hubs").json()["results"]) == [
        str(hub.id) for hub in (third, second, first)
    ]


def test_widgets_can_be_reordered(tech_client, organization, hub):
    widget_ids = [
        str(widget.id) for widget in WidgetFactory.create_batch(3, organization=organization, hub=hub)
    ]

    response = tech_client.patch(f"/hubs/{hub.id}", {"widget_ids": widget_ids[::-1]})

    assert list_ids(response.json()["widgets"]) == widget_ids[::-1]


def test_deleting_a_hub_keeps_only_its_anchored_widgets(tech_client, organization, hub, site):
    WidgetFactory(organization=organization, hub=hub)
    anchored_widget = WidgetFactory(organization=organization, hub=hub, anchor=Anchor(site.id, x=1, y=1))

    tech_client.delete(f"/hubs/{hub.id}")

    assert list(Widget.objects.all()) == [anchored_widget]


def test_query_count_does_not_grow_with_the_widgets(tech_client, organization, hub, tag):
    def count_queries():
        WidgetFactory.create_batch(5, organization=organization, hub=hub, tag=tag)
        with CaptureQueriesContext(connection) as queries:
            tech_client.get(f"/hubs/{hub.id}")
        return len(queries)

    assert count_queries() == count_queries()
