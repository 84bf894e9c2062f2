from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Group, User
from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.alarms.models import MAX_ON_DELAY_SECONDS, Alarm, AlarmEvent, Condition, EventState
from gaugewalk.alarms.rules import AlarmRule
from gaugewalk.common.pagination import MAX_PAGE_SIZE
from gaugewalk.common.serializers import FiniteFloatField, ModelSerializer, Serializer
from gaugewalk.telemetry.models import DataType, Tag
from gaugewalk.telemetry.samples import GOOD

MAX_SHELVING_MINUTES = 24 * 60


class TagSummarySerializer(ModelSerializer[Tag]):
    device_name = serializers.CharField(source="device.name", allow_null=True)
    device_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Tag
        fields = ("id", "name", "unit", "data_type", "device_id", "device_name")


class AlarmSerializer(ModelSerializer[Alarm]):
    tag_id = VisibleIdField(source="tag", queryset=Tag.objects.all())
    tag = TagSummarySerializer(read_only=True)
    recipient_ids = VisibleIdField(
        source="recipients", queryset=User.objects.all(), many=True, required=False
    )
    group_ids = VisibleIdField(source="groups", queryset=Group.objects.all(), many=True, required=False)
    escalation_group_id = VisibleIdField(
        source="escalation_group", queryset=Group.objects.all(), allow_null=True, required=False
    )
    shelved_by_name = serializers.CharField(source="shelved_by.display_name", allow_null=True, read_only=True)

    class Meta:
        model = Alarm
        read_only_fields = ("shelved_until", "shelved_by_name", "shelve_reason")
        fields = (
            *("id", "name", "tag_id", "tag", "condition", "threshold", "deadband", "on_delay_seconds"),
            *("priority", "recipient_ids", "group_ids", "enabled", "corrective_action"),
            *("escalation_group_id", "escalation_delay_minutes", *read_only_fields),
        )

    def validate_recipient_ids(self, recipients: list[User]) -> list[User]:
        current_recipients = set(self.instance.recipients.all()) if self.instance else set()
        for user in set(recipients) - current_recipients:
            if user.role not in RESPONDER_ROLES:
                message = f"User {user.id} has role {user.role}, which receives no alarms."
                raise serializers.ValidationError(message, code="recipient_not_allowed")
        return recipients

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        tag, condition = (attrs.get(name) or getattr(self.instance, name) for name in ("tag", "condition"))
        if condition == Condition.BAD_QUALITY:
            return attrs
        if tag.data_type == DataType.STRING:
            message = "A tag with data_type string supports only condition bad_quality."
            raise serializers.ValidationError({"condition": message}, code="condition_not_supported")
        has_threshold = self.instance is not None and self.instance.condition != Condition.BAD_QUALITY
        if not has_threshold and "threshold" not in attrs:
            raise serializers.ValidationError(
                {"threshold": f"condition {condition} needs a threshold."}, code="required"
            )
        if tag.data_type == DataType.BOOL:
            limits = (attrs.get(name, getattr(self.instance, name, 0)) for name in ("threshold", "deadband"))
            _validate_boolean_rule(AlarmRule(condition, *limits))
        return attrs


def _validate_boolean_rule(rule: AlarmRule) -> None:
    triggering_values = [value for value in (False, True) if rule.evaluate_sample(False, value, GOOD)]
    if len(triggering_values) != 1 or rule.evaluate_sample(True, not triggering_values[0], GOOD):
        message = (
            "On a tag with data_type bool, one of 0 and 1 must trigger the alarm and the other clear it."
        )
        raise serializers.ValidationError({"threshold": message}, code="boolean_rule_invalid")


class AlarmEventSerializer(ModelSerializer[AlarmEvent]):
    alarm_id = serializers.UUIDField()
    alarm_name = serializers.CharField(source="alarm.name")
    tag = TagSummarySerializer()
    state = serializers.ChoiceField(EventState.choices)
    ack_by_name = serializers.CharField(source="ack_by.display_name", allow_null=True)
    corrective_action = serializers.CharField(source="alarm.corrective_action")

    class Meta:
        model = AlarmEvent
        fields = (
            *("id", "alarm_id", "alarm_name", "tag", "condition", "threshold", "deadband", "priority"),
            *("state", "value", "triggered_at", "ack_by", "ack_by_name", "ack_at", "ack_note"),
            *("cleared_at", "clear_reason", "escalated_at", "is_shelved", "corrective_action"),
        )


class AcknowledgementSerializer(Serializer):
    note = serializers.CharField(max_length=1000, allow_blank=True, default="")


class BulkAcknowledgementSerializer(AcknowledgementSerializer):
    event_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_PAGE_SIZE)


class AcknowledgedEventsSerializer(Serializer):
    events = AlarmEventSerializer(many=True)


class ShelvingSerializer(Serializer):
    duration_minutes = serializers.IntegerField(min_value=1, max_value=MAX_SHELVING_MINUTES)
    reason = serializers.CharField(max_length=500)


class ReplayQuerySerializer(Serializer):
    tag_id = VisibleIdField(source="tag", queryset=Tag.objects.all())
    condition = serializers.ChoiceField(Condition.choices)
    threshold = FiniteFloatField(default=0)
    deadband = FiniteFloatField(min_value=0, default=0)
    on_delay_seconds = serializers.IntegerField(min_value=0, max_value=MAX_ON_DELAY_SECONDS, default=0)


class ActivePeriodSerializer(Serializer):
    start_time = serializers.DateTimeField()
    end_time = serializers.DateTimeField()
    trigger_count = serializers.IntegerField()


class ReplaySerializer(Serializer):
    start_time = serializers.DateTimeField()
    end_time = serializers.DateTimeField()
    trigger_count = serializers.IntegerField()
    active_seconds = serializers.FloatField()
    active_periods = ActivePeriodSerializer(many=True, help_text="Excursions close in time are merged.")
