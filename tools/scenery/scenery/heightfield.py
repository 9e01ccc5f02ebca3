"""Mountain heightfields: ridge lines, stream erosion at three resolutions, strata, scree and snow."""

import hashlib
import pickle
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, Point, smoothstep
from scenery.kernels import BUILD_DIRECTORY, compute_fractal, compute_ridged, erode_streams, relax_loose_layer

# Each pass: (cell count per side, roughness amplitude, erodibility, iteration count).
EROSION_PASSES = [(512, 0.0, 0.016, 34), (1024, 12.0, 0.009, 18), (2048, 3.5, 0.008, 9)]


@dataclass(frozen=True)
class Region:
    """A square of side extent, centred on x = 0 and starting just behind the camera."""

    extent: float
    origin_y: float = -300.0

    def create_grid(self, size: int = EROSION_PASSES[0][0]) -> tuple[Array, Array]:
        axis = np.linspace(0, self.extent, size, dtype=np.float32)
        x, y = np.meshgrid(axis - self.extent / 2, axis + self.origin_y)
        return x, y

    def sample_field(self, field: Array, x: Array, y: Array) -> Array:
        cell_size = self.extent / (len(field) - 1)
        indices = [(y - self.origin_y) / cell_size, (x + self.extent / 2) / cell_size]
        return ndimage.map_coordinates(field, indices, order=1, mode="nearest")

    def compute_slope(self, height: Array) -> Array:
        return np.hypot(*np.gradient(height, self.extent / (len(height) - 1)))


@dataclass(frozen=True)
class Ridge:
    flank_slope: float
    crest: list[Point]


@dataclass(frozen=True)
class Geology:
    """Relief grows from the first to the second of rugged_heights. erosion and roughness are factors."""

    seed: int
    rugged_heights: tuple[float, float] = (250, 750)
    erosion: float = 1.0
    roughness: float = 1.0
    terrace_height: float = 27.0
    debris_depth: float = 17.0
    snow_heights: tuple[float, float] = (520, 1100)


@dataclass(frozen=True)
class Heightfield:
    """scree and snow are depths. drainage is the logarithm of the upstream area; scree_streaks is its fine detail."""

    region: Region
    seed: int
    height: Array
    slope: Array
    scree: Array
    snow: Array
    drainage: Array
    scree_streaks: Array

    def sample_height(self, x: Array, y: Array) -> Array:
        return self.region.sample_field(self.height, x, y)


def compute_ridge_height(x: Array, y: Array, ridges: list[Ridge], seed: int, crag_height: float = 105) -> Array:
    """Returns the upper envelope of the ridges, with warped crests and concave flanks."""
    x, y = x + 70 * compute_fractal(x, y, 0, 600, 4, seed), y + 110 * compute_fractal(x, y, 0, 600, 4, seed + 1)
    height = np.full_like(x, -100)
    for ridge in ridges:
        for start, end in pairwise(np.array(ridge.crest, float)):
            delta, offset_x, offset_y = end - start, x - start[0], y - start[1]
            fraction = np.clip((offset_x * delta[0] + offset_y * delta[1]) / (delta[:2] @ delta[:2]), 0, 1)
            distance = np.hypot(offset_x - fraction * delta[0], offset_y - fraction * delta[1])
            drop = ridge.flank_slope * distance / (1 + distance / 2600)
            height = np.maximum(height, start[2] + fraction * delta[2] - drop)
    return height + smoothstep(0, 800, height) * crag_height * compute_ridged(x, y, 620, 5, seed + 2)


def compute_stratum(x: Array, y: Array, z: Array, seed: int) -> Array:
    """Returns the height across tilted, folded bedding planes."""
    return z + 0.20 * x + 0.05 * y + 26 * compute_fractal(x, y, 0, 700, 4, seed + 9)


def resize_field(field: Array, size: int, order: int = 1) -> Array:
    return ndimage.zoom(field, size / len(field), order=order, mode="nearest")


def erode_bedrock(region: Region, height: Array, geology: Geology) -> tuple[Array, Array]:
    seed = geology.seed
    for size, roughness, erodibility, iteration_count in EROSION_PASSES:
        height = resize_field(height, size, order=3)
        x, y = region.create_grid(size)
        ruggedness = smoothstep(*geology.rugged_heights, height)
        relief = compute_ridged(x, y, region.extent / size * 19, 4, seed + size, 0.55)
        height += (0.2 + ruggedness) * roughness * geology.roughness * relief
        if size == 1024:
            terraces = compute_fractal(0, 0, compute_stratum(x, y, height, seed), 150, 3, seed + 5)
            exposure = smoothstep(-0.8, 0.4, compute_fractal(x, y, 0, 500, 2, seed + 6))
            height += ruggedness * geology.terrace_height * terraces * exposure
        softness = np.exp(0.7 * compute_fractal(x, y, height, 260, 4, seed + 3)) * (0.3 + 0.7 * ruggedness)
        height, area = erode_streams(height, erodibility * geology.erosion * softness, iteration_count, seed)
    return height, area


def deposit_scree(region: Region, height: Array, geology: Geology) -> Array:
    coarse = resize_field(height, 1024)
    steepness = smoothstep(0.85, 1.4, region.compute_slope(coarse))
    debris = geology.debris_depth * steepness * smoothstep(250, 500, coarse)
    depth = resize_field(relax_loose_layer(coarse, debris, region.extent / 1023, 33, 900), len(height))
    surface = ndimage.gaussian_filter(resize_field(coarse, len(height)) + depth, 1.3)
    return np.maximum(surface - height, 0) * smoothstep(0.3, 2.5, depth)


def simulate_heightfield(region: Region, base_height: Array, geology: Geology) -> Heightfield:
    seed = geology.seed
    height, area = erode_bedrock(region, base_height, geology)
    scree = deposit_scree(region, height, geology)
    height += scree
    x, y = region.create_grid(len(height))
    snowfall = 2 * smoothstep(*geology.snow_heights, height + 190 * compute_fractal(x, y, 0, 600, 3, seed + 7))
    snow = relax_loose_layer(height, snowfall, region.extent / (len(height) - 1), 43, 45)
    bumpy_height = height + 0.9 * compute_fractal(x, y, 0, 30, 2, seed + 8)
    flow = np.log(erode_streams(bumpy_height, np.zeros_like(height), 5, seed)[1])
    height += snow
    slope = region.compute_slope(ndimage.gaussian_filter(height, 1.5))
    return Heightfield(
        region, seed, height, slope, scree, snow, np.log(area + 1), flow - ndimage.gaussian_filter(flow, 8)
    )


def build_heightfield(region: Region, base_height: Array, geology: Geology) -> Heightfield:
    """Erodes base_height, which covers region.create_grid(). The result is cached by its inputs and this file."""
    inputs = base_height.tobytes() + repr((region, geology)).encode() + Path(__file__).read_bytes()
    path = BUILD_DIRECTORY / f"heightfield-{hashlib.sha256(inputs).hexdigest()[:16]}.pickle"
    if not path.exists():
        path.write_bytes(pickle.dumps(simulate_heightfield(region, base_height, geology)))
    return pickle.loads(path.read_bytes())
