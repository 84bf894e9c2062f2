from typing import Any

from django.db.models import Manager
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.endpoints import resolve_endpoint
from gaugewalk.telemetry.drivers.opcua import validate_node_id
from gaugewalk.telemetry.models import DataSource, DataType, Tag
from gaugewalk.telemetry.samples import QUALITIES, SampleValue
from gaugewalk.telemetry.selectors import get_latest_samples_by_id

MAX_IMPORTED_TAG_COUNT = 10_000


class DataSourceSerializer(ModelSerializer[DataSource]):
    tag_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = DataSource
        read_only_fields = ("status", "status_changed_at", "last_error_code", "last_error", "tag_count")
        fields = (
            "id",
            "name",
            "kind",
            "endpoint",
            "security_mode",
            "sampling_interval_ms",
            *read_only_fields,
        )

    def validate_endpoint(self, endpoint: str) -> str:
        try:
            resolve_endpoint(endpoint)
        except SourceError as error:
            raise serializers.ValidationError(error.message, code=error.code) from error
        return endpoint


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
    latest_sample = serializers.SerializerMethodField()

    class Meta:
        model = Tag
        list_serializer_class = TagListSerializer
        read_only_fields = ("source_id", "node_id", "data_type", "device_name", "latest_sample")
        fields = ("id", "name", "unit", "device_id", *read_only_fields)

    @extend_schema_field(SampleSerializer(allow_null=True))
    def get_latest_sample(self, tag: Tag) -> dict[str, Any] | None:
        if isinstance(self.parent, TagListSerializer):
            sample = self.parent.latest_samples.get(tag.id)
        else:
            sample = get_latest_samples_by_id([tag.id]).get(tag.id)
        return None if sample is None else SampleSerializer(sample).data


class TagDefinitionSerializer(Serializer):
    node_id = serializers.CharField(max_length=1000)
    name = serializers.CharField(max_length=200)
    data_type = serializers.ChoiceField(DataType.choices)
    unit = serializers.CharField(max_length=30, allow_blank=True, required=False)
    device_id = VisibleIdField(
        source="device", queryset=Device.objects.all(), allow_null=True, required=False
    )

    def validate_node_id(self, node_id: str) -> str:
        try:
            validate_node_id(node_id)
        except SourceError as error:
            raise serializers.ValidationError(error.message, code=error.code) from error
        return node_id


class TagImportSerializer(Serializer):
    tags = serializers.ListField(
        child=TagDefinitionSerializer(), min_length=1, max_length=MAX_IMPORTED_TAG_COUNT
    )


class ImportedTagsSerializer(Serializer):
    tags = TagSerializer(many=True)


class BrowseQuerySerializer(Serializer):
    node_id = serializers.CharField(max_length=1000, required=False)


class BrowsedNodeSerializer(Serializer):
    node_id = serializers.CharField()
    name = serializers.CharField()
    data_type = serializers.ChoiceField(DataType.choices, allow_null=True)
    has_children = serializers.BooleanField()
    unit = serializers.CharField()


class BrowsePageSerializer(Serializer):
    results = BrowsedNodeSerializer(many=True)
    next = serializers.URLField(allow_null=True)
