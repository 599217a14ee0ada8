"""Publishing and unpublishing lessons. A `condition` may refer to `Lesson` and its `Unit`."""

from datetime import UTC, datetime

from pydantic import BaseModel
from sqlalchemy import ColumnElement, case, func, select, update

from keviut.admin.audit import AuditLog
from keviut.catalog.changes import lock_catalog, record_lesson_change
from keviut.catalog.models import Lesson, LessonStatus, Unit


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
    audit: AuditLog, condition: ColumnElement[bool], published_at: datetime | None
) -> int:
    result = await audit.session.execute(
        update(Lesson)
        .where(Lesson.unit_id == Unit.id, condition)
        .values(published_at=published_at, updated_at=datetime.now(UTC))
        .returning(Lesson.id, Unit.book_id, Unit.position, Unit.path_he)
        .execution_options(synchronize_session=False)
    )
    rows = sorted(result, key=lambda row: (row.book_id, row.position))
    if rows:
        await record_lesson_change(audit.session, {row.book_id for row in rows})
        audit.record(
            "publish" if published_at else "unpublish",
            "lessons",
            rows[0].id if len(rows) == 1 else None,
            label=" … ".join(dict.fromkeys([rows[0].path_he, rows[-1].path_he])),
            details={"changed_count": len(rows), "published_at": published_at},
        )
    return len(rows)


async def publish_lessons(
    audit: AuditLog, condition: ColumnElement[bool], publish_at: datetime | None = None
) -> PublicationResult:
    """Publish drafts and reschedule scheduled lessons. A past `publish_at` means now."""
    await lock_catalog(audit.session)
    now = datetime.now(UTC)
    status = build_status_expression(now)
    incomplete_count = await audit.session.scalar(
        select(func.count()).join_from(Lesson, Unit).where(condition, status == "incomplete")
    )
    changed_count = await set_publication_time(
        audit, condition & status.in_(["draft", "scheduled"]), max(now, publish_at or now)
    )
    return PublicationResult(changed_count=changed_count, incomplete_count=incomplete_count or 0)


async def unpublish_lessons(audit: AuditLog, condition: ColumnElement[bool]) -> PublicationResult:
    await lock_catalog(audit.session)
    changed_count = await set_publication_time(
        audit, condition & Lesson.published_at.is_not(None), None
    )
    return PublicationResult(changed_count=changed_count, incomplete_count=0)
