from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from app.core.schemas import ApiModel, CurrencyCode, DecimalInput, DecimalString, Page
from app.engines.positions.types import InstrumentKind, Side, TradeTag
from app.features.judging.schemas import RuleResult
from app.features.trades.models import TradeStatus

MAX_PAGE_SIZE = 500

TradeSymbol = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, min_length=1, max_length=40, pattern=r"^[ -~]+$"),
]
TradeNote = Annotated[str, Field(max_length=5000)]
TradeTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]
SavedTime = Annotated[
    TradeTime | None,
    Field(description="When the user saved this write. An absent or future value counts as now."),
]
ExternalId = Annotated[str, Field(min_length=1, max_length=200)]
PositiveDecimal = Annotated[DecimalInput, Field(gt=0)]
NonNegativeDecimal = Annotated[DecimalInput, Field(ge=0)]
FilterDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]


class TradeCreation(ApiModel):
    """`kind`, `multiplier` and `currency` default to those of the symbol."""

    external_id: ExternalId | None = Field(None, description="A repeated value returns the stored trade.")
    status: TradeStatus | None = Field(None, description="Needed for a planned trade only.")
    symbol: TradeSymbol
    kind: InstrumentKind | None = None
    multiplier: PositiveDecimal | None = None
    currency: CurrencyCode | None = None
    side: Side
    qty: PositiveDecimal
    entry: PositiveDecimal
    exit: NonNegativeDecimal | None = None
    fees: NonNegativeDecimal = Decimal(0)
    opened_at: TradeTime | None = Field(
        None, description="Defaults to `savedAt`. A planned trade ignores it."
    )
    closed_at: TradeTime | None = None
    stop: PositiveDecimal | None = None
    target: PositiveDecimal | None = None
    setup_plan_id: UUID | None = None
    tag: TradeTag | None = None
    note: TradeNote | None = None
    saved_at: SavedTime = None


class TradeUpdate(ApiModel):
    """An absent field keeps its value. Null clears an optional field, and keeps a required one.

    Null sets `kind`, `multiplier` or `currency` to the symbol's default.
    """

    symbol: TradeSymbol | None = None
    kind: InstrumentKind | None = None
    multiplier: PositiveDecimal | None = None
    currency: CurrencyCode | None = None
    side: Side | None = None
    qty: PositiveDecimal | None = None
    entry: PositiveDecimal | None = None
    exit: NonNegativeDecimal | None = None
    fees: NonNegativeDecimal | None = None
    opened_at: TradeTime | None = None
    closed_at: TradeTime | None = None
    stop: PositiveDecimal | None = Field(
        None, description="Recorded as a change on an open trade. Otherwise it corrects the initial stop."
    )
    initial_stop: PositiveDecimal | None = Field(None, description="Corrects the stop that fixes 1R.")
    target: PositiveDecimal | None = None
    setup_plan_id: UUID | None = None
    tag: TradeTag | None = None
    note: TradeNote | None = None
    saved_at: SavedTime = None


class FillCreation(ApiModel):
    external_id: ExternalId = Field(description="A repeated value adds nothing.")
    is_entry: bool = Field(description="True adds to the position; false closes some or all of it.")
    qty: PositiveDecimal
    price: NonNegativeDecimal
    fee: NonNegativeDecimal = Decimal(0)
    executed_at: TradeTime


class TradeFilter(ApiModel):
    """Dates are inclusive, in the user's time zone, and refer to the close or, while open, the entry."""

    status: TradeStatus | None = None
    symbol: Annotated[str, Field(max_length=200, description="The whole symbol, as stored.")] | None = None
    side: Side | None = None
    tag: TradeTag | None = None
    is_untagged: bool = False
    has_broken_rule: bool | None = None
    broken_rule_key: Annotated[str, Field(max_length=100)] | None = None
    query: Annotated[str, Field(max_length=100, description="Part of the symbol or the note.")] | None = None
    connection_id: UUID | None = None
    is_manual: bool = False
    setup_plan_id: UUID | None = None
    has_no_setup: bool = False
    from_date: FilterDate | None = Field(None, alias="from")
    to_date: FilterDate | None = Field(None, alias="to")
    ids: Annotated[str, Field(pattern=r"^[0-9a-f,-]+$", max_length=7400)] | None = Field(
        None, description="Up to 200 trade ids, separated by commas."
    )
    cursor: Annotated[str, Field(max_length=100)] | None = None
    limit: int = Field(50, ge=1, le=MAX_PAGE_SIZE)


class TradeColumns(ApiModel):
    id: UUID
    connection_id: UUID | None
    external_id: str | None
    status: TradeStatus
    symbol: str
    asset_symbol: str | None = Field(description="The catalog's symbol, if the asset is in the catalog.")
    kind: InstrumentKind
    side: Side
    qty: DecimalString
    open_qty: DecimalString
    is_qty_in_lots: bool
    entry: DecimalString
    exit: DecimalString | None
    multiplier: DecimalString
    currency: str
    price_currency: str | None
    fees: DecimalString = Field(description="Includes funding and swap.")
    pnl: DecimalString | None = Field(description="Net of fees, in `currency`. Null until the close.")
    realized_pnl: DecimalString
    base_pnl: DecimalString | None
    stop: DecimalString | None
    initial_stop: DecimalString | None
    target: DecimalString | None
    initial_risk: DecimalString | None
    r_multiple: DecimalString | None
    opened_at: datetime
    closed_at: datetime | None
    has_time_of_day: bool
    has_open_time: bool
    setup_plan_id: UUID | None
    planned_at: datetime | None
    tag: TradeTag | None
    note: str | None


class JournalTrade(TradeColumns):
    display_symbol: str
    price_precision: int | None
    day: date = Field(description="The user's date of the close or, until then, of the entry.")
    followed_rule_count: int
    broken_rule_count: int
    rule_results: list[RuleResult]


class TradeFill(ApiModel):
    executed_at: datetime
    is_entry: bool
    qty: DecimalString
    price: DecimalString
    fee: DecimalString
    pnl: DecimalString | None


class TradeStopChange(ApiModel):
    changed_at: datetime
    previous_stop: DecimalString | None
    stop: DecimalString | None


class TradeDetail(JournalTrade):
    account: str
    funding: DecimalString
    unpriced_fees: dict[str, DecimalString] = Field(description="Fees in other assets, left out of `fees`.")
    fills: list[TradeFill]
    stop_changes: list[TradeStopChange]


class CurrencyAmount(ApiModel):
    currency: str
    amount: DecimalString


class JournalDay(ApiModel):
    day: date
    trade_count: int
    totals: list[CurrencyAmount] = Field(
        description="Closed P&L in the base currency, then in each currency that has no rate."
    )


class JournalPage(Page[JournalTrade]):
    days: list[JournalDay] = Field(description="The page's days, over all trades that match the filter.")
    untagged_count: int = Field(description="Ignores the filter, and stops at 100.")
    hidden_trade_count: int = Field(description="Matching trades beyond the tier's limit, on the last page.")


class InstrumentDefaults(ApiModel):
    kind: InstrumentKind
    name: str | None
    currency: str
    multiplier: DecimalString | None = Field(description="Null for a futures contract that is not listed.")
