"""Loads the real catalog and gives every leaf a published sample lesson."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from dev.backend.sample_audio import write_sample_audio
from dev.backend.sample_pdf import write_sample_pdf
from keviut.admin.audit import AuditLog
from keviut.catalog.lesson_files import attach_files
from keviut.catalog.loader import load_catalog
from keviut.catalog.models import Book, Lesson, Unit
from keviut.catalog.publishing import set_publication_time
from keviut.catalog.service import fetch_book
from keviut.media.files import MediaFile
from keviut.media.storage import is_stored, store_file

SAMPLE_AUDIO_SECONDS = (600, 300)
SAMPLE_SPONSOR_TEXT = "הקדשה לדוגמה: השיעורים מוקדשים לזכות כל הלומדים ובני משפחותיהם"


async def store_sample_audio(directory: Path, seconds: int) -> MediaFile:
    write_sample_audio(directory / "sample.mp3", seconds, seed=str(seconds))
    return await store_file(directory / "sample.mp3", "audio")


async def store_sample_pdf(directory: Path) -> MediaFile:
    write_sample_pdf(directory / "sample.pdf")
    return await store_file(directory / "sample.pdf", "pdf")


async def attach_sample_lessons(session: AsyncSession, directory: Path) -> None:
    audio_files = [await store_sample_audio(directory, seconds) for seconds in SAMPLE_AUDIO_SECONDS]
    pdf_file = await store_sample_pdf(directory)
    books = await session.scalars(select(Book).options(selectinload(Book.editions)))
    for book in books:
        leaf_keys = (
            await session.scalars(
                select(Unit.key).filter_by(book_id=book.id, is_leaf=True).order_by(Unit.seq)
            )
        ).all()
        for edition_index, edition in enumerate(book.editions):
            files_by_unit_key = {
                key: [audio_files[(seq + edition_index) % len(audio_files)], pdf_file]
                for seq, key in enumerate(leaf_keys)
            }
            await attach_files(session, book.id, edition.edition, files_by_unit_key)


async def seed_catalog(session: AsyncSession) -> None:
    await load_catalog(session)
    # The database outlives the media directory when the repository is cloned again.
    audio_path = await session.scalar(select(func.min(Lesson.audio_path)))
    if audio_path and is_stored(audio_path):
        return
    (await fetch_book(session, "mishnah_berurah")).sponsor_text = SAMPLE_SPONSOR_TEXT
    with TemporaryDirectory() as directory:
        await attach_sample_lessons(session, Path(directory))
    # A test stack copies this data and starts its clock before the time of seeding.
    published_at = datetime.now(UTC) - timedelta(days=1)
    await set_publication_time(AuditLog(session, None), true(), published_at)
