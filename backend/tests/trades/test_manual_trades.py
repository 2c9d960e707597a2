from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.engines.positions.types import TradeTag
from tests.trades.conftest import CLOSED_TRADE

OPEN = {"exit": None, "closedAt": None}
EXIT_FILL = {
    "externalId": "a",
    "isEntry": False,
    "qty": "4",
    "price": "105",
    "executedAt": "2026-03-03T15:00:00Z",
}


@pytest.mark.parametrize(
    ("fields", "expected_pnl", "expected_currency"),
    [
        ({"fees": "1.5"}, "98.5", "USD"),
        ({"side": "short"}, "-100", "USD"),
        ({"symbol": "MESM6"}, "500", "USD"),
        ({"symbol": "FDXM 03-26"}, "500", "EUR"),
        ({"symbol": "SPY260417P00540000"}, "10000", "USD"),
        ({"symbol": "usd/jpy", "multiplier": "100000", "qty": "1"}, "1000000", "JPY"),
        ({"symbol": "BTC"}, "100", "USDT"),
        ({"symbol": "ZM"}, "100", "USD"),
    ],
)
def test_pnl_uses_the_symbols_multiplier_and_currency(add_trade, fields, expected_pnl, expected_currency):
    trade = add_trade(**fields)

    assert (trade["pnl"], trade["currency"]) == (expected_pnl, expected_currency)


def test_every_typed_digit_is_kept(add_trade):
    trade = add_trade(qty="999999999999999", entry="0.000000000000000011", exit="0.000000000000000020")

    assert (trade["exit"], trade["pnl"]) == ("0.000000000000000020", "0.008999999999999991")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"qty": "0"}, "qty"),
        ({"entry": "NaN"}, "entry"),
        ({"symbol": " "}, "symbol"),
        ({"closedAt": "2026-03-01T00:00:00Z"}, "closedAt"),
        ({"closedAt": "2030-01-01T00:00:00Z"}, "closedAt"),
        ({"closedAt": None}, "closedAt"),
        ({"exit": None}, "exit"),
        ({"symbol": "QQZZ6"}, "multiplier"),
        ({"stop": "105"}, "stop"),
        ({"target": "90"}, "target"),
        ({"status": "open"}, "status"),
    ],
)
def test_impossible_trade_is_refused_with_its_field(pro_client, fields, expected_field):
    response = pro_client.post("/trades", json=CLOSED_TRADE | fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_repeated_external_id_is_stored_once(add_trade, list_trades):
    assert add_trade(externalId="queued")["id"] == add_trade(externalId="queued")["id"]
    assert len(list_trades()) == 1


def test_r_multiple_divides_pnl_by_the_initial_risk(add_trade):
    assert add_trade(stop="96")["rMultiple"] == "2.5"


@settings(max_examples=15)
@given(tag=st.none() | st.sampled_from(TradeTag), note=st.text(st.characters(codec="utf-8", min_codepoint=1)))
def test_editing_a_tag_or_note_changes_nothing_else(pro_client, add_trade, tag, note):
    trade = add_trade(fees="1.23", stop="97")

    updated = pro_client.patch(f"/trades/{trade['id']}", json={"tag": tag, "note": note}).json()

    assert updated == trade | {"tag": tag, "note": note or None}


def test_editing_a_figure_derives_pnl_again(pro_client, add_trade):
    trade = add_trade(fees="2", stop="95")

    updated = pro_client.patch(f"/trades/{trade['id']}", json={"qty": "20"}).json()

    assert (updated["pnl"], updated["initialRisk"]) == ("198", "100")


def test_editing_the_symbol_takes_its_multiplier(pro_client, add_trade):
    assert pro_client.patch(f"/trades/{add_trade()['id']}", json={"symbol": "MESM6"}).json()["pnl"] == "500"


def test_null_multiplier_takes_the_default_of_the_new_kind(pro_client, add_trade):
    update = {"kind": "option", "multiplier": None}

    assert pro_client.patch(f"/trades/{add_trade()['id']}", json=update).json()["pnl"] == "10000"


def test_simultaneous_requests_with_one_external_id_store_one_trade(add_trade, list_trades):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: add_trade(externalId="queued"), range(4)))

    assert len(list_trades()) == 1


def test_refused_edit_changes_nothing(pro_client, add_trade):
    trade = add_trade(stop="95")

    response = pro_client.patch(f"/trades/{trade['id']}", json={"side": "short"})

    assert response.status_code == 422
    assert pro_client.get(f"/trades/{trade['id']}").json() == trade


def test_moving_the_stop_of_an_open_trade_is_recorded_and_keeps_1r(pro_client, add_trade):
    trade = add_trade(**OPEN, stop="95")

    updated = pro_client.patch(f"/trades/{trade['id']}", json={"stop": "101"}).json()

    assert updated["initialRisk"] == "50"
    assert [(change["previousStop"], change["stop"]) for change in updated["stopChanges"]] == [("95", "101")]


def test_correcting_the_stop_of_a_closed_trade_records_no_change(pro_client, add_trade):
    updated = pro_client.patch(f"/trades/{add_trade(stop='95')['id']}", json={"stop": "90"}).json()

    assert (updated["stop"], updated["initialRisk"], updated["stopChanges"]) == ("90", "100", [])


def test_partial_exit_is_applied_once(pro_client, add_trade):
    url = f"/trades/{add_trade(**OPEN)['id']}/fills"
    pro_client.post(url, json=EXIT_FILL)

    trade = pro_client.post(url, json=EXIT_FILL).json()

    assert (trade["status"], trade["openQty"], trade["realizedPnl"]) == ("open", "6", "20")


def test_exit_of_the_open_quantity_closes_the_trade(pro_client, add_trade):
    trade = pro_client.post(f"/trades/{add_trade(**OPEN)['id']}/fills", json=EXIT_FILL | {"qty": "10"}).json()

    assert (trade["status"], trade["pnl"]) == ("closed", "50")


def test_exit_beyond_the_open_quantity_is_refused(pro_client, add_trade):
    response = pro_client.post(f"/trades/{add_trade(**OPEN)['id']}/fills", json=EXIT_FILL | {"qty": "11"})

    assert list(response.json()["fields"]) == ["qty"]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_trade_of_another_user_is_not_found(client, add_trade, method):
    assert client.request(method, f"/trades/{add_trade()['id']}", json={}).status_code == 404
