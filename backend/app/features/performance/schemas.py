from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.schemas import ApiModel, CurrencyCode, DecimalString
from app.engines.performance.score import ScoreBreakdown
from app.features.trades.schemas import FilterDate


class PerformanceRange(StrEnum):
    TODAY = "today"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"
    ALL = "all"


class PerformanceFilter(ApiModel):
    """`from` and `to` are inclusive dates in the user's time zone, and replace `range`."""

    range: PerformanceRange = PerformanceRange.WEEK
    from_date: FilterDate | None = Field(None, alias="from")
    to_date: FilterDate | None = Field(None, alias="to")
    connection_id: UUID | None = None
    is_manual: bool = False
    currency: CurrencyCode | None = Field(None, description="One of the reply's `currencies`.")

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if (self.from_date is None) != (self.to_date is None):
            raise ValueError("from and to must be given together")
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise ValueError(f"from {self.from_date} is after to {self.to_date}")
        return self


class PerformanceGroup(ApiModel):
    key: str = Field(description="Empty for the trades that have no value, and for the remaining symbols.")
    label: str
    trade_count: int
    win_count: int
    net_pnl: DecimalString


class CalendarDay(ApiModel):
    day: date
    trade_count: int
    net_pnl: DecimalString


class EquityPoint(ApiModel):
    time: datetime
    net_pnl: DecimalString
    compliant_pnl: DecimalString


class WeekScore(ApiModel):
    monday: date
    score: int


class Performance(ApiModel):
    """Money figures cover the trades in `currency`. The score covers those of every currency."""

    is_sample: bool
    first_day: date
    last_day: date
    currency: str
    currencies: list[str] = Field(description="More than one only where trades lack an exchange rate.")
    score: int | None
    score_breakdown: ScoreBreakdown | None
    weekly_scores: list[WeekScore] = Field(description="Empty for a range within one week.")
    trade_count: int
    outside_trade_count: int = Field(description="Closed trades outside the range, if it has none.")
    win_count: int
    loss_count: int
    net_pnl: DecimalString
    compliant_pnl: DecimalString = Field(description="Of the trades that broke no rule.")
    open_realized_pnl: DecimalString = Field(description="Partial exits of open trades; not in `netPnl`.")
    win_rate: float | None
    profit_factor: float | None = Field(description="Null without a loss; with a win it is then infinite.")
    max_drawdown: DecimalString
    expectancy: DecimalString | None
    average_win: DecimalString | None
    average_loss: DecimalString | None
    average_r: float | None
    curve: list[EquityPoint]
    calendar: list[CalendarDay]
    by_setup: list[PerformanceGroup]
    by_tag: list[PerformanceGroup]
    by_symbol: list[PerformanceGroup]
    by_weekday: list[PerformanceGroup]
    by_hour: list[PerformanceGroup]
    by_broken_rule: list[PerformanceGroup]
