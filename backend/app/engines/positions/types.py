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
    UNKNOWN = "unknown"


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


@dataclass(slots=True)
class Activity:
    """Everything that one file or one page of a sync adds to a connection."""

    fills: list[Fill] = field(default_factory=list)
    round_trips: list[RoundTrip] = field(default_factory=list)
    fundings: list[Funding] = field(default_factory=list)
    splits: list[Split] = field(default_factory=list)
