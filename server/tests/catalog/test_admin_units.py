import pytest

from tests.progress.records import create_completion


async def fetch_branches(client):
    return (await client.get("/books/bavli/units")).json()["branches"]


def list_keys(leaves):
    return [leaf["key"].removeprefix("bavli/") for leaf in leaves]


@pytest.fixture
def create_unit(editor_client, book, unit_ids):
    async def post_unit(parent, query="", **fields):
        body = {
            "book_id": str(book.id),
            "parent_id": unit_ids.get(parent),
            "label_he": "חדש",
            "is_leaf": True,
        }
        return await editor_client.post(f"/admin/units{query}", json=body | fields)

    return post_unit


@pytest.fixture
async def completed_unit(client, learner_headers, book):
    completion = create_completion(unit_key="bavli/berakhot/3")
    response = await client.put(
        "/progress", json={"completions": [completion]}, headers=learner_headers
    )
    response.raise_for_status()


async def test_rename_keeps_keys_and_updates_descendants_paths(editor_client, unit_ids):
    await editor_client.patch(f"/admin/units/{unit_ids['shabbat']}", json={"label_he": "מסכת שבת"})
    leaf = (await editor_client.get(f"/admin/units/{unit_ids['shabbat/2']}")).json()
    assert (leaf["key"], leaf["path_he"]) == ("bavli/shabbat/2", "מסכת שבת › דף ב׳")


async def test_unlisting_keeps_seqs_and_changes_the_version(editor_client, unit_ids):
    book_before = (await editor_client.get("/catalog")).json()["books"][0]
    await editor_client.patch(f"/admin/units/{unit_ids['berakhot']}", json={"is_listed": False})
    book_after = (await editor_client.get("/catalog")).json()["books"][0]
    _root, berakhot, shabbat = await fetch_branches(editor_client)

    assert (berakhot["is_listed"], shabbat["first_seq"]) == (False, 3)
    assert (book_after["unit_count"], book_after["listed_unit_count"]) == (6, 3)
    assert book_after["units_version"] != book_before["units_version"]


async def test_leaf_cannot_be_unlisted(editor_client, unit_ids):
    response = await editor_client.patch(
        f"/admin/units/{unit_ids['shabbat/2']}", json={"is_listed": False}
    )
    assert response.json()["code"] == "unit_is_leaf"


async def test_numbered_leaf_is_inserted_in_order_and_shifts_later_seqs(editor_client, create_unit):
    await create_unit("berakhot", number=1)
    _root, berakhot, shabbat = await fetch_branches(editor_client)
    assert list_keys(berakhot["leaves"]) == ["berakhot/1", "berakhot/2", "berakhot/3", "berakhot/4"]
    assert shabbat["leaves"][0]["seq"] == 4


async def test_dry_run_returns_both_leaf_orders_and_saves_nothing(
    editor_client, create_unit, unit_ids
):
    branches_before = await fetch_branches(editor_client)
    response = await create_unit(
        "shabbat", "?dry_run=true", title_en="Preface", before_unit_id=unit_ids["shabbat/2"]
    )

    assert list_keys(response.json()["leaves_before"])[3:] == [
        "shabbat/2",
        "shabbat/3",
        "shabbat/4",
    ]
    assert list_keys(response.json()["leaves_after"])[3:5] == ["shabbat/preface", "shabbat/2"]
    assert (await editor_client.get("/admin/units")).json()["total"] == len(unit_ids)
    assert await fetch_branches(editor_client) == branches_before


@pytest.mark.parametrize(
    ("parent", "fields", "expected_code"),
    [
        ("berakhot", {"number": 2}, "duplicate_unit"),
        (None, {"label_he": "שבת"}, "duplicate_unit"),
        (None, {"title_en": "Shabbat"}, "duplicate_unit"),
        ("berakhot/2", {}, "invalid_parent"),
        ("berakhot", {"before_unit_id": "00000000-0000-0000-0000-000000000001"}, "invalid_parent"),
    ],
)
async def test_invalid_unit_is_rejected(create_unit, parent, fields, expected_code):
    assert (await create_unit(parent, **fields)).json()["code"] == expected_code


async def test_deleting_a_branch_deletes_its_leaves(editor_client, unit_ids):
    response = await editor_client.delete(f"/admin/units/{unit_ids['berakhot']}")
    _root, shabbat = await fetch_branches(editor_client)
    assert (response.json()["deleted_count"], shabbat["first_seq"]) == (4, 0)


@pytest.mark.parametrize("target", ["berakhot/3", "berakhot", "book"])
async def test_nothing_deletes_a_unit_with_progress(
    editor_client, book, unit_ids, completed_unit, target
):
    url = f"/admin/books/{book.id}" if target == "book" else f"/admin/units/{unit_ids[target]}"
    response = await editor_client.delete(url)
    assert (response.status_code, response.json()["code"]) == (409, "unit_has_progress")


async def test_unit_with_a_lesson_cannot_be_deleted(editor_client, unit_ids, create_lesson):
    await create_lesson("berakhot/2")
    response = await editor_client.delete(f"/admin/units/{unit_ids['berakhot']}")
    assert response.json()["code"] == "unit_has_lessons"


async def test_deletion_cannot_remove_a_seq_that_a_schedule_overrides_to(
    editor_client, book, unit_ids
):
    schedule = {
        "book_id": str(book.id),
        "name_he": "יומי",
        "start_date": "2027-01-01",
        "seq_overrides": {"0": [5]},
    }
    await editor_client.post("/admin/schedules", json=schedule)
    response = await editor_client.delete(f"/admin/units/{unit_ids['berakhot/2']}")
    assert response.json()["code"] == "schedule_out_of_range"


async def test_leaves_show_which_lack_a_published_lesson(editor_client, book, create_lesson):
    await create_lesson("berakhot/2", is_published=True, edition="chavruta")
    await create_lesson("berakhot/3")
    leaves = (await editor_client.get(f"/admin/books/{book.id}/leaves?seq=0&seq=1&seq=5")).json()
    assert [(leaf["seq"], leaf["published_at"] is None) for leaf in leaves] == [
        (0, False),
        (1, True),
        (5, True),
    ]
