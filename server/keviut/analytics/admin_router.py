from typing import Annotated

from fastapi import APIRouter, Query

from keviut.analytics import service
from keviut.analytics.schemas import DailyCounts
from keviut.database import DatabaseSession

router = APIRouter()


@router.get("/analytics")
async def list_daily_counts(
    session: DatabaseSession, days: Annotated[int, Query(ge=1, le=366)] = 30
) -> list[DailyCounts]:
    """Return every counter for each of the last `days` Israel dates, oldest first."""
    return await service.read_daily_counts(session, days)
