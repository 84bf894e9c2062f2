from __future__ import annotations

from decimal import Decimal
from typing import ClassVar, Self, TypeVar
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from gaugewalk.accounts.roles import ADMIN_ROLES, ALL_ROLES, EMPLOYEE_ROLES, MANAGEMENT_ROLES, Role, RoleSet
from gaugewalk.common.encryption import EncryptedTextField
from gaugewalk.common.localization import Language
from gaugewalk.common.models import BaseModel

ScopedModelT = TypeVar("ScopedModelT", bound="ScopedModel", covariant=True)


class Organization(BaseModel):
    name = models.CharField(max_length=100)
    address = models.TextField(max_length=500, blank=True, default="")
    time_zone = models.CharField(max_length=64, default="UTC", help_text="IANA name.")
    currency = models.CharField(max_length=3, default="USD")
    tax_rate = models.DecimalField(max_digits=6, decimal_places=3, default=Decimal(0), help_text="Percent.")
    invoice_prefix = models.CharField(max_length=20, blank=True, default="INV-")
    next_invoice_number = models.PositiveIntegerField(default=1)
    csv_emails = ArrayField(models.EmailField(), default=list)

    def get_time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class ScopedQuerySet(models.QuerySet[ScopedModelT]):
    def visible_to(self, user: User) -> Self:
        """Narrow to the rows that `user` may see. Every read on behalf of a user goes through here."""
        if user.role not in self.model.reader_roles:
            return self.none()
        return self.filter(self.model.build_visibility_filter(user), organization_id=user.organization_id)


class ScopedModel(BaseModel):
    """A row that belongs to one organization and declares who may see it."""

    reader_roles: ClassVar[RoleSet]

    organization = models.ForeignKey(Organization, on_delete=models.CASCADE, related_name="+")

    objects = ScopedQuerySet.as_manager()

    class Meta:
        abstract = True

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        """Return the condition that a row must meet, beyond organization and role, for `user` to see it."""
        return models.Q()


class ArchivableModel(ScopedModel):
    """A row that records refer to, so deleting it only hides it."""

    archived_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        abstract = True

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        return models.Q(archived_at=None)


class User(ScopedModel, AbstractBaseUser):
    reader_roles = ALL_ROLES
    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=100)
    role = models.CharField(max_length=10, choices=Role)
    is_active = models.BooleanField(default=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    invited_by = models.ForeignKey("self", null=True, on_delete=models.SET_NULL, related_name="+")
    # Set when the user deletes their account. The row stays, because work records refer to it.
    deleted_at = models.DateTimeField(null=True)

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        if user.role != Role.CONTRACTOR:
            return models.Q()
        # A contractor's contacts: who invited them, and the creators and assignees of their work orders.
        work_orders = user.work_orders.model.objects.visible_to(user)
        return (
            models.Q(id__in=[user.id, user.invited_by_id])
            | models.Q(id__in=work_orders.values("created_by"))
            | models.Q(id__in=work_orders.values("assignees"))
        )


class Session(BaseModel):
    """One sign-in on one device. Its tokens stop working when the row is deleted."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    push_token = models.TextField(blank=True)
    refreshed_at = models.DateTimeField(default=timezone.now)


class PasswordReset(BaseModel):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    code = EncryptedTextField()
    expires_at = models.DateTimeField()


class Invite(ScopedModel):
    reader_roles = MANAGEMENT_ROLES

    code = EncryptedTextField()
    code_digest = models.CharField(max_length=64, unique=True)
    email = models.EmailField(blank=True)
    role = models.CharField(max_length=10, choices=Role)
    created_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        return models.Q() if user.role == Role.ADMIN else ~models.Q(role__in=MANAGEMENT_ROLES)


class Group(ScopedModel):
    reader_roles = EMPLOYEE_ROLES

    name = models.CharField(max_length=100)
    members = models.ManyToManyField(User, related_name="work_groups")


class AuditAction(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    JOINED = "joined"
    DEACTIVATED = "deactivated"
    REACTIVATED = "reactivated"
    PASSWORD_CHANGED = "password_changed"
    REVOKED = "revoked"
    SHELVED = "shelved"
    UNSHELVED = "unshelved"
    TAGS_IMPORTED = "tags_imported"
    CERTIFICATE_TRUSTED = "certificate_trusted"


class AuditEntry(ScopedModel):
    """One administrative change. It copies the target's name, so it stays readable after a deletion."""

    reader_roles = ADMIN_ROLES

    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=30, choices=AuditAction)
    target_type = models.CharField(max_length=40, help_text="The model's name, such as `data_source`.")
    target_id = models.UUIDField(db_index=True)
    target_name = models.TextField(blank=True)
    changes = models.JSONField(default=list)

    class Meta:
        indexes = [models.Index(fields=["organization", "-created_at"], name="audit_entry_by_time")]
