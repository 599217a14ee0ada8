"""The media directory. A file is named by its content hash, and appears only when complete."""

import os
import re
from collections.abc import AsyncIterable, AsyncIterator
from pathlib import Path
from uuid import uuid4

import anyio

from keviut.media.files import (
    KINDS_BY_EXTENSION,
    MAX_BYTES_BY_KIND,
    InvalidMediaError,
    MediaFile,
    MediaKind,
)
from keviut.media.inspection import inspect_file
from keviut.settings import get_settings

MEDIA_PATH_PATTERN = re.compile(rf"[0-9a-f]{{64}}\.({'|'.join(KINDS_BY_EXTENSION)})")
COPY_CHUNK_BYTES = 1024 * 1024


def get_incoming_directory() -> Path:
    """It is inside the media directory, so that moving a file out of it is atomic."""
    return get_settings().media_directory / ".incoming"


async def write_chunks(chunks: AsyncIterable[bytes], path: Path, max_bytes: int) -> None:
    byte_count = 0
    async with await anyio.open_file(path, "wb") as file:
        async for chunk in chunks:
            byte_count += len(chunk)
            if byte_count > max_bytes:
                raise InvalidMediaError("file_too_large", f"the file exceeds {max_bytes} bytes")
            await file.write(chunk)
        await file.flush()
        await anyio.to_thread.run_sync(os.fsync, file.wrapped.fileno())


async def store_stream(chunks: AsyncIterable[bytes], kind: MediaKind) -> MediaFile:
    """Store `chunks` as a media file, or raise `InvalidMediaError` and store nothing."""
    get_incoming_directory().mkdir(parents=True, exist_ok=True)
    temporary_path = get_incoming_directory() / uuid4().hex
    try:
        await write_chunks(chunks, temporary_path, MAX_BYTES_BY_KIND[kind])
        media_file = await inspect_file(temporary_path, kind)
        temporary_path.replace(get_settings().media_directory / media_file.path)
    finally:
        temporary_path.unlink(missing_ok=True)
    return media_file


async def read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with await anyio.open_file(path, "rb") as file:
        while chunk := await file.read(COPY_CHUNK_BYTES):
            yield chunk


async def store_file(source_path: Path, kind: MediaKind) -> MediaFile:
    return await store_stream(read_chunks(source_path), kind)


def is_stored(media_path: str) -> bool:
    return (get_settings().media_directory / media_path).is_file()
