from datetime import timedelta
from uuid import uuid4

import pytest

from gaugewalk.invoices.models import Invoice
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


@pytest.fixture
def get_preview(create_client, manager, work_order):
    def get_preview(work_order=work_order, **body):
        return create_client(manager).post(f"/work-orders/{work_order.id}/invoice-preview", body).json()

    return get_preview


def build_line(quantity, price):
    return {"description": "Seal kit", "quantity": quantity, "unit": "pc", "price": price}


@pytest.mark.parametrize(
    ("duration_seconds", "expected_hours", "expected_total"),
    [(0, "0.00", "0.00"), (1, "0.25", "20.00"), (3600, "1.00", "80.00"), (3601, "1.25", "100.00")],
)
def test_labour_is_rounded_up_to_a_quarter_hour(
    work_order, get_preview, duration_seconds, expected_hours, expected_total
):
    work_order.started_at = work_order.completed_at - timedelta(seconds=duration_seconds)
    work_order.save()

    preview = get_preview()

    assert (preview["labour_hours"], preview["total"]) == (expected_hours, expected_total)


def test_hour_across_the_end_of_daylight_saving_is_billed(create_client, organization, tech, get_preview):
    work_order = WorkOrderFactory(organization=organization, assignees=[tech])
    client = create_client(tech)
    client.post(
        f"/work-orders/{work_order.id}/start", {"id": uuid4(), "started_at": "2025-11-02T01:30-05:00"}
    )
    client.post(
        f"/work-orders/{work_order.id}/complete", {"id": uuid4(), "completed_at": "2025-11-02T01:30-06:00"}
    )

    assert get_preview(work_order)["labour_hours"] == "1.00"


def test_total_adds_labour_lines_and_tax(organization, get_preview):
    organization.tax_rate = "8.25"
    organization.save()

    preview = get_preview(lines=[build_line(2, "19.99"), build_line(1, "-10")])

    assert (preview["subtotal"], preview["tax_amount"], preview["total"]) == ("109.98", "9.07", "119.05")


def test_each_line_is_rounded_half_up(get_preview):
    preview = get_preview(lines=[build_line(1, "1.005"), build_line(1, "1.005")])

    assert ([line["amount"] for line in preview["lines"]], preview["total"]) == (["1.01", "1.01"], "82.02")


@pytest.mark.parametrize(("currency", "expected_total"), [("JPY", "81"), ("KWD", "80.556"), ("EUR", "80.56")])
def test_amounts_have_the_currencys_decimal_places(organization, get_preview, currency, expected_total):
    organization.currency = currency
    organization.save()

    assert get_preview(lines=[build_line(1, "0.5555")])["total"] == expected_total


def test_rate_of_zero_overrides_the_work_orders_rate(get_preview):
    assert get_preview(rate_per_hour="0")["total"] == "0.00"


def test_preview_stores_nothing(get_preview):
    numbers = [get_preview()["number"], get_preview()["number"]]

    assert (numbers, Invoice.objects.count()) == (["INV-1", "INV-1"], 0)


def test_invoice_equals_its_preview(get_preview, post_invoice):
    body = {"lines": [build_line("2.5", "19.99")], "tax_rate": "19", "bill_to": "Harbour Foods"}
    preview = get_preview(**body)

    assert post_invoice(**body).json().items() >= preview.items()


def test_negative_total_is_refused(post_invoice):
    assert post_invoice(lines=[build_line(1, "-80.01")]).json()["code"] == "negative_total"


def test_invalid_line_is_named(post_invoice):
    assert post_invoice(lines=[build_line(1, "5"), build_line(0, "5")]).json()["field"] == "lines.1.quantity"
