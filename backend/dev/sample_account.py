"""Gives a Pro user one of everything through the API, for tests and benchmarks that cover every route."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from typing import Any

import httpx
from PIL import Image

from app.core.runtime import Runtime
from app.engines.market.types import BarBatch, Timeframe
from app.features.accounts.models import User
from app.features.alerts.briefing import build_briefing
from app.features.billing.catalog import PRO_MONTHLY
from app.features.inbox.service import deliver_messages
from app.features.market.bar_store import store_bars
from app.features.market.service import get_asset
from dev.processes import wait_until
from dev.stand_ins.market_feed import SimulatedMarketFeed
from dev.stand_ins.receipts import build_fake_receipt

SAMPLE_SYMBOL = "KO"
SAMPLE_API_KEY = "read-only"
SAMPLE_API_SECRET = "sample-api-secret"
SAMPLE_PLAN = {"name": "Sample plan", "template": "breakout", "direction": "long"}
SAMPLE_TRADE = {"symbol": SAMPLE_SYMBOL, "side": "long", "qty": "10", "entry": "60", "stop": "59"}
SAMPLE_ALERT = {"type": "price", "symbol": SAMPLE_SYMBOL, "threshold": 500, "direction": "above"}
SAMPLE_KEY = {"venue": "kraken", "apiKey": SAMPLE_API_KEY, "apiSecret": SAMPLE_API_SECRET}
# 20 trades, which is enough for a review.
SAMPLE_CSV = b"Time,Symbol,Side,Quantity,Price,Fee\n" + b"".join(
    b"2026-02-17 10:%02d:00,MSFT,Buy,10,400,1\n2026-02-17 10:%02d:30,MSFT,Sell,10,404,1\n" % (minute, minute)
    for minute in range(20)
)


@dataclass(frozen=True)
class SampleAccount:
    created_at: datetime
    plan_id: str
    # Open, and linked to a planned trade.
    trade_id: str
    connection_id: str
    # Still a preview. The account also has a finished import.
    import_id: str
    # Failed, because its image is not a chart. The account also has a finished report.
    report_id: str
    review_id: str
    credit_grant_id: str
    alert_id: str
    briefing_id: str
    # Of a running subscription, and already submitted.
    receipt: dict[str, str]


def store_sample_bars(runtime: Runtime) -> None:
    """Store the bars of `SAMPLE_SYMBOL`, which is far quicker than simulating the whole market."""
    asset, feed = get_asset(SAMPLE_SYMBOL), SimulatedMarketFeed()
    timeframes = (Timeframe.FIVE_MINUTES, Timeframe.FIFTEEN_MINUTES, Timeframe.ONE_HOUR, Timeframe.ONE_DAY)
    with runtime.open_context() as context:
        batches = [
            BarBatch(asset, timeframe, feed.fetch_bars(asset, timeframe, None, context.now))
            for timeframe in timeframes
        ]
        store_bars(context, batches)


def send_json_request(client: httpx.Client, method: str, path: str, **options: Any) -> dict[str, Any]:  # noqa: ANN401
    """Return the response's body, or raise with it if the status is an error."""
    response = client.request(method, path, **options)
    if response.is_error:
        raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
    return dict(response.json())


def create_sample_account(
    runtime: Runtime, user: User, client: httpx.Client, run_jobs: Callable[[], None] = lambda: None
) -> SampleAccount:
    """`client` is signed in as `user`, who has unseen credits. `run_jobs` is needed only without a worker."""

    def create_resource(path: str, **options: Any) -> str:  # noqa: ANN401
        return str(send_json_request(client, "POST", path, **options)["id"])

    def wait_for_status(path: str, expected_status: str) -> None:
        run_jobs()
        wait_until(lambda: send_json_request(client, "GET", path)["status"] == expected_status)

    now = runtime.clock.get_time()
    receipt = {
        "store": "appStore",
        "productId": PRO_MONTHLY.id,
        "receipt": build_fake_receipt(PRO_MONTHLY.id, user.id, now),
    }
    send_json_request(client, "POST", "/billing/purchases", json=receipt)
    account = send_json_request(client, "PATCH", "/account", json={"accountSize": "25000"})
    send_json_request(client, "POST", "/watchlist", json={"symbol": SAMPLE_SYMBOL})
    plan_id = create_resource("/plans", json=SAMPLE_PLAN | {"isScannerPlan": True})
    send_json_request(client, "POST", "/scan")

    create_resource("/trades", json=SAMPLE_TRADE | {"status": "planned", "setupPlanId": plan_id})
    trade_id = create_resource("/trades", json=SAMPLE_TRADE | {"note": "Sample note"})
    times = {"openedAt": (now - timedelta(hours=2)).isoformat(), "closedAt": now.isoformat()}
    create_resource("/trades", json=SAMPLE_TRADE | times | {"exit": "62", "setupPlanId": plan_id})

    connection_id = create_resource("/connections", json=SAMPLE_KEY)
    wait_for_status(f"/connections/{connection_id}", "ok")
    finished_import_id = create_resource("/imports", files={"file": ("trades.csv", SAMPLE_CSV)})
    create_resource(f"/imports/{finished_import_id}/commit")
    wait_for_status(f"/imports/{finished_import_id}", "done")
    import_id = create_resource("/imports", files={"file": ("trades.csv", SAMPLE_CSV)})

    wait_for_status(f"/reports/{create_resource('/reports', data={'symbol': SAMPLE_SYMBOL})}", "done")
    report_id = create_resource("/reports", files={"image": ("blank.png", _encode_blank_image())})
    wait_for_status(f"/reports/{report_id}", "failed")

    alerts = send_json_request(client, "POST", "/alerts", json=SAMPLE_ALERT)["items"]
    client.put("/inbox/settings", json={"isEmailEnabled": False}).raise_for_status()
    with runtime.open_context() as context:
        deliver_messages(context, [build_briefing(context, user, now.date(), "sample")])

    return SampleAccount(
        created_at=now,
        plan_id=plan_id,
        trade_id=trade_id,
        connection_id=connection_id,
        import_id=import_id,
        report_id=report_id,
        review_id=create_resource("/reviews", json={"range": "all"}),
        credit_grant_id=account["unseenCreditGrants"][0]["id"],
        alert_id=next(alert["id"] for alert in alerts if alert["type"] == "price"),
        briefing_id=send_json_request(client, "GET", "/inbox")["items"][0]["id"],
        receipt=receipt,
    )


def _encode_blank_image() -> bytes:
    output = BytesIO()
    Image.new("RGB", (320, 320), "white").save(output, "PNG")
    return output.getvalue()
