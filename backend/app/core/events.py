"""Domain events, through which a feature reacts to another without being imported by it.

A feature declares its events in `events.py` and its reactions in `handlers.py`. Handlers run synchronously,
in the transaction of the emitter, in no guaranteed order.
"""

from collections.abc import Callable
from typing import Generic, TypeVar

from app.core.runtime import Context

PayloadT = TypeVar("PayloadT")


class Event(Generic[PayloadT]):
    def __init__(self) -> None:
        self._handlers: list[Callable[[Context, PayloadT], None]] = []

    def subscribe(self, handler: Callable[[Context, PayloadT], None]) -> Callable[[Context, PayloadT], None]:
        self._handlers.append(handler)
        return handler

    def emit(self, context: Context, payload: PayloadT) -> None:
        for handler in self._handlers:
            handler(context, payload)
