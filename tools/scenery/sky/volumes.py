"""Path-traces clouds into light maps: R is light from a high sun, G from a low sun, B from the sky, and A is opacity.

Lengths are voxels. Tracing is slow, so each light map is kept in build/sky/ until that file is deleted.
"""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage

from scenery.arrays import Array, normalize_vectors, smoothstep, to_float32
from scenery.imaging import convert_to_image, denoise_image
from scenery.kernels import BUILD_DIRECTORY, call_kernel, compute_fractal
from sky.sprites import compute_edge_fade, create_grid, wrap_columns

TRACER_SOURCE = Path(__file__).with_name("cloud_tracer.c")
SUN_DIRECTIONS = to_float32(normalize_vectors(np.array([(0.66, -0.36, 0.66), (0.90, -0.42, -0.04)])))
CUMULUS_GRID_SHAPE, CUMULUS_BASE_HEIGHT = (340, 400, 960), 60
CUMULUS_WIDTH, CUMULUS_HEIGHT = 960, 416
SAMPLE_COUNT = 16


@dataclass(frozen=True)
class Cumulus:
    seed: int
    tower_height: float
    puff_count: int
    raggedness: float
    elevation_degrees: float


def compute_cellular(x: Array, y: Array, z: Array, wavelength: int, seed: int) -> Array:
    coordinates = [to_float32(axis / wavelength) for axis in (x, y, z)]
    output = np.empty_like(coordinates[0])
    call_kernel("compute_cellular", *coordinates, output, output.size, seed, source=TRACER_SOURCE)
    return output


def trace_volume(extinction: Array, origins: Array, directions: Array, max_step_count: int) -> Array:
    """Returns the denoised light channels, divided by alpha, and alpha."""
    rays = to_float32(np.concatenate(np.broadcast_arrays(origins, directions), -1))
    output = np.zeros((*rays.shape[:2], 4), np.float32)
    grid = (to_float32(extinction), *extinction.shape[::-1])
    counts = (output.size // 4, max_step_count, SAMPLE_COUNT)
    call_kernel("trace_cloud", *grid, SUN_DIRECTIONS, rays, output, *counts, source=TRACER_SOURCE)
    for channel in range(3):
        denoised = denoise_image(np.repeat(output[..., channel, None], 3, -1)).mean(-1)
        output[..., channel] = denoised / np.maximum(output[..., 3], 0.01)
    return output


def build_cumulus_distance(cumulus: Cumulus) -> Array:
    """Returns the signed distance, positive inside, to a union of warped spheres over a flat base."""
    random = np.random.default_rng(cumulus.seed)
    z, y, x = np.meshgrid(*[np.arange(0, size, 4, dtype=np.float32) for size in CUMULUS_GRID_SHAPE], indexing="ij")
    x_warp, y_warp, z_warp = (30 * compute_fractal(x, y, z, 150, 3, cumulus.seed + axis) for axis in range(3))
    distance = np.full(x.shape, -99, np.float32)
    for _ in range(cumulus.puff_count):
        offset_x, offset_y = random.triangular(-1, 0, 1, 2)
        height = cumulus.tower_height * np.exp(-3 * (offset_x - 0.15) ** 2 - offset_y**2)
        lift = random.uniform(0, 1) ** 2
        radius = random.uniform(0.6, 1) * (34 + 0.27 * height)
        delta_x = (x + x_warp - 480 - 340 * offset_x) / (2 - 0.9 * lift)
        delta_y = y + y_warp - 200 - 110 * offset_y
        delta_z = z + z_warp - CUMULUS_BASE_HEIGHT - 8 - height * lift
        distance = np.maximum(distance, radius - np.sqrt(delta_x**2 + delta_y**2 + delta_z**2))
    return ndimage.zoom(np.minimum(distance, (z - CUMULUS_BASE_HEIGHT + 0.2 * z_warp + 12) * 1.4), 4, order=1)


def build_cumulus_extinction(cumulus: Cumulus) -> Array:
    """Displaces the surface by cellular billows, and frays it by turbulence."""
    seed, distance = cumulus.seed, build_cumulus_distance(cumulus)
    is_near = distance > -30
    z, y, x = (to_float32(axis) for axis in np.nonzero(is_near))
    wispiness = np.maximum(cumulus.raggedness, smoothstep(150, 60, z + 80 * compute_fractal(x, y, z, 200, 1, seed + 4)))
    curl = 13 * compute_fractal(x, y, z, 45, 2, seed + 6)
    turbulence = compute_fractal((x + 0.5 * z) * 0.7 + curl, y, z - curl, 48, 5, seed + 5, 0.72)
    billows = sum(
        amplitude * (0.52 - compute_cellular(x + 4 * turbulence, y, z + 4 * turbulence, wavelength, seed + wavelength))
        for wavelength, amplitude in [(60, 24), (26, 17), (11, 9)]
    )
    depth = distance[is_near] + billows * (1 - 0.6 * wispiness) + turbulence * (8 + 17 * wispiness)
    density = smoothstep(-2 - 9 * wispiness, 7 + 42 * wispiness, depth) ** 1.6 * (0.34 - 0.23 * wispiness)
    extinction = np.zeros(CUMULUS_GRID_SHAPE, np.float32)
    extinction[is_near] = density * smoothstep(-30, -15, distance[is_near])
    return extinction


def trace_cumulus(cumulus: Cumulus) -> Array:
    sine, cosine = np.sin(np.radians(cumulus.elevation_degrees)), np.cos(np.radians(cumulus.elevation_degrees))
    forward, upward, rightward = np.array([(0, cosine, sine), (0, -sine, cosine), (1, 0, 0)])
    columns, rows = create_grid(CUMULUS_WIDTH, CUMULUS_HEIGHT)
    offsets = (columns[..., None] - CUMULUS_WIDTH / 2) * rightward + (CUMULUS_HEIGHT / 2 - rows[..., None]) * upward
    origins = np.array([480, 200, 140]) + offsets - 280 * forward
    light = trace_volume(build_cumulus_extinction(cumulus), origins, forward, 560)
    light[..., 3] *= compute_edge_fade(CUMULUS_HEIGHT, 24)[:, None] * compute_edge_fade(CUMULUS_WIDTH, 24)
    return light


def trace_deck(seed: int, cell_size: float, relief: float) -> Array:
    """Views a stratocumulus slab from below. relief scales the depth of its underside. The result tiles across."""
    width, height, overlap = 900, 640, 180
    z, y, x = np.meshgrid(*[np.arange(size, dtype=np.float32) for size in (84, 1150, 1300)], indexing="ij", sparse=True)
    cells = compute_fractal(x, y, 0, cell_size, 3, seed, 0.55)
    turbulence = compute_fractal(x * 0.8, y, z * 1.5, 34, 4, seed + 1, 0.68)
    depth = np.maximum(z - 30 + relief * (cells + turbulence), z - 56)
    extinction = 0.24 * smoothstep(0, 9, depth) * smoothstep(0, 5, 74 + 7 * cells - z)
    rightward, upward = np.meshgrid(np.linspace(-0.58, 0.58, width + overlap), np.linspace(0.68, 0.19, height))
    directions = np.stack([rightward, np.ones_like(rightward), upward], -1)
    origins = np.array([650, 0, -140]) + directions * (140 / upward)[..., None]
    light = trace_volume(extinction, origins, normalize_vectors(directions), 400)
    return np.dstack([wrap_columns(light[..., channel], overlap) for channel in range(4)])


def load_light_map(name: str, trace: Callable[[], Array]) -> Array:
    """Returns the light map with each light channel normalised and square-root encoded."""
    path = BUILD_DIRECTORY / "sky" / f"{name}.webp"
    if not path.exists():
        light = trace()
        peaks = np.percentile(light[light[..., 3] > 0.5, :3], 99.9, axis=0) + 1e-6
        light[..., :3] = np.sqrt(np.clip(light[..., :3] / peaks, 0, 1))
        path.parent.mkdir(parents=True, exist_ok=True)
        convert_to_image(light).save(path, lossless=True)
    return np.asarray(Image.open(path).convert("RGBA"), np.float32) / 255
