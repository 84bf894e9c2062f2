"""The summary behind the Home screen."""

from typing import Any

from django.db.models import Count, F, Min, Q
from django.db.models.lookups import IsNull
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import Role
from gaugewalk.accounts.scoping import get_request_user
from gaugewalk.alarms.models import OPEN_EVENT_FILTER, Alarm
from gaugewalk.alarms.selectors import get_events
from gaugewalk.alarms.serializers import AlarmEventSerializer
from gaugewalk.common.serializers import Serializer
from gaugewalk.messaging.selectors import count_unread_messages
from gaugewalk.notifications.inbox import get_unread_notifications
from gaugewalk.telemetry.models import DataSource, SourceStatus, Tag
from gaugewalk.work_orders.selectors import get_open_assignments

MAX_HOME_EVENT_COUNT = 3


class SetupProgressSerializer(Serializer):
    has_source = serializers.BooleanField()
    has_tag = serializers.BooleanField()
    has_alarm = serializers.BooleanField()
    has_teammate = serializers.BooleanField()


class HomeSerializer(Serializer):
    active_alarm_count = serializers.IntegerField()
    open_alarm_count = serializers.IntegerField()
    highest_alarm_priority = serializers.IntegerField(allow_null=True)
    open_work_order_count = serializers.IntegerField(help_text="Those assigned to the requesting user.")
    unread_message_count = serializers.IntegerField(help_text="Muted conversations are not counted.")
    unread_notification_count = serializers.IntegerField()
    source_count = serializers.IntegerField()
    failed_source_count = serializers.IntegerField()
    alarm_events = AlarmEventSerializer(many=True, help_text="The open events that most need attention.")
    setup = SetupProgressSerializer(allow_null=True, help_text="Null for every role but admin.")


class HomeView(APIView):
    @extend_schema(responses=HomeSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        summary = {
            **_summarize_alarms(user),
            **_summarize_sources(user),
            "open_work_order_count": get_open_assignments(user).count(),
            "unread_message_count": count_unread_messages(user),
            "unread_notification_count": get_unread_notifications(user).count(),
            "setup": _get_setup_progress(user),
        }
        return Response(HomeSerializer(summary).data)


def _summarize_alarms(user: User) -> dict[str, Any]:
    open_events = get_events().visible_to(user).filter(OPEN_EVENT_FILTER)
    is_active = Q(cleared_at=None)
    counts = open_events.aggregate(
        open_alarm_count=Count("id"),
        active_alarm_count=Count("id", filter=is_active),
        highest_alarm_priority=Min("priority", filter=is_active),
    )
    most_urgent_first = open_events.order_by(
        IsNull(F("cleared_at"), False), IsNull(F("ack_at"), False), "priority", "-triggered_at"
    )
    return {**counts, "alarm_events": most_urgent_first[:MAX_HOME_EVENT_COUNT]}


def _summarize_sources(user: User) -> dict[str, int]:
    """Whoever reads live values learns whether they are live, even without access to the sources."""
    sources = DataSource.objects.filter(organization_id=user.organization_id, archived_at=None)
    if user.role not in Tag.reader_roles:
        sources = sources.none()
    return sources.aggregate(
        source_count=Count("id"), failed_source_count=Count("id", filter=Q(status=SourceStatus.ERROR))
    )


def _get_setup_progress(user: User) -> dict[str, bool] | None:
    if user.role != Role.ADMIN:
        return None
    return {
        "has_source": DataSource.objects.visible_to(user).exists(),
        "has_tag": Tag.objects.visible_to(user).exists(),
        "has_alarm": Alarm.objects.visible_to(user).exists(),
        "has_teammate": User.objects.visible_to(user).exclude(id=user.id).exists(),
    }
