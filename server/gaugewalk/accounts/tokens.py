"""Session tokens: simplejwt tokens that carry the id of a `Session` row."""

from dataclasses import dataclass

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from gaugewalk.accounts.models import Session, User
from gaugewalk.common.errors import UnauthenticatedError

SESSION_CLAIM = "session_id"


@dataclass(frozen=True)
class SessionTokens:
    access: str
    refresh: str
    user: User


def issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_CLAIM] = str(session.id)
    return SessionTokens(
        access=str(refresh_token.access_token), refresh=str(refresh_token), user=session.user
    )


def get_session(encoded_token: str, token_class: type[AccessToken | RefreshToken] = AccessToken) -> Session:
    """Return the session of a valid token whose user is active, or raise `UnauthenticatedError`."""
    try:
        token = token_class(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates the string as Token.
    except TokenError as error:
        raise UnauthenticatedError("token_invalid", "The token is invalid or has expired.") from error
    sessions = Session.objects.select_related("user__organization").filter(user__is_active=True)
    session = sessions.filter(id=token[SESSION_CLAIM]).first()
    if session is None:
        raise UnauthenticatedError("session_ended", "The session has ended or its user is deactivated.")
    return session
