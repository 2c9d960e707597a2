"""The clock starts on Wednesday 4 March 2026. New York's clocks change on 8 March and 1 November."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.engines.alerts.schedule import Schedule
from app.features.accounts.tiers import Tier
from app.features.alerts import scheduled
from app.features.alerts.tasks import fire_scheduled_alerts
from tests.alerts.support import list_items, list_titles, run_scheduler, set_tier, update_alert
from tests.judging.builders import create_trade, send_request
from tests.support.clock import START_TIME
from tests.support.market import store_closes, store_earnings_date, store_headline


def list_times(client, alert_type):
    return [item["createdAt"][:16] for item in list_items(client, alert_type)]


def create_earnings_alert(client):
    send_request(client, "POST", "/alerts", {"type": "earnings", "symbol": "AAPL"})


@given(
    st.sampled_from(["America/New_York", "Europe/London", "Australia/Lord_Howe", "America/Nuuk"]),
    st.times(),
    st.integers(0, 365 * 24 * 60).map(lambda minutes: START_TIME + timedelta(minutes=minutes)),
    st.booleans(),
)
def test_now_lies_between_the_last_and_the_next_occurrence(zone_name, local_time, now, is_weekly):
    schedule = Schedule(local_time.replace(fold=0), ZoneInfo(zone_name), is_weekly)
    assert schedule.get_instant(schedule.get_last_day(now)) <= now < schedule.get_next_instant(now)


def test_skipped_local_time_moves_forward_by_the_gap():
    schedule = Schedule(time(2, 30), ZoneInfo("America/New_York"), is_weekly=False)
    assert schedule.get_instant(date(2026, 3, 8)) == datetime(2026, 3, 8, 7, 30, tzinfo=UTC)


def test_briefing_keeps_its_local_time_when_daylight_saving_starts(runtime, pro_client):
    times = ["12:00", "12:59", "13:00", "13:01"]
    run_scheduler(runtime, *(f"2026-03-07T{utc_time}" for utc_time in times))
    run_scheduler(runtime, *(f"2026-03-08T{utc_time}" for utc_time in ["11:59", *times]))
    assert list_times(pro_client, "briefing") == ["2026-03-07T13:00", "2026-03-08T12:00"]


def test_briefing_fires_once_in_a_repeated_hour(runtime, clock, pro_user, create_client):
    clock.now = datetime(2026, 11, 1, tzinfo=UTC)
    client = create_client(pro_user)
    update_alert(client, "briefing", localTime="01:30")
    run_scheduler(runtime, "2026-11-01T05:30", "2026-11-01T06:30", "2026-11-02T05:30", "2026-11-02T06:30")
    assert list_times(client, "briefing") == ["2026-11-01T05:30", "2026-11-02T06:30"]


def test_restart_after_days_sends_only_the_latest_briefing(runtime, pro_client):
    run_scheduler(runtime, "2026-03-07T14:00", "2026-03-07T14:01")
    assert list_titles(pro_client, "briefing") == ["Briefing for Sat 7 Mar"]


def test_briefing_over_six_hours_late_is_skipped(runtime, pro_client):
    run_scheduler(runtime, "2026-03-05T19:01")
    assert list_items(pro_client, "briefing") == []


def test_concurrent_schedulers_send_one_briefing(runtime, clock, pro_client):
    clock.advance(hours=22)
    with ThreadPoolExecutor(3) as executor:
        list(executor.map(fire_scheduled_alerts, [runtime] * 3))
    assert len(list_items(pro_client, "briefing")) == 1


def test_later_time_does_not_repeat_the_days_briefing(runtime, pro_client):
    run_scheduler(runtime, "2026-03-05T13:00")
    update_alert(pro_client, "briefing", localTime="09:00")
    run_scheduler(runtime, "2026-03-05T14:00")
    assert list_times(pro_client, "briefing") == ["2026-03-05T13:00"]


def test_briefing_follows_a_new_time_zone(runtime, pro_client):
    send_request(pro_client, "PATCH", "/account", {"timezone": "Asia/Tokyo"})
    run_scheduler(runtime, "2026-03-04T22:59", "2026-03-04T23:00")
    assert list_times(pro_client, "briefing") == ["2026-03-04T23:00"]


def test_upgrade_sends_nothing_that_was_due_during_the_downgrade(runtime, pro_user, pro_client):
    set_tier(runtime, pro_user, Tier.FREE)
    run_scheduler(runtime, "2026-03-09T13:30")
    set_tier(runtime, pro_user, Tier.PRO)
    run_scheduler(runtime, "2026-03-09T13:31", "2026-03-10T12:00")
    assert [item["title"] for item in pro_client.get("/inbox").json()["items"]] == ["Briefing for Tue 10 Mar"]


def test_failed_briefing_is_retried(runtime, pro_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(scheduled, "build_briefing", lambda *_: 1 / 0)
        run_scheduler(runtime, "2026-03-05T13:00")
    run_scheduler(runtime, "2026-03-05T13:05")
    assert list_times(pro_client, "briefing") == ["2026-03-05T13:05"]


def test_briefing_states_the_largest_move_earnings_and_yesterday(runtime, clock, pro_client):
    for symbol, close in (("AAPL", 101), ("MSFT", 97)):
        store_closes(runtime, symbol, "1d", [100, close], end=clock.now + timedelta(hours=12))
        send_request(pro_client, "POST", "/watchlist", {"symbol": symbol})
    store_earnings_date(runtime, "AAPL", date(2026, 3, 10))
    create_trade(pro_client, pnl=-25)
    run_scheduler(runtime, "2026-03-05T13:00")
    [item] = list_items(pro_client, "briefing")
    assert pro_client.get(f"/inbox/{item['id']}/briefing").json()["summary"] == (
        "Largest watchlist move: MSFT 97.00 (−3.00%). Next earnings: AAPL on Tue 10 Mar. "
        "Yesterday: 1 closed trade, −$25, score 100."
    )


def test_briefing_leaves_out_a_headline_with_a_price_target(runtime, pro_client):
    for title in ("Nvidia opens a lab", "Citi lifts Nvidia price target to $250"):
        store_headline(runtime, "NVDA", title)
    run_scheduler(runtime, "2026-03-05T13:00")
    [item] = list_items(pro_client, "briefing")
    headlines = pro_client.get(f"/inbox/{item['id']}/briefing").json()["headlines"]
    assert [headline["title"] for headline in headlines] == ["Nvidia opens a lab"]


def test_earnings_alert_fires_once_on_the_day_before(runtime, pro_client):
    store_earnings_date(runtime, "AAPL", date(2026, 3, 9))
    create_earnings_alert(pro_client)
    run_scheduler(runtime, "2026-03-07T14:00", "2026-03-08T12:59", "2026-03-08T13:00", "2026-03-09T13:00")
    assert list_times(pro_client, "earnings") == ["2026-03-08T13:00"]


def test_earnings_alert_created_late_on_the_day_before_fires(runtime, pro_client):
    store_earnings_date(runtime, "AAPL", date(2026, 3, 5))
    create_earnings_alert(pro_client)
    run_scheduler(runtime, "2026-03-04T15:01")
    assert list_titles(pro_client, "earnings") == ["AAPL earnings on Thursday"]


def test_weekly_review_without_trades_shows_no_sample_figures(runtime, pro_client):
    run_scheduler(runtime, "2026-03-09T12:59", "2026-03-09T13:00", "2026-03-10T13:00")
    [item] = list_items(pro_client, "weeklyReview")
    assert (item["createdAt"], item["title"], item["body"]) == (
        "2026-03-09T13:00:00Z",
        "Your week, 2 Mar to 8 Mar",
        "You closed no trades.",
    )


@pytest.mark.parametrize(("trade_count", "has_review"), [(2, False), (20, True)])
def test_weekly_review_links_a_review_from_20_trades(runtime, pro_client, trade_count, has_review):
    for index in range(trade_count):
        create_trade(pro_client, opened=f"09:{30 + index}")
    run_scheduler(runtime, "2026-03-09T13:00")
    [item] = list_items(pro_client, "weeklyReview")
    assert item["body"].startswith(f"{trade_count} closed trades, +${trade_count * 10}")
    assert (item["reviewId"] is not None) == has_review


def test_reminders_list_the_coming_firings(runtime, pro_client):
    store_earnings_date(runtime, "AAPL", date(2026, 3, 9))
    create_earnings_alert(pro_client)
    reminders = pro_client.get("/alerts").json()["reminders"]
    assert [(reminder["time"][5:16], reminder["title"]) for reminder in reminders[2:7]] == [
        ("03-07T13:00", "Your morning briefing"),
        ("03-08T12:00", "Your morning briefing"),
        ("03-08T13:00", "AAPL earnings"),
        ("03-09T12:00", "Your morning briefing"),
        ("03-09T13:00", "Your week in review"),
    ]
