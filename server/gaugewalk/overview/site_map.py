from collections.abc import Callable

import orjson
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import ScopedViewSet
from gaugewalk.common.serializers import Serializer
from gaugewalk.messaging.message_serializers import MapMessageSerializer
from gaugewalk.messaging.selectors import get_map_messages
from gaugewalk.overview import map_layers
from gaugewalk.sites.models import Site

MAX_LAYER_ITEM_COUNT = 500

LAYER_QUERIES: dict[str, Callable[[User, Site], map_layers.LayerRows]] = {
    "user_positions": map_layers.get_user_positions,
    "alarms": map_layers.get_alarms,
    "work_orders": map_layers.get_work_orders,
    "work_steps": map_layers.get_work_steps,
    "widgets": map_layers.get_anchored_widgets,
    "devices": map_layers.get_pinned_devices,
    "messages": get_map_messages,
}


class SiteMapSerializer(Serializer):
    user_positions = map_layers.MapUserSerializer(many=True)
    alarms = map_layers.MapAlarmSerializer(many=True)
    work_orders = map_layers.MapWorkOrderSerializer(many=True)
    work_steps = map_layers.MapStepSerializer(many=True)
    widgets = map_layers.MapWidgetSerializer(many=True)
    devices = map_layers.MapDeviceSerializer(many=True)
    messages = MapMessageSerializer(many=True)
    truncated_layers = serializers.ListField(
        child=serializers.CharField(),
        help_text=f"The layers that hold only their {MAX_LAYER_ITEM_COUNT} most important items.",
    )


class SiteMapViewSet(ScopedViewSet[Site]):
    queryset = Site.objects.all()

    @extend_schema(responses=SiteMapSerializer)
    def retrieve(self, request: Request, pk: str) -> HttpResponse:
        site = self.get_object()
        layers = {
            name: list(get_rows(self.user, site)[: MAX_LAYER_ITEM_COUNT + 1])
            for name, get_rows in LAYER_QUERIES.items()
        }
        site_map = {name: rows[:MAX_LAYER_ITEM_COUNT] for name, rows in layers.items()}
        truncated_layers = [name for name, rows in layers.items() if len(rows) > MAX_LAYER_ITEM_COUNT]
        # The rows already have the serializer's fields, and passing them through it would double the time.
        body = orjson.dumps({**site_map, "truncated_layers": truncated_layers}, option=orjson.OPT_UTC_Z)
        return HttpResponse(body, content_type="application/json")
