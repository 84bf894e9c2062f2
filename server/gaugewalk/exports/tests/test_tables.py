import csv
import io
from datetime import UTC, datetime, timedelta

import pytest

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.procedures.tests.factories import StepFactory
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory
from gaugewalk.work_orders.tests.factories import (
    CompletedWorkOrderFactory,
    StepResultFactory,
    WorkOrderFactory,
)

START_TIME = datetime(2027, 1, 4, 8, tzinfo=UTC)


def add_minutes(minute_count):
    return START_TIME + timedelta(minutes=minute_count)


@pytest.fixture
def work_order(organization):
    device = DeviceFactory(organization=organization)
    return CompletedWorkOrderFactory(organization=organization, device=device, completed_at=add_minutes(60))


@pytest.fixture
def device_tag(organization, work_order):
    return TagFactory(organization=organization, device=work_order.device)


@pytest.fixture
def record_result(organization, work_order):
    def record_result(step, **values):
        StepResultFactory(organization=organization, work_order=work_order, step=step, **values)

    return record_result


@pytest.fixture
def download_rows(create_client, manager, work_order):
    def download_rows(table):
        response = create_client(manager).get(f"/work-orders/{work_order.id}/csv?table={table}")
        return list(csv.DictReader(io.StringIO(response.getvalue().decode("utf-8-sig"), newline="")))

    return download_rows


def test_text_number_and_formula_reach_excel_as_typed(work_order, record_result, download_rows):
    step = StepFactory(version=work_order.procedure_version, text='Kühlwasser, "Süd"\nZulauf', min=0, max=10)
    record_result(step, value="-3.5", note="=1+1", out_of_range=True)

    [row] = download_rows("step-results")

    assert [row["text"], row["value"], row["note"], row["out_of_range"]] == [
        'Kühlwasser, "Süd"\nZulauf',
        "-3.5",
        "'=1+1",
        "TRUE",
    ]


def test_free_text_value_never_becomes_a_formula(work_order, record_result, download_rows):
    record_result(StepFactory(version=work_order.procedure_version), value="-2+3")

    assert download_rows("step-results")[0]["value"] == "'-2+3"


def test_skipped_step_has_a_complete_row(work_order, download_rows):
    StepFactory(version=work_order.procedure_version, required=False)

    [row] = download_rows("step-results")

    assert (row["done"], row["value"], row["timestamp"]) == ("FALSE", "", "")


def test_step_row_holds_the_sensor_value(work_order, device_tag, record_result, download_rows):
    step = StepFactory(version=work_order.procedure_version, tag=device_tag, tolerance=2, is_gate=True)
    record_result(step, value="61", sensor_value=64.5, has_sensor_mismatch=True)

    [row] = download_rows("step-results")

    names = ("value", "gate", "tag", "tolerance", "sensor_value", "sensor_mismatch")
    assert [row[name] for name in names] == ["61", "TRUE", device_tag.name, "2.0", "64.5", "TRUE"]


def test_late_result_changes_nothing(work_order, record_result, download_rows):
    step = StepFactory(version=work_order.procedure_version, unit="bar")
    record_result(step, value="6")
    record_result(step, value="9", late_reason="completed")

    assert [row["value"] for row in download_rows("step-results")] == ["6"]


def test_samples_run_from_start_to_completion(device_tag, download_rows):
    store_samples([Sample(device_tag.id, add_minutes(minute), minute, "good") for minute in (-1, 0, 60, 61)])

    assert [row["value"] for row in download_rows("tag-samples")] == ["0.0", "60.0"]


def test_samples_cover_only_device_and_step_tags(organization, work_order, device_tag, download_rows):
    step_tag = TagFactory(organization=organization, name="Step tag")
    StepFactory(version=work_order.procedure_version, tag=step_tag)
    tags = [device_tag, step_tag, TagFactory(organization=organization, name="Unrelated")]
    store_samples([Sample(tag.id, add_minutes(5), 1.0, "good") for tag in tags])

    assert [row["tag"] for row in download_rows("tag-samples")] == [device_tag.name, "Step tag"]


def test_order_without_device_or_step_tag_has_no_samples(organization, work_order, download_rows):
    work_order.device = None
    work_order.save()
    store_samples([Sample(TagFactory(organization=organization).id, add_minutes(5), 1.0, "good")])

    assert download_rows("tag-samples") == []


def test_times_are_local_and_exact(organization, device_tag, download_rows):
    organization.time_zone = "Asia/Riyadh"
    organization.save()
    store_samples([Sample(device_tag.id, START_TIME + timedelta(milliseconds=250), 1.0, "good")])

    [row] = download_rows("tag-samples")

    assert row["time"] == "2027-01-04 11:00:00"
    assert row["timestamp"] == "2027-01-04T08:00:00.250000+00:00"


def test_alarm_log_holds_the_events_active_during_the_work(organization, device_tag, download_rows):
    periods = {"Before": (-20, -10), "Ongoing": (-5, 5), "During": (10, 20), "After": (70, 80)}
    for name, (trigger_minute, clear_minute) in periods.items():
        AlarmEventFactory(
            organization=organization,
            alarm__name=name,
            alarm__tag=device_tag,
            triggered_at=add_minutes(trigger_minute),
            cleared_at=add_minutes(clear_minute),
        )

    assert [row["alarm"] for row in download_rows("alarm-log")] == ["During", "Ongoing"]


def test_assigned_contractor_cannot_download_tag_data(create_client, contractor, work_order):
    work_order.assignees.add(contractor)

    assert (
        create_client(contractor).get(f"/work-orders/{work_order.id}/csv?table=tag-samples").status_code
        == 403
    )


def test_open_order_has_no_records(create_client, organization, manager):
    work_order = WorkOrderFactory(organization=organization)

    assert create_client(manager).get(f"/work-orders/{work_order.id}/csv?table=alarm-log").status_code == 409
