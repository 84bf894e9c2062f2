from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import connection

from gaugewalk.invoices.tests.factories import InvoiceFactory
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory


@pytest.fixture(autouse=True)
def render_pdf():
    with patch("gaugewalk.invoices.services.render_pdf", return_value=b"%PDF-1.7") as render_pdf:
        yield render_pdf


def post_concurrently(post_invoice, work_orders):
    def post_from_thread(work_order):
        try:
            return post_invoice(work_order)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(work_orders)) as executor:
        return list(executor.map(post_from_thread, work_orders))


def test_number_is_the_prefix_and_the_next_number(organization, post_invoice):
    organization.invoice_prefix, organization.next_invoice_number = "RW-", 41
    organization.save()

    assert post_invoice(lines=[]).json()["number"] == "RW-41"


def test_issue_date_is_the_organizations_local_date(organization, post_invoice, time_machine):
    time_machine.move_to("2027-01-11T03:00:00Z")
    organization.time_zone = "America/Chicago"
    organization.save()

    assert post_invoice().json()["issue_date"] == "2027-01-10"


def test_second_invoice_is_refused(post_invoice):
    post_invoice()

    response = post_invoice()

    assert (response.status_code, response.json()["code"]) == (409, "already_invoiced")


def test_replay_answers_with_the_stored_invoice(post_invoice):
    invoice_id = uuid4()
    post_invoice(id=invoice_id)

    response = post_invoice(id=invoice_id)

    assert (response.status_code, response.json()["number"]) == (200, "INV-1")


@pytest.mark.parametrize("state", ["draft", "assigned", "in_progress", "cancelled"])
def test_only_a_completed_order_is_invoiced(organization, post_invoice, state):
    response = post_invoice(WorkOrderFactory(organization=organization, state=state))

    assert (response.status_code, response.json()["code"]) == (409, "work_order_not_completed")


def test_failed_rendering_leaves_no_gap(post_invoice, render_pdf):
    render_pdf.side_effect = [OSError("No space left on device"), b"%PDF-1.7"]
    with pytest.raises(OSError, match="No space"):
        post_invoice()

    assert post_invoice().json()["number"] == "INV-1"


def test_concurrent_invoices_get_consecutive_numbers(transactional_db, organization, post_invoice):
    work_orders = CompletedWorkOrderFactory.create_batch(6, organization=organization)

    responses = post_concurrently(post_invoice, work_orders)

    assert sorted(response.json()["number"] for response in responses) == [f"INV-{n}" for n in range(1, 7)]


def test_concurrent_requests_invoice_an_order_once(transactional_db, work_order, post_invoice):
    responses = post_concurrently(post_invoice, [work_order] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_number_that_an_earlier_prefix_produced_is_not_reused(organization, post_invoice):
    InvoiceFactory(organization=organization, number="INV-1")

    assert post_invoice().json()["code"] == "invoice_number_taken"


def test_technician_cannot_invoice(tech, post_invoice):
    assert post_invoice(user=tech).status_code == 403


def test_technician_sees_no_invoice(create_client, organization, tech):
    InvoiceFactory(organization=organization)

    assert create_client(tech).get("/invoices").json()["results"] == []


def test_list_is_searched_by_customer(create_client, organization, manager):
    InvoiceFactory(organization=organization, bill_to="Harbour Foods")
    InvoiceFactory(organization=organization, bill_to="Northgate Paper")

    invoices = create_client(manager).get("/invoices?q=harbour").json()["results"]

    assert [invoice["bill_to"] for invoice in invoices] == ["Harbour Foods"]


def test_list_query_count_does_not_grow(create_client, organization, manager, django_assert_max_num_queries):
    InvoiceFactory.create_batch(5, organization=organization)
    client = create_client(manager)

    with django_assert_max_num_queries(2):
        client.get("/invoices")
