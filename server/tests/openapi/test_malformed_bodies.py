"""Bodies that Schemathesis does not generate."""

import json

import pytest

from tests.support import OPENAPI_DOCUMENT, OPERATIONS

MAX_RESPONSE_BYTES = 50_000
JSON_SCHEMA_NAMES = {
    key: content["schema"]["$ref"].rpartition("/")[2]
    for key, operation in OPERATIONS.items()
    if (content := operation.get("requestBody", {}).get("content", {}).get("application/json"))
}


@pytest.fixture
def list_failed_operations(editor_client, row_identifiers, mailbox):
    async def send_to_every_operation(create_content):
        """`create_content` receives the field names of the operation's body."""
        failed_operations = []
        for (method, path), name in JSON_SCHEMA_NAMES.items():
            response = await editor_client.request(
                method,
                path.format_map(row_identifiers),
                headers={"Content-Type": "application/json"},
                content=create_content(
                    OPENAPI_DOCUMENT["components"]["schemas"][name]["properties"]
                ),
            )
            if response.is_server_error or len(response.content) > MAX_RESPONSE_BYTES:
                failed_operations.append((method, path))
        return failed_operations

    return send_to_every_operation


@pytest.mark.parametrize(
    "value",
    ["\ud83d", "\x00", {"\ud83d": 1}, ["\ud83d"], {"x" * 60_000: 1}, float("nan"), 10**400],
    ids=["surrogate", "nul", "surrogate-key", "surrogate-item", "long-key", "nan", "large-number"],
)
async def test_unusual_field_value_gets_a_short_response(list_failed_operations, value):
    def create_content(names):
        return json.dumps(dict.fromkeys(names, value))

    assert await list_failed_operations(create_content) == []


@pytest.mark.parametrize(
    "content",
    [b"", b"\xff\xfe{", b"[" * 100_000, b"1" * 5000, b'{"\\ud83d": 1}'],
    ids=["empty", "not-utf8", "deeply-nested", "long-number", "surrogate-name"],
)
async def test_malformed_body_gets_a_short_response(list_failed_operations, content):
    assert await list_failed_operations(lambda _names: content) == []
