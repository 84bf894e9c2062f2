from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import Organization, User
from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.invoices.models import Invoice, InvoiceLine
from gaugewalk.invoices.money import round_money
from gaugewalk.invoices.pdf import render_pdf
from gaugewalk.media.models import MediaKind
from gaugewalk.media.services import store_generated_file
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.services.changes import lock_work_order, require_completed, save_work_order


@dataclass(frozen=True)
class InvoiceDraft:
    """What the user enters. A rate of None takes the work order's rate or the organization's tax rate."""

    id: UUID = field(default_factory=uuid4)
    lines: Sequence[Mapping[str, Any]] = ()
    bill_to: str = ""
    note: str = ""
    rate_per_hour: Decimal | None = None
    tax_rate: Decimal | None = None


def calculate_invoice(*, work_order: WorkOrder, draft: InvoiceDraft) -> tuple[Invoice, list[InvoiceLine]]:
    """Return unsaved rows. Each line is rounded first, so that the printed amounts add up."""
    require_completed(work_order)
    if work_order.invoiced_at is not None:
        raise ConflictError("already_invoiced", f"{work_order.reference} already has an invoice.")
    organization = work_order.organization
    currency = organization.currency
    rate = (work_order.rate_per_hour or Decimal(0)) if draft.rate_per_hour is None else draft.rate_per_hour
    tax_rate = organization.tax_rate if draft.tax_rate is None else draft.tax_rate
    lines = [
        InvoiceLine(index=index, amount=round_money(line["quantity"] * line["price"], currency), **line)
        for index, line in enumerate(draft.lines)
    ]
    labour_amount = round_money(work_order.labour_hours * rate, currency)
    subtotal = labour_amount + sum(line.amount for line in lines)
    tax_amount = round_money(subtotal * tax_rate / 100, currency)
    invoice = Invoice(
        id=draft.id,
        organization=organization,
        work_order=work_order,
        number=f"{organization.invoice_prefix}{organization.next_invoice_number}",
        issue_date=timezone.localdate(timezone=organization.get_time_zone()),
        bill_to=draft.bill_to,
        note=draft.note,
        currency=currency,
        labour_hours=work_order.labour_hours,
        rate_per_hour=rate,
        labour_amount=labour_amount,
        subtotal=subtotal,
        tax_rate=tax_rate,
        tax_amount=tax_amount,
        total=subtotal + tax_amount,
    )
    for line in lines:
        line.invoice = invoice
    return invoice, lines


@transaction.atomic
def generate_invoice(*, actor: User, work_order_id: UUID, draft: InvoiceDraft) -> tuple[Invoice, bool]:
    """Return the invoice and whether this call created it; a replay of `draft.id` returns the stored one.

    The organization's row stays locked until the PDF is stored. A failure therefore leaves no gap.
    """
    work_order = lock_work_order(work_order_id)
    organization = Organization.objects.select_for_update(no_key=True).get(id=work_order.organization_id)
    work_order.organization = organization
    if stored_invoice := Invoice.objects.filter(id=draft.id).first():
        if stored_invoice.work_order_id != work_order.id:
            raise ConflictError("id_taken", f"id {draft.id} belongs to another object.", field="id")
        return stored_invoice, False

    invoice, lines = calculate_invoice(work_order=work_order, draft=draft)
    if invoice.total < 0:
        raise InvalidInputError("negative_total", f"The total {invoice.total} is negative.", field="lines")
    # Prefix "A1" with number 1 and prefix "A" with number 11 spell the same.
    if Invoice.objects.filter(organization=organization, number=invoice.number).exists():
        raise ConflictError("invoice_number_taken", f"{invoice.number} exists; change invoice_prefix.")
    invoice.created_by = actor
    invoice.pdf = store_generated_file(
        organization_id=organization.id,
        kind=MediaKind.PDF,
        name=f"{invoice.number.replace('/', '-')}.pdf",
        content_type="application/pdf",
        content=render_pdf(invoice, lines, language=actor.language),
    )
    invoice.save(force_insert=True)
    InvoiceLine.objects.bulk_create(lines)
    organization.next_invoice_number += 1
    organization.save(update_fields=["next_invoice_number"])
    work_order.invoiced_at = invoice.created_at
    save_work_order(work_order)
    return invoice, True
