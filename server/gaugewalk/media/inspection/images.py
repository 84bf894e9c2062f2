import io
from dataclasses import dataclass
from typing import IO

from PIL import Image, ImageOps

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.media.inspection.errors import UnsupportedFileError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 64_000_000
MAX_SIDE_PX = 4096
THUMBNAIL_SIDE_PX = 480
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail: bytes
    content_type: str
    width: int
    height: int


def normalize_image(file: IO[bytes]) -> EncodedImage:
    """Re-encode the pixels upright and without metadata, which can hold a GPS position."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Drawings and screenshots stay lossless.
            output_format = (
                "PNG" if source.format in {"PNG", "GIF"} or source.has_transparency_data else "JPEG"
            )
            image = _convert_to_rgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_PIXEL_COUNT} pixels."
        raise InvalidInputError("too_many_pixels", message, field="file") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError("a complete JPEG, PNG, WebP or GIF image") from error
    image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
    width, height = image.size
    content = _encode_image(image, output_format)
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    return EncodedImage(
        content, _encode_image(image, output_format), Image.MIME[output_format], width, height
    )


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    color_profile = image.info.get("icc_profile") if image.mode.startswith("RGB") else None
    if image.mode == "I;16":  # Pillow would clip 16-bit grey instead of scaling it.
        image = image.point(lambda value: value / 256)
    converted = image.convert("RGBA" if image.has_transparency_data else "RGB")
    converted.info = {"icc_profile": color_profile}
    return converted


def _encode_image(image: Image.Image, output_format: str) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, output_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return buffer.getvalue()
