from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol


class LanguageModelError(Exception):
    """The model server timed out, was unreachable or did not answer with a completion."""


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModel(Protocol):
    def complete_chat(self, messages: Sequence[ChatMessage], json_schema: Mapping[str, object]) -> str:
        """Return the reply, which the server is asked, but not trusted, to fit to `json_schema`."""
