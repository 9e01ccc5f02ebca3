"""Boulders and pebbles of radius about 1. The rock material adds their mottling and lichen."""

from dataclasses import replace

import numpy as np
from scipy.spatial import ConvexHull

from scenery.arrays import Array, Color, normalize_vectors, smoothstep
from scenery.kernels import compute_facets, compute_fractal
from scenery.model import Mesh
from scenery.scatter import Scatter
from scenery.terrain import SNOW_COLOR

PROPORTIONS = np.array([1.15, 0.9, 0.66])
GRANITE_COLOR = (0.165, 0.15, 0.132)


def create_sphere(vertex_count: int) -> tuple[Array, Array]:
    """Returns evenly spread unit vectors and their outward-facing triangles."""
    index = np.arange(vertex_count) + 0.5
    z, angle = 1 - 2 * index / vertex_count, index * np.pi * (3 - 5**0.5)
    directions = np.stack([np.sqrt(1 - z * z) * np.cos(angle), np.sqrt(1 - z * z) * np.sin(angle), z], -1)
    faces = ConvexHull(directions).simplices
    is_reversed = np.linalg.det(directions[faces]) < 0
    faces[is_reversed] = faces[is_reversed, ::-1]
    return directions, faces


def compute_block_radius(directions: Array, seed: int, edge_sharpness: float) -> Array:
    """Returns the radius of a smooth intersection of random half-spaces."""
    random = np.random.default_rng(seed)
    planes = normalize_vectors(random.normal(0, 1, (22, 3))) / random.uniform(0.68, 1.05, (22, 1))
    return ((np.maximum(directions @ planes.T, 0) ** edge_sharpness).sum(1) + 0.8**edge_sharpness) ** (
        -1 / edge_sharpness
    )


def build_rock(seed: int, sphere: tuple[Array, Array], edge_sharpness: float, color: Color) -> Mesh:
    directions, faces = sphere
    radius = compute_block_radius(directions, seed, edge_sharpness)
    x, y, z = (directions * radius[:, None]).T
    noise = compute_fractal(x, y, z, 0.7, 6, seed, 0.52)
    x, y, z = x + 0.09 * noise, y + 0.09 * noise, z + 0.09 * noise
    fracture = sum(size * 0.07 * compute_facets(x, y, 2.2 * z + x, size, seed) for size in (0.8, 0.3, 0.11))
    radius += 0.035 * noise + edge_sharpness / 30 * fracture
    colors = np.tile(color, (len(directions), 1))
    return Mesh(directions * radius[:, None] * PROPORTIONS, faces, colors, colors, "rock", is_smooth=True)


def build_snow_cap(seed: int, sphere: tuple[Array, Array]) -> Mesh:
    """Returns a rounded copy of the rock with this seed, which protrudes from its upper side only."""
    directions, faces = sphere
    x, y, z = directions.T
    thickness = smoothstep(0.15, 0.6, z + 0.3 * compute_fractal(x, y, z, 0.55, 6, seed + 1, 0.66))
    radius = compute_block_radius(directions, seed, 24) * (0.9 + 0.11 * thickness)
    vertices = directions * (radius + 0.03 * compute_fractal(x, y, z, 0.5, 6, seed, 0.6))[:, None] * PROPORTIONS
    vertices[:, 2] += 0.055 * thickness
    colors = np.tile(SNOW_COLOR, (len(directions), 1))
    return Mesh(vertices, faces, colors, colors, "matte", is_smooth=True)


def build_pebbles(color: Color = GRANITE_COLOR) -> list[Mesh]:
    sphere = create_sphere(1200)
    return [build_rock(seed, sphere, 9, color) for seed in range(30, 36)]


def add_boulders(scatter: Scatter, positions: Array, sizes: Array, color: Color = GRANITE_COLOR) -> None:
    """Adds detailed boulders, which carry snow caps in winter."""
    seeds, sphere = range(20, 25), create_sphere(40000)
    meshes = [build_rock(seed, sphere, 30, color) for seed in seeds]
    groups = scatter.add(meshes, positions, sizes, tilt=0.13, widths=(1.0, 1.15))
    for seed, group in zip(seeds, groups, strict=True):
        scatter.instances.append(replace(group, mesh=build_snow_cap(seed, sphere), season="winter"))
