import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, create_related
from gaugewalk.invoices.models import Invoice
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory


class InvoiceFactory(ScopedFactory):
    class Meta:
        model = Invoice

    work_order = create_related(CompletedWorkOrderFactory)
    number = factory.Sequence(lambda index: f"OLD-{index}")
    currency = "USD"
    labour_hours = 1
    rate_per_hour = labour_amount = subtotal = total = 80
    tax_rate = tax_amount = 0
    pdf = create_related(MediaFactory, kind="pdf")
    created_by = factory.SelfAttribute("work_order.created_by")
