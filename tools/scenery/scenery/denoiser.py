"""Usage: denoiser.py DIRECTORY WIDTH HEIGHT THREAD_COUNT

Runs Open Image Denoise on the raw float32 RGB files in DIRECTORY (color, and optionally albedo and normal), and
writes the file "output". It is a separate process without numpy, so that it loads the libstdc++ in $OIDN_PREFIX.
"""

import ctypes
import os
import sys
from pathlib import Path

DEVICE_TYPE_CPU, FORMAT_FLOAT3, BYTES_PER_PIXEL = 1, 3, 12


def denoise_files(directory: Path, width: int, height: int, thread_count: int) -> None:
    library = ctypes.CDLL(str(Path(os.environ["OIDN_PREFIX"], "lib/libOpenImageDenoise.so")))
    library.oidnNewDevice.restype = library.oidnNewFilter.restype = ctypes.c_void_p
    device = ctypes.c_void_p(library.oidnNewDevice(DEVICE_TYPE_CPU))
    library.oidnSetDeviceInt(device, b"numThreads", thread_count)
    library.oidnSetDeviceBool(device, b"setAffinity", False)
    library.oidnCommitDevice(device)
    image_filter = ctypes.c_void_p(library.oidnNewFilter(device, b"RT"))
    buffers = {path.name: ctypes.create_string_buffer(path.read_bytes()) for path in directory.iterdir()}
    buffers["output"] = ctypes.create_string_buffer(width * height * BYTES_PER_PIXEL)
    layout = [ctypes.c_size_t(value) for value in (width, height, 0, 0, 0)]
    for name, buffer in buffers.items():
        library.oidnSetSharedFilterImage(image_filter, name.encode(), buffer, FORMAT_FLOAT3, *layout)
    library.oidnSetFilterBool(image_filter, b"hdr", True)
    library.oidnCommitFilter(image_filter)
    library.oidnExecuteFilter(image_filter)
    message = ctypes.c_char_p()
    if library.oidnGetDeviceError(device, ctypes.byref(message)):
        sys.exit(f"Open Image Denoise failed: {message.value!r}")
    (directory / "output").write_bytes(buffers["output"].raw)


if __name__ == "__main__":
    denoise_files(Path(sys.argv[1]), *map(int, sys.argv[2:]))
