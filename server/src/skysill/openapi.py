"""Writes or checks the OpenAPI file: `python -m skysill.openapi [--check] openapi.json`."""

import argparse
import json
import sys
from pathlib import Path

from skysill.app import create_app
from skysill.settings import Settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("path", type=Path)
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    arguments = parser.parse_args()

    # The application is never started, so it needs no database.
    document = create_app(Settings.model_construct()).openapi()
    if not arguments.check:
        text = json.dumps(document, indent=2, ensure_ascii=False)
        arguments.path.write_text(f"{text}\n", encoding="utf-8")
    elif json.loads(arguments.path.read_text(encoding="utf-8")) != document:
        sys.exit(f"{arguments.path} is out of date; run this command without --check")


if __name__ == "__main__":
    main()
