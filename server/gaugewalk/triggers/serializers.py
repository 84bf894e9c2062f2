from collections.abc import Mapping
from datetime import datetime
from typing import Any, NoReturn

from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.accounts.serializers import UserSummarySerializer
from gaugewalk.alarms.models import Alarm
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.procedures.models import Procedure
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import DataType, Tag
from gaugewalk.triggers.models import CALENDAR_UNITS, METER_UNITS, Blocker, TriggerKind, WorkOrderTrigger
from gaugewalk.work_orders.serializers import check_new_assignees

MAX_CALENDAR_INTERVAL = 999
START_YEARS = range(2000, 2101)
# Model field names by API field name.
CONDITION_FIELDS = {
    "alarm_id": "alarm",
    "tag_id": "tag",
    "starts_at": "starts_at",
    "interval": "interval",
    "interval_unit": "interval_unit",
}
FIELDS_BY_KIND: Mapping[str, set[str]] = {
    TriggerKind.ALARM: {"alarm_id"},
    TriggerKind.CALENDAR: {"starts_at", "interval", "interval_unit"},
    TriggerKind.METER: {"tag_id", "interval", "interval_unit"},
}


class TriggeredOrderSerializer(Serializer):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    due_at = serializers.DateTimeField()


class WorkOrderTriggerSerializer(ModelSerializer[WorkOrderTrigger]):
    procedure_id = VisibleIdField(source="procedure", queryset=Procedure.objects.all())
    assignee_ids = VisibleIdField(
        source="assignees", queryset=User.objects.all(), many=True, allow_empty=False
    )
    device_id = VisibleIdField(
        source="device", queryset=Device.objects.all(), required=False, allow_null=True
    )
    alarm_id = VisibleIdField(source="alarm", queryset=Alarm.objects.all(), required=False, allow_null=True)
    tag_id = VisibleIdField(source="tag", queryset=Tag.objects.all(), required=False, allow_null=True)
    procedure_title = serializers.CharField(source="procedure.title", read_only=True)
    assignees = UserSummarySerializer(many=True, read_only=True)
    alarm_name = serializers.CharField(source="alarm.name", read_only=True, allow_null=True)
    tag_name = serializers.CharField(source="tag.name", read_only=True, allow_null=True)
    device_name = serializers.CharField(read_only=True, allow_null=True)
    meter_progress = serializers.FloatField(read_only=True, help_text="Usage since the last order.")
    blocker = serializers.ChoiceField(choices=Blocker.choices, read_only=True, allow_null=True)
    open_work_orders = TriggeredOrderSerializer(many=True, read_only=True)

    class Meta:
        model = WorkOrderTrigger
        read_only_fields = ("next_occurrence_at",)
        fields = (
            *("id", "kind", "enabled", *CONDITION_FIELDS),
            *("procedure_id", "assignee_ids", "device_id", "priority", "due_after_hours", "rate_per_hour"),
            *("procedure_title", "assignees", "alarm_name", "tag_name", "device_name"),
            *("next_occurrence_at", "meter_progress", "blocker", "open_work_orders"),
        )

    def validate_assignee_ids(self, assignees: list[User]) -> list[User]:
        check_new_assignees(assignees, self.instance.assignees.all() if self.instance else [])
        return assignees

    def validate_starts_at(self, starts_at: datetime | None) -> datetime | None:
        if starts_at and starts_at.year not in START_YEARS:
            raise serializers.ValidationError(f"The year must be from 2000 to 2100, not {starts_at.year}.")
        return starts_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        stored = self.instance or WorkOrderTrigger()
        kind = attrs.get("kind", stored.kind)
        if self.instance and kind != stored.kind:
            _reject_field("kind", "invalid", "kind cannot change.")
        condition = {
            name: attrs.get(source, getattr(stored, source)) for name, source in CONDITION_FIELDS.items()
        }
        _validate_condition(kind, condition)
        return attrs

    def to_representation(self, instance: WorkOrderTrigger) -> dict[str, Any]:
        values = super().to_representation(instance)
        if self.context["request"].user.role not in MANAGEMENT_ROLES:
            values["rate_per_hour"] = None
        return values


def _validate_condition(kind: str, condition: Mapping[str, Any]) -> None:
    for name, value in condition.items():
        if name in FIELDS_BY_KIND[kind] and value is None:
            _reject_field(name, "required", f"A trigger of kind {kind} needs {name}.")
        if name not in FIELDS_BY_KIND[kind] and value is not None:
            _reject_field(name, "invalid", f"A trigger of kind {kind} takes no {name}.")
    if kind == TriggerKind.ALARM:
        return
    units = CALENDAR_UNITS if kind == TriggerKind.CALENDAR else METER_UNITS
    if condition["interval_unit"] not in units:
        _reject_field("interval_unit", "invalid", f"interval_unit must be one of {', '.join(units)}.")
    if kind == TriggerKind.CALENDAR and condition["interval"] > MAX_CALENDAR_INTERVAL:
        _reject_field("interval", "interval_too_long", f"interval must be at most {MAX_CALENDAR_INTERVAL}.")
    if kind == TriggerKind.METER and condition["tag_id"].data_type == DataType.STRING:
        _reject_field("tag_id", "meter_tag_is_text", "A meter needs a tag of data_type number or bool.")


def _reject_field(name: str, code: str, message: str) -> NoReturn:
    raise serializers.ValidationError({name: message}, code=code)
