import asyncio
import json
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from keviut.accounts.models import Account
from tests.progress.records import EARLY, LATE, create_batch, create_completion


@pytest.fixture
def push(client, learner_headers):
    async def push_completions(*completions, headers=learner_headers, **params):
        response = await client.put(
            "/progress", json={"completions": completions}, params=params, headers=headers
        )
        return response.raise_for_status().json()

    return push_completions


@pytest.fixture
def pull(client, learner_headers):
    async def pull_page(headers=learner_headers, **params):
        response = await client.get("/progress", params=params, headers=headers)
        return response.raise_for_status().json()

    return pull_page


async def test_every_record_type_is_returned_as_sent(client, learner_headers, pull):
    batch = create_batch()
    await client.put("/progress", json=batch, headers=learner_headers)

    page = await pull()

    assert {record_type: page[record_type] for record_type in batch} == batch


@pytest.mark.parametrize("order", [1, -1])
@pytest.mark.parametrize("is_one_batch", [True, False])
async def test_later_updated_at_wins_in_any_order(push, pull, order, is_one_batch):
    earlier = create_completion()
    later = {**earlier, "completed": False, "updated_at": LATE}
    versions = [earlier, later][::order]

    for batch in [versions] if is_one_batch else [[version] for version in versions]:
        await push(*batch)

    assert (await pull())["completions"] == [later]


@pytest.mark.parametrize("losing_time", [EARLY, LATE])
async def test_sender_of_a_losing_record_pulls_the_stored_one_again(push, pull, losing_time):
    stored = create_completion(updated_at=LATE)
    await push(stored)
    cursor = (await pull())["cursor"]

    result = await push({**stored, "completed": False, "updated_at": losing_time}, cursor=cursor)

    assert (await pull(cursor=result["cursor"]))["completions"] == [stored]


async def test_up_to_date_sender_does_not_pull_its_own_records(push, pull):
    result = await push(create_completion(), create_completion(), cursor=0)

    assert (await pull(cursor=result["cursor"]))["completions"] == []


async def test_push_does_not_move_the_cursor_past_another_devices_write(push):
    await push(create_completion())

    assert (await push(create_completion(), cursor=0))["cursor"] == 0


@pytest.mark.parametrize(
    "invalid_record",
    [
        None,
        "text",
        {},
        create_completion(id="not-a-uuid"),
        create_completion(unit_key="a" * 301),
        create_completion(unit_key="a\x00"),
        create_completion(unit_key="\ud83d"),
        create_completion(study_date="2024-02-30"),
        create_completion(updated_at="2024-01-08T08:00:00"),
        create_completion(completed_at="0001-01-01T00:00:00+14:00"),
    ],
    ids=range(10),
)
async def test_invalid_record_does_not_block_the_others(
    client, learner_headers, pull, invalid_record
):
    valid_record = create_completion()
    response = await client.put(
        "/progress",
        content=json.dumps({"completions": [invalid_record, valid_record]}),
        headers={**learner_headers, "Content-Type": "application/json"},
    )

    assert response.json()["rejections"] == [
        {"record_type": "completions", "index": 0, "code": "invalid_record"}
    ]
    assert (await pull())["completions"] == [valid_record]


async def test_record_over_five_minutes_ahead_is_rejected_with_the_server_time(push):
    now = datetime.now(UTC)
    times = [(now + timedelta(minutes=minute_count)).isoformat() for minute_count in (4, 6)]

    result = await push(*(create_completion(updated_at=time) for time in times))

    assert result["rejections"] == [
        {"record_type": "completions", "index": 1, "code": "updated_at_in_future"}
    ]
    assert abs(datetime.fromisoformat(result["server_time"]) - now) < timedelta(minutes=1)


@pytest.mark.parametrize("body", [{"completions": [{}] * 501}, {"completion": []}, []])
async def test_oversized_or_misnamed_batch_is_refused(client, learner_headers, body):
    assert (await client.put("/progress", json=body, headers=learner_headers)).status_code == 422


async def test_pages_return_each_record_once(push, pull):
    completions = [create_completion() for _ in range(4)]
    await push(*completions)

    first = await pull(limit=2)
    second = await pull(limit=2, cursor=first["cursor"])
    third = await pull(limit=2, cursor=second["cursor"])

    assert first["completions"] + second["completions"] + third["completions"] == completions
    assert [page["has_more"] for page in (first, second, third)] == [True, False, False]
    assert third["cursor"] == second["cursor"]


async def test_cursor_misses_nothing_under_concurrent_writes(push, pull):
    batches = [[create_completion() for _ in range(size)] for size in [150, 1, 1, 1] * 10]
    writes = asyncio.gather(*(push(*batch) for batch in batches))
    pulled_ids, cursor, is_finished = set(), 0, False

    while not is_finished:
        were_writes_done = writes.done()
        page = await pull(cursor=cursor)
        pulled_ids.update(record["id"] for record in page["completions"])
        cursor, is_finished = page["cursor"], were_writes_done and not page["has_more"]

    await writes
    assert pulled_ids == {record["id"] for batch in batches for record in batch}


async def test_cursor_from_before_a_restore_starts_again(push, pull):
    completion = create_completion()
    await push(completion)

    page = await pull(cursor=10**30)

    assert (page["completions"], page["cursor"]) == ([completion], 1)


async def test_old_cursor_misses_no_write_after_the_restore_procedure(push, pull, session):
    cursor_before_restore = 2
    await session.execute(
        update(Account).values(progress_revision=Account.progress_revision + 10**9)
    )
    await session.commit()
    completions = [create_completion() for _ in range(3)]
    await push(*completions)

    assert (await pull(cursor=cursor_before_restore))["completions"] == completions


async def test_account_cannot_read_or_write_anothers_records(client, push, pull, create_headers):
    completion = create_completion()
    await push(completion)
    owner_key = (
        await client.post("/auth/renew", headers=await create_headers("learner@example.org"))
    ).json()["user_key"]
    other_headers = await create_headers("other@example.org")

    assert (await pull(other_headers, user_key=owner_key))["completions"] == []
    edit = {**completion, "completed": False, "updated_at": LATE, "user_key": owner_key}
    await push(edit, headers=other_headers)
    assert (await pull())["completions"] == [completion]


async def test_sync_works_while_redis_is_down(push, pull, redis_outage):
    completion = create_completion()

    await push(completion)

    assert (await pull())["completions"] == [completion]
