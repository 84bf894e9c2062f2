from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from gaugewalk.collector.pipeline import SourcePipeline

NOW = datetime(2026, 3, 1, 12, tzinfo=UTC)


@pytest.fixture
def get_timestamps(time_machine):
    def get_timestamps(source_timestamps):
        time_machine.move_to(NOW, tick=False)
        samples, tag_id = [], uuid4()
        pipeline = SourcePipeline(samples.extend, lambda transition: None)
        pipeline.handle_readings([(tag_id, ts, 1.0, "good") for ts in source_timestamps])
        return [sample.ts for sample in samples]

    return get_timestamps


def test_plausible_source_timestamp_is_kept(get_timestamps):
    assert get_timestamps([NOW - timedelta(seconds=59)]) == [NOW - timedelta(seconds=59)]


@pytest.mark.parametrize("source_timestamp", [None, NOW - timedelta(hours=17), NOW + timedelta(hours=1)])
def test_missing_or_skewed_timestamp_becomes_the_receipt_time(get_timestamps, source_timestamp):
    assert get_timestamps([source_timestamp]) == [NOW]


def test_timestamp_that_does_not_advance_is_made_unique(get_timestamps):
    assert get_timestamps([NOW] * 3) == [NOW + timedelta(microseconds=index) for index in range(3)]


def test_text_that_postgresql_rejects_is_sanitized():
    samples = []

    SourcePipeline(samples.extend, lambda transition: None).handle_readings(
        [(uuid4(), None, "Auto\0\ud800", "good")]
    )

    assert samples[0].value == "Auto?"


def test_suspended_process_leaves_a_gap(time_machine):
    time_machine.move_to(NOW, tick=False)
    samples = []
    pipeline = SourcePipeline(samples.extend, lambda transition: None)
    pipeline.handle_readings([(uuid4(), None, 60.0, "good")])

    time_machine.move_to(NOW + timedelta(minutes=5), tick=False)
    pipeline.trigger_due_alarms()

    assert [(sample.ts.minute, sample.value) for sample in samples] == [(0, 60), (0, None), (5, 60)]
