from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query
from pydantic import AfterValidator, AliasPath, BaseModel, Field
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from keviut.admin.audit import Audit
from keviut.admin.editing import OMITTED, PatchModel, apply_changes
from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.catalog.admin.fields import Description, Seq
from keviut.catalog.admin.guards import check_schedule_range
from keviut.catalog.changes import lock_catalog, record_public_change
from keviut.catalog.models import Book, Schedule
from keviut.catalog.schemas import PublicSchedule
from keviut.database import DatabaseSession
from keviut.lookups import fetch_or_raise, get_or_raise
from keviut.text_input import Title

MAX_UNITS_PER_DAY = 100
MAX_EXCEPTION_COUNT = 1000

router = APIRouter(prefix="/schedules")

ScheduleDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
UnitsPerDay = Annotated[int, Field(ge=1, le=MAX_UNITS_PER_DAY)]
SkipDates = Annotated[
    list[ScheduleDate],
    Field(max_length=MAX_EXCEPTION_COUNT),
    AfterValidator(lambda dates: sorted(set(dates))),
]
SeqText = Annotated[str, Field(pattern=r"^(0|[1-9][0-9]{0,5})$")]
Seqs = Annotated[list[Seq], Field(min_length=1, max_length=MAX_UNITS_PER_DAY)]
SeqOverrides = Annotated[dict[SeqText, Seqs], Field(max_length=MAX_EXCEPTION_COUNT)]


class ScheduleItem(PublicSchedule):
    book_id: UUID
    book_title_he: str = Field(validation_alias=AliasPath("book", "title_he"))
    unit_count: int = Field(validation_alias=AliasPath("book", "unit_count"))


class ScheduleQuery(ListQuery):
    book_id: UUID | None = None


class ScheduleCreate(BaseModel):
    book_id: UUID
    name_he: Title
    description_he: Description = ""
    is_worldwide: bool = False
    start_date: ScheduleDate
    units_per_day: UnitsPerDay = 1
    skips_shabbat: bool = False
    skip_dates: SkipDates = []
    seq_overrides: SeqOverrides = {}


class SchedulePatch(PatchModel):
    name_he: Title = OMITTED
    description_he: Description = OMITTED
    is_worldwide: bool = OMITTED
    start_date: ScheduleDate = OMITTED
    units_per_day: UnitsPerDay = OMITTED
    skips_shabbat: bool = OMITTED
    skip_dates: SkipDates = OMITTED
    seq_overrides: SeqOverrides = OMITTED


def select_schedules() -> Select[Schedule]:
    return select(Schedule).join(Schedule.book).options(contains_eager(Schedule.book))


async def fetch_schedule(session: AsyncSession, schedule_id: UUID) -> Schedule:
    return await fetch_or_raise(
        session, select_schedules().where(Schedule.id == schedule_id), schedule_id
    )


@router.get("")
async def list_schedules(
    query: Annotated[ScheduleQuery, Query()], session: DatabaseSession
) -> Page[ScheduleItem]:
    statement = select_schedules()
    return await fetch_page(
        session,
        statement.where(Book.id == query.book_id) if query.book_id else statement,
        query,
        ScheduleItem,
        sort_columns={
            "order": Book.order,
            "name_he": Schedule.name_he,
            "book_title_he": Book.title_he,
            "start_date": Schedule.start_date,
            "units_per_day": Schedule.units_per_day,
        },
        search_columns=[Schedule.name_he, Book.title_he],
    )


@router.get("/{schedule_id}")
async def get_schedule(schedule_id: UUID, session: DatabaseSession) -> ScheduleItem:
    return ScheduleItem.model_validate(await fetch_schedule(session, schedule_id))


@router.post("", status_code=201)
async def create_schedule(
    body: ScheduleCreate, session: DatabaseSession, audit: Audit
) -> ScheduleItem:
    await lock_catalog(session)
    book = await get_or_raise(session, Book, body.book_id)
    check_schedule_range(body.seq_overrides, book.unit_count)
    schedule = Schedule(**body.model_dump(), book=book, key=f"{book.key}_{uuid4().hex[:8]}")
    session.add(schedule)
    await session.flush()
    audit.record(
        "create", "schedules", schedule.id, label=schedule.name_he, details=body.model_dump()
    )
    await record_public_change(session)
    return ScheduleItem.model_validate(schedule)


@router.patch("/{schedule_id}")
async def update_schedule(
    schedule_id: UUID, patch: SchedulePatch, session: DatabaseSession, audit: Audit
) -> ScheduleItem:
    await lock_catalog(session)
    schedule = await fetch_schedule(session, schedule_id)
    if changes := apply_changes(schedule, patch):
        check_schedule_range(schedule.seq_overrides, schedule.book.unit_count)
        audit.record("update", "schedules", schedule.id, label=schedule.name_he, details=changes)
        await record_public_change(session)
    return ScheduleItem.model_validate(schedule)


@router.delete("/{schedule_id}", status_code=204)
async def delete_schedule(schedule_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """Followers lose the track and keep their completions."""
    await lock_catalog(session)
    schedule = await fetch_schedule(session, schedule_id)
    await session.delete(schedule)
    details = PublicSchedule.model_validate(schedule).model_dump()
    audit.record("delete", "schedules", schedule.id, label=schedule.name_he, details=details)
    await record_public_change(session)
