"""What a trade's stops and entries say about its risk."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal, localcontext

from app.engines.positions.money import EXACT_CONTEXT, is_on_loss_side
from app.engines.positions.types import ZERO, Leg, Side

# Entries within this time of an order's first fill belong to that order.
_ORDER_DURATION = timedelta(seconds=60)


@dataclass(frozen=True, slots=True)
class StopChange:
    changed_at: datetime
    # None where an earlier change had removed it.
    previous_stop: Decimal | None
    # None where the stop was removed.
    stop: Decimal | None


def has_widened_stop(side: Side, changes: list[StopChange]) -> bool:
    """Return whether a change moved the stop away from the price or removed it."""
    return any(
        change.stop is None or is_on_loss_side(side, change.previous_stop, change.stop)
        for change in changes
        if change.previous_stop is not None
    )


def has_averaged_down(side: Side, legs: list[Leg]) -> bool:
    """Return whether a later order added at a worse price than the average entry before it."""
    if len(legs) < 2 or (len(legs) == 2 and not legs[1].is_entry):
        return False
    orders: list[list[Leg]] = []
    for leg in legs:
        if not leg.is_entry:
            continue
        if not orders or leg.executed_at - orders[-1][0].executed_at > _ORDER_DURATION:
            orders.append([])
        orders[-1].append(leg)
    total_qty = total_cost = ZERO
    with localcontext(EXACT_CONTEXT):
        for order in orders:
            qty = sum((leg.qty for leg in order), ZERO)
            cost = sum((leg.qty * leg.price for leg in order), ZERO)
            # Both average prices are scaled by `qty * total_qty`, which avoids rounding.
            if is_on_loss_side(side, total_cost * qty, cost * total_qty):
                return True
            total_qty, total_cost = total_qty + qty, total_cost + cost
    return False
