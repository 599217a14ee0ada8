"""Inspecting untrusted files in a worker process, which is killed if it exceeds a time limit."""

import hashlib
from pathlib import Path

import anyio
import anyio.to_process

from keviut.media.files import MAX_BYTES_BY_KIND, InvalidMediaError, MediaFile, MediaKind

TIMEOUT_SECONDS = 60


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def read_media_file(path: Path, kind: MediaKind) -> MediaFile:
    """Each parser is imported on first use, so that only a worker that needs it loads it."""
    byte_count = path.stat().st_size
    if byte_count > MAX_BYTES_BY_KIND[kind]:
        message = f"the file has {byte_count} bytes, and the limit is {MAX_BYTES_BY_KIND[kind]}"
        raise InvalidMediaError("file_too_large", message)
    if kind == "pdf":
        from keviut.media.pdf import check_pdf

        check_pdf(path)
        return MediaFile(hash_file(path), "pdf", byte_count, None)

    from keviut.media.audio import measure_audio

    extension, duration_seconds = measure_audio(path)
    return MediaFile(hash_file(path), extension, byte_count, duration_seconds)


async def inspect_file(path: Path, kind: MediaKind) -> MediaFile:
    """Return the file's hash, format, size and duration, or raise `InvalidMediaError`."""
    try:
        with anyio.fail_after(TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(read_media_file, path, kind, cancellable=True)
    except TimeoutError:
        message = f"the file could not be parsed within {TIMEOUT_SECONDS} s"
        raise InvalidMediaError("inspection_timeout", message) from None
    except anyio.BrokenWorkerProcess as error:
        message = "the parser process exited unexpectedly"
        raise InvalidMediaError("not_pdf" if kind == "pdf" else "not_audio", message) from error
