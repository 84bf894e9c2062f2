"""What triggered, what was done and what is still open, for the shift that takes over."""

from datetime import timedelta
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Max, Min, Q, QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.accounts.scoping import get_request_user, require_role
from gaugewalk.alarms.models import OPEN_EVENT_FILTER, AlarmEvent
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.sites.models import DeviceNote
from gaugewalk.sites.notes import DeviceNoteSerializer
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrderState
from gaugewalk.work_orders.selectors import get_work_orders
from gaugewalk.work_orders.serializers import WorkOrderSummarySerializer

MAX_LISTED_ROW_COUNT = 30
MAX_PERIOD = timedelta(days=31)
NEXT_SHIFT_DURATION = timedelta(hours=12)


class HandoverQuerySerializer(Serializer):
    since = serializers.DateTimeField()

    def validate_since(self, since: Any) -> Any:
        if not timezone.now() - MAX_PERIOD <= since <= timezone.now():
            message = f"since must be within the last {MAX_PERIOD.days} days."
            raise serializers.ValidationError(message, code="handover_period_invalid")
        return since


class TriggeredAlarmSerializer(Serializer):
    name = serializers.CharField()
    device_name = serializers.CharField(allow_null=True)
    priority = serializers.IntegerField(source="highest_priority")
    event_count = serializers.IntegerField()
    last_triggered_at = serializers.DateTimeField()
    last_event_id = serializers.UUIDField()


class HandoverCountsSerializer(Serializer):
    open_events = serializers.IntegerField()
    open_work_orders = serializers.IntegerField()
    triggered_alarms = serializers.IntegerField()
    completed_work_orders = serializers.IntegerField()
    notes = serializers.IntegerField()


class HandoverSerializer(Serializer):
    counts = HandoverCountsSerializer(help_text=f"Each list holds at most {MAX_LISTED_ROW_COUNT} of these.")
    open_events = AlarmEventSerializer(many=True)
    open_work_orders = WorkOrderSummarySerializer(many=True, help_text="Started, or due within 12 hours.")
    triggered_alarms = TriggeredAlarmSerializer(many=True)
    completed_work_orders = WorkOrderSummarySerializer(many=True)
    notes = DeviceNoteSerializer(many=True)


class HandoverView(APIView):
    @extend_schema(parameters=[HandoverQuerySerializer], responses=HandoverSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        require_role(user, RESPONDER_ROLES)
        since = validate_input(HandoverQuerySerializer, request.query_params)["since"]
        work_orders = get_work_orders().visible_to(user).filter(is_training_run=False)
        is_current = Q(state=WorkOrderState.IN_PROGRESS) | Q(due_at__lt=timezone.now() + NEXT_SHIFT_DURATION)
        notes = DeviceNote.objects.visible_to(user).select_related("device", "author")
        querysets: dict[str, QuerySet[Any, Any]] = {
            "open_events": get_events()
            .visible_to(user)
            .filter(OPEN_EVENT_FILTER)
            .order_by("priority", "-triggered_at"),
            "open_work_orders": work_orders.filter(OPEN_WORK_ORDER_FILTER, is_current).order_by("due_at"),
            "triggered_alarms": _group_by_alarm(
                AlarmEvent.objects.visible_to(user).filter(triggered_at__gte=since)
            ),
            "completed_work_orders": work_orders.filter(completed_at__gte=since).order_by("-completed_at"),
            "notes": notes.filter(created_at__gte=since).order_by("-created_at"),
        }
        lists = {name: list(rows[:MAX_LISTED_ROW_COUNT]) for name, rows in querysets.items()}
        for row in lists["triggered_alarms"]:
            row["last_event_id"] = row["event_ids"][0]
        counts = {name: rows.count() for name, rows in querysets.items()}
        return Response(HandoverSerializer({**lists, "counts": counts}, context={"request": request}).data)


def _group_by_alarm(events: QuerySet[AlarmEvent]) -> QuerySet[AlarmEvent, Any]:
    return (
        events.values("alarm_id", name=F("alarm__name"), device_name=F("alarm__tag__device__name"))
        .annotate(
            highest_priority=Min("priority"),
            event_count=Count("id"),
            last_triggered_at=Max("triggered_at"),
            event_ids=ArrayAgg("id", order_by="-triggered_at"),
        )
        .order_by("highest_priority", "-last_triggered_at")
    )
