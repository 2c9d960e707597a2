"""Bar series with known turns."""

import numpy as np

from app.engines.market.types import BarSeries


def build_path(*turns, leg_bar_count=10):
    """Return closes that run in straight lines through `turns`."""
    positions = np.arange(len(turns)) * leg_bar_count
    return np.interp(np.arange(positions[-1] + 1), positions, turns)


def build_bars(closes, times=None, wick=0.5):
    """Return bars that open at the previous close and extend `wick` beyond their body."""
    close = np.asarray(closes, float)
    open_ = np.concatenate((close[:1], close[:-1]))
    time = np.arange(len(close)) * 86_400 if times is None else np.asarray(times)
    high, low = np.maximum(open_, close) + wick, np.minimum(open_, close) - wick
    return BarSeries(time, open_, high, low, close, np.full(len(close), 1000.0))
