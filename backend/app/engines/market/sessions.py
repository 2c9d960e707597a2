"""Trading sessions, and the times at which bars open, close and become stale."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

import numpy as np
from numpy.typing import NDArray

from app.engines.market.calendars import get_schedule
from app.engines.market.types import (
    CONTINUOUS_CALENDAR,
    FOREX_CALENDAR,
    TimeArray,
    Timeframe,
    convert_to_datetime,
)

_DAY_SECONDS = Timeframe.ONE_DAY.seconds
# Longer than any exchange holiday with its weekends.
_MAX_CLOSURE_SECONDS = 14 * _DAY_SECONDS
# One missing bar is a feed's normal delay.
_STALE_MISSING_BAR_COUNT = 2


@dataclass(frozen=True)
class Session:
    open: datetime
    close: datetime


def has_exchange_hours(calendar: str) -> bool:
    return calendar not in (CONTINUOUS_CALENDAR, FOREX_CALENDAR)


def get_local_date(calendar: str, instant: datetime) -> date:
    """Return the date of `instant` in the calendar's time zone."""
    return instant.astimezone(ZoneInfo(get_schedule(calendar).timezone)).date()


def get_session_indexes(calendar: str, times: TimeArray) -> NDArray[np.intp]:
    """Return, for each time, the index in the schedule of the first session that closes after it."""
    return np.searchsorted(get_schedule(calendar).closes[:-1], times, side="right")


def find_session(calendar: str, instant: datetime) -> Session | None:
    """Return the session with `open <= instant < close`."""
    schedule = get_schedule(calendar)
    time = int(instant.timestamp())
    index = get_session_indexes(calendar, np.array([time]))[0]
    if not schedule.opens[index] <= time < schedule.closes[index]:
        return None
    return Session(convert_to_datetime(schedule.opens[index]), convert_to_datetime(schedule.closes[index]))


def is_market_open(calendar: str, now: datetime) -> bool:
    return find_session(calendar, now) is not None


def get_session_starts(calendar: str, times: TimeArray) -> TimeArray:
    """Return the open of the latest session that had opened at each time."""
    opens = get_schedule(calendar).opens
    return opens[np.maximum(np.searchsorted(opens, times, side="right") - 1, 0)]


def get_bar_close_times(calendar: str, timeframe: Timeframe, times: TimeArray) -> TimeArray:
    """Return when the bars that open at `times` close. An exchange's close cuts a bar short."""
    nominal_closes = times + timeframe.seconds
    if not has_exchange_hours(calendar):
        return nominal_closes
    session_closes = get_schedule(calendar).closes[get_session_indexes(calendar, times)]
    return np.where(session_closes > times, np.minimum(nominal_closes, session_closes), nominal_closes)


def list_bar_times(calendar: str, timeframe: Timeframe, start: int, end: int) -> TimeArray:
    """Return the opens of the scheduled bars that open at or after `start` and close by `end`."""
    schedule = get_schedule(calendar)
    first_index, last_index = get_session_indexes(calendar, np.array([start, end]))
    sessions = np.s_[first_index : last_index + 1, np.newaxis]
    times = schedule.opens[sessions] + np.arange(0, _DAY_SECONDS, timeframe.seconds)
    close_times = np.minimum(times + timeframe.seconds, schedule.closes[sessions])
    is_in_break = (times >= schedule.break_starts[sessions]) & (close_times <= schedule.break_ends[sessions])
    is_listed = (times < close_times) & ~is_in_break & (times >= start) & (close_times <= end)
    return np.asarray(times[is_listed], np.int64)


@lru_cache(maxsize=256)
def _get_stale_cutoff(calendar: str, timeframe: Timeframe, minute: int) -> int:
    times = list_bar_times(calendar, timeframe, minute * 60 - _MAX_CLOSURE_SECONDS, minute * 60)
    recent_closes = get_bar_close_times(calendar, timeframe, times[-_STALE_MISSING_BAR_COUNT:])
    return int(recent_closes.min(initial=minute * 60))


def is_stale(calendar: str, timeframe: Timeframe, last_bar_time: int, now: datetime) -> bool:
    """Return whether two or more scheduled bars have closed since the bar that opened at `last_bar_time`."""
    cutoff = _get_stale_cutoff(calendar, timeframe, int(now.timestamp()) // 60)
    return bool(last_bar_time + timeframe.seconds < cutoff)
