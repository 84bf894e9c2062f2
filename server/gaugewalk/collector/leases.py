"""Keeps the leases of the sources that this collector reads."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from django.db import Error as DatabaseError

from gaugewalk.collector.outputs import RETRY_DELAY_SECONDS, SampleWriter
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.services.leases import LEASE_DURATION, acquire_lease, renew_leases

logger = logging.getLogger(__name__)

RENEWAL_INTERVAL_SECONDS = 1


class LeaseKeeper:
    def __init__(self, sample_writer: SampleWriter) -> None:
        self._sample_writer = sample_writer
        self._source_ids: set[UUID] = set()

    async def acquire_lease(self, source_id: UUID) -> None:
        while True:
            try:
                await run_in_database_thread(acquire_lease, source_id=source_id)
            except DatabaseError as error:
                logger.warning("Acquiring the lease of source %s failed: %s", source_id, error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            else:
                self._source_ids.add(source_id)
                return

    def abandon_leases(self, source_ids: set[UUID]) -> None:
        """Stop renewing leases that another collector may hold by now."""
        self._source_ids -= source_ids

    async def expire_leases(self) -> None:
        await self._renew_leases(timedelta(0))

    async def run(self) -> None:
        while True:
            await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
            await self._renew_leases(LEASE_DURATION)

    async def _renew_leases(self, duration: timedelta) -> None:
        try:
            await run_in_database_thread(
                renew_leases,
                source_ids=list(self._source_ids),
                collected_until=self._sample_writer.stored_until,
                duration=duration,
            )
        except DatabaseError as error:
            logger.warning("Renewing %d leases failed: %s", len(self._source_ids), error)
