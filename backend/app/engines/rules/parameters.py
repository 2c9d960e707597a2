"""Parameter types. Each field is declared once, for validation and for the editor's form."""

from dataclasses import dataclass
from datetime import time
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, ConfigDict, Field, PlainSerializer, ValidationInfo, field_validator

from app.engines.calendar_periods import TIMEZONE_NAMES
from app.engines.json_model import JsonModel

MAX_PERCENT = 100
MIN_AMOUNT = Decimal("0.01")
MAX_AMOUNT = 1_000_000_000


class ControlKind(StrEnum):
    NUMBER = "number"
    INTEGER = "integer"
    # A number whose sibling parameter `unit` says whether it is a percent or an amount.
    LIMIT = "limit"
    CHOICE = "choice"
    TIME = "time"
    TIMEZONE = "timezone"
    WEEKDAYS = "weekdays"


@dataclass(frozen=True)
class Control:
    """Field metadata that tells the editor how to show a parameter."""

    kind: ControlKind
    label: str
    step: float | None = None
    suffix: str = ""
    # Pairs of a value and its label.
    options: tuple[tuple[str, str], ...] = ()
    # The keys of the parameters that this one must not be below, and must not equal.
    at_least_key: str | None = None
    different_key: str | None = None


def _validate_zone(zone: ZoneInfo) -> ZoneInfo:
    if zone.key not in TIMEZONE_NAMES:
        raise ValueError(f"timezone {zone.key!r} is not an IANA time zone name")
    return zone


def _validate_clock_time(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError(f"time {value} has more than hours and minutes")
    return value


def format_clock_time(value: time) -> str:
    return value.strftime("%H:%M")


# Compared exactly, so that 1.2 means 1.2; a JSON number on the wire.
ExactNumber = Annotated[Decimal, Field(decimal_places=4), PlainSerializer(float, when_used="json")]
ClockTime = Annotated[
    time, AfterValidator(_validate_clock_time), PlainSerializer(format_clock_time, when_used="json")
]
Zone = Annotated[ZoneInfo, AfterValidator(_validate_zone), Control(ControlKind.TIMEZONE, "Time zone")]


class Parameters(JsonModel):
    """The parameters of a rule that has none, and the base of all others."""

    model_config = ConfigDict(validate_default=True, extra="forbid", frozen=True)


class LimitParameters(Parameters):
    """A percent of the account size, or an amount in the base currency."""

    unit: Annotated[
        Literal["percent", "amount"],
        Control(ControlKind.CHOICE, "Limit as", options=(("percent", "% of account"), ("amount", "Amount"))),
    ] = "percent"
    value: Annotated[
        ExactNumber,
        Field(ge=MIN_AMOUNT, le=MAX_AMOUNT, decimal_places=2),
        Control(ControlKind.LIMIT, "Limit", step=0.25),
    ]

    @field_validator("value")
    @classmethod
    def validate_percent(cls, value: Decimal, info: ValidationInfo) -> Decimal:
        if info.data.get("unit") == "percent" and value > MAX_PERCENT:
            raise ValueError(f"value {value} exceeds {MAX_PERCENT} percent")
        return value

    def resolve_amount(self, account_size: Decimal | None) -> Decimal | None:
        """Return the limit in the base currency, or None for a percent of an unknown `account_size`."""
        if self.unit == "amount":
            return self.value
        return None if account_size is None else account_size * self.value / 100
