from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from gaugewalk.common.errors import ApiError

MAX_SCAN_BYTES = 32 * 1024 * 1024


class ScanTooLargeError(ApiError):
    status_code = 413


class ScanParser(BaseParser):
    """Parses JSON bodies that may exceed Django's limit for ordinary requests."""

    media_type = "application/json"

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = stream.read(MAX_SCAN_BYTES + 1)
        if len(body) > MAX_SCAN_BYTES:
            raise ScanTooLargeError(
                "scan_too_large", f"The body exceeds {MAX_SCAN_BYTES} bytes.", field="scan"
            )
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The body is not valid JSON: {error}") from error
