from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.schemas import ApiModel
from app.engines.alerts.types import AlertType, PriceDirection
from app.features.market.schemas import AssetSummary

LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class AlertCreate(ApiModel):
    type: Literal[AlertType.PRICE, AlertType.EARNINGS]
    symbol: str = Field(max_length=32)
    threshold: float | None = Field(None, ge=1e-12, le=1e12)
    direction: PriceDirection | None = None

    @model_validator(mode="after")
    def validate_price_fields(self) -> Self:
        is_price = self.type is AlertType.PRICE
        if any((value is not None) != is_price for value in (self.threshold, self.direction)):
            raise ValueError("threshold and direction are required for type price, and only for it")
        return self


class AlertUpdate(ApiModel):
    active: bool | None = None
    local_time: LocalTime | None = None


class AlertSummary(ApiModel):
    id: UUID
    type: AlertType
    asset: AssetSummary | None
    threshold: float | None
    direction: PriceDirection | None
    local_time: LocalTime | None
    active: bool
    is_awaiting_return: bool = Field(description="The price was already beyond `threshold` when armed.")
    last_fired_at: datetime | None
    next_earnings_date: date | None


class Reminder(ApiModel):
    """A firing whose time is known ahead, for a local notification."""

    time: datetime
    title: str
    body: str


class AlertOverview(ApiModel):
    items: list[AlertSummary]
    is_email_enabled: bool
    reminders: list[Reminder]
