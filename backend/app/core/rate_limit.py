import logging
from functools import cache

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from app.core.errors import RateLimitedError
from app.core.runtime import Runtime

logger = logging.getLogger(__name__)


@cache
def _get_limiter(redis: Redis, redis_url: str, key_prefix: str) -> FixedWindowRateLimiter:
    storage = RedisStorage(redis_url, connection_pool=redis.connection_pool, key_prefix=key_prefix)
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(runtime: Runtime, action: str, rate: str, subject: object) -> None:
    """Count one `action` by `subject`, and raise `RateLimitedError` beyond `rate`, such as "10/minute"."""
    limiter = _get_limiter(runtime.redis, runtime.settings.redis_url, runtime.build_redis_key("limits"))
    try:
        is_allowed = limiter.hit(parse(rate), action, str(subject))
    except RedisError:
        # An outage of the counters must not lock users out of their data.
        logger.warning("rate limit of %s not checked: Redis is unavailable", action)
        return
    if not is_allowed:
        raise RateLimitedError(f"{action} is limited to {rate}")
