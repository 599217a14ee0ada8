"""Each directory of databases/ is a dump at an earlier revision, and what the API read from it."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import psycopg
import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from pydantic import SecretStr
from sqlalchemy import select, text

from dev.backend.database import create_empty_database, drop_database
from keviut.accounts.models import Account, AccountSession
from keviut.accounts.sessions import issue_token
from keviut.connections import close_connections
from keviut.database import Base, get_database_url, open_transaction
from keviut.migrations import check_migrations, upgrade_database
from keviut.settings import get_settings

DIRECTORIES = sorted(Path(__file__).with_name("databases").iterdir())
LEARNER_EMAIL = "learner@example.org"


@pytest.fixture(scope="module", params=DIRECTORIES, ids=lambda directory: directory.name)
def directory(request):
    return request.param


@pytest.fixture(scope="module")
async def expected(directory):
    """Restores and migrates the dump in a database of its own, and yields expected.json."""
    values = json.loads((directory / "expected.json").read_bytes())
    url = get_database_url().set(drivername="postgresql", database=f"keviut_test_{uuid4().hex}")
    with pytest.MonkeyPatch.context() as patch, time_machine.travel(values["frozen_at"]):
        patch.setattr(get_settings(), "database_url", url.render_as_string(hide_password=False))
        patch.setattr(get_settings(), "code_secret", SecretStr(values["code_secret"]))
        patch.setattr(get_settings(), "clearing_base_url", None)
        await close_connections()
        create_empty_database()
        try:
            with psycopg.connect(get_settings().database_url) as connection:
                connection.execute((directory / "dump.sql").read_bytes())
            upgrade_database()
            yield values
        finally:
            await close_connections()
            drop_database()


@pytest.fixture
async def client(app, expected):
    """Unlike the shared fixture, this one leaves the rows for the next test."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


def create_token_headers(user_key, session_id):
    token = issue_token(user_key, session_id, "", datetime.now(UTC) + timedelta(hours=1)).token
    return {"Authorization": f"Bearer {token}"}


async def create_stored_session_headers(email):
    async with open_transaction() as session:
        row = await session.scalar(select(AccountSession).join(Account).filter_by(email=email))
    return create_token_headers(row.user_key, row.id)


def select_expected_fields(actual, expected):
    """Returns `actual` without the fields that the API has gained since `expected` was frozen."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        names = actual.keys() & expected.keys()
        return {name: select_expected_fields(actual[name], expected[name]) for name in names}
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(select_expected_fields, actual, expected))
    return actual


def test_migrated_schema_equals_the_models(expected):
    check_migrations()


async def test_every_dumped_table_keeps_rows(expected, directory):
    dump = (directory / "dump.sql").read_text(encoding="utf-8")
    names = [name for name in Base.metadata.tables if f"CREATE TABLE public.{name} " in dump]
    async with open_transaction() as session:
        counts = {
            name: await session.scalar(text(f"SELECT count(*) FROM {name}")) for name in names
        }
    assert names
    assert [name for name in names if counts[name] == 0] == []


async def test_public_and_console_responses_are_unchanged(client, expected):
    headers = await create_stored_session_headers("editor@example.org")
    responses = {
        path: (await client.get(path, headers=headers)).json() for path in expected["responses"]
    }
    assert select_expected_fields(responses, expected["responses"]) == expected["responses"]


async def test_stored_session_pulls_the_whole_history(client, expected):
    headers = await create_stored_session_headers(LEARNER_EMAIL)
    page = (await client.get("/progress", headers=headers)).json()
    assert select_expected_fields(page, expected["progress"]) == expected["progress"]


async def test_pending_code_signs_in(client, expected):
    body = {"email": LEARNER_EMAIL, "code": expected["sign_in_code"]}
    assert (await client.post("/auth/verify", json=body)).status_code == 200


async def test_deleted_account_is_still_reported(client, expected):
    headers = create_token_headers(UUID(expected["deleted_user_key"]), uuid4())
    assert (await client.get("/progress", headers=headers)).json()["code"] == "account_deleted"
