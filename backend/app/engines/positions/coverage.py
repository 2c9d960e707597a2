"""Finds the round trips that fills describe too, so that such a trade counts once."""

from collections import defaultdict
from decimal import Decimal

from app.engines.positions.matching import is_same_instant, may_be_same_account
from app.engines.positions.types import Leg, Position, Side

# A round trip states the average of its exits, which one of them need not equal.
_MAX_RELATIVE_PRICE_DIFFERENCE = Decimal("0.005")
# The minute within this period is the same in every time zone that a file may be read in.
_ZONE_STEP_MINUTES = 30


def find_covered_round_trips(positions: list[Position]) -> list[tuple[Position, Position]]:
    """Return each round trip whose close is an exit of a position made of fills, with that position."""
    round_trips = [position for position in positions if position.restart_at is None]
    if len(round_trips) in (0, len(positions)):
        return []
    exits: dict[tuple[str, Side, int], list[tuple[Leg, Position]]] = defaultdict(list)
    for position in positions:
        for leg in position.legs if position.restart_at and position.has_time_of_day else []:
            if not leg.is_entry:
                minute = leg.executed_at.minute % _ZONE_STEP_MINUTES
                exits[position.instrument.symbol, position.side, minute].append((leg, position))
    pairs = []
    for trip in round_trips:
        if trip.closed_at is None or not trip.has_time_of_day:
            continue
        candidates = exits.get(
            (trip.instrument.symbol, trip.side, trip.closed_at.minute % _ZONE_STEP_MINUTES), []
        )
        if cover := next(
            (position for leg, position in candidates if _is_covered(trip, position, leg)), None
        ):
            pairs.append((trip, cover))
    return pairs


def _is_covered(trip: Position, position: Position, exit_leg: Leg) -> bool:
    trip_exit = trip.legs[-1]
    return (
        is_same_instant(trip_exit.executed_at, exit_leg.executed_at)
        and trip.qty <= position.qty
        and may_be_same_account(trip.account, position.account)
        and abs(trip_exit.price - exit_leg.price) <= abs(exit_leg.price) * _MAX_RELATIVE_PRICE_DIFFERENCE
    )
