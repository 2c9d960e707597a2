"""The opening and closing times of every session of a calendar."""

from dataclasses import dataclass
from functools import cache

import exchange_calendars
import numpy as np
import pandas as pd

from app.engines.market.types import CONTINUOUS_CALENDAR, FOREX_CALENDAR, TimeArray

_FIRST_DATE = "2000-01-01"
_LAST_DATE = "2045-12-31"


@dataclass(frozen=True)
class Schedule:
    """One element per session. A session without a midday break has an empty break at its close."""

    timezone: str
    opens: TimeArray
    break_starts: TimeArray
    break_ends: TimeArray
    closes: TimeArray


def _convert_to_unix_times(instants: "pd.Series[pd.Timestamp] | pd.DatetimeIndex") -> TimeArray:
    return np.asarray(pd.DatetimeIndex(instants).tz_convert(None), "datetime64[s]").astype(np.int64)


def _build_24_hour_schedule(timezone: str, local_closes: pd.DatetimeIndex) -> Schedule:
    closes = _convert_to_unix_times(local_closes.tz_localize(timezone))
    return Schedule(timezone, closes - 24 * 3600, closes, closes, closes)


@cache
def get_schedule(calendar: str) -> Schedule:
    if calendar == CONTINUOUS_CALENDAR:
        return _build_24_hour_schedule("UTC", pd.date_range(_FIRST_DATE, _LAST_DATE))
    if calendar == FOREX_CALENDAR:
        days = pd.date_range(_FIRST_DATE, _LAST_DATE)
        return _build_24_hour_schedule(
            "America/New_York", days[days.day_of_week < 5] + pd.Timedelta(hours=17)
        )
    exchange = exchange_calendars.get_calendar(calendar, start=_FIRST_DATE, end=_LAST_DATE)
    sessions = exchange.schedule
    return Schedule(
        timezone=str(exchange.tz),
        opens=_convert_to_unix_times(sessions["open"]),
        break_starts=_convert_to_unix_times(sessions["break_start"].fillna(sessions["close"])),
        break_ends=_convert_to_unix_times(sessions["break_end"].fillna(sessions["close"])),
        closes=_convert_to_unix_times(sessions["close"]),
    )
