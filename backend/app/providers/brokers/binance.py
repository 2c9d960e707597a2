"""Binance spot and USD-M futures. Both list fills one symbol at a time, so symbols are discovered first."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal

from app.engines.positions.types import Activity, Fill, Funding, ReportedStop
from app.providers.brokers import conversion
from app.providers.brokers.errors import BrokerError, BrokerProblem, UnknownVenueCodeError
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient, ExchangeSpec, Row
from app.providers.brokers.history import BINANCE_DEPTH
from app.providers.brokers.markets import Market
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, SyncWarning, Window
from app.providers.brokers.session import VenueSession
from app.providers.brokers.streams import Stream, WindowPage, read_streams
from app.providers.brokers.timestamps import convert_to_milliseconds, parse_milliseconds

_PAGE_SIZE = 1000
_FUTURES_WINDOW = timedelta(days=7)
_COMMON_QUOTES = {"USDT", "USDC", "FDUSD"}
# Checked even without a balance, because they are the coins most often bought and sold out again.
_COMMON_BASES = {"BTC", "ETH", "SOL", "XRP"}
_READ_FLAGS = {"enableReading", "enableFixReadOnly"}
_REQUIRED_FLAGS = {"enableReading", "enableWithdrawals", "enableSpotAndMarginTrading"}
_INVALID_SYMBOL_CODES = {"-1121", "-4141"}

_SPOT_BUDGET = RateBudget("spot", "5000/minute")
_FUTURES_BUDGET = RateBudget("futures", "2000/minute")
_RESTRICTIONS = Endpoint(("sapi",), "account/apiRestrictions", _SPOT_BUDGET)
_ACCOUNT = Endpoint(("private",), "account", _SPOT_BUDGET, 20)
_SPOT_FILLS = Endpoint(("private",), "myTrades", _SPOT_BUDGET, 20)
_SPOT_ORDERS = Endpoint(("private",), "openOrders", _SPOT_BUDGET, 80)
_INCOME = Endpoint(("fapiPrivate",), "income", _FUTURES_BUDGET, 30)
_FUTURES_FILLS = Endpoint(("fapiPrivate",), "userTrades", _FUTURES_BUDGET, 5)
_FUTURES_ORDERS = Endpoint(("fapiPrivate",), "openAlgoOrders", _FUTURES_BUDGET, 40)

SPEC = ExchangeSpec(
    ccxt_id="binance",
    read_endpoints=(
        *(_RESTRICTIONS, _ACCOUNT, _SPOT_FILLS, _SPOT_ORDERS, _INCOME, _FUTURES_FILLS, _FUTURES_ORDERS),
        Endpoint(("public",), "exchangeInfo", _SPOT_BUDGET, 20),
        Endpoint(("fapiPublic",), "exchangeInfo", _FUTURES_BUDGET),
    ),
    find_error_code=lambda body: str(body["code"]) if "code" in body else None,
    problems_by_code={
        "-2008": BrokerProblem.KEY_INVALID,
        "-2014": BrokerProblem.KEY_INVALID,
        "-1022": BrokerProblem.KEY_INVALID,
        # One code for a wrong key, an unlisted IP address and a missing right.
        "-2015": BrokerProblem.KEY_REJECTED,
        "-1003": BrokerProblem.VENUE_RATE_LIMITED,
    },
    address_limit_statuses=frozenset({418, 429}),
    ccxt_options={"fetchMarkets": {"types": ["spot", "linear"]}, "fetchMargins": False},
)


class BinanceBroker:
    def __init__(self, session: VenueSession) -> None:
        self._client = ExchangeClient(SPEC, session)

    def verify_key(self) -> KeyDetails:
        restrictions = self._client.call_endpoint(_RESTRICTIONS)
        flags = {name for name in restrictions if name.startswith(("enable", "permits"))}
        if any(restrictions[name] is not False for name in flags - _READ_FLAGS):
            raise BrokerError(BrokerProblem.KEY_NOT_READ_ONLY, "a flag other than enableReading is set")
        if not flags >= _REQUIRED_FLAGS:
            raise BrokerError(BrokerProblem.KEY_RIGHTS_UNKNOWN, "apiRestrictions lacks a required flag")
        if restrictions["enableReading"] is not True:
            raise BrokerError(BrokerProblem.KEY_CANNOT_READ, "enableReading is not set")
        return KeyDetails()

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        for page in self._read_spot(cursor, now):
            yield SyncPage(page.activity, page.progress / 2)
        try:
            for page in self._read_futures(cursor, now):
                yield SyncPage(page.activity, 0.5 + page.progress / 2)
        except BrokerError as error:
            if error.problem != BrokerProblem.KEY_REJECTED:
                raise
            # The key reads spot, so it predates the futures account or there is no such account.
            cursor.warnings.add(SyncWarning.FUTURES_UNAVAILABLE)
        else:
            cursor.warnings.discard(SyncWarning.FUTURES_UNAVAILABLE)
        yield SyncPage(Activity(), 1)

    def _read_spot(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        markets = self._discover_spot_markets(cursor)
        for index, market in enumerate(markets):
            for activity in self._read_fills(market, cursor.next_spot_ids, cursor.next_spot_ids[market.id]):
                yield SyncPage(activity, index / len(markets))
        yield SyncPage(Activity(stops=self._fetch_stops(_SPOT_ORDERS, now)), 1)

    def _discover_spot_markets(self, cursor: SyncCursor) -> list[Market]:
        """Pair the held assets with each other and with common quotes, and remember the pairs in `cursor`."""
        balances = self._client.call_endpoint(_ACCOUNT, omitZeroBalances="true")["balances"]
        held_assets = {balance["asset"] for balance in balances}
        markets = [
            market
            for market in self._client.list_markets()
            if market.is_spot
            and (
                market.id in cursor.next_spot_ids
                or market.id in cursor.extra_symbols
                or (
                    market.base in held_assets | _COMMON_BASES
                    and market.quote in held_assets | _COMMON_QUOTES
                )
            )
        ]
        for market in markets:
            cursor.next_spot_ids.setdefault(market.id, None)
        return markets

    def _read_futures(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        income = Stream("income", self._fetch_income, BINANCE_DEPTH, _FUTURES_WINDOW)
        for page in read_streams([income], cursor, now):
            yield SyncPage(page.activity, page.progress / 2)
        next_ids = cursor.next_futures_ids
        for index, symbol in enumerate(sorted(next_ids)):
            try:
                for activity in self._read_futures_symbol(symbol, cursor, now):
                    yield SyncPage(activity, 0.5 + index / len(next_ids) / 2)
            except UnknownVenueCodeError as error:
                if error.code not in _INVALID_SYMBOL_CODES:
                    raise
                if next_ids[symbol] is None:
                    cursor.skipped_symbols.add(symbol)
        if next_ids:
            yield SyncPage(Activity(stops=self._fetch_stops(_FUTURES_ORDERS, now)), 1)

    def _read_futures_symbol(self, symbol: str, cursor: SyncCursor, now: datetime) -> Iterator[Activity]:
        first_id = cursor.next_futures_ids[symbol] or self._find_first_futures_id(symbol, now)
        if first_id is None:
            return
        market = self._client.find_market(symbol, is_spot=False)
        if market is not None:
            yield from self._read_fills(market, cursor.next_futures_ids, first_id)
        elif cursor.next_futures_ids[symbol] is None:
            cursor.skipped_symbols.add(symbol)

    def _fetch_income(self, window: Window, cursor: SyncCursor) -> WindowPage:
        page_number = int(window.page_token or 1)
        rows = self._client.call_endpoint(
            _INCOME,
            startTime=convert_to_milliseconds(window.start),
            endTime=convert_to_milliseconds(window.end),
            page=page_number,
            limit=_PAGE_SIZE,
        )
        for row in rows:
            if row["symbol"]:
                cursor.next_futures_ids.setdefault(row["symbol"], None)
        fundings = [_convert_funding(row) for row in rows if row["incomeType"] == "FUNDING_FEE"]
        return Activity(fundings=fundings), str(page_number + 1) if len(rows) == _PAGE_SIZE else None

    def _find_first_futures_id(self, symbol: str, now: datetime) -> int | None:
        start = now - BINANCE_DEPTH
        while start < now:
            end = min(start + _FUTURES_WINDOW, now)
            rows = self._client.call_endpoint(
                _FUTURES_FILLS,
                symbol=symbol,
                startTime=convert_to_milliseconds(start),
                endTime=convert_to_milliseconds(end),
                limit=_PAGE_SIZE,
            )
            if rows:
                return min(int(row["id"]) for row in rows)
            start = end
        return None

    def _read_fills(
        self, market: Market, next_ids: dict[str, int | None], first_id: int | None
    ) -> Iterator[Activity]:
        """Page by id, which unlike a time cannot fall between two fills of one millisecond."""
        endpoint = _SPOT_FILLS if market.is_spot else _FUTURES_FILLS
        from_id = first_id or 0
        while rows := self._client.call_endpoint(
            endpoint, symbol=market.id, fromId=from_id, limit=_PAGE_SIZE
        ):
            fills = [_convert_fill(row, market) for row in rows]
            from_id = next_ids[market.id] = max(row["id"] for row in rows) + 1
            yield Activity(fills=fills)
            if len(rows) < _PAGE_SIZE:
                return

    def _fetch_stops(self, endpoint: Endpoint, now: datetime) -> list[ReportedStop]:
        stops = []
        is_spot = endpoint == _SPOT_ORDERS
        for order in self._client.call_endpoint(endpoint):
            market = self._client.find_market(order["symbol"], is_spot)
            if market is None:
                continue
            order_type = order["type" if is_spot else "orderType"]
            price = conversion.parse_optional_price(order.get("stopPrice" if is_spot else "triggerPrice"))
            # The limit leg of a spot OCO pair is its target.
            is_oco_limit = order_type == "LIMIT_MAKER" and order.get("orderListId", -1) != -1
            target = price if order_type.startswith("TAKE_PROFIT") else None
            stops.append(
                conversion.build_stop(
                    market,
                    market.id,
                    now,
                    is_buy=order["side"] == "BUY",
                    hedge_side=conversion.HEDGE_SIDES.get(order.get("positionSide", "").lower()),
                    stop=price if order_type.startswith("STOP") else None,
                    target=Decimal(order["price"]) if is_oco_limit else target,
                )
            )
        return conversion.merge_stops(stops)


def _convert_fill(row: Row, market: Market) -> Fill:
    if market.is_spot:
        is_buy = row["isBuyer"]
        effect = conversion.infer_spot_effect(is_buy)
    else:
        is_buy = row["side"] == "BUY"
        effect = conversion.infer_derivative_effect(Decimal(row["realizedPnl"]))
    fill = Fill(
        key=f"{market.kind}:{market.id}:{row['id']}",
        instrument=market.build_instrument(market.id),
        executed_at=parse_milliseconds(row["time"]),
        signed_qty=conversion.sign_qty(Decimal(row["qty"]), is_buy),
        price=Decimal(row["price"]),
        effect=effect,
        hedge_side=conversion.HEDGE_SIDES.get(row.get("positionSide", "").lower()),
        sequence=row["id"],
    )
    return conversion.apply_fee(fill, market, Decimal(row["commission"]), row["commissionAsset"])


def _convert_funding(row: Row) -> Funding:
    # The payments of one funding time can share a `tranId`, even both sides of a hedged symbol.
    key = f"funding:{row['symbol']}:{row['tranId']}:{row['income']}"
    return Funding(key, row["symbol"], parse_milliseconds(row["time"]), cost=-Decimal(row["income"]))
