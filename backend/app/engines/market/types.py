"""Assets, timeframes and bar series."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
# Unix time in seconds.
TimeArray = NDArray[np.int64]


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

    def __getitem__(self, window: slice) -> "BarSeries":
        return BarSeries(
            self.time[window],
            self.open[window],
            self.high[window],
            self.low[window],
            self.close[window],
            self.volume[window],
        )
