from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from gaugewalk.procedures.tests.factories import PHOTO_STEP, PRESSURE_STEP, ProcedureFactory
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error, post_completion, post_result, post_start

CORRECTED_TIMES = {"started_at": "2026-03-01T08:00:00Z", "completed_at": "2026-03-01T10:00:00Z"}


def run_work_order(client, work_order, started_at, completed_at):
    post_start(client, work_order, started_at=started_at)
    post_result(client, work_order)
    return post_completion(client, work_order, completed_at=completed_at).json()


def post_training_run(client, procedure, **values):
    body = {"id": uuid4(), "procedure_version_id": procedure.current_version_id, "started_at": timezone.now()}
    return client.post("/training-runs", {**body, **values})


def test_earliest_start_counts(create_client, manager, tech, work_order):
    post_start(create_client(manager), work_order, started_at="2026-03-01T09:00:00Z")

    started = post_start(create_client(tech), work_order, started_at="2026-03-01T08:00:00Z").json()

    assert (started["state"], started["started_at"]) == ("in_progress", "2026-03-01T08:00:00Z")


def test_completion_needs_every_required_step(create_client, organization, tech):
    steps = [PRESSURE_STEP, PHOTO_STEP]
    work_order = WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=steps)
    post_result(create_client(tech), work_order)

    assert get_error(post_completion(create_client(tech), work_order)) == (409, "required_steps_missing")


def test_refused_completion_succeeds_once_the_step_is_done(create_client, tech, work_order):
    client, completion_id = create_client(tech), uuid4()
    post_completion(client, work_order, id=completion_id)
    post_result(client, work_order)

    assert post_completion(client, work_order, id=completion_id).json()["state"] == "completed"


def test_optional_step_may_be_skipped(create_client, organization, tech):
    steps = [{**PHOTO_STEP, "required": False}]
    work_order = WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=steps)

    assert post_completion(create_client(tech), work_order).json()["completed_by"]["id"] == str(tech.id)


def test_replayed_completion_is_signalled_once(create_client, tech, work_order, completion_signals):
    client, completion_id = create_client(tech), uuid4()
    post_result(client, work_order)

    statuses = [post_completion(client, work_order, id=completion_id).status_code for _ in range(2)]

    assert (statuses, completion_signals) == ([200, 200], [work_order.id])


def test_second_completion_is_a_conflict(create_client, manager, tech, work_order):
    run_work_order(create_client(manager), work_order, timezone.now(), timezone.now())

    assert get_error(post_completion(create_client(tech), work_order)) == (409, "work_order_completed")


@pytest.mark.parametrize(
    ("started_at", "completed_at", "expected_hours"),
    [
        ("2025-11-02T01:30:00-05:00", "2025-11-02T01:30:00-06:00", "1.00"),  # Daylight saving time ends.
        ("2026-03-01T08:00:00Z", "2026-03-01T08:00:01Z", "0.25"),
        ("2026-03-01T08:00:00Z", "2026-03-01T09:15:00Z", "1.25"),
        ("2026-03-01T08:00:00Z", "2026-03-01T09:15:01Z", "1.50"),
    ],
)
def test_labour_hours_come_from_the_devices_times(
    create_client, tech, work_order, started_at, completed_at, expected_hours
):
    completed = run_work_order(create_client(tech), work_order, started_at, completed_at)

    assert (completed["labour_hours"], completed["has_time_anomaly"]) == (expected_hours, False)


@pytest.mark.parametrize("duration", [timedelta(hours=-1), timedelta(days=365)])
def test_implausible_completion_time_is_flagged_and_kept(create_client, tech, work_order, duration):
    completed = run_work_order(create_client(tech), work_order, timezone.now(), timezone.now() + duration)

    assert (completed["state"], completed["has_time_anomaly"]) == ("completed", True)


@pytest.mark.parametrize("completed_at", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])
def test_time_that_overflows_in_a_local_time_zone_is_refused(create_client, tech, work_order, completed_at):
    response = post_completion(create_client(tech), work_order, completed_at=completed_at)

    assert get_error(response) == (400, "overflow")


def test_time_correction_is_recorded_with_the_previous_times(create_client, manager, work_order):
    client = create_client(manager)
    run_work_order(client, work_order, "2026-03-01T08:00:00Z", "2026-03-01T07:00:00Z")

    corrected = client.post(f"/work-orders/{work_order.id}/correct-times", CORRECTED_TIMES).json()

    assert (corrected["labour_hours"], corrected["has_time_anomaly"]) == ("2.00", False)
    assert corrected["activities"][-1]["previous_times"]["completed_at"] == "2026-03-01T07:00:00Z"


def test_times_are_final_once_invoiced(create_client, organization, manager):
    work_order = CompletedWorkOrderFactory(organization=organization, invoiced_at=timezone.now())

    response = create_client(manager).post(f"/work-orders/{work_order.id}/correct-times", CORRECTED_TIMES)

    assert get_error(response) == (409, "work_order_invoiced")


def test_completed_training_run_is_listed_with_its_version_and_not_signalled(
    create_client, organization, manager, trainee, completion_signals
):
    procedure = ProcedureFactory(organization=organization, is_training=True)
    client = create_client(trainee)
    post_completion(client, WorkOrder.objects.get(id=post_training_run(client, procedure).json()["id"]))

    query = {"procedure_id": procedure.id, "state": "completed"}
    (run,) = create_client(manager).get("/work-orders", query).json()["results"]

    assert (run["assignees"][0]["id"], run["procedure_version"], completion_signals) == (
        str(trainee.id),
        1,
        [],
    )


def test_training_run_syncs_after_its_procedure_was_archived(create_client, organization, manager, trainee):
    procedure = ProcedureFactory(organization=organization, is_training=True)
    create_client(manager).delete(f"/procedures/{procedure.id}")

    assert post_training_run(create_client(trainee), procedure).status_code == 201


def test_replayed_training_run_creates_one_order(create_client, organization, trainee):
    procedure, run_id = ProcedureFactory(organization=organization, is_training=True), uuid4()

    statuses = [post_training_run(create_client(trainee), procedure, id=run_id).status_code for _ in range(2)]

    assert (statuses, WorkOrder.objects.count()) == ([201, 200], 1)


def test_only_a_training_procedure_can_be_started_unassigned(create_client, organization, trainee):
    response = post_training_run(create_client(trainee), ProcedureFactory(organization=organization))

    assert get_error(response) == (400, "does_not_exist")
