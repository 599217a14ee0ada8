"""Attaching stored media files to lessons. The import command and the console both use it."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.admin.audit import AuditLog
from keviut.catalog.changes import lock_catalog, record_lesson_change
from keviut.catalog.models import Book, BookEdition, Edition, Lesson, Unit
from keviut.database import equals_any
from keviut.errors import ApiError, NotFoundError
from keviut.lookups import get_or_raise
from keviut.media.files import MediaFile, MediaKind

LESSON_ID_NAMESPACE = UUID("0b6e67c8-5a1d-4f3e-9c27-7a2e2e8a5a12")


class StoredFile(NamedTuple):
    path: str
    byte_count: int
    is_published: bool


def get_lesson_id(unit_key: str, edition: Edition) -> UUID:
    """The id is derived, so that progress survives deleting a lesson and uploading it again."""
    return uuid5(LESSON_ID_NAMESPACE, f"{unit_key}:{edition}")


async def check_edition(session: AsyncSession, book_id: UUID, edition: Edition) -> None:
    if not await session.scalar(select(BookEdition.id).filter_by(book_id=book_id, edition=edition)):
        raise ApiError(422, "unknown_edition", f"The book has no edition {edition!r}")


async def fetch_stored_files(
    session: AsyncSession, book: Book, edition: Edition
) -> dict[tuple[str, MediaKind], StoredFile]:
    """Return the files of the edition's lessons, by unit key and kind."""
    rows = await session.execute(
        select(Unit.key, Lesson.audio_path, Lesson.audio_bytes, Lesson.pdf_path, Lesson.pdf_bytes)
        .add_columns(func.coalesce(Lesson.published_at <= datetime.now(UTC), False))
        .join_from(Lesson, Unit)
        .where(Unit.book_id == book.id, Lesson.edition == edition)
    )
    files: dict[tuple[str, MediaKind], StoredFile] = {}
    for key, audio_path, audio_bytes, pdf_path, pdf_bytes, is_published in rows.all():
        if audio_path:
            files[key, "audio"] = StoredFile(audio_path, audio_bytes, is_published)
        if pdf_path:
            files[key, "pdf"] = StoredFile(pdf_path, pdf_bytes, is_published)
    return files


def assign_file(lesson: Lesson, media_file: MediaFile) -> None:
    if media_file.kind == "audio":
        lesson.audio_path = media_file.path
        lesson.audio_bytes = media_file.byte_count
        lesson.audio_seconds = media_file.duration_seconds
    else:
        lesson.pdf_path = media_file.path
        lesson.pdf_bytes = media_file.byte_count


async def attach_files(
    session: AsyncSession,
    book_id: UUID,
    edition: Edition,
    files_by_unit_key: Mapping[str, Sequence[MediaFile]],
) -> dict[str, list[str]]:
    """Set the files of each leaf's lesson, creating a draft where there is none.

    Return, for each lesson that changed, its unit key and the paths that were replaced.
    """
    await lock_catalog(session)
    await check_edition(session, book_id, edition)
    rows = await session.execute(
        select(Unit.key, Unit.id, Lesson)
        .outerjoin(Lesson, (Lesson.unit_id == Unit.id) & (Lesson.edition == edition))
        .where(Unit.book_id == book_id, Unit.is_leaf)
        .where(equals_any(Unit.key, files_by_unit_key))
    )
    rows_by_key = {row.key: row for row in rows}

    now = datetime.now(UTC)
    replaced_paths_by_unit_key = {}
    has_public_change = False
    for unit_key, media_files in files_by_unit_key.items():
        if unit_key not in rows_by_key:
            raise NotFoundError("Leaf", unit_key)
        _, unit_id, stored_lesson = rows_by_key[unit_key]
        lesson = stored_lesson or Lesson(
            id=get_lesson_id(unit_key, edition), unit_id=unit_id, edition=edition
        )
        previous_paths = {lesson.audio_path, lesson.pdf_path}
        for media_file in media_files:
            assign_file(lesson, media_file)
        paths = {lesson.audio_path, lesson.pdf_path}
        if paths != previous_paths:
            lesson.updated_at = now
            session.add(lesson)
            replaced_paths_by_unit_key[unit_key] = [path for path in previous_paths - paths if path]
            # A scheduled lesson counts too: it may become public before this commits.
            has_public_change |= lesson.published_at is not None

    await session.flush()
    if has_public_change:
        await record_lesson_change(session, [book_id])
    return replaced_paths_by_unit_key


async def fetch_leaf(session: AsyncSession, unit_id: UUID) -> Unit:
    unit = await get_or_raise(session, Unit, unit_id)
    if not unit.is_leaf:
        raise ApiError(422, "unit_not_leaf", f"Unit {unit.key} is a branch, and has no lesson")
    return unit


async def attach_file(
    audit: AuditLog, unit_id: UUID, edition: Edition, media_file: MediaFile
) -> UUID:
    """Attach one file in the transaction of `audit`, and return the lesson's id."""
    unit = await fetch_leaf(audit.session, unit_id)
    lesson_id = get_lesson_id(unit.key, edition)
    changes = await attach_files(audit.session, unit.book_id, edition, {unit.key: [media_file]})
    if unit.key in changes:
        previous_path = next(iter(changes[unit.key]), None)
        audit.record(
            "replace" if previous_path else "upload",
            "lessons",
            lesson_id,
            label=unit.path_he,
            details={f"{media_file.kind}_path": {"from": previous_path, "to": media_file.path}},
        )
    return lesson_id
