import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import update

from keviut.catalog import response_cache
from keviut.catalog.changes import record_public_change
from keviut.catalog.models import Book, Unit

CACHED_PATHS = ["/catalog", "/schedules", "/books/bavli/units", "/lessons?branch_key=bavli/shabbat"]


async def list_lesson_keys(client):
    response = await client.get("/lessons?branch_key=bavli/berakhot")
    return [(lesson["unit_key"], lesson["edition"]) for lesson in response.json()["lessons"]]


async def test_units_are_depth_first_branches_with_their_direct_leaves(client, book):
    root, _berakhot, shabbat = (await client.get("/books/bavli/units")).json()["branches"]
    assert (root["key"], root["parent_key"], root["leaf_count"], root["leaves"]) == (
        "bavli",
        None,
        6,
        [],
    )
    assert (shabbat["parent_key"], shabbat["first_seq"], shabbat["leaf_count"]) == ("bavli", 3, 3)
    assert shabbat["leaves"][0] == {
        "key": "bavli/shabbat/2",
        "label_he": "דף ב׳",
        "seq": 3,
        "number": 2,
        "last_number": 2,
    }


@pytest.mark.parametrize("path", CACHED_PATHS)
async def test_current_etag_gets_304(client, book, path):
    entity_tag = (await client.get(path)).headers["etag"]
    response = await client.get(path, headers={"If-None-Match": entity_tag})
    assert (response.status_code, response.content) == (304, b"")


async def test_body_is_compressed_only_when_accepted(client, book):
    compressed = await client.get("/books/bavli/units", headers={"Accept-Encoding": "gzip"})
    plain = await client.get("/books/bavli/units", headers={"Accept-Encoding": "identity"})
    assert compressed.headers["content-encoding"] == "gzip"
    assert "content-encoding" not in plain.headers
    assert compressed.json() == plain.json()


@pytest.mark.parametrize(
    "path",
    [
        "/books/unknown/units",
        "/lessons?branch_key=unknown",
        "/lessons?branch_key=bavli/unknown",
        "/lessons?branch_key=bavli/berakhot/2",
        "/lessons/00000000-0000-0000-0000-000000000000",
    ],
)
async def test_unknown_resource_is_404(client, book, path):
    response = await client.get(path)
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_nul_in_a_key_is_422(client, book):
    assert (await client.get("/lessons?branch_key=%00")).status_code == 422


async def test_commit_by_another_process_shows_in_the_next_response(client, session, book):
    entity_tag = (await client.get("/catalog")).headers["etag"]
    await session.execute(update(Book).values(sponsor_text="לזכות הלומדים"))
    await record_public_change(session)
    await session.commit()

    response = await client.get("/catalog", headers={"If-None-Match": entity_tag})
    assert response.json()["books"][0]["sponsor_text"] == "לזכות הלומדים"


async def test_request_does_not_join_a_version_read_that_began_before_it(
    client, session, book, monkeypatch
):
    await client.get("/catalog")
    fetch_version = response_cache.fetch_catalog_version
    has_read, may_return = asyncio.Event(), asyncio.Event()

    async def fetch_version_slowly():
        version = await fetch_version()
        has_read.set()
        await may_return.wait()
        return version

    monkeypatch.setattr(response_cache, "fetch_catalog_version", fetch_version_slowly)
    earlier_request = asyncio.create_task(client.get("/catalog"))
    await has_read.wait()
    await session.execute(update(Book).values(title_he="גמרא"))
    await record_public_change(session)
    await session.commit()
    later_request = asyncio.create_task(client.get("/catalog"))
    for _ in range(50):
        await asyncio.sleep(0)
    may_return.set()

    await earlier_request
    assert (await later_request).json()["books"][0]["title_he"] == "גמרא"


async def test_draft_is_in_no_public_response(client, create_lesson):
    responses_before = [(await client.get(path)).text for path in CACHED_PATHS]
    lesson = await create_lesson("shabbat/2")

    assert [(await client.get(path)).text for path in CACHED_PATHS] == responses_before
    assert (await client.get(f"/lessons/{lesson['id']}")).status_code == 404


async def test_branch_lessons_cover_both_editions(client, create_lesson):
    await create_lesson("berakhot/3", is_published=True, edition="chavruta")
    await create_lesson("berakhot/2", is_published=True)
    await create_lesson("shabbat/2", is_published=True)
    assert await list_lesson_keys(client) == [
        ("bavli/berakhot/2", "standard"),
        ("bavli/berakhot/3", "chavruta"),
    ]


async def test_timed_publication_appears_without_any_write(editor_client, create_lesson):
    lesson = await create_lesson("berakhot/2")
    publish_at = datetime.now(UTC) + timedelta(hours=1)
    selection = {"lesson_ids": [lesson["id"]], "publish_at": publish_at.isoformat()}
    await editor_client.post("/admin/lessons/publish", json=selection)
    book_before = (await editor_client.get("/catalog")).json()["books"][0]
    assert await list_lesson_keys(editor_client) == []

    with time_machine.travel(publish_at):
        assert await list_lesson_keys(editor_client) == [("bavli/berakhot/2", "standard")]
        book_after = (await editor_client.get("/catalog")).json()["books"][0]
    assert book_after["lessons_version"] != book_before["lessons_version"]


async def test_share_page_names_the_lesson_and_links_to_the_app(client, book):
    page = (await client.get("/learn/bavli/berakhot/2")).text
    assert "<h1>ברכות, דף ב׳</h1>" in page
    assert 'href="keviut://learn/bavli/berakhot/2"' in page


async def test_share_page_escapes_editors_text(client, session, book):
    await session.execute(update(Unit).values(path_he='"><script>alert(1)</script>'))
    await session.commit()
    page = (await client.get("/learn/bavli/berakhot/2")).text
    assert "&lt;script&gt;" in page
    assert "<script>" not in page


async def test_share_page_of_an_unknown_unit_is_a_hebrew_404(client, book):
    response = await client.get("/learn/bavli/berakhot/99")
    assert response.status_code == 404
    assert "השיעור לא נמצא" in response.text
