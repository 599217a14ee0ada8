"""Checking and releasing the connections to PostgreSQL and Redis."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from redis import RedisError
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.autocommit import execute_autocommit, get_pool_semaphore
from keviut.database import get_autocommit_engine, get_database_url, open_transaction
from keviut.redis_client import get_redis
from keviut.settings import ConfigurationError

Result = TypeVar("Result")


def create_database_error(cause: BaseException) -> ConfigurationError:
    url = get_database_url().set(drivername="postgresql", query={}).render_as_string()
    reason = str(cause).partition("\n")[0]
    return ConfigurationError(f"Cannot connect to PostgreSQL at DATABASE_URL={url}: {reason}")


async def check_database() -> None:
    try:
        await execute_autocommit(text("SELECT 1"))
    except OperationalError as error:
        raise create_database_error(error.orig or error) from None


async def check_redis() -> None:
    try:
        await get_redis().ping()
    except RedisError as error:
        raise ConfigurationError(f"Cannot connect to Redis at REDIS_URL: {error}") from None


async def close_connections() -> None:
    await get_autocommit_engine().dispose()
    await get_redis().aclose()
    get_autocommit_engine.cache_clear()
    get_pool_semaphore.cache_clear()
    get_redis.cache_clear()


def run_async(operation: Awaitable[Result]) -> Result:
    """Run `operation` from a command or a Celery task, in an event loop of its own."""

    async def run_and_close() -> Result:
        try:
            await check_database()
            return await operation
        finally:
            if asyncio.iscoroutine(operation):
                operation.close()
            await close_connections()

    return asyncio.run(run_and_close())


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Like `run_async`, for an operation that is one transaction."""

    async def run_operation() -> Result:
        async with open_transaction() as session:
            return await operation(session)

    return run_async(run_operation())
