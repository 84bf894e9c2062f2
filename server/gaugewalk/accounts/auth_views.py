from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts import serializers
from gaugewalk.accounts.authentication import get_request_session
from gaugewalk.accounts.selectors import is_registration_open
from gaugewalk.accounts.serializers import SessionTokensSerializer
from gaugewalk.accounts.services.enrollment import join_organization, register_organization
from gaugewalk.accounts.services.passwords import request_password_reset, reset_password
from gaugewalk.accounts.services.sessions import end_session, refresh_session, sign_in, start_session
from gaugewalk.accounts.throttles import throttle_failures
from gaugewalk.common.serializers import validate_input
from gaugewalk.common.views import PublicView


class RegisterView(PublicView):
    @extend_schema(responses=serializers.RegistrationStatusSerializer)
    def get(self, request: Request) -> Response:
        return Response({"is_open": is_registration_open()})

    @extend_schema(request=serializers.RegistrationSerializer, responses={201: SessionTokensSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.RegistrationSerializer, request.data)
        with throttle_failures(self):
            tokens = start_session(user=register_organization(**values))
        return Response(SessionTokensSerializer(tokens).data, status=status.HTTP_201_CREATED)


class JoinView(PublicView):
    @extend_schema(request=serializers.JoinSerializer, responses={201: SessionTokensSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.JoinSerializer, request.data)
        with throttle_failures(self):
            tokens = start_session(user=join_organization(**values))
        return Response(SessionTokensSerializer(tokens).data, status=status.HTTP_201_CREATED)


class LoginView(PublicView):
    @extend_schema(request=serializers.LoginSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.LoginSerializer, request.data)
        with throttle_failures(self, email=values["email"]):
            tokens = sign_in(**values)
        return Response(SessionTokensSerializer(tokens).data)


class RefreshView(PublicView):
    @extend_schema(request=serializers.RefreshSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        """The old refresh token stays valid until it expires, so a lost response signs nobody out."""
        values = validate_input(serializers.RefreshSerializer, request.data)
        tokens = refresh_session(**values)
        return Response(SessionTokensSerializer(tokens).data)


class LogoutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(session=get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetRequestView(PublicView):
    @extend_schema(request=serializers.EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_password_reset(**validate_input(serializers.EmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmView(PublicView):
    @extend_schema(request=serializers.PasswordResetSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.PasswordResetSerializer, request.data)
        with throttle_failures(self, email=values["email"]):
            tokens = start_session(user=reset_password(**values))
        return Response(SessionTokensSerializer(tokens).data)
