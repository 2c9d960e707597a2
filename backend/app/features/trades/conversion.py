"""Keeps each trade's stored base-currency figures current."""

from datetime import UTC, datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, literal_column, or_, select, text

from app.core.runtime import Context
from app.engines.market.types import BarBatch, Timeframe
from app.engines.positions.types import ExchangeRate
from app.features.accounts.models import User
from app.features.trades.changes import ChangeLog
from app.features.trades.exchange_rates import (
    CURRENCY_EQUIVALENTS,
    MAX_RATE_AGE,
    RATE_ASSET_CLASSES,
    RateTable,
)
from app.features.trades.models import Trade

_UPDATE_RATES = text("""
    UPDATE trades SET base_rate = changed.rate, base_pnl = pnl * changed.rate
    FROM unnest(CAST(:ids AS uuid[]), CAST(:rates AS numeric[])) AS changed (id, rate)
    WHERE trades.id = changed.id
""")


def find_base_rate(context: Context, user: User, currency: str) -> Decimal | None:
    """Return today's units of the user's base currency per unit of `currency`."""
    return RateTable(context, user).find_rate(currency, context.now)


def convert_trades(context: Context, user: User, *conditions: ColumnElement[bool]) -> None:
    """Recompute the rate of the user's trades that meet `conditions`."""
    changes = ChangeLog(context, user)
    query = select(
        Trade.id,
        Trade.currency,
        Trade.opened_at,
        Trade.listed_at,
        Trade.source_rate_currency,
        Trade.source_rate,
        Trade.base_rate,
    ).where(Trade.user_id == user.id, *conditions)
    rates = {}
    for row in context.session.execute(query).all():
        source_rate = ExchangeRate(row.source_rate_currency, row.source_rate) if row.source_rate else None
        rate = changes.rates.find_rate(row.currency, row.listed_at, source_rate)
        if rate != row.base_rate:
            rates[row.id] = rate
            changes.record_write(row.id, row.opened_at, row.listed_at)
    if rates:
        context.session.execute(_UPDATE_RATES, {"ids": list(rates), "rates": list(rates.values())})
    changes.publish()


def convert_trades_for_bars(context: Context, batches: list[BarBatch]) -> None:
    """Recompute the rate of every trade that the daily bars among `batches` may convert."""
    rate_batches = [
        batch
        for batch in batches
        if batch.timeframe is Timeframe.ONE_DAY and batch.asset.asset_class in RATE_ASSET_CLASSES
    ]
    if not rate_batches:
        return
    assets = [batch.asset for batch in rate_batches]
    currencies = {asset.currency for asset in assets}
    currencies |= {asset.symbol.removesuffix(asset.currency) for asset in assets}
    currencies |= {alias for alias, (currency, _) in CURRENCY_EQUIVALENTS.items() if currency in currencies}
    currencies -= {"USD", "USDT", "USDC"}
    start = datetime.fromtimestamp(min(int(batch.series.time[0]) for batch in rate_batches), UTC)
    end = datetime.fromtimestamp(max(int(batch.series.time[-1]) for batch in rate_batches), UTC)
    conditions = (
        # A literal, so that the planner can match the partial index.
        Trade.base_rate.is_distinct_from(literal_column("1")),
        Trade.listed_at.between(start, end + MAX_RATE_AGE),
    )
    user_ids = (
        select(Trade.user_id)
        .join(User)
        .where(*conditions, or_(Trade.currency.in_(currencies), User.base_currency.in_(currencies)))
    )
    for user in context.session.scalars(select(User).where(User.id.in_(user_ids)).order_by(User.id)).all():
        convert_trades(context, user, *conditions)
