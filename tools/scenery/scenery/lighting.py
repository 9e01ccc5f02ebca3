"""The six lightings. Hex colours are what the finished image shows; tuples are linear RGB."""

from dataclasses import dataclass, replace

from scenery.arrays import Color

# Sines of the elevations at which Lighting.sky_colors apply, from the horizon upwards.
SKY_ELEVATION_SINES = (0.0, 0.06, 0.14, 0.24, 0.36, 0.5, 0.7)


@dataclass(frozen=True)
class Lighting:
    """Angles are degrees. sun_azimuth is clockwise from the view direction, so 90 is from the right."""

    sun_azimuth: float
    sun_elevation: float
    sun_color: Color
    sky_colors: tuple[str, ...]
    ambient_tint: Color
    haze_color: str
    haze_distance: float
    mist_color: str
    sun_diameter: float = 0.6
    shadow_line_height: float | None = None  # An off-screen ridge shades everything below this height.
    has_cloud_shadows: bool = False
    ripple_strength: float = 0.9
    water_roughness: float = 0.035
    wetness: float = 0.0
    lamp_strength: float = 0.0
    is_winter: bool = False
    albedo_saturation: float = 1.0  # Night vision sees little colour.
    resolution_factor: float = 1.0  # Dim and diffuse lightings show less detail, so they are rendered smaller.


DAY = Lighting(
    sun_azimuth=102,
    sun_elevation=35,
    sun_color=(5.8, 5.35, 4.7),
    sky_colors=("#cbdde8", "#b6d1e6", "#99bfe0", "#7dabd7", "#6597cb", "#5385be", "#4373af"),
    ambient_tint=(1.35, 1.15, 0.92),
    haze_color="#8fb7dc",
    haze_distance=24000,
    mist_color="#dde7ef",
    has_cloud_shadows=True,
)
GOLDEN = Lighting(
    sun_azimuth=104,
    sun_elevation=7,
    sun_color=(10.5, 4.3, 1.1),
    sun_diameter=0.9,
    sky_colors=("#f3c896", "#f2cd9c", "#e8cbaa", "#cfc2be", "#a6b2c9", "#829fc5", "#6586b6"),
    ambient_tint=(1.15, 1.4, 1.55),
    haze_color="#9599b6",
    haze_distance=24000,
    mist_color="#e6c9b4",
    ripple_strength=0.55,
    lamp_strength=0.6,
)
OVERCAST = Lighting(
    sun_azimuth=102,
    sun_elevation=50,
    sun_color=(1.3, 1.3, 1.3),
    sun_diameter=45,
    sky_colors=("#bcc3ca", "#bcc3ca", "#bac1c9", "#b7bec7", "#b2bac4", "#adb5c0", "#a6afbb"),
    ambient_tint=(1.2, 1.17, 1.12),
    haze_color="#8e9dad",
    haze_distance=14000,
    mist_color="#bfc6cd",
    ripple_strength=1.8,
    water_roughness=0.08,
    wetness=0.9,
    resolution_factor=0.75,
)
NIGHT = Lighting(
    sun_azimuth=92,
    sun_elevation=30,
    sun_color=(0.58, 0.88, 1.45),
    sky_colors=("#425a7a", "#3c5476", "#33496b", "#293c5d", "#1f3050", "#182744", "#111c36"),
    ambient_tint=(2.1, 2.1, 2.0),
    haze_color="#29405f",
    haze_distance=14000,
    mist_color="#587092",
    ripple_strength=0.55,
    lamp_strength=1.0,
    albedo_saturation=0.4,
    resolution_factor=0.75,
)


def create_lightings(day: Lighting = DAY, golden: Lighting = GOLDEN, haze_factor: float = 1.0) -> dict[str, Lighting]:
    """Returns the lightings by image name. haze_factor multiplies the haze density of all of them."""
    lightings = {
        "day": day,
        "golden": golden,
        "overcast": OVERCAST,
        "night": NIGHT,
        "snow-day": replace(day, sun_elevation=24, sun_color=(4.0, 3.55, 2.95), is_winter=True),
        "snow-night": replace(NIGHT, sun_color=(0.24, 0.38, 0.64), is_winter=True),
    }
    return {
        name: replace(lighting, haze_distance=lighting.haze_distance / haze_factor)
        for name, lighting in lightings.items()
    }
