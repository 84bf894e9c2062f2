"""From a real OPC UA server, through the collector, to the API and sockets."""

from datetime import timedelta

from django.utils import timezone

from gaugewalk.alarms.models import Alarm
from gaugewalk.alarms.tasks import notify_due_events
from gaugewalk.telemetry.models import StoredSample
from gaugewalk.telemetry.services.sources import archive_tags
from testing.live_fixtures import RunningCollector
from testing.waiting import wait_until


def test_crossed_limit_reaches_the_recipients_socket(alarm, collector, connect_socket, tech, write_values):
    socket = connect_socket(tech)

    write_values(85)

    [event] = wait_until(lambda: socket.events["alarm:event"])
    [notification] = wait_until(lambda: socket.events["notification:new"])
    assert (event["state"], event["value"], notification["target_id"]) == ("active", 85, event["id"])


def test_chatter_inside_the_deadband_raises_one_event(alarm, collector, write_values):
    write_values(60)

    write_values(*[80.1, 79.9] * 100, 70)

    wait_until(lambda: alarm.events.exclude(cleared_at=None).exists())
    assert alarm.events.count() == 1


def test_excursion_that_nobody_saw_is_listed_as_unacknowledged(
    alarm, collector, create_client, tech, write_values
):
    write_values(60)

    write_values(85, 70)

    wait_until(lambda: alarm.events.exclude(cleared_at=None).exists())
    [event] = create_client(tech).get("/alarm-events?state=open").json()["results"]
    assert (event["state"], event["ack_at"]) == ("cleared", None)


def test_restart_keeps_an_acknowledged_event_and_pushes_nothing(
    alarm, collector, create_client, tech, write_values, get_pushes
):
    write_values(85)
    event = wait_until(alarm.events.first)
    create_client(tech).post(f"/alarm-events/{event.id}/acknowledge")

    collector.stop()
    collector.start()
    write_values(86)
    collector.stop()

    assert [(row.id, row.state) for row in alarm.events.all()] == [(event.id, "acknowledged")]
    assert len(get_pushes(tech)) == 1


def test_restart_keeps_the_five_minute_timer(
    add_alarm, collector, tech, write_values, get_pushes, time_machine
):
    alarm = add_alarm(priority=3)
    write_values(85)
    triggered_at = wait_until(alarm.events.first).triggered_at
    collector.stop()
    time_machine.move_to(triggered_at + timedelta(minutes=3))
    collector.start()
    write_values(86)
    notify_due_events()
    push_count_at_minute_3 = len(get_pushes(tech))

    time_machine.move_to(triggered_at + timedelta(minutes=5))
    notify_due_events()

    assert (push_count_at_minute_3, len(get_pushes(tech))) == (0, 1)


def test_new_alarm_is_evaluated_against_the_latest_sample(collector, add_alarm, write_values):
    write_values(85)

    assert wait_until(add_alarm().events.first).value == 85


def test_two_collectors_store_each_sample_once(tag, collector, background_loop, write_values):
    second_collector = RunningCollector(background_loop)
    second_collector.start()
    start_time = timezone.now()
    write_values(60)

    write_values(61)
    second_collector.stop()

    assert StoredSample.objects.filter(tag_id=tag.id, ts__gte=start_time, number_value=61).count() == 1


def test_restart_keeps_the_on_delay(add_alarm, collector, write_values, time_machine):
    alarm = add_alarm(on_delay_seconds=600)
    write_values(85)
    pending_since = wait_until(lambda: Alarm.objects.get().pending_since)
    collector.stop()

    time_machine.move_to(pending_since + timedelta(seconds=599))
    collector.start()

    assert wait_until(alarm.events.first).triggered_at >= pending_since + timedelta(seconds=600)


def test_restart_leaves_a_gap_in_a_steady_value(tag, collector, write_values, wait_for_value):
    write_values(60)
    collector.stop()
    wait_for_value(None)

    collector.start()
    wait_for_value(60)

    values = StoredSample.objects.filter(tag_id=tag.id).order_by("ts").values_list("number_value", flat=True)
    assert list(values)[-3:] == [60, None, 60]


def test_archived_tag_ends_with_a_gap(tag, collector, write_values, wait_for_value):
    write_values(60)

    archive_tags(source_id=tag.source_id, tag_ids=[tag.id])

    wait_for_value(None)
    assert StoredSample.objects.filter(tag_id=tag.id).latest("ts").quality == "bad"
