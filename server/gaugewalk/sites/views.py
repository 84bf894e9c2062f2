from typing import Any, cast

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CrudViewSet, get_request_user
from gaugewalk.common.search_keys import build_search_key
from gaugewalk.common.serializers import validate_input
from gaugewalk.media.serializers import MediaSerializer
from gaugewalk.sites.events import emit_site_change
from gaugewalk.sites.models import Device, Marker, Site, Zone
from gaugewalk.sites.parsers import ScanParser
from gaugewalk.sites.selectors import get_walkable_grid
from gaugewalk.sites.serializers.placements import DeviceSerializer, MarkerSerializer, MarkerSheetsSerializer
from gaugewalk.sites.serializers.scans import ScanSerializer
from gaugewalk.sites.serializers.sites import SiteSerializer, WalkableGridSerializer, ZoneSerializer
from gaugewalk.sites.services.devices import archive_device
from gaugewalk.sites.services.markers import archive_marker, create_marker, create_marker_sheets
from gaugewalk.sites.services.positions import remove_position
from gaugewalk.sites.services.sites import (
    add_scan,
    archive_site,
    create_site,
    record_zone_change,
    update_site,
)


class SiteIdFilter(filters.FilterSet):
    site_id = filters.UUIDFilter()


class DeviceFilter(SiteIdFilter):
    q = filters.CharFilter(method="filter_by_name")

    def filter_by_name(self, queryset: Any, name: str, value: str) -> Any:
        return queryset.filter(search_key__contains=build_search_key(value))


class SiteViewSet(CrudViewSet[Site]):
    queryset = Site.objects.all()
    serializer_class = SiteSerializer
    parser_classes = (ScanParser,)
    writer_roles = ADMIN_ROLES
    ordering = ("name", "id")

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = create_site(
            organization_id=self.user.organization_id, **serializer.validated_data
        )

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        update_site(site=cast(Site, serializer.instance), **serializer.validated_data)

    def perform_destroy(self, instance: Site) -> None:
        archive_site(site=instance)

    @extend_schema(request=ScanSerializer)
    @action(detail=True, methods=["post"], url_path="scans")
    def add_scan(self, request: Request, pk: str) -> Response:
        """Extend the site with a scan whose x and y are already site coordinates."""
        site = self.get_object()
        add_scan(site=site, **validate_input(ScanSerializer, request.data))
        return Response(self.get_serializer(site).data)

    @extend_schema(responses=WalkableGridSerializer)
    @action(detail=True, url_path="grid")
    def get_grid(self, request: Request, pk: str) -> Response:
        return Response(get_walkable_grid(self.get_object()))


class ZoneViewSet(CrudViewSet[Zone]):
    queryset = Zone.objects.all()
    serializer_class = ZoneSerializer
    filterset_class = SiteIdFilter
    writer_roles = ADMIN_ROLES
    ordering = ("created_at",)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        record_zone_change(site=serializer.save(organization_id=self.user.organization_id).site)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        record_zone_change(site=serializer.save().site)

    def perform_destroy(self, instance: Zone) -> None:
        instance.delete()
        record_zone_change(site=instance.site)


class DeviceViewSet(CrudViewSet[Device]):
    queryset = Device.objects.all()
    serializer_class = DeviceSerializer
    filterset_class = DeviceFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        emit_site_change(serializer.save(organization_id=self.user.organization_id).organization_id)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        emit_site_change(serializer.save().organization_id)

    def perform_destroy(self, instance: Device) -> None:
        archive_device(device=instance)


class MarkerViewSet(CrudViewSet[Marker]):
    queryset = Marker.objects.select_related("device")
    serializer_class = MarkerSerializer
    filterset_class = SiteIdFilter
    writer_roles = ADMIN_ROLES
    ordering = ("number",)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = create_marker(
            organization_id=self.user.organization_id, **serializer.validated_data
        )

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        emit_site_change(serializer.save().organization_id)

    def perform_destroy(self, instance: Marker) -> None:
        archive_marker(marker=instance)

    @extend_schema(request=MarkerSheetsSerializer, responses={201: MediaSerializer})
    @action(detail=False, methods=["post"], url_path="sheets")
    def create_sheets(self, request: Request) -> Response:
        """Generate a PDF with one page for each marker, at true size."""
        markers = validate_input(MarkerSheetsSerializer, request.data, request=request)["marker_ids"]
        pdf = create_marker_sheets(actor=self.user, markers=markers)
        return Response(MediaSerializer(pdf, context={"request": request}).data, status.HTTP_201_CREATED)


class OwnPositionView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Take the user off the map at once."""
        remove_position(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
