"""Loads the operator's files. Each function stores a whole file or raises `MarketFileError`."""

from dataclasses import dataclass
from pathlib import Path

from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.market.roll_up import SOURCE_TIMEFRAME
from app.engines.market.types import Asset, BarBatch, Timeframe
from app.engines.market_files.bars import parse_bars
from app.engines.market_files.news import parse_earnings_dates, parse_headlines
from app.engines.market_files.table import MarketFileError, TimeOptions
from app.features.market.bar_store import store_bars
from app.features.market.news_store import store_earnings_dates, store_headlines
from app.features.market.roll_up import store_rolled_up_bars


@dataclass(frozen=True)
class BarLoadCounts:
    stored_count: int
    rolled_up_count: int
    forming_count: int


def _parse_file_name(path: Path) -> tuple[Asset, Timeframe]:
    symbol, _, timeframe_name = path.stem.rpartition("_")
    if timeframe_name.lower() not in list(Timeframe):
        raise MarketFileError(
            f"the name is not SYMBOL_TIMEFRAME.csv, with a timeframe of {', '.join(Timeframe)}"
        )
    asset = find_asset(symbol)
    if asset is None:
        raise MarketFileError(f"symbol {symbol!r} is not in the asset list")
    return asset, Timeframe(timeframe_name.lower())


def load_bar_file(context: Context, path: Path, options: TimeOptions) -> BarLoadCounts:
    asset, timeframe = _parse_file_name(path)
    series = parse_bars(path.read_bytes(), asset, timeframe, options)
    stored = store_bars(context, [BarBatch(asset, timeframe, series)])
    rolled_up = store_rolled_up_bars(context, stored[0]) if stored and timeframe is SOURCE_TIMEFRAME else []
    stored_count, rolled_up_count = (
        sum(len(batch.series) for batch in batches) for batches in (stored, rolled_up)
    )
    return BarLoadCounts(stored_count, rolled_up_count, forming_count=len(series) - stored_count)


def load_news_file(context: Context, path: Path, options: TimeOptions) -> int:
    records = parse_headlines(path.read_bytes(), find_asset, options)
    store_headlines(context, records)
    return len(records)


def load_earnings_file(context: Context, path: Path, options: TimeOptions) -> int:
    records = parse_earnings_dates(path.read_bytes(), find_asset, options)
    store_earnings_dates(context, records)
    return len(records)
