import hmac
from typing import ClassVar

from tests.connections.venues.base import SimulatedVenue, slice_page
from tests.connections.venues.binance import WEEK_MILLISECONDS
from tests.support.loopback import Reply

# Real cursors arrive percent-encoded, and must be sent back without a second encoding.
CURSOR_SUFFIX = "%3A2"


def wrap_result(**result):
    return {"retCode": 0, "retMsg": "OK", "result": result}


def build_error(code, message):
    return Reply({"retCode": code, "retMsg": message, "result": {}})


def list_instruments(parameters):
    contract = {"baseCoin": "BTC", "status": "Trading", "deliveryTime": "0"}
    instruments = {
        "spot": {"symbol": "BTCUSDT", "baseCoin": "BTC", "quoteCoin": "USDT", "status": "Trading"},
        "linear": {
            **contract,
            "symbol": "BTCUSDT",
            "contractType": "LinearPerpetual",
            "quoteCoin": "USDT",
            "settleCoin": "USDT",
        },
        "inverse": {
            **contract,
            "symbol": "BTCUSD",
            "contractType": "InversePerpetual",
            "quoteCoin": "USD",
            "settleCoin": "BTC",
            "lotSizeFilter": {"minOrderQty": "1"},
        },
    }
    rows = [] if "status" in parameters else [instruments[parameters["category"]]]
    return wrap_result(category=parameters["category"], list=rows, nextPageCursor="")


class Bybit(SimulatedVenue):
    id = "bybit"
    symbol = "BTCUSDT"
    page_size = 100
    key: ClassVar = {"apiKey": "bybit-key-c81d44", "apiSecret": "bybit-secret-9e07aa"}
    permission_path = "/v5/user/query-api"
    fills_path = "/v5/execution/list"
    invalid_key_reply = build_error(10004, "error sign!")
    rate_limit_reply = build_error(10006, "Too many visits!")
    embedded_error_reply = build_error(10016, "Server error.")
    empty_permission_reply = Reply(wrap_result(id="1"))
    public_bodies: ClassVar = {"/v5/market/instruments-info": list_instruments}

    def __init__(self):
        super().__init__()
        self.rows = {"spot": [], "linear": [], "inverse": []}
        self.transactions = []
        # By settlement coin, or by category where none is asked for.
        self.orders = {}
        self.position_indexes = [0]

    def is_signed(self, request):
        names = ("TIMESTAMP", "API-KEY", "RECV-WINDOW")
        payload = "".join(request.headers[f"X-BAPI-{name}"] for name in names) + request.query
        expected = hmac.new(self.key["apiSecret"].encode(), payload.encode(), "sha256").hexdigest()
        return request.headers["X-BAPI-SIGN"] == expected

    def build_routes(self):
        return {
            self.permission_path: self.describe_key,
            self.fills_path: self.list_executions,
            "/v5/account/transaction-log": lambda parameters: select_page(
                self.transactions, "transactionTime", parameters, 50
            ),
            "/v5/position/list": lambda _: wrap_result(
                list=[{"positionIdx": index} for index in self.position_indexes]
            ),
            "/v5/order/realtime": self.list_orders,
        }

    def list_orders(self, parameters):
        """Like Bybit, return a cursor with the last page too."""
        scope = parameters.get("settleCoin", parameters["category"])
        orders = [] if "cursor" in parameters else self.orders.get(scope, [])
        return wrap_result(list=orders, nextPageCursor="page_args%3D1")

    def describe_key(self, _parameters):
        return wrap_result(
            readOnly=0 if self.has_trade_rights else 1,
            permissions={"ContractTrade": ["Order"], "Spot": ["SpotTrade"], "Wallet": ["AccountTransfer"]},
            expiredAt="2026-05-20T07:20:51Z",
        )

    def list_executions(self, parameters):
        rows = self.rows[parameters["category"]]
        if parameters["category"] == "spot":
            rows = rows + [
                {
                    "symbol": self.symbol,
                    "execId": f"exec-{execution.id}",
                    "execType": "Trade",
                    "execTime": str(execution.milliseconds),
                    "side": "Buy" if execution.is_buy else "Sell",
                    "execPrice": str(execution.price),
                    "execQty": str(execution.qty),
                    "execFee": str(execution.fee),
                    "feeCurrency": "USDT",
                    "closedSize": "",
                    "seq": execution.id,
                }
                for execution in self.executions
            ]
        return select_page(rows, "execTime", parameters, self.page_size)


def select_page(rows, time_field, parameters, max_page_size):
    start, end = int(parameters["startTime"]), int(parameters["endTime"])
    offset = parameters.get("cursor", "0").removesuffix(":2")
    if end - start > WEEK_MILLISECONDS or int(parameters["limit"]) > max_page_size or not offset.isdigit():
        return build_error(10001, "Request parameter error")
    rows = [row for row in reversed(rows) if start <= int(row[time_field]) <= end]
    page, token = slice_page(rows, offset, int(parameters["limit"]))
    return wrap_result(list=page, nextPageCursor=token and token + CURSOR_SUFFIX)
