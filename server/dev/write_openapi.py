"""Writes the OpenAPI file without a database: `python -m dev.write_openapi [output path]`."""

import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.clock import SettableClock
from dev.services import create_dev_services
from dev.settings import SERVER_DIRECTORY, DevSettings
from knipsfest.app import create_app


def main() -> None:
    output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else SERVER_DIRECTORY / "openapi.json"
    with TemporaryDirectory() as storage_directory:
        settings = DevSettings(storage_directory=Path(storage_directory))
        app = create_app(settings, create_dev_services(settings, SettableClock()))
        output_path.write_text(json.dumps(app.spec, indent=2) + "\n")


if __name__ == "__main__":
    main()
