from typing import Any

from rest_framework import serializers

from gaugewalk.common.serializers import FiniteFloatField, Serializer
from gaugewalk.sites.fields import CoordinateField, PointListField
from gaugewalk.sites.floor.scan import Scan

MAX_TRAJECTORY_LENGTH = 100_000
MAX_POINT_COUNT = 500_000
MAX_PLANE_COUNT = 5000
MAX_PLANE_VERTEX_COUNT = 500
MAX_MARKER_COUNT = 500
YAW_DESCRIPTION = "The direction in which the printed side faces: radians counterclockwise from +x."


class ScanPlaneSerializer(Serializer):
    id = serializers.CharField(required=False, help_text="Of several planes with one id, the last counts.")
    vertices = PointListField(
        dimension_count=3,
        max_length=MAX_PLANE_VERTEX_COUNT,
        required=False,
        help_text="The boundary, in the scan's coordinates. A plane with fewer than 3 is ignored.",
    )


class ScanMarkerSerializer(Serializer):
    id = serializers.UUIDField(help_text="An id that names no marker is ignored.")
    x = CoordinateField()
    y = CoordinateField()
    z = CoordinateField()
    yaw = FiniteFloatField(help_text=YAW_DESCRIPTION)


class ScanSerializer(Serializer):
    """Metres, right-handed, z up. The floor may be at any z."""

    id = serializers.UUIDField(required=False, help_text="Makes a repeated upload harmless.")
    trajectory = PointListField(
        dimension_count=3,
        min_length=1,
        max_length=MAX_TRAJECTORY_LENGTH,
        help_text="The camera's positions, in order.",
    )
    points = PointListField(dimension_count=3, max_length=MAX_POINT_COUNT, required=False)
    planes = serializers.ListField(child=ScanPlaneSerializer(), max_length=MAX_PLANE_COUNT, default=list)
    markers = serializers.ListField(child=ScanMarkerSerializer(), max_length=MAX_MARKER_COUNT, default=list)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Return the keyword arguments of `add_scan`."""
        planes = {
            plane.get("id", index): plane.get("vertices", ()) for index, plane in enumerate(attrs["planes"])
        }
        content = Scan(
            trajectory=attrs["trajectory"],
            points=attrs.get("points", attrs["trajectory"][:0]),
            planes=[vertices for vertices in planes.values() if len(vertices) >= 3],
        )
        marker_poses = [{**pose, "id": str(pose["id"])} for pose in attrs["markers"]]
        return {"id": attrs.get("id"), "content": content, "marker_poses": marker_poses}
