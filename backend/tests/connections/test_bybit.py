from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import Side
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor, Window
from tests.connections.support import build_round_trip, convert_days_ago, read_activity
from tests.connections.venues.bybit import Bybit, build_error, wrap_result
from tests.support.clock import START_TIME
from tests.support.loopback import Reply


@pytest.fixture
def venue_class():
    return Bybit


@pytest.fixture
def cursor():
    """A cursor that leaves 30 days to read, in place of two years."""
    streams = ("spot", "linear", "inverse", "funding")
    return SyncCursor(synced_until=dict.fromkeys(streams, START_TIME - timedelta(days=30)))


def build_row(day_count, side, price, closed_size="0", **fields):
    return {
        "symbol": "BTCUSDT",
        "execId": f"exec-{day_count}",
        "execType": "Trade",
        "execTime": str(convert_days_ago(day_count)),
        "side": side,
        "execPrice": price,
        "execQty": "0.1",
        "execFee": "2",
        "feeCurrency": "",
        "closedSize": closed_size,
        **fields,
    }


def test_key_expiry_is_reported(broker):
    assert broker.verify_key().expires_at == datetime(2026, 5, 20, 7, 20, 51, tzinfo=UTC)


def test_withdraw_scope_is_refused_on_a_read_only_key(venue, broker):
    venue.overrides[venue.permission_path] = Reply(
        wrap_result(readOnly=1, permissions={"Wallet": ["Withdraw"]})
    )

    with pytest.raises(BrokerError, match=BrokerProblem.KEY_NOT_READ_ONLY):
        broker.verify_key()


@pytest.mark.parametrize(
    ("code", "problem"), [(33004, BrokerProblem.KEY_EXPIRED), (10010, BrokerProblem.KEY_IP_RESTRICTED)]
)
def test_expired_and_address_bound_keys_are_told_apart(venue, broker, code, problem):
    venue.overrides[venue.permission_path] = build_error(code, "Refused")

    with pytest.raises(BrokerError, match=problem):
        broker.verify_key()


def test_region_selects_the_host(venue, create_broker):
    create_broker(region="bybit.kz").verify_key()

    assert venue.requests[0].host == "api.bybit.kz"


@pytest.mark.parametrize("execution_type", ["BustTrade", "AdlTrade", "Delivery", "Settle"])
def test_forced_close_ends_a_trade_and_funding_counts_once(venue, broker, cursor, execution_type):
    venue.rows["linear"] = [
        build_row(9, "Buy", "60000"),
        build_row(8, "Buy", "59000", execType="Funding", execFee="1.5"),
        build_row(7, "Sell", "55000", "0.1", execType=execution_type),
    ]
    venue.transactions = [
        {
            "id": "1",
            "symbol": "BTCUSDT",
            "side": "Buy",
            "funding": "-1.5",
            "transactionTime": convert_days_ago(8),
        }
    ]

    [trade] = group_activity(read_activity(broker, cursor)).positions

    assert trade.pnl == Decimal("-505.5")


def test_hedge_sides_are_derived_from_the_closed_size(venue, broker, cursor):
    venue.position_indexes = [1, 2]
    venue.rows["linear"] = [
        build_row(9, "Buy", "60000"),
        build_row(8, "Sell", "60500"),
        build_row(7, "Sell", "61000", "0.1"),
        build_row(6, "Buy", "60300", "0.1"),
    ]

    trades = group_activity(read_activity(broker, cursor)).positions

    assert [(trade.side, trade.pnl) for trade in trades] == [(Side.LONG, 96), (Side.SHORT, 16)]


def test_inverse_contract_settles_in_its_coin(venue, broker, cursor):
    contract = {"symbol": "BTCUSD", "execQty": "1000", "execFee": "0.00001"}
    venue.rows["inverse"] = [
        build_row(9, "Buy", "40000", **contract),
        build_row(7, "Sell", "50000", "1000", **contract),
    ]

    [trade] = group_activity(read_activity(broker, cursor)).positions

    assert (trade.instrument.currency, trade.pnl) == ("BTC", Decimal("0.00498"))


def test_unknown_execution_type_is_reported(venue, broker, cursor):
    venue.rows["linear"] = [build_row(9, "Buy", "60000", execType="ForwardSplitSettle")]

    assert read_activity(broker, cursor).fills == []
    assert cursor.list_unread_symbols() == ["BTCUSDT"]


def test_stop_of_a_short_is_reported_and_a_hedged_entry_order_is_not(venue, broker, cursor):
    order = {"symbol": "BTCUSDT", "side": "Buy", "stopOrderType": "Stop", "triggerDirection": 1}
    venue.orders["USDT"] = [
        {**order, "positionIdx": 2, "triggerPrice": "62000"},
        {**order, "positionIdx": 1, "triggerPrice": "65000"},
    ]

    [stop] = read_activity(broker, cursor).stops

    assert (stop.side, stop.stop, stop.target) == (Side.SHORT, 62000, None)


def test_activation_price_of_a_trailing_stop_is_not_reported(venue, broker, cursor):
    order = {"symbol": "BTCUSDT", "side": "Sell", "positionIdx": 0, "stopOrderType": "TrailingStop"}
    venue.orders["USDT"] = [{**order, "triggerDirection": 1, "triggerPrice": "65000"}]

    assert read_activity(broker, cursor).stops == []


def test_spot_oco_order_reports_a_stop_and_a_target(venue, broker, cursor):
    order = {"symbol": "BTCUSDT", "side": "Sell", "positionIdx": 0, "stopOrderType": "OcoOrder"}
    venue.orders["spot"] = [{**order, "stopLoss": "58000", "takeProfit": "64000"}]

    [stop] = read_activity(broker, cursor).stops

    assert (stop.side, stop.stop, stop.target) == (Side.LONG, 58000, 64000)


def test_expired_page_token_restarts_its_window(venue, broker, cursor):
    venue.executions = build_round_trip(1, START_TIME - timedelta(days=29))
    start = cursor.synced_until["spot"]
    cursor.open_windows["spot"] = Window(start=start, end=start + timedelta(days=7), page_token="expired")

    assert len(read_activity(broker, cursor).fills) == 2
