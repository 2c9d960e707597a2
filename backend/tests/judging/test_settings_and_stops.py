import pytest

from app.engines.market.types import Timeframe
from tests.judging.builders import create_plan, create_trade, get_states, send_request
from tests.support.market import store_closes

RISK_RULE = {"key": "maxRiskPerTrade"}
AMOUNT_RULE = RISK_RULE | {"params": {"unit": "amount", "value": 400}}


def change_currency_as_the_app_does(client, currency, account_size):
    send_request(client, "PATCH", "/account", {"baseCurrency": currency})
    send_request(client, "PATCH", "/account", {"accountSize": account_size})


def test_new_base_currency_converts_the_account_size_of_past_trades(client, runtime):
    store_closes(runtime, "USDJPY", Timeframe.ONE_DAY, [150] * 10)
    send_request(client, "PATCH", "/account", {"accountSize": "10000"})
    create_plan(client, RISK_RULE)
    trade_id = create_trade(client, stop="90")

    change_currency_as_the_app_does(client, "JPY", "1000")

    assert get_states(client, trade_id) == {"maxRiskPerTrade": "followed"}


@pytest.mark.parametrize(("unit", "value", "expected_value"), [("amount", 400, 60000), ("percent", 2, 2)])
def test_new_base_currency_converts_only_a_limit_set_as_an_amount(
    client, runtime, unit, value, expected_value
):
    store_closes(runtime, "USDJPY", Timeframe.ONE_DAY, [150] * 10)
    plan_id = create_plan(client, RISK_RULE | {"params": {"unit": unit, "value": value}})

    send_request(client, "PATCH", "/account", {"baseCurrency": "JPY"})

    rules = client.get(f"/plans/{plan_id}").json()["rules"]
    assert [float(rule["params"]["value"]) for rule in rules if rule["enabled"]] == [expected_value]


def test_new_base_currency_converts_the_version_that_judges_a_past_trade(client, runtime):
    store_closes(runtime, "USDJPY", Timeframe.ONE_DAY, [150] * 10)
    plan_id = create_plan(client, AMOUNT_RULE)
    trade_id = create_trade(client, stop="90")
    send_request(client, "PATCH", f"/plans/{plan_id}", {"rules": [RISK_RULE]})

    send_request(client, "PATCH", "/account", {"baseCurrency": "JPY"})

    assert get_states(client, trade_id) == {"maxRiskPerTrade": "followed"}


def test_past_trades_take_the_next_account_size_where_no_rate_converts_theirs(client):
    send_request(client, "PATCH", "/account", {"accountSize": "10000"})
    create_plan(client, RISK_RULE)
    trade_id = create_trade(client, currency="JPY", qty="1000", stop="90")

    change_currency_as_the_app_does(client, "JPY", "1500000")

    assert get_states(client, trade_id) == {"maxRiskPerTrade": "followed"}


def test_entry_that_averages_down_to_the_stop_leaves_reward_risk_open(client):
    create_plan(client, {"key": "minRewardRisk"})
    trade_id = create_trade(client, pnl=None, stop="95", target="115")
    fill = {"externalId": "add", "isEntry": True, "qty": "10", "price": "90"}

    send_request(client, "POST", f"/trades/{trade_id}/fills", fill | {"executedAt": "2026-03-04T14:55:00Z"})

    assert get_states(client, trade_id) == {"minRewardRisk": "open"}
