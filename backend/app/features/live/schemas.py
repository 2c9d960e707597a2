"""Messages of the live socket. The server's are `{type, payload}`."""

from typing import Literal

from pydantic import Field

from app.core.schemas import ApiModel


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str = Field(max_length=2000)


class SubscribeMessage(ApiModel):
    """Replaces the set of symbols whose quotes the socket receives."""

    type: Literal["subscribe"]
    symbols: frozenset[str] = Field(max_length=1000)


def format_server_message(message_type: str, payload_json: str = "null") -> str:
    """Wrap JSON that is already serialized, so that one payload can go to many sockets cheaply."""
    return f'{{"type":"{message_type}","payload":{payload_json}}}'
