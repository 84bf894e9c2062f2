from typing import Any

from django.db import IntegrityError
from django.db.models import Prefetch, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.accounts.scoping import CreateMixin, ReadMixin
from gaugewalk.common.errors import ConflictError
from gaugewalk.common.serializers import validate_input
from gaugewalk.messaging import serializers
from gaugewalk.messaging.message_serializers import (
    MemberSerializer,
    MessageIdSerializer,
    MessageSerializer,
    NewMessageSerializer,
    serialize_messages,
)
from gaugewalk.messaging.models import Attachment, Conversation, Message
from gaugewalk.messaging.selectors import annotate_read_state, get_members, get_messages
from gaugewalk.messaging.serializers import ConversationSerializer
from gaugewalk.messaging.services.conversations import (
    leave_conversation,
    open_conversation,
    update_conversation,
)
from gaugewalk.messaging.services.reading import mark_conversation_read, set_muted
from gaugewalk.messaging.services.sending import send_message

ACTIONS_THAT_RENDER_CONVERSATIONS = {"list", "retrieve", "create"}
MEMBER_COLUMNS = ("display_name", "role", "is_active")


@extend_schema_view(
    create=extend_schema(
        request=serializers.NewConversationSerializer,
        responses={201: ConversationSerializer},
        description="Returns the existing conversation with a person, a group or the organization, if any.",
    )
)
class ConversationViewSet(CreateMixin[Conversation], ReadMixin[Conversation]):
    queryset = Conversation.objects.all()
    serializer_class = ConversationSerializer
    writer_roles = ALL_ROLES
    ordering = ("-last_activity_at",)

    def get_queryset(self) -> QuerySet[Conversation]:
        conversations = super().get_queryset()
        if self.action not in ACTIONS_THAT_RENDER_CONVERSATIONS or getattr(self, "swagger_fake_view", False):
            return conversations
        attachments = Attachment.objects.select_related("media").only("message_id", "media__kind")
        return annotate_read_state(conversations, self.user).prefetch_related(
            "group",
            Prefetch("participants", User.objects.only(*MEMBER_COLUMNS), to_attr="participant_list"),
            "last_message__sender",
            Prefetch("last_message__attachments", attachments, to_attr="attachment_list"),
        )

    def get_serializer(self, *args: Any, **kwargs: Any) -> BaseSerializer[Any]:
        if "data" in kwargs:
            return serializers.NewConversationSerializer(context=self.get_serializer_context(), **kwargs)
        return super().get_serializer(*args, **kwargs)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = open_conversation(actor=self.user, **serializer.validated_data)

    @extend_schema(request=serializers.ConversationUpdateSerializer, responses={204: None})
    def partial_update(self, request: Request, pk: str) -> Response:
        """Rename a custom conversation or replace its members."""
        conversation = self.get_object()
        values = validate_input(serializers.ConversationUpdateSerializer, request.data, request=request)
        update_conversation(actor=self.user, conversation=conversation, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="leave")
    def leave_conversation(self, request: Request, pk: str) -> Response:
        leave_conversation(actor=self.user, conversation=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.ReadMarkerSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: str) -> Response:
        conversation = self.get_object()
        values = validate_input(serializers.ReadMarkerSerializer, request.data)
        mark_conversation_read(user=self.user, conversation=conversation, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.MuteSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="mute")
    def set_muted(self, request: Request, pk: str) -> Response:
        conversation = self.get_object()
        values = validate_input(serializers.MuteSerializer, request.data)
        set_muted(user=self.user, conversation=conversation, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=MemberSerializer(many=True))
    @action(detail=True, url_path="members", ordering=("display_name", "id"))
    def list_members(self, request: Request, pk: str) -> Response:
        members = self._get_page(get_members(self.get_object()))
        return self.get_paginated_response(MemberSerializer(members, many=True).data)

    @extend_schema(responses=MessageSerializer(many=True))
    @action(detail=True, url_path="messages", ordering=("-sequence",))
    def list_messages(self, request: Request, pk: str) -> Response:
        """Newest first."""
        messages = self._get_page(get_messages().filter(conversation=self.get_object()))
        return self.get_paginated_response(serialize_messages(messages, self.user, request))

    @extend_schema(request=NewMessageSerializer, responses={201: MessageSerializer, 200: MessageSerializer})
    @list_messages.mapping.post
    def create_message(self, request: Request, pk: str) -> Response:
        conversation = self.get_object()
        message_id = validate_input(MessageIdSerializer, request.data)["id"]
        messages_with_id = Message.objects.filter(id=message_id)
        status_code: int = status.HTTP_200_OK
        # A replay skips validation: it must succeed even if its site or shared object has since gone.
        if not messages_with_id.exists():
            values = validate_input(NewMessageSerializer, request.data, request=request)
            try:
                send_message(sender=self.user, conversation=conversation, **values)
                status_code = status.HTTP_201_CREATED
            except IntegrityError:
                if not messages_with_id.exists():  # Otherwise a concurrent replay committed first.
                    raise
        messages = list(get_messages().filter(id=message_id, conversation=conversation, sender=self.user))
        if not messages:
            raise ConflictError("id_taken", f"id {message_id} belongs to another message.", field="id")
        return Response(serialize_messages(messages, self.user, request)[0], status=status_code)

    def _get_page(self, rows: QuerySet[Any]) -> list[Any]:
        return self.paginate_queryset(rows) or []
