import random
from datetime import date, timedelta

import pytest

from app.engines.rules.catalog import RULE_DEFINITIONS
from app.features.accounts.models import User
from app.features.judging import journal
from app.features.judging.events import TRADES_JUDGED
from app.features.judging.service import judge_trades
from tests.judging.builders import (
    build_amount_rule,
    create_plan,
    create_trade,
    get_results,
    get_states,
    send_request,
)
from tests.rules.builders import parse_time
from tests.support.market import store_closes, store_earnings_date

ONE_TRADE_A_DAY = {"key": "maxTradesPerDay", "params": {"count": 1}}


def test_trade_has_no_results_without_a_plan(client):
    assert get_results(client, create_trade(client)) == {}


def test_first_plan_judges_the_existing_trades(client):
    trade_id = create_trade(client)

    create_plan(client, {"key": "stopRequired"})

    assert get_states(client, trade_id) == {"stopRequired": "broken"}


def test_result_holds_the_measured_value_and_the_limit(client):
    create_plan(client, build_amount_rule("maxRiskPerTrade", 50))

    result = get_results(client, create_trade(client, stop="95", fees="2.5"))["maxRiskPerTrade"]

    assert (result["state"], result["measured"], result["limit"]) == ("broken", 52.5, 50)
    assert result["detail"] == "$52.50 at risk; the limit is $50"


def test_risk_uses_the_contract_multiplier(client):
    create_plan(client, build_amount_rule("maxRiskPerTrade", 500))

    trade_id = create_trade(client, symbol="ESH6", qty="1", stop="90")

    assert get_results(client, trade_id)["maxRiskPerTrade"]["measured"] == 500


def test_closing_a_trade_decides_its_open_rules(client):
    create_plan(client, {"key": "maxLossRMultiple"})
    trade_id = create_trade(client, pnl=None, stop="95")
    assert get_states(client, trade_id) == {"maxLossRMultiple": "open"}

    client.patch(f"/trades/{trade_id}", json={"exit": "90", "closedAt": parse_time("09:50").isoformat()})

    assert get_states(client, trade_id) == {"maxLossRMultiple": "broken"}


def test_earlier_trade_rejudges_the_later_ones(client):
    create_plan(client, ONE_TRADE_A_DAY)
    trade_id = create_trade(client, "09:50")

    create_trade(client, "09:35")

    assert get_states(client, trade_id) == {"maxTradesPerDay": "broken"}


def test_deleting_a_trade_rejudges_the_later_ones(client):
    create_plan(client, ONE_TRADE_A_DAY)
    first_id, second_id = create_trade(client, "09:35"), create_trade(client, "09:50")

    client.delete(f"/trades/{first_id}")

    assert get_states(client, second_id) == {"maxTradesPerDay": "followed"}


def test_new_loss_rejudges_an_earlier_entry_that_closed_after_it(client):
    create_plan(client, build_amount_rule("dailyLossLimit", 100))
    trade_id = create_trade(client, "2026-02-10 09:50", pnl=-60, minutes=22 * 24 * 60)

    create_trade(client, "09:35", pnl=-60)

    assert get_states(client, trade_id) == {"dailyLossLimit": "broken"}


def test_partial_exit_of_an_open_trade_counts_towards_the_days_loss(client):
    create_plan(client, build_amount_rule("dailyLossLimit", 100))
    open_id = create_trade(client, "2026-01-05 10:00", pnl=None)
    fill = {"externalId": "a", "isEntry": False, "qty": "5", "price": "80"}
    send_request(
        client, "POST", f"/trades/{open_id}/fills", fill | {"executedAt": parse_time("09:35").isoformat()}
    )

    assert get_results(client, create_trade(client, "09:50"))["dailyLossLimit"]["measured"] == 100


def test_editing_a_stop_rejudges_the_trade(client):
    create_plan(client, {"key": "stopRequired"})
    trade_id = create_trade(client)

    client.patch(f"/trades/{trade_id}", json={"stop": "95"})

    assert get_states(client, trade_id) == {"stopRequired": "followed"}


def test_time_zone_change_moves_the_day_boundary(client):
    create_plan(client, ONE_TRADE_A_DAY)
    create_trade(client, "2026-03-03 09:00")
    trade_id = create_trade(client, "2026-03-03 11:00")

    client.patch("/account", json={"timezone": "Asia/Tokyo"})

    assert get_states(client, trade_id) == {"maxTradesPerDay": "followed"}


def test_first_account_size_decides_percent_limits(client):
    create_plan(client, {"key": "maxRiskPerTrade"})
    trade_id = create_trade(client, stop="95")
    assert get_results(client, trade_id)["maxRiskPerTrade"]["reason"] == "noAccountSize"

    client.patch("/account", json={"accountSize": "10000"})

    assert get_results(client, trade_id)["maxRiskPerTrade"]["limit"] == 100


def test_trade_keeps_the_account_size_that_judged_it(client):
    client.patch("/account", json={"accountSize": "10000"})
    create_plan(client, {"key": "maxRiskPerTrade"})
    trade_id = create_trade(client, "09:50", stop="95")

    client.patch("/account", json={"accountSize": "1000"})
    create_trade(client, "09:35")

    assert get_results(client, trade_id)["maxRiskPerTrade"]["limit"] == 100


def test_stop_distance_reads_the_atr_at_entry(client, runtime):
    # Every bar ranges from 99 to 101.
    store_closes(runtime, "AAPL", "1h", [100] * 300, wick_ratio=0.01)
    create_plan(client, {"key": "stopDistanceAtr"})

    trade_id = create_trade(client, "2026-03-03 12:00", stop="95")

    assert get_results(client, trade_id)["stopDistanceAtr"]["measured"] == 2.5


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [
        ("AAPL", {"sessionBoundaryBuffer": "broken", "earningsBlackout": "broken"}),
        ("MSFT", {"sessionBoundaryBuffer": "broken", "earningsBlackout": "open"}),
        ("SPY", {"sessionBoundaryBuffer": "broken"}),
        ("BTCUSDT", {}),
        ("UNLISTED", {"sessionBoundaryBuffer": "open", "earningsBlackout": "open"}),
    ],
)
def test_market_rules_apply_by_asset(client, runtime, symbol, expected):
    store_earnings_date(runtime, "AAPL", date(2026, 3, 5))
    store_earnings_date(runtime, "MSFT", date(2026, 12, 1))
    create_plan(client, {"key": "sessionBoundaryBuffer"}, {"key": "earningsBlackout"})

    assert get_states(client, create_trade(client, "09:40", symbol=symbol)) == expected


def test_only_a_new_and_recent_breach_is_announced(client, monkeypatch):
    announced_keys = []
    handlers = [lambda _, outcome: announced_keys.extend(rule.result.key for rule in outcome.broken_rules)]
    monkeypatch.setattr(TRADES_JUDGED, "_handlers", handlers)
    create_plan(client, {"key": "stopRequired"})

    create_trade(client, "09:40")
    create_trade(client, "2026-02-02 10:00")

    assert announced_keys == ["stopRequired"]


def test_new_trade_does_not_load_earlier_weeks(client, monkeypatch):
    create_plan(client, build_amount_rule("drawdownLimit", 1000))
    for day in range(5, 15):
        create_trade(client, f"2026-01-{day:02} 10:00", pnl=-20)
    replayed_counts = []
    replay_history = journal.replay_history

    def count_replayed_trades(trades, *arguments):
        replayed_counts.append(len(trades))
        return replay_history(trades, *arguments)

    monkeypatch.setattr(journal, "replay_history", count_replayed_trades)

    trade_id = create_trade(client)

    assert (replayed_counts, get_results(client, trade_id)["drawdownLimit"]["measured"]) == ([2], 200)


@pytest.mark.parametrize("seed", range(3))
def test_judging_each_change_equals_judging_the_whole_journal(create_client, pro_user, runtime, seed):
    generator, client = random.Random(seed), create_client(pro_user)
    client.patch("/account", json={"accountSize": "3000"})
    create_plan(client, *({"key": key} for key in RULE_DEFINITIONS))
    trade_ids = []
    for _ in range(30):
        opened = (
            f"{date(2026, 1, 1) + timedelta(days=4 * generator.randrange(10))} 1{generator.randrange(3)}:00"
        )
        pnl, minutes = generator.choice([None, -90, -50, -20, 60, 120]), generator.choice([0, 50, 60, 23_000])
        trade_ids.append(create_trade(client, opened, pnl, minutes, stop="95"))
        if generator.random() < 0.3:
            send_request(client, "PATCH", f"/trades/{generator.choice(trade_ids)}", {"target": "120"})
        if generator.random() < 0.15:
            client.delete(f"/trades/{trade_ids.pop(generator.randrange(len(trade_ids)))}")
    incremental_trades = client.get("/trades").json()["items"]

    with runtime.open_context() as context:
        judge_trades(context, context.session.get_one(User, pro_user.id))

    assert client.get("/trades").json()["items"] == incremental_trades
