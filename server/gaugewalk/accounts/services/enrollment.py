"""The two ways to get an account: creating an organization, and joining one by invite."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import IntegrityError, connection, transaction
from django.utils import timezone

from gaugewalk.accounts.codes import generate_code, normalize_code
from gaugewalk.accounts.models import Invite, Organization, User
from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES, Role
from gaugewalk.accounts.scoping import require_role
from gaugewalk.accounts.selectors import is_registration_open
from gaugewalk.accounts.services.passwords import assign_password
from gaugewalk.common.errors import ConflictError, ForbiddenError, InvalidInputError
from gaugewalk.common.localization import Language

INVITE_CODE_LENGTH = 12
INVITE_LIFETIME = timedelta(days=7)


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


def create_invite(*, actor: User, role: str, id: UUID | None = None) -> Invite:
    if role in MANAGEMENT_ROLES:
        require_role(actor, ADMIN_ROLES)
    return Invite.objects.create(
        id=id or uuid4(),
        organization_id=actor.organization_id,
        code=generate_code(INVITE_CODE_LENGTH),
        role=role,
        created_by=actor,
        expires_at=timezone.now() + INVITE_LIFETIME,
    )


@transaction.atomic
def join_organization(
    *, code: str, display_name: str, email: str, password: str, language: str = Language.ENGLISH
) -> User:
    invite = (
        Invite.objects.select_for_update()
        .filter(code=normalize_code(code), used_at=None, expires_at__gt=timezone.now())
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
    return user
