"""Bybit spot, linear and inverse contracts, on a unified trading account."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial

from app.engines.positions.types import Activity, Fill, Funding, PositionEffect, ReportedStop, Side
from app.providers.brokers import conversion
from app.providers.brokers.errors import BrokerError, BrokerProblem, UnknownVenueCodeError
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient, ExchangeSpec, Row
from app.providers.brokers.history import BYBIT_DEPTH
from app.providers.brokers.markets import Market
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, Window
from app.providers.brokers.session import VenueSession
from app.providers.brokers.streams import Stream, WindowPage, read_streams
from app.providers.brokers.timestamps import convert_to_milliseconds, parse_milliseconds

_MAX_WINDOW = timedelta(days=7)
_FILL_PAGE_SIZE = 100
_PAGE_SIZE = 50
# `Delivery` and `Settle` close a contract at its expiry or delisting.
_FILL_TYPES = {
    "Trade",
    "BustTrade",
    "AdlTrade",
    "Delivery",
    "Settle",
    "BlockTrade",
    "MovePosition",
    "FutureSpread",
}
_BRACKET_ORDER_TYPES = {"OcoOrder", "BidirectionalTpslOrder"}
_RISING_TRIGGER, _FALLING_TRIGGER = 1, 2
_HEDGE_SIDES_BY_INDEX = {1: Side.LONG, 2: Side.SHORT}
_PARAMETER_ERROR_CODE = "10001"
_ORDER_SCOPES = (
    {"category": "linear", "settleCoin": "USDT", "orderFilter": "StopOrder"},
    {"category": "linear", "settleCoin": "USDC", "orderFilter": "StopOrder"},
    {"category": "inverse", "orderFilter": "StopOrder"},
    {"category": "spot"},
)

_BUDGET = RateBudget("requests", "20/second")
_KEY_INFO = Endpoint(("private",), "v5/user/query-api", _BUDGET)
_EXECUTIONS = Endpoint(("private",), "v5/execution/list", _BUDGET)
_TRANSACTIONS = Endpoint(("private",), "v5/account/transaction-log", _BUDGET)
_POSITIONS = Endpoint(("private",), "v5/position/list", _BUDGET)
_ORDERS = Endpoint(("private",), "v5/order/realtime", _BUDGET)

SPEC = ExchangeSpec(
    ccxt_id="bybit",
    read_endpoints=(
        *(_KEY_INFO, _EXECUTIONS, _TRANSACTIONS, _POSITIONS, _ORDERS),
        Endpoint(("public",), "v5/market/instruments-info", _BUDGET),
    ),
    find_error_code=lambda body: str(body["retCode"]) if body.get("retCode") else None,
    problems_by_code={
        "10003": BrokerProblem.KEY_INVALID,
        "10004": BrokerProblem.KEY_INVALID,
        "33004": BrokerProblem.KEY_EXPIRED,
        "10005": BrokerProblem.KEY_CANNOT_READ,
        "10010": BrokerProblem.KEY_IP_RESTRICTED,
        "10006": BrokerProblem.VENUE_RATE_LIMITED,
    },
    address_limit_statuses=frozenset({403}),
    ccxt_options={"fetchMarkets": {"types": ["spot", "linear", "inverse"]}},
)


class BybitBroker:
    def __init__(self, session: VenueSession) -> None:
        self._client = ExchangeClient(SPEC, session)
        self._hedge_modes: dict[str, bool] = {}

    def verify_key(self) -> KeyDetails:
        key = self._client.call_endpoint(_KEY_INFO).get("result") or {}
        if "readOnly" not in key:
            raise BrokerError(BrokerProblem.KEY_RIGHTS_UNKNOWN, "query-api lacks readOnly")
        # On a read-only key, the other values of `permissions` are scopes to read.
        if key["readOnly"] != 1 or "Withdraw" in key.get("permissions", {}).get("Wallet", []):
            raise BrokerError(BrokerProblem.KEY_NOT_READ_ONLY, "readOnly is not 1, or Withdraw is granted")
        # A key that is bound to an IP address does not expire, and reports the year 1970.
        expiry = key.get("expiredAt") or "1970"
        return KeyDetails(None if expiry.startswith("1970") else datetime.fromisoformat(expiry))

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        streams = [
            Stream(category, partial(self._fetch_fills, category), BYBIT_DEPTH, _MAX_WINDOW)
            for category in ("linear", "inverse", "spot")
        ]
        streams.append(Stream("funding", self._fetch_fundings, BYBIT_DEPTH, _MAX_WINDOW))
        yield from read_streams(streams, cursor, now)
        yield SyncPage(Activity(stops=conversion.merge_stops(self._fetch_stops(now))), 1)

    def _fetch_window(
        self, endpoint: Endpoint, window: Window, **parameters: object
    ) -> tuple[list[Row], str | None]:
        result = self._client.call_endpoint(
            endpoint,
            **parameters,
            startTime=convert_to_milliseconds(window.start),
            endTime=convert_to_milliseconds(window.end),
            cursor=window.page_token,
        )["result"]
        return _split_result(result)

    def _fetch_fills(self, category: str, window: Window, cursor: SyncCursor) -> WindowPage:
        rows, page_token = self._fetch_window(_EXECUTIONS, window, category=category, limit=_FILL_PAGE_SIZE)
        activity = Activity()
        for row in rows:
            if row["execType"] == "Funding":
                continue
            market = self._client.find_market(row["symbol"], is_spot=category == "spot")
            if market is None or row["execType"] not in _FILL_TYPES:
                cursor.skipped_symbols.add(row["symbol"])
            else:
                activity.fills.append(self._convert_fill(row, market, category))
        return activity, page_token

    def _convert_fill(self, row: Row, market: Market, category: str) -> Fill:
        is_buy = row["side"] == "Buy"
        fill = Fill(
            key=f"{category}:{market.id}:{row['execId']}",
            instrument=market.build_instrument(market.id),
            executed_at=parse_milliseconds(row["execTime"]),
            signed_qty=conversion.sign_qty(Decimal(row["execQty"]), is_buy),
            price=Decimal(row["execPrice"]),
            effect=conversion.infer_spot_effect(is_buy) if market.is_spot else _infer_effect(row),
            sequence=int(row.get("seq") or 0),
        )
        if not market.is_spot and self._is_hedge_mode(category, market.id):
            is_opening = fill.effect == PositionEffect.OPEN
            fill.hedge_side = Side.LONG if is_buy == is_opening else Side.SHORT
        default_fee_asset = market.base if market.is_spot and is_buy else fill.instrument.currency
        fee_asset = row.get("feeCurrency") or default_fee_asset
        return conversion.apply_fee(fill, market, Decimal(row["execFee"]), fee_asset)

    def _is_hedge_mode(self, category: str, symbol: str) -> bool:
        """A fill does not state its position side, so the symbol's present mode is applied to its history."""
        if symbol not in self._hedge_modes:
            try:
                reply = self._client.call_endpoint(_POSITIONS, category=category, symbol=symbol)
                self._hedge_modes[symbol] = any(row["positionIdx"] for row in reply["result"]["list"])
            except UnknownVenueCodeError as error:
                # The symbol is delisted.
                if error.code != _PARAMETER_ERROR_CODE:
                    raise
                self._hedge_modes[symbol] = False
        return self._hedge_modes[symbol]

    def _fetch_fundings(self, window: Window, _cursor: SyncCursor) -> WindowPage:
        rows, page_token = self._fetch_window(_TRANSACTIONS, window, type="SETTLEMENT", limit=_PAGE_SIZE)
        fundings = [
            Funding(
                key=f"funding:{row['id']}",
                symbol=row["symbol"],
                paid_at=parse_milliseconds(row["transactionTime"]),
                cost=-Decimal(row["funding"]),
                hedge_side={"Buy": Side.LONG, "Sell": Side.SHORT}.get(row["side"]),
            )
            for row in rows
            if row["funding"]
        ]
        return Activity(fundings=fundings), page_token

    def _fetch_stops(self, now: datetime) -> Iterator[ReportedStop]:
        for scope in _ORDER_SCOPES:
            for order in self._fetch_orders(scope):
                market = self._client.find_market(order["symbol"], is_spot=scope["category"] == "spot")
                if market is None:
                    continue
                stop, target = _read_protective_prices(order)
                yield conversion.build_stop(
                    market,
                    market.id,
                    now,
                    is_buy=order["side"] == "Buy",
                    hedge_side=_HEDGE_SIDES_BY_INDEX.get(order["positionIdx"]),
                    stop=stop,
                    target=target,
                )

    def _fetch_orders(self, scope: dict[str, str]) -> Iterator[Row]:
        page_token = None
        while True:
            reply = self._client.call_endpoint(_ORDERS, **scope, limit=_PAGE_SIZE, cursor=page_token)
            orders, page_token = _split_result(reply["result"])
            yield from orders
            if page_token is None:
                return


def _read_protective_prices(order: Row) -> tuple[Decimal | None, Decimal | None]:
    """Return the stop and the target that `order` sets on the position that it would close."""
    parse_price = conversion.parse_optional_price
    if order["stopOrderType"] in _BRACKET_ORDER_TYPES:
        return parse_price(order["stopLoss"]), parse_price(order["takeProfit"])
    direction = order["triggerDirection"]
    # The trigger price of a trailing stop is where it activates, not where it exits.
    if order["stopOrderType"] == "TrailingStop" or direction not in (_RISING_TRIGGER, _FALLING_TRIGGER):
        return None, None
    price = parse_price(order["triggerPrice"])
    # A rising price is a loss for the short that a buy closes.
    is_stop = (direction == _RISING_TRIGGER) == (order["side"] == "Buy")
    return (price, None) if is_stop else (None, price)


def _split_result(result: Row) -> tuple[list[Row], str | None]:
    """Return the rows and the next page token. An empty page ends the list, whatever its token."""
    rows = result["list"]
    return rows, (result.get("nextPageCursor") or None) if rows else None


def _infer_effect(row: Row) -> PositionEffect:
    closed_qty = Decimal(row.get("closedSize") or 0)
    if not closed_qty:
        return PositionEffect.OPEN
    return PositionEffect.CLOSE if closed_qty == Decimal(row["execQty"]) else PositionEffect.CLOSE_OR_FLIP
