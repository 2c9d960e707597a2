"""Splits the symbol of a currency or crypto pair into its assets."""

import re

FIAT_CURRENCIES = frozenset(
    [
        "USD",
        "EUR",
        "GBP",
        "JPY",
        "CHF",
        "CAD",
        "AUD",
        "NZD",
        "SEK",
        "NOK",
        "DKK",
        "PLN",
        "CZK",
        "HUF",
        "TRY",
        "ZAR",
        "MXN",
        "SGD",
        "HKD",
        "CNH",
        "BRL",
        "RUB",
        "UAH",
        "ARS",
    ]
)
_CRYPTO_QUOTES = ("USDT", "USDC", "FDUSD", "BUSD", "TUSD", "DAI", "BTC", "XBT", "ETH", "BNB")
_QUOTES = (*_CRYPTO_QUOTES, *sorted(FIAT_CURRENCIES))
# Their symbols end in "TUSD" or "BUSD" when quoted in USD.
_USD_PAIR_BASES = frozenset({"XBT", "DOT", "USDT", "BAT", "GRT", "APT", "FET", "BNB", "ARB", "SHIB"})
# Kraken's older pairs prefix a crypto asset with X and a currency with Z, as in "XXBTZEUR".
_KRAKEN_PAIR = re.compile(r"(?:X|Z(?=USD|EUR|GBP))([A-Z]{3})(?:Z(?=USD|EUR|GBP|JPY|CAD)|X(?=XBT|ETH))(\w{3})")
_ASSET_ALIASES = {"XBT": "BTC", "XDG": "DOGE", "USDTZ": "USDT"}


def split_pair(symbol: str) -> tuple[str, str] | None:
    """Return the base and quote assets of "BTC/EUR", "BTC-EUR", "1INCHUSDT" or "XXBTZEUR"."""
    if match := re.fullmatch(r"([\w.]+?)[-/_]([A-Z0-9]{2,12})", symbol) or _KRAKEN_PAIR.fullmatch(symbol):
        base, quote = match.groups()
    elif symbol.endswith("USD") and symbol[:-3] in _USD_PAIR_BASES:
        base, quote = symbol[:-3], "USD"
    else:
        quote = next((quote for quote in _QUOTES if symbol.endswith(quote)), "")
        base = symbol.removesuffix(quote)
    if not base or not quote:
        return None
    return _ASSET_ALIASES.get(base, base), _ASSET_ALIASES.get(quote, quote)


def find_forex_quote(symbol: str) -> str | None:
    """Return the quote currency if `symbol` is a pair of two currencies, or a metal in a currency."""
    match = re.fullmatch(r"([A-Z]{3})[/._]?([A-Z]{3})", symbol)
    is_forex = match and match[1] in {*FIAT_CURRENCIES, "XAU", "XAG"} and match[2] in FIAT_CURRENCIES
    return match[2] if match and is_forex else None


def is_crypto_pair(symbol: str) -> bool:
    """Tell "BTCUSDT", "ETHUSD" and "SOL/EUR" from a stock ticker, which is shorter, and from "BRK-B"."""
    pair = split_pair(symbol)
    return pair is not None and pair[1] in _QUOTES and len(symbol) > 5 and not find_forex_quote(symbol)
