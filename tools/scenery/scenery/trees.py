"""Conifers and broadleaf trees of height 1, made of triangles."""

from dataclasses import dataclass

import numpy as np

from scenery.arrays import Array, Color, mix_colors, normalize_vectors, shade_color, smoothstep
from scenery.kernels import compute_fractal
from scenery.model import Mesh
from scenery.triangles import Triangles, create_foliage_mesh, create_leaves, create_tubes

SPRUCE_COLORS = ((0.03, 0.05, 0.022), (0.095, 0.135, 0.045))
TRUNK_NODE_COUNT = 5
BARK_COLOR = (0.075, 0.06, 0.048)


def build_conifer(
    seed: int, branch_count: int, sprig_count: int, sprig_length: float, colors: tuple[Color, Color]
) -> Mesh:
    """Returns a trunk with whorls of drooping branches. colors are those of the inner and the outer needles."""
    random = np.random.default_rng(seed)
    crown_base, crown_radius = random.uniform(0.06, 0.22), random.uniform(0.13, 0.21)
    level = np.round(30 * random.uniform(0, 1, (branch_count, 1)) ** 0.9) / 30
    level = np.clip(level + random.normal(0, 0.007, level.shape), 0, 0.99)
    azimuth = random.uniform(0, 2 * np.pi, level.shape)
    length = crown_radius * (1 - level) ** 0.85 * (0.65 + 0.35 * smoothstep(0, 0.15, level)) + 0.006
    length *= random.uniform(0.55, 1.2, level.shape)
    length *= 1 + 0.35 * compute_fractal(np.cos(azimuth), np.sin(azimuth), level * 9, 1.2, 2, seed)

    shape = (branch_count, sprig_count)
    along = random.uniform(0.02, 1, shape) ** 0.65
    lateral, radial = random.uniform(-1, 1, shape) * length * 0.36 * (1.08 - along), along * length
    droop = length * ((level * 1.25 - 0.8) * along + 0.3 * along**3) - 0.45 * np.abs(lateral)
    x, y = radial * np.cos(azimuth) - lateral * np.sin(azimuth), radial * np.sin(azimuth) + lateral * np.cos(azimuth)
    base = np.stack([x, y, crown_base + level * (1 - crown_base) + droop], -1)
    heading = azimuth + np.sign(lateral) * random.uniform(0, 1.1, shape)
    direction = np.stack([np.cos(heading), np.sin(heading), random.normal(level * 0.8 - 0.6, 0.45, shape)], -1)
    size = sprig_length * (1.1 - 0.6 * level) * random.uniform(0.6, 1.3, shape)
    direction = normalize_vectors(direction) * size[..., None]
    side = np.cross(direction, random.normal(0, 1, (*shape, 3))) * 0.15
    sprigs = Triangles(
        np.stack([base - side, base + side, base + direction], -2).reshape(-1, 3, 3),
        (mix_colors(*colors, along**2) * random.uniform(0.7, 1.3, (branch_count, 1, 1))).reshape(-1, 3),
        (random.uniform(0, 1, shape) < 0.7 * along).ravel(),
    )
    trunk = create_tubes(
        np.array([(0, 0, -0.05)]), np.array([(0, 0, 1.02)]), np.array([0.0095]), np.zeros(1), BARK_COLOR
    )
    return create_foliage_mesh([sprigs, trunk])


def build_near_conifers(colors: tuple[Color, Color] = SPRUCE_COLORS) -> list[Mesh]:
    return [build_conifer(seed, 300, 150, 0.017, colors) for seed in range(6)]


def build_far_conifers(colors: tuple[Color, Color] = SPRUCE_COLORS) -> list[Mesh]:
    return [build_conifer(seed, 130, 12, 0.066, colors) for seed in range(10, 15)]


@dataclass(frozen=True)
class Crown:
    """The crown is an ellipsoid of this radius between base_height and 1. Each twig carries a cluster of leaves."""

    radius: float = 0.3
    base_height: float = 0.15
    twig_count: int = 260
    leaves_per_twig: int = 70
    leaf_size: float = 0.011
    cluster_radius: float = 0.03
    trunk_radius: float = 0.016
    bark_color: Color = BARK_COLOR


FAR_CROWN = Crown(radius=0.34, twig_count=60, leaves_per_twig=26, leaf_size=0.045, cluster_radius=0.05)


def grow_branches(random: np.random.Generator, tips: Array, fork_height: float) -> tuple[Array, Array]:
    """Joins each tip to a near node that is closer to the root. Returns the nodes and their parent indices."""
    bends = np.cumsum(random.normal(0, 0.009, (TRUNK_NODE_COUNT, 2)), axis=0)
    nodes = list(np.column_stack([bends, np.linspace(-0.05, fork_height, TRUNK_NODE_COUNT)]))
    fork_index, fork = TRUNK_NODE_COUNT - 1, nodes[-1]
    parents, path_lengths = [0, *range(fork_index)], [0.0] * TRUNK_NODE_COUNT
    for tip in tips[np.argsort(np.linalg.norm(tips - fork, axis=1))]:
        distances = np.linalg.norm(np.array(nodes[fork_index:]) - tip, axis=1)
        parent = fork_index + int(np.argmin(distances + 0.5 * np.array(path_lengths[fork_index:])))
        start, length = nodes[parent], distances[parent - fork_index]
        for fraction in (1 / 3, 2 / 3, 1):
            nodes.append(start + fraction * (tip - start) + random.normal(0, 0.055 * length, 3))
            parents.append(parent)
            path_lengths.append(path_lengths[parent] + length / 3)
            parent = len(nodes) - 1
    return np.array(nodes), np.array(parents)


def create_branches(nodes: Array, parents: Array, crown: Crown) -> Triangles:
    """The radius of a branch follows from the number of nodes that it carries."""
    load = np.ones(len(nodes))
    for index in range(len(nodes) - 1, 0, -1):
        load[parents[index]] += load[index]
    radii = crown.trunk_radius * (load / load[0]) ** 0.45
    start_radii = np.minimum(radii[parents], 1.3 * radii)
    return create_tubes(nodes[parents[1:]], nodes[1:], start_radii[1:], radii[1:], crown.bark_color)


def build_broadleaf(seed: int, crown: Crown, colors: tuple[Color, Color]) -> Mesh:
    """Returns a tree whose leaf clusters vary between the two colors."""
    random = np.random.default_rng(seed)
    directions = normalize_vectors(random.normal(0, 1, (crown.twig_count, 3)))
    x, y, z = directions.T
    reach = random.uniform(0.1, 1, crown.twig_count) ** 0.4 * (0.92 + 0.36 * compute_fractal(x, y, z, 0.8, 2, seed))
    half_height, width = (1 - crown.base_height) / 2, crown.radius * (1 - 0.25 * z)
    tips = np.stack([x * width * reach, y * width * reach, 1 - half_height + z * half_height * reach], -1)
    nodes, parents = grow_branches(random, tips, 0.5 * crown.base_height + 0.04)

    shape = (crown.twig_count, crown.leaves_per_twig)
    centres = tips[:, None] + random.uniform(-1.7, 1.7, (*shape, 1)) * normalize_vectors(
        random.normal(0, 1, (*shape, 3))
    ) * crown.cluster_radius * np.array([1.2, 1.2, 0.75])
    hue = 0.5 + 0.7 * compute_fractal(x, y, z, 1.1, 2, seed + 1)[:, None] + random.normal(0, 0.18, shape)
    leaf_colors = shade_color(mix_colors(*colors, np.clip(hue, 0, 1)), random.normal(0, 0.18, shape))
    leaves = create_leaves(random, centres.reshape(-1, 3), crown.leaf_size, leaf_colors.reshape(-1, 3))
    return create_foliage_mesh([leaves, create_branches(nodes, parents, crown)])
