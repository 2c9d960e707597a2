"""Coinbase Advanced spot. A key sees one portfolio."""

from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal

from app.engines.positions.money import divide
from app.engines.positions.types import Activity, Fill
from app.providers.brokers import conversion
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient, ExchangeSpec, Row
from app.providers.brokers.markets import Market
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, SyncWarning, Window
from app.providers.brokers.session import VenueSession
from app.providers.brokers.streams import Stream, WindowPage, read_streams

_PAGE_SIZE = 250
_TIME_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"

_KEY_BUDGET = RateBudget("private", "10/second", is_per_key=True)
_PERMISSIONS = Endpoint(("v3", "private"), "brokerage/key_permissions", _KEY_BUDGET)
_FILLS = Endpoint(("v3", "private"), "brokerage/orders/historical/fills", _KEY_BUDGET)

# Coinbase reports failures by HTTP status alone.
SPEC = ExchangeSpec(
    ccxt_id="coinbase",
    read_endpoints=(_PERMISSIONS, _FILLS),
    find_error_code=lambda body: str(body["error"]) if "error" in body else None,
    problems_by_code={},
)


class CoinbaseBroker:
    def __init__(self, session: VenueSession) -> None:
        self._client = ExchangeClient(SPEC, session)

    def verify_key(self) -> KeyDetails:
        permissions = self._client.call_endpoint(_PERMISSIONS)
        flags = {name for name in permissions if name.startswith("can_")}
        if any(permissions[name] is not False for name in flags - {"can_view"}):
            raise BrokerError(BrokerProblem.KEY_NOT_READ_ONLY, "a flag other than can_view is set")
        if not flags >= {"can_view", "can_trade", "can_transfer"}:
            raise BrokerError(BrokerProblem.KEY_RIGHTS_UNKNOWN, "key_permissions lacks a required flag")
        if permissions["can_view"] is not True:
            raise BrokerError(BrokerProblem.KEY_CANNOT_READ, "can_view is not set")
        return KeyDetails()

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        return read_streams([Stream("spot", self._fetch_fills)], cursor, now)

    def _fetch_fills(self, window: Window, cursor: SyncCursor) -> WindowPage:
        reply = self._client.call_endpoint(
            _FILLS,
            start_sequence_timestamp=window.start.strftime(_TIME_FORMAT),
            end_sequence_timestamp=window.end.strftime(_TIME_FORMAT),
            limit=_PAGE_SIZE,
            cursor=window.page_token,
        )
        if reply.get("proof_token_required"):
            cursor.warnings.add(SyncWarning.HISTORY_WITHHELD)
        activity = Activity()
        for row in reply["fills"]:
            # A future is named like "BIT-28JUL23-CDE". A reversal or correction does not name its original.
            if row["product_id"].count("-") == 1 and row["trade_type"] == "FILL":
                activity.fills.append(_convert_fill(row))
            else:
                cursor.skipped_symbols.add(row["product_id"])
        return activity, (reply.get("cursor") or None) if reply["fills"] else None


def _convert_fill(row: Row) -> Fill:
    base, quote = row["product_id"].split("-")
    is_buy = row["side"] == "BUY"
    size, price = Decimal(row["size"]), Decimal(row["price"])
    return Fill(
        key=row["entry_id"],
        instrument=Market(row["product_id"], base, quote).build_instrument(f"{base}/{quote}"),
        executed_at=datetime.fromisoformat(row["trade_time"]),
        signed_qty=conversion.sign_qty(divide(size, price) if row["size_in_quote"] else size, is_buy),
        price=price,
        fee=Decimal(row["commission"]),
        effect=conversion.infer_spot_effect(is_buy),
    )
