"""Reads values from plain text and JSON payloads. What is not clearly a value is bad, never a guess."""

import json
import math
import re
from collections.abc import Iterator, Sequence
from enum import Enum

from gaugewalk.telemetry.drivers.base import sanitize_text
from gaugewalk.telemetry.models import DataType
from gaugewalk.telemetry.samples import SampleValue

NUMBER_PATTERN = re.compile(r"[-+]?([0-9]+(\.[0-9]*)?|\.[0-9]+)([eE][-+]?[0-9]+)?")
BOOLEANS_BY_TEXT = {"true": True, "on": True, "false": False, "off": False}
MAX_BROWSED_DEPTH = 8


class Absent(Enum):
    """The payload is a JSON document without the field, so it says nothing about the tag."""

    FIELD = "field"


def parse_document(payload: bytes) -> object:
    """Return the JSON value of `payload`, else its text, else None."""
    try:
        # C programs often publish a string with its terminator.
        text = payload.decode("utf-8-sig").rstrip("\0")
    except UnicodeDecodeError:
        return None
    if not text.lstrip().startswith(("{", "[", '"')):
        return text
    try:
        return json.loads(text)
    except (ValueError, RecursionError):
        return text


def extract_value(document: object, keys: Sequence[str], data_type: str) -> SampleValue | Absent:
    if keys and not isinstance(document, dict | list):
        return None
    for key in keys:
        if isinstance(document, dict) and key in document:
            document = document[key]
        elif isinstance(document, list) and re.fullmatch(r"[0-9]{1,9}", key) and int(key) < len(document):
            document = document[int(key)]
        else:
            return None if document is None else Absent.FIELD
    return convert_value(document, data_type)


def convert_value(value: object, data_type: str) -> SampleValue:
    if value is None:
        return None
    if data_type == DataType.STRING:
        return sanitize_text(value if isinstance(value, str) else json.dumps(value, ensure_ascii=False))
    if isinstance(value, str):
        text = value.strip().lower()
        value = float(text) if NUMBER_PATTERN.fullmatch(text) else BOOLEANS_BY_TEXT.get(text)
    if not isinstance(value, int | float):
        return None
    try:
        number = float(value)
    except OverflowError:
        return None
    if not math.isfinite(number):
        return None
    return bool(number) if data_type == DataType.BOOL else number


def infer_data_type(value: object) -> str:
    if isinstance(value, str):
        text = value.strip().lower()
        if text in BOOLEANS_BY_TEXT:
            return DataType.BOOL
        return DataType.NUMBER if NUMBER_PATTERN.fullmatch(text) else DataType.STRING
    return DataType.BOOL if isinstance(value, bool) else DataType.NUMBER


def list_fields(document: object, keys: tuple[str, ...] = ()) -> Iterator[tuple[tuple[str, ...], object]]:
    """Yield the keys and the value of each scalar in `document`."""
    if not isinstance(document, dict | list):
        yield keys, document
    elif len(keys) < MAX_BROWSED_DEPTH:
        for key, child in document.items() if isinstance(document, dict) else enumerate(document):
            yield from list_fields(child, (*keys, str(key)))
