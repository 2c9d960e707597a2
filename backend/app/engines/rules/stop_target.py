"""Stop and take-profit rules."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from app.engines.market.types import Timeframe
from app.engines.rules.definition import MarketNeed, RuleDefinition, Topic
from app.engines.rules.facts import RuleInput, Stage, TradeFacts
from app.engines.rules.parameters import Control, ControlKind, ExactNumber, Parameters
from app.engines.rules.verdict import (
    Reason,
    RuleState,
    Verdict,
    check_at_least,
    check_at_most,
    decide_verdict,
    leave_open,
)

# The ATR is a float, so a distance in ATRs is rounded before it is compared with a limit.
_ATR_MULTIPLE_DECIMAL_PLACES = 6

_TIMEFRAME_OPTIONS = {"5m": "5 min", "15m": "15 min", "1h": "1 hour", "1d": "Daily"}

_Multiple = Annotated[ExactNumber, Field(ge=Decimal("0.1"), le=100)]


class RewardRiskParameters(Parameters):
    ratio: Annotated[_Multiple, Control(ControlKind.NUMBER, "Reward to risk", step=0.25, suffix="×")] = (
        Decimal(2)
    )


class StopDistanceParameters(Parameters):
    min_atr: Annotated[_Multiple, Control(ControlKind.NUMBER, "At least", step=0.25, suffix="ATR")] = Decimal(
        "0.5"
    )
    max_atr: Annotated[
        _Multiple, Control(ControlKind.NUMBER, "At most", step=0.25, suffix="ATR", at_least_key="minAtr")
    ] = Decimal(3)
    timeframe: Annotated[
        Timeframe,
        Control(ControlKind.CHOICE, "Timeframe", options=tuple(_TIMEFRAME_OPTIONS.items())),
    ] = Timeframe.ONE_HOUR
    period: Annotated[
        int, Field(ge=2, le=100), Control(ControlKind.INTEGER, "ATR period", step=1, suffix="bars")
    ] = 14

    @field_validator("max_atr")
    @classmethod
    def validate_order(cls, max_atr: Decimal, info: ValidationInfo) -> Decimal:
        if max_atr < info.data.get("min_atr", 0):
            raise ValueError(f"maxAtr {max_atr} is below minAtr {info.data['min_atr']}")
        return max_atr


class LossMultipleParameters(Parameters):
    multiple: Annotated[_Multiple, Control(ControlKind.NUMBER, "Largest loss", step=0.1, suffix="R")] = (
        Decimal("1.2")
    )


def explain_missing_initial_stop(trade: TradeFacts) -> Verdict:
    return leave_open(Reason.NO_INITIAL_STOP if trade.has_stop else Reason.NO_STOP)


def _check_presence(is_present: bool, trade: TradeFacts) -> Verdict:
    if is_present or trade.reports_stops:
        return decide_verdict(is_present)
    return leave_open(Reason.NOT_REPORTED)


def check_stop_required(_parameters: Parameters, facts: RuleInput) -> Verdict:
    return _check_presence(facts.trade.has_stop, facts.trade)


def check_target_required(_parameters: Parameters, facts: RuleInput) -> Verdict:
    return _check_presence(facts.trade.target is not None, facts.trade)


def check_reward_risk(parameters: RewardRiskParameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.initial_stop is None:
        return explain_missing_initial_stop(trade)
    if trade.target is None:
        return leave_open(Reason.NO_TARGET)
    return check_at_least((trade.target - trade.entry) / (trade.entry - trade.initial_stop), parameters.ratio)


def check_stop_distance(parameters: StopDistanceParameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.initial_stop is None:
        return explain_missing_initial_stop(trade)
    if not trade.has_time_of_day:
        return leave_open(Reason.NO_TIME_OF_DAY)
    if not facts.market.atr:
        return leave_open(Reason.NO_BARS)
    distance = abs(trade.entry - trade.initial_stop) / Decimal(facts.market.atr)
    atr_multiple = Decimal(f"{distance:.{_ATR_MULTIPLE_DECIMAL_PLACES}f}")
    if atr_multiple < parameters.min_atr:
        return Verdict(RuleState.BROKEN, atr_multiple, parameters.min_atr)
    return check_at_most(atr_multiple, parameters.max_atr)


def check_stop_widening(_parameters: Parameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.has_widened_stop:
        return Verdict(RuleState.BROKEN)
    if not trade.has_stop:
        return leave_open(Reason.NO_STOP)
    return Verdict(RuleState.FOLLOWED) if trade.stage is Stage.CLOSED else leave_open(Reason.NOT_CLOSED)


def check_loss_multiple(parameters: LossMultipleParameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.stage is not Stage.CLOSED:
        return leave_open(Reason.NOT_CLOSED)
    if trade.r_multiple is None:
        return explain_missing_initial_stop(trade)
    return check_at_least(trade.r_multiple, -parameters.multiple)


STOP_TARGET_RULES = (
    RuleDefinition(
        key="stopRequired",
        topic=Topic.STOP_TARGET,
        title="Stop required",
        sentence="Set a stop on every trade",
        parameters_type=Parameters,
        evaluate=check_stop_required,
        evidence="A stop is set",
        broken_evidence="No stop is set",
    ),
    RuleDefinition(
        key="targetRequired",
        topic=Topic.STOP_TARGET,
        title="Target required",
        sentence="Set a target on every trade",
        parameters_type=Parameters,
        evaluate=check_target_required,
        evidence="A target is set",
        broken_evidence="No target is set",
    ),
    RuleDefinition(
        key="minRewardRisk",
        topic=Topic.STOP_TARGET,
        title="Reward to risk",
        sentence="Aim for at least {ratio}× what you risk",
        parameters_type=RewardRiskParameters,
        evaluate=check_reward_risk,
        evidence="The target is {measured}× the risk; the minimum is {limit}×",
    ),
    RuleDefinition(
        key="stopDistanceAtr",
        topic=Topic.STOP_TARGET,
        title="Stop distance",
        sentence="Place the stop {min_atr} to {max_atr} ATR away on the {timeframe} chart",
        parameters_type=StopDistanceParameters,
        evaluate=check_stop_distance,
        evidence="The stop is {measured} ATR away",
        broken_evidence="The stop is {measured} ATR away; the limit is {limit}",
        market_need=MarketNeed.ATR,
    ),
    RuleDefinition(
        key="noStopWidening",
        topic=Topic.STOP_TARGET,
        title="No wider stops",
        sentence="Never move a stop away or remove it",
        parameters_type=Parameters,
        evaluate=check_stop_widening,
        evidence="No recorded change widened the stop",
        broken_evidence="The stop was moved away or removed",
    ),
    RuleDefinition(
        key="maxLossRMultiple",
        topic=Topic.STOP_TARGET,
        title="Respect the stop",
        sentence="Lose no more than {multiple}× the planned risk",
        parameters_type=LossMultipleParameters,
        evaluate=check_loss_multiple,
        evidence="Closed at {measured}R; the limit is {limit}R",
    ),
)
