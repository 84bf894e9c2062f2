from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.telemetry.models import CollectorLease
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import BAD, GOOD, Sample
from gaugewalk.telemetry.tests.factories import TagFactory
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.triggers.tasks import create_meter_orders
from gaugewalk.work_orders.models import WorkOrder

HOUR = timedelta(hours=1)


@pytest.fixture
def tag(organization, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return TagFactory(organization=organization)


@pytest.fixture
def hold_values(tag, time_machine):
    """Return a function that stores each value and holds it for an hour. None is a bad sample."""

    def hold_values(*values):
        for value in values:
            store_samples([Sample(tag.id, timezone.now(), value, BAD if value is None else GOOD)])
            time_machine.shift(HOUR)

    return hold_values


@pytest.fixture
def create_meter(post_trigger, tag):
    def create_meter(interval, unit):
        return post_trigger(kind="meter", tag_id=tag.id, interval=interval, interval_unit=unit).json()

    return create_meter


def evaluate_meter():
    """Return the order count and the progress after an evaluation."""
    create_meter_orders()
    return WorkOrder.objects.count(), WorkOrderTrigger.objects.get().meter_progress


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        pytest.param([5099], (0, 99), id="below the interval"),
        pytest.param([5100], (1, 0), id="at the interval"),
        pytest.param([5070, 10, 45], (1, 15), id="reset"),
        pytest.param([5040, None, 5090], (0, 90), id="outage"),
        pytest.param([5040, 5039], (0, 40), id="correction"),
        pytest.param([5150, 5320], (3, 20), id="missed intervals"),
        pytest.param([4_000_000_000], (10, 0), id="implausible value"),
    ],
)
def test_counter_from_5000_creates_an_order_every_100(create_meter, hold_values, values, expected):
    hold_values(5000)
    create_meter(100, "counts")

    hold_values(*values)

    assert evaluate_meter() == expected


def test_repeated_evaluation_counts_each_sample_once(create_meter, hold_values):
    create_meter(100, "counts")
    for value in (500, 560, 620, 30):
        hold_values(value)
        evaluate_meter()

    assert evaluate_meter() == (1, 50)


def test_run_hours_exclude_stops_and_outages(create_meter, hold_values):
    create_meter(3, "run_hours")

    hold_values(1, 1, 0, 0, 1, None, 1)

    assert evaluate_meter() == (1, 1)


def test_run_hours_start_when_the_trigger_is_created(create_meter, hold_values, time_machine):
    hold_values(1)
    create_meter(3, "run_hours")

    time_machine.shift(2 * HOUR)

    assert evaluate_meter() == (0, 2)


def test_run_hours_end_where_the_collector_stopped(create_meter, hold_values, tag, time_machine):
    create_meter(3, "run_hours")
    hold_values(1)
    CollectorLease.objects.create(
        source=tag.source, collected_until=timezone.now(), expires_at=timezone.now()
    )

    time_machine.shift(10 * HOUR)

    assert evaluate_meter() == (0, 1)


def test_new_interval_keeps_the_progress(create_meter, patch_trigger, hold_values):
    trigger = create_meter(100, "counts")
    hold_values(0, 60)
    evaluate_meter()

    patch_trigger(trigger, interval=200)

    assert evaluate_meter() == (0, 60)


def test_text_tag_is_rejected(create_meter, tag):
    tag.data_type = "string"
    tag.save()

    assert create_meter(100, "counts")["code"] == "meter_tag_is_text"
