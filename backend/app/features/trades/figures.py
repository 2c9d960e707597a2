"""Maps a derived `Position` to the figure columns of a `Trade`."""

from decimal import Decimal
from typing import Any

from pydantic_core import to_jsonable_python

from app.engines.positions.money import EXACT_CONTEXT, divide
from app.engines.positions.stops import has_averaged_down
from app.engines.positions.types import ZERO, Position
from app.features.trades.exchange_rates import RateTable
from app.features.trades.instruments import find_traded_asset
from app.features.trades.models import Trade, TradeStatus
from app.features.trades.records import get_position_book
from app.features.trades.stops import update_initial_risk


def build_figures(position: Position, rates: RateTable) -> dict[str, Any]:
    instrument, source_rate, pnl = position.instrument, position.source_rate, position.pnl
    asset = find_traded_asset(instrument.symbol, instrument.kind)
    listed_at = position.closed_at or position.opened_at
    base_rate = rates.find_rate(instrument.currency, listed_at, source_rate)
    exit_pnls = [leg.pnl for leg in position.legs if leg.pnl is not None]
    return {
        "book": get_position_book(position),
        "position_key": position.key,
        "restart_at": position.restart_at,
        "account": position.account,
        "hedge_side": position.hedge_side,
        "symbol": instrument.symbol,
        "asset_symbol": asset.symbol if asset else None,
        "kind": instrument.kind,
        "currency": instrument.currency,
        "price_currency": instrument.price_currency,
        "multiplier": instrument.multiplier,
        "is_inverse": instrument.is_inverse,
        "is_qty_in_lots": instrument.is_qty_in_lots,
        "side": position.side,
        "status": TradeStatus.CLOSED if position.closed_at else TradeStatus.OPEN,
        "qty": position.qty,
        "open_qty": position.open_qty,
        "peak_qty": position.peak_qty,
        "peak_value": position.peak_value,
        "entry": position.entry,
        "exit": position.exit,
        "fees": position.fees,
        "funding": position.funding,
        "unpriced_fees": position.unpriced_fees,
        "pnl": pnl,
        "realized_pnl": sum(exit_pnls, ZERO) if pnl is None else pnl,
        "point_value": position.point_value,
        "split_ratio": position.split_ratio,
        "opened_at": position.opened_at,
        "closed_at": position.closed_at,
        "listed_at": listed_at,
        "has_time_of_day": position.has_time_of_day,
        "has_open_time": position.has_open_time,
        "has_averaged_down": has_averaged_down(position.side, position.legs),
        "has_partial_exits": len(exit_pnls) > (1 if position.closed_at else 0),
        "legs": position.legs,
        "source_rate_currency": source_rate.currency if source_rate else None,
        "source_rate": source_rate.rate if source_rate else None,
        "base_rate": base_rate,
        "base_pnl": None if pnl is None or base_rate is None else EXACT_CONTEXT.multiply(pnl, base_rate),
    }


def find_changed_figures(trade: Trade, position: Position, rates: RateTable) -> dict[str, Any]:
    """Return the figures of `position` that differ from those of `trade`."""
    figures = build_figures(position, rates)
    for name in ("legs", "unpriced_fees"):
        figures[name] = to_jsonable_python(figures[name])
    return {name: value for name, value in figures.items() if getattr(trade, name) != value}


def apply_figures(trade: Trade, position: Position, rates: RateTable) -> None:
    """Write the figures of `position` to `trade`, and bring its stops and its 1R into line with them."""
    previous_split_ratio: Decimal | None = trade.split_ratio
    for name, value in find_changed_figures(trade, position, rates).items():
        setattr(trade, name, value)
    if previous_split_ratio not in (None, position.split_ratio):
        for name in ("stop", "initial_stop", "target"):
            if (price := getattr(trade, name)) is not None:
                setattr(trade, name, divide(price * previous_split_ratio, position.split_ratio))
    update_initial_risk(trade)
