"""Price alerts. The feed's transaction records a crossing, and a job delivers it."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, text

from app.core.jobs import Job
from app.core.runtime import Context
from app.engines.alerts.crossing import PricePath, find_crossing
from app.engines.alerts.types import AlertType, PriceDirection
from app.engines.market.types import convert_to_datetime
from app.engines.wording.figures import format_day, format_price
from app.features.accounts.models import User
from app.features.alerts.arming import disarm_alert
from app.features.alerts.models import Alert
from app.features.inbox.service import Message, deliver_messages
from app.features.market.service import get_asset

DELIVER_CROSSINGS_JOB = Job("alerts.deliver_crossings", interval=timedelta(minutes=1))

_DELIVERY_BATCH_SIZE = 200

# Two index range scans per path, so an alert that no price reached is never read.
_LOCK_REACHED_ALERTS = text("""
    SELECT id, symbol, direction, threshold, watched_direction, armed_at FROM alerts
    WHERE watched_direction IS NOT NULL AND id = ANY(ARRAY(
        SELECT reached.id
        FROM unnest(
            CAST(:symbols AS text[]), CAST(:highs AS float8[]), CAST(:lows AS float8[]),
            CAST(:last_starts AS timestamptz[])
        ) AS path (symbol, high, low, last_start), LATERAL (
            SELECT id, armed_at FROM alerts
            WHERE symbol = path.symbol AND watched_direction = 'above' AND threshold <= path.high
            UNION ALL
            SELECT id, armed_at FROM alerts
            WHERE symbol = path.symbol AND watched_direction = 'below' AND threshold >= path.low
        ) AS reached
        WHERE reached.armed_at <= path.last_start
    ))
    ORDER BY id FOR UPDATE
""")
_UPDATE_STATES = text("""
    UPDATE alerts
    SET watched_direction = state.watched_direction, armed_at = state.armed_at, due_at = state.due_at,
        crossing_price = state.crossing_price
    FROM unnest(
        CAST(:id AS uuid[]), CAST(:watched_direction AS text[]), CAST(:armed_at AS timestamptz[]),
        CAST(:due_at AS timestamptz[]), CAST(:crossing_price AS float8[])
    ) AS state (id, watched_direction, armed_at, due_at, crossing_price)
    WHERE alerts.id = state.id
""")


class _ReachedAlert(NamedTuple):
    id: UUID
    symbol: str
    direction: str
    threshold: float
    watched_direction: str
    armed_at: datetime


class _AlertState(NamedTuple):
    id: UUID
    watched_direction: str | None
    armed_at: datetime
    due_at: datetime | None = None
    crossing_price: float | None = None


def _advance_alert(alert: _ReachedAlert, paths: Sequence[PricePath]) -> _AlertState:
    direction = PriceDirection(alert.direction)
    state = _AlertState(alert.id, alert.watched_direction, alert.armed_at)
    for path in paths:
        if state.watched_direction != direction:
            price_return = find_crossing(
                path, direction.opposite, alert.threshold, state.armed_at, is_strict=True
            )
            if price_return is None:
                continue
            state = _AlertState(alert.id, direction.value, price_return.time)
        if crossing := find_crossing(path, direction, alert.threshold, state.armed_at):
            return _AlertState(alert.id, None, state.armed_at, crossing.time, crossing.price)
    return state


def record_crossings(context: Context, paths: Sequence[PricePath]) -> None:
    rows = context.session.execute(
        _LOCK_REACHED_ALERTS,
        {
            "symbols": [path.symbol for path in paths],
            "highs": [float(path.highs.max()) for path in paths],
            "lows": [float(path.lows.min()) for path in paths],
            "last_starts": [convert_to_datetime(path.start_times[-1]) for path in paths],
        },
    )
    paths_by_symbol = defaultdict(list)
    for path in paths:
        paths_by_symbol[path.symbol].append(path)
    states = [
        _advance_alert(alert, paths_by_symbol[alert.symbol]) for alert in map(_ReachedAlert._make, rows)
    ]
    if states:
        columns = map(list, zip(*states, strict=True))
        context.session.execute(_UPDATE_STATES, dict(zip(_AlertState._fields, columns, strict=True)))
    if any(state.due_at for state in states):
        context.enqueue_job(DELIVER_CROSSINGS_JOB)


def _describe_crossing(context: Context, alert: Alert, user: User) -> Message:
    if (
        alert.symbol is None
        or alert.threshold is None
        or alert.due_at is None
        or alert.crossing_price is None
    ):
        raise ValueError(f"alert {alert.id} has no recorded crossing")
    asset = get_asset(alert.symbol)
    threshold_decimals = -int(Decimal(str(alert.threshold)).normalize().as_tuple().exponent)
    decimals = max(asset.price_precision, threshold_decimals)
    verb = "rose" if alert.direction is PriceDirection.ABOVE else "fell"
    local_time = alert.due_at.astimezone(user.zone)
    return Message(
        user,
        AlertType.PRICE,
        f"price:{alert.id}:{alert.armed_at}",
        title=f"{asset.display_symbol} {verb} to {format_price(alert.threshold, decimals)}",
        body=f"{asset.name} traded at {format_price(alert.crossing_price, decimals)} {asset.currency} "
        f"by {local_time:%H:%M} on {format_day(local_time.date(), context.now.date())}.",
        symbol=asset.symbol,
    )


def deliver_crossings(context: Context) -> None:
    """Deliver one batch of recorded crossings and turn their alerts off. A full batch enqueues the next."""
    rows = context.session.execute(
        select(Alert, User)
        .join(User)
        .where(Alert.type == AlertType.PRICE, Alert.due_at.is_not(None))
        .order_by(Alert.due_at)
        .limit(_DELIVERY_BATCH_SIZE)
        .with_for_update(of=Alert, skip_locked=True)
    ).all()
    deliver_messages(context, [_describe_crossing(context, alert, user) for alert, user in rows])
    for alert, _user in rows:
        alert.active, alert.last_fired_at = False, context.now
        disarm_alert(alert)
    if len(rows) == _DELIVERY_BATCH_SIZE:
        context.enqueue_job(DELIVER_CROSSINGS_JOB)
