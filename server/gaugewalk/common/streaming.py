from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db import close_old_connections
from django.http import StreamingHttpResponse


class ChunkedResponse(StreamingHttpResponse):
    """Streams a synchronous iterator under ASGI, where Django would first read all of it into memory."""

    async def __aiter__(self) -> AsyncIterator[bytes]:
        # A slow client must not hold a pooled connection that only the view needed.
        await sync_to_async(close_old_connections)()
        chunks = iter(self)
        read_chunk = sync_to_async(lambda: next(chunks, None))
        while (chunk := await read_chunk()) is not None:
            yield chunk
