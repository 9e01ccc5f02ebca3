"""Turns render passes into finished RGBA images."""

import subprocess
import sys
import tempfile
from collections.abc import Mapping
from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage

from scenery.arrays import Array, to_float32
from scenery.kernels import THREAD_COUNT
from scenery.tone import LUMINANCE_WEIGHTS, apply_tone_curve

RAW_FRACTION = 0.14  # Share of the noisy render that is kept, which restores texture that the denoiser removes.
SHARPENING = [(0.9, 0.4), (14, 0.1)]  # (sigma in pixels, amount)


def denoise_image(color: Array, **auxiliary_images: Array) -> Array:
    """Denoises linear RGB. auxiliary_images may hold albedo and normal."""
    height, width = color.shape[:2]
    with tempfile.TemporaryDirectory() as directory:
        for name, image in {**auxiliary_images, "color": color}.items():
            to_float32(image[..., :3]).tofile(Path(directory, name))
        script = Path(__file__).with_name("denoiser.py")
        subprocess.run([sys.executable, script, directory, str(width), str(height), str(THREAD_COUNT)], check=True)
        return np.fromfile(Path(directory, "output"), np.float32).reshape(height, width, 3)


def convert_to_image(array: Array) -> Image.Image:
    return Image.fromarray(np.clip(array * 255 + 0.5, 0, 255).astype(np.uint8))


def resize_array(array: Array, width: int, height: int) -> Array:
    return np.asarray(Image.fromarray(to_float32(array)).resize((width, height), Image.Resampling.BILINEAR))


def blur_masked(image: Array, mask: Array, sigma: float) -> Array:
    """A Gaussian blur that ignores the pixels outside mask, which prevents halos along its edge."""
    return ndimage.gaussian_filter(image * mask, sigma) / np.maximum(ndimage.gaussian_filter(mask, sigma), 1e-4)


def bleed_colors(image: Array, is_missing: Array) -> Array:
    """Gives each missing pixel the colour of the nearest other pixel."""
    return image[tuple(ndimage.distance_transform_edt(is_missing, return_distances=False, return_indices=True))]


def smooth_water(guide: Array, water: Array) -> Array:
    """Water picks reflection or refraction per sample, so its albedo and normal passes are noisy."""
    if not water.any():
        return guide
    first_row = int(np.argmax(water.any(axis=1)))
    smoothed = guide.copy()
    denoised = 2 * denoise_image(0.5 * guide[first_row:] + 0.5) - 1
    smoothed[first_row:] = np.where(water[first_row:, :, None], denoised, guide[first_row:])
    return smoothed


def develop_image(passes: Mapping[str, Array]) -> Array:
    """Returns sRGB with straight alpha. Terrain colour continues under the sky, so scaling leaves no fringe."""
    raw, alpha = passes["color"][..., :3], np.clip(passes["color"][..., 3], 0, 1)
    water = passes["water"][..., 0] > 0.5
    albedo, normal = (smooth_water(passes[name][..., :3], water) for name in ("albedo", "normal"))
    denoised = denoise_image(raw, albedo=np.clip(albedo, 0, 1), normal=normal)
    premultiplied = denoised + RAW_FRACTION * (raw - denoised)
    color = apply_tone_curve(bleed_colors(premultiplied / np.maximum(alpha, 0.01)[..., None], alpha < 0.6))
    luminance = color @ LUMINANCE_WEIGHTS
    detail = sum(amount * (luminance - blur_masked(luminance, alpha, sigma)) for sigma, amount in SHARPENING)
    color *= np.clip(1 + (alpha > 0.6) * detail / (luminance + 0.03), 0.6, 1.5)[..., None]
    return np.dstack([color, alpha])
