"""The coming firings of scheduled alerts, which the app turns into local notifications."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import date, datetime, timedelta

from app.engines.alerts.types import AlertType
from app.features.accounts.models import User
from app.features.alerts.arming import get_schedule
from app.features.alerts.models import Alert
from app.features.alerts.schemas import Reminder

# iOS keeps 64 pending notifications.
_MAX_REMINDER_COUNT = 60
_HORIZON = timedelta(days=28)

_TEXTS = {
    AlertType.BRIEFING: ("Your morning briefing", "Your watchlist, earnings and limits for today."),
    AlertType.WEEKLY_REVIEW: ("Your week in review", "See how closely you kept to your plan last week."),
}


def _iterate_reminders(
    user: User, alert: Alert, earnings_dates: Mapping[str, list[date]], now: datetime
) -> Iterator[Reminder]:
    schedule = get_schedule(alert, user)
    for day in schedule.list_next_days(now, _HORIZON):
        if alert.symbol is None:
            title, body = _TEXTS[alert.type]
        elif day + timedelta(days=1) in earnings_dates.get(alert.symbol, []):
            title, body = f"{alert.symbol} earnings", f"{alert.symbol} is due to report earnings tomorrow."
        else:
            continue
        yield Reminder(time=schedule.get_instant(day), title=title, body=body)


def list_reminders(
    user: User, alerts: Sequence[Alert], earnings_dates: Mapping[str, list[date]], now: datetime
) -> list[Reminder]:
    reminders = [
        reminder
        for alert in alerts
        if alert.local_time and alert.armed_at
        for reminder in _iterate_reminders(user, alert, earnings_dates, now)
    ]
    return sorted(reminders, key=lambda reminder: (reminder.time, reminder.title))[:_MAX_REMINDER_COUNT]
