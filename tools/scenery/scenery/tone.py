"""The tone curve that maps rendered radiance to sRGB, and its inverse."""

import numpy as np

from scenery.arrays import Array, Color

LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], np.float32)
EXPOSURE, SATURATION, CONTRAST, WHITE_LEVEL, MIDPOINT = 1.08, 1.1, 1.2, 1.12, 0.4


def scale_saturation(linear: Array, factor: float) -> Array:
    luminance = (linear @ LUMINANCE_WEIGHTS)[..., None]
    return luminance + (linear - luminance) * factor


def apply_tone_curve(radiance: Array) -> Array:
    """Maps linear RGB to sRGB in [0, 1] through a sigmoid with a soft shoulder."""
    powered = np.maximum(scale_saturation(radiance, SATURATION) * EXPOSURE, 0) ** CONTRAST
    display = np.minimum(WHITE_LEVEL * powered / (powered + MIDPOINT), 1)
    return np.where(display < 0.0031308, 12.92 * display, 1.055 * display ** (1 / 2.4) - 0.055)


def parse_hex_color(hex_color: str) -> Array:
    return np.array(list(bytes.fromhex(hex_color.removeprefix("#"))), np.float32) / 255


def compute_radiance(hex_color: str) -> Color:
    """Returns the linear RGB that apply_tone_curve maps to hex_color."""
    encoded = parse_hex_color(hex_color)
    display = np.where(encoded < 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)
    exposed = (MIDPOINT * display / (WHITE_LEVEL - display)) ** (1 / CONTRAST)
    red, green, blue = scale_saturation(exposed / EXPOSURE, 1 / SATURATION).tolist()
    return red, green, blue
