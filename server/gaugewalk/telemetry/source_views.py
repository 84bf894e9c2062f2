from typing import Any

from cryptography.hazmat.primitives.serialization import Encoding
from django.db import transaction
from django.db.models import Count, Q
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.utils.urls import replace_query_param

from gaugewalk.accounts.audit import AuditedViewSet, record_audit_entry
from gaugewalk.accounts.models import AuditAction
from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import require_role
from gaugewalk.common.serializers import validate_input
from gaugewalk.telemetry import source_serializers as serializers
from gaugewalk.telemetry.drivers.certificates import summarize_certificate
from gaugewalk.telemetry.models import DataSource
from gaugewalk.telemetry.services import connections, sources

CERTIFICATE_CONTENT_TYPE = "application/pkix-cert"


class DataSourceViewSet(AuditedViewSet[DataSource]):
    queryset = DataSource.objects.annotate(
        tag_count=Count("tags", filter=Q(tags__archived_at=None)),
        unreadable_tag_count=Count("tags__error_code", filter=Q(tags__archived_at=None)),
    )
    serializer_class = serializers.DataSourceSerializer
    writer_roles = ADMIN_ROLES
    ordering = ("name", "id")
    audited_fields = (
        "name",
        "kind",
        "endpoint",
        "security_mode",
        "sampling_interval_ms",
        "username",
        "password",
        "topic_filters",
        "unit_id",
    )

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        source = self.get_object()
        previous_fingerprint = source.server_fingerprint
        sources.update_source(source=source, changes=serializer.validated_data)
        if source.server_fingerprint != previous_fingerprint:
            record_audit_entry(
                actor=self.user,
                action=AuditAction.CERTIFICATE_TRUSTED,
                target=source,
                before={"server_fingerprint": previous_fingerprint},
                after={"server_fingerprint": source.server_fingerprint},
            )
        serializer.instance = source

    def perform_destroy(self, instance: DataSource) -> None:
        sources.archive_source(source=instance)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="test")
    def check_connection(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        connections.check_source_connection(source=source)
        return Response(self.get_serializer(source).data)

    @extend_schema(parameters=[serializers.BrowseQuerySerializer], responses=serializers.BrowsePageSerializer)
    @action(detail=True, url_path="browse")
    def browse_nodes(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        query = validate_input(serializers.BrowseQuerySerializer, request.query_params)
        page = connections.browse_source(source=source, parent_node_id=query.pop("node_id", None), **query)
        tags = source.tags.filter(archived_at=None, node_id__in=[node.node_id for node in page.nodes])
        tag_ids = dict(tags.values_list("node_id", "id"))
        results = [{**vars(node), "tag_id": tag_ids.get(node.node_id)} for node in page.nodes]
        next_url = page.next_cursor and replace_query_param(
            request.build_absolute_uri(), "cursor", page.next_cursor
        )
        return Response(serializers.BrowsePageSerializer({"results": results, "next": next_url}).data)

    @extend_schema(
        request=serializers.TagImportSerializer, responses={201: serializers.ImportedTagsSerializer}
    )
    @action(detail=True, methods=["post"], url_path="tags", writer_roles=MANAGEMENT_ROLES)
    @transaction.atomic
    def import_tags(self, request: Request, pk: str) -> Response:
        source = self.get_object()
        values = validate_input(serializers.TagImportSerializer, request.data, request=request, source=source)
        tags = sources.import_tags(
            actor=self.user,
            source=source,
            definitions=values["tags"],
            is_update_allowed=values["is_update_allowed"],
        )
        return Response(
            serializers.ImportedTagsSerializer({"tags": tags}).data, status=status.HTTP_201_CREATED
        )

    @extend_schema(responses=serializers.CertificateSerializer)
    @action(detail=False, url_path="client-certificate")
    def get_client_certificate(self, request: Request) -> Response:
        """The certificate that OPC UA servers must trust."""
        require_role(self.user, DataSource.reader_roles)
        certificate = connections.get_client_key_pair(self.user.organization_id).load_certificate()
        return Response(serializers.CertificateSerializer(summarize_certificate(certificate)).data)

    @extend_schema(responses={(200, CERTIFICATE_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=False, url_path="client-certificate/download")
    def download_client_certificate(self, request: Request) -> HttpResponse:
        require_role(self.user, DataSource.reader_roles)
        certificate = connections.get_client_key_pair(self.user.organization_id).load_certificate()
        return HttpResponse(
            certificate.public_bytes(Encoding.DER),
            content_type=CERTIFICATE_CONTENT_TYPE,
            headers={"Content-Disposition": content_disposition_header(True, "gaugewalk.der")},
        )
