from typing import Any

from django.db.models import Count, Q
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CrudViewSet, ReadMixin
from gaugewalk.common.serializers import validate_input
from gaugewalk.telemetry import serializers
from gaugewalk.telemetry.models import DataSource, Tag
from gaugewalk.telemetry.services import sources


class DataSourceViewSet(CrudViewSet[DataSource]):
    queryset = DataSource.objects.annotate(tag_count=Count("tags", filter=Q(tags__archived_at=None)))
    serializer_class = serializers.DataSourceSerializer
    writer_roles = ADMIN_ROLES
    ordering = ("name", "id")

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        source = self.get_object()
        sources.update_source(source=source, changes=serializer.validated_data)
        serializer.instance = source

    def perform_destroy(self, instance: DataSource) -> None:
        sources.archive_source(source=instance)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="test")
    def check_connection(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        sources.check_source_connection(source=source)
        return Response(self.get_serializer(source).data)

    @extend_schema(parameters=[serializers.BrowseQuerySerializer], responses=serializers.BrowsePageSerializer)
    @action(detail=True, url_path="browse")
    def browse_nodes(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        query = validate_input(serializers.BrowseQuerySerializer, request.query_params)
        nodes = sources.browse_source(source=source, parent_node_id=query.get("node_id"))
        return Response(serializers.BrowsePageSerializer({"results": nodes, "next": None}).data)

    @extend_schema(
        request=serializers.TagImportSerializer, responses={201: serializers.ImportedTagsSerializer}
    )
    @action(detail=True, methods=["post"], url_path="tags", writer_roles=MANAGEMENT_ROLES)
    def import_tags(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        values = validate_input(serializers.TagImportSerializer, request.data, request=request)
        tags = sources.import_tags(source=source, definitions=values["tags"])
        return Response(
            serializers.ImportedTagsSerializer({"tags": tags}).data, status=status.HTTP_201_CREATED
        )


class TagFilter(filters.FilterSet):
    source_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter()
    q = filters.CharFilter(method="filter_by_text")

    def filter_by_text(self, queryset: Any, name: str, text: str) -> Any:
        return queryset.filter(Q(name__icontains=text) | Q(device__name__icontains=text))


class TagViewSet(mixins.UpdateModelMixin, mixins.DestroyModelMixin, ReadMixin[Tag]):
    queryset = Tag.objects.select_related("device")
    serializer_class = serializers.TagSerializer
    filterset_class = TagFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")

    def perform_destroy(self, instance: Tag) -> None:
        sources.archive_tags(source_id=instance.source_id, tag_ids=[instance.id])
