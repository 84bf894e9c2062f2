from typing import Any

from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin, ScopedViewSet, require_role
from gaugewalk.common.models import EmailState
from gaugewalk.common.serializers import validate_input
from gaugewalk.common.spreadsheets import create_csv_response
from gaugewalk.common.streaming import ChunkedResponse
from gaugewalk.exports.models import CsvDelivery
from gaugewalk.exports.serializers import CsvQuerySerializer, EmailDeliverySerializer
from gaugewalk.exports.services import queue_csv_email
from gaugewalk.exports.tables import TableKind, build_table
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.services.changes import require_completed

LOG_COLUMNS = (
    *("created_at", "requested_by__display_name"),
    *("work_order__number", "work_order__procedure_version__title"),
    *("email__state", "email__recipients", "email__refused_recipients", "email__attempt_count"),
    *("email__next_attempt_at", "email__sent_at", "email__last_error"),
)


class EmailDeliveryFilter(filters.FilterSet):
    work_order_id = filters.UUIDFilter()
    state = filters.ChoiceFilter(field_name="email__state", choices=EmailState.choices)


class EmailDeliveryViewSet(CreateMixin[CsvDelivery], ReadMixin[CsvDelivery]):
    """The log of CSV e-mails. Creating an entry sends a work order's records to the current addresses."""

    queryset = CsvDelivery.objects.select_related(
        "email", "requested_by", "work_order__procedure_version"
    ).only(*LOG_COLUMNS)
    serializer_class = EmailDeliverySerializer
    filterset_class = EmailDeliveryFilter
    writer_roles = MANAGEMENT_ROLES

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = queue_csv_email(actor=self.user, **serializer.validated_data)


class WorkOrderCsvViewSet(ScopedViewSet[WorkOrder]):
    queryset = WorkOrder.objects.all()

    @extend_schema(parameters=[CsvQuerySerializer], responses={(200, "text/csv"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="csv")
    def download_csv(self, request: Request, pk: str) -> ChunkedResponse:
        work_order = self.get_object()
        require_role(self.user, MANAGEMENT_ROLES)
        require_completed(work_order)
        kind = TableKind(validate_input(CsvQuerySerializer, request.query_params)["table"])
        table = build_table(work_order, kind)
        time_zone = work_order.organization.get_time_zone()
        return create_csv_response(f"{table.file_stem}.csv", table.header, table.rows, time_zone=time_zone)
