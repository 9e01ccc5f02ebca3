"""Creates Blender objects from the scene model."""

from typing import Any

import bpy
import numpy as np

from scenery.arrays import Array, to_float32
from scenery.blender.nodes import NodeGraph, Socket
from scenery.kernels import compute_fractal
from scenery.lighting import Lighting
from scenery.model import Instances, Mesh
from scenery.terrain import create_grid_faces


def link_object(data: Any) -> Any:
    scene_object = bpy.data.objects.new(data.name, data)
    bpy.context.scene.collection.objects.link(scene_object)
    return scene_object


def create_points(vertices: Array, **attributes: Array) -> Any:
    data = bpy.data.meshes.new("mesh")
    data.vertices.add(len(vertices))
    data.vertices.foreach_set("co", to_float32(vertices).ravel())
    for name, values in attributes.items():
        data.attributes.new(name, "FLOAT_VECTOR", "POINT").data.foreach_set("vector", to_float32(values).ravel())
    return data


def create_surface(data: Any, faces: Array, material: Any, is_smooth: bool = False) -> Any:
    data.loops.add(faces.size)
    data.loops.foreach_set("vertex_index", faces.astype(np.int32).ravel())
    data.polygons.add(len(faces))
    data.polygons.foreach_set("loop_start", np.arange(0, faces.size, faces.shape[1], dtype=np.int32))
    data.polygons.foreach_set("loop_total", np.full(len(faces), faces.shape[1], np.int32))
    data.polygons.foreach_set("use_smooth", np.full(len(faces), is_smooth))
    data.materials.append(material)
    data.update()
    return link_object(data)


def create_mesh_object(mesh: Mesh, materials: dict[str, Any]) -> Any:
    data = create_points(mesh.vertices, colors=mesh.colors, winter_colors=mesh.winter_colors)
    return create_surface(data, mesh.faces, materials[mesh.material], mesh.is_smooth)


def create_instancer(instances: Instances, materials: dict[str, Any]) -> Any:
    prototype = create_mesh_object(instances.mesh, materials)
    prototype.hide_render = True
    instancer = link_object(create_points(instances.positions, rotations=instances.rotations, scales=instances.scales))
    tree = bpy.data.node_groups.new("instancer", "GeometryNodeTree")
    tree.inputs.new("NodeSocketGeometry", "Geometry")
    tree.outputs.new("NodeSocketGeometry", "Geometry")
    graph = NodeGraph(tree)
    inputs: dict[int | str, Socket] = {
        "Points": graph.add_node("NodeGroupInput")[0],
        "Instance": graph.add_node("GeometryNodeObjectInfo", {0: prototype, "As Instance": True})["Geometry"],
    }
    for socket_name, attribute in [("Rotation", "rotations"), ("Scale", "scales")]:
        inputs[socket_name] = graph.add_node(
            "GeometryNodeInputNamedAttribute", {"Name": attribute}, data_type="FLOAT_VECTOR"
        )[0]
    graph.add_node("NodeGroupOutput", {0: graph.add_node("GeometryNodeInstanceOnPoints", inputs)[0]})
    instancer.modifiers.new("instancer", "NODES").node_group = tree
    return instancer


def create_plane(height: float, half_size: float, material: Any) -> Any:
    corners = np.array([(x * half_size, y * half_size, height) for y in (-1, 1) for x in (-1, 1)])
    return create_surface(create_points(corners), create_grid_faces(2, 2), material)


def restrict_to_shadows(scene_object: Any) -> Any:
    scene_object.visible_camera = scene_object.visible_diffuse = False
    scene_object.visible_glossy = scene_object.visible_transmission = False
    return scene_object


def create_shadow_ridge(lighting: Lighting, shadow_line_height: float) -> Any:
    """Returns an off-screen ridge whose shadow reaches shadow_line_height at 3200 m from the camera."""
    azimuth, elevation = np.radians([lighting.sun_azimuth, lighting.sun_elevation])
    distance, offsets = 9000, np.linspace(-9000, 9000, 200)
    x = distance * np.sin(azimuth) + offsets * np.cos(azimuth)
    y = 3200 + distance * np.cos(azimuth) - offsets * np.sin(azimuth)
    crest = shadow_line_height + distance * np.tan(elevation) + 170 * compute_fractal(x, y, 0, 1300, 3, 4)
    vertices = np.concatenate([np.stack([x, y, crest], -1), np.stack([x, y, np.zeros_like(crest)], -1)])
    return restrict_to_shadows(create_surface(create_points(vertices), create_grid_faces(2, len(offsets)), None))
