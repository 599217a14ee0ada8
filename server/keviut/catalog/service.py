"""Queries behind the public catalog endpoints."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from keviut.catalog.models import Achievement, Book, Collection, Lesson, Schedule, Unit
from keviut.catalog.schemas import (
    BookUnits,
    Branch,
    BranchLessons,
    Catalog,
    Leaf,
    PublicAchievement,
    PublicBook,
    PublicCollection,
    PublicLesson,
    PublicSchedule,
)
from keviut.catalog.tree import load_tree
from keviut.errors import NotFoundError
from keviut.lookups import fetch_or_raise


async def fetch_book(session: AsyncSession, book_key: str) -> Book:
    return await fetch_or_raise(session, select(Book).where(Book.key == book_key), book_key)


async def count_published_lessons(session: AsyncSession) -> dict[UUID, int]:
    rows = await session.execute(
        select(Unit.book_id, func.count())
        .select_from(Lesson)
        .join(Lesson.unit)
        .where(Lesson.published_at <= datetime.now(UTC))
        .group_by(Unit.book_id)
    )
    return dict(rows.all())


async def fetch_catalog(session: AsyncSession, version: str) -> Catalog:
    books = await session.scalars(
        select(Book)
        .join(Book.collection)
        .where(Book.unit_count > 0)
        .options(selectinload(Book.editions))
        .order_by(Collection.order, Book.order)
    )
    lesson_counts = await count_published_lessons(session)
    collections = await session.scalars(select(Collection).order_by(Collection.order))
    achievements = await session.scalars(
        select(Achievement).order_by(Achievement.rule.desc(), Achievement.threshold)
    )
    return Catalog(
        version=version,
        collections=[PublicCollection.model_validate(row) for row in collections],
        books=[
            PublicBook(
                id=edition.id,
                key=book.key,
                collection_id=book.collection_id,
                title_he=book.title_he,
                description_he=book.description_he,
                edition=edition.edition,
                unit_count=book.unit_count,
                listed_unit_count=book.listed_unit_count,
                unit_singular_he=book.unit_singular_he,
                unit_plural_he=book.unit_plural_he,
                sponsor_text=book.sponsor_text,
                units_version=book.units_version,
                # The count changes when a timed publication arrives.
                lessons_version=f"{book.lessons_version}-{lesson_counts.get(book.id, 0)}",
            )
            for book in books
            for edition in book.editions
        ],
        achievements=[PublicAchievement.model_validate(row) for row in achievements],
    )


async def fetch_schedules(session: AsyncSession) -> list[PublicSchedule]:
    schedules = await session.scalars(
        select(Schedule)
        .join(Schedule.book)
        .options(contains_eager(Schedule.book))
        .order_by(Book.order, Schedule.is_worldwide.desc(), Schedule.units_per_day, Schedule.key)
    )
    return [PublicSchedule.model_validate(schedule) for schedule in schedules]


async def fetch_book_units(session: AsyncSession, book_key: str) -> BookUnits:
    book = await fetch_book(session, book_key)
    root = await load_tree(session, book)
    seqs = {leaf: seq for seq, leaf in enumerate(root.list_leaves())}
    branches = [
        Branch(
            key=node.key,
            parent_key=node.parent.key if node.parent else None,
            label_he=node.label_he,
            is_listed=node.is_visible,
            first_seq=seqs[descendant_leaves[0]],
            leaf_count=len(descendant_leaves),
            leaves=[
                Leaf(
                    key=leaf.key,
                    label_he=leaf.label_he,
                    seq=seqs[leaf],
                    number=leaf.number,
                    last_number=leaf.last_number,
                )
                for leaf in node.children
                if leaf.is_leaf
            ],
        )
        for node in root.iterate_subtree()
        if not node.is_leaf and (descendant_leaves := node.list_leaves())
    ]
    return BookUnits(book_key=book.key, units_version=book.units_version, branches=branches)


def select_published_lessons() -> Select[Lesson]:
    return (
        select(Lesson)
        .join(Lesson.unit)
        .options(contains_eager(Lesson.unit))
        .where(Lesson.published_at <= datetime.now(UTC))
        .order_by(Unit.seq, Lesson.edition.desc())
    )


async def fetch_branch_lessons(session: AsyncSession, branch_key: str) -> BranchLessons:
    if "/" in branch_key:
        branch_id = await session.scalar(select(Unit.id).filter_by(key=branch_key, is_leaf=False))
        if branch_id is None:
            raise NotFoundError("Branch", branch_key)
        is_child = Unit.parent_id == branch_id
    else:
        book = await fetch_book(session, branch_key)
        is_child = (Unit.book_id == book.id) & Unit.parent_id.is_(None)
    lessons = await session.scalars(select_published_lessons().where(is_child))
    return BranchLessons(
        branch_key=branch_key, lessons=[PublicLesson.model_validate(row) for row in lessons]
    )


async def fetch_lesson(session: AsyncSession, lesson_id: UUID) -> PublicLesson:
    statement = select_published_lessons().where(Lesson.id == lesson_id)
    return PublicLesson.model_validate(await fetch_or_raise(session, statement, lesson_id))
