"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

from keviut.connections import check_database, check_redis
from keviut.errors import ApiError
from keviut.settings import ConfigurationError

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> Health:
    """The process is running. No other service is contacted."""
    return Health(status="ok")


@router.get("/health/ready")
async def get_readiness() -> Health:
    """503 without PostgreSQL. `degraded` without Redis, since catalog and sync still work."""
    try:
        await check_database()
    except ConfigurationError:
        raise ApiError(503, "service_unavailable", "PostgreSQL is unreachable") from None
    try:
        await check_redis()
    except ConfigurationError:
        return Health(status="degraded")
    return Health(status="ok")
