"""Assets, timeframes and bar series."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
# Unix time in seconds.
TimeArray = NDArray[np.int64]

CONTINUOUS_CALENDAR = "24/7"
FOREX_CALENDAR = "FOREX"

_MAX_GAP_SECONDS = 30 * 24 * 3600


class AssetClass(StrEnum):
    STOCK = "stock"
    CRYPTO = "crypto"
    ETF = "etf"
    INDEX = "index"
    COMMODITY = "commodity"
    FOREX = "forex"


class Timeframe(StrEnum):
    FIVE_MINUTES = "5m"
    FIFTEEN_MINUTES = "15m"
    ONE_HOUR = "1h"
    ONE_DAY = "1d"

    @property
    def duration(self) -> timedelta:
        return _DURATIONS[self]

    @property
    def seconds(self) -> int:
        return int(self.duration.total_seconds())


_DURATIONS = {
    Timeframe.FIVE_MINUTES: timedelta(minutes=5),
    Timeframe.FIFTEEN_MINUTES: timedelta(minutes=15),
    Timeframe.ONE_HOUR: timedelta(hours=1),
    Timeframe.ONE_DAY: timedelta(days=1),
}


@dataclass(frozen=True, slots=True)
class Asset:
    # Without a separator: "AAPL", "EURUSD", "BTCUSDT".
    symbol: str
    name: str
    asset_class: AssetClass
    # The currency of its prices.
    currency: str
    # An `exchange_calendars` name such as "XNYS", or "24/7", or "FOREX".
    calendar: str
    aliases: tuple[str, ...]
    # The number of decimals with which its prices are shown.
    price_precision: int = 2

    @property
    def is_pair(self) -> bool:
        """Whether the symbol is a base code followed by `currency`, as in "EURUSD"."""
        return self.calendar in (CONTINUOUS_CALENDAR, FOREX_CALENDAR) and self.symbol.endswith(self.currency)

    @property
    def display_symbol(self) -> str:
        return f"{self.symbol.removesuffix(self.currency)}/{self.currency}" if self.is_pair else self.symbol


@dataclass(frozen=True, slots=True)
class BarSeries:
    """Bars of one asset and timeframe, oldest first. `time` is each bar's open."""

    time: TimeArray
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    volume: FloatArray

    def __len__(self) -> int:
        return len(self.time)

    def __getitem__(self, window: slice | NDArray[np.bool_] | NDArray[np.intp]) -> "BarSeries":
        return BarSeries(
            self.time[window],
            self.open[window],
            self.high[window],
            self.low[window],
            self.close[window],
            self.volume[window],
        )

    def trim_at_last_gap(self) -> "BarSeries":
        """Return the bars after the last gap of over 30 days, across which no indicator is meaningful."""
        gap_indexes = np.flatnonzero(np.diff(self.time) > _MAX_GAP_SECONDS)
        return self[gap_indexes[-1] + 1 :] if len(gap_indexes) else self

    @classmethod
    def from_matrix(cls, matrix: FloatArray) -> "BarSeries":
        """Build a series from six rows: time, open, high, low, close and volume."""
        times, *values = np.ascontiguousarray(matrix, dtype=np.float64)
        return cls(times.astype(np.int64), *values)

    def to_matrix(self) -> FloatArray:
        return np.array([self.time, self.open, self.high, self.low, self.close, self.volume], np.float64)


EMPTY_SERIES = BarSeries.from_matrix(np.empty((6, 0)))


@dataclass(frozen=True, slots=True)
class BarBatch:
    asset: Asset
    timeframe: Timeframe
    series: BarSeries


@dataclass(frozen=True, slots=True)
class Tick:
    symbol: str
    price: float
    time: datetime


@dataclass(frozen=True, slots=True)
class HeadlineRecord:
    # None for news about the whole market.
    symbol: str | None
    published_at: datetime
    title: str
    source: str
    url: str | None


@dataclass(frozen=True, slots=True)
class EarningsRecord:
    symbol: str
    date: date


def convert_to_datetime(unix_time: float | np.int64) -> datetime:
    return datetime.fromtimestamp(float(unix_time), UTC)
