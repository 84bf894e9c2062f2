from django.contrib.auth.hashers import make_password

from gaugewalk.accounts.models import Session, User
from gaugewalk.accounts.signals import user_access_changed
from gaugewalk.accounts.tokens import SessionTokens, issue_tokens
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


def end_session(*, session: Session) -> None:
    session.delete()
    user_access_changed.send(sender=User, user_id=session.user_id)


def end_all_sessions(*, user: User) -> None:
    user.sessions.all().delete()
    user_access_changed.send(sender=User, user_id=user.id)
