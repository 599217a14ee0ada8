"""Storing and reading progress records.

Every write takes its revisions from the account's counter and holds that row's lock until it
commits. An account's revisions therefore become visible in order, and a cursor misses none.
"""

import json
from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import bindparam, select, text

from keviut.accounts.sessions import Identity
from keviut.autocommit import execute_autocommit
from keviut.progress.models import ProgressRecord
from keviut.progress.schemas import (
    Follow,
    Record,
    RecordBatch,
    RecordType,
    Rejection,
    format_timestamp,
)

MAX_CLOCK_LEAD = timedelta(minutes=5)
RECORD_TYPES: tuple[RecordType, ...] = get_args(RecordType)

RecordKey = tuple[RecordType, str]

# The rows are one JSON parameter, which psycopg sends without escaping each element.
# A record that loses still gets a new revision, so its sender pulls the version that won.
UPSERT_RECORDS = text("""
    WITH account AS (
        UPDATE accounts SET progress_revision = progress_revision + :record_count
        WHERE user_key = :user_key
        RETURNING user_key, progress_revision - :record_count AS previous_revision
    ), batch AS (
        SELECT * FROM json_to_recordset(CAST(:rows AS json)) AS batch_row (
            number int, record_type text, record_id text, updated_at timestamptz, unit_key text,
            body text
        )
    ), upserted AS (
        INSERT INTO progress_records AS stored
            (user_key, record_type, record_id, revision, updated_at, unit_key, body)
        SELECT user_key, record_type, record_id, previous_revision + number, updated_at, unit_key,
            CAST(body AS json)
        FROM account, batch
        ON CONFLICT (user_key, record_type, record_id) DO UPDATE SET
            revision = excluded.revision,
            updated_at = greatest(stored.updated_at, excluded.updated_at),
            unit_key = CASE WHEN excluded.updated_at > stored.updated_at
                THEN excluded.unit_key ELSE stored.unit_key END,
            body = CASE WHEN excluded.updated_at > stored.updated_at
                THEN excluded.body ELSE stored.body END
        RETURNING CAST(body AS text)
    )
    SELECT previous_revision,
        EXISTS (SELECT body FROM upserted EXCEPT SELECT body FROM batch) AS has_losing_record
    FROM account
""")

SELECT_CHANGES = (
    select(ProgressRecord.revision, ProgressRecord.record_type, ProgressRecord.body)
    .where(
        ProgressRecord.user_key == bindparam("user_key"),
        ProgressRecord.revision > bindparam("cursor"),
    )
    .order_by(ProgressRecord.revision)
    .limit(bindparam("row_count"))
)


def partition_batch(
    batch: RecordBatch, now: datetime
) -> tuple[dict[RecordKey, Record], list[Rejection]]:
    """Return the latest acceptable version of each record in `batch`, and the rejections."""
    latest_allowed_time = now + MAX_CLOCK_LEAD
    accepted: dict[RecordKey, Record] = {}
    rejections = []
    for record_type in RECORD_TYPES:
        for index, record in enumerate(getattr(batch, record_type)):
            if record is None or record.updated_at > latest_allowed_time:
                rejections.append(
                    Rejection(
                        record_type=record_type,
                        index=index,
                        code="invalid_record" if record is None else "updated_at_in_future",
                    )
                )
                continue
            key = (record_type, str(record.id))
            if key not in accepted or record.updated_at > accepted[key].updated_at:
                accepted[key] = record
    return accepted, rejections


def get_unit_key(record: Record) -> str | None:
    return record.start_unit_key if isinstance(record, Follow) else record.unit_key


async def store_records(user_key: UUID, records: Mapping[RecordKey, Record], cursor: int) -> int:
    """Keep the later `updated_at` of each record; on a tie, the stored version.

    Returns the sender's `cursor`, moved past these records if a pull would return only them.
    """
    rows = [
        {
            "number": number,
            "record_type": record_type,
            "record_id": record_id,
            "updated_at": format_timestamp(record.updated_at),
            "unit_key": get_unit_key(record),
            "body": record.model_dump_json(),
        }
        for number, ((record_type, record_id), record) in enumerate(records.items(), start=1)
    ]
    parameters = {"user_key": user_key, "record_count": len(rows), "rows": json.dumps(rows)}
    result = (await execute_autocommit(UPSERT_RECORDS, parameters)).first()
    if result is None or result.has_losing_record or result.previous_revision != cursor:
        return cursor
    return cursor + len(rows)


async def read_changes(identity: Identity, cursor: int, limit: int) -> dict[str, Any]:
    """Return the fields of a `ChangePage` other than `server_time`."""
    if cursor > identity.progress_revision:
        # The cursor was issued before the database was restored from a backup.
        cursor = 0
    page: dict[str, Any] = {record_type: [] for record_type in RECORD_TYPES}
    page.update(cursor=cursor, has_more=False)
    if cursor < identity.progress_revision:
        parameters = {"user_key": identity.user_key, "cursor": cursor, "row_count": limit + 1}
        rows = (await execute_autocommit(SELECT_CHANGES, parameters)).all()
        page["has_more"] = len(rows) > limit
        for row in rows[:limit]:
            page[row.record_type].append(row.body)
            page["cursor"] = row.revision
    return page
