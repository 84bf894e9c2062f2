"""Imports and exports devices. A row updates the device with its id, else its name, or creates it."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from gaugewalk.accounts.models import User
from gaugewalk.common.spreadsheets import Cell
from gaugewalk.sites.fields import MAX_COORDINATE_M
from gaugewalk.sites.models import Device, Site
from gaugewalk.telemetry.csv_files.report import ImportReport, NameIndex, RowAction, RowChange, build_report
from gaugewalk.telemetry.csv_files.table import CellError, Column, Row, read_table

COLUMNS = (
    Column("name", ("device", "device name"), is_required=True),
    Column("description"),
    Column("site", ("site name",)),
    Column("x", is_numeric=True),
    Column("y", is_numeric=True),
    Column("pinned"),
    Column("id"),
)
EXPORT_HEADER = [column.name for column in COLUMNS]


def iterate_device_rows(devices: QuerySet[Device]) -> Iterator[list[Cell]]:
    rows = devices.order_by("name", "id").values_list(
        "id", "name", "description", "site__name", "x", "y", "pinned"
    )
    for device_id, *cells in rows:
        yield [*cells, str(device_id)]


@transaction.atomic
def import_device_file(*, actor: User, data: bytes, is_preview: bool) -> ImportReport:
    """Import every row or none."""
    planner = DevicePlanner(actor)
    report = build_report(read_table(data, COLUMNS), planner.plan_row)
    if not is_preview:
        report.raise_first_error()
        Device.objects.bulk_create(
            planner.changed_devices,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["name", "description", "site", "x", "y", "pinned"],
        )
    return report


class DevicePlanner:
    def __init__(self, actor: User) -> None:
        self._actor = actor
        devices = list(Device.objects.visible_to(actor).select_related("site"))
        self._devices_by_id = {str(device.id): device for device in devices}
        self._devices = NameIndex(devices)
        self._sites = NameIndex(Site.objects.visible_to(actor))
        self._row_numbers: dict[UUID, int] = {}
        self.changed_devices: list[Device] = []

    def plan_row(self, row: Row) -> RowChange:
        name = row.get_text("name", max_length=100, is_required=True)
        device = self._devices_by_id.get(row.cells.get("id", "").lower())
        values = {"name": name, **self._parse_values(row, device)}
        device = device or self._find_device(name, values.get("site"))
        action = RowAction.UPDATE
        if device is None:
            action, device = RowAction.CREATE, Device(organization_id=self._actor.organization_id, name=name)
            self._devices.add_row(device)
        elif all(getattr(device, field_name) == value for field_name, value in values.items()):
            action = RowAction.KEEP
        first_row_number = self._row_numbers.setdefault(device.id, row.number)
        if first_row_number != row.number:
            raise CellError("name", "row_duplicated", f"Row {first_row_number} is the same device.")
        if values.get("site", device.site) != device.site:  # A position means nothing on another site.
            device.x = device.y = None
        for field_name, value in values.items():
            setattr(device, field_name, value)
        if device.x is not None and device.site is None:
            raise CellError("site", "site_required", "A device with x and y needs a site.")
        if action != RowAction.KEEP:
            self.changed_devices.append(device)
        position = "" if device.x is None else f"{device.x:g}; {device.y:g}"
        details = (device.site.name if device.site else "", position, device.description)
        return RowChange(row.number, action, name, " · ".join(filter(None, details)))

    def _find_device(self, name: str, site: Site | None) -> Device | None:
        """Two sites can each have a device of one name."""
        devices = self._devices.list_rows(name)
        if site is not None:
            on_site = [device for device in devices if device.site == site]
            devices = on_site or [device for device in devices if device.site is None]
        if len(devices) > 1:
            message = f"{len(devices)} devices are named {name!r}. Add the id column of an export."
            raise CellError("name", "name_ambiguous", message)
        return devices[0] if devices else None

    def _parse_values(self, row: Row, device: Device | None) -> dict[str, Any]:
        values: dict[str, Any] = {}
        if "description" in row.cells:
            values["description"] = row.get_text("description", max_length=500)
        if "pinned" in row.cells:
            values["pinned"] = row.parse_boolean("pinned")
        if site_name := row.cells.get("site"):
            is_same_site = device is not None and device.site in self._sites.list_rows(site_name)
            if not is_same_site:
                values["site"] = self._sites.get_row(site_name, column="site")
        elif "site" in row.cells:
            values["site"] = None
        if "x" in row.cells or "y" in row.cells:
            values["x"], values["y"] = _parse_coordinate(row, "x"), _parse_coordinate(row, "y")
            if (values["x"] is None) != (values["y"] is None):
                column = "x" if values["x"] is None else "y"
                raise CellError(column, "required", f"{column} is empty, but a position needs both x and y.")
        return values


def _parse_coordinate(row: Row, column: str) -> float | None:
    number = row.parse_number(column)
    if number is not None and abs(number) > MAX_COORDINATE_M:
        raise CellError(
            column, "number_out_of_range", f"{column} is over {MAX_COORDINATE_M} m from the origin."
        )
    return None if number is None else float(number)
