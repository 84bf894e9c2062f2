"""Attaches a work order's tables to its e-mail, within what mail servers accept."""

import io
from collections.abc import Iterator
from email.encoders import encode_base64
from email.mime.base import MIMEBase
from itertools import chain, count, islice
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.mail import EmailMessage

from gaugewalk.common.spreadsheets import iterate_csv_chunks
from gaugewalk.exports.tables import TableKind, build_table
from gaugewalk.work_orders.models import WorkOrder

MAX_UNZIPPED_SIZE = 2 * 1024 * 1024
# Base64 makes this 20 MB, the smallest limit among common mail servers.
MAX_ARCHIVE_SIZE = 14 * 1024 * 1024
# Excel opens 1,048,576 rows.
MAX_ROWS_PER_FILE = 1_000_000
OMISSION_NOTICE = "\nThe tag samples are too large for e-mail. Download them in Gaugewalk.\n"


class ArchiveTooLargeError(Exception):
    pass


def attach_tables(message: EmailMessage, work_order: WorkOrder) -> None:
    try:
        archive_file = _build_archive(work_order, list(TableKind))
    except ArchiveTooLargeError:
        archive_file = _build_archive(work_order, [TableKind.STEP_RESULTS, TableKind.ALARM_LOG])
        message.body = f"{message.body}{OMISSION_NOTICE}"
    with ZipFile(archive_file) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_SIZE:
            message.attach(f"{work_order.reference}-records.zip", archive_file.getvalue(), "application/zip")
            return
        for file_name in archive.namelist():
            message.attach(_build_csv_part(file_name, archive.read(file_name)))


def _build_csv_part(file_name: str, content: bytes) -> MIMEBase:
    """Encode as base64. Django sends text unencoded, which lets SMTP rewrite the line breaks in cells."""
    part = MIMEBase("text", "csv", charset="utf-8")
    part.set_payload(content)
    encode_base64(part)
    part.add_header("Content-Disposition", "attachment", filename=file_name)
    return part


def _build_archive(work_order: WorkOrder, kinds: list[TableKind]) -> io.BytesIO:
    archive_file = io.BytesIO()
    with ZipFile(archive_file, "w", ZIP_DEFLATED) as archive:
        for file_name, chunks in chain.from_iterable(_iterate_files(work_order, kind) for kind in kinds):
            with archive.open(file_name, "w") as entry:
                for chunk in chunks:
                    entry.write(chunk)
                    if archive_file.tell() > MAX_ARCHIVE_SIZE:
                        raise ArchiveTooLargeError(f"The archive exceeds {MAX_ARCHIVE_SIZE} bytes.")
    return archive_file


def _iterate_files(work_order: WorkOrder, kind: TableKind) -> Iterator[tuple[str, Iterator[bytes]]]:
    """Yield the name and chunks of each file of one table. Consume the chunks before taking the next file."""
    table = build_table(work_order, kind)
    time_zone = work_order.organization.get_time_zone()
    for file_number in count(1):
        first_rows = list(islice(table.rows, 1))
        if not first_rows and file_number > 1:
            return
        rows = chain(first_rows, islice(table.rows, MAX_ROWS_PER_FILE - 1))
        suffix = f"-{file_number}" if file_number > 1 else ""
        yield f"{table.file_stem}{suffix}.csv", iterate_csv_chunks(table.header, rows, time_zone=time_zone)
