import io

import pytest
from PIL import ExifTags, Image

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.media.inspection.images import normalize_image
from gaugewalk.media.tests.factories import build_image

# How a camera that writes each EXIF orientation stores an upright scene.
STORED_TRANSPOSITIONS = {
    0: None,
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format, **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    buffer.seek(0)
    return buffer


def decode_image(content):
    return Image.open(io.BytesIO(content))


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_is_stored_upright(orientation, transposition):
    scene = Image.new("L", (40, 60))
    scene.paste(255, (0, 0, 20, 30))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_pixels = scene if transposition is None else scene.transpose(transposition)

    image = decode_image(normalize_image(encode_image(stored_pixels, "JPEG", exif=exif)).content)

    assert image.size == (40, 60)
    assert min(image.getpixel((5, 5))) > 240


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_gps_position_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    photo = build_image(image_format=image_format, exif=exif, xmp=b"<exif:GPSLatitude/>")

    image = normalize_image(io.BytesIO(photo))

    for content in (image.content, image.thumbnail):
        assert not decode_image(content).getexif()
        assert b"GPSLatitude" not in content


def test_thumbnail_keeps_the_aspect_ratio(anonymous_client, upload_file):
    media = upload_file("image", build_image((1920, 1080))).json()

    assert decode_image(anonymous_client.get(media["thumbnail_url"]).getvalue()).size == (480, 270)


def test_transparency_is_kept():
    image = normalize_image(encode_image(Image.new("RGBA", (4, 4), (0, 0, 0, 0)), "WEBP", lossless=True))

    assert decode_image(image.content).getpixel((0, 0))[3] == 0


def test_sixteen_bit_grey_keeps_its_brightness():
    image = normalize_image(encode_image(Image.new("I;16", (4, 4), 32768), "PNG"))

    assert decode_image(image.content).getpixel((0, 0)) == (128, 128, 128)


def test_truncated_photo_is_refused():
    with pytest.raises(InvalidInputError, match="complete JPEG"):
        normalize_image(io.BytesIO(build_image((800, 600))[:-2000]))


def test_small_file_with_too_many_pixels_is_refused():
    with pytest.raises(InvalidInputError, match="pixels"):
        normalize_image(encode_image(Image.new("1", (9000, 8000)), "PNG"))
