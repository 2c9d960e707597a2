"""What a sync leaves in the journal, alone and together with a file of the same broker."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from app.engines.importers.parse import parse_file
from app.engines.importers.types import ParseOptions
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from app.features.trades.activity_service import store_activity
from tests.connections.support import build_round_trip, list_journal
from tests.connections.venues.binance import Binance
from tests.connections.venues.coinbase import Coinbase
from tests.connections.venues.ibkr import Ibkr
from tests.connections.venues.kraken import Kraken
from tests.support.clock import START_TIME

# With a fraction of a second, which most files drop.
BUY, SELL = build_round_trip(1, START_TIME - timedelta(days=2, milliseconds=-250))

EXPORTS = {
    Binance: """Date(UTC),Pair,Side,Price,Executed,Amount,Fee
2026-03-02 15:01:00,BTCUSDT,SELL,110,0.5BTC,55USDT,0.05USDT
2026-03-02 15:00:00,BTCUSDT,BUY,100,0.5BTC,50USDT,0.05USDT
""",
    Kraken: """txid,ordertxid,pair,time,type,ordertype,price,cost,fee,vol,margin,misc,ledgers
T00001-XJRTF-THZABF,O1,XXBTZEUR,2026-03-02 15:00:00.2500,buy,limit,100,50,0.05,0.5,0,,L1
T00002-XJRTF-THZABF,O2,XXBTZEUR,2026-03-02 15:01:00.2500,sell,limit,110,55,0.05,0.5,0,,L2
""",
    Coinbase: """\
portfolio,trade id,product,side,created at,size,size unit,price,fee,total,price/fee/total unit
default,71,BTC-USD,BUY,2026-03-02T15:00:00.250Z,0.5,BTC,100,0.05,-50.05,USD
default,72,BTC-USD,SELL,2026-03-02T15:01:00.250Z,0.5,BTC,110,0.05,54.95,USD
""",
    Ibkr: """Account Information,Header,Field Name,Field Value
Account Information,Data,Account,U100
Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,Comm/Fee,Code
Trades,Data,Order,Stocks,USD,AAPL,"2026-03-02, 15:00:00",0.5,100,-0.05,O
Trades,Data,Order,Stocks,USD,AAPL,"2026-03-02, 15:01:00",-0.5,110,-0.05,C
""",
}


@pytest.fixture
def import_export(runtime, user, venue_class):
    def import_export():
        file = parse_file(EXPORTS[venue_class].encode(), ParseOptions(timezone="UTC"))
        with runtime.open_context() as context:
            connection = find_or_create_connection(context, user, Venue(venue_class.id))
            store_activity(context, user, connection.id, file.activity, file.format_id, uuid4())

    return import_export


@pytest.mark.parametrize("venue_class", EXPORTS)
class TestFileAndKey:
    def test_sync_after_a_file_adds_no_duplicate(
        self, runtime, venue, client, user, connect_venue, import_export
    ):
        venue.executions = [BUY, SELL]
        import_export()

        connect_venue(client)

        assert [(trade.qty, trade.pnl) for trade in list_journal(runtime, user)] == [
            (BUY.qty, Decimal("4.9"))
        ]

    def test_file_completes_a_trade_that_opened_before_the_history(
        self, runtime, venue, client, user, connect_venue, import_export
    ):
        venue.executions = [SELL]
        connect_venue(client)

        import_export()

        assert [(trade.qty, trade.pnl) for trade in list_journal(runtime, user)] == [
            (BUY.qty, Decimal("4.9"))
        ]


@pytest.mark.parametrize("venue_class", [Binance])
def test_stop_seen_at_a_sync_is_set_on_the_open_trade(venue, client, connect_venue):
    venue.executions = [BUY]
    venue.spot_orders = [{"symbol": "BTCUSDT", "side": "SELL", "type": "STOP_LOSS", "stopPrice": "95"}]

    connect_venue(client)

    assert [trade["stop"] for trade in client.get("/trades").json()["items"]] == ["95"]
