"""The two ways to get an account: creating an organization, and joining one by invite."""

from django.db import IntegrityError, connection, transaction
from django.utils import timezone

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.codes import compute_code_digest
from gaugewalk.accounts.models import AuditAction, Invite, Organization, User
from gaugewalk.accounts.roles import Role
from gaugewalk.accounts.selectors import is_registration_open
from gaugewalk.accounts.services.passwords import assign_password
from gaugewalk.common.errors import ConflictError, ForbiddenError, InvalidInputError
from gaugewalk.common.localization import Language


@transaction.atomic
def register_organization(
    *, organization_name: str, display_name: str, email: str, password: str, language: str = Language.ENGLISH
) -> User:
    with connection.cursor() as cursor:
        # Serializes registrations, so that only one can be the first.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('register_organization'))")
    if not is_registration_open():
        raise ForbiddenError("registration_closed", "Registration is closed; join with an invite code.")
    organization = Organization.objects.create(name=organization_name)
    user = User(
        organization=organization, role=Role.ADMIN, display_name=display_name, email=email, language=language
    )
    return _insert_user(user, password)


@transaction.atomic
def join_organization(
    *, code: str, display_name: str, email: str, password: str, language: str = Language.ENGLISH
) -> User:
    invite = (
        Invite.objects.select_for_update()
        .filter(code_digest=compute_code_digest(code), used_at=None, expires_at__gt=timezone.now())
        .first()
    )
    if invite is None:
        raise InvalidInputError("invite_invalid", "code is unknown, used or expired.", field="code")
    invite.used_at = timezone.now()
    invite.save(update_fields=["used_at"])
    user = User(
        organization_id=invite.organization_id,
        role=invite.role,
        invited_by_id=invite.created_by_id,
        display_name=display_name,
        email=email,
        language=language,
    )
    return _insert_user(user, password)


def _insert_user(user: User, password: str) -> User:
    assign_password(user=user, password=password)
    try:
        user.save()
    except IntegrityError as error:
        raise ConflictError("email_taken", "email belongs to an existing account.", field="email") from error
    record_audit_entry(actor=user, action=AuditAction.JOINED, target=user, after={"role": user.role})
    return user
