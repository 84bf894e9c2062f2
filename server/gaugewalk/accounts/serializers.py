from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Organization, User
from gaugewalk.common.localization import Language
from gaugewalk.common.serializers import ModelSerializer, Serializer

MAX_PASSWORD_LENGTH = 256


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


class EmailSerializer(Serializer):
    email = NormalizedEmailField()


class PasswordSerializer(Serializer):
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class PasswordChangeSerializer(PasswordSerializer):
    current_password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class LoginSerializer(EmailSerializer, PasswordSerializer):
    pass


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
