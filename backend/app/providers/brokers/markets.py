"""An exchange's markets, reduced to what a fill needs and cached per process."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from app.engines.importers.pairs import split_pair
from app.engines.positions.types import ONE, Instrument, InstrumentKind

_CACHE_SECONDS = 6 * 3600
_LINEAR_SETTLEMENT_ASSETS = ("USDT", "USDC")


@dataclass(frozen=True)
class Market:
    # The venue's own name, such as "BTC-USDT-SWAP".
    id: str
    base: str
    quote: str
    kind: InstrumentKind = InstrumentKind.CRYPTO_SPOT
    # Base units per linear contract, or quote units per inverse contract.
    contract_size: Decimal = ONE
    is_inverse: bool = False

    @property
    def is_spot(self) -> bool:
        return self.kind == InstrumentKind.CRYPTO_SPOT

    def build_instrument(self, symbol: str) -> Instrument:
        """Return the instrument whose quantities are base units, or contracts if it is inverse."""
        if self.is_inverse:
            return Instrument(symbol, self.kind, self.base, multiplier=self.contract_size, is_inverse=True)
        return Instrument(symbol, self.kind, self.quote)


# Keyed by market id and `is_spot`: Binance and Bybit give a spot pair and its perpetual the same id.
MarketIndex = dict[tuple[str, bool], Market]

_KINDS_BY_CCXT_TYPE = {
    "spot": InstrumentKind.CRYPTO_SPOT,
    "swap": InstrumentKind.PERPETUAL,
    "future": InstrumentKind.FUTURE,
}


def convert_market(market: dict[str, Any], uses_venue_asset_names: bool) -> Market:
    """Convert a ccxt market. ccxt renames some assets, while fees and balances use the venue's names."""
    return Market(
        id=market["id"],
        base=market["baseId" if uses_venue_asset_names else "base"],
        quote=market["quoteId" if uses_venue_asset_names else "quote"],
        kind=_KINDS_BY_CCXT_TYPE.get(market["type"], InstrumentKind.PERPETUAL),
        contract_size=Decimal(str(market["contractSize"] or 1)),
        is_inverse=bool(market["inverse"]),
    )


def infer_delisted_market(market_id: str, is_spot: bool) -> Market | None:
    """Return the spot pair or the linear perpetual, sized in its base asset, that `market_id` spells."""
    pair = split_pair(market_id)
    if pair is None or not (is_spot or pair[1] in _LINEAR_SETTLEMENT_ASSETS):
        return None
    return Market(market_id, *pair, InstrumentKind.CRYPTO_SPOT if is_spot else InstrumentKind.PERPETUAL)


class MarketCache:
    def __init__(self) -> None:
        self._entries: dict[str, tuple[float, MarketIndex]] = {}

    def get_index(self, key: str, fetch_markets: Callable[[], MarketIndex]) -> MarketIndex:
        if key not in self._entries or self._entries[key][0] < time.monotonic():
            self._entries[key] = (time.monotonic() + _CACHE_SECONDS, fetch_markets())
        return self._entries[key][1]

    def invalidate(self, key: str) -> None:
        self._entries.pop(key, None)
