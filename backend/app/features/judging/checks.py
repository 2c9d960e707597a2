"""Checks that store nothing: a trade that is being planned, and the account as it stands now."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from app.core.runtime import Context
from app.engines.calendar_periods import get_day_start, get_local_date, get_monday
from app.engines.positions.types import ONE, ZERO, InstrumentKind
from app.engines.rules.definition import Measure
from app.engines.rules.discipline import LossStreakParameters, TradeCountParameters
from app.engines.rules.facts import HistoryFacts, RuleInput, Stage, TradeFacts
from app.engines.rules.parameters import LimitParameters
from app.engines.rules.risk import LOSS_SELECTORS, OpenPositionParameters
from app.engines.rules.verdict import Number
from app.engines.rules.wording import format_measure
from app.features.accounts.models import User
from app.features.judging.evaluation import evaluate_rules
from app.features.judging.journal import load_history
from app.features.judging.results import describe_results
from app.features.judging.schemas import LimitUsage, PlanUsage, RuleResult
from app.features.plans.models import Plan
from app.features.plans.rules import EnabledRules, get_enabled_rules
from app.features.plans.schemas import OptionalRuleDraft
from app.features.plans.service import find_default_plan


@dataclass(frozen=True)
class HypotheticalTrade:
    """A trade entered now. `risk` (with fees) and `position_value` are in the base currency, or unknown."""

    symbol: str
    kind: InstrumentKind
    qty: Decimal
    entry: Decimal
    stop: Decimal | None = None
    target: Decimal | None = None
    risk: Decimal | None = None
    position_value: Decimal | None = None


# Account-wide rules read nothing of the trade but its time.
_ANY_TRADE = HypotheticalTrade("", InstrumentKind.EQUITY, ONE, ONE)


def _build_input(context: Context, user: User, trade: HypotheticalTrade) -> RuleInput:
    facts = TradeFacts(
        symbol=trade.symbol,
        asset_symbol=trade.symbol,
        kind=trade.kind,
        stage=Stage.PLANNED,
        qty=trade.qty,
        entry=trade.entry,
        opened_at=context.now,
        position_value=trade.position_value,
        has_stop=trade.stop is not None,
        initial_stop=trade.stop,
        target=trade.target,
        risk=trade.risk,
    )
    return RuleInput(facts, load_history(context, user, facts), user.account_size, user.zone)


def _check_rules(
    context: Context, user: User, rules: EnabledRules, trade: HypotheticalTrade
) -> list[RuleResult]:
    [verdicts] = evaluate_rules(context, rules, [_build_input(context, user, trade)])
    return describe_results(rules, verdicts.merge_verdicts(), user.base_currency)


def check_hypothetical_trade(
    context: Context, user: User, trade: HypotheticalTrade, setup: Plan | None
) -> list[RuleResult]:
    """Check `trade` against all rules of `setup`, or else the default plan's optional rules."""
    plan = setup or find_default_plan(context, user)
    if plan is None:
        return []
    rules = get_enabled_rules(plan.current_version)
    return _check_rules(context, user, rules if setup else EnabledRules({}, rules.optional_rules), trade)


def check_current_rules(context: Context, user: User, plan: Plan) -> list[RuleResult]:
    """Check the rules of `plan` about the account and the hour, as if any asset were entered now."""
    optional_rules = get_enabled_rules(plan.current_version).optional_rules
    account_rules = {
        rule_id: rule for rule_id, rule in optional_rules.items() if rule.definition.is_account_wide
    }
    return _check_rules(context, user, EnabledRules({}, account_rules), _ANY_TRADE) if account_rules else []


def get_risk_limit(user: User, plan: Plan) -> Decimal | None:
    """Return the most that one trade may risk, in the base currency; None if that rule is off or unknown."""
    rule = get_enabled_rules(plan.current_version).optional_rules.get("maxRiskPerTrade")
    if rule is None or not isinstance(rule.parameters, LimitParameters):
        return None
    return rule.parameters.resolve_amount(user.account_size)


def _measure_usage(
    rule: OptionalRuleDraft, history: HistoryFacts, user: User
) -> tuple[Number, Number] | None:
    """Return what is used and the limit; None for a rule that is no running limit or cannot be measured."""
    match rule.parameters:
        case LimitParameters() as parameters if rule.key in LOSS_SELECTORS:
            loss = LOSS_SELECTORS[rule.key](history.losses_at_entry)
            limit = parameters.resolve_amount(user.account_size)
            return None if loss is None or limit is None else (max(loss, ZERO), limit)
        # Both counts of the history include the hypothetical trade.
        case TradeCountParameters(count=count):
            return history.day_entry_count - 1, count
        case OpenPositionParameters(count=count):
            return history.open_position_count - 1, count
        case LossStreakParameters(count=count):
            return history.day_loss_streak, count
    return None


def _get_period_starts(context: Context, user: User) -> dict[str, datetime]:
    today = get_local_date(context.now, user.zone)
    daily_keys = ("dailyLossLimit", "maxTradesPerDay", "maxConsecutiveLosses")
    return {
        **dict.fromkeys(daily_keys, get_day_start(today, user.zone)),
        "weeklyLossLimit": get_day_start(get_monday(today), user.zone),
    }


def _iterate_usages(context: Context, user: User, rules: EnabledRules) -> Iterator[LimitUsage]:
    history = _build_input(context, user, _ANY_TRADE).history
    period_starts = _get_period_starts(context, user)
    for rule in rules.optional_rules.values():
        if (usage := _measure_usage(rule, history, user)) is None:
            continue
        measure: Measure = rule.definition.measure
        used, limit = usage
        yield LimitUsage(
            key=rule.key,
            title=rule.definition.title,
            measure=measure,
            used=float(used),
            limit=float(limit),
            fraction=float(Decimal(used) / Decimal(limit)),
            detail=" of ".join(format_measure(value, measure, user.base_currency) for value in usage),
            period_start=period_starts.get(rule.key),
        )


def get_plan_usage(context: Context, user: User) -> PlanUsage:
    plan = find_default_plan(context, user)
    if plan is None:
        return PlanUsage(plan_id=None, limits=[], needs_account_size=False)
    rules = get_enabled_rules(plan.current_version)
    has_percent_limit = any(rule.params.get("unit") == "percent" for rule in rules.optional_rules.values())
    return PlanUsage(
        plan_id=plan.id,
        limits=list(_iterate_usages(context, user, rules)),
        needs_account_size=has_percent_limit and user.account_size is None,
    )
