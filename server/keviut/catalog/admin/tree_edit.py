"""One structural change to a book's unit tree, which can be previewed before it is saved."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.admin.guards import check_schedule_range, check_units_are_deletable
from keviut.catalog.changes import lock_catalog, record_public_change
from keviut.catalog.models import Book, Schedule, Unit
from keviut.catalog.tree import MAX_KEY_LENGTH, MAX_UNIT_COUNT, Node, load_tree, save_tree
from keviut.errors import ApiError, NotFoundError
from keviut.lookups import get_or_raise
from keviut.schemas import RowModel

MAX_DEPTH = 6


class LeafSummary(RowModel):
    key: str
    path_he: str


class TreeChange(BaseModel):
    """A leaf's index in either list is its seq, from which a client computes shifted dates."""

    created_count: int
    deleted_count: int
    unit_id: UUID | None = None
    leaves_before: list[LeafSummary]
    leaves_after: list[LeafSummary]


def is_too_deep(node: Node) -> bool:
    return node.key.count("/") > MAX_DEPTH or len(node.key) > MAX_KEY_LENGTH


def summarize_leaves(root: Node) -> list[LeafSummary]:
    return [LeafSummary.model_validate(leaf) for leaf in root.list_leaves()]


@dataclass(frozen=True)
class TreeEdit:
    session: AsyncSession
    book: Book
    root: Node
    original_nodes: dict[UUID, Node]
    original_leaves: list[LeafSummary]

    @classmethod
    async def begin(cls, session: AsyncSession, book_id: UUID) -> Self:
        await lock_catalog(session)
        book = await get_or_raise(session, Book, book_id)
        root = await load_tree(session, book)
        nodes = {node.id: node for node in root.iterate_subtree()}
        return cls(session, book, root, nodes, summarize_leaves(root))

    @classmethod
    async def begin_at_unit(cls, session: AsyncSession, unit_id: UUID) -> tuple[Self, Node]:
        await lock_catalog(session)
        book_id = await session.scalar(select(Unit.book_id).filter_by(id=unit_id))
        if book_id is None:
            raise NotFoundError("Unit", unit_id)
        edit = await cls.begin(session, book_id)
        return edit, edit.original_nodes[unit_id]

    async def validate(self) -> TreeChange:
        """Raise an `ApiError` if the modified `root` cannot be saved; otherwise describe it."""
        keys = {node.key for node in self.root.iterate_subtree()}
        if len(keys) > MAX_UNIT_COUNT:
            message = f"A book must have fewer than {MAX_UNIT_COUNT} units"
            raise ApiError(422, "too_many_units", message)
        original_keys = {node.key for node in self.original_nodes.values()}
        leaves = summarize_leaves(self.root)
        if deleted_keys := original_keys - keys:
            await check_units_are_deletable(self.session, deleted_keys)
            for schedule in await self.session.scalars(
                select(Schedule).filter_by(book_id=self.book.id)
            ):
                check_schedule_range(schedule.seq_overrides, len(leaves))
        return TreeChange(
            created_count=len(keys - original_keys),
            deleted_count=len(deleted_keys),
            leaves_before=self.original_leaves,
            leaves_after=leaves,
        )

    async def save(self) -> None:
        await save_tree(self.session, self.book, self.root)
        await record_public_change(self.session)
