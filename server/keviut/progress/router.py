from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query
from fastapi.responses import JSONResponse

from keviut.accounts.dependencies import CurrentAccount
from keviut.live.events import Event, publish_event
from keviut.progress import service
from keviut.progress.schemas import ChangePage, PushResult, RecordBatch, format_timestamp

MAX_PAGE_SIZE = 1000

Cursor = Annotated[int, Query(ge=0, description="The `cursor` of the latest response")]

router = APIRouter(tags=["progress"])


@router.put("/progress")
async def push_records(
    batch: RecordBatch,
    identity: CurrentAccount,
    background_tasks: BackgroundTasks,
    cursor: Cursor = 0,
) -> PushResult:
    """Store each record unless the server has a version with the same or a later `updated_at`."""
    now = datetime.now(UTC)
    records, rejections = service.partition_batch(batch, now)
    if records:
        cursor = await service.store_records(identity.user_key, records, cursor)
        event = Event(
            topic="progress", user_key=identity.user_key, origin_session_id=identity.session_id
        )
        # After the response, so that an unresponsive Redis does not delay a sync.
        background_tasks.add_task(publish_event, event)
    return PushResult(server_time=now, cursor=cursor, rejections=rejections)


@router.get("/progress", response_model=ChangePage)
async def pull_changes(
    identity: CurrentAccount,
    cursor: Cursor = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> JSONResponse:
    """Return the records that changed after `cursor`, oldest change first."""
    page = await service.read_changes(identity, cursor, limit)
    # The records were validated when they were stored, so they skip the response model.
    return JSONResponse(
        {"server_time": format_timestamp(datetime.now(UTC)), **page},
        headers={"Cache-Control": "no-store"},
    )
