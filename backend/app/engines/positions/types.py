"""Account activity as a file, a venue or the user reports it. Trades are derived from it."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

ZERO = Decimal(0)
ONE = Decimal(1)


class Side(StrEnum):
    LONG = "long"
    SHORT = "short"


class InstrumentKind(StrEnum):
    EQUITY = "equity"
    OPTION = "option"
    FUTURE = "future"
    FOREX = "forex"
    CFD = "cfd"
    CRYPTO_SPOT = "cryptoSpot"
    PERPETUAL = "perpetual"


class PositionEffect(StrEnum):
    """What the source proves about a fill. A `CLOSE` without a position is a problem, never a new trade."""

    OPEN = "open"
    CLOSE = "close"
    # It closes a position, and any excess quantity opens the opposite one.
    CLOSE_OR_FLIP = "closeOrFlip"
    # It closes whichever side is open, as an option expiry does. The sign of its quantity is ignored.
    REMOVE = "remove"
    UNKNOWN = "unknown"


class TradeTag(StrEnum):
    AS_PLANNED = "asPlanned"
    SPONTANEOUS = "spontaneous"
    FOMO = "fomo"
    REVENGE = "revenge"


@dataclass(frozen=True, slots=True)
class Instrument:
    symbol: str
    kind: InstrumentKind
    # The currency of fees and P&L.
    currency: str
    # The currency of prices, where it differs from `currency`.
    price_currency: str | None = None
    multiplier: Decimal = ONE
    is_inverse: bool = False
    is_qty_in_lots: bool = False


@dataclass(frozen=True, slots=True)
class ExchangeRate:
    """Units of `currency` per unit of the instrument's currency."""

    currency: str
    rate: Decimal


@dataclass(frozen=True, slots=True)
class UnpricedFee:
    """A fee in a third asset whose price the source does not state. It stays out of fees and P&L."""

    asset: str
    qty: Decimal


@dataclass(slots=True)
class Fill:
    # The duplicate key: the source's fill id, else the row's content and its occurrence number.
    key: str
    instrument: Instrument
    executed_at: datetime
    # Positive for a buy, negative for a sell.
    signed_qty: Decimal
    price: Decimal
    # A cost in `instrument.currency`; a rebate is negative.
    fee: Decimal = ZERO
    # A spot fee taken in the base asset, which lowers the quantity held. `fee` includes its value.
    base_fee_qty: Decimal = ZERO
    # Units of `instrument.currency` per unit of the price currency.
    price_rate: Decimal = ONE
    effect: PositionEffect = PositionEffect.UNKNOWN
    account: str = ""
    hedge_side: Side | None = None
    has_time_of_day: bool = True
    # Orders fills that share `executed_at`, oldest first.
    sequence: int = 0
    # The 1-based line of the source file.
    line: int | None = None
    unpriced_fee: UnpricedFee | None = None
    # The source's own rate to the broker account's base currency.
    source_rate: ExchangeRate | None = None


@dataclass(slots=True)
class RoundTrip:
    """One row that is one trade, with the source's own P&L."""

    key: str
    instrument: Instrument
    side: Side
    qty: Decimal
    entry: Decimal
    exit: Decimal | None
    # None where the source does not state it.
    opened_at: datetime | None
    closed_at: datetime | None
    fees: Decimal
    # Net of `fees`; None while open.
    pnl: Decimal | None
    stop: Decimal | None = None
    target: Decimal | None = None
    reports_stops: bool = False
    account: str = ""
    has_time_of_day: bool = True
    line: int | None = None
    # Set on an open trade that is partly closed at `exit`.
    open_qty: Decimal | None = None
    tag: TradeTag | None = None
    note: str | None = None


@dataclass(slots=True)
class Funding:
    """A payment on an open position. A positive `cost` was paid."""

    key: str
    symbol: str
    paid_at: datetime
    cost: Decimal
    account: str = ""
    hedge_side: Side | None = None


@dataclass(slots=True)
class Split:
    key: str
    symbol: str
    effective_at: datetime
    # New shares per old share.
    ratio: Decimal
    account: str = ""
    # The shares added, or removed if negative, where the source states no ratio. It overrides `ratio`.
    added_qty: Decimal | None = None


@dataclass(slots=True)
class ReportedStop:
    """The protective orders that a venue showed on an open position at `observed_at`."""

    symbol: str
    kind: InstrumentKind
    # The side of the protected position.
    side: Side
    stop: Decimal | None
    target: Decimal | None
    observed_at: datetime
    account: str = ""
    hedge_side: Side | None = None


@dataclass(slots=True)
class Activity:
    """Everything that one file or one page of a sync adds to a connection."""

    fills: list[Fill] = field(default_factory=list)
    round_trips: list[RoundTrip] = field(default_factory=list)
    fundings: list[Funding] = field(default_factory=list)
    splits: list[Split] = field(default_factory=list)
    stops: list[ReportedStop] = field(default_factory=list)


@dataclass(slots=True)
class Leg:
    """The part of a fill that belongs to one trade, adjusted for later splits."""

    key: str
    executed_at: datetime
    is_entry: bool
    qty: Decimal
    price: Decimal
    fee: Decimal
    # What an exit realised, net of its share of all costs. The exits of a closed trade sum to its P&L.
    pnl: Decimal | None = None


@dataclass(slots=True)
class Position:
    """A derived trade, from flat to flat. Amounts are in `instrument.currency`."""

    # The key of its first fill, or of its round trip.
    key: str
    instrument: Instrument
    account: str
    hedge_side: Side | None
    side: Side
    # The total entered.
    qty: Decimal
    open_qty: Decimal
    peak_qty: Decimal
    # The largest cost of the position held at one time.
    peak_value: Decimal
    entry: Decimal
    # The average of the exits so far.
    exit: Decimal | None
    # Includes `funding`.
    fees: Decimal
    # Net of `fees`; None while open.
    pnl: Decimal | None
    # The amount that a price change of 1 makes on a quantity of 1; None where the source hides it.
    point_value: Decimal | None
    opened_at: datetime
    closed_at: datetime | None
    has_time_of_day: bool
    legs: list[Leg]
    # The last time up to `opened_at` before which its book was flat. Grouping the activity from this time
    # on gives the same position. None for a round trip.
    restart_at: datetime | None = None
    # False where the source states only the closing time, which `opened_at` then repeats.
    has_open_time: bool = True
    # False where the first fill may instead be the close of an earlier position.
    is_opening_proven: bool = True
    funding: Decimal = ZERO
    unpriced_fees: dict[str, Decimal] = field(default_factory=dict)
    # The product of the ratios of the splits that it was held through.
    split_ratio: Decimal = ONE
    source_rate: ExchangeRate | None = None
    stop: Decimal | None = None
    target: Decimal | None = None
    reports_stops: bool = False
    tag: TradeTag | None = None
    note: str | None = None


@dataclass(slots=True)
class Grouping:
    # Ordered by opening time.
    positions: list[Position]
    # Proven closes, wholly or partly without an opening fill.
    orphan_closes: list[Fill]
