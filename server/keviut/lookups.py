"""Reading one row, or raising a 404."""

from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.database import Base
from keviut.errors import NotFoundError

Model = TypeVar("Model", bound=Base)


async def get_or_raise(
    session: AsyncSession, model: type[Model], row_id: object, *, for_update: bool = False
) -> Model:
    row = await session.get(model, row_id, with_for_update=for_update, populate_existing=for_update)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


async def fetch_or_raise(
    session: AsyncSession, statement: Select[Model], identifier: object
) -> Model:
    """Return the first row of `statement`. The error names its model and `identifier`."""
    row = await session.scalar(statement)
    if row is None:
        raise NotFoundError(statement.column_descriptions[0]["name"], identifier)
    return row
