"""Refuses impossible manual trades. Each error names the request field to correct."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import NoReturn

from app.core.errors import InvalidRequestError
from app.engines.positions.money import is_on_loss_side
from app.features.trades.models import Trade, TradeStatus
from app.features.trades.schemas import FillCreation

# Allows for a phone whose clock or time zone is wrong.
_MAX_CLOCK_SKEW = timedelta(days=1)


def reject_field(field: str, reason: str) -> NoReturn:
    raise InvalidRequestError(f"{field} {reason}", {field: reason})


def validate_time(field: str, time: datetime, now: datetime) -> None:
    if time > now + _MAX_CLOCK_SKEW:
        reject_field(field, "is in the future")


def validate_close(
    opened_at: datetime, exit_price: Decimal | None, closed_at: datetime | None, now: datetime
) -> None:
    validate_time("openedAt", opened_at, now)
    if closed_at is None:
        if exit_price is not None:
            reject_field("closedAt", "is required with exit")
        return
    if exit_price is None:
        reject_field("exit", "is required with closedAt")
    if closed_at < opened_at:
        reject_field("closedAt", "is before openedAt")
    validate_time("closedAt", closed_at, now)


def validate_stop(trade: Trade, field: str, stop: Decimal | None) -> None:
    if stop is not None and not is_on_loss_side(trade.side, trade.entry, stop):
        reject_field(field, f"is not on the loss side of the entry of a {trade.side} trade")


def validate_target(trade: Trade, target: Decimal | None) -> None:
    if target is not None and not is_on_loss_side(trade.side, target, trade.entry):
        reject_field("target", f"is not on the profit side of the entry of a {trade.side} trade")


def validate_status(trade: Trade, status: TradeStatus | None) -> None:
    if status not in (None, trade.status):
        reject_field("status", f"is {status}, but exit and closedAt make the trade {trade.status}")


def validate_fill(trade: Trade, fill: FillCreation, now: datetime) -> None:
    validate_time("executedAt", fill.executed_at, now)
    if fill.executed_at < trade.list_legs()[-1].executed_at:
        reject_field("executedAt", "is before the trade's last fill")
    if fill.is_entry and not fill.price:
        reject_field("price", "must be greater than 0 for an entry")
    if not fill.is_entry and fill.qty > trade.open_qty:
        reject_field("qty", f"exceeds the open quantity of {trade.open_qty:f}")
