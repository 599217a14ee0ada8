"""Running Alembic from the server's own commands."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).resolve().parent.parent / "pyproject.toml"


def upgrade_database() -> None:
    command.upgrade(Config(toml_file=PYPROJECT_PATH), "head")


def check_migrations() -> None:
    """Raise an Alembic `CommandError` if the models differ from the migrated schema."""
    command.check(Config(toml_file=PYPROJECT_PATH))
