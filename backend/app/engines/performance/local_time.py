"""Labels trades by the user's calendar and clock."""

import calendar
from datetime import date, timedelta
from zoneinfo import ZoneInfo

import numpy as np
import pandas as pd

from app.engines.performance.closed_trades import ClosedTrades, IntArray, Labels

_HOUR_MICROSECONDS = 3600 * 10**6
_EPOCH = date(1970, 1, 1)


def _count_local_hours(instants: IntArray, timezone: ZoneInfo) -> IntArray:
    local_times = pd.DatetimeIndex(instants.view("datetime64[us]"), tz="UTC").tz_convert(timezone)
    return local_times.tz_localize(None).to_numpy().view(np.int64) // _HOUR_MICROSECONDS


def count_local_days(instants: IntArray, timezone: ZoneInfo) -> IntArray:
    """Return each instant's local date as days since 1970-01-01."""
    return _count_local_hours(instants, timezone) // 24


def _get_weekdays(days: IntArray) -> IntArray:
    return (days + _EPOCH.weekday()) % 7


def label_days(days: IntArray) -> Labels:
    codes, distinct_days = pd.factorize(days, sort=True)
    return Labels(codes, [(_EPOCH + timedelta(int(day))).isoformat() for day in distinct_days])


def label_weeks(days: IntArray) -> Labels:
    """Label each day with the date of its Monday."""
    return label_days(days - _get_weekdays(days))


def label_entry_times(trades: ClosedTrades, timezone: ZoneInfo) -> tuple[Labels, Labels]:
    """Return the weekday and the hour of each entry. The label is empty where the source states none."""
    days, hours = np.divmod(_count_local_hours(trades.opened_at, timezone), 24)
    return (
        Labels(np.where(trades.has_entry_date, _get_weekdays(days), 7), [*calendar.day_name, ""]),
        Labels(np.where(trades.has_entry_time, hours, 24), [*(f"{hour:02}:00" for hour in range(24)), ""]),
    )
