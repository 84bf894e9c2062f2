import asyncio
import logging
import time
from collections.abc import Callable
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import Error as DatabaseError

from gaugewalk.collector.configuration import SourceConfiguration, load_configuration
from gaugewalk.collector.pipeline import SourcePipeline
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.drivers.base import ConnectionSettings, Driver, ReadingSink, ServerInfo, SourceError
from gaugewalk.telemetry.drivers.registry import create_driver, open_connection
from gaugewalk.telemetry.models import SourceStatus
from gaugewalk.telemetry.services.server_info import record_server_info, record_tag_errors
from gaugewalk.telemetry.services.source_status import record_source_status

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 0.1
RECONNECT_DELAY_SECONDS = 0.5
# Only a person can fix these. Fast retries would lock the account or fill the PLC's security log.
RECONNECT_DELAYS_BY_ERROR_CODE = {
    "credentials_rejected": 60,
    "password_unprotected": 60,
    "certificate_unconfirmed": 10,
    "certificate_changed": 10,
    "certificate_rejected": 10,
    "security_mode_unavailable": 10,
}


class SourceRunner:
    """Keeps one source connected and its pipeline configured."""

    def __init__(self, source_id: UUID, pipeline: SourcePipeline) -> None:
        self._source_id = source_id
        self._pipeline = pipeline
        self._sink = ReadingSink(pipeline.handle_readings)
        self._configuration: SourceConfiguration | None = None
        self._driver: tuple[ConnectionSettings, Driver] | None = None
        self._recorded_error: tuple[object, ...] | None = None
        self._recorded_server_info: ServerInfo | None = None
        self._recorded_tag_errors: dict[UUID, str] | None = None
        # The collector copies these two from the source's row at every poll.
        self.stored_revision = 0
        self.stored_status: str = SourceStatus.UNKNOWN

    async def run(self) -> None:
        while True:
            try:
                await self._read_until_settings_change()
            except SourceError as error:
                await self._handle_failure(error)
            except Exception as error:
                logger.exception("Reading source %s failed", self._source_id)
                await self._handle_failure(
                    SourceError("protocol_error", f"Unexpected {type(error).__name__}.")
                )

    async def _read_until_settings_change(self) -> None:
        configuration = await self._get_current_configuration()
        settings = configuration.connection_settings
        # A driver outlives its connections, so that it can clean up after a dropped one.
        if self._driver is None or self._driver[0] != settings:
            if self._driver is not None and self._driver[0].endpoint != settings.endpoint:
                self._pipeline.mark_tags_bad()  # Their values came from another machine.
            self._driver = settings, create_driver(settings)
        self._sink.error_codes.clear()
        async with open_connection(self._driver[1]) as driver:
            monitored_tags = None
            while configuration.connection_settings == settings:
                if configuration.tags is not monitored_tags:
                    await driver.monitor_tags(configuration.tags, self._sink)
                    monitored_tags = configuration.tags
                await driver.maintain_connection()
                await self._record_healthy_state(driver.server_info)
                await asyncio.sleep(CHECK_INTERVAL_SECONDS)
                with suppress(DatabaseError):  # The next pass tries again.
                    configuration = await self._get_current_configuration()

    async def _get_current_configuration(self) -> SourceConfiguration:
        if self._configuration is None or self._has_new_revision():
            self._configuration = await run_in_database_thread(load_configuration, self._source_id)
            self._pipeline.apply_configuration(self._configuration)
        return self._configuration

    def _has_new_revision(self) -> bool:
        return self._configuration is not None and self._configuration.source.revision < self.stored_revision

    async def _record_healthy_state(self, server_info: ServerInfo) -> None:
        if server_info != self._recorded_server_info and await self._record(
            record_server_info, server_info=server_info
        ):
            self._recorded_server_info = server_info
        if self._sink.error_codes != self._recorded_tag_errors:
            error_codes = dict(self._sink.error_codes)
            if await self._record(record_tag_errors, error_codes=error_codes):
                self._recorded_tag_errors = error_codes
        if self.stored_status != SourceStatus.OK and await self._record(record_source_status, error=None):
            self.stored_status = SourceStatus.OK

    async def _handle_failure(self, error: SourceError) -> None:
        """Mark the tags bad, record `error` if it is new, and wait until the next attempt is due."""
        self._pipeline.mark_tags_bad()
        revision = self._configuration.source.revision if self._configuration else None
        error_key = error.code, error.certificate, revision
        if self.stored_status != SourceStatus.ERROR or error_key != self._recorded_error:
            logger.warning("Source %s failed: %s", self._source_id, error.message)
            if await self._record(record_source_status, error=error, revision=revision):
                self.stored_status, self._recorded_error = SourceStatus.ERROR, error_key
        retry_time = time.monotonic() + RECONNECT_DELAYS_BY_ERROR_CODE.get(error.code, 0)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        # An edit or a successful connection test ends the wait.
        while time.monotonic() < retry_time and self.stored_status == SourceStatus.ERROR:
            if self._has_new_revision():
                return
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)

    async def _record(self, service: Callable[..., None], **values: Any) -> bool:
        """Return whether `service` succeeded. Reading goes on without the database."""
        try:
            await run_in_database_thread(service, source_id=self._source_id, **values)
        except DatabaseError as error:
            logger.warning("%s failed for source %s: %s", service.__name__, self._source_id, error)
            return False
        return True
