"""The read-only audit log."""

from datetime import datetime
from typing import Annotated, Any

from fastapi import APIRouter, Path, Query
from pydantic import Field
from sqlalchemy import select

from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.admin.models import AuditEntry
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise
from keviut.schemas import RowModel

MAX_ENTRY_ID = 10**15

router = APIRouter(prefix="/audit-entries")


class AuditEntryItem(RowModel):
    id: int
    created_at: datetime
    editor_email: str | None
    action: str
    resource: str
    resource_id: str | None
    label: str
    details: dict[str, Any]


class AuditEntryQuery(ListQuery):
    action: str | None = Field(default=None, max_length=50)
    resource: str | None = Field(default=None, max_length=50)
    resource_id: str | None = Field(default=None, max_length=50)


@router.get("")
async def list_audit_entries(
    query: Annotated[AuditEntryQuery, Query()], session: DatabaseSession
) -> Page[AuditEntryItem]:
    filters = query.model_dump(include={"action", "resource", "resource_id"}, exclude_none=True)
    return await fetch_page(
        session,
        select(AuditEntry).filter_by(**filters),
        query,
        AuditEntryItem,
        sort_columns={
            "created_at": AuditEntry.created_at,
            "editor_email": AuditEntry.editor_email,
            "action": AuditEntry.action,
            "resource": AuditEntry.resource,
        },
        search_columns=[AuditEntry.label, AuditEntry.editor_email],
    )


@router.get("/{entry_id}")
async def get_audit_entry(
    entry_id: Annotated[int, Path(ge=1, le=MAX_ENTRY_ID)], session: DatabaseSession
) -> AuditEntryItem:
    entry = await get_or_raise(session, AuditEntry, entry_id)
    return AuditEntryItem.model_validate(entry)
