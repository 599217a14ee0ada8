import os
from pathlib import Path

import pytest
from sqlalchemy import select

from keviut.admin.models import AuditEntry
from keviut.catalog.directory_import import DirectoryImport
from keviut.catalog.models import Lesson
from keviut.errors import ApiError
from tests.support import run_command


@pytest.fixture
def source_directory(tmp_path, samples, book, media_directory):
    directory = tmp_path / "Berakhot"
    directory.mkdir()
    (directory / "002.MP3").write_bytes(samples.mp3)
    (directory / "ברכות ב.pdf").write_bytes(samples.pdf)
    (directory / ".DS_Store").write_bytes(b"\0")
    return directory


async def import_directory(directory, *, is_dry_run=False):
    directory_import = await DirectoryImport.prepare(directory, "bavli", "standard")
    results = directory_import.import_files(is_dry_run=is_dry_run)
    return {Path(result.file_name).name: result.outcome async for result in results}


async def test_import_measures_the_files_and_creates_a_draft(session, source_directory, samples):
    assert await import_directory(source_directory) == {"002.MP3": "added", "ברכות ב.pdf": "added"}
    lesson = await session.scalar(select(Lesson))
    assert (lesson.audio_seconds, lesson.audio_bytes, lesson.pdf_bytes) == (
        6,
        len(samples.mp3),
        len(samples.pdf),
    )
    assert lesson.published_at is None


async def test_second_run_changes_nothing(session, source_directory):
    await import_directory(source_directory)
    assert set((await import_directory(source_directory)).values()) == {"unchanged"}
    assert len((await session.scalars(select(AuditEntry))).all()) == 2


async def test_changed_file_of_equal_size_is_replaced(source_directory, samples):
    await import_directory(source_directory)
    (source_directory / "002.MP3").write_bytes(samples.other_mp3)
    assert len(samples.other_mp3) == len(samples.mp3)
    assert (await import_directory(source_directory))["002.MP3"] == "replaced"


async def test_file_lost_from_the_media_directory_is_restored(source_directory, media_directory):
    await import_directory(source_directory)
    [stored_path] = media_directory.glob("*.mp3")
    stored_path.unlink()
    await import_directory(source_directory)
    assert stored_path.exists()


@pytest.mark.parametrize("is_dry_run", [False, True])
async def test_each_invalid_file_is_named_and_the_rest_accepted(
    source_directory, samples, is_dry_run
):
    (source_directory / "3.mp3").write_bytes(samples.mp3[:9000])
    (source_directory / "3.pdf").write_text("<html>")
    (source_directory / "4.mp3").symlink_to(source_directory / "missing")
    (source_directory / "99.mp3").write_bytes(samples.mp3)
    (source_directory / "notes.txt").write_text("notes")
    assert await import_directory(source_directory, is_dry_run=is_dry_run) == {
        "002.MP3": "added",
        "3.mp3": "truncated_file",
        "3.pdf": "not_pdf",
        "4.mp3": "io_error",
        "99.mp3": "unmatched",
        "notes.txt": "unsupported",
        "ברכות ב.pdf": "added",
    }


async def test_dry_run_stores_nothing(session, source_directory, media_directory):
    await import_directory(source_directory, is_dry_run=True)
    assert await session.scalar(select(Lesson)) is None
    assert not media_directory.exists()


async def test_publishing_keeps_the_time_that_an_editor_scheduled(editor_client, source_directory):
    await import_directory(source_directory)
    selection = {"filter": {}, "publish_at": "2099-01-01T06:00:00Z"}
    await editor_client.post("/admin/lessons/publish", json=selection)

    directory_import = await DirectoryImport.prepare(source_directory, "bavli", "standard")
    await directory_import.publish(["bavli/berakhot/2"])

    [lesson] = (await editor_client.get("/admin/lessons")).json()["items"]
    assert lesson["status"] == "scheduled"


async def test_unknown_book_is_named(source_directory):
    with pytest.raises(ApiError, match="Book talmud does not exist"):
        await DirectoryImport.prepare(source_directory, "talmud", "standard")


async def test_command_publishes_and_reports_the_rejected_file(
    client, source_directory, media_directory
):
    (source_directory / "99.pdf").write_text("")
    options = ("--book=bavli", "--edition=chavruta", "--publish")
    environment = {**os.environ, "MEDIA_DIRECTORY": str(media_directory)}
    result = run_command("import-lessons", source_directory, *options, environment=environment)
    [lesson] = (await client.get("/lessons?branch_key=bavli/berakhot")).json()["lessons"]

    assert result.returncode == 1
    assert "unmatched: Berakhot/99.pdf" in result.stdout
    assert (lesson["unit_key"], lesson["edition"]) == ("bavli/berakhot/2", "chavruta")
