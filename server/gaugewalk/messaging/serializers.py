from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.models import Group, User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.messaging.message_serializers import MemberSerializer, MessagePreviewSerializer
from gaugewalk.messaging.models import Conversation


class ConversationSerializer(ModelSerializer[Conversation]):
    group_id = serializers.UUIDField(allow_null=True)
    group_name = serializers.CharField(source="group.name", allow_null=True)
    participants = MemberSerializer(
        source="participant_list", many=True, help_text="The members who were named one by one."
    )
    last_message = MessagePreviewSerializer(allow_null=True)
    read_sequence = serializers.IntegerField()
    unread_count = serializers.IntegerField()
    is_muted = serializers.BooleanField()

    class Meta:
        model = Conversation
        fields = (
            "id",
            "kind",
            "title",
            "group_id",
            "group_name",
            "participants",
            "last_message",
            "last_activity_at",
            "last_sequence",
            "read_sequence",
            "unread_count",
            "is_muted",
        )


class ConversationUpdateSerializer(Serializer):
    title = serializers.CharField(max_length=100, required=False, allow_blank=True)
    member_ids = VisibleIdField(
        source="members", queryset=User.objects.filter(is_active=True), many=True, required=False
    )


class NewConversationSerializer(ConversationUpdateSerializer):
    id = serializers.UUIDField(required=False)
    group_id = VisibleIdField(source="group", queryset=Group.objects.all(), required=False, allow_null=True)
    is_organization_wide = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if sum(bool(attrs.get(name)) for name in ("members", "group", "is_organization_wide")) != 1:
            message = "Give exactly one of member_ids, group_id and is_organization_wide."
            raise InvalidInputError("invalid_audience", message, field="member_ids")
        return attrs


class ReadMarkerSerializer(Serializer):
    sequence = serializers.IntegerField(min_value=0)


class MuteSerializer(Serializer):
    is_muted = serializers.BooleanField()
