import pytest

from gaugewalk.accounts.tests.factories import GroupFactory
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)


def list_gap_ids(client, kind, query=""):
    return [row["id"] for row in client.get(f"/staffing-gaps?{query}").json()[kind]]


def test_deactivation_exposes_only_open_work_with_no_other_assignee(client, organization, tech, manager):
    sole_assignment = WorkOrderFactory(organization=organization, assignees=[tech])
    WorkOrderFactory(organization=organization, assignees=[tech, manager])
    WorkOrderFactory(organization=organization, assignees=[tech], state="cancelled")

    client.patch(f"/users/{tech.id}", {"active": False})

    assert list_gap_ids(client, "work_orders") == [str(sole_assignment.id)]


def test_demotion_exposes_an_alarm_with_no_other_responder(client, organization, tech, manager):
    unstaffed_alarm, staffed_alarm = AlarmFactory.create_batch(2, organization=organization)
    unstaffed_alarm.recipients.add(tech)
    staffed_alarm.recipients.add(tech)
    staffed_alarm.groups.create(organization=organization, name="Leads").members.add(manager)

    client.patch(f"/users/{tech.id}", {"role": "trainee"})

    assert list_gap_ids(client, "alarms") == [str(unstaffed_alarm.id)]


def test_preview_lists_what_depends_on_one_active_user(client, organization, tech):
    alarm, _unrelated_alarm = AlarmFactory.create_batch(2, organization=organization)
    group = GroupFactory(organization=organization)
    group.members.add(tech)
    alarm.groups.add(group)

    assert list_gap_ids(client, "alarms", f"user_id={tech.id}") == [str(alarm.id)]


def test_tech_may_not_read_the_gaps(create_client, tech):
    assert create_client(tech).get("/staffing-gaps").status_code == 403
