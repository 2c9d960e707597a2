from decimal import Decimal

from app.engines.positions.types import Activity, Instrument, InstrumentKind, RoundTrip, Side
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from app.features.trades.activity_service import store_activity


def build_round_trip(key, opened_at, closed_at, pnl, symbol="AAPL", **fields):
    """Return a long of 100 shares at 1,000 with a risk of 100."""
    return RoundTrip(
        key=str(key),
        instrument=Instrument(symbol, InstrumentKind.EQUITY, "USD"),
        side=Side.LONG,
        qty=Decimal(100),
        entry=Decimal(1000),
        exit=1000 + pnl / 100,
        opened_at=opened_at,
        closed_at=closed_at,
        fees=Decimal(0),
        pnl=pnl,
        stop=Decimal(999),
        reports_stops=True,
        **fields,
    )


def store_round_trips(runtime, user, round_trips):
    """Return the id of their connection."""
    with runtime.open_context() as context:
        connection = find_or_create_connection(context, user, Venue.IBKR)
        store_activity(context, user, connection.id, Activity(round_trips=round_trips), "api")
    return connection.id
