"""Changes to an existing user: by an admin, and by the user."""

from collections.abc import Mapping

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.audit import audit_update, record_audit_entry
from gaugewalk.accounts.models import AuditAction, AuditEntry, Invite, Organization, PasswordReset, User
from gaugewalk.accounts.roles import Role
from gaugewalk.accounts.selectors import get_active_admins
from gaugewalk.accounts.services.invites import revoke_unauthorized_invites
from gaugewalk.accounts.services.passwords import require_password
from gaugewalk.accounts.services.sessions import end_all_sessions
from gaugewalk.accounts.signals import account_deleted, user_access_changed, user_deactivated
from gaugewalk.common.errors import ConflictError


@transaction.atomic
def update_user(*, actor: User, user: User, role: str | None = None, is_active: bool | None = None) -> None:
    _lock_user(user)
    if user.deleted_at is not None:
        raise ConflictError("account_deleted", f"User {user.id} deleted their account.")
    if role is not None and role != user.role:
        _change_role(actor, user, role)
    if is_active is False and user.is_active:
        _deactivate_user(actor, user)
        record_audit_entry(actor=actor, action=AuditAction.DEACTIVATED, target=user)
    elif is_active is True and not user.is_active:
        user.is_active = True
        user.save(update_fields=["is_active"])
        record_audit_entry(actor=actor, action=AuditAction.REACTIVATED, target=user)


def update_profile(*, user: User, changes: Mapping[str, object]) -> None:
    """Write only `changes`: saving the whole row would undo a concurrent deactivation or role change."""
    with audit_update(actor=user, target=user, field_names=["display_name"]):
        User.objects.filter(id=user.id).update(**changes)
    user.refresh_from_db()


@transaction.atomic
def delete_account(*, user: User, password: str) -> None:
    """Erase the address and credentials for good. The row and its name stay, for the records that cite it."""
    require_password(user=user, password=password, field="password")
    _lock_user(user)
    _deactivate_user(user, user)
    invites = Invite.objects.filter(organization_id=user.organization_id, email=user.email)
    AuditEntry.objects.filter(target_id__in=invites.values("id")).update(target_name="")
    invites.update(email="")
    user.email = f"{user.id}@deleted.invalid"
    user.deleted_at = timezone.now()
    user.set_unusable_password()
    user.save(update_fields=["email", "deleted_at", "password"])
    user.work_groups.clear()
    record_audit_entry(actor=user, action=AuditAction.DELETED, target=user)
    account_deleted.send(sender=User, user=user)


def _lock_user(user: User) -> None:
    """Lock the organization and reload `user`, so that two admins cannot demote each other at once."""
    Organization.objects.select_for_update(no_key=True).get(id=user.organization_id)
    user.refresh_from_db()


def _require_another_admin(user: User, field: str | None) -> None:
    is_active_admin = user.role == Role.ADMIN and user.is_active
    if is_active_admin and not get_active_admins(user.organization_id).exclude(id=user.id).exists():
        raise ConflictError("last_admin", f"User {user.id} is the last active admin.", field=field)


def _change_role(actor: User, user: User, role: str) -> None:
    _require_another_admin(user, "role")
    with audit_update(actor=actor, target=user, field_names=["role"]):
        user.role = role
        user.save(update_fields=["role"])
    revoke_unauthorized_invites(actor=actor, creator=user)
    user_access_changed.send(sender=User, user_id=user.id)


def _deactivate_user(actor: User, user: User) -> None:
    _require_another_admin(user, "active")
    user.is_active = False
    user.save(update_fields=["is_active"])
    # Deleting the sessions keeps the old tokens invalid after a reactivation.
    end_all_sessions(user=user)
    PasswordReset.objects.filter(user=user).delete()
    revoke_unauthorized_invites(actor=actor, creator=user)
    user_deactivated.send(sender=User, user=user)
