import json
import os

import pytest
from fastapi import Request
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from keviut.app import create_app
from keviut.body_limit import DEFAULT_MAX_BODY_BYTES
from keviut.database import DatabaseSession, call_after_commit, open_transaction
from tests.support import run_command


@pytest.fixture
async def probe_client(database):
    app = create_app()

    @app.post("/probe/body")
    async def measure_body(request: Request):
        return len(await request.body())

    @app.post("/probe/failing-commit")
    async def violate_deferred_constraint(session: DatabaseSession):
        await session.execute(text("CREATE TEMP TABLE probe (n int UNIQUE INITIALLY DEFERRED)"))
        await session.execute(text("INSERT INTO probe VALUES (1), (1)"))

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.mark.parametrize("path", ["/health", "/health/ready"])
async def test_probes_report_ok(client, path):
    assert (await client.get(path)).json() == {"status": "ok"}


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")
    assert response.json() == {"code": "not_found", "message": "Not Found", "details": None}


async def test_declared_oversized_body_is_rejected(probe_client):
    response = await probe_client.post("/probe/body", content=bytes(DEFAULT_MAX_BODY_BYTES + 1))
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_oversized_body_is_rejected(probe_client):
    async def generate_chunks():
        yield bytes(DEFAULT_MAX_BODY_BYTES)
        yield b"x"

    response = await probe_client.post("/probe/body", content=generate_chunks())
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_failed_commit_is_an_error_response(probe_client):
    response = await probe_client.post("/probe/failing-commit")
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_after_commit_callback_is_skipped_on_rollback(database):
    outcomes = []

    async def run_transaction(divisor):
        async def record_outcome():
            outcomes.append(divisor)

        async with open_transaction() as session:
            call_after_commit(session, record_outcome)
            return 1 / divisor

    await run_transaction(1)
    with pytest.raises(ZeroDivisionError):
        await run_transaction(0)
    assert outcomes == [1]


@pytest.mark.parametrize(
    ("name", "url_template"),
    [
        ("DATABASE_URL", "postgresql://keviut:hunter2@127.0.0.1:{port}/keviut"),
        ("REDIS_URL", "redis://:hunter2@127.0.0.1:{port}/0"),
    ],
)
def test_unreachable_service_gives_one_line_naming_the_setting(
    migrated_database, unused_port, name, url_template
):
    environment = {**os.environ, name: url_template.format(port=unused_port)}
    result = run_command("check", environment=environment)
    [message] = result.stderr.splitlines()
    assert result.returncode == 1
    assert name in message
    assert "hunter2" not in message


@pytest.mark.parametrize(
    ("name", "value"),
    [("MEDIA_DIRECTORY", ""), ("TOKEN_SECRET", "changeme"), ("CLEARING_API_NAME", "")],
)
def test_invalid_setting_gives_one_line_naming_it(name, value):
    [message] = run_command("check", environment={**os.environ, name: value}).stderr.splitlines()
    assert name in message


def test_openapi_export_needs_no_settings(tmp_path):
    run_command("export-openapi", tmp_path / "openapi.json", environment={})
    document = json.loads((tmp_path / "openapi.json").read_text(encoding="utf-8"))
    assert "4XX" in document["paths"]["/health"]["get"]["responses"]
