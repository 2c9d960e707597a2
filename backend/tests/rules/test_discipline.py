import pytest

from app.engines.rules.facts import Stage
from tests.rules.builders import build_open_trade, build_trade, get_outcome, parse_time


def build_results(*pnls):
    return [build_trade(f"10:{2 * index:02}", pnl=pnl) for index, pnl in enumerate(pnls)]


@pytest.mark.parametrize(("earlier_count", "expected"), [(0, "followed"), (4, "followed"), (5, "broken")])
def test_max_trades_per_day(earlier_count, expected):
    assert get_outcome("maxTradesPerDay", build_trade(), *build_results(*[1] * earlier_count)) == expected


def test_later_entries_do_not_count_against_a_trade():
    assert get_outcome("maxTradesPerDay", build_trade("09:00"), *build_results(*[1] * 9)) == "followed"


@pytest.mark.parametrize(
    ("pnls", "expected"),
    [
        ((), "followed"),
        ((-1, -1), "followed"),
        ((-1, -1, -1), "broken"),
        ((-1, -1, -1, 1), "followed"),
        ((-1, -1, 0, -1), "followed"),
    ],
)
def test_max_consecutive_losses(pnls, expected):
    assert get_outcome("maxConsecutiveLosses", build_trade(), *build_results(*pnls)) == expected


@pytest.mark.parametrize(
    ("closed", "pnl", "expected"),
    [
        ("11:00", -1, "followed"),
        ("11:45", -1, "followed"),
        ("11:45:01", -1, "broken"),
        ("12:00", -1, "broken"),
        ("11:59", 1, "followed"),
        ("12:01", -1, "followed"),
    ],
)
def test_cooldown_after_loss(closed, pnl, expected):
    assert (
        get_outcome("cooldownAfterLoss", build_trade("12:00"), build_trade("10:00", closed, pnl)) == expected
    )


def test_trade_that_closes_at_its_own_entry_does_not_precede_itself():
    assert get_outcome("cooldownAfterLoss", build_trade("12:00", "12:00", pnl=-1)) == "followed"


@pytest.mark.parametrize(
    ("fields", "pnls", "expected"),
    [
        ({"qty": 5}, (-1,), "followed"),
        ({"qty": 10, "position_value": 1010}, (-1,), "followed"),
        ({"qty": 11}, (-1,), "broken"),
        ({"qty": 11}, (-1, 1), "followed"),
        ({"symbol": "F", "qty": 100, "position_value": 1000}, (-1,), "followed"),
        ({"symbol": "NVR", "qty": 1, "position_value": 7000}, (-1,), "broken"),
        ({"symbol": "SAP", "position_value": None}, (-1,), "noExchangeRate"),
    ],
)
def test_no_size_increase_after_loss(fields, pnls, expected):
    assert get_outcome("noSizeIncreaseAfterLoss", build_trade(**fields), *build_results(*pnls)) == expected


@pytest.mark.parametrize(
    ("trade", "expected"),
    [
        (build_trade(), "followed"),
        (build_open_trade(has_averaged_down=True), "broken"),
        (build_open_trade(), "notClosed"),
    ],
)
def test_no_averaging_down(trade, expected):
    assert get_outcome("noAveragingDown", trade) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"planned_at": parse_time("11:00")}, "followed"),
        ({"planned_at": parse_time("12:00")}, "followed"),
        ({"planned_at": parse_time("12:00:01")}, "broken"),
        ({}, "broken"),
        ({"stage": Stage.PLANNED}, "followed"),
        ({"planned_at": parse_time("11:00"), "has_time_of_day": False}, "noTimeOfDay"),
    ],
)
def test_plan_before_entry(fields, expected):
    assert get_outcome("planBeforeEntry", build_open_trade("12:00", **fields)) == expected


@pytest.mark.parametrize(
    "key", ["maxTradesPerDay", "maxConsecutiveLosses", "cooldownAfterLoss", "noSizeIncreaseAfterLoss"]
)
def test_rule_is_open_when_another_trade_of_the_day_has_no_time(key):
    assert (
        get_outcome(key, build_trade(), build_trade("00:00", "00:00", has_time_of_day=False)) == "noTimeOfDay"
    )
