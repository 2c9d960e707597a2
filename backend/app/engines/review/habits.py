"""Groups of trades that are defined without looking at their results."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import pandas as pd

from app.engines.performance.closed_trades import ClosedTrades, Labels, Mask
from app.engines.performance.labels import TAG_LABELS
from app.engines.performance.local_time import count_local_days, label_entry_times
from app.engines.positions.types import TradeTag
from app.engines.review.findings import ReviewInput

_COOLDOWN_MINUTES = 15
_ORDINARY_DAILY_TRADE_COUNT = 5
_MAX_SLICES_PER_COLUMN = 30
# A loss is what breaks these rules, so the trades that broke them lose by definition.
_OUTCOME_RULE_KEYS = {"maxLossRMultiple", "dailyLossLimit", "weeklyLossLimit", "drawdownLimit"}


@dataclass(frozen=True)
class Habit:
    key: str
    title: str
    # Completes "12 trades ...".
    description: str
    rows: Mask
    # One of many slices of a column, such as the hours, some of which stand out by chance.
    is_slice: bool = False


def list_habits(review: ReviewInput) -> Iterator[Habit]:
    trades = review.trades
    yield Habit(
        "afterLoss",
        "Trading right after a loss",
        f"opened within {_COOLDOWN_MINUTES} minutes of a loss",
        _match_entries_after_loss(trades),
    )
    yield Habit(
        "overtrading",
        "Too many trades in a day",
        f"opened after the day’s first {_ORDINARY_DAILY_TRADE_COUNT}",
        _match_late_entries(review),
    )
    yield Habit("noStop", "Trades without a stop", "with no recorded stop", ~(trades.risk > 0))
    for tag in (TradeTag.FOMO, TradeTag.REVENGE, TradeTag.SPONTANEOUS):
        label = TAG_LABELS[tag]
        yield Habit(f"tag:{tag}", f"{label} trades", f"tagged {label}", trades.tag.match(tag))
    for key, rows in trades.match_broken_rules().items():
        if key not in _OUTCOME_RULE_KEYS:
            yield Habit(f"rule:{key}", f"Breaking “{review.rule_titles[key]}”", "that broke this rule", rows)
    yield from list_slices(review)


def list_slices(review: ReviewInput) -> Iterator[Habit]:
    trades = review.trades
    weekdays, hours = label_entry_times(trades, review.timezone)
    for hour, rows in _match_frequent_labels(hours):
        yield Habit(f"hour:{hour}", f"The {hour} hour", f"opened from {hour} to {hour[:2]}:59", rows, True)
    for weekday, rows in _match_frequent_labels(weekdays):
        yield Habit(f"weekday:{weekday}", f"{weekday}s", f"opened on a {weekday}", rows, True)
    for symbol, rows in _match_frequent_labels(trades.symbol):
        yield Habit(f"symbol:{symbol}", f"Trading {symbol}", f"in {symbol}", rows, True)
    for side, rows in _match_frequent_labels(trades.side):
        yield Habit(f"side:{side}", f"{side.capitalize()} trades", f"on the {side} side", rows, True)
    for setup, rows in _match_frequent_labels(trades.setup):
        yield Habit(
            f"setup:{setup}", f"Your “{review.setup_names[setup]}” setup", "with this setup", rows, True
        )


def _match_frequent_labels(labels: Labels) -> Iterator[tuple[str, Mask]]:
    counts = np.bincount(labels.codes)
    for code in np.argsort(-counts, kind="stable")[:_MAX_SLICES_PER_COLUMN]:
        if counts[code] and labels.names[code]:
            yield labels.names[code], labels.codes == code


def _match_entries_after_loss(trades: ClosedTrades) -> Mask:
    is_timed_loss = (trades.pnl < 0) & trades.has_entry_time
    loss_times = np.concatenate([[0], trades.closed_at[is_timed_loss]])
    # Strictly before its own close, so that a trade of no duration does not follow itself.
    latest_times = np.minimum(trades.opened_at, trades.closed_at - 1)
    last_loss_at = loss_times[np.maximum(np.searchsorted(loss_times, latest_times, side="right") - 1, 0)]
    is_soon: Mask = trades.opened_at - last_loss_at < _COOLDOWN_MINUTES * 60 * 10**6
    return trades.has_entry_time & is_soon


def _match_late_entries(review: ReviewInput) -> Mask:
    trades = review.trades
    days = count_local_days(trades.opened_at, review.timezone)
    entry_numbers = pd.Series(trades.opened_at).groupby(days).rank(method="first").to_numpy()
    return trades.has_entry_time & (entry_numbers > _ORDINARY_DAILY_TRADE_COUNT)
