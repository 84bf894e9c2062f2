from datetime import timedelta

import pytest
from django.db import connection

from gaugewalk.common.mail import queue_email, send_due_emails
from testing.waiting import get_free_port

pytestmark = pytest.mark.django_db


def test_email_is_sent_once(mailoutbox):
    queue_email(recipients=["rana@plant.example"], subject="Pump", body="Hot")

    send_due_emails()
    send_due_emails()

    assert [(email.to, email.body) for email in mailoutbox] == [(["rana@plant.example"], "Hot")]


def test_line_break_in_subject_cannot_add_a_header(mailoutbox):
    queue_email(recipients=["rana@plant.example"], subject="Pump\r\nBcc: x@plant.example", body="")

    send_due_emails()

    assert mailoutbox[0].subject == "Pump Bcc: x@plant.example"


def test_email_fails_after_three_retries(settings, time_machine):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = get_free_port()
    delivery = queue_email(recipients=["rana@plant.example"], subject="Pump", body="Hot")

    for hour in range(6):
        time_machine.move_to(delivery.next_attempt_at + timedelta(hours=hour))
        send_due_emails()

    delivery.refresh_from_db()
    assert (delivery.state, delivery.attempt_count) == ("failed", 4)


def test_body_is_encrypted_in_the_database():
    queue_email(recipients=["rana@plant.example"], subject="Reset", body="secret code")

    with connection.cursor() as cursor:
        cursor.execute("SELECT body FROM common_emaildelivery")
        assert "secret" not in cursor.fetchone()[0]
