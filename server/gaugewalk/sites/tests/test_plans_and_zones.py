import io

import pytest
from PIL import Image, ImageDraw

from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.sites.floor.grid import Access
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.tests.factories import DeviceFactory, ZoneFactory
from gaugewalk.sites.tests.scans import build_rectangle


@pytest.fixture
def upload_plan(admin):
    """Return a function that uploads a drawing of 400 by 200 px with a line down its top half."""

    def upload_plan(paper="white", ink="black"):
        image, content = Image.new("RGBA", (400, 200), paper), io.BytesIO()
        ImageDraw.Draw(image).line([(201, 0), (201, 100)], fill=ink)
        image.save(content, "PNG")
        return MediaFactory(uploaded_by=admin, content=content.getvalue()).id

    return upload_plan


@pytest.fixture
def plan_site(build_site, upload_plan):
    return build_site(plan_id=upload_plan(), plan_width_m=20)


@pytest.fixture
def add_zone(client):
    return lambda site, kind, points: client.post(
        "/zones", {"site_id": site["id"], "kind": kind, "points": points}
    )


def test_plan_has_its_origin_at_the_bottom_left(plan_site):
    assert plan_site["bounds"] == {"min_x": 0, "min_y": 0, "max_x": 20, "max_y": 10}
    assert plan_site["scale_m_per_px"] == 0.05


@pytest.mark.parametrize(
    ("paper", "ink"), [("white", "black"), ("#00000000", "black"), ("#D8D0C0", "#606060"), ("black", "white")]
)
def test_drawn_line_blocks_and_paper_is_walkable(build_site, upload_plan, get_access, paper, ink):
    site = build_site(plan_id=upload_plan(paper, ink), plan_width_m=20)

    assert (get_access(site, 10.05, 8), get_access(site, 10.05, 2)) == (Access.BLOCKED, Access.WALKABLE)


def test_plan_longer_than_the_limit_is_refused(client, upload_plan):
    response = client.post("/sites", {"name": "Hall", "plan_id": upload_plan(), "plan_width_m": 301})

    assert (response.status_code, response.json()["field"]) == (400, "plan_width_m")


def test_new_scale_keeps_pins_and_zones_on_their_spot_of_the_drawing(client, plan_site, organization):
    device = DeviceFactory(organization=organization, site_id=plan_site["id"], x=10, y=8)
    zone = ZoneFactory(organization=organization, site_id=plan_site["id"], points=build_rectangle(0, 0, 1, 1))

    client.patch(f"/sites/{plan_site['id']}", {"plan_width_m": 40})
    build_due_floors()

    device.refresh_from_db()
    zone.refresh_from_db()
    assert (device.x, device.y, zone.points[2]) == (20, 16, [2, 2])
    assert client.get(f"/sites/{plan_site['id']}").json()["scale_m_per_px"] == 0.1


def test_walkway_opens_a_line_of_the_plan(plan_site, add_zone, get_access):
    add_zone(plan_site, "walkway", build_rectangle(8, 7, 12, 9))

    assert get_access(plan_site, 10.05, 8) == Access.WALKWAY


def test_walkway_does_not_open_unscanned_space(build_site, room_scan, add_zone, get_access):
    site = build_site(scan=room_scan)

    add_zone(site, "walkway", build_rectangle(-1, 2, 3, 3))

    assert (get_access(site, -0.6, 2.5), get_access(site, 2, 2.5)) == (Access.BLOCKED, Access.WALKWAY)


def test_restricted_zone_overrides_a_walkway(plan_site, add_zone, get_access):
    add_zone(plan_site, "restricted", build_rectangle(2, 2, 4, 4))
    add_zone(plan_site, "walkway", build_rectangle(0, 0, 6, 6))

    assert get_access(plan_site, 3, 3) == Access.BLOCKED


def test_restricted_zone_thinner_than_a_cell_blocks_it(plan_site, add_zone, get_access):
    add_zone(plan_site, "restricted", build_rectangle(3.01, 0, 3.02, 6))

    assert get_access(plan_site, 3.05, 3) == Access.BLOCKED


def test_deleting_a_zone_reopens_the_floor_under_a_new_revision(client, plan_site, add_zone, get_access):
    zone = add_zone(plan_site, "restricted", build_rectangle(2, 2, 4, 4)).json()

    client.delete(f"/zones/{zone['id']}")

    assert get_access(plan_site, 3, 3) == Access.WALKABLE
    assert client.get(f"/sites/{plan_site['id']}").json()["revision"] == plan_site["revision"] + 2


def test_outline_that_crosses_itself_is_refused(plan_site, add_zone):
    assert (
        add_zone(plan_site, "walkway", [[0, 0], [2, 2], [2, 0], [0, 2]]).json()["code"] == "invalid_polygon"
    )
