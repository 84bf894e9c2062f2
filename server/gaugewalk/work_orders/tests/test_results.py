from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.procedures.tests.factories import PHOTO_STEP, PRESSURE_STEP
from gaugewalk.work_orders.selectors import get_effective_results
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error, post_completion, post_result, post_start


@pytest.fixture
def photo_order(organization, tech):
    return WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=[PHOTO_STEP])


def get_effective_values(work_order):
    return [result.value for result in get_effective_results(work_order).values()]


@pytest.mark.parametrize(
    ("text", "expected_value", "expected_out_of_range"),
    [
        ("10,5", "10.5", True),
        ("-3,5", "-3.5", True),
        ("١٢", "12", True),
        ("٣٫٥", "3.5", False),
        ("\u200f\u22120,1", "-0.1", True),
        ("0", "0", False),
        ("-0", "0", False),
        (" 10.0 ", "10.0", False),
        (".5", "0.5", False),
    ],
)
def test_reading_is_normalized_and_checked_against_the_range(
    create_client, tech, work_order, text, expected_value, expected_out_of_range
):
    result = post_result(create_client(tech), work_order, value=text).json()

    assert (result["value"], result["out_of_range"]) == (expected_value, expected_out_of_range)


@pytest.mark.parametrize("text", ["12abc", "", None, "NaN", "1e3", "1,000.5", "1_0", "-"])
def test_reading_that_is_no_number_is_refused(create_client, tech, work_order, text):
    response = post_result(create_client(tech), work_order, value=text)

    assert (response.status_code, response.json()["field"]) == (400, "value")


def test_data_step_without_limits_or_unit_records_text(create_client, organization, tech):
    steps = [{"type": "data", "text": "Serial number"}]
    work_order = WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=steps)

    assert post_result(create_client(tech), work_order, value="007-B").json()["value"] == "007-B"


def test_replay_answers_the_stored_result(create_client, tech, work_order):
    client, result_id = create_client(tech), uuid4()
    first = post_result(client, work_order, id=result_id)

    replay = post_result(client, work_order, id=result_id)

    assert (first.status_code, replay.status_code, replay.json()) == (201, 200, first.json())
    assert len(client.get(f"/work-orders/{work_order.id}/results").json()["results"]) == 1


def test_first_result_starts_the_order(create_client, tech, work_order):
    recorded_at = timezone.now() - timedelta(hours=1)

    post_result(create_client(tech), work_order, recorded_at=recorded_at)

    work_order.refresh_from_db()
    assert (work_order.state, work_order.started_at) == ("in_progress", recorded_at)


def test_step_of_another_procedure_is_refused(create_client, tech, work_order, photo_order):
    step_id = photo_order.procedure_version.steps.get().id

    assert get_error(post_result(create_client(tech), work_order, step_id=step_id)) == (400, "does_not_exist")


def test_photo_step_needs_a_photo(create_client, tech, photo_order):
    assert post_result(create_client(tech), photo_order).json()["field"] == "photo_id"


def test_manager_can_download_the_photo_of_a_result(create_client, tech, manager, photo_order):
    post_result(create_client(tech), photo_order, photo_id=MediaFactory(uploaded_by=tech).id)
    client = create_client(manager)

    (result,) = client.get(f"/work-orders/{photo_order.id}").json()["results"]

    assert client.get(result["photo"]["url"]).status_code == 200


def test_note_can_be_added_to_a_colleagues_photo(create_client, tech, manager, photo_order):
    photo_id = MediaFactory(uploaded_by=manager).id
    post_result(create_client(manager), photo_order, photo_id=photo_id)

    assert post_result(create_client(tech), photo_order, photo_id=photo_id, note="Dry").status_code == 201


def test_later_of_two_results_counts_whichever_arrives_first(create_client, manager, tech, work_order):
    post_result(create_client(manager), work_order, value="7")
    post_result(create_client(tech), work_order, value="6", recorded_at=timezone.now() - timedelta(hours=1))

    assert (work_order.results.count(), get_effective_values(work_order)) == (2, ["7"])


def test_result_from_a_clock_that_ran_ahead_can_be_corrected(create_client, tech, work_order):
    client = create_client(tech)
    flagged = post_result(client, work_order, value="6", recorded_at=timezone.now() + timedelta(days=365))

    post_result(client, work_order, value="7")

    assert (flagged.json()["has_time_anomaly"], get_effective_values(work_order)) == (True, ["7"])


def test_result_after_cancellation_is_stored_as_late(create_client, manager, tech, work_order):
    create_client(manager).post(f"/work-orders/{work_order.id}/cancel")

    response = post_result(create_client(tech), work_order)

    work_order.refresh_from_db()
    assert (response.status_code, response.json()["late_reason"]) == (201, "cancelled")
    assert (work_order.state, get_effective_values(work_order)) == ("cancelled", [])


def test_result_after_a_colleagues_completion_changes_no_record(create_client, manager, tech, work_order):
    post_result(create_client(manager), work_order, value="7")
    post_completion(create_client(manager), work_order)

    late_result = post_result(create_client(tech), work_order, value="6").json()

    assert (late_result["late_reason"], get_effective_values(work_order)) == ("completed", ["7"])


def test_former_assignee_delivers_results_without_regaining_access(
    create_client, organization, manager, tech, contractor
):
    work_order = WorkOrderFactory(
        organization=organization, assignees=[contractor], procedure__steps=[PRESSURE_STEP]
    )
    create_client(manager).patch(f"/work-orders/{work_order.id}", {"assignee_ids": [tech.id]})
    client = create_client(contractor)

    assert get_error(post_start(client, work_order)) == (409, "work_order_reassigned")
    assert post_result(client, work_order).json()["late_reason"] == "reassigned"
    assert client.get(f"/work-orders/{work_order.id}").status_code == 404


def test_late_result_is_shown_to_managers_but_not_to_colleagues(
    create_client, organization, manager, tech, work_order
):
    url = f"/work-orders/{work_order.id}"
    create_client(manager).post(f"{url}/cancel")
    post_result(create_client(tech), work_order)

    assert len(create_client(manager).get(url).json()["results"]) == 1
    assert create_client(UserFactory(organization=organization)).get(url).json()["results"] == []
