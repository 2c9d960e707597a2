"""Finds the catalog asset that a chart's title names, by ticker or by name."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from app.engines.chart_image.text import Label
from app.engines.chart_image.timeframes import parse_timeframe
from app.engines.market.types import Asset, AssetClass

# Tickers that trading apps also print as indicators, buttons and units. They count only beside a name.
_INTERFACE_WORDS = frozenset(
    "ALL ARE ASK ATR BID BUY CCI CME DAY EMA ICE KEY LOW MAX MID NET NOW ROC SMA TECH VOL".split()  # noqa: SIM905
)
# Listed companies that charts also name as the venue or the app.
_VENUE_NAMES = frozenset({"nasdaq", "coinbase", "cboe", "robinhood", "cme", "interactivebrokers", "binance"})
_NAME_SUFFIX_PATTERN = re.compile(
    r"(?<=\w{4})(inc|corp)$|\b(the|[il]nc|incorporated|corp|corporation|company|co|com|ltd|plc|holdings?|group|trust|etf|index"
    r"|class [a-c]|common stock|technologies|technology|systems|communications|international|wholesale)\b"
)
_NAME_END_PATTERN = re.compile(r"[·•|(,:«»*°+$]| [-–—.]|[-–—.] | \d| [A-Za-z][hm]\b| [a-zA-Z]{1,2}$")
# Venues add these to a pair: "BTCUSDT.P", "EURUSDm", "EURUSD.pro".
_PAIR_PATTERN = re.compile(
    r"\b([A-Z0-9]{2,8}?) ?[/-]? ?(USDT|USDC|USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|BTC|ETH)(?![A-Z])"
)
_TICKER_PATTERN = re.compile(r"(?<![\w&/])(?:[A-Z][A-Z0-9l]{0,9})(?:[.-][AB]\b)?(?![\w&/'’])")
_LETTER_CONFUSIONS = str.maketrans("0158", "OISB")
_MIN_CONFIDENCE = 20
# The best asset must outscore the next by this factor, or the image is a list of assets.
_MIN_LEAD = 1.25


@dataclass(frozen=True, slots=True)
class Title:
    symbol: str
    line: list[Label]


@dataclass(frozen=True, slots=True)
class _AssetIndex:
    by_ticker: dict[str, str]
    by_name: dict[str, str]


@dataclass(frozen=True, slots=True)
class _Mention:
    symbol: str
    # Whether this mention could be enough without another of the same asset.
    is_decisive: bool
    is_name: bool = False


def find_symbol(lines: list[list[Label]], assets: Sequence[Asset], image_height: int) -> Title | None:
    """Return the asset that is named most prominently: large, near the top and first in its line."""
    index = _build_index(tuple(assets))
    found: defaultdict[str, list[tuple[float, _Mention, list[Label]]]] = defaultdict(list)
    for line in lines:
        for position, label in enumerate(line):
            prominence = label.box.height**0.5 * (1.05 - label.box.top / image_height) ** 3
            following = _join_phrase(line[position:])
            for order, mention in enumerate(_find_mentions(label, following, index)):
                found[mention.symbol].append(
                    (prominence / (1 + 0.15 * position + 0.5 * order), mention, line)
                )

    ranked = []
    for symbol, entries in found.items():
        is_corroborated = len({mention.is_name for _, mention, _ in entries}) == 2
        if is_corroborated or any(mention.is_decisive for _, mention, _ in entries):
            score, _, line = max(entries, key=lambda entry: entry[0])
            ranked.append((score * (2 if is_corroborated else 1), Title(symbol, line)))
    ranked.sort(key=lambda entry: -entry[0])
    if not ranked or (len(ranked) > 1 and ranked[0][0] < _MIN_LEAD * ranked[1][0]):
        return None
    return ranked[0][1]


def _join_phrase(labels: list[Label]) -> str:
    """Join the first of `labels` with those that follow it at no more than a word space."""
    texts = [labels[0].text]
    for previous, label in pairwise(labels):
        if label.box.left - previous.box.right > 1.3 * labels[0].box.height:
            break
        texts.append(label.text)
    return " ".join(texts)


def _find_mentions(label: Label, phrase: str, index: _AssetIndex) -> Iterator[_Mention]:
    """Yield the assets that `label` names. `phrase` is its text continued by the labels beside it."""
    if pair := _PAIR_PATTERN.search(label.text) or _PAIR_PATTERN.match(phrase):
        # The base of an unlisted pair must not be taken for the stock with the same ticker.
        if symbol := _find_ticker(pair[1] + pair[2], index):
            yield _Mention(symbol, is_decisive=True)
        return
    if label.confidence < _MIN_CONFIDENCE:
        return
    if name := _find_name(phrase, index):
        yield _Mention(index.by_name[name], name not in _VENUE_NAMES, is_name=True)
    for match in _TICKER_PATTERN.finditer(label.text):
        if symbol := _find_ticker(match[0], index):
            is_in_name = (
                name is not None and index.by_name[name] != symbol and _normalize_name(match[0]) in name
            )
            if not is_in_name:
                yield _Mention(symbol, _is_decisive_ticker(match, phrase))


def _find_name(phrase: str, index: _AssetIndex) -> str | None:
    """Return the longest catalog name that starts `phrase` and is not the start of a longer name."""
    # A ticker or a misread logo may precede the name.
    for text in (phrase, re.sub(r"^(?:[A-Z.]{1,5}|\S{1,2}) ", "", phrase)):
        ends = [*(match.start() for match in _NAME_END_PATTERN.finditer(text)), len(text)]
        names = (_normalize_name(text[:end]) for end in reversed(ends))
        if name := next((name for name in names if name in index.by_name), None):
            return name
    return None


def _is_decisive_ticker(match: re.Match[str], phrase: str) -> bool:
    ticker, before, after = match[0], phrase[: match.start()], phrase[match.end() :]
    # "F · 1D" and "MA, Daily" are titles, whereas "C 187.20" and "MA 20" are legend entries.
    interval = re.match(r"\W+(\w+)", after)
    if not before and interval and _is_title_interval(interval):
        return True
    is_in_sentence = re.search(r"[A-Za-z]{3} $", before) is not None
    return len(ticker) >= 3 and ticker not in _INTERFACE_WORDS and not is_in_sentence


def _is_title_interval(match: re.Match[str]) -> bool:
    """Return whether the word in `match` is an interval, or minutes after a separator as in "RY · 5"."""
    has_separator = re.match(r" ?[·•-]", match[0]) is not None
    return parse_timeframe(match[1] + ("m" if has_separator and match[1].isdigit() else "")) is not None


def _find_ticker(token: str, index: _AssetIndex) -> str | None:
    ticker = _normalize_ticker(token)
    # In a short token, a digit is more likely a digit than a misread letter: "S1" and "R2" are pivots.
    corrected = ticker.translate(_LETTER_CONFUSIONS) if len(ticker) >= 4 else ticker
    corrected = re.sub(r"(?<=...)[UI]PY$", "JPY", corrected)
    return index.by_ticker.get(ticker) or index.by_ticker.get(corrected)


def _normalize_ticker(ticker: str) -> str:
    return re.sub(r"[./-]", "", ticker).replace("l", "I")


def _normalize_name(name: str) -> str:
    # In sans-serif type, "I" and "l" are the same shape.
    return re.sub(r"[^a-z0-9]", "", _NAME_SUFFIX_PATTERN.sub("", name.lower())).replace("l", "i")


@lru_cache(maxsize=4)
def _build_index(assets: tuple[Asset, ...]) -> _AssetIndex:
    by_ticker: dict[str, str] = {}
    by_name: dict[str, str] = {}
    for asset in assets:
        for alias in asset.aliases:
            if alias.isupper():
                by_ticker[_normalize_ticker(alias)] = asset.symbol
        names = [asset.name, *(alias for alias in asset.aliases if not alias.isupper())]
        if asset.asset_class is AssetClass.CRYPTO and asset.symbol.endswith(("USD", "USDT")):
            # Dollar pairs of one coin differ by far less than a chart's resolution.
            base = asset.symbol.removesuffix("T").removesuffix("USD")
            by_ticker |= dict.fromkeys((f"{base}USD", f"{base}USDT", f"{base}USDC"), asset.symbol)
            names += [f"{asset.name} {quote}" for quote in ("TetherUS", "Tether", "US Dollar", "USD")]
        for text in names:
            name = _normalize_name(text)
            # Misread icons can spell a three-letter name.
            if len(text) >= 4 and len(name) >= 3 and name != _normalize_name(asset.symbol):
                by_name.setdefault(name, asset.symbol)
    by_name |= {_normalize_name(asset.name): asset.symbol for asset in assets if "/" in asset.name}
    by_ticker |= {_normalize_ticker(asset.symbol): asset.symbol for asset in assets}
    return _AssetIndex(by_ticker, by_name)
