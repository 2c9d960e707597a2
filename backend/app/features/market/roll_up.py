"""Fills the longer timeframes from stored 5-minute bars, wherever they were not loaded."""

from datetime import timedelta

import numpy as np
from sqlalchemy import select

from app.core.runtime import Context
from app.engines.market.roll_up import ROLLED_UP_TIMEFRAMES, SOURCE_TIMEFRAME, roll_up_bars
from app.engines.market.sessions import get_bar_close_times
from app.engines.market.types import Asset, BarBatch, BarSeries, Timeframe, convert_to_datetime
from app.features.market.bar_store import read_bar_range, store_bars
from app.features.market.models import Bar

# Covers the rest of the first and the last session that a batch touches.
_SESSION_MARGIN = timedelta(days=1)


def _drop_loaded_periods(
    context: Context, asset: Asset, timeframe: Timeframe, series: BarSeries
) -> BarSeries:
    """Return the bars of `series` that overlap no loaded bar."""
    if not len(series):
        return series
    rows = context.session.execute(
        select(Bar.time, Bar.close_time)
        .where(Bar.symbol == asset.symbol, Bar.timeframe == timeframe, ~Bar.is_rolled_up)
        .where(Bar.time > convert_to_datetime(series.time[0]) - timeframe.duration)
        .where(Bar.time < convert_to_datetime(series.time[-1]) + timeframe.duration)
        .order_by(Bar.time)
    ).all()
    close_times = get_bar_close_times(asset.calendar, timeframe, series.time)
    opened_counts = np.searchsorted([row.time.timestamp() for row in rows], close_times, side="left")
    closed_counts = np.searchsorted([row.close_time.timestamp() for row in rows], series.time, side="right")
    return series[np.equal(opened_counts, closed_counts)]


def store_rolled_up_bars(context: Context, source_batch: BarBatch) -> list[BarBatch]:
    """Build and store the longer bars that contain a bar of the stored 5-minute `source_batch`."""
    asset, first_time, last_time = source_batch.asset, *source_batch.series.time[[0, -1]]
    start = convert_to_datetime(first_time) - _SESSION_MARGIN
    end = convert_to_datetime(last_time) + _SESSION_MARGIN
    source = read_bar_range(context, asset.symbol, SOURCE_TIMEFRAME, start, end)
    batches = []
    for timeframe in ROLLED_UP_TIMEFRAMES:
        series = roll_up_bars(asset.calendar, source, timeframe)
        close_times = get_bar_close_times(asset.calendar, timeframe, series.time)
        affected = series[(close_times > first_time) & (series.time <= last_time)]
        batches.append(BarBatch(asset, timeframe, _drop_loaded_periods(context, asset, timeframe, affected)))
    return store_bars(context, batches, is_rolled_up=True)
