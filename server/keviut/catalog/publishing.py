"""Publishing and unpublishing lessons. Conditions may refer to `Lesson` and its `Unit`."""

from datetime import UTC, datetime
from typing import Literal

from pydantic import BaseModel
from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.changes import lock_catalog, record_lesson_change
from keviut.catalog.models import Lesson, Unit

LessonStatus = Literal["incomplete", "draft", "scheduled", "published"]


class PublicationResult(BaseModel):
    changed_count: int
    incomplete_count: int


def build_status_expression(now: datetime) -> ColumnElement[LessonStatus]:
    return case(
        (Lesson.audio_path.is_(None) | Lesson.pdf_path.is_(None), "incomplete"),
        (Lesson.published_at.is_(None), "draft"),
        (Lesson.published_at > now, "scheduled"),
        else_="published",
    )


async def set_publication_time(
    session: AsyncSession, condition: ColumnElement[bool], published_at: datetime | None
) -> int:
    book_ids = (
        await session.scalars(
            update(Lesson)
            .where(Lesson.unit_id == Unit.id, condition)
            .values(published_at=published_at, updated_at=datetime.now(UTC))
            .returning(Unit.book_id)
            .execution_options(synchronize_session=False)
        )
    ).all()
    await record_lesson_change(session, set(book_ids))
    return len(book_ids)


async def publish_lessons(
    session: AsyncSession, condition: ColumnElement[bool], publish_at: datetime | None = None
) -> PublicationResult:
    """Publish drafts and reschedule scheduled lessons. A past `publish_at` means now."""
    await lock_catalog(session)
    now = datetime.now(UTC)
    status = build_status_expression(now)
    incomplete_count = await session.scalar(
        select(func.count())
        .select_from(Lesson)
        .join(Lesson.unit)
        .where(condition, status == "incomplete")
    )
    changed_count = await set_publication_time(
        session, condition & status.in_(["draft", "scheduled"]), max(now, publish_at or now)
    )
    return PublicationResult(changed_count=changed_count, incomplete_count=incomplete_count or 0)


async def unpublish_lessons(
    session: AsyncSession, condition: ColumnElement[bool]
) -> PublicationResult:
    await lock_catalog(session)
    changed_count = await set_publication_time(
        session, condition & Lesson.published_at.is_not(None), None
    )
    return PublicationResult(changed_count=changed_count, incomplete_count=0)
