from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from keviut.admin.audit import Audit
from keviut.admin.editing import apply_changes
from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.community.admin.changes import record_change
from keviut.community.admin.schemas import GroupLinkCreate, GroupLinkPatch
from keviut.community.models import GroupLink
from keviut.community.schemas import GroupLinkItem
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise

router = APIRouter(prefix="/group-links")


@router.get("")
async def list_admin_group_links(
    query: Annotated[ListQuery, Query()], session: DatabaseSession
) -> Page[GroupLinkItem]:
    return await fetch_page(
        session,
        select(GroupLink),
        query,
        GroupLinkItem,
        sort_columns={"theme_he": GroupLink.theme_he, "url": GroupLink.url},
        search_columns=[GroupLink.theme_he, GroupLink.url],
    )


@router.post("", status_code=201)
async def create_group_link(
    body: GroupLinkCreate, session: DatabaseSession, audit: Audit
) -> GroupLinkItem:
    link = GroupLink(**body.model_dump())
    session.add(link)
    await session.flush()
    record_change(audit, "create", "group-links", link.id, link.theme_he, {"url": link.url})
    return GroupLinkItem.model_validate(link)


@router.get("/{link_id}")
async def get_group_link(link_id: UUID, session: DatabaseSession) -> GroupLinkItem:
    return GroupLinkItem.model_validate(await get_or_raise(session, GroupLink, link_id))


@router.patch("/{link_id}")
async def update_group_link(
    link_id: UUID, body: GroupLinkPatch, session: DatabaseSession, audit: Audit
) -> GroupLinkItem:
    link = await get_or_raise(session, GroupLink, link_id, for_update=True)
    if changes := apply_changes(link, body):
        record_change(audit, "update", "group-links", link.id, link.theme_he, changes)
    return GroupLinkItem.model_validate(link)


@router.delete("/{link_id}", status_code=204)
async def delete_group_link(link_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    link = await get_or_raise(session, GroupLink, link_id, for_update=True)
    await session.delete(link)
    record_change(audit, "delete", "group-links", link.id, link.theme_he)
