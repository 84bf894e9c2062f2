from collections import Counter
from typing import Any

from django.http.response import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import ScopedViewSet, VisibleIdField, require_role
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.common.spreadsheets import create_csv_response
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.csv_files import devices, tags
from gaugewalk.telemetry.csv_files.report import ImportReport, RowAction
from gaugewalk.telemetry.models import DataSource, Tag

MAX_FILE_BYTES = 10_000_000
MAX_LISTED_ROW_COUNT = 200
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.BINARY}


class CsvUploadSerializer(Serializer):
    file = serializers.FileField(allow_empty_file=True)
    is_preview = serializers.BooleanField(default=False, help_text="Report the changes without making them.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        file = attrs.pop("file")
        if file.size > MAX_FILE_BYTES:
            raise InvalidInputError(
                "too_many_rows", f"The file is over {MAX_FILE_BYTES} bytes.", field="file"
            )
        return {**attrs, "data": file.read()}


class SourceChoiceSerializer(Serializer):
    source_id = VisibleIdField(source="source", queryset=DataSource.objects.all(), required=False)


class TagCsvUploadSerializer(CsvUploadSerializer, SourceChoiceSerializer):
    """`source_id` is the source of the rows that name none."""


class CsvRowChangeSerializer(Serializer):
    row_number = serializers.IntegerField()
    change = serializers.ChoiceField(RowAction.choices, source="action")
    name = serializers.CharField()
    detail = serializers.CharField()


class CsvRowErrorSerializer(Serializer):
    row_number = serializers.IntegerField()
    column = serializers.CharField(allow_null=True)
    value = serializers.CharField()
    code = serializers.CharField()
    message = serializers.CharField()


class CsvImportReportSerializer(Serializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    ignored_columns = serializers.ListField(child=serializers.CharField())
    new_device_names = serializers.ListField(child=serializers.CharField())
    changes = CsvRowChangeSerializer(many=True, help_text=f"The first {MAX_LISTED_ROW_COUNT}.")
    row_errors = CsvRowErrorSerializer(many=True, help_text=f"The first {MAX_LISTED_ROW_COUNT}.")


def render_report(report: ImportReport) -> Response:
    counts = Counter(change.action for change in report.changes)
    changes = [change for change in report.changes if change.action != RowAction.KEEP]
    body = {
        "created_count": counts[RowAction.CREATE],
        "updated_count": counts[RowAction.UPDATE],
        "unchanged_count": counts[RowAction.KEEP],
        "error_count": len(report.errors),
        "ignored_columns": report.ignored_columns,
        "new_device_names": report.new_device_names,
        "changes": changes[:MAX_LISTED_ROW_COUNT],
        "row_errors": report.errors[:MAX_LISTED_ROW_COUNT],
    }
    return Response(CsvImportReportSerializer(body).data)


class TagFileViewSet(ScopedViewSet[Tag]):
    queryset = Tag.objects.all()
    writer_roles = MANAGEMENT_ROLES

    @extend_schema(request=TagCsvUploadSerializer, responses=CsvImportReportSerializer)
    @action(detail=False, methods=["post"], url_path="import", parser_classes=[MultiPartParser])
    def import_file(self, request: Request) -> Response:
        values = validate_input(TagCsvUploadSerializer, request.data, request=request)
        return render_report(
            tags.import_tag_file(actor=self.user, source=values.pop("source", None), **values)
        )

    @extend_schema(
        operation_id="tags_export_list", parameters=[SourceChoiceSerializer], responses=CSV_RESPONSES
    )
    @action(detail=False, url_path="export")
    def export_file(self, request: Request) -> HttpResponseBase:
        require_role(self.user, MANAGEMENT_ROLES)
        rows = self.get_queryset().filter(
            **validate_input(SourceChoiceSerializer, request.query_params, request=request)
        )
        return create_csv_response("tags.csv", tags.EXPORT_HEADER, tags.iterate_tag_rows(rows))


class DeviceFileViewSet(ScopedViewSet[Device]):
    queryset = Device.objects.all()
    writer_roles = MANAGEMENT_ROLES

    @extend_schema(request=CsvUploadSerializer, responses=CsvImportReportSerializer)
    @action(detail=False, methods=["post"], url_path="import", parser_classes=[MultiPartParser])
    def import_file(self, request: Request) -> Response:
        values = validate_input(CsvUploadSerializer, request.data)
        return render_report(devices.import_device_file(actor=self.user, **values))

    @extend_schema(responses=CSV_RESPONSES)
    @action(detail=False, url_path="export")
    def export_file(self, request: Request) -> HttpResponseBase:
        require_role(self.user, MANAGEMENT_ROLES)
        rows = devices.iterate_device_rows(self.get_queryset())
        return create_csv_response("devices.csv", devices.EXPORT_HEADER, rows)
