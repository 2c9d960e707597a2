"""A bar series with the calendar that says when each bar closed."""

from collections.abc import Hashable
from dataclasses import dataclass, field
from functools import cached_property

import numpy as np

from app.engines.market import sessions
from app.engines.market.types import BarSeries, FloatArray, TimeArray, Timeframe


@dataclass(frozen=True)
class BarHistory:
    """Keep one instance for all conditions on a series: it caches the indicators computed on it."""

    bars: BarSeries
    calendar: str
    timeframe: Timeframe
    line_cache: dict[Hashable, tuple[FloatArray, ...]] = field(default_factory=dict, repr=False)

    @cached_property
    def session_starts(self) -> TimeArray:
        return sessions.get_session_starts(self.calendar, self.bars.time)

    @cached_property
    def close_times(self) -> TimeArray:
        return sessions.get_bar_close_times(self.calendar, self.timeframe, self.bars.time)

    def count_closed_bars(self, times: TimeArray) -> TimeArray:
        return np.searchsorted(self.close_times, times, side="right").astype(np.int64)

    def get_stale_times(self, bar_counts: TimeArray) -> TimeArray:
        """Return when the first `bar_counts` bars become stale if none follows. A count of 0 gives 0."""
        stale_times = np.zeros_like(bar_counts)
        has_bars = bar_counts > 0
        if has_bars.any():
            last_bar_times = self.bars.time[bar_counts[has_bars] - 1]
            stale_times[has_bars] = sessions.get_stale_times(self.calendar, self.timeframe, last_bar_times)
        return stale_times
