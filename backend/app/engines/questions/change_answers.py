"""Answers how far the price moved over a period."""

from bisect import bisect_left, bisect_right
from datetime import date, timedelta

import numpy as np

from app.engines.market.sessions import get_session_starts
from app.engines.market.types import EMPTY_SERIES, BarSeries, Timeframe
from app.engines.questions.periods import (
    DayRange,
    HourRange,
    Period,
    PreviousSession,
    build_day_range,
    find_period,
    resolve_period,
)
from app.engines.questions.snapshot import MarketSnapshot
from app.engines.wording.figures import format_day, format_percent, get_change_percent

_DEFAULT_PERIODS = list(filter(None, map(find_period, ("today", "past month"))))
_INTRADAY_TIMEFRAMES = (Timeframe.FIVE_MINUTES, Timeframe.FIFTEEN_MINUTES, Timeframe.ONE_HOUR)


def describe_changes(snapshot: MarketSnapshot, requested: Period | None) -> str:
    periods = [requested] if requested else _DEFAULT_PERIODS
    return " ".join(_describe_period(snapshot, period) for period in periods)


def _describe_period(snapshot: MarketSnapshot, period: Period) -> str:
    span = resolve_period(period, snapshot.last_day)
    if isinstance(span, PreviousSession):
        span = build_day_range(_find_previous_session_day(snapshot))
    sentence = (
        _describe_hours(snapshot, span) if isinstance(span, HourRange) else _describe_days(snapshot, span)
    )
    return sentence or f"The stored prices do not cover the change {span.label}."


def _find_previous_session_day(snapshot: MarketSnapshot) -> date:
    days = snapshot.list_bar_days(Timeframe.ONE_DAY) if Timeframe.ONE_DAY in snapshot.histories else []
    earlier_days = [day for day in [*days, snapshot.last_day] if day < snapshot.today]
    return max(earlier_days, default=snapshot.today - timedelta(days=1))


def _describe_move(
    snapshot: MarketSnapshot, start: float, end: float, label: str, start_note: str = ""
) -> str:
    symbol = snapshot.asset.display_symbol
    if start == end:
        return f"{symbol} was unchanged {label}, at {snapshot.format_price(end)}."
    change = format_percent(get_change_percent(start, end))
    return (
        f"{symbol} {'rose' if end > start else 'fell'} {change} {label}, "
        f"from {snapshot.format_price(start)}{start_note} to {snapshot.format_price(end)}."
    )


def _describe_hours(snapshot: MarketSnapshot, period: HourRange) -> str | None:
    start_time = np.array([int(snapshot.as_of.timestamp()) - period.hour_count * 3600])
    for timeframe in _INTRADAY_TIMEFRAMES:
        history = snapshot.histories.get(timeframe)
        if history and (closed_count := history.count_closed_bars(start_time)[0]):
            return _describe_move(
                snapshot, history.bars.close[closed_count - 1], snapshot.price, period.label
            )
    return None


def _describe_days(snapshot: MarketSnapshot, period: DayRange) -> str | None:
    if period.first_day == period.last_day == snapshot.last_day and snapshot.previous_close is not None:
        move = _describe_move(snapshot, snapshot.previous_close, snapshot.price, period.label)
        return move + _describe_extremes(snapshot, [_select_latest_session(snapshot)], snapshot.price)
    if Timeframe.ONE_DAY not in snapshot.histories or period.first_day > snapshot.last_day:
        return None
    bars, days = snapshot.histories[Timeframe.ONE_DAY].bars, snapshot.list_bar_days(Timeframe.ONE_DAY)
    first_index = 1 if period.first_day == date.min else bisect_left(days, period.first_day)
    window = bars[first_index : bisect_right(days, period.last_day)]
    is_current = period.last_day >= snapshot.last_day
    if first_index == 0 or not (len(window) or is_current):
        return None

    end = snapshot.price if is_current else window.close[-1]
    start_note = f" on {format_day(days[first_index - 1], snapshot.last_day)}"
    move = _describe_move(snapshot, bars.close[first_index - 1], end, period.label, start_note)
    windows = [window, _select_latest_session(snapshot)] if is_current else [window]
    return move + _describe_extremes(snapshot, windows, end)


def _select_latest_session(snapshot: MarketSnapshot) -> BarSeries:
    """Return the daily bar of the session of `as_of`, or its intraday bars while that bar is forming."""
    last_time = np.array([int(snapshot.as_of.timestamp()) - 1])
    session_start = get_session_starts(snapshot.asset.calendar, last_time)[0]
    for timeframe in (Timeframe.ONE_DAY, *_INTRADAY_TIMEFRAMES):
        if history := snapshot.histories.get(timeframe):
            bars = history.bars[history.close_times > session_start]
            # Bars that start later in the session could miss its extremes.
            if len(bars) and bars.time[0] <= session_start:
                return bars
    return EMPTY_SERIES


def _describe_extremes(snapshot: MarketSnapshot, windows: list[BarSeries], end: float) -> str:
    if not any(map(len, windows)):
        return ""
    low = min(window.low.min(initial=end) for window in windows)
    high = max(window.high.max(initial=end) for window in windows)
    return f" Its low was {snapshot.format_price(low)} and its high {snapshot.format_price(high)}."
