"""The settings of a private deployment."""

import os
from collections.abc import Mapping
from pathlib import Path

from dotenv import dotenv_values

from dev.backend.environment import REPOSITORY_ROOT
from dev.deployment.processes import ServerProcess
from keviut.settings import get_settings


def read_development_values() -> dict[str, str]:
    values = dotenv_values(REPOSITORY_ROOT / "dev" / "development.env")
    return {name: value or "" for name, value in values.items()}


def create_environment(
    directory: Path, postgresql: ServerProcess, redis: ServerProcess, name: str
) -> dict[str, str]:
    """Return settings for the database and Redis key prefix `name`."""
    return {
        **read_development_values(),
        "CORS_ORIGIN_REGEX": "",
        "DATABASE_URL": f"{postgresql.url}/{name}",
        "LOG_LEVEL": "INFO",
        "MEDIA_DIRECTORY": str(directory / "media"),
        "REDIS_KEY_PREFIX": name,
        "REDIS_URL": redis.url,
    }


def apply_environment(environment: Mapping[str, str]) -> None:
    """Make this process's own calls to the `keviut` package use `environment`."""
    os.environ.update(environment)
    get_settings.cache_clear()
