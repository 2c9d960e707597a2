"""The running totals of one position while its fills are applied, by the average cost method."""

from datetime import datetime
from decimal import Decimal

from app.engines.positions.money import compute_gross_pnl, compute_value, divide
from app.engines.positions.types import (
    ONE,
    ZERO,
    Fill,
    InstrumentKind,
    Leg,
    Position,
    PositionEffect,
    Side,
    Split,
)

# A spot remainder under this share of the peak quantity counts as closed.
DUST_SHARE = Decimal("0.001")


class OpenPosition:
    __slots__ = (
        "first_fill",
        "funding",
        "is_long",
        "last_fill",
        "legs",
        "open_fees",
        "open_qty",
        "open_value",
        "peak_qty",
        "peak_value",
        "restart_at",
        "side",
        "split_ratio",
        "unpriced_fees",
    )

    def __init__(self, first_fill: Fill, is_long: bool, restart_at: datetime) -> None:
        self.first_fill = self.last_fill = first_fill
        self.is_long = is_long
        self.side = Side.LONG if is_long else Side.SHORT
        self.restart_at = restart_at
        self.legs: list[Leg] = []
        self.open_qty = self.peak_qty = self.peak_value = self.funding = ZERO
        # The cost and the fees of `open_qty`, which later exits realise.
        self.open_value = self.open_fees = ZERO
        self.split_ratio = ONE
        self.unpriced_fees: dict[str, Decimal] = {}

    def is_dust(self, qty: Decimal) -> bool:
        is_spot = self.first_fill.instrument.kind is InstrumentKind.CRYPTO_SPOT
        return is_spot and qty < self.peak_qty * DUST_SHARE

    @property
    def is_closed(self) -> bool:
        return not self.open_qty or self.is_dust(self.open_qty)

    def add_entry(self, fill: Fill, qty: Decimal, fee: Decimal) -> None:
        self.open_value += self._record_fill(fill, qty)
        self.open_fees += fee
        self.open_qty += qty
        if self.open_qty > self.peak_qty:
            self.peak_qty = self.open_qty
        if self.open_value > self.peak_value:
            self.peak_value = self.open_value
        self.legs.append(Leg(fill.key, fill.executed_at, True, qty, fill.price, fee))

    def add_exit(self, fill: Fill, qty: Decimal, fee: Decimal) -> None:
        """Close `qty`, which is at most `open_qty`."""
        entry_value, entry_fees = self.open_value, self.open_fees
        if qty != self.open_qty:
            entry_value = divide(entry_value * qty, self.open_qty)
            entry_fees = divide(entry_fees * qty, self.open_qty)
        exit_value = self._record_fill(fill, qty)
        gross_pnl = compute_gross_pnl(
            self.side, entry_value, exit_value, self.first_fill.instrument.is_inverse
        )
        self.open_qty -= qty
        self.open_value -= entry_value
        self.open_fees -= entry_fees
        pnl = gross_pnl - entry_fees - fee
        self.legs.append(Leg(fill.key, fill.executed_at, False, qty, fill.price, fee, pnl))

    def add_funding(self, cost: Decimal) -> None:
        self.funding += cost
        self.open_fees += cost

    def apply_split(self, split: Split) -> None:
        old_qty = self.open_qty
        new_qty = old_qty * split.ratio if split.added_qty is None else old_qty + split.added_qty
        if new_qty <= 0:
            return
        self.open_qty = new_qty
        self.split_ratio = divide(self.split_ratio * new_qty, old_qty)
        self.peak_qty = divide(self.peak_qty * new_qty, old_qty)
        for leg in self.legs:
            leg.qty = divide(leg.qty * new_qty, old_qty)
            leg.price = divide(leg.price * old_qty, new_qty)

    def build_position(self) -> Position:
        first_fill, instrument, is_closed = self.first_fill, self.first_fill.instrument, self.is_closed
        entries: list[Leg] = []
        exits: list[Leg] = []
        fees, pnl = self.funding, ZERO
        for leg in self.legs:
            fees += leg.fee
            if leg.pnl is None:
                entries.append(leg)
            else:
                exits.append(leg)
                pnl += leg.pnl
        entered_qty, entry_price = _average_legs(entries, instrument.is_inverse)
        if is_closed and self.open_fees:
            # Dust is never sold, so the last exit bears its fees.
            exits[-1].pnl = (exits[-1].pnl or ZERO) - self.open_fees
            pnl -= self.open_fees
        return Position(
            key=first_fill.key,
            instrument=instrument,
            account=first_fill.account,
            hedge_side=first_fill.hedge_side,
            side=self.side,
            qty=entered_qty - self.open_qty if is_closed else entered_qty,
            open_qty=ZERO if is_closed else self.open_qty,
            peak_qty=self.peak_qty,
            peak_value=self.peak_value,
            entry=entry_price,
            exit=_average_legs(exits, instrument.is_inverse)[1] if exits else None,
            fees=fees,
            pnl=pnl if is_closed else None,
            point_value=instrument.multiplier * first_fill.price_rate,
            opened_at=first_fill.executed_at,
            closed_at=self.last_fill.executed_at if is_closed else None,
            has_time_of_day=first_fill.has_time_of_day and self.last_fill.has_time_of_day,
            legs=self.legs,
            restart_at=self.restart_at,
            is_opening_proven=first_fill.effect is not PositionEffect.UNKNOWN,
            funding=self.funding,
            unpriced_fees=self.unpriced_fees,
            split_ratio=self.split_ratio,
            source_rate=self.last_fill.source_rate,
        )

    def _record_fill(self, fill: Fill, qty: Decimal) -> Decimal:
        """Record that `qty` of `fill` belongs to this position, and return its value."""
        self.last_fill = fill
        if fee := fill.unpriced_fee:
            share = divide(fee.qty * qty, abs(fill.signed_qty - fill.base_fee_qty))
            self.unpriced_fees[fee.asset] = self.unpriced_fees.get(fee.asset, ZERO) + share
        instrument = self.first_fill.instrument
        return compute_value(qty, fill.price, instrument.multiplier * fill.price_rate, instrument.is_inverse)


def _average_legs(legs: list[Leg], is_inverse: bool) -> tuple[Decimal, Decimal]:
    """Return the total quantity and the one price at which it has the value of `legs`."""
    if len(legs) == 1:
        return legs[0].qty, legs[0].price
    qty = value = ZERO
    for leg in legs:
        qty += leg.qty
        value += compute_value(leg.qty, leg.price, ONE, is_inverse)
    return qty, divide(qty, value) if is_inverse else divide(value, qty)
