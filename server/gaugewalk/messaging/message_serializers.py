from collections.abc import Sequence
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.accounts.serializers import UserSummarySerializer
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.media.models import MediaKind
from gaugewalk.media.serializers import MediaIdField, MediaSerializer
from gaugewalk.messaging.cards import Card, load_cards, load_message_cards
from gaugewalk.messaging.models import CardKind, Message
from gaugewalk.messaging.services.sending import Location
from gaugewalk.sites.fields import CoordinateField
from gaugewalk.sites.models import Device, Site

MAX_TEXT_LENGTH = 4000
MAX_ATTACHMENT_COUNT = 10
MEDIA_LINK_SCOPE = "message"


def serialize_messages(messages: Sequence[Message], reader: User, request: Request | None = None) -> Any:
    """Render `messages` for `reader`, a member. Without `request`, media URLs are paths."""
    context = {
        "request": request,
        "reader": reader,
        "user_id": reader.id,
        "link_scope": MEDIA_LINK_SCOPE,
        "cards": load_message_cards(reader, messages),
    }
    return MessageSerializer(messages, many=True, context=context).data


class MemberSerializer(ModelSerializer[User]):
    active = serializers.BooleanField(source="is_active")

    class Meta:
        model = User
        fields = ("id", "display_name", "role", "active")


class NearbyDeviceSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class MessageLocationSerializer(Serializer):
    site_id = serializers.UUIDField()
    site_name = serializers.CharField(source="site.name")
    x = serializers.FloatField()
    y = serializers.FloatField()
    custom = serializers.BooleanField(source="is_custom_location")
    recorded_at = serializers.DateTimeField(source="position_recorded_at", allow_null=True)
    nearby_device = serializers.SerializerMethodField()

    def get_attribute(self, instance: Message) -> Message | None:
        return None if instance.site_id is None else instance

    @extend_schema_field(NearbyDeviceSerializer(allow_null=True))
    def get_nearby_device(self, message: Message) -> dict[str, object] | None:
        device = message.nearby_device
        if device is None or device.archived_at or self.context["reader"].role not in Device.reader_roles:
            return None
        return {"id": device.id, "name": device.name}


class MessageCardSerializer(Serializer):
    """Every field but `kind` is null for a reader who may not see the object."""

    kind = serializers.ChoiceField(CardKind.choices)
    id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField(allow_null=True)
    subtitle = serializers.CharField(allow_null=True)
    state = serializers.CharField(allow_null=True)
    priority = serializers.IntegerField(allow_null=True)

    def get_attribute(self, instance: Message) -> Card | None:
        card: Card | None = self.context["cards"].get(instance.id)
        return card


class AttachedMediaField(serializers.ListField):
    child = MediaSerializer()

    def get_attribute(self, instance: Message) -> list[Any]:
        return [attachment.media for attachment in instance.attachment_list]


class MessageSerializer(ModelSerializer[Message]):
    conversation_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    sender = MemberSerializer()
    sent_at = serializers.DateTimeField(source="created_at")
    media = AttachedMediaField()
    location = MessageLocationSerializer(allow_null=True)
    card = MessageCardSerializer(allow_null=True)

    class Meta:
        model = Message
        fields = (
            "id",
            "conversation_id",
            "sequence",
            "sender_id",
            "sender",
            "sent_at",
            "text",
            "media",
            "location",
            "card",
        )


class MessagePreviewSerializer(ModelSerializer[Message]):
    sender = UserSummarySerializer()
    sent_at = serializers.DateTimeField(source="created_at")
    content_kind = serializers.SerializerMethodField()

    class Meta:
        model = Message
        fields = ("id", "sender", "sent_at", "text", "content_kind")

    @extend_schema_field(
        serializers.ChoiceField(["text", "location", MediaKind.IMAGE, MediaKind.VIDEO, *CardKind.values])
    )
    def get_content_kind(self, message: Message) -> str:
        for attachment in message.attachment_list:
            return attachment.media.kind
        return message.card_kind or ("text" if message.text else "location")


class MapMessageSerializer(Serializer):
    """A marker. It holds no text, because phones keep the map in unencrypted storage."""

    id = serializers.UUIDField()
    x = serializers.FloatField()
    y = serializers.FloatField()
    conversation_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    name = serializers.CharField(help_text="The sender's.")
    sent_at = serializers.DateTimeField()


class NewLocationSerializer(Serializer):
    site_id = VisibleIdField(source="site", queryset=Site.objects.all())
    x = CoordinateField()
    y = CoordinateField()
    custom = serializers.BooleanField(required=False, help_text="True for a point picked on the map.")
    recorded_at = serializers.DateTimeField(required=False, help_text="When the sender was at the position.")

    def to_internal_value(self, data: Any) -> Location:
        return Location(**super().to_internal_value(data))


class NewCardSerializer(Serializer):
    kind = serializers.ChoiceField(CardKind.choices)
    id = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> Card:
        values = super().to_internal_value(data)
        for card in load_cards(self.context["request"].user, values["kind"], [values["id"]]):
            return card
        raise InvalidInputError("does_not_exist", f"No {values['kind']} has this id.", field="card.id")


class MessageIdSerializer(Serializer):
    id = serializers.UUIDField()


class NewMessageSerializer(MessageIdSerializer):
    text = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True, allow_null=True
    )
    media_ids = serializers.ListField(
        source="media",
        child=MediaIdField(kinds=[MediaKind.IMAGE, MediaKind.VIDEO]),
        max_length=MAX_ATTACHMENT_COUNT,
        required=False,
    )
    location = NewLocationSerializer(required=False, allow_null=True)
    card = NewCardSerializer(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        content = {name: value for name, value in attrs.items() if value}
        if content.keys() == {"id"}:
            raise InvalidInputError("empty_message", "Give text, media_ids, location or card.", field="text")
        return content
