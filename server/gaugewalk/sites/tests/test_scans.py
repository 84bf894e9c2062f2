import io
import math
from uuid import uuid4

import pytest
from PIL import Image

from dev.simulator.scanning import build_scan_body, simulate_scan
from gaugewalk.sites import parsers
from gaugewalk.sites.floor.grid import Access
from gaugewalk.sites.models import SiteScan
from gaugewalk.sites.services import floors
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.tests.factories import DeviceFactory, MarkerFactory
from gaugewalk.sites.tests.scans import ROOM, build_horizontal_plane

ANNEX = {
    **ROOM,
    "floor": [[10, 0], [16, 0], [16, 6], [10, 6]],
    "walls": [],
    "equipment": [{"min": [14, 4], "max": [15, 5], "height": 1}],
    "walk": [[9, 1], [15, 1]],
}


def test_image_shows_each_surface_at_its_site_coordinates(client, build_site, room_scan):
    site = build_site(scan=room_scan)

    image = Image.open(io.BytesIO(client.get(site["floor_image_url"]).getvalue())).convert("RGBA")

    def get_color(x, y):
        bounds, scale = site["bounds"], site["scale_m_per_px"]
        return image.getpixel((int((x - bounds["min_x"]) / scale), int((bounds["max_y"] - y) / scale)))

    assert get_color(7, 2) == (255, 255, 255, 255)
    assert get_color(7, 4) == (0xD4, 0xD5, 0xDA, 255)
    assert get_color(-0.8, 3)[3] == 0


def test_site_has_no_grid_until_it_is_built(client, room_scan):
    site = client.post("/sites", {"name": "Hall", "scan": room_scan}).json()

    response = client.get(f"/sites/{site['id']}/grid")

    assert (site["floor_status"], site["floor_image_url"]) == ("building", None)
    assert (response.status_code, response.json()["code"]) == (409, "floor_not_built")


def test_scan_with_only_a_path_gives_a_walkable_corridor(build_site, get_access):
    site = build_site(scan={"trajectory": [[x, 0, 1.4] for x in range(6)], "points": [], "planes": []})

    assert (get_access(site, 2.5, 0), get_access(site, 2.5, 1)) == (Access.WALKABLE, Access.BLOCKED)


def test_marker_pose_is_turned_with_the_floor(client, build_site, organization):
    marker, angle = MarkerFactory(organization=organization), 0.5
    scan = build_scan_body(simulate_scan(ROOM).transform(angle, 1.4))
    pose = {"x": 5 * math.cos(angle), "y": 5 * math.sin(angle), "z": 0.1, "yaw": math.pi / 2 + angle}

    site = build_site(scan={**scan, "markers": [{"id": marker.id, **pose}]})

    placed = client.get(f"/markers/{marker.id}").json()
    assert placed["site_id"] == site["id"]
    assert [placed[name] for name in pose] == pytest.approx([5, 0, 1.5, math.pi / 2], abs=0.04)


def test_scan_cannot_move_a_marker_of_another_organization(build_site, room_scan):
    marker = MarkerFactory()

    build_site(scan={**room_scan, "markers": [{"id": marker.id, "x": 1, "y": 1, "z": 1, "yaw": 0}]})

    marker.refresh_from_db()
    assert marker.site is None


def test_table_plane_is_an_obstacle(build_site, get_access, room_scan):
    room_scan["planes"].append({"vertices": build_horizontal_plane(2, 3, 4, 4, z=0.75)})

    assert get_access(build_site(scan=room_scan), 3, 3.5) == Access.BLOCKED


def test_later_plane_replaces_the_one_with_its_id(build_site, get_access, room_scan):
    room_scan["planes"] += [
        {"id": "table", "vertices": build_horizontal_plane(1, 3, 2, 4, z=0.75)},
        {"id": "table", "vertices": build_horizontal_plane(3, 3, 4, 4, z=0.75)},
    ]

    site = build_site(scan=room_scan)

    assert (get_access(site, 1.5, 3.5), get_access(site, 3.5, 3.5)) == (Access.WALKABLE, Access.BLOCKED)


def test_plane_without_vertices_is_ignored(build_site, room_scan):
    room_scan["planes"] += [{"id": "empty", "vertices": []}, {"id": "absent"}]

    assert build_site(scan=room_scan)["floor_status"] == "ready"


def test_stray_point_does_not_enlarge_the_site(build_site, room_scan):
    room_scan["points"].append([9000, 9000, 0])

    assert build_site(scan=room_scan)["bounds"]["max_x"] < 12


def test_rescan_extends_the_site_and_keeps_its_pins(client, build_site, get_access, room_scan, organization):
    site = build_site(scan=room_scan)
    device = DeviceFactory(organization=organization, site_id=site["id"], x=7, y=4, pinned=True)

    client.post(f"/sites/{site['id']}/scans", build_scan_body(simulate_scan(ANNEX)))
    build_due_floors()

    pin = client.get(f"/devices/{device.id}").json()
    assert get_access(site, pin["x"], pin["y"]) == Access.BLOCKED
    assert (get_access(site, 10, 1), get_access(site, 13, 3)) == (Access.WALKABLE, Access.WALKABLE)


def test_repeated_rescan_is_stored_once(client, build_site, room_scan):
    site, rescan = build_site(scan=room_scan), {**room_scan, "id": uuid4()}

    responses = [client.post(f"/sites/{site['id']}/scans", rescan) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert SiteScan.objects.count() == 2


def test_failed_rebuild_keeps_the_last_floor(client, build_site, room_scan, monkeypatch):
    site = build_site(scan=room_scan)
    client.post(f"/sites/{site['id']}/scans", room_scan)
    monkeypatch.setattr(floors, "classify_scans", lambda scans: 1 / 0)

    build_due_floors()

    rebuilt_site = client.get(f"/sites/{site['id']}").json()
    assert (rebuilt_site["floor_status"], rebuilt_site["floor_image_id"]) == (
        "failed",
        site["floor_image_id"],
    )


@pytest.mark.parametrize(
    ("changes", "expected_code", "expected_field"),
    [
        ({"trajectory": []}, "min_length", "scan.trajectory"),
        ({"points": [[1, 2]]}, "invalid", "scan.points"),
        ({"points": [[1, 2, 3], [1, 2]]}, "invalid", "scan.points"),
        ({"points": [[1, 2, None]]}, "invalid", "scan.points"),
        ({"points": [[1, 2, 1e30]]}, "invalid", "scan.points"),
        ({"trajectory": [[0, 0, 1]] * 100_001}, "max_length", "scan.trajectory"),
        ({"trajectory": [[0, 0, 1], [301, 0, 1]]}, "site_too_large", "scan"),
    ],
)
def test_invalid_scan_is_refused(client, room_scan, changes, expected_code, expected_field):
    error = client.post("/sites", {"name": "Hall", "scan": {**room_scan, **changes}}).json()

    assert (error["code"], error["field"]) == (expected_code, expected_field)
    assert client.get("/sites").json()["results"] == []


def test_oversized_body_is_refused(client, room_scan, monkeypatch):
    monkeypatch.setattr(parsers, "MAX_SCAN_BYTES", 1000)

    response = client.post("/sites", {"name": "Hall", "scan": room_scan})

    assert (response.status_code, response.json()["code"]) == (413, "scan_too_large")


def test_manager_may_not_create_a_site(create_client, manager, room_scan):
    assert create_client(manager).post("/sites", {"name": "Hall", "scan": room_scan}).status_code == 403


def test_scan_in_a_site_update_is_refused(client, room_scan):
    site = client.post("/sites", {"name": "Hall", "scan": room_scan}).json()

    response = client.patch(f"/sites/{site['id']}", {"scan": {"trajectory": [[0, 0, 1.4]]}})

    assert (response.status_code, response.json()["field"]) == (400, "scan")
