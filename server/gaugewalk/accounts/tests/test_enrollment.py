from datetime import timedelta

import pytest

from gaugewalk.accounts.models import Organization
from gaugewalk.accounts.tests.factories import PASSWORD, InviteFactory

ACCOUNT = {"display_name": "Rana", "email": "rana@plant.example", "password": PASSWORD}
REGISTRATION = {**ACCOUNT, "organization_name": "Riverside"}


def test_first_user_becomes_admin(anonymous_client, settings):
    settings.ALLOW_REGISTRATION = False

    response = anonymous_client.post("/auth/register", REGISTRATION)

    assert (response.status_code, response.json()["user"]["role"]) == (201, "admin")


def test_registration_closes_once_an_organization_exists(anonymous_client, organization, settings):
    settings.ALLOW_REGISTRATION = False

    response = anonymous_client.post("/auth/register", REGISTRATION)

    assert (response.status_code, response.json()["code"]) == (403, "registration_closed")


def test_taken_email_creates_no_organization(anonymous_client, admin):
    response = anonymous_client.post("/auth/register", {**REGISTRATION, "email": admin.email.upper()})

    assert (response.status_code, response.json()["field"]) == (409, "email")
    assert Organization.objects.count() == 1


def test_common_password_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/register", {**REGISTRATION, "password": "password1"})

    assert (response.json()["code"], response.json()["field"]) == ("password_too_common", "password")


def test_invite_gives_its_organization_and_role(anonymous_client, create_client, admin):
    code = create_client(admin).post("/invites", {"role": "trainee"}).json()["code"]

    user = anonymous_client.post("/auth/join", {**ACCOUNT, "code": code}).json()["user"]

    assert (user["organization_id"], user["role"]) == (str(admin.organization_id), "trainee")


def test_invite_code_ignores_case_spaces_and_hyphens(anonymous_client):
    InviteFactory(code="ABCDEFGHJKMN")

    assert anonymous_client.post("/auth/join", {**ACCOUNT, "code": " abcd-efgh jkmn"}).status_code == 201


def test_invite_is_single_use(anonymous_client):
    code = InviteFactory().code
    anonymous_client.post("/auth/join", {**ACCOUNT, "code": code})

    response = anonymous_client.post("/auth/join", {**ACCOUNT, "email": "musa@plant.example", "code": code})

    assert response.json()["code"] == "invite_invalid"


def test_invite_survives_a_refused_password(anonymous_client):
    code = InviteFactory().code
    anonymous_client.post("/auth/join", {**ACCOUNT, "code": code, "password": "short"})

    assert anonymous_client.post("/auth/join", {**ACCOUNT, "code": code}).status_code == 201


def test_invite_expires(anonymous_client, time_machine):
    invite = InviteFactory()
    time_machine.move_to(invite.expires_at + timedelta(seconds=1))

    assert (
        anonymous_client.post("/auth/join", {**ACCOUNT, "code": invite.code}).json()["code"]
        == "invite_invalid"
    )


@pytest.mark.parametrize(("role", "expected_status"), [("admin", 403), ("manager", 403), ("contractor", 201)])
def test_manager_invites_only_lower_roles(create_client, manager, role, expected_status):
    assert create_client(manager).post("/invites", {"role": role}).status_code == expected_status
