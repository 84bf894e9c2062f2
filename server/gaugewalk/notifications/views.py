from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.authentication import get_request_session
from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.accounts.scoping import ReadMixin
from gaugewalk.common.serializers import validate_input
from gaugewalk.notifications.inbox import mark_notifications_read
from gaugewalk.notifications.models import Notification
from gaugewalk.notifications.push import get_push_service
from gaugewalk.notifications.serializers import NotificationSerializer, PushRegistrationSerializer
from gaugewalk.notifications.services import record_receipt


class NotificationFilter(filters.FilterSet):
    unreceived = filters.BooleanFilter(field_name="received_at", lookup_expr="isnull")
    unread = filters.BooleanFilter(field_name="read_at", lookup_expr="isnull")


class NotificationViewSet(ReadMixin[Notification]):
    queryset = Notification.objects.all()
    serializer_class = NotificationSerializer
    filterset_class = NotificationFilter
    writer_roles = ALL_ROLES

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="receipt")
    def create_receipt(self, request: Request, pk: str) -> Response:
        record_receipt(notification=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: str) -> Response:
        mark_notifications_read(user=self.user, id=self.get_object().id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="notifications_read_all", request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read")
    def mark_all_read(self, request: Request) -> Response:
        mark_notifications_read(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushRegistrationView(APIView):
    @extend_schema(request=PushRegistrationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(PushRegistrationSerializer, request.data)
        get_push_service().register(get_request_session(request), values["token"])
        return Response(status=status.HTTP_204_NO_CONTENT)
