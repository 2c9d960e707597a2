from datetime import date

import pytest

from app.engines.market.types import EarningsRecord
from app.features.accounts.models import User
from app.features.accounts.service import change_tier
from app.features.accounts.tiers import Tier
from app.features.market.news_store import store_earnings_dates
from tests.judging.builders import CLOSE_ABOVE_SMA, create_plan, create_trade, get_results, get_states
from tests.support.market import store_closes

DURING_RISE = "2026-02-27 12:00"
DURING_FALL = "2026-03-03 15:45"


@pytest.fixture(autouse=True)
def store_rise_and_fall(runtime):
    """The price rises until Monday's close, and falls through Tuesday's seven bars."""
    store_closes(runtime, "AAPL", "1h", [*range(100, 200), *range(190, 120, -10)])


@pytest.fixture
def set_tier(runtime, user):
    def set_tier(tier):
        with runtime.open_context() as context:
            change_tier(context, context.session.get_one(User, user.id), tier)

    return set_tier


def create_setup_trade(client, opened, **fields):
    return create_trade(client, opened, setupPlanId=create_plan(client, CLOSE_ABOVE_SMA), **fields)


@pytest.mark.parametrize(("opened", "expected"), [(DURING_RISE, "followed"), (DURING_FALL, "broken")])
def test_condition_is_judged_on_the_bars_closed_at_entry(pro_client, opened, expected):
    assert get_states(pro_client, create_setup_trade(pro_client, opened)) == {"entry1": expected}


def test_condition_is_open_without_bars(pro_client):
    trade_id = create_setup_trade(pro_client, DURING_RISE, symbol="MSFT")

    assert get_results(pro_client, trade_id)["entry1"]["reason"] == "noBars"


def test_condition_is_judged_when_its_bars_arrive(pro_client, runtime, run_jobs):
    trade_id = create_setup_trade(pro_client, DURING_RISE, symbol="MSFT")

    store_closes(runtime, "MSFT", "1h", range(100, 200))
    run_jobs()

    assert get_states(pro_client, trade_id) == {"entry1": "followed"}


def test_earnings_rule_is_judged_when_the_date_arrives(client, runtime, run_jobs):
    create_plan(client, {"key": "earningsBlackout"})
    trade_id = create_trade(client)

    with runtime.open_context() as context:
        store_earnings_dates(context, [EarningsRecord("AAPL", date(2026, 3, 5))])
    run_jobs()

    assert get_states(client, trade_id) == {"earningsBlackout": "broken"}


def test_default_plan_does_not_apply_its_conditions(pro_client):
    create_plan(pro_client, CLOSE_ABOVE_SMA)

    assert get_states(pro_client, create_trade(pro_client, DURING_FALL)) == {}


def test_free_tier_does_not_judge_conditions(client):
    assert get_states(client, create_setup_trade(client, DURING_FALL)) == {}


def test_upgrade_judges_the_conditions_of_past_trades(client, set_tier):
    trade_id = create_setup_trade(client, DURING_FALL)

    set_tier(Tier.PRO)

    assert get_states(client, trade_id) == {"entry1": "broken"}


def test_condition_results_survive_a_downgrade(client, set_tier):
    set_tier(Tier.PRO)
    trade_id = create_setup_trade(client, DURING_FALL)
    results = get_results(client, trade_id)

    set_tier(Tier.FREE)
    create_trade(client, DURING_RISE)

    assert get_results(client, trade_id) == results


def test_rule_test_judges_a_condition_on_trades_of_its_direction(client):
    create_trade(client, DURING_RISE)
    create_trade(client, DURING_FALL)
    create_trade(client, DURING_FALL, side="short")

    result = client.post("/rules/test", json={"rule": CLOSE_ABOVE_SMA, "direction": "long"}).json()

    assert [result[state]["count"] for state in ("followed", "broken", "open")] == [1, 1, 0]
