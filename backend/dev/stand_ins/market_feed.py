"""A deterministic market feed for every asset."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import lru_cache

from app.engines.market.sessions import is_market_open, list_bar_times
from app.engines.market.types import (
    Asset,
    BarSeries,
    EarningsRecord,
    HeadlineRecord,
    Tick,
    Timeframe,
    convert_to_datetime,
)
from dev.stand_ins.news_model import generate_earnings_dates, generate_headlines
from dev.stand_ins.price_model import generate_bars, get_price

# Enough for a 200-bar average on every timeframe, and few enough for a quick first start.
_HISTORY_BAR_COUNTS = {
    Timeframe.FIVE_MINUTES: 220,
    Timeframe.FIFTEEN_MINUTES: 220,
    Timeframe.ONE_HOUR: 300,
    Timeframe.ONE_DAY: 330,
}
# These assets have longer intraday history, for the charts and rule checks of seeded trades.
LONG_HISTORY_SYMBOLS = frozenset(
    {"AAPL", "AMD", "AMZN", "META", "MSFT", "NVDA", "TSLA", "SPY", "QQQ"}
    | {"BTCUSDT", "ETHUSDT", "SOLUSDT", "EURUSD", "GBPUSD", "XAUUSD"}
)
_LONG_HISTORY_DAY_COUNTS = {
    Timeframe.FIVE_MINUTES: 14,
    Timeframe.FIFTEEN_MINUTES: 40,
    Timeframe.ONE_HOUR: 270,
    Timeframe.ONE_DAY: 1000,
}
# After a longer pause the series resumes with a gap, so that a start stays quick.
_MAX_CATCH_UP_BAR_COUNT = 1000


@lru_cache(maxsize=64)
def _find_history_start(calendar: str, timeframe: Timeframe, bar_count: int, now: datetime) -> datetime:
    """Return the open of the earliest of the last `bar_count` scheduled bars."""
    earliest = now - 8 * bar_count * timeframe.duration - timedelta(days=14)
    times = list_bar_times(calendar, timeframe, int(earliest.timestamp()), int(now.timestamp()))
    return convert_to_datetime(times[-bar_count:][0])


class SimulatedMarketFeed:
    is_simulated = True

    def select_assets(self, assets: Sequence[Asset]) -> list[Asset]:
        return list(assets)

    def fetch_bars(
        self, asset: Asset, timeframe: Timeframe, since: datetime | None, now: datetime
    ) -> BarSeries:
        if since is not None:
            start = max(since, _find_history_start(asset.calendar, timeframe, _MAX_CATCH_UP_BAR_COUNT, now))
        elif asset.symbol in LONG_HISTORY_SYMBOLS:
            start = now - timedelta(days=_LONG_HISTORY_DAY_COUNTS[timeframe])
        else:
            start = _find_history_start(asset.calendar, timeframe, _HISTORY_BAR_COUNTS[timeframe], now)
        return generate_bars(asset, timeframe, start, now)

    def fetch_ticks(self, assets: Sequence[Asset], now: datetime) -> list[Tick]:
        is_open = {
            calendar: is_market_open(calendar, now) for calendar in {asset.calendar for asset in assets}
        }
        return [Tick(asset.symbol, get_price(asset, now), now) for asset in assets if is_open[asset.calendar]]

    def fetch_headlines(self, assets: Sequence[Asset], now: datetime) -> list[HeadlineRecord]:
        return [headline for asset in assets for headline in generate_headlines(asset, now)]

    def fetch_earnings_dates(self, assets: Sequence[Asset], now: datetime) -> list[EarningsRecord]:
        return [record for asset in assets for record in generate_earnings_dates(asset, now)]
