"""Builds the small price line that is drawn beside a quote."""

import math
from collections.abc import Sequence

from app.core.runtime import Context
from app.engines.market.sessions import get_bar_close_times
from app.engines.market.types import EMPTY_SERIES, BarSeries, Timeframe
from app.features.market.schemas import Quote
from app.features.market.service import get_asset
from app.features.market.windows import read_windows

_MAX_POINT_COUNT = 30


def _build_sparkline(quote: Quote, daily: BarSeries, intraday: BarSeries) -> list[float]:
    close_times = get_bar_close_times(get_asset(quote.symbol).calendar, Timeframe.ONE_DAY, daily.time)
    is_previous = close_times < quote.as_of.timestamp()
    if quote.change is not None and is_previous.any():
        closes = intraday.close[intraday.time >= close_times[is_previous][-1]]
        if len(closes):
            step = math.ceil(len(closes) / _MAX_POINT_COUNT)
            return [float(daily.close[is_previous][-1]), *closes[::step].tolist()]
    return list(daily.close[is_previous][-_MAX_POINT_COUNT:].tolist())


def read_sparklines(context: Context, quotes: Sequence[Quote]) -> dict[str, list[float]]:
    """Return the closes that lead up to each quote: since the previous daily close, or else daily ones."""
    symbols = [quote.symbol for quote in quotes]
    daily = read_windows(context, Timeframe.ONE_DAY, symbols)
    intraday = read_windows(context, Timeframe.FIVE_MINUTES, symbols)
    return {
        quote.symbol: _build_sparkline(
            quote, daily.get(quote.symbol, EMPTY_SERIES), intraday.get(quote.symbol, EMPTY_SERIES)
        )
        for quote in quotes
    }
