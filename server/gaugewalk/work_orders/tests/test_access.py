from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.procedures.tests.factories import PHOTO_STEP, PRESSURE_STEP
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.telemetry.tests.factories import TagFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error, post_result


def list_numbers(client, **query):
    return [work_order["number"] for work_order in client.get("/work-orders", query).json()["results"]]


@pytest.mark.parametrize("role", ["contractor", "trainee"])
def test_limited_role_lists_only_its_own_orders(create_client, organization, request, work_order, role):
    user = request.getfixturevalue(role)
    own_order = WorkOrderFactory(organization=organization, assignees=[user])

    assert list_numbers(create_client(user)) == [own_order.number]


def test_contractor_cannot_reach_another_order(create_client, contractor, work_order):
    client, url = create_client(contractor), f"/work-orders/{work_order.id}"

    responses = [client.get(url), client.get(f"{url}/results"), post_result(client, work_order)]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_contractor_downloads_the_attachments_of_their_order(
    create_client, organization, manager, contractor
):
    attachment = {"kind": "pdf", "media": MediaFactory(uploaded_by=manager, kind="pdf")}
    steps = [{**PHOTO_STEP, "attachments": [attachment]}]
    work_order = WorkOrderFactory(organization=organization, assignees=[contractor], procedure__steps=steps)
    client = create_client(contractor)

    (step,) = client.get(f"/work-orders/{work_order.id}").json()["steps"]

    assert client.get(step["attachments"][0]["media"]["url"]).status_code == 200


def test_contractor_sees_no_tag_of_a_step(create_client, organization, contractor):
    steps = [{**PRESSURE_STEP, "tag": TagFactory(organization=organization)}]
    work_order = WorkOrderFactory(organization=organization, assignees=[contractor], procedure__steps=steps)

    assert create_client(contractor).get(f"/work-orders/{work_order.id}").json()["steps"][0]["tag_id"] is None


@pytest.mark.parametrize(
    ("role", "expected_rate"), [("manager", "85.00"), ("tech", None), ("contractor", None)]
)
def test_only_management_sees_the_rate(create_client, organization, request, role, expected_rate):
    user = request.getfixturevalue(role)
    work_order = WorkOrderFactory(organization=organization, assignees=[user], rate_per_hour=85)

    assert create_client(user).get(f"/work-orders/{work_order.id}").json()["rate_per_hour"] == expected_rate


def test_tech_cannot_run_a_colleagues_order(create_client, organization, work_order):
    colleague = UserFactory(organization=organization)

    assert get_error(post_result(create_client(colleague), work_order)) == (403, "not_assigned")


def test_assignee_cannot_edit_their_order(create_client, tech, work_order):
    assert create_client(tech).patch(f"/work-orders/{work_order.id}", {"priority": 4}).status_code == 403


def test_open_orders_are_listed_from_the_earliest_due_time(create_client, organization, tech):
    for number, state, day_count in [(1, "assigned", 2), (2, "in_progress", -1), (3, "cancelled", 0)]:
        due_at = timezone.now() + timedelta(days=day_count)
        WorkOrderFactory(organization=organization, number=number, state=state, due_at=due_at)

    assert list_numbers(create_client(tech), state="open") == [2, 1]


@pytest.mark.parametrize(
    ("text", "expected_numbers"), [("SEAL", [1]), ("mixer", [2]), ("wo-2", [2]), ("%", [])]
)
def test_search_matches_title_device_and_number(create_client, organization, tech, text, expected_numbers):
    WorkOrderFactory(organization=organization, number=1, procedure__title="Replace shaft seal")
    WorkOrderFactory(
        organization=organization, number=2, device=DeviceFactory(organization=organization, name="Mixer")
    )

    assert list_numbers(create_client(tech), q=text) == expected_numbers


def test_query_count_does_not_grow_with_the_page(create_client, organization, tech):
    WorkOrderFactory.create_batch(5, organization=organization, assignees=[tech])
    client = create_client(tech)

    def count_queries(page_size):
        with CaptureQueriesContext(connection) as queries:
            list_numbers(client, page_size=page_size)
        return len(queries)

    assert count_queries(1) == count_queries(5)
