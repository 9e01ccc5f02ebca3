"""Small buildings and a boat, which give a scene its scale and a light at night. Lengths are metres."""

import numpy as np

from scenery.arrays import Array, Color, Point
from scenery.model import MaterialName, Mesh
from scenery.terrain import SNOW_COLOR, create_grid_faces

WHITEWASH_COLOR, SLATE_COLOR, GLASS_COLOR = (0.58, 0.5, 0.38), (0.06, 0.058, 0.06), (0.02, 0.025, 0.03)
RECTANGLE = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)])

Section = tuple[float, float, float]  # (half size in x, half size in y, z)


def create_loft(
    sections: list[Section],
    color: Color,
    offset: Point = (0, 0, 0),
    *,
    is_roof: bool = False,
    material: MaterialName = "weathered",
    outline: Array = RECTANGLE,
) -> Mesh:
    """Joins horizontal copies of outline into a surface. A roof is white in winter."""
    rings = [np.column_stack([outline * (x, y), np.full(len(outline), z)]) for x, y, z in sections]
    vertices = np.concatenate(rings) + offset
    colors, winter_colors = (np.tile(value, (len(vertices), 1)) for value in (color, SNOW_COLOR if is_roof else color))
    return Mesh(vertices, create_grid_faces(len(rings), len(outline)), colors, winter_colors, material)


def create_window(half_x: float, half_y: float, height: float, offset: Point) -> Mesh:
    """Returns a thin block that passes through a building and shows as a window on two opposite walls."""
    return create_loft([(half_x, half_y, 0), (half_x, half_y, height)], GLASS_COLOR, offset, material="window")


def build_house(length: float, width: float, wall_height: float, color: Color, roof_color: Color) -> list[Mesh]:
    x, y, ridge_height = length / 2, width / 2, wall_height + 0.45 * width
    walls = create_loft([(x, y, -3), (x, y, wall_height), (x, 0, ridge_height)], color)
    slopes = [
        (x + 0.5, side * (y + 0.6), z)
        for side, z in [(-1, wall_height - 0.3), (0, ridge_height + 0.25), (1, wall_height - 0.3)]
    ]
    roof = create_loft(slopes, roof_color, is_roof=True, outline=np.array([(-1, 1), (1, 1)]))
    sill, pane = 0.35 * wall_height, 0.36 * wall_height
    windows = [create_window(0.42, y + 0.03, pane, (fraction * x, 0, sill)) for fraction in (-0.6, 0, 0.6)]
    return [walls, roof, *windows, create_window(x + 0.03, 0.42, pane, (0, 0, sill))]


def build_chapel() -> list[Mesh]:
    shingle_color, offset = (0.075, 0.052, 0.042), (-7.5, 0, 0)
    tower = create_loft([(1.9, 1.9, -3), (1.9, 1.9, 14)], WHITEWASH_COLOR, offset)
    spire = create_loft([(2.3, 2.3, 13.9), (1.4, 1.4, 15.6), (0, 0, 24)], shingle_color, offset)
    belfry = [create_window(x, y, 1.6, (-7.5, 0, 11)) for x, y in [(0.4, 1.93), (1.93, 0.4)]]
    return [*build_house(13, 7.5, 5.5, WHITEWASH_COLOR, shingle_color), tower, spire, *belfry]


def build_pagoda() -> list[Mesh]:
    angles = np.linspace(0, 2 * np.pi, 9)
    octagon = np.column_stack([np.cos(angles), np.sin(angles)])
    storey_count, storey_height = 5, 4.2
    meshes = [create_loft([(5.5, 5.5, -12), (5, 5, 0), (0, 0, 0)], (0.13, 0.125, 0.11), outline=octagon)]
    for storey in range(storey_count):
        radius, offset = 3.7 - 0.4 * storey, (0, 0, storey * storey_height)
        roof = [
            (radius + overhang, radius + overhang, z)
            for overhang, z in [(0, 2.9), (2.3, 3), (1.1, 3.4), (-0.5, 4.4), (-radius, 5.6)]
        ]
        meshes += [
            create_loft(
                [(radius, radius, 0), (radius, radius, storey_height)], (0.17, 0.055, 0.035), offset, outline=octagon
            ),
            create_loft(roof, SLATE_COLOR, offset, is_roof=True, outline=octagon),
            create_window(0.45, radius, 1.5, (0, 0, offset[2] + 0.9)),
            create_window(radius, 0.45, 1.5, (0, 0, offset[2] + 0.9)),
        ]
    finial = create_loft(
        [(0.35, 0.35, 0), (0, 0, 6)], (0.3, 0.22, 0.08), (0, 0, storey_count * storey_height), outline=octagon
    )
    return [*meshes, finial]


def build_ferry() -> list[Mesh]:
    """The bow points to +x."""
    outline = np.array([(-1, -0.8), (0.4, -1), (0.8, -0.55), (1, 0), (0.8, 0.55), (0.4, 1), (-1, 0.8), (-1, -0.8)])
    meshes = [create_loft([(27, 5, 0), (30, 5.5, 3), (0, 0, 3)], (0.02, 0.03, 0.06), outline=outline)]
    for deck, length in enumerate((26, 21, 13)):
        offset, width = (-2.0, 0.0, 3 + 2.7 * deck), 5.2 - 0.5 * deck
        meshes.append(
            create_loft(
                [(length, width, 0), (length, width, 2.7), (0, 0, 2.7)], (0.7, 0.7, 0.7), offset, outline=outline
            )
        )
        band = [(length + 0.05, width + 0.05, z) for z in (1.1, 1.9)]
        meshes.append(create_loft(band, GLASS_COLOR, offset, material="window", outline=outline))
    return [*meshes, create_loft([(2.4, 1.5, 0), (1.8, 1.2, 4), (0, 0, 4)], (0.45, 0.05, 0.03), (-7, 0, 11))]


def build_wake() -> Mesh:
    """Returns flecks of foam behind the ferry: a central trail and two diverging bow waves."""
    random, count = np.random.default_rng(0), 9000
    behind = random.exponential(55, count)
    side = random.choice([-1, 0, 0, 0, 1], count)
    lateral = side * (3 + 0.24 * behind) + random.normal(0, 1, count) * np.where(side == 0, 2 + 0.02 * behind, 0.7)
    centres = np.column_stack([np.where(side == 0, -24, 26) - behind, lateral, np.full(count, 0.1)])
    vertices = (centres[:, None] + random.normal(0, 0.33, (count, 3, 3)) * (1, 1, 0.1)).reshape(-1, 3)
    colors = np.tile((0.45, 0.55, 0.6), (len(vertices), 1))
    return Mesh(vertices, np.arange(len(vertices)).reshape(-1, 3), colors, colors, "matte")
