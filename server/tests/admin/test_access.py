import re
from uuid import uuid4

import pytest

from keviut.app import create_api

ADMIN_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith("/admin/")
]


async def collect_statuses(client, headers):
    statuses = {}
    for method, path in ADMIN_OPERATIONS:
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        statuses[method, path] = (
            await client.request(method, url, headers=headers, json={})
        ).status_code
    return statuses


def test_operations_were_enumerated():
    assert ("put", "/admin/units/{unit_id}/files/audio") in ADMIN_OPERATIONS


async def test_every_operation_rejects_anonymous_callers(client):
    assert await collect_statuses(client, {}) == dict.fromkeys(ADMIN_OPERATIONS, 401)


async def test_every_operation_rejects_learners(client, learner_headers):
    assert await collect_statuses(client, learner_headers) == dict.fromkeys(ADMIN_OPERATIONS, 403)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("put", f"/admin/units/{uuid4()}/files/audio"),
        ("put", f"/admin/units/{uuid4()}/files/pdf"),
        ("post", f"/admin/books/{uuid4()}/units/import"),
    ],
    ids=["audio", "pdf", "csv"],
)
async def test_upload_is_rejected_before_its_body_is_read(client, learner_headers, method, path):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"chunk")
        yield b"chunk"

    response = await client.request(method, path, headers=learner_headers, content=generate_body())
    assert (response.status_code, read_chunks) == (403, [])
