import csv
import io
from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms import export
from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.sites.tests.factories import DeviceFactory


@pytest.fixture
def event(organization):
    AlarmEventFactory(
        organization=organization, alarm__priority=3, triggered_at=timezone.now() - timedelta(days=2)
    )
    return AlarmEventFactory(
        organization=organization,
        alarm__name="Tank overflow",
        alarm__tag__name="Level",
        alarm__tag__device=DeviceFactory(organization=organization, name="Buffer T-2"),
        ack_note="=Valve stuck",
    )


@pytest.fixture
def list_event_ids(create_client, tech):
    return lambda **query: [
        row["id"] for row in create_client(tech).get("/alarm-events", query).json()["results"]
    ]


@pytest.fixture
def export_rows(create_client, tech):
    def export_rows(**query):
        content = create_client(tech).get("/alarm-events/export", query).getvalue()
        return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))

    return export_rows


@pytest.mark.parametrize("text", ["OVERFLOW", "level", "t-2", "valve"])
def test_search_matches_alarm_tag_device_and_note(event, list_event_ids, text):
    assert list_event_ids(q=text) == [str(event.id)]


def test_history_is_filtered_by_time(event, list_event_ids):
    assert list_event_ids(start_time=(timezone.now() - timedelta(days=1)).isoformat()) == [str(event.id)]


def test_history_is_filtered_by_priority(event, list_event_ids):
    assert list_event_ids(max_priority=2) == [str(event.id)]


def test_history_is_filtered_by_device(event, list_event_ids):
    assert list_event_ids(device_id=event.tag.device_id) == [str(event.id)]


def test_export_applies_the_search_and_keeps_text_as_text(event, export_rows):
    [row] = export_rows(q="tank")

    assert (row["alarm"], row["value"], row["note"]) == ("Tank overflow", "85.0", "'=Valve stuck")


def test_export_writes_simultaneous_events_once_across_batches(organization, export_rows, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    triggered_at = timezone.now()
    for value in range(5):
        AlarmEventFactory(organization=organization, triggered_at=triggered_at, value=value)

    assert sorted(float(row["value"]) for row in export_rows()) == [0, 1, 2, 3, 4]
