"""Alembic environment. The database is the one that DATABASE_URL names."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from keviut.database import Base, get_database_url

DOMAINS = (
    "catalog",
    "media",
    "admin",
    "accounts",
    "progress",
    "analytics",
    "donations",
    "community",
)

for domain in DOMAINS:
    import_module(f"keviut.{domain}.models")

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
