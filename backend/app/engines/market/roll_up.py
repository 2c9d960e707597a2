"""Builds longer bars from 5-minute bars, aligned to each session's open."""

import numpy as np

from app.engines.market.sessions import get_bar_close_times, list_bar_times
from app.engines.market.types import EMPTY_SERIES, BarSeries, Timeframe

SOURCE_TIMEFRAME = Timeframe.FIVE_MINUTES
ROLLED_UP_TIMEFRAMES = (Timeframe.FIFTEEN_MINUTES, Timeframe.ONE_HOUR, Timeframe.ONE_DAY)

_MIN_COVERAGE_RATIO = 0.5


def roll_up_bars(calendar: str, source: BarSeries, timeframe: Timeframe) -> BarSeries:
    """Return the bars of `timeframe` that lie within the span of `source` and that it covers at least half.

    Source bars outside the sessions, such as extended hours, are left out.
    """
    if not len(source):
        return EMPTY_SERIES
    times = list_bar_times(calendar, timeframe, source.time[0], source.time[-1] + SOURCE_TIMEFRAME.seconds)
    close_times = get_bar_close_times(calendar, timeframe, times)
    starts, ends = np.searchsorted(source.time, times), np.searchsorted(source.time, close_times)
    is_covered = (ends - starts) * SOURCE_TIMEFRAME.seconds >= (close_times - times) * _MIN_COVERAGE_RATIO
    starts, ends = starts[is_covered], ends[is_covered]
    # `reduceat` reduces between consecutive bounds. Every second range is a gap between two bars, and the
    # appended element makes the last bound a valid index.
    bounds = np.column_stack([starts, ends]).ravel()
    return BarSeries(
        time=times[is_covered],
        open=source.open[starts],
        high=np.maximum.reduceat(np.append(source.high, 0), bounds)[::2],
        low=np.minimum.reduceat(np.append(source.low, 0), bounds)[::2],
        close=source.close[ends - 1],
        volume=np.add.reduceat(np.append(source.volume, 0), bounds)[::2],
    )
