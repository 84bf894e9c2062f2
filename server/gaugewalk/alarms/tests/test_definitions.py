import pytest

from gaugewalk.accounts.models import AuditEntry
from gaugewalk.alarms.tests.factories import AlarmEventFactory, AlarmFactory
from gaugewalk.telemetry.tests.factories import TagFactory


@pytest.fixture
def alarm_body(organization, tech):
    rule = {"condition": "gt", "threshold": 80, "deadband": 2, "priority": 1}
    return {
        "name": "Hot",
        "tag_id": TagFactory(organization=organization).id,
        "recipient_ids": [tech.id],
        **rule,
    }


@pytest.fixture
def event(organization):
    return AlarmEventFactory(organization=organization)


def test_manager_creates_an_alarm(create_client, manager, tech, alarm_body):
    response = create_client(manager).post("/alarms", alarm_body)

    assert (response.status_code, response.json()["recipient_ids"]) == (201, [str(tech.id)])


@pytest.mark.parametrize(("field", "value"), [("threshold", "NaN"), ("deadband", -1), ("priority", 5)])
def test_invalid_rule_is_refused(create_client, manager, alarm_body, field, value):
    assert create_client(manager).post("/alarms", {**alarm_body, field: value}).json()["field"] == field


def test_contractor_cannot_be_a_recipient(create_client, manager, contractor, alarm_body):
    response = create_client(manager).post("/alarms", {**alarm_body, "recipient_ids": [contractor.id]})

    assert response.json()["code"] == "recipient_not_allowed"


def test_text_tag_has_no_value_alarm(create_client, manager, alarm_body):
    tag = TagFactory(organization=manager.organization, data_type="string")

    assert (
        create_client(manager).post("/alarms", {**alarm_body, "tag_id": tag.id}).json()["field"]
        == "condition"
    )


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [({"condition": "lt"}, "condition_changed"), ({"enabled": False}, "disabled"), ({"name": "Hot"}, None)],
)
def test_edit_closes_the_event_with_its_reason(create_client, manager, event, changes, expected_reason):
    create_client(manager).patch(f"/alarms/{event.alarm_id}", changes)

    event.refresh_from_db()
    assert event.clear_reason == expected_reason


def test_event_keeps_the_threshold_and_priority_that_it_triggered_with(create_client, manager, event):
    client = create_client(manager)

    client.patch(f"/alarms/{event.alarm_id}", {"threshold": 70, "priority": 3})

    body = client.get(f"/alarm-events/{event.id}").json()
    assert (body["threshold"], body["priority"]) == (80, 1)


def test_deleting_the_source_closes_its_events(create_client, admin, event):
    create_client(admin).delete(f"/datasources/{event.tag.source_id}")

    event.refresh_from_db()
    assert event.clear_reason == "archived"


@pytest.mark.parametrize(
    ("rule", "expected_status"),
    [
        ({"threshold": 1, "deadband": 0}, 201),
        ({"threshold": 80}, 400),
        ({"threshold": 1, "deadband": 2}, 400),
    ],
)
def test_boolean_alarm_must_be_able_to_trigger_and_clear(
    create_client, manager, alarm_body, rule, expected_status
):
    tag = TagFactory(organization=manager.organization, data_type="bool")

    response = create_client(manager).post(
        "/alarms", {**alarm_body, "tag_id": tag.id, "condition": "eq", **rule}
    )

    assert response.status_code == expected_status


def test_change_from_bad_quality_needs_a_threshold(create_client, manager):
    alarm = AlarmFactory(organization=manager.organization, condition="bad_quality")

    assert (
        create_client(manager).patch(f"/alarms/{alarm.id}", {"condition": "gt"}).json()["field"]
        == "threshold"
    )


def test_edit_is_audited(create_client, manager, event):
    create_client(manager).patch(f"/alarms/{event.alarm_id}", {"threshold": 90})

    [change] = AuditEntry.objects.get(actor=manager).changes
    assert (change["field"], change["before"], change["after"]) == ("threshold", "80", "90")
