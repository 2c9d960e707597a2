"""Checks a reading against an asset's stored bars."""

import math
from collections.abc import Mapping
from enum import StrEnum
from itertools import product

import numpy as np

from app.engines.chart_image.types import ChartReading
from app.engines.market.types import BarSeries, FloatArray, Timeframe

_SAMPLE_COUNT = 32
_MIN_WINDOW_LENGTH = 15
_WINDOW_GROWTH = 1.06
_REFINED_WINDOW_COUNT = 5
_MAX_SEARCHED_BAR_COUNT = 1500
# The root mean square difference, as a share of the pictured range, up to which a window matches.
_MAX_PRICE_ERROR = 0.06
# Without prices, unrelated random walks often look alike, so the shape must match more closely.
_MAX_SHAPE_ERROR = 0.02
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
    middle = reading.trace.middle
    pictured = _resample_windows(middle, np.array([[0.0, len(middle)]]))[0]
    has_prices = reading.price_min is not None
    max_error = (_MAX_PRICE_ERROR if has_prices else _MAX_SHAPE_ERROR) * np.ptp(pictured)
    for bars in all_bars:
        # Candles are traced through their middles, and a line through the closes.
        for values in ((bars.high + bars.low) / 2, bars.close):
            if _find_least_error(pictured, values[-_MAX_SEARCHED_BAR_COUNT:], has_prices) <= max_error:
                return Agreement.MATCHED
    if not has_prices:
        return Agreement.UNKNOWN
    lowest = min(bars.low.min() for bars in all_bars) / _PRICE_RANGE_MARGIN
    highest = max(bars.high.max() for bars in all_bars) * _PRICE_RANGE_MARGIN
    # The right end is compared because a long chart can start before the stored history does.
    return Agreement.PLAUSIBLE if lowest <= pictured[-1] <= highest else Agreement.CONTRADICTED


def _find_least_error(pictured: FloatArray, values: FloatArray, has_prices: bool) -> float:
    """Slide `pictured` along `values` at every zoom level, then refine the best windows."""
    if len(values) < _MIN_WINDOW_LENGTH:
        return math.inf
    windows = _list_windows(len(values))
    best = windows[np.argsort(_measure_errors(pictured, values, windows, has_prices))[:_REFINED_WINDOW_COUNT]]
    edge_shifts = np.array(list(product(np.linspace(-0.04, 0.04, 13), repeat=2)))
    shifted = best[:, None] + np.diff(best)[:, None] * edge_shifts
    refined = np.clip(shifted.reshape(-1, 2), 0, len(values))
    return float(_measure_errors(pictured, values, refined, has_prices).min())


def _list_windows(bar_count: int) -> FloatArray:
    """Return the start and end of each window. Every length includes the one that ends with the last bar."""
    step_count = math.ceil(math.log(bar_count / _MIN_WINDOW_LENGTH, _WINDOW_GROWTH))
    windows = []
    for length in np.geomspace(_MIN_WINDOW_LENGTH, bar_count, step_count + 1):
        ends = np.arange(bar_count, length - 0.5, -max(1, length / 30))
        windows.append(np.column_stack([ends - length, ends]))
    return np.concatenate(windows)


def _measure_errors(
    pictured: FloatArray, values: FloatArray, windows: FloatArray, has_prices: bool
) -> FloatArray:
    samples = _resample_windows(values, windows)
    if not has_prices:
        samples = _rescale_windows(samples, pictured)
    return np.asarray(np.sqrt(((samples - pictured) ** 2).mean(axis=1)))


def _resample_windows(values: FloatArray, windows: FloatArray) -> FloatArray:
    """Return the means of `_SAMPLE_COUNT` equal parts of each window. Its start and end may be fractional."""
    edges = np.linspace(windows[:, 0], windows[:, 1], _SAMPLE_COUNT + 1, axis=1)
    totals = np.interp(edges, np.arange(len(values) + 1), np.concatenate([[0], np.cumsum(values)]))
    return np.asarray(np.diff(totals, axis=1) / np.diff(edges, axis=1))


def _rescale_windows(windows: FloatArray, target: FloatArray) -> FloatArray:
    """Give each window the mean and the standard deviation of `target`."""
    deviations = np.maximum(windows.std(axis=1, keepdims=True), 1e-12)
    return np.asarray(
        (windows - windows.mean(axis=1, keepdims=True)) / deviations * target.std() + target.mean()
    )
