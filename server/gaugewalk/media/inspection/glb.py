"""Validates a binary glTF 2.0 model and measures its default scene."""

import itertools
import json
import struct
from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO, Any

import numpy as np
from numpy.typing import NDArray

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.media.inspection.errors import UnsupportedFileError

Matrix = NDArray[np.float64]

# Magic, version, file length, then the first chunk's length and type.
HEADER = struct.Struct("<4sIII4s")
# The integer that stands for 1.0 in a normalized accessor, by component type.
NORMALIZED_MAXIMA = {5120: 127, 5121: 255, 5122: 32767, 5123: 65535}


@dataclass(frozen=True)
class BoundingBox:
    size: list[float]
    center: list[float]


def measure_model(file: IO[bytes], size_bytes: int) -> BoundingBox:
    try:
        document = _read_document(file, size_bytes)
        _require_embedded_resources(document)
        corners = np.concatenate(list(_iterate_mesh_corners(document)))
        minimum, maximum = corners.min(axis=0), corners.max(axis=0)
        if not 0 < (maximum - minimum).max() < np.inf:
            raise ValueError("The bounding box is empty or not finite.")
    except (struct.error, ValueError, LookupError, TypeError, AttributeError, ArithmeticError) as error:
        raise UnsupportedFileError("a complete GLB (binary glTF 2.0) model with a mesh") from error
    return BoundingBox(size=(maximum - minimum).tolist(), center=(maximum / 2 + minimum / 2).tolist())


def _read_document(file: IO[bytes], size_bytes: int) -> Any:
    magic, version, declared_size, json_size, chunk_type = HEADER.unpack(file.read(HEADER.size))
    if (magic, version, declared_size, chunk_type) != (b"glTF", 2, size_bytes, b"JSON"):
        raise ValueError("The GLB header is invalid.")
    return json.loads(file.read(min(json_size, size_bytes)))


def _require_embedded_resources(document: Any) -> None:
    for resource in [*document.get("buffers", []), *document.get("images", [])]:
        if not resource.get("uri", "data:").startswith("data:"):
            message = "The model refers to a separate file; buffers and textures must be embedded."
            raise InvalidInputError("model_not_self_contained", message, field="file")


def _iterate_mesh_corners(document: Any) -> Iterator[Matrix]:
    """Yield the eight corners of each primitive's box, in scene coordinates."""
    scene = document["scenes"][document.get("scene", 0)]
    pending = [(node_index, np.identity(4)) for node_index in scene["nodes"]]
    visited_indexes = set()
    while pending:
        node_index, parent_transform = pending.pop()
        if node_index in visited_indexes:
            raise ValueError(f"Node {node_index} has more than one parent.")
        visited_indexes.add(node_index)
        node = document["nodes"][node_index]
        transform = parent_transform @ _build_transform(node)
        pending.extend((child_index, transform) for child_index in node.get("children", []))
        for primitive in document["meshes"][node["mesh"]]["primitives"] if "mesh" in node else []:
            corners = _get_corners(document["accessors"][primitive["attributes"]["POSITION"]])
            yield corners @ transform[:3, :3].T + transform[:3, 3]


def _get_corners(accessor: Any) -> Matrix:
    divisor = NORMALIZED_MAXIMA[accessor["componentType"]] if accessor.get("normalized") else 1
    axis_limits = [(accessor["min"][axis], accessor["max"][axis]) for axis in range(3)]
    return np.array(list(itertools.product(*axis_limits)), dtype=np.float64) / divisor


def _build_transform(node: Any) -> Matrix:
    if "matrix" in node:
        return np.array(node["matrix"], dtype=np.float64).reshape(4, 4).T
    x, y, z, w = node.get("rotation", [0, 0, 0, 1])
    cross_product = np.array([[0, -z, y], [z, 0, -x], [-y, x, 0]], dtype=np.float64)
    rotation = np.identity(3) + 2 * w * cross_product + 2 * cross_product @ cross_product
    transform = np.identity(4)
    transform[:3, :3] = rotation * np.array(node.get("scale", [1, 1, 1]), dtype=np.float64)
    transform[:3, 3] = node.get("translation", [0, 0, 0])
    return transform
