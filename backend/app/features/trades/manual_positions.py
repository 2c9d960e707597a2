"""Derives the position of a manual trade, whose fills are stored as its legs."""

from dataclasses import replace

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import Activity, Fill, Instrument, InstrumentKind, Leg, Position, Side


def derive_manual_position(instrument: Instrument, side: Side, legs: list[Leg]) -> Position:
    """`legs` are in time order, and only the last may leave the position flat."""
    # Typed quantities are exact, so the dust rule of spot fills must not close the trade.
    exact_instrument = replace(instrument, kind=InstrumentKind.CFD)
    fills = [
        Fill(
            key=leg.key,
            instrument=exact_instrument,
            executed_at=leg.executed_at,
            signed_qty=leg.qty if leg.is_entry == (side is Side.LONG) else leg.qty.copy_negate(),
            price=leg.price,
            fee=leg.fee,
            sequence=index,
        )
        for index, leg in enumerate(legs)
    ]
    [position] = group_activity(Activity(fills)).positions
    return replace(position, instrument=instrument)
