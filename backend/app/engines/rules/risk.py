"""Risk per trade and loss limits."""

from collections.abc import Callable
from decimal import Decimal
from functools import partial
from operator import attrgetter
from typing import Annotated

from pydantic import Field

from app.engines.positions.types import InstrumentKind
from app.engines.rules.definition import Measure, RuleDefinition, Topic
from app.engines.rules.facts import Losses, RuleInput, Stage
from app.engines.rules.parameters import Control, ControlKind, LimitParameters, Parameters
from app.engines.rules.stop_target import explain_missing_initial_stop
from app.engines.rules.verdict import Reason, RuleState, Verdict, check_at_most, leave_open

LossSelector = Callable[[Losses], Decimal | None]

LOSS_SELECTORS: dict[str, LossSelector] = {
    "dailyLossLimit": attrgetter("day"),
    "weeklyLossLimit": attrgetter("week"),
    "drawdownLimit": attrgetter("drawdown"),
}

_UNLEVERAGED_KINDS = frozenset({InstrumentKind.EQUITY, InstrumentKind.CRYPTO_SPOT})


class OpenPositionParameters(Parameters):
    count: Annotated[int, Field(ge=1, le=100), Control(ControlKind.INTEGER, "Open positions", step=1)] = 3


def check_risk_per_trade(parameters: LimitParameters, facts: RuleInput) -> Verdict:
    if facts.trade.initial_stop is None:
        return explain_missing_initial_stop(facts.trade)
    limit = parameters.resolve_amount(facts.account_size)
    if limit is None:
        return leave_open(Reason.NO_ACCOUNT_SIZE)
    if facts.trade.risk is None:
        return leave_open(Reason.NO_EXCHANGE_RATE)
    return check_at_most(facts.trade.risk, limit)


def check_position_size(parameters: LimitParameters, facts: RuleInput) -> Verdict | None:
    if facts.trade.kind not in _UNLEVERAGED_KINDS:
        return None
    limit = parameters.resolve_amount(facts.account_size)
    if limit is None:
        return leave_open(Reason.NO_ACCOUNT_SIZE)
    if facts.trade.position_value is None:
        return leave_open(Reason.NO_EXCHANGE_RATE)
    return check_at_most(facts.trade.position_value, limit)


def check_open_positions(parameters: OpenPositionParameters, facts: RuleInput) -> Verdict:
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    return check_at_most(facts.history.open_position_count, parameters.count)


def check_loss_limit(select_loss: LossSelector, parameters: LimitParameters, facts: RuleInput) -> Verdict:
    limit = parameters.resolve_amount(facts.account_size)
    if limit is None:
        return leave_open(Reason.NO_ACCOUNT_SIZE)
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    loss_at_entry = select_loss(facts.history.losses_at_entry)
    if loss_at_entry is None:
        return leave_open(Reason.NO_EXCHANGE_RATE)
    if loss_at_entry >= limit:
        return Verdict(RuleState.BROKEN, loss_at_entry, limit, Reason.LIMIT_REACHED_AT_ENTRY)

    worst_loss = max(loss_at_entry, Decimal(0))
    for step in facts.history.loss_steps:
        before, after = select_loss(step.before), select_loss(step.after)
        if before is None or after is None:
            return leave_open(Reason.NO_EXCHANGE_RATE)
        # An exit on a day that another trade had already taken beyond the limit did not take it there.
        if before <= limit:
            worst_loss = max(worst_loss, after)

    trade = facts.trade
    if worst_loss <= limit and trade.stage is Stage.OPEN:
        return Verdict(RuleState.OPEN, worst_loss, limit, Reason.NOT_CLOSED)
    if trade.stage is Stage.PLANNED and trade.risk is not None and loss_at_entry + trade.risk > limit:
        return Verdict(RuleState.OPEN, loss_at_entry + trade.risk, limit, Reason.STOP_EXCEEDS_LIMIT)
    return check_at_most(worst_loss, limit)


def _define_loss_limit(
    key: str, title: str, sentence: str, default_percent: int, subject: str
) -> RuleDefinition[LimitParameters]:
    return RuleDefinition(
        key=key,
        topic=Topic.RISK,
        title=title,
        sentence=sentence,
        parameters_type=LimitParameters,
        defaults={"value": default_percent},
        evaluate=partial(check_loss_limit, LOSS_SELECTORS[key]),
        measure=Measure.MONEY,
        evidence=subject + " {measured} of the {limit} allowed",
        broken_evidence="This trade took the loss to {measured}; the limit is {limit}",
        is_account_wide=True,
    )


RISK_RULES = (
    RuleDefinition(
        key="maxRiskPerTrade",
        topic=Topic.RISK,
        title="Risk per trade",
        sentence="Risk at most {value} on one trade",
        parameters_type=LimitParameters,
        defaults={"value": 1},
        evaluate=check_risk_per_trade,
        measure=Measure.MONEY,
        evidence="{measured} at risk; the limit is {limit}",
    ),
    RuleDefinition(
        key="maxPositionSize",
        topic=Topic.RISK,
        title="Position size",
        sentence="Put at most {value} into one position",
        parameters_type=LimitParameters,
        defaults={"value": 25},
        evaluate=check_position_size,
        measure=Measure.MONEY,
        evidence="Position worth {measured}; the limit is {limit}",
    ),
    RuleDefinition(
        key="maxOpenPositions",
        topic=Topic.RISK,
        title="Open positions",
        sentence="Have at most {count} open at a time",
        parameters_type=OpenPositionParameters,
        evaluate=check_open_positions,
        evidence="{measured} open with this one; the limit is {limit}",
        is_account_wide=True,
    ),
    _define_loss_limit(
        "dailyLossLimit", "Daily loss limit", "Stop for the day after losing {value}", 3, "Day’s loss"
    ),
    _define_loss_limit(
        "weeklyLossLimit", "Weekly loss limit", "Stop for the week after losing {value}", 6, "Week’s loss"
    ),
    _define_loss_limit("drawdownLimit", "Drawdown limit", "Stop at {value} below your peak", 10, "Drawdown"),
)
