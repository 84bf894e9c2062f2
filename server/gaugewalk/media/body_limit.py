"""Refuses an oversized request as it arrives. Django would spool all of it to disk before any view ran."""

import json
from typing import Any

from gaugewalk.media.limits import MEGABYTE, SIZE_LIMITS, FileTooLargeError
from gaugewalk.media.models import MediaKind

# The largest file, and room for the multipart framing.
MAX_BODY_SIZE = SIZE_LIMITS[MediaKind.VIDEO] + MEGABYTE


class BodyLimitMiddleware:
    def __init__(self, application: Any) -> None:
        self._application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > MAX_BODY_SIZE:
            await _send_refusal(send)
            return
        received_size = 0

        async def receive_within_limit() -> Any:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size <= MAX_BODY_SIZE:
                return message
            await _send_refusal(send)
            return {"type": "http.disconnect"}

        await self._application(scope, receive_within_limit, send)


async def _send_refusal(send: Any) -> None:
    limits = ", ".join(f"{size // MEGABYTE} MB for kind {kind}" for kind, size in SIZE_LIMITS.items())
    body = {
        "code": "file_too_large",
        "message": f"The request exceeds the limits: {limits}.",
        "field": "file",
    }
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": FileTooLargeError.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(body).encode()})
