"""Tiles of rain, snow and mist, and the lightning."""

import numpy as np
from PIL import Image, ImageDraw
from scipy import ndimage

from scenery.arrays import Array, mix_colors, smoothstep
from scenery.kernels import compute_fractal
from scenery.tone import parse_hex_color
from sky.sprites import compute_edge_fade, create_flat_sprite, create_grid, create_sprite, wrap_columns

TILE_SIZE, MIST_SIZE, LIGHTNING_SIZE = (480, 600), (640, 280), (640, 640)
# Horizontal movement per unit of fall, as returned by getSlant in src/services/scene/weather-motion.ts.
SLANTS = (0.08, 0.24, 0.45)
# Far to near: (count, length, width, opacity). Lengths are pixels.
RAIN_DEPTHS = [(900, 30, 0.5, 0.26), (150, 64, 0.55, 0.46), (16, 130, 0.9, 0.5)]
# Far to near: (count, radius, edge softness as a fraction of the radius, opacity).
SNOW_DEPTHS = [(620, 1.6, 0.6, 0.8), (130, 3.0, 0.55, 0.92), (16, 6.0, 0.9, 0.75)]
PATCH_RADIUS = 120
PATCH_X, PATCH_Y = (axis - PATCH_RADIUS for axis in create_grid(2 * PATCH_RADIUS, 2 * PATCH_RADIUS))


def add_patch(tile: Array, patch: Array, random: np.random.Generator) -> None:
    """Adds patch at a random position, continuing across the edges of tile."""
    rows, columns = ((random.integers(size) + np.arange(len(patch))) % size for size in tile.shape)
    tile[np.ix_(rows, columns)] += patch


def create_rain_tile(depth_index: int, slant: float) -> Array:
    count, length, width, opacity = RAIN_DEPTHS[depth_index]
    random, alpha = np.random.default_rng(depth_index), np.zeros(TILE_SIZE[::-1], np.float32)
    for _ in range(count):
        scale = random.uniform(0.45, 1)
        across = PATCH_X - PATCH_Y * random.normal(slant, 0.012)
        streak = np.exp(-0.5 * (across / width) ** 2) * smoothstep(0.7 * length * scale, 0, np.abs(PATCH_Y))
        add_patch(alpha, opacity * scale**1.5 * streak, random)
    return create_flat_sprite("#dde5ee", alpha)


def create_snow_tile(depth_index: int) -> Array:
    count, radius, softness, opacity = SNOW_DEPTHS[depth_index]
    random, alpha = np.random.default_rng(10 + depth_index), np.zeros(TILE_SIZE[::-1], np.float32)
    for _ in range(count):
        distance = np.hypot(PATCH_X - random.normal(0.15, 0.25) * PATCH_Y, PATCH_Y / random.uniform(1, 1.5))
        flake = smoothstep(1 + softness, 1 - softness, distance / (radius * random.uniform(0.5, 1.1)))
        add_patch(alpha, opacity * random.uniform(0.55, 1) * flake, random)
    return create_flat_sprite("#ffffff", alpha)


def create_mist() -> Array:
    (width, height), overlap = MIST_SIZE, 160
    columns, rows = create_grid(width + overlap, height)
    warp = 16 * compute_fractal(columns, rows, 0, 70, 3, 1)
    noise = wrap_columns(compute_fractal(columns / 3 + warp, rows + 0.4 * warp, 0, 52, 6, 20, 0.56), overlap)
    density = np.maximum(0.4 + noise, 0) ** 1.7 * compute_edge_fade(height, height / 2)[:, None]
    return create_flat_sprite("#c6cdd4", 1 - np.exp(-1.2 * density))


def draw_channel(canvas: ImageDraw.ImageDraw, start: Array, heading: float, strength: float, seed: int) -> None:
    """Draws a random walk downward from start, which forks into fainter and shorter channels."""
    random, point, drift = np.random.default_rng(seed), start, 0.0
    step_count = round(170 * strength**0.9)
    for index in range(step_count):
        drift = 0.45 * drift + random.normal(0, 0.5)
        end = point + random.uniform(2, 13) * np.array([np.sin(heading + drift), np.cos(heading + drift)])
        fade = 1 if strength == 1 else 1 - index / step_count
        canvas.line([*point, *end], fill=round(255 * strength**0.4 * fade), width=round(1 + 2 * strength))
        point = end
        if strength > 0.2 and random.random() < 0.06:
            fork_heading = heading + random.choice([-0.7, 0.7])
            draw_channel(canvas, point, fork_heading, strength * random.uniform(0.25, 0.5), seed + index + 1)


def create_lightning() -> Array:
    """A bolt below a glow in the cloud. It fades out at the bottom, as if into the rain."""
    width, height = LIGHTNING_SIZE
    image = Image.new("L", (2 * width, 2 * height))
    draw_channel(ImageDraw.Draw(image), np.array([width, 0.5 * height]), 0, 1, 6)
    columns, rows = create_grid(width, height)
    bolt = np.asarray(image.reduce(2), np.float32) / 255 * smoothstep(0.25 * height, 0.4 * height, rows)
    halo = 1.6 * ndimage.gaussian_filter(bolt, 3) + 4 * ndimage.gaussian_filter(bolt, 18)
    distance = np.hypot((columns - width / 2) / width, 1.8 * (rows / height - 0.27)) * 2
    glow = 0.42 * smoothstep(1, 0, distance) ** 2 * np.exp(0.4 * compute_fractal(columns / 2, rows, 0, 44, 4, 2))
    alpha = (1.3 * bolt + halo + glow) * compute_edge_fade(height, 70)[:, None]
    return create_sprite(mix_colors(parse_hex_color("#bcc4f5"), (1, 1, 1), np.clip(alpha, 0, 1)), alpha)


def create_weather_sprites() -> dict[str, Array]:
    sprites = {"mist": create_mist(), "lightning": create_lightning()}
    for depth_index in range(len(RAIN_DEPTHS)):
        sprites[f"snow-{depth_index}"] = create_snow_tile(depth_index)
        for slant in SLANTS:
            sprites[f"rain-{depth_index}-slant-{round(100 * slant)}"] = create_rain_tile(depth_index, slant)
    return sprites
