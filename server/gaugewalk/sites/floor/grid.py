"""The walkable grid that the app routes on."""

from enum import IntEnum

import numpy as np
import shapely
from numpy.typing import NDArray

from gaugewalk.sites.floor.raster import Cells, Raster, Surface

# The first size that gives at most `PREFERRED_CELL_COUNT` cells is used. A door needs three cells.
CELL_SIZES_M = (0.1, 0.2, 0.25)
PREFERRED_CELL_COUNT = 700_000


class Access(IntEnum):
    BLOCKED = 0
    WALKABLE = 1
    WALKWAY = 2


def resample_surfaces(source: Raster, surfaces: Cells) -> tuple[Raster, Cells]:
    """Return the grid's raster and surfaces. A cell is floor only if all that it overlaps is floor."""
    area = source.width * source.height
    cell_size = next(
        (size for size in CELL_SIZES_M if area / size**2 <= PREFERRED_CELL_COUNT), CELL_SIZES_M[-1]
    )
    column_count, row_count = (
        max(int(length / cell_size + 1e-6), 1) for length in (source.width, source.height)
    )
    raster = Raster(source.min_x, source.min_y, cell_size, column_count, row_count)

    def find_overlaps(mask: NDArray[np.bool_]) -> NDArray[np.bool_]:
        for axis, count in enumerate(raster.shape):
            edges = np.arange(count + 1) * cell_size / source.cell_size
            starts = np.floor(edges[:-1] + 1e-6).astype(int)
            last_indexes = np.minimum(np.ceil(edges[1:] - 1e-6).astype(int), mask.shape[axis]) - 1
            mask = np.logical_or.reduceat(mask, starts, axis) | mask.take(last_indexes, axis)
        return mask

    grid_surfaces = np.full(raster.shape, Surface.FLOOR, dtype=np.uint8)
    grid_surfaces[find_overlaps(surfaces == Surface.UNSCANNED)] = Surface.UNSCANNED
    grid_surfaces[find_overlaps(surfaces >= Surface.EQUIPMENT)] = Surface.EQUIPMENT
    return raster, grid_surfaces


def compute_access(
    raster: Raster,
    surfaces: Cells,
    *,
    walkways: list[shapely.Geometry],
    restricted_zones: list[shapely.Geometry],
) -> Cells:
    """A walkway overrides obstacles but not unscanned space. A restricted zone overrides everything."""
    access = np.where(surfaces == Surface.FLOOR, Access.WALKABLE, Access.BLOCKED).astype(np.uint8)
    for walkway in walkways:
        access[raster.fill_geometry(walkway) & (surfaces != Surface.UNSCANNED)] = Access.WALKWAY
    half_cell_diagonal = raster.cell_size / np.sqrt(2)
    for zone in restricted_zones:
        access[raster.fill_geometry(zone.buffer(half_cell_diagonal))] = Access.BLOCKED
    return access


def encode_runs(cells: Cells) -> tuple[list[int], list[int]]:
    """Return the value and the length of each run of equal cells, in row-major order."""
    values = cells.ravel()
    starts = np.concatenate([[0], np.flatnonzero(values[1:] != values[:-1]) + 1])
    return values[starts].tolist(), np.diff(starts, append=len(values)).tolist()
