"""Writes CSV that Excel opens correctly and in which text never becomes a formula."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from itertools import islice

from django.utils.http import content_disposition_header

from gaugewalk.common.streaming import ChunkedResponse

Cell = str | int | float | Decimal | bool | datetime | None

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"
ROWS_PER_CHUNK = 2000
FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r\n]")
# Without it, Excel decodes the file with the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"


def iterate_csv_chunks(
    header: Sequence[str], rows: Iterable[Sequence[Cell]], *, time_zone: tzinfo = UTC
) -> Iterator[bytes]:
    """Yield the file in chunks. Pass numbers as numbers: the string "-3.5" is escaped as text.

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
    return text[1:] if text.startswith("'") and FORMULA_START.match(text, 1) else text


def _encode_rows(rows: Iterable[Sequence[Cell]], time_zone: tzinfo) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([_format_cell(cell, time_zone) for cell in row] for row in rows)
    return buffer.getvalue().encode()


def _format_cell(cell: Cell, time_zone: tzinfo) -> Cell:
    if isinstance(cell, str):
        return f"'{cell}" if FORMULA_START.match(cell) else cell
    if isinstance(cell, datetime):
        return cell.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(cell, bool):
        return "TRUE" if cell else "FALSE"
    return cell
