"""Forested ridges receding into valley mist, with a pagoda on the nearest summit."""

from dataclasses import replace
from functools import partial

import numpy as np

from scenery.arrays import Array, smoothstep
from scenery.heightfield import Geology, Heightfield, Region, Ridge, build_heightfield, compute_ridge_height
from scenery.kernels import compute_fractal, compute_ridged
from scenery.lighting import DAY, GOLDEN, create_lightings
from scenery.model import Camera, Mist, Scene
from scenery.mountain import MountainStyle, MountainSurface
from scenery.scatter import Scatter
from scenery.structures import build_pagoda
from scenery.terrain import Ground
from scenery.trees import FAR_CROWN, Crown, build_broadleaf, build_far_conifers, build_near_conifers

SEED = 47
CAMERA = Camera(height=560, focal_length=1900, horizon_y=1400)
REGION = Region(17000)
PAGODA_X, PAGODA_Y, PAGODA_Z = 31, 400, 483
# fmt: off
RIDGES = [
    Ridge(1.2, [(-800, 1050, 520), (-400, 1150, 450), (-260, 1200, 380), (-150, 1220, 390), (60, 1300, 200)]),
    Ridge(1.25, [(1200, 1800, 600), (700, 1900, 540), (520, 1950, 430), (330, 2000, 480), (0, 2100, 230)]),
    Ridge(1.5, [(-1500, 2800, 560), (-1000, 2900, 640), (-750, 3000, 520), (-540, 3000, 720), (-400, 3000, 745),
                (-200, 3100, 480), (0, 3100, 520), (350, 3200, 250)]),
    Ridge(1.2, [(2200, 4400, 760), (1400, 4600, 660), (950, 4700, 850), (550, 4800, 560), (-100, 5000, 430)]),
    Ridge(1.1, [(-3200, 6600, 1020), (-2000, 6800, 860), (-1500, 7000, 1040), (-500, 7000, 760), (200, 7200, 880),
                (1200, 7400, 520)]),
    Ridge(1.1, [(4500, 10000, 1200), (3000, 10300, 1480), (2000, 10500, 1180), (1300, 10500, 1380), (-300, 10800, 950),
                (-2500, 11000, 850)]),
    Ridge(1.1, [(-6500, 14500, 1850), (-4200, 15000, 2100), (-2000, 15000, 1700), (400, 15200, 2650),
                (1600, 15400, 1950), (3000, 15500, 1750), (6500, 15500, 2000)]),
]
# fmt: on
STYLE = MountainStyle(
    rock_colors=((0.06, 0.065, 0.055), (0.18, 0.165, 0.125)),
    scree_color=(0.06, 0.07, 0.04),
    bedding_strength=0.3,
    joint_elongation=5,
    streak_strength=0.45,
    meadow_height=2500,
    meadow_upward=0.55,
    snow_height=3000,
    forest_floor_color=(0.012, 0.022, 0.012),
)
CEDAR_COLORS = ((0.024, 0.048, 0.026), (0.07, 0.115, 0.045))
LEAF_COLORS = ((0.035, 0.075, 0.022), (0.085, 0.13, 0.03))


def compute_height(field: Heightfield, x: Array, y: Array) -> Array:
    summit_distance = np.hypot(np.where(x > PAGODA_X, 1.0, 1.25) * (x - PAGODA_X), 0.8 * (y - PAGODA_Y))
    roughness = 24 * compute_ridged(x, y, 150, 3, SEED) * smoothstep(10, 60, summit_distance)
    summit = PAGODA_Z - 0.8 * np.maximum(summit_distance - 8, 0) + roughness
    viewpoint = CAMERA.height - 21 - 0.48 * y - 0.33 * np.clip(x, -70, 70) - 0.9 * np.maximum(y - 120, 0)
    return np.maximum(field.sample_height(x, y), np.maximum(summit, viewpoint))


def compute_crag_cover(field: Heightfield, x: Array, y: Array) -> Array:
    slope = REGION.sample_field(field.slope, x, y)
    return smoothstep(1.45, 1.7, slope + 0.35 * compute_fractal(x, y, 0, 70, 3, SEED)) * (y > 800)


def compute_density(field: Heightfield, x: Array, y: Array, z: Array) -> Array:
    return (1 - compute_crag_cover(field, x, y)) * (z > 150) * (np.hypot(x - PAGODA_X, 0.6 * (y - PAGODA_Y + 3)) > 8.5)


def add_forest(scatter: Scatter, field: Heightfield) -> None:
    near_trees = [
        *build_near_conifers(CEDAR_COLORS),
        *(build_broadleaf(seed, Crown(radius=0.36), LEAF_COLORS) for seed in range(3)),
    ]
    far_trees = [
        *build_far_conifers(CEDAR_COLORS),
        *(build_broadleaf(seed, FAR_CROWN, LEAF_COLORS) for seed in range(3)),
    ]
    for meshes, distances, spacing in [
        (near_trees, (55, 800), 5),
        (far_trees, (800, 2600), 7),
        (far_trees, (2600, 5600), 9.5),
    ]:
        trees = scatter.sample_positions(distances, spacing, 24, partial(compute_density, field))
        x, y, _ = trees.T
        species = 0.48 + 0.4 * compute_fractal(x, y, 0, 130, 2, SEED) + scatter.random.normal(0, 0.2, len(trees))
        vigor = (1 - 0.3 * smoothstep(0.55, 0.7, species)) * (
            0.55 + 0.45 * smoothstep(10, 60, np.hypot(x - PAGODA_X, y - PAGODA_Y))
        )
        scatter.add(meshes, trees, scatter.sample_sizes(trees, 11, 26) * vigor, widths=(1.0, 1.35), variants=species)


def build_scene(detail: float) -> Scene:
    x, y = REGION.create_grid()
    foothills = 10 + 110 * compute_ridged(x, y, 1500, 3, SEED) * smoothstep(1000, 4000, y)
    base_height = np.maximum(compute_ridge_height(x, y, RIDGES, SEED), foothills)
    geology = Geology(SEED, (100, 600), erosion=0.5, terrace_height=8, debris_depth=0, snow_heights=(3000, 4000))
    field = build_heightfield(REGION, base_height, geology)
    ground = Ground(CAMERA, partial(compute_height, field), 20, 16500)
    surface = MountainSurface(ground.build_points(detail), field, STYLE, CAMERA)
    surface.paint_forest_floor(1.15 * (1 - compute_crag_cover(field, surface.x, surface.y)))
    scatter = Scatter(ground, SEED)
    add_forest(scatter, field)
    shrubs = scatter.project_positions(scatter.random.normal((PAGODA_X, PAGODA_Y - 5), 14, (260, 2)))
    scatter.add([build_broadleaf(0, Crown(radius=0.55), LEAF_COLORS)], shrubs, scatter.sample_sizes(shrubs, 2.5, 6.5))
    scatter.add_structure(build_pagoda(), np.array([PAGODA_X, PAGODA_Y, PAGODA_Z + 3]), 10, 1.25)
    day = replace(DAY, sun_azimuth=84, sun_elevation=36, haze_color="#78a6cf")
    golden = replace(GOLDEN, sun_azimuth=78, sun_elevation=12, haze_color="#8790b2", mist_color="#ebd3bd")
    return Scene(
        camera=CAMERA,
        terrain=surface.create_mesh(winter_upward=0.75),
        instances=scatter.instances,
        lightings=create_lightings(day, golden, haze_factor=2.0),
        fog=Mist(visibility=420, scale_height=300, patch_size=700),
        mist=Mist(visibility=5.5, scale_height=52, patch_size=520),
    )
