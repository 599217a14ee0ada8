"""Pagination, sorting and search of the /admin lists."""

from collections.abc import Mapping, Sequence
from typing import Any, Generic, Literal, TypeVar

from pydantic import BaseModel, Field
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    func,
    inspect,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.errors import ApiError
from keviut.schemas import RowModel
from keviut.text_input import remove_format_characters

MAX_PAGE_SIZE = 1000
# Search treats a geresh, a gershayim and typographic quotes as a keyboard's quotes.
QUOTE_REPLACEMENTS = ("׳‘’״“”", "'''" + '"""')

Item = TypeVar("Item", bound=RowModel)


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


def build_search_condition(
    text: str, search_columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """True for the rows in which each word of `text` occurs in one of `search_columns`."""
    columns = [func.translate(column, *QUOTE_REPLACEMENTS, type_=Text) for column in search_columns]
    words = remove_format_characters(text).translate(str.maketrans(*QUOTE_REPLACEMENTS)).split()
    conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in (words if columns else ())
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
    items = [item_class.model_validate(row) for row in rows]
    return Page(items=items, total=total or 0)
