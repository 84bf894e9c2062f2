from django.db import models

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import ALL_ROLES, RESPONDER_ROLES


class NotificationKind(models.TextChoices):
    """The kind names the type of object that `Notification.target_id` refers to."""

    ALARM = "alarm"  # An alarm event.
    SOURCE = "source"  # A data source.
    WORK_ORDER = "work_order"
    MESSAGE = "message"  # A conversation.


PLANT_DATA_KINDS = (NotificationKind.ALARM, NotificationKind.SOURCE)


class Notification(ScopedModel):
    reader_roles = ALL_ROLES

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=NotificationKind)
    target_id = models.UUIDField(null=True, db_index=True)
    title = models.TextField()
    body = models.TextField()
    # The e-mail of an urgent notification is cancelled by acknowledging its target, not by a receipt.
    is_urgent = models.BooleanField(default=False)
    pushed_at = models.DateTimeField(null=True)
    received_at = models.DateTimeField(null=True)
    read_at = models.DateTimeField(null=True)
    email_due_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(fields=["user"], condition=models.Q(read_at=None), name="notification_unread"),
            models.Index(
                fields=["created_at"], condition=models.Q(pushed_at=None), name="notification_unpushed"
            ),
            models.Index(
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
                name="notification_email_due",
            ),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        if user.role in RESPONDER_ROLES:
            return models.Q(user=user)
        # A demoted user's earlier notifications hold plant values.
        return models.Q(user=user) & ~models.Q(kind__in=PLANT_DATA_KINDS)
