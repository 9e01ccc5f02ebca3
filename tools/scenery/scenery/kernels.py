"""ctypes bindings for the noise and erosion kernels in kernels.c, which is compiled on first use."""

import ctypes
import functools
import os
import subprocess
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import ArrayLike

from scenery.arrays import Array, to_float32

BUILD_DIRECTORY = Path(__file__).resolve().parents[1] / "build"
KERNEL_SOURCE = Path(__file__).with_suffix(".c")
THREAD_COUNT = int(os.environ.get("OMP_NUM_THREADS", os.cpu_count() or 1))
COMPILER_FLAGS = ["-O3", "-march=native", "-fno-math-errno", "-ffinite-math-only", "-fno-trapping-math", "-fopenmp"]


@functools.cache
def load_library(source: Path) -> ctypes.CDLL:
    """Compiles the C file source if its shared library is missing or older, and loads it."""
    target = BUILD_DIRECTORY / f"{source.stem}.so"
    if not target.exists() or target.stat().st_mtime < source.stat().st_mtime:
        BUILD_DIRECTORY.mkdir(exist_ok=True)
        subprocess.run(["gcc", *COMPILER_FLAGS, "-shared", "-fPIC", source, "-o", target, "-lm"], check=True)
    return ctypes.CDLL(str(target))


def convert_argument(value: Array | float) -> Any:
    if isinstance(value, np.ndarray):
        return ctypes.c_void_p(value.ctypes.data)
    return ctypes.c_float(value) if isinstance(value, float) else value


def call_kernel(name: str, *arguments: Array | float, source: Path = KERNEL_SOURCE) -> None:
    """Calls a C function with arrays as pointers, Python floats as C floats and ints as C ints."""
    load_library(source)[name](*map(convert_argument, arguments))


def evaluate_noise(name: str, position: tuple[ArrayLike, ...], wavelength: float, *parameters: float) -> Array:
    coordinates = [to_float32(axis / wavelength) for axis in np.broadcast_arrays(*position)]
    output = np.empty_like(coordinates[0])
    call_kernel(name, *coordinates, output, output.size, *parameters)
    return output


def compute_fractal(
    x: ArrayLike, y: ArrayLike, z: ArrayLike, wavelength: float, octave_count: int, seed: int, gain: float = 0.5
) -> Array:
    """Fractional Brownian motion, approximately in [-1, 1]."""
    return evaluate_noise("compute_fractal", (x, y, z), wavelength, octave_count, float(gain), 0, seed)


def compute_ridged(x: Array, y: Array, wavelength: float, octave_count: int, seed: int, gain: float = 0.5) -> Array:
    """Ridged multifractal: noise with sharp crests and round valleys."""
    return evaluate_noise("compute_fractal", (x, y, 0), wavelength, octave_count, float(gain), 1, seed)


def compute_facets(x: Array, y: Array, z: Array, wavelength: float, seed: int) -> Array:
    """A randomly tilted plane per Voronoi cell, which resembles fractured rock."""
    return evaluate_noise("compute_facets", (x, y, z), wavelength, seed)


def erode_streams(height: Array, erodibility: Array, iteration_count: int, seed: int) -> tuple[Array, Array]:
    """Returns the eroded height and the mean drainage area in cells."""
    area_exponent, max_area = 0.45, 600.0
    eroded = to_float32(height).copy()
    area = np.zeros_like(eroded)
    call_kernel(
        "erode_streams",
        eroded,
        to_float32(erodibility),
        area,
        len(eroded),
        iteration_count,
        area_exponent,
        max_area,
        seed,
    )
    return eroded, area


def relax_loose_layer(
    height: Array, depth: Array, cell_size: float, repose_degrees: float, iteration_count: int
) -> Array:
    """Moves a layer of the given depth downhill to its angle of repose, and returns the new depth."""
    relaxed = to_float32(depth).copy()
    max_drop = float(cell_size * np.tan(np.radians(repose_degrees)))
    call_kernel("relax_loose_layer", to_float32(height), relaxed, len(relaxed), iteration_count, max_drop)
    return relaxed
