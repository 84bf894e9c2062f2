import pytest

from gaugewalk.accounts.audit import audit_update
from gaugewalk.accounts.tests.factories import GroupFactory, InviteFactory


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)


def list_entries(client, query=""):
    return client.get(f"/audit-entries?{query}").json()["results"]


def test_role_change_records_actor_target_and_values(client, admin, tech):
    client.patch(f"/users/{tech.id}", {"role": "manager"})

    [entry] = list_entries(client)

    assert (entry["actor"]["id"], entry["target_name"]) == (str(admin.id), tech.display_name)
    assert entry["changes"] == [{"field": "role", "before": "tech", "after": "manager", "is_secret": False}]


def test_entries_are_listed_newest_first(client, tech):
    group_id = client.post("/groups", {"name": "Night shift"}).json()["id"]
    client.patch(f"/users/{tech.id}", {"active": False})
    client.delete(f"/groups/{group_id}")

    assert [(entry["target_type"], entry["action"]) for entry in list_entries(client)] == [
        ("group", "deleted"),
        ("user", "deactivated"),
        ("group", "created"),
    ]


def test_related_rows_are_recorded_by_name(client, organization, tech):
    client.patch(f"/groups/{GroupFactory(organization=organization).id}", {"member_ids": [tech.id]})

    assert list_entries(client)[0]["changes"][0]["after"] == tech.display_name


def test_update_that_changes_nothing_is_not_recorded(client, organization):
    group = GroupFactory(organization=organization)

    client.patch(f"/groups/{group.id}", {"name": group.name})

    assert list_entries(client) == []


def test_refused_change_is_not_recorded(client, admin):
    client.patch(f"/users/{admin.id}", {"role": "tech"})

    assert list_entries(client) == []


def test_encrypted_field_is_recorded_without_its_values(client, organization, admin):
    invite = InviteFactory(organization=organization)

    with audit_update(actor=admin, target=invite, field_names=["code"]):
        invite.code = "NEWSECRET"
        invite.save()

    expected_change = {"field": "code", "before": None, "after": None, "is_secret": True}
    assert list_entries(client)[0]["changes"] == [expected_change]


def test_entries_filter_by_several_target_types(client, tech):
    client.post("/groups", {"name": "Night shift"})
    client.post("/invites", {"role": "tech"})
    client.patch(f"/users/{tech.id}", {"active": False})

    entries = list_entries(client, "target_type=user,invite")

    assert [entry["target_type"] for entry in entries] == ["user", "invite"]


def test_only_admins_read_the_log(create_client, manager):
    client = create_client(manager)
    client.post("/groups", {"name": "Night shift"})

    assert list_entries(client) == []
