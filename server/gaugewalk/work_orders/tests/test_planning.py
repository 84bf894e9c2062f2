from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.utils import timezone

from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.notifications.models import Notification
from gaugewalk.procedures.services import revise_procedure
from gaugewalk.procedures.tests.factories import PHOTO_STEP, ProcedureFactory
from gaugewalk.work_orders.services.planning import create_work_order
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory
from gaugewalk.work_orders.tests.requests import get_error


@pytest.fixture
def post_work_order(create_client, organization, manager, tech):
    procedure = ProcedureFactory(organization=organization, steps=[PHOTO_STEP])

    def post_work_order(**values):
        body = {"procedure_id": procedure.id, "assignee_ids": [tech.id], "due_at": timezone.now(), **values}
        return create_client(manager).post("/work-orders", body)

    return post_work_order


def get_notification_bodies(user):
    return [notification.body for notification in Notification.objects.filter(user=user)]


def test_new_work_order_is_assigned_and_has_the_steps(post_work_order):
    work_order = post_work_order().json()

    assert (work_order["state"], [step["type"] for step in work_order["steps"]]) == ("assigned", ["photo"])


def test_saving_notifies_the_assignees(post_work_order, manager, tech):
    post_work_order()

    assert get_notification_bodies(tech) == [f"{manager.display_name} assigned WO-1 to you"]


def test_each_organization_counts_from_1(post_work_order):
    WorkOrderFactory(number=70)

    assert [post_work_order().json()["reference"] for _ in range(2)] == ["WO-1", "WO-2"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_creations_get_consecutive_numbers(organization, manager):
    procedure = ProcedureFactory(organization=organization)

    def create_number(_):
        try:
            return create_work_order(actor=manager, procedure=procedure, due_at=timezone.now()).number
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(create_number, range(8))) == list(range(1, 9))


def test_deactivated_user_cannot_be_assigned(post_work_order, organization):
    former_employee = UserFactory(organization=organization, is_active=False)

    assert get_error(post_work_order(assignee_ids=[former_employee.id])) == (400, "assignee_inactive")


def test_draft_is_unknown_to_its_assignees(post_work_order, create_client, tech):
    draft = post_work_order(is_draft=True).json()

    assert create_client(tech).get(f"/work-orders/{draft['id']}").status_code == 404
    assert get_notification_bodies(tech) == []


def test_assigning_a_draft_notifies_its_assignees(post_work_order, create_client, manager, tech):
    draft = post_work_order(is_draft=True).json()

    assert create_client(manager).post(f"/work-orders/{draft['id']}/assign").json()["state"] == "assigned"
    assert len(get_notification_bodies(tech)) == 1


def test_draft_without_assignees_cannot_be_assigned(post_work_order, create_client, manager):
    draft = post_work_order(assignee_ids=[]).json()

    response = create_client(manager).post(f"/work-orders/{draft['id']}/assign")

    assert get_error(response) == (400, "assignee_required")


def test_editing_a_procedure_changes_no_existing_order(create_client, manager, work_order):
    client, url = create_client(manager), f"/work-orders/{work_order.id}"
    expected = client.get(url).json()

    revise_procedure(
        procedure_id=work_order.procedure.id, actor=manager, version=1, title="Revised", steps=[PHOTO_STEP]
    )

    assert client.get(url).json() == expected


def test_reassignment_notifies_the_old_and_the_new_assignee(
    create_client, manager, tech, contractor, work_order
):
    create_client(manager).patch(f"/work-orders/{work_order.id}", {"assignee_ids": [contractor.id]})

    assert get_notification_bodies(tech) == [f"{work_order.reference} is no longer assigned to you"]
    assert get_notification_bodies(contractor) == [
        f"{manager.display_name} assigned {work_order.reference} to you"
    ]


@pytest.mark.parametrize(
    ("changes", "expected_count"), [({"priority": 1}, 1), ({"priority": 3}, 0), ({"rate_per_hour": "90"}, 0)]
)
def test_assignee_is_told_only_of_a_change_that_they_can_see(
    create_client, manager, tech, work_order, changes, expected_count
):
    create_client(manager).patch(f"/work-orders/{work_order.id}", changes)

    assert len(get_notification_bodies(tech)) == expected_count


def test_assigned_order_keeps_its_procedure(create_client, organization, manager, work_order):
    changes = {"procedure_id": ProcedureFactory(organization=organization).id}

    response = create_client(manager).patch(f"/work-orders/{work_order.id}", changes)

    assert get_error(response) == (409, "procedure_locked")


def test_cancelling_records_the_reason_and_notifies(create_client, manager, tech, work_order):
    response = create_client(manager).post(f"/work-orders/{work_order.id}/cancel", {"reason": "Duplicate"})

    assert (response.json()["state"], response.json()["activities"][-1]["note"]) == ("cancelled", "Duplicate")
    assert get_notification_bodies(tech) == [f"{manager.display_name} cancelled {work_order.reference}"]


def test_completed_order_cannot_be_cancelled(create_client, organization, manager):
    work_order = CompletedWorkOrderFactory(organization=organization)

    response = create_client(manager).post(f"/work-orders/{work_order.id}/cancel")

    assert get_error(response) == (409, "work_order_completed")


@pytest.mark.parametrize(
    ("changes", "invoiced_at", "expected_status"),
    [
        ({"rate_per_hour": "90"}, None, 200),
        ({"rate_per_hour": "90"}, "2026-03-01T08:00:00Z", 409),
        ({"priority": 1}, None, 409),
    ],
)
def test_completed_order_takes_only_a_rate_and_only_until_invoiced(
    create_client, organization, manager, changes, invoiced_at, expected_status
):
    work_order = CompletedWorkOrderFactory(organization=organization, invoiced_at=invoiced_at)

    assert (
        create_client(manager).patch(f"/work-orders/{work_order.id}", changes).status_code == expected_status
    )
