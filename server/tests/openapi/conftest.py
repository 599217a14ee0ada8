import pytest

from tests.community.bodies import CLASS_BODY, GROUP_LINK_BODY, JOIN_BODY, MEMBERSHIP_BODY
from tests.donations.fixtures import build_donation_body


@pytest.fixture
async def row_identifiers(editor_client, clearing, book, unit_ids, create_lesson):
    """Creates one row of each resource, and returns its identifier by parameter name."""

    async def create_row(path, body):
        return (await editor_client.post(path, json=body)).raise_for_status().json()["id"]

    async def get_first_id(path):
        return (await editor_client.get(path)).json()["items"][0]["id"]

    lesson = await create_lesson("berakhot/2", is_published=True)
    donation_id = await create_row("/donations", build_donation_body())
    membership_id = await create_row("/admin/memberships", MEMBERSHIP_BODY)
    await editor_client.post(f"/memberships/{membership_id}/join-requests", json=JOIN_BODY)
    schedule = {"book_id": str(book.id), "name_he": "יומי", "start_date": "2027-01-01"}
    achievement = {"title_he": "שבוע", "rule": "streak_n", "threshold": 7}
    return {
        "LowProfileId": str(next(iter(clearing.pages))),
        "book_id": str(book.id),
        "book_key": book.key,
        "branch_key": "bavli/berakhot",
        "class_id": await create_row("/admin/classes", CLASS_BODY),
        "code": await create_row("/admin/achievements", achievement),
        "dedication_id": donation_id,
        "donation_id": donation_id,
        "entry_id": await get_first_id("/admin/audit-entries"),
        "lesson_id": lesson["id"],
        "link_id": await create_row("/admin/group-links", GROUP_LINK_BODY),
        "membership_id": membership_id,
        "parent_id": unit_ids["shabbat"],
        "path": lesson["pdf_path"],
        "request_id": await get_first_id("/admin/join-requests"),
        "schedule_id": await create_row("/admin/schedules", schedule),
        "unit_id": unit_ids["shabbat/2"],
    }
