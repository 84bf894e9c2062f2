import pytest

from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.media.signing import build_signed_path
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.messaging.message_serializers import MEDIA_LINK_SCOPE
from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from testing.waiting import wait_until


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("get", "/messages"), ("get", "/members"), ("post", "/messages")]
)
def test_non_member_gets_404(create_client, group_path, non_member, method, suffix):
    assert getattr(create_client(non_member), method)(group_path + suffix).status_code == 404


def test_non_member_has_no_list_entry_count_or_notification(
    create_client, send, group_path, tech, non_member
):
    send(tech, group_path, text="Private")
    client = create_client(non_member)

    assert client.get("/conversations").json()["results"] == []
    assert client.get("/home").json()["unread_message_count"] == 0
    assert client.get("/notifications").json()["results"] == []


def test_non_member_gets_no_socket_event(
    connect_socket, open_conversation, send, group_path, tech, non_member
):
    socket = connect_socket(non_member)

    send(tech, group_path, text="Private")
    send(tech, open_conversation(tech, member_ids=[non_member.id]), text="Sentinel")

    assert [message["text"] for message in wait_until(lambda: socket.events["message:new"])] == ["Sentinel"]


def test_removal_applies_to_an_open_socket(
    connect_socket, open_conversation, send, group_path, night_shift, tech, manager
):
    socket = connect_socket(manager)

    night_shift.members.remove(manager)
    send(tech, group_path, text="Private")
    send(tech, open_conversation(tech, member_ids=[manager.id]), text="Sentinel")

    assert [message["text"] for message in wait_until(lambda: socket.events["message:new"])] == ["Sentinel"]
    assert socket.events["conversation:change"]


def test_non_member_gets_no_media(anonymous_client, create_client, send, group_path, tech, non_member):
    media = MediaFactory(uploaded_by=tech)
    send(tech, group_path, media_ids=[media.id])
    link = build_signed_path(media_id=media.id, user_id=non_member.id, scope=MEDIA_LINK_SCOPE)

    assert create_client(non_member).get(f"/media/{media.id}").status_code == 404
    assert anonymous_client.get(link).status_code == 403


@pytest.mark.parametrize("url_name", ["url", "thumbnail_url"])
@pytest.mark.parametrize("change", ["removal", "deactivation"])
def test_issued_media_link_stops_working(
    anonymous_client,
    create_client,
    send,
    list_messages,
    group_path,
    night_shift,
    admin,
    tech,
    manager,
    change,
    url_name,
):
    send(tech, group_path, media_ids=[MediaFactory(uploaded_by=tech).id])
    link = list_messages(manager, group_path)[0]["media"][0][url_name]
    assert anonymous_client.get(link).status_code == 200

    if change == "removal":
        night_shift.members.remove(manager)
    else:
        create_client(admin).patch(f"/users/{manager.id}", {"active": False})

    assert anonymous_client.get(link).status_code == 403


def test_contractor_reaches_only_their_contacts(create_client, organization, admin, manager, tech, trainee):
    contractor = UserFactory(organization=organization, role="contractor", invited_by=admin)
    WorkOrderFactory(organization=organization, created_by=manager, assignees=[contractor, tech])
    WorkOrderFactory(organization=organization, assignees=[contractor, trainee], state="draft")
    client = create_client(contractor)

    status_codes = [
        client.post("/conversations", {"member_ids": [user.id]}).status_code
        for user in (admin, manager, tech, trainee)
    ]

    assert status_codes == [201, 201, 201, 400]
    assert len(client.get("/users").json()["results"]) == 4


def test_contractor_cannot_address_a_group_or_everyone(create_client, night_shift, contractor):
    bodies = [{"group_id": night_shift.id}, {"is_organization_wide": True}]

    responses = [create_client(contractor).post("/conversations", body) for body in bodies]

    assert [response.status_code for response in responses] == [400, 403]


def test_contractor_cannot_add_members(create_client, open_conversation, tech, manager, contractor):
    path = open_conversation(tech, member_ids=[manager.id, contractor.id])

    assert create_client(contractor).patch(path, {"member_ids": [contractor.id]}).status_code == 403


def test_employee_made_contractor_loses_the_organization_conversation(
    create_client, open_conversation, admin, tech
):
    path = open_conversation(tech, is_organization_wide=True)

    create_client(admin).patch(f"/users/{tech.id}", {"role": "contractor"})

    assert create_client(tech).get(f"{path}/messages").status_code == 404


def test_contractor_is_not_told_the_nearby_device(
    open_conversation, send, list_messages, organization, tech, contractor
):
    path, site = open_conversation(tech, member_ids=[contractor.id]), SiteFactory(organization=organization)
    DeviceFactory(organization=organization, site=site, x=0, y=0)

    send(tech, path, location={"site_id": site.id, "x": 0, "y": 0})

    assert list_messages(contractor, path)[0]["location"]["nearby_device"] is None
