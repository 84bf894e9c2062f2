from typing import Any
from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.accounts.scoping import CrudViewSet, ScopedViewSet, get_request_user
from gaugewalk.common.serializers import validate_input
from gaugewalk.hmi import selectors, serializers
from gaugewalk.hmi.configs import ScaleSerializer
from gaugewalk.hmi.models import Hub, Widget
from gaugewalk.hmi.scales import compute_default_scale
from gaugewalk.hmi.services import hubs, widgets
from gaugewalk.hmi.widget_serializers import (
    SERIALIZER_CLASSES,
    AnyWidgetSerializer,
    WidgetKindSerializer,
    build_widget_schema,
)
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import Tag


@extend_schema_view(
    create=extend_schema(responses={201: serializers.HubSerializer}),
    partial_update=extend_schema(responses=serializers.HubSerializer),
)
class HubViewSet(CrudViewSet[Hub]):
    queryset = Hub.objects.select_related("owner")
    writer_roles = EMPLOYEE_ROLES
    ordering = ("list_index", "created_at", "id")

    def get_queryset(self) -> QuerySet[Hub]:
        queryset = super().get_queryset()
        if self.action == "list" and self.request.user.is_authenticated:
            return selectors.annotate_list_index(queryset, self.user)
        ordered_widgets = selectors.get_widgets().order_by("index", "created_at")
        return queryset.prefetch_related(Prefetch("widgets", ordered_widgets))

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        return {
            "list": serializers.HubSummarySerializer,
            "create": serializers.NewHubSerializer,
            "partial_update": serializers.HubChangeSerializer,
        }.get(self.action, serializers.HubSerializer)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = hubs.create_hub(actor=self.user, **serializer.validated_data)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        hubs.update_hub(hub=self.get_object(), actor=self.user, **serializer.validated_data)
        serializer.instance = self.get_object()

    def perform_destroy(self, instance: Hub) -> None:
        hubs.delete_hub(hub=instance, actor=self.user)

    @extend_schema(request=serializers.HubOrderSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="order")
    def set_order(self, request: Request) -> Response:
        hubs.reorder_hubs(actor=self.user, **validate_input(serializers.HubOrderSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class WidgetFilter(filters.FilterSet):
    site_id = filters.UUIDFilter(help_text="The widgets anchored on this site.")
    device_id = filters.UUIDFilter(
        method="filter_by_device", help_text="The anchored widgets that show this device or stand beside it."
    )

    def filter_by_device(self, queryset: QuerySet[Widget], name: str, device_id: UUID) -> QuerySet[Widget]:
        device = Device.objects.visible_to(get_request_user(self.request)).filter(id=device_id).first()
        return queryset.none() if device is None else selectors.filter_by_device(queryset, device)


@extend_schema_view(
    list=extend_schema(responses=build_widget_schema(many=True)),
    retrieve=extend_schema(responses=build_widget_schema()),
    create=extend_schema(request=build_widget_schema(), responses={201: build_widget_schema()}),
    partial_update=extend_schema(request=build_widget_schema(), responses=build_widget_schema()),
)
class WidgetViewSet(CrudViewSet[Widget]):
    queryset = selectors.get_widgets()
    filterset_class = WidgetFilter
    writer_roles = EMPLOYEE_ROLES
    ordering = ("created_at", "id")

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        if self.action == "create":
            return SERIALIZER_CLASSES[validate_input(WidgetKindSerializer, self.request.data)["kind"]]
        if self.action == "partial_update":
            return SERIALIZER_CLASSES[self.get_object().kind]
        return AnyWidgetSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = widgets.create_widget(actor=self.user, values=serializer.validated_data)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        widget = self.get_object()
        widgets.update_widget(widget=widget, actor=self.user, changes=serializer.validated_data)
        # Not `get_object`: removing the anchor of a colleague's widget hides it from the user.
        serializer.instance = selectors.get_widgets().get(id=widget.id)

    def perform_destroy(self, instance: Widget) -> None:
        widgets.delete_widget(widget=instance, actor=self.user)


class DefaultScaleViewSet(ScopedViewSet[Tag]):
    queryset = Tag.objects.all()

    @extend_schema(responses=ScaleSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        """Suggest a widget's scale from the tag's last seven days and its alarms."""
        return Response(ScaleSerializer(compute_default_scale(self.get_object())).data)
