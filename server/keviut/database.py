"""The PostgreSQL engine, the declarative base and transaction scopes."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from sqlalchemy import URL, ColumnElement, DateTime, MetaData, Text, any_, literal, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

from keviut.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 15
AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def equals_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)` with a single array parameter, for lists of thousands."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_autocommit_engine() -> AsyncEngine:
    """Autocommit is the pool's default, because the most frequent requests use it."""
    return create_async_engine(
        get_database_url(),
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        pool_size=get_settings().database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters include e-mail addresses, which must not appear in logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def get_engine() -> AsyncEngine:
    """Return a view of the same pool whose connections use transactions."""
    return get_autocommit_engine().execution_options(isolation_level="READ COMMITTED")


def call_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Await `callback` once the `open_transaction` block of `session` has committed."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on normal exit and rolls back on an exception."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()
    for callback in session.info.get(AFTER_COMMIT_KEY, ()):
        await callback()


async def provide_session() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is an error response.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]
