"""Sockets connect to a second application instance, so that events must pass through Redis."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from redis import RedisError
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from keviut.app import create_api
from keviut.database import open_transaction
from keviut.live.events import Event, get_channel_name, publish_after_commit, publish_event
from keviut.live.hub import Hub, Subscriber
from keviut.redis_client import get_redis
from tests.progress.records import create_completion
from tests.support import serve_over_http

TIMEOUT_SECONDS = 20


async def wait_for_subscriber_count(expected_count):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (await get_redis().pubsub_numsub(get_channel_name()))[0][1] < expected_count:
            await asyncio.sleep(0.01)


async def receive_topic(websocket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())["topic"]


@pytest.fixture
async def open_socket(app, database):
    second_app = create_api()
    second_app.state.live_hub = Hub()
    relay = asyncio.create_task(second_app.state.live_hub.relay_events())

    async with serve_over_http(second_app) as base_url, AsyncExitStack() as stack:
        url = f"{base_url.replace('http', 'ws')}/live"
        await wait_for_subscriber_count(2)

        async def open_connection(headers=None):
            websocket = await stack.enter_async_context(connect(url, proxy=None))
            if headers:
                token = headers["Authorization"].removeprefix("Bearer ")
                await websocket.send(json.dumps({"token": token}))
                assert await receive_topic(websocket) == "progress"
            return websocket

        yield open_connection
    relay.cancel()
    await asyncio.wait([relay])


async def test_committed_change_reaches_an_anonymous_app(open_socket):
    websocket = await open_socket()

    async with open_transaction() as session:
        publish_after_commit(session, "catalog")

    assert await receive_topic(websocket) == "catalog"


async def test_progress_reaches_only_the_accounts_other_sessions(
    client, open_socket, learner_headers, create_headers
):
    second_device = await open_socket(await create_headers("learner@example.org"))
    unrelated_sockets = [
        await open_socket(learner_headers),
        await open_socket(await create_headers("other@example.org")),
        await open_socket(),
    ]

    body = {"completions": [create_completion()]}
    await client.put("/progress", json=body, headers=learner_headers)
    assert await receive_topic(second_device) == "progress"

    await publish_event(Event(topic="dedications"))
    assert [await receive_topic(other) for other in unrelated_sockets] == ["dedications"] * 3


async def test_deletion_reaches_the_accounts_other_sessions(
    client, open_socket, learner_headers, create_headers
):
    second_device = await open_socket(await create_headers("learner@example.org"))

    await client.delete("/account", headers=learner_headers)

    assert await receive_topic(second_device) == "progress"


@pytest.mark.parametrize("message", ['{"token": "forged"}', "not json", b"\x00"])
async def test_invalid_message_closes_the_socket(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    with pytest.raises(ConnectionClosed, match="1008"):
        await receive_topic(websocket)


async def test_event_with_an_unknown_topic_does_not_stop_the_relay(open_socket):
    websocket = await open_socket()

    await get_redis().publish(get_channel_name(), json.dumps({"topic": "unknown"}))
    await publish_event(Event(topic="catalog"))

    assert await receive_topic(websocket) == "catalog"


async def test_repeated_events_coalesce():
    hub, subscriber = Hub(), Subscriber()

    with hub.subscribe(subscriber, user_key=None):
        for topic in ("catalog", "catalog", "community"):
            hub.dispatch_event(Event(topic=topic))

    assert await subscriber.dequeue_topics() == {"catalog", "community"}


async def test_relay_subscribes_again_after_a_redis_failure(app, monkeypatch):
    await wait_for_subscriber_count(1)
    failures = [RedisError("Connection refused")]

    def get_failing_redis():
        if failures:
            raise failures.pop()
        return get_redis()

    monkeypatch.setattr("keviut.live.hub.get_redis", get_failing_redis)
    monkeypatch.setattr("keviut.live.hub.RECONNECT_DELAY_SECONDS", 0)
    relay = asyncio.create_task(Hub().relay_events())

    await wait_for_subscriber_count(2)

    relay.cancel()
    await asyncio.wait([relay])
    assert failures == []
