"""Each process's cache of serialized and compressed catalog responses.

No response is stale: every request is checked against a catalog version that was read from
PostgreSQL after the request arrived. Concurrent requests share that read.
"""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Self

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.autocommit import execute_autocommit
from keviut.catalog.models import CatalogState, Lesson
from keviut.database import open_transaction
from keviut.shared_query import SharedQuery

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The ETag in If-None-Match is current"}
}
# The latest publication time changes when a timed publication arrives, with no write.
VERSION_STATEMENT = select(
    select(CatalogState.version).scalar_subquery(),
    select(func.max(Lesson.published_at))
    .where(Lesson.published_at <= bindparam("now"))
    .scalar_subquery(),
)

ContentLoader = Callable[[AsyncSession], Awaitable[object]]


def hash_content(content: bytes) -> str:
    return hashlib.blake2b(content, digest_size=8).hexdigest()


async def fetch_catalog_version() -> str:
    result = await execute_autocommit(VERSION_STATEMENT, {"now": datetime.now(UTC)})
    return hash_content(to_json(tuple(result.one())))


@dataclass(frozen=True)
class CachedBody:
    plain: bytes
    compressed: bytes
    entity_tag: str

    @classmethod
    async def load(cls, load_content: ContentLoader) -> Self:
        async with open_transaction() as session:
            plain = to_json(await load_content(session))
        return cls(plain, gzip.compress(plain, compresslevel=6), f'"{hash_content(plain)}"')

    def create_response(self, request: Request) -> Response:
        headers = {
            "etag": f"W/{self.entity_tag}",
            "cache-control": "no-cache",
            "vary": "Accept-Encoding",
        }
        if self.entity_tag in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" not in request.headers.get("accept-encoding", ""):
            return Response(self.plain, headers=headers, media_type="application/json")
        headers["content-encoding"] = "gzip"
        return Response(self.compressed, headers=headers, media_type="application/json")


class ResponseCache:
    def __init__(self) -> None:
        self.version = ""
        # Tasks, so that concurrent requests for an uncached body load it once.
        self._bodies: dict[str, asyncio.Task[CachedBody]] = {}
        self._validation: SharedQuery[None, None] = SharedQuery(lambda _keys: self._validate())

    async def get_response(
        self, request: Request, key: str, load_content: ContentLoader
    ) -> Response:
        await self._validation.fetch_result()

        bodies = self._bodies
        if key not in bodies:
            bodies[key] = asyncio.create_task(CachedBody.load(load_content))
        try:
            body = await asyncio.shield(bodies[key])
        except Exception:
            # Errors are not cached, so unknown keys cannot grow the cache.
            bodies.pop(key, None)
            raise
        return body.create_response(request)

    async def _validate(self) -> None:
        version = await fetch_catalog_version()
        if version != self.version:
            self.version, self._bodies = version, {}
