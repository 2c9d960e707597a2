"""A broker that stands in for every venue. The API key (or Flex token) selects its behaviour.

| API key        | Outcome                                                      |
| -------------- | ------------------------------------------------------------ |
| `read-only`    | Accepted. Syncs a trade for most weekdays of the last month  |
| `trade-rights` | Refused: the key can trade                                   |
| `expired`      | Refused: the key has expired                                 |
| `other-ip`     | Refused: the key is bound to another IP address              |
| `outage`       | Accepted, but every sync fails as in an outage               |
| anything else  | Refused: the key is wrong                                    |

The other required fields take any value.
"""

import random
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

from app.data.assets import find_asset
from app.engines.market.types import Asset
from app.engines.positions.types import Activity, Fill, Instrument, InstrumentKind
from app.providers.brokers.credentials import CredentialCipher, Credentials
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import Broker, KeyDetails, SyncCursor, SyncPage, Throttle, Window
from app.providers.brokers.streams import Stream, WindowPage, read_streams
from dev.stand_ins.price_model import get_price

# The base64 of "development-key-not-for-real-use".
_ENCRYPTION_KEY = "ZGV2ZWxvcG1lbnQta2V5LW5vdC1mb3ItcmVhbC11c2U="
_ACCEPTED_KEYS = ("read-only", "outage")
_PROBLEMS_BY_KEY = {
    "trade-rights": BrokerProblem.KEY_NOT_READ_ONLY,
    "expired": BrokerProblem.KEY_EXPIRED,
    "other-ip": BrokerProblem.KEY_IP_RESTRICTED,
}
_STOCK_SYMBOLS = ("AAPL", "MSFT", "NVDA")
_CRYPTO_SYMBOLS = ("BTCUSDT", "ETHUSDT", "SOLUSDT")
_POSITION_VALUE = 2000
_FEE = Decimal("1.20")


class FakeBroker:
    def __init__(self, venue_id: str, api_key: str) -> None:
        self._venue_id = venue_id
        self._api_key = api_key

    def verify_key(self) -> KeyDetails:
        if self._api_key not in _ACCEPTED_KEYS:
            raise BrokerError(
                _PROBLEMS_BY_KEY.get(self._api_key, BrokerProblem.KEY_INVALID), "stand-in refusal"
            )
        return KeyDetails()

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        if self._api_key == "outage":
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "stand-in outage")
        stream = Stream("fills", self._fetch_fills, depth=timedelta(days=30), max_window=timedelta(days=7))
        return read_streams([stream], cursor, now)

    def _fetch_fills(self, window: Window, _cursor: SyncCursor) -> WindowPage:
        first_day = window.start.date()
        days = [
            first_day + timedelta(days=index) for index in range((window.end.date() - first_day).days + 1)
        ]
        fills = [fill for day in days if day.weekday() < 5 for fill in self._generate_round_trip(day)]
        return Activity(fills=[fill for fill in fills if fill.executed_at <= window.end]), None

    def _generate_round_trip(self, day: date) -> list[Fill]:
        """Return the same purchase and sale for the same venue and day, within US market hours."""
        generator = random.Random(f"{self._venue_id}:{day}")
        is_stock = self._venue_id == "ibkr"
        asset = find_asset(generator.choice(_STOCK_SYMBOLS if is_stock else _CRYPTO_SYMBOLS))
        if asset is None or generator.random() < 0.2:
            return []
        opened_at = datetime.combine(day, time(15, generator.randrange(60)), UTC)
        closed_at = opened_at + timedelta(minutes=generator.randrange(20, 200))
        qty = round(_POSITION_VALUE / _get_rounded_price(asset, opened_at), 0 if is_stock else 3)
        kind = InstrumentKind.EQUITY if is_stock else InstrumentKind.CRYPTO_SPOT
        instrument = Instrument(asset.symbol, kind, asset.currency)
        return [
            Fill(f"{day}:{index}", instrument, instant, signed_qty, _get_rounded_price(asset, instant), _FEE)
            for index, (instant, signed_qty) in enumerate([(opened_at, qty), (closed_at, -qty)])
        ]


def _get_rounded_price(asset: Asset, instant: datetime) -> Decimal:
    return round(Decimal(get_price(asset, instant)), asset.price_precision)


class FakeBrokerRegistry:
    def __init__(self) -> None:
        self.cipher = CredentialCipher([_ENCRYPTION_KEY])
        # An address reserved for documentation.
        self.server_addresses = ["203.0.113.10"]

    def create_broker(self, venue_id: str, credentials: Credentials, throttle: Throttle) -> Broker:
        return FakeBroker(venue_id, credentials.api_key)
