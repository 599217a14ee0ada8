"""Creates and removes the database, media files and Redis keys of one test stack.

Seeding is slow, so its result is kept as a template until the seed's sources change.

Usage: python -m dev.backend.stack_data create|remove
"""

import hashlib
import os
import shutil
import subprocess
import sys
import tempfile
from pathlib import Path
from typing import Any

import psycopg
import typer
from psycopg import sql
from redis import Redis

from dev.backend.database import connect_to_maintenance_database, drop_database
from dev.backend.environment import REPOSITORY_ROOT
from keviut.database import get_database_url
from keviut.settings import get_settings

TEMPLATE_DATABASE = "keviut_stack_template"
TEMPLATE_DIRECTORY = Path(tempfile.gettempdir()) / "keviut-stack-template"
SEED_SOURCE_PATTERNS = (
    "dev/backend/**/*.py",
    "server/keviut/catalog/data/*",
    "server/migrations/versions/*.py",
)

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def hash_seed_sources() -> str:
    digest = hashlib.sha256()
    for pattern in SEED_SOURCE_PATTERNS:
        for path in sorted(REPOSITORY_ROOT.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.hexdigest()


def prepare_template(connection: psycopg.Connection[Any]) -> None:
    marker_path = TEMPLATE_DIRECTORY / hash_seed_sources()
    query = "SELECT 1 FROM pg_database WHERE datname = %s"
    if marker_path.exists() and connection.execute(query, [TEMPLATE_DATABASE]).rowcount:
        return
    shutil.rmtree(TEMPLATE_DIRECTORY, ignore_errors=True)
    (TEMPLATE_DIRECTORY / "media").mkdir(parents=True)
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(TEMPLATE_DATABASE)))
    template_url = get_database_url().set(database=TEMPLATE_DATABASE)
    seed = subprocess.run(
        [sys.executable, "-m", "dev.backend.shifted_clock", "dev.backend.seed"],
        env={
            **os.environ,
            "DATABASE_URL": template_url.render_as_string(hide_password=False),
            "MEDIA_DIRECTORY": str(TEMPLATE_DIRECTORY / "media"),
        },
        check=False,
    )
    if seed.returncode != 0:
        raise SystemExit(seed.returncode)
    marker_path.touch()


@commands.command("create")
def create_stack_data() -> None:
    """Copy the template to DATABASE_URL and MEDIA_DIRECTORY."""
    with connect_to_maintenance_database() as connection:
        # Simultaneous test runs share the template. Closing the connection releases the lock.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [TEMPLATE_DATABASE])
        prepare_template(connection)
        connection.execute(
            sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(
                sql.Identifier(str(get_database_url().database)),
                sql.Identifier(TEMPLATE_DATABASE),
            )
        )
        shutil.copytree(TEMPLATE_DIRECTORY / "media", get_settings().media_directory)


@commands.command("remove")
def remove_stack_data() -> None:
    """Drop the database of DATABASE_URL and delete the keys under REDIS_KEY_PREFIX."""
    settings = get_settings()
    drop_database()
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*"):
            redis.delete(key)


if __name__ == "__main__":
    commands()
