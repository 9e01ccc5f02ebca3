"""Grass tufts and lupines of height about 1."""

import numpy as np

from scenery.arrays import Array, Color, mix_colors, shade_color
from scenery.model import Mesh
from scenery.triangles import Triangles, create_foliage_mesh, create_leaves, create_tubes

STRAW_COLORS = ((0.14, 0.105, 0.055), (0.34, 0.26, 0.16))
LUPINE_LEAF_COLOR = (0.055, 0.115, 0.04)


def create_radial_vectors(angles: Array) -> Array:
    return np.stack([np.cos(angles), np.sin(angles), np.zeros_like(angles)], -1)


def build_grass_tuft(
    seed: int, colors: tuple[Color, Color], blade_count: int = 220, blade_width: float = 0.007
) -> Mesh:
    random = np.random.default_rng(seed)
    outward = create_radial_vectors(random.uniform(0, 2 * np.pi, blade_count))
    root = outward * random.uniform(0, 0.22, (blade_count, 1)) + random.normal(0, 0.07, (blade_count, 3)) * (1, 1, 0)
    length, lean = random.uniform(0.35, 1.1, (blade_count, 1)), random.uniform(0.05, 0.9, (blade_count, 1))
    along = np.linspace(0, 1, 5)[:, None, None]
    wind, upward = np.array([-0.18, 0, 0]), np.array([0, 0, 1])
    spine = root + length * ((outward * lean + wind) * along**1.8 + upward * (along - 0.45 * lean * along**3))
    side = create_radial_vectors(random.uniform(0, 2 * np.pi, blade_count)) * blade_width * (1.05 - along**2)
    left, right = spine - side, spine + side
    halves = [np.stack([left[:-1], right[:-1], right[1:]], 2), np.stack([left[:-1], right[1:], left[1:]], 2)]
    blade_colors = shade_color(mix_colors(*colors, random.uniform(0, 1, blade_count)), 0.5 * along[1:, :, 0] - 0.35)
    corners = np.concatenate(halves).reshape(-1, 3, 3)
    triangle_colors = np.concatenate([blade_colors, blade_colors]).reshape(-1, 3)
    return create_foliage_mesh([Triangles(corners, triangle_colors, random.uniform(0, 1, len(corners)) < 0.2)])


def build_grass_tufts(colors: tuple[Color, Color] = STRAW_COLORS) -> list[Mesh]:
    return [build_grass_tuft(seed, colors) for seed in range(4)]


def create_palmate_leaves(random: np.random.Generator, leaf_count: int) -> Triangles:
    """Returns a dome of leaves, each a star of narrow leaflets."""
    shape = (leaf_count, 9)
    radius = random.uniform(0.02, 1, (leaf_count, 1)) ** 0.5
    centres = 0.42 * radius * create_radial_vectors(random.uniform(0, 2 * np.pi, leaf_count))
    centres[:, 2:] = (0.6 - 0.3 * radius**2) * random.uniform(0.5, 1, radius.shape)
    angles = np.linspace(0, 2 * np.pi, shape[1], endpoint=False) + random.uniform(0, 1, (leaf_count, 1))
    outward, side = create_radial_vectors(angles), 0.009 * create_radial_vectors(angles + np.pi / 2)
    outward[..., 2] = 0.2 + (outward * random.normal(0, 0.4, (leaf_count, 1, 3))).sum(-1)
    base = np.broadcast_to(centres[:, None], outward.shape)
    middle, tip = base + 0.045 * outward, base + 0.072 * outward
    halves = [np.stack([base, middle - side, middle + side], 2), np.stack([middle - side, tip, middle + side], 2)]
    colors = shade_color(LUPINE_LEAF_COLOR, np.broadcast_to(random.normal(0, 0.25, (leaf_count, 1)), shape))
    corners = np.concatenate(halves).reshape(-1, 3, 3)
    return Triangles(corners, np.concatenate([colors, colors]).reshape(-1, 3), np.zeros(len(corners), bool))


def build_lupine(seed: int, colors: tuple[Color, Color]) -> Mesh:
    """Returns a plant with several flower spikes. colors are those of the lower and the upper petals."""
    random = np.random.default_rng(seed)
    spike_count, petal_count = 7, 420
    tips = random.normal(0, 0.19, (spike_count, 3))
    tips[:, 2] = random.uniform(0.7, 1.1, spike_count)
    roots = tips * (0.45, 0.45, 0)
    shape = (spike_count, petal_count)
    along = np.round(17 * random.uniform(0, 1, shape) ** 1.25) / 17
    radius = 0.032 * (1.08 - along**1.7) * random.uniform(0.5, 1, shape)
    centres = roots[:, None] + (tips - roots)[:, None] * (0.68 + 0.32 * along)[..., None]
    centres += radius[..., None] * create_radial_vectors(random.uniform(0, 2 * np.pi, shape))
    paleness = np.clip(0.6 * along**2 + (random.uniform(0, 1, shape) < 0.16), 0, 1)
    petal_colors = shade_color(mix_colors(*colors, paleness), random.normal(0, 0.15, shape))
    petals = create_leaves(random, centres.reshape(-1, 3), 0.011, petal_colors.reshape(-1, 3))
    stems = create_tubes(roots, tips, np.full(spike_count, 0.005), np.full(spike_count, 0.003), (0.1, 0.15, 0.05))
    return create_foliage_mesh([petals, stems, create_palmate_leaves(random, 130)])
