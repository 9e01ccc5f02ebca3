"""The terrain mesh: a grid aligned with the view frustum, with its rows where the camera sees the most."""

from collections.abc import Callable
from typing import TypeAlias

import numpy as np
from scipy import ndimage

from scenery.arrays import Array, mix_colors, normalize_vectors, to_float32
from scenery.kernels import compute_fractal
from scenery.model import Camera, Mesh

HeightFunction: TypeAlias = Callable[[Array, Array], Array]

SNOW_COLOR = (0.82, 0.84, 0.87)
ROW_COUNT, COLUMN_COUNT = 2200, 1200
FOREGROUND_RANGE = 100
SURVEY_ROW_COUNT, SURVEY_COLUMN_COUNT = 4000, 200


class Ground:
    """The ground between the distances near and far, and which parts of it the camera sees."""

    def __init__(self, camera: Camera, compute_height: HeightFunction, near: float, far: float) -> None:
        self.camera = camera
        self.compute_height = compute_height
        self.half_width_tangent = 1.04 * camera.half_width_tangent
        self.distances = np.geomspace(near, far, SURVEY_ROW_COUNT)
        x, y = self.create_grid(self.distances, self.half_width_tangent * np.linspace(-1, 1, SURVEY_COLUMN_COUNT))
        height = compute_height(x, y)
        self.is_above_water = height > -0.5
        tangents = (np.maximum(height, -1) - camera.height) / y
        # For each direction and distance, the elevation tangent below which nearer ground hides the view.
        self.occlusion = np.maximum.accumulate(np.maximum(tangents, camera.bottom_tangent))

    @staticmethod
    def create_grid(distances: Array, tangents: Array) -> tuple[Array, Array]:
        x = to_float32(distances[:, None] * tangents)
        return x, to_float32(np.broadcast_to(distances[:, None], x.shape))

    def is_visible(self, x: Array, y: Array, z: Array) -> Array:
        """Points beside the frustum take the occlusion of its edge."""
        rows = np.minimum(np.searchsorted(self.distances, y), SURVEY_ROW_COUNT - 1)
        columns = (np.clip(x / y / self.half_width_tangent, -1, 1) + 1) / 2 * (SURVEY_COLUMN_COUNT - 1)
        return (z - self.camera.height) / y >= self.occlusion[rows, columns.astype(int)]

    def build_points(self, detail: float, foreground_weight: float = 0.3) -> Array:
        """Returns the (row, column, xyz) vertices. Coarse columns beside the frustum cast the side light's shadows.

        foreground_weight scales the row density within FOREGROUND_RANGE, where plants and stones cover most ground.
        """
        visible_heights = np.diff(self.occlusion, axis=0, prepend=self.occlusion[:1]) * self.is_above_water
        coverage = ndimage.gaussian_filter1d(np.percentile(visible_heights, 97, axis=1), 12)
        weight = (coverage + 0.3 * coverage.mean()) * np.where(self.distances < FOREGROUND_RANGE, foreground_weight, 1)
        cumulative = np.cumsum(weight)
        row_targets = np.linspace(cumulative[0], cumulative[-1], round(ROW_COUNT * detail))
        margin = self.half_width_tangent + np.geomspace(0.001 / detail, 1.6, round(70 * detail))
        inner = self.half_width_tangent * np.linspace(-1, 1, round(COLUMN_COUNT * detail))
        x, y = self.create_grid(
            np.interp(row_targets, cumulative, self.distances), np.concatenate([-margin[::-1], inner, margin])
        )
        return np.stack([x, y, to_float32(self.compute_height(x, y))], -1)


def split_axes(points: Array) -> tuple[Array, Array, Array]:
    return points[..., 0].copy(), points[..., 1].copy(), points[..., 2].copy()


def compute_normals(points: Array, blur: float) -> Array:
    smooth = ndimage.gaussian_filter(points, (blur, 0.7 * blur, 0), mode="nearest")
    return normalize_vectors(np.cross(np.gradient(smooth, axis=1), np.gradient(smooth, axis=0)))


def compute_grain(points: Array, camera: Camera, seed: int) -> Array:
    """Noise with a wavelength of a few pixels at every distance. Without it, the ground looks painted."""
    x, y, z = split_axes(points)
    return compute_fractal(x / y, 0.3 * np.log(y), (z - camera.height) / y, 5 / camera.focal_length, 2, seed, 0.9)


def create_grid_faces(row_count: int, column_count: int) -> Array:
    index = np.arange(row_count * column_count, dtype=np.int32).reshape(row_count, column_count)
    return np.stack([index[:-1, :-1], index[:-1, 1:], index[1:, 1:], index[1:, :-1]], -1).reshape(-1, 4)


def create_terrain_mesh(points: Array, colors: Array, winter_snow: Array, is_smooth: bool = False) -> Mesh:
    """winter_snow is the snow cover of each vertex in winter, from 0 to 1."""
    winter_colors = mix_colors(0.75 * colors, SNOW_COLOR, winter_snow)
    faces = create_grid_faces(*points.shape[:2])
    return Mesh(points.reshape(-1, 3), faces, colors.reshape(-1, 3), winter_colors.reshape(-1, 3), "matte", is_smooth)
