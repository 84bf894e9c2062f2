from typing import Any

from django.core.mail import EmailMessage
from django.dispatch import receiver

from gaugewalk.common.models import EmailDelivery
from gaugewalk.common.signals import email_sending
from gaugewalk.exports.attachments import attach_tables
from gaugewalk.exports.models import CsvDelivery
from gaugewalk.exports.services import queue_csv_email
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.signals import work_order_completed


@receiver(work_order_completed)
def queue_records(work_order: WorkOrder, **kwargs: Any) -> None:
    if work_order.organization.csv_emails:
        queue_csv_email(work_order=work_order)


@receiver(email_sending)
def attach_records(delivery: EmailDelivery, message: EmailMessage, **kwargs: Any) -> None:
    if csv_delivery := CsvDelivery.objects.filter(email=delivery).first():
        attach_tables(message, csv_delivery.work_order)
