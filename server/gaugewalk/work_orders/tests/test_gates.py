from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.procedures.tests.factories import PRESSURE_STEP
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error, post_completion, post_result

LOCKOUT_GATE = {"type": "check", "text": "The drive does not start", "is_gate": True}
SIGNATURE = "M10 20L30 40L50 20M60 60L60 60"


@pytest.fixture
def client(create_client, tech):
    return create_client(tech)


@pytest.fixture
def gated_order(organization, tech):
    steps = [LOCKOUT_GATE, PRESSURE_STEP]
    return WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=steps)


@pytest.fixture
def signature_order(organization, tech):
    steps = [{"type": "signature", "text": "Sign the permit"}]
    return WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=steps)


def post_reading(client, work_order, **values):
    return post_result(client, work_order, step_id=work_order.procedure_version.steps.last().id, **values)


def subtract_minutes(minutes):
    return timezone.now() - timedelta(minutes=minutes)


@pytest.mark.parametrize(("value", "expected"), [("pass", False), ("fail", True)])
def test_failed_check_is_out_of_range(client, gated_order, value, expected):
    assert post_result(client, gated_order, value=value).json()["out_of_range"] is expected


def test_check_takes_only_pass_or_fail(client, gated_order):
    assert get_error(post_result(client, gated_order, value="maybe")) == (400, "invalid_choice")


def test_signature_is_stored_with_the_signers_name(client, signature_order):
    result = post_result(client, signature_order, value="Dana Reyes", signature=SIGNATURE).json()

    assert (result["value"], result["signature"]) == ("Dana Reyes", SIGNATURE)


@pytest.mark.parametrize(("signature", "expected_code"), [("", "required"), ("Dana", "invalid")])
def test_signature_step_needs_strokes(client, signature_order, signature, expected_code):
    response = post_result(client, signature_order, value="Dana Reyes", signature=signature)

    assert get_error(response) == (400, expected_code)


def test_result_behind_a_closed_gate_is_kept_but_does_not_count(client, gated_order):
    response = post_reading(client, gated_order)

    gated_order.refresh_from_db()
    assert (response.status_code, response.json()["late_reason"]) == (201, "gate_closed")
    assert gated_order.completed_step_ids == []


@pytest.mark.parametrize(("gate_value", "expected"), [("pass", None), ("fail", "gate_closed")])
def test_only_a_pass_opens_the_gate(client, gated_order, gate_value, expected):
    post_result(client, gated_order, value=gate_value)

    assert post_reading(client, gated_order).json()["late_reason"] == expected


def test_offline_result_counts_if_the_gate_failed_only_afterwards(client, gated_order):
    post_result(client, gated_order, value="pass", recorded_at=subtract_minutes(30))
    post_result(client, gated_order, value="fail", recorded_at=subtract_minutes(10))

    assert post_reading(client, gated_order, recorded_at=subtract_minutes(20)).json()["late_reason"] is None


def test_result_from_a_slow_clock_counts_once_the_gate_is_open(client, gated_order):
    post_result(client, gated_order, value="pass")

    assert post_reading(client, gated_order, recorded_at=subtract_minutes(1)).json()["late_reason"] is None


def test_failed_gate_prevents_completion(client, gated_order):
    post_result(client, gated_order, value="pass")
    post_reading(client, gated_order)
    post_result(client, gated_order, value="fail")

    assert get_error(post_completion(client, gated_order)) == (409, "gate_closed")


def test_gate_is_always_required(create_client, manager):
    body = {"title": "Lockout", "steps": [{**LOCKOUT_GATE, "required": False}]}

    assert create_client(manager).post("/procedures", body).json()["steps"][0]["required"] is True
