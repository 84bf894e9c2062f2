from gaugewalk.common.errors import ApiError
from gaugewalk.media.models import MediaKind

MEGABYTE = 1024 * 1024
SIZE_LIMITS = {
    MediaKind.IMAGE: 20 * MEGABYTE,
    MediaKind.VIDEO: 200 * MEGABYTE,
    MediaKind.PDF: 50 * MEGABYTE,
    MediaKind.MODEL: 50 * MEGABYTE,
}


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self, kind: MediaKind) -> None:
        message = f"The file exceeds the limit of {SIZE_LIMITS[kind] // MEGABYTE} MB for kind {kind}."
        super().__init__("file_too_large", message, field="file")
