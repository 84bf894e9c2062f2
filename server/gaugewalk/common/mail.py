import logging
import smtplib
from datetime import timedelta

from celery import current_app
from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone

from gaugewalk.common.models import EmailDelivery, EmailState
from gaugewalk.common.signals import email_sending
from gaugewalk.common.smtp import PartialDeliveryError

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=30), timedelta(minutes=2), timedelta(minutes=10))


def queue_email(
    *, recipients: list[str], subject: str, body: str, delay: timedelta = timedelta()
) -> EmailDelivery:
    """Store an e-mail for the worker, which sends it `delay` after the current transaction commits."""
    delivery = EmailDelivery.objects.create(
        recipients=recipients,
        subject=" ".join(subject.split()),
        body=body,
        next_attempt_at=timezone.now() + delay,
    )
    transaction.on_commit(lambda: _request_email_task(delay), robust=True)
    return delivery


def send_due_emails() -> None:
    while _send_next_due_email():
        pass


def _request_email_task(delay: timedelta) -> None:
    current_app.send_task(
        "gaugewalk.common.tasks.send_due_emails", countdown=delay.total_seconds(), retry=False
    )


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
        _send_message(delivery)
    except PartialDeliveryError as error:
        delivery.refused_recipients = list(error.recipients)
        _record_failure(delivery, error)
    except Exception as error:  # A row that stayed due would block every e-mail behind it.
        _record_failure(delivery, error)
    else:
        delivery.state = EmailState.SENT
        delivery.sent_at = timezone.now()
        delivery.refused_recipients = []
        delivery.last_error = ""
    delivery.save()
    return True


@transaction.atomic
def _send_message(delivery: EmailDelivery) -> None:
    recipients = delivery.refused_recipients or delivery.recipients
    message = EmailMessage(subject=delivery.subject, body=delivery.body, to=recipients)
    email_sending.send(EmailDelivery, delivery=delivery, message=message)
    message.send()


def _record_failure(delivery: EmailDelivery, error: Exception) -> None:
    logger.warning(
        "E-mail %s failed on attempt %d: %s",
        delivery.id,
        delivery.attempt_count,
        error,
        exc_info=not isinstance(error, OSError),
    )
    delivery.last_error = _describe_error(error)
    if delivery.attempt_count > len(RETRY_DELAYS):
        delivery.state = EmailState.FAILED
    else:
        delivery.next_attempt_at = timezone.now() + RETRY_DELAYS[delivery.attempt_count - 1]


def _describe_error(error: Exception) -> str:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return "\n".join(
            f"{address}: {code} {reply.decode(errors='replace')}"
            for address, (code, reply) in error.recipients.items()
        )
    return str(error)
