"""The brokers and exchanges that a connection can belong to."""

from enum import StrEnum


class Venue(StrEnum):
    BINANCE = "binance"
    BYBIT = "bybit"
    OKX = "okx"
    KRAKEN = "kraken"
    COINBASE = "coinbase"
    IBKR = "ibkr"
    CTRADER = "ctrader"
    DEGIRO = "degiro"
    ETORO = "etoro"
    FIDELITY = "fidelity"
    KUCOIN = "kucoin"
    METATRADER = "metatrader"
    NINJATRADER = "ninjatrader"
    ROBINHOOD = "robinhood"
    SCHWAB = "schwab"
    TASTYTRADE = "tastytrade"
    THINKORSWIM = "thinkorswim"
    TRADING212 = "trading212"
    TRADINGVIEW = "tradingview"
    TRADOVATE = "tradovate"
    WEBULL = "webull"
    # A file in no recognised format.
    OTHER = "other"


VENUE_NAMES = {
    Venue.BINANCE: "Binance",
    Venue.BYBIT: "Bybit",
    Venue.OKX: "OKX",
    Venue.KRAKEN: "Kraken",
    Venue.COINBASE: "Coinbase",
    Venue.IBKR: "Interactive Brokers",
    Venue.CTRADER: "cTrader",
    Venue.DEGIRO: "DEGIRO",
    Venue.ETORO: "eToro",
    Venue.FIDELITY: "Fidelity",
    Venue.KUCOIN: "KuCoin",
    Venue.METATRADER: "MetaTrader",
    Venue.NINJATRADER: "NinjaTrader",
    Venue.ROBINHOOD: "Robinhood",
    Venue.SCHWAB: "Schwab",
    Venue.TASTYTRADE: "tastytrade",
    Venue.THINKORSWIM: "thinkorswim",
    Venue.TRADING212: "Trading 212",
    Venue.TRADINGVIEW: "TradingView",
    Venue.TRADOVATE: "Tradovate",
    Venue.WEBULL: "Webull",
    Venue.OTHER: "Other broker",
}
