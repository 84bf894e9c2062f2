import pytest

from gaugewalk.alarms.services.events import acknowledge_events
from gaugewalk.alarms.tests.transitions import clear_alarm, trigger_event
from gaugewalk.notifications.models import Notification


@pytest.fixture
def raise_events(alarm, run_timers_at):
    def raise_events(event_count, priority=2):
        for _ in range(event_count):
            event = trigger_event(alarm, priority=priority)
            clear_alarm(alarm)
        return event

    return raise_events


def test_notifications_after_the_tenth_become_one_summary(raise_events, count_notifications_at):
    raise_events(14)

    assert [count_notifications_at(minutes) for minutes in (0.5, 1, 5)] == [10, 11, 11]
    assert Notification.objects.latest("created_at").title == "Alarm flood: 4 more"


def test_priority_1_is_never_deferred(raise_events):
    raise_events(12)

    event = raise_events(1, priority=1)

    assert Notification.objects.filter(target_id=event.id).exists()


def test_flood_of_one_recipient_does_not_defer_for_another(alarm, manager, raise_events):
    raise_events(10)
    alarm.recipients.add(manager)

    event = raise_events(1)

    assert Notification.objects.get(target_id=event.id).user == manager


def test_flood_ends_after_ten_minutes(raise_events, run_timers_at):
    raise_events(10)
    run_timers_at(10)

    event = raise_events(1)

    assert Notification.objects.filter(target_id=event.id).exists()


def test_acknowledged_event_is_left_out_of_the_summary(raise_events, tech, count_notifications_at):
    acknowledge_events(event_ids=[raise_events(11).id], actor=tech)

    assert count_notifications_at(1) == 10
