"""Evaluates conditions for every asset, through a Redis cache that all users share.

A key holds the timeframe's data version: a new or corrected bar makes a new key, so nothing is invalidated.
"""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np

from app.core.redis_client import read_cache_entries, write_cache_entries
from app.core.runtime import Context
from app.data.assets import list_assets
from app.engines.indicators.condition import Condition
from app.engines.indicators.history import BarHistory
from app.engines.indicators.screening import (
    CONDITION_DTYPE,
    PRICE_DTYPE,
    Table,
    tabulate_conditions,
    tabulate_prices,
)
from app.engines.market.types import EMPTY_SERIES, Timeframe
from app.features.market.windows import get_data_version, read_windows


@dataclass(frozen=True)
class MarketTables:
    """Each table has a row for each of `list_assets()`."""

    condition_tables: dict[str, Table]
    # The shortest timeframe of any condition, and its prices.
    timeframe: Timeframe
    prices: Table

    def get_table(self, condition: Condition) -> Table:
        return self.condition_tables[_hash_condition(condition)]


def _hash_text(text: str) -> str:
    return hashlib.blake2b(text.encode(), digest_size=16).hexdigest()


def _hash_condition(condition: Condition) -> str:
    return _hash_text(condition.model_dump_json())


@cache
def _hash_layout() -> str:
    """Keep a release with other assets or columns from reading this one's entries."""
    return _hash_text(repr((list_assets(), CONDITION_DTYPE, PRICE_DTYPE)))


def _read_histories(context: Context, timeframe: Timeframe) -> list[BarHistory]:
    windows = read_windows(context, timeframe)
    return [
        BarHistory(windows.get(asset.symbol, EMPTY_SERIES), asset.calendar, timeframe)
        for asset in list_assets()
    ]


def _load_timeframe(
    context: Context, timeframe: Timeframe, conditions: dict[str, Condition]
) -> tuple[dict[str, Table], Table]:
    """Return the table of each of `conditions`, by its hash, and the table of prices."""
    redis = context.runtime.redis
    prefix = context.runtime.build_redis_key(
        "scan", _hash_layout(), timeframe, get_data_version(context, timeframe)
    )
    keys = {name: f"{prefix}:{name}" for name in ("prices", *conditions)}
    entries = dict(zip(keys, read_cache_entries(redis, list(keys.values())), strict=True))
    tables = {
        name: np.frombuffer(entry, CONDITION_DTYPE if name in conditions else PRICE_DTYPE)
        for name, entry in entries.items()
        if entry is not None
    }
    if len(tables) < len(keys):
        histories = _read_histories(context, timeframe)
        missing = {name: condition for name, condition in conditions.items() if name not in tables}
        computed = dict(zip(missing, tabulate_conditions(list(missing.values()), histories), strict=True))
        computed["prices"] = tabulate_prices(histories)
        new_entries = {keys[name]: table.tobytes() for name, table in computed.items()}
        write_cache_entries(redis, new_entries, timeframe.duration)
        tables |= computed
    prices = tables.pop("prices")
    return tables, prices


def load_tables(context: Context, conditions: Sequence[Condition]) -> MarketTables:
    condition_tables: dict[str, Table] = {}
    prices = {}
    for timeframe in {condition.timeframe for condition in conditions}:
        selected = {_hash_condition(item): item for item in conditions if item.timeframe is timeframe}
        tables, prices[timeframe] = _load_timeframe(context, timeframe, selected)
        condition_tables |= tables
    shortest = min(prices, key=lambda timeframe: timeframe.duration)
    return MarketTables(condition_tables, shortest, prices[shortest])
