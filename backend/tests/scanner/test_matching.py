from datetime import date, timedelta

import numpy as np
import pytest
from hypothesis import given, settings, strategies

from app.data.assets import list_assets
from app.engines.indicators.evaluator import DATA_GAPS, NO_GAP, evaluate_condition, find_gaps
from app.engines.indicators.screening import tabulate_conditions
from app.engines.market.types import BarBatch, Timeframe
from app.engines.positions.types import Side
from app.engines.rules.templates import TEMPLATES
from app.features.market.bar_store import store_bars
from benchmarks.scan_baseline import find_matches
from dev.databases import delete_redis_keys
from tests.indicators.builders import (
    FIRST_TIME,
    HOUR,
    PRICE,
    build_condition,
    build_history,
    build_line,
    draw_condition,
    generate_bars,
)
from tests.scanner.scans import ABOVE_AVERAGE, FALLING, RISING, list_matches, run_scan, save_conditions
from tests.support.market import build_series, store_earnings_date, store_series


def test_match_carries_its_price_and_the_values_behind_it(pro_scanner, store_hourly):
    store_hourly("AAPL", RISING)

    (match,) = run_scan(pro_scanner)["matches"]

    assert (match["price"], match["measuredValues"], match["limitValues"]) == (17, [17], [14])
    assert match["sparkline"] == RISING


def test_most_recently_matched_asset_comes_first(pro_scanner, store_hourly):
    store_hourly("BTCUSDT", [10, 11, 12, 13, 14, 15])
    store_hourly("ETHUSDT", [10, 11, 12, 13, 9, 8])
    store_hourly("SOLUSDT", [15, 14, 13, 12, 11, 20])

    assert list_matches(run_scan(pro_scanner)) == [
        ("SOLUSDT", "long"),
        ("ETHUSDT", "short"),
        ("BTCUSDT", "long"),
    ]


def test_funnel_counts_the_survivors_of_each_condition(pro_client, store_hourly):
    save_conditions(pro_client, [ABOVE_AVERAGE, build_condition(PRICE, "above", 15)])
    store_hourly("AAPL", RISING)
    store_hourly("MSFT", [1, 2, 3])
    store_hourly("NVDA", FALLING)

    result = run_scan(pro_client)

    assert [[step["assetCount"] for step in plan["funnel"]] for plan in result["plans"]] == [[2, 1], [1, 0]]
    assert result["combinedFunnel"] == [
        {"sentence": "1h close above/below SMA 3", "assetCount": 3},
        {"sentence": "1h close above 15", "assetCount": 1},
    ]


def test_unusable_series_are_skipped_by_reason_and_never_matched(pro_client, store_hourly, clock):
    save_conditions(pro_client, [build_condition(build_line("mfi"), "above", 0)])
    store_hourly("AAPL", range(10, 40))
    store_hourly("MSFT", range(10, 40), end=clock.now - timedelta(days=2))
    store_hourly("NVDA", RISING)
    store_hourly("KO", [10] * 30)
    store_hourly("EURUSD", range(10, 40), volume=0)

    result = run_scan(pro_client)

    skipped = {group["reason"]: group["symbols"] for group in result["skipped"]}
    assert len(skipped.pop("missingBars")) == len(list_assets()) - 5
    assert skipped == {
        "staleBars": ["MSFT"],
        "shortHistory": ["NVDA"],
        "flatPrices": ["KO"],
        "noVolume": ["EUR/USD"],
    }
    assert (result["checkedAssetCount"], result["skippedAssetCount"]) == (1, len(list_assets()) - 1)
    assert {match["symbol"] for match in result["matches"]} == {"AAPL"}


def test_cached_result_goes_stale_by_the_asset_calendar(pro_scanner, store_hourly, clock):
    clock.advance(days=3)
    store_hourly("AAPL", RISING)
    store_hourly("BTCUSDT", RISING)
    assert run_scan(pro_scanner)["checkedAssetCount"] == 2

    clock.advance(hours=2)

    assert list_matches(run_scan(pro_scanner)) == [("AAPL", "long")]


def test_bar_is_used_only_once_it_has_closed(pro_scanner, store_hourly, clock):
    store_hourly("BTCUSDT", [*RISING, 5], end=clock.now + timedelta(hours=1))
    clock.advance(minutes=59)
    assert list_matches(run_scan(pro_scanner)) == [("BTCUSDT", "long")]

    clock.advance(minutes=1)

    assert list_matches(run_scan(pro_scanner)) == [("BTCUSDT", "short")]


def test_earnings_blackout_excludes_only_a_known_date_within_it(pro_client, store_hourly, runtime):
    save_conditions(pro_client, optional_keys=["earningsBlackout"])
    for symbol in ("AAPL", "MSFT", "NVDA", "KO"):
        store_hourly(symbol, RISING)
    store_earnings_date(runtime, "AAPL", date(2026, 3, 5))
    store_earnings_date(runtime, "MSFT", date(2026, 3, 6))
    store_earnings_date(runtime, "KO", date(2026, 3, 3))

    assert {match["symbol"] for match in run_scan(pro_client)["matches"]} == {"MSFT", "NVDA", "KO"}


def test_broken_hour_rule_is_listed_once_and_removes_no_match(pro_client, store_hourly, clock):
    clock.advance(days=3)
    save_conditions(pro_client, optional_keys=["tradingDays", "stopRequired"])
    store_hourly("BTCUSDT", RISING)

    result = run_scan(pro_client)

    assert [(rule["ruleId"], rule["state"]) for rule in result["accountRules"]] == [("tradingDays", "broken")]
    assert result["matchCount"] == 1


@given(condition=draw_condition(), seed=strategies.integers(0, 1000), bar_count=strategies.integers(0, 200))
def test_scanner_and_planner_evaluations_agree(condition, seed, bar_count):
    history = build_history(generate_bars(seed, bar_count))
    now = FIRST_TIME + HOUR * bar_count

    (table,) = tabulate_conditions([condition], [history])
    (expected,) = evaluate_condition(condition, history, np.array([now]))

    if expected.reason:
        assert DATA_GAPS[find_gaps(table, now)[0]] is expected.reason
    else:
        assert find_gaps(table, now)[0] == NO_GAP
        assert (table["met_bar_count"][0] > 0, table["measured"][0], table["limit"][0]) == expected[:3]


def store_random_market(runtime, assets, template, seed):
    """Store random walks whose last bars swing widely, so that every template matches some."""
    random = np.random.default_rng(seed)
    batches = []
    for timeframe in {condition.timeframe for condition in TEMPLATES[template].long_conditions}:
        for asset in assets:
            returns = random.normal(0, 0.01, 210)
            returns[-3:] = random.choice([-1, 1]) * np.array([-0.07, 0.03, random.normal(0, 0.05)])
            series = build_series(asset.symbol, timeframe, 100 * np.exp(returns.cumsum()), runtime.clock.now)
            batches.append(BarBatch(asset, timeframe, series))
    with runtime.open_context() as context:
        store_bars(context, batches)
    return batches


@pytest.mark.parametrize("template", TEMPLATES)
def test_matches_equal_the_naive_scan_after_corrections_and_an_emptied_cache(template, pro_client, runtime):
    pro_client.put("/scan/setup", json={"template": template})
    assets = list_assets()[::45]
    plans = {side: TEMPLATES[template].list_conditions(side) for side in Side}
    all_matches = set()

    def assert_matches_equal_naive_scan():
        with runtime.engine.connect() as connection:
            expected = find_matches(connection, [asset.symbol for asset in assets], plans, runtime.clock.now)
        assert set(list_matches(run_scan(pro_client))) == expected
        all_matches.update(expected)

    @settings(max_examples=3)
    @given(seed=strategies.integers(0, 1000), factor=strategies.sampled_from([0.8, 1.25]))
    def check_market(seed, factor):
        batches = store_random_market(runtime, assets, template, seed)
        assert_matches_equal_naive_scan()
        for batch in [batch for batch in batches if batch.timeframe is Timeframe.ONE_HOUR][:4]:
            corrected = build_series(
                batch.asset.symbol, "1h", batch.series.close[-1:] * factor, runtime.clock.now
            )
            store_series(runtime, batch.asset.symbol, "1h", corrected)
        assert_matches_equal_naive_scan()
        delete_redis_keys(runtime.settings)
        assert_matches_equal_naive_scan()

    check_market()
    assert {direction for _, direction in all_matches} == {"long", "short"}
