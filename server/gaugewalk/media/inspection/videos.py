"""Removes the recording position from MP4 and QuickTime files, without transcoding."""

import io
import struct
from collections.abc import Iterator
from typing import IO

BOX_HEADER = struct.Struct(">I4s")
LARGE_SIZE = struct.Struct(">Q")
CONTAINER_TYPES = (b"moov", b"trak")
METADATA_TYPES = (b"udta", b"meta")
# Android's, 3GPP's and Apple's names for the position.
LOCATION_MARKERS = (b"\xa9xyz", b"loci", b"location.ISO6709")
# Bounds the work on a malformed file.
MAX_BOX_COUNT = 100
CHUNK_SIZE = 1024 * 1024


def erase_location(file: IO[bytes]) -> None:
    """Turn each metadata box that holds a position into padding, in place, so that no offset changes."""
    _erase_location_boxes(file, 0, file.seek(0, io.SEEK_END), depth=0)


def _erase_location_boxes(file: IO[bytes], start: int, end: int, *, depth: int) -> None:
    for box_type, offset, content_start, box_end in _iterate_boxes(file, start, end):
        if depth < len(CONTAINER_TYPES) and box_type == CONTAINER_TYPES[depth]:
            _erase_location_boxes(file, content_start, box_end, depth=depth + 1)
        elif box_type in METADATA_TYPES:
            file.seek(content_start)
            content = file.read(min(box_end - content_start, CHUNK_SIZE))
            if any(marker in content for marker in LOCATION_MARKERS):
                file.seek(offset + 4)
                file.write(b"free")
                file.seek(content_start)
                for chunk_start in range(content_start, box_end, CHUNK_SIZE):
                    file.write(bytes(min(box_end - chunk_start, CHUNK_SIZE)))


def _iterate_boxes(file: IO[bytes], offset: int, end: int) -> Iterator[tuple[bytes, int, int, int]]:
    """Yield each box's type, offset, content offset and end offset. Stop at a malformed box."""
    for _ in range(MAX_BOX_COUNT):
        content_start = offset + BOX_HEADER.size
        if content_start + LARGE_SIZE.size > end:
            return
        file.seek(offset)
        size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        if size == 1:  # A 64-bit size follows.
            (size,) = LARGE_SIZE.unpack(file.read(LARGE_SIZE.size))
            content_start += LARGE_SIZE.size
        box_end = offset + size if size else end
        if not content_start <= box_end <= end:
            return
        yield box_type, offset, content_start, box_end
        offset = box_end
