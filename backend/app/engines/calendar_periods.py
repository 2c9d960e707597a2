"""Days and weeks in a user's time zone, as UTC instants. Weeks start on Monday."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo, available_timezones

TIMEZONE_NAMES = available_timezones() - {"Factory", "localtime"}

# A date without a time is stored at this time, which falls on that date from UTC-10 to UTC+13.
DATE_ANCHOR_TIME = time(10, 30, tzinfo=UTC)
# An exchange's date lasts from the Sydney open to the end of extended hours in New York.
DATE_SPAN_BEFORE = timedelta(hours=12)
DATE_SPAN_AFTER = timedelta(hours=15)


def is_within_date(instant: datetime, date_anchor: datetime) -> bool:
    """Return whether an exchange may give `instant` the date that `date_anchor` stands for."""
    return date_anchor - DATE_SPAN_BEFORE <= instant <= date_anchor + DATE_SPAN_AFTER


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
