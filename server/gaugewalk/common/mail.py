import logging
from datetime import timedelta

from celery import current_app
from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone

from gaugewalk.common.models import EmailDelivery, EmailState

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=30), timedelta(minutes=2), timedelta(minutes=10))


def queue_email(*, recipients: list[str], subject: str, body: str) -> EmailDelivery:
    """Store an e-mail for the worker, which sends it once the current transaction commits."""
    single_line_subject = " ".join(subject.split())
    delivery = EmailDelivery.objects.create(recipients=recipients, subject=single_line_subject, body=body)
    transaction.on_commit(_request_email_task, robust=True)
    return delivery


def send_due_emails() -> None:
    while _send_next_due_email():
        pass


def _request_email_task() -> None:
    current_app.send_task("gaugewalk.common.tasks.send_due_emails", retry=False)


@transaction.atomic
def _send_next_due_email() -> bool:
    """Send one due e-mail under a row lock, so that a worker that dies leaves the row pending."""
    delivery = (
        EmailDelivery.objects.filter(state=EmailState.PENDING, next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .select_for_update(skip_locked=True)
        .first()
    )
    if delivery is None:
        return False
    delivery.attempt_count += 1
    try:
        EmailMessage(subject=delivery.subject, body=delivery.body, to=delivery.recipients).send()
    except (OSError, ValueError) as error:
        _record_failure(delivery, error)
    else:
        delivery.state = EmailState.SENT
        delivery.sent_at = timezone.now()
    delivery.save()
    return True


def _record_failure(delivery: EmailDelivery, error: Exception) -> None:
    logger.warning("E-mail %s failed on attempt %d: %s", delivery.id, delivery.attempt_count, error)
    delivery.last_error = str(error)
    if delivery.attempt_count > len(RETRY_DELAYS):
        delivery.state = EmailState.FAILED
    else:
        delivery.next_attempt_at = timezone.now() + RETRY_DELAYS[delivery.attempt_count - 1]
