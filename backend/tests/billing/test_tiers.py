"""Each line of the Free and the paid list, at the API. Pro starts with a purchase and ends with its expiry.

The alerts' tests cover the briefing, the alerts and the weekly review.
"""

from datetime import timedelta
from decimal import Decimal

import pytest

from app.features.accounts.models import User
from app.features.connections.scheduling import START_DUE_SYNCS
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from tests.billing.stores.app_store import AppStore
from tests.billing.stores.base import PACK, PRO
from tests.judging.builders import CLOSE_ABOVE_SMA, create_plan, create_trade, get_states
from tests.performance.journals import build_round_trip, store_round_trips
from tests.planner.test_check import request_check
from tests.scanner.scans import RISING, run_scan, save_conditions
from tests.scanner.test_tiers import SEVEN_SYMBOLS
from tests.support.clock import START_TIME
from tests.support.market import store_closes, store_headline
from tests.watchlist.test_watchlist import list_symbols, watch_symbols

VENUES = ["binance", "kraken"]


@pytest.fixture
def store(clock):
    return AppStore(clock)


@pytest.fixture
def subscription(buy_product):
    return buy_product(PRO)


@pytest.fixture
def request_report(runtime, client, run_jobs):
    def request_report():
        for timeframe in ("15m", "1h", "1d"):
            store_closes(runtime, "NVDA", timeframe, range(100, 200))
        response = client.post("/reports", data={"question": "", "symbol": "NVDA"})
        run_jobs()
        return response

    return request_report


@pytest.fixture
def seven_matches(runtime, client):
    save_conditions(client)
    for symbol in SEVEN_SYMBOLS:
        store_closes(runtime, symbol, "1h", RISING)


@pytest.fixture
def forty_trades(runtime, user):
    times = [START_TIME - timedelta(days=index + 1) for index in range(40)]
    trips = [build_round_trip(time, time, time + timedelta(minutes=5), Decimal(10)) for time in times]
    store_round_trips(runtime, user, trips)


def connect_broker(client, venue):
    return client.post("/connections", json={"venue": venue, "apiKey": "read-only", "apiSecret": "secret"})


def count_credits(client):
    return client.get("/account").json()["reportCredits"]


def count_trades(client):
    return len(client.get("/trades", params={"limit": 50}).json()["items"])


def get_performance(client, range_name):
    return client.get("/performance", params={"range": range_name})


def list_connections(client):
    return client.get("/connections").json()["items"]


def run_due_syncs(runtime, run_jobs, **duration):
    runtime.clock.advance(**duration)
    runtime.job_queue.enqueue(START_DUE_SYNCS)
    run_jobs()


class TestFree:
    def test_one_report_a_week(self, clock, request_report):
        assert [request_report().is_success, request_report().is_success] == [True, False]

        clock.advance(days=7)

        assert request_report().is_success

    def test_one_scan_a_day(self, client, clock, seven_matches):
        assert [client.post("/scan").status_code for _ in range(2)] == [200, 402]

        clock.advance(days=1)

        assert client.post("/scan").status_code == 200

    def test_plan_from_a_template_checks_a_trade(self, client):
        client.post("/plans", json={"name": "Plan", "template": "trendFollowing", "direction": "long"})

        assert "followed" in {result["state"] for result in request_check(client).json()["ruleResults"]}

    def test_latest_30_trades(self, client, forty_trades):
        assert count_trades(client) == 30

    def test_one_broker(self, client):
        assert [connect_broker(client, venue).status_code for venue in VENUES] == [201, 402]

    @pytest.mark.parametrize(
        ("range_name", "expected"),
        [("today", 200), ("week", 200), ("month", 402), ("year", 402), ("all", 402)],
    )
    def test_performance_and_score_for_today_and_this_week(self, client, forty_trades, range_name, expected):
        assert get_performance(client, range_name).status_code == expected

    def test_watchlist_of_three_assets(self, client):
        responses = watch_symbols(client, SEVEN_SYMBOLS[:4])

        assert (responses[-1].status_code, list_symbols(client)) == (402, SEVEN_SYMBOLS[:3])

    def test_news(self, runtime, client):
        store_headline(runtime, "AAPL", "Apple opens a plant")

        assert [item["title"] for item in client.get("/news").json()["items"]] == ["Apple opens a plant"]

    def test_no_review(self, client, forty_trades):
        assert client.post("/reviews", json={"range": "week"}).status_code == 402

    def test_pack_needs_no_subscription(self, client, buy_product, request_report):
        request_report()

        buy_product(PACK)

        assert request_report().is_success
        assert count_credits(client) == 9


@pytest.mark.usefixtures("subscription")
class TestPro:
    def test_100_reports_a_month_and_unused_ones_carry_over(
        self, client, subscription, request_report, run_due_checks
    ):
        request_report()

        subscription.renew()
        run_due_checks(days=30)

        assert count_credits(client) == 199

    def test_unlimited_scans_with_every_match(self, client, seven_matches):
        assert [len(run_scan(client)["matches"]) for _ in range(3)] == [7, 7, 7]

    def test_indicator_rules_are_checked_on_every_trade(self, runtime, client):
        store_closes(runtime, "AAPL", "1h", range(100, 200))

        trade_id = create_trade(client, setupPlanId=create_plan(client, CLOSE_ABOVE_SMA))

        assert get_states(client, trade_id) == {"entry1": "followed"}

    def test_full_history(self, client, forty_trades):
        assert (count_trades(client), get_performance(client, "all").status_code) == (40, 200)

    def test_up_to_ten_brokers(self, runtime, client, user):
        with runtime.open_context() as context:
            for venue in list(Venue)[-9:]:
                find_or_create_connection(context, context.session.get_one(User, user.id), venue)

        assert [connect_broker(client, venue).status_code for venue in VENUES] == [201, 402]

    def test_brokers_sync_every_15_minutes(self, runtime, client, run_jobs):
        connect_broker(client, "kraken")
        run_jobs()

        run_due_syncs(runtime, run_jobs, minutes=15)

        assert [item["lastSyncAt"] for item in list_connections(client)] == ["2026-03-04T15:15:00Z"]

    def test_review_has_three_focus_points(self, client, forty_trades):
        assert len(client.post("/reviews", json={"range": "all"}).json()["focusPoints"]) == 3


class TestTierChange:
    @pytest.fixture
    def lapsed_subscription(self, client, clock, subscription, forty_trades, send_notification):
        """A user with 40 trades, three connections and five watched assets, whose Pro has expired."""
        for venue in VENUES:
            clock.advance(seconds=1)
            connect_broker(client, venue).raise_for_status()
        watch_symbols(client, SEVEN_SYMBOLS[:5])
        subscription.state = "expired"
        send_notification(subscription)
        return subscription

    def describe_access(self, client):
        return {
            "trade_count": count_trades(client),
            "history_status": get_performance(client, "all").status_code,
            "paused_count": sum(item["isPaused"] for item in list_connections(client)),
            "watched_count": len(list_symbols(client)),
        }

    def test_downgrade_hides_history_and_pauses_extra_connections(self, client, lapsed_subscription):
        expected = {"trade_count": 30, "history_status": 402, "paused_count": 2, "watched_count": 3}
        assert self.describe_access(client) == expected

    def test_upgrade_brings_everything_back(self, client, lapsed_subscription, send_notification):
        lapsed_subscription.renew()
        send_notification(lapsed_subscription)

        expected = {"trade_count": 40, "history_status": 200, "paused_count": 0, "watched_count": 5}
        assert self.describe_access(client) == expected
