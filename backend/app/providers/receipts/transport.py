"""HTTP calls to a store. Error messages omit the URL, which can hold a purchase token."""

from collections.abc import Container
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from app.providers.receipts.protocol import ReceiptRejectionError, StoreOutageError

ModelT = TypeVar("ModelT", bound=BaseModel)

TIMEOUT_SECONDS = 4


def send_request(client: httpx.Client, request: httpx.Request, rejection_codes: Container[int] = ()) -> bytes:
    """Return the body of a successful response. Any status outside `rejection_codes` is an outage."""
    try:
        response = client.send(request)
    except httpx.HTTPError as error:
        raise StoreOutageError(f"{request.url.host} failed with {type(error).__name__}") from None
    if response.status_code in rejection_codes:
        raise ReceiptRejectionError(f"the store answered {response.status_code} for the purchase")
    if not response.is_success:
        raise StoreOutageError(f"{request.url.host} answered {response.status_code}")
    return response.content


def parse_response(model: type[ModelT], body: bytes) -> ModelT:
    try:
        return model.model_validate_json(body)
    except ValidationError:
        raise StoreOutageError(f"the store's response is not a valid {model.__name__}") from None


def parse_untrusted(model: type[ModelT], value: object) -> ModelT:
    try:
        return model.model_validate(value)
    except ValidationError:
        raise ReceiptRejectionError(f"the payload is not a valid {model.__name__}") from None
