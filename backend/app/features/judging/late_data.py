"""Judges again the trades whose results were open for lack of market data, once that data is stored."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on

from app.core.jobs import Job
from app.core.runtime import Context
from app.engines.market.types import BarBatch, EarningsRecord, convert_to_datetime
from app.features.accounts.service import find_user
from app.features.judging.events import TRADES_JUDGED, JudgingOutcome
from app.features.judging.market_facts import MAX_EARNINGS_INTERVAL
from app.features.judging.models import TradeJudgement
from app.features.judging.service import judge_trades
from app.features.trades.models import Trade

JUDGE_AGAIN = Job("judging.judge_again")


def queue_trades_lacking_bars(context: Context, batches: list[BarBatch]) -> None:
    first_bar_at = convert_to_datetime(min(batch.series.time[0] for batch in batches))
    symbols = {batch.asset.symbol for batch in batches}
    _queue_trades(context, symbols, TradeJudgement.lacks_bars & (TradeJudgement.opened_at >= first_bar_at))


def queue_trades_lacking_earnings(context: Context, records: Sequence[EarningsRecord]) -> None:
    first_date = min(record.date for record in records) - MAX_EARNINGS_INTERVAL
    is_affected = TradeJudgement.opened_at >= datetime.combine(first_date, time.min, UTC)
    symbols = {record.symbol for record in records}
    _queue_trades(context, symbols, TradeJudgement.lacks_earnings_date & is_affected)


def _queue_trades(context: Context, symbols: Collection[str], criterion: ColumnElement[bool]) -> None:
    query = (
        select(TradeJudgement.user_id, TradeJudgement.trade_id)
        .join(Trade)
        .where(criterion, Trade.asset_symbol.in_(symbols))
        .ext(distinct_on(TradeJudgement.user_id))
        .order_by(TradeJudgement.user_id, TradeJudgement.opened_at)
    )
    for user_id, first_trade_id in context.session.execute(query):
        context.enqueue_job(JUDGE_AGAIN, user_id, first_trade_id)


def judge_from_trade(context: Context, user_id: UUID, trade_id: UUID) -> None:
    user, trade = find_user(context, user_id), context.session.get(Trade, trade_id)
    if user is not None and trade is not None:
        TRADES_JUDGED.emit(context, JudgingOutcome(user, judge_trades(context, user, trade.opened_at)))
