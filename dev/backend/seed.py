"""Creates, migrates and seeds the development database: python -m dev.backend.seed"""

from dev.backend.database import create_database
from dev.backend.environment import load_development_settings
from dev.backend.seed_accounts import seed_accounts
from dev.backend.seed_catalog import seed_catalog
from dev.backend.seed_community import seed_community
from dev.backend.seed_donations import seed_donations
from keviut.connections import check_redis, run_async
from keviut.database import open_transaction
from keviut.settings import ConfigurationError


async def seed_database() -> None:
    await check_redis()
    for seed_domain in (seed_catalog, seed_accounts, seed_donations, seed_community):
        async with open_transaction() as session:
            await seed_domain(session)


if __name__ == "__main__":
    load_development_settings()
    try:
        create_database()
        run_async(seed_database())
    except ConfigurationError as error:
        raise SystemExit(str(error)) from None
