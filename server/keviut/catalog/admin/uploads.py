"""Matching file names to units, and receiving the files.

An upload's body is the raw file. FastAPI would parse a multipart body before authentication runs.
"""

import errno
from typing import Annotated, Any
from uuid import UUID

import anyio.to_thread
from fastapi import APIRouter, Request
from pydantic import BaseModel, Field

from keviut.admin.audit import Audit, AuditLog
from keviut.catalog.admin.lessons import LessonItem, fetch_lesson
from keviut.catalog.lesson_files import (
    StoredFile,
    attach_file,
    check_edition,
    fetch_leaf,
    fetch_stored_files,
)
from keviut.catalog.matching import FileMatch, MatchStatus, match_files
from keviut.catalog.models import Book, Edition
from keviut.catalog.tree import load_tree
from keviut.database import DatabaseSession, open_transaction
from keviut.errors import ApiError
from keviut.lookups import get_or_raise
from keviut.media.files import MAX_BYTES_BY_KIND, InvalidMediaError, MediaKind, get_path_hash
from keviut.media.storage import store_stream
from keviut.schemas import RowModel

MAX_FILE_NAME_COUNT = 20_000
MAX_FILE_NAME_LENGTH = 500
MAX_MATCH_BODY_BYTES = 4 * 1024 * 1024
MAX_CANDIDATE_COUNT = 5
FILE_REQUEST_BODY: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}

router = APIRouter()


class FileMatchRequest(BaseModel):
    edition: Edition = "standard"
    file_names: list[Annotated[str, Field(max_length=MAX_FILE_NAME_LENGTH)]] = Field(
        max_length=MAX_FILE_NAME_COUNT
    )


class MatchedUnit(RowModel):
    id: UUID
    key: str
    path_he: str


class StoredFileItem(BaseModel):
    """The lesson's current file. A local file of equal size and hash needs no upload."""

    sha256: str
    byte_count: int
    is_published: bool


class FileMatchItem(BaseModel):
    file_name: str
    status: MatchStatus
    kind: MediaKind | None
    unit: MatchedUnit | None
    candidates: list[MatchedUnit]
    stored: StoredFileItem | None


def create_stored_file_item(file: StoredFile) -> StoredFileItem:
    return StoredFileItem(
        sha256=get_path_hash(file.path), byte_count=file.byte_count, is_published=file.is_published
    )


def create_match_item(
    match: FileMatch, stored_files: dict[tuple[str, MediaKind], StoredFile]
) -> FileMatchItem:
    leaf = match.leaf
    stored_file = stored_files.get((leaf.key, match.kind)) if leaf and match.kind else None
    candidates = [] if leaf else match.candidates[:MAX_CANDIDATE_COUNT]
    return FileMatchItem(
        file_name=match.file_name,
        status=match.status,
        kind=match.kind,
        unit=MatchedUnit.model_validate(leaf) if leaf else None,
        candidates=[MatchedUnit.model_validate(candidate) for candidate in candidates],
        stored=create_stored_file_item(stored_file) if stored_file else None,
    )


@router.post("/books/{book_id}/file-matches", max_body_size=MAX_MATCH_BODY_BYTES)
async def match_file_names(
    book_id: UUID, body: FileMatchRequest, session: DatabaseSession
) -> list[FileMatchItem]:
    """One result per relative path of `file_names`, in the same order. Changes nothing."""
    book = await get_or_raise(session, Book, book_id)
    await check_edition(session, book_id, body.edition)
    root = await load_tree(session, book)
    stored_files = await fetch_stored_files(session, book, body.edition)
    matches = await anyio.to_thread.run_sync(match_files, root, body.file_names)
    return [create_match_item(match, stored_files) for match in matches]


async def receive_file(
    request: Request, audit: AuditLog, unit_id: UUID, edition: Edition, kind: MediaKind
) -> LessonItem:
    # A separate transaction, so that no database connection is held while the body streams.
    async with open_transaction() as session:
        await check_edition(session, (await fetch_leaf(session, unit_id)).book_id, edition)
    try:
        media_file = await store_stream(request.stream(), kind)
    except InvalidMediaError as error:
        raise ApiError(422, error.cause, error.message) from None
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        raise ApiError(507, "storage_full", "The volume of MEDIA_DIRECTORY is full") from None
    lesson_id = await attach_file(audit, unit_id, edition, media_file)
    return LessonItem.model_validate(await fetch_lesson(audit.session, lesson_id))


@router.put(
    "/units/{unit_id}/files/audio",
    max_body_size=MAX_BYTES_BY_KIND["audio"],
    openapi_extra=FILE_REQUEST_BODY,
)
async def upload_audio(
    request: Request, audit: Audit, unit_id: UUID, edition: Edition = "standard"
) -> LessonItem:
    """Adds or replaces the lesson's MP3 or M4A file, of up to 500 MB. A new lesson is a draft."""
    return await receive_file(request, audit, unit_id, edition, "audio")


@router.put(
    "/units/{unit_id}/files/pdf",
    max_body_size=MAX_BYTES_BY_KIND["pdf"],
    openapi_extra=FILE_REQUEST_BODY,
)
async def upload_pdf(
    request: Request, audit: Audit, unit_id: UUID, edition: Edition = "standard"
) -> LessonItem:
    """Adds or replaces the lesson's PDF file, of up to 200 MB. A new lesson is a draft."""
    return await receive_file(request, audit, unit_id, edition, "pdf")
