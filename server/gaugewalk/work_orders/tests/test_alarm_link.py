import pytest

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.procedures.tests.factories import ProcedureFactory
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


@pytest.fixture
def event(organization):
    device = DeviceFactory(organization=organization)
    return AlarmEventFactory(organization=organization, alarm__tag__device=device, alarm__priority=2)


@pytest.fixture
def post_order(create_client, organization, event):
    def post_order(user, **fields):
        procedure = ProcedureFactory(organization=organization)
        body = {"procedure_id": procedure.id, "due_at": "2030-01-01T08:00Z", "alarm_event_id": event.id}
        return create_client(user).post("/work-orders", {**body, **fields}, format="json")

    return post_order


def test_order_inherits_the_device_and_priority_of_its_event(post_order, manager, event):
    order = post_order(manager).json()

    assert order["alarm_event_id"] == str(event.id)
    assert (order["device_id"], order["priority"]) == (str(event.tag.device_id), 2)


def test_technician_is_the_default_assignee_of_their_order(post_order, tech):
    order = post_order(tech).json()

    assert (order["state"], order["assignee_ids"]) == ("assigned", [str(tech.id)])


@pytest.mark.parametrize("fields", [{"alarm_event_id": None}, {"rate_per_hour": "0"}, {"is_draft": True}])
def test_technician_cannot_plan_work(post_order, tech, fields):
    assert post_order(tech, **fields).status_code == 403


def test_technician_cannot_assign_a_contractor(post_order, tech, contractor):
    assert post_order(tech, assignee_ids=[contractor.id]).status_code == 403


def test_trainee_cannot_raise_an_order(post_order, trainee):
    assert post_order(trainee).status_code == 403


def test_event_of_another_organization_is_rejected(post_order, manager):
    assert post_order(manager, alarm_event_id=AlarmEventFactory().id).status_code == 400


@pytest.mark.parametrize(("parameter", "attribute"), [("alarm_event_id", "id"), ("alarm_id", "alarm_id")])
@pytest.mark.parametrize(("role", "expected_count"), [("tech", 1), ("contractor", 0)])
def test_alarm_filters_match_for_employees_only(
    request, create_client, organization, event, contractor, parameter, attribute, role, expected_count
):
    WorkOrderFactory(organization=organization, assignees=[contractor])
    WorkOrderFactory(organization=organization, assignees=[contractor], alarm_event=event)
    client = create_client(request.getfixturevalue(role))

    response = client.get("/work-orders", {parameter: getattr(event, attribute)})

    assert len(response.json()["results"]) == expected_count


def test_contractor_reads_nothing_of_the_alarm(create_client, post_order, manager, contractor, event):
    order_id = post_order(manager, assignee_ids=[contractor.id]).json()["id"]
    client = create_client(contractor)

    text = client.get("/work-orders").text + client.get(f"/work-orders/{order_id}").text

    assert text.count(order_id) >= 2
    assert str(event.id) not in text
    assert event.alarm.name not in text
