"""What an import changes, row by row."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from django.db import models

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.sites.models import Device, Site
from gaugewalk.telemetry.csv_files.table import CellError, Row, Table
from gaugewalk.telemetry.models import DataSource

NamedT = TypeVar("NamedT", DataSource, Device, Site)


class RowAction(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"


@dataclass(frozen=True)
class RowChange:
    row_number: int
    action: RowAction
    name: str
    detail: str


@dataclass(frozen=True)
class RowError:
    row_number: int
    column: str | None
    value: str
    code: str
    message: str


@dataclass
class ImportReport:
    ignored_columns: list[str]
    changes: list[RowChange] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    new_device_names: list[str] = field(default_factory=list)

    def raise_first_error(self) -> None:
        if self.errors:
            error = self.errors[0]
            message = f"Nothing was imported. Row {error.row_number}: {error.message}"
            raise InvalidInputError("rows_invalid", message, field="file")


def build_report(table: Table, plan_row: Callable[[Row], RowChange]) -> ImportReport:
    report = ImportReport(table.ignored_columns)
    for row in table.rows:
        try:
            if row.syntax_error:
                raise row.syntax_error
            report.changes.append(plan_row(row))
        except CellError as error:
            value = row.cells.get(error.column or "", "")
            report.errors.append(RowError(row.number, error.column, value, error.code, str(error)))
    return report


def build_name_key(name: str) -> str:
    return " ".join(name.casefold().split())


class NameIndex(Generic[NamedT]):
    """Finds rows by name, ignoring case and spacing."""

    def __init__(self, rows: Iterable[NamedT]) -> None:
        self._rows_by_key: dict[str, list[NamedT]] = defaultdict(list)
        for row in rows:
            self.add_row(row)

    def add_row(self, row: NamedT) -> None:
        self._rows_by_key[build_name_key(row.name)].append(row)

    def list_rows(self, name: str) -> list[NamedT]:
        return self._rows_by_key.get(build_name_key(name), [])

    def get_row(self, name: str, *, column: str) -> NamedT:
        rows = self.list_rows(name)
        if not rows:
            raise CellError(column, "name_not_found", f"No {column} is named {name!r}.")
        if len(rows) > 1:
            raise CellError(
                column, "name_ambiguous", f"{len(rows)} {column}s are named {name!r}. Rename one."
            )
        return rows[0]
