from datetime import date

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models.functions import Upper

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.common.models import BaseModel
from gaugewalk.media.models import Media
from gaugewalk.work_orders.models import WorkOrder


class Invoice(ScopedModel):
    """Immutable. It holds its own copy of every figure, so later settings do not change it."""

    reader_roles = MANAGEMENT_ROLES

    work_order = models.OneToOneField(WorkOrder, on_delete=models.RESTRICT, related_name="+")
    number = models.CharField(max_length=40)
    issue_date = models.DateField(default=date.today, help_text="In the organization's time zone.")
    bill_to = models.TextField(max_length=500, blank=True)
    note = models.TextField(max_length=1000, blank=True)
    currency = models.CharField(max_length=3)
    labour_hours = models.DecimalField(max_digits=12, decimal_places=2)
    rate_per_hour = models.DecimalField(max_digits=13, decimal_places=3)
    labour_amount = models.DecimalField(max_digits=24, decimal_places=3)
    subtotal = models.DecimalField(max_digits=24, decimal_places=3)
    tax_rate = models.DecimalField(max_digits=6, decimal_places=3, help_text="Percent.")
    tax_amount = models.DecimalField(max_digits=24, decimal_places=3)
    total = models.DecimalField(max_digits=24, decimal_places=3)
    pdf = models.OneToOneField(Media, on_delete=models.RESTRICT, related_name="+")
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "number"], name="one_invoice_per_number")
        ]
        indexes = [
            models.Index(fields=["organization", "-created_at"], name="invoice_by_time"),
            GinIndex(
                OpClass(Upper("number"), "gin_trgm_ops"),
                OpClass(Upper("bill_to"), "gin_trgm_ops"),
                name="invoice_search_trigrams",
            ),
        ]


class InvoiceLine(BaseModel):
    invoice = models.ForeignKey(Invoice, on_delete=models.CASCADE, related_name="lines")
    index = models.PositiveSmallIntegerField()
    description = models.CharField(max_length=300)
    quantity = models.DecimalField(max_digits=9, decimal_places=3)
    unit = models.CharField(max_length=30, blank=True)
    price = models.DecimalField(max_digits=13, decimal_places=4, help_text="Negative for a discount.")
    amount = models.DecimalField(max_digits=24, decimal_places=3)

    class Meta:
        ordering = ["index"]
