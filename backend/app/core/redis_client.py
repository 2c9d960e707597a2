"""The Redis client of a process, and caches that treat an outage as a miss."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from datetime import timedelta
from typing import Any, cast

import redis
from redis import Connection, ConnectionPool, Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from app.core.circuit_breaker import CircuitBreaker

TIMEOUT_SECONDS = 1
RETRY_INTERVAL_SECONDS = 3


class _GuardedConnectionPool(ConnectionPool):
    """A command that fails closes its connection, so the next `get_connection` detects the outage."""

    circuit_breaker: CircuitBreaker

    def get_connection(self, *arguments: Any, **options: Any) -> Connection:  # noqa: ANN401
        with self.circuit_breaker.guard_call():
            return super().get_connection(*arguments, **options)


def create_redis_client(url: str, circuit_breaker: CircuitBreaker) -> Redis:
    pool = _GuardedConnectionPool.from_url(
        url,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        # One retry replaces a connection that a restart closed. A timeout is not retried.
        retry=Retry(NoBackoff(), 1, supported_errors=(redis.ConnectionError,)),
    )
    pool.circuit_breaker = circuit_breaker
    return Redis(connection_pool=pool)


def read_cache_entries(client: Redis, keys: Sequence[str]) -> list[bytes | None]:
    """Return the value of each key, or None where it is missing or Redis is unavailable."""
    try:
        return cast(list[bytes | None], client.mget(keys)) if keys else []
    except RedisError:
        return [None] * len(keys)


def write_cache_entries(client: Redis, entries: Mapping[str, bytes], lifetime: timedelta) -> None:
    """Store `entries`, unless Redis is unavailable."""
    with suppress(RedisError), client.pipeline(transaction=False) as pipeline:
        for key, entry in entries.items():
            pipeline.set(key, entry, ex=lifetime)
        pipeline.execute()
