import asyncio
import errno
import hashlib
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from keviut.catalog.changes import announce_timed_publications
from keviut.database import get_engine, open_transaction
from keviut.media import storage


async def list_statuses(client, query=""):
    items = (await client.get(f"/admin/lessons?{query}")).json()["items"]
    return {item["unit_key"].removeprefix("bavli/"): item["status"] for item in items}


async def post_publication(client, **body):
    return (await client.post("/admin/lessons/publish", json=body)).json()


async def test_lesson_is_incomplete_until_both_files_arrive(upload, samples):
    assert (await upload("berakhot/2", "audio", samples.m4a)).json()["status"] == "incomplete"
    lesson = (await upload("berakhot/2", "pdf", samples.pdf)).json()
    assert lesson["status"] == "draft"


async def test_uploaded_file_is_named_by_its_hash_and_format(upload, samples):
    lesson = (await upload("berakhot/2", "audio", samples.m4a)).json()
    assert lesson["audio_path"] == f"{hashlib.sha256(samples.m4a).hexdigest()}.m4a"


async def test_concurrent_uploads_make_one_lesson(editor_client, upload, samples):
    await asyncio.gather(
        upload("berakhot/2", "audio", samples.mp3), upload("berakhot/2", "pdf", samples.pdf)
    )
    assert await list_statuses(editor_client) == {"berakhot/2": "draft"}


async def test_no_database_connection_is_held_while_the_body_streams(upload, samples):
    connection_counts = []

    async def generate_body():
        connection_counts.append(get_engine().pool.checkedout())
        yield samples.mp3

    await upload("berakhot/2", "audio", generate_body())
    assert connection_counts == [0]


async def test_rejected_file_is_not_stored(editor_client, upload, samples, media_directory):
    response = await upload("berakhot/2", "audio", samples.mp3[:9000])
    assert (response.status_code, response.json()["code"]) == (422, "truncated_file")
    assert [path for path in media_directory.rglob("*") if path.is_file()] == []
    assert await list_statuses(editor_client) == {}


async def test_branch_has_no_lesson(upload, samples):
    assert (await upload("berakhot", "pdf", samples.pdf)).json()["code"] == "unit_not_leaf"


async def test_upload_may_exceed_the_default_body_limit(upload, samples):
    assert (await upload("berakhot/2", "audio", samples.mp3 * 100)).json()["audio_seconds"] > 600


async def test_declared_length_above_the_limit_is_413(editor_client, unit_ids, media_directory):
    url = f"/admin/units/{unit_ids['berakhot/2']}/files/pdf"
    response = await editor_client.put(
        url, content=b"%PDF-", headers={"Content-Length": "200000001"}
    )
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_full_disk_is_507(upload, samples, monkeypatch):
    def fail_to_sync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(storage.os, "fsync", fail_to_sync)
    assert (await upload("berakhot/2", "pdf", samples.pdf)).json()["code"] == "storage_full"


async def test_replacement_keeps_the_id_and_reaches_the_public_api(
    client, create_lesson, upload, samples
):
    lesson = await create_lesson("berakhot/2", is_published=True)
    version_before = (await client.get("/catalog")).json()["books"][0]["lessons_version"]
    await upload("berakhot/2", "audio", samples.other_mp3)

    audio_path = (await client.get(f"/lessons/{lesson['id']}")).json()["audio_path"]
    assert (await client.get(f"/media/{audio_path}")).content == samples.other_mp3
    assert (await client.get("/catalog")).json()["books"][0]["lessons_version"] != version_before


async def test_lesson_uploaded_again_after_deletion_has_the_same_id(editor_client, create_lesson):
    lesson = await create_lesson("berakhot/2")
    assert (await editor_client.delete(f"/admin/lessons/{lesson['id']}")).status_code == 204
    assert (await create_lesson("berakhot/2"))["id"] == lesson["id"]


async def test_published_lesson_cannot_be_deleted(editor_client, create_lesson):
    lesson = await create_lesson("berakhot/2", is_published=True)
    response = await editor_client.delete(f"/admin/lessons/{lesson['id']}")
    assert response.json()["code"] == "lesson_is_published"


async def test_matches_tell_which_files_have_arrived(editor_client, book, upload, samples):
    await upload("berakhot/2", "audio", samples.mp3)
    body = {"file_names": ["ברכות ב.mp3", "ברכות ב.pdf", "3.mp3"]}
    audio, pdf, ambiguous = (
        await editor_client.post(f"/admin/books/{book.id}/file-matches", json=body)
    ).json()

    sha256 = hashlib.sha256(samples.mp3).hexdigest()
    assert audio["stored"] == {
        "sha256": sha256,
        "byte_count": len(samples.mp3),
        "is_published": False,
    }
    assert (pdf["unit"]["key"], pdf["stored"]) == ("bavli/berakhot/2", None)
    assert [unit["key"] for unit in ambiguous["candidates"]] == [
        "bavli/berakhot/3",
        "bavli/shabbat/3",
    ]


async def test_bulk_publication_covers_the_branch_and_skips_incomplete_lessons(
    editor_client, unit_ids, create_lesson, upload, samples
):
    await create_lesson("berakhot/2")
    await upload("berakhot/3", "pdf", samples.pdf)
    await create_lesson("shabbat/2")

    result = await post_publication(editor_client, filter={"branch_id": unit_ids["berakhot"]})
    assert result == {"changed_count": 1, "incomplete_count": 1}
    assert await list_statuses(editor_client) == {
        "berakhot/2": "published",
        "berakhot/3": "incomplete",
        "shabbat/2": "draft",
    }


async def test_scheduling_does_not_withdraw_a_published_lesson(editor_client, create_lesson):
    await create_lesson("berakhot/2", is_published=True)
    await create_lesson("berakhot/3")
    await post_publication(editor_client, filter={}, publish_at="2099-01-01T06:00:00+02:00")
    assert await list_statuses(editor_client) == {
        "berakhot/2": "published",
        "berakhot/3": "scheduled",
    }


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"lesson_ids": [], "filter": {}},
        {"filter": {"book": "x"}},
        {"filter": {}, "publish_at": "2099-01-01T06:00"},
    ],
)
async def test_ambiguous_publication_request_is_rejected(editor_client, body):
    assert (await post_publication(editor_client, **body))["code"] == "invalid_request"


async def test_unpublished_lesson_leaves_the_public_api(editor_client, create_lesson):
    lesson = await create_lesson("berakhot/2", is_published=True)
    await editor_client.get("/lessons?branch_key=bavli/berakhot")
    await editor_client.post("/admin/lessons/unpublish", json={"lesson_ids": [lesson["id"]]})
    assert (await editor_client.get("/lessons?branch_key=bavli/berakhot")).json()["lessons"] == []


async def test_list_filters_by_status_and_text(editor_client, create_lesson):
    await create_lesson("berakhot/2", is_published=True)
    await create_lesson("berakhot/3")
    await create_lesson("shabbat/3")
    assert await list_statuses(editor_client, "status=draft&q=ברכות&order=desc") == {
        "berakhot/3": "draft"
    }


async def test_apps_are_notified_of_a_publication_and_not_of_a_draft(
    editor_client, create_lesson, published_topics
):
    await create_lesson("berakhot/2")
    assert published_topics == []
    await post_publication(editor_client, filter={})
    assert published_topics == ["catalog"]


async def test_timed_publication_is_announced_once_when_due(
    editor_client, create_lesson, published_topics
):
    await create_lesson("berakhot/2")
    publish_at = datetime.now(UTC) + timedelta(hours=1)
    await post_publication(editor_client, filter={}, publish_at=publish_at.isoformat())
    published_topics.clear()

    topic_counts = []
    for minutes in (-1, 1, 2):
        with time_machine.travel(publish_at + timedelta(minutes=minutes)):
            async with open_transaction() as session:
                await announce_timed_publications(session)
        topic_counts.append(len(published_topics))
    assert topic_counts == [0, 1, 1]
