from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.codes import compute_code_digest, generate_code
from gaugewalk.accounts.models import AuditAction, Invite, User
from gaugewalk.accounts.roles import ADMIN_ROLES, MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import require_role
from gaugewalk.common.errors import ConflictError
from gaugewalk.common.localization import LocalizedText
from gaugewalk.common.mail import queue_email

INVITE_CODE_LENGTH = 12
INVITE_LIFETIME = timedelta(days=7)

INVITE_SUBJECT = LocalizedText(
    en="Join {organization_name} on Gaugewalk", ar="انضم إلى {organization_name} على Gaugewalk"
)
INVITE_BODY = LocalizedText(
    en="{inviter_name} invited you to {organization_name}.\n\n"
    "Open the Gaugewalk app, choose to join with an invite code, and enter:\n\n"
    "Server address: {server_url}\nInvite code: {code}\n\n"
    "The code works once, for 7 days.",
    ar="دعاك {inviter_name} للانضمام إلى {organization_name}.\n\n"
    "افتح تطبيق Gaugewalk واختر الانضمام برمز دعوة، ثم أدخل:\n\n"
    "عنوان الخادم: {server_url}\nرمز الدعوة: {code}\n\n"
    "يعمل الرمز مرة واحدة ولمدة 7 أيام.",
)


@transaction.atomic
def create_invite(
    *, actor: User, role: str, server_url: str, email: str = "", id: UUID | None = None
) -> Invite:
    """Create an invite, and send its code and `server_url` to `email` if one is given."""
    if role in MANAGEMENT_ROLES:
        require_role(actor, ADMIN_ROLES)
    if email and User.objects.visible_to(actor).filter(email=email).exists():
        raise ConflictError("already_member", "email belongs to a user of this organization.", field="email")
    code = generate_code(INVITE_CODE_LENGTH)
    invite = Invite.objects.create(
        id=id or uuid4(),
        organization_id=actor.organization_id,
        code=code,
        code_digest=compute_code_digest(code),
        email=email,
        role=role,
        created_by=actor,
        expires_at=timezone.now() + INVITE_LIFETIME,
    )
    record_audit_entry(actor=actor, action=AuditAction.CREATED, target=invite, after={"role": role})
    if email:
        values = {
            "organization_name": actor.organization.name,
            "inviter_name": actor.display_name,
            "server_url": server_url,
            "code": code,
        }
        queue_email(
            recipients=[email],
            subject=INVITE_SUBJECT.format(actor.language, **values),
            body=INVITE_BODY.format(actor.language, **values),
        )
    return invite


@transaction.atomic
def revoke_invite(*, actor: User, invite: Invite) -> None:
    deleted_count, _ = Invite.objects.filter(id=invite.id, used_at=None).delete()
    if deleted_count == 0:
        raise ConflictError("invite_used", f"Invite {invite.id} has been used.")
    record_audit_entry(actor=actor, action=AuditAction.REVOKED, target=invite, after={"role": invite.role})


def revoke_unauthorized_invites(*, actor: User, creator: User) -> None:
    """Revoke the pending invites that `creator` could no longer create, so that they cannot rejoin by one."""
    invites = Invite.objects.filter(created_by=creator, used_at=None, expires_at__gt=timezone.now())
    if creator.is_active:
        invites = invites.exclude(id__in=Invite.objects.visible_to(creator))
    for invite in invites.select_for_update():
        revoke_invite(actor=actor, invite=invite)
