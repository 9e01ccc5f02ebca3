"""Sun, sky, haze and mist."""

from itertools import pairwise
from math import cos, exp, radians, sin
from typing import Any

from mathutils import Vector

from scenery.blender.nodes import NodeGraph, Socket
from scenery.lighting import SKY_ELEVATION_SINES, Lighting
from scenery.model import Mist, Scene
from scenery.tone import compute_radiance

CLOUD_HEIGHT = 2000


def compute_sun_direction(lighting: Lighting) -> Any:
    azimuth, elevation = radians(lighting.sun_azimuth), radians(lighting.sun_elevation)
    return Vector((sin(azimuth) * cos(elevation), cos(azimuth) * cos(elevation), sin(elevation)))


def configure_sun(sun: Any, lighting: Lighting) -> None:
    sun.rotation_euler = compute_sun_direction(lighting).to_track_quat("Z", "Y").to_euler()
    sun.data.energy = max(lighting.sun_color)
    sun.data.color = [channel / sun.data.energy for channel in lighting.sun_color]
    sun.data.angle = radians(lighting.sun_diameter)


def configure_sky(world: Any, lighting: Lighting) -> None:
    graph = NodeGraph(world.node_tree)
    elevation_sine = graph.add_node("SeparateXYZ", {0: graph.add_node("TexCoord")["Generated"]})[2]
    color: Socket = compute_radiance(lighting.sky_colors[0])
    for interval, hex_color in zip(pairwise(SKY_ELEVATION_SINES), lighting.sky_colors[1:], strict=True):
        color = graph.add_mix(graph.add_range(elevation_sine, interval), color, compute_radiance(hex_color))
    color = graph.add_tint(color, lighting.ambient_tint, graph.add_node("LightPath")["Is Diffuse Ray"])
    graph.add_node("OutputWorld", {0: graph.add_node("Background", {0: color})[0]})


def add_opacity(graph: NodeGraph, optical_depth: Socket) -> Socket:
    return graph.add_math("SUBTRACT", 1, graph.add_math("EXPONENT", graph.add_product(optical_depth, -1)))


def add_veil(graph: NodeGraph, shader: Socket, color: Socket, opacity: Socket) -> Socket:
    """Mixes in an emission that is seen directly and in reflections, but lights nothing."""
    is_seen = graph.add_math("SUBTRACT", 1, graph.add_node("LightPath")["Is Diffuse Ray"])
    return graph.add_shader_mix(graph.add_product(opacity, is_seen), shader, graph.add_node("Emission", {0: color})[0])


def add_mist_density(graph: NodeGraph, mist: Mist, camera_height: float) -> Socket:
    """Returns the mean density along the view ray. Noise shifts the height, so the mist forms banks and wisps."""
    frequency = 1 / mist.patch_size
    noise = graph.add_noise((frequency, frequency, 2.5 * frequency), 5, 0.6)
    level = graph.add_math("DIVIDE", graph.add_height(), mist.scale_height)
    camera_level = camera_height / mist.scale_height
    span = graph.add_math("MAXIMUM", graph.add_math("SUBTRACT", camera_level, level), 1)
    shifted_level = graph.add_math("ADD", level, graph.add_range(noise, (0.2, 0.8), (-1.8, 1.8)))
    density = graph.add_math(
        "ADD", graph.add_math("EXPONENT", graph.add_product(shifted_level, -1)), exp(-camera_level)
    )
    return graph.add_math("DIVIDE", density, graph.add_product(span, mist.visibility))


def add_atmosphere(graph: NodeGraph, shader: Socket, scene: Scene, lighting: Lighting) -> Socket:
    """Haze turns from haze_color to the colour of the low sky as it thickens, so distant ground meets the sky."""
    distance = graph.add_distance((0, 0, scene.camera.height))
    densities = (1.25 / lighting.haze_distance, 0.8 / lighting.haze_distance)
    haze = add_opacity(graph, graph.add_product(distance, graph.add_range(graph.add_height(), (0, 1500), densities)))
    near_color, far_color = compute_radiance(lighting.haze_color), compute_radiance(lighting.sky_colors[1])
    shader = add_veil(graph, shader, graph.add_mix(graph.add_range(haze, (0.2, 1)), near_color, far_color), haze)
    if scene.mist is None:
        return shader
    mist = add_opacity(graph, graph.add_product(distance, add_mist_density(graph, scene.mist, scene.camera.height)))
    billows = graph.add_range(graph.add_noise(2 / scene.mist.patch_size, 4, 0.55), (0.35, 0.7), (0, 0.5))
    return add_veil(graph, shader, graph.add_mix(billows, compute_radiance(lighting.mist_color), near_color), mist)
