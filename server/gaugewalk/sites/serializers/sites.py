from typing import Any

import shapely
from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import FiniteFloatField, ModelSerializer, Serializer
from gaugewalk.media.models import MediaKind
from gaugewalk.media.serializers import MediaIdField, MediaUrlField
from gaugewalk.sites.fields import PointListField
from gaugewalk.sites.floor.raster import MAX_SITE_EXTENT_M
from gaugewalk.sites.floor.scan import Points
from gaugewalk.sites.models import FloorStatus, Site, Zone
from gaugewalk.sites.serializers.scans import ScanSerializer

MAX_ZONE_POINT_COUNT = 200


class BoundsSerializer(Serializer):
    """The rectangle that the floor image covers. The image's top-left corner is (min_x, max_y)."""

    min_x = serializers.FloatField()
    min_y = serializers.FloatField()
    max_x = serializers.FloatField()
    max_y = serializers.FloatField()


class SiteSerializer(ModelSerializer[Site]):
    scan = ScanSerializer(write_only=True, required=False, help_text="On create, unless there is a plan.")
    plan_id = MediaIdField(source="plan", kinds=[MediaKind.IMAGE], write_only=True, required=False)
    plan_width_m = FiniteFloatField(
        min_value=1,
        max_value=MAX_SITE_EXTENT_M,
        allow_null=True,
        required=False,
        help_text="The real width of the whole plan image. Null for a scanned site.",
    )
    floor_status = serializers.ChoiceField(FloorStatus.choices, read_only=True)
    floor_image_id = serializers.UUIDField(read_only=True, allow_null=True, help_text="A cache key.")
    floor_image_url = MediaUrlField(source="floor_image_id", allow_null=True)
    dark_floor_image_url = MediaUrlField(source="dark_floor_image_id", allow_null=True)
    bounds = BoundsSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Site
        fields = (
            *("id", "name", "scan", "plan_id", "plan_width_m", "floor_status", "revision", "created_at"),
            *("floor_image_id", "floor_image_url", "dark_floor_image_url", "scale_m_per_px", "bounds"),
        )
        read_only_fields = ("revision", "scale_m_per_px")

    def to_internal_value(self, data: Any) -> Any:
        # Checked before the fields: a partial update would pass an incomplete scan to `ScanSerializer`.
        if self.instance and isinstance(data, dict) and "scan" in data:
            raise serializers.ValidationError({"scan": ["Send a rescan to POST /sites/{id}/scans."]})
        return super().to_internal_value(data)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if self.instance is None and ("scan" in attrs) == ("plan" in attrs):
            raise serializers.ValidationError({"scan": "Send either scan or plan_id."}, code="required")
        if "scan" in attrs and attrs.get("plan_width_m"):
            raise serializers.ValidationError({"plan_width_m": "A scan carries its own scale."})
        if "plan" in attrs and not attrs.get("plan_width_m"):
            raise serializers.ValidationError(
                {"plan_width_m": "plan_id needs plan_width_m."}, code="required"
            )
        plan, width_m = attrs.get("plan") or getattr(self.instance, "plan", None), attrs.get("plan_width_m")
        if plan and width_m and width_m * plan.height / plan.width > MAX_SITE_EXTENT_M:
            message = f"The plan would be more than {MAX_SITE_EXTENT_M} m long."
            raise serializers.ValidationError({"plan_width_m": message}, code="site_too_large")
        return attrs


class WalkableGridSerializer(Serializer):
    """Cell (column, row) has index row * column_count + column and its lower corner at
    (min_x + column * cell_size, min_y + row * cell_size)."""

    revision = serializers.IntegerField(help_text="The site's revision.")
    min_x = serializers.FloatField()
    min_y = serializers.FloatField()
    cell_size = serializers.FloatField()
    column_count = serializers.IntegerField()
    row_count = serializers.IntegerField()
    run_values = serializers.ListField(
        child=serializers.IntegerField(), help_text="0 blocked, 1 walkable, 2 walkable and on a walkway."
    )
    run_lengths = serializers.ListField(
        child=serializers.IntegerField(), help_text="How many consecutive cells have each of run_values."
    )


class ZoneSerializer(ModelSerializer[Zone]):
    site_id = VisibleIdField(source="site", queryset=Site.objects.all())
    points = PointListField(dimension_count=2, min_length=3, max_length=MAX_ZONE_POINT_COUNT)

    class Meta:
        model = Zone
        fields = ("id", "site_id", "kind", "name", "points")

    def validate_site_id(self, site: Site) -> Site:
        if isinstance(self.instance, Zone) and self.instance.site != site:
            raise serializers.ValidationError("A zone cannot move to another site.")
        return site

    def validate_points(self, points: Points) -> Any:
        if not shapely.Polygon(points).is_valid:
            message = "points must enclose an area, and the outline must not cross itself."
            raise serializers.ValidationError(message, code="invalid_polygon")
        return points.tolist()
