"""The outputs for samples. Each runs as its own task, so slow storage delays no live value."""

import asyncio
import logging
import math
from collections import Counter
from uuid import UUID

from django.utils import timezone

from gaugewalk.collector.overflow import report_lost_samples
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
        self._lost_counts: Counter[UUID] = Counter()
        # Every sample that was added before this time is stored.
        self.stored_until = timezone.now()

    def add_samples(self, samples: list[Sample]) -> None:
        if len(self._pending_samples) < MAX_BUFFERED_SAMPLE_COUNT and not self._overflow:
            self._pending_samples += samples
            return
        for sample in samples:
            if sample.tag_id in self._overflow:
                self._lost_counts[sample.tag_id] += 1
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
        if lost_counts := self._lost_counts.copy():
            await run_in_database_thread(report_lost_samples, lost_counts)
            self._lost_counts -= lost_counts

    async def _store_pending_samples(self) -> None:
        for _ in range(math.ceil(len(self._pending_samples) / MAX_BATCH_SIZE)):
            batch = self._pending_samples[:MAX_BATCH_SIZE]
            await run_in_database_thread(store_samples, batch)
            del self._pending_samples[: len(batch)]
