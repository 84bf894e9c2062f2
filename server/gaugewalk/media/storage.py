"""Keeps files encrypted in Django's default storage.

Tink's Python streams cannot seek, so a file is stored as parts of `PART_SIZE` bytes, each one a Tink
streaming AEAD ciphertext. A range request then reads only its parts, from disk and from S3 alike.
A part's storage name is its associated data, so parts cannot be exchanged.
"""

import io
import math
from collections.abc import Iterator
from typing import IO, Any

import tink
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from tink import secret_key_access, streaming_aead

from gaugewalk.media.models import Media, Variant

PART_SIZE = 4 * 1024 * 1024

streaming_aead.register()


class _CiphertextBuffer(io.BytesIO):
    """Stays readable after Tink's encrypting stream has closed it."""

    def close(self) -> None:
        pass


def generate_keyset() -> str:
    handle = tink.new_keyset_handle(streaming_aead.streaming_aead_key_templates.AES256_GCM_HKDF_1MB)
    return str(tink.json_proto_keyset_format.serialize(handle, secret_key_access.TOKEN))


def write_file(media: Media, variant: Variant, source: IO[bytes]) -> None:
    """Encrypt and store all of `source`."""
    cipher = _load_cipher(media)
    size_bytes = 0
    source.seek(0)
    while plaintext := source.read(PART_SIZE):
        part_name = _get_part_name(media, variant, size_bytes // PART_SIZE)
        ciphertext = _CiphertextBuffer()
        with cipher.new_encrypting_stream(ciphertext, part_name.encode()) as stream:
            stream.write(plaintext)
        default_storage.save(part_name, ContentFile(ciphertext.getvalue()))
        size_bytes += len(plaintext)


def read_range(media: Media, variant: Variant, byte_range: range) -> Iterator[bytes]:
    cipher = _load_cipher(media)
    for part_index in range(byte_range.start // PART_SIZE, math.ceil(byte_range.stop / PART_SIZE)):
        part_name = _get_part_name(media, variant, part_index)
        with default_storage.open(part_name) as part:
            ciphertext = io.BytesIO(part.read())
        with cipher.new_decrypting_stream(ciphertext, part_name.encode()) as stream:
            plaintext = stream.read()
        offset = part_index * PART_SIZE
        yield plaintext[max(byte_range.start - offset, 0) : byte_range.stop - offset]


def read_content(media: Media) -> bytes:
    """Return the whole file. For a large one, use `read_range`."""
    return b"".join(read_range(media, Variant.CONTENT, range(media.size_bytes)))


def list_part_names(media: Media) -> list[str]:
    return [
        _get_part_name(media, variant, part_index)
        for variant in Variant
        for part_index in range(math.ceil((media.get_size_bytes(variant) or 0) / PART_SIZE))
    ]


def delete_parts(part_names: list[str]) -> None:
    for part_name in part_names:
        default_storage.delete(part_name)


def _get_part_name(media: Media, variant: Variant, part_index: int) -> str:
    return f"{media.organization_id}/{media.storage_key.hex[:2]}/{media.storage_key}.{variant}.{part_index}"


def _load_cipher(media: Media) -> Any:
    handle = tink.json_proto_keyset_format.parse(media.keyset, secret_key_access.TOKEN)
    return handle.primitive(streaming_aead.StreamingAead)
