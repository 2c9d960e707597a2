"""Works out what a typed symbol is, and which catalog asset an instrument trades."""

import re
from decimal import Decimal
from functools import lru_cache

from app.core.errors import InvalidRequestError
from app.data.assets import find_asset, resolve_asset
from app.data.contracts import OPTION_MULTIPLIER, find_contract, is_option_symbol, parse_futures_root
from app.engines.market.types import Asset, AssetClass
from app.engines.positions.types import ONE, Instrument, InstrumentKind
from app.features.trades.schemas import InstrumentDefaults

FOREX_LOT_SIZE = Decimal(100_000)

_KINDS_BY_ASSET_CLASS = {
    AssetClass.STOCK: InstrumentKind.EQUITY,
    AssetClass.ETF: InstrumentKind.EQUITY,
    AssetClass.CRYPTO: InstrumentKind.CRYPTO_SPOT,
    AssetClass.FOREX: InstrumentKind.FOREX,
    AssetClass.INDEX: InstrumentKind.CFD,
    AssetClass.COMMODITY: InstrumentKind.CFD,
}
_QUOTE_CURRENCY_PATTERN = re.compile(r"[A-Z0-9]{2,}(?:/(?P<separated>[A-Z]{3,5})|-?(?P<suffix>USDT|USDC))")


@lru_cache(maxsize=4096)
def find_traded_asset(symbol: str, kind: InstrumentKind) -> Asset | None:
    """Return the catalog asset whose bars show the prices of `symbol`."""
    if kind in (InstrumentKind.OPTION, InstrumentKind.FUTURE):
        return None
    # Brokers name indices, metals and coins in many ways, but a stock's alias may be another's ticker.
    return find_asset(symbol) if kind is InstrumentKind.EQUITY else resolve_asset(symbol)


def _infer_kind(symbol: str) -> InstrumentKind:
    if asset := find_asset(symbol):
        return _KINDS_BY_ASSET_CLASS[asset.asset_class]
    if is_option_symbol(symbol):
        return InstrumentKind.OPTION
    alias = resolve_asset(symbol)
    contract = find_contract(symbol)
    if contract and (contract.root != symbol or not contract.is_also_ticker):
        return InstrumentKind.FUTURE
    if alias and _KINDS_BY_ASSET_CLASS[alias.asset_class] is not InstrumentKind.EQUITY:
        return _KINDS_BY_ASSET_CLASS[alias.asset_class]
    if parse_futures_root(symbol):
        return InstrumentKind.FUTURE
    return InstrumentKind.CRYPTO_SPOT if _parse_quote_currency(symbol) else InstrumentKind.EQUITY


def describe_defaults(symbol: str, kind: InstrumentKind | None = None) -> InstrumentDefaults:
    kind = kind or _infer_kind(symbol)
    contract = find_contract(symbol) if kind is InstrumentKind.FUTURE else None
    listing = contract or find_traded_asset(symbol, kind)
    multiplier: Decimal | None = OPTION_MULTIPLIER if kind is InstrumentKind.OPTION else ONE
    if kind is InstrumentKind.FUTURE:
        multiplier = contract.multiplier if contract else None
    return InstrumentDefaults(
        kind=kind,
        name=listing.name if listing else None,
        currency=listing.currency if listing else _parse_quote_currency(symbol) or "USD",
        multiplier=multiplier,
    )


def resolve_instrument(
    symbol: str,
    kind: InstrumentKind | None = None,
    multiplier: Decimal | None = None,
    currency: str | None = None,
) -> Instrument:
    """Return the instrument of a typed symbol. Each argument that is None takes the symbol's default."""
    defaults = describe_defaults(symbol, kind)
    multiplier = multiplier or defaults.multiplier
    if multiplier is None:
        reason = f"multiplier is required: futures symbol {symbol!r} is not in the contract list"
        raise InvalidRequestError(reason, {"multiplier": reason})
    return Instrument(
        symbol=symbol,
        kind=defaults.kind,
        currency=currency or defaults.currency,
        multiplier=multiplier,
        is_qty_in_lots=defaults.kind is InstrumentKind.FOREX and multiplier == FOREX_LOT_SIZE,
    )


def _parse_quote_currency(symbol: str) -> str | None:
    match = _QUOTE_CURRENCY_PATTERN.fullmatch(symbol)
    return (match["separated"] or match["suffix"]) if match else None
