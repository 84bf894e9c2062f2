"""The collector's three outputs. Each runs as its own task, so a slow one delays neither of the others."""

import asyncio
import logging
from collections import deque
from uuid import UUID

from django.db import InterfaceError, OperationalError

from gaugewalk.alarms.services.events import record_recovery, trigger_alarm
from gaugewalk.collector.pipeline import AlarmTransition
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.telemetry.live_values import publish_samples
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample

logger = logging.getLogger(__name__)

FLUSH_INTERVAL_SECONDS = 0.25
RETRY_DELAY_SECONDS = 1
MAX_BUFFERED_SAMPLE_COUNT = 2_000_000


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
    """Stores samples in batches. A failed batch stays buffered; past the limit the oldest are dropped."""

    def __init__(self) -> None:
        self._pending_samples: deque[Sample] = deque(maxlen=MAX_BUFFERED_SAMPLE_COUNT)

    def add_samples(self, samples: list[Sample]) -> None:
        self._pending_samples.extend(samples)

    async def run(self) -> None:
        while True:
            await asyncio.sleep(FLUSH_INTERVAL_SECONDS)
            try:
                await self.flush()
            except Exception:
                logger.exception("Storing %d samples failed", len(self._pending_samples))
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def flush(self) -> None:
        batch = list(self._pending_samples)
        if not batch:
            return
        self._pending_samples.clear()
        try:
            await run_in_database_thread(store_samples, batch)
        except BaseException:
            self._pending_samples = deque([*batch, *self._pending_samples], maxlen=MAX_BUFFERED_SAMPLE_COUNT)
            raise


class TransitionWriter:
    """Stores alarm transitions in the order that they were detected."""

    def __init__(self) -> None:
        self._transitions: asyncio.Queue[AlarmTransition] = asyncio.Queue()

    def add_transition(self, transition: AlarmTransition) -> None:
        self._transitions.put_nowait(transition)

    async def run(self) -> None:
        while True:
            await self._store_with_retry(await self._transitions.get())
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
    alarm_id, revision, detected_at = transition.alarm_id, transition.revision, transition.detected_at
    if transition.is_active:
        trigger_alarm(alarm_id=alarm_id, revision=revision, value=transition.value, triggered_at=detected_at)
    else:
        record_recovery(alarm_id=alarm_id, revision=revision, cleared_at=detected_at)
