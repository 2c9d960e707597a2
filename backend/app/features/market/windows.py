"""A Redis cache of each series' newest bars, packed as one float matrix.

An entry starts with the `SeriesState.version` that it was built from. A reader compares that with the
database and rebuilds a missing or outdated entry from the bar rows, so nothing needs invalidating.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

import numpy as np
from sqlalchemy import func, select

from app.core.redis_client import read_cache_entries, write_cache_entries
from app.core.runtime import Context, Runtime
from app.engines.market.types import EMPTY_SERIES, BarSeries, Timeframe
from app.features.market.bar_rows import select_bars
from app.features.market.models import SeriesState

WINDOW_BAR_COUNT = 1000

_VERSION_BYTE_COUNT = 8
_ENTRY_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class WindowAppend:
    """Bars that follow every bar of the series at `previous_version`, which is None for a new series."""

    symbol: str
    timeframe: Timeframe
    previous_version: int | None
    version: int
    series: BarSeries


def _build_key(runtime: Runtime, symbol: str, timeframe: Timeframe) -> str:
    return runtime.build_redis_key("window", timeframe, symbol)


def _pack_window(version: int, window: BarSeries) -> bytes:
    return version.to_bytes(_VERSION_BYTE_COUNT) + window.to_matrix().tobytes()


def _unpack_window(entry: bytes | None, version: int) -> BarSeries | None:
    if entry is None or int.from_bytes(entry[:_VERSION_BYTE_COUNT]) != version:
        return None
    return BarSeries.from_matrix(np.frombuffer(entry, np.float64, offset=_VERSION_BYTE_COUNT).reshape(6, -1))


def get_data_version(context: Context, timeframe: Timeframe) -> str:
    """Return a token that changes whenever the result of `read_windows` for `timeframe` may change."""
    version_sum, last_close_time = context.session.execute(
        select(func.sum(SeriesState.version), func.max(SeriesState.last_close_time)).where(
            SeriesState.timeframe == timeframe
        )
    ).one()
    if last_close_time is not None and last_close_time > context.now:
        return f"{version_sum}@{context.now.timestamp()}"
    return str(version_sum)


def read_windows(
    context: Context, timeframe: Timeframe, symbols: Sequence[str] | None = None
) -> dict[str, BarSeries]:
    """Return the newest closed bars of `symbols`, or of all assets. An asset without bars is left out."""
    query = select(SeriesState.symbol, SeriesState.version, SeriesState.last_close_time).where(
        SeriesState.timeframe == timeframe
    )
    if symbols is not None:
        query = query.where(SeriesState.symbol.in_(symbols))
    states = context.session.execute(query).all()
    # A series that extends past `now` has a window that depends on the time, which is never cached.
    versions = {symbol: version for symbol, version, close_time in states if close_time <= context.now}
    keys = {symbol: _build_key(context.runtime, symbol, timeframe) for symbol in versions}
    windows = {
        symbol: window
        for symbol, entry in zip(
            keys, read_cache_entries(context.runtime.redis, list(keys.values())), strict=True
        )
        if (window := _unpack_window(entry, versions[symbol])) is not None
    }
    missing_symbols = [state.symbol for state in states if state.symbol not in windows]
    if missing_symbols:
        stored = select_bars(context, missing_symbols, timeframe, until=context.now, limit=WINDOW_BAR_COUNT)
        rebuilt = {symbol: series.trim_at_last_gap() for symbol, series in stored.items()}
        entries = {
            keys[symbol]: _pack_window(versions[symbol], rebuilt[symbol]) for symbol in keys & rebuilt.keys()
        }
        write_cache_entries(context.runtime.redis, entries, _ENTRY_LIFETIME)
        windows |= rebuilt
    return windows


def extend_windows(runtime: Runtime, appends: Sequence[WindowAppend]) -> None:
    """Bring cached windows to their new versions, so that the next reader does not have to read rows."""
    keys = [_build_key(runtime, append.symbol, append.timeframe) for append in appends]
    entries = {}
    for key, entry, append in zip(keys, read_cache_entries(runtime.redis, keys), appends, strict=True):
        window = (
            EMPTY_SERIES
            if append.previous_version is None
            else _unpack_window(entry, append.previous_version)
        )
        if window is not None:
            # A reader that overlapped the commit may have cached the new bars under the previous version.
            earlier_bars = window[: np.searchsorted(window.time, append.series.time[0])]
            matrix = np.hstack([earlier_bars.to_matrix(), append.series.to_matrix()])
            extended = BarSeries.from_matrix(matrix[:, -WINDOW_BAR_COUNT:])
            entries[key] = _pack_window(append.version, extended.trim_at_last_gap())
    write_cache_entries(runtime.redis, entries, _ENTRY_LIFETIME)
