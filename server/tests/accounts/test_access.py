"""Enumerates the OpenAPI operations, so that a new one is private unless it is listed here."""

import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine

from tests.support import OPERATIONS

PUBLIC_PATH_PATTERN = re.compile(
    r"/(health|catalog|schedules|books|lessons|media|learn|analytics|donations|dedications"
    r"|classes|memberships|group-links|auth/(code|verify|editor/verify))(/|$)"
)
PRIVATE_OPERATIONS = {
    key: operation for key, operation in OPERATIONS.items() if not PUBLIC_PATH_PATTERN.match(key[1])
}
ADMIN_OPERATIONS = [key for key in PRIVATE_OPERATIONS if key[1].startswith("/admin/")]


async def assert_rejected(client, operations, headers, expected_status, expected_code):
    results = {}
    for method, path in operations:
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        response = await client.request(method, url, headers=headers)
        results[method, path] = (response.status_code, response.json()["code"])
    assert results == dict.fromkeys(operations, (expected_status, expected_code))


def get_claims(headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


def test_operations_were_enumerated():
    assert ("PUT", "/progress") in PRIVATE_OPERATIONS
    assert ("PUT", "/admin/units/{unit_id}/files/audio") in ADMIN_OPERATIONS


def test_private_operations_declare_their_bearer_token():
    assert [key for key, value in PRIVATE_OPERATIONS.items() if "security" not in value] == []


async def test_missing_token_is_rejected(client):
    await assert_rejected(client, PRIVATE_OPERATIONS, {}, 401, "token_missing")


async def test_expired_token_is_rejected(client, create_headers):
    with time_machine.travel(datetime.now(UTC) - timedelta(hours=8)):
        headers = await create_headers("editor@example.org", is_editor=True)

    await assert_rejected(client, PRIVATE_OPERATIONS, headers, 401, "token_expired")


async def test_revoked_token_is_rejected(client, editor_headers):
    await client.post("/auth/sign-out", headers=editor_headers)

    await assert_rejected(client, PRIVATE_OPERATIONS, editor_headers, 401, "token_revoked")


async def test_token_of_a_deleted_account_is_rejected(client, editor_headers):
    await client.delete("/account", headers=editor_headers)

    await assert_rejected(client, PRIVATE_OPERATIONS, editor_headers, 401, "account_deleted")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_forged_token_is_rejected(client, editor_headers, key, algorithm):
    headers = {"Authorization": f"Bearer {jwt.encode(get_claims(editor_headers), key, algorithm)}"}

    await assert_rejected(client, PRIVATE_OPERATIONS, headers, 401, "token_invalid")


async def test_admin_operations_reject_a_learner(client, learner_headers):
    await assert_rejected(client, ADMIN_OPERATIONS, learner_headers, 403, "editor_required")


async def test_admin_operations_reject_an_editors_learner_token(
    client, editor_headers, create_headers
):
    headers = await create_headers("editor@example.org")

    await assert_rejected(client, ADMIN_OPERATIONS, headers, 403, "editor_required")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("put", f"/admin/units/{uuid4()}/files/audio"),
        ("put", f"/admin/units/{uuid4()}/files/pdf"),
        ("post", f"/admin/books/{uuid4()}/units/import"),
        ("post", "/admin/classes/import"),
    ],
    ids=["audio", "pdf", "units", "classes"],
)
async def test_upload_is_rejected_before_its_body_is_read(client, learner_headers, method, path):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"chunk")
        yield b"chunk"

    response = await client.request(method, path, headers=learner_headers, content=generate_body())
    assert (response.status_code, read_chunks) == (403, [])
