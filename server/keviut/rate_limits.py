"""Fixed-window rate limits, shared by all API processes through Redis."""

import math
import time
from contextlib import suppress
from functools import lru_cache
from ipaddress import IPv6Address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from keviut.digests import compute_digest
from keviut.errors import ApiError
from keviut.redis_client import build_redis_key, get_redis

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 network, which one subscriber controls."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


ClientAddress = Annotated[str, Depends(get_client_address)]


@lru_cache(maxsize=1)
def create_limiter(redis: Redis) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        key_prefix=build_redis_key("limits"),
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]
    )
    return FixedWindowRateLimiter(storage)


async def enforce_rate_limit(name: str, subject: str, limit: str) -> None:
    """Count one request of `subject` against `limit`, such as "5/hour".

    Raises 429 `rate_limited` above the limit, and RedisError (a 503) while Redis is down.
    """
    limiter = create_limiter(get_redis())
    item = parse(limit)
    identifiers = (name, compute_digest(subject))
    if await limiter.hit(item, *identifiers):
        return
    window = await limiter.get_window_stats(item, *identifiers)
    retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise ApiError(
        429,
        "rate_limited",
        f"Rate limit {name} of {limit} exceeded",
        details={"retry_after_seconds": retry_after_seconds},
        headers={"Retry-After": str(retry_after_seconds)},
    )


async def enforce_rate_limit_if_available(name: str, subject: str, limit: str) -> None:
    """Like `enforce_rate_limit`, but allows the request while Redis is down."""
    with suppress(RedisError):
        await enforce_rate_limit(name, subject, limit)
