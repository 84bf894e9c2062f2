"""Turns scans, in site coordinates with the floor at z = 0, into a surface for each cell."""

from dataclasses import dataclass
from functools import reduce

import numpy as np
from scipy import ndimage

from gaugewalk.sites.floor.raster import (
    Cells,
    Mask,
    Raster,
    Surface,
    close_gaps,
    dilate_mask,
    remove_thin_parts,
)
from gaugewalk.sites.floor.scan import Points, Scan

CELL_SIZE_M = 0.1
RASTER_MARGIN_M = 2
CROP_MARGIN_CELLS = 10

MAX_FLOOR_DEVIATION_M = 0.15
# Pipes and ceilings above this height do not obstruct a person.
HEADROOM_M = 2.0
MIN_WALL_HEIGHT_M = 1.6
# Consecutive camera positions further apart than this are a tracking gap, not a step.
MAX_STEP_M = 1.5
# Fewer obstacle points than this in a square of 5 cells are noise.
MIN_OBSTACLE_POINT_COUNT = 3

# Sides of squares, in cells.
PATH_WIDTH = 7
FLOOR_GAP = 13
OBSTACLE_GAP = 5
MIN_EQUIPMENT_THICKNESS = 7
MIN_WALL_LENGTH = 12


@dataclass(frozen=True)
class Evidence:
    floor: Mask
    # The cells that the camera passed over, and those within a person's width of them.
    track: Mask
    path: Mask
    obstacles: Mask
    tall_obstacles: Mask


def classify_scans(scans: list[Scan]) -> tuple[Raster, Cells]:
    """Merge `scans`, oldest first."""
    geometry = [part for scan in scans for part in (scan.trajectory, scan.points, *scan.planes)]
    raster = Raster.enclose_points(np.concatenate(geometry), cell_size=CELL_SIZE_M, margin=RASTER_MARGIN_M)
    evidence = reduce(_merge_evidence, (_collect_evidence(scan, raster) for scan in scans))

    outlines = close_gaps(evidence.obstacles, OBSTACLE_GAP)
    obstacles = outlines | _find_enclosed_areas(outlines, evidence)
    floor = close_gaps(evidence.floor | evidence.path | obstacles, FLOOR_GAP)
    # Closing also fills the corners behind walls, where nothing was seen.
    floor = _keep_regions(floor & ~obstacles, containing=evidence.floor | evidence.path)

    surfaces = np.full(raster.shape, Surface.UNSCANNED, dtype=np.uint8)
    surfaces[floor] = Surface.FLOOR
    surfaces[obstacles] = Surface.EQUIPMENT
    surfaces[_find_walls(obstacles, evidence.tall_obstacles)] = Surface.WALL
    return _crop_to_content(raster, surfaces)


def _collect_evidence(scan: Scan, raster: Raster) -> Evidence:
    heights = scan.points[:, 2]
    floor_points = scan.points[np.abs(heights) <= MAX_FLOOR_DEVIATION_M]
    floor_planes = [plane for plane in scan.planes if np.abs(plane[:, 2]).max() <= MAX_FLOOR_DEVIATION_M]
    track = raster.fill_polygons(_list_steps(scan.trajectory))

    obstacles = _find_obstacles(scan, raster, min_height=MAX_FLOOR_DEVIATION_M)
    tall_obstacles = _find_obstacles(scan, raster, min_height=MIN_WALL_HEIGHT_M)
    # A wall's plane often spans its doorway, and the camera cannot have passed through a wall. It can have
    # passed over a table, so low obstacles stay.
    doorways = _find_crossings(track, tall_obstacles)
    return Evidence(
        floor=(raster.count_points(floor_points) > 0) | raster.fill_polygons(floor_planes),
        track=track,
        path=dilate_mask(track, PATH_WIDTH),
        obstacles=obstacles & ~doorways,
        tall_obstacles=tall_obstacles & ~doorways,
    )


def _find_obstacles(scan: Scan, raster: Raster, *, min_height: float) -> Mask:
    """Return the cells that hold anything between `min_height` and the headroom."""
    heights = scan.points[:, 2]
    counts = raster.count_points(scan.points[(heights > min_height) & (heights < HEADROOM_M)])
    neighbourhood_counts = ndimage.correlate(counts, np.ones((5, 5), dtype=counts.dtype))
    planes = [
        plane for plane in scan.planes if plane[:, 2].max() > min_height and plane[:, 2].min() < HEADROOM_M
    ]
    return np.asarray(
        ((counts > 0) & (neighbourhood_counts >= MIN_OBSTACLE_POINT_COUNT)) | raster.fill_polygons(planes)
    )


def _find_crossings(track: Mask, obstacles: Mask) -> Mask:
    """Return an opening of a person's width wherever `track` passes through `obstacles`, not beside them."""
    return dilate_mask(dilate_mask(track, 2) & obstacles, PATH_WIDTH)


def _list_steps(trajectory: Points) -> list[Points]:
    """Return a segment for each step, and a segment of no length where tracking had a gap."""
    ends = np.concatenate([trajectory[1:], trajectory[-1:]])
    is_gap = np.linalg.norm(ends - trajectory, axis=1) > MAX_STEP_M
    ends[is_gap] = trajectory[is_gap]
    return list(np.stack([trajectory, ends], axis=1))


def _merge_evidence(earlier: Evidence, later: Evidence) -> Evidence:
    """An earlier obstacle is gone only where the later scan walked: not seeing it again proves nothing."""
    removed_obstacles = _find_crossings(later.track, earlier.obstacles)
    return Evidence(
        floor=earlier.floor | later.floor,
        track=earlier.track | later.track,
        path=earlier.path | later.path,
        obstacles=(earlier.obstacles & ~removed_obstacles) | later.obstacles,
        tall_obstacles=(earlier.tall_obstacles & ~removed_obstacles) | later.tall_obstacles,
    )


def _find_enclosed_areas(outlines: Mask, evidence: Evidence) -> Mask:
    """Return the insides of equipment. A floor plane extends under equipment, so only the path counts."""
    # A gap too small to stand in is a bare patch on top of equipment, even if the camera passed over it.
    is_open = evidence.path & remove_thin_parts(~outlines, PATH_WIDTH)
    is_open[0, 0] = True  # The margin, and with it everything outside the building.
    return ~outlines & ~_keep_regions(~outlines, containing=is_open)


def _keep_regions(mask: Mask, *, containing: Mask) -> Mask:
    labels, region_count = ndimage.label(mask)
    is_kept = np.zeros(region_count + 1, dtype=bool)
    is_kept[labels[containing & mask]] = True
    return np.asarray(is_kept[labels])


def _find_walls(obstacles: Mask, tall_obstacles: Mask) -> Mask:
    """Return the obstacles that are thin, tall and long."""
    thick_parts = remove_thin_parts(obstacles, MIN_EQUIPMENT_THICKNESS)
    thin_parts = obstacles & ~dilate_mask(thick_parts, 3)
    candidates = thin_parts & dilate_mask(tall_obstacles, MIN_EQUIPMENT_THICKNESS)
    labels, _ = ndimage.label(candidates, structure=np.ones((3, 3)))
    lengths = [max(axis.stop - axis.start for axis in box) for box in ndimage.find_objects(labels)]
    return np.asarray((np.array([0, *lengths]) >= MIN_WALL_LENGTH)[labels])


def _crop_to_content(raster: Raster, surfaces: Cells) -> tuple[Raster, Cells]:
    (rows, columns), *_ = ndimage.find_objects((surfaces != Surface.UNSCANNED).astype(np.uint8))
    cropped_surfaces = np.pad(surfaces[rows, columns], CROP_MARGIN_CELLS)
    cropped_raster = Raster(
        min_x=round(raster.min_x + (columns.start - CROP_MARGIN_CELLS) * raster.cell_size, 6),
        min_y=round(raster.min_y + (rows.start - CROP_MARGIN_CELLS) * raster.cell_size, 6),
        cell_size=raster.cell_size,
        column_count=cropped_surfaces.shape[1],
        row_count=cropped_surfaces.shape[0],
    )
    return cropped_raster, cropped_surfaces
