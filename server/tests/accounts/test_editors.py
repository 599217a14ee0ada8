from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from keviut.accounts.service import grant_editor_role, revoke_editor_role
from keviut.database import open_transaction
from tests.support import run_command

EMAIL = "editor@example.org"


async def sign_in_to_console(client, mailbox):
    await client.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": mailbox.get_code(EMAIL)}
    return await client.post("/auth/editor/verify", json=body)


async def get_admin_status(client, headers):
    return (await client.get("/admin/analytics", headers=headers)).status_code


async def test_granted_editor_signs_in_with_a_code(client, mailbox):
    run_command("editors", "grant", " Editor@Example.org")

    token = (await sign_in_to_console(client, mailbox)).json()["token"]

    assert await get_admin_status(client, {"Authorization": f"Bearer {token}"}) == 200


def test_list_prints_each_editor(editor_headers, learner_headers):
    assert run_command("editors", "list").stdout == f"{EMAIL}\n"


async def test_role_changes_are_audited(editor_client):
    for change_role in (grant_editor_role, grant_editor_role, revoke_editor_role):
        async with open_transaction() as session:
            await change_role(session, "other@example.org")

    page = (await editor_client.get("/admin/audit-entries?resource=editors&q=other")).json()

    assert [entry["action"] for entry in page["items"]] == ["grant", "revoke"]


async def test_learner_cannot_sign_in_to_the_console(client, mailbox, create_headers):
    await create_headers(EMAIL)

    response = await sign_in_to_console(client, mailbox)

    assert (response.status_code, response.json()["code"]) == (403, "editor_required")


@pytest.mark.parametrize(("minute_count", "expected_status"), [(479, 200), (480, 401)])
async def test_editor_token_lasts_eight_hours(
    client, editor_headers, minute_count, expected_status
):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minute_count)):
        assert await get_admin_status(client, editor_headers) == expected_status


async def test_editor_token_cannot_be_renewed(client, editor_headers):
    response = await client.post("/auth/renew", headers=editor_headers)

    assert response.json()["code"] == "token_not_renewable"


async def test_revoking_ends_console_sessions_only(client, editor_headers, create_headers):
    learner_headers = await create_headers(EMAIL)

    run_command("editors", "revoke", EMAIL)

    assert await get_admin_status(client, editor_headers) == 401
    assert (await client.get("/progress", headers=learner_headers)).status_code == 200


def test_revoking_an_unknown_editor_fails_with_its_address(database):
    result = run_command("editors", "revoke", EMAIL)

    assert (result.returncode, result.stderr) == (1, f"Editor {EMAIL} does not exist\n")
