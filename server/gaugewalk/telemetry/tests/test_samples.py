from datetime import UTC, datetime, timedelta

import pytest

from gaugewalk.telemetry.models import StoredSample
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory

START_TIME = datetime(2026, 3, 1, 23, 58, tzinfo=UTC)  # Two minutes before a partition boundary.


@pytest.fixture
def tag(organization):
    return TagFactory(organization=organization)


def store_values(tag, values_by_second):
    store_samples(
        [
            Sample(tag.id, START_TIME + timedelta(seconds=second), value, "bad" if value is None else "good")
            for second, value in values_by_second.items()
        ]
    )


@pytest.fixture
def get_minute_buckets(create_client, tech, tag):
    def get_minute_buckets(minute_count):
        end_time = START_TIME + timedelta(minutes=minute_count)
        query = {
            "start_time": START_TIME.isoformat(),
            "end_time": end_time.isoformat(),
            "bucket_count": minute_count,
        }
        return create_client(tech).get(f"/tags/{tag.id}/history", query).json()["buckets"]

    return get_minute_buckets


def test_replayed_batch_stores_only_its_new_samples(tag):
    store_values(tag, {0: 1.0})

    store_values(tag, {0: 1.0, 180: 2.0})

    assert StoredSample.objects.filter(tag_id=tag.id).count() == 2


@pytest.mark.parametrize(("data_type", "value"), [("number", 85.2), ("bool", False), ("string", "")])
def test_tag_has_its_latest_sample(create_client, tech, data_type, value):
    tag = TagFactory(organization=tech.organization, data_type=data_type)
    store_values(tag, {0: None, 180: value})

    sample = create_client(tech).get(f"/tags/{tag.id}").json()["latest_sample"]

    assert sample == {"ts": "2026-03-02T00:01:00Z", "value": value, "quality": "good", "is_stale": False}
    assert type(sample["value"]) is type(value)


def test_bucket_aggregates_its_samples(tag, get_minute_buckets):
    store_values(tag, {0: 1.0, 10: 8.0, 59: 3.0})

    assert get_minute_buckets(1) == [
        {"ts": "2026-03-01T23:58:00Z", "min": 1, "max": 8, "mean": 4, "sample_count": 3, "has_gap": False}
    ]


def test_steady_value_fills_later_buckets(tag, get_minute_buckets):
    store_values(tag, {-600: 5.0})

    assert [(bucket["mean"], bucket["sample_count"]) for bucket in get_minute_buckets(2)] == [(5, 0), (5, 0)]


def test_outage_leaves_a_gap(tag, get_minute_buckets):
    store_values(tag, {0: 5.0, 30: None, 180: 7.0})

    assert [bucket["ts"] for bucket in get_minute_buckets(4)] == [
        "2026-03-01T23:58:00Z",
        "2026-03-02T00:01:00Z",
    ]


def test_contractor_gets_no_tag_data(create_client, contractor, tag):
    assert create_client(contractor).get(f"/tags/{tag.id}").status_code == 404
