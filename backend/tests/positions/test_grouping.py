from decimal import Decimal
from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.engines.positions.grouping import group_activity
from app.engines.positions.money import compute_pnl
from app.engines.positions.stops import has_averaged_down
from app.engines.positions.types import (
    Activity,
    Funding,
    Instrument,
    InstrumentKind,
    PositionEffect,
    Side,
    Split,
    UnpricedFee,
)
from tests.support.fills import build_fill, build_round_trip, draw_fills, get_time

build_spot_fill = partial(build_fill, instrument=Instrument("ETHUSDT", InstrumentKind.CRYPTO_SPOT, "USDT"))


def group_fills(*fills, **activity):
    return group_activity(Activity(list(fills), **activity)).positions


@given(draw_fills())
def test_pnl_equals_cash_flow_once_flat(fills):
    fills = [*fills, build_fill(99, -sum(fill.signed_qty for fill in fills), "77.77")]

    cash_flow = sum(-fill.signed_qty * fill.price - fill.fee for fill in fills)
    assert sum(position.pnl for position in group_fills(*fills)) == cash_flow


@given(draw_fills(), st.data())
def test_order_of_fills_does_not_change_positions(fills, data):
    assert group_fills(*data.draw(st.permutations(fills))) == group_fills(*fills)


def test_scaling_averages_prices_by_quantity():
    [position] = group_fills(
        build_fill(0, 1000, 10, 5),
        build_fill(1, 500, "10.3", 2),
        build_fill(2, -600, "10.5"),
        build_fill(3, -900, "10.3"),
    )

    assert (position.qty, position.entry, position.exit) == (1500, Decimal("10.1"), Decimal("10.38"))
    assert position.pnl == 413


def test_flip_shares_its_fee_by_quantity():
    long, short = group_fills(build_fill(0, 100, 200), build_fill(1, -250, 204, "2.5"))

    assert (long.fees, long.pnl) == (1, 399)
    assert (short.side, short.open_qty, short.fees) == (Side.SHORT, 150, Decimal("1.5"))


def test_partial_exit_realises_its_share_of_the_entry_fee():
    [position] = group_fills(build_fill(0, 40, 180, 2), build_fill(1, -10, 184, 1))

    assert (position.pnl, position.open_qty) == (None, 30)
    assert position.legs[1].pnl == Decimal("38.5")


def test_proven_close_without_a_position_is_an_orphan():
    close = build_fill(0, -10, 100, effect=PositionEffect.CLOSE)

    grouping = group_activity(Activity([close]))

    assert (grouping.positions, grouping.orphan_closes) == ([], [close])


def test_excess_of_a_proven_close_opens_no_short():
    grouping = group_activity(
        Activity([build_fill(0, 5, 100), build_fill(1, -8, 101, effect=PositionEffect.CLOSE)])
    )

    assert [position.pnl for position in grouping.positions] == [5]
    assert len(grouping.orphan_closes) == 1


def test_expiry_closes_the_open_side_at_its_multiplier():
    option = Instrument("AAPL", InstrumentKind.OPTION, "USD", multiplier=Decimal(100))

    [position] = group_fills(
        build_fill(0, -3, "1.2", instrument=option), build_fill(1, -3, 0, effect=PositionEffect.REMOVE)
    )

    assert position.pnl == 360


def test_spot_fee_in_the_base_asset_leaves_dust_that_counts_as_closed():
    [position] = group_fills(
        build_spot_fill(0, "0.4321", 2500, "1.08025", base_fee_qty=Decimal("0.0004321")),
        build_spot_fill(1, "-0.4316", 2600, "1.12216"),
    )

    assert position.qty == Decimal("0.4316")
    assert position.pnl == Decimal("40.95759")


def test_later_sale_of_dust_belongs_to_the_same_trade():
    [position] = group_fills(
        build_spot_fill(0, 1, 100), build_spot_fill(1, "-0.9995", 110), build_spot_fill(2, "-0.0005", 110)
    )

    assert position.pnl == 10


def test_unpriced_fees_stay_out_of_pnl():
    fee = UnpricedFee("BNB", Decimal("0.0015"))

    [position] = group_fills(
        build_spot_fill(0, 1, 100, unpriced_fee=fee), build_spot_fill(1, -1, 110, unpriced_fee=fee)
    )

    assert (position.pnl, position.unpriced_fees) == (10, {"BNB": Decimal("0.003")})


def test_funding_is_a_cost_of_the_position_that_was_open():
    fundings = [
        Funding("held", "AAPL", get_time(1), Decimal(3)),
        Funding("flat", "AAPL", get_time(5), Decimal(9)),
    ]

    [position] = group_fills(build_fill(0, 1, 100), build_fill(2, -1, 110), fundings=fundings)

    assert (position.fees, position.pnl) == (3, 7)


@pytest.mark.parametrize(
    "split_fields", [{"ratio": Decimal(4)}, {"ratio": Decimal(1), "added_qty": Decimal(30)}]
)
def test_split_rescales_the_open_position(split_fields):
    split = Split("split", "AAPL", get_time(1), **split_fields)

    [position] = group_fills(build_fill(0, 10, 400), build_fill(2, -40, 110), splits=[split])

    assert (position.qty, position.entry, position.pnl) == (40, 100, 400)


def test_hedge_sides_are_separate_positions():
    positions = group_fills(
        build_fill(0, 1, 100, hedge_side=Side.LONG), build_fill(1, -1, 101, hedge_side=Side.SHORT)
    )

    assert [(position.side, position.open_qty) for position in positions] == [(Side.LONG, 1), (Side.SHORT, 1)]


def test_price_rate_converts_each_fill_at_its_own_rate():
    [position] = group_fills(
        build_fill(0, "2.5", 200, price_rate=Decimal("0.89")),
        build_fill(1, "-2.5", 210, price_rate=Decimal("0.8")),
    )

    assert position.pnl == -25


def test_inverse_contract_pays_in_the_base_asset():
    pnl = compute_pnl(
        Side.LONG, Decimal(100), Decimal(40_000), Decimal(50_000), Decimal(100), is_inverse=True
    )

    assert pnl == Decimal("0.05")


def test_round_trip_keeps_the_sources_pnl_and_implies_its_point_value():
    [position] = group_fills(round_trips=[build_round_trip()])

    assert (position.pnl, position.point_value) == (660, 670)


@pytest.mark.parametrize(("minute", "price", "expected"), [(5, 99, True), (5, 100, False), (1, 99, False)])
def test_averaging_down_needs_a_later_order_at_a_worse_price(minute, price, expected):
    [position] = group_fills(build_fill(0, 10, 100), build_fill(minute, 10, price))

    assert has_averaged_down(Side.LONG, position.legs) is expected
