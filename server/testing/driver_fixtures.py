"""Loopback servers of each protocol, and a driver that runs without the collector."""

import asyncio
from collections import defaultdict
from pathlib import Path
from uuid import uuid4

import pytest
from paho.mqtt import publish
from pymodbus.constants import ExcCodes
from pymodbus.server import ModbusTcpServer
from pymodbus.simulator import DataType, SimData, SimDevice

from dev.simulator.mqtt_server import BROKER_SCRIPT_PATH
from dev.simulator.node_process import NodeProcess
from gaugewalk.telemetry.drivers.base import ConnectionSettings, MonitoredTag, ReadingSink
from gaugewalk.telemetry.drivers.registry import create_driver
from testing.tcp_proxy import TcpProxy
from testing.waiting import get_free_port, wait_until

TABLES_BY_FUNCTION_CODE = {1: "coil", 2: "discrete", 3: "holding", 4: "input"}


class RunningDriver:
    """Keeps the readings of each node id in `readings`, as (value, quality)."""

    def __init__(self, background_loop, settings):
        self._loop = background_loop
        self.driver = create_driver(settings)
        self.sink = ReadingSink(self._store_readings)
        self.readings = defaultdict(list)
        self._tag_ids = defaultdict(uuid4)
        self._node_ids = {}

    def connect(self):
        self._loop.run(self.driver.connect())

    def disconnect(self):
        self._loop.run(self.driver.disconnect())

    def monitor_tags(self, *node_ids, data_type="number", **options):
        tags = [MonitoredTag(self._tag_ids[node_id], node_id, data_type, **options) for node_id in node_ids]
        self._node_ids |= {tag.id: tag.node_id for tag in tags}
        self._loop.run(self.driver.monitor_tags(tags, self.sink))

    def browse_nodes(self, node_id=None, cursor="", page_size=100):
        return self._loop.run(self.driver.browse_nodes(node_id, cursor, page_size))

    def wait_until(self, get_result):
        return wait_until(lambda: self._loop.run(self.driver.maintain_connection()) or get_result())

    def wait_for_readings(self, node_id, count=1):
        self.wait_until(lambda: len(self.readings[node_id]) >= count)
        return self.readings[node_id]

    def get_error_code(self, node_id):
        return self.sink.error_codes.get(self._tag_ids[node_id])

    def _store_readings(self, readings):
        for tag_id, _, value, quality in readings:
            self.readings[self._node_ids[tag_id]].append((value, quality))


class Broker:
    def __init__(self, background_loop, **options):
        self._loop = background_loop
        self.port = get_free_port()
        self.endpoint = f"mqtt://127.0.0.1:{self.port}"
        self._process = NodeProcess(BROKER_SCRIPT_PATH, {"port": self.port, **options})

    def start(self):
        self._loop.run(self._process.start())

    def stop(self):
        self._loop.run(self._process.stop())

    def publish(self, topic, *payloads, retain=False):
        publish.multiple([(topic, payload, 1, retain) for payload in payloads], "127.0.0.1", self.port)


class ModbusDevice:
    """Unit 1. It has only the addresses in `tables`, and reads at most `max_count` of them a request."""

    def __init__(self, background_loop):
        self._loop = background_loop
        self.port = get_free_port()
        self.endpoint = f"modbus://127.0.0.1:{self.port}"
        self.tables = {table: {} for table in TABLES_BY_FUNCTION_CODE.values()}
        self.max_count = 125
        self.ignored_addresses = set()
        self.requests = []

    def set_registers(self, address, *words, table="holding"):
        self.tables[table] = self.tables[table] | dict(enumerate(words, start=address))

    async def start(self):
        bits = [SimData(0, count=64, values=False, datatype=DataType.BITS)]
        registers = [SimData(0, count=1000, values=0, datatype=DataType.REGISTERS)]
        unit = SimDevice(1, (bits, bits, registers, registers), action=self._serve_request)
        absent_units = SimDevice(0, registers, action=self._report_gateway_timeout)
        self.server = ModbusTcpServer([unit, absent_units], address=("127.0.0.1", self.port))
        await self.server.serve_forever(background=True)

    async def _serve_request(self, function_code, start_address, address, count, registers, written_values):
        table = self.tables[TABLES_BY_FUNCTION_CODE[function_code]]
        self.requests.append((address, count))
        if function_code <= 2:
            registers[0] = sum(bit << index for index, bit in table.items())
            return None
        if address in self.ignored_addresses:
            raise asyncio.CancelledError
        if count > self.max_count:
            return ExcCodes.ILLEGAL_VALUE
        if any(index not in table for index in range(address, address + count)):
            return ExcCodes.ILLEGAL_ADDRESS
        registers[address : address + count] = [table[index] for index in range(address, address + count)]
        return None

    async def _report_gateway_timeout(self, *request):
        return ExcCodes.GATEWAY_NO_RESPONSE


class SecurePlc:
    """The node-opcua server of opcua_server.mjs."""

    def __init__(self, background_loop, pki_directory):
        self._loop = background_loop
        self.port = get_free_port()
        self.endpoint = f"opc.tcp://127.0.0.1:{self.port}"
        options = {"port": self.port, "pkiDirectory": str(pki_directory)}
        self.process = NodeProcess(Path(__file__).with_name("opcua_server.mjs"), options)

    def send_command(self, *command):
        return self._loop.run(self.process.send_command(*command))


@pytest.fixture
def connect_driver(background_loop):
    """Return a function that connects a `RunningDriver` with the given `ConnectionSettings` fields."""
    drivers = []

    def connect_driver(kind, endpoint, **options):
        drivers.append(RunningDriver(background_loop, ConnectionSettings(kind, endpoint, **options)))
        drivers[-1].connect()
        return drivers[-1]

    yield connect_driver
    for driver in drivers:
        driver.disconnect()


@pytest.fixture
def start_proxy(background_loop):
    proxies = []

    def start_proxy(target_port):
        proxies.append(TcpProxy(target_port))
        background_loop.run(proxies[-1].start())
        return proxies[-1]

    yield start_proxy
    for proxy in proxies:
        background_loop.run(proxy.stop())


@pytest.fixture(scope="session")
def start_broker(background_loop):
    brokers = []

    def start_broker(**options):
        brokers.append(Broker(background_loop, **options))
        brokers[-1].start()
        return brokers[-1]

    yield start_broker
    for broker in brokers:
        broker.stop()


@pytest.fixture(scope="session")
def broker(start_broker):
    """Shared by all tests, so each publishes under its own `topic`."""
    return start_broker(deniedTopic="denied")


@pytest.fixture
def topic():
    return f"test/{uuid4().hex}"


@pytest.fixture
def modbus_device(background_loop):
    device = ModbusDevice(background_loop)
    background_loop.run(device.start())
    yield device
    background_loop.run(device.server.shutdown())


@pytest.fixture(scope="session")
def secure_plc(background_loop, tmp_path_factory):
    plc = SecurePlc(background_loop, tmp_path_factory.mktemp("pki"))
    background_loop.start(plc.process.start()).result(timeout=180)
    yield plc
    background_loop.run(plc.process.stop())
