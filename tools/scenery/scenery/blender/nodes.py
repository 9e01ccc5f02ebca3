"""Builds Blender node trees from nested calls."""

from typing import Any, TypeAlias

import bpy

from scenery.arrays import Point

Socket: TypeAlias = Any  # A bpy.types.NodeSocket, or a constant for an input.


class NodeGraph:
    def __init__(self, tree: Any) -> None:
        self.tree = tree
        tree.nodes.clear()

    def add_node(self, node_type: str, inputs: dict[int | str, Socket] | None = None, **properties: Any) -> Any:
        """Returns the outputs of a new node. A node_type without "Node" names a shader node."""
        node = self.tree.nodes.new(node_type if "Node" in node_type else f"ShaderNode{node_type}")
        for name, value in properties.items():
            setattr(node, name, value)
        for key, value in (inputs or {}).items():
            socket = node.inputs[key]
            if isinstance(value, bpy.types.NodeSocket):
                self.tree.links.new(value, socket)
            else:
                socket.default_value = (*value, 1) if socket.type == "RGBA" else value
        return node.outputs

    def add_math(self, operation: str, *operands: Socket) -> Socket:
        return self.add_node("Math", dict(enumerate(operands)), operation=operation)[0]

    def add_vector_math(self, operation: str, *operands: Socket) -> Socket:
        return self.add_node("VectorMath", dict(enumerate(operands)), operation=operation)[0]

    def add_product(self, first: Socket, second: Socket) -> Socket:
        return self.add_math("MULTIPLY", first, second)

    def add_range(self, value: Socket, source: tuple[float, float], target: tuple[float, float] = (0, 1)) -> Socket:
        """Maps the source interval linearly to the target interval, and clamps."""
        return self.add_node("MapRange", dict(enumerate((value, *source, *target))))[0]

    def add_mix(self, factor: Socket, first: Socket, second: Socket) -> Socket:
        return self.add_node("MixRGB", {0: factor, 1: first, 2: second})[0]

    def add_tint(self, color: Socket, tint: Socket, factor: Socket = 1) -> Socket:
        return self.add_node("MixRGB", {0: factor, 1: color, 2: tint}, blend_type="MULTIPLY")[0]

    def add_shader_mix(self, factor: Socket, first: Socket, second: Socket) -> Socket:
        return self.add_node("MixShader", {0: factor, 1: first, 2: second})[0]

    def add_noise(
        self, frequency: float | Point, detail: int, roughness: float = 0.55, offset: Point = (0, 0, 0)
    ) -> Socket:
        """Returns noise around 0.5 over the world position."""
        frequencies = frequency if isinstance(frequency, tuple) else (frequency,) * 3
        vector = self.add_vector_math("MULTIPLY_ADD", self.add_position(), frequencies, offset)
        return self.add_node("TexNoise", {"Vector": vector, "Scale": 1, "Detail": detail, "Roughness": roughness})[0]

    def add_position(self) -> Socket:
        return self.add_node("NewGeometry")["Position"]

    def add_height(self) -> Socket:
        return self.add_node("SeparateXYZ", {0: self.add_position()})[2]

    def add_distance(self, origin: Point) -> Socket:
        inputs: dict[int | str, Socket] = {0: self.add_position(), 1: origin}
        return self.add_node("VectorMath", inputs, operation="DISTANCE")["Value"]
