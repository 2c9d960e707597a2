"""The Trading Score, which rates discipline and ignores profit."""

import numpy as np

from app.engines.json_model import JsonModel
from app.engines.performance.closed_trades import ClosedTrades, IntArray, Labels, Mask
from app.engines.positions.types import TradeTag

PENALTY_PER_TAG = 5


class ScoreBreakdown(JsonModel):
    score: int
    trade_count: int
    followed_rule_count: int
    evaluated_rule_count: int
    # The percentage of evaluated rules that were followed; 100 when none was evaluated.
    base_score: int
    penalized_tag_count: int
    tag_penalty: int
    # Trades that broke no rule.
    compliant_trade_count: int


def compute_scores(trades: ClosedTrades, groups: Labels) -> dict[str, ScoreBreakdown]:
    """Return the score of each group that has a trade."""

    def sum_by_group(values: IntArray | Mask | None) -> list[int]:
        return list(map(int, np.bincount(groups.codes, values, len(groups.names))))

    rows = zip(
        groups.names,
        sum_by_group(None),
        sum_by_group(trades.followed_count),
        sum_by_group(trades.followed_count + trades.broken_count),
        sum_by_group(trades.tag.match(TradeTag.FOMO, TradeTag.REVENGE)),
        sum_by_group(trades.broken_count == 0),
        strict=True,
    )
    return {
        name: _build_breakdown(trade_count, *counts) for name, trade_count, *counts in rows if trade_count
    }


def compute_score(trades: ClosedTrades) -> ScoreBreakdown | None:
    return compute_scores(trades, Labels(np.zeros(len(trades), np.int64), ["all"])).get("all")


def _build_breakdown(
    trade_count: int, followed_count: int, evaluated_count: int, tag_count: int, compliant_count: int
) -> ScoreBreakdown:
    # Integer arithmetic that rounds a half up.
    base_score = (200 * followed_count + evaluated_count) // (2 * evaluated_count) if evaluated_count else 100
    return ScoreBreakdown(
        score=max(0, base_score - PENALTY_PER_TAG * tag_count),
        trade_count=trade_count,
        followed_rule_count=followed_count,
        evaluated_rule_count=evaluated_count,
        base_score=base_score,
        penalized_tag_count=tag_count,
        tag_penalty=PENALTY_PER_TAG * tag_count,
        compliant_trade_count=compliant_count,
    )
