"""Parses a file of bars."""

import numpy as np

from app.engines.market.calendars import get_schedule
from app.engines.market.sessions import get_bar_close_times, get_session_indexes, has_exchange_hours
from app.engines.market.types import Asset, BarSeries, TimeArray, Timeframe
from app.engines.market_files.table import MarketTable, TimeOptions, require_timezone

_PRICE_COLUMNS = ("open", "high", "low", "close")
_COLUMN_NAMES = {
    "time": ("datetime", "timestamp", "open time", "time", "date"),
    "date": ("date",),
    **{column: (column,) for column in _PRICE_COLUMNS},
    "volume": ("volume", "vol", "tick volume", "tickvol"),
}
_DAY_SECONDS = Timeframe.ONE_DAY.seconds
# A source's day is an hour short when daylight saving time starts.
_DAILY_OVERLAP_TOLERANCE_SECONDS = 3600


def _read_time_texts(table: MarketTable) -> list[str]:
    """Return the time cells, joined to the date cells where a file keeps the two apart."""
    return [
        f"{date} {time}" if date and ":" in time[:3] else time
        for date, time in zip(table.read_texts("date"), table.read_texts("time"), strict=True)
    ]


def _get_daily_opens(asset: Asset, date_times: TimeArray) -> TimeArray:
    """Return the open of the session on each date, given as midnight UTC. Other dates keep that midnight."""
    session_opens = get_schedule(asset.calendar).opens[get_session_indexes(asset.calendar, date_times)]
    is_trading_date = np.abs(session_opens - date_times) < _DAY_SECONDS
    return np.where(is_trading_date & has_exchange_hours(asset.calendar), session_opens, date_times)


def _read_times(table: MarketTable, asset: Asset, timeframe: Timeframe, options: TimeOptions) -> TimeArray:
    column = table.parse_times("time", _read_time_texts(table), options)
    require_timezone(column, options)
    times = np.array([int(instant.timestamp()) if instant else 0 for instant in column.instants], np.int64)
    is_date = ~np.array(column.has_time_of_day)
    if timeframe is not Timeframe.ONE_DAY:
        table.reject_cells(is_date, "time", f"has no time of day, which a {timeframe} bar needs")
        return times
    dates = np.array([label[:10] for label in column.labels], "datetime64[D]")[is_date]
    times[is_date] = _get_daily_opens(asset, dates.astype("datetime64[s]").astype(np.int64))
    return times


def parse_bars(content: bytes, asset: Asset, timeframe: Timeframe, options: TimeOptions) -> BarSeries:
    """Return the file's bars in time order, or raise `MarketFileError` naming its bad rows."""
    table = MarketTable(content, _COLUMN_NAMES, ("time", *_PRICE_COLUMNS))
    times = _read_times(table, asset, timeframe, options)
    prices = np.array([table.read_numbers(column) for column in _PRICE_COLUMNS])
    volumes = table.read_numbers("volume", default=0)
    for column, values in zip(_PRICE_COLUMNS, prices, strict=True):
        table.reject_cells(values <= 0, column, "is not above 0")
    table.reject_cells(volumes < 0, "volume", "is negative")
    table.reject_cells(prices[1] < prices.max(axis=0), "high", "is below the open, the low or the close")
    table.reject_cells(prices[2] > prices.min(axis=0), "low", "is above the open or the close")
    table.raise_for_bad_rows()

    # Sorts by time, and keeps one of each set of identical rows.
    rows, row_indexes = np.unique(np.column_stack([times, *prices, volumes]), axis=0, return_index=True)
    series = BarSeries.from_matrix(rows.T)
    close_times = get_bar_close_times(asset.calendar, timeframe, series.time)
    tolerance_seconds = _DAILY_OVERLAP_TOLERANCE_SECONDS if timeframe is Timeframe.ONE_DAY else 0
    is_overlapping = np.zeros(len(times), bool)
    is_overlapping[row_indexes[1:]] = series.time[1:] < close_times[:-1] - tolerance_seconds
    table.reject_cells(is_overlapping, "time", f"lies within the {timeframe} bar of another row")
    table.raise_for_bad_rows()
    return series
