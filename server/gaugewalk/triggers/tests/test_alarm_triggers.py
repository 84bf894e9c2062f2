import pytest
from django.utils import timezone

from gaugewalk.alarms.services.events import record_recovery, trigger_alarm
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.work_orders.models import WorkOrder


@pytest.fixture
def alarm(organization):
    return AlarmFactory(organization=organization, tag__device=DeviceFactory(organization=organization))


@pytest.fixture
def trigger(post_trigger, alarm):
    return post_trigger(alarm_id=alarm.id).json()


def cycle_alarm(alarm):
    trigger_alarm(alarm_id=alarm.id, revision=0, value=85, triggered_at=timezone.now())
    record_recovery(alarm_id=alarm.id, revision=0, cleared_at=timezone.now())


def test_alarm_creates_an_order_with_its_event_and_device(trigger, alarm, tech):
    cycle_alarm(alarm)

    order = WorkOrder.objects.get()
    assert (order.alarm_event, order.device, order.priority) == (alarm.events.get(), alarm.tag.device, 1)
    assert (order.state, list(order.assignees.all())) == ("assigned", [tech])


def test_repeats_create_no_second_open_order(trigger, alarm):
    for _ in range(5):
        cycle_alarm(alarm)

    assert (alarm.events.count(), WorkOrder.objects.count()) == (5, 1)


@pytest.mark.parametrize("state", ["completed", "cancelled"])
def test_repeat_after_the_order_closed_creates_another(trigger, alarm, state):
    cycle_alarm(alarm)
    WorkOrder.objects.update(state=state)

    cycle_alarm(alarm)

    assert WorkOrder.objects.count() == 2


def test_disabled_trigger_creates_no_order(trigger, patch_trigger, alarm):
    patch_trigger(trigger, enabled=False)

    cycle_alarm(alarm)

    assert not WorkOrder.objects.exists()


def test_archived_procedure_blocks_the_trigger(trigger, create_client, manager, alarm, procedure):
    client = create_client(manager)
    client.delete(f"/procedures/{procedure.id}")

    cycle_alarm(alarm)

    assert not WorkOrder.objects.exists()
    assert client.get(f"/work-order-triggers/{trigger['id']}").json()["blocker"] == "procedure_archived"


def test_trigger_lists_its_open_order(trigger, create_client, tech, alarm):
    cycle_alarm(alarm)

    [listed_trigger] = create_client(tech).get("/work-order-triggers").json()["results"]

    assert [order["reference"] for order in listed_trigger["open_work_orders"]] == ["WO-1"]


def test_deleting_a_trigger_keeps_its_orders(trigger, create_client, manager, alarm):
    cycle_alarm(alarm)

    response = create_client(manager).delete(f"/work-order-triggers/{trigger['id']}")

    assert (response.status_code, WorkOrder.objects.count()) == (204, 1)


def test_technician_cannot_create_a_trigger(post_trigger, tech, alarm):
    assert post_trigger(tech, alarm_id=alarm.id).status_code == 403


def test_technician_reads_no_rate(post_trigger, create_client, tech, alarm):
    post_trigger(alarm_id=alarm.id, rate_per_hour="85")

    assert create_client(tech).get("/work-order-triggers").json()["results"][0]["rate_per_hour"] is None


def test_contractor_reads_no_trigger(trigger, create_client, contractor):
    assert create_client(contractor).get(f"/work-order-triggers/{trigger['id']}").status_code == 404


def test_alarm_trigger_needs_an_alarm(post_trigger):
    error = post_trigger().json()

    assert (error["field"], error["code"]) == ("alarm_id", "required")
