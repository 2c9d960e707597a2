"""Finds the three things that cost the trader most."""

from collections.abc import Iterator

import numpy as np

from app.engines.market.types import FloatArray
from app.engines.performance.closed_trades import Mask
from app.engines.performance.local_time import count_local_days, label_days
from app.engines.review.findings import MAX_ORDINARY_LOSS_R, Finding, ReviewInput, format_trade_count
from app.engines.review.habits import Habit, list_habits

FOCUS_POINT_COUNT = 3
MIN_GROUP_SIZE = 5

_MIN_HABIT_T_STATISTIC = 2
_MIN_SLICE_T_STATISTIC = 3
_MIN_OVERRUN_COUNT = 3
# A pattern is left out if a costlier one already holds this share of its trades.
_MAX_OVERLAP = 0.6
_EXTREME_TRADE_COUNT = 3


def find_focus_points(review: ReviewInput) -> list[Finding]:
    """Return patterns by descending cost. Where there are fewer than three, observations follow."""
    patterns = [*_find_costly_habits(review), *_find_stop_overruns(review)]
    chosen: list[Finding] = []
    for pattern in sorted(patterns, key=lambda finding: -(finding.cost or 0)):
        if all(earlier.rows[pattern.rows].mean() <= _MAX_OVERLAP for earlier in chosen):
            chosen.append(pattern)
    return [*chosen, *_list_observations(review)][:FOCUS_POINT_COUNT]


def measure_difference(pnl: FloatArray, habit: Habit) -> float:
    """Return the habit's mean P&L less that of the other trades, or 0 if chance could explain it."""
    inside, outside = pnl[habit.rows], pnl[~habit.rows]
    if min(len(inside), len(outside)) < MIN_GROUP_SIZE:
        return 0
    difference = float(inside.mean() - outside.mean())
    standard_error = pnl.std() * np.sqrt(1 / len(inside) + 1 / len(outside))
    threshold = _MIN_SLICE_T_STATISTIC if habit.is_slice else _MIN_HABIT_T_STATISTIC
    return difference if abs(difference) >= threshold * standard_error else 0


def describe_habit(review: ReviewInput, habit: Habit) -> str:
    pnl = review.trades.pnl
    return (
        f"{format_trade_count(habit.rows)} {habit.description} came to "
        f"{review.format_money(pnl[habit.rows].sum())}. "
        f"Your other trades averaged {review.format_money(pnl[~habit.rows].mean())}."
    )


def _find_costly_habits(review: ReviewInput) -> Iterator[Finding]:
    pnl = review.trades.pnl
    for habit in list_habits(review):
        # The net loss, but no more than the shortfall against the other trades, which may lose as well.
        cost = -max(pnl[habit.rows].sum(), measure_difference(pnl, habit) * habit.rows.sum())
        if cost > 0:
            yield Finding(habit.key, habit.title, describe_habit(review, habit), habit.rows, float(cost))


def _find_stop_overruns(review: ReviewInput) -> Iterator[Finding]:
    trades = review.trades
    rows = (trades.risk > 0) & (trades.pnl < -MAX_ORDINARY_LOSS_R * trades.risk)
    if rows.sum() >= _MIN_OVERRUN_COUNT:
        excess = -trades.pnl[rows] - trades.risk[rows]
        evidence = (
            f"{format_trade_count(rows)} ended beyond the stop, "
            f"by {(excess / trades.risk[rows]).mean():.1f}R "
            f"on average. That added {review.format_money(excess.sum())} to your losses."
        )
        yield Finding("stopOverrun", "Letting losses run past the stop", evidence, rows, float(excess.sum()))


def _list_observations(review: ReviewInput) -> Iterator[Finding]:
    """Yield at least three plain facts."""
    trades, format_money = review.trades, review.format_money
    total = f"{len(trades):,} trades"
    has_no_stop = ~(trades.risk > 0)
    if has_no_stop.mean() >= 0.5:
        evidence = f"{has_no_stop.sum():,} of {total} have no recorded stop, so their risk is unknown."
        yield Finding("unknownRisk", "Record your stops", evidence, has_no_stop)

    ranks = trades.pnl.argsort(kind="stable").argsort()
    is_weakest: Mask = ranks < _EXTREME_TRADE_COUNT
    evidence = (
        f"Your {_EXTREME_TRADE_COUNT} weakest trades came to {format_money(trades.pnl[is_weakest].sum())}. "
        f"The others came to {format_money(trades.pnl[~is_weakest].sum())}."
    )
    yield Finding("weakestTrades", "Your weakest trades", evidence, is_weakest)

    days = label_days(count_local_days(trades.closed_at, review.timezone))
    is_weakest_day = days.codes == np.bincount(days.codes, trades.pnl).argmin()
    evidence = (
        f"{format_trade_count(is_weakest_day)} closed that day came to "
        f"{format_money(trades.pnl[is_weakest_day].sum())}."
    )
    yield Finding("weakestDay", "Your weakest day", evidence, is_weakest_day)

    is_best: Mask = ranks >= len(trades) - _EXTREME_TRADE_COUNT
    evidence = (
        f"Without your {_EXTREME_TRADE_COUNT} best trades, the period came to "
        f"{format_money(trades.pnl[~is_best].sum())}."
    )
    yield Finding("bestTrades", "How much a few trades carry", evidence, is_best)
