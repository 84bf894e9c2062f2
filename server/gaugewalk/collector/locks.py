"""One PostgreSQL advisory lock a source, so that only one collector reads it."""

from collections.abc import Collection
from uuid import UUID

import psycopg
from django.db import connection


class SourceLocks:
    """Holds the locks on a dedicated connection. PostgreSQL releases them if this process dies."""

    def __init__(self) -> None:
        self._connection: psycopg.AsyncConnection[tuple[UUID]] | None = None
        self._held_ids: set[UUID] = set()

    async def acquire_locks(self, source_ids: Collection[UUID]) -> set[UUID]:
        """Try to lock each of `source_ids`, and return those that this process holds."""
        try:
            if self._connection is None:
                parameters = {**connection.get_connection_params(), "cursor_factory": psycopg.AsyncCursor}
                self._connection = await psycopg.AsyncConnection.connect(autocommit=True, **parameters)
                # A machine that freezes or loses power does not close its connection.
                await self._connection.execute("SET idle_session_timeout = '20s'")
            cursor = await self._connection.execute(
                "SELECT id FROM unnest(%s::uuid[]) AS id "
                "WHERE pg_try_advisory_lock(hashtextextended(id::text, 0))",
                [list(set(source_ids) - self._held_ids)],
            )
            self._held_ids.update(source_id for (source_id,) in await cursor.fetchall())
        except psycopg.Error:
            await self.release_locks()
            raise
        return self._held_ids.intersection(source_ids)

    async def release_locks(self) -> None:
        if self._connection is not None:
            await self._connection.close()
        self._connection = None
        self._held_ids.clear()
