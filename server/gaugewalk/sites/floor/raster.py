"""A rectangle of square cells over a site, and drawing on it."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from enum import IntEnum
from typing import Self

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageDraw
from scipy import ndimage

from gaugewalk.sites.floor.scan import Points

Mask = NDArray[np.bool_]
Cells = NDArray[np.uint8]

MAX_SITE_EXTENT_M = 300


class Surface(IntEnum):
    UNSCANNED = 0
    FLOOR = 1
    EQUIPMENT = 2
    WALL = 3


@dataclass(frozen=True)
class Raster:
    """Arrays on a raster are indexed [row, column]. Row 0 is at `min_y` and column 0 at `min_x`."""

    min_x: float
    min_y: float
    cell_size: float
    column_count: int
    row_count: int

    @classmethod
    def enclose_points(cls, points: Points, *, cell_size: float, margin: float) -> Self:
        """Return the raster that covers `points` and `margin`, with its edges on whole metres."""
        minimum = np.floor(points[:, :2].min(axis=0) - margin)
        maximum = np.ceil(points[:, :2].max(axis=0) + margin)
        column_count, row_count = np.round((maximum - minimum) / cell_size).astype(int).tolist()
        return cls(float(minimum[0]), float(minimum[1]), cell_size, column_count, row_count)

    @property
    def shape(self) -> tuple[int, int]:
        return self.row_count, self.column_count

    @property
    def width(self) -> float:
        return self.column_count * self.cell_size

    @property
    def height(self) -> float:
        return self.row_count * self.cell_size

    def count_cells(self, length: float) -> int:
        return math.ceil(length / self.cell_size - 1e-9)

    def count_points(self, points: Points) -> NDArray[np.int64]:
        columns, rows = self._locate_points(points).T
        counts = np.bincount(rows * self.column_count + columns, minlength=math.prod(self.shape))
        return counts.reshape(self.shape)

    def fill_polygons(self, polygons: Iterable[Points]) -> Mask:
        """Return the cells inside or on the outline of `polygons`. One with no area gives a line."""
        image = Image.new("1", (self.column_count, self.row_count))
        canvas = ImageDraw.Draw(image)
        for polygon in polygons:
            vertices = self._locate_points(polygon).ravel().tolist()
            canvas.polygon(vertices, fill=1)
            canvas.line([*vertices, *vertices[:2]], fill=1)
        return np.array(image)

    def fill_geometry(self, geometry: shapely.Geometry) -> Mask:
        """Return the cells whose centre lies in `geometry`."""
        mask = np.zeros(self.shape, dtype=bool)
        x = self.min_x + (np.arange(self.column_count) + 0.5) * self.cell_size
        y = self.min_y + (np.arange(self.row_count) + 0.5) * self.cell_size
        min_x, min_y, max_x, max_y = geometry.bounds
        columns = slice(*np.searchsorted(x, [min_x, max_x]))
        rows = slice(*np.searchsorted(y, [min_y, max_y]))
        mask[rows, columns] = shapely.contains_xy(geometry, x[np.newaxis, columns], y[rows, np.newaxis])
        return mask

    def _locate_points(self, points: Points) -> NDArray[np.int64]:
        return np.floor((points[:, :2] - [self.min_x, self.min_y]) / self.cell_size).astype(np.int64)


def dilate_mask(mask: Mask, size: int) -> Mask:
    """Grow `mask` with a square of `size` cells. Squares keep a squared site's corners."""
    return np.asarray(ndimage.maximum_filter(mask, size=size))


def erode_mask(mask: Mask, size: int) -> Mask:
    return np.asarray(ndimage.minimum_filter(mask, size=size))


def close_gaps(mask: Mask, size: int) -> Mask:
    return erode_mask(dilate_mask(mask, size), size)


def remove_thin_parts(mask: Mask, size: int) -> Mask:
    return dilate_mask(erode_mask(mask, size), size)
