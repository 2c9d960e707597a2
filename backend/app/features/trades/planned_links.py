"""Links a planned trade to the first real trade that carries it out."""

from datetime import datetime, timedelta

from sqlalchemy import case, func, select

from app.core.runtime import Context
from app.engines.calendar_periods import DATE_SPAN_AFTER
from app.features.accounts.models import User
from app.features.trades.models import LinkState, Trade, TradeStatus
from app.features.trades.stops import copy_stops, reset_stop

LINK_WINDOW = timedelta(hours=24)


def link_planned_trades(context: Context, user: User, start_at: datetime, end_at: datetime) -> list[Trade]:
    """Link the planned trades whose window overlaps the given times, and return their real trades."""
    pending_query = select(Trade).where(
        Trade.user_id == user.id,
        Trade.connection_id.is_(None),
        Trade.link_state == LinkState.PENDING,
        Trade.opened_at.between(start_at - LINK_WINDOW, end_at + DATE_SPAN_AFTER),
    )
    linked_trades = []
    # Of two plans for one trade, the newer one is the revision.
    for planned in context.session.scalars(pending_query.order_by(Trade.opened_at.desc())).all():
        # A trade without a time of day may have opened at any time of its date.
        earliest_entry = case(
            (Trade.has_time_of_day, planned.opened_at), else_=planned.opened_at - DATE_SPAN_AFTER
        )
        match_query = select(Trade).where(
            Trade.user_id == user.id,
            Trade.status != TradeStatus.PLANNED,
            Trade.planned_trade_id.is_(None),
            Trade.side == planned.side,
            func.coalesce(Trade.asset_symbol, Trade.symbol) == (planned.asset_symbol or planned.symbol),
            Trade.opened_at.between(planned.opened_at - DATE_SPAN_AFTER, planned.opened_at + LINK_WINDOW),
            Trade.opened_at >= earliest_entry,
        )
        if trade := context.session.scalar(match_query.order_by(Trade.opened_at).limit(1)):
            planned.link_state = LinkState.LINKED
            trade.planned_trade_id, trade.planned_at = planned.id, planned.opened_at
            trade.setup_plan_id = trade.setup_plan_id or planned.setup_plan_id
            copy_stops(trade, planned)
            linked_trades.append(trade)
    return linked_trades


def release_planned_trade(context: Context, trade: Trade, link_state: LinkState) -> Trade | None:
    """Return the planned trade of `trade`, if it has one, after putting it back in the journal."""
    if trade.planned_trade_id is None:
        return None
    planned = context.session.get_one(Trade, trade.planned_trade_id)
    planned.link_state = link_state
    trade.planned_trade_id = trade.planned_at = None
    return planned


def unlink_planned_trade(context: Context, trade: Trade, link_state: LinkState) -> None:
    """Release the planned trade of `trade`, and take back the values that it passed on."""
    planned = release_planned_trade(context, trade, link_state)
    if planned is None:
        return
    if trade.stop == planned.stop and not trade.stop_changes:
        reset_stop(trade, trade.reported_stop)
    if trade.target == planned.target:
        trade.target = None
    if trade.setup_plan_id == planned.setup_plan_id:
        trade.setup_plan_id = None
