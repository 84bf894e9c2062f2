from datetime import UTC, datetime, timedelta

from gaugewalk.alarms.evaluator import AlarmEvaluator, AlarmPhase
from gaugewalk.alarms.rules import AlarmRule

START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


def get_trigger_seconds(values_by_second, **state):
    """Evaluate `gt 80` with a 10 s on-delay for one minute."""
    evaluator = AlarmEvaluator(AlarmRule("gt", 80, 2), timedelta(seconds=10), **state)
    changes = []
    for second, value in values_by_second.items():
        quality = "bad" if value is None else "good"
        changes += evaluator.evaluate_sample(START_TIME + timedelta(seconds=second), value, quality)
    changes += evaluator.advance_time(START_TIME + timedelta(minutes=1))
    return [
        (change.changed_at - START_TIME).seconds for change in changes if change.phase is AlarmPhase.ACTIVE
    ]


def test_on_delay_triggers_with_no_new_sample():
    assert get_trigger_seconds({0: 85}) == [10]


def test_excursion_shorter_than_the_on_delay_does_not_trigger():
    assert get_trigger_seconds({0: 85, 9: 79}) == []


def test_recovery_restarts_the_on_delay():
    assert get_trigger_seconds({0: 85, 9: 79, 12: 85, 15: 90}) == [22]


def test_late_recovery_does_not_hide_an_elapsed_on_delay():
    assert get_trigger_seconds({0: 85, 30: 70}) == [10]


def test_on_delay_waits_for_a_usable_sample():
    assert get_trigger_seconds({0: 85, 5: None, 30: 85}) == [30]


def test_stored_timer_continues():
    assert get_trigger_seconds({0: 85}, pending_since=START_TIME - timedelta(seconds=7)) == [3]


def test_stored_timer_does_not_trigger_without_a_sample():
    assert get_trigger_seconds({}, pending_since=START_TIME) == []
