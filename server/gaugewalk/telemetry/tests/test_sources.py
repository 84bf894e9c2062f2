import pytest
from django.db import connection

from gaugewalk.notifications.models import Notification
from gaugewalk.sites.tests.factories import DeviceFactory
from gaugewalk.telemetry.drivers.base import ServerInfo, SourceError
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.services import connections
from gaugewalk.telemetry.services.server_info import record_server_info
from gaugewalk.telemetry.services.source_status import record_source_status
from gaugewalk.telemetry.tests.factories import DataSourceFactory, TagFactory
from testing.waiting import get_free_port

SOURCE = {"name": "PLC", "kind": "opcua", "security_mode": "none"}
TAG = {"node_id": "ns=2;s=T2.Level", "name": "Level", "data_type": "number"}


@pytest.fixture
def source(organization):
    return DataSourceFactory(organization=organization, endpoint=f"opc.tcp://127.0.0.1:{get_free_port()}")


@pytest.mark.parametrize(
    "endpoint", ["opc.tcp://", "http://127.0.0.1", "opc.tcp://127.0.0.1:x", "opc.tcp://a:b@127.0.0.1"]
)
def test_malformed_endpoint_is_refused(create_client, admin, endpoint):
    response = create_client(admin).post("/datasources", {**SOURCE, "endpoint": endpoint})

    assert (response.json()["code"], response.json()["field"]) == ("endpoint_invalid", "endpoint")


def test_endpoint_outside_the_allowed_networks_is_refused(create_client, admin, settings):
    settings.DATA_SOURCE_NETWORKS = ["127.0.0.2/32"]

    response = create_client(admin).post("/datasources", {**SOURCE, "endpoint": "opc.tcp://127.0.0.1:4840"})

    assert response.json()["code"] == "network_not_allowed"


def test_manager_may_not_add_a_source(create_client, manager):
    response = create_client(manager).post("/datasources", {**SOURCE, "endpoint": "opc.tcp://127.0.0.1:4840"})

    assert response.status_code == 403


def test_connection_test_succeeds_against_a_running_server(create_client, admin, plc):
    source = DataSourceFactory(organization=admin.organization, endpoint=plc.endpoint)

    body = create_client(admin).post(f"/datasources/{source.id}/test").json()

    assert (body["status"], body["last_error"]) == ("ok", None)


def test_connection_test_does_not_end_a_collector_outage(create_client, admin, plc):
    source = DataSourceFactory(
        organization=admin.organization,
        endpoint=plc.endpoint,
        status="error",
        last_error_code="collector_down",
    )

    body = create_client(admin).post(f"/datasources/{source.id}/test").json()

    assert (body["status"], body["last_error_code"]) == ("error", "collector_down")


def test_failed_connection_tests_notify_the_admin_once(create_client, admin, source):
    client = create_client(admin)

    bodies = [client.post(f"/datasources/{source.id}/test").json() for _ in range(2)]

    assert (bodies[1]["status"], bodies[1]["last_error_code"]) == ("error", "connection_refused")
    assert Notification.objects.filter(user=admin).count() == 1


def test_browsing_lists_types_and_units(create_client, admin, plc):
    client = create_client(admin)
    path = (
        f"/datasources/{DataSourceFactory(organization=admin.organization, endpoint=plc.endpoint).id}/browse"
    )
    mixer = next(node for node in client.get(path).json()["results"] if node["name"] == "Mixer M-3")

    nodes = client.get(path, {"node_id": mixer["node_id"]}).json()["results"]

    assert {(node["name"], node["data_type"], node["unit"]) for node in nodes} == {
        ("Vibration", "number", "mm/s"),
        ("Speed", "number", "rpm"),
        ("Mode", "string", ""),
    }


def test_import_answers_in_request_order(create_client, admin, source):
    tags = [{**TAG, "node_id": f"ns=2;s={name}", "name": name} for name in "CAB"]

    response = create_client(admin).post(f"/datasources/{source.id}/tags", {"tags": tags})

    assert [tag["name"] for tag in response.json()["tags"]] == ["C", "A", "B"]


def test_importing_a_node_again_keeps_its_tag(create_client, admin, source):
    tag = TagFactory(organization=source.organization, source=source, node_id=TAG["node_id"], unit="%")

    [imported] = create_client(admin).post(f"/datasources/{source.id}/tags", {"tags": [TAG]}).json()["tags"]

    assert (imported["id"], imported["unit"]) == (str(tag.id), "%")


def test_malformed_node_id_names_its_row_and_imports_nothing(create_client, admin, source):
    tags = [TAG, {**TAG, "node_id": "level"}]

    response = create_client(admin).post(f"/datasources/{source.id}/tags", {"tags": tags})

    assert (response.json()["field"], source.tags.count()) == ("tags.1.node_id", 0)


def test_password_is_stored_encrypted_and_never_returned(create_client, admin):
    body = {"name": "PLC", "kind": "opcua", "endpoint": "127.0.0.1", "username": "a", "password": "s3cret"}

    response = create_client(admin).post("/datasources", body)

    with connection.cursor() as cursor:
        cursor.execute("SELECT password FROM telemetry_datasource")
        assert "s3cret" not in cursor.fetchone()[0] + response.text
    assert (response.json()["has_password"], response.json()["security_mode"]) == (True, "sign_and_encrypt")


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"username": "a", "password": "b"}, "password_unprotected"),
        ({"kind": "modbus", "security_mode": "sign"}, "security_mode_unsupported"),
        ({"kind": "modbus", "username": "a"}, "login_unsupported"),
        ({"kind": "mqtt", "topic_filters": ["plant/#/temp"]}, "topic_filter_invalid"),
        ({"kind": "mqtt", "endpoint": "opc.tcp://127.0.0.1"}, "endpoint_invalid"),
    ],
)
def test_settings_that_the_protocol_cannot_honour_are_refused(create_client, admin, values, expected_code):
    response = create_client(admin).post("/datasources", {**SOURCE, "endpoint": "127.0.0.1", **values})

    assert response.json()["code"] == expected_code


def test_stored_password_is_not_sent_to_a_new_endpoint(create_client, admin):
    source = DataSourceFactory(
        organization=admin.organization, security_mode="sign", username="a", password="s3cret"
    )

    response = create_client(admin).patch(f"/datasources/{source.id}", {"endpoint": "127.0.0.1:2"})

    assert response.json()["code"] == "password_required"


def test_host_that_never_answers_times_out(monkeypatch, create_client, admin, broker, start_proxy):
    monkeypatch.setattr(connections, "OPERATION_TIMEOUT_SECONDS", 0.3)
    proxy = start_proxy(broker.port)
    proxy.is_forwarding = False
    source = DataSourceFactory(organization=admin.organization, endpoint=f"127.0.0.1:{proxy.port}")

    assert create_client(admin).post(f"/datasources/{source.id}/test").json()["last_error_code"] == "timeout"


def test_port_of_another_protocol_is_named_as_such(create_client, admin, broker):
    source = DataSourceFactory(organization=admin.organization, endpoint=f"127.0.0.1:{broker.port}")

    body = create_client(admin).post(f"/datasources/{source.id}/test").json()

    assert body["last_error_code"] == "wrong_protocol"


def test_failure_from_before_an_edit_is_not_recorded(create_client, admin, source):
    create_client(admin).patch(f"/datasources/{source.id}", {"endpoint": "127.0.0.1:2"})

    record_source_status(source_id=source.id, error=SourceError("timeout", ""), revision=source.revision)

    source.refresh_from_db()
    assert source.status == "unknown"


def test_namespaces_that_swap_or_vanish_keep_their_tags(source):
    record_server_info(source_id=source.id, server_info=ServerInfo(("ua", "server", "a", "b", "c")))
    tags = [
        TagFactory(organization=source.organization, source=source, node_id=f"ns={i};s=X") for i in (2, 3, 4)
    ]

    record_server_info(source_id=source.id, server_info=ServerInfo(("ua", "server", "b", "a", "d")))

    assert [Tag.objects.get(id=tag.id).node_id for tag in tags] == ["ns=3;s=X", "ns=2;s=X", "nsu=c;s=X"]


def test_import_without_updates_refuses_a_node_that_has_a_tag(create_client, admin, source):
    TagFactory(organization=source.organization, source=source, node_id=TAG["node_id"])
    body = {"tags": [TAG], "is_update_allowed": False}

    response = create_client(admin).post(f"/datasources/{source.id}/tags", body)

    assert response.json()["code"] == "node_id_taken"


def test_node_id_of_another_tag_is_refused(create_client, admin, source):
    tag, other_tag = TagFactory.create_batch(2, organization=source.organization, source=source)

    response = create_client(admin).patch(f"/tags/{tag.id}", {"node_id": other_tag.node_id})

    assert (response.status_code, response.json()["code"]) == (409, "node_id_taken")


def test_import_refuses_a_device_of_another_organization(create_client, admin, source):
    tags = [{**TAG, "device_id": DeviceFactory().id}]

    response = create_client(admin).post(f"/datasources/{source.id}/tags", {"tags": tags})

    assert response.json()["field"] == "tags.0.device_id"
