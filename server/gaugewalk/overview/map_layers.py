"""What the map shows. A layer is a serializer and a query, both listed in `site_map.py`.

A query starts from `visible_to(user)`, orders the most important rows first, and returns the serializer's
fields as `values()`.
"""

from typing import Any

from django.db.models import F, OuterRef, QuerySet, Subquery, TextField, Value
from django.db.models.fields.json import KT
from django.db.models.functions import Concat, JSONObject
from django.db.models.lookups import IsNull
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import ACTIVE_EVENT_FILTER, AlarmEvent
from gaugewalk.common.serializers import Serializer
from gaugewalk.hmi.models import Widget, WidgetKind
from gaugewalk.sites.models import Device, Site, UserPosition
from gaugewalk.telemetry.models import DataType, Tag
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, REFERENCE_PREFIX, WorkOrder, WorkOrderState

LayerRows = QuerySet[Any, Any]


class MapItemSerializer(Serializer):
    id = serializers.UUIDField()
    x = serializers.FloatField()
    y = serializers.FloatField()


class MapUserSerializer(MapItemSerializer):
    """`id` is the user's."""

    name = serializers.CharField()
    recorded_at = serializers.DateTimeField()


def get_user_positions(user: User, site: Site) -> LayerRows:
    positions = UserPosition.objects.visible_to(user).filter(site=site, user__is_active=True)
    # The position's own id is left out, so that the user's can take its name.
    return (
        positions.order_by("-recorded_at")
        .values("x", "y", "recorded_at", name=F("user__display_name"))
        .annotate(id=F("user_id"))
    )


class MapAlarmSerializer(MapItemSerializer):
    """An active event. `id` is the event's."""

    alarm_id = serializers.UUIDField()
    name = serializers.CharField()
    priority = serializers.IntegerField()
    triggered_at = serializers.DateTimeField()
    is_acknowledged = serializers.BooleanField()
    tag_id = serializers.UUIDField()
    unit = serializers.CharField()
    data_type = serializers.ChoiceField(DataType.choices)
    device_id = serializers.UUIDField()
    device_name = serializers.CharField()


def get_alarms(user: User, site: Site) -> LayerRows:
    events = AlarmEvent.objects.visible_to(user).filter(
        ACTIVE_EVENT_FILTER, tag__device__site=site, tag__device__x__isnull=False
    )
    rows: LayerRows = events.order_by("priority", "-triggered_at").values(
        *("id", "alarm_id", "priority", "triggered_at", "tag_id"),
        name=F("alarm__name"),
        is_acknowledged=IsNull(F("ack_at"), False),
        unit=F("tag__unit"),
        data_type=F("tag__data_type"),
        device_id=F("tag__device_id"),
        device_name=F("tag__device__name"),
        x=F("tag__device__x"),
        y=F("tag__device__y"),
    )
    return rows


class MapWorkOrderSerializer(MapItemSerializer):
    reference = serializers.CharField()
    name = serializers.CharField()
    state = serializers.ChoiceField(WorkOrderState.choices)
    due_at = serializers.DateTimeField()
    device_name = serializers.CharField()


def get_work_orders(user: User, site: Site) -> LayerRows:
    work_orders = WorkOrder.objects.visible_to(user).filter(
        OPEN_WORK_ORDER_FILTER, device__site=site, device__x__isnull=False
    )
    rows: LayerRows = work_orders.order_by("due_at", "id").values(
        *("id", "state", "due_at"),
        reference=Concat(Value(REFERENCE_PREFIX), "number", output_field=TextField()),
        name=F("procedure_version__title"),
        device_name=F("device__name"),
        x=F("device__x"),
        y=F("device__y"),
    )
    return rows


class MapStepSerializer(MapItemSerializer):
    """An anchored step of an open work order. `id` is the work order's, so several items can share it."""

    step_id = serializers.UUIDField()
    step_index = serializers.IntegerField()
    text = serializers.CharField()
    reference = serializers.CharField()


def get_work_steps(user: User, site: Site) -> LayerRows:
    work_orders = WorkOrder.objects.visible_to(user).filter(
        OPEN_WORK_ORDER_FILTER, procedure_version__steps__site=site
    )
    rows: LayerRows = work_orders.values(
        "id",
        reference=Concat(Value(REFERENCE_PREFIX), "number", output_field=TextField()),
        step_id=F("procedure_version__steps__id"),
        step_index=F("procedure_version__steps__index"),
        text=F("procedure_version__steps__text"),
        x=F("procedure_version__steps__x"),
        y=F("procedure_version__steps__y"),
    )
    return rows.order_by("due_at", "id", "step_index")


class MapWidgetSerializer(MapItemSerializer):
    kind = serializers.ChoiceField(WidgetKind.choices)
    name = serializers.CharField()


def get_anchored_widgets(user: User, site: Site) -> LayerRows:
    widgets = Widget.objects.visible_to(user).filter(site=site)
    return widgets.order_by("-created_at").values("id", "x", "y", "kind", name=KT("config__title"))


class MapTagSerializer(Serializer):
    id = serializers.UUIDField()
    unit = serializers.CharField()
    data_type = serializers.ChoiceField(DataType.choices)


class MapDeviceSerializer(MapItemSerializer):
    name = serializers.CharField()
    tag = MapTagSerializer(allow_null=True, help_text="The device's oldest tag, whose value the pin shows.")


def get_pinned_devices(user: User, site: Site) -> LayerRows:
    devices = Device.objects.visible_to(user).filter(site=site, pinned=True, x__isnull=False)
    tags = Tag.objects.visible_to(user).filter(device=OuterRef("id")).order_by("created_at", "id")
    oldest_tag = tags.values_list(JSONObject(id="id", unit="unit", data_type="data_type"))[:1]
    return devices.order_by("name", "id").values("id", "x", "y", "name", tag=Subquery(oldest_tag))
