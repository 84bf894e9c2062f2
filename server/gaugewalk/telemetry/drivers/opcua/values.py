"""Converts OPC UA data values to readings."""

import math

import numpy as np
from asyncua import ua

from gaugewalk.telemetry.drivers.base import MonitoredTag, Reading, sanitize_text
from gaugewalk.telemetry.models import DataType
from gaugewalk.telemetry.samples import BAD, GOOD, UNCERTAIN, SampleValue

# The two high bits of a status code hold its severity.
SEVERITY_SHIFT = 30
QUALITY_BY_SEVERITY = (GOOD, UNCERTAIN, BAD, BAD)
FLOAT32 = ua.VariantType.Float


def convert_data_value(tag: MonitoredTag, data_value: ua.DataValue) -> Reading:
    status = data_value.StatusCode
    quality = GOOD if status is None else QUALITY_BY_SEVERITY[status.value >> SEVERITY_SHIFT]
    value = None if quality == BAD else convert_variant(data_value.Value, tag.data_type)
    return tag.id, data_value.SourceTimestamp, value, BAD if value is None else quality


def convert_variant(variant: ua.Variant | None, data_type: str) -> SampleValue:
    """Return the value of `variant` as `data_type`, or None if it is of another type or not finite."""
    if variant is None:
        return None
    value = variant.Value
    if data_type == "number":
        if not isinstance(value, float | int) or not math.isfinite(value):
            return None
        # Widened bit for bit, a REAL of 80.3 would be 80.30000305 and exceed a limit of 80.3.
        return float(str(np.float32(value))) if variant.VariantType is FLOAT32 else float(value)
    if data_type == DataType.BOOL:
        return bool(value) if isinstance(value, int) else None
    if isinstance(value, ua.LocalizedText):
        value = value.Text
    if value is None and variant.VariantType is ua.VariantType.String:
        return ""
    return sanitize_text(value) if isinstance(value, str) else None
