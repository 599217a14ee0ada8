"""One database round trip for many concurrent requests."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

Key = TypeVar("Key")
Result = TypeVar("Result")


class SharedQuery(Generic[Key, Result]):
    """Runs one query at a time. The calls that arrive meanwhile share the next run.

    Nothing is cached: a call's result comes from a run that started after the call.
    """

    def __init__(self, run_query: Callable[[list[Key]], Awaitable[Result]]) -> None:
        self._run_query = run_query
        self._lock = asyncio.Lock()
        self._queued_keys: list[Key] = []
        self._queued_run: asyncio.Task[Result] | None = None

    async def fetch_result(self, *keys: Key) -> Result:
        """Return the result of a run whose argument includes `keys`."""
        self._queued_keys.extend(keys)
        if self._queued_run is None:
            self._queued_run = asyncio.create_task(self._run_queued())
        # Cancelling one caller must not cancel the others' query.
        return await asyncio.shield(self._queued_run)

    async def _run_queued(self) -> Result:
        async with self._lock:
            keys, self._queued_keys, self._queued_run = self._queued_keys, [], None
            return await self._run_query(keys)
