"""The CSV export of a user's journal."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.orm import defer

from app.core.runtime import Context
from app.engines.importers.formats import evenkeel
from app.engines.importers.types import ParsedFile
from app.engines.positions.types import RoundTrip
from app.features.accounts.models import User
from app.features.trades.models import Trade, TradeStatus

_UUID_PATTERN = "^[0-9a-f-]{36}$"


def export_journal(context: Context, user: User) -> str:
    """Return every open and closed trade, oldest first. The export is complete on every tier."""
    query = (
        select(Trade)
        .where(Trade.user_id == user.id, Trade.status != TradeStatus.PLANNED)
        .order_by(Trade.opened_at, Trade.symbol, Trade.account, Trade.listed_at, Trade.id)
        .options(defer(Trade.legs))
        .execution_options(yield_per=2000)
    )
    return evenkeel.format_trades(map(_convert_trade, context.session.scalars(query)), user.zone)


def _convert_trade(trade: Trade) -> RoundTrip:
    return RoundTrip(
        key=str(trade.id),
        instrument=trade.instrument,
        side=trade.side,
        qty=trade.qty,
        entry=trade.entry,
        exit=trade.exit,
        opened_at=trade.opened_at if trade.has_open_time else None,
        closed_at=trade.closed_at,
        fees=trade.fees,
        pnl=trade.pnl,
        # A round trip holds one stop, and the initial one fixes its R.
        stop=trade.initial_stop or trade.stop,
        target=trade.target,
        reports_stops=trade.reports_stops,
        account=trade.account,
        has_time_of_day=trade.has_time_of_day,
        open_qty=trade.open_qty,
        tag=trade.tag,
        note=trade.note,
    )


def remove_own_trades(context: Context, user: User, parsed: ParsedFile) -> int:
    """Remove the rows of an export that the user's journal has, and return their number.

    A trade that was imported again has a new id, so the remaining rows are matched by their opening.
    """
    if parsed.format_id != evenkeel.FORMAT_ID:
        return 0
    query = select(Trade.id, Trade.account, Trade.symbol, Trade.side, Trade.qty, Trade.opened_at).where(
        Trade.user_id == user.id,
        Trade.status != TradeStatus.PLANNED,
        # The rows of an earlier export are matched by key, which lets a closed row replace an open one.
        Trade.restart_at.is_not(None) | ~Trade.position_key.regexp_match(_UUID_PATTERN),
    )
    openings = {str(trade_id): tuple(opening) for trade_id, *opening in context.session.execute(query)}
    trade_ids = set(map(str, context.session.scalars(select(Trade.id).where(Trade.user_id == user.id))))
    trips = parsed.activity.round_trips
    exported_ids = {trip.key for trip in trips}
    unclaimed = Counter(opening for trade_id, opening in openings.items() if trade_id not in exported_ids)
    parsed.activity.round_trips = []
    for trip in (trip for trip in trips if trip.key not in trade_ids):
        opening = (
            trip.account,
            trip.instrument.symbol,
            trip.side,
            trip.qty,
            trip.opened_at or trip.closed_at,
        )
        unclaimed[opening] -= 1
        if unclaimed[opening] < 0:
            parsed.activity.round_trips.append(trip)
    return len(trips) - len(parsed.activity.round_trips)
