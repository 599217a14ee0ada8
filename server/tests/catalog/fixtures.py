from types import SimpleNamespace

import pytest
from sqlalchemy import select

from dev.backend.sample_audio import write_sample_audio
from dev.backend.sample_pdf import write_sample_pdf
from keviut.catalog.changes import record_public_change
from keviut.catalog.loader import create_book_tree, load_catalog
from keviut.catalog.models import Book, BookEdition, Collection, Unit
from keviut.catalog.tree import save_tree
from keviut.database import open_transaction

SMALL_BOOK = {
    "key": "bavli",
    "title_he": "תלמוד בבלי",
    "children": [
        {
            "title_he": title_he,
            "title_en": title_en,
            "leaves": {"label_kind": "daf", "first_number": 2, "last_number": 4},
        }
        for title_he, title_en in [("ברכות", "Berakhot"), ("שבת", "Shabbat")]
    ],
}


@pytest.fixture
async def full_catalog(database):
    async with open_transaction() as session:
        await load_catalog(session)


@pytest.fixture
async def book(database):
    """A Bavli of two tractates with pages 2-4, in both editions, without lessons."""
    async with open_transaction() as session:
        book = Book(
            key=SMALL_BOOK["key"],
            title_he=SMALL_BOOK["title_he"],
            description_he="",
            order=0,
            unit_singular_he="דף",
            unit_plural_he="דפים",
            collection=Collection(kind="single", title_he="ספרים", order=0),
            editions=[BookEdition(edition="standard"), BookEdition(edition="chavruta")],
        )
        session.add(book)
        await session.flush()
        await save_tree(session, book, create_book_tree(SMALL_BOOK))
        await record_public_change(session)
    return book


@pytest.fixture
async def unit_ids(book):
    """The ids of the small book's units, by key without the book's prefix."""
    async with open_transaction() as session:
        units = await session.scalars(select(Unit))
        return {unit.key.partition("/")[2]: str(unit.id) for unit in units}


@pytest.fixture(scope="session")
def samples(tmp_path_factory):
    """The contents of valid files. `mp3` and `other_mp3` have equal sizes."""
    directory = tmp_path_factory.mktemp("samples")
    write_sample_audio(directory / "mp3.mp3", 6, seed="first")
    write_sample_audio(directory / "other_mp3.mp3", 6, seed="second")
    write_sample_audio(directory / "m4a.m4a", 6)
    write_sample_pdf(directory / "pdf.pdf")
    return SimpleNamespace(**{path.stem: path.read_bytes() for path in directory.iterdir()})


@pytest.fixture
def media_directory(tmp_path, override_settings):
    override_settings(media_directory=tmp_path / "media")
    return tmp_path / "media"


@pytest.fixture
def upload(editor_client, unit_ids, media_directory):
    async def upload_file(unit, kind, content, edition="standard"):
        url = f"/admin/units/{unit_ids[unit]}/files/{kind}?edition={edition}"
        return await editor_client.put(url, content=content)

    return upload_file


@pytest.fixture
def create_lesson(editor_client, upload, samples):
    async def upload_both_files(unit, *, is_published=False, edition="standard"):
        await upload(unit, "audio", samples.mp3, edition)
        lesson = (await upload(unit, "pdf", samples.pdf, edition)).json()
        if is_published:
            await editor_client.post("/admin/lessons/publish", json={"lesson_ids": [lesson["id"]]})
        return lesson

    return upload_both_files
