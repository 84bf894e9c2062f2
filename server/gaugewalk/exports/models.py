from django.db import models

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.common.models import EmailDelivery
from gaugewalk.work_orders.models import WorkOrder


class CsvDelivery(ScopedModel):
    """One e-mail with a work order's records. A resend is a new row, so the log keeps each failure."""

    reader_roles = MANAGEMENT_ROLES

    work_order = models.ForeignKey(WorkOrder, on_delete=models.CASCADE, related_name="+")
    email = models.OneToOneField(EmailDelivery, on_delete=models.CASCADE, related_name="+")
    # Null for the e-mail that completion queued.
    requested_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["organization", "-created_at"], name="csv_delivery_by_time")]
