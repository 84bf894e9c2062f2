from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import ReadMixin, ScopedViewSet
from gaugewalk.common.serializers import validate_input
from gaugewalk.invoices.models import Invoice
from gaugewalk.invoices.serializers import (
    InvoiceDraftSerializer,
    InvoicePreviewSerializer,
    InvoiceSerializer,
    InvoiceSummarySerializer,
)
from gaugewalk.invoices.services import InvoiceDraft, calculate_invoice, generate_invoice
from gaugewalk.work_orders.models import WorkOrder

SUMMARY_COLUMNS = (
    *("number", "issue_date", "bill_to", "currency", "total", "created_at"),
    *("work_order__number", "work_order__procedure_version__title"),
)


class InvoiceFilter(filters.FilterSet):
    work_order_id = filters.UUIDFilter()
    q = filters.CharFilter(method="filter_by_text", help_text="Part of the number or of bill_to.")

    def filter_by_text(self, invoices: QuerySet[Invoice], name: str, text: str) -> QuerySet[Invoice]:
        return invoices.filter(Q(number__icontains=text) | Q(bill_to__icontains=text))


class InvoiceViewSet(ReadMixin[Invoice]):
    queryset = Invoice.objects.select_related("work_order__procedure_version")
    filterset_class = InvoiceFilter

    def get_queryset(self) -> QuerySet[Invoice]:
        invoices = super().get_queryset()
        return invoices.only(*SUMMARY_COLUMNS) if self.action == "list" else invoices

    def get_serializer_class(self) -> type[BaseSerializer[Invoice]]:
        return InvoiceSummarySerializer if self.action == "list" else InvoiceSerializer


class WorkOrderInvoiceViewSet(ScopedViewSet[WorkOrder]):
    queryset = WorkOrder.objects.all()
    writer_roles = MANAGEMENT_ROLES

    @extend_schema(request=InvoiceDraftSerializer, responses={201: InvoiceSerializer})
    @action(detail=True, methods=["post"], url_path="invoice")
    def create_invoice(self, request: Request, pk: UUID) -> Response:
        work_order = self.get_object()
        draft = InvoiceDraft(**validate_input(InvoiceDraftSerializer, request.data))
        invoice, is_new = generate_invoice(actor=self.user, work_order_id=work_order.id, draft=draft)
        body = InvoiceSerializer(invoice, context=self.get_serializer_context()).data
        return Response(body, status=status.HTTP_201_CREATED if is_new else status.HTTP_200_OK)

    @extend_schema(request=InvoiceDraftSerializer, responses=InvoicePreviewSerializer)
    @action(detail=True, methods=["post"], url_path="invoice-preview")
    def preview_invoice(self, request: Request, pk: UUID) -> Response:
        """Calculate without storing. `number` is the next one, which another invoice may take first."""
        work_order = self.get_object()
        draft = InvoiceDraft(**validate_input(InvoiceDraftSerializer, request.data))
        invoice, lines = calculate_invoice(work_order=work_order, draft=draft)
        return Response(InvoicePreviewSerializer(invoice, context={"unsaved_lines": lines}).data)
