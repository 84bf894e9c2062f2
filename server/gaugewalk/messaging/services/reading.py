from django.db import transaction

from gaugewalk.accounts.models import User
from gaugewalk.messaging.models import Conversation, ReadState
from gaugewalk.notifications.bus import emit_to_users
from gaugewalk.notifications.inbox import mark_notifications_read


@transaction.atomic
def mark_conversation_read(*, user: User, conversation: Conversation, sequence: int) -> None:
    """Mark the messages up to `sequence` as read. The marker never moves back."""
    state, last_sequence = _lock_read_state(user, conversation)
    state.read_sequence = max(state.read_sequence, min(sequence, last_sequence))
    later_messages = conversation.messages.filter(sequence__gt=state.read_sequence)
    state.own_message_count = later_messages.filter(sender=user).count()
    state.save()
    if state.read_sequence + state.own_message_count == last_sequence:
        mark_notifications_read(user=user, target_id=conversation.id)
    emit_to_users("conversation:read", {"id": conversation.id}, user_ids=[user.id])


@transaction.atomic
def set_muted(*, user: User, conversation: Conversation, is_muted: bool) -> None:
    state, _ = _lock_read_state(user, conversation)
    state.is_muted = is_muted
    state.save()


def _lock_read_state(user: User, conversation: Conversation) -> tuple[ReadState, int]:
    """Return the state and the last sequence, under the conversation's lock, which senders also take."""
    last_sequence = Conversation.objects.select_for_update(no_key=True).get(id=conversation.id).last_sequence
    state, _ = ReadState.objects.get_or_create(
        conversation=conversation, user=user, defaults={"read_sequence": last_sequence}
    )
    return state, last_sequence
