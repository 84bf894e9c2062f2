"""Modbus has no directory. The tree is made up: tables, their addresses, and each address's byte orders."""

import time
from dataclasses import replace

from gaugewalk.telemetry.drivers.base import BrowsedNode, BrowsePage, NodeIdError, parse_offset_cursor
from gaugewalk.telemetry.drivers.modbus.blocks import MAX_REGISTER_COUNT
from gaugewalk.telemetry.drivers.modbus.connection import ModbusConnection, ReadRefusedError
from gaugewalk.telemetry.drivers.modbus.points import (
    ADDRESS_COUNT,
    BIT_TABLES,
    BYTE_ORDERS,
    Point,
    parse_point,
)
from gaugewalk.telemetry.models import DataType

TABLE_NAMES = {
    "holding": "Holding registers",
    "input": "Input registers",
    "coil": "Coils",
    "discrete": "Discrete inputs",
}
# Finding the gaps in a sparse range takes up to two requests an address. A slow device gets a short page.
PAGE_TIME_LIMIT_SECONDS = 4


async def browse_children(
    connection: ModbusConnection, unit_id: int, parent_node_id: str | None, cursor: str, page_size: int
) -> BrowsePage:
    if parent_node_id is None:
        return BrowsePage(
            [BrowsedNode(table, name, has_children=True) for table, name in TABLE_NAMES.items()]
        )
    if parent_node_id in TABLE_NAMES:
        return await _list_addresses(
            connection, unit_id, parent_node_id, parse_offset_cursor(cursor), page_size
        )
    return await _list_byte_orders(connection, unit_id, parse_point(parent_node_id))


async def _list_addresses(
    connection: ModbusConnection, unit_id: int, table: str, start_address: int, page_size: int
) -> BrowsePage:
    deadline = time.monotonic() + PAGE_TIME_LIMIT_SECONDS
    end_address = min(start_address + page_size, ADDRESS_COUNT)
    nodes: list[BrowsedNode] = []
    address, count = start_address, MAX_REGISTER_COUNT
    while address < end_address and (not nodes or time.monotonic() < deadline):
        count = min(count, end_address - address, MAX_REGISTER_COUNT)
        try:
            words = await connection.read_block(unit_id, table, address, count)
        except ReadRefusedError as error:
            if count > 1:
                count //= 2
                continue
            point = Point(table, address)
            name = point.format_reference_number()
            nodes.append(BrowsedNode(point.format_node_id(), name, unsupported_reason=error.code))
            address += 1
            continue
        for word in words:
            point = Point(table, address)
            nodes.append(_describe_point(point, point.format_reference_number(), [word]))
            address += 1
        count *= 2
    return BrowsePage(nodes, str(address) if address < ADDRESS_COUNT else None)


async def _list_byte_orders(connection: ModbusConnection, default_unit_id: int, point: Point) -> BrowsePage:
    unit_id = default_unit_id if point.unit_id is None else point.unit_id
    try:
        words = await connection.read_block(
            unit_id, point.table, point.address, point.end_address - point.address
        )
    except ReadRefusedError as error:
        raise NodeIdError(f"The device refused to read {point.format_node_id()}.", code=error.code) from error
    orders = BYTE_ORDERS[:1] if point.table in BIT_TABLES else BYTE_ORDERS
    return BrowsePage([_describe_point(replace(point, byte_order=order), order, words) for order in orders])


def _describe_point(point: Point, name: str, words: list[int]) -> BrowsedNode:
    data_type = DataType.BOOL if point.is_bit else DataType.NUMBER
    return BrowsedNode(point.format_node_id(), name, data_type, value=point.decode_value(words))
