import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from gaugewalk.common.encryption import EncryptedTextField


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class EmailState(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class EmailDelivery(BaseModel):
    """One outgoing e-mail. The row, not the task queue, holds its schedule."""

    recipients = ArrayField(models.EmailField())
    # Set when the server accepted the other recipients, so that a retry sends them no second copy.
    refused_recipients = ArrayField(models.EmailField(), default=list)
    subject = models.TextField()
    # Encrypted because a body can hold a password reset code.
    body = EncryptedTextField()
    state = models.CharField(max_length=10, choices=EmailState, default=EmailState.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True)
    last_error = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_attempt_at"], condition=models.Q(state="pending"), name="email_pending_due"
            ),
            models.Index(fields=["id"], condition=models.Q(state="failed"), name="email_failed"),
        ]
