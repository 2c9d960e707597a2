import pytest

from app.engines.rules.facts import MarketFacts
from tests.rules.builders import build_open_trade, build_trade, get_outcome


@pytest.mark.parametrize(
    ("key", "fields", "expected"),
    [
        ("stopRequired", {"has_stop": True, "reports_stops": False}, "followed"),
        ("stopRequired", {"reports_stops": True}, "broken"),
        ("stopRequired", {"reports_stops": False}, "notReported"),
        ("targetRequired", {"target": 110, "reports_stops": False}, "followed"),
        ("targetRequired", {"reports_stops": True}, "broken"),
        ("targetRequired", {"reports_stops": False}, "notReported"),
    ],
)
def test_stop_and_target_required(key, fields, expected):
    assert get_outcome(key, build_trade(**fields)) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"initial_stop": 95, "target": 115}, "followed"),
        ({"initial_stop": 105, "target": 85}, "followed"),
        # In floats this ratio is 1.9999999999999978.
        ({"entry": 1.1, "initial_stop": 1.0, "target": 1.3}, "followed"),
        ({"initial_stop": 95, "target": 109.99}, "broken"),
        ({"initial_stop": 95}, "noTarget"),
        ({"target": 115}, "noStop"),
    ],
)
def test_min_reward_risk(fields, expected):
    assert get_outcome("minRewardRisk", build_trade(**fields)) == expected


@pytest.mark.parametrize(
    ("fields", "atr", "expected"),
    [
        ({"initial_stop": 98}, 2.0, "followed"),
        ({"initial_stop": 99.95}, 0.1, "followed"),
        ({"initial_stop": 99.7}, 0.1, "followed"),
        ({"initial_stop": 99.01}, 2.0, "broken"),
        ({"initial_stop": 106.01}, 2.0, "broken"),
        ({"initial_stop": 98}, None, "noBars"),
        ({"initial_stop": 98}, 0.0, "noBars"),
        ({"initial_stop": 98, "has_time_of_day": False}, 2.0, "noTimeOfDay"),
        ({}, 2.0, "noStop"),
    ],
)
def test_stop_distance(fields, atr, expected):
    assert get_outcome("stopDistanceAtr", build_trade(**fields), market=MarketFacts(atr=atr)) == expected


@pytest.mark.parametrize(
    ("trade", "expected"),
    [
        (build_trade(has_stop=True), "followed"),
        (build_open_trade(has_stop=True, has_widened_stop=True), "broken"),
        (build_open_trade(has_stop=True), "notClosed"),
        (build_trade(), "noStop"),
    ],
)
def test_no_stop_widening(trade, expected):
    assert get_outcome("noStopWidening", trade) == expected


@pytest.mark.parametrize(
    ("trade", "expected"),
    [
        (build_trade(r_multiple=2), "followed"),
        (build_trade(r_multiple=-1.2), "followed"),
        (build_trade(r_multiple=-1.2001), "broken"),
        (build_trade(has_stop=True), "noInitialStop"),
        (build_open_trade(initial_stop=95), "notClosed"),
    ],
)
def test_max_loss_r_multiple(trade, expected):
    assert get_outcome("maxLossRMultiple", trade) == expected
