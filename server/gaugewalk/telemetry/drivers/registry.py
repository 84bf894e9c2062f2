"""Selects the driver and the node id syntax of a source's protocol."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from gaugewalk.telemetry.drivers.base import ConnectionSettings, Driver, NodeIdError
from gaugewalk.telemetry.drivers.modbus.driver import ModbusDriver
from gaugewalk.telemetry.drivers.modbus.points import parse_point
from gaugewalk.telemetry.drivers.mqtt.driver import MqttDriver
from gaugewalk.telemetry.drivers.mqtt.node_ids import parse_topic_field
from gaugewalk.telemetry.drivers.opcua.driver import OpcUaDriver
from gaugewalk.telemetry.drivers.opcua.node_ids import convert_to_index_form, parse_node_id
from gaugewalk.telemetry.models import DataSource, DataType, SourceKind

DRIVER_CLASSES: dict[str, Callable[[ConnectionSettings], Driver]] = {
    SourceKind.OPCUA: OpcUaDriver,
    SourceKind.MQTT: MqttDriver,
    SourceKind.MODBUS: ModbusDriver,
}


def create_driver(settings: ConnectionSettings) -> Driver:
    return DRIVER_CLASSES[settings.kind](settings)


@asynccontextmanager
async def open_connection(driver: Driver) -> AsyncIterator[Driver]:
    try:
        await driver.connect()
        yield driver
    finally:
        await driver.disconnect()


def normalize_node_id(source: DataSource, node_id: str, data_type: str) -> str:
    """Return the one spelling under which `source` stores `node_id`, or raise `NodeIdError`."""
    if source.kind == SourceKind.MQTT:
        return parse_topic_field(node_id).format_node_id()
    if source.kind == SourceKind.MODBUS:
        if data_type == DataType.STRING:
            raise NodeIdError("A Modbus tag has data_type number or bool.", code="data_type_unsupported")
        return parse_point(node_id).format_node_id()
    node_id = convert_to_index_form(node_id, source.namespace_uris)
    parsed_node_id = parse_node_id(node_id)
    return node_id if parsed_node_id is None else parsed_node_id.to_string()
