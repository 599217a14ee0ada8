"""Single statements outside a transaction block, which saves BEGIN and COMMIT round trips."""

import asyncio
from collections.abc import Mapping
from functools import cache
from typing import Any

from sqlalchemy import CursorResult, Executable
from sqlalchemy import exc as sqlalchemy_errors

from keviut.database import POOL_TIMEOUT_SECONDS, get_autocommit_engine
from keviut.settings import get_settings


@cache
def get_pool_semaphore() -> asyncio.Semaphore:
    """Admits statements to the pool in arrival order.

    The pool's own queue starves requests under load: a new caller can take a returned connection
    before the first waiter resumes, and that waiter then moves to the end of the queue.
    """
    return asyncio.Semaphore(get_settings().database_pool_size)


async def acquire_with_timeout(semaphore: asyncio.Semaphore) -> None:
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        message = f"No database connection was available within {POOL_TIMEOUT_SECONDS} s"
        raise sqlalchemy_errors.TimeoutError(message) from error


async def execute_autocommit(
    statement: Executable, parameters: Mapping[str, Any] | None = None
) -> CursorResult[Any]:
    """Execute and commit `statement`. The connection is back in the pool on return."""
    semaphore = get_pool_semaphore()
    await acquire_with_timeout(semaphore)
    try:
        async with get_autocommit_engine().connect() as connection:
            return await connection.execute(statement, parameters)
    finally:
        semaphore.release()
