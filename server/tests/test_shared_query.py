import asyncio

import pytest

from keviut.shared_query import SharedQuery


async def return_keys(keys):
    await asyncio.sleep(0)
    return keys


async def test_concurrent_calls_share_one_run():
    query = SharedQuery(return_keys)

    assert await asyncio.gather(query.fetch_result(1), query.fetch_result(2)) == [[1, 2], [1, 2]]


async def test_call_during_a_run_gets_the_next_run():
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def run_query(keys):
        has_started.set()
        await may_finish.wait()
        return list(keys)

    query = SharedQuery(run_query)
    first_call = asyncio.create_task(query.fetch_result(1))
    await has_started.wait()
    second_call = asyncio.create_task(query.fetch_result(2))
    await asyncio.sleep(0)
    may_finish.set()

    assert await asyncio.gather(first_call, second_call) == [[1], [2]]


async def test_failed_run_does_not_affect_the_next():
    async def invert_first_key(keys):
        return 1 / keys[0]

    query = SharedQuery(invert_first_key)

    with pytest.raises(ZeroDivisionError):
        await query.fetch_result(0)
    assert await query.fetch_result(2) == 0.5


async def test_cancelled_call_does_not_cancel_the_shared_run():
    query = SharedQuery(return_keys)
    first_call, second_call = (asyncio.create_task(query.fetch_result(key)) for key in (1, 2))
    await asyncio.sleep(0)

    first_call.cancel()

    assert await second_call == [1, 2]
