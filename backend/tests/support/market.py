"""Fills the market store for tests."""

import dataclasses
from datetime import UTC, datetime

import numpy as np

from app.engines.market.sessions import list_bar_times
from app.engines.market.types import BarBatch, BarSeries, Timeframe
from app.features.market.bar_store import store_bars
from app.features.market.models import EarningsDate, Headline
from app.features.market.service import get_asset


def build_series(symbol, timeframe, closes, end, volume=1000.0, wick_ratio=0.001):
    """Return the scheduled bars that close last by `end`. Each opens at the previous close."""
    timeframe = Timeframe(timeframe)
    end_time = int(end.timestamp())
    start_time = end_time - 8 * len(closes) * timeframe.seconds - 14 * 86_400
    times = list_bar_times(get_asset(symbol).calendar, timeframe, start_time, end_time)[-len(closes) :]
    closes = np.asarray(closes, np.float64)
    opens = np.concatenate([closes[:1], closes[:-1]])
    highs = np.maximum(opens, closes) * (1 + wick_ratio)
    lows = np.minimum(opens, closes) * (1 - wick_ratio)
    return BarSeries(times, opens, highs, lows, closes, np.full(len(closes), volume, np.float64))


def store_series(runtime, symbol, timeframe, series):
    """Store `series`, including bars that close after the test's clock; reads leave those out."""
    with runtime.open_context() as context:
        batch = BarBatch(get_asset(symbol), Timeframe(timeframe), series)
        last_close = datetime.fromtimestamp(series.time[-1] + batch.timeframe.seconds, UTC)
        store_bars(dataclasses.replace(context, now=max(context.now, last_close)), [batch])


def store_closes(runtime, symbol, timeframe, closes, end=None, **options):
    """Store and return `build_series(...)`, which by default ends at the test's clock."""
    series = build_series(symbol, timeframe, closes, end or runtime.clock.get_time(), **options)
    store_series(runtime, symbol, timeframe, series)
    return series


def store_headline(runtime, symbol, title, published_at=None):
    with runtime.open_context() as context:
        context.session.add(
            Headline(
                symbol=symbol,
                title=title,
                source="Example Wire",
                url="https://example.com/news",
                published_at=published_at or context.now,
                is_simulated=False,
            )
        )


def store_earnings_date(runtime, symbol, date):
    with runtime.open_context() as context:
        context.session.add(EarningsDate(symbol=symbol, date=date, is_simulated=False))
