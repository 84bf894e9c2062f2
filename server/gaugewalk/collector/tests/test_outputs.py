import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.db import OperationalError

from gaugewalk.alarms.evaluator import AlarmPhase, PhaseChange
from gaugewalk.collector import outputs, transitions
from gaugewalk.collector.pipeline import AlarmTransition
from gaugewalk.telemetry.samples import Sample
from testing.waiting import wait_until

START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


def fail_to_store(samples):
    raise OperationalError("The disk is full.")


def test_failing_sample_write_stops_neither_alarms_nor_history(
    alarm, collector, plc, write_values, wait_for_value
):
    write_values(60)

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(outputs, "store_samples", fail_to_store)
        plc.write_value("P101.BearingTemperature", 85.0)
        event = wait_until(alarm.events.first)

    wait_for_value(85)
    assert event.value == 85


def test_overflow_of_the_buffer_is_stored_as_a_gap(transactional_db, monkeypatch):
    stored_samples, tag_id, writer = [], uuid4(), outputs.SampleWriter()
    monkeypatch.setattr(outputs, "store_samples", stored_samples.extend)
    monkeypatch.setattr(outputs, "MAX_BUFFERED_SAMPLE_COUNT", 2)
    for index in range(6):
        writer.add_samples([Sample(tag_id, START_TIME + timedelta(seconds=index), float(index), "good")])

    asyncio.run(writer.flush())

    assert [(sample.ts.second, sample.value) for sample in stored_samples] == [
        (0, 0),
        (1, 1),
        (2, None),
        (5, 5),
    ]


def test_priority_1_transition_overtakes_a_backlog(transactional_db, monkeypatch):
    stored_transitions, writer = [], transitions.TransitionWriter()
    monkeypatch.setattr(
        transitions, "_store_transition", lambda queued: stored_transitions.append(queued.transition)
    )
    for priority in (3, 2, 1):
        writer.add_transition(
            AlarmTransition(uuid4(), 0, priority, PhaseChange(AlarmPhase.ACTIVE, START_TIME, 85.0))
        )

    async def store_transitions():
        task = asyncio.create_task(writer.run())
        await writer.flush()
        task.cancel()

    asyncio.run(store_transitions())

    assert [transition.priority for transition in stored_transitions] == [1, 2, 3]
