"""A trade's stop, its history, and the 1R that the initial stop fixes."""

from datetime import datetime
from decimal import Decimal

from pydantic_core import to_jsonable_python

from app.engines.positions.money import compute_pnl, is_on_loss_side
from app.engines.positions.stops import StopChange, has_widened_stop
from app.engines.positions.types import Position
from app.features.trades.models import Trade


def find_initial_stop(trade: Trade | Position, stop: Decimal | None) -> Decimal | None:
    """Return `stop` if it can fix 1R. One at or beyond the entry has been moved, so it cannot."""
    return stop if stop is not None and is_on_loss_side(trade.side, trade.entry, stop) else None


def compute_initial_risk(trade: Trade | Position, initial_stop: Decimal | None) -> Decimal | None:
    stop = find_initial_stop(trade, initial_stop)
    if stop is None or trade.point_value is None:
        return None
    is_inverse = trade.instrument.is_inverse
    return -compute_pnl(
        trade.side, trade.peak_qty, trade.entry, stop, trade.point_value, is_inverse=is_inverse
    )


def update_initial_risk(trade: Trade) -> None:
    trade.initial_risk = compute_initial_risk(trade, trade.initial_stop)


def reset_stop(trade: Trade, stop: Decimal | None) -> None:
    """Make `stop` the trade's first and only stop."""
    trade.stop = stop
    trade.initial_stop = find_initial_stop(trade, stop)
    trade.stop_changes = None
    trade.has_widened_stop = False
    update_initial_risk(trade)


def correct_initial_stop(trade: Trade, initial_stop: Decimal | None) -> None:
    """Set the stop that fixes 1R, and the current stop too unless it has moved since."""
    if trade.stop == trade.initial_stop and not trade.stop_changes:
        trade.stop = initial_stop
    trade.initial_stop = initial_stop
    update_initial_risk(trade)


def move_stop(trade: Trade, stop: Decimal | None, changed_at: datetime) -> None:
    """Set the first stop, or record a change of the current one."""
    if stop == trade.stop:
        return
    if trade.stop is None and not trade.stop_changes:
        reset_stop(trade, stop)
        return
    changes = [*trade.list_stop_changes(), StopChange(changed_at, trade.stop, stop)]
    trade.stop = stop
    trade.stop_changes = to_jsonable_python(changes)
    trade.has_widened_stop = has_widened_stop(trade.side, changes)


def apply_reported_stop(
    trade: Trade, stop: Decimal | None, target: Decimal | None, observed_at: datetime
) -> None:
    """Follow the source where it changed. A stop that only the user knows of is not removed."""
    trade.reports_stops = True
    if trade.target is None:
        trade.target = target
    if stop != trade.reported_stop:
        trade.reported_stop = stop
        move_stop(trade, stop, observed_at)


def copy_stops(trade: Trade, other: Trade) -> None:
    """Give `trade` the stop history and the target of `other`, where it has none."""
    if trade.stop is None and not trade.stop_changes:
        trade.stop, trade.initial_stop = other.stop, other.initial_stop
        trade.stop_changes, trade.has_widened_stop = other.stop_changes, other.has_widened_stop
        update_initial_risk(trade)
    if trade.target is None:
        trade.target = other.target
