"""The collector's outputs while every write fails, and afterwards."""

from datetime import timedelta

import pytest
from django.db import OperationalError
from django.utils import timezone

from gaugewalk.alarms.evaluator import AlarmPhase, PhaseChange
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.collector import outputs, transitions
from gaugewalk.collector.pipeline import AlarmTransition
from gaugewalk.notifications.models import Notification
from gaugewalk.telemetry.samples import Sample
from testing.waiting import wait_until


@pytest.fixture
def alarm(transactional_db, organization, tech):
    alarm = AlarmFactory(organization=organization)
    alarm.recipients.add(tech)
    return alarm


@pytest.fixture
def end_outage(monkeypatch):
    store_transition = transitions._store_transition

    def fail_write(queued):
        raise OperationalError("The connection was refused.")

    monkeypatch.setattr(transitions, "STALL_TIMEOUT_SECONDS", 0.5)
    monkeypatch.setattr(transitions, "_store_transition", fail_write)
    return lambda: monkeypatch.setattr(transitions, "_store_transition", store_transition)


@pytest.fixture
def add_transitions(alarm, background_loop, end_outage):
    writer = transitions.TransitionWriter()
    future = background_loop.start(writer.run())
    wait_until(lambda: writer._outage_notifier._alarms)

    async def add_transitions(phases):
        for phase in phases:
            writer.add_transition(AlarmTransition(alarm.id, 0, 1, PhaseChange(phase, timezone.now(), 85.0)))

    yield lambda *phases: background_loop.run(add_transitions(phases))
    future.cancel()


def test_recipient_is_notified_during_the_outage_and_not_again(
    alarm, tech, connect_socket, add_transitions, end_outage, get_pushes
):
    socket = connect_socket(tech)

    add_transitions(AlarmPhase.ACTIVE)
    [sent] = wait_until(lambda: socket.events["notification:new"])
    end_outage()

    stored = wait_until(Notification.objects.first)
    assert (sent["id"], sent["target_id"]) == (str(stored.id), str(alarm.events.get().id))
    assert get_pushes(tech) == []


def test_overflowing_transitions_are_reported_and_the_last_state_is_kept(
    alarm, admin, add_transitions, end_outage, monkeypatch
):
    monkeypatch.setattr(transitions, "MAX_BUFFERED_TRANSITION_COUNT", 1)

    add_transitions(AlarmPhase.ACTIVE, AlarmPhase.NORMAL, AlarmPhase.ACTIVE, AlarmPhase.NORMAL)
    end_outage()

    assert wait_until(Notification.objects.filter(user=admin).first).body.endswith("not recorded: 2.")
    assert wait_until(lambda: alarm.events.get().state == "cleared")


def test_overflowing_samples_are_counted_for_admins(alarm, admin, background_loop, monkeypatch):
    monkeypatch.setattr(outputs, "MAX_BUFFERED_SAMPLE_COUNT", 2)
    writer = outputs.SampleWriter()
    for index in range(10):
        writer.add_samples([Sample(alarm.tag_id, timezone.now() + timedelta(seconds=index), 1.0, "good")])

    background_loop.run(writer.flush())

    assert Notification.objects.get(user=admin).body.endswith("Values not recorded: 7.")
