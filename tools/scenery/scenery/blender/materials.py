"""The shaders of all materials, rebuilt for each lighting."""

from typing import Any

from scenery.arrays import Point
from scenery.blender.atmosphere import CLOUD_HEIGHT, add_atmosphere, compute_sun_direction
from scenery.blender.nodes import NodeGraph, Socket
from scenery.lighting import Lighting
from scenery.model import Scene, Water

LAMP_COLOR = (1.0, 0.5, 0.14)
WATER_REFRACTIVE_INDEX = 1.333


def add_albedo(graph: NodeGraph, lighting: Lighting) -> Socket:
    """Reads both attributes in every lighting, so that Cycles keeps the meshes between renders."""
    summer, winter = (graph.add_node("Attribute", attribute_name=name)["Color"] for name in ("colors", "winter_colors"))
    color = graph.add_mix(0.9999 if lighting.is_winter else 0.0001, summer, winter)
    return graph.add_mix(lighting.albedo_saturation, graph.add_node("RGBToBW", {0: color})[0], color)


def add_water_absorption(graph: NodeGraph, color: Socket, water: Water | None) -> Socket:
    if water is None:
        return color
    height = graph.add_height()
    color = graph.add_tint(color, (0.42, 0.85, 0.72), graph.add_range(height, (0, -0.9)))
    return graph.add_mix(graph.add_range(height, (-0.25, -1.5)), color, water.deep_color)


def build_matte_shader(graph: NodeGraph, scene: Scene, lighting: Lighting) -> Socket:
    color = add_water_absorption(graph, add_albedo(graph, lighting), scene.water)
    color = graph.add_tint(color, (0.82, 0.82, 0.82), lighting.wetness)
    return graph.add_node("BsdfDiffuse", {"Color": color, "Roughness": 0.4})[0]


def build_foliage_shader(graph: NodeGraph, scene: Scene, lighting: Lighting) -> Socket:
    color = add_albedo(graph, lighting)
    if not lighting.is_winter:
        variation = graph.add_math(
            "MULTIPLY_ADD", graph.add_node("ObjectInfo")["Random"], 0.5, graph.add_noise(0.007, 1)
        )
        tint = graph.add_mix(graph.add_range(variation, (0.45, 1.1)), (0.7, 0.8, 0.95), (1.55, 1.4, 1.05))
        color = graph.add_tint(color, tint)
    transmitted = graph.add_tint(color, (0.12, 0.12, 0.12) if lighting.is_winter else (0.55, 0.55, 0.42))
    diffuse, translucent = (
        graph.add_node("BsdfDiffuse", {0: color})[0],
        graph.add_node("BsdfTranslucent", {0: transmitted})[0],
    )
    return graph.add_node("AddShader", {0: diffuse, 1: translucent})[0]


def build_rock_shader(graph: NodeGraph, scene: Scene, lighting: Lighting) -> Socket:
    """Mottled stone with lichen, and a dark wet band at the water line."""
    height, random = graph.add_height(), graph.add_node("ObjectInfo")["Random"]
    mottle, lichen = graph.add_noise(4.5, 5, 0.72), graph.add_noise(11, 3, 0.75, (3, 1, 7))
    color = graph.add_tint(add_albedo(graph, lighting), graph.add_mix(random, (0.7, 0.78, 0.92), (1.27, 1.17, 1.02)))
    color = graph.add_tint(
        color, graph.add_range(graph.add_math("FRACT", graph.add_product(random, 37)), (0, 1), (0.7, 1.2))
    )
    color = graph.add_tint(color, graph.add_range(mottle, (0.3, 0.7), (0.45, 1.45)))
    is_dry = graph.add_range(graph.add_math("MULTIPLY_ADD", mottle, -0.1, height), (-0.015, 0.015))
    for interval, lichen_color in [((0.57, 0.6), (0.27, 0.29, 0.22)), ((0.42, 0.38), (0.04, 0.04, 0.035))]:
        color = graph.add_mix(
            graph.add_product(is_dry, graph.add_range(lichen, interval, (0, 0.8))), color, lichen_color
        )
    color = graph.add_tint(color, graph.add_range(graph.add_noise(55, 1, 0.8), (0.3, 0.7), (0.6, 1.4)))
    wet_tint = graph.add_mix(graph.add_range(height, (0, -0.08)), (0.38, 0.36, 0.32), (0.95, 0.84, 0.62))
    dry_tint = graph.add_mix(lighting.wetness, (1, 1, 1), (0.55, 0.54, 0.5))
    color = add_water_absorption(graph, graph.add_tint(color, graph.add_mix(is_dry, wet_tint, dry_tint)), scene.water)
    normal = graph.add_node("Bump", {"Height": graph.add_noise(20, 2, 0.7), "Distance": 0.014})[0]
    sheen = graph.add_range(is_dry, (0, 1), (0.7, 0.1 + 0.5 * lighting.wetness))
    sheen = graph.add_product(sheen, graph.add_range(height, (-0.005, 0.005)))
    return graph.add_shader_mix(
        graph.add_product(sheen, graph.add_node("Fresnel", {"IOR": 1.4, "Normal": normal})[0]),
        graph.add_node("BsdfDiffuse", {"Color": color, "Normal": normal})[0],
        graph.add_node("BsdfGlossy", {"Color": (1, 1, 1), "Roughness": 0.35, "Normal": normal})[0],
    )


def build_weathered_shader(graph: NodeGraph, scene: Scene, lighting: Lighting) -> Socket:
    stains = graph.add_range(graph.add_noise((0.9, 0.9, 0.35), 4, 0.75), (0.3, 0.7), (0.55, 1.2))
    return graph.add_node("BsdfDiffuse", {0: graph.add_tint(add_albedo(graph, lighting), stains)})[0]


def build_window_shader(graph: NodeGraph, scene: Scene, lighting: Lighting) -> Socket:
    lamp = graph.add_node("Emission", {0: LAMP_COLOR, 1: 2.4 * lighting.lamp_strength})[0]
    return graph.add_node("AddShader", {0: build_matte_shader(graph, scene, lighting), 1: lamp})[0]


def add_ripple_normal(graph: NodeGraph, water: Water, lighting: Lighting) -> Socket:
    """Perturbs the normal directly, because a Bump node loses the ripples at grazing angles."""
    start = water.wind_distance
    streaks = graph.add_range(graph.add_noise((0.42 / start, 1.12 / start, 0), 4), (0.47, 0.6))
    wind = graph.add_product(streaks, graph.add_range(graph.add_distance((0, 0, 0)), (start, 3 * start), (0, 0.8)))
    amplitude = graph.add_math("MULTIPLY_ADD", wind, 0.4, 0.072 * lighting.ripple_strength * water.ripple_strength)
    # At grazing angles only the wave faces tilted towards the camera are visible, so wind streaks reflect the sky.
    mean_normal = graph.add_node("CombineXYZ", {1: graph.add_product(wind, -0.13), 2: 1})[0]
    short, long = (
        graph.add_noise((x / water.ripple_size, y / water.ripple_size, 0), detail).node.outputs["Color"]
        for x, y, detail in [(1.5, 5.5, 2), (0.35, 1.1, 1)]
    )
    slope = graph.add_vector_math("SUBTRACT", graph.add_mix(0.45, short, long), (0.5, 0.5, 0.5))
    return graph.add_vector_math("NORMALIZE", graph.add_vector_math("MULTIPLY_ADD", slope, amplitude, mean_normal))


def build_water_shader(graph: NodeGraph, water: Water, lighting: Lighting) -> Socket:
    normal = add_ripple_normal(graph, water, lighting)
    fresnel = graph.add_node("Fresnel", {"IOR": WATER_REFRACTIVE_INDEX, "Normal": normal})[0]
    return graph.add_shader_mix(
        graph.add_range(fresnel, (0, 0.8), (water.min_reflectance, 0.9)),
        graph.add_node(
            "BsdfRefraction", {0: (1, 1, 1), "IOR": WATER_REFRACTIVE_INDEX, "Roughness": 0, "Normal": normal}
        )[0],
        graph.add_node("BsdfGlossy", {0: (0.92, 0.97, 0.97), "Roughness": lighting.water_roughness, "Normal": normal})[
            0
        ],
    )


def build_cloud_shadow_shader(graph: NodeGraph, offset: Point, lighting: Lighting) -> Socket:
    """Patches of shade, with a gap that keeps the foreground sunlit."""
    direction = compute_sun_direction(lighting)
    gap = graph.add_range(graph.add_distance(tuple(direction * CLOUD_HEIGHT / direction.z)), (900, 1700), (0.4, 0))
    cover = graph.add_math("SUBTRACT", graph.add_noise(0.0008, 3, offset=offset), gap)
    return graph.add_node("BsdfTransparent", {0: graph.add_range(cover, (0.55, 0.61), (1, 0.08))})[0]


SURFACE_SHADERS = {
    "matte": build_matte_shader,
    "foliage": build_foliage_shader,
    "rock": build_rock_shader,
    "weathered": build_weathered_shader,
    "window": build_window_shader,
}
MATERIAL_NAMES = [*SURFACE_SHADERS, "water", "cloud_shadow"]


def configure_materials(materials: dict[str, Any], scene: Scene, lighting: Lighting) -> None:
    for name, build_shader in SURFACE_SHADERS.items():
        graph = NodeGraph(materials[name].node_tree)
        graph.add_node(
            "OutputMaterial", {0: add_atmosphere(graph, build_shader(graph, scene, lighting), scene, lighting)}
        )
    if scene.water:
        graph = NodeGraph(materials["water"].node_tree)
        graph.add_node("OutputMaterial", {0: build_water_shader(graph, scene.water, lighting)})
    if scene.cloud_shadow_offset:
        graph = NodeGraph(materials["cloud_shadow"].node_tree)
        graph.add_node("OutputMaterial", {0: build_cloud_shadow_shader(graph, scene.cloud_shadow_offset, lighting)})
