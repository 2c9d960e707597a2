from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import (
    Activity,
    Funding,
    InstrumentKind,
    PositionEffect,
    ReportedStop,
    Side,
    Split,
)
from app.features.trades.activity_service import count_connection_trades, preview_activity
from tests.support.fills import build_fill, build_round_trip, draw_fills, get_time

BUY, SELL = build_fill(0, 10, 100), build_fill(30, -10, 112)
FIRST_BATCH, SECOND_BATCH = uuid4(), uuid4()


def build_reported_stop(minute, stop):
    return ReportedStop(
        "AAPL", InstrumentKind.EQUITY, Side.LONG, stop and Decimal(stop), None, get_time(minute)
    )


@settings(max_examples=25)
@given(fills=draw_fills(), data=st.data())
def test_order_of_arrival_does_not_change_the_journal(store_fills, undo_batch, list_trades, fills, data):
    batch_id = uuid4()
    shuffled = data.draw(st.permutations(fills))
    for index in range(0, len(shuffled), 3):
        store_fills(*shuffled[index : index + 3], batch_id=batch_id)
    trades = list_trades()
    undo_batch(batch_id)

    stored = [
        (trade["side"], Decimal(trade["qty"]), Decimal(trade["fees"]), Decimal(trade["pnl"] or 0))
        for trade in trades
    ]
    positions = group_activity(Activity(fills)).positions
    assert sorted(stored) == sorted((item.side, item.qty, item.fees, item.pnl or 0) for item in positions)


def test_preview_stores_nothing(runtime, pro_user, list_trades):
    with runtime.open_context() as context:
        outcome = preview_activity(context, pro_user, None, Activity([BUY, SELL]), "file")

    assert len(outcome.new_positions) == 1
    assert list_trades() == []


def test_second_import_adds_nothing(store_fills, list_trades):
    store_fills(BUY, SELL)

    outcome = store_fills(BUY, SELL)

    assert (outcome.new_positions, outcome.existing_trade_count) == ([], 1)
    assert len(list_trades()) == 1


def test_identical_fills_of_one_source_both_count(store_fills, list_trades):
    store_fills(BUY)
    store_fills(build_fill(0, 10, 100, key="second"))

    assert list_trades()[0]["qty"] == "20"


def test_fill_of_another_source_matches_by_content(store_fills, list_trades):
    store_fills(BUY)
    store_fills(build_fill(0.01, "10.0", "100.00", key="api-1"), source="api")

    assert list_trades()[0]["qty"] == "10"


def test_stored_fill_matches_only_one_fill_of_another_source(store_fills, list_trades):
    store_fills(BUY)
    for key in ("api-1", "api-1", "api-2"):
        store_fills(build_fill(0, 10, 100, key=key), source="api")

    assert list_trades()[0]["qty"] == "20"


def test_fill_without_a_time_of_day_matches_by_date(store_fills, list_trades):
    store_fills(build_fill(150, 10, 100, has_time_of_day=False))
    store_fills(BUY, source="api")

    assert list_trades()[0]["qty"] == "10"


def test_undo_keeps_fills_that_another_import_holds(store_fills, undo_batch, list_trades):
    store_fills(BUY, SELL, batch_id=FIRST_BATCH)
    store_fills(BUY, batch_id=SECOND_BATCH)

    undo_batch(FIRST_BATCH)

    assert [trade["status"] for trade in list_trades()] == ["open"]


def test_earlier_file_completes_an_orphan_close(runtime, pro_user, connection, store_fills, list_trades):
    close = build_fill(30, -10, 112, effect=PositionEffect.CLOSE)
    assert store_fills(close).orphan_closes == [close]

    store_fills(BUY)

    assert list_trades()[0]["pnl"] == "120"
    with runtime.open_context() as context:
        assert count_connection_trades(context, pro_user)[connection.id].orphan_close_count == 0


def test_annotations_survive_an_earlier_entry(pro_client, store_fills, list_trades):
    store_fills(BUY)
    [trade] = list_trades()
    annotations = {"tag": "fomo", "note": "Chased it", "stop": "95"}
    pro_client.patch(f"/trades/{trade['id']}", json=annotations)

    store_fills(build_fill(-5, 10, 98))

    [updated] = list_trades()
    assert updated.items() >= (annotations | {"id": trade["id"], "qty": "20", "initialRisk": "80"}).items()


def test_merged_trades_keep_both_notes(pro_client, store_fills, list_trades):
    store_fills(BUY, SELL, build_fill(40, 5, 111))
    for trade, note in zip(list_trades(), ("second", "first"), strict=True):
        pro_client.patch(f"/trades/{trade['id']}", json={"note": note})

    store_fills(build_fill(-5, 1, 98))

    assert [trade["note"] for trade in list_trades()] == ["first\n\nsecond"]


def test_split_rescales_the_stop(pro_client, store_fills, list_trades):
    store_fills(BUY)
    pro_client.patch(f"/trades/{list_trades()[0]['id']}", json={"stop": "90"})

    store_fills(splits=[Split("split", "AAPL", get_time(5), Decimal(2))])

    assert list_trades()[0].items() >= {"qty": "20", "stop": "45", "initialRisk": "100"}.items()


def test_late_funding_lowers_a_closed_trades_pnl(store_fills, list_trades):
    store_fills(BUY, SELL)
    store_fills(fundings=[Funding("funding", "AAPL", get_time(10), Decimal(4))])

    assert list_trades()[0]["pnl"] == "116"


def test_import_replaces_a_manual_trade_and_keeps_its_annotations(add_trade, store_fills, list_trades):
    add_trade(tag="revenge", stop="95")

    outcome = store_fills(BUY, SELL)

    [trade] = list_trades()
    assert outcome.replaced_manual_count == 1
    assert (trade["pnl"], trade["tag"], trade["stop"]) == ("120", "revenge", "95")


def test_undo_restores_the_manual_trade(add_trade, store_fills, undo_batch, list_trades):
    add_trade(note="Typed")
    before = list_trades()
    store_fills(BUY, SELL, batch_id=FIRST_BATCH)

    undo_batch(FIRST_BATCH)

    assert list_trades() == before


def test_trade_that_grows_to_a_manual_trades_size_replaces_it(add_trade, store_fills, list_trades):
    add_trade(tag="fomo")
    store_fills(build_fill(0, 4, 100))

    store_fills(build_fill(1, 6, 100))

    assert [(trade["tag"], trade["status"]) for trade in list_trades()] == [("fomo", "open")]


@pytest.mark.parametrize(("keeps_trades", "expected_pnls"), [(False, ["100"]), (True, [None, "120"])])
def test_removing_a_connection_restores_the_manual_trade_unless_trades_are_kept(
    pro_client, connection, add_trade, store_fills, list_trades, keeps_trades, expected_pnls
):
    add_trade()
    store_fills(BUY, SELL, build_fill(40, 3, 100))

    pro_client.delete(f"/connections/{connection.id}", params={"keepTrades": keeps_trades})

    assert [trade["pnl"] for trade in list_trades()] == expected_pnls


def test_deleted_synced_trade_stays_deleted_when_its_close_arrives(pro_client, store_fills, list_trades):
    store_fills(BUY)
    pro_client.delete(f"/trades/{list_trades()[0]['id']}")

    store_fills(BUY, SELL, build_fill(40, 3, 100))

    assert [trade["qty"] for trade in list_trades()] == ["3"]


def test_deleted_open_trade_of_a_file_absorbs_no_later_trade(pro_client, store_fills, list_trades):
    store_fills(BUY, batch_id=FIRST_BATCH)
    pro_client.delete(f"/trades/{list_trades()[0]['id']}")

    store_fills(build_fill(40, 3, 100), build_fill(50, -3, 101), batch_id=SECOND_BATCH)

    assert [trade["pnl"] for trade in list_trades()] == ["3"]


def test_closed_round_trip_replaces_the_open_one_until_undone(store_fills, undo_batch, list_trades):
    store_fills(round_trips=[build_round_trip(exit=None, closed_at=None, pnl=None)], batch_id=FIRST_BATCH)
    store_fills(round_trips=[build_round_trip()], batch_id=SECOND_BATCH)
    assert [trade["pnl"] for trade in list_trades()] == ["660"]

    undo_batch(SECOND_BATCH)

    assert [trade["status"] for trade in list_trades()] == ["open"]


def test_imported_stop_beyond_entry_leaves_r_unknown_until_entered(pro_client, store_fills, list_trades):
    store_fills(round_trips=[build_round_trip(stop=Decimal("149.5"))])
    [trade] = list_trades()
    assert (trade["stop"], trade["rMultiple"]) == ("149.5", None)

    updated = pro_client.patch(f"/trades/{trade['id']}", json={"initialStop": "151"}).json()

    assert (updated["stop"], updated["initialRisk"]) == ("149.5", "670")


def test_reported_stops_are_recorded_as_changes(pro_client, store_fills, list_trades):
    store_fills(BUY, stops=[build_reported_stop(1, 95)])
    store_fills(stops=[build_reported_stop(2, 95)])
    store_fills(stops=[build_reported_stop(3, 90)])

    trade = pro_client.get(f"/trades/{list_trades()[0]['id']}").json()

    assert trade["initialStop"] == "95"
    assert trade["stopChanges"] == [{"changedAt": "2026-03-02T14:33:00Z", "previousStop": "95", "stop": "90"}]


def test_sync_without_a_stop_order_keeps_a_typed_stop(pro_client, store_fills, list_trades):
    store_fills(BUY)
    pro_client.patch(f"/trades/{list_trades()[0]['id']}", json={"stop": "95"})

    store_fills(stops=[build_reported_stop(1, None)])

    assert list_trades()[0]["stop"] == "95"


def test_figures_of_an_imported_trade_cannot_be_edited(pro_client, store_fills, list_trades):
    store_fills(BUY, SELL)

    response = pro_client.patch(f"/trades/{list_trades()[0]['id']}", json={"exit": "200"})

    assert response.json()["code"] == "tradeNotEditable"
