from decimal import Decimal

import pytest

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import Side
from app.providers.brokers.protocol import SyncCursor
from tests.connections.support import convert_days_ago, read_activity
from tests.connections.venues.okx import Okx


@pytest.fixture
def venue_class():
    return Okx


def build_row(day_count, side, price, **fields):
    time = str(convert_days_ago(day_count))
    row = {"instId": "BTC-USDT-SWAP", "billId": time, "ts": time, "fillTime": time, "posSide": "net"}
    return {
        **row,
        "side": side,
        "fillPx": price,
        "fillSz": "10",
        "fillPnl": "0",
        "fee": "-2",
        "feeCcy": "USDT",
        **fields,
    }


def test_contracts_are_converted_to_the_base_coin(venue, broker):
    venue.swap_rows = [build_row(9, "buy", "60000"), build_row(7, "sell", "61000", fillPnl="100")]

    [trade] = group_activity(read_activity(broker)).positions

    assert (trade.instrument.symbol, trade.qty, trade.pnl) == ("BTCUSDT", Decimal("0.1"), 96)


def test_inverse_swap_uses_its_contract_value(venue, broker):
    contract = {"instId": "BTC-USD-SWAP", "fee": "-0.00001", "feeCcy": "BTC"}
    venue.swap_rows = [build_row(9, "buy", "40000", **contract), build_row(7, "sell", "50000", **contract)]

    [trade] = group_activity(read_activity(broker)).positions

    assert (trade.instrument.currency, trade.pnl) == ("BTC", Decimal("0.00498"))


def test_hedged_long_and_short_are_separate_trades(venue, broker):
    venue.swap_rows = [
        build_row(9, "buy", "60000", posSide="long"),
        build_row(8, "sell", "60500", posSide="short"),
    ]

    assert [trade.side for trade in group_activity(read_activity(broker)).positions] == [
        Side.LONG,
        Side.SHORT,
    ]


@pytest.mark.parametrize(
    "changes", [{"balChg": "-1.5", "posBalChg": "0"}, {"balChg": "0", "posBalChg": "-1.5"}]
)
def test_funding_is_a_cost_under_cross_and_isolated_margin(venue, broker, changes):
    venue.bills = [{"instId": "BTC-USDT-SWAP", "billId": "1", "ts": str(convert_days_ago(8)), **changes}]

    [funding] = read_activity(broker).fundings

    assert (funding.symbol, funding.cost) == ("BTCUSDT", Decimal("1.5"))


def test_pending_stop_is_reported(venue, broker):
    order = {"instType": "SWAP", "instId": "BTC-USDT-SWAP", "side": "sell", "posSide": "net"}
    venue.orders = [{**order, "slTriggerPx": "58000", "tpTriggerPx": ""}]

    [stop] = read_activity(broker).stops

    assert (stop.symbol, stop.side, stop.stop, stop.target) == ("BTCUSDT", Side.LONG, 58000, None)


def test_delisted_swap_is_reported_and_its_size_is_not_guessed(venue, broker):
    cursor = SyncCursor()
    venue.swap_rows = [build_row(9, "buy", "2", instId="OLD-USDT-SWAP")]

    assert read_activity(broker, cursor).fills == []
    assert cursor.list_unread_symbols() == ["OLDUSDT"]
