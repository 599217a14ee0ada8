"""Memberships and their join requests."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from keviut.admin.audit import Audit
from keviut.admin.listing import Page, apply_changes, fetch_page, get_or_raise
from keviut.community.admin_schemas import (
    JoinRequestItem,
    JoinRequestPatch,
    JoinRequestQuery,
    MembershipCreate,
    MembershipPatch,
    MembershipQuery,
)
from keviut.community.changes import record_change
from keviut.community.models import JoinRequest, Membership
from keviut.community.schemas import MembershipItem
from keviut.database import DatabaseSession

router = APIRouter()


@router.get("/memberships")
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


@router.post("/memberships", status_code=201)
async def create_membership(
    body: MembershipCreate, session: DatabaseSession, audit: Audit
) -> MembershipItem:
    membership = Membership(**body.model_dump())
    session.add(membership)
    await session.flush()
    record_change(audit, "create", "memberships", membership.id, membership.title_he)
    return MembershipItem.model_validate(membership)


@router.get("/memberships/{membership_id}")
async def get_membership(membership_id: UUID, session: DatabaseSession) -> MembershipItem:
    return MembershipItem.model_validate(await get_or_raise(session, Membership, membership_id))


@router.patch("/memberships/{membership_id}")
async def update_membership(
    membership_id: UUID, body: MembershipPatch, session: DatabaseSession, audit: Audit
) -> MembershipItem:
    membership = await get_or_raise(session, Membership, membership_id, for_update=True)
    if changes := apply_changes(membership, body):
        record_change(audit, "update", "memberships", membership.id, membership.title_he, changes)
    return MembershipItem.model_validate(membership)


@router.delete("/memberships/{membership_id}", status_code=204)
async def delete_membership(membership_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """Also deletes the membership's join requests."""
    membership = await get_or_raise(session, Membership, membership_id, for_update=True)
    await session.delete(membership)
    record_change(audit, "delete", "memberships", membership.id, membership.title_he)


@router.get("/join-requests")
async def list_join_requests(
    query: Annotated[JoinRequestQuery, Query()], session: DatabaseSession
) -> Page[JoinRequestItem]:
    filters = query.model_dump(include={"membership_id", "is_handled"}, exclude_none=True)
    return await fetch_page(
        session,
        select(JoinRequest).filter_by(**filters),
        query,
        JoinRequestItem,
        sort_columns={
            "created_at": JoinRequest.created_at,
            "name": JoinRequest.name,
            "contact": JoinRequest.contact,
            "is_handled": JoinRequest.is_handled,
            "membership_title_he": JoinRequest.membership_title_he,
        },
        search_columns=[JoinRequest.name, JoinRequest.contact],
    )


@router.get("/join-requests/{request_id}")
async def get_join_request(request_id: UUID, session: DatabaseSession) -> JoinRequestItem:
    return JoinRequestItem.model_validate(await get_or_raise(session, JoinRequest, request_id))


@router.patch("/join-requests/{request_id}")
async def update_join_request(
    request_id: UUID, body: JoinRequestPatch, session: DatabaseSession, audit: Audit
) -> JoinRequestItem:
    request = await get_or_raise(session, JoinRequest, request_id, for_update=True)
    if changes := apply_changes(request, body):
        label = request.membership_title_he
        audit.record("update", "join-requests", request.id, label=label, details=changes)
    return JoinRequestItem.model_validate(request)


@router.delete("/join-requests/{request_id}", status_code=204)
async def delete_join_request(request_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """The audit entry names only the membership, so no personal data remains."""
    request = await get_or_raise(session, JoinRequest, request_id, for_update=True)
    await session.delete(request)
    audit.record("delete", "join-requests", request.id, label=request.membership_title_he)
