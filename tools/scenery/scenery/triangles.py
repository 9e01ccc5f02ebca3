"""Unconnected triangles, from which the plants are assembled."""

from dataclasses import dataclass

import numpy as np

from scenery.arrays import Array, Color, mix_colors, normalize_vectors
from scenery.model import Mesh
from scenery.terrain import SNOW_COLOR
from scenery.tone import scale_saturation

TUBE_SIDE_COUNT = 7


@dataclass(frozen=True)
class Triangles:
    """corners has the shape (count, 3, xyz). colors and has_snow hold one value per triangle."""

    corners: Array
    colors: Array
    has_snow: Array


def create_leaves(random: np.random.Generator, centres: Array, size: float, colors: Array) -> Triangles:
    """Returns one randomly oriented triangle per centre."""
    first = normalize_vectors(random.normal(0, 1, centres.shape) * (1, 1, 0.7))
    second = normalize_vectors(np.cross(first, random.normal((0, 0, 0.7), 1, centres.shape)))
    corners = np.stack([first, 0.65 * second - 0.5 * first, -0.65 * second - 0.5 * first], 1)
    corners *= size * random.uniform(0.55, 1.1, (len(centres), 1, 1))
    return Triangles(centres[:, None] + corners, colors, random.uniform(0, 1, len(centres)) < 0.68)


def create_tubes(starts: Array, ends: Array, start_radii: Array, end_radii: Array, color: Color) -> Triangles:
    axis = normalize_vectors(ends - starts)
    first = normalize_vectors(np.cross(axis, (0.9, 0.43, 0.01)))
    angles = np.linspace(0, 2 * np.pi, TUBE_SIDE_COUNT + 1)[:, None, None]
    ring = np.cos(angles) * first + np.sin(angles) * np.cross(axis, first)
    lower, upper = starts + ring * start_radii[:, None], ends + ring * end_radii[:, None]
    halves = [np.stack([lower[:-1], lower[1:], upper[1:]], 2), np.stack([lower[:-1], upper[1:], upper[:-1]], 2)]
    corners = np.concatenate(halves).reshape(-1, 3, 3)
    return Triangles(corners, np.tile(color, (len(corners), 1)), np.zeros(len(corners), bool))


def create_foliage_mesh(parts: list[Triangles]) -> Mesh:
    """In winter, the triangles without snow are dark and faded."""
    vertices = np.concatenate([part.corners for part in parts]).reshape(-1, 3)
    colors = np.repeat(np.concatenate([part.colors for part in parts]), 3, 0)
    has_snow = np.repeat(np.concatenate([part.has_snow for part in parts]), 3)
    winter_colors = mix_colors(0.7 * scale_saturation(colors, 0.5), SNOW_COLOR, has_snow)
    return Mesh(vertices, np.arange(len(vertices)).reshape(-1, 3), colors, winter_colors, "foliage")
