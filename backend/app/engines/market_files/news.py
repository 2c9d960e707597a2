"""Parses files of headlines and of earnings dates."""

import re
from collections.abc import Callable
from datetime import date

from app.engines.market.types import Asset, EarningsRecord, HeadlineRecord
from app.engines.market_files.table import MarketTable, TimeOptions, require_timezone

AssetFinder = Callable[[str], Asset | None]

_SYMBOL_NAMES = ("symbol", "ticker")
_HEADLINE_COLUMN_NAMES = {
    "symbol": _SYMBOL_NAMES,
    "time": ("published at", "published", "datetime", "timestamp", "time", "date"),
    "title": ("title", "headline"),
    "source": ("source", "publisher"),
    "url": ("url", "link"),
}
_EARNINGS_COLUMN_NAMES = {"symbol": _SYMBOL_NAMES, "date": ("date", "earnings date", "report date")}
_MAX_TEXT_LENGTH = 500
# The app opens the link, so no other scheme is accepted.
_WEB_URL = re.compile(r"https?://\S{1,2000}", re.IGNORECASE)


def _read_symbols(table: MarketTable, find_asset: AssetFinder, is_required: bool) -> list[str | None]:
    texts = table.read_texts("symbol")
    symbols = [asset.symbol if (asset := find_asset(text)) else None for text in texts]
    is_unknown = [
        symbol is None and (is_required or text != "") for text, symbol in zip(texts, symbols, strict=True)
    ]
    table.reject_cells(is_unknown, "symbol", "is not in the asset list")
    return symbols


def _read_short_texts(table: MarketTable, column: str) -> list[str]:
    texts = [" ".join(text.split()) for text in table.read_texts(column)]
    is_invalid = [not 0 < len(text) <= _MAX_TEXT_LENGTH for text in texts]
    table.reject_cells(is_invalid, column, f"is longer than {_MAX_TEXT_LENGTH} characters")
    return texts


def parse_headlines(content: bytes, find_asset: AssetFinder, options: TimeOptions) -> list[HeadlineRecord]:
    table = MarketTable(content, _HEADLINE_COLUMN_NAMES, ("symbol", "time", "title", "source"))
    symbols = _read_symbols(table, find_asset, is_required=False)
    times = table.parse_times("time", table.read_texts("time"), options)
    require_timezone(times, options)
    titles, sources = _read_short_texts(table, "title"), _read_short_texts(table, "source")
    urls = table.read_texts("url")
    table.reject_cells(
        [url != "" and not _WEB_URL.fullmatch(url) for url in urls], "url", "is not an http(s) URL"
    )
    table.raise_for_bad_rows()
    return [
        HeadlineRecord(symbol, instant, title, source, url or None)
        for symbol, instant, title, source, url in zip(
            symbols, times.instants, titles, sources, urls, strict=True
        )
        if instant is not None
    ]


def parse_earnings_dates(
    content: bytes, find_asset: AssetFinder, options: TimeOptions
) -> list[EarningsRecord]:
    """Return each row's date as written, whatever time of day or zone follows it."""
    table = MarketTable(content, _EARNINGS_COLUMN_NAMES, ("symbol", "date"))
    symbols = _read_symbols(table, find_asset, is_required=True)
    labels = table.parse_times("date", table.read_texts("date"), options).labels
    table.raise_for_bad_rows()
    return [
        EarningsRecord(symbol, date.fromisoformat(label[:10]))
        for symbol, label in zip(symbols, labels, strict=True)
        if symbol is not None
    ]
