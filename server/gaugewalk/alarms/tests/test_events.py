from django.db import connection

from gaugewalk.accounts.tests.factories import GroupFactory
from gaugewalk.alarms.signals import alarm_triggered
from gaugewalk.alarms.tests.factories import AlarmEventFactory
from gaugewalk.alarms.tests.transitions import clear_alarm, trigger_event
from gaugewalk.notifications.models import Notification


def test_urgent_alarm_notifies_at_once(alarm, tech):
    trigger_event(alarm, priority=2)

    notification = Notification.objects.get()
    assert (notification.user, notification.body) == (tech, "Priority 2 · Bearing temperature · 85 °C")


def test_group_members_who_may_respond_are_notified_once(alarm, tech, manager, trainee):
    group = GroupFactory(organization=alarm.organization)
    group.members.set([tech, manager, trainee])
    alarm.groups.add(group)

    trigger_event(alarm)

    assert sorted(Notification.objects.values_list("user__role", flat=True)) == ["manager", "tech"]


def test_low_priority_alarm_notifies_once_after_five_minutes(alarm, count_notifications_at):
    trigger_event(alarm, priority=3)

    assert [count_notifications_at(minutes) for minutes in (3, 4.99, 5, 20)] == [0, 0, 1, 1]


def test_clearing_restarts_the_five_minutes(alarm, count_notifications_at):
    trigger_event(alarm, priority=3)
    count_notifications_at(2)
    clear_alarm(alarm)
    count_notifications_at(4)
    trigger_event(alarm)

    assert [count_notifications_at(minutes) for minutes in (5, 8.99, 9)] == [0, 0, 1]


def test_active_alarm_raises_no_second_event(alarm):
    trigger_event(alarm)
    trigger_event(alarm)

    assert alarm.events.count() == 1


def test_transition_of_an_outdated_rule_is_discarded(alarm):
    assert trigger_event(alarm, revision=1) is None


def test_first_acknowledgement_wins(create_client, alarm, tech, manager):
    path = f"/alarm-events/{trigger_event(alarm).id}/acknowledge"
    first = create_client(tech).post(path).json()

    second = create_client(manager).post(path).json()

    assert (second["state"], second["ack_by"], second["ack_at"]) == (
        "acknowledged",
        str(tech.id),
        first["ack_at"],
    )


def test_acknowledgement_cancels_the_email(create_client, alarm, manager):
    create_client(manager).post(f"/alarm-events/{trigger_event(alarm).id}/acknowledge")

    assert Notification.objects.get().email_due_at is None


def test_trainee_may_not_acknowledge(create_client, alarm, trainee):
    assert (
        create_client(trainee).post(f"/alarm-events/{trigger_event(alarm).id}/acknowledge").status_code == 403
    )


def test_active_filter_includes_acknowledged_events(create_client, alarm, tech):
    client = create_client(tech)
    client.post(f"/alarm-events/{trigger_event(alarm).id}/acknowledge")

    assert len(client.get("/alarm-events?state=active").json()["results"]) == 1


def test_cleared_event_stays_open_until_acknowledged(create_client, alarm, tech):
    client, event = create_client(tech), trigger_event(alarm)
    clear_alarm(alarm)
    open_before = client.get("/alarm-events?state=open").json()["results"]

    client.post(f"/alarm-events/{event.id}/acknowledge")

    assert (len(open_before), client.get("/alarm-events?state=open").json()["results"]) == (1, [])


def test_acknowledgement_keeps_its_note(create_client, alarm, tech):
    path = f"/alarm-events/{trigger_event(alarm).id}/acknowledge"

    assert create_client(tech).post(path, {"note": "On my way"}).json()["ack_note"] == "On my way"


def test_several_events_are_acknowledged_at_once(create_client, tech):
    event_ids = [AlarmEventFactory(organization=tech.organization).id for _ in range(3)]

    response = create_client(tech).post("/alarm-events/acknowledge", {"event_ids": event_ids})

    assert [event["state"] for event in response.json()["events"]] == ["acknowledged"] * 3


def test_event_of_another_organization_fails_the_whole_acknowledgement(create_client, alarm, tech):
    event = trigger_event(alarm)
    body = {"event_ids": [event.id, AlarmEventFactory().id]}

    response = create_client(tech).post("/alarm-events/acknowledge", body)

    assert (response.status_code, alarm.events.get().ack_at) == (404, None)


def test_failing_receiver_does_not_lose_the_event(alarm):
    def execute_invalid_query(**kwargs):
        connection.cursor().execute("SELECT 1 / 0")

    alarm_triggered.connect(execute_invalid_query)
    event = trigger_event(alarm)
    alarm_triggered.disconnect(execute_invalid_query)

    assert Notification.objects.get().target_id == event.id
