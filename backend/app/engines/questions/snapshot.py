"""The stored data of one asset, from which a report and its answer are computed."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import numpy as np

from app.engines.indicators.condition import IndicatorOperand
from app.engines.indicators.definitions import INDICATORS, IndicatorKey
from app.engines.indicators.history import BarHistory
from app.engines.levels import Level, find_levels
from app.engines.market.sessions import get_exchange_date, is_stale
from app.engines.market.types import Asset, BarSeries, FloatArray, Timeframe
from app.engines.trend import MIN_TREND_BAR_COUNT, Trend, measure_trend
from app.engines.wording.figures import format_price

REPORT_TIMEFRAMES = (Timeframe.FIFTEEN_MINUTES, Timeframe.ONE_HOUR, Timeframe.ONE_DAY)
# A timeframe counts as missing if it was already stale this long before the asset's newest price.
_MAX_TIMEFRAME_LAG = timedelta(days=1)


@dataclass(frozen=True)
class MarketSnapshot:
    asset: Asset
    price: float
    previous_close: float | None
    as_of: datetime
    # The current date at the asset's exchange. It is later than `last_day` while the market is closed.
    today: date
    # From `select_current_histories`. Not empty.
    histories: Mapping[Timeframe, BarHistory]
    headlines: Sequence[str]
    earnings_date: date | None

    @property
    def last_day(self) -> date:
        # A bar that closes at midnight belongs to the day before.
        return get_exchange_date(self.asset.calendar, self.as_of - timedelta(seconds=1))

    def select_timeframe(self, requested: Timeframe | None) -> Timeframe:
        """Return `requested` if it has bars, or else the longest timeframe with enough bars for a trend."""
        if requested is not None and requested in self.histories:
            return requested
        return max(
            self.histories,
            key=lambda timeframe: (
                len(self.histories[timeframe].bars) >= MIN_TREND_BAR_COUNT,
                timeframe.seconds,
            ),
        )

    def format_price(self, price: float) -> str:
        return format_price(price, self.asset.price_precision)

    def measure_trend(self, timeframe: Timeframe) -> Trend | None:
        history = self.histories.get(timeframe)
        return measure_trend(history.bars, self.asset.price_precision) if history else None

    def find_levels(self, timeframe: Timeframe) -> list[Level]:
        return find_levels(self.histories[timeframe].bars, self.price)

    def compute_lines(self, operand: IndicatorOperand, timeframe: Timeframe) -> tuple[FloatArray, ...]:
        return INDICATORS[operand.indicator].compute(self.histories[timeframe], *operand.arguments)

    def compute_atr_percents(self, timeframe: Timeframe) -> FloatArray:
        """Return the ATR % of every bar that has one."""
        (values,) = self.compute_lines(IndicatorOperand(indicator=IndicatorKey.ATR_PERCENT), timeframe)
        return values[~np.isnan(values)]

    def list_bar_days(self, timeframe: Timeframe) -> list[date]:
        """Return the UTC date of each bar's midpoint, which for a daily bar is its trading day."""
        history = self.histories[timeframe]
        midpoints = (history.bars.time + history.close_times) // 2
        return list(midpoints.astype("datetime64[s]").astype("datetime64[D]").tolist())


def select_current_histories(
    asset: Asset, bars_by_timeframe: Mapping[Timeframe, BarSeries], as_of: datetime
) -> dict[Timeframe, BarHistory]:
    """Omit the timeframes that have no bars, or that end long before `as_of`."""
    return {
        timeframe: BarHistory(bars, asset.calendar, timeframe)
        for timeframe, bars in bars_by_timeframe.items()
        if len(bars) and not is_stale(asset.calendar, timeframe, bars.time[-1], as_of - _MAX_TIMEFRAME_LAG)
    }
