import base64
import hmac
from typing import ClassVar

from tests.connections.venues.base import SimulatedVenue
from tests.support.loopback import Reply

FIRST_BILL_ID = 2_900_000_000_000_000_000


def wrap_rows(rows):
    return {"code": "0", "msg": "", "data": rows}


def build_swap(family, contract_type, contract_value, settlement):
    return {
        "instType": "SWAP",
        "instId": f"{family}-SWAP",
        "uly": family,
        "instFamily": family,
        "baseCcy": "",
        "quoteCcy": "",
        "ctType": contract_type,
        "ctVal": contract_value,
        "ctMult": "1",
        "settleCcy": settlement,
        "state": "live",
    }


INSTRUMENTS = {
    "SPOT": [
        {"instType": "SPOT", "instId": "BTC-USDT", "baseCcy": "BTC", "quoteCcy": "USDT", "state": "live"}
    ],
    "SWAP": [
        build_swap("BTC-USDT", "linear", "0.01", "USDT"),
        build_swap("BTC-USD", "inverse", "100", "BTC"),
    ],
}


class Okx(SimulatedVenue):
    id = "okx"
    symbol = "BTCUSDT"
    page_size = 100
    key: ClassVar = {
        "apiKey": "okx-key-20cc1b",
        "apiSecret": "okx-secret-d4417e",
        "passphrase": "okx-phrase-88a1",
    }
    permission_path = "/api/v5/account/config"
    fills_path = "/api/v5/trade/fills-history"
    invalid_key_reply = Reply({"code": "50113", "msg": "Invalid Sign"}, 401)
    rate_limit_reply = Reply({"code": "50011", "msg": "Too Many Requests"}, 429)
    embedded_error_reply = Reply({"code": "50013", "msg": "Systems are busy.", "data": []})
    empty_permission_reply = Reply(wrap_rows([{"uid": "1"}]))
    public_bodies: ClassVar = {
        "/api/v5/public/instruments": lambda parameters: wrap_rows(INSTRUMENTS[parameters["instType"]])
    }

    def __init__(self):
        super().__init__()
        self.swap_rows, self.bills, self.orders = [], [], []

    def is_signed(self, request):
        target = f"{request.path}?{request.query}".removesuffix("?")
        payload = request.headers["OK-ACCESS-TIMESTAMP"] + request.method + target
        expected = base64.b64encode(hmac.digest(self.key["apiSecret"].encode(), payload.encode(), "sha256"))
        has_passphrase = request.headers["OK-ACCESS-PASSPHRASE"] == self.key["passphrase"]
        return has_passphrase and request.headers["OK-ACCESS-SIGN"] == expected.decode()

    def build_routes(self):
        permissions = "read_only,trade" if self.has_trade_rights else "read_only"
        return {
            self.permission_path: lambda _: wrap_rows([{"uid": "1", "perm": permissions}]),
            self.fills_path: self.list_fills,
            "/api/v5/account/bills-archive": lambda parameters: self.select_page(self.bills, parameters),
            "/api/v5/trade/orders-algo-pending": lambda _: wrap_rows(self.orders),
        }

    def list_fills(self, parameters):
        spot_rows = [
            {
                "instId": "BTC-USDT",
                "billId": str(FIRST_BILL_ID + execution.id),
                "ts": str(execution.milliseconds),
                "fillTime": str(execution.milliseconds),
                "side": "buy" if execution.is_buy else "sell",
                "posSide": "net",
                "fillPx": str(execution.price),
                "fillSz": str(execution.qty),
                "fillPnl": "0",
                "fee": str(-execution.fee),
                "feeCcy": "USDT",
            }
            for execution in self.executions
        ]
        return self.select_page(spot_rows if parameters["instType"] == "SPOT" else self.swap_rows, parameters)

    def select_page(self, rows, parameters):
        rows = [
            row
            for row in reversed(rows)
            if int(parameters["begin"]) <= int(row["ts"]) <= int(parameters["end"])
        ]
        if "after" in parameters:
            rows = [row for row in rows if int(row["billId"]) < int(parameters["after"])]
        return wrap_rows(rows[: min(int(parameters["limit"]), self.page_size)])
