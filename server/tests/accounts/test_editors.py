import subprocess
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
import time_machine

EMAIL = "editor@example.org"


def run_command(*arguments):
    executable = Path(sys.executable).with_name("keviut")
    return subprocess.run([executable, "editors", *arguments], capture_output=True, text=True)


async def sign_in_to_console(client, mailbox):
    await client.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": mailbox.get_code(EMAIL)}
    return await client.post("/auth/editor/verify", json=body)


async def get_admin_status(client, headers):
    return (await client.get("/admin/analytics", headers=headers)).status_code


async def test_granted_editor_signs_in_with_a_code(client, mailbox):
    run_command("grant", " Editor@Example.org")

    token = (await sign_in_to_console(client, mailbox)).json()["token"]

    assert await get_admin_status(client, {"Authorization": f"Bearer {token}"}) == 200
    assert run_command("list").stdout == f"{EMAIL}\n"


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

    run_command("revoke", EMAIL)

    assert await get_admin_status(client, editor_headers) == 401
    assert (await client.get("/progress", headers=learner_headers)).status_code == 200


def test_revoking_an_unknown_editor_fails_with_its_address(database):
    result = run_command("revoke", EMAIL)

    assert (result.returncode, result.stderr) == (1, f"Editor {EMAIL} does not exist\n")
