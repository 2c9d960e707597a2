"""Checks a reading against an asset's stored bars."""

import math
from collections.abc import Mapping
from enum import StrEnum

import numpy as np
from numpy.typing import NDArray

from app.engines.chart_image.types import ChartReading
from app.engines.market.types import BarSeries, FloatArray, Timeframe

_SAMPLE_COUNT = 48
_MIN_WINDOW_LENGTH = 15
_WINDOW_GROWTH = 1.04
_MAX_SEARCHED_BAR_COUNT = 1500
# The root mean square difference, as a share of the pictured range, up to which a window matches.
_MAX_PRICE_ERROR = 0.06
# Without prices, unrelated random walks often look alike, so the shape must match more closely.
_MAX_SHAPE_ERROR = 0.025
# The picture may be newer than the newest stored bar.
_PRICE_RANGE_MARGIN = 1.15


class Agreement(StrEnum):
    # A window of the stored bars has the pictured shape, and its prices where the picture has an axis.
    MATCHED = "matched"
    # No window matches, but the asset has traded at the pictured prices.
    PLAUSIBLE = "plausible"
    CONTRADICTED = "contradicted"
    # There are no bars, or the picture has no prices and no window has its shape.
    UNKNOWN = "unknown"


def check_reading(reading: ChartReading, bars_by_timeframe: Mapping[Timeframe, BarSeries]) -> Agreement:
    all_bars = [bars for bars in bars_by_timeframe.values() if len(bars)]
    if reading.trace is None or not all_bars:
        return Agreement.UNKNOWN
    pictured = _resample(reading.trace.middle, np.array([0]), len(reading.trace.middle))[0]
    has_prices = reading.price_min is not None
    if any(_has_matching_window(pictured, bars[-_MAX_SEARCHED_BAR_COUNT:], has_prices) for bars in all_bars):
        return Agreement.MATCHED
    if not has_prices:
        return Agreement.UNKNOWN
    lowest = min(bars.low.min() for bars in all_bars) / _PRICE_RANGE_MARGIN
    highest = max(bars.high.max() for bars in all_bars) * _PRICE_RANGE_MARGIN
    # The right end is compared because a long chart can start before the stored history does.
    return Agreement.PLAUSIBLE if lowest <= pictured[-1] <= highest else Agreement.CONTRADICTED


def _has_matching_window(pictured: FloatArray, bars: BarSeries, has_prices: bool) -> bool:
    """Slide `pictured` along `bars` at every zoom level, as candles and as a line of closes."""
    max_error = (_MAX_PRICE_ERROR if has_prices else _MAX_SHAPE_ERROR) * np.ptp(pictured)
    for length in _list_window_lengths(len(bars)):
        # Counting back from the newest bar always includes the window that ends with it.
        starts = np.arange(len(bars) - length, -1, -max(1, length // 50))
        for values in ((bars.high + bars.low) / 2, bars.close):
            windows = _resample(values, starts, length)
            if not has_prices:
                windows = _rescale_windows(windows, pictured)
            if np.sqrt(((windows - pictured) ** 2).mean(axis=1)).min() <= max_error:
                return True
    return False


def _list_window_lengths(bar_count: int) -> list[int]:
    if bar_count < _MIN_WINDOW_LENGTH:
        return []
    step_count = math.ceil(math.log(bar_count / _MIN_WINDOW_LENGTH, _WINDOW_GROWTH))
    return sorted({round(length) for length in np.geomspace(_MIN_WINDOW_LENGTH, bar_count, step_count + 1)})


def _resample(values: FloatArray, starts: NDArray[np.intp], length: int) -> FloatArray:
    """Return, for each window of `length` values, the means of `_SAMPLE_COUNT` equal parts."""
    edges = starts[:, None] + np.linspace(0, length, _SAMPLE_COUNT + 1)
    totals = np.interp(edges, np.arange(len(values) + 1), np.concatenate([[0], np.cumsum(values)]))
    return np.asarray(np.diff(totals, axis=1) * _SAMPLE_COUNT / length)


def _rescale_windows(windows: FloatArray, target: FloatArray) -> FloatArray:
    """Give each window the mean and the standard deviation of `target`."""
    deviations = np.maximum(windows.std(axis=1, keepdims=True), 1e-12)
    return np.asarray(
        (windows - windows.mean(axis=1, keepdims=True)) / deviations * target.std() + target.mean()
    )
