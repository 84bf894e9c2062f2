import asyncio
import logging
from uuid import UUID

import psycopg
from django.db import Error as DjangoDatabaseError

from gaugewalk.collector.leases import LeaseKeeper
from gaugewalk.collector.locks import SourceLocks
from gaugewalk.collector.outputs import LiveValuePublisher, SampleWriter
from gaugewalk.collector.pipeline import SourcePipeline
from gaugewalk.collector.source_runner import SourceRunner
from gaugewalk.collector.transitions import TransitionWriter
from gaugewalk.common.heartbeats import COLLECTOR, HEARTBEAT_INTERVAL_SECONDS, record_heartbeat
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.models import DataSource
from gaugewalk.telemetry.samples import Sample

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.25
ALARM_TIMER_INTERVAL_SECONDS = 0.25
SHUTDOWN_TIMEOUT_SECONDS = 10


class Collector:
    """Runs one `SourceRunner` for each source whose lock this process holds."""

    def __init__(self) -> None:
        self._locks = SourceLocks()
        self._publisher = LiveValuePublisher()
        self._sample_writer = SampleWriter()
        self._transition_writer = TransitionWriter()
        self._lease_keeper = LeaseKeeper(self._sample_writer)
        self._runners: dict[UUID, tuple[SourceRunner, asyncio.Task[None]]] = {}
        self._pipelines: dict[UUID, SourcePipeline] = {}

    async def run(self, stop_event: asyncio.Event) -> None:
        """Collect until `stop_event` is set, then store what is buffered."""
        outputs = (self._publisher, self._sample_writer, self._transition_writer, self._lease_keeper)
        output_tasks = [asyncio.create_task(output.run()) for output in outputs]
        output_tasks.append(asyncio.create_task(self._run_alarm_timers()))
        output_tasks.append(asyncio.create_task(_send_heartbeats()))
        try:
            while not stop_event.is_set():
                await self._poll_sources()
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
            await self._stop_runners(set(self._runners))
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await self._transition_writer.flush()
                await _cancel_tasks(output_tasks)
                await self._sample_writer.flush()
                await self._lease_keeper.expire_leases()
        finally:
            await self._stop_runners(set(self._runners))
            await _cancel_tasks(output_tasks)
            await self._locks.release_locks()

    async def _poll_sources(self) -> None:
        try:
            source_states = await run_in_database_thread(_get_source_states)
            held_ids = await self._locks.acquire_locks(source_states.keys())
        except (DjangoDatabaseError, psycopg.Error) as error:
            logger.warning("Polling sources failed; running sources continue: %s", error)
            return
        lost_ids = self._runners.keys() - held_ids
        await self._stop_runners(lost_ids)
        self._lease_keeper.abandon_leases(lost_ids)
        for source_id in held_ids:
            if source_id not in self._runners:
                self._start_runner(source_id)
            runner, _ = self._runners[source_id]
            runner.stored_revision, runner.stored_status = source_states[source_id]

    def _start_runner(self, source_id: UUID) -> None:
        pipeline = SourcePipeline(self._handle_samples, self._transition_writer.add_transition)
        runner = SourceRunner(source_id, pipeline)
        self._pipelines[source_id] = pipeline
        self._runners[source_id] = runner, asyncio.create_task(self._run_source(source_id, runner))

    async def _run_source(self, source_id: UUID, runner: SourceRunner) -> None:
        await self._lease_keeper.acquire_lease(source_id)
        await runner.run()

    async def _stop_runners(self, source_ids: set[UUID]) -> None:
        for source_id in source_ids:
            del self._pipelines[source_id]
        await _cancel_tasks([self._runners.pop(source_id)[1] for source_id in source_ids])

    async def _run_alarm_timers(self) -> None:
        while True:
            await asyncio.sleep(ALARM_TIMER_INTERVAL_SECONDS)
            for pipeline in self._pipelines.values():
                pipeline.trigger_due_alarms()

    def _handle_samples(self, samples: list[Sample]) -> None:
        self._publisher.add_samples(samples)
        self._sample_writer.add_samples(samples)


async def _send_heartbeats() -> None:
    while True:
        await asyncio.to_thread(record_heartbeat, COLLECTOR)
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)


def _get_source_states() -> dict[UUID, tuple[int, str]]:
    rows = DataSource.objects.filter(archived_at=None).values_list("id", "revision", "status")
    return {source_id: (revision, status) for source_id, revision, status in rows}


async def _cancel_tasks(tasks: list[asyncio.Task[None]]) -> None:
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)
