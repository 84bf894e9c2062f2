from django.contrib.auth.hashers import make_password
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from gaugewalk.accounts.models import Session, User
from gaugewalk.accounts.signals import user_access_changed
from gaugewalk.accounts.tokens import SessionTokens, get_session, issue_tokens
from gaugewalk.common.errors import UnauthenticatedError


def start_session(*, user: User) -> SessionTokens:
    return issue_tokens(Session.objects.create(user=user))


def sign_in(*, email: str, password: str) -> SessionTokens:
    user = User.objects.filter(email=email).first()
    if user is None:
        make_password(password)  # Equalizes the response time, which would reveal registered addresses.
    if user is None or not user.check_password(password):
        raise UnauthenticatedError("invalid_credentials", "email and password match no account.")
    if not user.is_active:
        raise UnauthenticatedError("user_deactivated", "The user is deactivated.")
    return start_session(user=user)


def refresh_session(*, refresh: str) -> SessionTokens:
    session = get_session(refresh, RefreshToken)
    Session.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_tokens(session)


def end_session(*, session: Session) -> None:
    session.delete()
    user_access_changed.send(sender=User, user_id=session.user_id)


def end_all_sessions(*, user: User, kept_session: Session | None = None) -> None:
    user.sessions.exclude(id__in=[kept_session.id] if kept_session else []).delete()
    user_access_changed.send(sender=User, user_id=user.id)


def delete_expired_sessions() -> None:
    """Delete the sessions whose newest refresh token has expired, and with them their device tokens."""
    Session.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()
