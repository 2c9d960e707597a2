"""Chooses the trades that a filter covers."""

from collections import Counter
from dataclasses import dataclass
from decimal import Decimal

import numpy as np
from sqlalchemy import ColumnElement, func, select

from app.core.runtime import Context
from app.engines.performance.closed_trades import ClosedTrades
from app.features.accounts.models import User
from app.features.performance.periods import Period, resolve_period
from app.features.performance.schemas import PerformanceFilter
from app.features.performance.trade_columns import load_closed_trades
from app.features.trades.models import Trade, TradeStatus


@dataclass(frozen=True)
class Selection:
    period: Period
    # Of every currency.
    trades: ClosedTrades
    currency: str
    currencies: list[str]
    open_realized_pnl: Decimal

    def select_currency_trades(self) -> ClosedTrades:
        return (
            self.trades
            if len(self.currencies) == 1
            else self.trades[self.trades.currency.match(self.currency)]
        )


def select_trades(context: Context, user: User, filters: PerformanceFilter) -> Selection:
    period = resolve_period(user, filters, context.now)
    conditions = _build_source_conditions(user, filters)
    is_in_period = (Trade.closed_at >= period.start_at) & (Trade.closed_at < period.end_at)
    trades = load_closed_trades(context, user, [*conditions, is_in_period])
    realized_pnl = _total_partial_exits(context, user, period, conditions)

    trade_counts = Counter(dict(zip(trades.currency.names, np.bincount(trades.currency.codes), strict=True)))
    currencies = sorted(
        {*trade_counts, *realized_pnl} or {user.base_currency},
        key=lambda currency: (-trade_counts[currency], currency),
    )
    currency = next(
        code for code in (filters.currency, user.base_currency, *currencies) if code in currencies
    )
    return Selection(period, trades, str(currency), currencies, realized_pnl.get(str(currency), Decimal(0)))


def count_closed_trades(context: Context, user: User, filters: PerformanceFilter) -> int:
    """Count the filter's trades of any date."""
    conditions = [*_build_source_conditions(user, filters), Trade.closed_at.is_not(None)]
    return context.session.scalars(select(func.count()).where(*conditions)).one()


def has_any_trade(context: Context, user: User) -> bool:
    query = select(Trade.id).where(Trade.user_id == user.id, Trade.status != TradeStatus.PLANNED)
    return context.session.scalar(query.limit(1)) is not None


def _build_source_conditions(user: User, filters: PerformanceFilter) -> list[ColumnElement[bool]]:
    conditions = [Trade.user_id == user.id]
    if filters.is_manual or filters.connection_id:
        conditions.append(Trade.connection_id == (None if filters.is_manual else filters.connection_id))
    return conditions


def _total_partial_exits(
    context: Context, user: User, period: Period, conditions: list[ColumnElement[bool]]
) -> dict[str, Decimal]:
    """Return, by currency, what the exits of still open trades realised in `period`."""
    totals: dict[str, Decimal] = {}
    query = select(Trade).where(*conditions, Trade.closed_at.is_(None), Trade.has_partial_exits)
    for trade in context.session.scalars(query):
        currency = trade.currency if trade.base_rate is None else user.base_currency
        for leg in trade.list_legs():
            if leg.pnl is not None and period.start_at <= leg.executed_at < period.end_at:
                totals[currency] = totals.get(currency, Decimal(0)) + leg.pnl * (trade.base_rate or 1)
    return totals
