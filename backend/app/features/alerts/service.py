"""A user's list of alerts."""

from uuid import UUID

from sqlalchemy import Select, select

from app.core.errors import InvalidRequestError, NotFoundError, ProRequiredError
from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.alerts.types import AlertType
from app.engines.calendar_periods import get_local_date
from app.engines.market.types import AssetClass
from app.features.accounts.models import User
from app.features.alerts.arming import rearm_alerts
from app.features.alerts.errors import TooManyAlertsError
from app.features.alerts.models import Alert
from app.features.alerts.reminders import list_reminders
from app.features.alerts.schemas import AlertCreate, AlertOverview, AlertSummary, AlertUpdate
from app.features.inbox.service import get_settings
from app.features.market.schemas import AssetSummary
from app.features.market.service import get_asset, list_earnings_dates

MAX_ASSET_ALERT_COUNT = 200

# The alerts of which a user has exactly one, with their default local times.
_ACCOUNT_ALERT_TIMES = {AlertType.RULE: None, AlertType.BRIEFING: "08:00", AlertType.WEEKLY_REVIEW: "09:00"}
_DEFAULT_EARNINGS_TIME = "09:00"


def _select_alerts(user: User) -> Select[Alert]:
    return select(Alert).where(Alert.user_id == user.id)


def _lock_alerts(context: Context, user: User) -> list[Alert]:
    """Lock the user's alerts, and reload `user.tier`, which a concurrent purchase may have changed."""
    acquire_lock(context, "alerts", user.id)
    context.session.flush()
    context.session.refresh(user, ["tier"])
    return list(context.session.scalars(_select_alerts(user).order_by(Alert.id).with_for_update()))


def _lock_alert(context: Context, user: User, alert_id: UUID) -> Alert:
    alert = next((alert for alert in _lock_alerts(context, user) if alert.id == alert_id), None)
    if alert is None:
        raise NotFoundError(f"alert {alert_id} does not exist")
    return alert


def _require_alerts(user: User) -> None:
    if not user.limits.has_alerts:
        raise ProRequiredError(f"tier {user.tier} has no alerts")


def _add_alert(context: Context, user: User, **attributes: object) -> Alert:
    alert = Alert(user_id=user.id, active=True, created_at=context.now, **attributes)
    context.session.add(alert)
    context.session.flush()
    return alert


def describe_alerts(context: Context, user: User) -> AlertOverview:
    alerts = context.session.scalars(_select_alerts(user).order_by(Alert.created_at.desc(), Alert.id)).all()
    symbols = [alert.symbol for alert in alerts if alert.type is AlertType.EARNINGS and alert.symbol]
    earnings_dates = list_earnings_dates(context, symbols)
    today = get_local_date(context.now, user.zone)
    items = []
    for alert in alerts:
        asset = find_asset(alert.symbol) if alert.symbol else None
        dates = earnings_dates.get(asset.symbol, []) if asset and alert.type is AlertType.EARNINGS else []
        items.append(
            AlertSummary(
                id=alert.id,
                type=alert.type,
                asset=AssetSummary.model_validate(asset) if asset else None,
                threshold=alert.threshold,
                direction=alert.direction,
                local_time=alert.local_time,
                active=alert.active,
                is_awaiting_return=alert.watched_direction not in (None, alert.direction),
                last_fired_at=alert.last_fired_at,
                next_earnings_date=next((day for day in dates if day >= today), None),
            )
        )
    return AlertOverview(
        items=items,
        is_email_enabled=get_settings(context, user).is_email_enabled,
        reminders=list_reminders(user, alerts, earnings_dates, context.now),
    )


def create_alert(context: Context, user: User, request: AlertCreate) -> None:
    """Create an alert, or turn on the identical one that exists."""
    alerts = _lock_alerts(context, user)
    _require_alerts(user)
    asset = get_asset(request.symbol)
    is_earnings = request.type is AlertType.EARNINGS
    if is_earnings and asset.asset_class is not AssetClass.STOCK:
        reason = f"symbol {asset.symbol} is not a stock, so it has no earnings"
        raise InvalidRequestError(reason, {"symbol": reason})
    identity = dict(request) | {"symbol": asset.symbol}
    alert = context.session.scalar(_select_alerts(user).filter_by(**identity))
    if alert is not None and alert.active:
        return
    if alert is None:
        if sum(existing.symbol is not None for existing in alerts) >= MAX_ASSET_ALERT_COUNT:
            raise TooManyAlertsError(f"a user has at most {MAX_ASSET_ALERT_COUNT} price and earnings alerts")
        local_time = _DEFAULT_EARNINGS_TIME if is_earnings else None
        alert = _add_alert(context, user, local_time=local_time, **identity)
    alert.active = True
    rearm_alerts(context, user, [alert])
    if is_earnings:
        # The occurrence for tomorrow's earnings may have passed already.
        alert.due_at = context.now


def update_alert(context: Context, user: User, alert_id: UUID, update: AlertUpdate) -> None:
    """A user without Pro may only turn an alert off."""
    alert = _lock_alert(context, user, alert_id)
    if update.active or update.local_time:
        _require_alerts(user)
    if update.local_time and alert.local_time is None:
        reason = f"an alert of type {alert.type} has no localTime"
        raise InvalidRequestError(reason, {"localTime": reason})
    changes = {name: value for name, value in update if value not in (None, getattr(alert, name))}
    for name, value in changes.items():
        setattr(alert, name, value)
    if changes:
        rearm_alerts(context, user, [alert])


def delete_alert(context: Context, user: User, alert_id: UUID) -> None:
    alert = _lock_alert(context, user, alert_id)
    if alert.type in _ACCOUNT_ALERT_TIMES:
        raise InvalidRequestError(f"an alert of type {alert.type} can be turned off but not deleted")
    context.session.delete(alert)


def apply_tier(context: Context, user: User) -> None:
    """Pause or resume the user's alerts. The first upgrade adds the account-wide ones."""
    alerts = _lock_alerts(context, user)
    if user.limits.has_alerts:
        existing_types = {alert.type for alert in alerts}
        for alert_type, local_time in _ACCOUNT_ALERT_TIMES.items():
            if alert_type not in existing_types:
                alerts.append(_add_alert(context, user, type=alert_type, local_time=local_time))
    rearm_alerts(context, user, alerts)


def reschedule_alerts(context: Context, user: User) -> None:
    rearm_alerts(context, user, [alert for alert in _lock_alerts(context, user) if alert.local_time])
