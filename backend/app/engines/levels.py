"""Support and resistance: prices at which a series turned."""

from dataclasses import dataclass
from enum import StrEnum
from statistics import fmean

import numpy as np
import talib

from app.engines.market.types import BarSeries

# Levels come from the bars that a chart shows. Older bars only fill a side that has no level.
RECENT_BAR_COUNT = 120
_HISTORY_BAR_COUNT = 500

_ATR_PERIOD = 14
_MAX_LEVELS_PER_SIDE = 3
# Distances in multiples of the ATR.
_SWING_REVERSAL_ATR = 1.5
_ZONE_WIDTH_ATR = 0.6
_LEVEL_SPACING_ATR = 1.2
_SCORE_HALVING_DISTANCE_ATR = 6
# A turn that started or ended a move of this size is a level without a second touch.
_MAJOR_SWING_ATR = 3.5


class LevelKind(StrEnum):
    SUPPORT = "support"
    RESISTANCE = "resistance"


@dataclass(frozen=True)
class Level:
    price: float
    kind: LevelKind
    touch_count: int
    # Unix time in seconds.
    last_touch_time: int


@dataclass(frozen=True)
class _Swing:
    index: int
    price: float
    # The larger of the moves into and out of the turn.
    size_atr: float
    # The latest swing high and swing low are levels whatever their size.
    is_latest: bool


_Zone = list[_Swing]


def find_levels(bars: BarSeries, price: float | None = None) -> list[Level]:
    """Return up to three levels on each side of `price`, or of the last close, highest first."""
    bars = bars[-_HISTORY_BAR_COUNT:]
    if len(bars) <= _ATR_PERIOD:
        return []
    atr = talib.ATR(bars.high, bars.low, bars.close, _ATR_PERIOD)
    atr[:_ATR_PERIOD] = atr[_ATR_PERIOD]
    close, last_atr = price or float(bars.close[-1]), float(atr[-1])
    if last_atr == 0:
        return []

    # A run of flat bars has an ATR of 0, against which any tick would be a swing.
    swings = _find_swings(bars, np.where(atr > 0, atr, last_atr).tolist())
    recent_swings = [swing for swing in swings if swing.index >= len(bars) - RECENT_BAR_COUNT]
    recent_zones = _select_zones(_group_swings(recent_swings, last_atr), close, last_atr)
    historical_zones = _select_zones(_group_swings(swings, last_atr), close, last_atr)
    levels = [
        Level(_get_zone_price(zone), kind, len(zone), int(bars.time[max(swing.index for swing in zone)]))
        for kind in LevelKind
        for zone in recent_zones[kind] or historical_zones[kind][:1]
    ]
    return sorted(levels, key=lambda level: level.price, reverse=True)


def _find_swings(bars: BarSeries, atr: list[float]) -> list[_Swing]:
    """Return the alternating highs and lows from which price reversed by `_SWING_REVERSAL_ATR`."""
    highs, lows = bars.high.tolist(), bars.low.tolist()
    sign, extreme_index, extreme_price = 1, 0, highs[0]
    turns: list[tuple[int, float]] = []
    for index in range(1, len(bars)):
        leading_price, trailing_price = (highs[index], lows[index])[::sign]
        if sign * (leading_price - extreme_price) >= 0:
            extreme_index, extreme_price = index, leading_price
        elif sign * (extreme_price - trailing_price) >= _SWING_REVERSAL_ATR * atr[index]:
            turns.append((extreme_index, extreme_price))
            sign, extreme_index, extreme_price = -sign, index, trailing_price

    # The extreme of the move in progress is a turn once a later bar has failed to exceed it.
    is_last_extreme_a_turn = extreme_index < len(bars) - 1
    turns.append((extreme_index, extreme_price))
    prices = [price for _, price in turns]
    swings = []
    for turn_index, (index, price) in enumerate(turns):
        neighbours = prices[max(0, turn_index - 1) : turn_index + 2]
        if index > 0 and (turn_index < len(turns) - 1 or is_last_extreme_a_turn):
            size_atr = max(abs(price - other) for other in neighbours) / atr[index]
            swings.append(_Swing(index, price, size_atr, is_latest=turn_index >= len(turns) - 2))
    return swings


def _group_swings(swings: list[_Swing], atr: float) -> list[_Zone]:
    """Partition `swings` into zones of similar price, taking the most touched zone first."""
    zones = []
    while swings:
        candidates = (
            [other for other in swings if 0 <= other.price - swing.price <= _ZONE_WIDTH_ATR * atr]
            for swing in swings
        )
        zone = max(candidates, key=_get_zone_strength)
        zones.append(zone)
        swings = [swing for swing in swings if swing not in zone]
    return zones


def _select_zones(zones: list[_Zone], close: float, atr: float) -> dict[LevelKind, list[_Zone]]:
    """Return the strong and near zones of each side, best first, spaced so that a chart can label each."""

    def get_score(zone: _Zone) -> float:
        distance_atr = abs(_get_zone_price(zone) - close) / atr
        return _get_zone_strength(zone) / (1 + distance_atr / _SCORE_HALVING_DISTANCE_ATR) ** 2

    selected: dict[LevelKind, list[_Zone]] = {kind: [] for kind in LevelKind}
    for zone in sorted(zones, key=get_score, reverse=True):
        price = _get_zone_price(zone)
        side = selected[LevelKind.RESISTANCE if price > close else LevelKind.SUPPORT]
        is_significant = len(zone) > 1 or zone[0].is_latest or zone[0].size_atr >= _MAJOR_SWING_ATR
        is_spaced = all(abs(price - _get_zone_price(other)) >= _LEVEL_SPACING_ATR * atr for other in side)
        if is_significant and is_spaced and len(side) < _MAX_LEVELS_PER_SIDE:
            side.append(zone)
    return selected


def _get_zone_price(zone: _Zone) -> float:
    return fmean(swing.price for swing in zone)


def _get_zone_strength(zone: _Zone) -> float:
    return sum(min(swing.size_atr, 2 * _MAJOR_SWING_ATR) for swing in zone)
