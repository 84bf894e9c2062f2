import asyncio
import logging
from uuid import UUID

from django.db import DatabaseError

from gaugewalk.collector.configuration import SourceConfiguration, load_configuration
from gaugewalk.collector.pipeline import SourcePipeline
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.registry import connect_to_source
from gaugewalk.telemetry.models import SourceStatus
from gaugewalk.telemetry.services.source_status import record_source_status

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 0.1
RECONNECT_DELAY_SECONDS = 1


class SourceRunner:
    """Keeps one source connected and its pipeline configured."""

    def __init__(self, source_id: UUID, pipeline: SourcePipeline) -> None:
        self._source_id = source_id
        self._pipeline = pipeline
        self._configuration: SourceConfiguration | None = None
        self._recorded_error_code: str | None = None
        # The collector copies these two from the source's row at every poll.
        self.stored_revision = 0
        self.stored_status: str = SourceStatus.UNKNOWN

    async def run(self) -> None:
        while True:
            try:
                await self._read_until_settings_change()
                continue
            except SourceError as error:
                await self._handle_failure(error)
            except Exception as error:
                logger.exception("Reading source %s failed", self._source_id)
                await self._handle_failure(
                    SourceError("protocol_error", f"Unexpected {type(error).__name__}.")
                )
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_until_settings_change(self) -> None:
        configuration = await self._get_current_configuration()
        connection_settings = configuration.get_connection_settings()
        async with connect_to_source(configuration.source) as driver:
            monitored_configuration = None
            while configuration.get_connection_settings() == connection_settings:
                if configuration is not monitored_configuration:
                    await driver.monitor_tags(configuration.tags, self._pipeline.handle_readings)
                    monitored_configuration = configuration
                driver.check_connection()
                if self.stored_status != SourceStatus.OK:
                    await self._record_status(None)
                await asyncio.sleep(CHECK_INTERVAL_SECONDS)
                configuration = await self._get_current_configuration()

    async def _get_current_configuration(self) -> SourceConfiguration:
        if self._configuration is None or self._configuration.source.revision < self.stored_revision:
            self._configuration = await run_in_database_thread(load_configuration, self._source_id)
            self._pipeline.apply_configuration(self._configuration)
        return self._configuration

    async def _handle_failure(self, error: SourceError) -> None:
        self._pipeline.mark_tags_bad()
        if self.stored_status != SourceStatus.ERROR or error.code != self._recorded_error_code:
            logger.warning("Source %s failed: %s", self._source_id, error.message)
            await self._record_status(error)

    async def _record_status(self, error: SourceError | None) -> None:
        try:
            await run_in_database_thread(record_source_status, source_id=self._source_id, error=error)
        except DatabaseError as database_error:
            logger.warning("Recording the status of source %s failed: %s", self._source_id, database_error)
            return
        self.stored_status = SourceStatus.OK if error is None else SourceStatus.ERROR
        self._recorded_error_code = error.code if error else None
