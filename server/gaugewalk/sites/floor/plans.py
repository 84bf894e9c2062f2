"""Reads an uploaded floor plan: blank paper is floor, and anything drawn is an obstacle."""

import numpy as np
from PIL import Image, ImageOps, ImageStat

from gaugewalk.sites.floor.raster import Cells, Raster, Surface

# Larger textures fail on some Android GPUs.
MAX_IMAGE_SIZE_PX = 4096
PAPER_PERCENTILE = 95
MIN_PAPER_BRIGHTNESS_SHARE = 0.85
DARK_PAPER_COLOR = "#1F1F23"
DARK_INK_COLOR = "#D4D4D8"


def prepare_plan_images(plan: Image.Image) -> tuple[Image.Image, Image.Image]:
    """Return the light and the dark image. A drawing with light lines on a dark ground is inverted."""
    light_image = Image.new("RGB", plan.size, "white")
    drawing = plan.convert("RGBA")
    light_image.paste(drawing, mask=drawing)
    light_image.thumbnail((MAX_IMAGE_SIZE_PX, MAX_IMAGE_SIZE_PX))
    if ImageStat.Stat(light_image.convert("L")).median[0] < 128:
        light_image = ImageOps.invert(light_image)
    return light_image, ImageOps.colorize(light_image.convert("L"), DARK_INK_COLOR, DARK_PAPER_COLOR)


def classify_plan(image: Image.Image, width_m: float) -> tuple[Raster, Cells]:
    """The plan's bottom-left corner is the site's origin."""
    scale = width_m / image.width
    brightness = np.asarray(image.convert("L"))[::-1]
    is_drawn = brightness < MIN_PAPER_BRIGHTNESS_SHARE * np.percentile(brightness, PAPER_PERCENTILE)
    surfaces = np.where(is_drawn, Surface.EQUIPMENT, Surface.FLOOR).astype(np.uint8)
    return Raster(0, 0, scale, image.width, image.height), surfaces
