from typing import Any
from uuid import UUID

from django.db.models import F
from django.db.models.signals import m2m_changed, pre_delete
from django.dispatch import receiver

from gaugewalk.accounts.models import Group, User
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.media.signing import scoped_link_used
from gaugewalk.messaging.message_serializers import MEDIA_LINK_SCOPE
from gaugewalk.messaging.models import Message
from gaugewalk.messaging.services.conversations import announce_change, detach_conversations
from gaugewalk.sites.models import Site
from gaugewalk.sites.signals import site_rescaled


@receiver(m2m_changed, sender=Group.members.through)
def announce_group_change(instance: Group | User, action: str, pk_set: set[UUID], **kwargs: Any) -> None:
    if action in {"post_add", "post_remove"}:
        announce_change(pk_set if isinstance(instance, Group) else [instance.id])


@receiver(pre_delete, sender=Group)
def keep_group_conversations(instance: Group, **kwargs: Any) -> None:
    detach_conversations(group=instance)


@receiver(scoped_link_used)
def require_membership(scope: str, media_id: UUID, user: User, **kwargs: Any) -> None:
    """Refuse a link that was issued to someone who has since left the conversation."""
    messages = Message.objects.visible_to(user).filter(attachments__media_id=media_id)
    if scope == MEDIA_LINK_SCOPE and not messages.exists():
        raise ForbiddenError("invalid_link", "The token's user is not a member of the file's conversation.")


@receiver(site_rescaled)
def rescale_message_locations(site: Site, factor: float, **kwargs: Any) -> None:
    Message.objects.filter(site=site).update(x=F("x") * factor, y=F("y") * factor)
