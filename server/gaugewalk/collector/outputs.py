"""The collector's three outputs. Each runs as its own task, so a slow one delays neither of the others."""

import asyncio
import itertools
import logging
import math
from uuid import UUID

from django.db import InterfaceError, OperationalError
from django.utils import timezone

from gaugewalk.alarms.evaluator import AlarmPhase
from gaugewalk.alarms.services.events import record_pending, record_recovery, trigger_alarm
from gaugewalk.collector.pipeline import AlarmTransition
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.live_values import publish_samples
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import BAD, Sample

logger = logging.getLogger(__name__)

FLUSH_INTERVAL_SECONDS = 0.25
RETRY_DELAY_SECONDS = 1
MAX_BUFFERED_SAMPLE_COUNT = 2_000_000
MAX_BATCH_SIZE = 100_000


class LiveValuePublisher:
    """Publishes the newest unpublished sample of each tag."""

    def __init__(self) -> None:
        self._pending_samples: dict[UUID, Sample] = {}
        self._has_samples = asyncio.Event()

    def add_samples(self, samples: list[Sample]) -> None:
        if samples:
            self._pending_samples.update({sample.tag_id: sample for sample in samples})
            self._has_samples.set()

    async def run(self) -> None:
        while True:
            await self._has_samples.wait()
            self._has_samples.clear()
            samples, self._pending_samples = self._pending_samples, {}
            try:
                await publish_samples(samples.values())
            except Exception:
                logger.exception("Publishing %d live values failed", len(samples))
                self._pending_samples = samples | self._pending_samples
                self._has_samples.set()
                await asyncio.sleep(RETRY_DELAY_SECONDS)


class SampleWriter:
    """Stores samples in batches. A failed batch stays buffered; what overflows the buffer becomes a gap."""

    def __init__(self) -> None:
        self._pending_samples: list[Sample] = []
        # The first and the last sample of each tag that did not fit in the buffer.
        self._overflow: dict[UUID, tuple[Sample, Sample]] = {}
        # Every sample that was added before this time is stored.
        self.stored_until = timezone.now()

    def add_samples(self, samples: list[Sample]) -> None:
        if len(self._pending_samples) < MAX_BUFFERED_SAMPLE_COUNT and not self._overflow:
            self._pending_samples += samples
            return
        for sample in samples:
            first_sample, _ = self._overflow.get(sample.tag_id, (sample, sample))
            self._overflow[sample.tag_id] = first_sample, sample

    async def run(self) -> None:
        while True:
            await asyncio.sleep(FLUSH_INTERVAL_SECONDS)
            try:
                await self.flush()
            except Exception:
                logger.exception("Storing %d samples failed", len(self._pending_samples))
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def flush(self) -> None:
        start_time = timezone.now()
        await self._store_pending_samples()
        if self._overflow:
            logger.error("The sample buffer overflowed; %d tags have a gap", len(self._overflow))
            for first_sample, last_sample in self._overflow.values():
                if first_sample is not last_sample:
                    self._pending_samples.append(first_sample._replace(value=None, quality=BAD))
                self._pending_samples.append(last_sample)
            self._overflow.clear()
            await self._store_pending_samples()
        self.stored_until = start_time

    async def _store_pending_samples(self) -> None:
        for _ in range(math.ceil(len(self._pending_samples) / MAX_BATCH_SIZE)):
            batch = self._pending_samples[:MAX_BATCH_SIZE]
            await run_in_database_thread(store_samples, batch)
            del self._pending_samples[: len(batch)]


class TransitionWriter:
    """Stores alarm transitions by priority, and those of one priority in the order of their detection."""

    def __init__(self) -> None:
        self._transitions: asyncio.PriorityQueue[tuple[int, int, AlarmTransition]] = asyncio.PriorityQueue()
        self._sequence_numbers = itertools.count()

    def add_transition(self, transition: AlarmTransition) -> None:
        self._transitions.put_nowait((transition.priority, next(self._sequence_numbers), transition))

    async def run(self) -> None:
        while True:
            *_, transition = await self._transitions.get()
            await self._store_with_retry(transition)
            self._transitions.task_done()

    async def flush(self) -> None:
        await self._transitions.join()

    async def _store_with_retry(self, transition: AlarmTransition) -> None:
        while True:
            try:
                return await run_in_database_thread(_store_transition, transition)
            except (OperationalError, InterfaceError) as error:
                logger.warning("Storing a transition of alarm %s failed: %s", transition.alarm_id, error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            except Exception:
                # A retry would fail the same way and block the transitions of every other alarm.
                logger.exception("Discarded %s", transition)
                return None


def _store_transition(transition: AlarmTransition) -> None:
    alarm_id, revision = transition.alarm_id, transition.revision
    phase, changed_at, value = transition.change
    if phase is AlarmPhase.ACTIVE:
        number = None if value is None or isinstance(value, str) else float(value)
        trigger_alarm(alarm_id=alarm_id, revision=revision, value=number, triggered_at=changed_at)
    elif phase is AlarmPhase.PENDING:
        record_pending(alarm_id=alarm_id, revision=revision, pending_since=changed_at)
    else:
        record_recovery(alarm_id=alarm_id, revision=revision, cleared_at=changed_at)
