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


def get_exchange_date(calendar: str, instant: datetime) -> date:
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


@lru_cache(maxsize=1024)
def has_scheduled_bar(calendar: str, timeframe: Timeframe, start: datetime, end: datetime) -> bool:
    """Return whether a scheduled bar opens at or after `start` and closes by `end`."""
    return list_bar_times(calendar, timeframe, int(start.timestamp()), int(end.timestamp())).size > 0


def get_stale_times(calendar: str, timeframe: Timeframe, bar_times: TimeArray) -> TimeArray:
    """Return when each of `bar_times` becomes stale: at the close of the second scheduled bar after it."""
    end = int(bar_times.max()) + _MAX_CLOSURE_SECONDS
    scheduled = list_bar_times(calendar, timeframe, int(bar_times.min()), end)
    closes = np.append(get_bar_close_times(calendar, timeframe, scheduled), end)
    next_indexes = np.searchsorted(closes, bar_times + timeframe.seconds, side="right")
    return closes[np.minimum(next_indexes + _STALE_MISSING_BAR_COUNT - 1, len(closes) - 1)]


@lru_cache(maxsize=4096)
def _get_stale_time(calendar: str, timeframe: Timeframe, bar_time: int) -> int:
    return int(get_stale_times(calendar, timeframe, np.array([bar_time]))[0])


def is_stale(calendar: str, timeframe: Timeframe, last_bar_time: int, now: datetime) -> bool:
    return now.timestamp() >= _get_stale_time(calendar, timeframe, last_bar_time)
