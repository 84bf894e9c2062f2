import math
from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import Any

from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.models import ScopedQuerySet, User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import get_request_user, require_role
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.common.spreadsheets import create_csv_response
from gaugewalk.overview.reports.daily_figures import add_figures, get_daily_figures
from gaugewalk.overview.reports.nuisance_alarms import get_nuisance_alarms
from gaugewalk.overview.reports.period import ReportPeriod, create_period
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrder
from gaugewalk.work_orders.selectors import get_work_orders
from gaugewalk.work_orders.serializers import WorkOrderSummarySerializer

# ISA-18.2 considers one alarm in this time manageable for one operator.
RATE_INTERVAL = timedelta(minutes=10)
MAX_SPAN_COUNT = 31
MAX_LISTED_ROW_COUNT = 5


class ReportQuerySerializer(Serializer):
    day_count = serializers.IntegerField(min_value=1, max_value=366, default=30)


class ReportExportQuerySerializer(ReportQuerySerializer):
    table = serializers.ChoiceField(["days", "alarms", "overdue"], default="days")


class FiguresSerializer(Serializer):
    date = serializers.DateField(help_text="The first day that the figures cover.")
    event_count = serializers.IntegerField()
    completed_count = serializers.IntegerField()
    mean_acknowledgement_seconds = serializers.FloatField(allow_null=True)
    mean_repair_seconds = serializers.FloatField(allow_null=True)
    on_time_ratio = serializers.FloatField(allow_null=True)


class RankedAlarmSerializer(Serializer):
    id = serializers.UUIDField(source="alarm.id")
    name = serializers.CharField(source="alarm.name")
    device_name = serializers.CharField(source="alarm.tag.device.name", allow_null=True)
    priority = serializers.IntegerField(source="alarm.priority")
    archived_at = serializers.DateTimeField(source="alarm.archived_at", allow_null=True)
    count = serializers.IntegerField()


class ReportSerializer(Serializer):
    total = FiguresSerializer()
    spans = FiguresSerializer(
        many=True, help_text="Oldest first, `span_day_count` days each; the last can be shorter."
    )
    span_day_count = serializers.IntegerField()
    alarms_per_10_minutes = serializers.FloatField()
    overdue_count = serializers.IntegerField()
    overdue_work_orders = WorkOrderSummarySerializer(many=True)
    frequent = RankedAlarmSerializer(many=True)
    chattering = RankedAlarmSerializer(many=True)
    stale = RankedAlarmSerializer(many=True)


class ReportView(APIView):
    @extend_schema(parameters=[ReportQuerySerializer], responses=ReportSerializer)
    def get(self, request: Request) -> Response:
        user, period, _ = _parse_request(request, ReportQuerySerializer)
        days = get_daily_figures(user, period)
        total = add_figures(days)
        span_day_count = math.ceil(len(days) / MAX_SPAN_COUNT)
        interval_count = max((period.end_time - period.start_time) / RATE_INTERVAL, 1)
        overdue_orders = _get_overdue_orders(user, period)
        report = {
            "total": total,
            "spans": [
                add_figures(days[index : index + span_day_count])
                for index in range(0, len(days), span_day_count)
            ],
            "span_day_count": span_day_count,
            "alarms_per_10_minutes": total.event_count / interval_count,
            "overdue_count": overdue_orders.count(),
            "overdue_work_orders": overdue_orders[:MAX_LISTED_ROW_COUNT],
            **get_nuisance_alarms(user, period, MAX_LISTED_ROW_COUNT),
        }
        return Response(ReportSerializer(report, context={"request": request}).data)


class ReportExportView(APIView):
    @extend_schema(parameters=[ReportExportQuerySerializer], responses={(200, "text/csv"): bytes})
    def get(self, request: Request) -> StreamingHttpResponse:
        user, period, query = _parse_request(request, ReportExportQuerySerializer)
        build_table = {
            "days": _build_day_table,
            "alarms": _build_alarm_table,
            "overdue": _build_overdue_table,
        }
        header, rows = build_table[query["table"]](user, period)
        return create_csv_response(f"report-{query['table']}.csv", header, rows, time_zone=period.time_zone)


Table = tuple[Sequence[str], Iterable[Sequence[Any]]]


def _build_day_table(user: User, period: ReportPeriod) -> Table:
    header = (
        "Date",
        "Alarms",
        "Mean time to acknowledge (s)",
        "Completed",
        "On time",
        "Mean time to repair (s)",
    )
    return header, [
        (
            *(day.date, day.event_count, day.mean_acknowledgement_seconds),
            *(day.completed_count, day.on_time_count, day.mean_repair_seconds),
        )
        for day in get_daily_figures(user, period)
    ]


def _build_alarm_table(user: User, period: ReportPeriod) -> Table:
    return ("List", "Alarm", "Tag", "Priority", "Count"), [
        (list_name, row.alarm.name, row.alarm.tag.name, row.alarm.priority, row.count)
        for list_name, rows in get_nuisance_alarms(user, period, None).items()
        for row in rows
    ]


def _build_overdue_table(user: User, period: ReportPeriod) -> Table:
    return ("Work order", "Procedure", "Priority", "Due"), [
        (order.reference, order.title, order.priority, order.due_at)
        for order in _get_overdue_orders(user, period)
    ]


def _parse_request(
    request: Request, serializer_class: type[Serializer]
) -> tuple[User, ReportPeriod, dict[str, Any]]:
    user = get_request_user(request)
    require_role(user, MANAGEMENT_ROLES)
    query = validate_input(serializer_class, request.query_params)
    return user, create_period(query["day_count"], user.organization.get_time_zone()), query


def _get_overdue_orders(user: User, period: ReportPeriod) -> ScopedQuerySet[WorkOrder]:
    open_orders = get_work_orders().visible_to(user).filter(OPEN_WORK_ORDER_FILTER, is_training_run=False)
    return open_orders.filter(due_at__lt=period.end_time).order_by("due_at")
