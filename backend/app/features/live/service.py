"""Publishes messages to the sockets of every API process, through Redis. Delivery is best effort."""

import json
from collections.abc import Sequence
from uuid import UUID

from app.core.runtime import Context, Runtime
from app.core.schemas import ApiModel
from app.engines.market.types import Asset
from app.features.live.schemas import format_server_message
from app.features.market.quotes import list_quotes


def build_quote_channel(runtime: Runtime) -> str:
    """Return the channel whose messages map symbols to serialized quotes."""
    return runtime.build_redis_key("live", "quotes")


def build_user_channel(runtime: Runtime) -> str:
    """Return the channel whose messages map user ids to serialized socket messages."""
    return runtime.build_redis_key("live", "users")


def _publish_after_commit(context: Context, channel: str, entries: dict[str, str]) -> None:
    context.call_after_commit(lambda: context.runtime.redis.publish(channel, json.dumps(entries)))


def publish_quotes(context: Context, assets: Sequence[Asset]) -> None:
    entries = {quote.symbol: quote.model_dump_json() for quote in list_quotes(context, assets)}
    _publish_after_commit(context, build_quote_channel(context.runtime), entries)


def push_to_user(context: Context, user_id: UUID, message_type: str, payload: ApiModel) -> None:
    """Send `{type, payload}` to the user's open sockets once the transaction has committed."""
    message = format_server_message(message_type, payload.model_dump_json())
    _publish_after_commit(context, build_user_channel(context.runtime), {str(user_id): message})
