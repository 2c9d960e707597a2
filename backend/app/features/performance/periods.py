from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from app.core.errors import ProRequiredError
from app.engines.calendar_periods import get_day_start, get_local_date, get_monday
from app.features.accounts.models import User
from app.features.performance.schemas import PerformanceFilter, PerformanceRange

EARLIEST_DAY = date(1970, 1, 1)


@dataclass(frozen=True)
class Period:
    """Inclusive dates in `timezone`."""

    first_day: date
    last_day: date
    timezone: ZoneInfo

    @property
    def start_at(self) -> datetime:
        return get_day_start(self.first_day, self.timezone)

    @property
    def end_at(self) -> datetime:
        """Exclusive."""
        return get_day_start(self.last_day + timedelta(days=1), self.timezone)


def resolve_period(user: User, filters: PerformanceFilter, now: datetime) -> Period:
    """Return the requested dates, or raise `ProRequiredError` if the user's tier does not include them."""
    today = get_local_date(now, user.zone)
    first_days = {
        PerformanceRange.TODAY: today,
        PerformanceRange.WEEK: get_monday(today),
        PerformanceRange.MONTH: today.replace(day=1),
        PerformanceRange.YEAR: today.replace(month=1, day=1),
        PerformanceRange.ALL: EARLIEST_DAY,
    }
    is_free_range = (
        filters.from_date >= get_monday(today)
        if filters.from_date
        else filters.range in (PerformanceRange.TODAY, PerformanceRange.WEEK)
    )
    if not is_free_range and not user.limits.has_full_performance_history:
        raise ProRequiredError(f"tier {user.tier} shows performance for today and this week")
    return Period(filters.from_date or first_days[filters.range], filters.to_date or today, user.zone)
