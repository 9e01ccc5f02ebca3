"""Cumulus and cirrus, baked once for each lighting, and the decks, which only darken the sky behind them."""

from dataclasses import dataclass
from functools import partial

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, mix_colors, smoothstep
from scenery.imaging import bleed_colors, resize_array
from scenery.kernels import compute_fractal
from scenery.tone import parse_hex_color
from sky.sprites import compute_edge_fade, create_flat_sprite, create_grid, create_sprite, wrap_columns
from sky.volumes import Cumulus, load_light_map, trace_cumulus, trace_deck

CUMULUS_SIZE, BANK_SIZE, CIRRUS_SIZE, DECK_SIZE = (768, 332), (1120, 320), (1000, 360), (1050, 700)
DECK_COLOR = "#0f1b2d"
CUMULI = {
    "tall": Cumulus(seed=3, tower_height=175, puff_count=70, raggedness=0.0, elevation_degrees=16),
    "broad": Cumulus(seed=21, tower_height=130, puff_count=80, raggedness=0.15, elevation_degrees=20),
    "flat": Cumulus(seed=8, tower_height=85, puff_count=55, raggedness=0.45, elevation_degrees=22),
    "ragged": Cumulus(seed=14, tower_height=45, puff_count=26, raggedness=1.0, elevation_degrees=28),
}


@dataclass(frozen=True)
class CloudLighting:
    """The colours of a cloud from its shaded to its lit side, and of the haze in front of a distant cloud."""

    low_sun_fraction: float
    ramp: tuple[str, str, str]
    haze_color: str


LIGHTINGS = {
    "day": CloudLighting(0.0, ("#8499b8", "#c9d2e0", "#fffdf9"), "#b4cde4"),
    "warm": CloudLighting(0.5, ("#8892ae", "#d6cacb", "#fff3dd"), "#cfcfd2"),
    "golden": CloudLighting(1.0, ("#74738f", "#cf9f94", "#ffd0a0"), "#e6c6a8"),
    "dusk": CloudLighting(1.0, ("#494a70", "#96668a", "#f5a088"), "#b58a90"),
    "night": CloudLighting(0.3, ("#1f2e49", "#3a4c6b", "#7385a3"), "#33496b"),
}


def apply_ramp(brightness: Array, lighting: CloudLighting) -> Array:
    colors = np.array([parse_hex_color(color) for color in lighting.ramp])
    return np.stack([np.interp(brightness, (0, 0.5, 1), channel) for channel in colors.T], -1)


def resize_channels(image: Array, width: int, height: int) -> Array:
    return np.dstack([resize_array(image[..., channel], width, height) for channel in range(image.shape[2])])


def relight_cumulus(light: Array, lighting: CloudLighting) -> Array:
    high_sun, low_sun, skylight = np.moveaxis(bleed_colors(light[..., :3], light[..., 3] < 0.1), -1, 0)
    brightness = 0.85 * (high_sun + (low_sun - high_sun) * lighting.low_sun_fraction) + 0.15 * skylight
    brightness += 0.6 * (brightness - ndimage.gaussian_filter(brightness, 5))
    darkest, lightest = np.percentile(brightness[light[..., 3] > 0.5], (1, 97))
    return create_sprite(apply_ramp((brightness - darkest) / (lightest - darkest), lighting), light[..., 3])


def create_bank(cumuli: list[Array], lighting: CloudLighting) -> Array:
    """Rows of cumulus that shrink and fade toward the horizon. The result tiles horizontally."""
    width, height = BANK_SIZE
    random, haze = np.random.default_rng(5), parse_hex_color(lighting.haze_color)
    premultiplied = np.zeros((height, width, 4), np.float32)
    for cloud_count, cloud_width, bottom, haze_fraction in [
        (8, 200, 310, 0.6),
        (5, 300, 255, 0.42),
        (3, 420, 200, 0.2),
    ]:
        for index in range(cloud_count):
            sprite_width = round(cloud_width * random.uniform(0.7, 1.15))
            sprite_height, row = round(sprite_width * 0.36), bottom - random.integers(22)
            cloud = resize_channels(cumuli[(index + cloud_count) % len(cumuli)], sprite_width, sprite_height)
            layer = np.zeros_like(premultiplied)
            hazy = create_sprite(mix_colors(cloud[..., :3], haze, haze_fraction), np.ones(cloud.shape[:2]))
            layer[row - sprite_height : row, :sprite_width] = hazy * cloud[..., 3:] * (1 - 0.4 * haze_fraction)
            layer = np.roll(layer, round(width * (index + random.uniform(0, 0.6)) / cloud_count), axis=1)
            premultiplied = layer + premultiplied * (1 - layer[..., 3:])
    alpha = premultiplied[..., 3]
    return create_sprite(bleed_colors(premultiplied[..., :3] / np.maximum(alpha, 1e-3)[..., None], alpha < 0.02), alpha)


def compute_cirrus(seed: int) -> tuple[Array, Array]:
    """Returns the brightness and the opacity of warped, fibrous noise on a plane in perspective."""
    (width, height), overlap = CIRRUS_SIZE, 300
    rightward, upward = np.meshgrid(np.linspace(-0.8, 0.8, width + overlap), np.linspace(0.75, 0.22, height))
    x, y = rightward / (0.5 * upward + 0.25), 1 / upward
    along = 0.9 * x + 0.4 * y
    across = 0.9 * y - 0.4 * x + 0.12 * compute_fractal(x, y, 0, 0.7, 4, seed, 0.45)
    fibers = compute_fractal(along / 5, across, 0, 0.2, 6, seed + 1, 0.66)
    ripples = compute_fractal(along, across / 1.4, 0, 0.04, 3, seed + 2, 0.7)
    coverage = compute_fractal(along / 2, across, 0, 0.6, 3, seed + 3)
    density = wrap_columns(0.7 * coverage + 0.42 * fibers + 0.2 * ripples, overlap)
    density += 0.2 - 0.9 * (1 - compute_edge_fade(height, 110))[:, None]
    alpha = (1 - np.exp(-1.5 * np.maximum(density, 0) ** 2)) * compute_edge_fade(height, 50)[:, None]
    slope = np.gradient(ndimage.gaussian_filter(alpha, 2.5, mode="wrap"), axis=0)
    brightness = 0.92 - 0.2 * np.tanh(0.5 * slope / slope.std()) - 0.3 * upward[:, :width] * alpha
    return brightness, alpha


def create_deck(light: Array, seed: int, min_opacity: float, max_opacity: float) -> Array:
    """Turns the light under a slab into the opacity of a dark colour, which fades out toward the horizon."""
    (width, height), overlap = DECK_SIZE, 100
    brightness = resize_array(0.7 * light[..., 0] + 0.3 * light[..., 2] - 0.08 * light[..., 1], width, height)
    columns, rows = create_grid(width + overlap, height)
    # A fine displacement frays the soft edges of the traced image. It shrinks with distance.
    nearness = 1.25 - rows / height
    shifts = [
        wrap_columns(
            7 * nearness * compute_fractal(columns / 1.6, rows / nearness**0.5, 0, 34, 4, seed + axis, 0.62), overlap
        )
        for axis in range(2)
    ]
    positions = [np.clip(rows[:, :width] + shifts[0], 0, height - 1), columns[:, :width] + 1.6 * shifts[1]]
    brightness = ndimage.map_coordinates(brightness, positions, order=1, mode="grid-wrap")
    brightness += 0.7 * (brightness - ndimage.gaussian_filter(brightness, 14, mode=("nearest", "wrap")))
    darkness = 0.5 - 0.5 * np.tanh(0.55 * (brightness - brightness.mean()) / brightness.std())
    horizon_fade = smoothstep(height, 0.55 * height, rows[:, :1])
    return create_flat_sprite(DECK_COLOR, (min_opacity + (max_opacity - min_opacity) * darkness) * horizon_fade)


def create_cloud_sprites() -> dict[str, Array]:
    light_maps = {
        name: load_light_map(f"cumulus-{name}", partial(trace_cumulus, shape)) for name, shape in CUMULI.items()
    }
    cirrus_brightness, cirrus_alpha = compute_cirrus(4)
    sprites = {}
    for lighting_name, lighting in LIGHTINGS.items():
        cumuli = {name: relight_cumulus(light, lighting) for name, light in light_maps.items()}
        for name, cumulus in cumuli.items():
            sprites[f"cumulus-{name}-{lighting_name}"] = resize_channels(cumulus, *CUMULUS_SIZE)
        sprites[f"bank-{lighting_name}"] = create_bank(list(cumuli.values()), lighting)
        sprites[f"cirrus-{lighting_name}"] = create_sprite(apply_ramp(cirrus_brightness, lighting), cirrus_alpha)
    return sprites


def create_deck_sprites() -> dict[str, Array]:
    """DECKS in src/services/scene/realistic/cloud-layers.ts repeats these opacity ranges."""
    overcast = load_light_map("deck-overcast", partial(trace_deck, seed=2, cell_size=90, relief=15))
    storm = load_light_map("deck-storm", partial(trace_deck, seed=9, cell_size=130, relief=21))
    return {"deck-overcast": create_deck(overcast, 1, 0.0, 0.4), "deck-storm": create_deck(storm, 3, 0.25, 0.85)}
