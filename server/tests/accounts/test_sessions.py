from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy import delete, func, select

from keviut.accounts.models import Account, AccountSession
from keviut.progress.models import ProgressRecord
from tests.progress.records import create_completion


def travel_days(day_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


async def get_error_code(client, headers):
    return (await client.get("/progress", headers=headers)).json().get("code")


async def renew_headers(client, headers):
    token = (await client.post("/auth/renew", headers=headers)).json()["token"]
    return {"Authorization": f"Bearer {token}"}


async def test_renewed_token_outlives_the_first(client, learner_headers):
    with travel_days(170):
        renewed_headers = await renew_headers(client, learner_headers)

    with travel_days(181):
        assert await get_error_code(client, learner_headers) == "token_expired"
        assert await get_error_code(client, renewed_headers) is None


async def test_response_with_a_token_is_not_cacheable(client, learner_headers):
    response = await client.post("/auth/renew", headers=learner_headers)

    assert response.headers["cache-control"] == "no-store"


async def test_sign_out_revokes_every_token_of_the_session(client, learner_headers):
    renewed_headers = await renew_headers(client, learner_headers)

    await client.post("/auth/sign-out", headers=renewed_headers)

    assert await get_error_code(client, learner_headers) == "token_revoked"


async def test_sign_out_keeps_other_devices_signed_in(client, learner_headers, create_headers):
    await client.post("/auth/sign-out", headers=await create_headers("learner@example.org"))

    assert await get_error_code(client, learner_headers) is None


async def test_deletion_removes_only_that_accounts_rows(
    client, session, learner_headers, create_headers
):
    for headers in (learner_headers, await create_headers("other@example.org")):
        await client.put("/progress", json={"completions": [create_completion()]}, headers=headers)

    await client.delete("/account", headers=learner_headers)

    assert list(await session.scalars(select(Account.email))) == ["other@example.org"]
    for model in (AccountSession, ProgressRecord):
        assert await session.scalar(select(func.count()).select_from(model)) == 1


async def test_expired_token_still_reports_a_deletion(client, learner_headers):
    await client.delete("/account", headers=learner_headers)

    with travel_days(365):
        assert await get_error_code(client, learner_headers) == "account_deleted"


async def test_account_missing_from_a_restored_backup_is_not_reported_as_deleted(
    client, session, learner_headers
):
    await session.execute(delete(Account))
    await session.commit()

    assert await get_error_code(client, learner_headers) == "token_revoked"
