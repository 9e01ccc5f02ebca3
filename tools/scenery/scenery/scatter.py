"""Random placement of instanced meshes on the ground."""

from collections.abc import Callable, Sequence
from typing import TypeAlias

import numpy as np
from numpy.typing import ArrayLike

from scenery.arrays import Array
from scenery.model import Instances, Mesh, Season
from scenery.terrain import Ground

DensityFunction: TypeAlias = Callable[[Array, Array, Array], Array]


class Scatter:
    """Collects the instances of one scene."""

    def __init__(self, ground: Ground, seed: int) -> None:
        self.ground = ground
        self.random = np.random.default_rng(seed)
        self.instances: list[Instances] = []

    def sample_positions(
        self, distances: tuple[float, float], spacing: float, height: float, compute_density: DensityFunction
    ) -> Array:
        """Returns points about spacing apart where the density is 1, and where an object of that height is visible."""
        near, far = distances
        tangent, margin = self.ground.half_width_tangent, 1.5 * height
        count = int((tangent * (far**2 - near**2) + 2 * margin * (far - near)) / spacing**2)
        apex = margin / tangent
        y = np.sqrt(self.random.uniform((near + apex) ** 2, (far + apex) ** 2, count)) - apex
        x = self.random.uniform(-1, 1, count) * (tangent * y + margin)
        z = self.ground.compute_height(x, y)
        is_kept = self.ground.is_visible(x, y, z + 1.3 * height)
        is_kept &= self.random.uniform(0, 1, count) < compute_density(x, y, z)
        return np.stack([x, y, z], -1)[is_kept]

    def project_positions(self, locations: ArrayLike) -> Array:
        """Returns the ground points at the given (x, y) locations."""
        x, y = np.asarray(locations, float).T
        return np.stack([x, y, self.ground.compute_height(x, y)], -1)

    def sample_sizes(self, positions: Array, smallest: float, largest: float) -> Array:
        return smallest + (largest - smallest) * self.random.beta(2, 2, len(positions))

    def add(
        self,
        meshes: Sequence[Mesh],
        positions: Array,
        sizes: ArrayLike,
        *,
        tilt: float = 0.03,
        widths: tuple[float, float] = (0.85, 1.25),
        variants: Array | None = None,
        season: Season = "all",
    ) -> list[Instances]:
        """Adds a randomly rotated mesh at each position. variants, from 0 to 1, selects the mesh instead of chance."""
        count = len(positions)
        rotations = np.column_stack([self.random.normal(0, tilt, (count, 2)), self.random.uniform(0, 2 * np.pi, count)])
        width = self.random.uniform(*widths, count)
        scales = np.column_stack([width, width, np.ones(count)]) * np.reshape(sizes, (-1, 1))
        fractions = self.random.uniform(0, 1, count) if variants is None else variants
        indices = np.clip(fractions * len(meshes), 0, len(meshes) - 1).astype(int)
        groups = [
            Instances(mesh, positions[indices == index], rotations[indices == index], scales[indices == index], season)
            for index, mesh in enumerate(meshes)
        ]
        self.instances += groups
        return groups

    def add_structure(self, meshes: Sequence[Mesh], position: Array, heading_degrees: float, size: float = 1) -> None:
        """Adds all meshes with the same transform."""
        rotation = np.array([(0, 0, np.radians(heading_degrees))])
        self.instances += [
            Instances(mesh, np.reshape(position, (1, 3)), rotation, np.full((1, 3), size)) for mesh in meshes
        ]
