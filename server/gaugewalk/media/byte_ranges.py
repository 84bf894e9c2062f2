import re

from gaugewalk.common.errors import ApiError

SINGLE_RANGE = re.compile(r"bytes=(\d{0,18})-(\d{0,18})")


class RangeNotSatisfiableError(ApiError):
    status_code = 416


def parse_range_header(header: str, size_bytes: int) -> range | None:
    """Return the requested bytes, or None for the whole file: RFC 9110 lets a server ignore other forms."""
    match = SINGLE_RANGE.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        byte_range = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    else:
        byte_range = range(max(size_bytes - int(last), 0), size_bytes)
    if not byte_range:
        raise RangeNotSatisfiableError("invalid_range", f"{header} is outside a file of {size_bytes} bytes.")
    return byte_range
