from decimal import Decimal

from tests.judging.builders import build_amount_rule, create_plan, create_trade, get_results, send_request


def run_rule_test(client, rule):
    return send_request(client, "POST", "/rules/test", {"rule": rule})


def summarize_group(group):
    return group["count"], Decimal(group["pnl"]), group["winRate"]


def test_unsaved_rule_splits_closed_trades_with_their_pnl_and_win_rate(client):
    create_trade(client, pnl=100, stop="95")
    create_trade(client, pnl=-40, stop="96")
    create_trade(client, pnl=-200, stop="80")
    create_trade(client, pnl=30)
    create_trade(client, pnl=None, stop="50")

    result = run_rule_test(client, build_amount_rule("maxRiskPerTrade", 50) | {"enabled": False})

    assert summarize_group(result["followed"]) == (2, 60, 0.5)
    assert summarize_group(result["broken"]) == (1, -200, 0)
    assert summarize_group(result["open"]) == (1, 30, 1)
    assert (result["tradeCount"], result["openReason"]) == (4, "noStop")


def test_empty_journal_has_no_win_rate(client):
    assert summarize_group(run_rule_test(client, {"key": "stopRequired"})["followed"]) == (0, 0, None)


def test_rule_test_stores_nothing(client):
    create_plan(client, build_amount_rule("maxRiskPerTrade", 100))
    trade_id = create_trade(client, stop="95")
    results = get_results(client, trade_id)

    run_rule_test(client, build_amount_rule("maxRiskPerTrade", 1))

    assert get_results(client, trade_id) == results


def test_trade_that_the_rule_cannot_apply_to_is_left_out(client):
    create_trade(client, symbol="BTCUSDT")

    assert run_rule_test(client, {"key": "earningsBlackout"})["tradeCount"] == 0


def test_pnl_without_exchange_rate_is_not_summed(client):
    create_trade(client, pnl=100)
    create_trade(client, pnl=500, symbol="UNLISTED", currency="SEK")

    result = run_rule_test(client, {"key": "stopRequired"})

    assert (Decimal(result["broken"]["pnl"]), result["unconvertedCount"]) == (100, 1)


def test_free_tier_tests_its_visible_trades_against_the_whole_history(client):
    for minute in range(32):
        create_trade(client, f"09:{minute:02}")

    result = run_rule_test(client, {"key": "maxTradesPerDay"})

    assert (result["followed"]["count"], result["broken"]["count"], result["hiddenTradeCount"]) == (3, 27, 2)
