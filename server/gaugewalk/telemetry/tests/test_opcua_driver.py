"""Against node-opcua, an implementation that shares no code with the client, with security on."""

import hashlib

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.certificates import KeyPair, generate_key_pair
from gaugewalk.telemetry.models import ClientCertificate, DataSource
from gaugewalk.telemetry.services.connections import get_client_key_pair
from gaugewalk.telemetry.tests.factories import DataSourceFactory
from testing.waiting import wait_until

TEMPERATURE = "ns=2;s=Temperature"


@pytest.fixture(scope="module")
def fingerprint(secure_plc):
    return hashlib.sha256(bytes.fromhex(secure_plc.send_command("getCertificate"))).hexdigest()


@pytest.fixture(scope="module")
def trusted_key_pair(secure_plc):
    key_pair = generate_key_pair(common_name="Test", application_uri="urn:test", host_name="test")
    secure_plc.send_command("trustCertificate", key_pair.load_certificate().public_bytes(Encoding.DER).hex())
    return key_pair


@pytest.fixture
def connect(connect_driver, secure_plc, fingerprint, trusted_key_pair):
    def connect(endpoint=secure_plc.endpoint, **options):
        defaults = {
            "security_mode": "sign_and_encrypt",
            "server_fingerprint": fingerprint,
            "client_key_pair": trusted_key_pair,
        }
        return connect_driver("opcua", endpoint, **defaults | options)

    return connect


@pytest.fixture
def source(organization, secure_plc):
    return DataSourceFactory(
        organization=organization, endpoint=secure_plc.endpoint, security_mode="sign_and_encrypt"
    )


@pytest.mark.parametrize("security_mode", ["sign", "sign_and_encrypt"])
@pytest.mark.parametrize("login", [{}, {"username": "operator", "password": "pässword"}])
def test_secure_session_reads_a_float_as_the_plc_displays_it(connect, security_mode, login):
    driver = connect(security_mode=security_mode, **login)

    driver.monitor_tags(TEMPERATURE)

    assert driver.wait_for_readings(TEMPERATURE) == [(80.3, "good")]


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"username": "operator", "password": "wrong"}, "credentials_rejected"),
        ({"server_fingerprint": "0" * 64}, "certificate_changed"),
        ({"security_mode": "none"}, "security_mode_unavailable"),
    ],
)
def test_failed_connection_names_its_cause_and_leaves_no_session(connect, secure_plc, options, expected_code):
    with pytest.raises(SourceError) as failure:
        connect(**options)

    assert (failure.value.code, secure_plc.send_command("getSessionCount")) == (expected_code, 0)


def test_secure_mode_is_not_downgraded_for_a_server_without_it(connect, plc):
    with pytest.raises(SourceError, match=r"It offers: None \(None\)"):
        connect(plc.endpoint)


def test_first_test_offers_the_servers_certificate_without_notifying(
    create_client, admin, source, fingerprint
):
    body = create_client(admin).post(f"/datasources/{source.id}/test").json()

    assert body["last_error_code"] == "certificate_unconfirmed"
    assert body["offered_certificate"]["fingerprint"] == fingerprint
    assert create_client(admin).get("/notifications").json()["results"] == []


def test_server_accepts_the_downloaded_certificate_once_trusted(
    create_client, admin, source, secure_plc, fingerprint
):
    client = create_client(admin)
    client.patch(f"/datasources/{source.id}", {"server_fingerprint": fingerprint.upper()})
    rejected = client.post(f"/datasources/{source.id}/test").json()

    certificate = client.get("/datasources/client-certificate/download").content
    secure_plc.send_command("trustCertificate", certificate.hex())

    assert rejected["last_error_code"] == "certificate_rejected"
    assert client.post(f"/datasources/{source.id}/test").json()["status"] == "ok"
    assert DataSource.objects.get().security_mode == "sign_and_encrypt"


def test_repeated_connections_and_dropped_links_leak_no_session(
    connect, secure_plc, start_proxy, background_loop
):
    proxy = start_proxy(secure_plc.port)
    driver = connect(f"opc.tcp://127.0.0.1:{proxy.port}")
    for _ in range(10):
        connect().disconnect()

    for _ in range(5):
        driver.monitor_tags(TEMPERATURE)
        background_loop.run(proxy.drop_connections())
        with pytest.raises(SourceError):
            driver.wait_until(lambda: False)
        driver.disconnect()
        driver.connect()

    assert secure_plc.send_command("getSessionCount") == 1


def test_entered_address_is_used_instead_of_the_advertised_one(
    connect, secure_plc, start_proxy, background_loop
):
    proxy = start_proxy(secure_plc.port)
    driver = connect(f"opc.tcp://127.0.0.1:{proxy.port}")
    driver.monitor_tags(TEMPERATURE)
    driver.wait_for_readings(TEMPERATURE)

    background_loop.run(proxy.drop_connections())

    with pytest.raises(SourceError, match="lost"):
        driver.wait_until(lambda: False)
    driver.disconnect()
    driver.connect()  # Closes the orphaned session on the shared server.


def test_client_certificate_is_the_same_in_every_process(organization):
    assert get_client_key_pair(organization.id) == KeyPair(
        *ClientCertificate.objects.values_list("certificate_pem", "private_key_pem").get()
    )


def test_tags_beyond_the_servers_limit_are_bad_with_the_reason(connect, secure_plc):
    node_ids = [f"ns=2;s=Tag{index}" for index in range(2500)]
    driver = connect()

    driver.monitor_tags(*node_ids)

    wait_until(lambda: len(driver.readings) == 2500)
    assert [driver.readings[node_id] for node_id in node_ids[:2000]] == [[(i, "good")] for i in range(2000)]
    assert {driver.get_error_code(node_id) for node_id in node_ids[2000:]} == {"too_many_tags"}


@pytest.mark.parametrize(
    ("node_id", "expected_code"),
    [("ns=2;s=Absent", "node_not_found"), ("nsu=urn:absent;s=Temperature", "namespace_missing")],
)
def test_unknown_node_is_bad_with_the_reason(connect, node_id, expected_code):
    driver = connect()

    driver.monitor_tags(node_id)

    assert (driver.readings[node_id], driver.get_error_code(node_id)) == ([(None, "bad")], expected_code)


def test_browsing_offers_scalars_and_marks_the_rest_unsupported(connect):
    nodes = connect().browse_nodes("ns=2;s=Pump").nodes

    assert {
        node.name: (node.data_type, node.value, node.unit, node.unsupported_reason) for node in nodes
    } == {
        "Temperature": ("number", 80.3, "°C", None),
        "Running": ("bool", True, "", None),
        "State": ("number", 3, "", None),
        "Spectrum": (None, None, "", "array"),
        "Limits": (None, None, "", "complex_type"),
    }


def test_browsing_pages_through_continuation_points(connect):
    driver = connect()

    first_page = driver.browse_nodes("ns=2;s=Bulk", cursor="2350")
    last_page = driver.browse_nodes("ns=2;s=Bulk", cursor=first_page.next_cursor)

    assert [node.name for node in first_page.nodes + last_page.nodes] == [
        f"Tag{i}" for i in range(2350, 2500)
    ]
    assert last_page.next_cursor is None
