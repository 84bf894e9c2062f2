from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Group, Invite, Organization, User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.localization import Language
from gaugewalk.common.serializers import ModelSerializer, Serializer


class NormalizedEmailField(serializers.EmailField):
    """An address without surrounding whitespace, in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class UserSummarySerializer(ModelSerializer[User]):
    class Meta:
        model = User
        fields = ("id", "display_name")


class UserSerializer(ModelSerializer[User]):
    active = serializers.BooleanField(source="is_active")

    class Meta:
        model = User
        fields = ("id", "display_name", "email", "role", "active")
        read_only_fields = ("display_name", "email")


class CurrentUserSerializer(ModelSerializer[User]):
    organization_name = serializers.CharField(source="organization.name", read_only=True)

    class Meta:
        model = User
        fields = ("id", "display_name", "email", "role", "language", "organization_id", "organization_name")
        read_only_fields = ("email", "role")


class OrganizationSerializer(ModelSerializer[Organization]):
    class Meta:
        model = Organization
        fields = ("id", "name")


class InviteSerializer(ModelSerializer[Invite]):
    class Meta:
        model = Invite
        fields = ("id", "role", "code", "expires_at")
        read_only_fields = ("code", "expires_at")


class GroupSerializer(ModelSerializer[Group]):
    member_ids = VisibleIdField(source="members", queryset=User.objects.all(), many=True, required=False)

    class Meta:
        model = Group
        fields = ("id", "name", "member_ids")


class EmailSerializer(Serializer):
    email = NormalizedEmailField()


class LoginSerializer(EmailSerializer):
    password = serializers.CharField(max_length=256, trim_whitespace=False)


class PasswordResetSerializer(LoginSerializer):
    code = serializers.CharField(max_length=40)


class NewAccountSerializer(LoginSerializer):
    display_name = serializers.CharField(max_length=100)
    language = serializers.ChoiceField(Language.choices, required=False)


class RegistrationSerializer(NewAccountSerializer):
    organization_name = serializers.CharField(max_length=100)


class JoinSerializer(NewAccountSerializer):
    code = serializers.CharField(max_length=40)


class RefreshSerializer(Serializer):
    refresh = serializers.CharField(max_length=2000)


class SessionTokensSerializer(Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = CurrentUserSerializer()


class RegistrationStatusSerializer(Serializer):
    is_open = serializers.BooleanField()
