"""Loads the bundled catalog. Rows that exist are never updated."""

import json
from dataclasses import dataclass
from datetime import date
from functools import cache
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.changes import lock_catalog, record_public_change
from keviut.catalog.models import Achievement, Book, BookEdition, Collection, Schedule
from keviut.catalog.tree import Node, create_numbered_leaf, create_slug, save_tree
from keviut.database import Base

DATA_DIRECTORY = Path(__file__).parent / "data"
OWN_SCHEDULE_DEFAULTS = {
    "is_worldwide": False,
    "units_per_day": 1,
    "skips_shabbat": False,
    "skip_dates": [],
    "seq_overrides": {},
}

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class InsertedCounts:
    collections: int
    books: int
    schedules: int
    achievements: int


@cache
def read_data_file(name: str) -> Any:
    return json.loads((DATA_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


def add_numbered_leaves(parent: Node, leaves: JsonObject) -> None:
    words = read_data_file("structure")["label_kinds"][leaves["label_kind"]]
    last_numbers: dict[int, int] = dict(leaves.get("merged_ranges", []))
    number: int = leaves["first_number"]
    while number <= leaves["last_number"]:
        last_number = last_numbers.get(number, number)
        leaf_word = words["singular_he" if last_number == number else "plural_he"]
        parent.add_child(create_numbered_leaf(parent, leaf_word, number, last_number))
        number = last_number + 1


def add_descendants(parent: Node, definition: JsonObject) -> None:
    if "leaves" in definition:
        add_numbered_leaves(parent, definition["leaves"])
    for child in definition.get("children", []):
        if child["title_he"] is None:
            add_descendants(parent, child)
            continue
        key = f"{parent.key}/{create_slug(child['title_en'])}"
        node = Node(key, child["title_he"], is_leaf=child.get("is_leaf", False))
        add_descendants(parent.add_child(node), child)


def create_book_tree(definition: JsonObject) -> Node:
    """Build the tree of one book of structure.json."""
    root = Node(definition["key"], definition["title_he"])
    add_descendants(root, definition)
    if listed_slugs := read_data_file("editorial")["books"][root.key].get("listed_branches"):
        for branch in root.children:
            branch.is_listed = branch.slug in listed_slugs
    return root


async def insert_missing_rows(
    session: AsyncSession, model: type[Base], rows: list[JsonObject]
) -> int:
    statement = insert(model).on_conflict_do_nothing().returning(*model.__table__.primary_key)
    return len((await session.execute(statement, rows)).all())


async def insert_missing_books(session: AsyncSession) -> int:
    """Units are inserted only with their book: restoring a deleted one would shift schedules."""
    structure = read_data_file("structure")
    collections_by_kind = {row.kind: row for row in await session.scalars(select(Collection))}
    existing_keys = set(await session.scalars(select(Book.key)))
    inserted_count = 0
    for order, definition in enumerate(structure["books"]):
        if definition["key"] in existing_keys:
            continue
        editorial = read_data_file("editorial")["books"][definition["key"]]
        words = structure["label_kinds"][editorial["label_kind"]]
        book = Book(
            key=definition["key"],
            collection=collections_by_kind[definition["collection_kind"]],
            order=order,
            title_he=definition["title_he"],
            description_he=editorial["description_he"],
            unit_singular_he=words["singular_he"],
            unit_plural_he=words["plural_he"],
            editions=[
                BookEdition(edition=name) for name in editorial.get("editions", ["standard"])
            ],
        )
        session.add(book)
        await session.flush()
        await save_tree(session, book, create_book_tree(definition))
        inserted_count += 1
    return inserted_count


async def insert_missing_schedules(session: AsyncSession) -> int:
    editorial = read_data_file("editorial")
    descriptions = editorial["worldwide_schedule_descriptions"]
    rows = [
        {**schedule, "is_worldwide": True, "description_he": descriptions[schedule["key"]]}
        for schedule in read_data_file("schedules")
    ] + [OWN_SCHEDULE_DEFAULTS | schedule for schedule in editorial["own_schedules"]]
    book_ids = {book.key: book.id for book in await session.scalars(select(Book))}
    for row in rows:
        row["book_id"] = book_ids[row.pop("book_key")]
        row["start_date"] = date.fromisoformat(row["start_date"])
        row["skip_dates"] = [date.fromisoformat(value) for value in row["skip_dates"]]
    return await insert_missing_rows(session, Schedule, rows)


async def load_catalog(session: AsyncSession) -> InsertedCounts:
    await lock_catalog(session)
    editorial = read_data_file("editorial")
    collection_rows = [
        {"kind": kind, "title_he": title, "order": order}
        for order, (kind, title) in enumerate(editorial["collections"].items())
    ]
    counts = InsertedCounts(
        collections=await insert_missing_rows(session, Collection, collection_rows),
        books=await insert_missing_books(session),
        schedules=await insert_missing_schedules(session),
        achievements=await insert_missing_rows(session, Achievement, editorial["achievements"]),
    )
    if counts != InsertedCounts(0, 0, 0, 0):
        await record_public_change(session)
    return counts
