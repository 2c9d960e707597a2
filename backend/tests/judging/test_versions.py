import pytest

from tests.judging.builders import build_amount_rule, create_plan, create_trade, get_results, get_states


def set_risk_limit(client, plan_id, amount):
    client.patch(f"/plans/{plan_id}", json={"rules": [build_amount_rule("maxRiskPerTrade", amount)]})


def get_risk_limit(client, trade_id):
    return get_results(client, trade_id)["maxRiskPerTrade"]["limit"]


def rejudge_every_trade(client):
    create_trade(client, "2025-01-06 10:00")


@pytest.fixture
def plan_id(client):
    """A default plan, saved at 10:00, that allows a risk of 100."""
    return create_plan(client, build_amount_rule("maxRiskPerTrade", 100))


@pytest.mark.parametrize(
    "opened", ["10:30", "2026-02-02 10:00"], ids=["under the plan", "older than the plan"]
)
def test_editing_a_rule_leaves_earlier_results_unchanged(client, clock, plan_id, opened):
    clock.advance(hours=1)
    trade_id = create_trade(client, opened, stop="95")
    results = get_results(client, trade_id)

    set_risk_limit(client, plan_id, 10)
    rejudge_every_trade(client)

    assert get_results(client, trade_id) == results


@pytest.mark.parametrize(("opened", "expected_limit"), [("10:59", 100), ("11:00", 10), ("09:00", 10)])
def test_trade_added_later_is_judged_by_the_version_in_force(client, clock, plan_id, opened, expected_limit):
    clock.advance(hours=1)
    set_risk_limit(client, plan_id, 10)
    clock.advance(hours=1)

    assert get_risk_limit(client, create_trade(client, opened, stop="95")) == expected_limit


def test_setup_replaces_the_default_plan(client, plan_id):
    trade_id = create_trade(client, stop="95")

    client.patch(f"/trades/{trade_id}", json={"setupPlanId": create_plan(client, {"key": "targetRequired"})})

    assert get_states(client, trade_id) == {"targetRequired": "broken"}


def test_removing_the_setup_returns_to_the_default_plan(client, plan_id):
    trade_id = create_trade(client, stop="95", setupPlanId=create_plan(client, {"key": "targetRequired"}))

    client.patch(f"/trades/{trade_id}", json={"setupPlanId": None})

    assert get_states(client, trade_id) == {"maxRiskPerTrade": "followed"}


def test_new_default_plan_judges_new_trades_only(client, plan_id):
    old_id = create_trade(client, "09:50", stop="95")
    other_plan_id = create_plan(client, build_amount_rule("maxRiskPerTrade", 10))

    client.patch(f"/plans/{other_plan_id}", json={"isDefault": True})
    new_id = create_trade(client, "09:35", stop="95")

    assert (get_risk_limit(client, old_id), get_risk_limit(client, new_id)) == (100, 10)


def test_results_survive_the_deletion_of_their_plan(client, plan_id):
    trade_id = create_trade(client, stop="95")

    client.delete(f"/plans/{plan_id}")
    rejudge_every_trade(client)

    assert get_risk_limit(client, trade_id) == 100


def test_trade_added_between_plans_is_judged_by_the_next_one(client, plan_id):
    client.delete(f"/plans/{plan_id}")
    trade_id = create_trade(client)

    create_plan(client, {"key": "stopRequired"})

    assert get_states(client, trade_id) == {"stopRequired": "broken"}
