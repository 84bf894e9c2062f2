from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.alarms.models import Alarm
from gaugewalk.procedures.models import Procedure
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import Tag
from gaugewalk.work_orders.models import WorkOrder

MAX_INTERVAL = 1_000_000_000
MAX_DUE_AFTER_HOURS = 8760


class TriggerKind(models.TextChoices):
    ALARM = "alarm"
    CALENDAR = "calendar"
    METER = "meter"


class IntervalUnit(models.TextChoices):
    DAYS = "days"
    WEEKS = "weeks"
    MONTHS = "months"
    RUN_HOURS = "run_hours"
    COUNTS = "counts"


CALENDAR_UNITS = (IntervalUnit.DAYS, IntervalUnit.WEEKS, IntervalUnit.MONTHS)
METER_UNITS = (IntervalUnit.RUN_HOURS, IntervalUnit.COUNTS)


class Blocker(models.TextChoices):
    """Why an enabled trigger creates no order."""

    PROCEDURE_ARCHIVED = "procedure_archived"
    ALARM_ARCHIVED = "alarm_archived"
    ALARM_DISABLED = "alarm_disabled"
    TAG_ARCHIVED = "tag_archived"


class WorkOrderTrigger(ScopedModel):
    """Creates work orders from an alarm, a calendar or a meter."""

    reader_roles = RESPONDER_ROLES

    kind = models.CharField(max_length=10, choices=TriggerKind, default=TriggerKind.ALARM)
    enabled = models.BooleanField(default=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    work_orders = models.ManyToManyField(WorkOrder, related_name="triggers")

    # The template of each order.
    procedure = models.ForeignKey(Procedure, on_delete=models.CASCADE, related_name="+")
    assignees = models.ManyToManyField(User, related_name="+")
    device = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="+")
    priority = models.PositiveSmallIntegerField(
        default=3, validators=[MinValueValidator(1), MaxValueValidator(4)]
    )
    due_after_hours = models.PositiveSmallIntegerField(
        default=24, validators=[MinValueValidator(1), MaxValueValidator(MAX_DUE_AFTER_HOURS)]
    )
    rate_per_hour = models.DecimalField(
        max_digits=12, decimal_places=2, null=True, validators=[MinValueValidator(Decimal(0))]
    )

    # The condition. Each kind sets only its own fields.
    alarm = models.ForeignKey(Alarm, null=True, on_delete=models.CASCADE, related_name="+")
    tag = models.ForeignKey(Tag, null=True, on_delete=models.CASCADE, related_name="+")
    starts_at = models.DateTimeField(null=True)
    interval = models.PositiveIntegerField(
        null=True, validators=[MinValueValidator(1), MaxValueValidator(MAX_INTERVAL)]
    )
    interval_unit = models.CharField(max_length=10, choices=IntervalUnit, null=True)  # noqa: DJ001  # Null for an alarm.

    # Calendar state: the first occurrence that has not been handled.
    next_occurrence_index = models.PositiveIntegerField(default=0)
    next_occurrence_at = models.DateTimeField(null=True, db_index=True)

    # Meter state: the fields of `metering.MeterReading`, then usage in `interval_unit`.
    reading_at = models.DateTimeField(null=True)
    reading_value = models.FloatField(null=True)
    reading_usage = models.FloatField(default=0)
    current_usage = models.FloatField(default=0)
    interval_start_usage = models.FloatField(default=0)

    @property
    def meter_progress(self) -> float:
        return max(self.current_usage - self.interval_start_usage, 0)

    @property
    def blocker(self) -> Blocker | None:
        if self.procedure.archived_at:
            return Blocker.PROCEDURE_ARCHIVED
        if self.alarm and self.alarm.archived_at:
            return Blocker.ALARM_ARCHIVED
        if self.alarm and not self.alarm.enabled:
            return Blocker.ALARM_DISABLED
        return Blocker.TAG_ARCHIVED if self.tag and self.tag.archived_at else None
