import pytest

from gaugewalk.accounts.tests.factories import PASSWORD, InviteFactory
from gaugewalk.alarms.tests.factories import AlarmEventFactory

PASSWORD_CHANGE = {"current_password": PASSWORD, "password": "new-gasket-today"}


def test_user_changes_their_name(create_client, tech):
    assert create_client(tech).patch("/me", {"display_name": "Musa"}).json()["display_name"] == "Musa"


def test_changed_password_signs_in(anonymous_client, create_client, tech):
    create_client(tech).post("/me/password", PASSWORD_CHANGE)

    credentials = {"email": tech.email, "password": PASSWORD_CHANGE["password"]}
    assert anonymous_client.post("/auth/login", credentials).status_code == 200


def test_password_change_ends_only_the_other_sessions(create_client, tech):
    this_phone, other_phone = create_client(tech), create_client(tech)

    this_phone.post("/me/password", PASSWORD_CHANGE)

    assert [this_phone.get("/me").status_code, other_phone.get("/me").status_code] == [200, 401]


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        ("/me/password", {**PASSWORD_CHANGE, "current_password": "wrong"}, "current_password"),
        ("/me/deletion", {"password": "wrong"}, "password"),
    ],
)
def test_wrong_password_is_a_field_error(create_client, tech, path, body, expected_field):
    response = create_client(tech).post(path, body)

    assert (response.status_code, response.json()["field"]) == (400, expected_field)


def test_deleted_account_cannot_sign_in(anonymous_client, create_client, tech):
    create_client(tech).post("/me/deletion", {"password": PASSWORD})

    assert (
        anonymous_client.post("/auth/login", {"email": tech.email, "password": PASSWORD}).status_code == 401
    )


def test_deleted_account_cannot_be_reactivated(create_client, admin, tech):
    create_client(tech).post("/me/deletion", {"password": PASSWORD})

    assert create_client(admin).patch(f"/users/{tech.id}", {"active": True}).status_code == 404


def test_deleted_account_releases_its_address(anonymous_client, create_client, tech):
    create_client(tech).post("/me/deletion", {"password": PASSWORD})

    body = {"code": InviteFactory().code, "display_name": "Musa", "email": tech.email, "password": PASSWORD}
    assert anonymous_client.post("/auth/join", body).status_code == 201


def test_deleted_account_stays_on_its_records(create_client, organization, admin, tech):
    event, client = AlarmEventFactory(organization=organization), create_client(tech)
    client.post(f"/alarm-events/{event.id}/acknowledge")

    client.post("/me/deletion", {"password": PASSWORD})

    assert tech.display_name in create_client(admin).get(f"/alarm-events/{event.id}").text


def test_last_admin_cannot_delete_their_account(create_client, admin):
    assert create_client(admin).post("/me/deletion", {"password": PASSWORD}).json()["code"] == "last_admin"
