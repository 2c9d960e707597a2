"""Sets the columns that decide when an alert fires next."""

from collections.abc import Sequence
from datetime import time

from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.alerts.crossing import has_reached
from app.engines.alerts.schedule import Schedule
from app.engines.alerts.types import AlertType
from app.features.accounts.models import User
from app.features.alerts.models import Alert
from app.features.market.quotes import list_quotes


def get_schedule(alert: Alert, user: User) -> Schedule:
    assert alert.local_time is not None
    return Schedule(time.fromisoformat(alert.local_time), user.zone, alert.type is AlertType.WEEKLY_REVIEW)


def disarm_alert(alert: Alert) -> None:
    alert.armed_at = alert.watched_direction = alert.due_at = alert.crossing_price = None


def rearm_alerts(context: Context, user: User, alerts: Sequence[Alert]) -> None:
    """Start the active `alerts` from now if the tier has alerts, and stop the others."""
    symbols = {alert.symbol for alert in alerts if alert.symbol is not None}
    assets = [asset for symbol in symbols if (asset := find_asset(symbol))]
    prices = {quote.symbol: quote.price for quote in list_quotes(context, assets)}
    for alert in alerts:
        disarm_alert(alert)
        if not (alert.active and user.limits.has_alerts):
            continue
        alert.armed_at = context.now
        if alert.local_time is not None:
            alert.due_at = get_schedule(alert, user).get_next_instant(context.now)
        if alert.symbol and alert.direction and alert.threshold:
            price = prices.get(alert.symbol)
            is_beyond = price is not None and has_reached(price, alert.direction, alert.threshold)
            alert.watched_direction = alert.direction.opposite if is_beyond else alert.direction
