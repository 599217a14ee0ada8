"""Delivers the events of the Redis channel to this process's WebSocket connections."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from pydantic import ValidationError
from redis import RedisError

from keviut.live.events import Event, Topic, get_channel_name
from keviut.redis_client import get_redis

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30


class Subscriber:
    """One connection's undelivered topics. Repeats coalesce, so a slow reader uses no memory."""

    def __init__(self) -> None:
        self.session_id: UUID | None = None
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: Topic) -> None:
        self._topics.add(topic)
        self._has_topics.set()

    async def dequeue_topics(self) -> set[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class Hub:
    def __init__(self) -> None:
        self._subscribers: dict[UUID | None, set[Subscriber]] = {}

    @contextmanager
    def subscribe(self, subscriber: Subscriber, user_key: UUID | None) -> Iterator[None]:
        """Deliver the events of `user_key` to `subscriber`; for None, the public events."""
        subscribers = self._subscribers.setdefault(user_key, set())
        subscribers.add(subscriber)
        try:
            yield
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers[user_key]

    def dispatch_event(self, event: Event) -> None:
        for subscriber in self._subscribers.get(event.user_key, ()):
            if event.origin_session_id is None or event.origin_session_id != subscriber.session_id:
                subscriber.add_topic(event.topic)

    async def relay_events(self) -> None:
        """Dispatch the channel's events until cancelled, reconnecting after a Redis failure."""
        while True:
            try:
                await self._read_channel()
            except RedisError:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with get_redis().pubsub() as pubsub:
            await pubsub.subscribe(get_channel_name())
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    # A write exposes a connection that was dropped without being closed.
                    await pubsub.ping()
                elif message["type"] == "message":
                    # During an upgrade, a newer process can publish a topic that this one lacks.
                    with suppress(ValidationError):
                        self.dispatch_event(Event.model_validate_json(message["data"]))
