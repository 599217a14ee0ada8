from fastapi import APIRouter

from keviut.analytics import service
from keviut.analytics.schemas import EventCounts
from keviut.rate_limits import ClientAddress, enforce_rate_limit_if_available

router = APIRouter(tags=["analytics"])


@router.post("/analytics", status_code=204)
async def count_events(body: EventCounts, client_address: ClientAddress) -> None:
    """Add to today's anonymous counters. Nothing about the caller is stored with them."""
    await enforce_rate_limit_if_available("analytics", client_address, "120/minute")
    await service.add_event_counts(body.counts)
