"""The conversions from exchange rows to activity that several adapters share."""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal

from app.engines.positions.types import Fill, PositionEffect, ReportedStop, Side, UnpricedFee
from app.providers.brokers.markets import Market

# By the lower-case position side. One-way mode ("both" or "net") has none.
HEDGE_SIDES = {"long": Side.LONG, "short": Side.SHORT}


def sign_qty(qty: Decimal, is_buy: bool) -> Decimal:
    return qty if is_buy else -qty


def parse_optional_price(text: str | None) -> Decimal | None:
    """Return None for the venues' spellings of an unset price: absent, empty or zero."""
    return Decimal(text or 0) or None


def infer_spot_effect(is_buy: bool) -> PositionEffect:
    """A spot account cannot sell short."""
    return PositionEffect.OPEN if is_buy else PositionEffect.CLOSE


def infer_derivative_effect(realized_pnl: Decimal) -> PositionEffect:
    """A fill without realised P&L may still be a close at the entry price."""
    return PositionEffect.CLOSE_OR_FLIP if realized_pnl else PositionEffect.UNKNOWN


def apply_fee(fill: Fill, market: Market, cost: Decimal, asset: str) -> Fill:
    """Set the fee fields of `fill` from a `cost` in `asset`, and return it."""
    if asset == fill.instrument.currency:
        fill.fee = cost
    elif market.is_spot and asset == market.base:
        fill.base_fee_qty = cost
        fill.fee = cost * fill.price
    elif cost:
        fill.unpriced_fee = UnpricedFee(asset, cost)
    return fill


def build_stop(
    market: Market,
    symbol: str,
    now: datetime,
    *,
    is_buy: bool,
    hedge_side: Side | None = None,
    stop: Decimal | None,
    target: Decimal | None,
) -> ReportedStop:
    """Return a conditional order as protection of the position that it would close."""
    side = Side.SHORT if is_buy else Side.LONG
    return ReportedStop(symbol, market.kind, side, stop, target, now, hedge_side=hedge_side)


def merge_stops(orders: Iterable[ReportedStop]) -> list[ReportedStop]:
    """Return one stop per position: its widest stop and its furthest target, which bound the whole trade."""
    merged: dict[object, ReportedStop] = {}
    for order in orders:
        # In hedge mode, an order on the position's own side is an entry.
        if order.hedge_side not in (None, order.side) or (order.stop is None and order.target is None):
            continue
        position = merged.setdefault((order.symbol, order.kind, order.side), order)
        select_stop, select_target = (min, max) if order.side == Side.LONG else (max, min)
        position.stop = select_stop(filter(None, (position.stop, order.stop)), default=None)
        position.target = select_target(filter(None, (position.target, order.target)), default=None)
    return list(merged.values())
