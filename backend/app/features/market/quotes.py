"""Builds quotes from the newest tick in Redis, or from the newest stored bar."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import groupby
from typing import NamedTuple, cast

from pydantic import TypeAdapter
from redis import RedisError
from sqlalchemy import select, true

from app.core.runtime import Context
from app.engines.market.sessions import has_scheduled_bar, is_market_open, is_stale
from app.engines.market.types import Asset, Tick, Timeframe
from app.engines.wording.figures import get_change_percent
from app.features.market.events import TICKS_STORED
from app.features.market.models import Bar, SeriesState
from app.features.market.schemas import Quote

_LIVE_TICK_MAX_AGE = timedelta(minutes=1)
# More than any price has, and few enough to drop the binary noise of a subtraction.
_CHANGE_DECIMAL_COUNT = 10
_TICK_ADAPTER = TypeAdapter(Tick)


class _RecentBar(NamedTuple):
    symbol: str
    is_simulated: bool
    timeframe: Timeframe
    time: datetime
    close_time: datetime
    close: float


def _build_ticks_key(context: Context, is_simulated: bool) -> str:
    return context.runtime.build_redis_key("ticks", "simulated" if is_simulated else "real")


def store_ticks(context: Context, ticks: list[Tick], *, is_simulated: bool) -> None:
    key = _build_ticks_key(context, is_simulated)
    context.runtime.redis.hset(key, mapping={tick.symbol: _TICK_ADAPTER.dump_json(tick) for tick in ticks})
    TICKS_STORED.emit(context, ticks)


def _read_ticks(context: Context, symbols: list[str], is_simulated: bool) -> dict[str, Tick]:
    if not symbols:
        return {}
    key = _build_ticks_key(context, is_simulated)
    try:
        entries = cast(list[bytes | None], context.runtime.redis.hmget(key, symbols))
    except RedisError:
        # The quotes fall back to the stored bars, and are not marked as live.
        return {}
    return {tick.symbol: tick for tick in map(_TICK_ADAPTER.validate_json, filter(None, entries))}


def _select_recent_bars(context: Context, symbols: Sequence[str]) -> dict[str, list[_RecentBar]]:
    """Return the last two bars of each series of `symbols`, in closing order."""
    bars = (
        select(Bar.time, Bar.close_time, Bar.close)
        .where(Bar.symbol == SeriesState.symbol, Bar.timeframe == SeriesState.timeframe)
        .where(Bar.time < context.now, Bar.close_time <= context.now)
        .order_by(Bar.time.desc())
        .limit(2)
        .lateral()
    )
    rows = context.session.execute(
        select(SeriesState.symbol, SeriesState.is_simulated, SeriesState.timeframe, bars)
        .join(bars, true())
        .where(SeriesState.symbol.in_(symbols))
        # Of the bars that close together, the longest comes last: its close is the official one.
        .order_by(SeriesState.symbol, bars.c.close_time, bars.c.time.desc())
    )
    groups = groupby(map(_RecentBar._make, rows), key=lambda bar: bar.symbol)
    return {symbol: list(group) for symbol, group in groups}


def _find_previous_close(asset: Asset, bars: list[_RecentBar], as_of: datetime) -> float | None:
    daily_bars = [bar for bar in bars if bar.timeframe is Timeframe.ONE_DAY and bar.close_time < as_of]
    if not daily_bars:
        return None
    previous = daily_bars[-1]
    before_quote = as_of - timedelta(seconds=1)
    is_day_missing = has_scheduled_bar(asset.calendar, Timeframe.ONE_DAY, previous.close_time, before_quote)
    return None if is_day_missing else previous.close


def _build_quote(
    asset: Asset, bars: list[_RecentBar], tick: Tick | None, now: datetime, is_open: bool
) -> Quote:
    newest = bars[-1]
    if tick is not None and newest.close_time < tick.time:
        price, as_of = tick.price, tick.time
        is_live = now - tick.time <= _LIVE_TICK_MAX_AGE
    else:
        price, as_of, is_live = newest.close, newest.close_time, False
    previous_close = _find_previous_close(asset, bars, as_of)
    is_bar_stale = is_stale(asset.calendar, newest.timeframe, int(newest.time.timestamp()), now)
    return Quote(
        symbol=asset.symbol,
        price=price,
        change=None if previous_close is None else round(price - previous_close, _CHANGE_DECIMAL_COUNT),
        change_pct=None if previous_close is None else get_change_percent(previous_close, price),
        as_of=as_of,
        is_live=is_live,
        is_stale=is_bar_stale and not is_live,
        is_market_open=is_open,
        is_simulated=newest.is_simulated,
    )


def list_quotes(context: Context, assets: Sequence[Asset]) -> list[Quote]:
    """Return the quotes of the `assets` that have bars, in the given order."""
    recent_bars = _select_recent_bars(context, [asset.symbol for asset in assets])
    ticks: dict[str, Tick] = {}
    for is_simulated in (False, True):
        symbols = [symbol for symbol, bars in recent_bars.items() if bars[-1].is_simulated == is_simulated]
        ticks |= _read_ticks(context, symbols, is_simulated)
    open_calendars = {
        name for name in {asset.calendar for asset in assets} if is_market_open(name, context.now)
    }
    return [
        _build_quote(
            asset,
            recent_bars[asset.symbol],
            ticks.get(asset.symbol),
            context.now,
            asset.calendar in open_calendars,
        )
        for asset in assets
        if asset.symbol in recent_bars
    ]
