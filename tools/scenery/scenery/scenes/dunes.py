"""A tall orange dune with a winding crest, camelthorn trees at its foot and rippled sand in front."""

from dataclasses import replace

import numpy as np

from scenery.arrays import Array, mix_colors, shade_color, smoothstep
from scenery.herbs import build_grass_tufts
from scenery.kernels import compute_fractal
from scenery.lighting import DAY, GOLDEN, create_lightings
from scenery.model import Camera, Mesh, Mist, Scene
from scenery.rocks import build_pebbles
from scenery.scatter import Scatter
from scenery.terrain import Ground, compute_grain, compute_normals, create_terrain_mesh, split_axes
from scenery.trees import Crown, build_broadleaf

SEED = 53
CAMERA = Camera(height=9.6, focal_length=1900, horizon_y=1790)
# (x, distance of the foot, distance of the summit, height, crest sway, sway phase, drift in x per metre of y)
DUNES = [
    (30, 330, 900, 215, 44, 0.4, -0.06),
    (-150, 420, 760, 62, 24, 3.6, -0.2),
    (190, 400, 700, 58, 22, 1.4, 0.25),
    (-330, 900, 1700, 330, 75, 2.4, -0.2),
    (330, 1000, 1900, 400, 85, 0.2, 0.2),
    (-450, 2000, 3100, 520, 110, 1.0, -0.6),
    (900, 2400, 3600, 640, 120, 3.0, 0.3),
]
SAND_COLORS = ((0.37, 0.125, 0.045), (0.46, 0.205, 0.085))
CLAY_COLOR = (0.5, 0.37, 0.25)
CAMELTHORN = Crown(0.68, 0.42, twig_count=300, leaves_per_twig=45, cluster_radius=0.035, trunk_radius=0.04)
SNAG = Crown(0.5, 0.4, twig_count=70, leaves_per_twig=0, trunk_radius=0.036, bark_color=(0.04, 0.028, 0.022))
TREES = np.array([(-24, 150, 12.5), (52, 255, 8.5), (-72, 300, 7), (74, 290, 5.5), (-8, 320, 5)])  # (x, y, height)


def compute_dune_waves(x: Array, y: Array, wavelength: float) -> Array:
    """Returns sinuous waves from 0 to 1, each with a steep slip face on its left."""
    phase = ((x + 0.4 * y) / wavelength + 0.9 * compute_fractal(x, y, 0, 1.4 * wavelength, 2, SEED + 5, 0.3)) % 1
    profile = np.minimum(phase / 0.3, (1 - phase) / 0.7) ** 1.4
    return profile * smoothstep(-0.6, 0.6, compute_fractal(x, y, 0, 1.7 * wavelength, 1, SEED + 6))


def compute_large_dunes(x: Array, y: Array) -> Array:
    """Each dune is a pair of concave flanks below a crest that sways in x as it rises."""
    total = np.zeros_like(x)
    swell = compute_fractal(x, y, 0, 150, 3, SEED, 0.4)
    x = x + 5 * compute_fractal(x / 3, y, 0, 75, 2, SEED + 10)
    for centre_x, foot_y, summit_y, peak, sway, phase, drift in DUNES:
        progress = (y - foot_y) / (summit_y - foot_y)
        crest_z = peak * np.interp(progress, (-0.3, 0, 0.45, 1, 1.1, 2.5), (-0.15, 0, 0.36, 1, 1, -0.3))
        offset = x - centre_x - drift * (y - foot_y) - sway * np.sin(8.6 * progress + phase)
        far_offset = x - centre_x - drift * (y - foot_y)
        offset += (far_offset - offset) * smoothstep(0, 7 * sway, np.abs(far_offset)) * 0.8
        drop = np.where(offset < 0, 0.66, 0.52) * np.abs(offset) * (1 + 0.15 * swell)
        total += np.exp((crest_z - drop) / 9, dtype=np.float64)
    height = 9 * np.log1p(total)
    return height + 2.4 * compute_dune_waves(x, y + height, 42) * smoothstep(70, 15, height) * smoothstep(
        3, 14, height
    ) * smoothstep(800, 500, y)


def compute_ripples(x: Array, y: Array) -> Array:
    warp = 1.5 * compute_fractal(x, y, 0, 1.5, 2, SEED + 1) + 0.34 * compute_fractal(x, y, 0, 0.4, 2, SEED + 2)
    phase = 2 * np.pi * ((0.8 * x + 0.6 * y) / 0.17 + warp)
    strength = 0.75 + 0.4 * compute_fractal(x, y, 0, 2.2, 2, SEED + 3)
    return np.sin(phase + 0.55 * np.cos(phase)) * strength * smoothstep(45, 14, y)


def compute_height(x: Array, y: Array) -> Array:
    crest_offset = y - 13 - 1.1 * x - 1.6 * np.sin(0.5 * x + 1)
    viewpoint = 7.9 - np.where(crest_offset > 0, 0.3, 0.012) * np.abs(crest_offset) - 0.04 * np.abs(x + 4)
    viewpoint += 0.16 * compute_fractal(x, y, 0, 5, 2, SEED + 4)
    low_dunes = 3.1 * compute_dune_waves(x + 9, y, 21) * smoothstep(150, 100, y)
    return np.maximum(compute_large_dunes(x, y) + low_dunes, viewpoint)


def build_sand(points: Array) -> Mesh:
    x, y, z = split_axes(points)
    ripples, grain = compute_ripples(x, y), compute_grain(points, CAMERA, SEED)
    streaks = compute_fractal(x / 9, y, z / 9, 6, 4, SEED + 7, 0.65) * smoothstep(150, 300, y)
    wind_lines = compute_fractal(x / 7, y / 3, z + 0.25 * x, 3, 3, SEED + 11, 0.6) * smoothstep(4, 20, z) * (y > 150)
    wind_lines *= smoothstep(-0.5, 0.6, compute_fractal(x, y, z, 70, 2, SEED + 12))
    points[..., 2] += 0.0095 * ripples + 0.2 * streaks + 0.16 * wind_lines + 0.0012 * grain
    tone = compute_fractal(x, y, z, 120, 6, SEED + 8, 0.62)
    sand = shade_color(
        mix_colors(*SAND_COLORS, smoothstep(-1.3, 1.3, tone + smoothstep(60, 0, z))),
        0.07 * grain + 0.07 * (streaks + wind_lines) + 0.11 * ripples + 0.06 * tone,
    )
    patches = compute_fractal(x, y, 0, 22, 5, SEED + 9, 0.65)
    colors = mix_colors(
        sand,
        shade_color(CLAY_COLOR, 0.08 * grain + 0.16 * compute_fractal(x, y, 0, 5, 5, SEED + 13, 0.8)),
        smoothstep(0.9, -0.3, z + 0.6 * patches),
    )
    snow = (
        compute_normals(points, 1)[..., 0] * -0.16
        - 0.06
        + 0.3 * tone
        + 0.2 * (streaks + wind_lines)
        + 0.16 * grain
        - 0.4 * ripples
    )
    return create_terrain_mesh(points, colors, smoothstep(-0.42, 0.0, snow), is_smooth=True)


def add_plants(scatter: Scatter) -> None:
    camelthorns = [build_broadleaf(seed, CAMELTHORN, ((0.05, 0.07, 0.025), (0.11, 0.12, 0.04))) for seed in range(3)]
    scatter.add(camelthorns, scatter.project_positions(TREES[:, :2]), TREES[:, 2])
    scatter.add([build_broadleaf(4, SNAG, SAND_COLORS)], scatter.project_positions([(17, 160)]), 8.5, tilt=0.1)
    stones = scatter.sample_positions((45, 260), 1.0, 0.3, lambda x, y, z: 0.6 * (z < 0.25))
    stone_sizes = np.minimum(0.03 + 0.035 * scatter.random.pareto(2.5, len(stones)), 0.35)
    scatter.add(build_pebbles((0.17, 0.11, 0.075)), stones + np.array([0, 0, 0.04]), stone_sizes, tilt=0.3)
    grasses = build_grass_tufts()
    scrub = scatter.sample_positions(
        (40, 420), 2.8, 1, lambda x, y, z: (z < 5) * smoothstep(0, 0.7, compute_fractal(x, y, 0, 30, 3, 1))
    )
    scatter.add(grasses, scrub, scatter.sample_sizes(scrub, 0.15, 1.0), widths=(1.3, 2))
    tufts = scatter.project_positions([(-1.75, 8.3), (-2.05, 8.7), (-1.5, 8.8), (2.3, 11.5), (2.6, 12.1), (-3.2, 9.2)])
    scatter.add(grasses, tufts, scatter.sample_sizes(tufts, 0.3, 0.75), tilt=0.12)


def build_scene(detail: float) -> Scene:
    ground = Ground(CAMERA, compute_height, 3, 4500)
    scatter = Scatter(ground, SEED)
    add_plants(scatter)
    day = replace(
        DAY,
        sun_azimuth=86,
        sun_elevation=22,
        sun_color=(6, 5.5, 4.7),
        ambient_tint=(1.05, 0.9, 0.85),
        haze_color="#b4b9cc",
    )
    golden = replace(
        GOLDEN,
        sun_azimuth=94,
        sun_elevation=12,
        sun_color=(7.5, 4, 1.7),
        ambient_tint=(0.45, 0.6, 0.95),
        haze_color="#ab9bb0",
    )
    lightings = create_lightings(day, golden, haze_factor=1.5)
    # Sand has almost no pattern of its own, so its shape needs some low side light in every lighting.
    lightings["overcast"] = replace(
        lightings["overcast"],
        sun_azimuth=86,
        sun_elevation=17,
        sun_color=(2.1, 2.2, 2.4),
        ambient_tint=(0.75, 0.9, 1.05),
        albedo_saturation=0.8,
    )
    lightings["night"] = replace(lightings["night"], sun_elevation=23, sun_color=(0.5, 0.9, 1.55))
    lightings["snow-night"] = replace(lightings["snow-night"], sun_color=(0.4, 0.62, 1.0), ambient_tint=(1, 1, 1))
    return Scene(
        camera=CAMERA,
        terrain=build_sand(ground.build_points(detail, foreground_weight=1)),
        instances=scatter.instances,
        lightings=lightings,
        fog=Mist(visibility=420, scale_height=70, patch_size=500),
    )
