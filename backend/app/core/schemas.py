"""Base classes and field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from app.engines.calendar_periods import TIMEZONE_NAMES
from app.engines.json_model import JsonModel

ItemT = TypeVar("ItemT")


class ApiModel(JsonModel):
    """A request or response body."""


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def format_decimal(value: Decimal) -> str:
    """Return `value` in positional notation, with every digit."""
    return f"{value:f}"


def _validate_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError(f"timezone {name!r} is not an IANA time zone name")
    return name


# Money, prices and quantities of trades. Request bodies use `DecimalInput`, which bounds the size.
DecimalString = Annotated[
    Decimal, PlainSerializer(format_decimal, when_used="json"), WithJsonSchema({"type": "string"})
]
DecimalInput = Annotated[DecimalString, Field(max_digits=33, decimal_places=18)]
TimezoneName = Annotated[str, AfterValidator(_validate_timezone)]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z0-9]{2,12}$")]
