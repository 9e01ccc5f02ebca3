"""A deep blue fjord winding between granite walls, seen from a ledge high above a ferry."""

from dataclasses import replace
from functools import partial

import numpy as np

from scenery.arrays import Array, shade_color, smoothstep
from scenery.heightfield import Geology, Heightfield, Region, Ridge, build_heightfield, compute_ridge_height
from scenery.herbs import build_grass_tufts
from scenery.kernels import compute_fractal
from scenery.lighting import DAY, GOLDEN, create_lightings
from scenery.model import Camera, Mist, Scene, Water
from scenery.mountain import MountainStyle, MountainSurface, compute_forest_density
from scenery.rocks import add_boulders, build_pebbles
from scenery.scatter import Scatter
from scenery.structures import build_ferry, build_wake
from scenery.terrain import Ground
from scenery.trees import FAR_CROWN, Crown, build_broadleaf

SEED = 23
CAMERA = Camera(height=330, focal_length=1500, horizon_y=1600)
REGION = Region(10500)
# fmt: off
RIDGES = [
    Ridge(1.7, [(-2000, 1000, 800), (-1100, 1400, 680), (-680, 1500, 440), (-330, 1520, 90)]),
    Ridge(2.4, [(-2600, 2700, 900), (-1500, 2800, 1060), (-1050, 2950, 930), (-640, 3000, 1200), (-420, 3050, 900),
                (-200, 3050, 420)]),
    Ridge(2.1, [(2200, 1700, 560), (1300, 2050, 760), (850, 2150, 620), (480, 2100, 220)]),
    Ridge(2.1, [(3000, 4000, 1100), (1700, 4100, 1300), (1250, 4300, 1080), (950, 4350, 1190), (600, 4400, 600)]),
    Ridge(1.7, [(-2500, 5500, 1250), (-900, 5800, 1300), (-250, 6000, 1080), (200, 6100, 500)]),
    Ridge(1.3, [(-1000, 9500, 1500), (200, 9300, 1450), (750, 9200, 2050), (1700, 9000, 1500), (3500, 8000, 1500)]),
]
BOULDERS = np.array([  # (x, y, radius)
    (-2.6, 7.6, 1.05), (-1.2, 6.9, 0.7), (-3.9, 8.9, 0.9), (0.1, 6.3, 0.5), (-2.0, 6.0, 0.45), (1.3, 6.2, 0.62),
    (2.6, 6.6, 0.55),
])
# fmt: on
STYLE = MountainStyle(
    rock_colors=((0.055, 0.06, 0.055), (0.185, 0.175, 0.14)),
    scree_color=(0.16, 0.158, 0.15),
    meadow_colors=((0.035, 0.07, 0.016), (0.1, 0.135, 0.03)),
    forest_floor_color=(0.03, 0.055, 0.016),
    meadow_height=850,
    meadow_upward=0.45,
    snow_height=900,
    cliff_heights=(0, 40),
    joint_elongation=4,
    bedding_strength=0.35,
    streak_strength=0.45,
)
BIRCH_COLORS = ((0.035, 0.07, 0.018), (0.08, 0.125, 0.028))
LEDGE_RANGE = 14


def compute_height(field: Heightfield, x: Array, y: Array) -> Array:
    edge = 7.0 - 0.55 * np.minimum(x, 1.5) + 0.5 * compute_fractal(x, y, 0, 2.5, 3, SEED)
    ledge = CAMERA.height - 3.1 + 0.16 * compute_fractal(x, y, 0, 1.6, 4, SEED + 1) - 2.5 * np.maximum(y - edge, 0)
    return np.maximum(field.sample_height(x, y), ledge)


def compute_waterfall_cover(x: Array, y: Array, z: Array) -> Array:
    """A ribbon down the main wall, which widens as it falls."""
    offset = x / y + 0.232 + 0.00003 * z + 0.003 * compute_fractal(0, 0, z, 110, 3, SEED)
    half_width = 0.0034 - 0.000004 * z + 0.001 * compute_fractal(0, 0, z, 45, 2, SEED + 1)
    return (
        smoothstep(1, 0.3, np.abs(offset) / np.maximum(half_width, 0.0004))
        * smoothstep(560, 500, z)
        * (y > 2200)
        * (y < 3100)
        * (z > 0)
    )


def compute_density(field: Heightfield, x: Array, y: Array, z: Array) -> Array:
    beside_waterfall = sum(compute_waterfall_cover(x + shift, y, z) for shift in (-9, 0, 9)) == 0
    return compute_forest_density(field, x, y, z, 470) * beside_waterfall


def add_ledge(scatter: Scatter) -> None:
    def select_patches(seed: int, x: Array, y: Array, z: Array) -> Array:
        return smoothstep(-0.5, 0.3, compute_fractal(x, y, 0, 1.1, 2, seed)) * (z > CAMERA.height - 3.9)

    add_boulders(scatter, scatter.project_positions(BOULDERS[:, :2]), BOULDERS[:, 2], (0.13, 0.125, 0.115))
    stones = scatter.sample_positions((4, LEDGE_RANGE), 0.2, 0.3, partial(select_patches, 1))
    scatter.add(build_pebbles(), stones, scatter.sample_sizes(stones, 0.02, 0.13), tilt=0.3)
    tufts = scatter.sample_positions((4, LEDGE_RANGE), 0.085, 0.5, partial(select_patches, 2))
    grasses = build_grass_tufts(((0.04, 0.075, 0.026), (0.17, 0.15, 0.08)))
    scatter.add(grasses, tufts, scatter.sample_sizes(tufts, 0.06, 0.3), tilt=0.2, season="summer")
    heather_crown = Crown(
        radius=0.7, base_height=0.05, twig_count=120, leaves_per_twig=40, leaf_size=0.028, cluster_radius=0.055
    )
    heathers = [build_broadleaf(seed, heather_crown, ((0.06, 0.08, 0.03), (0.17, 0.085, 0.14))) for seed in range(3)]
    shrubs = scatter.sample_positions((4, LEDGE_RANGE), 0.4, 0.5, partial(select_patches, 3))
    scatter.add(heathers, shrubs, scatter.sample_sizes(shrubs, 0.16, 0.42), tilt=0.2, season="summer")
    straw = tufts[::25]
    scatter.add(build_grass_tufts(), straw, scatter.sample_sizes(straw, 0.06, 0.3), tilt=0.2, season="winter")


def build_scene(detail: float) -> Scene:
    base_height = np.maximum(compute_ridge_height(*REGION.create_grid(), RIDGES, SEED, 80), -60)
    geology = Geology(SEED, (60, 500), erosion=0.8, terrace_height=6, debris_depth=5, snow_heights=(800, 1300))
    field = build_heightfield(REGION, base_height, geology)
    ground = Ground(CAMERA, partial(compute_height, field), 2, 10000)
    surface = MountainSurface(ground.build_points(detail), field, STYLE, CAMERA)
    x, y, z = surface.x, surface.y, surface.z
    surface.paint_forest_floor(compute_density(field, x, y, z))
    surface.paint(shade_color((0.075, 0.072, 0.035), 0.5 * surface.grain), surface.y < LEDGE_RANGE)
    surface.paint((0.015, 0.022, 0.022), smoothstep(6, 2, z + 2 * surface.fine) * (z > -1.5))
    spray = smoothstep(-0.9, 0.2, compute_fractal(x, 0, z / 7, 3.5, 2, SEED))
    surface.paint((0.66, 0.7, 0.74), compute_waterfall_cover(x, y, z) * spray)
    scatter = Scatter(ground, SEED)
    trees = scatter.sample_positions((600, 5600), 7.5, 14, partial(compute_density, field))
    birches = [build_broadleaf(seed, FAR_CROWN, BIRCH_COLORS) for seed in range(4)]
    scatter.add(birches, trees - (0, 0, 2), scatter.sample_sizes(trees, 7, 17), widths=(1.1, 1.6))
    scatter.add_structure([*build_ferry(), build_wake()], np.array([70, 1150, 0]), 125)
    add_ledge(scatter)
    day, golden = (
        replace(DAY, sun_azimuth=109, sun_elevation=40),
        replace(GOLDEN, sun_azimuth=112, sun_elevation=7, sun_color=(11.5, 4.6, 1.3), shadow_line_height=330),
    )
    return Scene(
        camera=CAMERA,
        terrain=surface.create_mesh(),
        instances=scatter.instances,
        lightings=create_lightings(day, golden, haze_factor=1.05),
        fog=Mist(visibility=1300, scale_height=260, patch_size=800),
        water=Water((0.002, 0.018, 0.024), ripple_size=7, ripple_strength=1.8, wind_distance=520, min_reflectance=0.09),
        cloud_shadow_offset=(3.2, 7.6, 0),
    )
