"""Derives trades from account activity. The result does not depend on the order of the fills."""

from collections import defaultdict, deque
from collections.abc import Mapping
from datetime import datetime
from decimal import localcontext
from operator import attrgetter, itemgetter
from types import MappingProxyType
from typing import NamedTuple

from app.engines.garbage_collection import pause_garbage_collection
from app.engines.positions.money import EXACT_CONTEXT, divide
from app.engines.positions.open_position import OpenPosition
from app.engines.positions.round_trips import convert_round_trips
from app.engines.positions.types import (
    Activity,
    Fill,
    Funding,
    Grouping,
    InstrumentKind,
    PositionEffect,
    Side,
    Split,
)

_CLOSING_EFFECTS = (PositionEffect.CLOSE, PositionEffect.CLOSE_OR_FLIP, PositionEffect.REMOVE)
_get_fill_order = attrgetter("executed_at", "sequence", "key")


class Book(NamedTuple):
    """The activity that is grouped together. A venue may give a spot pair and a contract one symbol."""

    account: str
    symbol: str
    is_spot: bool = False


@pause_garbage_collection()
def group_activity(
    activity: Activity, abandoned_positions: Mapping[tuple[Book, str], str] = MappingProxyType({})
) -> Grouping:
    """Return the positions of `activity` and its closes that have no opening fill.

    `abandoned_positions` maps the book and key of a position to the key of the last fill that it may take.
    """
    fills: dict[tuple[str, str, bool], list[Fill]] = defaultdict(list)
    adjustments: dict[Book, list[tuple[datetime, Split | Funding]]] = defaultdict(list)
    for fill in activity.fills:
        instrument = fill.instrument
        fills[fill.account, instrument.symbol, instrument.kind is InstrumentKind.CRYPTO_SPOT].append(fill)
    for split in sorted(activity.splits, key=attrgetter("key")):
        adjustments[Book(split.account, split.symbol)].append((split.effective_at, split))
    for funding in activity.fundings:
        adjustments[Book(funding.account, funding.symbol)].append((funding.paid_at, funding))

    with localcontext(EXACT_CONTEXT):
        grouping = Grouping(convert_round_trips(activity.round_trips), [])
        for book in map(Book._make, sorted(fills)):
            ledger = _Ledger(book, grouping, abandoned_positions)
            ledger.apply_events(sorted(fills[book], key=_get_fill_order), adjustments[book])
    grouping.positions.sort(key=attrgetter("opened_at"))
    return grouping


class _Ledger:
    """The open positions of one book: one per hedge side and currency."""

    def __init__(self, book: Book, grouping: Grouping, abandoned: Mapping[tuple[Book, str], str]) -> None:
        self._book = book
        self._grouping = grouping
        self._abandoned = abandoned
        self._positions: dict[tuple[Side | None, str], OpenPosition] = {}

    def apply_events(self, fills: list[Fill], adjustments: list[tuple[datetime, Split | Funding]]) -> None:
        """Apply `fills` in order. An adjustment precedes the fills of its own instant."""
        adjustments.sort(key=itemgetter(0))
        pending_adjustments = deque(adjustments)
        restart_at, previous_time = fills[0].executed_at, None
        for fill in fills:
            time = fill.executed_at
            while pending_adjustments and pending_adjustments[0][0] <= time:
                self._apply_adjustment(pending_adjustments.popleft()[1])
            if self._book.is_spot:
                self._close_dust(fill)
            if not self._positions and time != previous_time:
                restart_at = time
            previous_time = time
            self._apply_fill(fill, restart_at)
        for _time, adjustment in pending_adjustments:
            self._apply_adjustment(adjustment)
        for slot in list(self._positions):
            self._finish_position(slot)

    def _close_dust(self, fill: Fill) -> None:
        """Finish a position that is down to dust, unless `fill` sells that dust."""
        slot = (fill.hedge_side, fill.instrument.currency)
        position = self._positions.get(slot)
        if position and position.is_closed and position.is_long == (fill.signed_qty > 0):
            self._finish_position(slot)

    def _apply_fill(self, fill: Fill, restart_at: datetime) -> None:
        signed_qty = fill.signed_qty - fill.base_fee_qty
        if not signed_qty:
            return
        is_buy, qty, fee = signed_qty > 0, abs(signed_qty), fill.fee
        slot = (fill.hedge_side, fill.instrument.currency)
        position = self._positions.get(slot)
        if position and fill.effect is PositionEffect.REMOVE:
            is_buy = not position.is_long
        is_hedge_close = fill.hedge_side is not None and is_buy != (fill.hedge_side is Side.LONG)

        if position is None or position.is_long == is_buy:
            if is_hedge_close or fill.effect in _CLOSING_EFFECTS:
                self._grouping.orphan_closes.append(fill)
                return
        elif qty <= position.open_qty:
            position.add_exit(fill, qty, fee)
            if not position.open_qty or self._is_abandoned(position, fill):
                self._finish_position(slot)
            return
        else:
            exit_qty = position.open_qty
            exit_fee = divide(fee * exit_qty, qty)
            position.add_exit(fill, exit_qty, exit_fee)
            self._finish_position(slot)
            qty, fee = qty - exit_qty, fee - exit_fee
            if position.is_dust(qty):
                return
            if is_hedge_close or fill.effect in (PositionEffect.CLOSE, PositionEffect.REMOVE):
                self._grouping.orphan_closes.append(fill)
                return
            position = None

        if position is None:
            position = self._positions[slot] = OpenPosition(fill, is_buy, restart_at)
        position.add_entry(fill, qty, fee)
        if self._is_abandoned(position, fill):
            self._finish_position(slot)

    def _is_abandoned(self, position: OpenPosition, fill: Fill) -> bool:
        return (
            bool(self._abandoned) and self._abandoned.get((self._book, position.first_fill.key)) == fill.key
        )

    def _apply_adjustment(self, adjustment: Split | Funding) -> None:
        for (hedge_side, _currency), position in self._positions.items():
            if isinstance(adjustment, Split):
                position.apply_split(adjustment)
            elif adjustment.hedge_side in (None, hedge_side or position.side):
                position.add_funding(adjustment.cost)
                return

    def _finish_position(self, slot: tuple[Side | None, str]) -> None:
        self._grouping.positions.append(self._positions.pop(slot).build_position())
