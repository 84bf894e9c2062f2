"""Runs a rule over a tag's recent history, to show how often it would have triggered."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import groupby
from typing import NamedTuple

from gaugewalk.alarms.evaluator import AlarmEvaluator, AlarmPhase, PhaseChange
from gaugewalk.alarms.rules import AlarmRule
from gaugewalk.telemetry.models import Rollup, StoredSample, Tag
from gaugewalk.telemetry.periods import MINUTE, ceil_time
from gaugewalk.telemetry.rollups import get_rolled_up_until
from gaugewalk.telemetry.selectors import iterate_samples

REPLAY_DURATION = timedelta(days=7)
# Excursions that a chart cannot draw apart are returned as one period.
MAX_PERIOD_COUNT = 200
# Skipping samples costs one more query, which takes as long as evaluating about this many.
MIN_SKIPPED_SAMPLE_COUNT = 300


class Minute(NamedTuple):
    ts: datetime
    row_count: int
    # Its samples and those of the minute before are all good and in one zone, so they change no phase.
    is_redundant: bool


@dataclass
class ActivePeriod:
    start_time: datetime
    end_time: datetime
    trigger_count: int = 1


@dataclass
class Replay:
    start_time: datetime
    end_time: datetime
    trigger_count: int = 0
    active_seconds: float = 0
    active_periods: list[ActivePeriod] = field(default_factory=list)

    def add_excursion(self, triggered_at: datetime, cleared_at: datetime) -> None:
        self.trigger_count += 1
        self.active_seconds += (cleared_at - triggered_at).total_seconds()
        min_separation = (self.end_time - self.start_time) / MAX_PERIOD_COUNT
        if self.active_periods and triggered_at - self.active_periods[-1].end_time < min_separation:
            self.active_periods[-1].end_time = cleared_at
            self.active_periods[-1].trigger_count += 1
        else:
            self.active_periods.append(ActivePeriod(triggered_at, cleared_at))


def replay_rule(*, tag: Tag, rule: AlarmRule, on_delay: timedelta, end_time: datetime) -> Replay:
    replay = Replay(end_time - REPLAY_DURATION, end_time)
    triggered_at = None
    for change in _evaluate_history(tag, rule, on_delay, replay.start_time, end_time):
        if change.phase is AlarmPhase.ACTIVE:
            triggered_at = change.changed_at
        elif triggered_at is not None:
            replay.add_excursion(triggered_at, change.changed_at)
            triggered_at = None
    if triggered_at is not None:
        replay.add_excursion(triggered_at, end_time)
    return replay


def _evaluate_history(
    tag: Tag, rule: AlarmRule, on_delay: timedelta, start_time: datetime, end_time: datetime
) -> Iterator[PhaseChange]:
    evaluator = AlarmEvaluator(rule, on_delay)
    held_sample = StoredSample.objects.filter(tag_id=tag.id, ts__lt=start_time).order_by("-ts").first()
    if held_sample is not None:
        yield from evaluator.evaluate_sample(start_time, held_sample.number_value, held_sample.quality)
    for range_start, range_end in _find_relevant_ranges(tag, rule, start_time, end_time):
        for _, ts, value, quality in iterate_samples(tag, range_start, range_end):
            yield from evaluator.evaluate_sample(ts, value, quality)
    yield from evaluator.advance_time(end_time)


def _find_relevant_ranges(
    tag: Tag, rule: AlarmRule, start_time: datetime, end_time: datetime
) -> Iterator[tuple[datetime, datetime]]:
    """Yield the range from `start_time` to `end_time`, without its long runs of redundant minutes."""
    range_start = start_time
    minutes = _classify_minutes(tag, rule, start_time, end_time)
    for is_redundant, group in groupby(minutes, key=lambda minute: minute.is_redundant):
        run = list(group)
        if is_redundant and sum(minute.row_count for minute in run) >= MIN_SKIPPED_SAMPLE_COUNT:
            yield range_start, run[0].ts
            range_start = run[-1].ts + MINUTE
    yield range_start, end_time


def _classify_minutes(
    tag: Tag, rule: AlarmRule, start_time: datetime, end_time: datetime
) -> Iterator[Minute]:
    rows = Rollup.objects.filter(
        tag_id=tag.id,
        period_seconds=MINUTE.seconds,
        ts__gte=ceil_time(start_time, MINUTE),
        ts__lte=min(end_time, get_rolled_up_until(tag)) - MINUTE,
    ).values_list("ts", "row_count", "min_value", "max_value", "bad_count", "uncertain_count")
    previous_zone = None
    for ts, row_count, min_value, max_value, bad_count, uncertain_count in rows.order_by("ts"):
        zone = None if bad_count or uncertain_count else rule.get_common_zone(min_value, max_value)
        yield Minute(ts, row_count, is_redundant=zone is not None and zone == previous_zone)
        previous_zone = zone
