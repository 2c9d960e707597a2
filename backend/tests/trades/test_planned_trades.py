import pytest

from tests.support.fills import build_fill

UNTIMED = {"exit": None, "openedAt": None, "closedAt": None}


@pytest.fixture
def planned_trade(add_trade):
    return add_trade(**UNTIMED, status="planned", stop="95", target="115")


def test_first_real_trade_takes_the_planned_stop_and_target(planned_trade, clock, add_trade, list_trades):
    clock.advance(hours=23)

    add_trade(**UNTIMED)

    [trade] = list_trades()
    assert (trade["status"], trade["stop"], trade["target"]) == ("open", "95", "115")
    assert trade["plannedAt"] == planned_trade["openedAt"]


@pytest.mark.usefixtures("planned_trade")
def test_synced_trade_links_too(store_fills, list_trades):
    store_fills(build_fill(49 * 60, 10, 100))

    assert [trade["initialRisk"] for trade in list_trades()] == ["50"]


@pytest.mark.usefixtures("planned_trade")
@pytest.mark.parametrize(("hours", "fields"), [(25, {}), (1, {"side": "short"}), (1, {"symbol": "MSFT"})])
def test_other_trades_do_not_link(clock, add_trade, hours, fields):
    clock.advance(hours=hours)

    assert add_trade(**UNTIMED, **fields)["plannedAt"] is None


@pytest.mark.usefixtures("planned_trade")
def test_unlinking_takes_back_the_stop_and_lists_the_planned_trade(pro_client, add_trade, list_trades):
    trade = pro_client.post(f"/trades/{add_trade(**UNTIMED)['id']}/unlink").json()

    assert (trade["stop"], trade["plannedAt"]) == (None, None)
    assert len(list_trades(status="planned")) == 1


@pytest.mark.usefixtures("planned_trade")
def test_deleting_the_real_trade_lists_the_planned_trade(pro_client, add_trade, list_trades):
    pro_client.delete(f"/trades/{add_trade(**UNTIMED)['id']}")

    assert [trade["status"] for trade in list_trades()] == ["planned"]


def test_edited_planned_trade_stays_planned(pro_client, planned_trade):
    assert pro_client.patch(f"/trades/{planned_trade['id']}", json={"qty": "5"}).json()["status"] == "planned"
