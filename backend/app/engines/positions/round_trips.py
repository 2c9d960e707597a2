"""Trades that the source lists whole, with its own P&L."""

from collections.abc import Iterable
from decimal import Decimal

from app.engines.positions.money import compute_pnl, compute_value, divide
from app.engines.positions.types import ONE, ZERO, Leg, Position, RoundTrip


def convert_round_trips(round_trips: Iterable[RoundTrip]) -> list[Position]:
    """Return one position per key. A later row replaces an open one, and a closed one is final."""
    latest: dict[tuple[str, str, str], RoundTrip] = {}
    for round_trip in round_trips:
        identity = (round_trip.account, round_trip.instrument.symbol, round_trip.key)
        if identity not in latest or latest[identity].closed_at is None:
            latest[identity] = round_trip
    return [_convert_round_trip(round_trip) for round_trip in latest.values()]


def _convert_round_trip(trip: RoundTrip) -> Position:
    opened_at = trip.opened_at or trip.closed_at
    if opened_at is None:
        raise ValueError(f"round trip {trip.key!r} has neither opened_at nor closed_at")
    point_value = _find_point_value(trip)
    open_qty = ZERO if trip.closed_at else trip.open_qty or trip.qty
    legs = [Leg(trip.key, opened_at, True, trip.qty, trip.entry, trip.fees)]
    if trip.closed_at is not None and trip.exit is not None:
        legs.append(Leg(trip.key, trip.closed_at, False, trip.qty, trip.exit, ZERO, trip.pnl))
    elif trip.exit is not None and open_qty < trip.qty and point_value is not None:
        # The row does not say when its partial exit was.
        qty = trip.qty - open_qty
        fees = divide(trip.fees * qty, trip.qty)
        pnl = compute_pnl(
            trip.side, qty, trip.entry, trip.exit, point_value, fees, trip.instrument.is_inverse
        )
        legs.append(Leg(trip.key, opened_at, False, qty, trip.exit, ZERO, pnl))
    return Position(
        key=trip.key,
        instrument=trip.instrument,
        account=trip.account,
        hedge_side=None,
        side=trip.side,
        qty=trip.qty,
        open_qty=open_qty,
        peak_qty=trip.qty,
        peak_value=compute_value(trip.qty, trip.entry, point_value or ONE, trip.instrument.is_inverse),
        entry=trip.entry,
        exit=trip.exit,
        fees=trip.fees,
        pnl=trip.pnl,
        point_value=point_value,
        opened_at=opened_at,
        closed_at=trip.closed_at,
        has_time_of_day=trip.has_time_of_day,
        legs=legs,
        has_open_time=trip.opened_at is not None,
        stop=trip.stop,
        target=trip.target,
        reports_stops=trip.reports_stops,
        tag=trip.tag,
        note=trip.note,
    )


def _find_point_value(trip: RoundTrip) -> Decimal | None:
    """Return the stated multiplier, else the one that the source's P&L implies."""
    instrument = trip.instrument
    is_lot_size_unknown = instrument.is_qty_in_lots and instrument.multiplier == ONE
    if instrument.price_currency in (None, instrument.currency) and not is_lot_size_unknown:
        return instrument.multiplier
    if trip.exit is None or trip.pnl is None or trip.exit == trip.entry:
        return None
    unit_pnl = compute_pnl(trip.side, trip.qty, trip.entry, trip.exit)
    point_value = divide(trip.pnl + trip.fees, unit_pnl)
    return point_value if point_value > 0 else None
