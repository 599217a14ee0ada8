"""The `keviut` management command."""

import json
from pathlib import Path

import typer

from keviut.accounts.commands import commands as accounts_commands
from keviut.app import create_api
from keviut.catalog.commands import commands as catalog_commands
from keviut.connections import check_database, check_redis, run_async
from keviut.errors import ApiError
from keviut.migrations import upgrade_database
from keviut.settings import ConfigurationError

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
commands.add_typer(catalog_commands)
commands.add_typer(accounts_commands)


@commands.command("check")
def check_services() -> None:
    """Validate the settings and connect to PostgreSQL and Redis."""
    run_async(check_redis())
    typer.echo("Settings are valid. PostgreSQL and Redis are reachable.")


@commands.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    run_async(check_database())
    upgrade_database()


@commands.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. Needs no settings and no database."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")


def cli() -> None:
    try:
        commands()
    except (ConfigurationError, ApiError) as error:
        raise SystemExit(str(error)) from None
