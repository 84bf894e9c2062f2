import pytest

from gaugewalk.notifications.models import Notification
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
