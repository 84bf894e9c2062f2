from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Power

from gaugewalk.accounts.models import User
from gaugewalk.common.localization import LocalizedText
from gaugewalk.media.models import Media
from gaugewalk.messaging.cards import Card
from gaugewalk.messaging.models import Attachment, Conversation, ConversationKind, Message, ReadState
from gaugewalk.messaging.selectors import get_members
from gaugewalk.notifications.bus import publish_on_commit
from gaugewalk.notifications.models import Notification, NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.sites.models import Device, Site

BUS_MESSAGE_TYPE = "message_sent"
NEARBY_DEVICE_RADIUS_M = 8

# Notifications are stored in the clear and shown on locked phones, so they never hold the message's text.
NOTIFICATION_TITLE = LocalizedText(en="{title}", ar="{title}")
NOTIFICATION_BODY = LocalizedText(en="New message from {sender_name}", ar="رسالة جديدة من {sender_name}")


@dataclass(frozen=True)
class Location:
    site: Site
    x: float
    y: float
    custom: bool = False
    recorded_at: datetime | None = None


@transaction.atomic
def send_message(
    *,
    id: UUID,
    sender: User,
    conversation: Conversation,
    text: str = "",
    media: Sequence[Media] = (),
    location: Location | None = None,
    card: Card | None = None,
) -> Message:
    conversation = Conversation.objects.select_for_update(no_key=True).get(id=conversation.id)
    message = Message(
        id=id,
        organization_id=conversation.organization_id,
        conversation=conversation,
        sequence=conversation.last_sequence + 1,
        sender=sender,
        text=text,
    )
    if location is not None:
        _assign_location(message, location)
    if card is not None:
        message.card_kind, message.card_target_id = card.kind, card.id
    message.save(force_insert=True)
    Attachment.objects.bulk_create(Attachment(message=message, media=item) for item in dict.fromkeys(media))
    Conversation.objects.filter(id=conversation.id).update(
        last_message=message, last_sequence=message.sequence, last_activity_at=message.created_at
    )
    members = list(get_members(conversation))
    _update_read_states(message, members)
    # Only the id crosses Redis. Each web process renders the message for its own sockets.
    publish_on_commit({"type": BUS_MESSAGE_TYPE, "message_id": str(message.id)})
    _notify_members(message, members)
    return message


def _assign_location(message: Message, location: Location) -> None:
    message.site, message.x, message.y = location.site, location.x, location.y
    message.is_custom_location = location.custom
    if location.recorded_at is not None:
        message.position_recorded_at = min(location.recorded_at, message.created_at)
    message.nearby_device = (
        Device.objects.filter(site=location.site, archived_at=None)
        .alias(squared_distance=Power(F("x") - location.x, 2) + Power(F("y") - location.y, 2))
        .filter(squared_distance__lte=NEARBY_DEVICE_RADIUS_M**2)
        .order_by("squared_distance")
        .first()
    )


def _update_read_states(message: Message, members: list[User]) -> None:
    states = message.conversation.read_states
    tracked_user_ids = set(states.values_list("user_id", flat=True))
    ReadState.objects.bulk_create(
        ReadState(conversation=message.conversation, user=member, read_sequence=message.sequence - 1)
        for member in members
        if member.id not in tracked_user_ids
    )
    # A message from the offline queue must not mark as read what its sender has not seen.
    sender_state = states.filter(user=message.sender)
    if not sender_state.filter(read_sequence=message.sequence - 1).update(read_sequence=message.sequence):
        sender_state.update(own_message_count=F("own_message_count") + 1)


def _notify_members(message: Message, members: list[User]) -> None:
    conversation = message.conversation
    muted_user_ids = set(conversation.read_states.filter(is_muted=True).values_list("user_id", flat=True))
    recipients = [user for user in members if user != message.sender and user.id not in muted_user_ids]
    # An inbox holds one entry a conversation.
    Notification.objects.filter(target_id=conversation.id, user__in=recipients).delete()
    notify_users(
        users=recipients,
        kind=NotificationKind.MESSAGE,
        target_id=conversation.id,
        title=NOTIFICATION_TITLE,
        body=NOTIFICATION_BODY,
        text_values={"title": _get_notification_title(message), "sender_name": message.sender.display_name},
    )


def _get_notification_title(message: Message) -> str:
    conversation = message.conversation
    if conversation.kind == ConversationKind.ORGANIZATION:
        return conversation.organization.name
    if conversation.group is not None:
        return conversation.group.name
    return conversation.title or message.sender.display_name
