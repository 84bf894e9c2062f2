import csv
import io
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from gaugewalk.common.spreadsheets import iterate_csv_chunks, unescape_text


def write_and_read_row(row, **options):
    content = b"".join(iterate_csv_chunks(["Header"], [row], **options))
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"), newline="")))[1]


def test_file_starts_with_a_byte_order_mark():
    assert b"".join(iterate_csv_chunks(["Süd"], [])) == b"\xef\xbb\xbfS\xc3\xbcd\r\n"


def test_text_keeps_commas_quotes_and_line_breaks():
    assert write_and_read_row(['Kühlwasser, "Süd"\nLine 2']) == ['Kühlwasser, "Süd"\nLine 2']


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+2", "@SUM(A1)", " =1", "\t=1", "\r=1", "＝1"])
def test_text_never_becomes_a_formula(text):
    assert write_and_read_row([text]) == [f"'{text}"]


@pytest.mark.parametrize("text", ["00123", "1.10", "12E3", "123456789012", "3-4", "1/2", "10:30", "MAR1"])
def test_text_that_excel_would_rewrite_stays_text(text):
    assert write_and_read_row([text]) == [f"'{text}"]


@pytest.mark.parametrize("text", ["0", "40001", "-3.5", "10.0.0.1", "P-101", "2027-01-04T08:00:00+00:00"])
def test_text_that_excel_displays_unchanged_is_not_escaped(text):
    assert write_and_read_row([text]) == [text]


def test_negative_number_stays_a_number():
    assert write_and_read_row([-3.5]) == ["-3.5"]


def test_datetime_is_written_in_the_time_zone():
    instant = datetime(2027, 1, 11, 3, 0, 5, 250_000, tzinfo=UTC)

    assert write_and_read_row([instant], time_zone=ZoneInfo("America/Chicago")) == ["2027-01-10 21:00:05"]


@pytest.mark.parametrize("text", ["=1+1", "00123", "'quoted'", "plain"])
def test_unescaping_restores_the_text(text):
    assert unescape_text(write_and_read_row([text])[0]) == text


def test_rows_are_read_only_as_chunks_are_requested():
    rows = iter([[index] for index in range(5000)])
    chunks = iterate_csv_chunks(["Index"], rows)

    next(chunks), next(chunks)

    assert next(rows) == [2000]
