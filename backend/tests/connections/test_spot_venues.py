from datetime import timedelta
from decimal import Decimal

import pytest

from app.engines.positions.grouping import group_activity
from app.engines.positions.types import Side
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor, SyncWarning
from tests.connections.support import build_round_trip, read_activity
from tests.connections.venues.coinbase import Coinbase
from tests.connections.venues.kraken import wrap_result
from tests.support.clock import START_TIME
from tests.support.loopback import Reply

BUY, SELL = build_round_trip(1, START_TIME - timedelta(days=3))


class TestKraken:
    def test_key_without_trade_history_is_refused(self, venue, broker):
        venue.overrides[venue.permission_path] = Reply(wrap_result({"permissions": ["query-funds"]}))

        with pytest.raises(BrokerError, match=BrokerProblem.KEY_CANNOT_READ):
            broker.verify_key()

    def test_spot_sale_without_a_purchase_makes_no_short(self, venue, broker):
        venue.executions = [SELL]

        assert group_activity(read_activity(broker)).positions == []

    def test_margin_sale_opens_a_short(self, venue, broker):
        venue.executions = [SELL]
        venue.row_fields["margin"] = "11.0"

        assert [trade.side for trade in group_activity(read_activity(broker)).positions] == [Side.SHORT]

    def test_delisted_pair_is_read_from_its_name(self, venue, broker):
        venue.executions = [BUY]
        venue.row_fields["pair"] = "XICNXETH"

        assert read_activity(broker).fills[0].instrument.symbol == "ICN/ETH"

    def test_truncated_reply_without_a_cursor_fails(self, venue, broker):
        venue.overrides[venue.fills_path] = Reply(wrap_result({"trades": {}, "count": 120}))

        with pytest.raises(BrokerError, match="no cursor"):
            read_activity(broker)


@pytest.mark.parametrize("venue_class", [Coinbase])
class TestCoinbase:
    def test_size_in_quote_is_converted_to_the_base_coin(self, venue, broker):
        venue.executions = [BUY]
        venue.row_fields["size_in_quote"] = True

        assert read_activity(broker).fills[0].signed_qty == Decimal("0.005")

    def test_future_is_reported_and_not_read_as_spot(self, venue, broker):
        cursor = SyncCursor()
        venue.executions = [BUY]
        venue.row_fields["product_id"] = "BIT-27MAR26-CDE"

        assert read_activity(broker, cursor).fills == []
        assert cursor.list_unread_symbols() == ["BIT-27MAR26-CDE"]

    def test_withheld_history_is_reported(self, venue, broker):
        cursor = SyncCursor()
        venue.overrides[venue.fills_path] = Reply({"fills": [], "cursor": "", "proof_token_required": True})

        read_activity(broker, cursor)

        assert cursor.warnings == {SyncWarning.HISTORY_WITHHELD}
