from dataclasses import replace
from uuid import uuid4

import pytest

from gaugewalk.telemetry.drivers.base import MonitoredTag, ReadingSink, SourceError
from gaugewalk.telemetry.drivers.certificates import generate_key_pair, summarize_certificate
from gaugewalk.telemetry.drivers.mqtt import driver as mqtt_driver
from gaugewalk.telemetry.drivers.mqtt.connection import Message
from gaugewalk.telemetry.drivers.mqtt.router import MessageRouter
from gaugewalk.telemetry.tests.factories import DataSourceFactory

LOGIN = {"username": "gaugewalk", "password": "secret"}
BAD = (None, "bad")


@pytest.fixture
def driver(connect_driver, broker):
    return connect_driver("mqtt", broker.endpoint)


@pytest.fixture(scope="module")
def key_pair():
    return generate_key_pair(common_name="Broker", application_uri="urn:broker", host_name="localhost")


@pytest.fixture(scope="module")
def tls_broker(start_broker, key_pair):
    return start_broker(tls={"cert": key_pair.certificate_pem, "key": key_pair.private_key_pem}, login=LOGIN)


@pytest.fixture
def tls_options(key_pair):
    fingerprint = summarize_certificate(key_pair.load_certificate())["fingerprint"]
    return {"security_mode": "sign_and_encrypt", "server_fingerprint": fingerprint, **LOGIN}


@pytest.fixture
def browse(monkeypatch, driver):
    monkeypatch.setattr(mqtt_driver, "LISTEN_SECONDS", 0.5)
    return driver.browse_nodes


def test_json_field_is_a_value_absent_or_bad(driver, broker, topic):
    driver.monitor_tags(f"{topic}#/temp")

    broker.publish(topic, '{"temp":85}', '{"status":"x"}', '{"temp":null}', b"\xff\xfe", '{"temp":0}')

    assert driver.wait_for_readings(f"{topic}#/temp", 4) == [(85, "good"), BAD, BAD, (0, "good")]


@pytest.mark.parametrize(
    ("payload", "pointer", "data_type", "expected_value"),
    [
        (" -3.5\r\n", "", "number", -3.5),
        (b"85\0", "", "number", 85),
        ("85,5", "", "number", None),
        ("85 C", "", "number", None),
        ("inf", "", "number", None),
        ("1e999", "", "number", None),
        ('{"temp":85}', "", "number", None),
        ("ON", "", "bool", True),
        ("0", "", "bool", False),
        ("maybe", "", "bool", None),
        ("Auto", "", "string", "Auto"),
        ('{"a":[{"b/c":"7.5"}]}', "#/a/0/b~1c", "number", 7.5),
        ('{"a":NaN,"b":1}', "#/a", "number", None),
        ('{"a":NaN,"b":1}', "#/b", "number", 1),
        ('{"a":1', "#/a", "number", None),
    ],
)
def test_payload_is_read_or_bad(driver, broker, topic, payload, pointer, data_type, expected_value):
    driver.monitor_tags(topic + pointer, data_type=data_type)

    broker.publish(topic, payload)

    assert driver.wait_for_readings(topic + pointer) == [
        BAD if expected_value is None else (expected_value, "good")
    ]


def test_retained_value_is_uncertain_and_an_empty_payload_is_not_zero(driver, broker, topic):
    broker.publish(topic, "85", retain=True)
    driver.monitor_tags(topic)
    driver.wait_for_readings(topic)

    broker.publish(topic, "")

    assert driver.wait_for_readings(topic, 2) == [(85, "uncertain"), BAD]


def test_superseded_retained_value_is_not_read_again_after_reconnecting(driver, broker, topic):
    broker.publish(topic, "85", retain=True)
    driver.monitor_tags(topic)
    driver.wait_for_readings(topic)
    broker.publish(topic, "70")
    driver.wait_for_readings(topic, 2)

    driver.disconnect()
    driver.connect()
    driver.monitor_tags(topic)
    broker.publish(topic, "71")

    assert [value for value, _ in driver.wait_for_readings(topic, 3)] == [85, 70, 71]


def test_silent_tag_turns_bad_after_its_timeout(driver, topic):
    driver.monitor_tags(topic, stale_after_seconds=1)

    assert (driver.wait_for_readings(topic), driver.get_error_code(topic)) == ([BAD], "stale")


def test_tag_moved_to_another_topic_loses_its_value():
    readings = []
    router = MessageRouter(ReadingSink(readings.extend))
    tag = MonitoredTag(uuid4(), "old", "number")
    router.replace_tags([tag])
    router.handle_messages([Message("old", b"85", is_retained=False)])

    router.replace_tags([replace(tag, node_id="new")])

    assert [reading[2:] for reading in readings] == [(85, "good"), BAD]


def test_denied_topic_is_bad_with_the_reason(driver):
    driver.monitor_tags("denied")

    assert (driver.readings["denied"], driver.get_error_code("denied")) == ([BAD], "access_denied")


def test_browsing_lists_fields_with_sample_values(browse, broker, topic):
    broker.publish(f"{topic}/pump", '{"motor":{"temp":85.5},"running":true}', retain=True)
    broker.publish(f"{topic}/mode", "Auto", retain=True)
    broker.publish(f"{topic}/image", b"\xff\xd8", retain=True)

    nodes = browse(f"{topic}/#").nodes

    assert [(node.node_id.removeprefix(topic), node.data_type, node.value) for node in nodes] == [
        ("/image", None, None),
        ("/mode", "string", "Auto"),
        ("/pump#/motor/temp", "number", 85.5),
        ("/pump#/running", "bool", True),
    ]


def test_browsing_continues_after_the_cursor(browse, broker, topic):
    broker.publish(topic, '{"a":1,"b":2,"c":3}', retain=True)

    first_page = browse(topic, page_size=2)
    last_page = browse(topic, first_page.next_cursor, page_size=2)

    assert ([node.value for node in first_page.nodes + last_page.nodes], last_page.next_cursor) == (
        [1, 2, 3],
        None,
    )


def test_browsing_names_sparkplug_as_unsupported(browse, broker):
    broker.publish("spBv1.0/plant/DDATA/edge/pump", b"\x08\x55", retain=True)

    [node] = browse("spBv1.0/#").nodes

    assert (node.data_type, node.value, node.unsupported_reason) == (None, None, "sparkplug")


def test_sparkplug_topic_is_refused_by_name(create_client, admin):
    source = DataSourceFactory(organization=admin.organization, kind="mqtt")
    tag = {"node_id": "spBv1.0/plant/DDATA/edge/pump", "name": "Speed", "data_type": "number"}

    response = create_client(admin).post(f"/datasources/{source.id}/tags", {"tags": [tag]})

    assert (response.json()["code"], response.json()["field"]) == ("sparkplug_unsupported", "tags.0.node_id")


def test_pinned_tls_broker_accepts_the_login(connect_driver, tls_broker, tls_options):
    driver = connect_driver("mqtt", tls_broker.endpoint, **tls_options)

    driver.monitor_tags("plant/temp")

    assert driver.get_error_code("plant/temp") is None


@pytest.mark.parametrize(("host", "is_trusted"), [("localhost", True), ("127.0.0.1", False)])
def test_authority_is_trusted_only_for_the_name_in_the_certificate(
    monkeypatch, tmp_path, create_client, admin, tls_broker, key_pair, host, is_trusted
):
    (tmp_path / "authority.pem").write_text(key_pair.certificate_pem)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    client = create_client(admin)
    body = {"name": "Broker", "kind": "mqtt", "endpoint": f"mqtts://{host}:{tls_broker.port}", **LOGIN}
    source_id = client.post("/datasources", body).json()["id"]

    result = client.post(f"/datasources/{source_id}/test").json()

    assert result["last_error_code"] == (None if is_trusted else "certificate_unconfirmed")


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"password": "wrong"}, "credentials_rejected"),
        ({"server_fingerprint": "0" * 64}, "certificate_changed"),
        ({"security_mode": "none"}, "wrong_protocol"),
    ],
)
def test_failed_connection_names_its_cause(connect_driver, tls_broker, tls_options, options, expected_code):
    with pytest.raises(SourceError) as failure:
        connect_driver("mqtt", tls_broker.endpoint, **tls_options | options)

    assert failure.value.code == expected_code


def test_tls_to_a_plain_port_names_the_handshake(connect_driver, broker, tls_options):
    with pytest.raises(SourceError) as failure:
        connect_driver("mqtt", broker.endpoint, **tls_options)

    assert failure.value.code == "tls_failed"
