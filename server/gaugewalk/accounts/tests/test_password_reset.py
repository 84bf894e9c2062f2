import re
from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.common.mail import send_due_emails
from gaugewalk.common.models import EmailDelivery

NEW_PASSWORD = "new-gasket-today"


@pytest.fixture
def reset_body(anonymous_client, tech, mailoutbox):
    anonymous_client.post("/auth/password-reset", {"email": tech.email})
    send_due_emails()
    code = re.search(r"^\w{8}$", mailoutbox[0].body, re.MULTILINE).group()
    return {"email": tech.email, "code": code, "password": NEW_PASSWORD}


def test_emailed_code_sets_the_password(anonymous_client, tech, reset_body):
    anonymous_client.post("/auth/password-reset/confirm", reset_body)

    assert (
        anonymous_client.post("/auth/login", {"email": tech.email, "password": NEW_PASSWORD}).status_code
        == 200
    )


def test_reset_ends_other_sessions(anonymous_client, create_client, tech, reset_body):
    old_client = create_client(tech)

    anonymous_client.post("/auth/password-reset/confirm", reset_body)

    assert old_client.get("/me").status_code == 401


def test_code_is_single_use(anonymous_client, reset_body):
    anonymous_client.post("/auth/password-reset/confirm", reset_body)

    assert anonymous_client.post("/auth/password-reset/confirm", reset_body).json()["field"] == "code"


def test_code_expires(anonymous_client, reset_body, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert anonymous_client.post("/auth/password-reset/confirm", reset_body).json()["field"] == "code"


def test_unknown_address_is_not_revealed(anonymous_client):
    response = anonymous_client.post("/auth/password-reset", {"email": "unknown@plant.example"})

    assert (response.status_code, EmailDelivery.objects.count()) == (204, 0)
