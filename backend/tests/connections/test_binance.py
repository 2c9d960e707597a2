from decimal import Decimal

import pytest

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import InstrumentKind, Side
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor, SyncWarning
from tests.connections.support import build_history, convert_days_ago, read_activity
from tests.connections.venues.binance import Binance
from tests.support.loopback import Reply


@pytest.fixture
def venue_class():
    return Binance


def build_spot_row(symbol, **fields):
    row = {"id": 1, "price": "0.25", "qty": "1000", "commission": "0", "commissionAsset": "USDT"}
    return {**row, "symbol": symbol, "time": convert_days_ago(400), "isBuyer": True, **fields}


def add_futures_fill(venue, day_count, side, position_side, price, realized_pnl="0"):
    time = convert_days_ago(day_count)
    venue.futures_rows.append(
        {
            "symbol": "BTCUSDT",
            "id": 700 + len(venue.futures_rows),
            "time": time,
            "side": side,
            "positionSide": position_side,
            "price": price,
            "qty": "0.1",
            "realizedPnl": realized_pnl,
            "commission": "2",
            "commissionAsset": "USDT",
        }
    )
    add_income(venue, day_count, "COMMISSION", "-2")


def add_income(venue, day_count, income_type, income):
    row = {"symbol": "BTCUSDT", "incomeType": income_type, "income": income, "asset": "USDT"}
    venue.income_rows.append({**row, "time": convert_days_ago(day_count), "tranId": len(venue.income_rows)})


def test_unknown_permission_flag_is_refused(venue, broker):
    venue.overrides[venue.permission_path] = Reply({**venue.describe_key({}), "enableNewProduct": True})

    with pytest.raises(BrokerError, match=BrokerProblem.KEY_NOT_READ_ONLY):
        broker.verify_key()


def test_pair_of_a_held_coin_is_discovered(venue, broker):
    venue.balances.append({"asset": "1INCH", "free": "999", "locked": "0"})
    venue.spot_rows = [build_spot_row("1INCHUSDT")]

    assert [fill.instrument.symbol for fill in read_activity(broker).fills] == ["1INCHUSDT"]


def test_pair_stays_synced_after_its_coin_is_sold_out(venue, broker):
    cursor = SyncCursor()
    venue.balances.append({"asset": "1INCH", "free": "999", "locked": "0"})
    read_activity(broker, cursor)
    venue.balances.pop()
    venue.spot_rows = [build_spot_row("1INCHUSDT", isBuyer=False)]

    assert len(read_activity(broker, cursor).fills) == 1


def test_named_pair_is_read_and_an_unlisted_one_is_reported(venue, broker):
    cursor = SyncCursor(extra_symbols={"PEPEUSDT", "TYPOUSDT"})
    venue.spot_rows = [build_spot_row("PEPEUSDT")]

    assert len(read_activity(broker, cursor).fills) == 1
    assert cursor.list_unread_symbols() == ["TYPOUSDT"]


def test_fee_in_the_bought_coin_is_valued_at_the_fill_price(venue, broker):
    venue.spot_rows = [build_spot_row("BTCUSDT", commission="1", commissionAsset="BTC")]

    [fill] = read_activity(broker).fills

    assert (fill.base_fee_qty, fill.fee) == (1, Decimal("0.25"))


def test_fee_in_a_third_coin_is_kept_unpriced(venue, broker):
    venue.spot_rows = [build_spot_row("BTCUSDT", commission="0.003", commissionAsset="BNB")]

    [fill] = read_activity(broker).fills

    assert (fill.fee, fill.unpriced_fee.asset, fill.unpriced_fee.qty) == (0, "BNB", Decimal("0.003"))


def test_perpetual_pnl_is_net_of_fees_and_funding(venue, broker):
    add_futures_fill(venue, 30, "BUY", "BOTH", "60000")
    add_income(venue, 20, "FUNDING_FEE", "-1.5")
    add_futures_fill(venue, 10, "SELL", "BOTH", "61000", "100")

    [trade] = group_activity(read_activity(broker)).positions

    assert (trade.instrument.kind, trade.pnl) == (InstrumentKind.PERPETUAL, Decimal("94.5"))


def test_hedged_long_and_short_are_separate_trades(venue, broker):
    add_futures_fill(venue, 9, "BUY", "LONG", "60000")
    add_futures_fill(venue, 8, "SELL", "SHORT", "60500")
    add_futures_fill(venue, 7, "SELL", "LONG", "61000", "100")
    add_futures_fill(venue, 6, "BUY", "SHORT", "60300", "20")

    trades = group_activity(read_activity(broker)).positions

    assert [(trade.side, trade.pnl) for trade in trades] == [(Side.LONG, 96), (Side.SHORT, 16)]


def test_history_that_begins_with_a_close_makes_no_short(venue, broker):
    add_futures_fill(venue, 80, "SELL", "BOTH", "61000", "100")

    grouping = group_activity(read_activity(broker))

    assert (len(grouping.positions), len(grouping.orphan_closes)) == (0, 1)


def test_funding_is_read_across_pages(venue, broker):
    for _ in range(venue.page_size + 5):
        add_income(venue, 3, "FUNDING_FEE", "0.1")

    assert len(read_activity(broker).fundings) == venue.page_size + 5


def test_widest_stop_and_the_target_are_reported(venue, broker):
    add_futures_fill(venue, 1, "BUY", "BOTH", "60000")
    venue.futures_orders = [
        {
            "symbol": "BTCUSDT",
            "side": "SELL",
            "positionSide": "BOTH",
            "orderType": kind,
            "triggerPrice": price,
        }
        for kind, price in [("STOP_MARKET", "59000"), ("STOP", "58000"), ("TAKE_PROFIT_MARKET", "64000")]
    ]

    [stop] = read_activity(broker).stops

    assert (stop.side, stop.stop, stop.target) == (Side.LONG, 58000, 64000)


def test_spot_oco_pair_reports_a_stop_and_a_target(venue, broker):
    order = {"symbol": "BTCUSDT", "side": "SELL", "orderListId": 4}
    venue.spot_orders = [
        {**order, "type": "STOP_LOSS_LIMIT", "price": "57900", "stopPrice": "58000"},
        {**order, "type": "LIMIT_MAKER", "price": "64000", "stopPrice": "0.00000000"},
    ]

    [stop] = read_activity(broker).stops

    assert (stop.kind, stop.stop, stop.target) == (InstrumentKind.CRYPTO_SPOT, 58000, 64000)


def test_spot_is_read_when_the_key_cannot_read_futures(venue, broker):
    cursor = SyncCursor()
    venue.executions = build_history(page_size=0)
    venue.overrides["/fapi/v1/income"] = Reply(
        {"code": -2015, "msg": "Invalid API-key, IP, or permissions"}, 401
    )

    assert len(read_activity(broker, cursor).fills) == len(venue.executions)
    assert cursor.warnings == {SyncWarning.FUTURES_UNAVAILABLE}
