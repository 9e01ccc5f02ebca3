"""The sky gradient of a lighting on the canvas, and still pictures of the terrain in front of it."""

import numpy as np
from PIL import Image

from scenery.arrays import Array, mix_colors, smoothstep
from scenery.imaging import convert_to_image
from scenery.kernels import compute_fractal
from scenery.lighting import SKY_ELEVATION_SINES, Lighting
from scenery.model import CANVAS_HEIGHT, CANVAS_WIDTH, Camera
from scenery.tone import parse_hex_color


def compute_sky_stops(camera: Camera, lighting: Lighting) -> tuple[Array, Array]:
    """Returns ascending canvas rows, from 0 to the horizon, and the sRGB colour at each."""
    rows = np.round(camera.horizon_y - camera.focal_length * np.tan(np.arcsin(SKY_ELEVATION_SINES)))[::-1]
    colors = np.array([parse_hex_color(color) for color in reversed(lighting.sky_colors)])
    stop_rows = np.append(0, rows[rows > 0])
    return stop_rows, interpolate_colors(stop_rows, rows, colors)


def interpolate_colors(rows: Array, stop_rows: Array, stop_colors: Array) -> Array:
    return np.stack([np.interp(rows, stop_rows, channel) for channel in stop_colors.T], -1)


def compute_cirrus(x: Array, y: Array, camera: Camera) -> Array:
    """Returns the opacity of a thin cloud layer, seen in perspective."""
    elevation = np.maximum(camera.horizon_y - y, 0) / camera.focal_length + 0.12
    across, along = (x - CANVAS_WIDTH / 2) / camera.focal_length / elevation, 1 / elevation
    warp = 0.07 * compute_fractal(across, along, 0, 0.9, 3, camera.horizon_y)
    noise = compute_fractal(0.45 * across + warp, along + 0.4 * across + warp, 0, 0.55, 7, camera.horizon_y + 1, 0.68)
    return 0.6 * smoothstep(0, 1.4, noise) * smoothstep(0.15, 0.3, elevation)


def compose_picture(terrain: Array, camera: Camera, lighting: Lighting, top: int) -> Image.Image:
    """Draws the RGBA terrain over its sky, and returns the canvas from the row top to the bottom."""
    width = terrain.shape[1]
    height = round((CANVAS_HEIGHT - top) * width / CANVAS_WIDTH)
    x, y = np.meshgrid(np.linspace(0, CANVAS_WIDTH, width), np.linspace(top, CANVAS_HEIGHT, height))
    sky = interpolate_colors(y, *compute_sky_stops(camera, lighting))
    picture = mix_colors(sky, 1.08 * parse_hex_color(lighting.mist_color), compute_cirrus(x, y, camera))
    picture[-len(terrain) :] = mix_colors(picture[-len(terrain) :], terrain[..., :3], terrain[..., 3])
    return convert_to_image(picture)
