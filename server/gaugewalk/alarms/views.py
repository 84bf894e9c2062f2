from typing import Any, cast

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import MANAGEMENT_ROLES, RESPONDER_ROLES
from gaugewalk.accounts.scoping import CrudViewSet, ReadMixin
from gaugewalk.alarms.filters import AlarmEventFilter, AlarmFilter
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer, AlarmSerializer
from gaugewalk.alarms.services.definitions import archive_alarm, create_alarm, update_alarm
from gaugewalk.alarms.services.events import acknowledge_event


class AlarmViewSet(CrudViewSet[Alarm]):
    queryset = Alarm.objects.select_related("tag__device").prefetch_related("recipients", "groups")
    serializer_class = AlarmSerializer
    filterset_class = AlarmFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = create_alarm(
            organization_id=self.user.organization_id, values=serializer.validated_data
        )

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        update_alarm(alarm=cast(Alarm, serializer.instance), changes=serializer.validated_data)

    def perform_destroy(self, instance: Alarm) -> None:
        archive_alarm(alarm=instance)


class AlarmEventViewSet(ReadMixin[AlarmEvent]):
    queryset = get_events()
    serializer_class = AlarmEventSerializer
    filterset_class = AlarmEventFilter
    writer_roles = RESPONDER_ROLES
    ordering = ("-triggered_at",)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="acknowledge")
    def acknowledge_event(self, request: Request, pk: str) -> Response:
        event = acknowledge_event(event_id=self.get_object().id, actor=self.user)
        return Response(self.get_serializer(event).data)
