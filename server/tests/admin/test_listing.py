import pytest


async def list_keys(client, query):
    page = (await client.get(f"/admin/units?is_leaf=true&{query}")).json()
    return page["total"], [item["key"].removeprefix("bavli/") for item in page["items"]]


async def test_page_is_a_slice_with_the_full_total(editor_client, book):
    assert await list_keys(editor_client, "page=2&per_page=2") == (6, ["berakhot/4", "shabbat/2"])


async def test_descending_order(editor_client, book):
    assert await list_keys(editor_client, "sort=seq&order=desc&per_page=1") == (6, ["shabbat/4"])


async def test_search_requires_every_word(editor_client, book):
    assert await list_keys(editor_client, "q=שבת ג'") == (1, ["shabbat/3"])


@pytest.mark.parametrize("text", ["רמב״ם", 'רמב"ם', "רמב”ם", "\u200fרמב״ם\u200f"])
@pytest.mark.parametrize("title", ["רמב״ם יומי", 'רמב"ם יומי'])
async def test_search_ignores_the_form_of_quotes_and_direction_marks(editor_client, title, text):
    await editor_client.post("/admin/memberships", json={"title_he": title})
    assert (await editor_client.get("/admin/memberships", params={"q": text})).json()["total"] == 1


async def test_search_treats_wildcards_as_text(editor_client, book):
    assert await list_keys(editor_client, "q=%25") == (0, [])


@pytest.mark.parametrize("query", ["sort=unknown", "per_page=1001", "page=0", "q=%00"])
async def test_invalid_query_is_422(editor_client, query):
    assert (await editor_client.get(f"/admin/units?{query}")).status_code == 422


async def test_audit_log_shows_who_changed_what(editor_client, book):
    await editor_client.patch(
        f"/admin/books/{book.id}", json={"title_he": "גמרא", "unit_plural_he": "דפים"}
    )
    [entry] = (await editor_client.get("/admin/audit-entries?resource=books")).json()["items"]
    assert (entry["action"], entry["resource_id"]) == ("update", str(book.id))
    assert entry["editor_email"].startswith("editor@")
    assert entry["details"] == {"title_he": {"from": "תלמוד בבלי", "to": "גמרא"}}
