"""Serving media files. In production, nginx serves the same directory under the same path."""

from typing import Annotated, Any

from fastapi import APIRouter, Path, Request, Response
from fastapi.responses import FileResponse

from keviut.errors import NotFoundError
from keviut.media.files import CONTENT_TYPES_BY_EXTENSION, get_path_hash
from keviut.media.storage import MEDIA_PATH_PATTERN, is_stored
from keviut.settings import get_settings

MAX_PATH_LENGTH = 100
FILE_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}}
    for content_type in CONTENT_TYPES_BY_EXTENSION.values()
}
RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The file", "content": FILE_CONTENT},
    206: {"description": "The requested range", "content": FILE_CONTENT},
    304: {"description": "The ETag in If-None-Match is current"},
    400: {"description": "The Range header is malformed", "content": {"text/plain": {}}},
    416: {"description": "The range is outside the file"},
}

router = APIRouter(tags=["media"])


@router.get("/media/{path}", responses=RESPONSES, response_model=None)
async def get_media_file(
    path: Annotated[str, Path(max_length=MAX_PATH_LENGTH)], request: Request
) -> Response:
    """`path` is `<sha256>.<extension>`. Supports HEAD and Range, and needs no token."""
    match = MEDIA_PATH_PATTERN.fullmatch(path)
    if match is None or not is_stored(path):
        raise NotFoundError("Media file", path)
    headers = {
        "etag": f'"{get_path_hash(path)}"',
        "cache-control": "public, max-age=31536000, immutable",
        "x-content-type-options": "nosniff",
    }
    if headers["etag"] in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return FileResponse(
        get_settings().media_directory / path,
        media_type=CONTENT_TYPES_BY_EXTENSION[match[1]],
        headers=headers,
    )
