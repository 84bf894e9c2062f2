from datetime import timedelta
from decimal import Decimal

from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Organization
from gaugewalk.accounts.roles import Role
from gaugewalk.common.models import EmailDelivery, EmailState
from gaugewalk.exports.services import queue_csv_email
from gaugewalk.invoices.services import InvoiceDraft, generate_invoice
from gaugewalk.work_orders.models import WorkOrder, WorkOrderState

INVOICE_LINES = [
    {"description": "Bearing grease, 400 g", "quantity": Decimal(2), "unit": "pc", "price": Decimal("14.50")},
    {"description": "Coupling insert", "quantity": Decimal(1), "unit": "pc", "price": Decimal("62.80")},
]


def seed_billing(organization: Organization) -> None:
    """Invoice the oldest completed work order. The others stay open to invoicing."""
    organization.address = "120 Wharf Road\nRiverside, IL 60546"
    organization.time_zone = "America/Chicago"
    organization.tax_rate = Decimal("8.25")
    organization.invoice_prefix = "RWW-"
    organization.next_invoice_number = 1041
    organization.csv_emails = ["records@plant.example", "quality@plant.example"]
    organization.save()

    work_orders = WorkOrder.objects.filter(
        organization=organization, state=WorkOrderState.COMPLETED, is_training_run=False
    ).order_by("completed_at")
    draft = InvoiceDraft(
        lines=INVOICE_LINES,
        bill_to="Harbour Foods Inc.\n8 Cannery Lane\nRiverside, IL 60546",
        note="Payable within 30 days.",
    )
    generate_invoice(actor=get_demo_user(Role.MANAGER), work_order_id=work_orders[0].id, draft=draft)
    for work_order in work_orders:
        delivery = queue_csv_email(work_order=work_order)
        delivery.created_at = work_order.completed_at or delivery.created_at
        delivery.save()
        EmailDelivery.objects.filter(id=delivery.email_id).update(
            state=EmailState.SENT, attempt_count=1, sent_at=delivery.created_at + timedelta(seconds=4)
        )
