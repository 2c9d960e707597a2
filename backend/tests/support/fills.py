"""Builders and strategies for account activity."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from hypothesis import strategies as st

from app.engines.positions.types import Fill, Instrument, InstrumentKind, RoundTrip, Side

# A Monday, 09:30 in New York.
FIRST_FILL_TIME = datetime(2026, 3, 2, 14, 30, tzinfo=UTC)
STOCK = Instrument("AAPL", InstrumentKind.EQUITY, "USD")


def get_time(minute):
    return FIRST_FILL_TIME + timedelta(minutes=minute)


def build_fill(minute, signed_qty, price, fee=0, *, key=None, instrument=STOCK, **fields):
    amounts = (Decimal(str(value)) for value in (signed_qty, price, fee))
    return Fill(key or f"fill-{minute}", instrument, get_time(minute), *amounts, **fields)


def build_round_trip(**fields):
    defaults = {
        "key": "ticket-1",
        "instrument": Instrument("USDJPY", InstrumentKind.FOREX, "USD", "JPY", is_qty_in_lots=True),
        "side": Side.SHORT,
        "qty": Decimal(1),
        "entry": Decimal(150),
        "exit": Decimal(149),
        "opened_at": get_time(0),
        "closed_at": get_time(60),
        "fees": Decimal(10),
        "pnl": Decimal(660),
        "reports_stops": True,
    }
    return RoundTrip(**defaults | fields)


@st.composite
def draw_fills(draw, max_size=14):
    """Fills of one stock, with flips, flat moments and shared timestamps."""
    rows = st.tuples(
        st.integers(0, 12),
        st.sampled_from([-3, -2, -1, 1, 2, 3]),
        st.decimals(1, 500, places=4),
        st.decimals(-1, 5, places=2),
    )
    drawn_rows = draw(st.lists(rows, min_size=1, max_size=max_size))
    return [build_fill(*row, key=f"fill-{index}") for index, row in enumerate(drawn_rows)]
