import os
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from keviut.database import open_transaction
from keviut.media.cleanup import remove_unreferenced_files


async def run_cleanup(after_days):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=after_days)):
        async with open_transaction() as session:
            await remove_unreferenced_files(session)


@pytest.fixture
async def replaced_path(create_lesson, upload, samples, media_directory):
    lesson = await create_lesson("berakhot/2")
    await upload("berakhot/2", "audio", samples.other_mp3)
    return media_directory / lesson["audio_path"]


async def test_only_the_replaced_file_is_removed(replaced_path, media_directory):
    (media_directory / "README").write_text("Not a media file")
    expected_paths = set(media_directory.iterdir()) - {replaced_path}
    await run_cleanup(after_days=0)
    await run_cleanup(after_days=8)
    assert set(media_directory.iterdir()) == expected_paths


async def test_retention_counts_from_the_replacement(replaced_path):
    await run_cleanup(after_days=100)
    await run_cleanup(after_days=106)
    assert replaced_path.exists()


async def test_file_that_is_used_again_stays(replaced_path, upload, samples):
    await run_cleanup(after_days=0)
    await upload("shabbat/2", "audio", samples.mp3)
    await run_cleanup(after_days=8)
    assert replaced_path.exists()


async def test_file_stored_again_but_not_yet_attached_stays(replaced_path):
    await run_cleanup(after_days=0)
    stored_again_at = (datetime.now(UTC) + timedelta(days=8)).timestamp()
    os.utime(replaced_path, (stored_again_at, stored_again_at))
    await run_cleanup(after_days=8)
    assert replaced_path.exists()


async def test_abandoned_upload_is_removed(replaced_path, media_directory):
    (media_directory / ".incoming" / "partial").write_bytes(b"ID3")
    await run_cleanup(after_days=8)
    assert list((media_directory / ".incoming").iterdir()) == []
