from datetime import datetime

from app.core.job_handlers import JOB_HANDLERS
from app.engines.market.types import Tick
from app.features.accounts.service import change_tier, find_user
from app.features.alerts.scheduled import FIRE_SCHEDULED_JOB
from app.features.market.quotes import store_ticks
from tests.judging.builders import send_request
from tests.support.market import build_series, store_series

SYMBOL = "BTCUSDT"


def set_tier(runtime, user, tier):
    with runtime.open_context() as context:
        change_tier(context, find_user(context, user.id), tier)


def create_price_alert(client, threshold=110, direction="above"):
    body = {"type": "price", "symbol": SYMBOL, "threshold": threshold, "direction": direction}
    send_request(client, "POST", "/alerts", body)


def get_alert(client, alert_type):
    [alert] = [item for item in client.get("/alerts").json()["items"] if item["type"] == alert_type]
    return alert


def update_alert(client, alert_type, **changes):
    return client.patch(f"/alerts/{get_alert(client, alert_type)['id']}", json=changes)


def list_items(client, alert_type):
    """Return the inbox items of `alert_type`, oldest first."""
    return [item for item in reversed(client.get("/inbox").json()["items"]) if item["type"] == alert_type]


def list_titles(client, alert_type):
    return [item["title"] for item in list_items(client, alert_type)]


def store_bar(runtime, close, high=None, low=None, timeframe="5m"):
    """Store the last bar that has closed by the test's clock, and run the jobs that follow."""
    series = build_series(SYMBOL, timeframe, [close], runtime.clock.now, wick_ratio=0)
    series.high[0], series.low[0] = high or close, low or close
    store_series(runtime, SYMBOL, timeframe, series)
    runtime.job_queue.run_pending(runtime)


def store_next_bar(runtime, close, **extremes):
    runtime.clock.advance(minutes=5)
    store_bar(runtime, close, **extremes)


def store_tick(runtime, price):
    with runtime.open_context() as context:
        store_ticks(context, [Tick(SYMBOL, price, context.now)], is_simulated=False)


def run_scheduler(runtime, *utc_times):
    for utc_time in utc_times:
        runtime.clock.now = datetime.fromisoformat(f"{utc_time}Z")
        JOB_HANDLERS[FIRE_SCHEDULED_JOB](runtime)
        runtime.job_queue.run_pending(runtime)
