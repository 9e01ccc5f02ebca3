"""Renders one Realistic scene into assets/scenes/realistic/, or a preview into build/."""

import argparse
import importlib
import pickle
import pkgutil
import subprocess
from pathlib import Path

from scenery import scenes
from scenery.export import export_preview, export_scene
from scenery.kernels import BUILD_DIRECTORY, THREAD_COUNT
from scenery.lighting import create_lightings
from scenery.model import Scene

TOOL_DIRECTORY = Path(__file__).resolve().parents[1]
ASSET_DIRECTORY = TOOL_DIRECTORY.parents[1] / "assets/scenes/realistic"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python3 -m scenery", description=__doc__)
    scene_ids = [module.name.replace("_", "-") for module in pkgutil.iter_modules(scenes.__path__)]
    parser.add_argument("scene_id", choices=scene_ids)
    parser.add_argument("--scale", type=float, default=1.0, help="pixels per canvas unit; also scales the terrain mesh")
    parser.add_argument("--samples", type=int, default=8, help="samples per pixel")
    parser.add_argument("--preview", nargs="+", choices=list(create_lightings()), help="lightings to preview")
    return parser.parse_args()


def run_blender(directory: Path, scale: float, sample_count: int, lighting_names: list[str]) -> None:
    script = (
        f"import sys; sys.path.insert(0, {str(TOOL_DIRECTORY)!r}); from pathlib import Path;"
        "from scenery.blender.render import render_scene;"
        f"render_scene(Path({str(directory)!r}), {scale}, {sample_count}, {lighting_names})"
    )
    command = [
        "blender",
        "--background",
        "--threads",
        str(THREAD_COUNT),
        "--python-exit-code",
        "1",
        "--python-expr",
        script,
    ]
    with (directory / "blender.log").open("w") as log:
        subprocess.run(command, stdout=log, check=True)


def main() -> None:
    arguments = parse_arguments()
    module = importlib.import_module(f"scenery.scenes.{arguments.scene_id.replace('-', '_')}")
    scene: Scene = module.build_scene(arguments.scale)
    print(
        f"Built {arguments.scene_id} with {sum(len(group.positions) for group in scene.instances)} instances",
        flush=True,
    )
    directory = BUILD_DIRECTORY / ("preview" if arguments.preview else "final") / arguments.scene_id
    directory.mkdir(parents=True, exist_ok=True)
    (directory / "scene.pickle").write_bytes(pickle.dumps(scene))
    run_blender(directory, arguments.scale, arguments.samples, arguments.preview or list(scene.lightings))
    if arguments.preview:
        print(export_preview(scene, directory, arguments.preview))
    else:
        export_scene(scene, directory, ASSET_DIRECTORY / arguments.scene_id)


if __name__ == "__main__":
    main()
