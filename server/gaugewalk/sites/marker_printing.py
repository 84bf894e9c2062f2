"""A marker's picture, and the PDF that prints it at true size."""

import base64
import io
import math
import random
from uuid import UUID

import segno
from django.template.loader import render_to_string
from PIL import Image, ImageDraw

from gaugewalk.common.localization import Language, LocalizedText
from gaugewalk.media.storage import read_content
from gaugewalk.sites.models import Marker

# Fits inside the printable area of both A4 and US Letter.
MARKER_WIDTH_MM = 170
MARKER_SIZE_PX = 1200
QR_MODULE_PX = 10
# Each pass is (triangle count, radius in pixels). Trackers need corners at several scales.
PATTERN_PASSES = ((60, 260), (260, 90), (700, 32))
PATTERN_GRAY_LEVELS = (0, 0, 70, 150, 255, 255)

TITLE = LocalizedText(en="Marker {number}", ar="العلامة {number}")
PURPOSE = LocalizedText(
    en="Scan with Gaugewalk to find your way. Do not move or cover.",
    ar="امسحها بتطبيق Gaugewalk لتعرف طريقك. لا تنقلها ولا تغطِّها.",
)
INSTRUCTIONS = LocalizedText(
    en="Print at 100%: the picture must be {width} mm wide. Fix it upright on a wall, at chest height.",
    ar="اطبع بمقياس 100%: يجب أن يكون عرض الصورة {width} مم. ثبّتها مستوية وقائمة على جدار بارتفاع الصدر.",
)


def build_marker_link(marker_id: UUID) -> str:
    return f"gaugewalk://markers/{marker_id}"


def draw_marker(marker_id: UUID) -> bytes:
    """Return a PNG: a QR code inside a pattern unique to `marker_id`. A bare QR code tracks poorly."""
    generator = random.Random(marker_id.int)
    image = Image.new("L", (MARKER_SIZE_PX, MARKER_SIZE_PX), 255)
    canvas = ImageDraw.Draw(image)
    for triangle_count, radius in PATTERN_PASSES:
        for _ in range(triangle_count):
            x, y = generator.uniform(0, MARKER_SIZE_PX), generator.uniform(0, MARKER_SIZE_PX)
            angles = [(corner + generator.random()) * math.tau / 3 for corner in range(3)]
            corners = [(x + radius * math.cos(angle), y + radius * math.sin(angle)) for angle in angles]
            canvas.polygon(corners, fill=generator.choice(PATTERN_GRAY_LEVELS))

    qr_file = io.BytesIO()
    segno.make_qr(build_marker_link(marker_id), error="m").save(qr_file, kind="png", scale=QR_MODULE_PX)
    qr_image = Image.open(qr_file)
    offset = (MARKER_SIZE_PX - qr_image.width) // 2
    image.paste(qr_image, (offset, offset))
    canvas.rectangle((0, 0, MARKER_SIZE_PX - 1, MARKER_SIZE_PX - 1), outline=0, width=8)

    content = io.BytesIO()
    image.save(content, "PNG")
    return content.getvalue()


def render_marker_sheets(markers: list[Marker], language: str) -> bytes:
    """Return a PDF with one page for each marker."""
    from weasyprint import HTML  # Takes a second and 50 MB to import, which most processes never need.

    sheets = [
        {
            "title": TITLE.format(language, number=marker.number),
            "device_name": marker.device.name if marker.device else "",
            "image": base64.b64encode(read_content(marker.image)).decode(),
        }
        for marker in markers
    ]
    context = {
        "sheets": sheets,
        "language": language,
        "direction": "rtl" if language == Language.ARABIC else "ltr",
        "width_mm": MARKER_WIDTH_MM,
        "purpose": PURPOSE.format(language),
        "instructions": INSTRUCTIONS.format(language, width=MARKER_WIDTH_MM),
    }
    return bytes(HTML(string=render_to_string("sites/marker_sheets.html", context)).write_pdf())
