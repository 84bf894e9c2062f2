from uuid import uuid4

from gaugewalk.accounts.tests.factories import GroupFactory


def test_manager_creates_a_group(create_client, manager, tech):
    response = create_client(manager).post("/groups", {"name": "Night shift", "member_ids": [tech.id]})

    assert (response.status_code, response.json()["member_ids"]) == (201, [str(tech.id)])


def test_replayed_create_answers_200_with_the_stored_group(create_client, manager):
    client, group_id = create_client(manager), uuid4()
    client.post("/groups", {"id": group_id, "name": "Night shift"})

    response = client.post("/groups", {"id": group_id, "name": "Day shift"})

    assert (response.status_code, response.json()["name"]) == (200, "Night shift")


def test_id_of_another_organizations_group_is_a_conflict(create_client, manager):
    response = create_client(manager).post("/groups", {"id": GroupFactory().id, "name": "Day shift"})

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


def test_member_from_another_organization_is_refused(create_client, manager, outsider):
    response = create_client(manager).post("/groups", {"name": "Night shift", "member_ids": [outsider.id]})

    assert (response.status_code, response.json()["code"]) == (400, "does_not_exist")


def test_tech_may_not_change_a_visible_group(create_client, organization, tech):
    group = GroupFactory(organization=organization)

    assert create_client(tech).patch(f"/groups/{group.id}", {"name": "Mine"}).status_code == 403


def test_contractor_does_not_see_groups(create_client, organization, contractor):
    group = GroupFactory(organization=organization)

    assert create_client(contractor).patch(f"/groups/{group.id}", {"name": "Mine"}).status_code == 404


def test_next_link_continues_the_list(create_client, organization, manager):
    for name in "ABC":
        GroupFactory(organization=organization, name=name)
    client = create_client(manager)

    second_page = client.get(client.get("/groups?page_size=2").json()["next"]).json()

    assert ([group["name"] for group in second_page["results"]], second_page["next"]) == (["C"], None)
