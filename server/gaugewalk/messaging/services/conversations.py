from collections.abc import Collection
from uuid import UUID, uuid4

from django.db import transaction

from gaugewalk.accounts.models import Group, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.accounts.scoping import require_role
from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.messaging.models import Conversation, ConversationKind
from gaugewalk.messaging.selectors import get_members
from gaugewalk.notifications.bus import emit_to_users


@transaction.atomic
def open_conversation(
    *,
    actor: User,
    members: Collection[User] = (),
    group: Group | None = None,
    is_organization_wide: bool = False,
    title: str = "",
    id: UUID | None = None,
) -> Conversation:
    """Return the conversation with the given audience. Only a custom one is created each time."""
    participants = {actor, *members}
    if is_organization_wide:
        require_role(actor, EMPLOYEE_ROLES)
        kind, audience_key, participants = ConversationKind.ORGANIZATION, "organization", set()
    elif group is not None and group.members.contains(actor):
        kind, audience_key, participants = ConversationKind.GROUP, f"group:{group.id}", set()
    elif group is not None:
        # A user outside the group writes to it in a separate conversation, and never reads the group's own.
        kind, audience_key = ConversationKind.GROUP, f"group:{group.id}:{actor.id}"
    elif len(participants) == 1:
        raise InvalidInputError("no_recipient", "member_ids names nobody but the sender.", field="member_ids")
    elif len(participants) == 2 and not title:
        user_ids = sorted(str(user.id) for user in participants)
        kind, audience_key = ConversationKind.DIRECT, ":".join(["direct", *user_ids])
    else:
        kind, audience_key = ConversationKind.CUSTOM, None

    values = {"id": id or uuid4(), "kind": kind, "group": group}
    if audience_key is None:
        conversation = Conversation.objects.create(
            organization_id=actor.organization_id, title=title, **values
        )
    else:
        conversation, _ = Conversation.objects.get_or_create(
            organization_id=actor.organization_id, audience_key=audience_key, defaults=values
        )
    conversation.participants.add(*participants)
    return conversation


@transaction.atomic
def update_conversation(
    *,
    actor: User,
    conversation: Conversation,
    title: str | None = None,
    members: Collection[User] | None = None,
) -> None:
    require_role(actor, EMPLOYEE_ROLES)
    _require_custom_kind(conversation)
    previous_member_ids = set(get_members(conversation).values_list("id", flat=True))
    if title is not None:
        Conversation.objects.filter(id=conversation.id).update(title=title)
    if members is not None:
        conversation.participants.set({actor, *members})
    announce_change(previous_member_ids | {member.id for member in members or ()})


@transaction.atomic
def leave_conversation(*, actor: User, conversation: Conversation) -> None:
    _require_custom_kind(conversation)
    announce_change(list(get_members(conversation).values_list("id", flat=True)))
    conversation.participants.remove(actor)


def detach_conversations(*, group: Group) -> None:
    """Turn `group`'s conversations into custom ones, so that its members keep their history."""
    members = list(group.members.all())
    for conversation in group.conversations.all():
        conversation.participants.add(*members)
    group.conversations.update(kind=ConversationKind.CUSTOM, title=group.name, audience_key=None, group=None)
    announce_change([member.id for member in members])


def announce_change(user_ids: Collection[UUID]) -> None:
    """Tell the users' phones to refetch their conversations and drop those that they have lost."""
    emit_to_users("conversation:change", {}, user_ids=user_ids)


def _require_custom_kind(conversation: Conversation) -> None:
    if conversation.kind != ConversationKind.CUSTOM:
        message = f"The members and title of a conversation of kind {conversation.kind} cannot be changed."
        raise ConflictError("conversation_fixed", message)
