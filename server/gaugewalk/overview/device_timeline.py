"""A device's alarms, work, readings and notes as one list, newest first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.db.models.functions import Coalesce
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import ScopedViewSet
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer
from gaugewalk.common.pagination import MAX_PAGE_SIZE
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.procedures.models import StepType
from gaugewalk.sites.models import Device, DeviceNote
from gaugewalk.sites.notes import DeviceNoteSerializer
from gaugewalk.work_orders.models import StepResult
from gaugewalk.work_orders.selectors import get_work_orders
from gaugewalk.work_orders.serializers import WorkOrderSummarySerializer


class TimelineQuerySerializer(Serializer):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=30)

    def validate_cursor(self, cursor: str) -> tuple[datetime, UUID]:
        time_text, _, id_text = cursor.partition("_")
        return serializers.DateTimeField().run_validation(time_text), serializers.UUIDField().run_validation(
            id_text
        )


class TimelineReadingSerializer(Serializer):
    work_order_id = serializers.UUIDField()
    step_text = serializers.CharField(source="step.text")
    step_type = serializers.ChoiceField(source="step.type", choices=StepType.choices)
    unit = serializers.CharField(source="step.unit")
    value = serializers.CharField(allow_null=True)
    note = serializers.CharField()
    out_of_range = serializers.BooleanField()
    recorded_by_name = serializers.CharField(source="recorded_by.display_name")


class TimelineEntrySerializer(Serializer):
    """Exactly one of the last four fields is set."""

    id = serializers.UUIDField()
    occurred_at = serializers.DateTimeField()
    alarm_event = AlarmEventSerializer(allow_null=True)
    work_order = WorkOrderSummarySerializer(allow_null=True)
    reading = TimelineReadingSerializer(allow_null=True)
    note = DeviceNoteSerializer(allow_null=True)


class TimelinePageSerializer(Serializer):
    results = TimelineEntrySerializer(many=True)
    next = serializers.URLField(allow_null=True)


class DeviceTimelineViewSet(ScopedViewSet[Device]):
    queryset = Device.objects.all()

    @extend_schema(parameters=[TimelineQuerySerializer], responses=TimelinePageSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        device = self.get_object()
        query = validate_input(TimelineQuerySerializer, request.query_params)
        page_size = query["page_size"]
        entries = _get_entries(self.user, device, query.get("cursor"), page_size + 1)
        next_url = None
        if len(entries) > page_size:
            last_entry = entries[page_size - 1]
            cursor = f"{last_entry['occurred_at'].isoformat()}_{last_entry['id']}"
            next_url = replace_query_param(request.build_absolute_uri(), "cursor", cursor)
        page = {"results": entries[:page_size], "next": next_url}
        return Response(TimelinePageSerializer(page, context={"request": request}).data)


def _get_entries(
    user: User, device: Device, cursor: tuple[datetime, UUID] | None, limit: int
) -> list[dict[str, Any]]:
    is_after_cursor = Q()
    if cursor is not None:
        is_after_cursor = Q(occurred_at__lt=cursor[0]) | Q(occurred_at=cursor[0], id__lt=cursor[1])
    entries = [
        {"id": row.id, "occurred_at": row.occurred_at, field_name: row}
        for field_name, rows in _get_querysets(user, device).items()
        for row in rows.filter(is_after_cursor).order_by("-occurred_at", "-id")[:limit]
    ]
    return sorted(entries, key=lambda entry: (entry["occurred_at"], entry["id"]), reverse=True)[:limit]


def _get_querysets(user: User, device: Device) -> dict[str, QuerySet[Any]]:
    events = get_events().visible_to(user).filter(tag__device=device)
    work_orders = get_work_orders().visible_to(user).filter(device=device)
    results = StepResult.objects.visible_to(user).filter(work_order__device=device, late_reason=None)
    readings = results.filter(Q(step__type=StepType.DATA) | ~Q(note="")).select_related("step", "recorded_by")
    notes = DeviceNote.objects.visible_to(user).filter(device=device).select_related("device", "author")
    return {
        "alarm_event": events.annotate(occurred_at=F("triggered_at")),
        "work_order": work_orders.annotate(occurred_at=Coalesce("completed_at", "created_at")),
        "reading": readings.annotate(occurred_at=F("recorded_at")),
        "note": notes.annotate(occurred_at=F("created_at")),
    }
