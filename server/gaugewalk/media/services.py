import io
import mimetypes
import os
from pathlib import PurePosixPath
from typing import IO
from uuid import UUID, uuid4

from django.db import DatabaseError

from gaugewalk.accounts.models import User
from gaugewalk.media import storage
from gaugewalk.media.inspection.glb import measure_model
from gaugewalk.media.inspection.images import normalize_image
from gaugewalk.media.inspection.signatures import detect_pdf_type, detect_video_type
from gaugewalk.media.inspection.videos import erase_location
from gaugewalk.media.limits import SIZE_LIMITS, FileTooLargeError
from gaugewalk.media.models import Media, MediaKind, Variant


def store_upload(
    *, actor: User, kind: MediaKind, name: str, file: IO[bytes], id: UUID | None = None
) -> Media:
    """Check `file` by size and content, and store it. An image is re-encoded and gets a thumbnail."""
    size_bytes = file.seek(0, io.SEEK_END)
    if size_bytes > SIZE_LIMITS[kind]:
        raise FileTooLargeError(kind)
    file.seek(0)
    media = Media(id=id or uuid4(), organization_id=actor.organization_id, uploaded_by=actor, kind=kind)
    thumbnail = None
    match kind:
        case MediaKind.IMAGE:
            image = normalize_image(file)
            media.content_type, media.width, media.height = image.content_type, image.width, image.height
            file, thumbnail = io.BytesIO(image.content), io.BytesIO(image.thumbnail)
        case MediaKind.VIDEO:
            media.content_type = detect_video_type(file)
            erase_location(file)
        case MediaKind.PDF:
            media.content_type = detect_pdf_type(file)
        case MediaKind.MODEL:
            box = measure_model(file, size_bytes)
            media.content_type, media.model_size, media.model_center = (
                "model/gltf-binary",
                box.size,
                box.center,
            )
    media.name = _match_extension(name, media.content_type)
    return _save_media(media, file, thumbnail)


def store_generated_file(
    *,
    organization_id: UUID,
    kind: MediaKind,
    name: str,
    content_type: str,
    content: bytes,
    width: int | None = None,
    height: int | None = None,
) -> Media:
    """Store a file that the server produced, byte for byte and with no thumbnail."""
    media = Media(
        organization_id=organization_id,
        kind=kind,
        name=name,
        content_type=content_type,
        width=width,
        height=height,
    )
    return _save_media(media, io.BytesIO(content), thumbnail=None)


def _save_media(media: Media, content: IO[bytes], thumbnail: IO[bytes] | None) -> Media:
    media.keyset = storage.generate_keyset()
    # The sizes come first: they name the parts that a failed write must remove.
    media.size_bytes = content.seek(0, os.SEEK_END)
    if thumbnail is not None:
        media.thumbnail_size_bytes = thumbnail.seek(0, os.SEEK_END)
    try:
        storage.write_file(media, Variant.CONTENT, content)
        if thumbnail is not None:
            storage.write_file(media, Variant.THUMBNAIL, thumbnail)
        media.save(force_insert=True)
    except (DatabaseError, OSError):
        storage.delete_parts(storage.list_part_names(media))
        raise
    return media


def _match_extension(name: str, content_type: str) -> str:
    """Return `name` with the extension of `content_type`: receiving apps choose a viewer by it."""
    extension = mimetypes.guess_extension(content_type) or ".glb"
    path = PurePosixPath(name)
    has_file_extension = path.suffix[1:2].isalpha() and len(path.suffix) <= len(".jpeg")
    return f"{path.stem if has_file_extension else path.name}{extension}"
