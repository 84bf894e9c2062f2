from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.accounts.tests.factories import GroupFactory
from gaugewalk.alarms.services.events import record_recovery, trigger_alarm
from gaugewalk.alarms.tasks import notify_due_events
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.notifications.models import Notification


@pytest.fixture
def alarm(organization, tech):
    alarm = AlarmFactory(organization=organization)
    alarm.recipients.add(tech)
    return alarm


@pytest.fixture
def count_notifications_at(time_machine):
    start_time = timezone.now()

    def count_notifications_at(minutes):
        time_machine.move_to(start_time + timedelta(minutes=minutes), tick=False)
        notify_due_events()
        return Notification.objects.count()

    time_machine.move_to(start_time, tick=False)
    return count_notifications_at


def trigger_event(alarm, **changes):
    type(alarm).objects.filter(id=alarm.id).update(**changes)
    trigger_alarm(alarm_id=alarm.id, revision=0, value=85, triggered_at=timezone.now())
    return alarm.events.order_by("triggered_at").last()


def clear_alarm(alarm):
    record_recovery(alarm_id=alarm.id, revision=0, cleared_at=timezone.now())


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
