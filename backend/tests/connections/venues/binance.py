import hmac
from typing import ClassVar

from tests.connections.venues.base import SimulatedVenue
from tests.support.loopback import Reply

WEEK_MILLISECONDS = 7 * 86_400_000


def build_symbol(base, quote, **fields):
    return {
        "symbol": base + quote,
        "status": "TRADING",
        "baseAsset": base,
        "quoteAsset": quote,
        "filters": [],
        **fields,
    }


SPOT_SYMBOLS = [build_symbol(base, "USDT") for base in ("BTC", "1INCH", "PEPE")]
PERPETUAL = build_symbol(
    "BTC", "USDT", contractType="PERPETUAL", marginAsset="USDT", deliveryDate=4133404800000
)


class Binance(SimulatedVenue):
    id = "binance"
    symbol = "BTCUSDT"
    page_size = 1000
    key: ClassVar = {"apiKey": "binance-key-7f3a9c", "apiSecret": "binance-secret-51be02"}
    permission_path = "/sapi/v1/account/apiRestrictions"
    fills_path = "/api/v3/myTrades"
    invalid_key_reply = Reply({"code": -1022, "msg": "Signature for this request is not valid."}, 400)
    rate_limit_reply = Reply(
        {"code": -1003, "msg": "Too much request weight used."}, 429, {"Retry-After": "120"}
    )
    embedded_error_reply = Reply({"code": -1001, "msg": "Internal error; unable to process your request."})
    empty_permission_reply = Reply({"ipRestrict": False, "enableReading": True})
    public_bodies: ClassVar = {
        "/api/v3/exchangeInfo": lambda _: {"symbols": SPOT_SYMBOLS},
        "/fapi/v1/exchangeInfo": lambda _: {"symbols": [PERPETUAL]},
    }

    def __init__(self):
        super().__init__()
        self.balances = [{"asset": "USDT", "free": "100.0", "locked": "0.0"}]
        self.spot_rows, self.futures_rows, self.income_rows = [], [], []
        self.spot_orders, self.futures_orders = [], []

    def is_signed(self, request):
        payload, _, signature = request.query.rpartition("&signature=")
        expected = hmac.new(self.key["apiSecret"].encode(), payload.encode(), "sha256").hexdigest()
        return request.headers["X-MBX-APIKEY"] == self.key["apiKey"] and signature == expected

    def build_routes(self):
        return {
            self.permission_path: self.describe_key,
            self.fills_path: self.list_spot_fills,
            "/api/v3/account": lambda _: {"canTrade": True, "balances": self.balances},
            "/api/v3/openOrders": lambda _: self.spot_orders,
            "/fapi/v1/income": self.list_income,
            "/fapi/v1/userTrades": lambda parameters: self.select_fills(self.futures_rows, parameters),
            "/fapi/v1/openAlgoOrders": lambda _: self.futures_orders,
        }

    def describe_key(self, _parameters):
        return {
            "ipRestrict": False,
            "createTime": 1698645219000,
            "enableReading": True,
            "enableFixReadOnly": True,
            "enableWithdrawals": False,
            "enableInternalTransfer": False,
            "enableFutures": False,
            "permitsUniversalTransfer": False,
            "enableSpotAndMarginTrading": self.has_trade_rights,
        }

    def list_spot_fills(self, parameters):
        rows = [
            {
                "symbol": self.symbol,
                "id": execution.id,
                "price": str(execution.price),
                "qty": str(execution.qty),
                "commission": str(execution.fee),
                "commissionAsset": "USDT",
                "time": execution.milliseconds,
                "isBuyer": execution.is_buy,
            }
            for execution in self.executions
        ]
        return self.select_fills(rows + self.spot_rows, parameters)

    def select_fills(self, rows, parameters):
        rows = [row for row in rows if row["symbol"] == parameters["symbol"]]
        if "startTime" not in parameters:
            rows = [row for row in rows if row["id"] >= int(parameters["fromId"])]
        elif (
            "fromId" in parameters
            or int(parameters["endTime"]) - int(parameters["startTime"]) > WEEK_MILLISECONDS
        ):
            return Reply({"code": -1128, "msg": "Combination of optional parameters invalid."}, 400)
        else:
            rows = select_by_time(rows, parameters)
        return rows[: min(int(parameters["limit"]), self.page_size)]

    def list_income(self, parameters):
        limit = int(parameters["limit"])
        return select_by_time(self.income_rows, parameters)[(int(parameters["page"]) - 1) * limit :][:limit]


def select_by_time(rows, parameters):
    return [row for row in rows if int(parameters["startTime"]) <= row["time"] <= int(parameters["endTime"])]
