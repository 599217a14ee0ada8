import pytest


@pytest.fixture
async def schedule_url(editor_client, book):
    body = {"book_id": str(book.id), "name_he": "דף ביום", "start_date": "2027-01-01"}
    schedule = (await editor_client.post("/admin/schedules", json=body)).json()
    return f"/admin/schedules/{schedule['id']}"


async def test_schedule_has_what_a_preview_needs(editor_client, schedule_url):
    [item] = (await editor_client.get("/admin/schedules")).json()["items"]
    assert (item["book_key"], item["unit_count"], item["units_per_day"]) == ("bavli", 6, 1)


async def test_update_is_public_with_sorted_distinct_skip_dates(editor_client, schedule_url):
    await editor_client.get("/schedules")
    await editor_client.patch(
        schedule_url, json={"skip_dates": ["2027-03-01", "2027-02-01", "2027-03-01"]}
    )
    [schedule] = (await editor_client.get("/schedules")).json()
    assert schedule["skip_dates"] == ["2027-02-01", "2027-03-01"]


@pytest.mark.parametrize(
    ("patch", "expected_code"),
    [
        ({"units_per_day": 0}, "invalid_request"),
        ({"start_date": None}, "invalid_request"),
        ({"start_date": "0027-01-01"}, "invalid_request"),
        ({"seq_overrides": {"first": [0]}}, "invalid_request"),
        ({"seq_overrides": {"0": [6]}}, "schedule_out_of_range"),
    ],
)
async def test_invalid_update_changes_nothing(editor_client, schedule_url, patch, expected_code):
    item_before = (await editor_client.get(schedule_url)).json()
    assert (await editor_client.patch(schedule_url, json=patch)).json()["code"] == expected_code
    assert (await editor_client.get(schedule_url)).json() == item_before


async def test_deleted_schedule_leaves_the_public_api(editor_client, schedule_url):
    await editor_client.get("/schedules")
    await editor_client.delete(schedule_url)
    assert (await editor_client.get("/schedules")).json() == []
