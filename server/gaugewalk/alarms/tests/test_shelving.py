import pytest

from gaugewalk.accounts.models import AuditEntry
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.alarms.tests.transitions import clear_alarm, trigger_event
from gaugewalk.notifications.models import Notification


@pytest.fixture
def shelve_alarm(create_client, alarm, tech, run_timers_at):
    def shelve_alarm(user=tech, **values):
        body = {"duration_minutes": 60, "reason": "Sensor loose", **values}
        return create_client(user).post(f"/alarms/{alarm.id}/shelve", body)

    return shelve_alarm


@pytest.fixture
def list_open_events(create_client, tech):
    return lambda: create_client(tech).get("/alarm-events?state=open").json()["results"]


def test_shelved_list_names_who_and_why(create_client, shelve_alarm, tech):
    AlarmFactory(organization=tech.organization)
    shelve_alarm()

    [row] = create_client(tech).get("/alarms?is_shelved=true").json()["results"]

    assert (row["shelved_by_name"], row["shelve_reason"]) == (tech.display_name, "Sensor loose")


@pytest.mark.parametrize(
    ("field", "value"), [("duration_minutes", 1441), ("duration_minutes", 0), ("reason", " ")]
)
def test_shelving_needs_a_reason_and_at_most_a_day(shelve_alarm, field, value):
    assert shelve_alarm(**{field: value}).json()["field"] == field


def test_trainee_may_not_shelve(shelve_alarm, trainee):
    assert shelve_alarm(trainee).status_code == 403


def test_shelving_takes_the_active_event_off_the_open_list(alarm, shelve_alarm, list_open_events):
    trigger_event(alarm)

    shelve_alarm()

    assert list_open_events() == []


def test_shelved_alarm_records_its_event_and_notifies_nobody(alarm, shelve_alarm, count_notifications_at):
    shelve_alarm()

    event = trigger_event(alarm)

    assert (event.is_shelved, count_notifications_at(59)) == (True, 0)


def test_expiry_notifies_if_still_in_alarm(alarm, shelve_alarm, run_timers_at, list_open_events):
    shelve_alarm()
    trigger_event(alarm)

    run_timers_at(60)

    assert Notification.objects.get().title == "Still in alarm after shelving: Bearing temperature high"
    assert len(list_open_events()) == 1


def test_expiry_is_silent_after_recovery(alarm, shelve_alarm, count_notifications_at, list_open_events):
    shelve_alarm()
    trigger_event(alarm)
    clear_alarm(alarm)

    assert (count_notifications_at(60), list_open_events()) == (0, [])


def test_shelving_and_unshelving_are_audited(create_client, alarm, shelve_alarm, tech):
    shelve_alarm()

    create_client(tech).post(f"/alarms/{alarm.id}/unshelve")

    assert set(AuditEntry.objects.values_list("action", flat=True)) == {"shelved", "unshelved"}
