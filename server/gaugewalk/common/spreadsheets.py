"""Writes CSV that Excel opens correctly and in which text never becomes a formula."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, tzinfo
from decimal import Decimal
from itertools import islice

from django.utils.http import content_disposition_header

from gaugewalk.common.streaming import ChunkedResponse

Cell = str | int | float | Decimal | bool | date | datetime | None

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"
ROWS_PER_CHUNK = 2000
FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r\n]")
MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)"
# Text that Excel rewrites as a number, a date or a time: 00123, 1.10, 12E3, 3-4, 10:30, MAR1.
CONVERTED_TEXT = re.compile(
    r"\s*(?:(?:\d[\d,]*(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?|\d{1,4}(?:[-/:]\d{1,4}){1,2}"
    rf"|{MONTH}[- ]?\d{{1,4}}|\d{{1,2}}[- ]?{MONTH})\s*",
    re.IGNORECASE | re.ASCII,
)
# A number that Excel displays exactly as written. From 12 digits, it uses scientific notation.
PLAIN_NUMBER = re.compile(r"(?=-?[\d.]{1,11}\Z)(?!-0\Z)-?(?:0|[1-9]\d*)(?:\.\d*[1-9])?", re.ASCII)
# Without it, Excel decodes the file with the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"


def iterate_csv_chunks(
    header: Sequence[str], rows: Iterable[Sequence[Cell]], *, time_zone: tzinfo = UTC
) -> Iterator[bytes]:
    """Yield the file in chunks. Pass numbers as numbers: the string "3.50" is escaped as text.

    A datetime is written to the second in `time_zone`, the form that Excel reads as a date.
    """
    yield BYTE_ORDER_MARK.encode() + _encode_rows([header], time_zone)
    row_iterator = iter(rows)
    while chunk := _encode_rows(islice(row_iterator, ROWS_PER_CHUNK), time_zone):
        yield chunk


def create_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[Cell]], *, time_zone: tzinfo = UTC
) -> ChunkedResponse:
    return ChunkedResponse(
        iterate_csv_chunks(header, rows, time_zone=time_zone),
        content_type=CSV_CONTENT_TYPE,
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


def unescape_text(text: str) -> str:
    """Return the text that a cell written by this module holds, for files that are imported again."""
    return text[1:] if text.startswith("'") and _needs_escape(text[1:]) else text


def _needs_escape(text: str) -> bool:
    is_interpreted = FORMULA_START.match(text) or CONVERTED_TEXT.fullmatch(text)
    return bool(is_interpreted) and not PLAIN_NUMBER.fullmatch(text)


def _encode_rows(rows: Iterable[Sequence[Cell]], time_zone: tzinfo) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([_format_cell(cell, time_zone) for cell in row] for row in rows)
    return buffer.getvalue().encode()


def _format_cell(cell: Cell, time_zone: tzinfo) -> Cell:
    if isinstance(cell, str):
        return f"'{cell}" if _needs_escape(cell) else cell
    if isinstance(cell, datetime):
        return cell.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(cell, bool):
        return "TRUE" if cell else "FALSE"
    return cell
