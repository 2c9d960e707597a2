"""Kraken spot, including its margin trades."""

from collections.abc import Iterator
from datetime import UTC, datetime
from decimal import Decimal

from app.engines.positions.types import Activity, Fill, PositionEffect
from app.providers.brokers import conversion
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient, ExchangeSpec, Row
from app.providers.brokers.markets import Market
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, SyncWarning, Window
from app.providers.brokers.session import VenueSession
from app.providers.brokers.streams import Stream, WindowPage, read_streams

_HISTORY_PERMISSION = "query-closed-trades"
_READ_PERMISSIONS = {
    _HISTORY_PERMISSION,
    "query-funds",
    "query-open-trades",
    "query-ledger",
    "export-data",
    "create-ws-token",
}

# The lowest account tier: a counter of 15 that falls by 0.33 a second.
_KEY_BUDGET = RateBudget("private", "14/45 seconds", is_per_key=True)
_KEY_INFO = Endpoint(("private",), "GetApiKeyInfo", _KEY_BUDGET, method="POST")
_FILLS = Endpoint(("private",), "TradesHistory", _KEY_BUDGET, 2, method="POST")

SPEC = ExchangeSpec(
    ccxt_id="kraken",
    read_endpoints=(_KEY_INFO, _FILLS, Endpoint(("public",), "AssetPairs", RateBudget("public", "1/second"))),
    find_error_code=lambda body: body["error"][0] if body.get("error") else None,
    problems_by_code={
        "EAPI:Invalid key": BrokerProblem.KEY_INVALID,
        "EAPI:Invalid signature": BrokerProblem.KEY_INVALID,
        "EGeneral:Permission denied": BrokerProblem.KEY_REJECTED,
        "EAPI:Rate limit exceeded": BrokerProblem.VENUE_RATE_LIMITED,
        "EGeneral:Temporary lockout": BrokerProblem.VENUE_RATE_LIMITED,
    },
    uses_venue_asset_names=False,
)


class KrakenBroker:
    def __init__(self, session: VenueSession) -> None:
        self._client = ExchangeClient(SPEC, session)
        self._has_date_limit = False

    def verify_key(self) -> KeyDetails:
        key = self._client.call_endpoint(_KEY_INFO).get("result") or {}
        if not isinstance(key.get("permissions"), list):
            raise BrokerError(BrokerProblem.KEY_RIGHTS_UNKNOWN, "GetApiKeyInfo lacks permissions")
        if not set(key["permissions"]) <= _READ_PERMISSIONS:
            raise BrokerError(
                BrokerProblem.KEY_NOT_READ_ONLY, "permissions holds a value that is not a query"
            )
        if _HISTORY_PERMISSION not in key["permissions"]:
            raise BrokerError(BrokerProblem.KEY_CANNOT_READ, f"permissions lacks {_HISTORY_PERMISSION}")
        self._has_date_limit = any(int(key.get(name) or 0) for name in ("queryFrom", "queryTo"))
        valid_until = int(key.get("validUntil") or 0)
        return KeyDetails(datetime.fromtimestamp(valid_until, UTC) if valid_until else None)

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        if self._has_date_limit:
            cursor.warnings.add(SyncWarning.HISTORY_WITHHELD)
        return read_streams([Stream("spot", self._fetch_fills)], cursor, now)

    def _fetch_fills(self, window: Window, cursor: SyncCursor) -> WindowPage:
        result = self._client.call_endpoint(
            _FILLS,
            start=int(window.start.timestamp()),
            # Rounded up, so that the window includes its last fraction of a second.
            end=int(window.end.timestamp()) + 1,
            # Merged taker fills would not match the ids of Kraken's own export.
            consolidate_taker="false",
            with_cursor="true",
            cursor=window.page_token,
        )["result"]
        activity = Activity()
        for transaction_id, row in result["trades"].items():
            market = self._client.find_market(row["pair"], is_spot=True)
            if market is None:
                cursor.skipped_symbols.add(row["pair"])
            else:
                activity.fills.append(_convert_fill(transaction_id, row, market))
        # A full list without a cursor would silently end the history after one page.
        if (
            "cursor" not in result
            and result.get("count", 0) > len(result["trades"])
            and not window.page_token
        ):
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "TradesHistory has more rows and no cursor")
        return activity, (result.get("cursor") or {}).get("next") or None


def _convert_fill(transaction_id: str, row: Row, market: Market) -> Fill:
    is_buy = row["type"] == "buy"
    is_margin_trade = Decimal(row["margin"]) > 0 or "closing" in row["misc"]
    return Fill(
        key=transaction_id,
        instrument=market.build_instrument(f"{market.base}/{market.quote}"),
        executed_at=datetime.fromtimestamp(float(row["time"]), UTC),
        signed_qty=conversion.sign_qty(Decimal(row["vol"]), is_buy),
        price=Decimal(row["price"]),
        fee=Decimal(row["fee"]),
        effect=PositionEffect.UNKNOWN if is_margin_trade else conversion.infer_spot_effect(is_buy),
        sequence=row.get("trade_id", 0),
    )
