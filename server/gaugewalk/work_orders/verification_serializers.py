from rest_framework import serializers

from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.telemetry.models import DataType
from gaugewalk.work_orders.models import WorkOrder


class LinkedAlarmSerializer(ModelSerializer[AlarmEvent]):
    alarm_id = serializers.UUIDField()
    name = serializers.CharField(source="alarm.name")
    is_active = serializers.SerializerMethodField(help_text="Through this event or a later one.")

    class Meta:
        model = AlarmEvent
        fields = ("id", "alarm_id", "name", "is_active", "cleared_at", "clear_reason")

    def get_is_active(self, event: AlarmEvent) -> bool:
        return AlarmEvent.objects.filter(alarm_id=event.alarm_id, cleared_at=None).exists()


class FollowUpSerializer(ModelSerializer[WorkOrder]):
    reference = serializers.CharField()
    step_id = serializers.UUIDField(source="source_result.step_id")

    class Meta:
        model = WorkOrder
        fields = ("id", "reference", "state", "step_id")


class FollowUpCreationSerializer(Serializer):
    result_id = serializers.UUIDField()
    description = serializers.CharField(max_length=2000, required=False, allow_blank=True)


class TagComparisonSerializer(Serializer):
    id = serializers.UUIDField(source="tag.id")
    name = serializers.CharField(source="tag.name")
    unit = serializers.CharField(source="tag.unit")
    data_type = serializers.ChoiceField(source="tag.data_type", choices=DataType.choices)
    value_at_start = serializers.FloatField(allow_null=True)
    value_at_completion = serializers.FloatField(allow_null=True)


class WorkTrendsSerializer(Serializer):
    start_time = serializers.DateTimeField()
    end_time = serializers.DateTimeField()
    tags = TagComparisonSerializer(many=True)
