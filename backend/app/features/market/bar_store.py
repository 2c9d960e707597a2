"""Reads and writes closed bars."""

import secrets
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy import delete, select, text
from sqlalchemy.dialects.postgresql import insert

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.engines.market.sessions import get_bar_close_times
from app.engines.market.types import EMPTY_SERIES, BarBatch, BarSeries, Timeframe, convert_to_datetime
from app.features.market.bar_rows import insert_bars, select_bars
from app.features.market.events import BARS_STORED
from app.features.market.models import Bar, EarningsDate, Headline, SeriesState
from app.features.market.windows import WINDOW_BAR_COUNT, WindowAppend, extend_windows, read_windows

# Bars overlap without sharing an open when, for example, a source stamps hours at :00 and a session at :30.
_DELETE_OVERLAPPED_BARS = text("""
    DELETE FROM bars
    USING unnest(CAST(:times AS bigint[]), CAST(:close_times AS bigint[])) AS incoming (time, close_time)
    WHERE symbol = :symbol AND timeframe = :timeframe
        AND bars.time > to_timestamp(incoming.time - :seconds)
        AND bars.time < to_timestamp(incoming.close_time) AND bars.close_time > to_timestamp(incoming.time)
""")


def read_bars(
    context: Context,
    symbol: str,
    timeframe: Timeframe,
    until: datetime | None = None,
    limit: int = WINDOW_BAR_COUNT,
) -> BarSeries:
    """Return the newest `limit` bars that had closed by `until`, or by now, back to the last long gap."""
    if until is None and limit <= WINDOW_BAR_COUNT:
        return read_windows(context, timeframe, [symbol]).get(symbol, EMPTY_SERIES)[-limit:]
    until = min(until or context.now, context.now)
    stored = select_bars(context, [symbol], timeframe, until=until, limit=limit)
    return stored.get(symbol, EMPTY_SERIES).trim_at_last_gap()


def read_bar_range(
    context: Context, symbol: str, timeframe: Timeframe, start: datetime, end: datetime
) -> BarSeries:
    """Return every bar that opened at or after `start` and had closed by `end`."""
    until = min(end, context.now)
    return select_bars(context, [symbol], timeframe, start=start, until=until).get(symbol, EMPTY_SERIES)


def list_symbols(context: Context, *, is_simulated: bool) -> set[str]:
    """Return the symbols that have simulated bars, or those that have real ones. None has both."""
    query = select(SeriesState.symbol).where(SeriesState.is_simulated == is_simulated).distinct()
    return set(context.session.scalars(query))


def delete_simulated_data(context: Context, symbols: Collection[str]) -> None:
    """Delete the simulated bars, headlines and earnings dates of `symbols`."""
    _lock_store(context)
    simulated_symbols = list_symbols(context, is_simulated=True) & set(symbols)
    if not simulated_symbols:
        return
    context.session.execute(delete(Bar).where(Bar.symbol.in_(simulated_symbols)))
    for model in (SeriesState, Headline, EarningsDate):
        context.session.execute(delete(model).where(model.symbol.in_(simulated_symbols), model.is_simulated))


def store_bars(
    context: Context, batches: Sequence[BarBatch], *, is_simulated: bool = False, is_rolled_up: bool = False
) -> list[BarBatch]:
    """Store the closed bars of `batches`, replacing the stored bars that they overlap, and return them.

    Each batch must be of another series and in time order. Real and simulated bars never mix: real ones
    replace an asset's simulated data, and simulated ones are ignored for an asset that has real ones.
    """
    _lock_store(context)
    batches = [closed for batch in batches if len((closed := _drop_forming_bars(batch, context.now)).series)]
    if is_simulated:
        real_symbols = list_symbols(context, is_simulated=False)
        batches = [batch for batch in batches if batch.asset.symbol not in real_symbols]
    else:
        delete_simulated_data(context, {batch.asset.symbol for batch in batches})
    if batches:
        _write_batches(context, batches, is_simulated, is_rolled_up)
        BARS_STORED.emit(context, batches)
    return batches


def _lock_store(context: Context) -> None:
    acquire_lock(context, "market", "bars")


def _drop_forming_bars(batch: BarBatch, now: datetime) -> BarBatch:
    close_times = get_bar_close_times(batch.asset.calendar, batch.timeframe, batch.series.time)
    return replace(batch, series=batch.series[close_times <= now.timestamp()])


def _write_batches(context: Context, batches: list[BarBatch], is_simulated: bool, is_rolled_up: bool) -> None:
    query = select(SeriesState.__table__).where(
        SeriesState.symbol.in_({batch.asset.symbol for batch in batches})
    )
    previous_states = {(state.symbol, state.timeframe): state for state in context.session.execute(query)}
    states, appends = [], []
    for batch in batches:
        symbol, timeframe, series = batch.asset.symbol, batch.timeframe, batch.series
        previous = previous_states.get((symbol, timeframe))
        version = secrets.randbits(63)
        close_times = get_bar_close_times(batch.asset.calendar, timeframe, series.time)
        last_close_time = convert_to_datetime(close_times[-1])
        if previous is None or series.time[0] >= previous.last_close_time.timestamp():
            appends.append(
                WindowAppend(symbol, timeframe, previous.version if previous else None, version, series)
            )
        else:
            last_close_time = max(last_close_time, previous.last_close_time)
            context.session.execute(
                _DELETE_OVERLAPPED_BARS,
                {
                    "symbol": symbol,
                    "timeframe": timeframe.value,
                    "seconds": timeframe.seconds,
                    "times": series.time.tolist(),
                    "close_times": close_times.tolist(),
                },
            )
        states.append(
            {
                "symbol": symbol,
                "timeframe": timeframe,
                "version": version,
                "last_close_time": last_close_time,
                "is_simulated": is_simulated,
            }
        )
    insert_bars(context, batches, is_rolled_up)
    upsert = insert(SeriesState)
    context.session.execute(
        upsert.on_conflict_do_update(
            index_elements=[SeriesState.symbol, SeriesState.timeframe],
            set_={"version": upsert.excluded.version, "last_close_time": upsert.excluded.last_close_time},
        ),
        states,
    )
    context.call_after_commit(lambda: extend_windows(context.runtime, appends))
