"""Deleting media files that no lesson uses."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

import structlog
from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.changes import lock_catalog
from keviut.catalog.models import Lesson
from keviut.media.models import UnreferencedFile
from keviut.media.storage import MEDIA_PATH_PATTERN, get_incoming_directory
from keviut.settings import get_settings

# Devices that cached a replaced file's path can still stream it, and a recent backup still works.
RETENTION_PERIOD = timedelta(days=7)

logger = structlog.get_logger()


def remove_if_older(path: Path, cutoff: datetime) -> None:
    """A recent modification time means that an upload or an import is about to use the file."""
    try:
        if path.stat().st_mtime < cutoff.timestamp():
            path.unlink()
            logger.info("media_file_removed", name=path.name)
    except FileNotFoundError:
        pass  # An upload has just moved it out of the incoming directory.


async def remove_unreferenced_files(session: AsyncSession) -> None:
    """Record each unreferenced file, and delete those recorded before the retention period."""
    await lock_catalog(session)
    now = datetime.now(UTC)
    cutoff = now - RETENTION_PERIOD
    directory = get_settings().media_directory
    stored_paths = {
        path.name for path in directory.glob("*") if MEDIA_PATH_PATTERN.fullmatch(path.name)
    }
    referenced_paths = await session.scalars(
        union(select(Lesson.audio_path), select(Lesson.pdf_path))
    )
    unreferenced_paths = stored_paths.difference(referenced_paths)

    tracked_files = (await session.scalars(select(UnreferencedFile))).all()
    for tracked_file in tracked_files:
        if tracked_file.path not in unreferenced_paths:
            await session.delete(tracked_file)
        elif tracked_file.found_at < cutoff:
            remove_if_older(directory / tracked_file.path, cutoff)
    new_paths = unreferenced_paths - {tracked_file.path for tracked_file in tracked_files}
    session.add_all(UnreferencedFile(path=path, found_at=now) for path in new_paths)

    for abandoned_path in get_incoming_directory().glob("*"):
        remove_if_older(abandoned_path, cutoff)
