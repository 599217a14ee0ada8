"""Creates or drops the database that DATABASE_URL names.

Usage: python -m dev.backend.database create|drop|check
"""

from typing import Any

import psycopg
import typer
from psycopg import sql

from dev.backend.environment import load_development_settings
from keviut.connections import create_database_error
from keviut.database import CONNECT_TIMEOUT_SECONDS, get_database_url
from keviut.migrations import check_migrations, upgrade_database

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    url = get_database_url().set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        raise SystemExit(str(create_database_error(error))) from None


def create_empty_database() -> None:
    """An existing database is left unchanged."""
    name = str(get_database_url().database)
    with connect_to_maintenance_database() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@commands.command("create")
def create_database() -> None:
    """Create the database unless it exists, then apply the migrations."""
    create_empty_database()
    upgrade_database()


@commands.command("drop")
def drop_database() -> None:
    name = sql.Identifier(str(get_database_url().database))
    with connect_to_maintenance_database() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@commands.command("check")
def check_database_schema() -> None:
    """Create and migrate the database, then run `alembic check` on it."""
    create_database()
    check_migrations()


if __name__ == "__main__":
    load_development_settings()
    commands()
