from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AliasPath, BaseModel, Field
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from keviut.admin.audit import Audit
from keviut.admin.editing import OMITTED, PatchModel, apply_changes
from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.catalog.admin.fields import Description, LeafWord
from keviut.catalog.admin.guards import check_units_are_deletable
from keviut.catalog.changes import lock_catalog, record_public_change
from keviut.catalog.models import (
    Book,
    BookEdition,
    Collection,
    CollectionKind,
    Edition,
    Lesson,
    Unit,
    create_version,
)
from keviut.catalog.publishing import build_status_expression
from keviut.database import DatabaseSession
from keviut.errors import ApiError
from keviut.lookups import fetch_or_raise
from keviut.schemas import RowModel
from keviut.text_input import Title

router = APIRouter(prefix="/books")

Editions = Annotated[list[Edition], Field(min_length=1, max_length=2)]


class BookItem(RowModel):
    id: UUID
    key: str
    collection_kind: CollectionKind = Field(validation_alias=AliasPath("collection", "kind"))
    title_he: str
    description_he: str
    sponsor_text: str | None
    unit_singular_he: str
    unit_plural_he: str
    editions: list[Edition] = Field(validation_alias="edition_names")
    unit_count: int
    listed_unit_count: int
    published_lesson_count: int = 0
    scheduled_lesson_count: int = 0
    # Includes lessons that lack a file.
    draft_lesson_count: int = 0


class BookCreate(BaseModel):
    key: str = Field(pattern=r"^[a-z][a-z0-9_]*$", max_length=40)
    title_he: Title
    description_he: Description = ""
    sponsor_text: Description | None = None
    unit_singular_he: LeafWord
    unit_plural_he: LeafWord
    collection_kind: CollectionKind = "single"
    editions: Editions = ["standard"]


class BookPatch(PatchModel):
    title_he: Title = OMITTED
    description_he: Description = OMITTED
    sponsor_text: Description | None = None
    unit_singular_he: LeafWord = OMITTED
    unit_plural_he: LeafWord = OMITTED
    # Excluded from `model_dump`, since they are not columns of `books`.
    collection_kind: CollectionKind | None = Field(default=None, exclude=True)
    editions: Editions | None = Field(default=None, exclude=True)


def select_books() -> Select[Book]:
    return select(Book).options(joinedload(Book.collection), selectinload(Book.editions))


async def fetch_book_by_id(session: AsyncSession, book_id: UUID) -> Book:
    return await fetch_or_raise(session, select_books().where(Book.id == book_id), book_id)


async def fetch_collection(session: AsyncSession, kind: CollectionKind) -> Collection:
    collection = await session.scalar(select(Collection).filter_by(kind=kind))
    if collection is None:
        raise ApiError(409, "catalog_not_loaded", f"No {kind} collection: run keviut load-catalog")
    return collection


async def add_lesson_counts(session: AsyncSession, items: Sequence[BookItem]) -> None:
    items_by_id = {item.id: item for item in items}
    status = build_status_expression(datetime.now(UTC))
    rows = await session.execute(
        select(
            Unit.book_id,
            func.count().filter(status == "published"),
            func.count().filter(status == "scheduled"),
            func.count().filter(Lesson.published_at.is_(None)),
        )
        .join_from(Lesson, Unit)
        .where(Unit.book_id.in_(items_by_id))
        .group_by(Unit.book_id)
    )
    for book_id, *counts in rows:
        item = items_by_id[book_id]
        item.published_lesson_count, item.scheduled_lesson_count, item.draft_lesson_count = counts


async def create_book_item(session: AsyncSession, book: Book) -> BookItem:
    item = BookItem.model_validate(book)
    await add_lesson_counts(session, [item])
    return item


async def set_editions(session: AsyncSession, book: Book, names: set[Edition]) -> None:
    removed_edition = await session.scalar(
        select(Lesson.edition)
        .join(Lesson.unit)
        .where(Unit.book_id == book.id, Lesson.edition.not_in(names))
        .limit(1)
    )
    if removed_edition:
        raise ApiError(409, "edition_has_lessons", f"Edition {removed_edition!r} has lessons")
    added = [BookEdition(edition=name) for name in names.difference(book.edition_names)]
    book.editions = [row for row in book.editions if row.edition in names] + added


@router.get("")
async def list_books(
    query: Annotated[ListQuery, Query()], session: DatabaseSession
) -> Page[BookItem]:
    page = await fetch_page(
        session,
        select_books(),
        query,
        BookItem,
        sort_columns={
            "order": Book.order,
            "key": Book.key,
            "title_he": Book.title_he,
            "unit_count": Book.unit_count,
        },
        search_columns=[Book.title_he, Book.key],
    )
    await add_lesson_counts(session, page.items)
    return page


@router.get("/{book_id}")
async def get_book(book_id: UUID, session: DatabaseSession) -> BookItem:
    return await create_book_item(session, await fetch_book_by_id(session, book_id))


@router.post("", status_code=201)
async def create_book(body: BookCreate, session: DatabaseSession, audit: Audit) -> BookItem:
    """The book becomes public once it has leaves."""
    await lock_catalog(session)
    if await session.scalar(select(Book.id).filter_by(key=body.key)):
        raise ApiError(409, "duplicate_key", f"A book with key {body.key!r} exists")
    book = Book(
        **body.model_dump(exclude={"collection_kind", "editions"}),
        collection=await fetch_collection(session, body.collection_kind),
        editions=[BookEdition(edition=name) for name in set(body.editions)],
        order=await session.scalar(select(func.coalesce(func.max(Book.order) + 1, 0))),
    )
    session.add(book)
    await session.flush()
    audit.record("create", "books", book.id, label=book.title_he, details=body.model_dump())
    return BookItem.model_validate(book)


@router.patch("/{book_id}")
async def update_book(
    book_id: UUID, patch: BookPatch, session: DatabaseSession, audit: Audit
) -> BookItem:
    await lock_catalog(session)
    book = await fetch_book_by_id(session, book_id)
    changes = apply_changes(book, patch)
    if "title_he" in changes:
        # The title is also the label of the root of the unit tree.
        book.units_version = create_version()
    if patch.collection_kind and patch.collection_kind != book.collection.kind:
        changes["collection_kind"] = {"from": book.collection.kind, "to": patch.collection_kind}
        book.collection = await fetch_collection(session, patch.collection_kind)
    if patch.editions and set(patch.editions) != set(book.edition_names):
        changes["editions"] = {"from": book.edition_names, "to": patch.editions}
        await set_editions(session, book, set(patch.editions))
    if changes:
        audit.record("update", "books", book.id, label=book.title_he, details=changes)
        await record_public_change(session)
    return await create_book_item(session, book)


@router.delete("/{book_id}", status_code=204)
async def delete_book(book_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """Also deletes the book's units and schedules."""
    await lock_catalog(session)
    book = await fetch_book_by_id(session, book_id)
    unit_keys = await session.scalars(select(Unit.key).filter_by(book_id=book.id))
    await check_units_are_deletable(session, unit_keys.all())
    await session.delete(book)
    audit.record("delete", "books", book.id, label=book.title_he)
    await record_public_change(session)
