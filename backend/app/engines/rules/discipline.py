"""Rules against overtrading and revenge trading."""

from datetime import timedelta
from typing import Annotated

from pydantic import Field

from app.engines.rules.definition import Measure, RuleDefinition, Topic
from app.engines.rules.facts import RuleInput, Stage
from app.engines.rules.parameters import Control, ControlKind, Parameters
from app.engines.rules.verdict import (
    Reason,
    RuleState,
    Verdict,
    check_at_least,
    check_at_most,
    decide_verdict,
    leave_open,
)

MAX_COOLDOWN = timedelta(days=1)

_MINUTE = timedelta(minutes=1)
_NO_PRECEDING_LOSS = Verdict(RuleState.FOLLOWED, reason=Reason.NO_PRECEDING_LOSS)


class TradeCountParameters(Parameters):
    count: Annotated[int, Field(ge=1, le=1000), Control(ControlKind.INTEGER, "Trades a day", step=1)] = 5


class LossStreakParameters(Parameters):
    count: Annotated[int, Field(ge=1, le=50), Control(ControlKind.INTEGER, "Losses in a row", step=1)] = 3


class CooldownParameters(Parameters):
    minutes: Annotated[
        int,
        Field(ge=1, le=MAX_COOLDOWN // _MINUTE),
        Control(ControlKind.INTEGER, "Pause", step=5, suffix="min"),
    ] = 15


def check_trades_per_day(parameters: TradeCountParameters, facts: RuleInput) -> Verdict:
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    return check_at_most(facts.history.day_entry_count, parameters.count)


def check_loss_streak(parameters: LossStreakParameters, facts: RuleInput) -> Verdict:
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    streak = facts.history.day_loss_streak
    return decide_verdict(streak < parameters.count, streak, parameters.count)


def check_cooldown(parameters: CooldownParameters, facts: RuleInput) -> Verdict:
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    last_loss_at = facts.history.last_loss_at
    if last_loss_at is None or facts.trade.opened_at - last_loss_at > MAX_COOLDOWN:
        return _NO_PRECEDING_LOSS
    return check_at_least((facts.trade.opened_at - last_loss_at) // _MINUTE, parameters.minutes)


def check_size_after_loss(_parameters: Parameters, facts: RuleInput) -> Verdict:
    if not facts.history.is_order_known:
        return leave_open(Reason.NO_TIME_OF_DAY)
    trade, loser = facts.trade, facts.history.preceding_loser
    if loser is None:
        return _NO_PRECEDING_LOSS
    # The same quantity of the same asset is the same size, although its price has moved.
    if (trade.symbol, trade.kind) == (loser.symbol, loser.kind):
        return check_at_most(trade.qty / loser.qty, 1)
    if trade.position_value is None or not loser.position_value:
        return leave_open(Reason.NO_EXCHANGE_RATE)
    return check_at_most(trade.position_value / loser.position_value, 1)


def check_averaging_down(_parameters: Parameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if not trade.has_averaged_down and trade.stage is not Stage.CLOSED:
        return leave_open(Reason.NOT_CLOSED)
    return decide_verdict(not trade.has_averaged_down)


def check_plan_before_entry(_parameters: Parameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.stage is Stage.PLANNED:
        return Verdict(RuleState.FOLLOWED)
    if trade.planned_at is not None and not trade.has_time_of_day:
        return leave_open(Reason.NO_TIME_OF_DAY)
    return decide_verdict(trade.planned_at is not None and trade.planned_at <= trade.opened_at)


DISCIPLINE_RULES = (
    RuleDefinition(
        key="maxTradesPerDay",
        topic=Topic.DISCIPLINE,
        title="Trades per day",
        sentence="Stop for the day after trade number {count}",
        parameters_type=TradeCountParameters,
        evaluate=check_trades_per_day,
        evidence="Trade {measured} of the day; the limit is {limit}",
        is_account_wide=True,
    ),
    RuleDefinition(
        key="maxConsecutiveLosses",
        topic=Topic.DISCIPLINE,
        title="Losing streak",
        sentence="Stop for the day after losing {count} in a row",
        parameters_type=LossStreakParameters,
        evaluate=check_loss_streak,
        evidence="{measured} lost in a row before it; you stop at {limit}",
        is_account_wide=True,
    ),
    RuleDefinition(
        key="cooldownAfterLoss",
        topic=Topic.DISCIPLINE,
        title="Pause after a loss",
        sentence="Wait {minutes} min after a losing trade",
        parameters_type=CooldownParameters,
        evaluate=check_cooldown,
        measure=Measure.MINUTES,
        evidence="{measured} since the last loss; the pause is {limit}",
        is_account_wide=True,
    ),
    RuleDefinition(
        key="noSizeIncreaseAfterLoss",
        topic=Topic.DISCIPLINE,
        title="No sizing up after a loss",
        sentence="Never go bigger straight after a loss",
        parameters_type=Parameters,
        evaluate=check_size_after_loss,
        evidence="{measured}× the size of the losing trade before it",
    ),
    RuleDefinition(
        key="noAveragingDown",
        topic=Topic.DISCIPLINE,
        title="No averaging down",
        sentence="Never add to a losing position",
        parameters_type=Parameters,
        evaluate=check_averaging_down,
        evidence="Nothing was added at a worse price",
        broken_evidence="An order added at a worse price than the average entry",
    ),
    RuleDefinition(
        key="planBeforeEntry",
        topic=Topic.DISCIPLINE,
        title="Plan first",
        sentence="Save a planned trade before you enter",
        parameters_type=Parameters,
        evaluate=check_plan_before_entry,
        evidence="Planned before the entry",
        broken_evidence="No planned trade was saved before the entry",
    ),
)
