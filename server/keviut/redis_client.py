"""The shared Redis client."""

from functools import cache

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from keviut.settings import get_settings

TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    # One immediate retry replaces a stale pooled connection without delaying an outage's error.
    return Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


def build_redis_key(*parts: str) -> str:
    """Return a key or channel name under REDIS_KEY_PREFIX."""
    return ":".join([get_settings().redis_key_prefix, *parts])
