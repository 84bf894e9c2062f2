from django.contrib.postgres.indexes import GinIndex, OpClass
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Upper
from django.utils import timezone

from gaugewalk.accounts.models import ArchivableModel, Group, ScopedModel, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.common.models import BaseModel
from gaugewalk.telemetry.models import Tag

HIGHEST_PRIORITY = 1
LOWEST_URGENT_PRIORITY = 2
MAX_ON_DELAY_SECONDS = 86_400
MAX_ESCALATION_DELAY_MINUTES = 1440
ACTIVE_EVENT_FILTER = models.Q(cleared_at=None, is_shelved=False)
# An event needs attention until it has both cleared and been acknowledged.
OPEN_EVENT_FILTER = (models.Q(cleared_at=None) | models.Q(ack_at=None)) & models.Q(is_shelved=False)


class Condition(models.TextChoices):
    GREATER_THAN = "gt"
    LESS_THAN = "lt"
    EQUAL = "eq"
    BAD_QUALITY = "bad_quality"


class EventState(models.TextChoices):
    ACTIVE = "active"
    ACKNOWLEDGED = "acknowledged"
    CLEARED = "cleared"


class ClearReason(models.TextChoices):
    RECOVERED = "recovered"
    CONDITION_CHANGED = "condition_changed"
    DISABLED = "disabled"
    ARCHIVED = "archived"


class Alarm(ArchivableModel):
    reader_roles = EMPLOYEE_ROLES

    name = models.CharField(max_length=100)
    tag = models.ForeignKey(Tag, on_delete=models.CASCADE, related_name="alarms")
    condition = models.CharField(max_length=20, choices=Condition)
    threshold = models.FloatField(default=0)
    deadband = models.FloatField(default=0, validators=[MinValueValidator(0)])
    priority = models.PositiveSmallIntegerField(validators=[MinValueValidator(1), MaxValueValidator(4)])
    recipients = models.ManyToManyField(User, related_name="alarms")
    groups = models.ManyToManyField(Group, related_name="alarms")
    enabled = models.BooleanField(default=True)
    # Incremented when the rule changes, so that a transition evaluated under an older rule is discarded.
    revision = models.PositiveIntegerField(default=0)
    corrective_action = models.CharField(max_length=2000, blank=True)
    on_delay_seconds = models.PositiveIntegerField(
        default=0, validators=[MaxValueValidator(MAX_ON_DELAY_SECONDS)]
    )
    # Set while the condition holds and the on-delay has not elapsed.
    pending_since = models.DateTimeField(null=True)
    escalation_group = models.ForeignKey(Group, null=True, on_delete=models.SET_NULL, related_name="+")
    escalation_delay_minutes = models.PositiveSmallIntegerField(
        default=15, validators=[MinValueValidator(1), MaxValueValidator(MAX_ESCALATION_DELAY_MINUTES)]
    )
    shelved_at = models.DateTimeField(null=True)
    shelved_until = models.DateTimeField(null=True)
    shelved_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    shelve_reason = models.CharField(max_length=500, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["organization", "name", "id"], name="alarm_by_name"),
            models.Index(
                fields=["shelved_until"],
                condition=models.Q(shelved_until__isnull=False),
                name="alarm_shelved",
            ),
        ]

    @property
    def is_shelved(self) -> bool:
        return self.shelved_until is not None and self.shelved_until > timezone.now()


class AlarmEvent(ScopedModel):
    """One excursion. It keeps the tag, rule and priority that it triggered with."""

    reader_roles = EMPLOYEE_ROLES

    alarm = models.ForeignKey(Alarm, on_delete=models.CASCADE, related_name="events", db_index=False)
    tag = models.ForeignKey(Tag, on_delete=models.CASCADE, related_name="+")
    condition = models.CharField(max_length=20, choices=Condition)
    threshold = models.FloatField()
    deadband = models.FloatField()
    priority = models.PositiveSmallIntegerField()
    value = models.FloatField(null=True)
    triggered_at = models.DateTimeField()
    ack_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    ack_at = models.DateTimeField(null=True)
    ack_note = models.CharField(max_length=1000, blank=True)
    cleared_at = models.DateTimeField(null=True)
    clear_reason = models.CharField(max_length=20, choices=ClearReason, null=True)  # noqa: DJ001  # Null until cleared.
    # Set while the delayed notification of a priority 3 or 4 event is pending.
    notify_at = models.DateTimeField(null=True)
    escalate_at = models.DateTimeField(null=True)
    escalated_at = models.DateTimeField(null=True)
    # True while the alarm is shelved, and permanently if the event cleared during that time.
    is_shelved = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["alarm"], condition=models.Q(cleared_at=None), name="one_uncleared_event_per_alarm"
            )
        ]
        indexes = [
            models.Index(fields=["organization", "-triggered_at"], name="event_by_time"),
            models.Index(fields=["alarm", "-triggered_at"], name="event_by_alarm"),
            models.Index(
                fields=["organization", "-triggered_at"], condition=OPEN_EVENT_FILTER, name="event_open"
            ),
            models.Index(
                fields=["notify_at"], condition=models.Q(notify_at__isnull=False), name="event_notify_due"
            ),
            models.Index(
                fields=["escalate_at"],
                condition=models.Q(escalate_at__isnull=False),
                name="event_escalation_due",
            ),
            GinIndex(OpClass(Upper("ack_note"), name="gin_trgm_ops"), name="event_by_note"),
        ]

    @property
    def state(self) -> EventState:
        if self.cleared_at:
            return EventState.CLEARED
        return EventState.ACKNOWLEDGED if self.ack_at else EventState.ACTIVE

    @property
    def is_urgent(self) -> bool:
        return self.priority <= LOWEST_URGENT_PRIORITY


class AlarmDelivery(BaseModel):
    """One notification of `event` to `user`, kept while it counts towards an alarm flood."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    event = models.ForeignKey(AlarmEvent, on_delete=models.CASCADE, related_name="+")
    # True until a summary has included it.
    is_deferred = models.BooleanField()

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"], name="delivery_by_user")]
