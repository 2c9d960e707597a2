"""Tests one rule, saved or not, on the user's closed trades. It stores nothing."""

from collections import Counter
from collections.abc import Sequence

from app.core.runtime import Context
from app.engines.garbage_collection import pause_garbage_collection
from app.engines.positions.types import ZERO
from app.engines.rules.facts import RuleInput, Stage
from app.engines.rules.verdict import Reason, RuleState
from app.engines.rules.wording import REASON_TEXTS
from app.features.accounts.models import User
from app.features.judging.evaluation import evaluate_rules
from app.features.judging.journal import JournalTrade, load_trades
from app.features.judging.schemas import RuleTest, RuleTestGroup, RuleTestRequest
from app.features.plans.rules import EnabledRules
from app.features.plans.schemas import ConditionDraft


def _summarize_group(trades: Sequence[JournalTrade]) -> RuleTestGroup:
    return RuleTestGroup(
        count=len(trades),
        pnl=sum((trade.base_pnl for trade in trades if trade.base_pnl is not None), ZERO),
        win_rate=sum(trade.is_win for trade in trades) / len(trades) if trades else None,
    )


def _select_visible_trades(user: User, trades: list[JournalTrade]) -> list[JournalTrade]:
    visible_count = user.limits.visible_closed_trade_count
    if visible_count is None:
        return trades
    return sorted(trades, key=lambda trade: (trade.facts.closed_at, trade.id))[-visible_count:]


@pause_garbage_collection()
def run_rule_test(context: Context, user: User, request: RuleTestRequest) -> RuleTest:
    closed_trades = [trade for trade in load_trades(context, user) if trade.facts.stage is Stage.CLOSED]
    trades = _select_visible_trades(user, closed_trades)
    hidden_trade_count = len(closed_trades) - len(trades)
    rule = request.rule
    if isinstance(rule, ConditionDraft):
        rules = EnabledRules({rule.key: rule.params}, {})
        trades = [trade for trade in trades if request.direction in (None, trade.side)]
    else:
        rules = EnabledRules({}, {rule.key: rule})

    zone, account_size = user.zone, user.account_size
    inputs = [RuleInput(trade.facts, trade.history, account_size, zone) for trade in trades]
    groups: dict[RuleState, list[JournalTrade]] = {state: [] for state in RuleState}
    open_reasons: Counter[Reason] = Counter()
    for trade, verdicts in zip(trades, evaluate_rules(context, rules, inputs), strict=True):
        if (verdict := verdicts.merge_verdicts().get(rule.key)) is None:
            continue
        groups[verdict.state].append(trade)
        if verdict.state is RuleState.OPEN and verdict.reason is not None:
            open_reasons[verdict.reason] += 1

    open_reason = open_reasons.most_common(1)[0][0] if open_reasons else None
    return RuleTest(
        trade_count=sum(map(len, groups.values())),
        followed=_summarize_group(groups[RuleState.FOLLOWED]),
        broken=_summarize_group(groups[RuleState.BROKEN]),
        open=_summarize_group(groups[RuleState.OPEN]),
        open_reason=open_reason,
        open_detail=None if open_reason is None else REASON_TEXTS[open_reason],
        currency=user.base_currency,
        unconverted_count=sum(trade.base_pnl is None for group in groups.values() for trade in group),
        hidden_trade_count=hidden_trade_count,
    )
