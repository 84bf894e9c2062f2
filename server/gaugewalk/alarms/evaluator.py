"""The state machine of one alarm. The collector and the editor's replay both run it."""

from datetime import datetime, timedelta
from enum import Enum, auto
from typing import NamedTuple

from gaugewalk.alarms.rules import AlarmRule
from gaugewalk.telemetry.samples import SampleValue


class AlarmPhase(Enum):
    NORMAL = auto()
    # The condition holds, and the on-delay has not elapsed.
    PENDING = auto()
    ACTIVE = auto()


class PhaseChange(NamedTuple):
    phase: AlarmPhase
    changed_at: datetime
    value: SampleValue


class AlarmEvaluator:
    def __init__(
        self,
        rule: AlarmRule,
        on_delay: timedelta,
        *,
        is_active: bool = False,
        pending_since: datetime | None = None,
    ) -> None:
        self._rule = rule
        self._on_delay = on_delay
        self._is_active = is_active
        self._pending_since = None if is_active else pending_since
        # The trigger that time alone will cause. None while the value is unknown.
        self._scheduled_trigger: PhaseChange | None = None

    def evaluate_sample(self, now: datetime, value: SampleValue, quality: str) -> list[PhaseChange]:
        """Return the changes that are due by `now`, followed by those that the sample causes."""
        changes = self.advance_time(now)
        is_violated = self._rule.evaluate_sample(self._is_active, value, quality)
        if self._is_active:
            if not is_violated:
                self._is_active = False
                changes.append(PhaseChange(AlarmPhase.NORMAL, now, value))
        elif is_violated:
            changes += self._schedule_trigger(now, value)
        elif self._pending_since is not None:
            self._scheduled_trigger = None
            # A bad sample is no evidence either way: the timer keeps running but cannot trigger.
            if self._rule.can_evaluate(quality):
                self._pending_since = None
                changes.append(PhaseChange(AlarmPhase.NORMAL, now, value))
        return changes

    def advance_time(self, now: datetime) -> list[PhaseChange]:
        """Trigger if the on-delay has elapsed by `now`."""
        trigger = self._scheduled_trigger
        if trigger is None or now < trigger.changed_at:
            return []
        self._is_active, self._pending_since, self._scheduled_trigger = True, None, None
        return [trigger]

    def _schedule_trigger(self, now: datetime, value: SampleValue) -> list[PhaseChange]:
        changes = []
        if self._pending_since is None:
            self._pending_since = now
            if self._on_delay:
                changes.append(PhaseChange(AlarmPhase.PENDING, now, value))
        trigger_time = max(now, self._pending_since + self._on_delay)
        self._scheduled_trigger = PhaseChange(AlarmPhase.ACTIVE, trigger_time, value)
        return changes + self.advance_time(now)
