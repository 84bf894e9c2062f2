from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from gaugewalk.triggers.recurrence import Recurrence
from gaugewalk.triggers.tasks import create_calendar_orders
from gaugewalk.work_orders.models import WorkOrder

DAILY = {"kind": "calendar", "starts_at": "2027-03-26T07:00Z", "interval": 1, "interval_unit": "days"}


def format_time(instant):
    return f"{instant:%Y-%m-%dT%H:%M}Z"


def list_due_times():
    return [format_time(order.due_at) for order in WorkOrder.objects.order_by("number")]


# In 2027 Berlin is at UTC+2 from 28 March 01:00 UTC to 31 October 01:00 UTC, and at UTC+1 otherwise.
@pytest.mark.parametrize(
    ("interval", "unit", "expected_times"),
    [
        pytest.param(1, "days", ["2027-03-27T07:00Z", "2027-03-28T06:00Z"], id="summer time starts"),
        pytest.param(2, "weeks", ["2027-10-18T06:00Z", "2027-11-01T07:00Z"], id="summer time ends"),
        pytest.param(
            1, "days", ["2027-03-27T01:30Z", "2027-03-28T01:30Z", "2027-03-29T00:30Z"], id="skipped 02:30"
        ),
        pytest.param(
            1, "days", ["2027-10-30T00:30Z", "2027-10-31T00:30Z", "2027-11-01T01:30Z"], id="repeated 02:30"
        ),
        pytest.param(
            1,
            "months",
            ["2027-01-31T07:00Z", "2027-02-28T07:00Z", "2027-03-31T06:00Z", "2027-04-30T06:00Z"],
            id="month end",
        ),
        pytest.param(3, "months", ["2027-11-30T07:00Z", "2028-02-29T07:00Z"], id="leap year"),
        pytest.param(1, "months", ["2027-02-28T23:30Z", "2027-03-31T22:30Z"], id="local first of month"),
    ],
)
def test_occurrences_keep_the_local_time(interval, unit, expected_times):
    starts_at = datetime.fromisoformat(expected_times[0])
    recurrence = Recurrence(starts_at, interval, unit, ZoneInfo("Europe/Berlin"))

    times = [format_time(recurrence.get_occurrence(index)) for index in range(len(expected_times))]

    assert times == expected_times


@pytest.fixture
def trigger(time_machine, organization, post_trigger):
    """Daily at 08:00 in Berlin from 26 March 2027, due after one hour."""
    time_machine.move_to("2027-03-25T12:00Z")
    organization.time_zone = "Europe/Berlin"
    organization.save()
    return post_trigger(**DAILY, due_after_hours=1).json()


def test_no_order_precedes_its_occurrence(trigger, time_machine):
    time_machine.move_to("2027-03-26T06:59Z")

    create_calendar_orders()

    assert list_due_times() == []


def test_downtime_creates_each_missed_order_once(trigger, time_machine):
    time_machine.move_to("2027-03-28T12:00Z")

    create_calendar_orders()
    create_calendar_orders()

    assert list_due_times() == ["2027-03-26T08:00Z", "2027-03-27T08:00Z", "2027-03-28T07:00Z"]


def test_occurrences_while_disabled_are_skipped(trigger, patch_trigger, time_machine):
    patch_trigger(trigger, enabled=False)
    time_machine.move_to("2027-03-28T12:00Z")
    create_calendar_orders()

    next_time = patch_trigger(trigger, enabled=True).json()["next_occurrence_at"]
    create_calendar_orders()

    assert (list_due_times(), next_time[:16]) == ([], "2027-03-29T06:00")


def test_past_start_creates_no_backlog(trigger, patch_trigger):
    response = patch_trigger(trigger, starts_at="2027-01-04T07:00Z", interval_unit="weeks")
    create_calendar_orders()

    assert (list_due_times(), response.json()["next_occurrence_at"][:16]) == ([], "2027-03-29T06:00")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("interval", 0),
        ("interval", 1000),
        ("interval_unit", "counts"),
        ("starts_at", None),
        ("starts_at", "9999-01-01T00:00Z"),
        ("assignee_ids", []),
    ],
)
def test_invalid_schedule_names_its_field(post_trigger, field, value):
    response = post_trigger(**{**DAILY, field: value})

    assert (response.status_code, response.json()["field"]) == (400, field)
