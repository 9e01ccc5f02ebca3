"""A snow-streaked peak above a clear turquoise lake, with boulders in the shallows."""

from dataclasses import replace
from functools import partial

import numpy as np

from scenery.arrays import Array, smoothstep
from scenery.heightfield import Geology, Heightfield, Region, Ridge, build_heightfield, compute_ridge_height
from scenery.kernels import compute_fractal
from scenery.lighting import GOLDEN, create_lightings
from scenery.model import Camera, Mist, Scene, Water
from scenery.mountain import MountainStyle, MountainSurface, compute_forest_density
from scenery.rocks import add_boulders, build_pebbles
from scenery.scatter import Scatter
from scenery.terrain import Ground
from scenery.trees import build_far_conifers, build_near_conifers

SEED = 11
CAMERA = Camera(height=2.1, focal_length=1620, horizon_y=1760)
REGION = Region(6800)
# fmt: off
RIDGES = [
    Ridge(1.45, [(-3000, 3000, 1000), (-1750, 3500, 1230), (-1350, 3650, 960), (-1000, 3700, 1200), (-740, 3850, 1090),
                 (-520, 3790, 1370), (-330, 3750, 1530), (-110, 3830, 1440), (110, 4050, 1090), (400, 4150, 1290),
                 (560, 4220, 1230), (720, 4400, 980), (1000, 4700, 700)]),
    Ridge(1.35, [(-330, 3750, 1530), (-300, 3430, 1130), (-170, 3180, 900), (-300, 2900, 600), (-520, 2550, 280)]),
    Ridge(1.35, [(-1000, 3700, 1200), (-1080, 3200, 760), (-1150, 2700, 430)]),
    Ridge(1.35, [(400, 4150, 1290), (480, 3700, 800), (380, 3250, 400)]),
    Ridge(1.25, [(500, 6200, 1100), (1150, 6000, 1280), (1550, 5900, 1620), (1900, 5900, 1300), (2500, 5600, 1520),
                 (3200, 5300, 1200)]),
    Ridge(1.15, [(1550, 5900, 1620), (1500, 5200, 850)]),
    Ridge(0.80, [(2300, 2500, 950), (1300, 2300, 620), (750, 2100, 310), (260, 1850, 50)]),
    Ridge(0.72, [(-1500, 1400, 560), (-750, 1300, 300), (-380, 1200, 110), (-110, 1120, 15)]),
]
BOULDERS = np.array([  # (x, y, z, radius)
    (-1.95, 7.2, 0.02, 0.7), (-1.0, 6.15, -0.05, 0.4), (-3.2, 9.3, 0.0, 0.7), (-1.75, 5.55, 0.05, 0.42),
    (-0.55, 5.5, -0.04, 0.24), (-1.35, 9.0, -0.1, 0.36), (1.75, 6.3, -0.08, 0.46), (2.45, 6.9, -0.08, 0.33),
    (1.1, 5.55, -0.06, 0.2), (2.6, 12.5, -0.2, 0.55), (-4.6, 13.0, -0.15, 0.6),
])
# fmt: on
PROMONTORIES = [(89, 150, 72, 30, 7), (-190, 430, 150, 55, 16)]  # (x, y, radius in x, radius in y, height)


def compute_height(field: Heightfield, x: Array, y: Array) -> Array:
    lake_bed = np.maximum(-0.12 - 0.085 * (y - 5 + 0.55 * np.clip(x, -6, 6)) - 0.0012 * y * y, -25)
    height = np.maximum(field.sample_height(x, y) - 30 * smoothstep(300, 100, y), lake_bed)
    outline = 1 + 0.16 * compute_fractal(x, y, 0, 28, 4, 5)
    for centre_x, centre_y, radius_x, radius_y, peak in PROMONTORIES:
        height = np.maximum(height, peak * (outline - np.hypot((x - centre_x) / radius_x, (y - centre_y) / radius_y)))
    return height


def add_forest(scatter: Scatter, field: Heightfield) -> None:
    compute_density = partial(compute_forest_density, field, tree_line=390)
    near_conifers = build_near_conifers()
    for meshes, distances, spacing in [(near_conifers, (100, 520), 5.1), (build_far_conifers(), (520, 4800), 7)]:
        positions = scatter.sample_positions(distances, spacing, 27, compute_density)
        vigor = (1 - 0.5 * smoothstep(200, 520, positions[:, 2])) * (0.5 + 0.5 * smoothstep(0.5, 3, positions[:, 2]))
        scatter.add(meshes, positions, scatter.sample_sizes(positions, 7, 28) * vigor)
    shrubs = scatter.sample_positions((100, 500), 1.5, 4, lambda x, y, z: (z > 0.45) & (z < 3.5))
    scatter.add(
        near_conifers, shrubs - (0, 0, 0.3), scatter.sample_sizes(shrubs, 0.6, 3.4), tilt=0.12, widths=(1.8, 3.2)
    )


def add_stones(scatter: Scatter) -> None:
    random, pebbles = scatter.random, build_pebbles()
    shore = scatter.sample_positions((100, 500), 0.85, 2, lambda x, y, z: np.abs(z - 0.15) < 0.55)
    scatter.add(pebbles, shore, np.minimum(0.16 + 0.16 * random.pareto(2.2, len(shore)), 1.5), tilt=0.3)
    y = 4 + 20 * random.uniform(0, 1, 22000) ** 1.5
    bed = scatter.project_positions(np.column_stack([random.uniform(-0.5, 0.5, len(y)) * (y + 1), y]))
    bed[:, 2] += random.uniform(0, 0.04, len(y))
    scatter.add(pebbles, bed, np.minimum(0.035 + 0.035 * random.pareto(2.4, len(y)), 0.3), tilt=0.25)
    add_boulders(scatter, BOULDERS[:, :3], BOULDERS[:, 3])


def build_scene(detail: float) -> Scene:
    x, y = REGION.create_grid()
    base_height = np.maximum(compute_ridge_height(x, y, RIDGES, SEED), np.clip((y - 1650) * 0.11, -25, 330))
    field = build_heightfield(REGION, base_height, Geology(SEED))
    ground = Ground(CAMERA, partial(compute_height, field), 2, 6300)
    surface = MountainSurface(ground.build_points(detail), field, MountainStyle(), CAMERA)
    surface.paint_forest_floor(compute_forest_density(field, surface.x, surface.y, surface.z, 390))
    surface.paint((0.07, 0.065, 0.05), smoothstep(0.6, 0, surface.z))
    scatter = Scatter(ground, SEED)
    add_forest(scatter, field)
    add_stones(scatter)
    golden = replace(GOLDEN, sun_azimuth=108, sun_elevation=4, sun_color=(12.5, 4.3, 0.85), shadow_line_height=430)
    return Scene(
        camera=CAMERA,
        terrain=surface.create_mesh(),
        instances=scatter.instances,
        lightings=create_lightings(golden=golden),
        fog=Mist(visibility=1100, scale_height=220, patch_size=700),
        water=Water(deep_color=(0.004, 0.06, 0.068)),
        cloud_shadow_offset=(2.2, 0.6, 0),
    )
