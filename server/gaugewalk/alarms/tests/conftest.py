from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms import tasks
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.notifications.models import Notification


@pytest.fixture
def alarm(organization, tech):
    alarm = AlarmFactory(organization=organization)
    alarm.recipients.add(tech)
    return alarm


@pytest.fixture
def run_timers_at(time_machine):
    """Stop the clock, and return a function that moves it to a minute and runs the periodic tasks."""
    start_time = timezone.now()

    def run_timers_at(minutes):
        time_machine.move_to(start_time + timedelta(minutes=minutes), tick=False)
        tasks.unshelve_expired_alarms()
        tasks.notify_due_events()
        tasks.escalate_due_events()
        tasks.send_flood_summaries()

    time_machine.move_to(start_time, tick=False)
    return run_timers_at


@pytest.fixture
def count_notifications_at(run_timers_at):
    def count_notifications_at(minutes, **conditions):
        run_timers_at(minutes)
        return Notification.objects.filter(**conditions).count()

    return count_notifications_at
