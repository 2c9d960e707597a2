from datetime import date, datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.engines.market.types import AssetClass, BarSeries, Timeframe, convert_to_datetime


class AssetSummary(ApiModel):
    symbol: str
    display_symbol: str
    name: str
    asset_class: AssetClass
    currency: str
    price_precision: int


class AssetDetail(AssetSummary):
    # The timeframes that have bars, shortest first.
    timeframes: list[Timeframe]
    next_earnings_date: date | None


class Candle(ApiModel):
    time: datetime
    open: float
    high: float
    low: float
    close: float
    volume: float


def list_candles(series: BarSeries) -> list[Candle]:
    return [
        Candle(time=convert_to_datetime(time), open=open_, high=high, low=low, close=close, volume=volume)
        for time, open_, high, low, close, volume in series.to_matrix().T.tolist()
    ]


class CandleSeries(ApiModel):
    asset: AssetSummary
    timeframe: Timeframe
    items: list[Candle]
    # The close of the last bar.
    as_of: datetime | None
    is_stale: bool
    is_simulated: bool


class Quote(ApiModel):
    symbol: str
    price: float
    # Since the previous daily close; None without one.
    change: float | None
    change_pct: float | None
    as_of: datetime
    # Whether `price` is a recent tick, as opposed to the close of a bar.
    is_live: bool
    is_stale: bool
    is_market_open: bool
    is_simulated: bool


class NewsItem(ApiModel):
    id: UUID
    symbol: str | None
    display_symbol: str | None
    title: str
    source: str
    url: str | None
    published_at: datetime
    is_simulated: bool
