import pytest

from gaugewalk.accounts.models import User
from gaugewalk.accounts.services.users import update_profile
from gaugewalk.accounts.tests.factories import PASSWORD, InviteFactory, UserFactory
from testing.waiting import wait_until


@pytest.fixture
def patch_user(create_client, admin):
    client = create_client(admin)
    return lambda user, **body: client.patch(f"/users/{user.id}", body)


def test_role_change_applies_to_an_existing_token(create_client, patch_user, tech):
    client = create_client(tech)

    patch_user(tech, role="manager")

    assert client.post("/groups", {"name": "Day shift"}).status_code == 201


def test_manager_may_not_change_a_role(create_client, manager, tech):
    assert create_client(manager).patch(f"/users/{tech.id}", {"role": "trainee"}).status_code == 403


@pytest.mark.parametrize("body", [{"role": "manager"}, {"active": False}])
def test_last_active_admin_stays(patch_user, organization, admin, body):
    UserFactory(organization=organization, role="admin", is_active=False)

    response = patch_user(admin, **body)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


def test_admin_steps_down_when_another_remains(patch_user, organization, admin):
    UserFactory(organization=organization, role="admin")

    assert patch_user(admin, role="tech").json()["role"] == "tech"


def test_deactivation_answers_401_at_once(create_client, patch_user, tech):
    client = create_client(tech)

    patch_user(tech, active=False)

    assert client.get("/me").status_code == 401


def test_reactivation_does_not_revive_old_tokens(create_client, patch_user, tech):
    client = create_client(tech)
    patch_user(tech, active=False)

    patch_user(tech, active=True)

    assert client.get("/me").status_code == 401


def test_reactivated_user_signs_in(anonymous_client, patch_user, tech):
    patch_user(tech, active=False)

    patch_user(tech, active=True)

    assert (
        anonymous_client.post("/auth/login", {"email": tech.email, "password": PASSWORD}).status_code == 200
    )


@pytest.mark.parametrize("body", [{"role": "contractor"}, {"active": False}])
def test_access_change_drops_the_socket(connect_socket, patch_user, tech, body):
    socket = connect_socket(tech)

    patch_user(tech, **body)

    assert wait_until(lambda: not socket.client.connected, timeout=10)


@pytest.mark.parametrize(
    ("body", "expected_roles"),
    [({"active": False}, []), ({"role": "tech"}, []), ({"role": "manager"}, ["trainee"])],
)
def test_user_loses_the_invites_that_they_could_no_longer_create(
    create_client, patch_user, organization, admin, body, expected_roles
):
    creator = UserFactory(organization=organization, role="admin")
    for role in ("admin", "trainee"):
        InviteFactory(organization=organization, created_by=creator, role=role)

    patch_user(creator, **body)

    invites = create_client(admin).get("/invites").json()["results"]
    assert [invite["role"] for invite in invites] == expected_roles


def test_profile_update_does_not_undo_a_concurrent_deactivation(tech):
    User.objects.filter(id=tech.id).update(is_active=False)

    update_profile(user=tech, changes={"display_name": "Musa"})

    assert User.objects.get(id=tech.id).is_active is False
