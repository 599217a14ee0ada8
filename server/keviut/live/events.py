"""Publishing change events to every API process, through one Redis channel."""

from functools import partial
from typing import Literal
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.database import call_after_commit
from keviut.redis_client import build_redis_key, get_redis

PublicTopic = Literal["catalog", "dedications", "community"]
Topic = PublicTopic | Literal["progress"]

logger = structlog.get_logger()


class Event(BaseModel):
    """With `user_key`, only that account's sessions other than `origin_session_id` receive it."""

    topic: Topic
    user_key: UUID | None = None
    origin_session_id: UUID | None = None


def get_channel_name() -> str:
    return build_redis_key("live")


async def publish_event(event: Event) -> None:
    """Publish `event`, or drop it while Redis is down: apps also refresh without events."""
    try:
        await get_redis().publish(get_channel_name(), event.model_dump_json())
    except RedisError:
        logger.warning("live_event_dropped", topic=event.topic)


def publish_after_commit(session: AsyncSession, topic: PublicTopic) -> None:
    call_after_commit(session, partial(publish_event, Event(topic=topic)))
