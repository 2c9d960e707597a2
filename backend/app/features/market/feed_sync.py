"""Copies new data from the market feed into the store. No transaction is open during a fetch."""

import logging

from sqlalchemy import select

from app.core.runtime import Runtime
from app.data.assets import list_assets
from app.engines.market.sessions import has_scheduled_bar
from app.engines.market.types import Asset, BarBatch, Timeframe
from app.features.market.bar_store import list_symbols, store_bars
from app.features.market.models import SeriesState
from app.features.market.news_store import store_earnings_dates, store_headlines
from app.features.market.quotes import store_ticks
from app.providers.market_feed.protocol import MarketFeed, MarketFeedError

logger = logging.getLogger(__name__)

# After this many failures in a row the feed is taken to be down, and the run stores what it has.
_MAX_CONSECUTIVE_FAILURE_COUNT = 3


def _list_feed_assets(runtime: Runtime, feed: MarketFeed) -> list[Asset]:
    assets = feed.select_assets(list_assets())
    if not feed.is_simulated:
        return assets
    with runtime.open_context() as context:
        real_symbols = list_symbols(context, is_simulated=False)
    return [asset for asset in assets if asset.symbol not in real_symbols]


def _fetch_new_bars(
    runtime: Runtime, feed: MarketFeed, assets: list[Asset], timeframe: Timeframe
) -> list[BarBatch]:
    with runtime.open_context() as context:
        rows = context.session.execute(
            select(SeriesState.symbol, SeriesState.last_close_time).where(
                SeriesState.timeframe == timeframe, SeriesState.is_simulated == feed.is_simulated
            )
        )
        last_close_times = {row.symbol: row.last_close_time for row in rows}
    batches, failure_count = [], 0
    for asset in assets:
        since = last_close_times.get(asset.symbol)
        if since is not None and not has_scheduled_bar(asset.calendar, timeframe, since, context.now):
            continue
        try:
            batches.append(BarBatch(asset, timeframe, feed.fetch_bars(asset, timeframe, since, context.now)))
            failure_count = 0
        except MarketFeedError as error:
            logger.warning("fetching %s bars of %s failed: %s", timeframe, asset.symbol, error)
            failure_count += 1
            if failure_count == _MAX_CONSECUTIVE_FAILURE_COUNT:
                break
    return batches


def sync_bars(runtime: Runtime, feed: MarketFeed) -> None:
    """Store the bars that have closed since the last run, in one transaction per timeframe."""
    assets = _list_feed_assets(runtime, feed)
    for timeframe in Timeframe:
        if batches := _fetch_new_bars(runtime, feed, assets, timeframe):
            with runtime.open_context() as context:
                store_bars(context, batches, is_simulated=feed.is_simulated)


def sync_ticks(runtime: Runtime, feed: MarketFeed) -> None:
    if ticks := feed.fetch_ticks(_list_feed_assets(runtime, feed), runtime.clock.get_time()):
        with runtime.open_context() as context:
            store_ticks(context, ticks, is_simulated=feed.is_simulated)


def sync_news(runtime: Runtime, feed: MarketFeed) -> None:
    assets, now = _list_feed_assets(runtime, feed), runtime.clock.get_time()
    headlines, earnings_dates = feed.fetch_headlines(assets, now), feed.fetch_earnings_dates(assets, now)
    with runtime.open_context() as context:
        store_headlines(context, headlines, is_simulated=feed.is_simulated)
        store_earnings_dates(context, earnings_dates, is_simulated=feed.is_simulated)
