"""Loads trades as the rule engine's facts, with the state of the account at each entry."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import ColumnElement, Text, case, cast, select

from app.core.runtime import Context
from app.engines.calendar_periods import get_day_start, get_local_date, get_monday
from app.engines.positions.money import divide, is_on_loss_side
from app.engines.positions.types import ZERO, InstrumentKind, Side
from app.engines.rules.discipline import MAX_COOLDOWN
from app.engines.rules.facts import HistoryFacts, Realization, Stage, TradeFacts
from app.engines.rules.history import BEGINNING_OF_TIME, replay_history
from app.features.accounts.models import User
from app.features.judging.models import TradeJudgement
from app.features.trades.models import Trade, TradeStatus

_STAGES = {TradeStatus.PLANNED: Stage.PLANNED, TradeStatus.OPEN: Stage.OPEN, TradeStatus.CLOSED: Stage.CLOSED}


class _TradeRow(NamedTuple):
    """The columns that judging reads. Its attributes are several times faster than those of a `Row`."""

    id: UUID
    setup_plan_id: UUID | None
    side: Side
    symbol: str
    asset_symbol: str | None
    kind: InstrumentKind
    status: TradeStatus
    peak_qty: Decimal
    peak_value: Decimal
    entry: Decimal
    opened_at: datetime
    closed_at: datetime | None
    has_time_of_day: bool
    has_open_time: bool
    pnl: Decimal | None
    base_pnl: Decimal | None
    base_rate: Decimal | None
    reports_stops: bool
    has_stop: bool
    initial_stop: Decimal | None
    initial_risk: Decimal | None
    risk: Decimal | None
    target: Decimal | None
    has_widened_stop: bool
    has_averaged_down: bool
    planned_at: datetime | None
    partial_exit_legs: str | None


_EXPRESSIONS: dict[str, ColumnElement[Any]] = {
    "has_stop": Trade.stop.is_not(None) | Trade.initial_stop.is_not(None) | Trade.has_widened_stop,
    # Funding accrues after the entry, so it is no part of the risk that was taken.
    "risk": Trade.initial_risk + Trade.fees - Trade.funding,
    "partial_exit_legs": case((Trade.has_partial_exits, cast(Trade.legs, Text))),
}
_COLUMNS = [
    _EXPRESSIONS[name] if name in _EXPRESSIONS else getattr(Trade, name) for name in _TradeRow._fields
]


@dataclass(slots=True)
class JournalTrade:
    id: UUID
    setup_plan_id: UUID | None
    side: Side
    is_win: bool
    base_pnl: Decimal | None
    facts: TradeFacts
    history: HistoryFacts


def _convert_to_base(amount: Decimal | None, base_rate: Decimal | None) -> Decimal | None:
    return None if amount is None or base_rate is None else amount * base_rate


def _list_realizations(row: _TradeRow) -> tuple[Realization, ...]:
    if row.partial_exit_legs is None:
        return () if row.closed_at is None else (Realization(row.closed_at, row.base_pnl),)
    # Validating whole `Leg`s is several times slower than reading these two fields.
    return tuple(
        Realization(
            datetime.fromisoformat(leg["executed_at"]), _convert_to_base(Decimal(leg["pnl"]), row.base_rate)
        )
        for leg in from_json(row.partial_exit_legs)
        if not leg["is_entry"]
    )


def _build_facts(row: _TradeRow) -> TradeFacts:
    return TradeFacts(
        symbol=row.symbol,
        asset_symbol=row.asset_symbol,
        kind=row.kind,
        stage=_STAGES[row.status],
        qty=row.peak_qty,
        entry=row.entry,
        opened_at=row.opened_at,
        closed_at=row.closed_at,
        has_time_of_day=row.has_time_of_day and row.has_open_time,
        has_entry_date=row.has_open_time,
        is_loss=row.pnl is not None and row.pnl < 0,
        realizations=_list_realizations(row),
        position_value=_convert_to_base(row.peak_value, row.base_rate),
        reports_stops=row.reports_stops,
        has_stop=row.has_stop,
        # A fill or an added entry beyond the stop leaves no risk to measure.
        initial_stop=row.initial_stop
        if row.initial_stop is not None and is_on_loss_side(row.side, row.entry, row.initial_stop)
        else None,
        target=row.target,
        risk=_convert_to_base(row.risk, row.base_rate),
        r_multiple=divide(row.pnl, row.initial_risk) if row.pnl is not None and row.initial_risk else None,
        has_widened_stop=row.has_widened_stop,
        has_averaged_down=row.has_averaged_down,
        planned_at=row.planned_at,
    )


def _select_rows(context: Context, user: User, *criteria: ColumnElement[bool]) -> list[_TradeRow]:
    # The order keeps PostgreSQL on the index of `closed_at` while statistics are stale after an import.
    query = select(*_COLUMNS).where(Trade.user_id == user.id, *criteria).order_by(Trade.closed_at)
    return [_TradeRow._make(row) for row in context.session.connection().execute(query).all()]


def _find_checkpoint(context: Context, user: User, since: datetime) -> tuple[datetime, Decimal | None]:
    """Return an instant and its drawdown, from which a replay gives complete counters for `since`."""
    if since == BEGINNING_OF_TIME:
        return BEGINNING_OF_TIME, ZERO
    week_start = get_day_start(get_monday(get_local_date(since, user.zone)), user.zone)
    checkpoint = context.session.execute(
        select(TradeJudgement.opened_at, TradeJudgement.drawdown_checkpoint)
        .where(TradeJudgement.user_id == user.id, TradeJudgement.opened_at < week_start - MAX_COOLDOWN)
        .order_by(TradeJudgement.opened_at.desc())
        .limit(1)
    ).first()
    return (BEGINNING_OF_TIME, ZERO) if checkpoint is None else (checkpoint[0], checkpoint[1])


def _select_active_rows(
    context: Context, user: User, start: datetime, end: datetime | None
) -> list[_TradeRow]:
    """Return the trades that were open at some time from `start` to `end`, in the order of their entries."""
    end_criteria = [] if end is None else [Trade.opened_at <= end]
    rows = [
        *_select_rows(context, user, Trade.closed_at >= start, *end_criteria),
        *_select_rows(context, user, Trade.closed_at.is_(None), *end_criteria),
    ]
    # Entries of one instant get the same order in every replay. One that closed at once came first.
    return sorted(
        rows, key=lambda row: (row.opened_at, row.closed_at != row.opened_at, row.symbol, row.id.int)
    )


def _replay_trades(context: Context, user: User, since: datetime, end: datetime | None) -> list[JournalTrade]:
    """Return the trades entered from `since` to `end`. Their histories are valid up to `end`."""
    start, drawdown = _find_checkpoint(context, user, since)
    rows = _select_active_rows(context, user, start, end)
    facts = [_build_facts(row) for row in rows]
    histories = replay_history(facts, user.zone, start, drawdown)
    return [
        JournalTrade(
            row.id,
            row.setup_plan_id,
            row.side,
            row.pnl is not None and row.pnl > 0,
            row.base_pnl,
            facts[index],
            histories[index],
        )
        for index, row in enumerate(rows)
        if row.opened_at >= since
    ]


def load_trades(context: Context, user: User, since: datetime = BEGINNING_OF_TIME) -> list[JournalTrade]:
    """Return the trades entered at or after `since`. The cost does not depend on earlier weeks."""
    return _replay_trades(context, user, since, None)


def load_trades_by_id(context: Context, user: User, trade_ids: Collection[UUID]) -> list[JournalTrade]:
    """Return a few trades. Only the weeks in which they were open are replayed."""
    rows = _select_rows(context, user, Trade.id.in_(trade_ids))
    if not rows:
        return []
    times = [row.opened_at for row in rows]
    times += [realized_at for row in rows for realized_at, _pnl in _list_realizations(row)]
    return [trade for trade in _replay_trades(context, user, min(times), max(times)) if trade.id in trade_ids]


def load_history(context: Context, user: User, trade: TradeFacts) -> HistoryFacts:
    """Return the state of the account that `trade`, which is not in the journal, would be entered in."""
    start, drawdown = _find_checkpoint(context, user, trade.opened_at)
    facts = [_build_facts(row) for row in _select_active_rows(context, user, start, None)]
    return replay_history([*facts, trade], user.zone, start, drawdown)[len(facts)]


def find_first_affected_entry(context: Context, user: User, changed_at: datetime) -> datetime:
    """Return the earliest entry of the trades whose results a change at `changed_at` can affect.

    A trade entered earlier is affected if it exits later, because that exit is held against the loss limits.
    """
    query = select(Trade.opened_at).where(Trade.user_id == user.id, Trade.closed_at >= changed_at)
    partly_closed_rows = _select_rows(
        context, user, Trade.closed_at.is_(None), Trade.has_partial_exits.is_(True)
    )
    return min(
        [
            changed_at,
            *context.session.scalars(query.order_by(Trade.closed_at)),
            *(
                row.opened_at
                for row in partly_closed_rows
                if any(realized_at >= changed_at for realized_at, _pnl in _list_realizations(row))
            ),
        ]
    )
