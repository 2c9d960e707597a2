"""OKX spot and perpetual swaps."""

from collections.abc import Callable, Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial

from app.engines.positions.types import Activity, Fill, Funding, ReportedStop
from app.providers.brokers import conversion
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient, ExchangeSpec, Row
from app.providers.brokers.history import OKX_DEPTH
from app.providers.brokers.markets import Market
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, Window
from app.providers.brokers.session import VenueSession
from app.providers.brokers.streams import Stream, WindowPage, read_streams
from app.providers.brokers.timestamps import convert_to_milliseconds, parse_milliseconds

_PAGE_SIZE = 100
_MAX_WINDOW = timedelta(days=30)
_FUNDING_BILL_TYPE = 8

_KEY_BUDGET = RateBudget("private", "4/2 seconds", is_per_key=True)
_CONFIG = Endpoint(("private",), "account/config", _KEY_BUDGET)
_FILLS = Endpoint(("private",), "trade/fills-history", _KEY_BUDGET)
_BILLS = Endpoint(("private",), "account/bills-archive", _KEY_BUDGET)
_ORDERS = Endpoint(("private",), "trade/orders-algo-pending", _KEY_BUDGET)

SPEC = ExchangeSpec(
    ccxt_id="okx",
    read_endpoints=(
        *(_CONFIG, _FILLS, _BILLS, _ORDERS),
        Endpoint(("public",), "public/instruments", RateBudget("public", "10/2 seconds")),
    ),
    find_error_code=lambda body: None if body.get("code", "0") == "0" else str(body["code"]),
    problems_by_code={
        "50105": BrokerProblem.KEY_INVALID,
        "50111": BrokerProblem.KEY_INVALID,
        "50113": BrokerProblem.KEY_INVALID,
        "50119": BrokerProblem.KEY_INVALID,
        "50110": BrokerProblem.KEY_IP_RESTRICTED,
        "50011": BrokerProblem.VENUE_RATE_LIMITED,
        # The server's clock is wrong. OKX sends this with HTTP 401.
        "50102": BrokerProblem.VENUE_UNAVAILABLE,
    },
    ccxt_options={"fetchMarkets": {"types": ["spot", "swap"]}},
)


class OkxBroker:
    def __init__(self, session: VenueSession) -> None:
        self._client = ExchangeClient(SPEC, session)

    def verify_key(self) -> KeyDetails:
        configs = self._client.call_endpoint(_CONFIG).get("data") or [{}]
        if not configs[0].get("perm"):
            raise BrokerError(BrokerProblem.KEY_RIGHTS_UNKNOWN, "account/config lacks perm")
        # A full key also lists read_only, as in "read_only,withdraw,trade".
        if configs[0]["perm"] != "read_only":
            raise BrokerError(BrokerProblem.KEY_NOT_READ_ONLY, "perm is not exactly read_only")
        return KeyDetails()

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        fetchers: dict[str, Callable[[Window, SyncCursor], WindowPage]] = {
            "swap": partial(self._fetch_fills, "SWAP"),
            "spot": partial(self._fetch_fills, "SPOT"),
            "funding": self._fetch_fundings,
        }
        streams = [Stream(name, fetch, OKX_DEPTH, _MAX_WINDOW) for name, fetch in fetchers.items()]
        yield from read_streams(streams, cursor, now)
        yield SyncPage(Activity(stops=conversion.merge_stops(self._fetch_stops(now))), 1)

    def _fetch_window(
        self, endpoint: Endpoint, window: Window, **parameters: object
    ) -> tuple[list[Row], str | None]:
        """Rows come newest first, and `after` selects those older than a bill id."""
        rows = self._client.call_endpoint(
            endpoint,
            **parameters,
            begin=convert_to_milliseconds(window.start),
            end=convert_to_milliseconds(window.end),
            after=window.page_token,
            limit=_PAGE_SIZE,
        )["data"]
        return rows, rows[-1]["billId"] if len(rows) == _PAGE_SIZE else None

    def _find_market(self, instrument_id: str) -> Market | None:
        """Return None for a delisted swap, whose contract size is unknown."""
        base, quote, *suffix = instrument_id.split("-")
        if suffix:
            return self._client.find_listed_market(instrument_id, is_spot=False)
        return Market(instrument_id, base, quote)

    def _fetch_fills(self, instrument_type: str, window: Window, cursor: SyncCursor) -> WindowPage:
        rows, page_token = self._fetch_window(_FILLS, window, instType=instrument_type)
        activity = Activity()
        for row in rows:
            market = self._find_market(row["instId"])
            if market is None:
                cursor.skipped_symbols.add(_build_symbol(row["instId"]))
            else:
                activity.fills.append(_convert_fill(row, market))
        return activity, page_token

    def _fetch_fundings(self, window: Window, _cursor: SyncCursor) -> WindowPage:
        rows, page_token = self._fetch_window(_BILLS, window, type=_FUNDING_BILL_TYPE)
        fundings = [
            Funding(
                key=f"funding:{row['billId']}",
                symbol=_build_symbol(row["instId"]),
                paid_at=parse_milliseconds(row["ts"]),
                # An isolated position pays from its own margin and leaves the balance unchanged.
                cost=-(Decimal(row["balChg"]) or Decimal(row["posBalChg"])),
            )
            for row in rows
        ]
        return Activity(fundings=fundings), page_token

    def _fetch_stops(self, now: datetime) -> Iterator[ReportedStop]:
        for order in self._fetch_conditional_orders():
            market = self._find_market(order["instId"]) if order["instType"] in ("SPOT", "SWAP") else None
            if market is not None:
                yield conversion.build_stop(
                    market,
                    _build_symbol(market.id),
                    now,
                    is_buy=order["side"] == "buy",
                    hedge_side=conversion.HEDGE_SIDES.get(order["posSide"]),
                    stop=conversion.parse_optional_price(order["slTriggerPx"]),
                    target=conversion.parse_optional_price(order["tpTriggerPx"]),
                )

    def _fetch_conditional_orders(self) -> Iterator[Row]:
        last_id = None
        while True:
            reply = self._client.call_endpoint(
                _ORDERS, ordType="conditional,oco", after=last_id, limit=_PAGE_SIZE
            )
            yield from reply["data"]
            if len(reply["data"]) < _PAGE_SIZE:
                return
            last_id = reply["data"][-1]["algoId"]


def _build_symbol(instrument_id: str) -> str:
    """Return "BTCUSDT" for "BTC-USDT" and for "BTC-USDT-SWAP"."""
    return instrument_id.removesuffix("-SWAP").replace("-", "")


def _convert_fill(row: Row, market: Market) -> Fill:
    is_buy = row["side"] == "buy"
    # Swaps are sized in contracts. An inverse one keeps that unit, with the contract size as its multiplier.
    qty = Decimal(row["fillSz"]) * (1 if market.is_inverse else market.contract_size)
    fill = Fill(
        key=row["billId"],
        instrument=market.build_instrument(_build_symbol(market.id)),
        executed_at=parse_milliseconds(row["fillTime"]),
        signed_qty=conversion.sign_qty(qty, is_buy),
        price=Decimal(row["fillPx"]),
        effect=conversion.infer_spot_effect(is_buy)
        if market.is_spot
        else conversion.infer_derivative_effect(Decimal(row["fillPnl"] or 0)),
        hedge_side=conversion.HEDGE_SIDES.get(row["posSide"]),
        sequence=int(row["billId"]),
    )
    return conversion.apply_fee(fill, market, -Decimal(row["fee"]), row["feeCcy"])
