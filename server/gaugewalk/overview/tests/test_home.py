from django.utils import timezone

from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


def test_new_admin_sees_zero_counts_and_nothing_set_up(create_client, admin):
    home = create_client(admin).get("/home").json()

    assert (home["active_alarm_count"], home["open_work_order_count"], home["unread_message_count"]) == (
        0,
        0,
        0,
    )
    assert set(home["setup"].values()) == {False}


def test_active_count_covers_every_uncleared_event(create_client, organization, tech):
    AlarmEventFactory(organization=organization, priority=3)
    AlarmEventFactory(organization=organization, priority=2, ack_at=timezone.now())
    AlarmEventFactory(organization=organization, priority=1, cleared_at=timezone.now())

    home = create_client(tech).get("/home").json()

    assert (home["active_alarm_count"], home["highest_alarm_priority"]) == (2, 2)


def test_unacknowledged_active_events_come_first(create_client, organization, tech):
    AlarmEventFactory(organization=organization, priority=1, cleared_at=timezone.now())
    AlarmEventFactory(organization=organization, priority=2, ack_at=timezone.now())
    AlarmEventFactory(organization=organization, priority=3)

    assert [event["priority"] for event in create_client(tech).get("/home").json()["alarm_events"]] == [
        3,
        2,
        1,
    ]


def test_contractor_learns_nothing_of_alarms_or_sources(create_client, organization, contractor):
    AlarmEventFactory(organization=organization)

    home = create_client(contractor).get("/home").json()

    assert (home["active_alarm_count"], home["alarm_events"], home["source_count"]) == (0, [], 0)


def test_work_count_covers_the_users_own_open_orders(create_client, organization, manager, tech):
    for state in ("draft", "assigned", "in_progress", "completed", "cancelled"):
        WorkOrderFactory(organization=organization, assignees=[manager], state=state)
    WorkOrderFactory(organization=organization, assignees=[tech])

    assert create_client(manager).get("/home").json()["open_work_order_count"] == 2
