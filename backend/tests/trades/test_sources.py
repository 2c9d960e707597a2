"""One trade that two sources of a connection report counts once."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest

from app.engines.positions.types import PositionEffect, Side
from tests.support.fills import STOCK, build_fill, build_round_trip, get_time

FILE_BATCH, API_BATCH = uuid4(), uuid4()
ORDERS = [build_fill(0.25, 100, "10.0433", key="order-1"), build_fill(30.25, -100, 11, key="order-2")]
PARTIAL_FILLS = [
    build_fill(0.25, 20, "10.00", key="part-1"),
    build_fill(3.5, 50, "10.05", key="part-2"),
    build_fill(4.5, 30, "10.061", key="part-3"),
    build_fill(30.25, -100, 11, key="part-4"),
]
ROUND_TRIP = build_round_trip(
    instrument=STOCK,
    side=Side.LONG,
    qty=Decimal(100),
    entry=Decimal("10.0433"),
    exit=Decimal(11),
    opened_at=None,
    closed_at=get_time(30.25),
    fees=Decimal(0),
    pnl=Decimal("95.67"),
)
EXPECTED_TRADES = [(100, Decimal("95.67"))]


@pytest.fixture
def summarize_trades(list_trades):
    return lambda: [
        (Decimal(trade["qty"]), trade["pnl"] and Decimal(trade["pnl"])) for trade in list_trades()
    ]


def shift_fills(fills, minutes):
    return [replace(fill, executed_at=fill.executed_at + (get_time(minutes) - get_time(0))) for fill in fills]


@pytest.mark.parametrize(("first", "second"), [(ORDERS, PARTIAL_FILLS), (PARTIAL_FILLS, ORDERS)])
def test_order_matches_its_partial_fills(store_fills, summarize_trades, first, second):
    store_fills(*first)
    store_fills(*second, source="api")

    assert summarize_trades() == EXPECTED_TRADES


def build_buys(prefix, *rows):
    return [build_fill(*row, key=f"{prefix}-{index}") for index, row in enumerate(rows)]


INTERLEAVED_FILLS = build_buys("part", (0.25, 30, 10), (2.25, 10, 12), (4.25, 70, 11), (6.25, 40, 13))
EQUAL_FILLS = build_buys("part", (0.25, 50, 10), (2.25, 50, 10), (4.25, 50, 10), (6.25, 50, 10))


@pytest.mark.parametrize("is_reversed", [False, True])
@pytest.mark.parametrize(
    ("orders", "fills", "expected_qty"),
    [
        (build_buys("order", (0.25, 100, "10.70"), (2.25, 50, "12.80")), INTERLEAVED_FILLS, 150),
        (build_buys("order", (4.25, 100, "10.70"), (6.25, 50, "12.80")), INTERLEAVED_FILLS, 150),
        (build_buys("order", (0.25, 70, "11.7143"), (2.25, 80, "11.125")), INTERLEAVED_FILLS, 150),
        (build_buys("order", (0.25, 100, 10), (2.25, 100, 10)), EQUAL_FILLS, 200),
        (build_buys("order", (4.25, 100, 10), (6.25, 100, 10)), EQUAL_FILLS, 200),
    ],
)
def test_orders_match_their_interleaved_fills(
    store_fills, summarize_trades, orders, fills, expected_qty, is_reversed
):
    first, second = (fills, orders) if is_reversed else (orders, fills)
    store_fills(*first)
    store_fills(*second, source="api")

    assert summarize_trades() == [(expected_qty, None)]


@pytest.mark.parametrize("second_order", [(2.25, 50, "12.90"), (20.25, 50, "12.80")])
def test_orders_that_differ_from_interleaved_fills_are_new(store_fills, summarize_trades, second_order):
    store_fills(*INTERLEAVED_FILLS, source="api")
    store_fills(*build_buys("order", (0.25, 100, "10.70"), second_order))

    assert summarize_trades() == [(300, None)]


def test_matched_partial_fill_stays_a_duplicate_when_it_arrives_alone(store_fills, summarize_trades):
    store_fills(*ORDERS)
    store_fills(*PARTIAL_FILLS, source="api")

    store_fills(PARTIAL_FILLS[1], source="api")

    assert summarize_trades() == EXPECTED_TRADES


def test_undo_keeps_partial_fills_whose_order_another_import_holds(store_fills, undo_batch, summarize_trades):
    store_fills(*PARTIAL_FILLS, source="api", batch_id=API_BATCH)
    store_fills(*ORDERS, batch_id=FILE_BATCH)

    undo_batch(API_BATCH)

    assert summarize_trades() == EXPECTED_TRADES


@pytest.mark.parametrize("order", [build_fill(0.25, 100, "10.05"), build_fill(10.25, 100, "10.0433")])
def test_order_at_another_price_or_time_is_new(store_fills, summarize_trades, order):
    store_fills(*PARTIAL_FILLS[:3], source="api")
    store_fills(order)

    assert summarize_trades() == [(200, None)]


def test_file_read_in_the_wrong_time_zone_adds_nothing(store_fills, summarize_trades):
    store_fills(*PARTIAL_FILLS, source="api")
    store_fills(*shift_fills(ORDERS, -360))

    assert summarize_trades() == EXPECTED_TRADES


def test_dated_order_matches_partial_fills_on_the_users_next_day(pro_client, store_fills, summarize_trades):
    pro_client.patch("/account", json={"timezone": "Australia/Sydney"})
    store_fills(*PARTIAL_FILLS, source="api")

    store_fills(*(replace(order, executed_at=get_time(-240), has_time_of_day=False) for order in ORDERS))

    assert summarize_trades() == EXPECTED_TRADES


def test_masked_account_matches_the_named_one(store_fills, summarize_trades):
    store_fills(*(replace(order, account="U1234567") for order in ORDERS), source="api")
    store_fills(*(replace(order, account="U***4567") for order in ORDERS))

    assert summarize_trades() == EXPECTED_TRADES


def test_equal_fills_of_two_accounts_both_count(store_fills, summarize_trades):
    store_fills(*(replace(order, account="U1") for order in ORDERS), source="api")
    store_fills(*(replace(order, account="U2") for order in ORDERS))

    assert summarize_trades() == EXPECTED_TRADES * 2


def test_source_without_accounts_closes_the_position_of_a_named_one(store_fills, summarize_trades):
    store_fills(replace(ORDERS[0], account="U1"), source="api")

    for _ in range(2):
        store_fills(ORDERS[1])

    assert summarize_trades() == EXPECTED_TRADES


def test_named_account_completes_the_orphan_close_of_an_unnamed_one(store_fills, summarize_trades):
    store_fills(replace(ORDERS[1], effect=PositionEffect.CLOSE))

    store_fills(replace(ORDERS[0], account="U1"))

    assert summarize_trades() == EXPECTED_TRADES


def test_round_trip_that_fills_describe_adds_no_trade(store_fills, summarize_trades):
    store_fills(*PARTIAL_FILLS, source="api")

    outcome = store_fills(round_trips=[ROUND_TRIP])

    assert (outcome.new_positions, summarize_trades()) == ([], EXPECTED_TRADES)


def test_fills_take_over_a_round_trip_and_its_tag(pro_client, store_fills, list_trades):
    store_fills(round_trips=[ROUND_TRIP])
    pro_client.patch(f"/trades/{list_trades()[0]['id']}", json={"tag": "fomo"})

    store_fills(*PARTIAL_FILLS, source="api")

    assert [(trade["tag"], trade["hasOpenTime"]) for trade in list_trades()] == [("fomo", True)]


def test_round_trip_returns_when_its_fills_are_undone(store_fills, undo_batch, summarize_trades):
    store_fills(round_trips=[ROUND_TRIP], batch_id=FILE_BATCH)
    store_fills(*PARTIAL_FILLS, source="api", batch_id=API_BATCH)

    undo_batch(API_BATCH)

    assert summarize_trades() == EXPECTED_TRADES
