"""What has a position on a site."""

from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import FiniteFloatField, ModelSerializer, ModelT, Serializer
from gaugewalk.media.serializers import MediaUrlField
from gaugewalk.sites.fields import CoordinateField
from gaugewalk.sites.marker_printing import MARKER_WIDTH_MM
from gaugewalk.sites.models import Device, Marker, Site
from gaugewalk.sites.serializers.scans import YAW_DESCRIPTION

MAX_SHEET_COUNT = 100


class PlacementSerializer(ModelSerializer[ModelT]):
    """Keeps a position whole: its coordinates are all set or all null, and belong to one site."""

    coordinate_names: tuple[str, ...] = ("x", "y")

    site_id = VisibleIdField(source="site", queryset=Site.objects.all(), allow_null=True, required=False)
    x = CoordinateField(allow_null=True, required=False)
    y = CoordinateField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        current_site = getattr(self.instance, "site", None)
        site = attrs.get("site", current_site)
        if site != current_site:
            attrs = {**dict.fromkeys(self.coordinate_names), **attrs}
        missing_names = [
            name
            for name in self.coordinate_names
            if attrs.get(name, getattr(self.instance, name, None)) is None
        ]
        if len(missing_names) == len(self.coordinate_names):
            return attrs
        if missing_names or site is None:
            message = f"A position needs site_id and each of {', '.join(self.coordinate_names)}."
            raise serializers.ValidationError(
                {next(iter(missing_names), "site_id"): message}, code="required"
            )
        return attrs


class DeviceSerializer(PlacementSerializer[Device]):
    class Meta:
        model = Device
        fields = ("id", "name", "description", "site_id", "x", "y", "pinned")


class MarkerSerializer(PlacementSerializer[Marker]):
    """x, y and z are the centre of the printed picture."""

    coordinate_names = ("x", "y", "z", "yaw")

    z = CoordinateField(allow_null=True, required=False)
    yaw = FiniteFloatField(allow_null=True, required=False, help_text=YAW_DESCRIPTION)
    device_id = VisibleIdField(
        source="device", queryset=Device.objects.all(), allow_null=True, required=False
    )
    device_name = serializers.CharField(source="device.name", read_only=True, allow_null=True)
    image_url = MediaUrlField(source="image_id", help_text="The PNG to track, exactly as printed.")
    width_m = serializers.SerializerMethodField()

    class Meta:
        model = Marker
        fields = (
            *("id", "number", "image_url", "width_m", "device_id", "device_name"),
            *("site_id", "x", "y", "z", "yaw"),
        )
        read_only_fields = ("number",)

    def get_width_m(self, marker: Marker) -> float:
        return MARKER_WIDTH_MM / 1000

    def to_representation(self, instance: Marker) -> dict[str, Any]:
        data = super().to_representation(instance)
        if self.context["request"].user.role not in Device.reader_roles:
            data.update(device_id=None, device_name=None)
        return data


class MarkerSheetsSerializer(Serializer):
    marker_ids = serializers.ListField(
        child=VisibleIdField(queryset=Marker.objects.select_related("image", "device")),
        min_length=1,
        max_length=MAX_SHEET_COUNT,
    )
