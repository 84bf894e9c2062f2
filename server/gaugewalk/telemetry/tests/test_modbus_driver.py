import pytest

from gaugewalk.telemetry.drivers.base import NodeIdError, SourceError
from gaugewalk.telemetry.drivers.modbus import connection
from gaugewalk.telemetry.drivers.modbus.points import parse_point
from gaugewalk.telemetry.tests.factories import DataSourceFactory
from testing.waiting import get_free_port


@pytest.fixture
def driver(connect_driver, modbus_device):
    return connect_driver("modbus", modbus_device.endpoint, sampling_interval_ms=20)


@pytest.fixture
def browse(create_client, admin, modbus_device):
    source = DataSourceFactory(
        organization=admin.organization, kind="modbus", endpoint=modbus_device.endpoint
    )
    return lambda **query: create_client(admin).get(f"/datasources/{source.id}/browse", query).json()


@pytest.mark.parametrize(
    ("words", "options", "expected_value"),
    [
        ([0xDA77, 0xFB41], "type=float32&order=DCBA", pytest.approx(31.4335, abs=1e-4)),
        ([0x0000, 0x42AA], "type=float32&order=CDAB", 85),
        ([0xAA42, 0x0000], "type=float32&order=BADC", 85),
        ([0x42A0, 0x999A], "type=float32", 80.3),
        ([0xFFFF], "type=int16&scale=0.1", -0.1),
        ([0xFFFF], "", 65535),
        ([803], "scale=0.1&offset=-40", 40.3),
        ([0xFFFF, 0xFFFE], "type=int32", -2),
        ([0x0002, 0x0001], "type=uint32&order=CDAB", 0x10002),
        ([4, 3, 2, 0], "type=uint64&order=CDAB", 0x2_0003_0004),
        ([0xFFFF] * 4, "type=int64", -1),
        ([0x4055, 0x4000, 0, 0], "type=float64", 85),
        ([0b1000], "bit=3", 1),
        ([0x8000, 0], "type=uint32&bit=31", 1),
    ],
)
def test_registers_are_decoded(driver, modbus_device, words, options, expected_value):
    modbus_device.set_registers(10, *words)

    driver.monitor_tags(f"holding:10?{options}")

    assert driver.wait_for_readings(f"holding:10?{options}") == [(expected_value, "good")]


@pytest.mark.parametrize("words", [[0x7FC0, 0x0000], [0x7F80, 0x0000]], ids=["NaN", "infinity"])
def test_value_that_is_not_finite_is_bad(driver, modbus_device, words):
    modbus_device.set_registers(0, *words)

    driver.monitor_tags("holding:0?type=float32")

    assert driver.wait_for_readings("holding:0?type=float32") == [(None, "bad")]


@pytest.mark.parametrize("table", ["coil", "discrete", "input", "holding"])
def test_each_table_is_read(driver, modbus_device, table):
    modbus_device.set_registers(2, 0, 1, table=table)

    driver.monitor_tags(f"{table}:2", f"{table}:3", data_type="bool")

    assert driver.wait_for_readings(f"{table}:3") == [(True, "good")]
    assert driver.readings[f"{table}:2"] == [(False, "good")]


def test_restored_tag_is_reported_with_an_unchanged_value(driver, modbus_device):
    modbus_device.set_registers(0, 1, 5)
    driver.monitor_tags("holding:0", "holding:1")
    driver.wait_for_readings("holding:1")
    driver.monitor_tags("holding:0")

    driver.monitor_tags("holding:0", "holding:1")

    assert driver.wait_for_readings("holding:1", 2) == [(5, "good"), (5, "good")]


def test_only_changes_are_reported(driver, modbus_device):
    modbus_device.set_registers(0, 1, 5)
    driver.monitor_tags("holding:0", "holding:1")

    modbus_device.set_registers(0, 2)

    assert driver.wait_for_readings("holding:0", 2) == [(1, "good"), (2, "good")]
    assert driver.readings["holding:1"] == [(5, "good")]


def test_neighbouring_tags_share_requests_of_at_most_125_registers(driver, modbus_device):
    modbus_device.set_registers(0, *range(200))

    driver.monitor_tags(*(f"holding:{address}" for address in range(200)))

    driver.wait_for_readings("holding:199")
    assert set(modbus_device.requests) == {(0, 125), (125, 75)}


def test_tags_on_both_sides_of_an_absent_address_are_read(driver, modbus_device):
    modbus_device.set_registers(100, 1)
    modbus_device.set_registers(102, 2, 3)
    node_ids = ["holding:100", "holding:102", "holding:103"]

    driver.monitor_tags(*node_ids)

    assert [driver.wait_for_readings(node_id) for node_id in node_ids] == [[(i, "good")] for i in (1, 2, 3)]


def test_blocks_shrink_to_the_devices_limit(driver, modbus_device):
    modbus_device.max_count = 50
    modbus_device.set_registers(0, *range(120))

    driver.monitor_tags(*(f"holding:{address}" for address in range(120)))

    assert [driver.wait_for_readings(f"holding:{i}") for i in range(120)] == [
        [(i, "good")] for i in range(120)
    ]


@pytest.mark.parametrize(
    ("node_id", "expected_code"),
    [
        ("holding:1", "node_not_found"),
        ("holding:0?unit_id=9", "unit_not_responding"),
        ("holding:500", "read_ignored"),
    ],
)
def test_failed_read_marks_only_its_own_tag_bad(
    monkeypatch, connect_driver, modbus_device, node_id, expected_code
):
    monkeypatch.setattr(connection, "REQUEST_TIMEOUT_SECONDS", 0.5)
    modbus_device.set_registers(0, 7)
    modbus_device.ignored_addresses = {500}
    driver = connect_driver("modbus", modbus_device.endpoint)

    driver.monitor_tags("holding:0", node_id)

    assert (driver.wait_for_readings(node_id), driver.get_error_code(node_id)) == (
        [(None, "bad")],
        expected_code,
    )
    assert driver.readings["holding:0"] == [(7, "good")]


def test_gateway_without_the_unit_is_a_source_error(connect_driver, modbus_device):
    driver = connect_driver("modbus", modbus_device.endpoint, unit_id=9)

    with pytest.raises(SourceError, match="unit 9 does not answer"):
        driver.monitor_tags()


def test_closed_port_is_reported_as_refused(connect_driver):
    with pytest.raises(SourceError) as failure:
        connect_driver("modbus", f"modbus://127.0.0.1:{get_free_port()}")

    assert failure.value.code == "connection_refused"


def test_device_that_stops_is_a_source_error(driver, modbus_device, background_loop):
    modbus_device.set_registers(0, 1)
    driver.monitor_tags("holding:0")

    background_loop.run(modbus_device.server.shutdown())

    with pytest.raises(SourceError):
        driver.wait_until(lambda: False)


def test_preview_decodes_all_four_byte_orders(browse, modbus_device):
    modbus_device.set_registers(0, 0x0000, 0x42AA)

    nodes = browse(node_id="holding:0?type=float32")["results"]

    assert [node["name"] for node in nodes] == ["ABCD", "CDAB", "BADC", "DCBA"]
    assert (nodes[1]["node_id"], nodes[1]["value"]) == ("holding:0?type=float32&order=CDAB", 85)


def test_reference_number_40001_previews_address_0(browse, modbus_device):
    modbus_device.set_registers(0, 111, 222)

    node = browse(node_id="40001")["results"][0]

    assert (node["node_id"], node["value"]) == ("holding:0", 111)


def test_browsing_a_range_shows_values_and_gaps(browse, modbus_device):
    modbus_device.set_registers(100, 1)
    modbus_device.set_registers(102, 2, 3)

    page = browse(node_id="holding", cursor="100", page_size=4)

    assert [(node["name"], node["value"]) for node in page["results"]] == [
        ("40101", 1),
        ("40102", None),
        ("40103", 2),
        ("40104", 3),
    ]
    assert "cursor=104" in page["next"]


@pytest.mark.parametrize(
    ("node_id", "expected_node_id"),
    [
        ("holding:40001", "holding:40001"),
        ("465536", "holding:65535"),
        ("30010", "input:9"),
        ("00001", "coil:0"),
        ("Holding:1?ORDER=cdab&scale=1.0&type=FLOAT32", "holding:1?type=float32&order=CDAB"),
        ("holding:1?scale=1e2&offset=-0.50", "holding:1?scale=100&offset=-0.5"),
    ],
)
def test_node_id_has_one_stored_spelling(node_id, expected_node_id):
    assert parse_point(node_id).format_node_id() == expected_node_id


@pytest.mark.parametrize(
    "node_id",
    [
        "100",
        "40000",
        "holding:65535?type=float32",
        "holding:0?bit=16",
        "holding:0?scale=0,1",
        "holding:0?scale=0",
        "holding:0?tpye=int16",
        "coil:0?type=int16",
    ],
)
def test_malformed_node_id_is_refused(node_id):
    with pytest.raises(NodeIdError):
        parse_point(node_id)
