from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.admin.audit import Audit
from keviut.admin.csv_import import CSV_REQUEST_BODY, CsvBody
from keviut.admin.editing import apply_changes, flush_or_raise_conflict
from keviut.admin.listing import Page, fetch_page
from keviut.community.admin.changes import record_change
from keviut.community.admin.class_import import merge_classes, read_classes
from keviut.community.admin.schemas import ClassCreate, ClassImportResult, ClassPatch, ClassQuery
from keviut.community.models import CLASS_KEY_FIELDS, CommunityClass
from keviut.community.schemas import ClassItem
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise

router = APIRouter(prefix="/classes")


async def flush_classes(session: AsyncSession) -> None:
    message = f"Another class has the same {', '.join(CLASS_KEY_FIELDS)}"
    await flush_or_raise_conflict(session, "duplicate_class", message)


@router.get("")
async def list_admin_classes(
    query: Annotated[ClassQuery, Query()], session: DatabaseSession
) -> Page[ClassItem]:
    filters = query.model_dump(include={"city_he", "weekday"}, exclude_none=True)
    return await fetch_page(
        session,
        select(CommunityClass).filter_by(**filters),
        query,
        ClassItem,
        sort_columns={name: getattr(CommunityClass, name) for name in CLASS_KEY_FIELDS},
        search_columns=[CommunityClass.title_he, CommunityClass.city_he, CommunityClass.venue_he],
    )


@router.post("", status_code=201)
async def create_class(body: ClassCreate, session: DatabaseSession, audit: Audit) -> ClassItem:
    item = CommunityClass(**body.model_dump())
    session.add(item)
    await flush_classes(session)
    record_change(audit, "create", "classes", item.id, item.title_he)
    return ClassItem.model_validate(item)


@router.post("/import", openapi_extra=CSV_REQUEST_BODY)
async def import_classes(
    content: CsvBody, session: DatabaseSession, audit: Audit
) -> ClassImportResult:
    """Imports every row or none. Importing a file again changes nothing."""
    result = await merge_classes(session, await run_in_threadpool(read_classes, content))
    await flush_classes(session)
    record_change(audit, "import", "classes", details=result.model_dump())
    return result


@router.get("/{class_id}")
async def get_class(class_id: UUID, session: DatabaseSession) -> ClassItem:
    return ClassItem.model_validate(await get_or_raise(session, CommunityClass, class_id))


@router.patch("/{class_id}")
async def update_class(
    class_id: UUID, body: ClassPatch, session: DatabaseSession, audit: Audit
) -> ClassItem:
    item = await get_or_raise(session, CommunityClass, class_id, for_update=True)
    if changes := apply_changes(item, body):
        await flush_classes(session)
        record_change(audit, "update", "classes", item.id, item.title_he, changes)
    return ClassItem.model_validate(item)


@router.delete("/{class_id}", status_code=204)
async def delete_class(class_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    item = await get_or_raise(session, CommunityClass, class_id, for_update=True)
    await session.delete(item)
    record_change(audit, "delete", "classes", item.id, item.title_he)
