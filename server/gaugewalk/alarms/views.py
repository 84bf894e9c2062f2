from datetime import timedelta
from typing import Any, cast

from django.db import transaction
from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.audit import AuditedViewSet
from gaugewalk.accounts.roles import MANAGEMENT_ROLES, RESPONDER_ROLES
from gaugewalk.accounts.scoping import ReadMixin
from gaugewalk.alarms import serializers
from gaugewalk.alarms.export import FIELDS_BY_HEADER, iterate_event_rows
from gaugewalk.alarms.filters import AlarmEventFilter, AlarmFilter
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.alarms.replay import replay_rule
from gaugewalk.alarms.rules import AlarmRule
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.services import shelving
from gaugewalk.alarms.services.definitions import archive_alarm, create_alarm, update_alarm
from gaugewalk.alarms.services.events import acknowledge_events
from gaugewalk.common.serializers import validate_input
from gaugewalk.common.spreadsheets import create_csv_response
from gaugewalk.telemetry.services.sources import increment_source_revision


class AlarmViewSet(AuditedViewSet[Alarm]):
    queryset = Alarm.objects.select_related("tag__device", "shelved_by").prefetch_related(
        "recipients", "groups"
    )
    serializer_class = serializers.AlarmSerializer
    filterset_class = AlarmFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")
    audited_fields = (
        *("name", "tag", "condition", "threshold", "deadband", "on_delay_seconds", "priority", "enabled"),
        *("recipients", "groups", "escalation_group", "escalation_delay_minutes", "corrective_action"),
    )

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = create_alarm(
            organization_id=self.user.organization_id, values=serializer.validated_data
        )

    @transaction.atomic
    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        # The audit locks the alarm, and its source must be locked first.
        increment_source_revision(source_id=self.get_object().tag.source_id)
        return super().update(request, *args, **kwargs)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        update_alarm(alarm=cast(Alarm, serializer.instance), changes=serializer.validated_data)

    def perform_destroy(self, instance: Alarm) -> None:
        archive_alarm(alarm=instance)

    @extend_schema(request=serializers.ShelvingSerializer)
    @action(detail=True, methods=["post"], url_path="shelve", writer_roles=RESPONDER_ROLES)
    def shelve_alarm(self, request: Request, pk: str) -> Response:
        alarm = self.get_object()
        values = validate_input(serializers.ShelvingSerializer, request.data)
        duration = timedelta(minutes=values["duration_minutes"])
        shelving.shelve_alarm(alarm=alarm, actor=self.user, duration=duration, reason=values["reason"])
        return Response(self.get_serializer(alarm).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="unshelve", writer_roles=RESPONDER_ROLES)
    def unshelve_alarm(self, request: Request, pk: str) -> Response:
        alarm = self.get_object()
        shelving.unshelve_alarm(alarm=alarm, actor=self.user)
        return Response(self.get_serializer(alarm).data)

    @extend_schema(parameters=[serializers.ReplayQuerySerializer], responses=serializers.ReplaySerializer)
    @action(detail=False, url_path="replay")
    def replay_rule(self, request: Request) -> Response:
        """Evaluate a rule against the last 7 days of a tag. Nothing is stored."""
        query = validate_input(serializers.ReplayQuerySerializer, request.query_params, request=request)
        replay = replay_rule(
            tag=query["tag"],
            rule=AlarmRule(query["condition"], query["threshold"], query["deadband"]),
            on_delay=timedelta(seconds=query["on_delay_seconds"]),
            end_time=timezone.now(),
        )
        return Response(serializers.ReplaySerializer(replay).data)


class AlarmEventViewSet(ReadMixin[AlarmEvent]):
    # Decoding the unused columns of the four joined tables would take longer than the query.
    queryset = get_events().only(
        *(field.name for field in AlarmEvent._meta.concrete_fields),
        *("alarm__name", "alarm__corrective_action", "ack_by__display_name"),
        *("tag__name", "tag__unit", "tag__data_type", "tag__device__name"),
    )
    serializer_class = serializers.AlarmEventSerializer
    filterset_class = AlarmEventFilter
    writer_roles = RESPONDER_ROLES
    ordering = ("-triggered_at", "-id")

    @extend_schema(request=serializers.AcknowledgementSerializer)
    @action(detail=True, methods=["post"], url_path="acknowledge")
    def acknowledge_event(self, request: Request, pk: str) -> Response:
        event_id = self.get_object().id
        note = validate_input(serializers.AcknowledgementSerializer, request.data)["note"]
        [event] = acknowledge_events(event_ids=[event_id], actor=self.user, note=note)
        return Response(self.get_serializer(event).data)

    @extend_schema(
        operation_id="alarm_events_acknowledge_many",
        request=serializers.BulkAcknowledgementSerializer,
        responses=serializers.AcknowledgedEventsSerializer,
    )
    @action(detail=False, methods=["post"], url_path="acknowledge")
    def acknowledge_events(self, request: Request) -> Response:
        """Acknowledge all of `event_ids`, or none if one is unknown."""
        values = validate_input(serializers.BulkAcknowledgementSerializer, request.data)
        event_ids = set(values["event_ids"])
        if self.get_queryset().filter(id__in=event_ids).count() != len(event_ids):
            raise NotFound
        events = acknowledge_events(event_ids=event_ids, actor=self.user, note=values["note"])
        return Response(serializers.AcknowledgedEventsSerializer({"events": events}).data)

    @extend_schema(filters=True, responses={(200, "text/csv"): bytes})
    @action(detail=False, url_path="export")
    def export_events(self, request: Request) -> StreamingHttpResponse:
        rows = iterate_event_rows(self.filter_queryset(self.get_queryset()))
        time_zone = self.user.organization.get_time_zone()
        return create_csv_response("alarm-history.csv", list(FIELDS_BY_HEADER), rows, time_zone=time_zone)
