"""Partial updates and unique-constraint conflicts of the /admin resources."""

from typing import Any

from pydantic import BaseModel, Field
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.errors import ApiError

OMITTED: Any = Field(default_factory=lambda: None)


class PatchModel(BaseModel):
    """A partial update: an omitted field stays unchanged, and unknown fields are ignored.

    Declare a field that may be omitted but not null as `name: str = OMITTED`.
    """


def apply_changes(row: object, patch: BaseModel) -> dict[str, Any]:
    """Assign the fields that `patch` sets. Return `{field: {from, to}}` for those that changed."""
    changes = {}
    for name, value in patch.model_dump(exclude_unset=True).items():
        if getattr(row, name) != value:
            changes[name] = {"from": getattr(row, name), "to": value}
            setattr(row, name, value)
    return changes


async def flush_or_raise_conflict(session: AsyncSession, code: str, message: str) -> None:
    """Write the pending changes, and report a violated constraint as a 409 with `code`."""
    try:
        await session.flush()
    except IntegrityError:
        raise ApiError(409, code, message) from None
