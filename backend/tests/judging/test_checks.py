from decimal import Decimal

from app.engines.positions.types import InstrumentKind
from app.features.judging.checks import HypotheticalTrade, check_current_rules, check_hypothetical_trade
from app.features.plans.service import find_default_plan
from tests.judging.builders import CLOSE_ABOVE_SMA, build_amount_rule, create_plan, create_trade

TRADE = HypotheticalTrade(
    "AAPL", InstrumentKind.EQUITY, Decimal(10), Decimal(100), Decimal(95), risk=Decimal(50)
)


def list_states(results):
    return [(result.key, result.state) for result in results]


def test_hypothetical_trade_is_checked_against_the_journal(client, runtime, user):
    create_plan(client, build_amount_rule("maxRiskPerTrade", 50), {"key": "cooldownAfterLoss"})
    create_trade(client, "09:50", pnl=-10)

    with runtime.open_context() as context:
        results = check_hypothetical_trade(context, user, TRADE, None)

    assert list_states(results) == [("maxRiskPerTrade", "followed"), ("cooldownAfterLoss", "broken")]


def test_current_rules_are_those_about_the_account_and_the_hour(client, runtime, user):
    create_plan(
        client, CLOSE_ABOVE_SMA, {"key": "stopRequired"}, {"key": "tradingDays", "params": {"days": [1]}}
    )

    with runtime.open_context() as context:
        results = check_current_rules(context, user, find_default_plan(context, user))

    assert list_states(results) == [("tradingDays", "broken")]


def test_usage_shows_todays_and_this_weeks_limits(client):
    limits = [build_amount_rule("dailyLossLimit", 100), build_amount_rule("weeklyLossLimit", 500)]
    create_plan(client, *limits, {"key": "maxTradesPerDay"}, {"key": "stopRequired"})
    create_trade(client, "2026-02-27 10:00", pnl=-400)
    create_trade(client, "2026-03-02 10:00", pnl=-170)
    create_trade(client, "09:40", pnl=-80)

    limits = client.get("/rules/usage").json()["limits"]

    assert [(limit["detail"], limit["fraction"]) for limit in limits] == [
        ("$80 of $100", 0.8),
        ("$250 of $500", 0.5),
        ("1 of 5", 0.2),
    ]


def test_usage_asks_for_the_account_size(client):
    create_plan(client, {"key": "dailyLossLimit"})

    usage = client.get("/rules/usage").json()

    assert (usage["limits"], usage["needsAccountSize"]) == ([], True)


def test_usage_is_empty_without_a_plan(client):
    assert client.get("/rules/usage").json()["limits"] == []
