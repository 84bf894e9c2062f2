"""Identifies videos and PDFs by their first bytes."""

from typing import IO

from gaugewalk.media.inspection.errors import UnsupportedFileError

HEADER_SIZE = 1024
# These brands use the MP4 container for still images and audio.
NON_VIDEO_BRANDS = {b"heic", b"heix", b"mif1", b"msf1", b"avif", b"avis", b"M4A "}


def detect_video_type(file: IO[bytes]) -> str:
    header = file.read(HEADER_SIZE)
    box_type, brand = header[4:8], header[8:12]
    if box_type == b"ftyp" and brand not in NON_VIDEO_BRANDS:
        return "video/quicktime" if brand == b"qt  " else "video/mp4"
    if header.startswith(b"\x1a\x45\xdf\xa3") and b"webm" in header[:64]:
        return "video/webm"
    raise UnsupportedFileError("an MP4, QuickTime or WebM video")


def detect_pdf_type(file: IO[bytes]) -> str:
    if b"%PDF-" not in file.read(HEADER_SIZE):
        raise UnsupportedFileError("a PDF")
    return "application/pdf"
