"""Fires the alerts that have a local time. `Alert.due_at` is the only state, so a restart loses nothing."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update

from app.core.jobs import Job
from app.core.runtime import Context
from app.engines.alerts.types import AlertType
from app.engines.wording.figures import format_day
from app.features.accounts.models import User
from app.features.alerts.arming import get_schedule
from app.features.alerts.briefing import build_briefing
from app.features.alerts.models import Alert
from app.features.alerts.results import build_weekly_review
from app.features.inbox.service import Message, deliver_messages, is_delivered
from app.features.market.service import get_asset, list_earnings_dates

FIRE_SCHEDULED_JOB = Job("alerts.fire_scheduled", interval=timedelta(seconds=15))

# After an outage, an occurrence older than this is skipped.
_MAX_DELAYS = {
    AlertType.BRIEFING: timedelta(hours=6),
    AlertType.EARNINGS: timedelta(days=1),
    AlertType.WEEKLY_REVIEW: timedelta(weeks=1),
}
_RETRY_DELAY = timedelta(minutes=5)


def _build_due_criterion(context: Context) -> ColumnElement[bool]:
    return and_(Alert.type.in_(_MAX_DELAYS), Alert.due_at <= context.now)


def list_due_alert_ids(context: Context, limit: int) -> list[UUID]:
    query = select(Alert.id).where(_build_due_criterion(context)).order_by(Alert.due_at).limit(limit)
    return list(context.session.scalars(query))


def _build_earnings_notice(
    context: Context, user: User, symbol: str, day: date, deduplication_key: str
) -> Message | None:
    earnings_day = day + timedelta(days=1)
    if earnings_day not in list_earnings_dates(context, [symbol]).get(symbol, []):
        return None
    asset = get_asset(symbol)
    return Message(
        user,
        AlertType.EARNINGS,
        deduplication_key,
        title=f"{asset.display_symbol} earnings on {earnings_day:%A}",
        body=f"{asset.name} is due to report earnings on {format_day(earnings_day, day)}.",
        symbol=symbol,
    )


def _build_message(context: Context, user: User, alert: Alert, day: date) -> Message | None:
    deduplication_key = f"{alert.type}:{alert.symbol or ''}:{day}"
    # Checked first because building a weekly review stores a review.
    if is_delivered(context, user, deduplication_key):
        return None
    if alert.symbol is not None:
        return _build_earnings_notice(context, user, alert.symbol, day, deduplication_key)
    build = build_briefing if alert.type is AlertType.BRIEFING else build_weekly_review
    return build(context, user, day, deduplication_key)


def fire_scheduled_alert(context: Context, alert_id: UUID) -> None:
    """Deliver the latest occurrence and schedule the next, unless another worker has or is doing so."""
    query = select(Alert).where(Alert.id == alert_id, _build_due_criterion(context))
    alert = context.session.scalar(query.with_for_update(skip_locked=True))
    if alert is None:
        return
    user = context.session.get_one(User, alert.user_id)
    schedule = get_schedule(alert, user)
    day = schedule.get_last_day(context.now)
    is_timely = context.now - schedule.get_instant(day) <= _MAX_DELAYS[alert.type]
    if is_timely and (message := _build_message(context, user, alert, day)):
        deliver_messages(context, [message])
        alert.last_fired_at = context.now
    alert.due_at = schedule.get_next_instant(context.now)


def postpone_alert(context: Context, alert_id: UUID) -> None:
    statement = update(Alert).where(Alert.id == alert_id, _build_due_criterion(context))
    context.session.execute(statement.values(due_at=context.now + _RETRY_DELAY))
