"""The user's own writes: manual and planned trades, annotations and deletion."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from app.core.runtime import Context
from app.engines.positions.types import ZERO, Instrument, Leg, Side
from app.features.accounts.models import User
from app.features.plans.service import get_plan
from app.features.trades import validation
from app.features.trades.changes import ChangeLog
from app.features.trades.errors import TradeNotEditableError
from app.features.trades.figures import apply_figures
from app.features.trades.instruments import resolve_instrument
from app.features.trades.journal_service import get_trade
from app.features.trades.manual_positions import derive_manual_position
from app.features.trades.models import ActivityRecord, LinkState, RecordKind, Trade, TradeStatus
from app.features.trades.planned_links import release_planned_trade, unlink_planned_trade
from app.features.trades.schemas import FillCreation, TradeCreation, TradeUpdate
from app.features.trades.stops import correct_initial_stop, move_stop, reset_stop

_LEG_FIELDS = frozenset({"qty", "entry", "exit", "opened_at", "closed_at"})
_FIGURE_FIELDS = _LEG_FIELDS | {"symbol", "kind", "multiplier", "currency", "side", "fees"}
_REQUIRED_FIELDS = frozenset({"symbol", "side", "qty", "entry", "fees", "opened_at"})
_UNJUDGED_FIELDS = frozenset({"tag", "note"})


def create_trade(context: Context, user: User, creation: TradeCreation) -> Trade:
    """Store a manual or planned trade, or return the one that already has its `external_id`."""
    changes = ChangeLog(context, user)
    if creation.external_id is not None:
        query = select(Trade).where(Trade.user_id == user.id, Trade.external_id == creation.external_id)
        if existing := context.session.scalar(query):
            return existing
    if creation.setup_plan_id is not None:
        get_plan(context, user, creation.setup_plan_id)
    is_planned = creation.status is TradeStatus.PLANNED
    trade = Trade(
        id=uuid4(),
        user_id=user.id,
        external_id=creation.external_id,
        link_state=LinkState.PENDING if is_planned else None,
        reports_stops=True,
        target=creation.target,
        setup_plan_id=creation.setup_plan_id,
        tag=creation.tag,
        note=creation.note or None,
    )
    saved_at = _resolve_saved_time(context, creation.saved_at)
    opened_at = saved_at if is_planned else creation.opened_at or saved_at
    legs = _build_legs(context, creation.qty, creation.entry, opened_at, creation.exit, creation.closed_at)
    legs[0].fee = creation.fees
    instrument = resolve_instrument(creation.symbol, creation.kind, creation.multiplier, creation.currency)
    _apply_legs(trade, instrument, creation.side, legs, changes)
    validation.validate_status(trade, creation.status)
    validation.validate_stop(trade, "stop", creation.stop)
    validation.validate_target(trade, creation.target)
    reset_stop(trade, creation.stop)
    context.session.add(trade)
    changes.publish()
    return trade


def update_trade(context: Context, user: User, trade_id: UUID, update: TradeUpdate) -> Trade:
    changes = ChangeLog(context, user)
    trade = get_trade(context, user, trade_id)
    values = {
        name: value
        for name, value in update.model_dump(exclude={"saved_at"}, exclude_unset=True, by_alias=False).items()
        if value != getattr(trade, name) and (value is not None or name not in _REQUIRED_FIELDS)
    }
    if trade.status is TradeStatus.PLANNED:
        values.pop("opened_at", None)
    if values.keys() - _UNJUDGED_FIELDS:
        changes.record_trade(trade)
    saved_at = _resolve_saved_time(context, update.saved_at)
    was_open = _was_open_at(trade, saved_at)
    if "symbol" in values:
        # Another symbol takes its own defaults, except for what the request states.
        values |= {"kind": update.kind, "multiplier": update.multiplier, "currency": update.currency}
    if values.keys() & _FIGURE_FIELDS:
        _update_figures(context, trade, values, changes)
    _update_stops(trade, values, was_open, saved_at)
    if values.get("setup_plan_id") is not None:
        get_plan(context, user, values["setup_plan_id"])
    trade.setup_plan_id = values.get("setup_plan_id", trade.setup_plan_id)
    trade.tag = values.get("tag", trade.tag)
    trade.note = values.get("note", trade.note) or None
    changes.publish(is_annotation_only=not values.keys() & _FIGURE_FIELDS)
    return trade


def add_fill(context: Context, user: User, trade_id: UUID, fill: FillCreation) -> Trade:
    """Scale an open manual trade in or out. An exit of its whole open quantity closes it."""
    changes = ChangeLog(context, user)
    trade = get_trade(context, user, trade_id)
    legs = trade.list_legs()
    if any(leg.key == fill.external_id for leg in legs):
        return trade
    if trade.connection_id is not None or trade.status is not TradeStatus.OPEN:
        raise TradeNotEditableError(f"trade {trade_id} is not an open manual trade")
    validation.validate_fill(trade, fill, context.now)
    legs.append(Leg(fill.external_id, fill.executed_at, fill.is_entry, fill.qty, fill.price, fill.fee))
    _apply_legs(trade, trade.instrument, trade.side, legs, changes)
    changes.publish()
    return trade


def unlink_trade(context: Context, user: User, trade_id: UUID) -> Trade:
    changes = ChangeLog(context, user)
    trade = get_trade(context, user, trade_id)
    unlink_planned_trade(context, trade, LinkState.UNLINKED)
    changes.record_trade(trade)
    changes.publish(is_annotation_only=True)
    return trade


def delete_trade(context: Context, user: User, trade_id: UUID) -> None:
    changes = ChangeLog(context, user)
    trade = get_trade(context, user, trade_id)
    if trade.connection_id is not None:
        _mark_records_deleted(context, trade)
    changes.delete_trade(trade)
    changes.publish()


def _resolve_saved_time(context: Context, saved_at: datetime | None) -> datetime:
    return min(saved_at or context.now, context.now)


def _was_open_at(trade: Trade, instant: datetime) -> bool:
    """A sync may close `trade` before a write that was saved offline arrives."""
    if trade.closed_at is None:
        return trade.status is TradeStatus.OPEN
    return trade.has_time_of_day and instant < trade.closed_at


def _mark_records_deleted(context: Context, trade: Trade) -> None:
    """Keep the fills, so that they stay duplicates and later positions stay right, but not their trade."""
    query = select(ActivityRecord).where(
        ActivityRecord.connection_id == trade.connection_id, ActivityRecord.book == trade.book
    )
    if trade.restart_at is not None:
        query = query.where(ActivityRecord.kind == RecordKind.FILL, ActivityRecord.key == trade.position_key)
    for record in context.session.scalars(query):
        record.is_trade_deleted = True
        # A sync will bring the close. A file may never do so, and the position would absorb later trades.
        if trade.status is TradeStatus.OPEN and trade.connection_id not in record.batch_ids:
            record.last_fill_key = trade.list_legs()[-1].key


def _build_legs(
    context: Context,
    qty: Decimal,
    entry_price: Decimal,
    opened_at: datetime,
    exit_price: Decimal | None,
    closed_at: datetime | None,
) -> list[Leg]:
    validation.validate_close(opened_at, exit_price, closed_at, context.now)
    legs = [Leg("entry", opened_at, True, qty, entry_price, ZERO)]
    if exit_price is not None and closed_at is not None:
        legs.append(Leg("exit", closed_at, False, qty, exit_price, ZERO))
    return legs


def _apply_legs(
    trade: Trade, instrument: Instrument, side: Side, legs: list[Leg], changes: ChangeLog
) -> None:
    apply_figures(trade, derive_manual_position(instrument, side, legs), changes.rates)
    if trade.link_state is not None:
        if trade.closed_at is not None:
            validation.reject_field("exit", "is not allowed on a planned trade")
        trade.status = TradeStatus.PLANNED
    changes.record_trade(trade)


def _update_figures(context: Context, trade: Trade, values: dict[str, Any], changes: ChangeLog) -> None:
    if trade.connection_id is not None:
        names = ", ".join(sorted(values.keys() & _FIGURE_FIELDS))
        raise TradeNotEditableError(f"trade {trade.id} is imported, so its source sets {names}")
    figures = {name: values.get(name, getattr(trade, name)) for name in _FIGURE_FIELDS}
    instrument = resolve_instrument(
        figures["symbol"], figures["kind"], figures["multiplier"], figures["currency"]
    )
    legs = trade.list_legs()
    if values.keys() & _LEG_FIELDS:
        # The average of an open trade's partial exits is not a closing price.
        exit_price = figures["exit"] if "exit" in values or trade.closed_at else None
        legs = _build_legs(
            context, figures["qty"], figures["entry"], figures["opened_at"], exit_price, figures["closed_at"]
        )
    legs[0].fee += figures["fees"] - sum(leg.fee for leg in legs)
    if values.keys() & {"symbol", "side", "opened_at"}:
        release_planned_trade(context, trade, LinkState.PENDING)
    _apply_legs(trade, instrument, figures["side"], legs, changes)


def _update_stops(trade: Trade, values: dict[str, Any], was_open: bool, saved_at: datetime) -> None:
    is_moved = was_open and "stop" in values
    field = "initial_stop" if is_moved or "initial_stop" in values else "stop"
    has_new_entry = bool(values.keys() & {"side", "entry"})
    if field in values or has_new_entry:
        initial_stop = values.get(field, trade.initial_stop)
        validation.validate_stop(trade, "initialStop" if field == "initial_stop" else "stop", initial_stop)
        correct_initial_stop(trade, initial_stop)
    if is_moved:
        # The phone's clock may be behind, and the history must stay in time order.
        earlier_times = [trade.opened_at, *(change.changed_at for change in trade.list_stop_changes())]
        move_stop(trade, values["stop"], max(saved_at, *earlier_times))
    if "target" in values or has_new_entry:
        trade.target = values.get("target", trade.target)
        validation.validate_target(trade, trade.target)
