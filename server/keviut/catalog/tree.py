"""A book's units as an in-memory tree. Every change to units is load, modify, save."""

import re
from collections.abc import Container, Iterator
from dataclasses import dataclass, field
from itertools import count
from typing import Any, Self
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.hebrew import format_hebrew_numeral
from keviut.catalog.models import Book, Unit, create_version
from keviut.database import equals_any

PATH_SEPARATOR = " › "
MAX_SLUG_LENGTH = 80
MAX_KEY_LENGTH = 300
MAX_UNIT_COUNT = 20_000


@dataclass(eq=False)
class Node:
    """The root stands for the book, and has no row in `units`."""

    key: str
    label_he: str
    is_leaf: bool = False
    is_listed: bool = True
    number: int | None = None
    last_number: int | None = None
    id: UUID = field(default_factory=uuid4)
    parent: Self | None = field(default=None, repr=False)
    children: list[Self] = field(default_factory=list, repr=False)

    @property
    def slug(self) -> str:
        return self.key.rpartition("/")[2]

    @property
    def path_he(self) -> str:
        if self.parent is None or self.parent.parent is None:
            return self.label_he
        return self.parent.path_he + PATH_SEPARATOR + self.label_he

    @property
    def is_visible(self) -> bool:
        return self.is_listed and (self.parent is None or self.parent.is_visible)

    def add_child(self, child: Self, index: int | None = None) -> Self:
        child.parent = self
        self.children.insert(len(self.children) if index is None else index, child)
        return child

    def iterate_subtree(self) -> Iterator[Self]:
        """Yield this node and its descendants, depth-first."""
        yield self
        for child in self.children:
            yield from child.iterate_subtree()

    def list_leaves(self) -> list[Self]:
        return [node for node in self.iterate_subtree() if node.is_leaf]


def create_slug(title_en: str) -> str:
    words = re.findall(r"[a-z0-9]+", title_en.lower().replace("'", ""))
    return "-".join(words)[:MAX_SLUG_LENGTH]


def create_named_key(parent: Node, title_en: str, used_keys: Container[str]) -> str:
    """A unit without an English title gets an unused slug of the form `section-N`."""
    if slug := create_slug(title_en):
        return f"{parent.key}/{slug}"
    keys = (f"{parent.key}/section-{number}" for number in count(len(parent.children) + 1))
    return next(key for key in keys if key not in used_keys)


def create_numbered_leaf(parent: Node, leaf_word: str, number: int, last_number: int) -> Node:
    numerals = "–".join(map(format_hebrew_numeral, sorted({number, last_number})))
    return Node(
        f"{parent.key}/{number}",
        f"{leaf_word} {numerals}",
        is_leaf=True,
        number=number,
        last_number=last_number,
    )


def find_number_index(parent: Node, number: int) -> int | None:
    """Return the index that keeps the numbered leaves of `parent` in order; None means the end."""
    insertion_index = None
    for index in reversed(range(len(parent.children))):
        if sibling_number := parent.children[index].number:
            if sibling_number < number:
                return index + 1
            insertion_index = index
    return insertion_index


def list_covered_numbers(parent: Node) -> set[int]:
    return {
        number
        for child in parent.children
        if child.number and child.last_number
        for number in range(child.number, child.last_number + 1)
    }


async def fetch_unit_rows(session: AsyncSession, book: Book) -> dict[UUID, dict[str, Any]]:
    statement = select(Unit.__table__).where(Unit.book_id == book.id)
    return {row["id"]: dict(row) for row in (await session.execute(statement)).mappings()}


async def load_tree(session: AsyncSession, book: Book) -> Node:
    columns = (Unit.key, Unit.label_he, Unit.is_leaf, Unit.is_listed, Unit.number, Unit.last_number)
    rows = await session.execute(
        select(Unit.id, Unit.parent_id, *columns).filter_by(book_id=book.id).order_by(Unit.position)
    )
    root = Node(book.key, book.title_he)
    nodes_by_id: dict[UUID | None, Node] = {None: root}
    for unit_id, parent_id, key, label_he, is_leaf, is_listed, number, last_number in rows.all():
        node = Node(key, label_he, is_leaf, is_listed, number, last_number, unit_id)
        nodes_by_id[unit_id] = nodes_by_id[parent_id].add_child(node)
    return root


def create_unit_rows(book: Book, root: Node) -> Iterator[dict[str, Any]]:
    seq = 0
    for position, node in enumerate(root.iterate_subtree()):
        if node.parent is None:
            continue
        yield {
            "id": node.id,
            "book_id": book.id,
            "parent_id": None if node.parent is root else node.parent.id,
            "key": node.key,
            "label_he": node.label_he,
            "is_leaf": node.is_leaf,
            "is_listed": node.is_listed,
            "number": node.number,
            "last_number": node.last_number,
            "position": position,
            "seq": seq,
            "leaf_count": len(node.list_leaves()),
            "is_visible": node.is_visible,
            "path_he": node.path_he,
        }
        seq += node.is_leaf


async def save_tree(session: AsyncSession, book: Book, root: Node) -> None:
    """Make the book's units equal to `root`, writing only the rows that differ."""
    stored_rows = await fetch_unit_rows(session, book)
    rows = list(create_unit_rows(book, root))
    deleted_ids = stored_rows.keys() - {row["id"] for row in rows}
    new_rows = [row for row in rows if row["id"] not in stored_rows]
    changed_rows = [row for row in rows if stored_rows.get(row["id"], row) != row]

    if deleted_ids:
        await session.execute(delete(Unit).where(equals_any(Unit.id, deleted_ids)))
    if new_rows:
        await session.execute(insert(Unit).execution_options(render_nulls=True), new_rows)
    if changed_rows:
        await session.execute(update(Unit), changed_rows)
    if deleted_ids or new_rows or changed_rows:
        leaves = root.list_leaves()
        book.unit_count = len(leaves)
        book.listed_unit_count = sum(leaf.is_visible for leaf in leaves)
        book.units_version = create_version()
