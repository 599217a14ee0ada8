"""Schemathesis generates valid and invalid requests for the catalog's operations."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from keviut.app import create_api

CATALOG_PATHS = (
    r"^(/admin)?/(catalog|schedules|books|units|lessons|media|achievements|audit-entries)"
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(create_api().openapi()).include(path_regex=CATALOG_PATHS)


@pytest.fixture
async def send_case(editor_client, book, unit_ids, create_lesson):
    """Half of the requests name existing rows, which generated ids would never do."""
    lesson = await create_lesson("berakhot/2", is_published=True)
    existing_values = {
        "book_id": str(book.id),
        "book_key": book.key,
        "unit_id": unit_ids["shabbat/2"],
        "lesson_id": lesson["id"],
    }
    loop = asyncio.get_running_loop()

    def send(case, *, uses_existing_rows):
        if uses_existing_rows:
            for values in (case.path_parameters, case.body):
                if isinstance(values, dict):
                    values.update(
                        {name: existing_values[name] for name in values.keys() & existing_values}
                    )
        arguments = case.as_transport_kwargs(base_url="http://testserver")
        body = arguments.get("data")
        request = editor_client.request(
            arguments["method"],
            arguments["url"],
            params=arguments["params"],
            headers={"Content-Type": case.media_type} if case.media_type else None,
            json=arguments.get("json"),
            content=body if isinstance(body, str | bytes) else None,
        )
        return loop.run_until_complete(request)

    return send


@schema.parametrize()
@settings(max_examples=10, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_response_is_declared_and_not_a_server_error(case, send_case):
    for uses_existing_rows in (False, True):
        case.validate_response(
            send_case(case, uses_existing_rows=uses_existing_rows), checks=CHECKS
        )
