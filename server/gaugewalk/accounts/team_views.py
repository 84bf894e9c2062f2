from typing import Any, cast

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters
from rest_framework import mixins
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts import team_serializers as serializers
from gaugewalk.accounts.audit import AuditedViewSet
from gaugewalk.accounts.models import AuditEntry, Group, Invite, User
from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin, ScopedViewSet
from gaugewalk.accounts.services.invites import create_invite, revoke_invite
from gaugewalk.accounts.services.users import update_user


class UserFilter(filters.FilterSet):
    active = filters.BooleanFilter(field_name="is_active")
    q = filters.CharFilter(field_name="display_name", lookup_expr="icontains")


class UserViewSet(mixins.UpdateModelMixin, ReadMixin[User]):
    queryset = User.objects.filter(deleted_at=None)
    serializer_class = serializers.UserSerializer
    filterset_class = UserFilter
    writer_roles = ADMIN_ROLES
    ordering = ("display_name", "id")

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        update_user(actor=self.user, user=cast(User, serializer.instance), **serializer.validated_data)


class InviteViewSet(CreateMixin[Invite], mixins.ListModelMixin, mixins.DestroyModelMixin):
    """Invites that are neither used nor expired. Deleting one revokes it."""

    queryset = Invite.objects.filter(used_at=None).select_related("created_by")
    serializer_class = serializers.InviteSerializer
    writer_roles = MANAGEMENT_ROLES

    def get_queryset(self) -> QuerySet[Invite]:
        return super().get_queryset().filter(expires_at__gt=timezone.now())

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        server_url = self.request.build_absolute_uri("/").removesuffix("/")
        serializer.instance = create_invite(
            actor=self.user, server_url=server_url, **serializer.validated_data
        )

    def perform_destroy(self, instance: Invite) -> None:
        revoke_invite(actor=self.user, invite=instance)


class GroupViewSet(AuditedViewSet[Group]):
    queryset = Group.objects.prefetch_related("members")
    serializer_class = serializers.GroupSerializer
    writer_roles = MANAGEMENT_ROLES
    audited_fields = ("name", "members")
    ordering = ("name", "id")


class CommaSeparatedFilter(filters.BaseInFilter, filters.CharFilter):
    pass


class AuditEntryFilter(filters.FilterSet):
    target_type = CommaSeparatedFilter()
    target_id = filters.UUIDFilter()


class AuditEntryViewSet(mixins.ListModelMixin, ScopedViewSet[AuditEntry]):
    queryset = AuditEntry.objects.select_related("actor")
    serializer_class = serializers.AuditEntrySerializer
    filterset_class = AuditEntryFilter
