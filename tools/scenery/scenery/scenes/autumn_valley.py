"""A river winding past a chapel through autumn woods, below pale limestone towers."""

from dataclasses import replace
from functools import partial

import numpy as np

from scenery.arrays import Array, mix_colors, shade_color, smoothstep
from scenery.heightfield import Geology, Heightfield, Region, Ridge, build_heightfield, compute_ridge_height
from scenery.herbs import build_grass_tufts
from scenery.kernels import compute_fractal
from scenery.lighting import DAY, GOLDEN, create_lightings
from scenery.model import Camera, Mist, Scene, Water
from scenery.mountain import MountainStyle, MountainSurface, compute_forest_density
from scenery.rocks import build_pebbles
from scenery.scatter import Scatter
from scenery.structures import SLATE_COLOR, build_chapel, build_house
from scenery.terrain import Ground
from scenery.trees import FAR_CROWN, Crown, build_broadleaf, build_far_conifers, build_near_conifers

SEED = 67
CAMERA = Camera(height=42, focal_length=1750, horizon_y=1760)
REGION = Region(6400)
# fmt: off
RIDGES = [
    Ridge(0.62, [(-2400, 4100, 720), (-900, 4050, 800), (300, 4000, 860), (1400, 4100, 760), (2600, 4300, 700)]),
    Ridge(2.9, [(-2000, 4200, 980), (-1500, 4100, 1130), (-1250, 4100, 1080), (-1080, 4100, 850), (-860, 4000, 1170),
                (-700, 4020, 1240), (-560, 4050, 1020), (-400, 3950, 1360), (-270, 3980, 1340), (-130, 4050, 1130),
                (20, 3950, 1410), (220, 3960, 1450), (400, 4020, 1330), (540, 4080, 1060), (700, 4000, 1250),
                (850, 4060, 1130), (1000, 4100, 900), (1250, 4100, 1100), (2100, 4300, 1000)]),
    Ridge(3.2, [(220, 3960, 1400), (150, 3720, 1050)]),
    Ridge(3.2, [(-400, 3950, 1300), (-480, 3740, 980)]),
    Ridge(0.5, [(-1400, 1200, 420), (-700, 1300, 240), (-250, 1400, 70)]),
    Ridge(0.5, [(1700, 2000, 480), (900, 2000, 330), (250, 2100, 120)]),
]
# fmt: on
STYLE = MountainStyle(
    rock_colors=((0.14, 0.135, 0.135), (0.31, 0.245, 0.185)),
    scree_color=(0.27, 0.25, 0.22),
    meadow_colors=((0.11, 0.1, 0.03), (0.23, 0.16, 0.05)),
    forest_floor_color=(0.1, 0.055, 0.018),
    snow_height=1150,
    joint_elongation=5,
    fracture_depth=1.15,
    bedding_strength=0.55,
    streak_strength=0.35,
)
LEAF_COLORS = [
    ((0.07, 0.09, 0.028), (0.19, 0.17, 0.035)),
    ((0.22, 0.18, 0.035), (0.36, 0.235, 0.04)),
    ((0.36, 0.22, 0.035), (0.3, 0.14, 0.03)),
    ((0.27, 0.12, 0.03), (0.17, 0.075, 0.028)),
    ((0.24, 0.07, 0.026), (0.15, 0.04, 0.024)),
]
CHAPEL, BARN = (-42, 325), (-88, 410)


def compute_river_distance(x: Array, y: Array) -> Array:
    """Returns the distance from the nearer bank, negative in the water."""
    phase = 4.3 * np.log(y / 105)
    centre = 14 + (8 + 0.085 * y) * -np.sin(phase) + 0.03 * y
    return np.abs(x - centre) - 13 + 3 * compute_fractal(x, y, 0, 26, 4, SEED) + 130 * smoothstep(700, 1700, y)


def compute_height(field: Heightfield, x: Array, y: Array) -> Array:
    distance = compute_river_distance(x, y)
    land = np.maximum(field.sample_height(x, y), 2) + 4 * (1 + compute_fractal(x, y, 0, 130, 3, SEED + 1))
    return np.clip(0.13 * distance, -2, 1) + land * smoothstep(5, 90, distance)


def compute_meadow_cover(x: Array, y: Array) -> Array:
    outline = compute_fractal(x, y, 0, 70, 3, SEED + 2)
    around_chapel = smoothstep(1.05, 0.95, np.hypot((x + 38) / 62, (y - 300) / 140) + 0.25 * outline)
    return np.maximum(around_chapel, smoothstep(0.3, 0.4, compute_fractal(x, y / 2, 0, 190, 3, SEED + 3)) * (y > 450))


def compute_density(field: Heightfield, x: Array, y: Array, z: Array) -> Array:
    density = compute_forest_density(field, x, y, z, 470) * (1 - compute_meadow_cover(x, y))
    return density * smoothstep(5, 11, compute_river_distance(x, y))


def compute_tussock_density(x: Array, y: Array, z: Array) -> Array:
    return (z > 0.55) * smoothstep(0.3, 1.2, compute_fractal(x, y, 0, 14, 3, SEED + 6) + smoothstep(2.2, 0.8, z))


def add_forest(scatter: Scatter, field: Heightfield) -> None:
    near_crown = Crown(
        twig_count=230, leaves_per_twig=90, leaf_size=0.0095, cluster_radius=0.026, bark_color=(0.16, 0.14, 0.12)
    )
    for conifers, crown, distances, spacing in [
        (build_near_conifers(), near_crown, (70, 700), 7.5),
        (build_far_conifers(), FAR_CROWN, (700, 3900), 8.5),
    ]:
        trees = scatter.sample_positions(distances, spacing, 22, partial(compute_density, field))
        x, y, z = trees.T
        jitter = scatter.random.normal(0, 0.3, (2, len(trees)))
        is_conifer = compute_fractal(x, y, 0, 150, 3, SEED + 4) + 1.5 * jitter[0] + z / 500 > 0.25
        hue = 0.45 + 0.45 * compute_fractal(x, y, 0, 90, 2, SEED + 5) + 0.7 * jitter[1] - 0.15 * smoothstep(50, 250, z)
        broadleaves = [build_broadleaf(seed, crown, colors) for seed, colors in enumerate(LEAF_COLORS)]
        scatter.add(conifers, trees[is_conifer], scatter.sample_sizes(trees[is_conifer], 11, 27))
        scatter.add(
            broadleaves, trees[~is_conifer], scatter.sample_sizes(trees[~is_conifer], 8, 21), variants=hue[~is_conifer]
        )


def build_scene(detail: float) -> Scene:
    x, y = REGION.create_grid()
    base_height = np.maximum(compute_ridge_height(x, y, RIDGES, SEED, 60), np.clip((y - 700) * 0.05, 0, 300))
    geology = Geology(SEED, (450, 850), erosion=0.42, roughness=1.3, debris_depth=11, snow_heights=(1100, 1700))
    field = build_heightfield(REGION, base_height, geology)
    ground = Ground(CAMERA, partial(compute_height, field), 50, 5000)
    surface = MountainSurface(ground.build_points(detail), field, STYLE, CAMERA)
    x, y, z, grain = surface.x, surface.y, surface.z, surface.grain
    surface.paint_forest_floor(compute_density(field, x, y, z))
    grass = mix_colors((0.06, 0.08, 0.024), (0.19, 0.155, 0.06), smoothstep(-1.1, 0.6, surface.fine + surface.broad))
    surface.paint(shade_color(grass, 0.32 * grain), compute_meadow_cover(x, y) * smoothstep(350, 250, z))
    surface.paint(shade_color((0.2, 0.19, 0.165), 0.4 * grain), smoothstep(0.75, 0.45, z + 0.25 * surface.fine))
    track_distance = np.abs(x - CHAPEL[0] - 4 + 0.12 * (CHAPEL[1] - y) - 7 * np.sin((CHAPEL[1] - y) / 17))
    surface.paint((0.24, 0.2, 0.14), smoothstep(1.1, 0.5, track_distance + 0.4 * grain) * (y < CHAPEL[1]) * (z > 1))
    scatter = Scatter(ground, SEED)
    add_forest(scatter, field)
    tussocks = scatter.sample_positions((120, 480), 1.5, 1, compute_tussock_density)
    scatter.add(build_grass_tufts(), tussocks, scatter.sample_sizes(tussocks, 0.3, 1.3), widths=(1.4, 2.2))
    lone_trees = scatter.project_positions([(-64, 318), (-14, 262), (-71, 290)])
    scatter.add([build_broadleaf(7, Crown(radius=0.4), LEAF_COLORS[2])], lone_trees, (15, 13, 9))
    stones = scatter.sample_positions((90, 450), 0.9, 1, lambda x, y, z: smoothstep(0.8, 0.1, np.abs(z)))
    scatter.add(
        build_pebbles((0.23, 0.22, 0.2)),
        stones,
        np.minimum(0.13 + 0.15 * scatter.random.pareto(2.4, len(stones)), 1.3),
        tilt=0.3,
    )
    scatter.add_structure(build_chapel(), scatter.project_positions([CHAPEL]), 200)
    scatter.add_structure(
        build_house(12, 8, 3.6, (0.11, 0.06, 0.032), SLATE_COLOR), scatter.project_positions([BARN]), -30
    )
    golden = replace(
        GOLDEN, sun_azimuth=110, sun_elevation=8, sun_color=(8.6, 3.9, 1.25), ambient_tint=(0.8, 1.15, 1.45)
    )
    return Scene(
        camera=CAMERA,
        terrain=surface.create_mesh(),
        instances=scatter.instances,
        lightings=create_lightings(replace(DAY, sun_azimuth=112, sun_elevation=29), golden),
        fog=Mist(visibility=800, scale_height=170, patch_size=600),
        water=Water((0.012, 0.05, 0.055), ripple_size=2.5, ripple_strength=2.2, wind_distance=60, min_reflectance=0.14),
        cloud_shadow_offset=(0.7, 5.3, 0),
    )
