"""Request allowances in Redis, shared by the API and all workers."""

import hashlib
import time
from datetime import timedelta

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from app.core.runtime import Runtime
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import RateBudget

_MIN_SLEEP_SECONDS = 0.05


class RedisThrottle:
    def __init__(self, runtime: Runtime, venue_id: str, api_key: str, timeout: timedelta) -> None:
        self._redis = runtime.redis
        self._venue_id = venue_id
        self._key_digest = hashlib.sha256(api_key.encode()).hexdigest()
        self._timeout = timeout
        self._block_key = runtime.build_redis_key("venue-block", venue_id)
        storage = RedisStorage(
            runtime.settings.redis_url,
            connection_pool=runtime.redis.connection_pool,
            key_prefix=runtime.build_redis_key("venue-limits"),
        )
        self._limiter = MovingWindowRateLimiter(storage)

    def acquire(self, budget: RateBudget, weight: int) -> None:
        blocked_seconds = self._redis.ttl(self._block_key)
        if blocked_seconds > 0:
            message = f"{self._venue_id} is blocked for {blocked_seconds} s"
            raise BrokerError(BrokerProblem.VENUE_RATE_LIMITED, message, timedelta(seconds=blocked_seconds))

        limit = parse(budget.rate)
        subject = (self._venue_id, budget.name, self._key_digest if budget.is_per_key else "all")
        deadline = time.time() + self._timeout.total_seconds()
        while not self._limiter.hit(limit, *subject, cost=weight):
            reset_time = self._limiter.get_window_stats(limit, *subject).reset_time
            if reset_time > deadline:
                message = f"budget {budget.name} of {budget.rate} is used up"
                raise BrokerError(BrokerProblem.VENUE_RATE_LIMITED, message)
            time.sleep(max(reset_time - time.time(), _MIN_SLEEP_SECONDS))

    def block_venue(self, duration: timedelta) -> None:
        self._redis.set(self._block_key, 1, ex=max(duration, timedelta(seconds=1)))
