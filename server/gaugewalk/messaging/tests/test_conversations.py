import pytest

from gaugewalk.accounts.tests.factories import UserFactory


def list_member_ids(client, path):
    return {member["id"] for member in client.get(f"{path}/members").json()["results"]}


def test_two_people_share_one_direct_conversation(open_conversation, tech, manager):
    assert open_conversation(tech, member_ids=[manager.id]) == open_conversation(
        manager, member_ids=[tech.id]
    )


@pytest.mark.parametrize("body", [{}, {"member_ids": []}])
def test_conversation_needs_an_audience(create_client, tech, body):
    assert create_client(tech).post("/conversations", body).json()["code"] == "invalid_audience"


def test_conversation_with_only_oneself_is_refused(create_client, tech):
    assert create_client(tech).post("/conversations", {"member_ids": [tech.id]}).status_code == 400


def test_deactivated_user_cannot_be_addressed(create_client, organization, tech):
    user = UserFactory(organization=organization, is_active=False)

    assert create_client(tech).post("/conversations", {"member_ids": [user.id]}).status_code == 400


def test_user_added_to_a_group_reads_its_history(send, list_messages, group_path, night_shift, tech, trainee):
    send(tech, group_path, text="Seal leaks")

    night_shift.members.add(trainee)

    assert [message["text"] for message in list_messages(trainee, group_path)] == ["Seal leaks"]


def test_user_outside_a_group_writes_to_it_without_reading_its_history(
    open_conversation, send, list_messages, group_path, night_shift, admin, tech
):
    send(tech, group_path, text="Among ourselves")
    path = open_conversation(admin, group_id=night_shift.id)

    send(admin, path, text="Audit on Monday")

    for reader in (admin, tech):
        assert [message["text"] for message in list_messages(reader, path)] == ["Audit on Monday"]


def test_deleting_a_group_keeps_its_conversation(create_client, group_path, night_shift, manager, tech):
    create_client(manager).delete(f"/groups/{night_shift.id}")

    conversation = create_client(tech).get(group_path).json()

    assert (conversation["kind"], conversation["title"]) == ("custom", "Night shift")


def test_organization_conversation_holds_every_employee(
    create_client, open_conversation, admin, trainee, contractor
):
    path = open_conversation(admin, is_organization_wide=True)

    assert list_member_ids(create_client(trainee), path) == {str(admin.id), str(trainee.id)}


def test_member_replaces_the_members_of_a_custom_conversation(
    create_client, open_conversation, tech, manager, trainee, admin
):
    path = open_conversation(tech, member_ids=[manager.id, trainee.id])

    create_client(tech).patch(path, {"member_ids": [admin.id]})

    assert list_member_ids(create_client(tech), path) == {str(tech.id), str(admin.id)}


def test_nobody_is_added_to_a_direct_conversation(create_client, open_conversation, tech, manager, admin):
    path = open_conversation(tech, member_ids=[manager.id])

    assert create_client(tech).patch(path, {"member_ids": [manager.id, admin.id]}).status_code == 409


def test_user_who_leaves_loses_the_conversation(create_client, open_conversation, tech, manager, trainee):
    client, path = create_client(trainee), open_conversation(tech, member_ids=[manager.id, trainee.id])

    client.post(f"{path}/leave")

    assert client.get(path).status_code == 404


def test_list_is_ordered_by_the_last_message(create_client, open_conversation, send, group_path, tech, admin):
    send(tech, open_conversation(tech, member_ids=[admin.id]), text="Older")
    send(tech, group_path, text="Newer")

    conversations = create_client(tech).get("/conversations").json()["results"]

    assert [row["last_message"]["text"] for row in conversations] == ["Newer", "Older"]


def test_list_query_count_is_independent_of_its_length(
    count_queries, open_conversation, send, organization, tech
):
    for user in UserFactory.create_batch(10, organization=organization):
        send(user, open_conversation(user, member_ids=[tech.id]), text="Hello")

    query_counts = {count_queries(tech, f"/conversations?page_size={size}") for size in (1, 10)}

    assert len(query_counts) == 1
