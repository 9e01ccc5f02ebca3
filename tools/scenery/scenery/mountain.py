"""Fractured cliffs and the albedo of rock, scree, meadow and snow on an eroded heightfield."""

from dataclasses import dataclass

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, Color, mix_colors, shade_color, smoothstep
from scenery.heightfield import Heightfield, compute_stratum
from scenery.kernels import compute_facets, compute_fractal
from scenery.model import Camera, Mesh
from scenery.terrain import SNOW_COLOR, compute_grain, compute_normals, create_terrain_mesh, split_axes

FRACTURE_OCTAVES = [(150, 15.0), (60, 8.0), (24, 3.6), (9, 1.5)]  # (wavelength, amplitude)


@dataclass(frozen=True)
class MountainStyle:
    """Meadow ends around meadow_height, and where the normal's z is below meadow_upward."""

    rock_colors: tuple[Color, Color] = ((0.115, 0.112, 0.115), (0.27, 0.235, 0.19))
    scree_color: Color = (0.235, 0.215, 0.19)
    meadow_colors: tuple[Color, Color] = ((0.04, 0.062, 0.018), (0.105, 0.105, 0.04))
    forest_floor_color: Color = (0.03, 0.036, 0.016)
    meadow_height: float = 550
    meadow_upward: float = 0.59
    snow_height: float = 600
    cliff_heights: tuple[float, float] = (60, 250)
    fracture_depth: float = 1.0
    joint_elongation: float = 2.0
    bedding_strength: float = 1.0
    streak_strength: float = 0.25


class MountainSurface:
    """Displaces the terrain points and paints them. A scene may repaint colors before create_mesh."""

    def __init__(self, points: Array, field: Heightfield, style: MountainStyle, camera: Camera) -> None:
        self.style, self.seed, self.points = style, field.seed, points
        self.x, self.y, self.z = x, y, z = split_axes(points)
        self.grain = compute_grain(points, camera, self.seed + 13)
        self.fine = compute_fractal(x, y, z, 22, 4, self.seed + 3, 0.7)
        self.broad = compute_fractal(x, y, z, 260, 5, self.seed + 4, 0.6)
        scree_depth, self.snow_depth, slope, self.drainage, self.scree_streaks = (
            field.region.sample_field(layer, x, y)
            for layer in (field.scree, field.snow, field.slope, field.drainage, field.scree_streaks)
        )
        self.scree = smoothstep(0.2, 2.5, scree_depth + 0.9 * self.fine * (scree_depth > 0.05))
        self.cliff = smoothstep(0.7, 1.15, slope) * (1 - self.scree) * smoothstep(3.0, 0.7, self.snow_depth)
        self.cliff *= smoothstep(*style.cliff_heights, z) * smoothstep(300, 600, y)
        self.stratum = compute_stratum(x, y, z, self.seed)
        self.bedding = style.bedding_strength * compute_fractal(x / 14, y / 14, self.stratum, 34, 4, self.seed + 5, 0.7)
        self.displace_cliffs()
        self.normals = compute_normals(self.points, 0.8)
        self.upward = self.normals[..., 2]
        self.colors = self.paint_rock()
        self.paint_scree()
        self.paint_meadow()

    def displace_cliffs(self) -> None:
        x, y, z, warp = self.x, self.y, self.z, 7 * self.fine
        fracture = sum(
            amplitude
            * compute_facets(x + warp, y - warp, self.stratum / self.style.joint_elongation, size, self.seed + size)
            for size, amplitude in FRACTURE_OCTAVES
        )
        fracture *= 0.55 + 0.55 * smoothstep(-0.5, 0.5, compute_fractal(x, y, z, 300, 2, self.seed + 11))
        offset = fracture + 3.2 * self.bedding + 1.2 * self.fine + self.grain * y / 4500
        offset *= self.cliff * self.style.fracture_depth
        self.points = self.points + compute_normals(self.points, 3) * offset[..., None]

    def paint_rock(self) -> Array:
        x, y, z = self.x, self.y, self.z
        bands = compute_fractal(x / 8, y / 8, self.stratum, 170, 4, self.seed + 6, 0.65)
        color = mix_colors(*self.style.rock_colors, smoothstep(-0.6, 0.7, bands + 0.5 * self.broad))
        streaks = self.style.streak_strength * compute_fractal(x, y, z / 9, 17, 3, self.seed + 7, 0.7)
        bulge = ((self.points - ndimage.gaussian_filter(self.points, (2.5, 2, 0))) * self.normals).sum(-1)
        convexity = np.clip(bulge, -1.5, 1) * self.cliff
        return shade_color(
            color, 0.24 * self.bedding + streaks + 0.14 * self.fine + 0.22 * self.grain + 0.2 * convexity
        )

    def paint_scree(self) -> None:
        ledges, gullies = 0.75 * smoothstep(0.66, 0.8, self.upward), 0.7 * smoothstep(3.5, 5.5, self.drainage)
        variation = (
            0.12 * np.clip(self.scree_streaks, -1.5, 1.5) + 0.22 * self.broad + 0.07 * self.fine + 0.15 * self.grain
        )
        self.paint(shade_color(self.style.scree_color, variation), np.maximum(self.scree, np.maximum(ledges, gullies)))

    def paint_meadow(self) -> None:
        harshness = self.z + 170 * self.broad + 60 * self.fine + 55 * self.grain
        harshness += self.scree * (230 + 55 * self.scree_streaks) + 35 * np.maximum(self.drainage - 3, 0)
        cover = smoothstep(170, -170, harshness - self.style.meadow_height) * smoothstep(0.35, 0.9, self.z)
        cover *= smoothstep(-0.09, 0.09, self.upward + 0.1 * self.fine - self.style.meadow_upward)
        color = mix_colors(*self.style.meadow_colors, smoothstep(-0.7, 0.8, self.broad + 0.7 * self.fine))
        self.paint(shade_color(color, 0.3 * self.grain), cover)

    def paint(self, color: Array | Color, cover: Array) -> None:
        self.colors = mix_colors(self.colors, color, cover)

    def paint_forest_floor(self, density: Array) -> None:
        self.paint(shade_color(self.style.forest_floor_color, 0.4 * self.grain), 0.85 * density)

    def compute_permanent_snow(self) -> Array:
        altitude = self.z - self.style.snow_height
        thaw = 0.5 * smoothstep(600, 0, altitude + 260 * self.broad)
        ledges = smoothstep(0.60, 0.65, self.upward + 0.04 * self.fine + 0.06 * self.grain - thaw)
        depth = (
            self.snow_depth * smoothstep(-120, 120, altitude + 120 * self.broad) + 0.3 * self.fine + 0.4 * self.grain
        )
        return np.maximum(smoothstep(0.9, 1.15, depth) * smoothstep(0.40, 0.48, self.upward), ledges) * (
            altitude > -200
        )

    def create_mesh(self, permanent_snow: Array | None = None, winter_upward: Array | float = 0.49) -> Mesh:
        """In winter, snow lies where the normal's z exceeds winter_upward."""
        snow = self.compute_permanent_snow() if permanent_snow is None else permanent_snow
        flatness = self.upward + 0.08 * self.fine + 0.08 * self.grain + 0.14 * self.broad
        winter_snow = smoothstep(-0.05, 0.05, flatness - winter_upward) * smoothstep(0.1, 0.3, self.z)
        return create_terrain_mesh(
            self.points, mix_colors(self.colors, SNOW_COLOR, snow), np.maximum(snow, winter_snow)
        )


def compute_forest_density(field: Heightfield, x: Array, y: Array, z: Array, tree_line: float) -> Array:
    """Forest grows below tree_line, and avoids cliffs, scree and avalanche gullies."""
    slope, scree, drainage = (
        field.region.sample_field(layer, x, y) for layer in (field.slope, field.scree, field.drainage)
    )
    density = smoothstep(130, -130, z - tree_line + 150 * compute_fractal(x, y, 0, 330, 4, field.seed + 1))
    clearings = compute_fractal(x, y, 0, 210, 4, field.seed + 2, 0.6) + 0.8 * smoothstep(260, 60, z)
    density *= smoothstep(-0.62, -0.25, clearings) * smoothstep(0.5, 1.4, z)
    density *= smoothstep(1.35, 0.95, slope - 0.5 * smoothstep(330, 150, z))
    density *= 1 - smoothstep(0.3, 3, scree) * smoothstep(90, 220, z)
    return density * (1 - 0.9 * smoothstep(5, 6.2, drainage) * smoothstep(60, 160, z))
