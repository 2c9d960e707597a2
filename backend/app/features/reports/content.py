"""What a finished report stores and shows."""

from datetime import date, datetime

from pydantic import Field

from app.core.schemas import ApiModel
from app.engines.market.types import Timeframe
from app.engines.trend import TrendDirection
from app.features.levels.schemas import PriceLevel
from app.features.market.schemas import AssetSummary, Candle, NewsItem


class ReportTrend(ApiModel):
    tf: Timeframe
    dir: TrendDirection | None = Field(description="Null if the timeframe lacks data; `reason` says why.")
    reason: str


class ReportQuote(ApiModel):
    price: float
    change_pct: float | None
    as_of: datetime
    # The trading day of `as_of`.
    day: date
    is_stale: bool
    is_simulated: bool


class ReportChart(ApiModel):
    timeframe: Timeframe
    candles: list[Candle]
    levels: list[PriceLevel]


class PictureSummary(ApiModel):
    """What an image shows by itself. Every figure is approximate."""

    timeframe: str | None
    dir: TrendDirection | None
    # The prices are null, and `levels` is empty, without a reliable price axis.
    low: float | None
    high: float | None
    last: float | None
    levels: list[float]
    price_precision: int


class ReportFindings(ApiModel):
    """A report without its candles. One from a picture alone has `picture` and no `asset`."""

    answer: str | None = None
    asset: AssetSummary | None = None
    quote: ReportQuote | None = None
    trends: list[ReportTrend] = Field(default_factory=list)
    timeframe: Timeframe | None = Field(default=None, description="Of `levels` and `sparkline`.")
    levels: list[PriceLevel] = Field(default_factory=list)
    sparkline: list[float] = Field(default_factory=list)
    volatility_pct: float | None = Field(default=None, description="ATR 14 in percent of the close.")
    volatility_timeframe: Timeframe | None = None
    news: list[NewsItem] = Field(default_factory=list)
    earnings_date: date | None = None
    picture: PictureSummary | None = None


class ReportContent(ReportFindings):
    charts: list[ReportChart] = Field(default_factory=list)
