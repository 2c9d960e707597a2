"""Applies entry conditions to many assets at once. Every array has one row per asset, in a fixed order."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from app.engines.indicators.condition import Condition
from app.engines.indicators.evaluator import NO_GAP, READING_DTYPE, evaluate_latest, find_gaps, stack_tails
from app.engines.indicators.history import BarHistory
from app.engines.market.sessions import get_bar_close_times, get_stale_times
from app.engines.market.types import TimeArray, Timeframe

SPARKLINE_BAR_COUNT = 24

Table = NDArray[np.void]
Mask = NDArray[np.bool_]
# A reading, and the close of the bar since which the condition has been met without a break.
CONDITION_DTYPE = np.dtype([*READING_DTYPE.descr, ("met_since", "i8")])
# The last closes, padded in front with NaN, and the time of the last.
PRICE_DTYPE = np.dtype([("closes", "f8", SPARKLINE_BAR_COUNT), ("close_time", "i8")])


@dataclass(frozen=True)
class Screening:
    gaps: NDArray[np.uint8]
    # The assets that meet the first condition, the first two, and so on.
    survivors: list[Mask]
    matched_since: TimeArray


def _map_bar_times(
    convert: Callable[[str, Timeframe, TimeArray], TimeArray],
    histories: Sequence[BarHistory],
    offsets: Sequence[int],
) -> TimeArray:
    """Apply `convert` to the open of each history's bar `offset` from the end; 0 where there is none."""
    rows_by_schedule = defaultdict(list)
    for row, (history, offset) in enumerate(zip(histories, offsets, strict=True)):
        if 0 < offset <= len(history.bars):
            rows_by_schedule[history.calendar, history.timeframe].append(row)
    times = np.zeros(len(histories), np.int64)
    for (calendar, timeframe), rows in rows_by_schedule.items():
        bar_times = np.array([histories[row].bars.time[-offsets[row]] for row in rows])
        times[rows] = convert(calendar, timeframe, bar_times)
    return times


def tabulate_conditions(conditions: Sequence[Condition], histories: Sequence[BarHistory]) -> list[Table]:
    """Return a `CONDITION_DTYPE` table for each of `conditions`, which are on the histories' timeframe."""
    stale_times = _map_bar_times(get_stale_times, histories, [1] * len(histories))
    tables = []
    for readings in evaluate_latest(conditions, histories, stale_times):
        table = np.empty(len(histories), CONDITION_DTYPE)
        table[list(READING_DTYPE.fields or ())] = readings
        table["met_since"] = _map_bar_times(
            get_bar_close_times, histories, readings["met_bar_count"].tolist()
        )
        tables.append(table)
    return tables


def tabulate_prices(histories: Sequence[BarHistory]) -> Table:
    table = np.empty(len(histories), PRICE_DTYPE)
    table["closes"] = stack_tails([history.bars.close for history in histories], SPARKLINE_BAR_COUNT)
    table["close_time"] = _map_bar_times(get_bar_close_times, histories, [1] * len(histories))
    return table


def screen_assets(tables: Sequence[Table], now: int) -> Screening:
    """Combine the tables of one plan's conditions. An asset with a gap in any of them survives none."""
    gaps = np.min([find_gaps(table, now) for table in tables], axis=0)
    is_met = [(gaps == NO_GAP) & (table["met_bar_count"] > 0) for table in tables]
    return Screening(
        gaps=gaps,
        survivors=list(np.logical_and.accumulate(is_met)),
        matched_since=np.max([table["met_since"] for table in tables], axis=0),
    )
