"""Simulated prices as a pure function of the asset and the time.

Session closes are a sum of smoothed noise on scales of 1 to 128 sessions, which gives trends and ranges
around a reference price. A Brownian bridge joins each session's open and close in 5-minute steps, and every
longer bar is rolled up from those steps.
"""

import csv
import zlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from app.engines.market.calendars import get_schedule
from app.engines.market.roll_up import SOURCE_TIMEFRAME, roll_up_bars
from app.engines.market.sessions import get_session_indexes, has_exchange_hours, list_bar_times
from app.engines.market.types import EMPTY_SERIES, Asset, AssetClass, BarSeries, FloatArray, Timeframe

_STEP_SECONDS = SOURCE_TIMEFRAME.seconds
_DAILY_VOLATILITIES = {
    AssetClass.STOCK: 0.017,
    AssetClass.ETF: 0.009,
    AssetClass.INDEX: 0.009,
    AssetClass.COMMODITY: 0.012,
    AssetClass.CRYPTO: 0.021,
    AssetClass.FOREX: 0.0042,
}
_DAILY_TURNOVERS = {AssetClass.STOCK: 1.5e9, AssetClass.ETF: 2e9, AssetClass.CRYPTO: 4e8}
# Each key follows the path of its value.
_TRACKED_SYMBOLS = {
    "SPY": "SPX",
    "VOO": "SPX",
    "IVV": "SPX",
    "QQQ": "NDX",
    "DIA": "DJI",
    "IWM": "RUT",
    "BTCUSD": "BTCUSDT",
    "ETHUSD": "ETHUSDT",
    "SOLUSD": "SOLUSDT",
}
_SCALES = 2 ** np.arange(8)[:, np.newaxis]
# The weight of the movement that all assets of one calendar share.
_MARKET_WEIGHT = 0.45

_random = np.random.default_rng(2026)
_NORMAL_VALUES = _random.standard_normal(2**16)
_RANDOM_WALKS = np.pad(_random.standard_normal((2**10, 288)).cumsum(axis=1), ((0, 0), (1, 0)))

IntegerArray = NDArray[np.int64]


@dataclass(frozen=True)
class _Profile:
    seed: int
    reference_price: float
    volatility: float


def hash_text(*parts: object) -> int:
    return zlib.crc32(repr(parts).encode())


@cache
def _read_reference_prices() -> dict[str, float]:
    with Path(__file__).with_name("reference_prices.csv").open(newline="") as file:
        return {row["symbol"]: float(row["price"]) for row in csv.DictReader(file)}


def _get_profile(asset: Asset) -> _Profile:
    seed = hash_text(_TRACKED_SYMBOLS.get(asset.symbol, asset.symbol))
    volatility = _DAILY_VOLATILITIES[asset.asset_class] * (0.8 + seed % 41 / 100)
    return _Profile(seed, _read_reference_prices()[asset.symbol], volatility)


def _hash_keys(seed: int, keys: IntegerArray, bit_count: int) -> NDArray[np.uint64]:
    mixed = (keys.astype(np.uint64) + np.uint64(seed << 20)) * np.uint64(0x9E3779B97F4A7C15)
    mixed = (mixed ^ (mixed >> np.uint64(29))) * np.uint64(0xBF58476D1CE4E5B9)
    return np.asarray(mixed >> np.uint64(64 - bit_count), np.uint64)


def _sample_noise(seed: int, keys: IntegerArray) -> FloatArray:
    return _NORMAL_VALUES[_hash_keys(seed, keys, 16)]


def _sample_trend(seed: int, sessions: IntegerArray) -> FloatArray:
    """Return a level for each session, whose change from one session to the next has a variance near 1."""
    knots, offsets = np.divmod(sessions + seed % 128, _SCALES)
    before, after = (_sample_noise(seed, knot * 256 + _SCALES) for knot in (knots, knots + 1))
    return np.asarray((np.sqrt(_SCALES) / 2 * (before + (after - before) * offsets / _SCALES)).sum(axis=0))


def _generate_steps(asset: Asset, times: IntegerArray) -> BarSeries:
    """Return the 5-minute bars that open at the scheduled `times`."""
    profile, schedule = _get_profile(asset), get_schedule(asset.calendar)
    sessions = get_session_indexes(asset.calendar, times)
    # The session before the first is included for its close.
    session_range = np.arange(sessions[0] - 1, sessions[-1] + 1)
    levels = _sample_trend(profile.seed, session_range) * np.sqrt(1 - _MARKET_WEIGHT**2)
    levels += _sample_trend(hash_text(asset.calendar), session_range) * _MARKET_WEIGHT
    gaps = 0.25 * _sample_noise(profile.seed + 1, session_range) * has_exchange_hours(asset.calendar)

    rows = sessions - session_range[0]
    open_levels, close_levels = levels[rows - 1] + gaps[rows], levels[rows]
    step_counts = (schedule.closes[sessions] - schedule.opens[sessions]) // _STEP_SECONDS
    step_scales = 1 / np.sqrt(step_counts)
    first_steps = (times - schedule.opens[sessions]) // _STEP_SECONDS
    walks = _hash_keys(profile.seed + 2, session_range, 10)[rows]
    drifts = (close_levels - open_levels - _RANDOM_WALKS[walks, step_counts] * step_scales) / step_counts
    opens, closes = (
        profile.reference_price
        * np.exp(
            profile.volatility * (open_levels + drifts * steps + _RANDOM_WALKS[walks, steps] * step_scales)
        )
        for steps in (first_steps, first_steps + 1)
    )

    upper_noise, lower_noise = (np.abs(_sample_noise(profile.seed + salt, times)) for salt in (3, 4))
    wick_scales = 0.4 * profile.volatility * step_scales
    highs = np.maximum(opens, closes) * (1 + upper_noise * wick_scales)
    lows = np.minimum(opens, closes) * (1 - lower_noise * wick_scales)
    activity = (0.6 + 0.5 * np.abs(close_levels - open_levels)) * (0.3 + 0.45 * (upper_noise + lower_noise))
    volumes = _DAILY_TURNOVERS.get(asset.asset_class, 0) / profile.reference_price / step_counts * activity
    prices = (values.round(asset.price_precision) for values in (opens, highs, lows, closes))
    return BarSeries.from_matrix(np.array([times, *prices, np.ceil(volumes)]))


def generate_bars(asset: Asset, timeframe: Timeframe, start: datetime, end: datetime) -> BarSeries:
    """Return the bars that open at or after `start` and close by `end`."""
    times = list_bar_times(asset.calendar, SOURCE_TIMEFRAME, int(start.timestamp()), int(end.timestamp()))
    if not len(times):
        return EMPTY_SERIES
    steps = _generate_steps(asset, times)
    return steps if timeframe is SOURCE_TIMEFRAME else roll_up_bars(asset.calendar, steps, timeframe)


@lru_cache(maxsize=64)
def _find_latest_step_time(calendar: str, step_time: int) -> IntegerArray:
    start = step_time - int(timedelta(days=14).total_seconds())
    return list_bar_times(calendar, SOURCE_TIMEFRAME, start, step_time + _STEP_SECONDS)[-1:]


@lru_cache(maxsize=1024)
def _get_latest_step(asset: Asset, step_time: int) -> list[float]:
    step = _generate_steps(asset, _find_latest_step_time(asset.calendar, step_time))
    return list(step.to_matrix()[:5, 0].tolist())


def get_price(asset: Asset, instant: datetime) -> float:
    """Return a price within the 5-minute bar that contains `instant`, or the last close outside a session."""
    time = int(instant.timestamp())
    step_time, open_, high, low, close = _get_latest_step(asset, time - time % _STEP_SECONDS)
    progress = (time - step_time) / _STEP_SECONDS
    if progress >= 1:
        return close
    jitter = float(_NORMAL_VALUES[hash_text(asset.symbol, time) % len(_NORMAL_VALUES)]) * (high - low) / 8
    return round(min(high, max(low, open_ + (close - open_) * progress + jitter)), asset.price_precision)
