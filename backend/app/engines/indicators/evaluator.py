"""The one evaluator of entry conditions, shared by the scanner, the planner, the journal and the rule test.

Work is done on matrices with a row per evaluation and a column per bar, the evaluated bar last. The rows are
either many instants of one asset (`evaluate_condition`) or the latest bar of many assets (`evaluate_latest`).
"""

from collections.abc import Callable, Sequence
from enum import StrEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from app.engines.indicators.condition import (
    MAX_WITHIN_BARS,
    Condition,
    IndicatorOperand,
    LineOperand,
    NumberOperand,
    Operand,
    PriceOperand,
)
from app.engines.indicators.definitions import INDICATORS
from app.engines.indicators.history import BarHistory
from app.engines.market.types import FloatArray, TimeArray

# A series whose close has not changed over this many bars is not trading.
FLAT_BAR_COUNT = 14
# `met_bar_count` is counted this far back.
MAX_MET_BAR_COUNT = 100
# Values this close, relatively, are equal: an average of equal prices differs from them in the last digits.
_TOLERANCE = 1e-12


class DataGap(StrEnum):
    """Why a condition cannot be evaluated. Where several apply, the first in this order is given."""

    MISSING_BARS = "missingBars"
    STALE_BARS = "staleBars"
    SHORT_HISTORY = "shortHistory"
    FLAT_PRICES = "flatPrices"
    NO_VOLUME = "noVolume"


class ConditionResult(NamedTuple):
    """`is_met`, `measured` and `limit` are None exactly when `reason` is set."""

    is_met: bool | None
    measured: float | None
    limit: float | None
    reason: DataGap | None


DATA_GAPS = list(DataGap)
# A gap code is an index into `DATA_GAPS`, or this. The smaller of two codes takes precedence.
NO_GAP = len(DATA_GAPS)

Readings = NDArray[np.void]
# A condition on one bar. It does not depend on the clock, so it can be cached; `find_gaps` adds staleness.
READING_DTYPE = np.dtype(
    [("gap", "u1"), ("met_bar_count", "u1"), ("measured", "f8"), ("limit", "f8"), ("stale_time", "i8")]
)

_CLOSE = PriceOperand()


def _bind_line(operand: LineOperand) -> Callable[[BarHistory], FloatArray]:
    """Return a function that gives `operand` on every bar. An indicator is computed once per history."""
    if isinstance(operand, PriceOperand):
        return lambda history: history.bars.close
    definition, arguments = INDICATORS[operand.indicator], operand.arguments
    line_index = definition.lines.index(definition.get_line(operand.line))
    cache_key = (operand.indicator, arguments)

    def compute_line(history: BarHistory) -> FloatArray:
        if not len(history.bars):
            return np.empty(0)
        if cache_key not in history.line_cache:
            history.line_cache[cache_key] = definition.compute(history, *arguments)
        return history.line_cache[cache_key][line_index]

    return compute_line


def _count_read_bars(condition: Condition) -> int:
    return condition.within_bars + 1 if condition.comparison.is_cross else 1


def _list_indicator_operands(condition: Condition) -> list[IndicatorOperand]:
    return [side for side in (condition.left, condition.right) if isinstance(side, IndicatorOperand)]


def _compare_lines(condition: Condition, left: FloatArray, right: FloatArray) -> NDArray[np.bool_]:
    """Return whether `condition` is met on each column. Exactly at the limit counts as beyond it."""
    excess = (left - right if condition.comparison.is_upward else right - left) + _TOLERANCE * np.abs(right)
    if not condition.comparison.is_cross:
        return excess >= 0
    has_crossed = (excess[:, 1:] >= 0) & (excess[:, :-1] < 0)
    windows = np.lib.stride_tricks.sliding_window_view(has_crossed, condition.within_bars, axis=1)
    return np.asarray(windows.any(axis=2))


def _read_condition(
    condition: Condition,
    sample_bars: Callable[[LineOperand], FloatArray],
    bar_counts: TimeArray,
    stale_times: TimeArray,
) -> Readings:
    close = sample_bars(_CLOSE)

    def sample_operand(operand: Operand) -> FloatArray:
        return (
            np.full_like(close, operand.value) if isinstance(operand, NumberOperand) else sample_bars(operand)
        )

    left, right = sample_operand(condition.left), sample_operand(condition.right)
    read_count = _count_read_bars(condition)
    operands = _list_indicator_operands(condition)
    warm_up_counts = [INDICATORS[side.indicator].count_required_bars(*side.arguments) for side in operands]
    is_undefined = np.isnan(left[:, -read_count:] + right[:, -read_count:]).any(axis=1)
    needs_volume = any(INDICATORS[side.indicator].needs_volume for side in operands)
    gaps = {
        DataGap.MISSING_BARS: bar_counts == 0,
        DataGap.SHORT_HISTORY: is_undefined & (bar_counts < max(warm_up_counts, default=1) + read_count - 1),
        DataGap.FLAT_PRICES: (np.ptp(close[:, -FLAT_BAR_COUNT:], axis=1) == 0)
        | (is_undefined & (not needs_volume)),
        DataGap.NO_VOLUME: is_undefined,
    }
    readings = np.empty(len(bar_counts), READING_DTYPE)
    readings["gap"] = np.select(list(gaps.values()), [DATA_GAPS.index(gap) for gap in gaps], NO_GAP)
    newest_first = _compare_lines(condition, left, right)[:, : -MAX_MET_BAR_COUNT - 1 : -1]
    readings["met_bar_count"] = np.logical_and.accumulate(newest_first, axis=1).sum(axis=1)
    readings["measured"], readings["limit"] = left[:, -1], right[:, -1]
    readings["stale_time"] = stale_times
    return readings


def find_gaps(readings: Readings, times: TimeArray | int) -> NDArray[np.uint8]:
    """Return the gap code of each reading as of `times`."""
    stale_codes = np.where(times >= readings["stale_time"], DATA_GAPS.index(DataGap.STALE_BARS), NO_GAP)
    return np.asarray(np.minimum(readings["gap"], stale_codes), np.uint8)


def _sample_at_counts(values: FloatArray, bar_counts: TimeArray, column_count: int) -> FloatArray:
    padded = np.concatenate((np.full(column_count, np.nan), values))
    return np.lib.stride_tricks.sliding_window_view(padded, column_count)[bar_counts]


def evaluate_condition(condition: Condition, history: BarHistory, times: TimeArray) -> list[ConditionResult]:
    """Evaluate `condition` at each of `times` (Unix seconds, any order) on the last bar closed by then."""
    bar_counts = history.count_closed_bars(times)
    column_count = max(_count_read_bars(condition), FLAT_BAR_COUNT)
    readings = _read_condition(
        condition,
        lambda operand: _sample_at_counts(_bind_line(operand)(history), bar_counts, column_count),
        bar_counts,
        history.get_stale_times(bar_counts),
    )
    return [
        ConditionResult(met_bar_count > 0, measured, limit, None)
        if gap == NO_GAP
        else ConditionResult(None, None, None, DATA_GAPS[gap])
        for gap, (_, met_bar_count, measured, limit, _) in zip(
            find_gaps(readings, times).tolist(), readings.tolist(), strict=True
        )
    ]


def stack_tails(lines: Sequence[FloatArray], column_count: int) -> FloatArray:
    """Return the last `column_count` values of each line as a row, padded in front with NaN."""
    samples = np.full((len(lines), column_count), np.nan)
    for row, line in zip(samples, lines, strict=True):
        row[max(column_count - len(line), 0) :] = line[-column_count:]
    return samples


def evaluate_latest(
    conditions: Sequence[Condition], histories: Sequence[BarHistory], stale_times: TimeArray
) -> list[Readings]:
    """Evaluate each condition on the last bar of each of `histories`, which hold closed bars only."""
    column_count = MAX_MET_BAR_COUNT + MAX_WITHIN_BARS
    samples: dict[str, FloatArray] = {}

    def sample_bars(operand: LineOperand) -> FloatArray:
        key = operand.model_dump_json()
        if key not in samples:
            samples[key] = stack_tails(list(map(_bind_line(operand), histories)), column_count)
        return samples[key]

    bar_counts = np.array([len(history.bars) for history in histories], np.int64)
    return [_read_condition(condition, sample_bars, bar_counts, stale_times) for condition in conditions]


def sample_line(operand: LineOperand, history: BarHistory, times: TimeArray) -> FloatArray:
    """Return `operand` on the last bar closed by each of `times`; NaN where that bar is missing or stale."""
    bar_counts = history.count_closed_bars(times)
    values = _sample_at_counts(_bind_line(operand)(history), bar_counts, 1)[:, 0]
    return np.where(times >= history.get_stale_times(bar_counts), np.nan, values)
