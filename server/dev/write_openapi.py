"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from dev.databases import SERVER_DIRECTORY
from dev.stand_ins import PrintingMailer, generate_fixed_code, load_dev_settings
from hallday.app import create_app


def main() -> None:
    app = create_app(load_dev_settings(), PrintingMailer(), generate_fixed_code)
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
