from datetime import UTC, datetime, timedelta

import pytest

from gaugewalk.telemetry import selectors
from gaugewalk.telemetry.history import get_history
from gaugewalk.telemetry.models import StoredSample
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tasks import update_rollups
from gaugewalk.telemetry.tests.factories import TagFactory

START_TIME = datetime(2026, 3, 1, 20, tzinfo=UTC)  # Four hours before a partition boundary.
HOUR_SECONDS = 3600
DAY_SECONDS = 86_400


@pytest.fixture
def tag(organization):
    return TagFactory(organization=organization, name="Bearing temperature")


def get_time(second):
    return START_TIME + timedelta(seconds=second)


def store_values(tag, values_by_second):
    store_samples(
        [
            Sample(tag.id, get_time(second), value, "bad" if value is None else "good")
            for second, value in values_by_second.items()
        ]
    )


def get_buckets(tag, start_second, end_second, bucket_count):
    time_range = {"start_time": get_time(start_second), "end_time": get_time(end_second)}
    return get_history(tag=tag, bucket_count=bucket_count, **time_range).buckets


def build_query(start_second, end_second):
    return {"start_time": get_time(start_second).isoformat(), "end_time": get_time(end_second).isoformat()}


def test_one_second_spike_survives_in_a_30_day_chart_of_rollups(tag):
    store_values(tag, {0: 60.0, 5000: 95.0, 5001: 60.0})
    update_rollups()
    StoredSample.objects.all().delete()

    assert max(bucket.max for bucket in get_buckets(tag, -DAY_SECONDS, 29 * DAY_SECONDS, 200)) == 95


@pytest.mark.parametrize("bucket_count", [8, 32, 480])
def test_rollups_give_the_buckets_that_samples_give(tag, bucket_count):
    store_values(
        tag, {second: None if second % 31 == 0 else float(second % 97) for second in range(0, 25_000, 170)}
    )
    expected = get_buckets(tag, 0, 8 * HOUR_SECONDS, bucket_count)

    update_rollups()

    assert get_buckets(tag, 0, 8 * HOUR_SECONDS, bucket_count) == expected


def test_unaligned_range_counts_exactly_its_samples(tag):
    store_values(tag, {second: float(second) for second in range(0, 20_000, 10)})
    update_rollups()

    [bucket] = get_buckets(tag, 125, 15_005, 1)

    assert (bucket.min, bucket.max, bucket.sample_count) == (130, 15_000, 1488)


def test_late_sample_reaches_its_rollups(tag):
    store_values(tag, {0: 1.0})
    update_rollups()
    store_values(tag, {30: 9.0})

    update_rollups()

    StoredSample.objects.all().delete()
    assert get_buckets(tag, 0, HOUR_SECONDS, 1)[0].mean == 5


def test_hour_that_is_rolled_up_in_steps_is_complete(tag, time_machine):
    for minute in range(0, 70, 7):
        time_machine.move_to(get_time(60 * minute))
        tag.source.created_at = START_TIME
        tag.source.save()
        store_values(tag, {60 * minute: 1.0})
        update_rollups()
    StoredSample.objects.all().delete()

    assert get_buckets(tag, 0, HOUR_SECONDS, 1)[0].sample_count == 9


def test_outage_shorter_than_a_bucket_is_flagged(tag):
    store_values(tag, {0: 5.0, 100: None, 110: 5.0})
    update_rollups()

    assert [bucket.has_gap for bucket in get_buckets(tag, 0, 2 * HOUR_SECONDS, 2)] == [True, False]


def test_values_whose_sum_overflows_are_rolled_up(tag):
    store_values(tag, {0: 1.5e308, 1: 1.5e308})

    update_rollups()

    assert get_buckets(tag, 0, HOUR_SECONDS, 1)[0].mean == 1.5e308


def test_boolean_is_charted_as_0_and_1(tag):
    store_values(tag, {0: False, 10: True})

    assert [(bucket.min, bucket.max) for bucket in get_buckets(tag, 0, 120, 2)] == [(0, 1), (1, 1)]


def test_string_tag_lists_its_changes_with_the_value_that_held_before(create_client, tech):
    tag = TagFactory(organization=tech.organization, data_type="string")
    store_values(tag, {-900: "Off", -600: "Auto", 30: "Manual", 90: "Auto"})

    samples = create_client(tech).get(f"/tags/{tag.id}/samples", build_query(0, 60)).json()["results"]

    assert [sample["value"] for sample in samples] == ["Manual", "Auto"]


def test_export_has_every_sample_of_the_range(create_client, tech, tag, monkeypatch):
    monkeypatch.setattr(selectors, "READ_BATCH_SIZE", 2)
    store_values(tag, {-1: 1.0, 0: -3.5, 0.25: None, 30: 4.0, 60: 5.0})

    response = create_client(tech).get(f"/tags/{tag.id}/export", build_query(0, 60))

    assert response.getvalue().decode("utf-8-sig").splitlines() == [
        "time,time_utc,value,unit,quality",
        "2026-03-01 20:00:00,2026-03-01T20:00:00.000000+00:00,-3.5,°C,good",
        "2026-03-01 20:00:00,2026-03-01T20:00:00.250000+00:00,,°C,bad",
        "2026-03-01 20:00:30,2026-03-01T20:00:30.000000+00:00,4.0,°C,good",
    ]


def test_range_beyond_the_calendar_is_refused(create_client, tech, tag):
    query = {**build_query(0, 60), "end_time": "9999-12-31T23:59:59Z"}

    assert create_client(tech).get(f"/tags/{tag.id}/history", query).json()["field"] == "end_time"
