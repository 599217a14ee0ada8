"""Tests run on real PostgreSQL and Redis, in a database and key prefix unique to the run."""

import os
from uuid import uuid4

import hypothesis
import pytest
from asgi_lifespan import LifespanManager
from httpx import ASGITransport, AsyncClient
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.processors import format_exc_info
from structlog.testing import capture_logs

from dev.backend.database import create_database, drop_database
from dev.backend.environment import load_development_settings
from dev.deployment.processes import find_free_port
from keviut.app import create_app
from keviut.connections import close_connections
from keviut.database import Base, get_engine
from keviut.live import events
from keviut.rate_limits import create_limiter
from keviut.redis_client import build_redis_key, get_redis
from keviut.settings import get_settings

pytest_plugins = ["tests.accounts.fixtures", "tests.catalog.fixtures", "tests.donations.fixtures"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def environment_variables(tmp_path_factory):
    """Sets environment variables, so that subprocesses get the same settings."""
    load_development_settings()
    run_name = f"keviut_test_{uuid4().hex[:12]}"
    database_url = make_url(os.environ["DATABASE_URL"]).set(database=run_name)
    os.environ.update(
        DATABASE_URL=database_url.render_as_string(hide_password=False),
        REDIS_KEY_PREFIX=run_name,
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        PUBLIC_URL="http://testserver",
    )
    get_settings.cache_clear()


@pytest.fixture(scope="session")
async def migrated_database(environment_variables):
    try:
        create_database()
        yield
    finally:
        await close_connections()
        drop_database()


@pytest.fixture
async def database(migrated_database):
    """Empties the tables and the run's Redis keys after the test."""
    yield
    async with get_engine().begin() as connection:
        tables = reversed(Base.metadata.sorted_tables)
        await connection.execute(text("".join(f"DELETE FROM {table.name};" for table in tables)))
    async for key in get_redis().scan_iter(f"*{build_redis_key()}*", count=1000):
        await get_redis().delete(key)


@pytest.fixture
async def session(database):
    """Commit to make rows visible to the application."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session


@pytest.fixture
def override_settings(monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return set_values


@pytest.fixture(scope="session")
async def app(migrated_database):
    application = create_app()
    async with LifespanManager(application, startup_timeout=30, shutdown_timeout=30):
        yield application


@pytest.fixture
async def client(app, database):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
def published_topics(monkeypatch):
    topics = []

    async def record_event(event):
        topics.append(event.topic)

    monkeypatch.setattr(events, "publish_event", record_event)
    return topics


@pytest.fixture
def unused_port():
    return find_free_port()


@pytest.fixture
def redis_outage(database, monkeypatch, unused_port):
    """Sends the application's Redis commands to a port where nothing listens."""
    unreachable = Redis(host="127.0.0.1", port=unused_port, retry=Retry(NoBackoff(), retries=0))
    with monkeypatch.context() as patch:
        patch.setattr(get_redis(), "connection_pool", unreachable.connection_pool)
        create_limiter.cache_clear()
        yield
    create_limiter.cache_clear()


@pytest.fixture
def log_events():
    """The server's own log events, which bypass `caplog`."""
    with capture_logs([format_exc_info]) as events:
        yield events
