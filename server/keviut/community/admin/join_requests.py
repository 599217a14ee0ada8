from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from keviut.admin.audit import Audit
from keviut.admin.editing import apply_changes
from keviut.admin.listing import Page, fetch_page
from keviut.community.admin.schemas import (
    JoinRequestItem,
    JoinRequestPatch,
    JoinRequestQuery,
)
from keviut.community.models import JoinRequest
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise

router = APIRouter(prefix="/join-requests")


@router.get("")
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


@router.get("/{request_id}")
async def get_join_request(request_id: UUID, session: DatabaseSession) -> JoinRequestItem:
    return JoinRequestItem.model_validate(await get_or_raise(session, JoinRequest, request_id))


@router.patch("/{request_id}")
async def update_join_request(
    request_id: UUID, body: JoinRequestPatch, session: DatabaseSession, audit: Audit
) -> JoinRequestItem:
    request = await get_or_raise(session, JoinRequest, request_id, for_update=True)
    if changes := apply_changes(request, body):
        label = request.membership_title_he
        audit.record("update", "join-requests", request.id, label=label, details=changes)
    return JoinRequestItem.model_validate(request)


@router.delete("/{request_id}", status_code=204)
async def delete_join_request(request_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    """The audit entry names only the membership, so no personal data remains."""
    request = await get_or_raise(session, JoinRequest, request_id, for_update=True)
    await session.delete(request)
    audit.record("delete", "join-requests", request.id, label=request.membership_title_he)
