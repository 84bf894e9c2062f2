"""Draws the surfaces of a scanned site."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor
from scipy import ndimage

from gaugewalk.sites.floor.raster import Cells, Mask, Surface, close_gaps, dilate_mask, remove_thin_parts

PREFERRED_IMAGE_SIZE_PX = 2560
MAX_PIXELS_PER_CELL = 8
# Palette entries between the colours of two consecutive surfaces, for antialiasing.
SHADE_COUNT = 16
MIN_WALL_RUN_CELLS = 9
OUTLINE_BLUR_CELLS = 1.2

# The share of each cell that a layer covers, from 0 to 1.
Coverage = NDArray[np.float32]

# One colour for each `Surface`, in its order.
LIGHT_COLORS = ("#FFFFFF00", "#FFFFFFFF", "#D4D5DAFF", "#5B5B64FF")
DARK_COLORS = ("#1F1F2300", "#1F1F23FF", "#3F3F46FF", "#A1A1AAFF")


def render_surfaces(surfaces: Cells) -> tuple[Image.Image, Image.Image]:
    """Return the light and the dark image, with the greatest y at the top."""
    pixels_per_cell = min(max(PREFERRED_IMAGE_SIZE_PX // max(surfaces.shape), 1), MAX_PIXELS_PER_CELL)
    walls = _straighten_walls(surfaces == Surface.WALL)
    layers = [
        _smooth_outline((surfaces != Surface.UNSCANNED) | walls),
        _smooth_outline(surfaces == Surface.EQUIPMENT),
        walls.astype(np.float32),
    ]
    shades = np.zeros(np.multiply(surfaces.shape, pixels_per_cell), dtype=np.uint8)
    image = Image.fromarray(shades)
    for index, layer in enumerate(layers, start=1):
        image.paste(index * SHADE_COUNT, mask=_enlarge_layer(layer[::-1], pixels_per_cell))
    return _apply_colors(image, LIGHT_COLORS), _apply_colors(image, DARK_COLORS)


def _smooth_outline(mask: Mask) -> Coverage:
    """Blur the outline. Parts so thin that the blur would erase them are thickened first."""
    thin_parts = mask & ~dilate_mask(remove_thin_parts(mask, 3), 5)
    thickened_mask = close_gaps(mask, 3) | dilate_mask(thin_parts, 3)
    return np.asarray(ndimage.gaussian_filter(thickened_mask.astype(np.float32), OUTLINE_BLUR_CELLS))


def _straighten_walls(walls: Mask) -> Mask:
    """Keep the straight runs along either axis, and whatever is not beside one, such as a slanted wall."""
    runs = np.zeros_like(walls)
    for axis in (0, 1):
        runs |= ndimage.uniform_filter1d(walls.astype(np.float32), 2 * MIN_WALL_RUN_CELLS + 1, axis) > 0.5
    return runs | (walls & ~dilate_mask(runs, 5))


def _enlarge_layer(layer: Coverage, factor: int) -> Image.Image:
    """Interpolate, then steepen the ramp to about one pixel: edges come out smooth, not blocky or blurred."""
    image = Image.fromarray((layer * 255).astype(np.uint8))
    enlarged_image = image.resize((image.width * factor, image.height * factor), Image.Resampling.BICUBIC)
    return enlarged_image.point([min(max((level - 128) * 2 * factor + 128, 0), 255) for level in range(256)])


def _apply_colors(shades: Image.Image, colors: tuple[str, ...]) -> Image.Image:
    stops = np.array([ImageColor.getrgb(color) for color in colors])
    stop_positions = np.arange(len(colors)) * SHADE_COUNT
    positions = np.arange(stop_positions[-1] + 1)
    palette = np.column_stack([np.interp(positions, stop_positions, channel) for channel in stops.T])
    image = shades.copy()
    image.putpalette(palette.astype(np.uint8).tobytes(), "RGBA")
    return image
