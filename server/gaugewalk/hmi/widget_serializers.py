from functools import cached_property
from typing import Any

from django.db.models import Q
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.alarms.serializers import TagSummarySerializer
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.hmi import configs
from gaugewalk.hmi.models import Hub, Widget, WidgetKind
from gaugewalk.media.serializers import MediaIdField, MediaSerializer
from gaugewalk.sites.anchors import AnchorSerializer
from gaugewalk.telemetry.models import Tag


def build_widget_media_filter(user: User) -> Q:
    """Let a user reuse the file of any widget that they can see."""
    return Q(id__in=Widget.objects.visible_to(user).values("media_id"))


class WidgetKindSerializer(Serializer):
    kind = serializers.ChoiceField(WidgetKind.choices)


class BaseWidgetSerializer(ModelSerializer[Widget]):
    hub_id = VisibleIdField(source="hub", queryset=Hub.objects.all(), allow_null=True, required=False)
    tag_id = VisibleIdField(source="tag", queryset=Tag.objects.all(), allow_null=True, required=False)
    tag = TagSummarySerializer(read_only=True, allow_null=True)
    media_id = MediaIdField(
        source="media",
        build_shared_filter=build_widget_media_filter,
        allow_null=True,
        required=False,
        write_only=True,
    )
    media = MediaSerializer(read_only=True, allow_null=True)
    anchor = AnchorSerializer(allow_null=True, required=False)
    alarm_priority = serializers.IntegerField(
        read_only=True, allow_null=True, help_text="The most urgent priority among the tag's active alarms."
    )
    can_edit = serializers.SerializerMethodField()

    class Meta:
        model = Widget
        fields = (
            *("id", "kind", "config", "hub_id", "tag_id", "tag", "media_id", "media"),
            *("anchor", "alarm_priority", "can_edit"),
        )

    def get_can_edit(self, widget: Widget) -> bool:
        return widget.is_editable_by(self.context["request"].user)

    def to_representation(self, instance: Widget) -> dict[str, Any]:
        values = super().to_representation(instance)
        if instance.tag is not None and instance.tag.archived_at is not None:
            values.update(tag_id=None, tag=None)
        return values


class GaugeWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.GAUGE.value])
    config = configs.ScaleConfigSerializer(required=False)


class MeterWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.METER.value])
    config = configs.ScaleConfigSerializer(required=False)


class TrendWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.TREND.value])
    config = configs.TrendConfigSerializer(required=False)


class ModelWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.MODEL_3D.value])
    config = configs.ModelConfigSerializer(required=False)


class ImageWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.IMAGE.value])
    config = configs.TitleConfigSerializer(required=False)


class LinkWidgetSerializer(BaseWidgetSerializer):
    kind = serializers.ChoiceField([WidgetKind.LINK.value])
    config = configs.LinkConfigSerializer(required=False)


SERIALIZER_CLASSES: dict[str, type[BaseWidgetSerializer]] = {
    WidgetKind.GAUGE.value: GaugeWidgetSerializer,
    WidgetKind.METER.value: MeterWidgetSerializer,
    WidgetKind.TREND.value: TrendWidgetSerializer,
    WidgetKind.MODEL_3D.value: ModelWidgetSerializer,
    WidgetKind.IMAGE.value: ImageWidgetSerializer,
    WidgetKind.LINK.value: LinkWidgetSerializer,
}


def build_widget_schema(*, many: bool = False) -> PolymorphicProxySerializer:
    """Describe a widget to OpenAPI as the union of the kinds."""
    return PolymorphicProxySerializer(
        component_name="Widget",
        serializers=dict(SERIALIZER_CLASSES),
        resource_type_field_name="kind",
        many=many or None,
    )


class AnyWidgetSerializer(Serializer):
    """Renders each widget with the serializer of its kind."""

    @cached_property
    def serializers_by_kind(self) -> dict[str, BaseWidgetSerializer]:
        return {kind: build(context=self.context) for kind, build in SERIALIZER_CLASSES.items()}

    def to_representation(self, instance: Widget) -> dict[str, Any]:
        return self.serializers_by_kind[instance.kind].to_representation(instance)


@extend_schema_field(build_widget_schema(many=True))
class WidgetListField(serializers.ReadOnlyField):
    def to_representation(self, value: Any) -> Any:
        return AnyWidgetSerializer(value.all(), many=True, context=self.context).data
