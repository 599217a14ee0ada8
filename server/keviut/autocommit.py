"""Single statements outside a transaction block, which saves BEGIN and COMMIT round trips."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import CursorResult, Executable

from keviut.database import get_autocommit_engine


async def execute_autocommit(
    statement: Executable, parameters: Mapping[str, Any] | None = None
) -> CursorResult[Any]:
    """Execute and commit `statement`. The connection is back in the pool on return."""
    async with get_autocommit_engine().connect() as connection:
        return await connection.execute(statement, parameters)
