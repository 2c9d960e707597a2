"""Daily and weekly recurrences at a local time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.engines.calendar_periods import get_local_date, get_monday


@dataclass(frozen=True)
class Schedule:
    """Occurs every day, or every Monday if `is_weekly`."""

    local_time: time
    timezone: ZoneInfo
    is_weekly: bool

    def get_instant(self, day: date) -> datetime:
        """A skipped local time moves forward by the gap, and a repeated one is its first instance."""
        return datetime.combine(day, self.local_time, self.timezone).astimezone(UTC)

    def get_last_day(self, now: datetime) -> date:
        """Return the local date of the latest occurrence at or before `now`."""
        today = get_local_date(now, self.timezone)
        day = get_monday(today) if self.is_weekly else today
        while self.get_instant(day) > now:
            day -= self._period
        return day

    def get_next_instant(self, now: datetime) -> datetime:
        return self.get_instant(self.get_last_day(now) + self._period)

    def list_next_days(self, now: datetime, horizon: timedelta) -> list[date]:
        last_day = self.get_last_day(now)
        return [last_day + self._period * count for count in range(1, horizon // self._period + 1)]

    @property
    def _period(self) -> timedelta:
        return timedelta(days=7 if self.is_weekly else 1)
