from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema
from rest_framework import generics, serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.audit import audit_update
from gaugewalk.accounts.models import Organization
from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import get_request_user, require_role
from gaugewalk.accounts.serializers import NormalizedEmailField
from gaugewalk.common.serializers import ModelSerializer, Serializer

MAX_CSV_EMAIL_COUNT = 20


@cache
def list_time_zones() -> list[str]:
    """Return the IANA names, without `localtime` and `Factory`, which describe no place."""
    return sorted(available_timezones() - {"localtime", "Factory"})


class OrganizationSettingsSerializer(ModelSerializer[Organization]):
    csv_emails = serializers.ListField(
        child=NormalizedEmailField(), max_length=MAX_CSV_EMAIL_COUNT, required=False
    )
    currency = serializers.RegexField(r"^[A-Za-z]{3}$", required=False, help_text="ISO 4217 code.")

    class Meta:
        model = Organization
        fields = (
            "id",
            "name",
            "address",
            "time_zone",
            "currency",
            "tax_rate",
            "invoice_prefix",
            "next_invoice_number",
            "csv_emails",
        )
        read_only_fields = ("next_invoice_number",)
        extra_kwargs = {"tax_rate": {"min_value": 0, "max_value": 100}}

    def validate_csv_emails(self, emails: list[str]) -> list[str]:
        return list(dict.fromkeys(emails))

    def validate_currency(self, currency: str) -> str:
        return currency.upper()

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in list_time_zones():
            raise serializers.ValidationError(f"{time_zone} is not an IANA time zone.", "unknown_time_zone")
        return time_zone

    def update(self, instance: Organization, validated_data: dict[str, Any]) -> Organization:
        # Writing the whole row would undo a concurrent increment of next_invoice_number.
        Organization.objects.filter(id=instance.id).update(**validated_data)
        instance.refresh_from_db()
        return instance


class OrganizationView(generics.RetrieveUpdateAPIView[Organization]):
    serializer_class = OrganizationSettingsSerializer
    http_method_names = ["get", "patch"]

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        require_role(get_request_user(request), MANAGEMENT_ROLES if request.method == "GET" else ADMIN_ROLES)

    def perform_update(self, serializer: serializers.BaseSerializer[Organization]) -> None:
        actor = get_request_user(self.request)
        with audit_update(
            actor=actor, target=self.get_object(), field_names=tuple(serializer.validated_data)
        ):
            serializer.save()

    def get_object(self) -> Organization:
        return get_request_user(self.request).organization


class TimeZonesSerializer(Serializer):
    names = serializers.ListField(child=serializers.CharField())


class TimeZonesView(APIView):
    """The values that `time_zone` accepts. A phone's JavaScript engine cannot list them."""

    @extend_schema(responses=TimeZonesSerializer)
    def get(self, request: Request) -> Response:
        return Response({"names": list_time_zones()})
