from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin
from gaugewalk.common.serializers import validate_input
from gaugewalk.procedures import serializers
from gaugewalk.procedures.filters import ProcedureFilter
from gaugewalk.procedures.models import Procedure
from gaugewalk.procedures.services import archive_procedure, create_procedure, revise_procedure


class ProcedureViewSet(CreateMixin[Procedure], mixins.DestroyModelMixin, ReadMixin[Procedure]):
    queryset = Procedure.objects.select_related("current_version__created_by")
    filterset_class = ProcedureFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("title", "id")

    def get_queryset(self) -> QuerySet[Procedure]:
        queryset = super().get_queryset()
        if self.action == "list":
            return queryset
        return queryset.prefetch_related("current_version__steps__attachments__media")

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        is_list = self.action == "list"
        return serializers.ProcedureSummarySerializer if is_list else serializers.ProcedureSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        values = serializer.validated_data
        steps = values.pop("current_version")["steps"]
        serializer.instance = create_procedure(actor=self.user, steps=steps, **values)

    def perform_destroy(self, instance: Procedure) -> None:
        archive_procedure(procedure=instance)

    @extend_schema(
        request=serializers.ProcedureRevisionSerializer, responses={201: serializers.ProcedureSerializer}
    )
    @action(detail=True, methods=["post"], url_path="versions")
    def create_version(self, request: Request, pk: str) -> Response:
        procedure = self.get_object()
        values = validate_input(serializers.ProcedureRevisionSerializer, request.data, request=request)
        steps = values.pop("current_version")["steps"]
        revise_procedure(procedure_id=procedure.id, actor=self.user, steps=steps, **values)
        return Response(self.get_serializer(self.get_object()).data, status=status.HTTP_201_CREATED)
