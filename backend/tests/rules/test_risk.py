from decimal import Decimal

import pytest

from app.engines.positions.types import InstrumentKind
from app.engines.rules.facts import Realization, Stage
from tests.rules.builders import build_open_trade, build_trade, get_outcome, judge_trade, parse_time

LOSS_LIMITS = [("dailyLossLimit", 300), ("weeklyLossLimit", 600), ("drawdownLimit", 1000)]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"initial_stop": 95, "risk": 50}, "followed"),
        ({"initial_stop": 90, "risk": 100}, "followed"),
        ({"initial_stop": 90, "risk": 100.01}, "broken"),
        ({}, "noStop"),
        ({"has_stop": True}, "noInitialStop"),
        ({"initial_stop": 95, "risk": None}, "noExchangeRate"),
    ],
)
def test_max_risk_per_trade(fields, expected):
    assert get_outcome("maxRiskPerTrade", build_trade(**fields)) == expected


@pytest.mark.parametrize("key", ["maxRiskPerTrade", "maxPositionSize", *dict(LOSS_LIMITS)])
def test_percent_limit_is_open_without_account_size(key):
    assert get_outcome(key, build_trade(initial_stop=95, risk=50), account_size=None) == "noAccountSize"


def test_amount_limit_needs_no_account_size():
    trade = build_trade(initial_stop=95, risk=50)

    verdict = judge_trade("maxRiskPerTrade", trade, account_size=None, unit="amount", value=40)

    assert verdict == ("broken", 50, 40, None)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"position_value": 1000}, "followed"),
        ({"position_value": 2500}, "followed"),
        ({"position_value": 2500.01}, "broken"),
        ({"position_value": None}, "noExchangeRate"),
        ({"position_value": 100_000, "kind": InstrumentKind.FOREX}, None),
        ({"position_value": 100_000, "kind": InstrumentKind.FUTURE}, None),
    ],
)
def test_max_position_size(fields, expected):
    assert get_outcome("maxPositionSize", build_trade(**fields)) == expected


@pytest.mark.parametrize(("other_count", "expected"), [(0, "followed"), (2, "followed"), (3, "broken")])
def test_max_open_positions(other_count, expected):
    others = [build_open_trade("10:00")] * other_count

    assert get_outcome("maxOpenPositions", build_trade(), *others) == expected


def test_position_closed_at_the_instant_of_entry_is_not_open():
    assert judge_trade("maxOpenPositions", build_trade("12:00"), build_trade("10:00", "12:00")).measured == 1


def test_planned_trade_is_not_an_open_position():
    planned_trade = build_open_trade("10:00", stage=Stage.PLANNED)

    assert judge_trade("maxOpenPositions", build_trade(), planned_trade).measured == 1


@pytest.mark.parametrize(("key", "limit"), LOSS_LIMITS)
@pytest.mark.parametrize(("excess", "expected"), [(-1, "followed"), (0, "followed"), (0.01, "broken")])
def test_loss_limit_counts_the_trade_itself(key, limit, excess, expected):
    trade = build_trade(pnl=-(100 + excess))

    assert get_outcome(key, trade, build_trade("10:00", pnl=100 - limit)) == expected


@pytest.mark.parametrize(("key", "limit"), LOSS_LIMITS)
def test_entry_after_a_loss_limit_was_reached_breaks_it_even_when_it_wins(key, limit):
    verdict = judge_trade(key, build_trade(pnl=500), build_trade("10:00", pnl=-limit))

    assert verdict == ("broken", limit, limit, "limitReachedAtEntry")


@pytest.mark.parametrize("key", dict(LOSS_LIMITS))
def test_loss_limit_is_open_until_the_close(key):
    assert get_outcome(key, build_open_trade()) == "notClosed"


@pytest.mark.parametrize("key", dict(LOSS_LIMITS))
def test_loss_limit_is_open_after_a_result_without_exchange_rate(key):
    assert get_outcome(key, build_trade(), build_trade("10:00", pnl=None)) == "noExchangeRate"


@pytest.mark.parametrize("key", ["maxOpenPositions", *dict(LOSS_LIMITS)])
def test_rule_that_depends_on_order_is_open_without_time_of_day(key):
    assert get_outcome(key, build_trade(pnl=-5000, has_time_of_day=False)) == "noTimeOfDay"


def test_profit_offsets_the_days_loss():
    assert get_outcome("dailyLossLimit", build_trade(pnl=-400), build_trade("10:00", pnl=200)) == "followed"


def test_drawdown_is_measured_from_the_peak():
    others = [build_trade("2026-01-05 10:00", pnl=5000), build_trade("2026-02-05 10:00", pnl=-900)]

    assert judge_trade("drawdownLimit", build_trade(pnl=-200), *others) == ("broken", 1100, 1000, None)


def test_partial_exit_counts_on_its_own_day():
    partial_exit = Realization(parse_time("10:00"), Decimal(-300))
    other = build_open_trade("2026-03-02 10:00", realizations=(partial_exit,))

    assert get_outcome("dailyLossLimit", build_trade(), other) == "broken"


def test_overnight_trade_is_held_against_the_day_of_its_exit():
    trade = build_trade("2026-03-03 15:00", "2026-03-04 11:00", pnl=-200)

    assert get_outcome("dailyLossLimit", trade, build_trade("10:00", pnl=-200)) == "broken"


def test_trade_is_not_blamed_for_a_limit_that_a_concurrent_trade_crossed():
    trade = build_trade("10:00", "12:00", pnl=-10)

    assert get_outcome("dailyLossLimit", trade, build_trade("10:30", pnl=-400)) == "followed"


@pytest.mark.parametrize(("risk", "expected"), [(100, "followed"), (101, "stopExceedsLimit")])
def test_planned_trade_warns_when_its_stop_would_cross_the_limit(risk, expected):
    trade = build_open_trade(stage=Stage.PLANNED, risk=risk)

    assert get_outcome("dailyLossLimit", trade, build_trade("10:00", pnl=-200)) == expected
