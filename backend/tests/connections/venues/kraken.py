import base64
import hashlib
import hmac
from typing import ClassVar

from tests.connections.venues.base import SimulatedVenue, slice_page
from tests.support.loopback import Reply

PAIR = {
    "altname": "XBTEUR",
    "wsname": "XBT/EUR",
    "base": "XXBT",
    "quote": "ZEUR",
    "pair_decimals": 1,
    "lot_decimals": 8,
}


def wrap_result(result):
    return {"error": [], "result": result}


class Kraken(SimulatedVenue):
    id = "kraken"
    symbol = "BTC/EUR"
    page_size = 50
    key: ClassVar = {
        "apiKey": "kraken-key-6b2f90",
        "apiSecret": base64.b64encode(b"kraken-secret-33d1c0").decode(),
    }
    permission_path = "/0/private/GetApiKeyInfo"
    fills_path = "/0/private/TradesHistory"
    invalid_key_reply = Reply({"error": ["EAPI:Invalid key"]})
    rate_limit_reply = Reply({"error": ["EAPI:Rate limit exceeded"]})
    embedded_error_reply = Reply({"error": ["EService:Unavailable"]})
    empty_permission_reply = Reply(wrap_result({"apiKeyName": "Evenkeel"}))
    public_bodies: ClassVar = {"/0/public/AssetPairs": lambda _: wrap_result({"XXBTZEUR": PAIR})}

    def __init__(self):
        super().__init__()
        self.row_fields = {"pair": "XXBTZEUR", "margin": "0.00000", "misc": ""}

    def is_signed(self, request):
        digest = hashlib.sha256((request.parameters["nonce"] + request.body).encode()).digest()
        expected = hmac.digest(
            base64.b64decode(self.key["apiSecret"]), request.path.encode() + digest, "sha512"
        )
        return request.headers["API-Sign"] == base64.b64encode(expected).decode()

    def build_routes(self):
        permissions = ["query-closed-trades", "query-funds", *(["modify-trades"] * self.has_trade_rights)]
        return {
            self.permission_path: lambda _: wrap_result({"permissions": permissions, "validUntil": "0"}),
            self.fills_path: self.list_trades,
        }

    def list_trades(self, parameters):
        start, end = int(parameters["start"]), int(parameters["end"])
        executions = [each for each in reversed(self.executions) if start < each.time.timestamp() <= end]
        page, token = slice_page(executions, parameters.get("cursor"), self.page_size)
        trades = {
            f"T{execution.id:05}-XJRTF-THZABF": {
                **self.row_fields,
                "time": execution.time.timestamp(),
                "type": "buy" if execution.is_buy else "sell",
                "price": str(execution.price),
                "vol": str(execution.qty),
                "fee": str(execution.fee),
                "trade_id": execution.id,
            }
            for execution in page
        }
        return wrap_result({"trades": trades, "count": len(executions), "cursor": {"next": token or None}})
