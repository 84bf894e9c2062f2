from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.codes import generate_code, normalize_code
from gaugewalk.accounts.models import AuditAction, PasswordReset, Session, User
from gaugewalk.accounts.services.sessions import end_all_sessions
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.localization import LocalizedText
from gaugewalk.common.mail import queue_email

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME = timedelta(minutes=30)
RESET_RESEND_INTERVAL = timedelta(minutes=1)

RESET_SUBJECT = LocalizedText(en="Reset your Gaugewalk password", ar="إعادة تعيين كلمة مرور Gaugewalk")
RESET_BODY = LocalizedText(
    en="Enter this code in the app within 30 minutes:\n\n{code}\n\n"
    "If you didn't ask for it, ignore this e-mail. Your password stays as it is.",
    ar="أدخل هذا الرمز في التطبيق خلال 30 دقيقة:\n\n{code}\n\n"
    "إذا لم تطلبه فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.",
)


def assign_password(*, user: User, password: str) -> None:
    """Validate `password` and set its hash on `user`, without saving."""
    try:
        validate_password(password)
    except ValidationError as error:
        code = error.error_list[0].code or "invalid"
        raise InvalidInputError(code, error.messages[0], field="password") from error
    user.set_password(password)


def require_password(*, user: User, password: str, field: str) -> None:
    if not user.check_password(password):
        raise InvalidInputError("password_incorrect", f"{field} is not the user's password.", field=field)


@transaction.atomic
def change_password(*, session: Session, current_password: str, password: str) -> None:
    require_password(user=session.user, password=current_password, field="current_password")
    _replace_password(session.user, password, kept_session=session)


@transaction.atomic
def request_password_reset(*, email: str) -> None:
    """E-mail a reset code. An unknown `email` is not an error, so the call reveals no account."""
    user = User.objects.select_for_update().filter(email=email, is_active=True).first()
    if user is None:
        return
    now = timezone.now()
    resets = PasswordReset.objects.filter(user=user)
    if resets.filter(created_at__gt=now - RESET_RESEND_INTERVAL).exists():
        return
    resets.delete()
    code = generate_code(RESET_CODE_LENGTH)
    PasswordReset.objects.create(user=user, code=code, expires_at=now + RESET_CODE_LIFETIME)
    queue_email(
        recipients=[user.email],
        subject=RESET_SUBJECT.format(user.language),
        body=RESET_BODY.format(user.language, code=code),
    )


@transaction.atomic
def reset_password(*, email: str, code: str, password: str) -> User:
    reset = (
        PasswordReset.objects.select_for_update()
        .filter(user__email=email, user__is_active=True, expires_at__gt=timezone.now())
        .first()
    )
    if reset is None or not constant_time_compare(reset.code, normalize_code(code)):
        raise InvalidInputError("reset_code_invalid", "code is wrong, used or expired.", field="code")
    _replace_password(reset.user, password, kept_session=None)
    return reset.user


def _replace_password(user: User, password: str, *, kept_session: Session | None) -> None:
    assign_password(user=user, password=password)
    user.save(update_fields=["password"])
    PasswordReset.objects.filter(user=user).delete()
    end_all_sessions(user=user, kept_session=kept_session)
    record_audit_entry(actor=user, action=AuditAction.PASSWORD_CHANGED, target=user)
