from app.features.accounts.tiers import Tier
from tests.alerts.support import list_items, list_titles, set_tier, update_alert
from tests.judging.builders import build_amount_rule, create_plan, create_trade

ONE_TRADE_A_DAY = {"key": "maxTradesPerDay", "params": {"count": 1}}


def break_trade_count_rule(client):
    create_plan(client, ONE_TRADE_A_DAY)
    create_trade(client, opened="09:40")
    return create_trade(client, opened="09:50")


def test_broken_rule_links_its_trade(pro_client):
    trade_id = break_trade_count_rule(pro_client)
    [item] = list_items(pro_client, "rule")
    assert (item["title"], item["tradeId"]) == ("Rule broken on AAPL", trade_id)


def test_judging_again_does_not_repeat_a_broken_rule(pro_client):
    break_trade_count_rule(pro_client)
    create_trade(pro_client, opened="09:55", symbol="MSFT")
    assert list_titles(pro_client, "rule") == ["Rule broken on AAPL", "Rule broken on MSFT"]


def test_loss_limit_fires_once_from_80_percent(pro_client):
    create_plan(pro_client, build_amount_rule("dailyLossLimit", 100))
    for opened, pnl in (("09:35", -70), ("09:40", -10), ("09:45", -10)):
        create_trade(pro_client, opened=opened, pnl=pnl)
    [item] = list_items(pro_client, "rule")
    assert (item["title"], item["body"]) == (
        "Daily loss limit is 80% used",
        "Your losses stand at $80 of $100.",
    )


def test_rule_alert_that_is_off_sends_nothing(pro_client):
    update_alert(pro_client, "rule", active=False)
    break_trade_count_rule(pro_client)
    assert list_items(pro_client, "rule") == []


def test_rule_broken_during_a_downgrade_never_fires(runtime, pro_user, pro_client):
    set_tier(runtime, pro_user, Tier.FREE)
    break_trade_count_rule(pro_client)
    set_tier(runtime, pro_user, Tier.PRO)
    assert list_items(pro_client, "rule") == []
