from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.accounts.serializers import UserSummarySerializer
from gaugewalk.common.models import EmailState
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.exports.models import CsvDelivery
from gaugewalk.exports.tables import TableKind
from gaugewalk.work_orders.models import WorkOrder


class EmailDeliverySerializer(ModelSerializer[CsvDelivery]):
    work_order_id = VisibleIdField(source="work_order", queryset=WorkOrder.objects.all())
    work_order_reference = serializers.CharField(source="work_order.reference", read_only=True)
    work_order_title = serializers.CharField(source="work_order.title", read_only=True)
    requested_by = UserSummarySerializer(read_only=True, allow_null=True)
    state = serializers.ChoiceField(EmailState.choices, source="email.state", read_only=True)
    recipients = serializers.ListField(
        child=serializers.CharField(), source="email.recipients", read_only=True
    )
    refused_recipients = serializers.ListField(
        child=serializers.CharField(),
        source="email.refused_recipients",
        read_only=True,
        help_text="If not empty, every other recipient has the e-mail.",
    )
    attempt_count = serializers.IntegerField(source="email.attempt_count", read_only=True)
    next_attempt_at = serializers.DateTimeField(source="email.next_attempt_at", read_only=True)
    sent_at = serializers.DateTimeField(source="email.sent_at", read_only=True, allow_null=True)
    last_error = serializers.CharField(source="email.last_error", read_only=True)

    class Meta:
        model = CsvDelivery
        fields = (
            "id",
            "work_order_id",
            "work_order_reference",
            "work_order_title",
            "requested_by",
            "state",
            "recipients",
            "refused_recipients",
            "attempt_count",
            "next_attempt_at",
            "sent_at",
            "last_error",
            "created_at",
        )


class CsvQuerySerializer(Serializer):
    table = serializers.ChoiceField(TableKind.choices)
