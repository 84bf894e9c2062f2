"""Applies the models' visibility rules to views and to ids in request bodies.

A row that a user may not see answers 404. A row that they see but may not change answers 403.
"""

from typing import Any, TypeVar, cast

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from rest_framework import mixins, permissions, serializers, status, viewsets
from rest_framework.request import Request
from rest_framework.response import Response

from gaugewalk.accounts.models import ScopedModel, ScopedQuerySet, User
from gaugewalk.accounts.roles import RoleSet
from gaugewalk.common.errors import ConflictError, ForbiddenError

ModelT = TypeVar("ModelT", bound=ScopedModel)


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed authentication."""
    return cast(User, request.user)


def require_role(user: User, roles: RoleSet) -> None:
    if user.role not in roles:
        raise ForbiddenError("permission_denied", f"Role {user.role} may not perform this action.")


class ScopedViewSet(viewsets.GenericViewSet[ModelT]):
    """Base of every resource. An `@action` overrides `writer_roles` by keyword argument."""

    writer_roles: RoleSet = frozenset()
    ordering: tuple[str, ...] = ("-created_at",)
    lookup_value_converter = "uuid"
    http_method_names = ["get", "post", "patch", "delete", "head"]

    @property
    def user(self) -> User:
        return get_request_user(self.request)

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset = cast(ScopedQuerySet[ModelT], super().get_queryset())
        if getattr(self, "swagger_fake_view", False):  # Schema generation has no user.
            return queryset.none()
        return queryset.visible_to(self.user)

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.detail:
            self._check_writer_role(request)

    def check_object_permissions(self, request: Request, obj: ModelT) -> None:
        self._check_writer_role(request)

    def _check_writer_role(self, request: Request) -> None:
        if request.method not in permissions.SAFE_METHODS:
            require_role(self.user, self.writer_roles)


class CreateMixin(mixins.CreateModelMixin, ScopedViewSet[ModelT]):
    """Creates a row in the user's organization. A replay of a client `id` answers 200 with the stored row."""

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        client_id = serializer.validated_data.get("id")
        rows_with_client_id = self.get_queryset().model.objects.filter(id=client_id)
        if not rows_with_client_id.exists():
            try:
                with transaction.atomic():
                    self.perform_create(serializer)
                return self._render_row(cast(ModelT, serializer.instance).id, status.HTTP_201_CREATED)
            except IntegrityError:
                if not rows_with_client_id.exists():  # Otherwise a concurrent replay committed first.
                    raise
        return self._render_row(client_id, status.HTTP_200_OK)

    def perform_create(self, serializer: serializers.BaseSerializer[Any]) -> None:
        serializer.save(organization_id=self.user.organization_id)

    def _render_row(self, row_id: Any, status_code: int) -> Response:
        row = self.get_queryset().filter(id=row_id).first()
        if row is None:
            raise ConflictError("id_taken", f"id {row_id} belongs to another object.", field="id")
        return Response(self.get_serializer(row).data, status=status_code)


class ReadMixin(mixins.ListModelMixin, mixins.RetrieveModelMixin, ScopedViewSet[ModelT]):
    pass


class CrudViewSet(CreateMixin[ModelT], mixins.UpdateModelMixin, mixins.DestroyModelMixin, ReadMixin[ModelT]):
    pass


class VisibleIdField(serializers.PrimaryKeyRelatedField[ScopedModel]):
    """An id in a request body. A row that the requesting user may not see counts as nonexistent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[ScopedModel]:
        queryset = cast(ScopedQuerySet[ScopedModel], super().get_queryset())
        return queryset.visible_to(self.context["request"].user)
