from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from keviut.community.models import CommunityClass, GroupLink, JoinRequest, Membership
from keviut.community.schemas import ClassItem, GroupLinkItem, JoinRequestCreate, MembershipItem
from keviut.database import DatabaseSession
from keviut.errors import ApiError, NotFoundError
from keviut.rate_limits import ClientAddress, enforce_rate_limit

JOIN_RATE_LIMIT = "20/hour"

router = APIRouter(tags=["community"])


@router.get("/classes")
async def list_classes(session: DatabaseSession) -> list[ClassItem]:
    """Ordered by weekday and time. The device sorts by distance, so it sends no position."""
    classes = await session.execute(
        select(CommunityClass.__table__).order_by(
            CommunityClass.weekday, CommunityClass.time, CommunityClass.id
        )
    )
    return [ClassItem.model_validate(row) for row in classes]


@router.get("/memberships")
async def list_memberships(session: DatabaseSession) -> list[MembershipItem]:
    """Open memberships only."""
    memberships = await session.scalars(
        select(Membership).where(Membership.open).order_by(Membership.title_he)
    )
    return [MembershipItem.model_validate(row) for row in memberships]


@router.post("/memberships/{membership_id}/join-requests", status_code=204)
async def create_join_request(
    membership_id: UUID, body: JoinRequestCreate, address: ClientAddress, session: DatabaseSession
) -> None:
    """A repeated request creates no second row. It becomes unhandled again."""
    await enforce_rate_limit("join-request", address, JOIN_RATE_LIMIT)
    membership = await session.get(Membership, membership_id, with_for_update={"read": True})
    if membership is None:
        raise NotFoundError("Membership", membership_id)
    if not membership.open:
        raise ApiError(409, "membership_closed", f"Membership {membership_id} is closed")
    await session.execute(
        insert(JoinRequest)
        .values(**body.model_dump(), membership_id=membership_id, created_at=datetime.now(UTC))
        .on_conflict_do_update(
            index_elements=["membership_id", "contact", "name"], set_={"is_handled": False}
        )
    )


@router.get("/group-links")
async def list_group_links(session: DatabaseSession) -> list[GroupLinkItem]:
    links = await session.scalars(select(GroupLink).order_by(GroupLink.theme_he))
    return [GroupLinkItem.model_validate(row) for row in links]
