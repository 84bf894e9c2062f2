from typing import Any, cast
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import ALL_ROLES, EMPLOYEE_ROLES, MANAGEMENT_ROLES, RESPONDER_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.common.serializers import validate_input
from gaugewalk.work_orders import serializers
from gaugewalk.work_orders.filters import OPEN_STATE, WorkOrderFilter
from gaugewalk.work_orders.models import CLOSED_STATES, StepResult, WorkOrder, WorkOrderState
from gaugewalk.work_orders.selectors import get_work_orders
from gaugewalk.work_orders.sensors import get_work_trends
from gaugewalk.work_orders.services import execution, planning, raising
from gaugewalk.work_orders.services.changes import require_completed
from gaugewalk.work_orders.services.follow_ups import raise_follow_up
from gaugewalk.work_orders.verification_serializers import FollowUpCreationSerializer, WorkTrendsSerializer

CREATE_ONLY_FIELDS = ("is_draft", "alarm_event")
UPCOMING_STATE_FILTERS = {OPEN_STATE, *WorkOrderState.values} - set(CLOSED_STATES)


class WorkOrderViewSet(CreateMixin[WorkOrder], ReadMixin[WorkOrder]):
    queryset = get_work_orders()
    filterset_class = WorkOrderFilter
    writer_roles = MANAGEMENT_ROLES

    @property
    def ordering(self) -> tuple[str, ...]:  # type: ignore[override]  # The order depends on the request.
        """Upcoming work is listed from the earliest due time, history from the latest."""
        if self.action == "list_results":
            return ("created_at", "id")
        is_upcoming = self.request.query_params.get("state") in UPCOMING_STATE_FILTERS
        return ("due_at", "id") if is_upcoming else ("-due_at", "-id")

    def check_permissions(self, request: Request) -> None:
        if self.action == "create":  # `raise_work_order` limits what a technician may create.
            self.writer_roles = RESPONDER_ROLES
        super().check_permissions(request)

    def get_queryset(self) -> QuerySet[WorkOrder]:
        queryset = super().get_queryset()
        if self.action == "list":
            return queryset
        return queryset.select_related("device", "created_by", "completed_by").prefetch_related(
            "procedure_version__steps__attachments__media", "activities__actor"
        )

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        is_list = self.action == "list"
        return serializers.WorkOrderSummarySerializer if is_list else serializers.WorkOrderSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = raising.raise_work_order(actor=self.user, **serializer.validated_data)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        serializer = self.get_serializer(self.get_object(), data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        changes = {name: value for name, value in values.items() if name not in CREATE_ONLY_FIELDS}
        planning.update_work_order(work_order_id=pk, actor=self.user, changes=changes)
        return self._render_work_order()

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="assign")
    def assign_work_order(self, request: Request, pk: UUID) -> Response:
        planning.assign_work_order(work_order_id=self.get_object().id, actor=self.user)
        return self._render_work_order()

    @extend_schema(request=serializers.WorkOrderCancellationSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_work_order(self, request: Request, pk: UUID) -> Response:
        self.get_object()
        values = validate_input(serializers.WorkOrderCancellationSerializer, request.data)
        planning.cancel_work_order(work_order_id=pk, actor=self.user, **values)
        return self._render_work_order()

    @extend_schema(request=serializers.TimeCorrectionSerializer)
    @action(detail=True, methods=["post"], url_path="correct-times")
    def correct_times(self, request: Request, pk: UUID) -> Response:
        self.get_object()
        values = validate_input(serializers.TimeCorrectionSerializer, request.data)
        execution.correct_times(work_order_id=pk, actor=self.user, **values)
        return self._render_work_order()

    @extend_schema(request=serializers.WorkOrderStartSerializer)
    @action(detail=True, methods=["post"], url_path="start", writer_roles=ALL_ROLES)
    def start_work_order(self, request: Request, pk: UUID) -> Response:
        self._check_reachable(pk)
        values = validate_input(serializers.WorkOrderStartSerializer, request.data)
        execution.start_work_order(work_order_id=pk, actor=self.user, **values)
        return self._render_work_order()

    @extend_schema(request=serializers.WorkOrderCompletionSerializer)
    @action(detail=True, methods=["post"], url_path="complete", writer_roles=ALL_ROLES)
    def complete_work_order(self, request: Request, pk: UUID) -> Response:
        self._check_reachable(pk)
        values = validate_input(serializers.WorkOrderCompletionSerializer, request.data)
        execution.complete_work_order(work_order_id=pk, actor=self.user, **values)
        return self._render_work_order()

    @extend_schema(responses=serializers.StepResultSerializer(many=True), filters=False)
    @action(detail=True, methods=["get"], url_path="results", writer_roles=ALL_ROLES)
    def list_results(self, request: Request, pk: UUID) -> Response:
        results = StepResult.objects.visible_to(self.user).filter(work_order=self.get_object())
        page = self.paginate_queryset(cast(Any, results.select_related("recorded_by", "photo")))
        serializer = serializers.StepResultSerializer(page, many=True, context={"request": request})
        return self.get_paginated_response(serializer.data)

    @extend_schema(
        request=serializers.StepResultSerializer,
        responses={200: serializers.StepResultSerializer, 201: serializers.StepResultSerializer},
    )
    @list_results.mapping.post
    def record_result(self, request: Request, pk: UUID) -> Response:
        self._check_reachable(pk)
        values = validate_input(serializers.StepResultSerializer, request.data, request=request)
        result, is_created = execution.record_result(work_order_id=pk, actor=self.user, **values)
        body = serializers.StepResultSerializer(result, context={"request": request}).data
        return Response(body, status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)

    @extend_schema(request=FollowUpCreationSerializer)
    @action(detail=True, methods=["post"], url_path="follow-ups", writer_roles=RESPONDER_ROLES)
    def create_follow_up(self, request: Request, pk: UUID) -> Response:
        self.get_object()
        values = validate_input(FollowUpCreationSerializer, request.data)
        raise_follow_up(work_order_id=pk, actor=self.user, **values)
        return self._render_work_order()

    @extend_schema(responses=WorkTrendsSerializer)
    @action(detail=True, methods=["get"], url_path="trends")
    def get_trends(self, request: Request, pk: UUID) -> Response:
        work_order = self.get_object()
        if self.user.role not in EMPLOYEE_ROLES:
            raise ForbiddenError("permission_denied", f"Role {self.user.role} may not read tag data.")
        require_completed(work_order)
        return Response(WorkTrendsSerializer(get_work_trends(work_order)).data)

    def _check_reachable(self, work_order_id: UUID) -> None:
        """Admit a former assignee too: they cannot read the order, but their phone may hold work for it."""
        if not self.user.former_work_orders.filter(id=work_order_id).exists():
            get_object_or_404(WorkOrder.objects.visible_to(self.user), id=work_order_id)

    def _render_work_order(self) -> Response:
        return Response(self.get_serializer(self.get_object()).data)


class TrainingRunViewSet(CreateMixin[WorkOrder]):
    """Starts a training procedure as a work order of the requesting user."""

    queryset = WorkOrder.objects.all()
    serializer_class = serializers.TrainingRunSerializer
    writer_roles = EMPLOYEE_ROLES

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = planning.create_training_run(actor=self.user, **serializer.validated_data)
