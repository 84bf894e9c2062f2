"""Decides, one sample at a time, whether an alarm is active."""

from decimal import Decimal

from gaugewalk.alarms.models import Condition
from gaugewalk.telemetry.samples import BAD, GOOD, SampleValue

# Identifies an interval of values that the rule does not tell apart.
Zone = tuple[bool, ...]


class AlarmRule:
    def __init__(self, condition: str, threshold: float, deadband: float) -> None:
        self.condition = Condition(condition)
        self.threshold = threshold
        # In binary floating point 0.3 - 0.1 is below 0.2, and a value of 0.2 would miss the boundary.
        self._lower_limit = float(Decimal(str(threshold)) - Decimal(str(deadband)))
        self._upper_limit = float(Decimal(str(threshold)) + Decimal(str(deadband)))

    def evaluate_sample(self, is_active: bool, value: SampleValue, quality: str) -> bool:
        """Return whether the alarm is active after the sample. Only a good sample clears it."""
        if self.condition is Condition.BAD_QUALITY:
            return quality != GOOD if is_active else quality == BAD
        if value is None or isinstance(value, str) or quality == BAD:
            return is_active
        if is_active:
            return not (quality == GOOD and self._is_recovered(value))
        return self._is_violated(value)

    def can_evaluate(self, quality: str) -> bool:
        """Return whether a sample of `quality` tells if the condition holds."""
        return self.condition is Condition.BAD_QUALITY or quality != BAD

    def get_common_zone(self, min_value: float | None, max_value: float | None) -> Zone | None:
        """Return the zone of every good sample between the two values, or None if they span a limit."""
        if self.condition is Condition.BAD_QUALITY:
            return ()
        if min_value is None or max_value is None:
            return None
        min_zone, max_zone = (
            (value < self.threshold, self._is_violated(value), self._is_recovered(value))
            for value in (min_value, max_value)
        )
        return min_zone if min_zone == max_zone else None

    def _is_violated(self, value: float) -> bool:
        if self.condition is Condition.GREATER_THAN:
            return value > self.threshold
        if self.condition is Condition.LESS_THAN:
            return value < self.threshold
        return value == self.threshold

    def _is_recovered(self, value: float) -> bool:
        if self.condition is Condition.GREATER_THAN:
            return value <= self._lower_limit
        if self.condition is Condition.LESS_THAN:
            return value >= self._upper_limit
        return value != self.threshold and not self._lower_limit < value < self._upper_limit
