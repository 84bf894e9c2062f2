from typing import Any
from uuid import UUID

from django.db.models import Prefetch
from django.db.models.functions import Coalesce
from rest_framework import mixins
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.triggers.serializers import WorkOrderTriggerSerializer
from gaugewalk.triggers.services import definitions
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrder

OPEN_WORK_ORDERS = WorkOrder.objects.filter(OPEN_WORK_ORDER_FILTER).order_by("due_at")


class WorkOrderTriggerViewSet(
    CreateMixin[WorkOrderTrigger], mixins.DestroyModelMixin, ReadMixin[WorkOrderTrigger]
):
    queryset = (
        WorkOrderTrigger.objects.select_related("procedure", "alarm", "tag")
        .prefetch_related("assignees", Prefetch("work_orders", OPEN_WORK_ORDERS, to_attr="open_work_orders"))
        .annotate(device_name=Coalesce("device__name", "tag__device__name", "alarm__tag__device__name"))
    )
    serializer_class = WorkOrderTriggerSerializer
    writer_roles = MANAGEMENT_ROLES

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = definitions.create_trigger(actor=self.user, **serializer.validated_data)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        serializer = self.get_serializer(self.get_object(), data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        definitions.update_trigger(trigger_id=pk, changes=serializer.validated_data)
        return Response(self.get_serializer(self.get_object()).data)
