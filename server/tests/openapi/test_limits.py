"""Every request body and every value in a request has a limit in the OpenAPI document."""

import pytest

from tests.support import OPENAPI_DOCUMENT, OPERATIONS

FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}
LIMIT_KEYWORDS_BY_TYPE = {
    "string": {"maxLength", "enum", "const"},
    "array": {"maxItems"},
    "object": {"maxProperties", "properties"},
}
REQUEST_BODIES = {
    key: operation["requestBody"]
    for key, operation in OPERATIONS.items()
    if "requestBody" in operation
}


def iterate_unlimited_locations(schema, location):
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    keywords = LIMIT_KEYWORDS_BY_TYPE.get(schema.get("type"))
    if (
        keywords
        and keywords.isdisjoint(schema)
        and schema.get("format") not in FIXED_LENGTH_FORMATS
    ):
        yield location
    children = [
        *schema.get("properties", {}).items(),
        *schema.get("patternProperties", {}).items(),
        *((key, child) for key in ("anyOf", "oneOf", "allOf") for child in schema.get(key, [])),
        *((key, schema.get(key)) for key in ("items", "additionalProperties")),
    ]
    for name, child in children:
        if isinstance(child, dict):
            yield from iterate_unlimited_locations(child, f"{location}.{name}")


def test_nested_value_without_a_limit_is_found():
    names_schema = {"anyOf": [{"type": "array", "items": {"type": "string"}}, {"type": "null"}]}
    schema = {"type": "object", "properties": {"names": names_schema}}
    assert list(iterate_unlimited_locations(schema, "body")) == [
        "body.names.anyOf",
        "body.names.anyOf.items",
    ]


def test_every_parameter_has_a_limit():
    assert [
        (key, location)
        for key, operation in OPERATIONS.items()
        for parameter in operation.get("parameters", [])
        for location in iterate_unlimited_locations(parameter["schema"], parameter["name"])
    ] == []


def test_every_json_value_has_a_limit():
    assert [
        (key, location)
        for key, body in REQUEST_BODIES.items()
        if (content := body["content"].get("application/json"))
        for location in iterate_unlimited_locations(content["schema"], "body")
    ] == []


async def test_every_body_above_its_stated_limit_is_refused_unread(editor_client, row_identifiers):
    read_operations = []

    async def generate_body(key):
        read_operations.append(key)
        yield b"{}"

    codes = {}
    for key, body in REQUEST_BODIES.items():
        method, path = key
        response = await editor_client.request(
            method,
            path.format_map(row_identifiers),
            headers={"Content-Length": str(body["x-max-bytes"] + 1)},
            content=generate_body(key),
        )
        codes[key] = response.json()["code"]

    assert (codes, read_operations) == (dict.fromkeys(REQUEST_BODIES, "body_too_large"), [])


@pytest.mark.parametrize(("kind", "expected_bytes"), [("audio", 500_000_000), ("pdf", 200_000_000)])
def test_upload_states_its_own_limit(kind, expected_bytes):
    body = REQUEST_BODIES["PUT", f"/admin/units/{{unit_id}}/files/{kind}"]
    assert body["x-max-bytes"] == expected_bytes
