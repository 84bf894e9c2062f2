from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Group, User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.pagination import MAX_PAGE_SIZE
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.hmi.models import MAX_HUB_WIDGET_COUNT, Hub
from gaugewalk.hmi.widget_serializers import WidgetListField
from gaugewalk.sites.models import Device


class HubSummarySerializer(ModelSerializer[Hub]):
    owner_id = serializers.UUIDField(read_only=True)
    owner_name = serializers.CharField(source="owner.display_name", read_only=True)

    class Meta:
        model = Hub
        fields: tuple[str, ...] = ("id", "name", "owner_id", "owner_name")


class HubSerializer(HubSummarySerializer):
    shared_user_ids = VisibleIdField(
        source="shared_users", queryset=User.objects.all(), many=True, required=False
    )
    shared_group_ids = VisibleIdField(
        source="shared_groups", queryset=Group.objects.all(), many=True, required=False
    )
    widgets = WidgetListField()

    class Meta:
        model = Hub
        fields: tuple[str, ...] = (
            *HubSummarySerializer.Meta.fields,
            *("shared_user_ids", "shared_group_ids", "widgets"),
        )


class NewHubSerializer(HubSerializer):
    device_id = VisibleIdField(
        source="device",
        queryset=Device.objects.all(),
        required=False,
        write_only=True,
        help_text="Fills the hub with a widget for each of the device's tags.",
    )

    class Meta:
        model = Hub
        fields = (*HubSerializer.Meta.fields, "device_id")


class HubChangeSerializer(HubSerializer):
    widget_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_HUB_WIDGET_COUNT,
        required=False,
        write_only=True,
        help_text="The widgets' new order.",
    )

    class Meta:
        model = Hub
        fields = (*HubSerializer.Meta.fields, "widget_ids")


class HubOrderSerializer(Serializer):
    hub_ids: Any = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PAGE_SIZE)
