"""Finds the height of the floor and the direction of the main walls in a scan."""

import math

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy import ndimage

from gaugewalk.sites.floor.scan import Points, Scan

LEVEL_BIN_M = 0.05
LEVEL_CELL_M = 0.25
# A level counts as large from this area, and from this share of the largest level's area.
MIN_LEVEL_AREA_M2 = 0.5
MIN_LEVEL_AREA_SHARE = 0.1
MIN_CAMERA_HEIGHT_M = 0.7
MAX_CAMERA_HEIGHT_M = 2.5
TYPICAL_CAMERA_HEIGHT_M = 1.4

MIN_WALL_POINT_HEIGHT_M = 0.3
WALL_SAMPLE_SPACING_M = 0.1
MIN_WALL_SAMPLE_COUNT = 20
MAX_WALL_SAMPLE_COUNT = 20_000
# Each pass is (half range in degrees, step in degrees, histogram bin in metres).
ANGLE_SEARCH_PASSES = ((45, 1, 0.3), (1.5, 0.05, 0.08))


def estimate_floor_height(scan: Scan) -> float:
    """Return the z of the lowest large level.

    A desk or a platform often holds more points than the floor, and reflections put a few points below it,
    so levels are compared by the area that they cover.
    """
    camera_height = float(np.median(scan.trajectory[:, 2]))
    bin_edges = np.arange(camera_height - MAX_CAMERA_HEIGHT_M, camera_height, LEVEL_BIN_M, dtype=float)
    areas = _measure_level_areas(scan, bin_edges)
    heights = bin_edges[:-1] + LEVEL_BIN_M / 2
    is_peak = areas == ndimage.maximum_filter1d(areas, size=7)
    is_large = areas >= max(MIN_LEVEL_AREA_M2, MIN_LEVEL_AREA_SHARE * areas.max())
    levels = heights[is_peak & is_large & (heights <= camera_height - MIN_CAMERA_HEIGHT_M)]
    return float(levels[0]) if len(levels) else camera_height - TYPICAL_CAMERA_HEIGHT_M


def estimate_rotation(scan: Scan, floor_height: float) -> float:
    """Return the smallest rotation, in radians, that makes the main walls parallel to the axes."""
    samples = _sample_walls(scan, floor_height)
    if len(samples) < MIN_WALL_SAMPLE_COUNT:
        return 0
    best_angle = 0.0
    for half_range, step, bin_size in ANGLE_SEARCH_PASSES:
        angles = best_angle + np.radians(np.arange(-half_range, half_range + step / 2, step))
        scores = [_score_alignment(samples, angle, bin_size) for angle in angles]
        best_angle = float(angles[np.argmax(scores)])
    return 0 if abs(best_angle) < math.radians(0.2) else best_angle


def _measure_level_areas(scan: Scan, bin_edges: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return, for each height bin, the area that points or horizontal planes cover."""
    cells = _keep_one_per_cell(scan.points - [0, 0, bin_edges[0]], [LEVEL_CELL_M, LEVEL_CELL_M, LEVEL_BIN_M])
    cell_counts, _ = np.histogram(cells[:, 2] + bin_edges[0], bin_edges)
    planes = scan.horizontal_planes
    plane_areas, _ = np.histogram(
        [plane[:, 2].mean() for plane in planes],
        bin_edges,
        weights=[shapely.Polygon(plane[:, :2]).area for plane in planes],
    )
    return np.asarray(cell_counts * LEVEL_CELL_M**2 + plane_areas)


def _sample_walls(scan: Scan, floor_height: float) -> Points:
    wall_points = scan.points[scan.points[:, 2] > floor_height + MIN_WALL_POINT_HEIGHT_M, :2]
    outlines = [shapely.LinearRing(plane[:, :2]) for plane in scan.vertical_planes]
    outline_points = shapely.get_coordinates(shapely.segmentize(outlines, WALL_SAMPLE_SPACING_M))
    samples = _keep_one_per_cell(np.concatenate([wall_points, outline_points]), [WALL_SAMPLE_SPACING_M] * 2)
    return np.random.default_rng(0).permutation(samples)[:MAX_WALL_SAMPLE_COUNT]


def _keep_one_per_cell(points: Points, cell_size: list[float]) -> Points:
    if not len(points):
        return points
    cells = np.floor(points / cell_size).astype(np.int64)
    cells -= cells.min(axis=0)
    _, indexes = np.unique(np.ravel_multi_index(cells.T, cells.max(axis=0) + 1), return_index=True)
    return points[indexes]


def _score_alignment(samples: Points, angle: float, bin_size: float) -> float:
    """Return how sharply `samples`, turned by `angle`, pile up when projected onto the two axes."""
    cosine, sine = math.cos(angle), math.sin(angle)
    x, y = samples.T
    score = 0.0
    for projection in (x * cosine - y * sine, x * sine + y * cosine):
        # Smoothing a finer histogram keeps the score from depending on where the bin edges fall.
        counts = np.bincount(((projection - projection.min()) / (bin_size / 4)).astype(int))
        smoothed_counts = np.convolve(counts, [1, 2, 3, 4, 3, 2, 1])
        score += float(np.square(smoothed_counts).sum())
    return score
