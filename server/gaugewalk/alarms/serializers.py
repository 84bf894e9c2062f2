from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Group, User
from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.alarms.models import Alarm, AlarmEvent, Condition, EventState
from gaugewalk.common.serializers import ModelSerializer
from gaugewalk.telemetry.models import DataType, Tag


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

    class Meta:
        model = Alarm
        fields = (
            *("id", "name", "tag_id", "tag", "condition", "threshold", "deadband"),
            *("priority", "recipient_ids", "group_ids", "enabled"),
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
        if self.instance is None and "threshold" not in attrs:
            raise serializers.ValidationError(
                {"threshold": f"condition {condition} needs a threshold."}, code="required"
            )
        return attrs


class AlarmEventSerializer(ModelSerializer[AlarmEvent]):
    alarm_id = serializers.UUIDField()
    alarm_name = serializers.CharField(source="alarm.name")
    tag = TagSummarySerializer()
    state = serializers.ChoiceField(EventState.choices)
    ack_by_name = serializers.CharField(source="ack_by.display_name", allow_null=True)

    class Meta:
        model = AlarmEvent
        fields = (
            *(
                "id",
                "alarm_id",
                "alarm_name",
                "tag",
                "condition",
                "threshold",
                "deadband",
                "priority",
                "state",
            ),
            *("value", "triggered_at", "ack_by", "ack_by_name", "ack_at", "cleared_at", "clear_reason"),
        )
