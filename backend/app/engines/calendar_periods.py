"""Days and weeks in a user's time zone, as UTC instants. Weeks start on Monday."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, timezone).astimezone(UTC)


def get_monday(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_next_day_start(instant: datetime, timezone: ZoneInfo) -> datetime:
    return get_day_start(get_local_date(instant, timezone) + timedelta(days=1), timezone)


def get_next_week_start(instant: datetime, timezone: ZoneInfo) -> datetime:
    return get_day_start(get_monday(get_local_date(instant, timezone)) + timedelta(weeks=1), timezone)
