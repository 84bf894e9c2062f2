from datetime import UTC, datetime, timedelta

import pytest

from gaugewalk.alarms.tests.factories import AlarmEventFactory, AlarmFactory
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory, WorkOrderFactory

NOW = datetime(2026, 3, 10, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def get_report(create_client, manager):
    return lambda day_count=7: create_client(manager).get("/reports", {"day_count": day_count}).json()


@pytest.fixture
def add_event(organization):
    alarm = AlarmFactory(organization=organization)

    def add_event(triggered_at, **values):
        values = {"alarm": alarm, "cleared_at": triggered_at + SECOND, **values}
        return AlarmEventFactory(organization=organization, triggered_at=triggered_at, **values)

    return add_event


def test_time_to_acknowledge_is_the_mean_over_events_not_days(add_event, get_report):
    for age, seconds in ((HOUR, 10), (2 * HOUR, 20), (48 * HOUR, 150)):
        add_event(NOW - age, ack_at=NOW - age + seconds * SECOND)
    add_event(NOW - 3 * HOUR)

    assert get_report()["total"]["mean_acknowledgement_seconds"] == 60


def test_time_to_repair_runs_from_the_trigger_to_completion(organization, add_event, get_report):
    CompletedWorkOrderFactory(
        organization=organization, alarm_event=add_event(NOW - 3 * HOUR), completed_at=NOW - HOUR
    )
    CompletedWorkOrderFactory(organization=organization, completed_at=NOW)

    assert get_report()["total"]["mean_repair_seconds"] == 7200


def test_completion_at_the_due_time_is_on_time(organization, get_report):
    for due_at in (NOW + HOUR, NOW, NOW, NOW - SECOND):
        CompletedWorkOrderFactory(organization=organization, completed_at=NOW, due_at=due_at)

    assert get_report()["total"]["on_time_ratio"] == 0.75


def test_overdue_counts_open_orders_past_their_due_time(organization, get_report):
    for state, due_at in (("assigned", NOW - HOUR), ("cancelled", NOW - HOUR), ("assigned", NOW + HOUR)):
        WorkOrderFactory(organization=organization, state=state, due_at=due_at)

    assert get_report()["overdue_count"] == 1


def test_rate_divides_unshelved_events_by_the_elapsed_time(add_event, get_report):
    for index in range(18):
        add_event(NOW - HOUR - index * SECOND)
    add_event(NOW - 2 * HOUR, is_shelved=True)

    # Twelve hours have passed today: 72 intervals of 10 minutes.
    assert get_report(1)["alarms_per_10_minutes"] == 0.25


def test_days_are_those_of_the_organizations_time_zone(organization, add_event, get_report):
    organization.time_zone = "America/Chicago"
    organization.save()
    add_event(datetime(2026, 3, 10, 4, 59, tzinfo=UTC))  # 23:59 on 9 March, in daylight-saving time.

    assert [(span["date"], span["event_count"]) for span in get_report(2)["spans"]] == [
        ("2026-03-09", 1),
        ("2026-03-10", 0),
    ]


@pytest.mark.parametrize(
    ("offsets", "expected_counts"), [((0, 30, 60), [1]), ((0, 30, 61), []), ((0, 5, 10, 15), [2])]
)
def test_three_events_within_a_minute_are_chatter(add_event, get_report, offsets, expected_counts):
    for offset in offsets:
        add_event(NOW - HOUR + offset * SECOND)

    assert [alarm["count"] for alarm in get_report()["chattering"]] == expected_counts


def test_stale_counts_events_active_for_over_a_day(add_event, get_report):
    add_event(NOW - 100 * HOUR, cleared_at=NOW - 75 * HOUR)
    add_event(NOW - 50 * HOUR, cleared_at=NOW - 26 * HOUR)
    add_event(NOW - 1000 * HOUR, cleared_at=None)

    assert [alarm["count"] for alarm in get_report()["stale"]] == [2]


def test_most_frequent_alarm_comes_first(organization, add_event, get_report):
    noisy_alarm = AlarmFactory(organization=organization, name="Noisy")
    add_event(NOW - HOUR)
    for age in (2, 3):
        add_event(NOW - age * HOUR, alarm=noisy_alarm)

    assert [(alarm["name"], alarm["count"]) for alarm in get_report()["frequent"]] == [
        ("Noisy", 2),
        ("Bearing temperature high", 1),
    ]


def test_export_has_one_row_a_day(create_client, manager, add_event):
    add_event(NOW - HOUR)

    response = create_client(manager).get("/reports/export", {"day_count": 2})

    assert response.getvalue().decode("utf-8-sig").splitlines()[1:] == [
        "2026-03-09,0,,0,0,",
        "2026-03-10,1,,0,0,",
    ]


@pytest.mark.parametrize("path", ["/reports", "/reports/export"])
def test_tech_gets_no_report(create_client, tech, path):
    assert create_client(tech).get(path).status_code == 403
