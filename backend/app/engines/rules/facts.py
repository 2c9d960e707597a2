"""The inputs of a rule. Amounts are in the user's base currency; `None` means unknown."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.engines.market.sessions import Session
from app.engines.positions.types import InstrumentKind


class Stage(Enum):
    # Not entered: a planned trade, or one that the planner is checking.
    PLANNED = auto()
    OPEN = auto()
    CLOSED = auto()


class Realization(NamedTuple):
    """Net P&L realised by one exit."""

    realized_at: datetime
    pnl: Decimal | None


@dataclass(slots=True)
class TradeFacts:
    symbol: str
    kind: InstrumentKind
    stage: Stage
    qty: Decimal
    entry: Decimal
    opened_at: datetime
    closed_at: datetime | None = None
    # The symbol under which its market data is stored; None for an asset that is not listed.
    asset_symbol: str | None = None
    has_time_of_day: bool = True
    # False where the source states only the close, which `opened_at` then repeats.
    has_entry_date: bool = True
    is_loss: bool = False
    # Every exit in time order. The last one of a closed trade is at `closed_at`.
    realizations: tuple[Realization, ...] = ()
    position_value: Decimal | None = None
    # Whether the source would have reported a stop and a target.
    reports_stops: bool = True
    has_stop: bool = False
    initial_stop: Decimal | None = None
    target: Decimal | None = None
    # The loss at the initial stop, with fees.
    risk: Decimal | None = None
    r_multiple: Decimal | None = None
    has_widened_stop: bool = False
    has_averaged_down: bool = False
    planned_at: datetime | None = None


class Losses(NamedTuple):
    """Realised losses at one instant. A profitable day or week has a negative loss."""

    day: Decimal | None
    week: Decimal | None
    drawdown: Decimal | None


class LossStep(NamedTuple):
    """The losses immediately before and after one exit."""

    before: Losses
    after: Losses


@dataclass(slots=True)
class HistoryFacts:
    """The state of the account when a trade was entered, and how the trade's exits changed it."""

    # False when this trade, or an earlier one of its day, has no time of day.
    is_order_known: bool
    # Both counts include this trade.
    open_position_count: int
    day_entry_count: int
    day_loss_streak: int
    last_loss_at: datetime | None
    # The trade that closed last on the day of entry, if it lost.
    preceding_loser: TradeFacts | None
    losses_at_entry: Losses
    # The drawdown from exits strictly before the entry instant, from which a later replay can resume.
    drawdown_checkpoint: Decimal | None
    loss_steps: list[LossStep]


@dataclass(frozen=True, slots=True)
class MarketFacts:
    """Market data around the entry. Only the rules that declare a `MarketNeed` receive it."""

    # False when the asset has no such data by nature: a session for crypto, earnings for forex.
    is_applicable: bool = True
    atr: float | None = None
    # The session in which the trade was entered; None outside one.
    session: Session | None = None
    # The time zone of the asset's exchange; None for an unknown asset.
    exchange_zone: ZoneInfo | None = None
    # The first earnings date on or after the day of entry.
    next_earnings_date: date | None = None


NO_MARKET_FACTS = MarketFacts()


@dataclass(slots=True)
class RuleInput:
    trade: TradeFacts
    history: HistoryFacts
    account_size: Decimal | None
    zone: ZoneInfo
    market: MarketFacts = NO_MARKET_FACTS
