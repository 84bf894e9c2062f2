import pytest

from gaugewalk.hmi.models import Widget
from gaugewalk.hmi.tests.factories import WidgetFactory
from gaugewalk.sites.anchors import Anchor
from gaugewalk.sites.models import Site
from gaugewalk.sites.services.sites import archive_site
from gaugewalk.sites.signals import site_rescaled
from gaugewalk.sites.tests.factories import DeviceFactory


@pytest.fixture
def widget(organization, site):
    return WidgetFactory(organization=organization, anchor=Anchor(site.id, x=3, y=4))


def test_every_employee_sees_an_anchored_widget_on_the_map(create_client, trainee, site, widget):
    layer = create_client(trainee).get(f"/sites/{site.id}/map").json()["widgets"]

    assert [(item["id"], item["x"], item["y"]) for item in layer] == [(str(widget.id), 3, 4)]


def test_trainee_cannot_anchor(create_client, trainee, site):
    body = {"kind": "gauge", "anchor": {"site_id": site.id, "x": 1, "y": 1}}

    assert create_client(trainee).post("/widgets", body).status_code == 403


def test_manager_moves_a_colleagues_anchored_widget(create_client, manager, site, widget):
    anchor = {"site_id": str(site.id), "x": 5, "y": 6, "z": 2, "yaw": 3, "scale": 0.5}

    assert (
        create_client(manager).patch(f"/widgets/{widget.id}", {"anchor": anchor}).json()["anchor"] == anchor
    )


def test_tech_cannot_move_a_colleagues_anchored_widget(tech_client, widget):
    assert tech_client.patch(f"/widgets/{widget.id}", {"anchor": None}).status_code == 403


def test_part_of_a_pose_is_refused(create_client, manager, widget):
    response = create_client(manager).patch(f"/widgets/{widget.id}", {"anchor": {"x": 1}})

    assert (response.status_code, response.json()["field"]) == (400, "anchor.site_id")


def test_device_lists_widgets_of_its_tags_and_those_beside_it(tech_client, organization, site, tag, widget):
    tag.device = DeviceFactory(organization=organization, site=site, x=4, y=4)
    tag.save()
    distant_anchor = Anchor(site.id, x=20, y=20)
    bound_widget = WidgetFactory(organization=organization, tag=tag, anchor=distant_anchor)
    WidgetFactory(organization=organization, anchor=distant_anchor)

    results = tech_client.get("/widgets", {"device_id": tag.device_id}).json()["results"]

    assert [item["id"] for item in results] == [str(widget.id), str(bound_widget.id)]


def test_anchor_follows_a_rescaled_plan(site, widget):
    site_rescaled.send(sender=Site, site=site, factor=2)

    widget.refresh_from_db()
    assert (widget.x, widget.y) == (6, 8)


def test_deleting_a_site_keeps_only_the_widgets_that_are_in_a_hub(organization, site, hub, widget):
    hub_widget = WidgetFactory(organization=organization, hub=hub, anchor=widget.anchor)

    archive_site(site=site)

    assert [(row.id, row.anchor) for row in Widget.objects.all()] == [(hub_widget.id, None)]
