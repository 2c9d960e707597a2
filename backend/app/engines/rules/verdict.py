"""The output of a rule."""

from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple


class RuleState(StrEnum):
    FOLLOWED = "followed"
    BROKEN = "broken"
    OPEN = "open"


class Reason(StrEnum):
    """Why a verdict has its state, where the measured value and the limit do not say it."""

    NO_ACCOUNT_SIZE = "noAccountSize"
    NO_EXCHANGE_RATE = "noExchangeRate"
    NO_TIME_OF_DAY = "noTimeOfDay"
    NO_ENTRY_DATE = "noEntryDate"
    NO_STOP = "noStop"
    NO_INITIAL_STOP = "noInitialStop"
    NO_TARGET = "noTarget"
    NOT_REPORTED = "notReported"
    NO_BARS = "noBars"
    NO_VOLUME = "noVolume"
    NO_SESSION = "noSession"
    NO_EARNINGS_DATE = "noEarningsDate"
    NOT_CLOSED = "notClosed"
    LIMIT_REACHED_AT_ENTRY = "limitReachedAtEntry"
    STOP_EXCEEDS_LIMIT = "stopExceedsLimit"
    NO_PRECEDING_LOSS = "noPrecedingLoss"
    OUTSIDE_SESSION = "outsideSession"
    NEAR_SESSION_OPEN = "nearSessionOpen"
    NEAR_SESSION_CLOSE = "nearSessionClose"
    HELD_ACROSS_EARNINGS = "heldAcrossEarnings"


Number = Decimal | float | int


class Verdict(NamedTuple):
    state: RuleState
    measured: Number | None = None
    limit: Number | None = None
    reason: Reason | None = None


def decide_verdict(is_followed: bool, measured: Number | None = None, limit: Number | None = None) -> Verdict:
    return Verdict(RuleState.FOLLOWED if is_followed else RuleState.BROKEN, measured, limit)


def leave_open(reason: Reason) -> Verdict:
    return Verdict(RuleState.OPEN, None, None, reason)


def check_at_most(measured: Number, limit: Number) -> Verdict:
    return decide_verdict(measured <= limit, measured, limit)


def check_at_least(measured: Number, limit: Number) -> Verdict:
    return decide_verdict(measured >= limit, measured, limit)


def convert_to_float(value: Number | None) -> float | None:
    return None if value is None else float(value)
