"""Stores alarm transitions, and buffers them while the database is unavailable."""

import asyncio
import itertools
import logging
import time
from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.db import InterfaceError, OperationalError, transaction

from gaugewalk.alarms.evaluator import AlarmPhase
from gaugewalk.alarms.services.events import record_pending, record_recovery, trigger_alarm
from gaugewalk.collector.outage_notifier import OutageNotifier
from gaugewalk.collector.outputs import RETRY_DELAY_SECONDS
from gaugewalk.collector.overflow import report_lost_transitions
from gaugewalk.collector.pipeline import AlarmTransition
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.models import Notification

logger = logging.getLogger(__name__)

MAX_BUFFERED_TRANSITION_COUNT = 100_000
# A write that takes longer than this counts as an outage.
STALL_TIMEOUT_SECONDS = 2
MAINTENANCE_INTERVAL_SECONDS = 0.1


@dataclass(eq=False)
class QueuedTransition:
    transition: AlarmTransition
    event_id: UUID = field(default_factory=uuid4)
    sent_notifications: list[Notification] = field(default_factory=list)

    @property
    def number_value(self) -> float | None:
        *_, value = self.transition.change
        return None if value is None or isinstance(value, str) else float(value)


class TransitionWriter:
    """Stores transitions by priority, and those of one priority in the order of their detection."""

    def __init__(self) -> None:
        self._queue: asyncio.PriorityQueue[tuple[int, int, QueuedTransition]] = asyncio.PriorityQueue()
        self._sequence_numbers = itertools.count()
        self._outage_notifier = OutageNotifier()
        self._unnotified_triggers: set[QueuedTransition] = set()
        self._write_start_time: float | None = None
        # The last transition of each alarm that did not fit, so that its stored state ends up right.
        self._overflow: dict[UUID, QueuedTransition] = {}
        self._lost_counts: Counter[UUID] = Counter()

    def add_transition(self, transition: AlarmTransition) -> None:
        queued = QueuedTransition(transition)
        if transition.change[0] is AlarmPhase.ACTIVE:
            self._unnotified_triggers.add(queued)
        if self._queue.qsize() < MAX_BUFFERED_TRANSITION_COUNT and not self._overflow:
            self._enqueue(queued)
            return
        if lost := self._overflow.get(transition.alarm_id):
            self._unnotified_triggers.discard(lost)
            self._lost_counts[transition.alarm_id] += 1
        self._overflow[transition.alarm_id] = queued

    async def run(self) -> None:
        await asyncio.gather(self._store_transitions(), self._handle_outages(), self._outage_notifier.run())

    async def flush(self) -> None:
        await self._queue.join()

    def _enqueue(self, queued: QueuedTransition) -> None:
        self._queue.put_nowait((queued.transition.priority, next(self._sequence_numbers), queued))

    async def _store_transitions(self) -> None:
        while True:
            *_, queued = await self._queue.get()
            self._write_start_time = time.monotonic()
            await self._store_with_retry(queued)
            self._write_start_time = None
            self._unnotified_triggers.discard(queued)
            while self._overflow:
                self._enqueue(self._overflow.popitem()[1])
            self._queue.task_done()

    async def _store_with_retry(self, queued: QueuedTransition) -> None:
        while True:
            try:
                return await run_in_database_thread(_store_transition, queued)
            except (OperationalError, InterfaceError) as error:
                logger.warning(
                    "Storing a transition of alarm %s failed: %s", queued.transition.alarm_id, error
                )
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            except Exception:
                # A retry would fail the same way and block the transitions of every other alarm.
                logger.exception("Discarded %s", queued.transition)
                return None

    async def _handle_outages(self) -> None:
        while True:
            await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)
            try:
                if self._write_start_time is None:
                    await self._report_overflow()
                elif time.monotonic() - self._write_start_time > STALL_TIMEOUT_SECONDS:
                    await self._notify_from_memory()
            except Exception:
                logger.exception("Notifying about a database outage failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _notify_from_memory(self) -> None:
        while self._unnotified_triggers:
            queued = self._unnotified_triggers.pop()
            queued.sent_notifications = await self._outage_notifier.notify_recipients(
                alarm_id=queued.transition.alarm_id,
                event_id=queued.event_id,
                value=queued.number_value,
                triggered_at=queued.transition.change[1],
            )

    async def _report_overflow(self) -> None:
        if lost_counts := self._lost_counts.copy():
            await run_in_database_thread(report_lost_transitions, lost_counts)
            self._lost_counts -= lost_counts


@transaction.atomic
def _store_transition(queued: QueuedTransition) -> None:
    alarm_id, revision = queued.transition.alarm_id, queued.transition.revision
    phase, changed_at, _ = queued.transition.change
    if phase is AlarmPhase.PENDING:
        record_pending(alarm_id=alarm_id, revision=revision, pending_since=changed_at)
    elif phase is not AlarmPhase.ACTIVE:
        record_recovery(alarm_id=alarm_id, revision=revision, cleared_at=changed_at)
    else:
        trigger_alarm(
            alarm_id=alarm_id,
            revision=revision,
            value=queued.number_value,
            triggered_at=changed_at,
            event_id=queued.event_id,
        )
    # Each stored notification takes the identity of the one already sent, so it is not pushed again.
    for sent in queued.sent_notifications:
        stored = Notification.objects.filter(target_id=queued.event_id, user_id=sent.user_id)
        stored.update(id=sent.id, pushed_at=sent.created_at)
