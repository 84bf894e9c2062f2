"""Turns one source's readings into samples and alarm transitions, in memory."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from gaugewalk.alarms.evaluator import PhaseChange
from gaugewalk.collector.configuration import AlarmState, SourceConfiguration
from gaugewalk.telemetry.drivers.base import Reading
from gaugewalk.telemetry.samples import BAD, TIMESTAMP_RESOLUTION, Sample

MAX_CLOCK_SKEW = timedelta(seconds=60)
# The collector calls a pipeline several times a second, unless its process or machine is suspended.
MAX_IDLE_DURATION = timedelta(seconds=15)


@dataclass(frozen=True)
class AlarmTransition:
    alarm_id: UUID
    revision: int
    priority: int
    change: PhaseChange


class SourcePipeline:
    def __init__(
        self,
        handle_samples: Callable[[list[Sample]], None],
        handle_transition: Callable[[AlarmTransition], None],
    ) -> None:
        self._handle_samples = handle_samples
        self._handle_transition = handle_transition
        self._tag_ids: list[UUID] = []
        self._stored_samples: dict[UUID, Sample] = {}
        self._live_samples: dict[UUID, Sample] = {}
        self._alarms_by_tag_id: dict[UUID, list[AlarmState]] = {}
        self._last_call_time = timezone.now()

    def apply_configuration(self, configuration: SourceConfiguration) -> None:
        """Adopt `configuration`, and evaluate its alarms against the latest samples.

        A stored sample can be arbitrarily old, so only samples that this pipeline has read are evaluated.
        """
        tag_ids = [tag.id for tag in configuration.tags]
        removed_tag_ids = set(self._tag_ids).difference(tag_ids)
        self._tag_ids = tag_ids
        self._stored_samples = configuration.stored_samples
        # The database trails the state in memory, so an unchanged alarm keeps the latter.
        current_alarms = {
            (alarm.alarm_id, alarm.revision): alarm
            for alarms in self._alarms_by_tag_id.values()
            for alarm in alarms
        }
        alarms_by_tag_id = defaultdict(list)
        for loaded_alarm in configuration.alarms:
            alarm = current_alarms.get((loaded_alarm.alarm_id, loaded_alarm.revision), loaded_alarm)
            alarms_by_tag_id[alarm.tag_id].append(alarm)
            if sample := self._live_samples.get(alarm.tag_id):
                changes = alarm.evaluator.evaluate_sample(timezone.now(), sample.value, sample.quality)
                self._report_changes(alarm, changes)
        self._alarms_by_tag_id = dict(alarms_by_tag_id)
        # An archived tag can be restored, and its last value must not bridge the time between.
        self.handle_readings([(tag_id, None, None, BAD) for tag_id in removed_tag_ids])
        for tag_id in removed_tag_ids:
            del self._live_samples[tag_id]

    def handle_readings(self, readings: list[Reading]) -> None:
        """Give each reading a timestamp that is plausible and unique for its tag, then evaluate it."""
        receipt_time = timezone.now()
        self._record_suspension(receipt_time)
        earliest_time, latest_time = receipt_time - MAX_CLOCK_SKEW, receipt_time + MAX_CLOCK_SKEW
        samples = []
        for tag_id, ts, value, quality in readings:
            previous = self._live_samples.get(tag_id) or self._stored_samples.get(tag_id)
            if ts is None or not earliest_time <= ts <= latest_time:
                ts = receipt_time
            if previous is not None and ts <= previous.ts:
                ts = max(receipt_time, previous.ts + TIMESTAMP_RESOLUTION)
            if isinstance(value, str):
                value = _sanitize_text(value)
            sample = self._live_samples[tag_id] = Sample(tag_id, ts, value, quality)
            samples.append(sample)
            for alarm in self._alarms_by_tag_id.get(tag_id, ()):
                self._report_changes(alarm, alarm.evaluator.evaluate_sample(receipt_time, value, quality))
        self._handle_samples(samples)

    def mark_tags_bad(self) -> None:
        """Record one bad sample for each tag that is not bad already."""
        bad_tag_ids = {tag_id for tag_id, sample in self._live_samples.items() if sample.quality == BAD}
        self.handle_readings(
            [(tag_id, None, None, BAD) for tag_id in self._tag_ids if tag_id not in bad_tag_ids]
        )

    def trigger_due_alarms(self) -> None:
        """Trigger each alarm whose on-delay has elapsed with no new sample."""
        now = timezone.now()
        self._record_suspension(now)
        for alarms in self._alarms_by_tag_id.values():
            for alarm in alarms:
                self._report_changes(alarm, alarm.evaluator.advance_time(now))

    def _record_suspension(self, now: datetime) -> None:
        """If the process has not run for `MAX_IDLE_DURATION`, give each tag a gap that ends `now`."""
        stop_time, self._last_call_time = self._last_call_time, now
        if now - stop_time <= MAX_IDLE_DURATION:
            return
        samples = []
        for tag_id, sample in self._live_samples.items():
            gap = Sample(tag_id, max(stop_time, sample.ts + TIMESTAMP_RESOLUTION), None, BAD)
            self._live_samples[tag_id] = sample._replace(ts=max(now, gap.ts + TIMESTAMP_RESOLUTION))
            samples += [gap, self._live_samples[tag_id]]
        self._handle_samples(samples)

    def _report_changes(self, alarm: AlarmState, changes: list[PhaseChange]) -> None:
        for change in changes:
            self._handle_transition(AlarmTransition(alarm.alarm_id, alarm.revision, alarm.priority, change))


def _sanitize_text(text: str) -> str:
    """Remove what PostgreSQL rejects, which would fail the whole batch: NUL and lone surrogates."""
    return text.replace("\0", "").encode(errors="replace").decode()
