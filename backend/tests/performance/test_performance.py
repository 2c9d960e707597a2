from decimal import Decimal

import pytest

from tests.judging.builders import create_plan, create_trade

STOP_REQUIRED = {"key": "stopRequired", "params": {}}


def get_performance(client, **params):
    return client.get("/performance", params=params).raise_for_status().json()


def add_trades(client, *results):
    return [create_trade(client, f"09:{30 + 2 * index}", pnl) for index, pnl in enumerate(results)]


def add_trade_closed_at(client, closed_at):
    return create_trade(client, openedAt=closed_at, closedAt=closed_at)


def test_acceptance_8_one_manual_trade_replaces_the_sample(client):
    sample = get_performance(client)
    assert sample["isSample"] is True
    assert sample["tradeCount"] > 0

    create_trade(client, pnl=25)

    performance = get_performance(client)
    assert (performance["isSample"], performance["netPnl"]) == (False, "25")


def test_acceptance_9_fomo_tag_shows_in_the_table_and_costs_five_points(client):
    trade_id = create_trade(client)
    score = get_performance(client)["score"]

    client.patch(f"/trades/{trade_id}", json={"tag": "fomo"})

    performance = get_performance(client)
    assert [(row["key"], row["tradeCount"]) for row in performance["byTag"]] == [("fomo", 1)]
    assert performance["score"] == score - 5


def test_headline_figures(client):
    add_trades(client, 100, -40, 0, -30, 60)

    performance = get_performance(client)

    assert performance["netPnl"] == "90"
    assert performance["winRate"] == 0.4
    assert performance["profitFactor"] == pytest.approx(160 / 70)
    assert performance["maxDrawdown"] == "70"
    assert performance["expectancy"] == "18"


def test_range_without_trades_has_no_score_and_counts_the_others(client):
    add_trade_closed_at(client, "2026-02-02T15:00:00Z")

    performance = get_performance(client)

    assert (performance["score"], performance["winRate"], performance["outsideTradeCount"]) == (None, None, 1)


def test_profit_factor_is_null_without_a_loss(client):
    add_trades(client, 10)

    assert get_performance(client)["profitFactor"] is None


def test_first_trade_loss_is_a_drawdown_from_zero(client):
    add_trades(client, -50, 80)

    assert get_performance(client)["maxDrawdown"] == "50"


def test_average_r_leaves_out_trades_without_a_stop(client):
    create_trade(client, pnl=20, stop="99")
    create_trade(client, pnl=500)

    assert get_performance(client)["averageR"] == 2


def test_score_is_the_share_of_followed_rules(client):
    create_plan(client, STOP_REQUIRED)
    for stop in ("99", "99", None):
        create_trade(client, stop=stop)

    assert get_performance(client)["score"] == 67


def test_score_does_not_fall_below_zero(client):
    create_plan(client, STOP_REQUIRED)
    create_trade(client, tag="revenge")

    assert get_performance(client)["score"] == 0


def test_broken_rule_has_its_trades_and_leaves_the_compliant_curve(client):
    create_plan(client, STOP_REQUIRED)
    create_trade(client, "09:30", 70, stop="99")
    create_trade(client, "09:40", -20)

    performance = get_performance(client)

    assert [(row["key"], row["netPnl"]) for row in performance["byBrokenRule"]] == [("stopRequired", "-20")]
    assert [(point["netPnl"], point["compliantPnl"]) for point in performance["curve"]] == [
        ("70", "70"),
        ("50", "70"),
    ]


@pytest.mark.parametrize(("params", "expected"), [({}, ("USD", "10")), ({"currency": "EUR"}, ("EUR", "7"))])
def test_currencies_without_a_rate_are_shown_one_at_a_time(client, params, expected):
    create_trade(client, pnl=10)
    create_trade(client, pnl=7, currency="EUR")

    performance = get_performance(client, **params)

    assert (performance["currency"], performance["netPnl"]) == expected
    assert performance["currencies"] == ["EUR", "USD"]


def test_usdt_counts_as_usd(client):
    create_trade(client, pnl=10)
    create_trade(client, pnl=7, symbol="BTCUSDT")

    assert get_performance(client)["netPnl"] == "17"


@pytest.mark.parametrize(
    ("timezone", "expected_day"), [("Pacific/Kiritimati", "2026-03-04"), ("Pacific/Pago_Pago", "2026-03-02")]
)
def test_calendar_uses_the_time_zone_of_the_user(create_client, create_user, timezone, expected_day):
    client = create_client(create_user(timezone=timezone))
    add_trade_closed_at(client, "2026-03-03T10:30:00Z")

    assert [day["day"] for day in get_performance(client)["calendar"]] == [expected_day]


def test_today_starts_at_local_midnight(client):
    add_trade_closed_at(client, "2026-03-04T04:59:59Z")
    add_trade_closed_at(client, "2026-03-04T05:00:00Z")

    assert get_performance(client, range="today")["tradeCount"] == 1


def test_long_range_has_a_score_for_each_week(pro_client):
    add_trade_closed_at(pro_client, "2026-02-24T15:00:00Z")
    create_trade(pro_client, tag="fomo")

    assert get_performance(pro_client, range="all")["weeklyScores"] == [
        {"monday": "2026-02-23", "score": 100},
        {"monday": "2026-03-02", "score": 95},
    ]


def test_partial_exit_of_an_open_trade_stays_beside_the_net_pnl(client):
    trade_id = create_trade(client, pnl=None)
    fill = {
        "externalId": "1",
        "isEntry": False,
        "qty": "4",
        "price": "105",
        "executedAt": "2026-03-04T14:50:00Z",
    }
    client.post(f"/trades/{trade_id}/fills", json=fill).raise_for_status()

    performance = get_performance(client)

    assert (performance["netPnl"], Decimal(performance["openRealizedPnl"])) == ("0", 20)


def test_free_tier_computes_the_week_on_more_than_30_trades(client):
    for _ in range(31):
        create_trade(client)

    assert get_performance(client)["tradeCount"] == 31


@pytest.mark.parametrize(
    "params",
    [{"range": "month"}, {"range": "year"}, {"range": "all"}, {"from": "2026-03-01", "to": "2026-03-04"}],
)
def test_free_tier_is_limited_to_today_and_this_week(client, params):
    assert client.get("/performance", params=params).status_code == 402


@pytest.mark.parametrize("params", [{"from": "2026-03-04", "to": "2026-03-01"}, {"from": "2026-03-04"}])
def test_impossible_custom_range_is_refused(pro_client, params):
    assert pro_client.get("/performance", params=params).status_code == 422


def test_trades_of_another_user_are_not_counted(client, pro_client):
    create_trade(pro_client, pnl=99)
    create_trade(client, pnl=1)

    assert get_performance(client)["netPnl"] == "1"
