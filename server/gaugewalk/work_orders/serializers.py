from collections.abc import Iterable
from typing import Any

from django.db.models import Q
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.accounts.serializers import UserSummarySerializer
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.serializers import BoundedDateTimeField, ModelSerializer, Serializer
from gaugewalk.media.models import MediaKind
from gaugewalk.media.serializers import MediaIdField, MediaSerializer
from gaugewalk.procedures.models import Procedure, ProcedureVersion
from gaugewalk.procedures.serializers import StepSerializer
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import Tag
from gaugewalk.work_orders.models import Activity, StepResult, WorkOrder
from gaugewalk.work_orders.selectors import get_visible_results
from gaugewalk.work_orders.verification_serializers import FollowUpSerializer, LinkedAlarmSerializer


def build_result_photo_filter(user: User) -> Q:
    """Let a result that only changes a note keep the photo of a colleague's result."""
    return Q(id__in=StepResult.objects.visible_to(user).values("photo_id"))


def check_new_assignees(assignees: Iterable[User], current_assignees: Iterable[User]) -> None:
    for user in set(assignees) - set(current_assignees):
        if not user.is_active:
            raise serializers.ValidationError(f"User {user.id} is deactivated.", code="assignee_inactive")


class StepResultSerializer(ModelSerializer[StepResult]):
    id = serializers.UUIDField()
    step_id = serializers.UUIDField()
    photo_id = MediaIdField(
        source="photo",
        kinds=[MediaKind.IMAGE],
        build_shared_filter=build_result_photo_filter,
        required=False,
        allow_null=True,
    )
    photo = MediaSerializer(read_only=True, allow_null=True)
    recorded_by = UserSummarySerializer(read_only=True)
    received_at = serializers.DateTimeField(source="created_at", read_only=True)

    class Meta:
        model = StepResult
        fields = (
            *("id", "step_id", "value", "note", "photo_id", "photo", "out_of_range"),
            *("recorded_by", "recorded_at", "received_at", "has_time_anomaly", "late_reason"),
            *("signature", "sensor_value", "has_sensor_mismatch"),
        )
        read_only_fields = (
            *("out_of_range", "has_time_anomaly", "late_reason"),
            *("sensor_value", "has_sensor_mismatch"),
        )
        extra_kwargs = {"value": {"allow_blank": True}}

    def to_representation(self, instance: StepResult) -> dict[str, Any]:
        values = super().to_representation(instance)
        if self.context["request"].user.role not in Tag.reader_roles:
            values.update(sensor_value=None, has_sensor_mismatch=False)
        return values


class WorkTimesSerializer(Serializer):
    started_at = BoundedDateTimeField()
    completed_at = BoundedDateTimeField()


class WorkOrderActivitySerializer(ModelSerializer[Activity]):
    actor = UserSummarySerializer()
    previous_times = WorkTimesSerializer(allow_null=True)

    class Meta:
        model = Activity
        fields = ("id", "kind", "actor", "occurred_at", "note", "previous_times")


class WorkOrderDeviceSerializer(ModelSerializer[Device]):
    """Where the work is. A contractor has no other access to the device."""

    site_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Device
        fields = ("id", "name", "site_id", "x", "y")


class WorkOrderSummarySerializer(ModelSerializer[WorkOrder]):
    reference = serializers.CharField(read_only=True)
    title = serializers.CharField(read_only=True)
    procedure_version = serializers.IntegerField(source="procedure_version.number", read_only=True)
    step_count = serializers.IntegerField(source="procedure_version.step_count", read_only=True)
    assignees = UserSummarySerializer(source="assignee_summaries", many=True, read_only=True)
    device_name = serializers.CharField(read_only=True, allow_null=True)
    alarm_event_id = VisibleIdField(
        source="alarm_event",
        queryset=AlarmEvent.objects.all(),
        required=False,
        allow_null=True,
        help_text="Applies on create. Null for a contractor.",
    )

    class Meta:
        model = WorkOrder
        read_only_fields = (
            *("number", "state", "is_training_run", "completed_step_ids"),
            *("started_at", "completed_at", "updated_at"),
        )
        fields: tuple[str, ...] = (
            *("id", "reference", "title", "procedure_version", "step_count"),
            *("assignees", "device_name", "alarm_event_id", "due_at", "priority", *read_only_fields),
        )

    def to_representation(self, instance: WorkOrder) -> dict[str, Any]:
        values = super().to_representation(instance)
        if instance.alarm_event_id and self.context["request"].user.role not in AlarmEvent.reader_roles:
            values["alarm_event_id"] = None
        return values


class WorkOrderSerializer(WorkOrderSummarySerializer):
    procedure_id = VisibleIdField(source="procedure", queryset=Procedure.objects.all())
    assignee_ids = VisibleIdField(source="assignees", queryset=User.objects.all(), many=True, required=False)
    device_id = VisibleIdField(
        source="device", queryset=Device.objects.all(), required=False, allow_null=True
    )
    device = WorkOrderDeviceSerializer(read_only=True, allow_null=True)
    is_draft = serializers.BooleanField(write_only=True, required=False, help_text="Applies on create.")
    created_by = UserSummarySerializer(read_only=True)
    completed_by = UserSummarySerializer(read_only=True, allow_null=True)
    labour_hours = serializers.DecimalField(max_digits=12, decimal_places=2, read_only=True)
    steps = StepSerializer(many=True, source="procedure_version.steps", read_only=True)
    results = serializers.SerializerMethodField()
    linked_alarm = serializers.SerializerMethodField()
    follow_ups = serializers.SerializerMethodField()
    activities = WorkOrderActivitySerializer(many=True, read_only=True)

    class Meta:
        model = WorkOrder
        read_only_fields = (
            *WorkOrderSummarySerializer.Meta.read_only_fields,
            "has_time_anomaly",
            "invoiced_at",
        )
        fields = (
            *WorkOrderSummarySerializer.Meta.fields,
            *("procedure_id", "assignee_ids", "device_id", "description", "rate_per_hour", "is_draft"),
            *("created_by", "completed_by", "labour_hours", "has_time_anomaly", "invoiced_at"),
            *("device", "steps", "results", "activities", "linked_alarm", "follow_ups"),
        )

    @extend_schema_field(StepResultSerializer(many=True))
    def get_results(self, work_order: WorkOrder) -> Any:
        """In order of precedence: of a step's results that are not late, the last one counts."""
        results = get_visible_results(work_order, self.context["request"].user)
        return StepResultSerializer(results, many=True, context=self.context).data

    @extend_schema_field(LinkedAlarmSerializer(allow_null=True))
    def get_linked_alarm(self, work_order: WorkOrder) -> Any:
        event = work_order.alarm_event
        is_visible = event and self.context["request"].user.role in event.reader_roles
        return LinkedAlarmSerializer(event).data if is_visible else None

    @extend_schema_field(FollowUpSerializer(many=True))
    def get_follow_ups(self, work_order: WorkOrder) -> Any:
        follow_ups = WorkOrder.objects.filter(source_result__work_order=work_order)
        return FollowUpSerializer(follow_ups.select_related("source_result"), many=True).data

    def validate_assignee_ids(self, assignees: list[User]) -> list[User]:
        check_new_assignees(assignees, self.instance.assignees.all() if self.instance else [])
        return assignees

    def to_representation(self, instance: WorkOrder) -> dict[str, Any]:
        values = super().to_representation(instance)
        if self.context["request"].user.role not in MANAGEMENT_ROLES:
            values.update(rate_per_hour=None, invoiced_at=None)
        return values


class WorkOrderStartSerializer(Serializer):
    id = serializers.UUIDField()
    started_at = BoundedDateTimeField()


class WorkOrderCompletionSerializer(Serializer):
    id = serializers.UUIDField()
    completed_at = BoundedDateTimeField()


class WorkOrderCancellationSerializer(Serializer):
    reason = serializers.CharField(max_length=500, required=False, allow_blank=True)


class TimeCorrectionSerializer(WorkTimesSerializer, WorkOrderCancellationSerializer):
    pass


class TrainingVersionField(serializers.PrimaryKeyRelatedField[ProcedureVersion]):
    """Admits superseded and archived versions, because a run may have started offline."""

    def get_queryset(self) -> Any:
        organization_id = self.context["request"].user.organization_id
        return ProcedureVersion.objects.filter(is_training=True, procedure__organization_id=organization_id)


class TrainingRunSerializer(ModelSerializer[WorkOrder]):
    id = serializers.UUIDField()
    procedure_version_id = TrainingVersionField(
        source="procedure_version", queryset=ProcedureVersion.objects.all(), pk_field=serializers.UUIDField()
    )
    started_at = BoundedDateTimeField()

    class Meta:
        model = WorkOrder
        fields = ("id", "procedure_version_id", "started_at")
