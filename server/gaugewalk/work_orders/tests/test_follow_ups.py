from gaugewalk.accounts.tests.factories import UserFactory
from gaugewalk.notifications.models import Notification
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.tests.requests import get_error, post_result


def post_follow_up(client, work_order, value="12"):
    result_id = post_result(client, work_order, value=value).json()["id"]
    body = {"result_id": result_id, "description": "Pressure too high"}
    return client.post(f"/work-orders/{work_order.id}/follow-ups", body)


def test_follow_up_is_a_draft_on_the_same_device(create_client, organization, tech, work_order):
    work_order.device = DeviceFactory(organization=organization)
    work_order.save()

    [summary] = post_follow_up(create_client(tech), work_order).json()["follow_ups"]

    follow_up = WorkOrder.objects.get(id=summary["id"])
    assert (follow_up.state, follow_up.device) == ("draft", work_order.device)
    assert follow_up.description == "Pressure too high"


def test_managers_are_told_of_a_follow_up(create_client, manager, tech, work_order):
    [summary] = post_follow_up(create_client(tech), work_order).json()["follow_ups"]

    assert Notification.objects.filter(user=manager, target_id=summary["id"]).count() == 1


def test_step_has_at_most_one_follow_up(create_client, tech, work_order):
    post_follow_up(create_client(tech), work_order)

    assert len(post_follow_up(create_client(tech), work_order, value="13").json()["follow_ups"]) == 1


def test_result_in_range_has_no_follow_up(create_client, tech, work_order):
    assert get_error(post_follow_up(create_client(tech), work_order, value="5")) == (400, "does_not_exist")


def test_contractor_cannot_raise_a_follow_up(create_client, organization, work_order):
    contractor = UserFactory(organization=organization, role="contractor")
    work_order.assignees.add(contractor)

    assert post_follow_up(create_client(contractor), work_order).status_code == 403
