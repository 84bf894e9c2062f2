"""Simulates the AR scan of a plant, for the demo data, the tests and the benchmarks."""

import json
from itertools import pairwise
from pathlib import Path
from typing import Any

import numpy as np
import shapely

from gaugewalk.sites.floor.scan import Points, Scan

# The keys are those of dev/demo/plant_geometry.json.
PlantGeometry = dict[str, Any]

CAMERA_HEIGHT_M = 1.4
STEP_LENGTH_M = 0.25
POINT_NOISE_M = 0.02


def load_demo_geometry() -> PlantGeometry:
    geometry: PlantGeometry = json.loads(
        (Path(__file__).parent.parent / "demo" / "plant_geometry.json").read_text()
    )
    return geometry


def simulate_scan(geometry: PlantGeometry, *, points_per_m2: float = 30) -> Scan:
    """Return planes for the floor and the walls, and noisy feature points on every face."""
    generator = np.random.default_rng(0)
    wall_planes = [_build_face(start, end, geometry["wall_height"]) for start, end in geometry["walls"]]
    faces = list(wall_planes)
    for equipment in geometry["equipment"]:
        corners = shapely.get_coordinates(shapely.box(*equipment["min"], *equipment["max"]))
        faces += [_build_face(start, end, equipment["height"]) for start, end in pairwise(corners)]
        faces.append(_set_height(corners[:4], equipment["height"]))
    points = np.concatenate([_sample_rectangle(face, points_per_m2, generator) for face in faces])
    walk = shapely.get_coordinates(shapely.LineString(geometry["walk"]).segmentize(STEP_LENGTH_M))
    return Scan(
        trajectory=_set_height(walk, CAMERA_HEIGHT_M),
        points=points + generator.normal(0, POINT_NOISE_M, points.shape),
        planes=[_set_height(np.array(geometry["floor"]), 0), *wall_planes],
    )


def build_scan_body(scan: Scan) -> dict[str, Any]:
    return {
        "trajectory": scan.trajectory.round(3).tolist(),
        "points": scan.points.round(3).tolist(),
        "planes": [{"vertices": plane.round(3).tolist()} for plane in scan.planes],
        "markers": [],
    }


def _build_face(start: Points, end: Points, height: float) -> Points:
    return np.array([[*start, 0], [*end, 0], [*end, height], [*start, height]], dtype=float)


def _set_height(points: Points, height: float) -> Points:
    return np.column_stack([points, np.full(len(points), height)]).astype(float)


def _sample_rectangle(corners: Points, points_per_m2: float, generator: np.random.Generator) -> Points:
    edges = corners[[1, 3]] - corners[0]
    point_count = int(np.linalg.norm(edges, axis=1).prod() * points_per_m2)
    return np.asarray(corners[0] + generator.random((point_count, 2)) @ edges)
