"""Fails calls to an unavailable Redis at once, so that requests do not each wait for its timeout."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from redis import RedisError


class CircuitOpenError(RedisError):
    """The call was not attempted."""


class CircuitBreaker:
    """After a failure, admits one trial call every `retry_interval_seconds` until one succeeds."""

    def __init__(self, retry_interval_seconds: float) -> None:
        self._retry_interval_seconds = retry_interval_seconds
        # None while the circuit is closed.
        self._next_trial_time: float | None = None

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        """Raise `CircuitOpenError` while the circuit is open. Any exception in the block opens it."""
        next_trial_time = self._next_trial_time
        if next_trial_time is not None:
            if time.monotonic() < next_trial_time:
                raise CircuitOpenError("Redis failed recently, so the call was not attempted")
            self._postpone_trial()
        try:
            yield
        except Exception:
            self._postpone_trial()
            raise
        if next_trial_time is not None:
            self._next_trial_time = None

    def _postpone_trial(self) -> None:
        self._next_trial_time = time.monotonic() + self._retry_interval_seconds
