from django.db import connection

from gaugewalk.accounts.tests.factories import PASSWORD, InviteFactory
from gaugewalk.common.mail import send_due_emails

ACCOUNT = {"display_name": "Rana", "email": "rana@plant.example", "password": PASSWORD}


def test_invite_by_email_sends_the_code_and_server_address(create_client, manager, mailoutbox):
    body = {"role": "tech", "email": " Rana@Plant.example"}

    code = create_client(manager).post("/invites", body).json()["code"]
    send_due_emails()

    assert mailoutbox[0].to == ["rana@plant.example"]
    assert f"Server address: http://testserver\nInvite code: {code}" in mailoutbox[0].body


def test_inviting_a_current_user_is_a_conflict(create_client, manager, tech):
    response = create_client(manager).post("/invites", {"role": "tech", "email": tech.email})

    assert (response.status_code, response.json()["field"]) == (409, "email")


def test_revoked_invite_admits_nobody(anonymous_client, create_client, organization, manager):
    invite = InviteFactory(organization=organization)

    create_client(manager).delete(f"/invites/{invite.id}")

    response = anonymous_client.post("/auth/join", {**ACCOUNT, "code": invite.code})
    assert response.json()["code"] == "invite_invalid"


def test_used_invite_is_not_pending(anonymous_client, create_client, organization, admin):
    anonymous_client.post("/auth/join", {**ACCOUNT, "code": InviteFactory(organization=organization).code})

    assert create_client(admin).get("/invites").json()["results"] == []


def test_code_is_shown_only_to_its_creator(create_client, organization, admin, manager):
    invite = InviteFactory(organization=organization, created_by=manager)

    codes = [create_client(user).get("/invites").json()["results"][0]["code"] for user in (manager, admin)]

    assert codes == [invite.code, ""]


def test_manager_does_not_see_an_admin_invite(create_client, organization, manager):
    invite = InviteFactory(organization=organization, role="admin")

    assert create_client(manager).delete(f"/invites/{invite.id}").status_code == 404


def test_code_is_not_stored_in_the_clear(db):
    invite = InviteFactory()

    with connection.cursor() as cursor:
        cursor.execute("SELECT accounts_invite::text FROM accounts_invite")
        assert invite.code not in cursor.fetchone()[0]
