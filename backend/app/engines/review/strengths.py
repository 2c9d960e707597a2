"""Finds what the trader did well."""

from collections.abc import Iterator
from itertools import islice

import numpy as np

from app.engines.positions.types import TradeTag
from app.engines.review.findings import MAX_ORDINARY_LOSS_R, Finding, ReviewInput, format_trade_count
from app.engines.review.focus_points import MIN_GROUP_SIZE, describe_habit, measure_difference
from app.engines.review.habits import list_slices

_MAX_STRENGTH_COUNT = 3
_MIN_DISCIPLINE_SHARE = 0.85
_MIN_PAYOFF_RATIO = 1.3


def find_strengths(review: ReviewInput) -> list[Finding]:
    """Return one to three strengths."""
    evidence = f"All {len(review.trades):,} trades of this period are on record, wins and losses alike."
    journaling = Finding("journaling", "You keep a journal", evidence, np.ones(len(review.trades), bool))
    return list(islice(_list_strengths(review), _MAX_STRENGTH_COUNT)) or [journaling]


def _list_strengths(review: ReviewInput) -> Iterator[Finding]:
    trades, format_money = review.trades, review.format_money

    followed_count = trades.followed_count.sum()
    evaluated_count = followed_count + trades.broken_count.sum()
    is_compliant = (trades.broken_count == 0) & (trades.followed_count > 0)
    if is_compliant.any() and followed_count >= _MIN_DISCIPLINE_SHARE * evaluated_count:
        evidence = (
            f"You followed {followed_count:,} of {evaluated_count:,} rules. "
            f"{format_trade_count(is_compliant)} broke none and "
            f"came to {format_money(trades.pnl[is_compliant].sum())}."
        )
        yield Finding("rulesFollowed", "You keep to your rules", evidence, is_compliant)

    is_loss_with_stop = (trades.pnl < 0) & (trades.risk > 0)
    is_contained = is_loss_with_stop & (trades.pnl >= -MAX_ORDINARY_LOSS_R * trades.risk)
    if is_contained.sum() >= max(MIN_GROUP_SIZE, _MIN_DISCIPLINE_SHARE * is_loss_with_stop.sum()):
        evidence = (
            f"{is_contained.sum():,} of {is_loss_with_stop.sum():,} losses with a stop ended at or before it."
        )
        yield Finding("stopsKept", "You take your stops", evidence, is_contained)

    for habit in list_slices(review):
        if measure_difference(trades.pnl, habit) > 0 and trades.pnl[habit.rows].sum() > 0:
            yield Finding(habit.key, habit.title, describe_habit(review, habit), habit.rows)

    is_planned = trades.tag.match(TradeTag.AS_PLANNED)
    if is_planned.sum() >= MIN_GROUP_SIZE and (planned_pnl := trades.pnl[is_planned].sum()) > 0:
        evidence = f"{format_trade_count(is_planned)} tagged As planned came to {format_money(planned_pnl)}."
        yield Finding("plannedTrades", "Your planned trades pay", evidence, is_planned)

    wins, losses = trades.pnl[trades.pnl > 0], -trades.pnl[trades.pnl < 0]
    if min(len(wins), len(losses)) >= MIN_GROUP_SIZE and wins.mean() >= _MIN_PAYOFF_RATIO * losses.mean():
        evidence = (
            f"Your average win was {format_money(wins.mean())} "
            f"and your average loss {format_money(losses.mean())}."
        )
        yield Finding("payoff", "Wins larger than losses", evidence, trades.pnl > 0)
