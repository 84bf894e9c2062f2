from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from gaugewalk.accounts import serializers
from gaugewalk.accounts.authentication import get_request_session
from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import get_request_user
from gaugewalk.accounts.services.passwords import change_password
from gaugewalk.accounts.services.users import delete_account, update_profile
from gaugewalk.accounts.throttles import throttle_failures
from gaugewalk.common.serializers import validate_input


class CurrentUserView(generics.RetrieveUpdateAPIView[User]):
    serializer_class = serializers.CurrentUserSerializer
    http_method_names = ["get", "patch"]

    def get_object(self) -> User:
        return get_request_user(self.request)

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        update_profile(user=self.get_object(), changes=serializer.validated_data)


class PasswordChangeView(APIView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Change the password and end every other session."""
        values = validate_input(serializers.PasswordChangeSerializer, request.data)
        session = get_request_session(request)
        with throttle_failures(self, email=session.user.email):
            change_password(session=session, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountDeletionView(APIView):
    @extend_schema(request=serializers.PasswordSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Delete the account. Work records and messages stay, under the user's name."""
        values = validate_input(serializers.PasswordSerializer, request.data)
        user = get_request_user(request)
        with throttle_failures(self, email=user.email):
            delete_account(user=user, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
