"""The open work and the alarms that no active person is responsible for."""

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES, RESPONDER_ROLES
from gaugewalk.accounts.scoping import VisibleIdField, get_request_user, require_role
from gaugewalk.alarms.models import Alarm
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrder

MAX_LISTED_GAP_COUNT = 50


class StaffingGapsQuerySerializer(Serializer):
    user_id = VisibleIdField(
        source="user",
        queryset=User.objects.all(),
        required=False,
        help_text="List only this user's work and alarms, as they stand without the user.",
    )


class UnstaffedWorkOrderSerializer(Serializer):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    title = serializers.CharField()
    due_at = serializers.DateTimeField()


class UnstaffedAlarmSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    priority = serializers.IntegerField()


class StaffingGapsSerializer(Serializer):
    work_order_count = serializers.IntegerField()
    work_orders = UnstaffedWorkOrderSerializer(many=True)
    alarm_count = serializers.IntegerField()
    alarms = UnstaffedAlarmSerializer(many=True)


class StaffingGapsView(APIView):
    @extend_schema(parameters=[StaffingGapsQuerySerializer], responses=StaffingGapsSerializer)
    def get(self, request: Request) -> Response:
        reader = get_request_user(request)
        require_role(reader, MANAGEMENT_ROLES)
        query = validate_input(StaffingGapsQuerySerializer, request.query_params, request=request)

        staff = User.objects.visible_to(reader).filter(is_active=True)
        work_orders = WorkOrder.objects.visible_to(reader).filter(OPEN_WORK_ORDER_FILTER)
        alarms = Alarm.objects.visible_to(reader).filter(enabled=True)
        if user := query.get("user"):
            staff = staff.exclude(id=user.id)
            work_orders = work_orders.filter(assignees=user)
            alarms = alarms.filter(id__in=user.alarms.values("id").union(user.work_groups.values("alarms")))
        responders = staff.filter(role__in=RESPONDER_ROLES)
        work_orders = work_orders.exclude(assignees__in=staff).select_related("procedure_version")
        alarms = alarms.exclude(recipients__in=responders).exclude(groups__members__in=responders)

        gaps = {
            "work_order_count": work_orders.count(),
            "work_orders": work_orders.order_by("due_at")[:MAX_LISTED_GAP_COUNT],
            "alarm_count": alarms.count(),
            "alarms": alarms.order_by("priority", "name")[:MAX_LISTED_GAP_COUNT],
        }
        return Response(StaffingGapsSerializer(gaps).data)
