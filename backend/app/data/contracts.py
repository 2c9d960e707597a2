"""Futures contract specifications, and the symbol spellings of futures and options."""

import csv
import re
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from importlib.resources import files

OPTION_MULTIPLIER = Decimal(100)

_MONTH_NAMES = "JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC"
_ROOT = r"(?:\w+:|F\.US\.)?[/@]?(?P<root>(?=\d*[A-Z])[A-Z0-9]{1,4}?)"
# In order: "ESM6", "ES 06-26", "ES JUN26", "ES1!", "ES=F" and "/ES", each with an optional exchange.
_FUTURES_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{_ROOT}[FGHJKMNQUVXZ](?:\d{{1,2}}|20\d\d)(?::\w+)?",
        rf"{_ROOT} \d\d-\d\d",
        rf"{_ROOT} (?:{_MONTH_NAMES}) ?\d\d",
        rf"{_ROOT}(?:\d!|=F)",
        r"[/@](?P<root>[A-Z0-9]{1,4})",
    )
]
# The OCC spelling ("SPY260417P00540000"), or a strike beside "C", "P", "CALL" or "PUT",
# which a date may follow.
_OPTION_PATTERN = re.compile(
    r"[A-Z.]{1,6} *\d{6}[CP]\d+|[A-Z.]{1,6} .*(?:\d ?(?:C|P|CALL|PUT)|(?:CALL|PUT) \$?[\d.]+)"
    r"(?: \d\d?/[\d/]+)?"
)


@dataclass(frozen=True, slots=True)
class Contract:
    root: str
    name: str
    # The amount of `currency` that a price change of 1 makes on one contract.
    multiplier: Decimal
    currency: str
    # Whether the bare root more often means a stock, a fund or a coin.
    is_also_ticker: bool


@cache
def _load_contracts() -> dict[str, Contract]:
    rows = csv.DictReader(files("app.data").joinpath("contracts.csv").read_text("utf-8").splitlines())
    return {
        row["root"]: Contract(
            row["root"],
            row["name"],
            Decimal(row["multiplier"]),
            row["currency"],
            row["is_also_ticker"] == "yes",
        )
        for row in rows
    }


def parse_futures_root(symbol: str) -> str | None:
    """Return the root of a symbol that is spelled like a futures contract, such as "ES" for "ESM6"."""
    matches = (pattern.fullmatch(symbol.upper()) for pattern in _FUTURES_PATTERNS)
    return next((match["root"] for match in matches if match), None)


def find_contract(symbol: str) -> Contract | None:
    """Return the contract of a futures symbol or a bare root. Many roots are also stock tickers."""
    return _load_contracts().get(parse_futures_root(symbol) or symbol.upper())


def is_option_symbol(symbol: str) -> bool:
    return _OPTION_PATTERN.fullmatch(symbol.upper()) is not None
