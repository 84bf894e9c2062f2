"""What one AR session captured, in metres with z up."""

import io
import math
from dataclasses import dataclass
from itertools import pairwise
from typing import Self

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

# An array of shape (count, 2) or (count, 3).
Points = NDArray[np.float64]

# A feature point this far from the camera is a triangulation error or a view through a window.
MAX_SENSOR_RANGE_M = 15
MAX_HORIZONTAL_PLANE_RISE_M = 0.15


@dataclass(frozen=True)
class Scan:
    trajectory: Points
    points: Points
    # Each plane is its boundary polygon, with at least three vertices.
    planes: list[Points]

    @property
    def horizontal_planes(self) -> list[Points]:
        return [plane for plane in self.planes if np.ptp(plane[:, 2]) <= MAX_HORIZONTAL_PLANE_RISE_M]

    @property
    def vertical_planes(self) -> list[Points]:
        return [plane for plane in self.planes if np.ptp(plane[:, 2]) > MAX_HORIZONTAL_PLANE_RISE_M]

    def transform(self, rotation: float, floor_height: float) -> "Scan":
        return Scan(
            transform_points(self.trajectory, rotation, floor_height),
            transform_points(self.points, rotation, floor_height),
            [transform_points(plane, rotation, floor_height) for plane in self.planes],
        )

    def remove_distant_points(self) -> "Scan":
        camera_positions = np.unique(self.trajectory[:, :2].round(), axis=0)
        distances, _ = KDTree(camera_positions).query(
            self.points[:, :2], distance_upper_bound=MAX_SENSOR_RANGE_M
        )
        return Scan(self.trajectory, self.points[np.isfinite(distances)], self.planes)

    def encode(self) -> bytes:
        buffer = io.BytesIO()
        np.savez(
            buffer,
            trajectory=self.trajectory.astype(np.float32),
            points=self.points.astype(np.float32),
            plane_vertices=np.concatenate([np.empty((0, 3)), *self.planes]),
            plane_offsets=np.cumsum([0, *map(len, self.planes)]),
        )
        return buffer.getvalue()

    @classmethod
    def decode(cls, content: bytes) -> Self:
        arrays = dict(np.load(io.BytesIO(content)))
        planes = [arrays["plane_vertices"][start:end] for start, end in pairwise(arrays["plane_offsets"])]
        return cls(arrays["trajectory"].astype(float), arrays["points"].astype(float), planes)


def transform_points(points: Points, rotation: float, floor_height: float) -> Points:
    """Turn `points` counterclockwise about the z axis by `rotation` radians, and lower the floor to z = 0."""
    cosine, sine = math.cos(rotation), math.sin(rotation)
    x, y, z = points.T
    return np.column_stack([x * cosine - y * sine, x * sine + y * cosine, z - floor_height])
