"""Serializing catalog writes, and making them known to API processes and open apps."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.models import Book, CatalogState, Lesson, create_version
from keviut.live.events import publish_after_commit

CATALOG_STATE_ID = 1
CATALOG_LOCK_KEY = 1_000_001


async def lock_catalog(session: AsyncSession) -> None:
    """Wait for other catalog writers. Call it before reading the rows that a write depends on."""
    await session.execute(select(func.pg_advisory_xact_lock(CATALOG_LOCK_KEY)))


async def record_public_change(session: AsyncSession) -> None:
    """On commit, invalidate every process's response cache and notify open apps."""
    values = {"version": create_version(), "announced_at": datetime.now(UTC)}
    await session.execute(
        insert(CatalogState)
        .values(id=CATALOG_STATE_ID, **values)
        .on_conflict_do_update(index_elements=[CatalogState.id], set_=values)
    )
    publish_after_commit(session, "catalog")


async def record_lesson_change(session: AsyncSession, book_ids: Collection[UUID]) -> None:
    """Like `record_public_change`, and devices also refetch the lessons of `book_ids`."""
    if book_ids:
        statement = update(Book).where(Book.id.in_(book_ids))
        await session.execute(statement.values(lessons_version=create_version()))
        await record_public_change(session)


async def announce_timed_publications(session: AsyncSession) -> None:
    """Notify open apps if a lesson's publication time has passed since the last notification."""
    await lock_catalog(session)
    announced_at = select(CatalogState.announced_at).scalar_subquery()
    due_lesson = select(Lesson.id).where(
        Lesson.published_at > announced_at, Lesson.published_at <= datetime.now(UTC)
    )
    if await session.scalar(select(due_lesson.exists())):
        await record_public_change(session)
