from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.alarms.tests.factories import AlarmEventFactory, AlarmFactory
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory


def get_past_time(hours):
    return timezone.now() - timedelta(hours=hours)


@pytest.fixture
def get_handover(create_client, tech):
    return lambda: create_client(tech).get("/handover", {"since": get_past_time(8).isoformat()}).json()


def test_repeats_of_an_alarm_are_one_row(organization, get_handover):
    alarm = AlarmFactory(organization=organization)
    events = [
        AlarmEventFactory(
            organization=organization,
            alarm=alarm,
            triggered_at=get_past_time(hours),
            cleared_at=timezone.now(),
        )
        for hours in (1, 2, 9)
    ]

    [row] = get_handover()["triggered_alarms"]

    assert (row["event_count"], row["last_event_id"]) == (2, str(events[0].id))


def test_alarm_from_before_the_shift_is_still_listed_as_open(organization, get_handover):
    AlarmEventFactory(organization=organization, triggered_at=get_past_time(30))

    counts = get_handover()["counts"]

    assert (counts["open_events"], counts["triggered_alarms"]) == (1, 0)


def test_only_work_completed_in_the_shift_is_done(organization, get_handover):
    orders = [
        CompletedWorkOrderFactory(organization=organization, completed_at=get_past_time(hours))
        for hours in (1, 9)
    ]

    assert [order["id"] for order in get_handover()["completed_work_orders"]] == [str(orders[0].id)]


def test_open_work_is_started_or_due_in_the_next_shift(organization, get_handover):
    for state, hours in (("assigned", -11), ("assigned", -13), ("in_progress", -48)):
        WorkOrderFactory(organization=organization, state=state, due_at=get_past_time(hours))

    assert get_handover()["counts"]["open_work_orders"] == 2


def test_contractor_gets_no_handover(create_client, contractor):
    assert (
        create_client(contractor).get("/handover", {"since": get_past_time(8).isoformat()}).status_code == 403
    )
