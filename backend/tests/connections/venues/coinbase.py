from datetime import datetime
from typing import ClassVar

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.connections.venues.base import SimulatedVenue, slice_page
from tests.support.loopback import Reply


def build_private_key(seed):
    return ec.derive_private_key(seed, ec.SECP256R1())


def format_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.TraditionalOpenSSL,
        serialization.NoEncryption(),
    ).decode()


PRIVATE_KEY = build_private_key(0x5EED_CAFE_1234_5678_9ABC_DEF0)
PUBLIC_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")


class Coinbase(SimulatedVenue):
    id = "coinbase"
    symbol = "BTC/USD"
    page_size = 250
    key: ClassVar = {
        "apiKey": "organizations/41d2/apiKeys/77b9e0",
        "apiSecret": format_private_key(PRIVATE_KEY),
    }
    permission_path = "/api/v3/brokerage/key_permissions"
    fills_path = "/api/v3/brokerage/orders/historical/fills"
    invalid_key_reply = Reply("Unauthorized\n", 401)
    rate_limit_reply = Reply({"error": "rate_limit_exceeded"}, 429)
    embedded_error_reply = Reply({"error": "INTERNAL", "message": "Something went wrong"})
    empty_permission_reply = Reply({"can_view": True})
    public_bodies: ClassVar = {}

    def __init__(self):
        super().__init__()
        self.row_fields = {"product_id": "BTC-USD", "trade_type": "FILL", "size_in_quote": False}

    def is_signed(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        try:
            claims = jwt.decode(token, PUBLIC_KEY, ["ES256"], options={"verify_aud": False})
        except jwt.InvalidTokenError:
            return False
        return (claims["sub"], claims["uri"]) == (self.key["apiKey"], f"GET {request.host}{request.path}")

    def build_routes(self):
        permissions = {"can_view": True, "can_trade": self.has_trade_rights, "can_transfer": False}
        return {self.permission_path: lambda _: permissions, self.fills_path: self.list_fills}

    def list_fills(self, parameters):
        start, end = (
            datetime.fromisoformat(parameters[f"{name}_sequence_timestamp"]) for name in ("start", "end")
        )
        executions = [each for each in reversed(self.executions) if start <= each.time < end]
        page, token = slice_page(executions, parameters.get("cursor"), int(parameters["limit"]))
        fills = [
            {
                **self.row_fields,
                "entry_id": f"{execution.id:064x}",
                "trade_time": execution.time.strftime("%Y-%m-%dT%H:%M:%S.%f000Z"),
                "side": "BUY" if execution.is_buy else "SELL",
                "price": str(execution.price),
                "size": str(execution.qty),
                "commission": str(execution.fee),
            }
            for execution in page
        ]
        return {"fills": fills, "cursor": token}
