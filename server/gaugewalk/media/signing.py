"""Short-lived download URLs, each issued to one user for one file."""

import time
from uuid import UUID

from django.core import signing

from gaugewalk.accounts.models import User
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.media.models import Variant

# A URL stays the same for one period, so that clients can cache by it, and is valid through the next.
PERIOD_SECONDS = 1800


def build_signed_path(*, media_id: UUID, user_id: UUID, variant: Variant = Variant.CONTENT) -> str:
    """Return the download path. The caller has checked that the user may see the file."""
    expiry_time = (int(time.time()) // PERIOD_SECONDS + 2) * PERIOD_SECONDS
    token = _get_signer(media_id).sign(f"{user_id.hex}.{expiry_time}")
    return f"/media/{media_id}/{variant}?token={token}"


def verify_token(*, media_id: UUID, token: str) -> None:
    try:
        user_id, expiry_time = _get_signer(media_id).unsign(token).split(".")
    except signing.BadSignature as error:
        raise ForbiddenError("invalid_link", "The token does not sign this file.") from error
    if time.time() > int(expiry_time):
        raise ForbiddenError("link_expired", "The token has expired; fetch the file's owner again.")
    if not User.objects.filter(id=user_id, is_active=True).exists():
        raise ForbiddenError("invalid_link", "The token's user is deactivated.")


def _get_signer(media_id: UUID) -> signing.Signer:
    return signing.Signer(salt=f"media:{media_id}", sep="~")
