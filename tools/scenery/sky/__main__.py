"""Writes the shared sprites to assets/scenes/realistic/sky/, and their pixel sizes to sizes.json."""

import argparse
import json
from pathlib import Path

from PIL import Image

from scenery.imaging import convert_to_image
from sky.celestial import create_celestial_sprites
from sky.clouds import create_cloud_sprites, create_deck_sprites
from sky.weather import create_weather_sprites

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[3] / "assets/scenes/realistic/sky"
GROUPS = {
    "clouds": create_cloud_sprites,
    "decks": create_deck_sprites,
    "celestial": create_celestial_sprites,
    "weather": create_weather_sprites,
}
# Below 100, WebP reduces the number of alpha levels, which would show as bands in a smooth glow or deck.
ALPHA_QUALITIES = {"clouds": 72}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python3 -m sky", description=__doc__)
    parser.add_argument("--groups", nargs="+", choices=list(GROUPS), default=list(GROUPS))
    OUTPUT_DIRECTORY.mkdir(exist_ok=True)
    for group in parser.parse_args().groups:
        for name, sprite in GROUPS[group]().items():
            path = OUTPUT_DIRECTORY / f"{name}.webp"
            convert_to_image(sprite).save(path, quality=82, alpha_quality=ALPHA_QUALITIES.get(group, 100), exact=True)
    sizes = {path.stem: Image.open(path).size for path in sorted(OUTPUT_DIRECTORY.glob("*.webp"))}
    lines = [f'  "{name}": {json.dumps(size)}' for name, size in sizes.items()]
    (OUTPUT_DIRECTORY / "sizes.json").write_text("{\n" + ",\n".join(lines) + "\n}\n")


if __name__ == "__main__":
    main()
