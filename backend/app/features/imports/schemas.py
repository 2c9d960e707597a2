from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, CurrencyCode, DecimalInput, DecimalString, TimezoneName
from app.engines.importers.types import ColumnRole, DateOrder, DecimalMark, SkipReason
from app.engines.positions.types import InstrumentKind, Side
from app.features.imports.models import ImportStage, ImportStatus

_Key = Annotated[str, Field(max_length=400)]


class MappedColumn(ApiModel):
    role: ColumnRole
    index: Annotated[int, Field(ge=0, le=255)]


class ImportAnswers(ApiModel):
    """How to read the file."""

    timezone: TimezoneName
    # The currency of rows for which the file states none.
    currency: CurrencyCode
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None
    multipliers: Annotated[dict[_Key, Annotated[DecimalInput, Field(gt=0)]], Field(max_length=500)] = Field(
        default_factory=dict
    )
    columns: Annotated[list[MappedColumn], Field(max_length=len(ColumnRole))] | None = None
    # Keys of first fills that close a position opened before the file starts.
    closing_fill_keys: Annotated[list[_Key], Field(max_length=500)] = Field(default_factory=list)


class DateReading(ApiModel):
    order: DateOrder
    date: date


class DateOrderQuestion(ApiModel):
    kind: Literal["dateOrder"] = "dateOrder"
    example: str
    readings: list[DateReading]


class DecimalMarkQuestion(ApiModel):
    kind: Literal["decimalMark"] = "decimalMark"
    example: str


class MultipliersQuestion(ApiModel):
    kind: Literal["multipliers"] = "multipliers"
    contracts: list[str]


class ColumnsQuestion(ApiModel):
    """The columns to choose from are in `ImportPreview.mapping`."""

    kind: Literal["columns"] = "columns"


ImportQuestion = DateOrderQuestion | DecimalMarkQuestion | MultipliersQuestion | ColumnsQuestion


class FileColumn(ApiModel):
    name: str
    example: str


class FileMapping(ApiModel):
    file_columns: list[FileColumn]
    columns: list[MappedColumn]


class InvalidImportRow(ApiModel):
    line: int
    # Worded for the user.
    message: str
    excerpt: str


class SkippedRowGroup(ApiModel):
    reason: SkipReason
    row_count: int
    # The first of the lines.
    lines: list[int]


class PreviewTrade(ApiModel):
    symbol: str
    kind: InstrumentKind
    side: Side
    currency: str
    open_qty: DecimalString
    fees: DecimalString
    # None while open.
    pnl: DecimalString | None
    fill_count: int
    # The closing time, else the opening time.
    listed_at: datetime


class FirstFill(ApiModel):
    """The first fill of a symbol that the file leaves open. It may instead close an earlier position."""

    key: str
    symbol: str
    is_buy: bool
    qty: DecimalString
    executed_at: datetime


class BrokerTotal(ApiModel):
    """Both totals cover the trades that the file holds from open to close."""

    currency: str
    trade_count: int
    computed_pnl: DecimalString
    stated_pnl: DecimalString
    is_before_fees: bool


class ImportPreview(ApiModel):
    """What committing would do. While `question` is set, only `mapping` is filled in."""

    question: ImportQuestion | None = None
    format_name: str = ""
    # Set for a table of no known format.
    mapping: FileMapping | None = None
    row_count: int = 0
    start_at: datetime | None = None
    end_at: datetime | None = None
    has_time_of_day: bool = False
    # False where the file states the zone of its times.
    uses_timezone: bool = False
    # Whether any trade is in `ImportAnswers.currency` because the file states none.
    uses_currency: bool = False
    # The order applied to dates that are valid in more than one.
    assumed_date_order: DateOrder | None = None
    new_trade_count: int = 0
    # Stored trades that the file extends or closes.
    updated_trade_count: int = 0
    existing_trade_count: int = 0
    # New trades that take the place of a manual one.
    replaced_manual_count: int = 0
    # False where committing would store nothing.
    has_new_activity: bool = False
    invalid_row_count: int = 0
    # The lists of rows and trades hold 500 items at most.
    invalid_rows: list[InvalidImportRow] = Field(default_factory=list)
    skipped_rows: list[SkippedRowGroup] = Field(default_factory=list)
    # Newest first.
    new_trades: list[PreviewTrade] = Field(default_factory=list)
    first_fills: list[FirstFill] = Field(default_factory=list)
    broker_totals: list[BrokerTotal] = Field(default_factory=list)
    # Fees in a third asset, which are not part of the P&L.
    unpriced_fees: dict[str, DecimalString] = Field(default_factory=dict)


class ImportSummary(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    added_trade_count: int
    created_at: datetime


class ImportDetail(ImportSummary, ImportPreview):
    # Set while `status` is "pending".
    stage: ImportStage | None
    connection_name: str
    answers: ImportAnswers
