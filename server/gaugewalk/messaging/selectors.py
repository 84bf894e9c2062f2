from datetime import timedelta
from typing import Any

from django.db.models import F, FilteredRelation, Prefetch, Q, QuerySet, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from gaugewalk.accounts.models import Group, ScopedQuerySet, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.messaging.models import Attachment, Conversation, ConversationKind, Message
from gaugewalk.sites.models import Site

MAP_PERIOD = timedelta(hours=24)
MAX_MAP_MESSAGE_COUNT = 200


def get_members(conversation: Conversation) -> QuerySet[User]:
    """Return the active users who may read `conversation`: the inverse of its visibility filter."""
    users = User.objects.filter(organization_id=conversation.organization_id, is_active=True)
    if conversation.kind == ConversationKind.ORGANIZATION:
        return users.filter(role__in=EMPLOYEE_ROLES)
    is_member = Q(id__in=conversation.participants.values("id"))
    if conversation.group_id is not None:
        is_member |= Q(id__in=Group.objects.filter(id=conversation.group_id).values("members"))
    return users.filter(is_member)


def annotate_read_state(conversations: QuerySet[Conversation], user: User) -> QuerySet[Any]:
    """Add `user`'s `read_sequence`, `unread_count` and `is_muted`."""
    return conversations.annotate(
        state=FilteredRelation("read_states", condition=Q(read_states__user=user)),
        read_sequence=Coalesce("state__read_sequence", "last_sequence"),
        unread_count=F("last_sequence") - F("read_sequence") - Coalesce("state__own_message_count", 0),
        is_muted=Coalesce("state__is_muted", False),
    )


def count_unread_messages(user: User) -> int:
    """Count the unread messages of the conversations that `user` has not muted."""
    conversations = annotate_read_state(Conversation.objects.visible_to(user), user).filter(is_muted=False)
    return int(conversations.aggregate(total=Sum("unread_count", default=0))["total"])


def get_messages() -> ScopedQuerySet[Message]:
    """Return messages with the related rows that `MessageSerializer` reads."""
    attachments = Attachment.objects.select_related("media").defer("media__keyset")
    # A page has few distinct senders and sites, so a prefetch builds fewer objects than a join.
    return Message.objects.prefetch_related(  # type: ignore[no-redef]  # Message declares attachment_list.
        "sender", "site", "nearby_device", Prefetch("attachments", attachments, to_attr="attachment_list")
    )


def get_map_messages(user: User, site: Site) -> QuerySet[Message, Any]:
    messages = Message.objects.visible_to(user).filter(site=site, created_at__gt=timezone.now() - MAP_PERIOD)
    markers = messages.order_by("-created_at").values(
        "id", "x", "y", "conversation_id", "sequence", name=F("sender__display_name"), sent_at=F("created_at")
    )
    return markers[:MAX_MAP_MESSAGE_COUNT]
