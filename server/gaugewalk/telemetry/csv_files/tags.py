"""Imports and exports tags. A row updates the tag with its source and node id, or creates it."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from gaugewalk.accounts.models import User
from gaugewalk.common.spreadsheets import Cell
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.csv_files.report import (
    ImportReport,
    NameIndex,
    RowAction,
    RowChange,
    build_name_key,
    build_report,
)
from gaugewalk.telemetry.csv_files.table import CellError, Column, Row, read_table
from gaugewalk.telemetry.drivers.base import NodeIdError
from gaugewalk.telemetry.drivers.modbus.points import parse_point
from gaugewalk.telemetry.drivers.registry import normalize_node_id
from gaugewalk.telemetry.models import MAX_STALE_AFTER_SECONDS, DataSource, DataType, SourceKind, Tag
from gaugewalk.telemetry.services.sources import import_tags

COLUMNS = (
    Column("source", ("data source", "source name")),
    Column("node_id", ("address", "topic"), is_required=True),
    Column("name", ("tag", "tag name"), is_required=True),
    Column("data_type", ("type",)),
    Column("unit", ("units",)),
    Column("device", ("device name", "equipment")),
    Column("stale_after_seconds", ("stale after",), is_numeric=True),
    Column("scale", is_numeric=True),
    Column("offset", is_numeric=True),
)
# The node id of an exported Modbus tag holds its scale and offset.
EXPORT_HEADER = [column.name for column in COLUMNS[:-2]]
DATA_TYPES_BY_TEXT = {
    "number": DataType.NUMBER,
    "bool": DataType.BOOL,
    "boolean": DataType.BOOL,
    "string": DataType.STRING,
    "text": DataType.STRING,
}


def iterate_tag_rows(tags: QuerySet[Tag]) -> Iterator[list[Cell]]:
    rows = tags.order_by("source__name", "device__name", "name", "id").values_list(
        "source__kind",
        "stale_after_seconds",
        "source__name",
        "node_id",
        "name",
        "data_type",
        "unit",
        "device__name",
    )
    for kind, stale_after_seconds, *cells in rows:
        yield [*cells, stale_after_seconds if kind == SourceKind.MQTT else None]


@transaction.atomic
def import_tag_file(*, actor: User, data: bytes, source: DataSource | None, is_preview: bool) -> ImportReport:
    """Import every row or none. `source` stands in for an empty or absent source column."""
    planner = TagPlanner(actor, source)
    report = build_report(read_table(data, COLUMNS), planner.plan_row)
    report.new_device_names = [device.name for device in planner.new_devices]
    if not is_preview:
        report.raise_first_error()
        Device.objects.bulk_create(planner.new_devices)
        for row_source in sorted(planner.definitions, key=lambda item: item.id):
            import_tags(actor=actor, source=row_source, definitions=planner.definitions[row_source])
    return report


class TagPlanner:
    def __init__(self, actor: User, default_source: DataSource | None) -> None:
        self._actor = actor
        self._default_source = default_source
        self._sources = NameIndex(DataSource.objects.visible_to(actor))
        self._devices = NameIndex(Device.objects.visible_to(actor))
        self._tags_by_source_id: dict[UUID, dict[str, Tag]] = {}
        self._row_numbers: dict[tuple[UUID, str], int] = {}
        self.definitions: dict[DataSource, list[dict[str, Any]]] = defaultdict(list)
        self.new_devices: list[Device] = []

    def plan_row(self, row: Row) -> RowChange:
        source = self._get_source(row)
        data_type = _parse_data_type(row)
        node_id = _parse_node_id(row, source, data_type or DataType.NUMBER)
        first_row_number = self._row_numbers.setdefault((source.id, node_id), row.number)
        if first_row_number != row.number:
            raise CellError("node_id", "row_duplicated", f"Row {first_row_number} has the same node_id.")
        tag = self._get_tags(source).get(node_id)
        if tag is not None and data_type not in (None, tag.data_type):
            raise CellError(
                "data_type", "data_type_conflict", f"The tag exists with data_type {tag.data_type}."
            )
        definition: dict[str, Any] = {
            "node_id": node_id,
            "name": row.get_text("name", max_length=200, is_required=True),
            "data_type": data_type or (tag.data_type if tag else DataType.NUMBER),
        }
        if "unit" in row.cells:
            definition["unit"] = row.get_text("unit", max_length=30)
        if (timeout := _parse_timeout(row)) is not None:
            definition["stale_after_seconds"] = timeout
        if "device" in row.cells:
            definition["device"] = self._get_device(row, tag)
        if tag is not None and all(getattr(tag, name) == value for name, value in definition.items()):
            return RowChange(row.number, RowAction.KEEP, definition["name"], node_id)
        self.definitions[source].append(definition)
        return RowChange(
            row.number, RowAction.UPDATE if tag else RowAction.CREATE, definition["name"], node_id
        )

    def _get_source(self, row: Row) -> DataSource:
        name = row.get_text("source", max_length=100, is_required=self._default_source is None)
        if self._default_source and build_name_key(name) in ("", build_name_key(self._default_source.name)):
            return self._default_source
        return self._sources.get_row(name, column="source")

    def _get_tags(self, source: DataSource) -> dict[str, Tag]:
        if source.id not in self._tags_by_source_id:
            tags = source.tags.filter(archived_at=None).select_related("device")
            self._tags_by_source_id[source.id] = {tag.node_id: tag for tag in tags}
        return self._tags_by_source_id[source.id]

    def _get_device(self, row: Row, tag: Tag | None) -> Device | None:
        name = row.get_text("device", max_length=100)
        if not name:
            return None
        devices = self._devices.list_rows(name)
        if tag is not None and tag.device in devices:
            return tag.device
        if not devices:
            self.new_devices.append(Device(organization_id=self._actor.organization_id, name=name))
            self._devices.add_row(self.new_devices[-1])
        return self._devices.get_row(name, column="device")


def _parse_data_type(row: Row) -> str | None:
    text = row.cells.get("data_type", "")
    if text and text.lower() not in DATA_TYPES_BY_TEXT:
        raise CellError(
            "data_type", "data_type_invalid", f"data_type {text!r} is not number, bool or string."
        )
    return DATA_TYPES_BY_TEXT.get(text.lower())


def _parse_timeout(row: Row) -> int | None:
    seconds = row.parse_number("stale_after_seconds")
    if seconds is not None and not (0 <= seconds <= MAX_STALE_AFTER_SECONDS and seconds == int(seconds)):
        message = f"stale_after_seconds must be a whole number from 0 to {MAX_STALE_AFTER_SECONDS}."
        raise CellError("stale_after_seconds", "number_out_of_range", message)
    return None if seconds is None else int(seconds)


def _parse_node_id(row: Row, source: DataSource, data_type: str) -> str:
    node_id = row.get_text("node_id", max_length=1000, is_required=True)
    try:
        for column, neutral_value in (("scale", 1), ("offset", 0)):
            number = row.parse_number(column)
            if number in (None, neutral_value):
                continue
            if source.kind != SourceKind.MODBUS:
                raise CellError(column, "scale_unsupported", f"Only a Modbus tag takes {column}.")
            point = parse_point(node_id)
            if getattr(point, column) not in (neutral_value, number):
                raise CellError(column, "scale_conflict", f"node_id has another {column}.")
            changes: dict[str, Any] = {column: number}
            node_id = replace(point, **changes).format_node_id()
        return normalize_node_id(source, node_id, data_type)
    except NodeIdError as error:
        raise CellError("node_id", error.code, str(error)) from error
