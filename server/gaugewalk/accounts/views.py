from typing import Any

from rest_framework import generics
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts import serializers
from gaugewalk.accounts.models import Group, Invite, User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CreateMixin, CrudViewSet, ReadMixin, get_request_user
from gaugewalk.accounts.services.enrollment import create_invite


class CurrentUserView(generics.RetrieveUpdateAPIView[User]):
    serializer_class = serializers.CurrentUserSerializer
    http_method_names = ["get", "patch"]

    def get_object(self) -> User:
        return get_request_user(self.request)


class UserViewSet(ReadMixin[User]):
    queryset = User.objects.all()
    serializer_class = serializers.UserSerializer
    ordering = ("display_name", "id")


class InviteViewSet(CreateMixin[Invite]):
    queryset = Invite.objects.all()
    serializer_class = serializers.InviteSerializer
    writer_roles = MANAGEMENT_ROLES

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = create_invite(actor=self.user, **serializer.validated_data)


class GroupViewSet(CrudViewSet[Group]):
    queryset = Group.objects.prefetch_related("members")
    serializer_class = serializers.GroupSerializer
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")
