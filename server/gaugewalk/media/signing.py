"""Short-lived download URLs, each issued to one user for one file."""

import time
from uuid import UUID

from django.core import signing
from django.dispatch import Signal

from gaugewalk.accounts.models import User
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.media.models import Variant

# A URL stays the same for one period, so that clients can cache by it, and is valid through the next.
PERIOD_SECONDS = 1800

# Sent with `scope`, `media_id` and `user` at each download. A receiver refuses by raising.
scoped_link_used = Signal()


def build_signed_path(
    *, media_id: UUID, user_id: UUID, variant: Variant = Variant.CONTENT, scope: str = ""
) -> str:
    """Return the download path. The caller has checked that the user may see the file.

    With a `scope`, the receiver of `scoped_link_used` checks that again at each download.
    """
    expiry_time = (int(time.time()) // PERIOD_SECONDS + 2) * PERIOD_SECONDS
    token = _get_signer(media_id).sign(f"{user_id.hex}.{expiry_time}.{scope}")
    return f"/media/{media_id}/{variant}?token={token}"


def verify_token(*, media_id: UUID, token: str) -> None:
    try:
        user_id, expiry_time, scope = _get_signer(media_id).unsign(token).split(".")
    except signing.BadSignature as error:
        raise ForbiddenError("invalid_link", "The token does not sign this file.") from error
    if time.time() > int(expiry_time):
        raise ForbiddenError("link_expired", "The token has expired; fetch the file's owner again.")
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None:
        raise ForbiddenError("invalid_link", "The token's user is deactivated.")
    if scope:
        scoped_link_used.send(sender=None, scope=scope, media_id=media_id, user=user)


def _get_signer(media_id: UUID) -> signing.Signer:
    return signing.Signer(salt=f"media:{media_id}", sep="~")
