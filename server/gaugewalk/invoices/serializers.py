from decimal import Decimal
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.serializers import UserSummarySerializer
from gaugewalk.common.serializers import Serializer
from gaugewalk.invoices.models import Invoice, InvoiceLine
from gaugewalk.invoices.money import round_money
from gaugewalk.media.serializers import MediaSerializer, MediaUrlField

MAX_LINE_COUNT = 100


@extend_schema_field(OpenApiTypes.STR)
class AmountField(serializers.ReadOnlyField):
    """A decimal string with the decimal places of the invoice's currency."""

    def get_attribute(self, instance: Invoice | InvoiceLine) -> str:
        invoice = instance if isinstance(instance, Invoice) else instance.invoice
        return str(round_money(getattr(instance, str(self.source)), invoice.currency))


class InvoiceLineSerializer(serializers.ModelSerializer[InvoiceLine]):
    amount = AmountField()

    class Meta:
        model = InvoiceLine
        fields = ("description", "quantity", "unit", "price", "amount")
        extra_kwargs = {"quantity": {"min_value": Decimal("0.001")}}


class InvoiceDraftSerializer(Serializer):
    id = serializers.UUIDField(required=False)
    lines = serializers.ListField(child=InvoiceLineSerializer(), max_length=MAX_LINE_COUNT, required=False)
    bill_to = serializers.CharField(max_length=500, allow_blank=True, required=False)
    note = serializers.CharField(max_length=1000, allow_blank=True, required=False)
    rate_per_hour = serializers.DecimalField(
        13, 3, min_value=0, required=False, help_text="Defaults to the work order's rate."
    )
    tax_rate = serializers.DecimalField(
        6, 3, min_value=0, max_value=100, required=False, help_text="Percent. Defaults to the organization's."
    )


class InvoicePreviewSerializer(serializers.ModelSerializer[Invoice]):
    work_order_id = serializers.UUIDField()
    work_order_reference = serializers.CharField(source="work_order.reference")
    work_order_title = serializers.CharField(source="work_order.title")
    started_at = serializers.DateTimeField(source="work_order.started_at", allow_null=True)
    completed_at = serializers.DateTimeField(source="work_order.completed_at")
    has_time_anomaly = serializers.BooleanField(source="work_order.has_time_anomaly")
    lines = serializers.SerializerMethodField()
    labour_amount = AmountField()
    subtotal = AmountField()
    tax_amount = AmountField()
    total = AmountField()

    class Meta:
        model = Invoice
        fields: tuple[str, ...] = (
            "number",
            "issue_date",
            "work_order_id",
            "work_order_reference",
            "work_order_title",
            "started_at",
            "completed_at",
            "has_time_anomaly",
            "bill_to",
            "note",
            "currency",
            "labour_hours",
            "rate_per_hour",
            "labour_amount",
            "lines",
            "subtotal",
            "tax_rate",
            "tax_amount",
            "total",
        )

    @extend_schema_field(InvoiceLineSerializer(many=True))
    def get_lines(self, invoice: Invoice) -> Any:
        return InvoiceLineSerializer(self.context["unsaved_lines"], many=True).data


class InvoiceSerializer(InvoicePreviewSerializer):
    lines = InvoiceLineSerializer(many=True)  # type: ignore[assignment]  # A stored invoice has the relation.
    pdf = MediaSerializer()
    pdf_url = MediaUrlField(source="pdf_id")
    created_by = UserSummarySerializer()

    class Meta:
        model = Invoice
        fields = ("id", *InvoicePreviewSerializer.Meta.fields, "pdf", "pdf_url", "created_by", "created_at")


class InvoiceSummarySerializer(serializers.ModelSerializer[Invoice]):
    work_order_id = serializers.UUIDField()
    work_order_reference = serializers.CharField(source="work_order.reference")
    work_order_title = serializers.CharField(source="work_order.title")
    total = AmountField()

    class Meta:
        model = Invoice
        fields = (
            "id",
            "number",
            "issue_date",
            "work_order_id",
            "work_order_reference",
            "work_order_title",
            "bill_to",
            "currency",
            "total",
        )
