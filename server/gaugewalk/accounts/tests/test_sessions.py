from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.accounts import tasks
from gaugewalk.accounts.models import User
from gaugewalk.accounts.tests.factories import PASSWORD
from gaugewalk.accounts.throttles import ACCOUNT_FAILURE_LIMIT, ADDRESS_FAILURE_LIMIT


@pytest.fixture
def sign_in(anonymous_client):
    return lambda email, password=PASSWORD: anonymous_client.post(
        "/auth/login", {"email": email, "password": password}
    )


def test_email_ignores_case_and_surrounding_spaces(sign_in, tech):
    assert sign_in(f" {tech.email.upper()} ").json()["user"]["id"] == str(tech.id)


def test_wrong_password_answers_401(sign_in, tech):
    response = sign_in(tech.email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_repeated_failures_throttle_the_account(sign_in, tech):
    for _ in range(ACCOUNT_FAILURE_LIMIT):
        sign_in(tech.email, "wrong")

    assert sign_in(tech.email).status_code == 429


def test_throttled_account_does_not_lock_out_a_colleague(sign_in, tech, manager):
    for _ in range(ACCOUNT_FAILURE_LIMIT + 1):
        sign_in(tech.email, "wrong")

    assert sign_in(manager.email).status_code == 200


def test_failures_across_accounts_throttle_the_address(sign_in, tech):
    for index in range(ADDRESS_FAILURE_LIMIT):
        sign_in(f"unknown{index}@plant.example")

    assert sign_in(tech.email).status_code == 429


def test_successful_sign_ins_are_not_throttled(sign_in, tech):
    assert {sign_in(tech.email).status_code for _ in range(ADDRESS_FAILURE_LIMIT + 1)} == {200}


def test_refresh_works_after_a_week_offline(anonymous_client, sign_in, tech, time_machine):
    refresh = sign_in(tech.email).json()["refresh"]
    time_machine.move_to(timezone.now() + timedelta(days=8))

    access = anonymous_client.post("/auth/refresh", {"refresh": refresh}).json()["access"]

    assert anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access}").json()["id"] == str(tech.id)


def test_sign_out_revokes_the_refresh_token(anonymous_client, sign_in, tech):
    tokens = sign_in(tech.email).json()

    anonymous_client.post("/auth/logout", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")

    assert anonymous_client.post("/auth/refresh", {"refresh": tokens["refresh"]}).status_code == 401


def test_deactivated_user_gets_401_at_once(create_client, tech):
    client = create_client(tech)
    tech.is_active = False
    tech.save()

    assert client.get("/me").status_code == 401


def test_user_cannot_change_their_own_role(create_client, tech):
    assert create_client(tech).patch("/me", {"role": "admin"}).json()["role"] == "tech"


def test_correct_guess_is_refused_when_parallel_guesses_reach_the_limit_first(sign_in, tech, monkeypatch):
    def check_password_after_parallel_failures(user, password):
        monkeypatch.undo()
        for _ in range(ACCOUNT_FAILURE_LIMIT):
            sign_in(tech.email, "wrong")
        return True

    monkeypatch.setattr(User, "check_password", check_password_after_parallel_failures)

    assert (sign_in(tech.email).status_code, tech.sessions.count()) == (429, 0)


def test_only_sessions_without_a_recent_refresh_are_deleted(anonymous_client, sign_in, tech, time_machine):
    sign_in(tech.email)
    refresh = sign_in(tech.email).json()["refresh"]
    time_machine.move_to(timezone.now() + timedelta(days=20))
    refresh = anonymous_client.post("/auth/refresh", {"refresh": refresh}).json()["refresh"]
    time_machine.move_to(timezone.now() + timedelta(days=20))

    tasks.delete_expired_sessions()

    assert tech.sessions.count() == 1
    assert anonymous_client.post("/auth/refresh", {"refresh": refresh}).status_code == 200
