from typing import Any

from django.db.models import Manager
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import SourceKind, Tag
from gaugewalk.telemetry.samples import QUALITIES, SampleValue
from gaugewalk.telemetry.selectors import get_latest_samples_by_id


@extend_schema_field(
    {"oneOf": [{"type": "number"}, {"type": "boolean"}, {"type": "string"}], "nullable": True}
)
class SampleValueField(serializers.Field[SampleValue, SampleValue, SampleValue, Any]):
    def to_representation(self, value: SampleValue) -> SampleValue:
        return value


class SampleSerializer(Serializer):
    ts = serializers.DateTimeField()
    value = SampleValueField(allow_null=True)
    quality = serializers.ChoiceField(QUALITIES)
    is_stale = serializers.BooleanField(help_text="No collector has read the tag since `ts`. Implies bad.")


class TagListSerializer(serializers.ListSerializer[Any]):
    """Loads the latest samples of the whole list in one query."""

    def to_representation(self, data: Any) -> list[Any]:
        tags = list(data.all() if isinstance(data, Manager) else data)
        self.latest_samples = get_latest_samples_by_id(tag.id for tag in tags)
        return super().to_representation(tags)


class TagSerializer(ModelSerializer[Tag]):
    device_id = VisibleIdField(
        source="device", queryset=Device.objects.all(), allow_null=True, required=False
    )
    device_name = serializers.CharField(source="device.name", allow_null=True, read_only=True)
    source_name = serializers.CharField(source="source.name", read_only=True)
    source_kind = serializers.ChoiceField(SourceKind.choices, source="source.kind", read_only=True)
    latest_sample = serializers.SerializerMethodField()

    class Meta:
        model = Tag
        list_serializer_class = TagListSerializer
        read_only_fields = ("source_id", "data_type", "error_code", "device_name", "latest_sample")
        fields = (
            "id",
            "name",
            "unit",
            "node_id",
            "stale_after_seconds",
            "device_id",
            "source_name",
            "source_kind",
            *read_only_fields,
        )

    @extend_schema_field(SampleSerializer(allow_null=True))
    def get_latest_sample(self, tag: Tag) -> dict[str, Any] | None:
        if isinstance(self.parent, TagListSerializer):
            sample = self.parent.latest_samples.get(tag.id)
        else:
            sample = get_latest_samples_by_id([tag.id]).get(tag.id)
        return None if sample is None else SampleSerializer(sample).data
