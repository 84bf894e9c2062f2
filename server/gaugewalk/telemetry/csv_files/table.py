"""Reads a CSV file as spreadsheets save it: any common delimiter, title rows, and either decimal mark."""

import csv
import io
import re
import unicodedata
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.spreadsheets import unescape_text

DELIMITERS = (",", ";", "\t", "|")
MAX_HEADER_ROW_NUMBER = 30
MAX_ROW_COUNT = 10_000
# 1,234 and 1.234 each mean two numbers, depending on the locale that wrote them.
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[-+]?[1-9]\d{0,2}[.,]\d{3}")
NUMBER_SYMBOLS = str.maketrans({"−": "-", "٫": ".", "٬": None, " ": None, "'": None, "’": None})
BOOLEANS_BY_TEXT = {
    **dict.fromkeys(("true", "yes", "y", "1", "x", "نعم"), True),
    **dict.fromkeys(("false", "no", "n", "0", "", "لا"), False),
}


class CellError(Exception):
    def __init__(self, column: str | None, code: str, message: str) -> None:
        super().__init__(message)
        self.column = column
        self.code = code


@dataclass(frozen=True)
class Column:
    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False
    is_numeric: bool = False


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it.
    number: int
    # Has a key for each known column that the file has.
    cells: Mapping[str, str]
    syntax_error: CellError | None
    decimal_marks: Collection[str]

    def get_text(self, column: str, *, max_length: int, is_required: bool = False) -> str:
        text = self.cells.get(column, "")
        if is_required and not text:
            raise CellError(column, "required", f"{column} is empty.")
        if len(text) > max_length:
            raise CellError(column, "max_length", f"{column} is longer than {max_length} characters.")
        return text

    def parse_boolean(self, column: str) -> bool:
        text = self.cells.get(column, "")
        if text.lower() not in BOOLEANS_BY_TEXT:
            raise CellError(column, "boolean_invalid", f"{column} {text!r} is neither yes nor no.")
        return BOOLEANS_BY_TEXT[text.lower()]

    def parse_number(self, column: str) -> Decimal | None:
        cell = self.cells.get(column, "")
        text = _normalize_number(cell)
        if not text:
            return None
        mark = _get_last_mark(text)
        if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text) and set(self.decimal_marks) != {mark}:
            message = f"{column} {cell!r} is ambiguous. Write {text}0 or {text.replace(mark, '')}."
            raise CellError(column, "number_ambiguous", message)
        separator = "." if mark == "," else ","
        integer_pattern = rf"\d{{0,20}}|\d{{1,3}}([{separator}]\d{{3}}){{1,6}}"
        if not re.fullmatch(
            rf"[-+]?(?=[.,]?\d)({integer_pattern})([{mark}]\d{{0,20}})?([eE][-+]?\d\d?)?", text
        ):
            raise CellError(column, "number_invalid", f"{column} {cell!r} is not a number.")
        return Decimal(text.replace(separator, "").replace(mark, "."))


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_columns: list[str]


def read_table(data: bytes, columns: Sequence[Column]) -> Table:
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError:
        text = None
    if text is None or "\0" in text:
        message = "The file is not UTF-8 text. In your spreadsheet, save it as CSV UTF-8."
        raise InvalidInputError("file_encoding", message, field="file")
    names_by_key = {_build_header_key(alias): c.name for c in columns for alias in (c.name, *c.aliases)}
    delimiter, header_number, header = _find_header(text, columns, names_by_key)
    names = [names_by_key.get(_build_header_key(title)) for title in header]
    if duplicate := next((name for name in names if name and names.count(name) > 1), None):
        raise InvalidInputError(
            "column_duplicated", f"Two columns mean {duplicate}. Remove one.", field="file"
        )
    all_records, broken_row_number = _read_records(text, delimiter)
    # A row without a letter or a digit is a spacer or a rule.
    records = [
        (number, record)
        for number, record in enumerate(all_records, start=1)
        if number > header_number and record != header and re.search(r"[^\W_]", "".join(record))
    ]
    if not records and broken_row_number is None:
        raise InvalidInputError("rows_missing", "The file has no rows under its header.", field="file")
    if len(records) > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"The file has over {MAX_ROW_COUNT} rows.", field="file")
    numeric_indexes = [names.index(c.name) for c in columns if c.is_numeric and c.name in names]
    numbers = (record[index] for _, record in records for index in numeric_indexes if index < len(record))
    decimal_marks = _find_decimal_marks(numbers) or {"," if delimiter == ";" else "."}
    rows = [
        Row(
            number,
            {name: record[index] if index < len(record) else "" for index, name in enumerate(names) if name},
            syntax_error=_check_row_length(record, header),
            decimal_marks=decimal_marks,
        )
        for number, record in records
    ]
    if broken_row_number is not None:
        error = CellError(None, "quote_unbalanced", "A quotation mark is not closed, or text follows it.")
        rows.append(Row(broken_row_number, {}, error, decimal_marks))
    return Table(rows, [title for title, name in zip(header, names, strict=True) if title and not name])


def _find_header(
    text: str, columns: Sequence[Column], names_by_key: Mapping[str, str]
) -> tuple[str, int, list[str]]:
    """Return the delimiter, the number and the cells of the row that names the most columns."""
    required_names = {column.name for column in columns if column.is_required}
    candidates = []
    for delimiter in DELIMITERS:
        records = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
        try:
            for number, record in enumerate(islice(records, MAX_HEADER_ROW_NUMBER), start=1):
                names = {names_by_key.get(_build_header_key(title)) for title in record} - {None}
                if required_names <= names:
                    candidates.append((len(names), delimiter, number, [_clean_cell(cell) for cell in record]))
        except csv.Error:
            continue
    if not candidates:
        message = f"No header row names the columns {', '.join(sorted(required_names))}."
        raise InvalidInputError("header_missing", message, field="file")
    return max(candidates, key=lambda candidate: candidate[0])[1:]


def _read_records(text: str, delimiter: str) -> tuple[list[list[str]], int | None]:
    """Return the records, and the number of the row at which bad quoting ended them, if it did."""
    records = []
    lines = io.StringIO(text, newline=None)
    try:
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            records.append([_clean_cell(cell) for cell in record])
    except csv.Error:
        return records, len(records) + 1
    return records, None


def _check_row_length(record: Sequence[str], header: Sequence[str]) -> CellError | None:
    message = "The row has more cells than the header. Quote a cell that holds the delimiter."
    return CellError(None, "row_too_long", message) if any(record[len(header) :]) else None


def _clean_cell(cell: str) -> str:
    return unicodedata.normalize("NFC", unescape_text(cell).strip())


def _build_header_key(title: str) -> str:
    """Drop case, separators and a bracketed unit: `Stale after (s)` gives `staleafter`."""
    return re.sub(r"\(.*?\)|\[.*?\]|[\W_]", "", title.lower())


def _normalize_number(cell: str) -> str:
    return unicodedata.normalize("NFKC", cell).translate(NUMBER_SYMBOLS)


def _get_last_mark(text: str) -> str:
    return "," if text.rfind(",") > text.rfind(".") else "."


def _find_decimal_marks(cells: Iterator[str]) -> set[str]:
    """Return the decimal marks of the numbers that can be read only one way."""
    texts = (_normalize_number(cell) for cell in cells)
    return {
        _get_last_mark(text)
        for text in texts
        if re.search(r"[.,]\d", text) and not AMBIGUOUS_NUMBER_PATTERN.fullmatch(text)
    }
