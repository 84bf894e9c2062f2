from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.sites.tests.factories import DeviceFactory, DeviceNoteFactory
from gaugewalk.work_orders.tests.factories import StepResultFactory, WorkOrderFactory

KINDS = ("alarm_event", "work_order", "reading", "note")


@pytest.fixture
def device(organization):
    return DeviceFactory(organization=organization)


def test_alarms_work_readings_and_notes_are_merged_newest_first(create_client, organization, tech, device):
    times = [timezone.now() - timedelta(hours=hours) for hours in (4, 3, 2)]
    AlarmEventFactory(organization=organization, alarm__tag__device=device, triggered_at=times[0])
    order = WorkOrderFactory(organization=organization, device=device, created_at=times[1])
    StepResultFactory(organization=organization, work_order=order, step__type="data", recorded_at=times[2])
    client = create_client(tech)
    client.post("/device-notes", {"device_id": device.id, "text": "The seal weeps."})

    entries = client.get(f"/devices/{device.id}/timeline").json()["results"]

    assert [kind for entry in entries for kind in KINDS if entry[kind]] == list(reversed(KINDS))


def test_pages_neither_skip_nor_repeat_simultaneous_entries(create_client, organization, tech, device):
    notes = DeviceNoteFactory.create_batch(
        3, organization=organization, device=device, created_at=timezone.now()
    )
    client = create_client(tech)

    first_page = client.get(f"/devices/{device.id}/timeline?page_size=2").json()
    second_page = client.get(first_page["next"]).json()

    entry_ids = [entry["id"] for entry in first_page["results"] + second_page["results"]]
    assert sorted(entry_ids) == sorted(str(note.id) for note in notes)


def test_trainee_sees_no_one_elses_work(create_client, organization, trainee, device):
    StepResultFactory(organization=organization, work_order__device=device, step__type="data")

    assert create_client(trainee).get(f"/devices/{device.id}/timeline").json()["results"] == []
