"""Helpers for sprites: float RGBA arrays in sRGB with straight alpha."""

import numpy as np
from numpy.typing import ArrayLike

from scenery.arrays import Array, smoothstep
from scenery.tone import parse_hex_color


def create_grid(width: int, height: int) -> tuple[Array, Array]:
    """Returns the column and the row of each pixel."""
    columns, rows = np.meshgrid(np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32))
    return columns, rows


def create_sprite(color: ArrayLike, alpha: Array) -> Array:
    return np.dstack([np.broadcast_to(color, (*alpha.shape, 3)), np.clip(alpha, 0, 1)])


def create_flat_sprite(hex_color: str, alpha: Array) -> Array:
    return create_sprite(parse_hex_color(hex_color), alpha)


def compute_edge_fade(length: int, fade_length: float) -> Array:
    """Returns length values that rise from 0 at both ends to 1 at fade_length from them."""
    index = np.arange(length)
    return smoothstep(0, fade_length, np.minimum(index, index[::-1]))


def wrap_columns(field: Array, overlap: int) -> Array:
    """Blends the last overlap columns of a 2D field into the first, so that it tiles. The variance is preserved."""
    width, mean = field.shape[1] - overlap, field.mean(axis=1, keepdims=True)
    angle = np.linspace(0, np.pi / 2, overlap)
    wrapped = field - mean
    wrapped[:, :overlap] = wrapped[:, :overlap] * np.sin(angle) + wrapped[:, width:] * np.cos(angle)
    return wrapped[:, :width] + mean
