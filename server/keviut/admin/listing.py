"""Pagination, sorting, search and partial updates shared by the /admin resources."""

from collections.abc import Mapping, Sequence
from typing import Any, Generic, Literal, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    func,
    inspect,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.database import Base
from keviut.errors import ApiError, NotFoundError

MAX_PAGE_SIZE = 1000

Item = TypeVar("Item", bound=BaseModel)
Model = TypeVar("Model", bound=Base)


class ListQuery(BaseModel):
    """Subclass it to add a resource's filters."""

    page: int = Field(default=1, ge=1, le=1_000_000)
    per_page: int = Field(default=25, ge=1, le=MAX_PAGE_SIZE)
    sort: str | None = Field(default=None, max_length=50)
    order: Literal["asc", "desc"] = "asc"
    q: str = Field(default="", max_length=100)


class Page(BaseModel, Generic[Item]):
    items: list[Item]
    total: int


class PatchModel(BaseModel):
    """A partial update: an omitted field stays unchanged, and unknown fields are ignored.

    Declare a field that may be omitted but not null as `name: str = OMITTED`.
    """

    model_config = ConfigDict(str_strip_whitespace=True)


OMITTED: Any = Field(default_factory=lambda: None)


def apply_changes(row: object, patch: BaseModel) -> dict[str, Any]:
    """Assign the fields that `patch` sets. Return `{field: {from, to}}` for those that changed."""
    changes = {}
    for name, value in patch.model_dump(exclude_unset=True).items():
        if getattr(row, name) != value:
            changes[name] = {"from": getattr(row, name), "to": value}
            setattr(row, name, value)
    return changes


async def get_or_raise(
    session: AsyncSession, model: type[Model], row_id: object, *, for_update: bool = False
) -> Model:
    row = await session.get(model, row_id, with_for_update=for_update, populate_existing=for_update)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


def build_search_condition(
    text: str, search_columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """True for the rows in which each word of `text` occurs in one of `search_columns`."""
    conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in search_columns))
        for word in (text.split() if search_columns else ())
    ]
    return and_(true(), *conditions)


def apply_search(
    statement: Select[Any], text: str, search_columns: Sequence[SQLColumnExpression[Any]]
) -> Select[Any]:
    return statement.where(build_search_condition(text, search_columns))


async def fetch_page(
    session: AsyncSession,
    statement: Select[Any],
    query: ListQuery,
    item_class: type[Item],
    *,
    sort_columns: Mapping[str, SQLColumnExpression[Any]],
    search_columns: Sequence[SQLColumnExpression[Any]] = (),
) -> Page[Item]:
    """Run `statement`, which selects one entity. The first of `sort_columns` is the default."""
    [primary_key] = inspect(statement.column_descriptions[0]["entity"]).primary_key
    columns_by_name = {**sort_columns, "id": primary_key}
    sort_name = query.sort or next(iter(columns_by_name))
    if sort_name not in columns_by_name:
        message = f"sort={sort_name!r} is not one of {', '.join(columns_by_name)}"
        raise ApiError(422, "invalid_request", message)

    statement = apply_search(statement, query.q, search_columns)
    total = await session.scalar(select(func.count()).select_from(statement.subquery()))
    sort_column = columns_by_name[sort_name]
    rows = await session.scalars(
        statement.order_by(sort_column.desc() if query.order == "desc" else sort_column)
        .order_by(primary_key)
        .offset((query.page - 1) * query.per_page)
        .limit(query.per_page)
    )
    items = [item_class.model_validate(row, from_attributes=True) for row in rows]
    return Page(items=items, total=total or 0)
