from uuid import uuid4

import pytest

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from testing.waiting import wait_until


def test_member_receives_text_photo_and_location_over_the_socket(
    connect_socket, anonymous_client, send, group_path, organization, tech, manager
):
    socket, site = connect_socket(manager), SiteFactory(organization=organization)
    location = {"site_id": site.id, "x": 4.5, "y": 2, "custom": True}

    send(tech, group_path, text="تسرب", media_ids=[MediaFactory(uploaded_by=tech).id], location=location)

    [message] = wait_until(lambda: socket.events["message:new"])
    assert (message["text"], message["location"]["x"], message["location"]["custom"]) == ("تسرب", 4.5, True)
    assert anonymous_client.get(message["media"][0]["url"]).status_code == 200


def test_replay_stores_one_message(send, list_messages, group_path, tech):
    message_id = uuid4()

    responses = [send(tech, group_path, id=message_id, text="Once") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert len(list_messages(tech, group_path)) == 1


def test_id_of_another_users_message_is_a_conflict(send, group_path, tech, manager):
    message_id = send(tech, group_path, text="Mine").json()["id"]

    assert send(manager, group_path, id=message_id, text="Also mine").status_code == 409


@pytest.mark.parametrize("body", [{}, {"text": " \n"}, {"text": None, "media_ids": [], "location": None}])
def test_empty_message_is_refused(send, group_path, tech, body):
    assert send(tech, group_path, **body).json()["code"] == "empty_message"


def test_another_users_upload_cannot_be_attached(send, group_path, tech, admin):
    assert send(tech, group_path, media_ids=[MediaFactory(uploaded_by=admin).id]).status_code == 400


def test_attachments_keep_their_order(send, group_path, tech):
    media_ids = [str(MediaFactory(uploaded_by=tech, kind=kind).id) for kind in ("video", "image", "image")]

    message = send(tech, group_path, media_ids=media_ids).json()

    assert [media["id"] for media in message["media"]] == media_ids


def test_location_names_the_nearest_device(send, group_path, organization, tech):
    site = SiteFactory(organization=organization)
    for name, x in (("Far", 5), ("Near", 1)):
        DeviceFactory(organization=organization, site=site, name=name, x=x, y=0)

    message = send(tech, group_path, location={"site_id": site.id, "x": 0, "y": 0}).json()

    assert message["location"]["nearby_device"]["name"] == "Near"


def test_new_message_does_not_shift_the_next_page(create_client, send, group_path, tech):
    for text in "ABC":
        send(tech, group_path, text=text)
    client = create_client(tech)
    next_url = client.get(f"{group_path}/messages?page_size=2").json()["next"]

    send(tech, group_path, text="D")

    assert [message["text"] for message in client.get(next_url).json()["results"]] == ["A"]


def test_card_shows_the_current_state(create_client, send, list_messages, group_path, organization, tech):
    event = AlarmEventFactory(organization=organization)
    send(tech, group_path, card={"kind": "alarm_event", "id": event.id})

    create_client(tech).post(f"/alarm-events/{event.id}/acknowledge")

    card = list_messages(tech, group_path)[0]["card"]
    assert (card["title"], card["state"]) == (event.alarm.name, "acknowledged")


@pytest.mark.parametrize(
    ("kind", "factory"),
    [("alarm_event", AlarmEventFactory), ("device", DeviceFactory), ("work_order", WorkOrderFactory)],
)
def test_card_reveals_only_its_kind_to_a_reader_without_access(
    open_conversation, send, list_messages, organization, manager, contractor, kind, factory
):
    path = open_conversation(manager, member_ids=[contractor.id])

    send(manager, path, card={"kind": kind, "id": factory(organization=organization).id})

    card = list_messages(contractor, path)[0]["card"]
    assert {name: value for name, value in card.items() if value is not None} == {"kind": kind}


def test_socket_renders_the_card_for_each_reader(
    connect_socket, open_conversation, send, organization, manager, contractor
):
    path, device = (
        open_conversation(manager, member_ids=[contractor.id]),
        DeviceFactory(organization=organization),
    )
    sockets = [connect_socket(manager), connect_socket(contractor)]

    send(manager, path, card={"kind": "device", "id": device.id})

    wait_until(lambda: all(socket.events["message:new"] for socket in sockets))
    assert [socket.events["message:new"][0]["card"]["title"] for socket in sockets] == [device.name, None]


def test_sender_cannot_share_what_they_cannot_see(open_conversation, send, organization, trainee, tech):
    card = {"kind": "work_order", "id": WorkOrderFactory(organization=organization).id}

    assert send(trainee, open_conversation(trainee, member_ids=[tech.id]), card=card).status_code == 400


def test_thread_query_count_is_independent_of_its_length(count_queries, send, group_path, organization, tech):
    location = {"site_id": SiteFactory(organization=organization).id, "x": 0, "y": 0}
    for device in DeviceFactory.create_batch(10, organization=organization):
        card, media_ids = {"kind": "device", "id": device.id}, [MediaFactory(uploaded_by=tech).id]
        send(tech, group_path, card=card, media_ids=media_ids, location=location)

    query_counts = {count_queries(tech, f"{group_path}/messages?page_size={size}") for size in (1, 10)}

    assert len(query_counts) == 1
