"""Array types and small numpy functions."""

from typing import Any, TypeAlias

import numpy as np
from numpy.typing import ArrayLike, NDArray

Array: TypeAlias = NDArray[Any]
Color: TypeAlias = tuple[float, float, float]
Point: TypeAlias = tuple[float, float, float]


def to_float32(array: ArrayLike) -> Array:
    return np.ascontiguousarray(array, dtype=np.float32)


def smoothstep(zero_edge: ArrayLike, one_edge: ArrayLike, value: ArrayLike) -> Array:
    """Returns 0 at zero_edge and 1 at one_edge. The edges may be in descending order."""
    fraction = np.clip(np.subtract(value, zero_edge) / np.subtract(one_edge, zero_edge), 0, 1)
    return fraction * fraction * (3 - 2 * fraction)


def mix_colors(first: ArrayLike, second: ArrayLike, fraction: ArrayLike) -> Array:
    start, end = np.asarray(first, np.float32), np.asarray(second, np.float32)
    return start + (end - start) * np.asarray(fraction, np.float32)[..., None]


def shade_color(color: ArrayLike, exponent: Array) -> Array:
    """Multiplies color by e ** exponent, which varies the brightness and keeps the hue."""
    return np.asarray(color, np.float32) * np.exp(exponent)[..., None]


def normalize_vectors(vectors: Array) -> Array:
    return vectors / np.maximum(np.linalg.norm(vectors, axis=-1, keepdims=True), 1e-12)
