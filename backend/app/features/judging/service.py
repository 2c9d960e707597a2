"""Judges journal trades and stores the results."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.engines.garbage_collection import pause_garbage_collection
from app.engines.rules.facts import RuleInput, Stage
from app.engines.rules.history import BEGINNING_OF_TIME
from app.engines.rules.verdict import RuleState
from app.features.accounts.models import User
from app.features.judging.evaluation import TradeVerdicts, evaluate_rules
from app.features.judging.events import BrokenRule
from app.features.judging.journal import (
    JournalTrade,
    find_first_affected_entry,
    load_trades,
    load_trades_by_id,
)
from app.features.judging.models import TradeJudgement
from app.features.judging.results import describe_result, parse_verdicts
from app.features.judging.store import (
    Judgement,
    PreviousJudgement,
    delete_judgements,
    insert_judgements,
)
from app.features.judging.versions import VersionSelector
from app.features.plans.models import Plan
from app.features.plans.rules import EnabledRules, get_enabled_rules
from app.features.plans.service import list_plans_with_deleted
from app.features.trades.exchange_rates import RateTable

# A rule broken longer ago than this is history, not news.
_ANNOUNCEMENT_PERIOD = timedelta(days=1)


def _select_account_size(
    user: User, trade: JournalTrade, previous: PreviousJudgement | None, rates: RateTable
) -> Decimal | None:
    """Return the size to store with the judgement. None leaves it to the user's next account size."""
    if previous is None or previous.account_size is None:
        return user.account_size
    rate = rates.find_rate(previous.currency, trade.facts.closed_at or trade.facts.opened_at)
    return None if rate is None else previous.account_size * rate


def _keep_condition_verdicts(judgement: Judgement) -> None:
    """Carry over the entry conditions that were judged before a downgrade, while they still hold."""
    previous = judgement.previous
    if (
        previous is not None
        and previous.condition_verdicts
        and previous.plan_version_id == judgement.plan_version_id
        and previous.opened_at == judgement.trade.facts.opened_at
    ):
        judgement.verdicts.conditions.update(parse_verdicts(previous.condition_verdicts))


def _evaluate_group(
    context: Context, user: User, rules: EnabledRules, is_by_setup: bool, judgements: Sequence[Judgement]
) -> None:
    checks_conditions = is_by_setup and user.limits.has_entry_condition_checks
    zone = user.zone
    inputs = [
        RuleInput(item.trade.facts, item.trade.history, item.account_size or user.account_size, zone)
        for item in judgements
    ]
    all_verdicts = evaluate_rules(
        context, rules if checks_conditions else replace(rules, conditions={}), inputs
    )
    for judgement, verdicts in zip(judgements, all_verdicts, strict=True):
        judgement.verdicts = verdicts
        if is_by_setup and not checks_conditions:
            _keep_condition_verdicts(judgement)


def _find_new_breaches(
    context: Context,
    user: User,
    judgements: Sequence[Judgement],
    rules_by_version: Mapping[UUID, EnabledRules],
) -> Iterator[BrokenRule]:
    earliest_close = context.now - _ANNOUNCEMENT_PERIOD
    for judgement in judgements:
        facts = judgement.trade.facts
        is_recent = facts.stage is Stage.OPEN or (
            facts.closed_at is not None and facts.closed_at >= earliest_close
        )
        if judgement.plan_version_id is None or not is_recent:
            continue
        rules = rules_by_version[judgement.plan_version_id]
        for rule_id, verdict in judgement.verdicts.merge_verdicts().items():
            if verdict.state is RuleState.BROKEN:
                result = describe_result(rules, rule_id, verdict, user.base_currency)
                if judgement.previous is None or result.key not in judgement.previous.broken_keys:
                    yield BrokenRule(judgement.trade.id, facts.symbol, result)


def _lock_and_list_plans(context: Context, user: User) -> list[Plan]:
    # The lock that every write to the trades holds.
    acquire_lock(context, "journal", user.id)
    return list_plans_with_deleted(context, user)


def _replace_judgements(
    context: Context,
    user: User,
    plans: Sequence[Plan],
    trades: Sequence[JournalTrade],
    criterion: ColumnElement[bool],
) -> list[BrokenRule]:
    """Judge `trades`, whose stored judgements are those that meet `criterion`."""
    previous_judgements = delete_judgements(context, user, criterion)
    selector, rates = VersionSelector(plans), RateTable(context, user)

    judgements: list[Judgement] = []
    groups: defaultdict[tuple[UUID, bool], list[Judgement]] = defaultdict(list)
    rules_by_version: dict[UUID, EnabledRules] = {}
    for trade in trades:
        previous = previous_judgements.get(trade.id)
        version = selector.select_version(trade, previous)
        version_id = None if version is None else version.id
        judgement = Judgement(
            trade,
            previous,
            version_id,
            _select_account_size(user, trade, previous, rates),
            TradeVerdicts({}, {}),
        )
        judgements.append(judgement)
        if version is not None:
            groups[version.id, trade.setup_plan_id is not None].append(judgement)
            if version.id not in rules_by_version:
                rules_by_version[version.id] = get_enabled_rules(version)

    for (group_version_id, is_by_setup), group in groups.items():
        _evaluate_group(context, user, rules_by_version[group_version_id], is_by_setup, group)
    insert_judgements(context, user, judgements)
    return list(_find_new_breaches(context, user, judgements, rules_by_version))


def judge_trades(context: Context, user: User, changed_at: datetime = BEGINNING_OF_TIME) -> list[BrokenRule]:
    """Judge every trade that a change at `changed_at` can affect, and return the recent new breaches."""
    if not (plans := _lock_and_list_plans(context, user)):
        return []
    with pause_garbage_collection():
        since = find_first_affected_entry(context, user, changed_at)
        trades = load_trades(context, user, since)
        return _replace_judgements(context, user, plans, trades, TradeJudgement.opened_at >= since)


def judge_annotated_trades(context: Context, user: User, trade_ids: Collection[UUID]) -> list[BrokenRule]:
    """Judge trades whose stop, target or setup changed, which affects no other trade."""
    if not (plans := _lock_and_list_plans(context, user)):
        return []
    trades = load_trades_by_id(context, user, trade_ids)
    return _replace_judgements(context, user, plans, trades, TradeJudgement.trade_id.in_(trade_ids))


def _judge_from_first_match(context: Context, user: User, criterion: ColumnElement[bool]) -> None:
    query = select(func.min(TradeJudgement.opened_at)).where(TradeJudgement.user_id == user.id, criterion)
    if (first_entry := context.session.scalar(query)) is not None:
        judge_trades(context, user, first_entry)


def judge_trades_without_account_size(context: Context, user: User) -> None:
    _judge_from_first_match(context, user, TradeJudgement.account_size.is_(None))


def judge_trades_with_setup(context: Context, user: User) -> None:
    _judge_from_first_match(context, user, TradeJudgement.is_by_setup.is_(True))
