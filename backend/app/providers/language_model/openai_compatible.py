"""The adapter for a self-hosted server with the OpenAI chat API, such as llama.cpp, vLLM or Ollama."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import asdict
from typing import cast

from openai import AsyncOpenAI, OpenAIError
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, Field, ValidationError

from app.providers.language_model.protocol import ChatMessage, LanguageModelError
from app.providers.language_model.settings import LanguageModelSettings

_MAX_TOKEN_COUNT = 1500


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    """The part of the response that is used. The client library does not validate it."""

    choices: list[_Choice] = Field(min_length=1)


class OpenAiCompatibleModel:
    def __init__(self, settings: LanguageModelSettings) -> None:
        self._settings = settings

    def complete_chat(self, messages: Sequence[ChatMessage], json_schema: Mapping[str, object]) -> str:
        # The client's own timeout restarts with each byte received, so it would not stop a slow stream.
        request = asyncio.wait_for(self._post_chat(messages, json_schema), self._settings.timeout_seconds)
        try:
            return _Completion.model_validate_json(asyncio.run(request)).choices[0].message.content
        except (OpenAIError, TimeoutError, ValidationError) as error:
            raise LanguageModelError(f"chat completion failed with {type(error).__name__}") from error

    async def _post_chat(self, messages: Sequence[ChatMessage], json_schema: Mapping[str, object]) -> bytes:
        async with AsyncOpenAI(
            base_url=f"{self._settings.url.rstrip('/').removesuffix('/v1')}/v1",
            api_key=self._settings.api_key.get_secret_value(),
            max_retries=0,
        ) as client:
            response = await client.chat.completions.with_raw_response.create(
                model=self._settings.name,
                messages=[cast(ChatCompletionMessageParam, asdict(message)) for message in messages],
                temperature=0,
                max_tokens=_MAX_TOKEN_COUNT,
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": "wording", "strict": True, "schema": dict(json_schema)},
                },
            )
            return response.content
