"""Renders a pickled scene with Cycles, and writes the linear passes of each lighting to LIGHTING.npz."""

import pickle
import sys
import time
from pathlib import Path
from typing import Any

import bpy
import numpy as np

from scenery.arrays import Array
from scenery.blender import objects
from scenery.blender.atmosphere import CLOUD_HEIGHT, configure_sky, configure_sun
from scenery.blender.materials import MATERIAL_NAMES, configure_materials
from scenery.blender.nodes import NodeGraph
from scenery.model import CANVAS_WIDTH, OPEN_SKY_HEIGHT, RENDER_HEIGHT, Camera, Scene

PASS_OUTPUTS = {
    "color": "Image",
    "albedo": "Denoising Albedo",
    "normal": "Denoising Normal",
    "depth": "Depth",
    "water": "IndexOB",
}
CYCLES_SETTINGS = {
    "use_denoising": False,
    "use_adaptive_sampling": False,
    "max_bounces": 4,
    "diffuse_bounces": 1,
    "glossy_bounces": 2,
    "transmission_bounces": 2,
    "caustics_reflective": False,
    "caustics_refractive": False,
    "filter_width": 1.3,
}
SENSOR_WIDTH_MILLIMETRES = 36


def configure_camera(camera: Camera, scale: float) -> None:
    blender_scene = bpy.context.scene
    blender_scene.render.resolution_x = round(CANVAS_WIDTH * scale)
    blender_scene.render.resolution_y = round(RENDER_HEIGHT * scale)
    data = bpy.data.cameras.new("camera")
    data.clip_end, data.sensor_fit = 80000, "HORIZONTAL"
    data.lens = SENSOR_WIDTH_MILLIMETRES * camera.focal_length / CANVAS_WIDTH
    data.shift_y = (camera.horizon_y - OPEN_SKY_HEIGHT - RENDER_HEIGHT / 2) / CANVAS_WIDTH
    blender_scene.camera = objects.link_object(data)
    blender_scene.camera.location, blender_scene.camera.rotation_euler = (0, 0, camera.height), (np.pi / 2, 0, 0)


def configure_renderer(directory: Path, sample_count: int) -> None:
    blender_scene = bpy.context.scene
    blender_scene.render.engine = "CYCLES"
    blender_scene.render.image_settings.file_format = "OPEN_EXR"
    blender_scene.render.film_transparent = blender_scene.render.use_persistent_data = blender_scene.use_nodes = True
    for name, value in {**CYCLES_SETTINGS, "samples": sample_count}.items():
        setattr(blender_scene.cycles, name, value)
    blender_scene.world = bpy.data.worlds.new("world")
    blender_scene.world.use_nodes = True
    blender_scene.world.cycles.sampling_method = "NONE"
    layer = blender_scene.view_layers[0]
    layer.cycles.denoising_store_passes = layer.use_pass_z = layer.use_pass_object_index = True
    outputs = NodeGraph(blender_scene.node_tree).add_node("CompositorNodeRLayers")
    file_output = blender_scene.node_tree.nodes.new("CompositorNodeOutputFile")
    file_output.base_path, file_output.format.color_mode, file_output.format.exr_codec = str(directory), "RGBA", "NONE"
    for name, output_name in PASS_OUTPUTS.items():
        blender_scene.node_tree.links.new(outputs[output_name], file_output.file_slots.new(name))


def create_material(name: str) -> Any:
    material = bpy.data.materials.new(name)
    material.use_nodes = True
    material.cycles.sample_as_light = False
    return material


def read_exr(path: Path) -> Array:
    image = bpy.data.images.load(str(path))
    width, height = image.size
    pixels = np.empty(width * height * 4, np.float32)
    image.pixels.foreach_get(pixels)
    bpy.data.images.remove(image)
    return pixels.reshape(height, width, 4)[::-1]


def create_objects(scene: Scene, materials: dict[str, Any]) -> list[tuple[Any, set[str]]]:
    """Returns the objects that only some lightings show, each with the names of those lightings."""
    objects.create_mesh_object(scene.terrain, materials)
    winter_names = {name for name, lighting in scene.lightings.items() if lighting.is_winter}
    season_names = {"winter": winter_names, "summer": set(scene.lightings) - winter_names}
    conditional_objects = []
    for instances in scene.instances:
        instancer = objects.create_instancer(instances, materials)
        if instances.season != "all":
            conditional_objects.append((instancer, season_names[instances.season]))
    if scene.water:
        water = objects.create_plane(0, float(scene.terrain.vertices[:, 1].max()), materials["water"])
        water.visible_shadow = water.visible_diffuse = False
        water.pass_index = 1
    if scene.cloud_shadow_offset:
        clouds = objects.restrict_to_shadows(objects.create_plane(CLOUD_HEIGHT, 30000, materials["cloud_shadow"]))
        conditional_objects.append((clouds, {name for name, item in scene.lightings.items() if item.has_cloud_shadows}))
    for name, lighting in scene.lightings.items():
        if lighting.shadow_line_height is not None:
            conditional_objects.append((objects.create_shadow_ridge(lighting, lighting.shadow_line_height), {name}))
    return conditional_objects


def render_scene(directory: Path, scale: float, sample_count: int, lighting_names: list[str]) -> None:
    scene: Scene = pickle.loads((directory / "scene.pickle").read_bytes())
    bpy.ops.wm.read_factory_settings(use_empty=True)
    configure_renderer(directory, sample_count)
    configure_camera(scene.camera, scale)
    materials = {name: create_material(name) for name in MATERIAL_NAMES}
    conditional_objects = create_objects(scene, materials)
    sun = objects.link_object(bpy.data.lights.new("sun", "SUN"))
    for name in lighting_names:
        start_time, lighting = time.monotonic(), scene.lightings[name]
        bpy.context.scene.render.resolution_percentage = round(100 * lighting.resolution_factor)
        configure_sun(sun, lighting)
        configure_sky(bpy.context.scene.world, lighting)
        configure_materials(materials, scene, lighting)
        for scene_object, names in conditional_objects:
            scene_object.hide_render = name not in names
        bpy.ops.render.render()
        np.savez(directory / f"{name}.npz", **{key: read_exr(directory / f"{key}0001.exr") for key in PASS_OUTPUTS})
        print(f"Rendered {directory.name} {name} in {time.monotonic() - start_time:.0f} s", file=sys.stderr, flush=True)
