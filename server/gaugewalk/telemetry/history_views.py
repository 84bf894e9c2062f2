from django.http import StreamingHttpResponse
from django.utils.text import slugify
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.roles import ADMIN_ROLES
from gaugewalk.accounts.scoping import ScopedViewSet, get_request_user, require_role
from gaugewalk.common.pagination import CursorPagination
from gaugewalk.common.serializers import validate_input
from gaugewalk.common.spreadsheets import create_csv_response
from gaugewalk.telemetry import history_serializers as serializers
from gaugewalk.telemetry.history import get_history
from gaugewalk.telemetry.models import StoredSample, Tag
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.selectors import decode_stored_value, iterate_samples
from gaugewalk.telemetry.serializers import SampleSerializer
from gaugewalk.telemetry.services import retention

EXPORT_HEADER = ("time", "time_utc", "value", "unit", "quality")


class TagHistoryViewSet(ScopedViewSet[Tag]):
    queryset = Tag.objects.all()
    ordering = ("-ts",)

    @extend_schema(parameters=[serializers.HistoryQuerySerializer], responses=serializers.HistorySerializer)
    @action(detail=True, url_path="history")
    def get_history(self, request: Request, pk: str) -> Response:
        tag = self.get_object()
        query = validate_input(serializers.HistoryQuerySerializer, request.query_params)
        history = get_history(tag=tag, **query)
        # The buckets already have their wire form, and a serializer would add a third to the response time.
        return Response({**vars(history), "buckets": [vars(bucket) for bucket in history.buckets]})

    @extend_schema(
        parameters=[
            serializers.TimeRangeSerializer,
            OpenApiParameter("cursor"),
            OpenApiParameter("page_size", int),
        ],
        responses=serializers.SamplePageSerializer,
    )
    @action(detail=True, url_path="samples")
    def list_samples(self, request: Request, pk: str) -> Response:
        """List the samples newest first. The last one is the value that held at `start_time`."""
        tag = self.get_object()
        query = validate_input(serializers.TimeRangeSerializer, request.query_params)
        rows = StoredSample.objects.filter(tag_id=tag.id, ts__lt=query["end_time"])
        held_row = rows.filter(ts__lte=query["start_time"]).order_by("-ts").first()
        rows = rows.filter(ts__gte=held_row.ts if held_row else query["start_time"])
        paginator = CursorPagination()
        page: list[StoredSample] = paginator.paginate_queryset(rows, request, view=self) or []
        samples = [
            Sample(
                tag.id,
                row.ts,
                decode_stored_value(tag.data_type, row.number_value, row.text_value),
                row.quality,
            )
            for row in page
        ]
        return paginator.get_paginated_response([SampleSerializer(sample).data for sample in samples])

    @extend_schema(parameters=[serializers.TimeRangeSerializer], responses={(200, "text/csv"): bytes})
    @action(detail=True, url_path="export")
    def export_samples(self, request: Request, pk: str) -> StreamingHttpResponse:
        tag = self.get_object()
        query = validate_input(serializers.TimeRangeSerializer, request.query_params)
        # A spreadsheet's date has neither an offset nor microseconds, so `time_utc` repeats it as text.
        rows = (
            (ts, ts.isoformat(timespec="microseconds"), value, tag.unit, quality)
            for _, ts, value, quality in iterate_samples(tag, **query)
        )
        file_name = f"{slugify(tag.name, allow_unicode=True) or 'samples'}.csv"
        return create_csv_response(
            file_name, EXPORT_HEADER, rows, time_zone=self.user.organization.get_time_zone()
        )


class HistoryStorageView(APIView):
    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        require_role(get_request_user(request), ADMIN_ROLES)

    @extend_schema(responses=serializers.StorageUsageSerializer)
    def get(self, request: Request) -> Response:
        usage = retention.get_storage_usage(get_request_user(request).organization_id)
        return Response(serializers.StorageUsageSerializer(usage).data)

    @extend_schema(request=serializers.RetentionSerializer, responses=serializers.StorageUsageSerializer)
    def patch(self, request: Request) -> Response:
        retention_days = validate_input(serializers.RetentionSerializer, request.data)["retention_days"]
        retention.set_retention(actor=get_request_user(request), retention_days=retention_days)
        return self.get(request)
