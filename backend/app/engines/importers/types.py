"""The inputs and the result of parsing a broker file."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from enum import StrEnum

from app.engines.positions.types import Activity


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"
    YEAR_FIRST = "yearFirst"


class DecimalMark(StrEnum):
    POINT = "point"
    COMMA = "comma"


class ColumnRole(StrEnum):
    """The meaning of a column in a table of no known format."""

    SYMBOL = "symbol"
    SIDE = "side"
    QUANTITY = "quantity"
    PRICE = "price"
    DATE = "date"
    TIME = "time"
    EXIT_PRICE = "exitPrice"
    EXIT_DATE = "exitDate"
    EXIT_TIME = "exitTime"
    COMMISSION = "commission"
    FEES = "fees"
    SWAP = "swap"
    PNL = "pnl"
    STOP = "stop"
    TARGET = "target"
    CURRENCY = "currency"
    MULTIPLIER = "multiplier"
    ACCOUNT = "account"
    ID = "id"


class SkipReason(StrEnum):
    DIVIDEND = "dividend"
    INTEREST = "interest"
    TRANSFER = "transfer"
    ACCOUNT_FEE = "accountFee"
    CORPORATE_ACTION = "corporateAction"
    CURRENCY_CONVERSION = "currencyConversion"
    NOT_FILLED = "notFilled"
    CANCELLED = "cancelled"
    # A summary, a part or a tax lot of a fill that another row states.
    REPEATS_FILL = "repeatsFill"
    DUPLICATE_ID = "duplicateId"
    OTHER = "other"


@dataclass(frozen=True)
class ParseOptions:
    """The user's settings and answers."""

    # The zone of timestamps for which the file states none.
    timezone: str = "UTC"
    # The currency of rows for which the file states none.
    currency: str = "USD"
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None
    # By the contract name that `UnknownMultipliersError` reported.
    multipliers: Mapping[str, Decimal] = field(default_factory=dict)
    # Zero-based column indexes, which replace the match by name in a table of no known format.
    columns: Mapping[ColumnRole, int] | None = None
    # Keys of fills that close a position opened before the file starts.
    closing_fill_keys: frozenset[str] = frozenset()


@dataclass(frozen=True, slots=True)
class SkippedRow:
    line: int
    reason: SkipReason


@dataclass(frozen=True, slots=True)
class InvalidRow:
    line: int
    # Shown to the user, such as "the price is empty".
    message: str
    excerpt: str


@dataclass(frozen=True)
class ColumnMapping:
    names: list[str]
    # The first value of each column.
    examples: list[str]
    columns: dict[ColumnRole, int]


@dataclass
class ParsedFile:
    format_id: str
    format_name: str
    # The value of the connection's `Venue`.
    venue: str
    activity: Activity = field(default_factory=Activity)
    # Data rows of the trade tables. Titles, headers, totals and blank lines are not counted.
    row_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    invalid_rows: list[InvalidRow] = field(default_factory=list)
    # The realised P&L that the file states, by the key of the closing fill or the round trip.
    stated_pnl_by_key: dict[str, Decimal] = field(default_factory=dict)
    is_stated_pnl_before_fees: bool = False
    has_time_of_day: bool = False
    # Whether any timestamp was read in `ParseOptions.timezone`.
    uses_timezone_option: bool = False
    # Whether any instrument is in `ParseOptions.currency` for want of a stated one.
    uses_currency_option: bool = False
    # The order applied to dates that are valid in more than one order.
    assumed_date_order: DateOrder | None = None
    # Set for a table of no known format.
    mapping: ColumnMapping | None = None
