"""The moon, the stars and the glare of the sun."""

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, mix_colors, smoothstep
from scenery.kernels import compute_fractal
from scenery.tone import parse_hex_color
from sky.sprites import create_flat_sprite, create_grid, create_sprite

MOON_SIZE, MOON_PHASE_COUNT = 120, 24
MOON_MARGIN = 1.04  # The width of the sprite in diameters of the disc.
GLOW_SIZE = 320
STAR_FIELD_SIZE = (1080, 1125)
# (x, y, x radius, y radius) on the unit disc as seen from the north, with y upward.
MARIA = [
    (-0.70, 0.22, 0.20, 0.40),  # Procellarum
    (-0.27, 0.54, 0.26, 0.21),  # Imbrium
    (0.26, 0.46, 0.16, 0.16),  # Serenitatis
    (0.48, 0.15, 0.19, 0.18),  # Tranquillitatis
    (0.81, 0.30, 0.08, 0.12),  # Crisium
    (0.76, -0.13, 0.10, 0.18),  # Fecunditatis
    (0.54, -0.27, 0.08, 0.09),  # Nectaris
    (-0.26, -0.34, 0.18, 0.15),  # Nubium
    (-0.57, -0.41, 0.09, 0.10),  # Humorum
    (-0.43, -0.06, 0.17, 0.17),  # Cognitum
    (0.03, 0.21, 0.11, 0.08),  # Vaporum
    (-0.03, 0.84, 0.36, 0.04),  # Frigoris
]
# (x, y, length of the rays): Tycho, Copernicus and Kepler.
RAY_CRATERS = [(-0.14, -0.69, 0.4), (-0.34, 0.17, 0.12), (-0.61, 0.14, 0.07)]


def create_polar_grid(size: int) -> tuple[Array, Array, Array]:
    """Returns x, y (upward) and the radius, which is 1 at the middle of each edge."""
    x, y = np.meshgrid(np.linspace(-1, 1, size), np.linspace(1, -1, size))
    return x, y, np.hypot(x, y)


def compute_rays(x: Array, y: Array, wavelength: float, seed: int) -> Array:
    """Noise that depends only on the direction from the origin."""
    radius = np.hypot(x, y) + 1e-6
    return compute_fractal(x / radius, y / radius, 0, wavelength, 3, seed, 0.6)


def compute_moon_albedo(x: Array, y: Array, z: Array) -> Array:
    basins = sum(np.exp(-(((x - cx) / rx) ** 2) - ((y - cy) / ry) ** 2) for cx, cy, rx, ry in MARIA)
    maria = smoothstep(0.02, 0.75, basins + 0.17 * compute_fractal(x, y, z, 0.2, 4, 1, 0.65))
    albedo = 0.95 - 0.24 * maria + 0.045 * compute_fractal(x, y, z, 0.14, 4, 2, 0.8)
    for center_x, center_y, ray_length in RAY_CRATERS:
        distance = np.hypot(x - center_x, y - center_y)
        rays = np.maximum(0.4 + compute_rays(x - center_x, y - center_y, 0.3, 3), 0)
        albedo += 0.14 * np.exp(-distance / ray_length) * rays + 0.14 * np.exp(-((distance / 0.035) ** 2))
    return albedo


def create_moon_mask() -> Array:
    return smoothstep(1.01, 0.98, MOON_MARGIN * create_polar_grid(MOON_SIZE)[2])


def create_moon(phase: float) -> Array:
    """phase is 0 at new moon and 0.5 at full. The unlit part is transparent, as the sky is in front of it."""
    x, y, radius = (MOON_MARGIN * axis for axis in create_polar_grid(MOON_SIZE))
    z = np.sqrt(np.maximum(1 - radius**2, 0))
    relief = 0.05 * compute_fractal(x, y, z, 0.1, 3, 4, 0.7)
    incidence = x * np.sin(2 * np.pi * phase) - z * np.cos(2 * np.pi * phase) + relief * z
    # Lommel-Seeliger reflectance, which keeps the full moon evenly bright up to its limb.
    reflectance = np.clip(2 * np.maximum(incidence, 0) / (np.abs(incidence) + z + 1e-4), 0, 1) ** 0.6
    color = compute_moon_albedo(x, y, z)[..., None] * np.array([1.03, 1.03, 1.02])
    return create_sprite(color, reflectance * create_moon_mask())


def create_star_field(seed: int, star_count: int, galaxy_opacity: float) -> Array:
    """Stars with a power-law brightness, denser along the Milky Way and fainter toward the horizon."""
    width, height = STAR_FIELD_SIZE
    random = np.random.default_rng(seed)
    columns, rows = create_grid(width, height)
    offset = (columns - 0.2 * width - 0.45 * rows) / 170 + 0.3 * compute_fractal(columns, rows, 0, 240, 4, 7, 0.6)
    dust = 1 - 0.7 * np.exp(-(((offset + 0.45 * compute_fractal(columns, rows, 0, 90, 4, 9, 0.6)) / 0.3) ** 2))
    galaxy = np.exp(-(offset**2)) * dust * np.exp(0.45 * compute_fractal(columns, rows, 0, 110, 5, 8, 0.65))
    density = (1 + 2.5 * galaxy).ravel().astype(np.float64)
    stars = np.zeros(width * height, np.float32)
    positions = random.choice(stars.size, star_count, p=density / density.sum())
    stars[positions] = np.minimum(0.3 * (1 + random.pareto(1.35, star_count)), 9)
    alpha = ndimage.gaussian_filter(stars.reshape(height, width), 0.7) + galaxy_opacity * galaxy
    return create_flat_sprite("#e6edff", alpha * smoothstep(height, 0.5 * height, rows))


def create_glow(core_color: str, outer_color: str, core_radius: float, ray_strength: float) -> Array:
    x, y, radius = create_polar_grid(GLOW_SIZE)
    halo = 0.5 * np.exp(-radius / 0.3) * (1 + ray_strength * compute_rays(x, y, 0.22, 5))
    alpha = (1 - (1 - np.exp(-((radius / core_radius) ** 1.3))) * (1 - halo)) * smoothstep(1, 0.5, radius)
    return create_sprite(mix_colors(parse_hex_color(outer_color), parse_hex_color(core_color), alpha), alpha)


def create_celestial_sprites() -> dict[str, Array]:
    return {
        **{f"moon-{index}": create_moon(index / MOON_PHASE_COUNT) for index in range(1, MOON_PHASE_COUNT)},
        "moon-shadow": create_flat_sprite("#1d2d4b", create_moon_mask()),
        "stars-steady": create_star_field(1, 4200, 0.075),
        "stars-twinkling": create_star_field(2, 700, 0),
        "moon-glow": create_glow("#c9d9f7", "#8fabdf", 0.13, 0),
        "sun-glare": create_glow("#fffef8", "#e8f1ff", 0.2, 0.14),
        "sun-glow": create_glow("#fff3cf", "#ffb469", 0.42, 0.08),
    }
