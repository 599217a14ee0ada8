"""Loading the development settings."""

import os
from pathlib import Path

from dotenv import load_dotenv

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


def load_development_settings() -> None:
    """Add the variables of dev/development.env that the environment does not set."""
    load_dotenv(REPOSITORY_ROOT / "dev" / "development.env")
    os.environ["MEDIA_DIRECTORY"] = str(REPOSITORY_ROOT / os.environ["MEDIA_DIRECTORY"])
