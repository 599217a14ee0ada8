import pytest

NEW_BOOK = {
    "key": "mesilat_yesharim",
    "title_he": "מסילת ישרים",
    "unit_singular_he": "פרק",
    "unit_plural_he": "פרקים",
}


async def list_public_books(client):
    return [
        (book["key"], book["edition"]) for book in (await client.get("/catalog")).json()["books"]
    ]


@pytest.fixture
async def new_book(editor_client, book):
    return (await editor_client.post("/admin/books", json=NEW_BOOK)).json()


async def test_new_book_is_public_once_it_has_a_leaf(editor_client, new_book):
    assert ("mesilat_yesharim", "standard") not in await list_public_books(editor_client)
    await editor_client.post(
        "/admin/units", json={"book_id": new_book["id"], "label_he": "הקדמה", "is_leaf": True}
    )
    assert ("mesilat_yesharim", "standard") in await list_public_books(editor_client)


async def test_duplicate_key_is_rejected(editor_client, new_book):
    response = await editor_client.post("/admin/books", json=NEW_BOOK)
    assert response.json()["code"] == "duplicate_key"


async def test_patch_accepts_the_item_that_get_returned(editor_client, book):
    item = (await editor_client.get(f"/admin/books/{book.id}")).json()
    response = await editor_client.patch(
        f"/admin/books/{book.id}", json=item | {"sponsor_text": " לזכות ", "key": "x"}
    )
    assert response.json() == item | {"sponsor_text": "לזכות"}


@pytest.mark.parametrize("title", [None, "", " ", "x" * 101, "a\0b"])
async def test_invalid_title_is_rejected(editor_client, book, title):
    response = await editor_client.patch(f"/admin/books/{book.id}", json={"title_he": title})
    assert response.status_code == 422


async def test_edition_without_lessons_can_be_removed(editor_client, book):
    await editor_client.patch(f"/admin/books/{book.id}", json={"editions": ["standard"]})
    assert await list_public_books(editor_client) == [("bavli", "standard")]


async def test_edition_with_lessons_cannot_be_removed(editor_client, book, create_lesson):
    await create_lesson("berakhot/2", edition="chavruta")
    response = await editor_client.patch(f"/admin/books/{book.id}", json={"editions": ["standard"]})
    assert response.json()["code"] == "edition_has_lessons"


async def test_list_counts_lessons_by_status(editor_client, create_lesson, upload, samples):
    await create_lesson("berakhot/2", is_published=True)
    await create_lesson("berakhot/3")
    await upload("berakhot/4", "pdf", samples.pdf)
    [item] = (await editor_client.get("/admin/books")).json()["items"]
    assert (item["published_lesson_count"], item["draft_lesson_count"]) == (1, 2)


async def test_unused_book_can_be_deleted(editor_client, book):
    assert (await editor_client.delete(f"/admin/books/{book.id}")).status_code == 204
    assert await list_public_books(editor_client) == []
