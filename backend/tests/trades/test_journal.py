import pytest

from tests.support.fills import get_time


@pytest.fixture
def free_trades(client, add_trade):
    """40 closed trades of the Free user, oldest first."""
    return [add_trade(client, closedAt=get_time(minute).isoformat()) for minute in range(40)]


def test_acceptance_10_free_user_with_40_trades_sees_the_newest_30(client, free_trades):
    page = client.get("/trades").json()

    assert [trade["id"] for trade in page["items"]] == [trade["id"] for trade in free_trades[:9:-1]]
    assert page["hiddenTradeCount"] == 10


def test_free_limit_holds_for_filters_and_single_trades(client, free_trades):
    oldest_id = free_trades[0]["id"]

    page = client.get("/trades", params={"ids": oldest_id}).json()

    assert (page["items"], page["hiddenTradeCount"]) == ([], 1)
    assert client.get(f"/trades/{oldest_id}").status_code == 402


@pytest.mark.usefixtures("free_trades")
def test_free_user_sees_an_old_open_trade(client, add_trade):
    add_trade(client, exit=None, closedAt=None, openedAt="2025-01-01T00:00:00Z")

    assert len(client.get("/trades").json()["items"]) == 31


def test_pages_list_each_trade_of_one_instant_once(pro_client, add_trade):
    expected_ids = {add_trade()["id"] for _ in range(3)}

    first = pro_client.get("/trades", params={"limit": 2}).json()
    second = pro_client.get("/trades", params={"limit": 2, "cursor": first["nextCursor"]}).json()

    assert sorted(trade["id"] for trade in first["items"] + second["items"]) == sorted(expected_ids)
    assert second["nextCursor"] is None


def test_day_total_includes_trades_on_other_pages(pro_client, add_trade):
    add_trade()
    # 23:30 on the same day in New York.
    add_trade(closedAt="2026-03-03T04:30:00Z", exit="99")

    days = pro_client.get("/trades", params={"limit": 1}).json()["days"]

    assert days == [{"day": "2026-03-02", "tradeCount": 2, "totals": [{"currency": "USD", "amount": "90"}]}]


def test_currencies_without_a_rate_are_not_summed(pro_client, add_trade):
    add_trade()
    add_trade(currency="EUR")

    [day] = pro_client.get("/trades").json()["days"]

    assert day["totals"] == [{"currency": "USD", "amount": "100"}, {"currency": "EUR", "amount": "100"}]


@pytest.mark.parametrize(
    ("params", "expected_symbols"),
    [
        ({"status": "open"}, ["EURUSD"]),
        ({"symbol": "AAPL"}, ["AAPL"]),
        ({"symbol": "AAP"}, []),
        ({"tag": "fomo"}, ["AAPL"]),
        ({"isUntagged": True}, ["EURUSD"]),
        ({"query": "aap"}, ["AAPL"]),
        ({"query": "eur/usd"}, ["EURUSD"]),
        ({"query": "CHASED"}, ["AAPL"]),
        ({"query": "%"}, []),
        ({"from": "2026-03-03"}, ["EURUSD"]),
        ({"to": "2026-03-02"}, ["AAPL"]),
    ],
)
def test_filter_selects_trades(add_trade, list_trades, params, expected_symbols):
    add_trade(tag="fomo", note="Chased the gap")
    add_trade(symbol="EURUSD", exit=None, closedAt=None, openedAt="2026-03-03T15:00:00Z")

    assert [trade["symbol"] for trade in list_trades(**params)] == expected_symbols


@pytest.mark.parametrize("params", [{"hasBrokenRule": True}, {"brokenRuleKey": "stopRequired"}])
def test_broken_rule_filters_select_judged_trades(pro_client, add_trade, list_trades, params):
    pro_client.post("/plans", json={"name": "Plan", "template": "breakout", "direction": "long"})
    add_trade(stop="99")
    without_stop = add_trade()

    assert [(trade["id"], trade["brokenRuleCount"]) for trade in list_trades(**params)] == [
        (without_stop["id"], 1)
    ]


@pytest.mark.parametrize("params", [{"cursor": "x"}, {"ids": "1,2"}, {"limit": 0}])
def test_malformed_parameter_is_refused(pro_client, params):
    assert pro_client.get("/trades", params=params).status_code == 422
