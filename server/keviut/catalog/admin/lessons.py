from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import (
    AliasPath,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    model_validator,
)
from sqlalchemy import ColumnElement, Select, and_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, with_expression

from keviut.admin.audit import Audit
from keviut.admin.listing import ListQuery, Page, build_search_condition, fetch_page
from keviut.catalog import publishing
from keviut.catalog.admin.units import UNIT_SEARCH_COLUMNS
from keviut.catalog.changes import lock_catalog, record_lesson_change
from keviut.catalog.models import Book, Edition, Lesson, LessonStatus, Unit
from keviut.catalog.publishing import PublicationResult, build_status_expression
from keviut.database import DatabaseSession, equals_any
from keviut.errors import ApiError
from keviut.lookups import fetch_or_raise
from keviut.schemas import RowModel

MAX_SELECTED_LESSON_COUNT = 20_000
LATEST_PUBLICATION_TIME = datetime(2100, 1, 1, tzinfo=UTC)

router = APIRouter(prefix="/lessons")


class LessonItem(RowModel):
    id: UUID
    book_id: UUID = Field(validation_alias=AliasPath("unit", "book_id"))
    book_title_he: str = Field(validation_alias=AliasPath("unit", "book", "title_he"))
    unit_id: UUID
    unit_key: str = Field(validation_alias=AliasPath("unit", "key"))
    path_he: str = Field(validation_alias=AliasPath("unit", "path_he"))
    edition: Edition
    status: LessonStatus
    audio_path: str | None
    audio_seconds: int | None
    audio_bytes: int | None
    pdf_path: str | None
    pdf_bytes: int | None
    published_at: datetime | None
    updated_at: datetime


class LessonFilter(BaseModel):
    book_id: UUID | None = None
    branch_id: UUID | None = None
    unit_id: UUID | None = None
    edition: Edition | None = None
    status: LessonStatus | None = None
    q: str = Field(default="", max_length=100)

    def build_condition(self) -> ColumnElement[bool]:
        filters = [
            (Unit.book_id, self.book_id),
            (Unit.id, self.unit_id),
            (Lesson.edition, self.edition),
            (build_status_expression(datetime.now(UTC)), self.status),
        ]
        conditions = [column == value for column, value in filters if value is not None]
        if self.branch_id:
            branch = aliased(Unit)
            prefix = select(branch.key + "/").where(branch.id == self.branch_id).scalar_subquery()
            conditions.append(Unit.key.bool_op("^@")(prefix))  # PostgreSQL's "starts with".
        return and_(build_search_condition(self.q, UNIT_SEARCH_COLUMNS), *conditions)


class LessonQuery(LessonFilter, ListQuery):
    pass


class SelectionFilter(LessonFilter):
    # A misspelled filter must not select every lesson.
    model_config = ConfigDict(extra="forbid")


class LessonSelection(BaseModel):
    """Exactly one of `lesson_ids` and `filter`."""

    lesson_ids: list[UUID] | None = Field(default=None, max_length=MAX_SELECTED_LESSON_COUNT)
    filter: SelectionFilter | None = None

    @model_validator(mode="after")
    def check_one_selector(self) -> Self:
        if (self.lesson_ids is None) == (self.filter is None):
            raise ValueError("exactly one of lesson_ids and filter is required")
        return self

    def build_condition(self) -> ColumnElement[bool]:
        if self.filter:
            return self.filter.build_condition()
        return equals_any(Lesson.id, self.lesson_ids or [])


class PublicationRequest(LessonSelection):
    publish_at: Annotated[AwareDatetime, Field(lt=LATEST_PUBLICATION_TIME)] | None = None


def select_lessons() -> Select[Lesson]:
    return (
        select(Lesson)
        .join(Lesson.unit)
        .join(Unit.book)
        .options(
            contains_eager(Lesson.unit).contains_eager(Unit.book),
            with_expression(Lesson.status, build_status_expression(datetime.now(UTC))),
        )
        .execution_options(populate_existing=True)
    )


async def fetch_lesson(session: AsyncSession, lesson_id: UUID) -> Lesson:
    return await fetch_or_raise(session, select_lessons().where(Lesson.id == lesson_id), lesson_id)


@router.get("")
async def list_lessons(
    query: Annotated[LessonQuery, Query()], session: DatabaseSession
) -> Page[LessonItem]:
    return await fetch_page(
        session,
        select_lessons().where(query.build_condition()),
        query,
        LessonItem,
        sort_columns={
            "position": tuple_(Book.order, Unit.position, Lesson.edition != "standard"),
            "updated_at": Lesson.updated_at,
            "published_at": Lesson.published_at,
            "audio_seconds": Lesson.audio_seconds,
        },
    )


@router.get("/{lesson_id}")
async def get_admin_lesson(lesson_id: UUID, session: DatabaseSession) -> LessonItem:
    return LessonItem.model_validate(await fetch_lesson(session, lesson_id))


@router.delete("/{lesson_id}", status_code=204)
async def delete_lesson(lesson_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    await lock_catalog(session)
    lesson = await fetch_lesson(session, lesson_id)
    if lesson.status == "published":
        raise ApiError(
            409, "lesson_is_published", f"Unpublish lesson {lesson_id} before deleting it"
        )
    await session.delete(lesson)
    if lesson.published_at:
        await record_lesson_change(session, [lesson.unit.book_id])
    details = {"audio_path": lesson.audio_path, "pdf_path": lesson.pdf_path}
    audit.record("delete", "lessons", lesson_id, label=lesson.unit.path_he, details=details)


@router.post("/publish")
async def publish_lessons(body: PublicationRequest, audit: Audit) -> PublicationResult:
    """Publishes drafts and reschedules scheduled lessons. Others are left unchanged."""
    return await publishing.publish_lessons(audit, body.build_condition(), body.publish_at)


@router.post("/unpublish")
async def unpublish_lessons(body: LessonSelection, audit: Audit) -> PublicationResult:
    return await publishing.unpublish_lessons(audit, body.build_condition())
