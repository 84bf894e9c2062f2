import math
from dataclasses import replace

import numpy as np
import pytest

from dev.simulator.scanning import simulate_scan
from gaugewalk.sites.floor.classification import classify_scans
from gaugewalk.sites.floor.frame import estimate_floor_height, estimate_rotation
from gaugewalk.sites.floor.grid import resample_surfaces
from gaugewalk.sites.floor.raster import Raster, Surface
from gaugewalk.sites.floor.scan import Scan
from gaugewalk.sites.tests.scans import ROOM, build_horizontal_plane

CAMERA_AT_ORIGIN = np.zeros((1, 3))


def sample_level(*, side_length, z, point_count):
    generator = np.random.default_rng(point_count)
    xy = generator.uniform(0, side_length, (point_count, 2))
    return np.column_stack([xy, generator.normal(z, 0.015, point_count)])


def classify_point(scans, x, y):
    raster, surfaces = classify_scans(scans)
    return surfaces[int((y - raster.min_y) / raster.cell_size), int((x - raster.min_x) / raster.cell_size)]


def test_floor_is_the_lowest_large_level_not_the_most_populated():
    desk = sample_level(side_length=3, z=-0.75, point_count=12_000)
    floor = sample_level(side_length=2, z=-1.45, point_count=300)

    scan = Scan(CAMERA_AT_ORIGIN, np.concatenate([desk, floor]), planes=[])

    assert estimate_floor_height(scan) == pytest.approx(-1.45, abs=0.05)


def test_reflection_below_the_floor_is_not_the_floor():
    floor = sample_level(side_length=5, z=-1.45, point_count=2000)
    reflection = sample_level(side_length=0.4, z=-2.2, point_count=3000)

    scan = Scan(CAMERA_AT_ORIGIN, np.concatenate([floor, reflection]), planes=[])

    assert estimate_floor_height(scan) == pytest.approx(-1.45, abs=0.05)


@pytest.mark.parametrize("degrees", [-40, -7.3, 0, 22.5, 31 + 90])
def test_rotation_squares_the_walls(degrees):
    scan = simulate_scan(ROOM).transform(math.radians(degrees), 0)

    remaining_angle = math.remainder(degrees + math.degrees(estimate_rotation(scan, 0)), 90)

    assert remaining_angle == pytest.approx(0, abs=0.3)


@pytest.mark.parametrize(
    ("point", "expected_surface"),
    [
        ((3, 3), Surface.FLOOR),
        ((7, 4), Surface.EQUIPMENT),
        ((5, 0.02), Surface.WALL),
        ((5, -0.6), Surface.UNSCANNED),
    ],
)
def test_room_is_classified(point, expected_surface):
    assert classify_point([simulate_scan(ROOM)], *point) == expected_surface


def test_inside_of_equipment_seen_only_from_its_sides_is_equipment():
    tank = {"min": [3, 2], "max": [6, 5], "height": 2.8}

    assert classify_point([simulate_scan({**ROOM, "equipment": [tank]})], 4.5, 3.5) == Surface.EQUIPMENT


def test_overhead_pipe_does_not_block_the_floor():
    scan = simulate_scan(ROOM)
    pipe = np.array(build_horizontal_plane(1, 3, 4, 3.5, z=2.4))

    assert classify_point([replace(scan, planes=[*scan.planes, pipe])], 2, 3.2) == Surface.FLOOR


def test_walking_through_a_wall_plane_opens_a_doorway():
    scan = simulate_scan({**ROOM, "walls": [*ROOM["walls"], [[4, 0], [4, 6]]]})

    assert classify_point([scan], 4, 1) == Surface.FLOOR
    assert classify_point([scan], 4, 3) == Surface.WALL


def test_walking_close_to_a_wall_leaves_it_whole():
    scan = simulate_scan({**ROOM, "walk": [[1, 0.3], [9, 0.3]]})

    assert classify_point([scan], 5, 0.02) == Surface.WALL


def test_pose_jump_across_a_wall_opens_no_doorway():
    scan = simulate_scan({**ROOM, "walls": [*ROOM["walls"], [[4, 0], [4, 6]]]})
    trajectory = scan.trajectory[np.abs(scan.trajectory[:, 0] - 4) >= 1]

    assert classify_point([replace(scan, trajectory=trajectory)], 4, 1) == Surface.WALL


def test_holding_the_phone_over_equipment_leaves_it_an_obstacle():
    scan = simulate_scan({**ROOM, "walk": [[1, 4], [7, 4]]})

    assert classify_point([scan], 6.5, 4) == Surface.EQUIPMENT


def test_rescan_removes_equipment_only_where_it_walked():
    rescan = simulate_scan({**ROOM, "equipment": [], "walk": [[1, 3.3], [9, 3.3]]})

    assert classify_point([simulate_scan(ROOM), rescan], 7, 3.3) == Surface.FLOOR
    assert classify_point([simulate_scan(ROOM), rescan], 7, 4.6) == Surface.EQUIPMENT


def test_line_thinner_than_a_grid_cell_blocks_it():
    source = Raster(0, 0, cell_size=0.03, column_count=100, row_count=100)
    surfaces = np.full(source.shape, Surface.FLOOR, dtype=np.uint8)
    surfaces[:, 43] = Surface.WALL  # From x = 1.29 to 1.32, which overlaps two cells of 0.1 m.

    _, grid_surfaces = resample_surfaces(source, surfaces)

    assert np.flatnonzero(grid_surfaces[0] != Surface.FLOOR).tolist() == [12, 13]
