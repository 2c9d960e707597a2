"""Writes a `Derivation` to the trades table, keeping the ids and annotations of the stored trades."""

from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from app.core.runtime import Context
from app.engines.positions.types import Position
from app.features.accounts.models import User
from app.features.trades.bulk_copy import copy_rows
from app.features.trades.changes import ChangeLog
from app.features.trades.derivation import Assignment, Derivation
from app.features.trades.figures import apply_figures, build_figures
from app.features.trades.manual_positions import derive_manual_position
from app.features.trades.models import LinkState, Trade
from app.features.trades.planned_links import unlink_planned_trade
from app.features.trades.stops import (
    apply_reported_stop,
    compute_initial_risk,
    copy_stops,
    find_initial_stop,
    reset_stop,
)

_POSITION_ADAPTER = TypeAdapter(Position)


def write_derivation(
    context: Context, user: User, connection_id: UUID, derivation: Derivation, changes: ChangeLog
) -> None:
    new_positions = []
    for assignment in derivation.assignments:
        if trade := assignment.trade or assignment.replaced_manual_trade:
            _update_trade(context, trade, connection_id, assignment, changes)
        else:
            new_positions.append(assignment.position)
    for trade in derivation.removed_trades:
        remove_imported_trade(trade, changes)
    copy_rows(context, Trade, _build_rows(user, connection_id, new_positions, changes))


def remove_imported_trade(trade: Trade, changes: ChangeLog) -> None:
    """Delete `trade`, or turn it back into the manual trade that it replaced."""
    if trade.replaced_position is None:
        changes.delete_trade(trade)
        return
    changes.record_trade(trade)
    position = _POSITION_ADAPTER.validate_python(trade.replaced_position)
    apply_figures(trade, position, changes.rates)
    trade.connection_id = trade.replaced_position = trade.reported_stop = None
    # A typed trade always reports its stop. A restored one is a round trip, which states whether it does.
    trade.reports_stops = position.restart_at is not None or position.reports_stops
    changes.record_trade(trade)


def _build_rows(
    user: User, connection_id: UUID, positions: list[Position], changes: ChangeLog
) -> list[dict[str, Any]]:
    rows = [build_figures(position, changes.rates) for position in positions]
    for row, position in zip(rows, positions, strict=True):
        row["id"], row["user_id"], row["connection_id"] = uuid4(), user.id, connection_id
        row["stop"] = row["reported_stop"] = position.stop
        row["initial_stop"] = find_initial_stop(position, position.stop)
        row["initial_risk"] = compute_initial_risk(position, position.stop)
        row["target"], row["reports_stops"] = position.target, position.reports_stops
        row["tag"], row["note"] = position.tag, position.note
        changes.record_write(row["id"], position.opened_at, row["listed_at"])
    return rows


def _update_trade(
    context: Context, trade: Trade, connection_id: UUID, assignment: Assignment, changes: ChangeLog
) -> None:
    position, manual_trade = assignment.position, assignment.replaced_manual_trade
    merged_trades = assignment.merged_trades
    changes.record_trade(trade)
    if manual_trade is not None:
        manual_position = assignment.restored_position or derive_manual_position(
            manual_trade.instrument, manual_trade.side, manual_trade.list_legs()
        )
        trade.replaced_position = _POSITION_ADAPTER.dump_python(manual_position, mode="json")
        if manual_trade is trade:
            trade.connection_id, trade.reports_stops = connection_id, position.reports_stops
        else:
            merged_trades = [*merged_trades, manual_trade]
    if trade.side is not position.side:
        unlink_planned_trade(context, trade, LinkState.PENDING)
        reset_stop(trade, None)
        trade.target = None
    apply_figures(trade, position, changes.rates)
    for other in merged_trades:
        _merge_annotations(trade, other)
        remove_imported_trade(other, changes)
    if manual_trade is not None and position.stop is not None and trade.stop is not None:
        # The typed stop is kept: a difference from the source's says nothing about when it moved.
        trade.reported_stop = position.stop
    if position.reports_stops:
        apply_reported_stop(trade, position.stop, position.target, position.closed_at or context.now)
    changes.record_trade(trade)


def _merge_annotations(trade: Trade, other: Trade) -> None:
    trade.tag = trade.tag or other.tag
    trade.note = "\n\n".join(filter(None, (trade.note, other.note))) or None
    trade.setup_plan_id = trade.setup_plan_id or other.setup_plan_id
    if trade.side is other.side:
        copy_stops(trade, other)
    if trade.replaced_position is None:
        trade.replaced_position, other.replaced_position = other.replaced_position, None
