"""Finds where bars or ticks reach a threshold."""

from dataclasses import dataclass
from datetime import datetime

import numpy as np

from app.engines.alerts.types import PriceDirection
from app.engines.market.sessions import get_bar_close_times
from app.engines.market.types import BarBatch, FloatArray, Tick, convert_to_datetime


@dataclass(frozen=True)
class PricePath:
    """The price ranges of consecutive intervals, oldest first. Times are Unix seconds."""

    symbol: str
    start_times: FloatArray
    end_times: FloatArray
    highs: FloatArray
    lows: FloatArray

    @classmethod
    def from_bars(cls, batch: BarBatch) -> "PricePath":
        series = batch.series
        close_times = get_bar_close_times(batch.asset.calendar, batch.timeframe, series.time)
        return cls(
            batch.asset.symbol, series.time.astype(float), close_times.astype(float), series.high, series.low
        )

    @classmethod
    def from_tick(cls, tick: Tick) -> "PricePath":
        times, prices = np.array([tick.time.timestamp()]), np.array([tick.price])
        return cls(tick.symbol, times, times, prices, prices)


@dataclass(frozen=True)
class Crossing:
    # The end of the interval.
    time: datetime
    # The interval's high or low.
    price: float


def has_reached(price: float, direction: PriceDirection, threshold: float) -> bool:
    return price >= threshold if direction is PriceDirection.ABOVE else price <= threshold


def find_crossing(
    path: PricePath, direction: PriceDirection, threshold: float, since: datetime, *, is_strict: bool = False
) -> Crossing | None:
    """Return the first interval that starts at or after `since` and reaches `threshold`.

    An interval that contains `since` is ignored, because its high or low may precede `since`.
    With `is_strict`, a price equal to `threshold` does not count.
    """
    is_above = direction is PriceDirection.ABOVE
    prices = path.highs if is_above else path.lows
    excesses = prices - threshold if is_above else threshold - prices
    is_reached = excesses > 0 if is_strict else excesses >= 0
    indexes = np.flatnonzero(is_reached & (path.start_times >= since.timestamp()))
    if not len(indexes):
        return None
    return Crossing(convert_to_datetime(path.end_times[indexes[0]]), float(prices[indexes[0]]))
