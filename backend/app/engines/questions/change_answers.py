"""Answers how far the price moved over a period."""

from bisect import bisect_left, bisect_right
from datetime import date

import numpy as np

from app.engines.market.types import Timeframe
from app.engines.questions.periods import DayRange, HourRange, Period, find_period, resolve_period
from app.engines.questions.snapshot import MarketSnapshot
from app.engines.wording.figures import format_day, format_percent, get_change_percent

_DEFAULT_PERIODS = list(filter(None, map(find_period, ("today", "past month"))))


def describe_changes(snapshot: MarketSnapshot, requested: Period | None) -> str:
    periods = [
        resolve_period(period, snapshot.last_day)
        for period in ([requested] if requested else _DEFAULT_PERIODS)
    ]
    return " ".join(
        (
            _describe_hours(snapshot, period)
            if isinstance(period, HourRange)
            else _describe_days(snapshot, period)
        )
        or f"The stored prices do not cover the change {period.label}."
        for period in periods
    )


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
    for timeframe in (Timeframe.FIVE_MINUTES, Timeframe.FIFTEEN_MINUTES, Timeframe.ONE_HOUR):
        history = snapshot.histories.get(timeframe)
        if history and (closed_count := history.count_closed_bars(start_time)[0]):
            return _describe_move(
                snapshot, history.bars.close[closed_count - 1], snapshot.price, period.label
            )
    return None


def _describe_days(snapshot: MarketSnapshot, period: DayRange) -> str | None:
    if period.first_day == period.last_day == snapshot.last_day and snapshot.previous_close is not None:
        return _describe_move(snapshot, snapshot.previous_close, snapshot.price, period.label)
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
    if len(window) < 2:
        return move
    low, high = window.low.min(initial=end), window.high.max(initial=end)
    return f"{move} Its low was {snapshot.format_price(low)} and its high {snapshot.format_price(high)}."
