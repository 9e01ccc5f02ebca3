"""A snow-capped volcanic cone above a lava plain and a field of lupines."""

from dataclasses import replace
from functools import partial

import numpy as np

from scenery.arrays import Array, mix_colors, shade_color, smoothstep
from scenery.heightfield import Geology, Heightfield, Region, build_heightfield
from scenery.herbs import LUPINE_LEAF_COLOR, build_grass_tufts, build_lupine
from scenery.kernels import compute_fractal, compute_ridged
from scenery.lighting import DAY, GOLDEN, create_lightings
from scenery.model import Camera, Mist, Scene
from scenery.mountain import MountainStyle, MountainSurface
from scenery.rocks import add_boulders
from scenery.scatter import Scatter
from scenery.terrain import Ground

SEED = 31
FIELD_HEIGHT, FIELD_RANGE = 50, 260
CAMERA = Camera(height=FIELD_HEIGHT + 2.1, focal_length=1900, horizon_y=1770)
REGION = Region(7500)
# (x, y, height, distance at which the height falls by e, crater radius)
CONES = [
    (110, 5200, 1900, 1550, 175),
    (-900, 5100, 980, 900, 30),
    (-520, 2300, 260, 230, 55),
    (760, 2700, 300, 300, 70),
]
STYLE = MountainStyle(
    rock_colors=((0.04, 0.038, 0.035), (0.11, 0.078, 0.055)),
    scree_color=(0.07, 0.062, 0.052),
    meadow_colors=((0.035, 0.052, 0.018), (0.115, 0.115, 0.042)),
    meadow_height=230,
    fracture_depth=0.3,
)
LUPINE_COLORS = [
    ((0.085, 0.08, 0.33), (0.42, 0.4, 0.68)),
    ((0.12, 0.09, 0.36), (0.48, 0.42, 0.7)),
    ((0.16, 0.095, 0.35), (0.55, 0.42, 0.66)),
    ((0.28, 0.13, 0.33), (0.62, 0.45, 0.62)),
]
BOULDERS = np.array(
    [(-2.1, 8.2, 0.8), (-3.4, 10.5, 0.9), (4.6, 17, 1.2), (-7.5, 30, 1.6), (13, 48, 2.0)]
)  # (x, y, radius)


def build_base_height(x: Array, y: Array) -> Array:
    height = 12 + 14 * compute_fractal(x, y, 0, 700, 4, SEED)
    for centre_x, centre_y, peak, decay, crater_radius in CONES:
        radius = np.hypot(x - centre_x, y - centre_y) * (1 + 0.05 * compute_fractal(x, y, 0, 500, 3, SEED + 1))
        ribs = compute_ridged((x - centre_x) / radius, (y - centre_y) / radius + radius / 9000, 0.3, 4, SEED + 2)
        cone = (
            peak
            * np.exp(-(np.abs(radius - crater_radius) + crater_radius) / decay)
            * (
                1
                + 0.03 * ribs * smoothstep(crater_radius, 3.5 * crater_radius, radius)
                - 0.00012 * np.clip(x - centre_x, -200, 200)
            )
        )
        height = (np.maximum(height, 0) ** 3 + np.maximum(cone - 0.13 * peak, 0) ** 3) ** (1 / 3)
    return height


def compute_height(field: Heightfield, x: Array, y: Array) -> Array:
    hummocks = 1.5 * compute_fractal(x, y, 0, 60, 3, SEED + 3) * smoothstep(8, 90, y)
    hummocks += 0.11 * compute_fractal(x + 0.5 * y, 1.6 * y, 0, 3.2, 5, SEED + 7, 0.47)
    lava = 5 * compute_ridged(x, y, 90, 5, SEED + 4, 0.6) * compute_lava_cover(x, y)
    slope = FIELD_HEIGHT - 0.075 * y + hummocks
    return slope + (field.sample_height(x, y) + lava - slope) * smoothstep(FIELD_RANGE, 800, y)


def compute_lava_cover(x: Array, y: Array) -> Array:
    return (
        smoothstep(0, 0.14, compute_fractal(x, y / 2.2, 0, 330, 6, SEED + 5, 0.6))
        * smoothstep(400, 700, y)
        * smoothstep(2900, 1900, y)
    )


def compute_lupine_density(x: Array, y: Array, z: Array) -> Array:
    patches = compute_fractal(x / y, np.log(y) / 1.6, 0, 0.25, 5, SEED + 6, 0.6)
    path_distance = np.abs(x - 0.25 - 0.1 * y * np.sin(2.6 * np.log(y) - 3.4))
    return (
        smoothstep(-0.3, 0.15, patches + 0.9 * smoothstep(22, 6, y))
        * smoothstep(0.3, 0.7, path_distance)
        * smoothstep(520, 380, y)
    )


def add_lupines(scatter: Scatter) -> None:
    lupines = [build_lupine(seed, colors) for seed, colors in enumerate(LUPINE_COLORS)]
    grasses = build_grass_tufts(((0.05, 0.09, 0.025), (0.19, 0.19, 0.07)))
    for distances, spacing in [((3.2, 25), 0.62), ((25, 80), 0.7), ((80, FIELD_RANGE), 1.0)]:
        plants = scatter.sample_positions(distances, spacing, 1, compute_lupine_density)
        hue = (
            0.4
            + 0.4 * compute_fractal(plants[:, 0], plants[:, 1], 0, 9, 2, SEED)
            + scatter.random.normal(0, 0.2, len(plants))
        )
        scatter.add(lupines, plants, scatter.sample_sizes(plants, 0.45, 1.1), tilt=0.09, variants=hue, season="summer")
    tufts = scatter.sample_positions((3.2, 70), 0.3, 0.5, lambda x, y, z: 1 - 0.85 * compute_lupine_density(x, y, z))
    scatter.add(grasses, tufts, scatter.sample_sizes(tufts, 0.2, 0.5), tilt=0.15, widths=(1.2, 1.8), season="summer")
    straw = scatter.sample_positions(
        (3.2, 120), 0.8, 0.5, lambda x, y, z: smoothstep(0.1, 0.9, compute_fractal(x, y, 0, 5, 3, 1))
    )
    scatter.add(build_grass_tufts(), straw, scatter.sample_sizes(straw, 0.08, 0.65), tilt=0.15, season="winter")


def build_scene(detail: float) -> Scene:
    geology = Geology(
        SEED, (100, 700), erosion=0.85, roughness=0.42, terrace_height=3, debris_depth=3.5, snow_heights=(700, 1200)
    )
    field = build_heightfield(REGION, build_base_height(*REGION.create_grid()), geology)
    ground = Ground(CAMERA, partial(compute_height, field), 2, 7000)
    surface = MountainSurface(ground.build_points(detail, foreground_weight=0.6), field, STYLE, CAMERA)
    x, y, z, grain = surface.x, surface.y, surface.z, surface.grain
    bare_lava = compute_lava_cover(x, y) * smoothstep(1.3, 0.1, 0.6 * surface.fine + surface.broad + 0.4 * grain)
    scoria = smoothstep(-0.3, 0.6, surface.broad + 0.3 * surface.scree_streaks) * smoothstep(130, 260, z)
    surface.paint(shade_color((0.125, 0.066, 0.04), 0.25 * grain + 0.2 * surface.fine), 0.6 * scoria)
    surface.paint(shade_color((0.03, 0.029, 0.026), 0.6 * grain), bare_lava)
    blossom = mix_colors(
        LUPINE_LEAF_COLOR, (0.075, 0.062, 0.17), smoothstep(-0.9, 0.6, grain + surface.fine) * smoothstep(60, 200, y)
    )
    surface.paint(blossom, compute_lupine_density(x, y, z))
    snow_reach = z + 75 * (surface.drainage - 2.5) + 110 * surface.broad + 45 * surface.fine + 35 * grain
    scatter = Scatter(ground, SEED)
    add_lupines(scatter)
    add_boulders(
        scatter, scatter.project_positions(BOULDERS[:, :2]) + np.array([0, 0, 0.25]), BOULDERS[:, 2], (0.1, 0.095, 0.09)
    )
    day, golden = (
        replace(DAY, sun_azimuth=88, sun_elevation=31),
        replace(GOLDEN, sun_azimuth=101, sun_elevation=6, sun_color=(10.5, 4.1, 1.15), ambient_tint=(0.85, 1.15, 1.45)),
    )
    lightings = create_lightings(day, golden)
    lightings["snow-day"] = replace(
        lightings["snow-day"], sun_elevation=15, sun_color=(5.2, 4.5, 3.5), ambient_tint=(1, 0.95, 0.9)
    )
    lightings["snow-night"] = replace(
        lightings["snow-night"], sun_elevation=17, sun_color=(0.45, 0.68, 1.05), ambient_tint=(1.2, 1.2, 1.2)
    )
    snow_cap = smoothstep(820, 850, snow_reach) * smoothstep(0.46, 0.56, surface.upward)
    # Wind keeps the lava and the ridges between the gullies partly bare.
    winter_upward = (
        0.64 + 0.3 * bare_lava + 0.2 * smoothstep(2.6, 1, surface.drainage) * smoothstep(900, 300, z) * (y > 1500)
    )
    return Scene(
        camera=CAMERA,
        terrain=surface.create_mesh(snow_cap, winter_upward),
        instances=scatter.instances,
        lightings=lightings,
        fog=Mist(visibility=900, scale_height=240, patch_size=700),
        cloud_shadow_offset=(4.2, 1.6, 0),
    )
