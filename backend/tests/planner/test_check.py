from decimal import Decimal

import pytest
from hypothesis import given, strategies

from app.engines.positions.types import Side
from app.engines.trade_planning import TradeTerms, compute_figures, compute_max_qty
from tests.support.market import store_closes

LONG_TRADE = {"symbol": "AAPL", "side": "long", "entry": "100", "stop": "95", "target": "115", "qty": "10"}


def request_check(client, **changes):
    return client.post("/planner/check", json=LONG_TRADE | changes)


def get_figures(client, **changes):
    check = request_check(client, **changes).raise_for_status().json()
    return (
        check["rewardRisk"],
        Decimal(check["totalRisk"]),
        Decimal(check["possibleProfit"]),
        check["currency"],
    )


def get_states(client, **changes):
    results = request_check(client, **changes).raise_for_status().json()["ruleResults"]
    return {result["ruleId"]: result["state"] for result in results}


def create_plan(client, direction="long"):
    body = {"name": "Plan", "template": "trendFollowing", "direction": direction}
    return client.post("/plans", json=body).raise_for_status().json()["id"]


@pytest.fixture
def funded_client(create_client, create_user):
    """A Free user with 25,000 USD and a default plan that risks 1% per trade."""
    client = create_client(create_user(account_size=Decimal(25_000)))
    create_plan(client)
    return client


def test_acceptance_4_long_trade_has_reward_risk_3_risk_50_and_profit_150(client):
    assert get_figures(client, fees="0") == (3.0, 50, 150, "USD")


def test_acceptance_5_long_trade_with_its_stop_above_entry_is_refused(client):
    response = request_check(client, stop="105")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["stop"])


def test_short_trade_mirrors_the_figures(client):
    assert get_figures(client, side="short", stop="105", target="85") == (3.0, 50, 150, "USD")


def test_fees_add_to_the_risk_and_lower_the_profit(client):
    assert get_figures(client, fees="2.5") == (3.0, Decimal("52.5"), Decimal("147.5"), "USD")


def test_futures_figures_use_the_multiplier(client):
    assert get_figures(client, symbol="ESM6", qty="2") == (3.0, 500, 1500, "USD")


def test_figures_convert_to_the_base_currency(client, runtime):
    store_closes(runtime, "EURUSD", "1d", [1.25] * 3)

    assert get_figures(client, symbol="DAX") == (3.0, Decimal("62.5"), Decimal("187.5"), "USD")


def test_without_a_rate_figures_keep_their_currency_and_the_risk_rule_is_open(funded_client):
    assert get_figures(funded_client, symbol="DAX") == (3.0, 50, 150, "EUR")
    assert get_states(funded_client, symbol="DAX")["maxRiskPerTrade"] == "open"


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"stop": "100"}, ["stop"]),
        ({"target": "100"}, ["target"]),
        ({"side": "short"}, ["stop", "target"]),
        ({"qty": "0"}, ["qty"]),
        ({"fees": "-1"}, ["fees"]),
        ({"entry": "NaN"}, ["entry"]),
        ({"symbol": " "}, ["symbol"]),
        ({"symbol": "QQZM6"}, ["multiplier"]),
    ],
)
def test_impossible_trade_is_refused_by_field(client, changes, expected_fields):
    response = request_check(client, **changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, expected_fields)


@pytest.mark.parametrize(
    ("changes", "expected_qty"),
    [
        ({}, "50"),
        ({"fees": "0.01"}, "49"),
        ({"symbol": "BTCUSDT", "stop": "97"}, "83.333333"),
        ({"symbol": "MESM6"}, "10"),
    ],
)
def test_size_from_the_risk_rule_rounds_down_and_follows_the_rule(funded_client, changes, expected_qty):
    check = request_check(funded_client, qty=None, **changes).json()

    assert (check["qty"], check["riskRuleQty"]) == (expected_qty, expected_qty)
    assert get_states(funded_client, qty=expected_qty, **changes)["maxRiskPerTrade"] == "followed"


def test_size_is_zero_when_one_contract_exceeds_the_risk_rule(funded_client):
    assert request_check(funded_client, symbol="ESM6", stop="90").json()["riskRuleQty"] == "0"


def test_size_from_the_risk_rule_is_unknown_without_an_account_size(client):
    create_plan(client)

    assert request_check(client).json()["riskRuleQty"] is None


def test_checklist_marks_rules_followed_broken_and_open(funded_client):
    states = get_states(funded_client, qty="51")

    assert (states["stopRequired"], states["maxRiskPerTrade"], states["maxLossRMultiple"]) == (
        "followed",
        "broken",
        "open",
    )


def test_setup_adds_its_entry_conditions_on_the_free_tier(client, runtime):
    store_closes(runtime, "AAPL", "1d", range(100, 300))

    states = get_states(client, setupPlanId=create_plan(client))

    assert (states["entry1"], states["entry2"]) == ("followed", "open")


def test_setup_of_the_other_direction_is_refused(client):
    assert request_check(client, setupPlanId=create_plan(client, "short")).status_code == 422


def test_setup_of_another_user_is_not_found(client, pro_client):
    assert request_check(client, setupPlanId=create_plan(pro_client)).status_code == 404


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [
        ("aapl", ("AAPL", "1", "shares", True)),
        ("EUR/USD", ("EURUSD", "1", "EUR", True)),
        ("ESM6", ("ESM6", "50", "contracts", False)),
    ],
)
def test_instrument_names_its_multiplier_and_unit(client, symbol, expected):
    body = client.get("/planner/instrument", params={"symbol": symbol}).json()

    assert (body["symbol"], body["multiplier"], body["sizeUnit"], body["asset"] is not None) == expected


def test_chart_starts_on_daily_bars_without_hourly_ones(client, runtime):
    store_closes(runtime, "AAPL", "1d", [200] * 20, wick_ratio=0.01)

    body = client.get("/planner/instrument", params={"symbol": "AAPL"}).json()

    assert body["chartStart"] == {"timeframe": "1d", "price": 200, "atr": pytest.approx(4)}


AMOUNTS = strategies.decimals(min_value="0.00001", max_value=1000, places=5)


@given(
    distance=AMOUNTS,
    fees=AMOUNTS,
    rate=AMOUNTS,
    limit=AMOUNTS,
    step=strategies.sampled_from(["1", "0.000001"]),
)
def test_max_qty_is_within_the_limit_and_one_more_step_is_not(distance, fees, rate, limit, step):
    entry = Decimal(2000)
    terms = TradeTerms(Side.LONG, entry, entry - distance, entry + 1, fees, Decimal(5), rate)

    qty = compute_max_qty(terms, limit, Decimal(step))

    assert qty == 0 or compute_figures(terms, qty).total_risk <= limit
    assert compute_figures(terms, qty + Decimal(step)).total_risk > limit
