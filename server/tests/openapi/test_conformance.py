"""Schemathesis generates valid and invalid requests for every operation, with a fixed seed."""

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

from tests.donations.fixtures import ID_NUMBER
from tests.support import OPENAPI_DOCUMENT

EXAMPLE_COUNT = 10
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Their rules are stricter than the schema states, so a generated value is almost never valid.
VALID_FIELD_VALUES = {
    "contact": "050-1234567",
    "email": "learner@example.org",
    "id_number": ID_NUMBER,
    "name_text": "שרה בת אברהם",
    "receipt_email": "donor@example.org",
    "time": "07:30",
    "url": "https://example.org/group",
}

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def replace_values(values, replacements):
    if not isinstance(values, dict):
        return values
    return {name: replacements.get(name, value) for name, value in values.items()}


@pytest.fixture
def send_case(client, mailbox):
    """Hypothesis tests are synchronous, so each request runs on the session's event loop."""

    def send_request(case, headers, replacements):
        case = case.operation.Case(
            path_parameters=replace_values(case.path_parameters, replacements),
            query=replace_values(case.query, replacements),
            body=replace_values(case.body, replacements),
            media_type=case.media_type,
        )
        arguments = case.as_transport_kwargs(base_url=str(client.base_url))
        request = client.request(
            arguments["method"],
            arguments["url"],
            params=arguments["params"],
            headers=headers | ({"Content-Type": case.media_type} if case.media_type else {}),
            json=arguments.get("json"),
            content=arguments.get("data"),
        )
        case.validate_response(asyncio.get_event_loop().run_until_complete(request), checks=CHECKS)

    return send_request


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
def test_response_is_declared_and_not_a_server_error(
    case, send_case, row_identifiers, editor_headers, learner_headers
):
    valid_values = VALID_FIELD_VALUES | row_identifiers
    send_case(case, learner_headers, valid_values)
    send_case(case, editor_headers, replacements={})
    send_case(case, editor_headers, valid_values)
