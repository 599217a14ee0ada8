from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

import anyio.to_thread
from fastapi import APIRouter, Query
from pydantic import BaseModel, Field
from sqlalchemy import SQLColumnExpression, func, select

from keviut.admin.audit import Audit
from keviut.admin.csv_import import CSV_REQUEST_BODY, CsvBody
from keviut.admin.editing import OMITTED, PatchModel, apply_changes
from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.catalog.admin.fields import EnglishTitle, LeafNumber, Seq
from keviut.catalog.admin.tree_edit import TreeChange, TreeEdit, is_too_deep
from keviut.catalog.admin.tree_import import import_units
from keviut.catalog.models import Book, Lesson, Unit
from keviut.catalog.tree import Node, create_named_key, find_number_index, list_covered_numbers
from keviut.database import DatabaseSession
from keviut.errors import ApiError
from keviut.lookups import get_or_raise
from keviut.schemas import RowModel
from keviut.text_input import Title

MAX_SEQ_FILTER_COUNT = 500
# The path as stored and without quotes, so that יב finds י״ב.
UNIT_SEARCH_COLUMNS: list[SQLColumnExpression[Any]] = [
    Unit.path_he,
    func.translate(Unit.path_he, "׳״", ""),
    Unit.key,
]

router = APIRouter()


class UnitItem(RowModel):
    id: UUID
    book_id: UUID
    parent_id: UUID | None
    key: str
    label_he: str
    path_he: str
    is_leaf: bool
    is_listed: bool
    is_visible: bool
    seq: int
    leaf_count: int
    number: int | None


class LeafItem(RowModel):
    id: UUID
    key: str
    seq: int
    path_he: str
    is_visible: bool
    published_at: datetime | None = Field(description="The earliest among the editions")


class UnitQuery(ListQuery):
    book_id: UUID | None = None
    parent_id: UUID | None = None
    is_leaf: bool | None = None
    is_top_level: bool = False


class UnitCreate(BaseModel):
    book_id: UUID
    parent_id: UUID | None = None
    label_he: Title
    is_leaf: bool
    title_en: EnglishTitle | None = None
    number: LeafNumber | None = None
    before_unit_id: UUID | None = None


class UnitPatch(PatchModel):
    label_he: Title = OMITTED
    is_listed: bool = OMITTED


def add_unit(edit: TreeEdit, body: UnitCreate) -> Node:
    parent = edit.original_nodes.get(body.parent_id or edit.root.id)
    if parent is None or parent.is_leaf:
        raise ApiError(
            422, "invalid_parent", f"parent_id {body.parent_id} is not a branch of the book"
        )
    if body.is_leaf and body.number:
        node = Node(
            f"{parent.key}/{body.number}",
            body.label_he,
            True,
            number=body.number,
            last_number=body.number,
        )
        index = find_number_index(parent, body.number)
    else:
        key = create_named_key(
            parent, body.title_en or "", {child.key for child in parent.children}
        )
        node = Node(key, body.label_he, body.is_leaf)
        index = None

    if is_too_deep(node):
        raise ApiError(422, "invalid_parent", f"Unit {node.key} would be nested too deeply")
    if node.number in list_covered_numbers(parent) or any(
        sibling.key == node.key or sibling.label_he == node.label_he for sibling in parent.children
    ):
        raise ApiError(409, "duplicate_unit", f"{parent.key} has a unit with that name or number")
    if body.before_unit_id:
        sibling_ids = [sibling.id for sibling in parent.children]
        if body.before_unit_id not in sibling_ids:
            raise ApiError(422, "invalid_parent", f"before_unit_id is not a child of {parent.key}")
        index = sibling_ids.index(body.before_unit_id)
    return parent.add_child(node, index)


@router.get("/units")
async def list_units(
    query: Annotated[UnitQuery, Query()], session: DatabaseSession
) -> Page[UnitItem]:
    filters = query.model_dump(include={"book_id", "parent_id", "is_leaf"}, exclude_none=True)
    statement = select(Unit).filter_by(**filters)
    return await fetch_page(
        session,
        statement.filter_by(parent_id=None) if query.is_top_level else statement,
        query,
        UnitItem,
        sort_columns={"position": Unit.position, "seq": Unit.seq, "label_he": Unit.label_he},
        search_columns=UNIT_SEARCH_COLUMNS,
    )


@router.get("/units/{unit_id}")
async def get_unit(unit_id: UUID, session: DatabaseSession) -> UnitItem:
    return UnitItem.model_validate(await get_or_raise(session, Unit, unit_id))


@router.post("/units")
async def create_unit(
    body: UnitCreate, session: DatabaseSession, audit: Audit, dry_run: bool = False
) -> TreeChange:
    edit = await TreeEdit.begin(session, body.book_id)
    node = add_unit(edit, body)
    change = await edit.validate()
    if not dry_run:
        await edit.save()
        change.unit_id = node.id
        audit.record("create", "units", node.id, label=node.path_he, details={"key": node.key})
    return change


@router.patch("/units/{unit_id}")
async def update_unit(
    unit_id: UUID, patch: UnitPatch, session: DatabaseSession, audit: Audit
) -> UnitItem:
    """The key never changes, so progress and links survive a new label."""
    edit, node = await TreeEdit.begin_at_unit(session, unit_id)
    changes = apply_changes(node, patch)
    if node.is_leaf and not node.is_listed:
        raise ApiError(
            422, "unit_is_leaf", f"Only a branch can be unlisted, and {node.key} is a leaf"
        )
    if changes:
        await edit.save()
        audit.record("update", "units", node.id, label=node.path_he, details=changes)
    return await get_unit(unit_id, session)


@router.delete("/units/{unit_id}")
async def delete_unit(
    unit_id: UUID, session: DatabaseSession, audit: Audit, dry_run: bool = False
) -> TreeChange:
    """Also deletes the unit's descendants."""
    edit, node = await TreeEdit.begin_at_unit(session, unit_id)
    (node.parent or edit.root).children.remove(node)
    change = await edit.validate()
    if not dry_run:
        await edit.save()
        details = {"key": node.key, "deleted_count": change.deleted_count}
        audit.record("delete", "units", node.id, label=node.path_he, details=details)
    return change


@router.post("/books/{book_id}/units/import", openapi_extra=CSV_REQUEST_BODY)
async def import_book_units(
    book_id: UUID, content: CsvBody, session: DatabaseSession, audit: Audit, dry_run: bool = False
) -> TreeChange:
    edit = await TreeEdit.begin(session, book_id)
    await anyio.to_thread.run_sync(import_units, edit.root, content, edit.book.unit_singular_he)
    change = await edit.validate()
    if change.created_count and not dry_run:
        await edit.save()
        details = {"created_count": change.created_count}
        audit.record("import", "books", book_id, label=edit.book.title_he, details=details)
    return change


@router.get("/books/{book_id}/leaves")
async def list_book_leaves(
    book_id: UUID,
    session: DatabaseSession,
    seq: Annotated[list[Seq] | None, Query(max_length=MAX_SEQ_FILTER_COUNT)] = None,
) -> list[LeafItem]:
    """The book's leaves in seq order, or only those with the given seqs."""
    await get_or_raise(session, Book, book_id)
    statement = (
        select(Unit.id, Unit.key, Unit.seq, Unit.path_he, Unit.is_visible)
        .add_columns(func.min(Lesson.published_at).label("published_at"))
        .outerjoin(Lesson)
        .where(Unit.book_id == book_id, Unit.is_leaf)
        .group_by(Unit.id)
        .order_by(Unit.seq)
    )
    rows = await session.execute(statement.where(Unit.seq.in_(seq)) if seq else statement)
    return [LeafItem.model_validate(row) for row in rows]
