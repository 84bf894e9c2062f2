from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.hmi.scales import compute_default_scale, round_range
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import GOOD, Sample


def store_hourly_values(tag, values):
    now = timezone.now()
    store_samples(
        [Sample(tag.id, now - timedelta(hours=age), value, GOOD) for age, value in enumerate(values)]
    )


@pytest.mark.parametrize(
    ("low", "high", "expected"),
    [
        (59, 80, (0, 100)),
        (5.7, 6.7, (0, 8)),
        (0.3, 0.8, (0, 1)),
        (-18, -4, (-25, 0)),
        (49.9, 50.1, (49.8, 50.2)),
    ],
)
def test_range_widens_to_round_numbers(low, high, expected):
    assert round_range(low, high) == expected


@given(st.lists(st.floats(-1e14, 1e14), min_size=2, max_size=2).map(sorted))
def test_rounded_range_is_never_empty_and_holds_the_values(values):
    minimum, maximum = round_range(*values)

    assert minimum <= values[0] <= values[1] < maximum


def test_scale_covers_history_and_takes_the_normal_band_from_alarms(tech_client, organization, tag):
    store_hourly_values(tag, [60, 65, 70])
    for condition, threshold in (("gt", 80), ("gt", 95), ("lt", 20)):
        AlarmFactory(organization=organization, tag=tag, condition=condition, threshold=threshold)

    assert tech_client.get(f"/tags/{tag.id}/default-scale").json() == {
        **{"min": 0, "max": 120, "normal_min": 20, "normal_max": 80},
        **{"unit": "°C", "precision": 1},
    }


def test_one_glitch_does_not_stretch_the_scale(tag):
    store_hourly_values(tag, [60, 70, 32767, 65, 62])

    assert compute_default_scale(tag).max == 100


def test_disabled_alarm_sets_no_normal_band(organization, tag):
    AlarmFactory(organization=organization, tag=tag, enabled=False)

    assert compute_default_scale(tag).normal_max is None
