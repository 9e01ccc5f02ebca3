"""What a scene module hands to the renderer. Lengths are metres; the camera is at x = y = 0 and faces +y."""

from dataclasses import dataclass
from typing import Literal, TypeAlias

from scenery.arrays import Array, Color, Point
from scenery.lighting import Lighting

CANVAS_WIDTH, CANVAS_HEIGHT = 1440, 2400
OPEN_SKY_HEIGHT = 1080  # Canvas rows above this are not rendered.
RENDER_HEIGHT = CANVAS_HEIGHT - OPEN_SKY_HEIGHT

MaterialName: TypeAlias = Literal["matte", "foliage", "rock", "weathered", "window"]
Season: TypeAlias = Literal["all", "summer", "winter"]


@dataclass(frozen=True)
class Camera:
    """A level camera with a vertical lens shift. focal_length and horizon_y are in canvas units."""

    height: float
    focal_length: float
    horizon_y: int

    @property
    def half_width_tangent(self) -> float:
        return CANVAS_WIDTH / 2 / self.focal_length

    @property
    def bottom_tangent(self) -> float:
        return (self.horizon_y - CANVAS_HEIGHT) / self.focal_length


@dataclass(frozen=True)
class Mesh:
    """colors and winter_colors hold the linear albedo of each vertex."""

    vertices: Array
    faces: Array
    colors: Array
    winter_colors: Array
    material: MaterialName
    is_smooth: bool = False


@dataclass(frozen=True)
class Instances:
    mesh: Mesh
    positions: Array
    rotations: Array
    scales: Array
    season: Season = "all"


@dataclass(frozen=True)
class Water:
    """A water plane at z = 0. Wind streaks start at wind_distance."""

    deep_color: Color
    ripple_size: float = 1.0
    ripple_strength: float = 1.0
    wind_distance: float = 70.0
    min_reflectance: float = 0.07


@dataclass(frozen=True)
class Mist:
    """Valley mist, whose density is 1 / visibility at z = 0 and falls by e every scale_height."""

    visibility: float
    scale_height: float
    patch_size: float


@dataclass(frozen=True)
class Scene:
    """fog shapes the fog overlay; mist is part of every lighting image."""

    camera: Camera
    terrain: Mesh
    instances: list[Instances]
    lightings: dict[str, Lighting]
    fog: Mist
    mist: Mist | None = None
    water: Water | None = None
    cloud_shadow_offset: Point | None = None
