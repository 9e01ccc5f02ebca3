"""The fog and shimmer images, which the app draws over the terrain."""

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, mix_colors, smoothstep
from scenery.imaging import resize_array
from scenery.kernels import compute_fractal
from scenery.model import CANVAS_HEIGHT, CANVAS_WIDTH, OPEN_SKY_HEIGHT, RENDER_HEIGHT, Camera, Mist
from scenery.tone import parse_hex_color

FOG_TOP = 720
FOG_SIZE = (720, 840)
# Thin and dense. text-scrim.ts computes text contrast from the same colours.
FOG_COLORS = {"fog-day": ("#b4bcc5", "#ccd2d8"), "fog-night": ("#34445c", "#45566f")}
FOG_SLICE_COUNT, FOG_RANGE = 40, 9000
SHIMMER_COLORS = ("#04121a", "#c4d8e6")
SHIMMER_OPACITY = 0.085


def compute_view_tangents(camera: Camera, top: float, width: int, height: int) -> tuple[Array, Array]:
    """Returns the rightward and upward tangents of an image that covers the canvas from top to the bottom."""
    x, y = np.meshgrid(np.linspace(0, CANVAS_WIDTH, width), np.linspace(top, CANVAS_HEIGHT, height))
    return (x - CANVAS_WIDTH / 2) / camera.focal_length, (camera.horizon_y - y) / camera.focal_length


def compute_fog_opacity(depth: Array, camera: Camera, fog: Mist) -> Array:
    """Integrates patchy fog along each view ray up to the rendered depth, so that it lies between the ridges."""
    sky_row_count = round(len(depth) * (OPEN_SKY_HEIGHT - FOG_TOP) / RENDER_HEIGHT)
    depth = np.pad(depth, ((sky_row_count, 0), (0, 0)), constant_values=FOG_RANGE)
    height, width = depth.shape
    rightward, upward = compute_view_tangents(camera, FOG_TOP, 240, 280)
    optical_depth = np.zeros_like(depth)
    edges = FOG_RANGE * np.linspace(0, 1, FOG_SLICE_COUNT + 1) ** 2.5
    for start, thickness in zip(edges, np.diff(edges), strict=False):
        y = start + thickness / 2
        x, z = rightward * y, camera.height + upward * y
        noise = compute_fractal(x, y, 3 * z, fog.patch_size * (0.15 + y / 3000), 5, 3, 0.55)
        banks = np.exp(-np.maximum(z, 0) / fog.scale_height) * np.exp(2.0 * noise - 0.3)
        density = (banks + 0.1 * np.exp(1.5 * noise)) / fog.visibility
        optical_depth += resize_array(density, width, height) * np.clip(depth - start, 0, thickness)
    top_fade = smoothstep(FOG_TOP, OPEN_SKY_HEIGHT + 150, np.linspace(FOG_TOP, CANVAS_HEIGHT, height))[:, None]
    return resize_array(0.94 * (1 - 0.88 * np.exp(-optical_depth)) * top_fade, *FOG_SIZE)


def create_fog_images(depth: Array, water: Array, camera: Camera, fog: Mist) -> dict[str, Array]:
    """Water reflects the fog, most of all at grazing angles, so its view rays continue past the surface."""
    upward = compute_view_tangents(camera, OPEN_SKY_HEIGHT, depth.shape[1], depth.shape[0])[1]
    reflected_length = water * fog.visibility * np.exp(-9 * np.abs(upward))
    opacity = compute_fog_opacity(depth + reflected_length, camera, fog)
    brightness = smoothstep(0.2, 1, ndimage.gaussian_filter(opacity, 6))
    return {
        name: np.dstack([mix_colors(parse_hex_color(thin), parse_hex_color(dense), brightness), opacity])
        for name, (thin, dense) in FOG_COLORS.items()
    }


def create_shimmer_image(water: Array, camera: Camera, seed: int) -> Array:
    """Returns light and dark ripples in perspective, transparent outside the water mask."""
    height, width = water.shape
    rightward, upward = compute_view_tangents(camera, OPEN_SKY_HEIGHT, width, height)
    nearness = np.maximum(-upward, 0) + 0.12
    size = 1 / (1 + camera.height / 150) ** 0.5
    ripples = compute_fractal(rightward / nearness * 11, np.log(nearness) * 62, 0, size, 2, seed)
    patches = smoothstep(-0.7, 0.5, compute_fractal(rightward / nearness * 2, np.log(nearness) * 8, 0, 1, 2, seed + 1))
    mask = smoothstep(0.6, 1, ndimage.gaussian_filter(water.astype(np.float32), width / 500))
    opacity = SHIMMER_OPACITY * smoothstep(0.1, 0.9, np.abs(ripples)) * patches * mask * np.where(ripples > 0, 0.8, 1.4)
    dark, light = map(parse_hex_color, SHIMMER_COLORS)
    return np.dstack([mix_colors(dark, light, smoothstep(-0.15, 0.15, ripples)), opacity])
