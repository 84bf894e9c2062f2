import pytest

from gaugewalk.alarms.rules import AlarmRule


def evaluate_values(rule, values):
    states = [False]
    for value in values:
        states.append(rule.evaluate_sample(states[-1], value, "good"))
    return states[1:]


def test_gt_triggers_above_the_threshold_and_clears_at_the_deadband():
    assert evaluate_values(AlarmRule("gt", 80, 2), [80, 80.1, 78.1, 78]) == [False, True, True, False]


def test_lt_mirrors_gt():
    assert evaluate_values(AlarmRule("lt", 20, 2), [20, 19.9, 21.9, 22]) == [False, True, True, False]


def test_eq_clears_when_the_difference_reaches_the_deadband():
    assert evaluate_values(AlarmRule("eq", 5, 2), [4, 5, 6, 3]) == [False, True, True, False]


def test_eq_follows_a_boolean():
    assert evaluate_values(AlarmRule("eq", 1, 0), [False, True, True, False]) == [False, True, True, False]


def test_decimal_deadband_boundary_is_exact():
    assert evaluate_values(AlarmRule("gt", 0.3, 0.1), [0.4, 0.2]) == [True, False]


def test_value_that_chatters_inside_the_deadband_stays_active():
    assert all(evaluate_values(AlarmRule("gt", 80, 2), [80.1, 79.9] * 100))


@pytest.mark.parametrize("is_active", [True, False])
def test_bad_sample_does_not_change_a_value_alarm(is_active):
    assert AlarmRule("gt", 80, 2).evaluate_sample(is_active, None, "bad") is is_active


def test_uncertain_sample_triggers():
    assert AlarmRule("gt", 80, 2).evaluate_sample(False, 85, "uncertain")


def test_uncertain_sample_does_not_clear():
    assert AlarmRule("gt", 80, 2).evaluate_sample(True, 70, "uncertain")


@pytest.mark.parametrize(
    ("is_active", "quality", "expected"),
    [(False, "bad", True), (False, "uncertain", False), (True, "uncertain", True), (True, "good", False)],
)
def test_bad_quality_alarm_triggers_on_bad_and_clears_on_good(is_active, quality, expected):
    assert AlarmRule("bad_quality", 0, 0).evaluate_sample(is_active, 1.0, quality) is expected
