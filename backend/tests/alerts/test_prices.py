from concurrent.futures import ThreadPoolExecutor

import pytest

from app.features.accounts.tiers import Tier
from app.features.alerts import prices
from app.features.alerts.tasks import deliver_crossings
from tests.alerts.support import (
    SYMBOL,
    create_price_alert,
    get_alert,
    list_items,
    list_titles,
    set_tier,
    store_bar,
    store_next_bar,
    store_tick,
    update_alert,
)
from tests.support.market import store_closes


@pytest.fixture(autouse=True)
def store_initial_price(runtime):
    store_bar(runtime, 100)


@pytest.mark.parametrize(
    ("threshold", "direction", "expected_titles"),
    [
        (110, "above", ["BTC/USDT rose to 110.00"]),
        (110.01, "above", []),
        (90, "below", ["BTC/USDT fell to 90.00"]),
        (89.99, "below", []),
        (100.125, "above", ["BTC/USDT rose to 100.125"]),
    ],
)
def test_high_and_low_decide_a_crossing(runtime, pro_client, threshold, direction, expected_titles):
    create_price_alert(pro_client, threshold, direction)
    store_next_bar(runtime, 100, high=110, low=90)
    assert list_titles(pro_client, "price") == expected_titles


def test_alert_fires_once_and_turns_off(runtime, pro_client):
    create_price_alert(pro_client)
    for close in (111, 100, 112):
        store_next_bar(runtime, close)
    [item] = list_items(pro_client, "price")
    assert item["body"] == "Bitcoin traded at 111.00 USDT by 10:05 on 4 Mar."
    assert get_alert(pro_client, "price")["active"] is False


def test_alert_fires_again_after_it_is_turned_on(runtime, pro_client):
    create_price_alert(pro_client)
    store_next_bar(runtime, 100, high=111)
    update_alert(pro_client, "price", active=True)
    store_next_bar(runtime, 111)
    assert len(list_items(pro_client, "price")) == 2


@pytest.mark.parametrize("timeframe", ["5m", "1h", "1d"])
def test_bar_that_opened_before_the_alert_is_ignored(runtime, clock, pro_client, timeframe):
    clock.advance(minutes=2)
    create_price_alert(pro_client)
    clock.advance(minutes={"5m": 3, "1h": 58, "1d": 538}[timeframe])
    store_bar(runtime, 100, high=120, timeframe=timeframe)
    assert list_items(pro_client, "price") == []


def test_old_bars_in_a_batch_with_a_new_bar_are_ignored(runtime, clock, pro_client, run_jobs):
    create_price_alert(pro_client)
    clock.advance(minutes=5)
    store_closes(runtime, SYMBOL, "5m", [120, 100, 100])
    run_jobs()
    assert list_items(pro_client, "price") == []


def test_tick_fires_within_the_bar_of_creation(runtime, clock, pro_client, run_jobs):
    create_price_alert(pro_client)
    clock.advance(seconds=3)
    store_tick(runtime, 110)
    run_jobs()
    assert len(list_items(pro_client, "price")) == 1


def test_concurrent_ticks_and_workers_deliver_once(runtime, pro_client):
    create_price_alert(pro_client)

    def check_and_deliver(price):
        store_tick(runtime, price)
        deliver_crossings(runtime)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(check_and_deliver, range(110, 118)))
    deliver_crossings(runtime)
    assert len(list_items(pro_client, "price")) == 1


def test_periodic_job_delivers_a_crossing_whose_job_was_lost(runtime, pro_client):
    create_price_alert(pro_client)
    store_tick(runtime, 111)
    runtime.job_queue.pending.clear()
    deliver_crossings(runtime)
    assert len(list_items(pro_client, "price")) == 1


def test_crossings_beyond_one_batch_are_delivered(runtime, pro_client, monkeypatch):
    monkeypatch.setattr(prices, "_DELIVERY_BATCH_SIZE", 2)
    for threshold in range(101, 106):
        create_price_alert(pro_client, threshold)
    store_next_bar(runtime, 111)
    assert len(list_items(pro_client, "price")) == 5


def test_crossing_during_a_downgrade_never_fires(runtime, pro_user, pro_client):
    create_price_alert(pro_client)
    set_tier(runtime, pro_user, Tier.FREE)
    store_next_bar(runtime, 115)
    set_tier(runtime, pro_user, Tier.PRO)
    store_next_bar(runtime, 116)
    assert list_items(pro_client, "price") == []
    assert get_alert(pro_client, "price")["isAwaitingReturn"] is True


def test_upgrade_resumes_the_alert(runtime, pro_user, pro_client):
    create_price_alert(pro_client)
    set_tier(runtime, pro_user, Tier.FREE)
    set_tier(runtime, pro_user, Tier.PRO)
    store_next_bar(runtime, 111)
    assert len(list_items(pro_client, "price")) == 1


def test_alert_beyond_its_threshold_fires_on_the_next_crossing(runtime, pro_client):
    create_price_alert(pro_client, 95)
    item_counts = []
    for close in (101, 95, 96, 94, 96):
        store_next_bar(runtime, close)
        item_counts.append(len(list_items(pro_client, "price")))
    assert item_counts == [0, 0, 0, 0, 1]
