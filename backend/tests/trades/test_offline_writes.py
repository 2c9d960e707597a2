"""A write that arrives late is dated by its `savedAt`."""

from datetime import datetime

import pytest

PLANNED_TRADE = {"status": "planned", "exit": None, "openedAt": None, "closedAt": None, "stop": "95"}
OPEN_TRADE = {"exit": None, "closedAt": None, "stop": "95"}


def move_stop(client, trade, saved_at):
    return client.patch(f"/trades/{trade['id']}", json={"stop": "98", "savedAt": saved_at}).json()


def test_planned_trade_links_to_a_trade_opened_before_it_arrived(add_trade, list_trades):
    add_trade(openedAt="2026-03-02T14:30:00Z")

    add_trade(**PLANNED_TRADE, savedAt="2026-03-02T14:00:00Z")

    assert [(trade["plannedAt"], trade["stop"]) for trade in list_trades()] == [
        ("2026-03-02T14:00:00Z", "95")
    ]


def test_future_saved_time_counts_as_now(runtime, add_trade):
    trade = add_trade(**PLANNED_TRADE, savedAt="2099-01-01T00:00:00Z")

    with runtime.open_context() as context:
        assert datetime.fromisoformat(trade["openedAt"]) == context.now


@pytest.mark.parametrize(
    ("saved_at", "expected_time"),
    [("2026-03-02T15:00:00Z", "2026-03-02T15:00:00Z"), ("2026-03-01T00:00:00Z", "2026-03-02T14:30:00Z")],
)
def test_stop_change_has_its_saved_time_or_the_later_entry_time(
    pro_client, add_trade, saved_at, expected_time
):
    trade = move_stop(pro_client, add_trade(**OPEN_TRADE), saved_at)

    assert [change["changedAt"] for change in trade["stopChanges"]] == [expected_time]


def test_stop_moved_before_the_close_keeps_the_initial_risk(pro_client, add_trade):
    trade = move_stop(pro_client, add_trade(stop="95"), "2026-03-02T15:00:00Z")

    assert (trade["stop"], trade["initialRisk"]) == ("98", "50")
