from django.db import models
from django.utils import timezone

from gaugewalk.accounts.models import Group, ScopedModel, User
from gaugewalk.accounts.roles import ALL_ROLES, EMPLOYEE_ROLES
from gaugewalk.common.encryption import EncryptedTextField
from gaugewalk.media.models import Media
from gaugewalk.sites.models import Device, Site


class ConversationKind(models.TextChoices):
    DIRECT = "direct"
    CUSTOM = "custom"  # Several people who were chosen one by one.
    GROUP = "group"
    ORGANIZATION = "organization"


class CardKind(models.TextChoices):
    ALARM_EVENT = "alarm_event"
    DEVICE = "device"
    WORK_ORDER = "work_order"


class Conversation(ScopedModel):
    """Its members are its `participants`, plus its group's members or the organization's employees.

    Membership is derived on every read, so no copy of it can go stale.
    """

    reader_roles = ALL_ROLES

    kind = models.CharField(max_length=20, choices=ConversationKind)
    title = models.CharField(max_length=100, blank=True)
    participants = models.ManyToManyField(User, related_name="conversations")
    group = models.ForeignKey(Group, null=True, on_delete=models.SET_NULL, related_name="conversations")
    # Identifies the audience, which has one conversation. Null for a custom conversation.
    audience_key = models.TextField(null=True)  # noqa: DJ001  # Nulls are exempt from the unique constraint.
    last_message = models.ForeignKey("Message", null=True, on_delete=models.SET_NULL, related_name="+")
    last_sequence = models.PositiveIntegerField(default=0)
    last_activity_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "audience_key"], name="one_conversation_per_audience"
            )
        ]
        indexes = [
            models.Index(fields=["organization", "-last_activity_at"], name="conversation_by_activity")
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        is_participant = models.Q(id__in=user.conversations.values("id"))
        is_member = is_participant | models.Q(group__in=user.work_groups.values("id"))
        if user.role in EMPLOYEE_ROLES:
            return is_member | models.Q(kind=ConversationKind.ORGANIZATION)
        return is_member


class ReadState(models.Model):
    """One member's progress through a conversation. It grants no access.

    A member gets the row with the first message that they receive, so earlier history is not unread.
    """

    conversation = models.ForeignKey(Conversation, on_delete=models.CASCADE, related_name="read_states")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    read_sequence = models.PositiveIntegerField()
    # The member's own messages after `read_sequence`. With it, the unread count needs no scan.
    own_message_count = models.PositiveIntegerField(default=0)
    is_muted = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "conversation"], name="one_read_state")]


class Message(ScopedModel):
    reader_roles = ALL_ROLES
    # Set by a prefetch. A plain list costs far less for each row than a related manager.
    attachment_list: list["Attachment"]

    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    # Counts from 1 in each conversation, with no gaps, in the order of receipt.
    sequence = models.PositiveIntegerField()
    sender = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    text = EncryptedTextField(blank=True)
    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="+", db_index=False)
    x = models.FloatField(null=True)
    y = models.FloatField(null=True)
    # True for a point picked on the map, false for the sender's position.
    is_custom_location = models.BooleanField(default=False)
    position_recorded_at = models.DateTimeField(null=True)
    nearby_device = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="+")
    card_kind = models.CharField(max_length=20, choices=CardKind, blank=True)
    card_target_id = models.UUIDField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["conversation", "sequence"], name="message_sequence")]
        indexes = [
            models.Index(
                fields=["site", "-created_at"], condition=models.Q(site__isnull=False), name="message_by_site"
            )
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        return models.Q(conversation__in=Conversation.objects.visible_to(user))


class Attachment(models.Model):
    """A photo or video of a message."""

    message = models.ForeignKey(Message, on_delete=models.CASCADE, related_name="attachments")
    media = models.ForeignKey(Media, on_delete=models.PROTECT, related_name="message_attachments")

    class Meta:
        ordering = ["id"]
