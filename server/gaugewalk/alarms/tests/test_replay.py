import random
from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms import replay
from gaugewalk.telemetry.rollups import update_rollups
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory


@pytest.fixture
def tag(organization, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return TagFactory(organization=organization)


@pytest.fixture
def get_replay(create_client, manager, tag):
    client = create_client(manager)

    def get_replay(**rule):
        return client.get(
            "/alarms/replay", {"tag_id": tag.id, "condition": "gt", "threshold": 80, **rule}
        ).json()

    return get_replay


def store_values(tag, values, age=timedelta(days=1), qualities=None):
    """Store `values` 10 s apart."""
    start_time = timezone.now() - age
    store_samples(
        [
            Sample(
                tag.id,
                start_time + timedelta(seconds=10 * index),
                None if quality == "bad" else value,
                quality,
            )
            for index, (value, quality) in enumerate(
                zip(values, qualities or ["good"] * len(values), strict=True)
            )
        ]
    )


@pytest.mark.parametrize(
    ("rule", "expected_count"), [({}, 20), ({"deadband": 2}, 1), ({"on_delay_seconds": 11}, 0)]
)
def test_replay_counts_the_triggers_of_a_rule(tag, get_replay, rule, expected_count):
    store_values(tag, [*[80.1, 79.9] * 20, 70])

    assert get_replay(**rule)["trigger_count"] == expected_count


def test_value_that_held_before_the_replay_is_evaluated(tag, get_replay):
    store_values(tag, [85], age=timedelta(days=9))

    assert get_replay()["active_seconds"] == timedelta(days=7).total_seconds()


def test_excursions_close_in_time_share_one_period(tag, get_replay):
    store_values(tag, [85, 70, 85, 70], age=timedelta(days=2))
    store_values(tag, [85, 70])

    assert [period["trigger_count"] for period in get_replay()["active_periods"]] == [2, 1]


@pytest.mark.parametrize("condition", ["gt", "lt", "eq", "bad_quality"])
@pytest.mark.parametrize("on_delay_seconds", [0, 95])
def test_rollups_do_not_change_the_result(tag, get_replay, condition, on_delay_seconds, monkeypatch):
    monkeypatch.setattr(replay, "MIN_SKIPPED_SAMPLE_COUNT", 7)
    generator = random.Random(condition)
    runs = [
        [(generator.choice([70, 79, 80, 81, 90]), generator.choice(["good"] * 4 + ["bad", "uncertain"]))]
        * generator.randint(1, 25)
        for _ in range(150)
    ]
    values, qualities = zip(*(sample for run in runs for sample in run), strict=True)
    store_values(tag, values, qualities=qualities)
    rule = {"condition": condition, "deadband": 2, "on_delay_seconds": on_delay_seconds}
    expected = get_replay(**rule)

    update_rollups()

    assert expected["trigger_count"] > 0
    assert get_replay(**rule) == expected


def test_tag_of_another_organization_cannot_be_replayed(get_replay):
    assert get_replay(tag_id=TagFactory().id)["field"] == "tag_id"
