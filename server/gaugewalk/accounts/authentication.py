from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from gaugewalk.accounts.models import Session, User
from gaugewalk.accounts.tokens import get_session


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer" or not token:
            return None
        session = get_session(token)
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def get_request_session(request: Request) -> Session:
    """Return the session of a request that has passed authentication."""
    return cast(Session, request.auth)


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = SessionTokenAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
