import pytest


@pytest.fixture
def count_unread(create_client):
    return lambda user: create_client(user).get("/home").json()["unread_message_count"]


@pytest.fixture
def list_notifications(create_client):
    return lambda user: create_client(user).get("/notifications").json()["results"]


def test_message_is_unread_for_everyone_but_its_sender(send, count_unread, group_path, tech, manager, admin):
    send(tech, group_path, text="One")
    send(tech, group_path, text="Two")

    assert [count_unread(user) for user in (manager, tech, admin)] == [2, 0, 0]


def test_sending_does_not_mark_earlier_messages_read(send, count_unread, group_path, tech, manager):
    send(tech, group_path, text="Unseen")

    send(manager, group_path, text="Written offline")

    assert count_unread(manager) == 1


@pytest.mark.parametrize(("sequences", "expected_count"), [([1], 1), ([3], 0), ([3, 1], 0), ([99], 0)])
def test_read_marker_only_advances(
    create_client, send, count_unread, group_path, tech, manager, sequences, expected_count
):
    for sender in (tech, manager, tech):
        send(sender, group_path, text="Hello")

    for sequence in sequences:
        create_client(manager).post(f"{group_path}/read", {"sequence": sequence})

    assert count_unread(manager) == expected_count


def test_history_is_not_unread_for_a_new_member(send, count_unread, group_path, night_shift, tech, trainee):
    send(tech, group_path, text="Before")
    night_shift.members.add(trainee)

    send(tech, group_path, text="After")

    assert count_unread(trainee) == 1


def test_inbox_holds_one_entry_a_conversation(send, list_notifications, group_path, tech, manager):
    send(tech, group_path, text="One")
    send(tech, group_path, text="Two")

    entries = [(row["title"], row["body"]) for row in list_notifications(manager)]

    assert entries == [("Night shift", f"New message from {tech.display_name}")]


def test_reading_the_conversation_reads_its_notification(
    create_client, send, list_notifications, group_path, tech, manager
):
    send(tech, group_path, text="One")

    create_client(manager).post(f"{group_path}/read", {"sequence": 1})

    assert list_notifications(manager)[0]["read_at"] is not None


def test_muted_conversation_counts_only_in_its_own_row(
    create_client, send, count_unread, list_notifications, group_path, tech, manager
):
    client = create_client(manager)
    client.post(f"{group_path}/mute", {"is_muted": True})

    send(tech, group_path, text="One")

    assert (list_notifications(manager), count_unread(manager)) == ([], 0)
    assert client.get(group_path).json()["unread_count"] == 1
