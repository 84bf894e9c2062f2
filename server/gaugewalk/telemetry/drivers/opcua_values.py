"""Converts OPC UA data values to readings."""

import math

from asyncua import ua

from gaugewalk.telemetry.drivers.base import MonitoredTag, Reading
from gaugewalk.telemetry.models import DataType
from gaugewalk.telemetry.samples import BAD, GOOD, UNCERTAIN, SampleValue

MAX_TEXT_LENGTH = 1000
# The two high bits of a status code hold its severity.
SEVERITY_SHIFT = 30
QUALITY_BY_SEVERITY = (GOOD, UNCERTAIN, BAD, BAD)


def convert_data_value(tag: MonitoredTag, data_value: ua.DataValue) -> Reading:
    status = data_value.StatusCode
    quality = GOOD if status is None else QUALITY_BY_SEVERITY[status.value >> SEVERITY_SHIFT]
    variant = data_value.Value
    value = None if quality == BAD or variant is None else _convert_value(variant.Value, tag.data_type)
    return tag.id, data_value.SourceTimestamp, value, BAD if value is None else quality


def _convert_value(raw_value: object, data_type: str) -> SampleValue:
    """Return `raw_value` as `data_type`, or None if it is of another type or not finite."""
    if data_type == "number":
        return float(raw_value) if isinstance(raw_value, float | int) and math.isfinite(raw_value) else None
    if data_type == DataType.BOOL:
        return bool(raw_value) if isinstance(raw_value, int) else None
    if isinstance(raw_value, ua.LocalizedText):
        raw_value = raw_value.Text
    if not isinstance(raw_value, str):
        return None
    # PostgreSQL text holds neither NUL nor the surrogates that stand for undecodable bytes.
    return raw_value[:MAX_TEXT_LENGTH].replace("\0", "").encode(errors="replace").decode()
