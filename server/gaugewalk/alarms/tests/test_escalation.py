import pytest

from gaugewalk.accounts.tests.factories import GroupFactory
from gaugewalk.alarms.services.events import acknowledge_events
from gaugewalk.alarms.tests.transitions import clear_alarm, trigger_event


@pytest.fixture(autouse=True)
def escalate_to_manager(alarm, manager, run_timers_at):
    alarm.escalation_group = GroupFactory(organization=alarm.organization)
    alarm.escalation_group.members.add(manager)
    alarm.escalation_delay_minutes = 10
    alarm.save()


def test_unacknowledged_event_escalates_once(alarm, manager, count_notifications_at):
    trigger_event(alarm)

    assert [count_notifications_at(minutes, user=manager) for minutes in (9.99, 10, 30)] == [0, 1, 1]


def test_acknowledgement_stops_the_escalation(alarm, manager, tech, count_notifications_at):
    acknowledge_events(event_ids=[trigger_event(alarm).id], actor=tech)

    assert count_notifications_at(10, user=manager) == 0


def test_urgent_event_that_cleared_unseen_escalates(alarm, manager, count_notifications_at):
    trigger_event(alarm)
    clear_alarm(alarm)

    assert count_notifications_at(10, user=manager) == 1


def test_low_priority_delay_starts_at_the_first_notification(alarm, manager, count_notifications_at):
    trigger_event(alarm, priority=3)

    assert [count_notifications_at(minutes, user=manager) for minutes in (5, 14.99, 15)] == [0, 0, 1]
