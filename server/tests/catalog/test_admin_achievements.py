import pytest

ACHIEVEMENT = {"title_he": "ח״י ימים", "rule": "streak_n", "threshold": 18}


@pytest.fixture
async def achievement_url(editor_client):
    item = (await editor_client.post("/admin/achievements", json=ACHIEVEMENT)).json()
    return f"/admin/achievements/{item['id']}"


async def test_update_is_public(editor_client, achievement_url):
    await editor_client.get("/catalog")
    await editor_client.patch(achievement_url, json={"threshold": 36})
    [achievement] = (await editor_client.get("/catalog")).json()["achievements"]
    assert achievement["threshold"] == 36


async def test_same_rule_and_threshold_is_rejected(editor_client, achievement_url):
    response = await editor_client.post("/admin/achievements", json=ACHIEVEMENT)
    assert (response.status_code, response.json()["code"]) == (409, "duplicate_achievement")


async def test_deleted_achievement_is_not_listed(editor_client, achievement_url):
    await editor_client.delete(achievement_url)
    assert (await editor_client.get("/admin/achievements")).json() == {"items": [], "total": 0}
