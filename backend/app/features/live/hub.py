"""Fans the messages of one Redis subscription out to the sockets of this process."""

import asyncio
import json
import logging
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager

from redis import RedisError
from redis.asyncio import Redis

from app.core.runtime import Runtime
from app.features.live.schemas import format_server_message
from app.features.live.service import build_quote_channel, build_user_channel

logger = logging.getLogger(__name__)

_MAX_PENDING_MESSAGE_COUNT = 100
_RECONNECT_DELAY_SECONDS = 1


class Subscriber:
    """The outgoing side of one socket. A slow socket loses its oldest messages and delays no other."""

    def __init__(self, user_id: str) -> None:
        self.user_id = user_id
        self.symbols: frozenset[str] = frozenset()
        self._messages: deque[str] = deque(maxlen=_MAX_PENDING_MESSAGE_COUNT)
        self._has_messages = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        self._messages.append(message)
        self._has_messages.set()

    async def take_message(self) -> str:
        while not self._messages:
            self._has_messages.clear()
            await self._has_messages.wait()
        return self._messages.popleft()


class Hub:
    def __init__(self, runtime: Runtime) -> None:
        self.is_listening = asyncio.Event()
        self._redis_url = runtime.settings.redis_url
        self._dispatchers = {
            build_quote_channel(runtime): self._dispatch_quotes,
            build_user_channel(runtime): self._dispatch_user_messages,
        }
        self._subscribers: set[Subscriber] = set()

    @contextmanager
    def register_subscriber(self, user_id: str) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)

    async def relay_messages(self) -> None:
        """Run until cancelled, reconnecting whenever Redis is lost."""
        while True:
            try:
                await self._listen_to_redis()
            except (RedisError, OSError) as error:
                logger.warning("the live subscription to Redis failed: %s", error)
            self.is_listening.clear()
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _listen_to_redis(self) -> None:
        redis = Redis.from_url(
            self._redis_url, decode_responses=True, socket_timeout=None, socket_keepalive=True
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(*self._dispatchers)
            async for message in subscription.listen():
                self.is_listening.set()
                if message["type"] == "message":
                    self._dispatchers[message["channel"]](json.loads(message["data"]))

    def _dispatch_quotes(self, quotes_by_symbol: dict[str, str]) -> None:
        for subscriber in self._subscribers:
            if quotes := [
                quotes_by_symbol[symbol] for symbol in subscriber.symbols if symbol in quotes_by_symbol
            ]:
                subscriber.enqueue_message(format_server_message("quotes", f"[{','.join(quotes)}]"))

    def _dispatch_user_messages(self, messages_by_user_id: dict[str, str]) -> None:
        for subscriber in self._subscribers:
            if subscriber.user_id in messages_by_user_id:
                subscriber.enqueue_message(messages_by_user_id[subscriber.user_id])
