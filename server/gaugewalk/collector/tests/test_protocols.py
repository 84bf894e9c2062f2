"""Each protocol through the whole collector: driver, pipeline, alarms and storage."""

import math
from datetime import UTC, datetime, timedelta

import pytest
from asyncua import Server, ua

from gaugewalk.alarms.services.definitions import create_alarm
from gaugewalk.telemetry.models import StoredSample
from gaugewalk.telemetry.tests.factories import TagFactory
from testing.waiting import get_free_port, wait_until


class BareOpcUaServer:
    """Has a variable `Value` in each namespace, and a clock that stands still."""

    def __init__(self):
        self.endpoint = f"opc.tcp://127.0.0.1:{get_free_port()}"

    async def start(self, values_by_namespace_uri):
        self._server = Server()
        await self._server.init()
        self._server.set_endpoint(self.endpoint)
        self._server.set_security_policy([ua.SecurityPolicyType.NoSecurity])
        self._server.disable_clock()
        for uri, value in values_by_namespace_uri.items():
            index = await self._server.register_namespace(uri)
            await self._server.nodes.objects.add_variable(f"ns={index};s=Value", f"{index}:Value", value)
        await self._server.start()

    async def stop(self):
        await self._server.stop()

    async def write_value(self, node_id, value, timestamp=None):
        data_value = ua.DataValue(ua.Variant(value), SourceTimestamp=timestamp)
        await self._server.write_attribute_value(ua.NodeId.from_string(node_id), data_value)


@pytest.fixture
def opcua_server(background_loop):
    server = BareOpcUaServer()
    background_loop.run(server.start({"urn:line1": 1.0}))
    yield server
    background_loop.run(server.stop())


@pytest.fixture
def add_tag(transactional_db, organization):
    def add_tag(kind, endpoint, node_id):
        return TagFactory(
            organization=organization, source__kind=kind, source__endpoint=endpoint, node_id=node_id
        )

    return add_tag


def add_high_alarm(tag, recipient):
    rule = {"condition": "gt", "threshold": 80, "deadband": 2, "priority": 1}
    values = {"name": "Hot", "tag": tag, "recipients": [recipient], **rule}
    return create_alarm(organization_id=tag.organization_id, values=values)


def list_values(tag):
    return list(
        StoredSample.objects.filter(tag_id=tag.id).order_by("ts").values_list("number_value", flat=True)
    )


def wait_for_last_value(tag, value):
    wait_until(lambda: list_values(tag)[-1:] == [value])


def wait_for_status(tag, status):
    wait_until(lambda: tag.source.refresh_from_db() or tag.source.status == status)


def test_tag_follows_its_namespace_to_another_index(opcua_server, add_tag, collector, background_loop):
    tag = add_tag("opcua", opcua_server.endpoint, "ns=2;s=Value")
    wait_for_last_value(tag, 1)

    background_loop.run(opcua_server.stop())
    background_loop.run(opcua_server.start({"urn:line2": 99.0, "urn:line1": 2.0}))

    wait_for_last_value(tag, 2)
    assert 99 not in list_values(tag)
    wait_until(lambda: tag.refresh_from_db() or tag.node_id == "ns=3;s=Value")


def test_every_change_is_stored_now_whatever_its_timestamp(opcua_server, add_tag, collector, background_loop):
    tag = add_tag("opcua", opcua_server.endpoint, "ns=2;s=Value")
    wait_for_last_value(tag, 1)
    now = datetime.now(UTC)
    timestamps = [None, None, now, now, now - timedelta(hours=17), now + timedelta(hours=1)]

    for value, timestamp in enumerate(timestamps, start=2):
        background_loop.run(opcua_server.write_value(tag.node_id, float(value), timestamp))
    background_loop.run(opcua_server.write_value(tag.node_id, math.inf))

    wait_for_last_value(tag, None)
    recent_samples = StoredSample.objects.filter(
        tag_id=tag.id, ts__range=(now - timedelta(minutes=5), datetime.now(UTC))
    )
    assert (list_values(tag), recent_samples.count()) == ([1, 2, 3, 4, 5, 6, 7, None], 8)


def test_connection_test_reports_clock_skew(create_client, admin, opcua_server, add_tag, background_loop):
    source = add_tag("opcua", opcua_server.endpoint, "ns=2;s=Value").source
    skews = []

    for hours in (-17, 1):
        server_time = datetime.now(UTC) + timedelta(hours=hours)
        background_loop.run(opcua_server.write_value("i=2258", server_time))
        skews.append(create_client(admin).post(f"/datasources/{source.id}/test").json()["clock_skew_seconds"])

    assert skews == pytest.approx([-17 * 3600, 3600], abs=30)


def test_nan_during_an_alarm_is_bad_and_keeps_the_alarm(
    create_client, tech, modbus_device, add_tag, collector
):
    modbus_device.set_registers(0, 0x42AA, 0x0000)
    tag = add_tag("modbus", modbus_device.endpoint, "holding:0?type=float32")
    alarm = add_high_alarm(tag, tech)
    wait_until(alarm.events.exists)

    modbus_device.set_registers(0, 0x7FC0, 0x0000)

    wait_for_last_value(tag, None)
    sample = create_client(tech).get(f"/tags/{tag.id}").json()["latest_sample"]
    assert (sample["value"], sample["quality"], alarm.events.get().cleared_at) == (None, "bad", None)


def test_corrected_address_takes_effect_and_clears_the_reason(
    create_client, admin, modbus_device, add_tag, collector
):
    modbus_device.set_registers(0, 803)
    tag = add_tag("modbus", modbus_device.endpoint, "holding:1")
    wait_until(lambda: tag.refresh_from_db() or tag.error_code == "node_not_found")

    create_client(admin).patch(f"/tags/{tag.id}", {"node_id": "40001?scale=0.1"})

    wait_for_last_value(tag, 80.3)
    wait_until(lambda: tag.refresh_from_db() or tag.error_code is None)


def test_silent_source_delays_no_other(modbus_device, start_proxy, add_tag, collector):
    proxy = start_proxy(modbus_device.port)
    proxy.is_forwarding = False
    silent_tags = [add_tag(kind, f"127.0.0.1:{proxy.port}", "i=1") for kind in ("opcua", "mqtt")]
    modbus_device.set_registers(0, 7)

    wait_for_last_value(add_tag("modbus", modbus_device.endpoint, "holding:0"), 7)

    assert [list_values(tag) for tag in silent_tags] == [[], []]


def test_subscriptions_return_after_a_broker_restart(admin, start_broker, add_tag, collector, get_pushes):
    broker = start_broker()
    tag = add_tag("mqtt", broker.endpoint, "plant/temp")
    wait_for_status(tag, "ok")

    broker.stop()
    wait_for_status(tag, "error")
    broker.start()
    wait_for_status(tag, "ok")
    broker.publish("plant/temp", "85")

    wait_for_last_value(tag, 85)
    assert [push["title"] for push in get_pushes(admin)] == [
        "Pump house PLC is offline",
        "Pump house PLC is back online",
    ]


def test_retained_value_raises_one_event_across_a_restart(tech, broker, topic, add_tag, collector):
    broker.publish(topic, "85", retain=True)
    tag = add_tag("mqtt", broker.endpoint, topic)
    alarm = add_high_alarm(tag, tech)
    wait_until(alarm.events.exists)

    collector.stop()
    collector.start()
    wait_until(lambda: list_values(tag).count(85) == 2)
    broker.publish(topic, "")

    wait_for_last_value(tag, None)
    assert alarm.events.get().cleared_at is None


def test_two_sources_and_a_test_share_a_broker(create_client, admin, broker, topic, add_tag, collector):
    tags = [add_tag("mqtt", broker.endpoint, topic) for _ in range(2)]
    for tag in tags:
        wait_for_status(tag, "ok")

    broker.publish(topic, "1")
    create_client(admin).post(f"/datasources/{tags[0].source_id}/test")
    broker.publish(topic, "2")

    for tag in tags:
        wait_for_last_value(tag, 2)
        assert list_values(tag) == [1, 2]
