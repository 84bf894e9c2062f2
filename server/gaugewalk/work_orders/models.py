import math
from datetime import timedelta
from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models
from django.utils import timezone

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import ALL_ROLES, MANAGEMENT_ROLES, Role
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.models import BaseModel
from gaugewalk.media.models import Media
from gaugewalk.procedures.models import Procedure, ProcedureVersion, Step
from gaugewalk.sites.models import Device

REFERENCE_PREFIX = "WO-"
BILLING_INCREMENT = timedelta(minutes=15)
BILLING_INCREMENT_HOURS = Decimal("0.25")
MAX_SIGNATURE_LENGTH = 12_000


class WorkOrderState(models.TextChoices):
    DRAFT = "draft"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OPEN_STATES = (WorkOrderState.ASSIGNED, WorkOrderState.IN_PROGRESS)
CLOSED_STATES = (WorkOrderState.COMPLETED, WorkOrderState.CANCELLED)
OPEN_WORK_ORDER_FILTER = models.Q(state__in=OPEN_STATES)


class LateReason(models.TextChoices):
    """Why a user's work is stored without counting towards a work order."""

    REASSIGNED = "reassigned"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    GATE_CLOSED = "gate_closed"


class ActivityKind(models.TextChoices):
    CREATED = "created"
    ASSIGNED = "assigned"
    EDITED = "edited"
    STARTED = "started"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    TIMES_CORRECTED = "times_corrected"


class WorkOrder(ScopedModel):
    reader_roles = ALL_ROLES

    number = models.PositiveIntegerField()
    procedure_version = models.ForeignKey(
        ProcedureVersion, on_delete=models.RESTRICT, related_name="work_orders"
    )
    description = models.TextField(max_length=2000, blank=True)
    state = models.CharField(max_length=20, choices=WorkOrderState)
    assignees = models.ManyToManyField(User, related_name="work_orders")
    # Their phones may still hold results, which the server accepts as late.
    former_assignees = models.ManyToManyField(User, related_name="former_work_orders")
    device = models.ForeignKey(Device, null=True, on_delete=models.PROTECT, related_name="work_orders")
    alarm_event = models.ForeignKey(
        AlarmEvent, null=True, on_delete=models.PROTECT, related_name="work_orders"
    )
    # The out-of-range result that this order follows up.
    source_result = models.ForeignKey("StepResult", null=True, on_delete=models.SET_NULL, related_name="+")
    due_at = models.DateTimeField()
    priority = models.PositiveSmallIntegerField(
        default=3, validators=[MinValueValidator(1), MaxValueValidator(4)]
    )
    rate_per_hour = models.DecimalField(
        max_digits=12, decimal_places=2, null=True, validators=[MinValueValidator(Decimal(0))]
    )
    # A training procedure that its assignee started on their own.
    is_training_run = models.BooleanField(default=False)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="created_work_orders")
    started_at = models.DateTimeField(null=True)
    completed_at = models.DateTimeField(null=True)
    completed_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    # The start and completion are reversed, or one of them was in the future when it arrived.
    has_time_anomaly = models.BooleanField(default=False)
    # Once set, the rate and the times are final.
    invoiced_at = models.DateTimeField(null=True)
    # The steps with a result that is not late. Stored here so that lists read no results.
    completed_step_ids = ArrayField(models.UUIDField(), default=list)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "number"], name="one_work_order_per_number")
        ]
        indexes = [
            models.Index(fields=["organization", "due_at", "id"], name="work_order_by_due_time"),
            models.Index(fields=["organization", "completed_at"], name="work_order_by_completion"),
            models.Index(fields=["organization", "state", "due_at", "id"], name="work_order_by_state"),
            models.Index(
                fields=["organization", "due_at", "id"],
                condition=OPEN_WORK_ORDER_FILTER,
                name="work_order_open",
            ),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        if user.role in MANAGEMENT_ROLES:
            return models.Q()
        is_published = ~models.Q(state=WorkOrderState.DRAFT)
        if user.role == Role.TECH:
            return is_published
        return is_published & models.Q(id__in=user.work_orders.values("id"))

    @property
    def reference(self) -> str:
        return f"{REFERENCE_PREFIX}{self.number}"

    @property
    def procedure(self) -> Procedure:
        return self.procedure_version.procedure

    @property
    def title(self) -> str:
        return self.procedure_version.title

    @property
    def labour_hours(self) -> Decimal:
        """The time from start to completion, rounded up to 0.25 h. Zero if incomplete or reversed."""
        duration = self.completed_at - self.started_at if self.started_at and self.completed_at else None
        increment_count = math.ceil(duration / BILLING_INCREMENT) if duration else 0
        return max(increment_count, 0) * BILLING_INCREMENT_HOURS


class StepResult(ScopedModel):
    """Append-only. `created_at` is the time of receipt, `recorded_at` the time on the user's device."""

    reader_roles = ALL_ROLES

    work_order = models.ForeignKey(WorkOrder, on_delete=models.CASCADE, related_name="results")
    step = models.ForeignKey(Step, on_delete=models.RESTRICT, related_name="+")
    value = models.CharField(max_length=500, null=True)  # noqa: DJ001  # Null unless the step records data.
    note = models.TextField(max_length=2000, blank=True)
    photo = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="step_results")
    signature = models.TextField(
        max_length=MAX_SIGNATURE_LENGTH,
        blank=True,
        validators=[RegexValidator(r"^(M[0-9]{1,3} [0-9]{1,3}(L[0-9]{1,3} [0-9]{1,3})+)+\Z")],
        help_text="SVG path data of M and L commands, with integer coordinates in a box of 600 by 360.",
    )
    # Also set for a failed check.
    out_of_range = models.BooleanField(default=False)
    # What the step's tag held at `recorded_at`.
    sensor_value = models.FloatField(null=True)
    has_sensor_mismatch = models.BooleanField(default=False)
    recorded_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    recorded_at = models.DateTimeField()
    has_time_anomaly = models.BooleanField(default=False)
    late_reason = models.CharField(max_length=20, choices=LateReason, null=True)  # noqa: DJ001  # Null if on time.

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        if user.role in MANAGEMENT_ROLES:
            return models.Q()
        is_on_visible_order = models.Q(work_order__in=WorkOrder.objects.visible_to(user))
        return models.Q(recorded_by=user) | (is_on_visible_order & models.Q(late_reason=None))


class Activity(BaseModel):
    """One entry in a work order's history. A start or completion has the client's `id`."""

    work_order = models.ForeignKey(WorkOrder, on_delete=models.CASCADE, related_name="activities")
    kind = models.CharField(max_length=20, choices=ActivityKind)
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    occurred_at = models.DateTimeField(default=timezone.now)
    note = models.TextField(blank=True)
    # For `times_corrected`: `started_at` and `completed_at` before the correction.
    previous_times = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        ordering = ["occurred_at", "created_at"]
