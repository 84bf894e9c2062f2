"""A Modbus node id, such as `holding:100?type=float32&order=CDAB&scale=0.1`, and how it decodes."""

import math
import re
import struct
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import parse_qsl

import numpy as np

from gaugewalk.telemetry.drivers.base import NodeIdError

# The first digit of a reference number, as device manuals print it: 40001 is holding register 0.
TABLES_BY_PREFIX = {"0": "coil", "1": "discrete", "3": "input", "4": "holding"}
BIT_TABLES = ("coil", "discrete")
STRUCT_FORMATS = {
    "int16": ">h",
    "uint16": ">H",
    "int32": ">i",
    "uint32": ">I",
    "float32": ">f",
    "int64": ">q",
    "uint64": ">Q",
    "float64": ">d",
}
# A is the most significant byte. The letters are in the order of transmission.
BYTE_ORDERS = ("ABCD", "CDAB", "BADC", "DCBA")
ADDRESS_COUNT = 65_536
MAX_UNIT_ID = 255

LITERAL_ADDRESS_PATTERN = re.compile(r"(coil|discrete|input|holding):([0-9]{1,5})")
REFERENCE_NUMBER_PATTERN = re.compile(r"([0134])([0-9]{4,5})")
DECIMAL_PATTERN = re.compile(r"-?([0-9]{1,20}(\.[0-9]{0,20})?|\.[0-9]{1,20})([eE]-?[0-9]{1,2})?")


@dataclass(frozen=True)
class Point:
    table: str
    # Zero-based, as on the wire.
    address: int
    value_type: str = "uint16"
    byte_order: str = "ABCD"
    bit_index: int | None = None
    scale: Decimal = Decimal(1)
    offset: Decimal = Decimal(0)
    # None for the unit of the source.
    unit_id: int | None = None

    @property
    def is_bit(self) -> bool:
        return self.table in BIT_TABLES or self.bit_index is not None

    @property
    def end_address(self) -> int:
        return self.address + struct.calcsize(STRUCT_FORMATS[self.value_type]) // 2

    def format_node_id(self) -> str:
        options = (
            ("type", self.value_type, "uint16"),
            ("order", self.byte_order, "ABCD"),
            ("bit", self.bit_index, None),
            ("scale", f"{self.scale.normalize():f}", "1"),
            ("offset", f"{self.offset.normalize():f}", "0"),
            ("unit_id", self.unit_id, None),
        )
        query = "&".join(f"{name}={value}" for name, value, default in options if value != default)
        return f"{self.table}:{self.address}?{query}".removesuffix("?")

    def format_reference_number(self) -> str:
        prefix = next(prefix for prefix, table in TABLES_BY_PREFIX.items() if table == self.table)
        return f"{prefix}{self.address + 1:04}"

    def decode_value(self, words: Sequence[int]) -> float | bool | None:
        """Return the value that `words`, as read from the point's addresses, hold. None if not finite."""
        if self.table in BIT_TABLES:
            return bool(words[0])
        ordered_words = words[::-1] if self.byte_order in ("CDAB", "DCBA") else words
        word_format = "<" if self.byte_order in ("BADC", "DCBA") else ">"
        data = struct.pack(f"{word_format}{len(words)}H", *ordered_words)
        [number] = struct.unpack(STRUCT_FORMATS[self.value_type], data)
        if self.bit_index is not None:
            return bool(number >> self.bit_index & 1)
        if not math.isfinite(number):
            return None
        # Decimal arithmetic, so that 803 scaled by 0.1 equals a limit of 80.3.
        digits = str(np.float32(number) if self.value_type == "float32" else number)
        value = float(Decimal(digits) * self.scale + self.offset)
        return value if math.isfinite(value) else None


def parse_point(node_id: str) -> Point:
    location, _, query = node_id.replace(" ", "").partition("?")
    table, address = _parse_location(location.lower())
    pairs = parse_qsl(query, keep_blank_values=True)
    options = {name.lower(): value for name, value in pairs}
    allowed_names = ["unit_id"] + ([] if table in BIT_TABLES else ["type", "order", "bit", "scale", "offset"])
    if len(options) < len(pairs) or options.keys() - allowed_names:
        raise NodeIdError(f"A {table} address takes each of these options once: {', '.join(allowed_names)}.")
    value_type = _parse_choice("type", options.get("type", "uint16").lower(), list(STRUCT_FORMATS))
    bit_count = 8 * struct.calcsize(STRUCT_FORMATS[value_type])
    point = Point(
        table,
        address,
        value_type,
        byte_order=_parse_choice("order", options.get("order", "ABCD").upper(), BYTE_ORDERS),
        bit_index=_parse_integer("bit", options.get("bit"), maximum=bit_count - 1),
        scale=_parse_decimal("scale", options.get("scale", "1")),
        offset=_parse_decimal("offset", options.get("offset", "0")),
        unit_id=_parse_integer("unit_id", options.get("unit_id"), maximum=MAX_UNIT_ID),
    )
    if point.bit_index is not None and (value_type.startswith("float") or point.scale != 1 or point.offset):
        raise NodeIdError("bit needs an integer type, and no scale or offset.")
    if point.scale == 0:
        raise NodeIdError("scale must not be 0.")
    if address < 0 or point.end_address > ADDRESS_COUNT:
        raise NodeIdError(f"Address {location} of type {value_type} is outside the {table} table.")
    return point


def _parse_location(location: str) -> tuple[str, int]:
    if match := LITERAL_ADDRESS_PATTERN.fullmatch(location):
        return match[1], int(match[2])
    if match := REFERENCE_NUMBER_PATTERN.fullmatch(location):
        return TABLES_BY_PREFIX[match[1]], int(match[2]) - 1
    raise NodeIdError(f"node_id {location!r} is neither an address like holding:0 nor a number like 40001.")


def _parse_choice(name: str, text: str, choices: Sequence[str]) -> str:
    if text not in choices:
        raise NodeIdError(f"{name} {text!r} is not one of {', '.join(choices)}.")
    return text


def _parse_integer(name: str, text: str | None, *, maximum: int) -> int | None:
    if text is not None and not (re.fullmatch(r"[0-9]{1,3}", text) and int(text) <= maximum):
        raise NodeIdError(f"{name} {text!r} is not an integer from 0 to {maximum}.")
    return None if text is None else int(text)


def _parse_decimal(name: str, text: str) -> Decimal:
    if not DECIMAL_PATTERN.fullmatch(text):
        raise NodeIdError(f"{name} {text!r} is not a number with a decimal point, such as 0.1.")
    return Decimal(text)
