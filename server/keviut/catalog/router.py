"""Public catalog endpoints. None needs a token."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request, Response
from fastapi.responses import HTMLResponse

from keviut.catalog import service
from keviut.catalog.response_cache import NOT_MODIFIED_RESPONSE, ResponseCache
from keviut.catalog.schemas import BookUnits, BranchLessons, Catalog, PublicLesson, PublicSchedule
from keviut.catalog.share_page import render_share_page
from keviut.catalog.tree import MAX_KEY_LENGTH
from keviut.database import DatabaseSession

router = APIRouter(tags=["catalog"])
cache = ResponseCache()


@router.get("/catalog", response_model=Catalog, responses=NOT_MODIFIED_RESPONSE)
async def get_catalog(request: Request) -> Response:
    return await cache.get_response(
        request, "catalog", lambda session: service.fetch_catalog(session, cache.version)
    )


@router.get("/schedules", response_model=list[PublicSchedule], responses=NOT_MODIFIED_RESPONSE)
async def get_schedules(request: Request) -> Response:
    return await cache.get_response(request, "schedules", service.fetch_schedules)


@router.get("/books/{book_key}/units", response_model=BookUnits, responses=NOT_MODIFIED_RESPONSE)
async def get_book_units(
    request: Request, book_key: Annotated[str, Path(max_length=MAX_KEY_LENGTH)]
) -> Response:
    return await cache.get_response(
        request, f"units:{book_key}", lambda session: service.fetch_book_units(session, book_key)
    )


@router.get("/lessons", response_model=BranchLessons, responses=NOT_MODIFIED_RESPONSE)
async def get_branch_lessons(
    request: Request, branch_key: Annotated[str, Query(max_length=MAX_KEY_LENGTH)]
) -> Response:
    """The published lessons of the branch's direct leaves, in every edition."""
    return await cache.get_response(
        request,
        f"lessons:{branch_key}",
        lambda session: service.fetch_branch_lessons(session, branch_key),
    )


@router.get("/lessons/{lesson_id}")
async def get_lesson(lesson_id: UUID, session: DatabaseSession) -> PublicLesson:
    return await service.fetch_lesson(session, lesson_id)


@router.get("/learn/{unit_key:path}", include_in_schema=False)
async def get_share_page(
    unit_key: Annotated[str, Path(max_length=MAX_KEY_LENGTH)], session: DatabaseSession
) -> HTMLResponse:
    return await render_share_page(session, unit_key.rstrip("/"))
