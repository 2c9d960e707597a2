"""Reads the journal: filtered pages with their day totals, and single trades."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Date,
    Select,
    case,
    cast,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import defer

from app.core.errors import InvalidRequestError, NotFoundError, ProRequiredError
from app.core.runtime import Context
from app.engines.calendar_periods import get_local_date
from app.engines.rules.verdict import RuleState
from app.features.accounts.models import User
from app.features.judging.results import load_rule_results
from app.features.judging.schemas import RuleResult
from app.features.trades.filters import (
    IS_NOT_CLOSED,
    IS_UNTAGGED,
    Condition,
    build_date_conditions,
    build_filter_conditions,
)
from app.features.trades.instruments import find_traded_asset
from app.features.trades.models import LinkState, Trade, TradeStatus
from app.features.trades.schemas import (
    CurrencyAmount,
    JournalDay,
    JournalPage,
    JournalTrade,
    TradeColumns,
    TradeDetail,
    TradeFilter,
)

_MAX_UNTAGGED_COUNT = 100
# A linked planned trade is shown through its real trade.
_IS_LISTED = Trade.link_state.is_distinct_from(LinkState.LINKED)
_NEWEST_FIRST = (Trade.listed_at.desc(), Trade.id.desc())
_SORT_KEY = tuple_(Trade.listed_at, Trade.id)


def get_trade(context: Context, user: User, trade_id: UUID) -> Trade:
    trade = context.session.scalar(select(Trade).where(Trade.user_id == user.id, Trade.id == trade_id))
    if trade is None or trade.link_state is LinkState.LINKED:
        raise NotFoundError(f"trade {trade_id} does not exist")
    return trade


def get_visible_trade(context: Context, user: User, trade_id: UUID) -> Trade:
    trade = get_trade(context, user, trade_id)
    cutoff = _find_newest_hidden_key(context, user)
    if cutoff and trade.status is TradeStatus.CLOSED and (trade.listed_at, trade.id) <= cutoff:
        limit = user.limits.visible_closed_trade_count
        raise ProRequiredError(f"tier {user.tier} shows the newest {limit} closed trades")
    return trade


def describe_trade(context: Context, user: User, trade: Trade) -> TradeDetail:
    results = load_rule_results(context, [trade.id]).get(trade.id, [])
    return TradeDetail.model_validate(
        _build_fields(user, trade, results)
        | {
            "account": trade.account,
            "funding": trade.funding,
            "unpriced_fees": trade.unpriced_fees,
            "fills": trade.list_legs(),
            "stop_changes": trade.list_stop_changes(),
        }
    )


def list_journal_page(context: Context, user: User, filters: TradeFilter) -> JournalPage:
    cutoff = _find_newest_hidden_key(context, user)
    visible = [Trade.user_id == user.id, _IS_LISTED]
    if cutoff:
        visible.append(or_(IS_NOT_CLOSED, cutoff < _SORT_KEY))
    filter_conditions = build_filter_conditions(context, user, filters)
    conditions = [*visible, *filter_conditions]
    query = select(Trade).where(*conditions).order_by(*_NEWEST_FIRST).limit(filters.limit + 1)
    if filters.cursor:
        query = query.where(_parse_cursor(filters.cursor) > _SORT_KEY)
    rows = context.session.scalars(query.options(defer(Trade.legs))).all()
    trades, has_more = rows[: filters.limit], len(rows) > filters.limit
    results = load_rule_results(context, [trade.id for trade in trades])
    untagged = select(Trade.id).where(*visible, IS_UNTAGGED).limit(_MAX_UNTAGGED_COUNT)
    hidden_trade_count = 0
    if cutoff and not has_more:
        hidden = select(Trade.id).where(Trade.user_id == user.id, ~IS_NOT_CLOSED, cutoff >= _SORT_KEY)
        hidden_trade_count = _count_rows(context, hidden.where(*filter_conditions))
    return JournalPage(
        items=[JournalTrade(**_build_fields(user, trade, results.get(trade.id, []))) for trade in trades],
        next_cursor=f"{trades[-1].listed_at.isoformat()}_{trades[-1].id}" if has_more else None,
        days=_total_days(context, user, trades, conditions),
        untagged_count=_count_rows(context, untagged),
        hidden_trade_count=hidden_trade_count,
    )


def _count_rows(context: Context, query: Select[UUID]) -> int:
    return context.session.scalars(select(func.count()).select_from(query.subquery())).one()


def _build_fields(user: User, trade: Trade, results: list[RuleResult]) -> dict[str, Any]:
    asset = find_traded_asset(trade.symbol, trade.kind)
    is_catalog_symbol = asset is not None and asset.symbol == trade.symbol
    states = [result.state for result in results]
    return {name: getattr(trade, name) for name in TradeColumns.model_fields} | {
        "display_symbol": asset.display_symbol if asset and is_catalog_symbol else trade.symbol,
        "price_precision": asset.price_precision if asset else None,
        "day": get_local_date(trade.listed_at, user.zone),
        "followed_rule_count": states.count(RuleState.FOLLOWED),
        "broken_rule_count": states.count(RuleState.BROKEN),
        "rule_results": results,
    }


def _find_newest_hidden_key(context: Context, user: User) -> tuple[datetime, UUID] | None:
    """Return the sort key of the newest closed trade that the user's tier hides."""
    limit = user.limits.visible_closed_trade_count
    if limit is None:
        return None
    query = select(Trade.listed_at, Trade.id).where(Trade.user_id == user.id, ~IS_NOT_CLOSED)
    row = context.session.execute(query.order_by(*_NEWEST_FIRST).offset(limit).limit(1)).first()
    return (row.listed_at, row.id) if row else None


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    time, _, trade_id = cursor.partition("_")
    try:
        return datetime.fromisoformat(time), UUID(trade_id)
    except ValueError as error:
        raise InvalidRequestError(f"cursor {cursor!r} is not a value of nextCursor") from error


def _total_days(
    context: Context, user: User, trades: Sequence[Trade], conditions: list[Condition]
) -> list[JournalDay]:
    """Total every matching trade on the days of `trades`, including those on other pages."""
    if not trades:
        return []
    first_day, last_day = (get_local_date(trades[index].listed_at, user.zone) for index in (-1, 0))
    day_column = cast(func.timezone(user.timezone, Trade.listed_at), Date).label("day")
    unconverted_currency = case((Trade.base_rate.is_(None), Trade.currency)).label("unconverted_currency")
    query = (
        select(
            day_column, unconverted_currency, func.count(), func.sum(func.coalesce(Trade.base_pnl, Trade.pnl))
        )
        .where(*conditions, *build_date_conditions(user, first_day, last_day))
        .group_by(day_column, unconverted_currency)
        .order_by(day_column.desc(), unconverted_currency.nulls_first())
    )
    days: dict[date, JournalDay] = {}
    for day, currency, trade_count, amount in context.session.execute(query):
        summary = days.setdefault(day, JournalDay(day=day, trade_count=0, totals=[]))
        summary.trade_count += trade_count
        if amount is not None:
            summary.totals.append(CurrencyAmount(currency=currency or user.base_currency, amount=amount))
    return list(days.values())
