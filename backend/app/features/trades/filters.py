"""Translates a `TradeFilter` to SQL conditions that the indexes on trades can serve."""

import re
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal_column, or_, select

from app.core.errors import InvalidRequestError
from app.core.runtime import Context
from app.engines.calendar_periods import get_day_start
from app.features.accounts.models import User
from app.features.judging.models import TradeJudgement
from app.features.trades.models import Trade, TradeStatus
from app.features.trades.schemas import TradeFilter

# A literal, so that the planner can match the partial index.
IS_NOT_CLOSED = Trade.status != literal_column("'closed'")
IS_UNTAGGED = Trade.tag.is_(None) & (Trade.status != TradeStatus.PLANNED)

Condition = ColumnElement[bool]

_SYMBOL_SEPARATORS = re.compile(r"[/\s-]")


def _parse_ids(ids: str) -> list[UUID]:
    try:
        return [UUID(trade_id) for trade_id in ids.split(",")]
    except ValueError as error:
        raise InvalidRequestError("ids is not a comma-separated list of UUIDs") from error


def build_filter_conditions(context: Context, user: User, filters: TradeFilter) -> list[Condition]:
    equalities = (
        (Trade.status, filters.status),
        (Trade.symbol, filters.symbol),
        (Trade.side, filters.side),
        (Trade.tag, filters.tag),
        (Trade.connection_id, filters.connection_id),
        (Trade.setup_plan_id, filters.setup_plan_id),
    )
    conditions: list[Condition] = [column == value for column, value in equalities if value is not None]
    flags = (
        (filters.status in (TradeStatus.OPEN, TradeStatus.PLANNED), IS_NOT_CLOSED),
        (filters.is_untagged, IS_UNTAGGED),
        (filters.is_manual, Trade.connection_id.is_(None)),
        (filters.has_no_setup, Trade.setup_plan_id.is_(None)),
    )
    conditions += [condition for is_set, condition in flags if is_set]
    is_broken = exists().where(
        TradeJudgement.user_id == user.id,
        TradeJudgement.trade_id == Trade.id,
        TradeJudgement.broken_count > literal_column("0"),
    )
    if filters.has_broken_rule is not None:
        conditions.append(is_broken if filters.has_broken_rule else ~is_broken)
    if filters.broken_rule_key:
        conditions.append(is_broken.where(TradeJudgement.broken_keys.contains([filters.broken_rule_key])))
    if search_text := (filters.query or "").strip():
        conditions.append(_build_search_condition(context, user, search_text))
    if filters.ids:
        conditions.append(Trade.id.in_(_parse_ids(filters.ids)))
    return conditions + build_date_conditions(user, filters.from_date, filters.to_date)


def build_date_conditions(user: User, first_day: date | None, last_day: date | None) -> list[Condition]:
    conditions = []
    if first_day:
        conditions.append(Trade.listed_at >= get_day_start(first_day, user.zone))
    if last_day:
        conditions.append(Trade.listed_at < get_day_start(last_day + timedelta(days=1), user.zone))
    return conditions


def _build_search_condition(context: Context, user: User, search_text: str) -> Condition:
    symbol_text = _SYMBOL_SEPARATORS.sub("", search_text.upper()) or search_text
    symbols = [
        symbol
        for symbol in _list_symbols(context, user)
        if symbol_text in _SYMBOL_SEPARATORS.sub("", symbol.upper())
    ]
    is_in_note = Trade.note.is_not(None) & Trade.note.icontains(search_text, autoescape=True)
    return or_(Trade.symbol.in_(symbols), is_in_note) if symbols else is_in_note


def _list_symbols(context: Context, user: User) -> list[str]:
    """Return the user's distinct symbols by a loose index scan, which reads one row for each."""
    first_symbol = select(func.min(Trade.symbol).label("symbol")).where(Trade.user_id == user.id)
    symbols = first_symbol.cte(recursive=True)
    next_symbol = first_symbol.where(Trade.symbol > symbols.c.symbol).correlate(symbols).scalar_subquery()
    symbols = symbols.union_all(select(next_symbol).where(symbols.c.symbol.is_not(None)))
    return list(context.session.scalars(select(symbols.c.symbol).where(symbols.c.symbol.is_not(None))))
