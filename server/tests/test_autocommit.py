import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import event, select, text
from sqlalchemy.exc import DataError

from keviut import autocommit
from keviut.autocommit import execute_autocommit, get_pool_semaphore
from keviut.database import get_autocommit_engine
from keviut.settings import get_settings

pytestmark = pytest.mark.usefixtures("database")


async def hold_connections(stack, connection_count):
    """Occupy the semaphore and the pool as running statements do, until `stack` closes."""
    for _ in range(connection_count):
        await stack.enter_async_context(get_pool_semaphore())
        await stack.enter_async_context(get_autocommit_engine().connect())


async def test_returned_connection_goes_to_the_waiting_statement_before_a_new_one():
    executed_names = []
    is_returned = asyncio.Event()
    pool = get_autocommit_engine().pool
    event.listen(pool, "checkin", lambda *_arguments: is_returned.set(), once=True)

    async def execute_statement(name):
        await execute_autocommit(select(1))
        executed_names.append(name)

    async def execute_after_return(name):
        await is_returned.wait()
        await execute_statement(name)

    async with AsyncExitStack() as stack:
        await hold_connections(stack, get_settings().database_pool_size - 1)
        await asyncio.gather(
            execute_statement("first"), execute_statement("waiting"), execute_after_return("new")
        )

    assert executed_names == ["first", "waiting", "new"]


async def test_request_gets_503_after_the_pool_timeout(client, monkeypatch):
    monkeypatch.setattr(autocommit, "POOL_TIMEOUT_SECONDS", 0)

    async with AsyncExitStack() as stack:
        await hold_connections(stack, get_settings().database_pool_size)
        response = await client.get("/catalog")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_statements_release_the_semaphore():
    for _ in range(get_settings().database_pool_size):
        with pytest.raises(DataError):
            await execute_autocommit(text("SELECT 1 / 0"))

    assert not get_pool_semaphore().locked()
