from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from keviut.admin.audit import Audit
from keviut.admin.editing import apply_changes
from keviut.admin.listing import Page, fetch_page
from keviut.community.admin.changes import record_change
from keviut.community.admin.schemas import (
    MembershipCreate,
    MembershipPatch,
    MembershipQuery,
)
from keviut.community.models import Membership
from keviut.community.schemas import MembershipItem
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise

router = APIRouter(prefix="/memberships")


@router.get("")
async def list_admin_memberships(
    query: Annotated[MembershipQuery, Query()], session: DatabaseSession
) -> Page[MembershipItem]:
    return await fetch_page(
        session,
        select(Membership).filter_by(**query.model_dump(include={"open"}, exclude_none=True)),
        query,
        MembershipItem,
        sort_columns={"title_he": Membership.title_he, "open": Membership.open},
        search_columns=[Membership.title_he, Membership.description_he],
    )


@router.post("", status_code=201)
async def create_membership(
    body: MembershipCreate, session: DatabaseSession, audit: Audit
) -> MembershipItem:
    membership = Membership(**body.model_dump())
    session.add(membership)
    await session.flush()
    record_change(audit, "create", "memberships", membership.id, membership.title_he)
    return MembershipItem.model_validate(membership)


@router.get("/{membership_id}")
async def get_membership(membership_id: UUID, session: DatabaseSession) -> MembershipItem:
    return MembershipItem.model_validate(await get_or_raise(session, Membership, membership_id))


@router.patch("/{membership_id}")
async def update_membership(
    membership_id: UUID, body: MembershipPatch, session: DatabaseSession, audit: Audit
) -> MembershipItem:
    membership = await get_or_raise(session, Membership, membership_id, for_update=True)
    if changes := apply_changes(membership, body):
        record_change(audit, "update", "memberships", membership.id, membership.title_he, changes)
    return MembershipItem.model_validate(membership)


@router.delete("/{membership_id}", status_code=204)
async def delete_membership(membership_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """Also deletes the membership's join requests."""
    membership = await get_or_raise(session, Membership, membership_id, for_update=True)
    await session.delete(membership)
    record_change(audit, "delete", "memberships", membership.id, membership.title_he)
