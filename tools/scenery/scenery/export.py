"""Writes a scene's images and scene.json from its render passes."""

import json
from math import ceil, floor
from pathlib import Path

import numpy as np
from PIL import Image

from scenery.arrays import Array
from scenery.imaging import convert_to_image, develop_image
from scenery.model import CANVAS_HEIGHT, CANVAS_WIDTH, OPEN_SKY_HEIGHT, RENDER_HEIGHT, Scene
from scenery.overlays import FOG_TOP, create_fog_images, create_shimmer_image
from scenery.sky_gradient import compose_picture, compute_sky_stops

TERRAIN_QUALITY = 80
CROP_STEP = 8
THUMBNAIL_SIZE, THUMBNAIL_TOP = (360, 480), 480
PREVIEW_TOP = 880


def create_rectangle(top: int, bottom: int = CANVAS_HEIGHT) -> dict[str, int]:
    return {"x": 0, "y": top, "width": CANVAS_WIDTH, "height": bottom - top}


def find_bounds(mask: Array) -> dict[str, int]:
    """Returns the full-width rectangle that contains the mask. Its edges fall on whole pixels at every resolution."""
    rows = np.flatnonzero(mask.any(axis=1))
    top, bottom = np.array([rows[0], rows[-1] + 1]) * RENDER_HEIGHT / len(mask) / CROP_STEP
    return create_rectangle(OPEN_SKY_HEIGHT + CROP_STEP * floor(top), OPEN_SKY_HEIGHT + CROP_STEP * ceil(bottom))


def crop_image(image: Array, rectangle: dict[str, int]) -> Image.Image:
    scale, top = len(image) / RENDER_HEIGHT, rectangle["y"] - OPEN_SKY_HEIGHT
    return convert_to_image(image[round(top * scale) : round((top + rectangle["height"]) * scale)])


def export_shimmer(scene: Scene, water: Array, output_directory: Path) -> dict[str, int]:
    rectangle = find_bounds(water)
    for name, seed in [("shimmer-a", 10), ("shimmer-b", 20)]:
        image = crop_image(create_shimmer_image(water, scene.camera, seed), rectangle)
        size = (CANVAS_WIDTH // 3, round(rectangle["height"] * 0.6))
        image.resize(size, Image.Resampling.BILINEAR).save(output_directory / f"{name}.webp", quality=40)
    return rectangle


def export_thumbnail(scene: Scene, terrain: Array, output_directory: Path) -> None:
    picture = compose_picture(terrain, scene.camera, scene.lightings["day"], THUMBNAIL_TOP)
    picture.resize(THUMBNAIL_SIZE, Image.Resampling.LANCZOS).save(output_directory / "thumbnail.webp", quality=82)


def describe_sky(scene: Scene) -> dict[str, list[dict[str, int | str]]]:
    return {
        name: [
            {"y": int(row), "color": "#" + bytes(round(255 * channel) for channel in color).hex()}
            for row, color in zip(*compute_sky_stops(scene.camera, lighting), strict=True)
        ]
        for name, lighting in scene.lightings.items()
    }


def export_scene(scene: Scene, pass_directory: Path, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    day_passes = np.load(pass_directory / "day.npz")
    terrain_rectangle = find_bounds(day_passes["color"][..., 3] > 0)
    for name in scene.lightings:
        terrain = develop_image(np.load(pass_directory / f"{name}.npz"))
        crop_image(terrain, terrain_rectangle).save(
            output_directory / f"{name}.webp", quality=TERRAIN_QUALITY, method=5, exact=True
        )
        if name == "day":
            export_thumbnail(scene, terrain, output_directory)
    water = day_passes["water"][..., 0] > 0.5
    for name, image in create_fog_images(day_passes["depth"][..., 0], water, scene.camera, scene.fog).items():
        convert_to_image(image).save(output_directory / f"{name}.webp", quality=70, alpha_quality=80, exact=True)
    description = {
        "terrain": terrain_rectangle,
        "fog": create_rectangle(FOG_TOP),
        "shimmer": export_shimmer(scene, water, output_directory) if scene.water else None,
        "horizonY": scene.camera.horizon_y,
        "skylineY": terrain_rectangle["y"],
        "sky": describe_sky(scene),
    }
    (output_directory / "scene.json").write_text(json.dumps(description, indent=2) + "\n")


def export_preview(scene: Scene, pass_directory: Path, lighting_names: list[str]) -> Path:
    """Writes the lightings side by side over their skies, and returns the path of that picture."""
    pictures = [
        compose_picture(
            develop_image(np.load(pass_directory / f"{name}.npz")), scene.camera, scene.lightings[name], PREVIEW_TOP
        )
        for name in lighting_names
    ]
    path = pass_directory / "preview.png"
    Image.fromarray(np.hstack([picture.resize(pictures[0].size) for picture in pictures])).save(path)
    return path
